import { clampValue, type Rect } from '../geometry/geometry';
import { multiplyMatrices, transformRect, type Matrix } from '../geometry/matrix';
import { getWritableRect, type PageGeometry } from '../geometry/pageGeometry';

/** Extends `matrix` by the least translation that keeps as much of `bounds` as fits on the page. */
export function confineToPage(matrix: Matrix, bounds: Rect, geometry: PageGeometry): Matrix {
  const page = getWritableRect(geometry);
  const { x, y, width, height } = transformRect(matrix, bounds);
  const getTranslationPt = (start: number, maxOffsetPt: number): number =>
    clampValue(start, Math.min(0, maxOffsetPt), Math.max(0, maxOffsetPt)) - start;
  return multiplyMatrices(matrix, [
    1,
    0,
    0,
    1,
    getTranslationPt(x - page.x, page.width - width),
    getTranslationPt(y - page.y, page.height - height),
  ]);
}
