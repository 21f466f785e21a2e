import { listMarkStrokes, type EmbeddedMark } from '../comments/embeddedMark';
import { getPointBounds, getRectCenter, intersectsRect, type Point } from '../geometry/geometry';
import { getDefinition, isItemResizable } from '../items/itemOperations';
import type { PageItem, Stroke } from '../items/pageItems';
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

/** Returns what selects `strokes` of `mark`: its edit, unless they are only a part of a drawing. */
export function selectMarkStrokes(mark: EmbeddedMark, strokes: readonly Stroke[]): PageItem[] {
  const isPart = mark.annotation.paths && strokes.length < listMarkStrokes(mark).length;
  return isPart || strokes.length === 0 ? [...strokes] : [mark.edit];
}

/** Returns the drawings, shapes, texts and stamps of the file that the closed `polygon` selects. */
export function findEnclosedMarks(
  marks: readonly EmbeddedMark[],
  polygon: readonly Point[],
): PageItem[] {
  const isInside = (point: Point): boolean => isInsidePolygon(point, polygon);
  const bounds = getPointBounds(polygon);
  return marks.flatMap((mark) => {
    const { annotation, edit } = mark;
    if (!isItemResizable(edit) || !intersectsRect(edit.rect, bounds)) return [];
    if (annotation.type === 'stamp' || annotation.frame)
      return isInside(getRectCenter(edit.rect)) ? edit : [];
    const strokes = listMarkStrokes(mark).filter((item) =>
      getDefinition(item).isEnclosed?.(item, isInside),
    );
    return selectMarkStrokes(mark, strokes);
  });
}
