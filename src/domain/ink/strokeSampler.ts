/** Converts pointer samples into the stored points of one stroke. */
import { clampValue, getDistance } from '../geometry/geometry';
import type { PointerSample } from '../input/pointerEvent';
import { transformPoint, type Matrix } from '../geometry/matrix';
import { NOMINAL_PRESSURE, type InkPoint } from './inkPath';
import { quantisePoint } from './pointCodec';

export interface StrokeSampler {
  readonly screenToPage: Matrix;
  readonly startedAt: number;
  readonly points: InkPoint[];
  lastSample: PointerSample | null;
  pressure: number;
}

/** Closer samples add digitiser noise and no shape. The ink's radius spans the gap to the tip. */
const MIN_SAMPLE_DISTANCE_DP = 1.2;
const SLOW_FINGER_PRESSURE = 0.68;
const FAST_FINGER_PRESSURE = 0.22;
const FAST_FINGER_DP_PER_MS = 1.2;
const FINGER_PRESSURE_RESPONSE = 0.3;

export function createStrokeSampler(screenToPage: Matrix, startedAt: number): StrokeSampler {
  'worklet';
  return { screenToPage, startedAt, points: [], lastSample: null, pressure: NOMINAL_PRESSURE };
}

function getPressure({ lastSample, pressure }: StrokeSampler, sample: PointerSample): number {
  'worklet';
  // A stylus reports 0 at pen-up, and always when it has no pressure sensor.
  if (sample.pointerType === 'stylus')
    return sample.pressure > 0 ? Math.min(sample.pressure, 1) : pressure;
  if (sample.pointerType === 'mouse' || !lastSample) return pressure;
  const speedDpPerMs =
    getDistance(lastSample, sample) / Math.max(1, sample.timeMs - lastSample.timeMs);
  const speedFraction = clampValue(speedDpPerMs / FAST_FINGER_DP_PER_MS, 0, 1);
  const targetPressure =
    SLOW_FINGER_PRESSURE + speedFraction * (FAST_FINGER_PRESSURE - SLOW_FINGER_PRESSURE);
  return pressure + FINGER_PRESSURE_RESPONSE * (targetPressure - pressure);
}

/** Returns the point that `sample` added, or null when it was too close to the previous one. */
export function appendStrokeSample(sampler: StrokeSampler, sample: PointerSample): InkPoint | null {
  'worklet';
  const minDistanceDp = sample.phase === 'up' ? MIN_SAMPLE_DISTANCE_DP / 2 : MIN_SAMPLE_DISTANCE_DP;
  if (sampler.lastSample && getDistance(sampler.lastSample, sample) < minDistanceDp) return null;
  sampler.pressure = getPressure(sampler, sample);
  sampler.lastSample = sample;
  const { x, y } = transformPoint(sampler.screenToPage, sample);
  const timeMs = sample.timeMs - sampler.startedAt;
  const point = quantisePoint({ x, y, pressure: sampler.pressure, timeMs });
  sampler.points.push(point);
  return point;
}
