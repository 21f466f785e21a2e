import type { Point, Rect } from '../../../../domain/geometry/geometry';
import { transformPoint, transformRect } from '../../../../domain/geometry/matrix';
import {
  getFrameGeometry,
  getPageToUserMatrix,
  getUserToPageMatrix,
  type PageSpace,
  type PdfPageFrame,
} from '../../../../domain/geometry/pageGeometry';
import { findSliceIndex, listSourceSlices } from '../../../../domain/geometry/sourceMapping';

/** A part of the page that no gap divides, and the distance that it moves. Both are in user space. */
interface UserSlice {
  /** Several if a gap has detours. */
  readonly rects: readonly Rect[];
  readonly offset: Point;
}

/** A page's gaps in its user space. The top left slice keeps its coordinates. */
export class UserSpaceGaps {
  readonly slices: readonly UserSlice[];
  /** Returns the slice that is nearest to `point`. */
  readonly findSliceIndex: (point: Point) => number;

  constructor(frame: PdfPageFrame, space: PageSpace) {
    const [pageToUser, userToPage] = [getPageToUserMatrix(frame), getUserToPageMatrix(frame)];
    const sourceSlices = listSourceSlices({ ...getFrameGeometry(frame), space });
    const keys = sourceSlices.map(({ offset }) => `${offset.x} ${offset.y}`);
    const distinctKeys = [...new Set(keys)];
    this.slices = distinctKeys.map((key) => {
      const parts = sourceSlices.filter((_, index) => keys[index] === key);
      const { x, y } = parts[0].offset;
      return {
        rects: parts.map(({ sourceRect }) => transformRect(pageToUser, sourceRect)),
        offset: { x: x / frame.userUnit, y: -y / frame.userUnit },
      };
    });
    this.findSliceIndex = (point) =>
      distinctKeys.indexOf(keys[findSliceIndex(sourceSlices, transformPoint(userToPage, point))]);
  }

  getOffset(point: Point): Point {
    return this.slices[this.findSliceIndex(point)].offset;
  }
}
