import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { translateRect } from './geometry';
import { transformRect } from './matrix';
import {
  getDisplayedSize,
  getPageToDisplayMatrix,
  getSourceRect,
  getWritableRect,
  type PageGeometry,
} from './pageGeometry';
import { listSourceSlices, mapRectToSource, mapSourceRect, splitSourceRect } from './sourceMapping';

const marginsPt = { left: 10, top: 20, right: 30, bottom: 40 };
const GEOMETRY: PageGeometry = {
  widthPt: 400,
  heightPt: 600,
  rotation: 0,
  space: { marginsPt, gaps: [{ axis: 'y', offsetPt: 100, sizePt: 50 }] },
};

it('adds margins and gaps to the writable rectangle, and keeps the origin', () => {
  expect(getSourceRect(GEOMETRY)).toEqual({ x: 0, y: 0, width: 400, height: 600 });
  expect(getWritableRect(GEOMETRY)).toEqual({ x: -10, y: -20, width: 440, height: 710 });
});

it.each([0, 90, 180, 270] as const)(
  'maps the writable rectangle to the displayed size at rotation %i',
  (rotation) => {
    const geometry = { ...GEOMETRY, rotation };
    expect(transformRect(getPageToDisplayMatrix(geometry), getWritableRect(geometry))).toEqual({
      x: 0,
      y: 0,
      ...getDisplayedSize(geometry),
    });
  },
);

it('moves a rectangle that spans a gap with its centre, or splits it', () => {
  const rect = { x: 0, y: 96, width: 10, height: 12 };
  expect(mapSourceRect(GEOMETRY, rect)).toEqual({ ...rect, y: 146 });
  expect(splitSourceRect(GEOMETRY, rect)).toEqual([
    { ...rect, height: 4 },
    { ...rect, y: 150, height: 8 },
  ]);
});

it('partitions the source into slices that map back to their source rectangles', () => {
  const gap = fc.record({
    axis: fc.constantFrom('x', 'y'),
    offsetPt: fc.nat(400),
    sizePt: fc.integer({ min: 1, max: 200 }),
  });
  const property = fc.property(fc.array(gap, { maxLength: 5 }), (gaps) => {
    const geometry = { ...GEOMETRY, space: { marginsPt, gaps } };
    let area = 0;
    for (const { sourceRect, offset } of listSourceSlices(geometry)) {
      area += sourceRect.width * sourceRect.height;
      expect(mapRectToSource(geometry, translateRect(sourceRect, offset))).toEqual(sourceRect);
    }
    expect(area).toBe(400 * 600);
  });
  fc.assert(property, { seed: 1 });
});
