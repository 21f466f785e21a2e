import type { Page } from '../entities';
import type { Rect } from '../geometry/geometry';
import { PAGE_SIDES, type PageGap, type PageSpace } from '../geometry/pageGeometry';
import { getItemBounds, isAnnotation, isGroupItem } from '../items/itemOperations';
import type { PageItem } from '../items/pageItems';

export type Axis = PageGap['axis'];

/** A range along one axis, in page points. */
export interface Interval {
  readonly startPt: number;
  readonly endPt: number;
}

/** What stays free around the notes that keep a gap or a margin open. */
export const NOTE_PADDING_PT = 4;

const NO_SPACE: PageSpace = { marginsPt: { left: 0, top: 0, right: 0, bottom: 0 }, gaps: [] };

export function getPageSpace({ space }: Pick<Page, 'space'>): PageSpace {
  return space ?? NO_SPACE;
}

/** A page that has neither margins nor gaps any more has no `space`. */
export function updateSpace(page: Page, change: Partial<PageSpace>): Page {
  const space = { ...getPageSpace(page), ...change };
  const isEmpty = space.gaps.length === 0 && PAGE_SIDES.every((side) => !space.marginsPt[side]);
  return { ...page, space: isEmpty ? null : space };
}

export function getInterval(rect: Rect, axis: Axis): Interval {
  return { startPt: rect[axis], endPt: rect[axis] + (axis === 'x' ? rect.width : rect.height) };
}

export function getMidpoint({ startPt, endPt }: Interval): number {
  return (startPt + endPt) / 2;
}

/** A form value, a reply, an anchor and the edit of an unmoved annotation follow something in the PDF. */
export function isInPagePoints(item: PageItem): boolean {
  if (item.kind === 'embeddedEdit') return item.isMoved;
  return item.kind !== 'formValue' && item.kind !== 'reply' && item.kind !== 'excerptAnchor';
}

/** Returns the bounds of what the user sees of `items`, with one for each line of a text mark. */
export function listVisibleBounds(items: readonly PageItem[]): Rect[] {
  return items
    .filter((item) => isInPagePoints(item) && !isGroupItem(item))
    .flatMap((item) => (isAnnotation(item) ? item.rects : getItemBounds(item)))
    .filter(({ width, height }) => width > 0 || height > 0);
}
