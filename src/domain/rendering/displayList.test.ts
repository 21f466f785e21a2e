import { expect, it } from 'vitest';
import { buildStrokeFromCoordinates } from '../../../test/fixtures/ink';
import { createMark } from '../../../test/fixtures/marks';
import { getPointBounds } from '../geometry/geometry';
import { listDrawCommands } from '../items/itemOperations';
import { buildDisplayList } from './displayList';
import { listNoteBadgeCommands, listNoteBadgeRects } from './noteBadges';
import { listChangedStrokes, StrokeTimeline } from './StrokeTimeline';

it('orders commands by layer, then by zIndex', () => {
  const rect = { x: 10, y: 10, width: 40, height: 20, rotation: 0 } as const;
  const items = [
    ...createMark('image', rect),
    ...createMark('highlight', rect),
    buildStrokeFromCoordinates('page', '0,0', { tool: 'marker', zIndex: 9 }),
    buildStrokeFromCoordinates('page', '1,1', { tool: 'pen', zIndex: 1 }),
    buildStrokeFromCoordinates('page', '2,2', { tool: 'pen', zIndex: 2 }),
    ...createMark('signature', rect),
  ];
  expect(buildDisplayList(items.toReversed())).toEqual(items.flatMap(listDrawCommands));
});

it('lists exactly the strokes whose commands differ between two times', () => {
  const strokes = [null, 0, 100, 100, 200].map((audioOffsetMs, zIndex) =>
    buildStrokeFromCoordinates('page', '0,0', { audioOffsetMs, zIndex }),
  );
  const createTimes = () => {
    const timeline = new StrokeTimeline(strokes, (stroke) => stroke.audioOffsetMs);
    return [-Infinity, 0, 99, 100, 200].map((timeMs) => ({ timeline, timeMs }));
  };
  const times = [null, ...createTimes(), ...createTimes()];
  for (const first of times) {
    for (const second of times) {
      const [before, after] = [first, second].map((time) =>
        buildDisplayList(strokes, time).map((command) => JSON.stringify(command)),
      );
      const expectedStrokes = strokes.filter((_, index) => before[index] !== after[index]);
      expect(listChangedStrokes(first, second)).toEqual(expectedStrokes);
    }
  }
  expect(listChangedStrokes(null, times[3])).toEqual(strokes.slice(2));
});

it.each([612, 842, 3370])('draws a badge of 8 dp or more inside a page %i pt wide', (widthPt) => {
  const scale = 360 / widthPt;
  const anchor = { x: widthPt - 50, y: 0, width: 50, height: 10, rotation: 0 } as const;
  const commands = listNoteBadgeRects(
    [anchor],
    { widthPt, heightPt: 600, rotation: 0 },
    scale,
  ).flatMap(listNoteBadgeCommands);
  const { x, y, width } = getPointBounds(
    commands.flatMap((command) => (command.kind === 'path' ? command.polylines.flat() : [])),
  );
  expect(width * scale).toBeGreaterThan(8);
  expect(y).toBeGreaterThan(0);
  expect(x + width).toBeLessThan(widthPt);
});
