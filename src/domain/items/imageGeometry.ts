import type { Size } from '../geometry/geometry';
import { multiplyMatrices, type Matrix } from '../geometry/matrix';
import {
  getContentSize,
  getContentToPageMatrix,
  type OrientedRect,
} from '../geometry/pageGeometry';

export const BYTES_PER_PIXEL = 4;
const MAX_PAGE_SIZE_BYTES = 32_000_000;
const MIN_SIDE_PX = 256;

export function getUnitSquareToPageMatrix(rect: OrientedRect): Matrix {
  const { width, height } = getContentSize(rect);
  return multiplyMatrices([width, 0, 0, height, 0, 0], getContentToPageMatrix(rect));
}

/**
 * Returns the longer side at which to decode one of a page's `imageCount` images. Powers of two
 * keep a zoom or resize from decoding at every step.
 */
export function getDecodedSidePx(sizePt: Size, pixelsPerPoint: number, imageCount: number): number {
  const displayedSidePx = Math.max(sizePt.width, sizePt.height) * pixelsPerPoint;
  const maxSidePx = Math.floor(Math.sqrt(MAX_PAGE_SIZE_BYTES / BYTES_PER_PIXEL / imageCount));
  return Math.min(maxSidePx, Math.max(MIN_SIDE_PX, 2 ** Math.ceil(Math.log2(displayedSidePx))));
}
