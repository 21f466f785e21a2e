import { expect, it } from 'vitest';
import { listEllipseVertices, parseCoordinates, tracePolyline } from '../../../test/fixtures/ink';
import { recogniseShape } from './shapeRecognition';

it.each([
  ['line', parseCoordinates('0,0 150,60')],
  ['arrow', parseCoordinates('0,100 160,100 135,82 160,100 135,118')],
  ['arrow', parseCoordinates('100,0 100,160 82,130 118,130 100,160')],
  ['rectangle', parseCoordinates('0,0 160,4 158,90 2,88 0,8')],
  ['rectangle', parseCoordinates('80,0 160,80 80,160 0,80 80,0')],
  ['triangle', parseCoordinates('80,0 160,120 0,120 78,4')],
  ['ellipse', listEllipseVertices(90, 50, 40)],
  ['ellipse', listEllipseVertices(50, 50, 40)],
])('recognises a noisy %s', (expectedType, vertices) => {
  expect(recogniseShape(tracePolyline(vertices, 2), 1)?.type).toBe(expectedType);
});

it.each([
  ['a zigzag', parseCoordinates('0,0 30,60 60,0 90,60 120,0')],
  ['a tick', parseCoordinates('0,40 30,80 110,0')],
  ['a half circle', listEllipseVertices(60, 60, 40).slice(0, 21)],
  ['a figure of eight', parseCoordinates('0,0 100,100 100,0 0,100 0,0')],
  ['a letter-sized circle', listEllipseVertices(8, 8, 20)],
])('returns null for %s', (_, vertices) => {
  expect(recogniseShape(tracePolyline(vertices, 1), 1)).toBeNull();
});

it('aligns a nearly level rectangle with the page', () => {
  const { vertices } = recogniseShape(
    tracePolyline(parseCoordinates('0,0 160,8 156,90 -4,82 0,0')),
    1,
  )!;
  expect(new Set(vertices.map(({ y }) => y.toFixed(3).replace('-0.000', '0.000'))).size).toBe(2);
});
