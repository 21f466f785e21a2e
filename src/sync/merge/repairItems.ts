/** Makes merged items consistent. Each function is pure, so that every device shows the same. */
import {
  getRectCenter,
  getRectUnion,
  translateRect,
  type Point,
  type Rect,
} from '../../domain/geometry/geometry';
import type { PageGap } from '../../domain/geometry/pageGeometry';
import { mapRectToSource, mapSourcePoint } from '../../domain/geometry/sourceMapping';
import { getItemBounds, isAnnotation, transformItem } from '../../domain/items/itemOperations';
import type { InkAnnotation, PageItem, Stroke } from '../../domain/items/pageItems';
import { getPageSpace, isInPagePoints } from '../../domain/space/pageSpace';

const TOLERANCE_PT = 0.01;

/** Moves an item that was placed among `oldGaps` so that it stays on its part of the page. */
export function relocateItem(
  item: PageItem,
  oldGaps: readonly PageGap[],
  newGaps: readonly PageGap[],
): PageItem {
  const [oldPage, newPage] = [oldGaps, newGaps].map((gaps) => ({
    space: { ...getPageSpace({}), gaps },
  }));
  const getOffset = (rect: Rect): Point => {
    const point = mapRectToSource(oldPage, { ...getRectCenter(rect), width: 0, height: 0 });
    const [oldPoint, newPoint] = [mapSourcePoint(oldPage, point), mapSourcePoint(newPage, point)];
    return { x: newPoint.x - oldPoint.x, y: newPoint.y - oldPoint.y };
  };
  if (isAnnotation(item)) {
    return { ...item, rects: item.rects.map((rect) => translateRect(rect, getOffset(rect))) };
  }
  const { x, y } = getOffset(getItemBounds(item));
  return isInPagePoints(item) && (x || y) ? transformItem(item, [1, 0, 0, 1, x, y]) : item;
}

/** Joins concurrent texts, given newest first. It omits one that another merely continues. */
export function joinTexts(texts: readonly string[]): string {
  const distinctTexts = [...new Set(texts)].reverse();
  return distinctTexts
    .filter((text) => !distinctTexts.some((other) => other !== text && other.startsWith(text)))
    .join('\n\n');
}

function containsRect(outer: Rect, inner: Rect): boolean {
  const union = getRectUnion([outer, inner]);
  return union.width + union.height - outer.width - outer.height < TOLERANCE_PT;
}

/**
 * Returns the ink annotation `groupId` for its `members`. `item` is its merged value, which another
 * device may have deleted, shrunk or turned into a sticky note. Null if it has nothing to show.
 */
export function fitGroup(
  groupId: string,
  item: PageItem | null,
  members: readonly Stroke[],
): PageItem | null {
  const annotation = item && isAnnotation(item) ? item : null;
  if (members.length === 0) {
    return annotation?.type === 'ink' && annotation.noteText === null ? null : item;
  }
  const bounds = getRectUnion(members.map(getItemBounds));
  const rect = annotation?.rects.at(0);
  if (annotation?.type === 'ink' && rect && containsRect(rect, bounds)) return annotation;
  const { pageId, zIndex, color, createdAt } = members.reduce((first, second) =>
    first.id < second.id ? first : second,
  );
  const fields = { id: groupId, pageId, zIndex, color, createdAt, updatedAt: createdAt };
  return {
    kind: 'annotation',
    noteText: null,
    ...fields,
    ...annotation,
    type: 'ink',
    rects: [{ ...bounds, rotation: rect?.rotation ?? 0 }],
  } satisfies InkAnnotation;
}
