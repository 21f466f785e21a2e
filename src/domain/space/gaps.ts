import type { ChangeSet } from '../changes/changeSet';
import type { Page } from '../entities';
import {
  clampValue,
  getRectCenter,
  getRectUnion,
  translateRect,
  type Point,
  type Rect,
} from '../geometry/geometry';
import {
  getSourceRect,
  getWritableRect,
  type PageGap,
  type PageGeometry,
} from '../geometry/pageGeometry';
import { getGapShiftPt, mapRectToSource } from '../geometry/sourceMapping';
import {
  getItemBounds,
  getItemGroupId,
  isAnnotation,
  isGroupItem,
  transformItem,
} from '../items/itemOperations';
import type { PageItem } from '../items/pageItems';
import {
  getInterval,
  getMidpoint,
  getPageSpace,
  isInPagePoints,
  listVisibleBounds,
  NOTE_PADDING_PT,
  updateSpace,
  type Axis,
  type Interval,
} from './pageSpace';

/** Less than this between two notes is their line spacing, which closing a gap keeps. */
const MIN_FREE_LENGTH_PT = 12;
const TOLERANCE_PT = 0.01;

/** Moves what lies beyond `positionPt`, in page points. A negative `sizePt` shrinks a gap. */
export interface GapEdit {
  readonly axis: Axis;
  readonly positionPt: number;
  readonly sizePt: number;
  /** Applies only if the edit opens a new gap. */
  readonly detours?: PageGap['detours'];
}

/** Returns the axis of the displayed page's vertical, and 1 if it points down or -1 if up. */
export function getVerticalAxis({ rotation }: PageGeometry): { axis: Axis; direction: 1 | -1 } {
  return { axis: rotation % 180 === 0 ? 'y' : 'x', direction: rotation < 180 ? 1 : -1 };
}

/** Ascending. */
export function listGapIntervals(
  page: Pick<Page, 'space'>,
  axis: Axis,
): (Interval & { readonly gap: PageGap })[] {
  let totalSizePt = 0;
  return getPageSpace(page)
    .gaps.filter((gap) => gap.axis === axis)
    .sort((first, second) => first.offsetPt - second.offsetPt)
    .map((gap) => {
      const startPt = gap.offsetPt + totalSizePt;
      totalSizePt += gap.sizePt;
      return { gap, startPt, endPt: startPt + gap.sizePt };
    });
}

function getDistanceToInterval(valuePt: number, { startPt, endPt }: Interval): number {
  return Math.abs(valuePt - clampValue(valuePt, startPt, endPt));
}

function findNearest<T extends Interval>(intervals: readonly T[], valuePt: number): T | undefined {
  return [...intervals]
    .sort(
      (first, second) =>
        getDistanceToInterval(valuePt, first) - getDistanceToInterval(valuePt, second),
    )
    .at(0);
}

/** Returns the extent of `rect` along the axis of `gap`, as if the gap had no detours. */
function getStraightInterval(geometry: PageGeometry, gap: PageGap, rect: Rect): Interval {
  const shiftPt = getGapShiftPt(gap, getRectCenter(mapRectToSource(geometry, rect)));
  const { startPt, endPt } = getInterval(rect, gap.axis);
  return { startPt: startPt - shiftPt, endPt: endPt - shiftPt };
}

/** Returns the parts of `gap` that hold no note. */
function listFreeIntervals(gap: Interval, notes: readonly Interval[]): Interval[] {
  const innerNotes = notes
    .filter((note) => getDistanceToInterval(getMidpoint(note), gap) === 0)
    .sort((first, second) => first.startPt - second.startPt);
  if (innerNotes.length === 0) return [gap];
  const intervals: Interval[] = [];
  let { startPt } = gap;
  for (const note of innerNotes) {
    intervals.push({ startPt, endPt: note.startPt - NOTE_PADDING_PT });
    startPt = Math.max(startPt, note.endPt + NOTE_PADDING_PT);
  }
  intervals.push({ startPt, endPt: gap.endPt });
  return intervals.filter((interval) => interval.endPt - interval.startPt >= MIN_FREE_LENGTH_PT);
}

/**
 * Returns the empty part of the gap nearest to `positionPt` that can be removed without covering an
 * item or pushing one off the page. It has no length if notes fill the gap. Null without a gap.
 */
