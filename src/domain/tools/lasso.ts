import { getPointBounds, getRectCenter, type Point } from '../geometry/geometry';
import { decodePoints } from '../ink/pointCodec';
import type { StrokeIndex } from '../items/StrokeIndex';
import type { PageItem, Stroke } from '../items/pageItems';

const MAX_TESTED_POINT_COUNT = 5;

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

function isMostlyInside(stroke: Stroke, polygon: readonly Point[]): boolean {
  const points = decodePoints(stroke.encodedPoints);
  const step = Math.ceil(points.length / MAX_TESTED_POINT_COUNT);
  const testedPoints = points.filter((_, index) => index % step === 0);
  return (
    2 * testedPoints.filter((point) => isInsidePolygon(point, polygon)).length > testedPoints.length
  );
}

/** Returns the strokes, text boxes and images that the closed `polygon` encloses. */
export function findEnclosedItems(
  strokeIndex: StrokeIndex,
  objects: readonly PageItem[],
  polygon: readonly Point[],
): PageItem[] {
  return [
    ...strokeIndex
      .findInRect(getPointBounds(polygon))
      .filter((stroke) => isMostlyInside(stroke, polygon)),
    ...objects.filter(
      (item) =>
        (item.kind === 'textBox' || item.kind === 'image') &&
        isInsidePolygon(getRectCenter(item.rect), polygon),
    ),
  ].sort((first, second) => first.zIndex - second.zIndex);
}
