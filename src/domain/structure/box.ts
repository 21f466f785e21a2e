import type { Rect } from '../geometry/geometry';

/** A rectangle in upright points, in which the page's main text runs from left to right. */
export interface Box {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export function toBox({ x, y, width, height }: Rect): Box {
  return { left: x, top: y, right: x + width, bottom: y + height };
}

export function toRect({ left, top, right, bottom }: Box): Rect {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getBoxUnion(boxes: readonly Box[]): Box {
  const union = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { left, top, right, bottom } of boxes) {
    if (left < union.left) union.left = left;
    if (top < union.top) union.top = top;
    if (right > union.right) union.right = right;
    if (bottom > union.bottom) union.bottom = bottom;
  }
  return union;
}

/** A negative overlap is a gap. */
export function getOverlapX(first: Box, second: Box): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function getOverlapY(first: Box, second: Box): number {
  return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
}

export function isWithinDistance(first: Box, second: Box, distancePt: number): boolean {
  return getOverlapY(first, second) > -distancePt && getOverlapX(first, second) > -distancePt;
}

/** Whether `outer` covers more than half of `inner` on both axes. */
export function coversBox(outer: Box, inner: Box): boolean {
  return (
    getOverlapY(outer, inner) > getHeight(inner) / 2 &&
    getOverlapX(outer, inner) > getWidth(inner) / 2
  );
}

export function sortByTop<Item extends Box>(boxes: readonly Item[]): Item[] {
  return [...boxes].sort((first, second) => first.top - second.top);
}
