import * as z from 'zod/mini';
import { ANNOTATION_DEFAULTS, type AnnotationDefinition } from './AnnotationDefinition';
import type { InferItem } from './ItemDefinition';
import { listLineCommands, textMarkupSchema, type MarkedLines } from './textMarkup';

const schema = z.extend(textMarkupSchema, { type: z.literal('squiggly') });

export const squiggly = {
  ...ANNOTATION_DEFAULTS,
  schema,
  label: 'Squiggly underline',
  icon: 'squiggly',
  palette: 'pen',
  defaultColor: '#d92d20',
  manipulation: 'none',
  getLayer: () => 'markup',
  listDrawCommands: (lines: MarkedLines) => listLineCommands(lines, { amplitudePerWidth: 1.8 }),
  getCoverage: () => 'sparse',
} as const satisfies AnnotationDefinition<InferItem<typeof schema>>;
