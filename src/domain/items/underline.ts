import * as z from 'zod/mini';
import { ANNOTATION_DEFAULTS, type AnnotationDefinition } from './AnnotationDefinition';
import type { InferItem } from './ItemDefinition';
import { listLineCommands, textMarkupSchema, type MarkedLines } from './textMarkup';

const schema = z.extend(textMarkupSchema, { type: z.literal('underline') });

export const underline = {
  ...ANNOTATION_DEFAULTS,
  schema,
  label: 'Underline',
  icon: 'underline',
  palette: 'pen',
  defaultColor: '#1d4ed8',
  manipulation: 'none',
  getLayer: () => 'markup',
  listDrawCommands: (lines: MarkedLines) => listLineCommands(lines),
  getCoverage: () => 'sparse',
} as const satisfies AnnotationDefinition<InferItem<typeof schema>>;
