import { getPointBounds, type Point, type Rect } from '../../src/domain/geometry/geometry';

/** RGBA, row by row from the top. */
export interface Bitmap {
  readonly width: number;
  readonly height: number;
  readonly data: Uint8Array | Uint8ClampedArray;
}

export interface RenderOptions {
  readonly pageIndex?: number;
  readonly pixelsPerPoint?: number;
  /** Scales the page so that its longer side has this length. Overrides `pixelsPerPoint`. */
  readonly maxSidePx?: number;
  readonly password?: string | null;
}

export type Rgb = [red: number, green: number, blue: number];

export function getPixel({ width, data }: Bitmap, { x, y }: Point): Rgb {
  const offset = 4 * (Math.floor(y) * width + Math.floor(x));
  return [data[offset], data[offset + 1], data[offset + 2]];
}

/** Returns the largest difference in any channel. */
export function getColorDistance(first: Rgb, second: Rgb): number {
  return Math.max(...first.map((channel, index) => Math.abs(channel - second[index])));
}

/** Returns the bounding box of the pixels in `region` that differ visibly, or null if none does. */
export function findChangedBounds(before: Bitmap, after: Bitmap, region: Rect): Rect | null {
  const corners: Point[] = [];
  const endX = Math.min(after.width, region.x + region.width);
  const endY = Math.min(after.height, region.y + region.height);
  for (let y = Math.max(0, Math.floor(region.y)); y < endY; y++) {
    for (let x = Math.max(0, Math.floor(region.x)); x < endX; x++) {
      if (getColorDistance(getPixel(before, { x, y }), getPixel(after, { x, y })) > 16) {
        corners.push({ x, y }, { x: x + 1, y: y + 1 });
      }
    }
  }
  return corners.length > 0 ? getPointBounds(corners) : null;
}
