import * as z from 'zod/mini';
import { annotationSchema } from './AnnotationDefinition';

export const textMarkupSchema = z.extend(annotationSchema, {
  /** Never stored for an encrypted document; recomputed from `rects` after unlocking. */
  quotedText: z.nullable(z.string()),
});
