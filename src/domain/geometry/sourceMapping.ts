/** Converts between source points and page points, which differ only on a page with gaps. */
import {
  clampValue,
  getDistance,
  getPointBounds,
  getRectCenter,
  getRectCorners,
  getRectIntersection,
  translateRect,
  type Point,
  type Rect,
} from './geometry';
import { getSourceRect, type PageGap, type PageGeometry, type PageSpace } from './pageGeometry';

/** A `Page` or its `PageGeometry`. */
interface SpacedPage {
  readonly space?: PageSpace | null;
}

/** A part of the source that no gap divides. */
interface SourceSlice {
  readonly sourceRect: Rect;
  /** From source points to page points. */
  readonly offset: Point;
}

function listGaps({ space }: SpacedPage, axis: PageGap['axis']): PageGap[] {
  const gaps = space?.gaps.filter((gap) => gap.axis === axis) ?? [];
  return gaps.sort((first, second) => first.offsetPt - second.offsetPt);
}

export function getCrossAxis(axis: PageGap['axis']): PageGap['axis'] {
  return axis === 'x' ? 'y' : 'x';
}

/** Returns the shift of the detour that passes `sourcePoint`, or 0. */
export function getGapShiftPt(
  { axis, detours }: Pick<PageGap, 'axis' | 'detours'>,
  sourcePoint: Point,
): number {
  const crossPt = sourcePoint[getCrossAxis(axis)];
  return detours?.find(({ startPt, endPt }) => crossPt >= startPt && crossPt < endPt)?.shiftPt ?? 0;
}

function getOffset({ space }: SpacedPage, sourcePoint: Point): Point {
  const offset = { x: 0, y: 0 };
  for (const gap of space?.gaps ?? []) {
    const { axis, offsetPt, sizePt } = gap;
    if (sourcePoint[axis] >= offsetPt + getGapShiftPt(gap, sourcePoint)) offset[axis] += sizePt;
  }
  return offset;
}

export function mapSourcePoint(page: SpacedPage, sourcePoint: Point): Point {
  const { x, y } = getOffset(page, sourcePoint);
  return { x: sourcePoint.x + x, y: sourcePoint.y + y };
}

/** Moves `sourceRect` with its centre and keeps its size, as a glyph or a form field needs. */
export function mapSourceRect<T extends Rect>(page: SpacedPage, sourceRect: T): T {
  return translateRect(sourceRect, getOffset(page, getRectCenter(sourceRect)));
}

/** The inverse of `mapSourceRect`. Unlike `mapRectToSource`, it is exact beside a detour. */
export function unmapSourceRect<T extends Rect>(page: SpacedPage, pageRect: T): T {
  const center = getRectCenter(pageRect);
  const offset = { x: 0, y: 0 };
  for (const gap of [...listGaps(page, 'x'), ...listGaps(page, 'y')]) {
    const { axis, offsetPt, sizePt } = gap;
    const startPt = offsetPt + getGapShiftPt(gap, center);
    if (center[axis] + offset[axis] >= startPt + sizePt / 2) offset[axis] -= sizePt;
  }
  return translateRect(pageRect, offset);
}

/** Returns, in ascending order, the coordinates on `axis` at which the offset can change. */
function listCuts({ space }: SpacedPage, axis: PageGap['axis']): number[] {
  const cutsPt = (space?.gaps ?? []).flatMap(({ axis: gapAxis, offsetPt, detours = [] }) =>
    gapAxis === axis
      ? [offsetPt, ...detours.map(({ shiftPt }) => offsetPt + shiftPt)]
      : detours.flatMap(({ startPt, endPt }) => [startPt, endPt]),
  );
  return [...new Set(cutsPt)].sort((first, second) => first - second);
}

