import { getDistance, type Point } from '../geometry/geometry';
import { interpolatePoint, NOMINAL_PRESSURE, type InkPoint } from './inkPath';
import { encodePoints } from './pointCodec';

/** The outline is a spline, which would round the corners between points that are further apart. */
const MAX_STEP_PT = 1.5;
const MAX_STEP_COUNT = 64;

/** Encodes straight segments as the points of a stroke. `pressures` has one value per vertex. */
export function encodePolyline(
  vertices: readonly Point[],
  pressures: readonly number[] = [],
): string {
  const points: InkPoint[] = [];
  vertices.forEach(({ x, y }, index) => {
    const end = { x, y, pressure: pressures[index] ?? NOMINAL_PRESSURE, timeMs: 0 };
    const start = points.at(-1) ?? end;
    const stepCount = Math.min(MAX_STEP_COUNT, Math.ceil(getDistance(start, end) / MAX_STEP_PT));
    for (let step = 1; step < stepCount; step++)
      points.push(interpolatePoint(start, end, step / stepCount));
    points.push(end);
  });
  return encodePoints(points);
}
