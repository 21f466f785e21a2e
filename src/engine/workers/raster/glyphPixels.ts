/** A glyph's box spans its font's ascent and descent, so only a rendering shows where the glyph is. */
import {
  getPointBounds,
  getRectCorners,
  getRectIntersection,
  inflateRect,
  type Point,
  type Rect,
} from '../../../domain/geometry/geometry';
import type { OrientedRect } from '../../../domain/geometry/pageGeometry';
import type { Bitmap } from '../pdfium/Bitmap';

/** In levels of 255. Scanner noise and the edges of glyphs stay below it. */
const MIN_CONTRAST = 56;
/** The part of a box, across its line, that every letter and digit reaches. */
const CORE_BAND = { start: 0.4, end: 0.65 };
/** Redaction removes every glyph of whose box it covers this part. */
const BODY_BAND = { start: 0.3, end: 0.75 };
/** Covers the faint edges of a scanned glyph. */
const GLYPH_MARGIN_PT = 0.5;

export interface PageRendering {
  readonly bitmap: Bitmap;
  readonly pixelRect: Rect;
  readonly pixelsPerPoint: number;
}

function isSideways({ rotation }: OrientedRect): boolean {
  return rotation % 180 !== 0;
}

export function getBand(rect: OrientedRect, band = CORE_BAND): Rect {
  // Under these rotations, the top of a glyph is at the box's far side.
  const isReversed = rect.rotation === 180 || rect.rotation === 270;
  const start = isReversed ? 1 - band.end : band.start;
  const size = band.end - band.start;
  return isSideways(rect)
    ? { ...rect, x: rect.x + start * rect.width, width: size * rect.width }
    : { ...rect, y: rect.y + start * rect.height, height: size * rect.height };
}

/** Returns the centres, in source points, of the pixels that contrast with the median of `rect`. */
export function listContrastingPoints(rendering: PageRendering, rect: Rect): Point[] {
  const { bitmap, pixelRect, pixelsPerPoint } = rendering;
  const { pixels, width, height } = bitmap;
  const toRange = (startPt: number, lengthPt: number, originPx: number, sizePx: number): number[] =>
    [startPt, startPt + lengthPt].map((edgePt) =>
      Math.min(Math.max(Math.round(edgePt * pixelsPerPoint) - originPx, 0), sizePx),
    );
  const [left, right] = toRange(rect.x, rect.width, pixelRect.x, width);
  const [top, bottom] = toRange(rect.y, rect.height, pixelRect.y, height);
  const rowLength = right - left;
  const levels = new Uint8Array(rowLength * (bottom - top)).map((_, index) => {
    const offset = 4 * ((top + Math.floor(index / rowLength)) * width + left + (index % rowLength));
    return (pixels[offset] + 2 * pixels[offset + 1] + pixels[offset + 2]) >> 2;
  });
  const backgroundLevel = levels.slice().sort()[levels.length >> 1];
  const points: Point[] = [];
  levels.forEach((level, index) => {
    if (Math.abs(level - backgroundLevel) < MIN_CONTRAST) return;
    points.push({
      x: (pixelRect.x + left + (index % rowLength) + 0.5) / pixelsPerPoint,
      y: (pixelRect.y + top + Math.floor(index / rowLength) + 0.5) / pixelsPerPoint,
    });
  });
  return points;
}

/** Omits what a blank row separates from the core band: an underline, or a neighbouring line. */
export function listGlyphPoints(rendering: PageRendering, wordRect: OrientedRect): Point[] {
  const points = listContrastingPoints(rendering, wordRect);
  const axis = isSideways(wordRect) ? 'x' : 'y';
  const getRow = (point: Point): number => Math.floor(point[axis] * rendering.pixelsPerPoint);
  const rows = new Set(points.map(getRow));
  const band = getBand(wordRect);
  let firstRow = getRow(band);
  let lastRow = getRow({ x: band.x + band.width, y: band.y + band.height });
  while (rows.has(firstRow - 1)) firstRow--;
  while (rows.has(lastRow + 1)) lastRow++;
  return points.filter((point) => getRow(point) >= firstRow && getRow(point) <= lastRow);
}

/** The boxes of adjacent lines can overlap, so removing a whole box would take glyphs of both. */
export function trimToGlyphs(rendering: PageRendering, rect: OrientedRect): Rect {
  const points = listGlyphPoints(rendering, rect);
  const bounds = getPointBounds([...points, ...getRectCorners(getBand(rect, BODY_BAND))]);
  return getRectIntersection(inflateRect(bounds, GLYPH_MARGIN_PT), rect) ?? rect;
}
