import * as z from 'zod/mini';
import { createOpaquePaint, type DrawCommand } from '../drawing/drawCommands';
import { transformPoint } from '../geometry/matrix';
import {
  getContentSize,
  getContentToPageMatrix,
  type OrientedRect,
} from '../geometry/pageGeometry';
import { annotationSchema } from './AnnotationDefinition';

export const textMarkupSchema = z.extend(annotationSchema, {
  /** Never stored for an encrypted document; recomputed from `rects` after unlocking. */
  quotedText: z.nullable(z.string()),
});

/** All that drawing text markup needs, so that other apps' marks are drawn by the same code. */
export interface MarkedLines {
  readonly rects: readonly OrientedRect[];
  readonly color: string;
}

interface LineStyle {
  /** Of the text's height, from its top. By default the line touches the bottom. */
  readonly yFraction?: number;
  /** The height of a zigzag, in line widths. */
  readonly amplitudePerWidth?: number;
}

export function listLineCommands(
  { rects, color }: MarkedLines,
  { yFraction, amplitudePerWidth = 0 }: LineStyle = {},
): DrawCommand[] {
  return rects.map((rect) => {
    const { width, height } = getContentSize(rect);
    const lineWidthPt = Math.max(0.7, height / 13);
    const baseY = yFraction === undefined ? height - lineWidthPt / 2 : height * yFraction;
    const amplitudePt = amplitudePerWidth * lineWidthPt;
    const segmentCount =
      amplitudePt === 0 ? 1 : Math.max(2, Math.round(width / (1.3 * amplitudePt)));
    const matrix = getContentToPageMatrix(rect);
    const points = Array.from({ length: segmentCount + 1 }, (_, index) =>
      transformPoint(matrix, {
        x: (width * index) / segmentCount,
        y: baseY - (index % 2) * amplitudePt,
      }),
    );
    const paint = createOpaquePaint(color);
    return { kind: 'path', polylines: [points], paint, lineWidthPt, canOmitCaps: true };
  });
}
