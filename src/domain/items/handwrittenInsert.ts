import * as z from 'zod/mini';
import {
  ANNOTATION_DEFAULTS,
  annotationSchema,
  type AnnotationDefinition,
} from './AnnotationDefinition';
import { entityIdSchema, type InferItem } from './ItemDefinition';
import { listNoteIconCommands } from './noteIcon';

const schema = z.extend(annotationSchema, {
  type: z.literal('handwrittenInsert'),
  linkedNotebookId: entityIdSchema,
  /** False when the notebook existed before the link; it is then not exported by default. */
  hasCreatedNotebook: z.boolean(),
});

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
  listDrawCommands: ({ type, rects, color }) => listNoteIconCommands(type, rects[0], color),
  getCoverage: () => 'opaque',
  mapReferences: (item, { mapDocumentId }) =>
    mapDocumentId ? { ...item, linkedNotebookId: mapDocumentId(item.linkedNotebookId) } : item,
} as const satisfies AnnotationDefinition<InferItem<typeof schema>>;
