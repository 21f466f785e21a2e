import {
  containsPoint,
  getRectCorners,
  getSegmentDistance,
  inflateRect,
  intersectsRect,
  type Rect,
  type Segment,
} from '../geometry/geometry';
import { getStrokeBounds } from '../ink/strokeGeometry';
import type { Stroke } from '../items/pageItems';
import { CUT_STEP_PT, cutStroke } from '../tools/cutStroke';

/** A stroke that extends less beyond an area is a letter of the marked word, and is removed whole. */
const MAX_OVERHANG_PT = 8;

function intersectsSegment(rect: Rect, segment: Segment): boolean {
  return (
    containsPoint(rect, segment.start) ||
    getRectCorners(rect).some(
      (start, index, corners) =>
        getSegmentDistance(segment, { start, end: corners[(index + 1) % 4] }) === 0,
    )
  );
}

/** Keeps the parts of `stroke` beside `areas`, because they may hide other words. */
export function redactStroke(stroke: Stroke, areas: readonly Rect[]): Stroke[] {
  const bounds = getStrokeBounds(stroke);
  const nearAreas = areas.filter((area) => intersectsRect(area, bounds));
  const enclosesStroke = (area: Rect): boolean => {
    const overhangPt = Math.min(MAX_OVERHANG_PT, area.width / 2, area.height / 2);
    const outerRect = inflateRect(area, overhangPt);
    return getRectCorners(bounds).every((corner) => containsPoint(outerRect, corner));
  };
  if (nearAreas.some(enclosesStroke)) return [];
  return nearAreas
    .map((area) => inflateRect(area, CUT_STEP_PT))
    .reduce(
      (pieces, rect) =>
        pieces.flatMap((piece) =>
          cutStroke(piece, {
            containsPoint: (point) => containsPoint(rect, point),
            intersectsSegment: (segment) => intersectsSegment(rect, segment),
          }),
        ),
      [stroke],
    );
}
