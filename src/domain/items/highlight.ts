import * as z from 'zod/mini';
import { ANNOTATION_DEFAULTS, type AnnotationDefinition } from './AnnotationDefinition';
import type { InferItem } from './ItemDefinition';
import { textMarkupSchema } from './textMarkup';

const schema = z.extend(textMarkupSchema, { type: z.literal('highlight') });

export const highlight = {
  ...ANNOTATION_DEFAULTS,
  schema,
  label: 'Highlight',
  icon: 'highlighter',
  palette: 'marker',
  defaultColor: '#ffd60a',
  manipulation: 'none',
  getCoverage: () => 'blended',
} as const satisfies AnnotationDefinition<InferItem<typeof schema>>;
