import { getPointBounds, type Point } from '../geometry/geometry';
import { getDefinition } from '../items/itemOperations';
import type { PageItem } from '../items/pageItems';
import type { StrokeIndex } from '../items/StrokeIndex';

/** Uses the nonzero rule, so a loop that overlaps its own start leaves no hole. */
function isInsidePolygon({ x, y }: Point, polygon: readonly Point[]): boolean {
  let windingNumber = 0;
  let start = polygon[polygon.length - 1];
  for (const end of polygon) {
    if (
      start.y > y !== end.y > y &&
      x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y)
    ) {
      windingNumber += end.y > y ? 1 : -1;
    }
    start = end;
  }
  return windingNumber !== 0;
}

/** Returns the items that the closed `polygon` selects. */
export function findEnclosedItems(
  strokeIndex: StrokeIndex,
  objects: readonly PageItem[],
  polygon: readonly Point[],
): PageItem[] {
  const isInside = (point: Point): boolean => isInsidePolygon(point, polygon);
  return [...strokeIndex.findStrokesInRect(getPointBounds(polygon)), ...objects]
    .filter((item) => getDefinition(item).isEnclosed?.(item, isInside))
    .sort((first, second) => first.zIndex - second.zIndex);
}
