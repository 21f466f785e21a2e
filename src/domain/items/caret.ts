import * as z from 'zod/mini';
import { createOpaquePaint } from '../drawing/drawCommands';
import { transformPoint } from '../geometry/matrix';
import {
  ANNOTATION_DEFAULTS,
  annotationSchema,
  type AnnotationDefinition,
} from './AnnotationDefinition';
import { getUnitSquareToPageMatrix } from './imageGeometry';
import type { InferItem } from './ItemDefinition';

const schema = z.extend(annotationSchema, { type: z.literal('caret') });

const OUTLINE = [
  { x: 0.1, y: 0.9 },
  { x: 0.4, y: 0.6 },
  { x: 0.5, y: 0.1 },
  { x: 0.6, y: 0.6 },
  { x: 0.9, y: 0.9 },
];

/** A proofreader's mark from another app. Its note is the text to insert. */
export const caret = {
  ...ANNOTATION_DEFAULTS,
  schema,
  label: 'Inserted text',
  icon: 'chevronUp',
  palette: 'pen',
  defaultColor: '#1d4ed8',
  manipulation: 'move',
  getLayer: () => 'markup',
  listDrawCommands({ rects: [rect], color }) {
    const points = OUTLINE.map((point) => transformPoint(getUnitSquareToPageMatrix(rect), point));
    return [{ kind: 'path', polylines: [points], paint: createOpaquePaint(color) }];
  },
  getCoverage: () => 'sparse',
} as const satisfies AnnotationDefinition<InferItem<typeof schema>>;
