import { expect, it } from 'vitest';
import { createMark, createPolylineStroke } from '../../../test/fixtures/marks';
import type { PageItem, Stroke } from '../../domain/items/pageItems';
import { buildDisplayList } from '../../domain/rendering/displayList';
import { expandStrokeRuns, groupStrokeRuns } from './strokeRuns';

const RECT = { x: 10, y: 10, width: 50, height: 12, rotation: 0 } as const;

function listDrawnValues(items: readonly PageItem[]) {
  return buildDisplayList(items).map((command) =>
    command.kind === 'ink'
      ? [command.path.tool, command.path.widthPt, command.path.encodedPoints, command.paint]
      : command,
  );
}

it('joins adjacent strokes of one style, and keeps what the page draws', () => {
  const styles: Partial<Stroke>[] = [{}, {}, {}, { widthPt: 5 }, { color: '#123456' }, {}, {}];
  const strokes = [...styles, { tool: 'marker' } as const, {}].map((style, index) =>
    createPolylineStroke([{ x: index, y: 20 }], style),
  );
  const items = [...strokes.slice(0, 2), ...createMark('highlight', RECT), ...strokes.slice(2)].map(
    (item, zIndex) => ({ ...item, zIndex }),
  );
  const runs = groupStrokeRuns(items);
  expect(runs.map((run) => run.followingPaths.length)).toEqual([1, 0, 0, 0, 0, 1, 0, 0]);
  expect(listDrawnValues(expandStrokeRuns(runs))).toEqual(listDrawnValues(items));
});
