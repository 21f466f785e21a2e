import * as z from 'zod/mini';
import { ANNOTATION_DEFAULTS, type AnnotationDefinition } from './AnnotationDefinition';
import { listIconCommands } from './iconCommands';
import type { InferItem } from './ItemDefinition';
import { textMarkupSchema } from './textMarkup';

const schema = z.extend(textMarkupSchema, { type: z.literal('detachedMark') });

const ICON = [
  [0.5, 0.5, 23.5, 0.5, 23.5, 23.5, 0.5, 23.5, 0.5, 0.5],
  [5.5, 7, 18.5, 7],
  [5.5, 12, 18.5, 12],
  [5.5, 17, 13, 17],
  [4, 20, 20, 4],
];

/** A mark whose text a new version of the PDF lacks. It keeps the old quote and the note. */
export const detachedMark = {
  ...ANNOTATION_DEFAULTS,
  schema,
  label: 'Text removed',
  icon: 'alert',
  palette: 'marker',
  defaultColor: '#ffd60a',
  manipulation: 'move',
  isIcon: true,
  getLayer: () => 'objects',
  listDrawCommands: ({ rects, color }) => listIconCommands(ICON, rects[0], color),
  getCoverage: () => 'opaque',
} as const satisfies AnnotationDefinition<InferItem<typeof schema>>;
