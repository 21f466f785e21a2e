import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { createInkCommand } from '../../../../domain/drawing/drawCommands';
import { getDistanceToSegment, type Point } from '../../../../domain/geometry/geometry';
import type { Contour } from '../../../../domain/ink/contour';
import { buildStrokeOutline } from '../../../../domain/ink/outline';
import { encodePoints } from '../../../../domain/ink/pointCodec';
import { toByteString } from '../objects/byteStrings';
import { ContentStream } from '../content/ContentStream';
import { drawInk } from './drawInk';

/** Interprets the scaling, translating and path operations. Returns the polygons of each fill. */
function parseFills(content: string): Point[][][] {
  const fills: Point[][][] = [[]];
  let [scale, originX, originY] = [1, 0, 0];
  for (const [, operandText, operator] of content.matchAll(/((?:[-\d.]+ )*)\b(cm|m|l|f)\s/g)) {
    const operands = operandText.trim().split(' ').map(Number);
    const [x, y] = operands.slice(-2);
    const point = { x: originX + scale * x, y: originY + scale * y };
    const polygons = fills.at(-1)!;
    if (operator === 'cm') [scale, originX, originY] = [scale * operands[0], point.x, point.y];
    else if (operator === 'f') fills.push([]);
    else if (operator === 'm') polygons.push([point]);
    else polygons.at(-1)!.push(point);
  }
  return fills.slice(0, -1);
}

/** Returns 0 inside `polygons`, by the nonzero rule. */
function getDistanceToFill(point: Point, polygons: Point[][]) {
  let [windingNumber, distance] = [0, Infinity];
  for (const polygon of polygons) {
    polygon.forEach((end, index) => {
      const start = polygon.at(index - 1)!;
      distance = Math.min(distance, getDistanceToSegment(point, start, end));
      const crossingX = start.x + ((point.y - start.y) * (end.x - start.x)) / (end.y - start.y);
      if (crossingX > point.x) windingNumber += Number(end.y > point.y) - Number(start.y > point.y);
    });
  }
  return windingNumber === 0 ? distance : 0;
}

function* sampleCurves(contour: Contour, stepCount: number): Generator<Point> {
  for (let offset = 0; offset + 5 < contour.length; offset += 4) {
    for (let t = 0; t < 1; t += 1 / stepCount) {
      const [x, y] = [offset, offset + 1].map(
        (index) =>
          (1 - t) ** 2 * contour[index] +
          2 * t * (1 - t) * contour[index + 2] +
          t * t * contour[index + 4],
      );
      yield { x, y };
    }
  }
}

const coordinate = fc.integer({ min: -400, max: 1200 }).map((value) => value / 20);
const pressure = fc.nat(10).map((value) => value / 10);
const point = fc.record({ x: coordinate, y: coordinate, pressure, timeMs: fc.constant(0) });
/** A factor of 0 repeats a point, and a small one gives the sharp turns of handwriting. */
const inkPath = fc
  .record({
    points: fc.array(fc.tuple(point, fc.constantFrom(0, 0.05, 1)), { minLength: 1, maxLength: 12 }),
    widthPt: fc.integer({ min: 1, max: 40 }).map((value) => value / 2),
  })
  .map(({ points, widthPt }) => {
    const position = { x: 0, y: 0 };
    const movedPoints = points.map(([{ x, y, ...rest }, factor]) => ({
      ...rest,
      x: (position.x += factor * (x - position.x)),
      y: (position.y += factor * (y - position.y)),
    }));
    const encodedPoints = encodePoints(movedPoints);
    return { tool: 'pen' as const, color: '#000000', widthPt, encodedPoints };
  });

it('stays within 0.1 pt of the outline that the screen fills', async () => {
  const property = fc.property(fc.tuple(inkPath, inkPath), (paths) => {
    const content = new ContentStream();
    drawInk(content, paths.map(createInkCommand));
    const fills = parseFills(toByteString(content.takeBytes()));
    paths.forEach((path, index) => {
      const [samples, outline] = [8, 512].map((stepCount) =>
        buildStrokeOutline(path).map((contour) => [...sampleCurves(contour, stepCount)]),
      );
      const errors = [
        ...samples.flat().map((sample) => getDistanceToFill(sample, fills[index])),
        ...fills[index].flat().map((vertex) => getDistanceToFill(vertex, outline)),
      ];
      expect(Math.max(...errors)).toBeLessThan(0.1);
    });
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

it('omits a dot that the rest of its stroke covers', () => {
  const points = [0, 10, 10].map((x, index) => ({ x, y: 0, pressure: 1 - index / 2, timeMs: 0 }));
  const path = { tool: 'pen' as const, color: '#000000', widthPt: 2 };
  const command = createInkCommand({ ...path, encodedPoints: encodePoints(points) });
  const content = new ContentStream();
  drawInk(content, [command]);
  expect(buildStrokeOutline(command.path)).toHaveLength(2);
  expect(parseFills(toByteString(content.takeBytes()))[0]).toHaveLength(1);
});
