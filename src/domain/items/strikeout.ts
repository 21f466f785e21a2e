import * as z from 'zod/mini';
import { ANNOTATION_DEFAULTS, type AnnotationDefinition } from './AnnotationDefinition';
import type { InferItem } from './ItemDefinition';
import { listLineCommands, textMarkupSchema, type MarkedLines } from './textMarkup';

const schema = z.extend(textMarkupSchema, { type: z.literal('strikeout') });

export const strikeout = {
  ...ANNOTATION_DEFAULTS,
  schema,
  label: 'Strikeout',
  icon: 'strikethrough',
  palette: 'pen',
  defaultColor: '#d92d20',
  manipulation: 'none',
  getLayer: () => 'markup',
  listDrawCommands: (lines: MarkedLines) => listLineCommands(lines, { yFraction: 0.55 }),
  getCoverage: () => 'sparse',
} as const satisfies AnnotationDefinition<InferItem<typeof schema>>;
