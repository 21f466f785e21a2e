/** Makes merged items consistent. Each function is pure, so that every device shows the same. */
import { findTargetRank } from '../../domain/comments/ranks';
import type { Page } from '../../domain/entities';
import {
  getRectCenter,
  getRectUnion,
  translateRect,
  type Point,
  type Rect,
} from '../../domain/geometry/geometry';
import type { OrientedRect, PageGap } from '../../domain/geometry/pageGeometry';
import { mapRectToSource, mapSourcePoint } from '../../domain/geometry/sourceMapping';
import { createIconRect } from '../../domain/items/annotationFactory';
import {
  getItemBounds,
  getItemGroupId,
  isAnnotation,
  isGroupItem,
  transformItem,
} from '../../domain/items/itemOperations';
import type {
  Annotation,
  EmbeddedEdit,
  InkAnnotation,
  PageItem,
  Reply,
  Stroke,
} from '../../domain/items/pageItems';
import { sticky } from '../../domain/items/sticky';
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

export function convertToSticky(
  item: Annotation | Reply | EmbeddedEdit,
  rect: OrientedRect,
): Annotation {
  const { id, pageId, zIndex, createdAt, updatedAt, noteText } = item;
  return {
    ...{ id, pageId, zIndex, createdAt, updatedAt, noteText },
    ...('author' in item && { author: item.author }),
    kind: 'annotation',
    type: 'sticky',
    color: sticky.defaultColor,
    rects: [rect],
  };
}

/** Paper that replaces a PDF page lacks its comments, so text that was added to one is a sticky note. */
export function detachFromComment(item: PageItem, { paperStyle, geometry }: Page): PageItem {
  const isMessage = item.kind === 'reply' || (item.kind === 'embeddedEdit' && !item.isDeleted);
  if (!paperStyle || !isMessage || !item.noteText || findTargetRank(item) === null) return item;
  return convertToSticky(item, createIconRect(geometry!, getRectCenter(item.rect)));
}

/** Returns the ID of the item that `repairParent` must check after a change of `item`. */
export function findParentId(item: PageItem): string | null {
  if (isGroupItem(item) || (item.kind === 'embeddedEdit' && item.isDeleted)) return item.id;
  return item.kind === 'reply' ? item.parentId : getItemGroupId(item);
}

/** Returns how much `outer` must grow, in width plus height, to contain `inner`. */
function getRequiredGrowth(outer: Rect, inner: Rect): number {
  const union = getRectUnion([outer, inner]);
  return union.width + union.height - outer.width - outer.height;
}

/** Another device may have deleted the ink `annotation`, shrunk it or turned it into a sticky note. */
function fitGroup(
  groupId: string,
  annotation: Annotation | null,
  members: readonly Stroke[],
): InkAnnotation {
  const bounds = getRectUnion(members.map(getItemBounds));
  const rect = annotation?.rects.at(0);
  if (annotation?.type === 'ink' && rect && getRequiredGrowth(rect, bounds) < TOLERANCE_PT)
    return annotation;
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
  };
}

/**
 * Returns the merged `item` so that its `members` and its replies are visible, or null if it has
 * nothing to show. A deletion removes the replies that it has seen, so any other reply outlasts it.
 */
export function repairParent(
  parentId: string,
  item: PageItem | null,
  members: readonly Stroke[],
  hasReply: boolean,
): PageItem | null {
  const annotation = item && isAnnotation(item) ? item : null;
  if (members.length > 0) return fitGroup(parentId, annotation, members);
  if (hasReply) return item?.kind === 'embeddedEdit' ? { ...item, isDeleted: false } : item;
  return annotation?.type === 'ink' && annotation.noteText === null ? null : item;
}
