import type { ChangeSet } from '../changes/changeSet';
import { getDistanceToSegment, getSegmentDistance, type Segment } from '../geometry/geometry';
import type { StrokeIndex } from '../items/StrokeIndex';
import type { Stroke } from '../items/pageItems';
import { CUT_STEP_PT, cutStroke } from './cutStroke';

export interface EraserOptions {
  readonly mode: 'stroke' | 'partial';
  readonly isMarkerOnly: boolean;
  readonly radiusPt: number;
}

function eraseFromStroke(stroke: Stroke, path: Segment, radiusPt: number): Stroke[] {
  // The extra step keeps a cut end, once quantised, outside the radius of the same eraser position.
  const hitRadiusPt = radiusPt + stroke.widthPt / 2 + CUT_STEP_PT;
  return cutStroke(stroke, {
    containsPoint: (point) => getDistanceToSegment(point, path.start, path.end) <= hitRadiusPt,
    intersectsSegment: (segment) => getSegmentDistance(segment, path) <= hitRadiusPt,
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
      ? removed.flatMap((stroke) => eraseFromStroke(stroke, path, options.radiusPt))
      : [];
  return { added, removed };
}
