/** Converts between source points and page points, which differ only on a page with gaps. */
import {
  clampValue,
  getPointBounds,
  getRectCenter,
  getRectCorners,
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

function getOffset({ space }: SpacedPage, sourcePoint: Point): Point {
  const offset = { x: 0, y: 0 };
  for (const { axis, offsetPt, sizePt } of space?.gaps ?? []) {
    if (sourcePoint[axis] >= offsetPt) offset[axis] += sizePt;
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

function sliceRect(page: SpacedPage, rect: Rect): SourceSlice[] {
  const listIntervals = (axis: PageGap['axis'], lengthPt: number): number[][] => {
    const [startPt, endPt] = [rect[axis], rect[axis] + lengthPt];
    const cutsPt = listGaps(page, axis)
      .map((gap) => gap.offsetPt)
      .filter((cutPt) => cutPt > startPt && cutPt < endPt);
    return [startPt, ...cutsPt].map((edgePt, index) => [
      edgePt,
      (cutsPt.at(index) ?? endPt) - edgePt,
    ]);
  };
  return listIntervals('y', rect.height).flatMap(([y, height]) =>
    listIntervals('x', rect.width).map(([x, width]) => ({
      sourceRect: { x, y, width, height },
      offset: getOffset(page, { x, y }),
    })),
  );
}

/** The slices partition the source. A page without gaps has one. */
export function listSourceSlices(geometry: PageGeometry): SourceSlice[] {
  return sliceRect(geometry, getSourceRect(geometry));
}

/** Returns the index of the slice that is nearest to `sourcePoint`. */
export function findSliceIndex(slices: readonly SourceSlice[], sourcePoint: Point): number {
  const [x, y] = [Math.max(0, sourcePoint.x), Math.max(0, sourcePoint.y)];
  const index = slices.findLastIndex(({ sourceRect }) => x >= sourceRect.x && y >= sourceRect.y);
  return Math.max(0, index);
}

/** Returns the parts into which the gaps divide `sourceRect`, in page points. */
export function splitSourceRect(page: SpacedPage, sourceRect: Rect): Rect[] {
  return sliceRect(page, sourceRect).map((slice) => translateRect(slice.sourceRect, slice.offset));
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
