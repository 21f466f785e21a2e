/** A page can be rotated before or after it is written on, so the stroke order gives the direction. */
import { getRectCenter } from '../../../domain/geometry/geometry';
import type { Rotation } from '../../../domain/geometry/pageGeometry';
import { getHorizontalGap, getVerticalGap, isStraight, type InkShape } from './inkShape';

const ROTATIONS = [0, 90, 180, 270] as const;
/** Relative to the smaller of two strokes. */
const MAX_STEP_GAP = 1;
const MAX_RUN_GAP = 2;
const MAX_SIZE_RATIO = 3;
const MIN_STEP_SHARE = 0.7;
/** The number of steps in one direction that overrides the page's rotation, and a run's. */
const MIN_PAGE_STEP_COUNT = 3;
const MIN_RUN_STEP_COUNT = 6;

function getSize({ width, height }: InkShape): number {
  return Math.max(width, height);
}

function getGap(first: InkShape, second: InkShape): number {
  return Math.max(getHorizontalGap(first, second), getVerticalGap(first, second));
}

/** Returns the rotation at which the step goes to the right, if it can be one between two letters. */
function getStepRotation(from: InkShape, to: InkShape): Rotation | null {
  const size = Math.min(getSize(from), getSize(to));
  if (Math.max(getSize(from), getSize(to)) > MAX_SIZE_RATIO * size) return null;
  const deltaX = getRectCenter(to).x - getRectCenter(from).x;
  const deltaY = getRectCenter(to).y - getRectCenter(from).y;
  if (getGap(from, to) > MAX_STEP_GAP * size || Math.hypot(deltaX, deltaY) < size / 4) return null;
  if (Math.abs(deltaX) >= Math.abs(deltaY)) return deltaX > 0 ? 0 : 180;
  // Joined-up words below each other are a list.
  if ([from, to].some((shape) => shape.width > 2 * shape.height && !isStraight(shape))) return null;
  return deltaY > 0 ? 270 : 90;
}

function findDominantRotation(
  shapes: readonly InkShape[],
  minStepCount: number,
): Rotation | undefined {
  const steps = shapes
    .slice(1)
    .flatMap((shape, index) => getStepRotation(shapes[index], shape) ?? []);
  const minCount = Math.max(minStepCount, MIN_STEP_SHARE * steps.length);
  return ROTATIONS.find((rotation) => steps.filter((step) => step === rotation).length >= minCount);
}

/** A run is a sequence of strokes that each lie near one of the few before it. */
function splitIntoRuns(shapes: readonly InkShape[]): InkShape[][] {
  const runs: InkShape[][] = [];
  for (const shape of shapes) {
    const run = runs.at(-1);
    const isNear = (other: InkShape): boolean =>
      getGap(shape, other) <= MAX_RUN_GAP * Math.max(getSize(shape), getSize(other));
    if (run?.slice(-3).some(isNear)) run.push(shape);
    else runs.push([shape]);
  }
  return runs;
}

/** Groups `shapes` by the rotation at which their writing is upright. */
export function groupByRotation(
  shapes: readonly InkShape[],
  pageRotation: Rotation,
): Map<Rotation, InkShape[]> {
  const defaultRotation = findDominantRotation(shapes, MIN_PAGE_STEP_COUNT) ?? pageRotation;
  const groups = new Map<Rotation, InkShape[]>(ROTATIONS.map((rotation) => [rotation, []]));
  for (const run of splitIntoRuns(shapes)) {
    const group = groups.get(findDominantRotation(run, MIN_RUN_STEP_COUNT) ?? defaultRotation);
    for (const shape of run) group?.push(shape);
  }
  return groups;
}