export function findClosableInterval(
  geometry: PageGeometry,
  items: readonly PageItem[],
  positionPt: number,
): Interval | null {
  const { axis } = getVerticalAxis(geometry);
  const gap = findNearest(listGapIntervals(geometry, axis), positionPt);
  if (!gap) return null;
  const notes = listVisibleBounds(items).map((bounds) =>
    getStraightInterval(geometry, gap.gap, bounds),
  );
  const interval = findNearest(listFreeIntervals(gap, notes), positionPt);
  if (!interval) return { startPt: gap.startPt, endPt: gap.startPt };
  const page = getInterval(getWritableRect(geometry), axis);
  const lengthPt = notes.reduce(
    (maxPt, note) =>
      Math.min(
        maxPt,
        getMidpoint(note) > getMidpoint(interval)
          ? note.startPt - page.startPt
          : page.endPt - note.endPt,
      ),
    interval.endPt - interval.startPt,
  );
  return { startPt: interval.startPt, endPt: interval.startPt + Math.max(0, lengthPt) };
}

/** Returns the gap that `edit` changes. A new one has no size. */
function findEditedGap(geometry: PageGeometry, { axis, positionPt, detours }: GapEdit): PageGap {
  const position = { x: positionPt, y: positionPt, width: 0, height: 0 };
  // Space that is opened in a margin belongs to the nearer edge, so it outlasts that margin.
  const offsetPt = clampValue(
    mapRectToSource(geometry, position)[axis],
    0,
    getInterval(getSourceRect(geometry), axis).endPt,
  );
  return (
    getPageSpace(geometry).gaps.find(
      (gap) => gap.axis === axis && Math.abs(gap.offsetPt - offsetPt) < TOLERANCE_PT,
    ) ?? { axis, offsetPt, sizePt: 0, ...(detours?.length ? { detours } : {}) }
  );
}

/** An item moves whole, with its centre. Each line of a text mark moves with its own. */
function moveItem(item: PageItem, offset: Point, isBeyond: (rect: Rect) => boolean): PageItem {
  if (isAnnotation(item)) {
    const rects = item.rects.map((rect) => (isBeyond(rect) ? translateRect(rect, offset) : rect));
    return item.rects.some(isBeyond) ? { ...item, rects } : item;
  }
  return isInPagePoints(item) && isBeyond(getItemBounds(item))
    ? transformItem(item, [1, 0, 0, 1, offset.x, offset.y])
    : item;
}

function moveItems(
  items: readonly PageItem[],
  offset: Point,
  isBeyond: (rect: Rect) => boolean,
): PageItem[] {
  const movedItems = items.map((item) =>
    isGroupItem(item) ? item : moveItem(item, offset, isBeyond),
  );
  const movedGroupIds = new Set(
    movedItems.filter((item, index) => item !== items[index]).map(getItemGroupId),
  );
  return movedItems.map((item) => {
    if (!isAnnotation(item) || !movedGroupIds.has(item.id)) return item;
    const members = movedItems.filter((member) => getItemGroupId(member) === item.id);
    return { ...item, rects: [{ ...item.rects[0], ...getRectUnion(members.map(getItemBounds)) }] };
  });
}

/** `items` are all the items of `page`. */
export function buildGapChange(
  { page, pageIndex }: { readonly page: Page; readonly pageIndex: number },
  geometry: PageGeometry,
  items: readonly PageItem[],
  edit: GapEdit,
): ChangeSet {
  const gap = findEditedGap(geometry, edit);
  const sizePt = gap.sizePt + edit.sizePt;
  const gaps = getPageSpace(geometry).gaps.filter((other) => other !== gap);
  if (sizePt > TOLERANCE_PT) gaps.push({ ...gap, sizePt });
  const movedItems = moveItems(
    items,
    { x: 0, y: 0, [edit.axis]: edit.sizePt },
    (rect) => getMidpoint(getStraightInterval(geometry, gap, rect)) > edit.positionPt,
  );
  const isMoved = (_: PageItem, index: number): boolean => movedItems[index] !== items[index];
  return {
    removedPages: [{ page, pageIndex }],
    insertedPages: [{ page: updateSpace(page, { gaps }), pageIndex }],
    removed: items.filter(isMoved),
    added: movedItems.filter(isMoved),
  };
}
