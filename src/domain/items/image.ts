import * as z from 'zod/mini';
import { getUnitSquareToPageMatrix } from './imageGeometry';
import {
  audioLinkShape,
  entityIdSchema,
  itemSchema,
  type InferItem,
  type ItemDefinition,
} from './ItemDefinition';
import { orientedRectSchema, RECT_GEOMETRY } from './rectItem';

const schema = z.extend(itemSchema, {
  ...audioLinkShape,
  kind: z.literal('image'),
  rect: orientedRectSchema,
  /** An upright JPEG or PNG without metadata. */
  fileId: entityIdSchema,
});

export const image = {
  ...RECT_GEOMETRY,
  schema,
  manipulation: 'moveAndResize',
  getLayer: () => 'images',
  listDrawCommands: ({ fileId, rect }) => [
    { kind: 'image', fileId, matrix: getUnitSquareToPageMatrix(rect) },
  ],
  getCoverage: () => 'opaque',
  applyColor: null,
  getNote: null,
  getFileId: ({ fileId }) => fileId,
  mapReferences(item, { mapFileId }) {
    const fileId = mapFileId ? mapFileId(item.fileId) : item.fileId;
    return fileId === null ? null : { ...item, fileId };
  },
} satisfies ItemDefinition<InferItem<typeof schema>>;
