/** Recognises the paths that Skia can draw without a path object. */
import type { PathCommand } from '../../domain/drawing/drawCommands';
import {
  getPointBounds,
  intersectsRect,
  type Point,
  type Rect,
} from '../../domain/geometry/geometry';

/** Bounds the pairwise overlap test. */
const MAX_RECT_COUNT = 64;

export function isSingleLine({ polylines }: PathCommand): boolean {
  return polylines.length === 1 && polylines[0].length === 2;
}

/** Whether `points` are the corners of an upright rectangle, starting with a horizontal edge. */
function isUprightRect(points: readonly Point[]): boolean {
  return (
    points.length === 4 &&
    points.every(({ x, y }, index) => {
      const next = points[(index + 1) % 4];
      return index % 2 === 0 ? y === next.y : x === next.x;
    })
  );
}

/** Null unless `command` fills only upright rectangles, none of which touches another. */
export function listFilledRects({ polylines, lineWidthPt }: PathCommand): Rect[] | null {
  const isFilled = lineWidthPt === undefined;
  if (!isFilled || polylines.length > MAX_RECT_COUNT || !polylines.every(isUprightRect))
    return null;
  const rects = polylines.map(getPointBounds);
  const hasOverlap = rects.some((rect, index) =>
    rects.slice(0, index).some((other) => intersectsRect(rect, other)),
  );
  return hasOverlap ? null : rects;
}

/** Whether the GPU draws `command` as rectangles. A line without caps is one. */
export function isRectangular(command: PathCommand): boolean {
  return (!!command.canOmitCaps && isSingleLine(command)) || listFilledRects(command) !== null;
}
