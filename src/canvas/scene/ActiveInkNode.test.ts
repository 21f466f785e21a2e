import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createDocumentView } from '../../../test/support/documentView';
import { createActiveInk } from '../input/activeInk';
import { ActiveInkNode } from './ActiveInkNode';

const { useAnimatedReaction, recordPicture } = vi.hoisted(() => ({
  useAnimatedReaction: vi.fn(),
  recordPicture: vi.fn(),
}));

vi.mock('react', () => ({ useState: (createValue) => [createValue()] }));
vi.mock('react-native', () => import('../../../test/fakes/uiThread'));
vi.mock('react-native-worklets', () => import('../../../test/fakes/uiThread'));
vi.mock('react-native-reanimated', async () => {
  const { makeMutable } = await import('../../../test/fakes/uiThread');
  return { makeMutable, useSharedValue: makeMutable, useAnimatedReaction };
});
vi.mock('@shopify/react-native-skia', () => ({ PathVerb: {}, BlendMode: {}, Picture: 'Picture' }));
vi.mock('../drawing/picture', () => ({ recordPicture }));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function recordStrokeFrames(frameCount: number) {
  void ActiveInkNode({
    ink: createActiveInk(),
    sharedCamera: createDocumentView().viewport.sharedCamera,
  });
  const [, runReaction] = useAnimatedReaction.mock.lastCall!;
  const disposedIndexes: number[] = [];
  let pictureCount = 0;
  recordPicture.mockImplementation(() => {
    const pictureIndex = pictureCount++;
    return { dispose: () => disposedIndexes.push(pictureIndex) };
  });
  for (let revision = 1; revision <= frameCount; revision++) runReaction([revision], null);
  return { disposedIndexes, endStroke: () => runReaction(null, [frameCount]) };
}

it('disposes the pictures of a stroke only after it has ended and a delay has elapsed', () => {
  const { disposedIndexes, endStroke } = recordStrokeFrames(3);
  vi.runAllTimers();
  endStroke();
  vi.advanceTimersByTime(1000);
  expect(disposedIndexes).toEqual([]);
  vi.runAllTimers();
  expect(disposedIndexes).toEqual([0, 1, 2]);
});

it('bounds the picture count of a long stroke, and retains the displayed picture', () => {
  const { disposedIndexes } = recordStrokeFrames(1000);
  expect(disposedIndexes).toEqual([]);
  vi.runAllTimers();
  expect(disposedIndexes.length).toBeGreaterThanOrEqual(880);
  expect(disposedIndexes).not.toContain(999);
});
