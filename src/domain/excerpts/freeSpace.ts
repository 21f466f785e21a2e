/** Finds a free rectangle for a card. It works in displayed points, and returns page points. */
import { clampValue, inflateRect, type Point, type Rect, type Size } from '../geometry/geometry';
import { invertMatrix, transformPoint, transformRect } from '../geometry/matrix';
import {
  getDisplayedSize,
  getPageToDisplayMatrix,
  type OrientedRect,
  type PageGeometry,
} from '../geometry/pageGeometry';

const PAGE_MARGIN_FRACTION = 0.06;
const SPACING_PT = 12;
const TOLERANCE_PT = 0.1;

/** The displayed page without its margins. */
export function getUsableRect(geometry: PageGeometry): Rect {
  const size = getDisplayedSize(geometry);
  const marginPt = PAGE_MARGIN_FRACTION * Math.min(size.width, size.height);
  return inflateRect({ x: 0, y: 0, ...size }, -marginPt);
}

/**
 * Returns an upright rectangle of `size` that is clear of `occupiedRects`, or null if there is no
 * room. It lies below all of them, or else as near to `preferredCenter` as moving up or down allows.
 */
export function findFreeRect(
  geometry: PageGeometry,
  occupiedRects: readonly Rect[],
  size: Size,
  preferredCenter: Point | null,
): OrientedRect | null {
  const pageToDisplay = getPageToDisplayMatrix(geometry);
  const usable = getUsableRect(geometry);
  const [maxX, maxY] = [
    usable.x + usable.width - size.width,
    usable.y + usable.height - size.height,
  ];
  if (maxX < usable.x - TOLERANCE_PT) return null;
  const center = preferredCenter && transformPoint(pageToDisplay, preferredCenter);
  const x = center ? clampValue(center.x - size.width / 2, usable.x, maxX) : usable.x;
  const obstacles = occupiedRects
    .map((rect) => inflateRect(transformRect(pageToDisplay, rect), SPACING_PT))
    .filter((rect) => !center || (rect.x < x + size.width && rect.x + rect.width > x))
    .sort((first, second) => first.y - second.y);

  // Each interval is a range of values for the card's top edge.
  const freeIntervals: [minY: number, maxY: number][] = [];
  let freeY = usable.y;
  for (const { y, height } of obstacles) {
    if (center) freeIntervals.push([freeY, Math.min(y - size.height, maxY)]);
    freeY = Math.max(freeY, y + height);
  }
  freeIntervals.push([freeY, maxY]);
  const preferredY = center ? center.y - size.height / 2 : 0;
  const y = freeIntervals
    .filter(([startY, endY]) => startY <= endY + TOLERANCE_PT)
    .map(([startY, endY]) => clampValue(preferredY, startY, Math.max(startY, endY)))
    .sort((first, second) => Math.abs(first - preferredY) - Math.abs(second - preferredY))
    .at(0);
  if (y === undefined) return null;
  const rect = transformRect(invertMatrix(pageToDisplay), { ...size, x, y });
  return { ...rect, rotation: geometry.rotation };
}
