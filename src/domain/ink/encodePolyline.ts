import { getDistance, type Point } from '../geometry/geometry';
import { NOMINAL_PRESSURE, type InkPoint } from './inkPath';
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
  vertices.forEach((end, index) => {
    const pressure = pressures[index] ?? NOMINAL_PRESSURE;
    const start = points.at(-1) ?? { ...end, pressure };
    const stepCount = Math.min(MAX_STEP_COUNT, Math.ceil(getDistance(start, end) / MAX_STEP_PT));
    for (let step = 1; step < stepCount; step++) {
      const fraction = step / stepCount;
      points.push({
        x: start.x + fraction * (end.x - start.x),
        y: start.y + fraction * (end.y - start.y),
        pressure: start.pressure + fraction * (pressure - start.pressure),
        timeMs: 0,
      });
    }
    points.push({ x: end.x, y: end.y, pressure, timeMs: 0 });
  });
  return encodePoints(points);
}
