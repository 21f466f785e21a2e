import { getRectUnion, type Rect, type Size } from '../../../domain/geometry/geometry';
import { MIN_COVER_THICKNESS_PT } from '../../../domain/items/ItemDefinition';
import type { Bitmap } from '../pdfium/Bitmap';

const PIXELS_PER_POINT = 1;
const MAX_SIDE_PX = 1024;
const [BLACK, WHITE] = [0xff000000, 0xffffffff];
/** Text is illegible beneath a pixel that transmits at most this much of its contrast. */
const MAX_LEVEL_DIFFERENCE = 32;

/** Returns 1 for each pixel that lies in a square of `sidePx` whose pixels are all opaque. */
function buildMask(
  { width, height }: Size,
  isOpaque: (index: number) => boolean,
  sidePx: number,
): Uint8Array {
  const mask = new Uint8Array(width * height);
  // The side of the largest opaque square whose bottom right corner is the pixel.
  const squareSides = new Uint16Array(width * height);
  for (let index = 0; index < mask.length; index++) {
    if (!isOpaque(index)) continue;
    const above = index - width;
    const isAtEdge = above < 0 || index % width === 0;
    squareSides[index] =
      1 +
      (isAtEdge ? 0 : Math.min(squareSides[index - 1], squareSides[above], squareSides[above - 1]));
    if (squareSides[index] < sidePx) continue;
    for (let row = 0, end = index + 1; row < sidePx; row++, end -= width)
      mask.fill(1, end - sidePx, end);
  }
  return mask;
}

/** Merges the equal runs of consecutive rows. */
function listMaskRects(mask: Uint8Array, { width, height }: Size): Rect[] {
  const rects: Rect[] = [];
  const indexesByRun = new Map<string, number>();
  for (let y = 0; y < height; y++) {
    const row = mask.subarray(y * width, (y + 1) * width);
    for (let x = row.indexOf(1), end: number; x >= 0; x = row.indexOf(1, end)) {
      for (end = x; row[end] === 1;) end++;
      const run = { x, y, width: end - x, height: 1 };
      const index = indexesByRun.get(`${x},${end},${y - 1}`) ?? rects.length;
      rects[index] = getRectUnion([rects.at(index) ?? run, run]);
      indexesByRun.set(`${x},${end},${y}`, index);
    }
  }
  return rects;
}

/** Returns the opaque parts of an image that fills `bounds`. `isOpaque` receives a pixel's index. */
export function listSolidRects(
  bounds: Rect,
  sizePx: Size,
  isOpaque: (index: number) => boolean,
  minThicknessPt: number,
): Rect[] {
  const [scaleX, scaleY] = [bounds.width / sizePx.width, bounds.height / sizePx.height];
  const sidePx = Math.max(1, Math.round(minThicknessPt / Math.max(scaleX, scaleY)));
  return listMaskRects(buildMask(sizePx, isOpaque, sidePx), sizePx).map((rect) => ({
    x: bounds.x + scaleX * rect.x,
    y: bounds.y + scaleY * rect.y,
    width: scaleX * rect.width,
    height: scaleY * rect.height,
  }));
}

/**
 * Returns the parts of `bounds` in which an object hides what lies beneath it. It is rendered on
 * black and on white, because alpha alone does not distinguish a highlighter's blend mode.
 */
export function findOpaqueRects(
  bounds: Rect,
  renderBounds: (maxSidePx: number, background: number) => Bitmap,
): Rect[] {
  if (Math.min(bounds.width, bounds.height) < MIN_COVER_THICKNESS_PT) return [];
  const longerSidePt = Math.max(bounds.width, bounds.height);
  const maxSidePx = Math.min(MAX_SIDE_PX, Math.ceil(PIXELS_PER_POINT * longerSidePt));
  const pixelsOnBlack = renderBounds(maxSidePx, BLACK).pixels.slice();
  const bitmap = renderBounds(maxSidePx, WHITE);
  const isEqual = (offset: number): boolean =>
    Math.abs(bitmap.pixels[offset] - pixelsOnBlack[offset]) <= MAX_LEVEL_DIFFERENCE;
  const isOpaque = (index: number): boolean =>
    isEqual(4 * index) && isEqual(4 * index + 1) && isEqual(4 * index + 2);
  return listSolidRects(bounds, bitmap, isOpaque, MIN_COVER_THICKNESS_PT);
}