/** Joins each slice with those that continue it along `axis` and have its offset. */
function joinSlices(slices: readonly SourceSlice[], axis: PageGap['axis']): SourceSlice[] {
  const crossAxis = getCrossAxis(axis);
  const [side, crossSide] =
    axis === 'x' ? (['width', 'height'] as const) : (['height', 'width'] as const);
  const result: SourceSlice[] = [];
  for (const slice of slices) {
    const { sourceRect: rect, offset } = slice;
    const index = result.findIndex(
      ({ sourceRect: other, offset: otherOffset }) =>
        otherOffset.x === offset.x &&
        otherOffset.y === offset.y &&
        other[crossAxis] === rect[crossAxis] &&
        other[crossSide] === rect[crossSide] &&
        Math.abs(other[axis] + other[side] - rect[axis]) < 1e-6,
    );
    const other = result[index]?.sourceRect;
    if (index < 0) result.push(slice);
    else result[index] = { offset, sourceRect: { ...other, [side]: other[side] + rect[side] } };
  }
  return result;
}

function sliceRect(page: SpacedPage, rect: Rect): SourceSlice[] {
  const listIntervals = (axis: PageGap['axis'], lengthPt: number): number[][] => {
    const [startPt, endPt] = [rect[axis], rect[axis] + lengthPt];
    const cutsPt = listCuts(page, axis).filter((cutPt) => cutPt > startPt && cutPt < endPt);
    return [startPt, ...cutsPt].map((edgePt, index) => [
      edgePt,
      (cutsPt.at(index) ?? endPt) - edgePt,
    ]);
  };
  const cells = listIntervals('y', rect.height).flatMap(([y, height]) =>
    listIntervals('x', rect.width).map(([x, width]) => ({
      sourceRect: { x, y, width, height },
      offset: getOffset(page, { x, y }),
    })),
  );
  // Joining along a gap first leaves one slice above all its detours, and one below.
  const gapAxis = page.space?.gaps.at(0)?.axis ?? 'y';
  return joinSlices(joinSlices(cells, getCrossAxis(gapAxis)), gapAxis);
}

/** The slices partition the source. A page without gaps has one. */
export function listSourceSlices(geometry: PageGeometry): SourceSlice[] {
  return sliceRect(geometry, getSourceRect(geometry));
}

/** Returns the index of the slice that is nearest to `sourcePoint`. */
export function findSliceIndex(slices: readonly SourceSlice[], sourcePoint: Point): number {
  const distancesPt = slices.map(({ sourceRect: { x, y, width, height } }) =>
    getDistance(sourcePoint, {
      x: clampValue(sourcePoint.x, x, x + width),
      y: clampValue(sourcePoint.y, y, y + height),
    }),
  );
  return Math.max(0, distancesPt.lastIndexOf(Math.min(...distancesPt)));
}

/** Returns the parts into which the gaps divide `sourceRect`, in page points. */
export function splitSourceRect(page: SpacedPage, sourceRect: Rect): Rect[] {
  return sliceRect(page, sourceRect).map((slice) => translateRect(slice.sourceRect, slice.offset));
}

/** Returns exactly the parts of the source that `pageRects` cover, in source points. */
export function listCoveredSourceRects(geometry: PageGeometry, pageRects: readonly Rect[]): Rect[] {
  return listSourceSlices(geometry).flatMap(({ sourceRect, offset }) =>
    pageRects.flatMap(
      (rect) =>
        getRectIntersection(translateRect(rect, { x: -offset.x, y: -offset.y }), sourceRect) ?? [],
    ),
  );
}

/** Converts `pageRect` to source points. An edge inside a gap maps to the gap's `offsetPt`. */
export function mapRectToSource(page: SpacedPage, pageRect: Rect): Rect {
  const removeGaps = (point: Point, axis: PageGap['axis']): number =>
    listGaps(page, axis).reduce(
      (valuePt, { offsetPt, sizePt }) => valuePt - clampValue(valuePt - offsetPt, 0, sizePt),
      point[axis],
    );
  return getPointBounds(
    getRectCorners(pageRect).map((point) => ({
      x: removeGaps(point, 'x'),
      y: removeGaps(point, 'y'),
    })),
  );
}
