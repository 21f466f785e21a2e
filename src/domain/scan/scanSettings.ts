import type { Point } from '../geometry/geometry';

/** Clockwise from the top left, as fractions of the upright photo's width and height. */
export type Corners = readonly [Point, Point, Point, Point];

/** `photo` keeps the tones. The others remove shadows and make the paper white. */
export const SCAN_FILTERS = ['color', 'grey', 'bilevel', 'photo'] as const;
export type ScanFilter = (typeof SCAN_FILTERS)[number];

export const PHOTO_CORNERS: Corners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** Below this cross product of its sides, a corner is too flat or too close to its neighbour. */
const MIN_CORNER_AREA = 0.003;

/** Whether `corners` form a convex, clockwise quadrilateral, as the perspective correction needs. */
export function isConvex(corners: Corners): boolean {
  return corners.every((corner, index) => {
    const [next, previous] = [corners[(index + 1) % 4], corners[(index + 3) % 4]];
    const crossProduct =
      (next.x - corner.x) * (previous.y - corner.y) - (next.y - corner.y) * (previous.x - corner.x);
    return crossProduct >= MIN_CORNER_AREA;
  });
}

export function isWholePhoto(corners: Corners): boolean {
  return corners.every(({ x, y }, index) => {
    return x === PHOTO_CORNERS[index].x && y === PHOTO_CORNERS[index].y;
  });
}
