import { describe, expect, it } from 'vitest';
import { buildPoints, listEllipseVertices } from '../../../test/fixtures/ink';
import { getDistance, getPointBounds } from '../geometry/geometry';
import type { Contour } from './contour';
import {
  appendOutlinePoint,
  buildPointsOutline,
  buildTipContours,
  createOutlineBuilder,
} from './outline';

const PEN = { tool: 'pen', color: '#000000', widthPt: 2 } as const;

function sampleEdge(contours: Contour[]) {
  return contours.flatMap((contour) =>
    Array.from({ length: (contour.length - 2) / 4 }, (_, index) =>
      contour.slice(4 * index, 4 * index + 6),
    ).flatMap(([startX, startY, controlX, controlY, endX, endY]) =>
      [0, 0.25, 0.5, 0.75].map((t) => ({
        x: (1 - t) ** 2 * startX + 2 * t * (1 - t) * controlX + t ** 2 * endX,
        y: (1 - t) ** 2 * startY + 2 * t * (1 - t) * controlY + t ** 2 * endY,
      })),
    ),
  );
}

const buildEdge = (coordinates: string | number[][], tool: 'pen' | 'marker' = 'pen') =>
  sampleEdge(buildPointsOutline(buildPoints(coordinates), { ...PEN, tool }));

describe('outline', () => {
  it('is a disc of the nominal width for a single point', () => {
    const radii = buildEdge('5,5').map((point) => getDistance(point, { x: 5, y: 5 }));
    expect(Math.min(...radii)).toBeGreaterThan(0.99);
    expect(Math.max(...radii)).toBeLessThan(1.02);
  });

  it('extends to the latest point', () => {
    const { x, width } = getPointBounds(buildEdge('0,0 30,0 70,0'));
    expect(x + width).toBeCloseTo(71, 1);
  });

  it.each([
    ['a right angle', '0,0 20,0 40,0 40,20 40,40'],
    ['a repeated point at an obtuse angle', '0,0 40,0 40,0 70,30'],
  ])('keeps the corner of %s', (_, coordinates) => {
    const edge = buildEdge(coordinates);
    expect(Math.min(...edge.map((point) => getDistance(point, { x: 40, y: -1 })))).toBeLessThan(
      0.01,
    );
  });

  it('is round where a circle has only twelve samples', () => {
    const leftHalf = buildEdge(listEllipseVertices(40, 40, 12)).filter(({ x }) => x < 200);
    const radii = leftHalf.map((point) => getDistance(point, { x: 200, y: 200 }));
    // The width is 2; a twelve-sided polygon would add 1.36.
    expect(Math.max(...radii) - Math.min(...radii)).toBeLessThan(2.1);
  });

  it('widens with pressure for the pen and not for the marker', () => {
    const measureWidth = (pressure: number, tool: 'pen' | 'marker') =>
      getPointBounds(buildEdge(`0,0,${pressure} 20,0,${pressure}`, tool)).height;
    expect(measureWidth(0.1, 'pen')).toBeCloseTo(1.12);
    expect(measureWidth(1, 'pen')).toBeCloseTo(3.1);
    expect(measureWidth(1, 'marker')).toBeCloseTo(2);
  });

  it('rebuilds a bounded contour per point, however long the stroke is', () => {
    const builder = createOutlineBuilder(PEN);
    const tipLengths = buildPoints(
      Array.from({ length: 2000 }, (_, x) => [x, Math.sin(x / 9)]),
    ).map((point) => {
      appendOutlinePoint(builder, point);
      return buildTipContours(builder)[0].length;
    });
    expect(Math.max(...tipLengths)).toBe(Math.max(...tipLengths.slice(0, 100)));
  });
});
