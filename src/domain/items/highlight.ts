import * as z from 'zod/mini';
import { createMarkerPaint } from '../drawing/drawCommands';
import { getRectCorners } from '../geometry/geometry';
import { ANNOTATION_DEFAULTS, type AnnotationDefinition } from './AnnotationDefinition';
import type { InferItem } from './ItemDefinition';
import { textMarkupSchema, type MarkedLines } from './textMarkup';

const schema = z.extend(textMarkupSchema, { type: z.literal('highlight') });

export const highlight = {
  ...ANNOTATION_DEFAULTS,
  schema,
  label: 'Highlight',
  icon: 'highlighter',
  palette: 'marker',
  defaultColor: '#ffd60a',
  manipulation: 'none',
  getLayer: () => 'markup',
  listDrawCommands: ({ rects, color }: MarkedLines) => [
    { kind: 'path', polylines: rects.map(getRectCorners), paint: createMarkerPaint(color) },
  ],
  getCoverage: () => 'blended',
} as const satisfies AnnotationDefinition<InferItem<typeof schema>>;
