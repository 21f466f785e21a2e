import * as z from 'zod/mini';
import { createInkCommand } from '../drawing/drawCommands';
import { multiplyMatrices } from '../geometry/matrix';
import { getContentSize, getContentToPageMatrix } from '../geometry/pageGeometry';
import { inkDrawingSchema } from '../ink/inkSchemas';
import {
  ANNOTATION_DEFAULTS,
  annotationSchema,
  type AnnotationDefinition,
} from './AnnotationDefinition';
import type { InferItem } from './ItemDefinition';

const schema = z.extend(annotationSchema, {
  type: z.literal('signature'),
  /** A copy of the saved signature, scaled to fill the rectangle. */
  drawing: z.readonly(inkDrawingSchema),
});

export const signature = {
  ...ANNOTATION_DEFAULTS,
  schema,
  label: 'Signature',
  icon: 'signature',
  palette: 'pen',
  defaultColor: '#000000',
  manipulation: 'moveAndResize',
  getLayer: () => 'objects',
  listDrawCommands({ rects: [rect], drawing: { strokes, size } }) {
    const { width, height } = getContentSize(rect);
    const matrix = multiplyMatrices(
      [width / size.width, 0, 0, height / size.height, 0, 0],
      getContentToPageMatrix(rect),
    );
    return [{ kind: 'group', matrix, commands: strokes.map(createInkCommand) }];
  },
  getCoverage: () => 'sparse',
  applyColor(item, color) {
    const strokes = item.drawing.strokes.map((path) => ({ ...path, color }));
    return { ...item, color, drawing: { ...item.drawing, strokes } };
  },
  loadPreview: ({ drawing }) => Promise.resolve({ strokes: drawing.strokes, rotation: 0 }),
} as const satisfies AnnotationDefinition<InferItem<typeof schema>>;
