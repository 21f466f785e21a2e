import { expect, it, vi } from 'vitest';
import { createDocumentView } from '../../../test/support/documentView';
import { StrokeDispatcher } from './StrokeDispatcher';

vi.mock('react-native', () => import('../../../test/fakes/uiThread'));
vi.mock('react-native-reanimated', () => import('../../../test/fakes/uiThread'));
vi.mock('react-native-worklets', () => import('../../../test/fakes/uiThread'));
vi.mock('@shopify/react-native-skia', () => ({}));

/** Everything right of x = 100 consumes a tap. */
function createDispatcher({ isReading = true, hasSelection = false } = {}) {
  const handler = { priority: 1, hasSelection, handleStrokeStart: vi.fn() };
  const dispatcher = new StrokeDispatcher(
    createDocumentView().viewport,
    { handleStylusTap: (_, { x }) => x > 100 },
    () => [handler],
  );
  const isStrokeKept = (xValues: number[], startedAt = 0) => {
    dispatcher.handleStrokeStart(isReading);
    return dispatcher.handleStrokeEnd({
      pageIndex: 0,
      style: { tool: 'pen', color: '#000000', widthPt: 1 },
      points: xValues.map((x, index) => ({ x, y: 50, pressure: 0.5, timeMs: 100 * index })),
      startedAt,
    });
  };
  return { handler, isStrokeKept };
}

it('discards only a tap that a handler consumes, and notifies no handler of it', () => {
  const { handler, isStrokeKept } = createDispatcher();
  expect(isStrokeKept([200, 203])).toBe(false);
  expect(handler.handleStrokeStart).not.toHaveBeenCalled();
  expect([isStrokeKept([20]), isStrokeKept([200, 230])]).toEqual([true, true]);
  expect(handler.handleStrokeStart).toHaveBeenCalledTimes(2);
});

it.each([
  { x: 240, startedAt: 600, isKept: true },
  { x: 240, startedAt: 3000, isKept: false },
  { x: 350, startedAt: 600, isKept: false },
])('treats a tap at $x, $startedAt ms after a stroke, as a dot: $isKept', (tap) => {
  const { isStrokeKept } = createDispatcher();
  isStrokeKept([200, 230]);
  expect(isStrokeKept([tap.x], tap.startedAt)).toBe(tap.isKept);
});

it('keeps every dot of an ink tool, except one that dismisses a selection', () => {
  expect(createDispatcher({ isReading: false }).isStrokeKept([200])).toBe(true);
  expect(createDispatcher({ isReading: false, hasSelection: true }).isStrokeKept([20])).toBe(false);
});
