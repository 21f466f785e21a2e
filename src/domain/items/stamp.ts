import * as z from 'zod/mini';
import {
  ANNOTATION_DEFAULTS,
  annotationSchema,
  type AnnotationDefinition,
} from './AnnotationDefinition';
import { listImageCommands, mapFileReference } from './image';
import { entityIdSchema, type InferItem } from './ItemDefinition';

const schema = z.extend(annotationSchema, { type: z.literal('stamp'), fileId: entityIdSchema });

/** The picture of a stamp that was made in another app. Unlike an image, it has a note. */
export const stamp = {
  ...ANNOTATION_DEFAULTS,
  schema,
  label: 'Stamp',
  icon: 'image',
  palette: 'pen',
  defaultColor: '#d92d20',
  manipulation: 'moveAndResize',
  getLayer: () => 'images',
  listDrawCommands: ({ fileId, rects: [rect] }) => listImageCommands({ fileId, rect }),
  getCoverage: () => 'opaque',
  applyColor: null,
  getFileId: ({ fileId }) => fileId,
  mapReferences: mapFileReference,
} as const satisfies AnnotationDefinition<InferItem<typeof schema>>;
