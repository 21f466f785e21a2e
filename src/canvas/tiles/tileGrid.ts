import { getRectIntersection, scaleRect, type Rect } from '../../domain/geometry/geometry';

export interface TileFrame {
  readonly key: string;
  readonly pixelsPerPoint: number;
  readonly pixelRect: Rect;
  /** `pixelRect` in page points. */
  readonly rect: Rect;
}

/** Returns a rectangle with integer edges that contains the given one, which is in pixels. */
export function expandToPixelGrid({ x, y, width, height }: Rect): Rect {
  return {
    x: Math.floor(x),
    y: Math.floor(y),
    width: Math.ceil(width) + 1,
    height: Math.ceil(height) + 1,
  };
}

/** Returns the tiles that intersect the part of `bounds` inside `region`, row by row. */
export function listTileFrames(
  bounds: Rect,
  region: Rect,
  pixelsPerPoint: number,
  tileSizePx: number,
): TileFrame[] {
  const overlap = getRectIntersection(bounds, region);
  if (!overlap) return [];
  const overlapPx = scaleRect(overlap, pixelsPerPoint);
  const [left, top, right, bottom] = [
    bounds.x,
    bounds.y,
    bounds.x + bounds.width,
    bounds.y + bounds.height,
  ].map((edgePt) => Math.round(edgePt * pixelsPerPoint));
  const listIntervals = (
    minPx: number,
    maxPx: number,
    startPx: number,
    lengthPx: number,
  ): number[][] => {
    const limitPx = Math.max(minPx + 1, maxPx);
    const intervals: number[][] = [];
    const firstPx = minPx + Math.max(0, Math.floor((startPx - minPx) / tileSizePx)) * tileSizePx;
    for (let edgePx = firstPx; edgePx < Math.min(startPx + lengthPx, limitPx); edgePx += tileSizePx)
      intervals.push([edgePx, Math.min(tileSizePx, limitPx - edgePx)]);
    return intervals;
  };
  const frames: TileFrame[] = [];
  for (const [y, height] of listIntervals(top, bottom, overlapPx.y, overlapPx.height)) {
    for (const [x, width] of listIntervals(left, right, overlapPx.x, overlapPx.width)) {
      const pixelRect = { x, y, width, height };
      const rect = scaleRect(pixelRect, 1 / pixelsPerPoint);
      frames.push({ key: `${pixelsPerPoint}:${x}:${y}`, pixelsPerPoint, pixelRect, rect });
    }
  }
  return frames;
}
