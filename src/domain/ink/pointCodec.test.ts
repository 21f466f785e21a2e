import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { getPointBounds } from '../geometry/geometry';
import { decodePointBounds, decodePoints, encodePoints, quantisePoint } from './pointCodec';

const coordinate = fc.double({ min: -72_000, max: 72_000, noNaN: true });
const point = fc.record({
  x: coordinate,
  y: coordinate,
  pressure: fc.double({ min: 0, max: 1, noNaN: true }),
  timeMs: fc.nat(8_000_000),
});

it('decodes any points to their quantised values', async () => {
  const property = fc.property(fc.array(point), (points) => {
    expect(JSON.stringify(decodePoints(encodePoints(points)))).toBe(
      JSON.stringify(points.map(quantisePoint)),
    );
  });
  await fc.assert(property, { seed: 1 });
});

it('reads the bounds of any points from the header', async () => {
  const property = fc.property(fc.array(point, { minLength: 1 }), (points) => {
    const bounds = decodePointBounds(encodePoints(points))!;
    for (const [key, value] of Object.entries(getPointBounds(points.map(quantisePoint)))) {
      expect(bounds[key as keyof typeof bounds]).toBeCloseTo(value);
    }
  });
  await fc.assert(property, { seed: 1 });
});

it('clamps values beyond its range, and keeps the other points', () => {
  const points = [1e9, -1e9, 1e9, -1e9, 5].map((x) => ({ x, y: 1, pressure: 1, timeMs: x }));
  const decodedPoints = decodePoints(encodePoints(points));
  expect(decodedPoints.map(({ x }) => Math.round(x))).toEqual([
    419_430, -419_430, 419_430, -419_430, 5,
  ]);
  expect(decodedPoints[4]).toEqual(points[4]);
});

const STORED_POINTS = [
  { x: 100, y: 200, pressure: 0.5, timeMs: 0 },
  { x: 101, y: 199, pressure: 1, timeMs: 16 },
  { x: 102, y: 198, pressure: 1, timeMs: 32 },
];
const ENCODINGS_BY_FORMAT = {
  1: 'A01FC03E3E00' + '28273E20' + '28270020',
  2: '80009F417BC2A15081C09D708EBC08610410',
};

it('writes format 2', () => {
  expect(encodePoints(STORED_POINTS)).toBe(ENCODINGS_BY_FORMAT[2]);
});

it.each(Object.entries(ENCODINGS_BY_FORMAT))('reads format %s, also when truncated', (_, hex) => {
  expect(decodePoints(hex)).toEqual(STORED_POINTS);
  expect(decodePointBounds(hex)).toEqual({ x: 100, y: 198, width: 2, height: 2 });
  expect(decodePoints(hex.slice(0, -2))).toEqual(STORED_POINTS.slice(0, 2));
});

it.each(['FF'.repeat(40), `8000${'00'.repeat(9)}${'FF'.repeat(40)}`])(
  'returns no points for an overlong code',
  (hex) => {
    expect([decodePoints(hex), decodePointBounds(hex)]).toEqual([[], null]);
  },
);
