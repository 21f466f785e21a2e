import { getDistance, type Point, type Segment } from '../geometry/geometry';
import { createId } from '../id';
import { interpolatePoint, type InkPoint } from '../ink/inkPath';
import { decodePoints, encodePoints } from '../ink/pointCodec';
import type { Stroke } from '../items/pageItems';

/** The precision of a cut. */
export const CUT_STEP_PT = 0.25;

interface CutRegion {
  readonly containsPoint: (point: Point) => boolean;
  readonly intersectsSegment: (segment: Segment) => boolean;
}

/** Returns the runs of `points` that are outside `region`. */
function splitPoints(points: readonly InkPoint[], region: CutRegion): InkPoint[][] {
  const isErased = region.containsPoint;
  /** Returns the last point that remains on the way from `start` to `end`, if it is not `start`. */
  const findCut = (start: InkPoint, end: InkPoint): InkPoint[] => {
    const stepCount = Math.ceil(getDistance(start, end) / CUT_STEP_PT);
    let step = 0;
    while (step < stepCount && !isErased(interpolatePoint(start, end, step / stepCount))) step++;
    return step > 1 ? [interpolatePoint(start, end, (step - 1) / stepCount)] : [];
  };
  const runs: InkPoint[][] = [[]];
  points.forEach((end, index) => {
    const start = points[Math.max(0, index - 1)];
    if (region.intersectsSegment({ start, end })) {
      runs[runs.length - 1].push(...findCut(start, end));
      runs.push(findCut(end, start));
    }
    if (!isErased(end)) runs[runs.length - 1].push(end);
  });
  return runs.filter((run) => run.length > 1);
}

/** Each remaining piece keeps the time at which it was written, and so its audio position. */
export function cutStroke(stroke: Stroke, region: CutRegion): Stroke[] {
  return splitPoints(decodePoints(stroke.encodedPoints), region).map((run) => {
    const startMs = Math.round(run[0].timeMs);
    return {
      ...stroke,
      id: createId(),
      encodedPoints: encodePoints(
        run.map((point) => ({ ...point, timeMs: point.timeMs - startMs })),
      ),
      audioOffsetMs: stroke.audioOffsetMs === null ? null : stroke.audioOffsetMs + startMs,
    };
  });
}
