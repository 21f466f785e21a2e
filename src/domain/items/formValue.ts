import * as z from 'zod/mini';
import { itemSchema, type InferItem, type ItemDefinition } from './ItemDefinition';
import { orientedRectSchema, RECT_GEOMETRY } from './rectItem';

const schema = z.extend(itemSchema, {
  kind: z.literal('formValue'),
  rect: orientedRectSchema,
  value: z.string(),
});

/** The value entered in the form widget that occupies `rect`. The widget draws it. */
export const formValue = {
  ...RECT_GEOMETRY,
  schema,
  manipulation: 'none',
  getLayer: () => 'objects',
  listDrawCommands: () => [],
  getCoverage: () => 'sparse',
  isEnclosed: null,
  applyColor: null,
  getNote: null,
  getFileId: null,
  mapReferences: null,
} satisfies ItemDefinition<InferItem<typeof schema>>;
