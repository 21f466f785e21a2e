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

/** Interprets the scaling, translating and path operations of one stroke. */
function parsePolygons(content: string): Point[][] {
  const polygons: Point[][] = [];
  let [scale, originX, originY] = [1, 0, 0];
  for (const [, operandText, operator] of content.matchAll(/((?:[-\d.]+ )+)(cm|m|l)\s/g)) {
    const operands = operandText.trim().split(' ').map(Number);
    const [x, y] = operands.slice(-2);
    const point = { x: originX + scale * x, y: originY + scale * y };
    if (operator === 'cm') [scale, originX, originY] = [scale * operands[0], point.x, point.y];
    else if (operator === 'm') polygons.push([point]);
    else polygons.at(-1)!.push(point);
  }
  return polygons;
}

function* sampleCurves(contour: Contour): Generator<Point> {
  for (let offset = 0; offset + 5 < contour.length; offset += 4) {
    for (let t = 0; t < 1; t += 0.125) {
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

it('stays within 0.1 pt of the outline that the screen fills', async () => {
  const coordinate = fc.integer({ min: -200, max: 600 }).map((value) => value / 10);
  const pressure = fc.nat(10).map((value) => value / 10);
  const point = fc.record({ x: coordinate, y: coordinate, pressure, timeMs: fc.constant(0) });
  const path = fc.record({
    tool: fc.constant('pen' as const),
    color: fc.constant('#000000'),
    widthPt: fc.integer({ min: 1, max: 20 }),
    encodedPoints: fc.array(point, { minLength: 1, maxLength: 12 }).map(encodePoints),
  });
  const property = fc.property(path, (inkPath) => {
    const content = new ContentStream();
    drawInk(content, [createInkCommand(inkPath)]);
    const polygons = parsePolygons(toByteString(content.takeBytes()));
    buildStrokeOutline(inkPath).forEach((contour, contourIndex) => {
      const polygon = polygons[contourIndex];
      const getError = (sample: Point) =>
        Math.min(
          ...polygon.map((end, index) => getDistanceToSegment(sample, polygon.at(index - 1)!, end)),
        );
      expect(Math.max(...Array.from(sampleCurves(contour), getError))).toBeLessThan(0.1);
    });
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
