import * as z from 'zod/mini';
import {
  ANNOTATION_DEFAULTS,
  annotationSchema,
  type AnnotationDefinition,
} from './AnnotationDefinition';
import { entityIdSchema, type InferItem } from './ItemDefinition';
import { listIconCommands } from './iconCommands';

const schema = z.extend(annotationSchema, {
  type: z.literal('handwrittenInsert'),
  linkedNotebookId: entityIdSchema,
  /** False when the notebook existed before the link; it is then not exported by default. */
  hasCreatedNotebook: z.boolean(),
});

const ICON = [
  [0.5, 0.5, 23.5, 0.5, 23.5, 23.5, 0.5, 23.5, 0.5, 0.5],
  [5, 0.5, 5, 23.5],
  [9, 17.5, 9.8, 14, 17, 6.5, 19.7, 9.2, 12.5, 16.7, 9, 17.5],
];

/** A marker that links a position in a PDF to a notebook. */
export const handwrittenInsert = {
  ...ANNOTATION_DEFAULTS,
  schema,
  label: 'Handwritten pages',
  icon: 'notebook',
  palette: 'marker',
  defaultColor: '#4cd964',
  manipulation: 'move',
  isIcon: true,
  getLayer: () => 'objects',
  listDrawCommands: ({ rects, color }) => listIconCommands(ICON, rects[0], color),
  getCoverage: () => 'opaque',
  mapReferences: (item, { mapDocumentId }) =>
    mapDocumentId ? { ...item, linkedNotebookId: mapDocumentId(item.linkedNotebookId) } : item,
} as const satisfies AnnotationDefinition<InferItem<typeof schema>>;
