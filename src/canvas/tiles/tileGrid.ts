import { getRectIntersection, type Rect } from '../../domain/geometry/geometry';
import { getPageRect, type PageGeometry } from '../../domain/geometry/pageGeometry';

export interface TileFrame {
  readonly key: string;
  readonly pixelsPerPoint: number;
  readonly pixelRect: Rect;
  /** `pixelRect` in page points. */
  readonly rect: Rect;
}

export function scaleRect({ x, y, width, height }: Rect, scale: number): Rect {
  return { x: x * scale, y: y * scale, width: width * scale, height: height * scale };
}

/** Returns the tiles that cover the part of the page inside `region`, row by row. */
export function listTileFrames(
  geometry: PageGeometry,
  region: Rect,
  pixelsPerPoint: number,
  tileSizePx: number,
): TileFrame[] {
  const overlap = getRectIntersection(getPageRect(geometry), region);
  if (!overlap) return [];
  const area = scaleRect(overlap, pixelsPerPoint);
  const pageWidthPx = Math.max(1, Math.round(geometry.widthPt * pixelsPerPoint));
  const pageHeightPx = Math.max(1, Math.round(geometry.heightPt * pixelsPerPoint));
  const right = Math.min(area.x + area.width, pageWidthPx);
  const bottom = Math.min(area.y + area.height, pageHeightPx);
  const frames: TileFrame[] = [];
  for (let y = Math.floor(area.y / tileSizePx) * tileSizePx; y < bottom; y += tileSizePx) {
    for (let x = Math.floor(area.x / tileSizePx) * tileSizePx; x < right; x += tileSizePx) {
      const width = Math.min(tileSizePx, pageWidthPx - x);
      const pixelRect = { x, y, width, height: Math.min(tileSizePx, pageHeightPx - y) };
      const rect = scaleRect(pixelRect, 1 / pixelsPerPoint);
      frames.push({ key: `${pixelsPerPoint}:${x}:${y}`, pixelsPerPoint, pixelRect, rect });
    }
  }
  return frames;
}
