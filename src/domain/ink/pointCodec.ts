/**
 * Encodes a stroke's points; docs/developer/backup-format.md describes both formats. The bytes are
 * held as upper-case hexadecimal, so a stroke is plain JSON in memory and SQLite's `hex` and `unhex`
 * convert it to and from a BLOB.
 */
import { clampValue, getPointBounds, type Rect } from '../geometry/geometry';
import { decodeVarints } from './decodeVarints';
import { COLUMN_COUNT, decodeGolombRows, encodeGolombRows, MAX_MAGNITUDE } from './golombCodec';
import type { InkPoint } from './inkPath';

const STEPS_PER_POINT = 20;
const PRESSURE_STEPS = 62;
/** Over 400,000 pt, or two hours. A second difference can be four times as large. */
const MAX_STEP_COUNT = MAX_MAGNITUDE / 4;
/** An overlong varint, with which no stroke of format 1 starts. */
const FORMAT_2_PREFIX = '8000';

/** Rounds `point` to the stored precision, so an active stroke equals its stored form. */
export function quantisePoint(point: InkPoint): InkPoint {
  'worklet';
  return {
    x: Math.round(point.x * STEPS_PER_POINT) / STEPS_PER_POINT,
    y: Math.round(point.y * STEPS_PER_POINT) / STEPS_PER_POINT,
    pressure: Math.round(point.pressure * PRESSURE_STEPS) / PRESSURE_STEPS,
    timeMs: Math.round(point.timeMs),
  };
}

function roundSteps(stepCount: number): number {
  return clampValue(Math.round(stepCount), -MAX_STEP_COUNT, MAX_STEP_COUNT);
}

export function encodePoints(points: readonly InkPoint[]): string {
  if (points.length === 0) return '';
  const steps = points.map((point) => ({
    x: roundSteps(point.x * STEPS_PER_POINT),
    y: roundSteps(point.y * STEPS_PER_POINT),
    pressure: roundSteps(point.pressure * PRESSURE_STEPS),
    timeMs: roundSteps(point.timeMs),
  }));
  const { x, y, width, height } = getPointBounds(steps);
  const values = [x, y, width, height];
  steps.forEach((point, index) => {
    const previous = steps[index - 1] ?? { x, y, pressure: 0, timeMs: 0 };
    const beforePrevious = steps[index - 2] ?? previous;
    values.push(
      point.x - 2 * previous.x + beforePrevious.x,
      point.y - 2 * previous.y + beforePrevious.y,
      point.pressure - previous.pressure,
      point.timeMs - 2 * previous.timeMs + beforePrevious.timeMs,
    );
  });
  return FORMAT_2_PREFIX + encodeGolombRows(values);
}

/** Never throws: for a truncated encoding, returns the complete points before its end. */
export function decodePoints(encodedPoints: string): InkPoint[] {
  const isFormat2 = encodedPoints.startsWith(FORMAT_2_PREFIX);
  const values = isFormat2
    ? decodeGolombRows(encodedPoints, FORMAT_2_PREFIX.length)
    : [0, 0, 0, 0].concat(decodeVarints(encodedPoints));
  const points: InkPoint[] = [];
  let x = values[0];
  let y = values[1];
  let pressure = 0;
  let timeMs = 0;
  let deltaX = 0;
  let deltaY = 0;
  let deltaMs = 0;
  for (let index = COLUMN_COUNT; index + COLUMN_COUNT <= values.length; index += COLUMN_COUNT) {
    if (!isFormat2 || points.length === 1) deltaX = deltaY = deltaMs = 0;
    x += deltaX += values[index];
    y += deltaY += values[index + 1];
    pressure += values[index + 2];
    timeMs += deltaMs += values[index + 3];
    points.push({
      x: x / STEPS_PER_POINT,
      y: y / STEPS_PER_POINT,
      pressure: pressure / PRESSURE_STEPS,
      timeMs,
    });
  }
  return points;
}

/** Returns the bounding box of the points, which format 2 stores. Null when none can be decoded. */
export function decodePointBounds(encodedPoints: string): Rect | null {
  if (!encodedPoints.startsWith(FORMAT_2_PREFIX)) {
    const points = decodePoints(encodedPoints);
    return points.length > 0 ? getPointBounds(points) : null;
  }
  const header = decodeGolombRows(encodedPoints, FORMAT_2_PREFIX.length, COLUMN_COUNT);
  if (header.length < COLUMN_COUNT) return null;
  return {
    x: header[0] / STEPS_PER_POINT,
    y: header[1] / STEPS_PER_POINT,
    width: header[2] / STEPS_PER_POINT,
    height: header[3] / STEPS_PER_POINT,
  };
}
