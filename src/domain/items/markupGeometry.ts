import type { Point } from '../geometry/geometry';
import { transformPoint } from '../geometry/matrix';
import {
  getContentSize,
  getContentToPageMatrix,
  type OrientedRect,
} from '../geometry/pageGeometry';
import type { TextMarkupType } from './pageItems';

export interface MarkupLine {
  readonly points: readonly Point[];
  readonly widthPt: number;
}

/** Returns the polyline, in page points, that marks one line of text on screen and in export. */
export function getMarkupLine(
  type: Exclude<TextMarkupType, 'highlight'>,
  rect: OrientedRect,
): MarkupLine {
  const { width, height } = getContentSize(rect);
  const widthPt = Math.max(0.7, height / 13);
  const baseY = type === 'strikeout' ? height * 0.55 : height - widthPt / 2;
  const amplitudePt = type === 'squiggly' ? 1.8 * widthPt : 0;
  const segmentCount = amplitudePt === 0 ? 1 : Math.max(2, Math.round(width / (1.3 * amplitudePt)));
  const matrix = getContentToPageMatrix(rect);
  const points = Array.from({ length: segmentCount + 1 }, (_, index) =>
    transformPoint(matrix, {
      x: (width * index) / segmentCount,
      y: baseY - (index % 2) * amplitudePt,
    }),
  );
  return { points, widthPt };
}
