import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodePoints, encodePoints, quantisePoint } from './pointCodec';

const coordinate = fc.double({ min: -72_000, max: 72_000, noNaN: true });
const point = fc.record({
  x: coordinate,
  y: coordinate,
  pressure: fc.double({ min: 0, max: 1, noNaN: true }),
  timeMs: fc.nat(10_000_000),
});

it('decodes any points to their quantised values', async () => {
  const property = fc.property(fc.array(point), (points) => {
    expect(JSON.stringify(decodePoints(encodePoints(points)))).toBe(
      JSON.stringify(points.map(quantisePoint)),
    );
  });
  await fc.assert(property, { seed: 1 });
});

it('encodes the stored format, at four bytes for a nearby point', () => {
  const points = [
    { x: 100, y: 200, pressure: 0.5, timeMs: 0 },
    { x: 101, y: 199, pressure: 1, timeMs: 16 },
  ];
  expect(encodePoints(points)).toBe('A01FC03E3E00' + '28273E20');
});

it('returns the complete points before a truncation or an overlong varint', () => {
  expect(decodePoints('A01FC03E3E002827')).toEqual([{ x: 100, y: 200, pressure: 0.5, timeMs: 0 }]);
  expect(decodePoints('FF'.repeat(40))).toEqual([]);
});
