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
  readonly rect: Rect;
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
    this.slices = sourceSlices.map(({ sourceRect, offset }) => ({
      rect: transformRect(pageToUser, sourceRect),
      offset: { x: offset.x / frame.userUnit, y: -offset.y / frame.userUnit },
    }));
    this.findSliceIndex = (point) =>
      findSliceIndex(sourceSlices, transformPoint(userToPage, point));
  }

  getOffset(point: Point): Point {
    return this.slices[this.findSliceIndex(point)].offset;
  }

  movePoint(point: Point): Point {
    const { x, y } = this.getOffset(point);
    return { x: point.x + x, y: point.y + y };
  }
}
