import type { ChangeSet } from '../changes/changeSet';
import {
  getDistance,
  getDistanceToSegment,
  getSegmentDistance,
  type Segment,
} from '../geometry/geometry';
import { createId } from '../id';
import type { InkPoint } from '../ink/inkPath';
import { decodePoints, encodePoints } from '../ink/pointCodec';
import type { StrokeIndex } from '../items/StrokeIndex';
import type { Stroke } from '../items/pageItems';

export interface EraserOptions {
  readonly mode: 'stroke' | 'partial';
  readonly isMarkerOnly: boolean;
  readonly radiusPt: number;
}

/** The precision of a cut. */
const CUT_STEP_PT = 0.25;

function interpolatePoint(start: InkPoint, end: InkPoint, fraction: number): InkPoint {
  return {
    x: start.x + fraction * (end.x - start.x),
    y: start.y + fraction * (end.y - start.y),
    pressure: start.pressure + fraction * (end.pressure - start.pressure),
    timeMs: start.timeMs + fraction * (end.timeMs - start.timeMs),
  };
}

/** Returns the runs of `points` that are further than `hitRadiusPt` from `path`. */
function splitPoints(
  points: readonly InkPoint[],
  path: Segment,
  hitRadiusPt: number,
): InkPoint[][] {
  const isErased = (point: InkPoint): boolean =>
    getDistanceToSegment(point, path.start, path.end) <= hitRadiusPt;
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
    if (getSegmentDistance({ start, end }, path) <= hitRadiusPt) {
      runs[runs.length - 1].push(...findCut(start, end));
      runs.push(findCut(end, start));
    }
    if (!isErased(end)) runs[runs.length - 1].push(end);
  });
  return runs.filter((run) => run.length > 1);
}

/** Each remaining piece keeps the time at which it was written, and so its audio position. */
function cutStroke(stroke: Stroke, path: Segment, radiusPt: number): Stroke[] {
  // The extra step keeps a cut end, once quantised, outside the radius of the same eraser position.
  const hitRadiusPt = radiusPt + stroke.widthPt / 2 + CUT_STEP_PT;
  return splitPoints(decodePoints(stroke.encodedPoints), path, hitRadiusPt).map((run) => {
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

/** Returns the change that one movement of the eraser makes. */
export function eraseAlongSegment(
  index: StrokeIndex,
  path: Segment,
  options: EraserOptions,
): ChangeSet {
  const removed = index
    .findIntersectingStrokes(path, options.radiusPt)
    .filter((stroke) => !options.isMarkerOnly || stroke.tool === 'marker');
  const added =
    options.mode === 'partial'
      ? removed.flatMap((stroke) => cutStroke(stroke, path, options.radiusPt))
      : [];
  return { added, removed };
}
