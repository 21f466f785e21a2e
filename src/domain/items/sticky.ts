import * as z from 'zod/mini';
import {
  ANNOTATION_DEFAULTS,
  annotationSchema,
  type AnnotationDefinition,
} from './AnnotationDefinition';
import type { InferItem } from './ItemDefinition';
import { listNoteIconCommands } from './noteIcon';

const schema = z.extend(annotationSchema, { type: z.literal('sticky') });

export const sticky = {
  ...ANNOTATION_DEFAULTS,
  schema,
  label: 'Sticky note',
  icon: 'stickyNote',
  palette: 'marker',
  defaultColor: '#ffd60a',
  manipulation: 'move',
  isIcon: true,
  requiresNote: true,
  getLayer: () => 'objects',
  listDrawCommands: ({ type, rects, color }) => listNoteIconCommands(type, rects[0], color),
  getCoverage: () => 'opaque',
} as const satisfies AnnotationDefinition<InferItem<typeof schema>>;
