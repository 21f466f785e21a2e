import { expect, it } from 'vitest';
import { createTapeRect } from './tapeGeometry';

const geometry = { widthPt: 600, heightPt: 800, rotation: 0 } as const;

it.each([
  ['a strip along a line', [100, 100, 300, 104], { x: 100, y: 90, width: 200, height: 24 }],
  ['a vertical strip', [100, 300, 100, 100], { x: 88, y: 100, width: 24, height: 200 }],
  ['a block', [300, 200, 100, 100], { x: 100, y: 100, width: 200, height: 100 }],
  ['the part on the page', [500, 0, 700, 0], { x: 500, y: 0, width: 100, height: 12 }],
  ['nothing beside the page', [-90, 100, -10, 100], null],
])('covers %s', (_, [startX, startY, endX, endY], expected) => {
  const segment = { start: { x: startX, y: startY }, end: { x: endX, y: endY } };
  expect(createTapeRect(segment, geometry)).toEqual(expected && { ...expected, rotation: 0 });
});
