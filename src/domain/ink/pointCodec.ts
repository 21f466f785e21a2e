/**
 * Encodes stroke points as zigzag varints of the deltas of x, y, pressure and time.
 * The bytes are held as upper-case hexadecimal, so a stroke is plain JSON in memory and SQLite's
 * `hex` and `unhex` convert it to and from a BLOB.
 */
import type { InkPoint } from './inkPath';

const STEPS_PER_POINT = 20;
const PRESSURE_STEPS = 62;
const VALUES_PER_POINT = 4;
const MAX_VARINT_SHIFT = 28;

const HEX_BY_BYTE = Array.from({ length: 256 }, (_, byte) =>
  byte.toString(16).toUpperCase().padStart(2, '0'),
);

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

export function encodePoints(points: readonly InkPoint[]): string {
  const hexBytes: string[] = [];
  const previousValues = [0, 0, 0, 0];
  const appendValue = (channelIndex: number, value: number): void => {
    const delta = Math.round(value) - previousValues[channelIndex];
    previousValues[channelIndex] += delta;
    let remainder = ((delta << 1) ^ (delta >> 31)) >>> 0;
    for (; remainder > 0x7f; remainder >>>= 7)
      hexBytes.push(HEX_BY_BYTE[(remainder & 0x7f) | 0x80]);
    hexBytes.push(HEX_BY_BYTE[remainder]);
  };
  for (const point of points) {
    appendValue(0, point.x * STEPS_PER_POINT);
    appendValue(1, point.y * STEPS_PER_POINT);
    appendValue(2, point.pressure * PRESSURE_STEPS);
    appendValue(3, point.timeMs);
  }
  return hexBytes.join('');
}

/** Never throws: a damaged encoding yields the complete points before the damage, or none. */
export function decodePoints(encodedPoints: string): InkPoint[] {
  const points: InkPoint[] = [];
  const values = [0, 0, 0, 0];
  let channelIndex = 0;
  let zigzag = 0;
  let shift = 0;
  for (let offset = 1; offset < encodedPoints.length && shift <= MAX_VARINT_SHIFT; offset += 2) {
    const high = encodedPoints.charCodeAt(offset - 1);
    const low = encodedPoints.charCodeAt(offset);
    // Bit 6 of an ASCII code is set for the digits A to F, whose low nibble is their value minus 9.
    const byte = (((high & 15) + 9 * (high >> 6)) << 4) | ((low & 15) + 9 * (low >> 6));
    zigzag |= (byte & 0x7f) << shift;
    if (byte > 0x7f) {
      shift += 7;
      continue;
    }
    values[channelIndex] += (zigzag >>> 1) ^ -(zigzag & 1);
    zigzag = 0;
    shift = 0;
    channelIndex = (channelIndex + 1) % VALUES_PER_POINT;
    if (channelIndex === 0) {
      points.push({
        x: values[0] / STEPS_PER_POINT,
        y: values[1] / STEPS_PER_POINT,
        pressure: values[2] / PRESSURE_STEPS,
        timeMs: values[3],
      });
    }
  }
  return points;
}
