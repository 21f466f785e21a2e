import * as z from 'zod/mini';
import {
  ANNOTATION_DEFAULTS,
  annotationSchema,
  type AnnotationDefinition,
} from './AnnotationDefinition';
import type { InferItem } from './ItemDefinition';

const schema = z.extend(annotationSchema, { type: z.literal('ink') });

/** Groups the strokes whose `annotationId` is its ID. */
export const ink = {
  ...ANNOTATION_DEFAULTS,
  schema,
  label: 'Drawing',
  icon: 'pen',
  palette: 'pen',
  defaultColor: '#000000',
  manipulation: 'none',
  isGroup: true,
  isHit: () => false,
  getLayer: () => 'objects',
  listDrawCommands: () => [],
  getCoverage: () => 'sparse',
  loadPreview: async ({ rects }, loadMembers) => ({
    strokes: await loadMembers(),
    rotation: rects[0].rotation,
  }),
} as const satisfies AnnotationDefinition<InferItem<typeof schema>>;
