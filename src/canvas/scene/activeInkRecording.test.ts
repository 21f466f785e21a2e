import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createDocumentView } from '../../../test/support/documentView';
import { mapPointToPage } from '../input/pointerInput';
import {
  addActiveStroke,
  createActiveInk,
  extendActiveStroke,
  removeActiveStroke,
  replaceActivePoints,
} from '../input/activeInk';
import { createInkStrip, useActiveInkRecording } from './activeInkRecording';

const { useAnimatedReaction, recordPicture } = vi.hoisted(() => ({
  useAnimatedReaction: vi.fn(),
  recordPicture: vi.fn(),
}));

vi.mock('react-native', () => import('../../../test/fakes/uiThread'));
vi.mock('react-native-worklets', () => import('../../../test/fakes/uiThread'));
vi.mock('react-native-reanimated', async () => {
  const { makeMutable } = await import('../../../test/fakes/uiThread');
  return { makeMutable, useSharedValue: makeMutable, useAnimatedReaction };
});
vi.mock('@shopify/react-native-skia', async () =>
  (await import('../../../test/support/headlessSkia')).loadHeadlessSkia(),
);
vi.mock('../drawing/picture', () => ({ recordPicture }));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Begins a stroke on three strips of 100 dp. Each action returns the strips that it redraws. */
function useRecordedStroke() {
  const { viewport } = createDocumentView();
  const { sharedCamera } = viewport;
  const ink = createActiveInk();
  recordPicture.mockImplementation(() => ({ dispose: vi.fn() }));
  const strips = [0, 100, 200].map((topDp) => createInkStrip(topDp, topDp + 100));
  recordPicture.mockClear();
  useActiveInkRecording({ ink, sharedCamera, tool: 'pen' }, strips);
  const [readInputs, runReaction] = useAnimatedReaction.mock.lastCall!;
  const listPictures = () => strips.map(({ picture }) => picture.get());
  let previousInputs = null;
  const runFrame = (act: () => unknown) => {
    const previousPictures = listPictures();
    act();
    const inputs = readInputs();
    runReaction(inputs, previousInputs);
    previousInputs = inputs;
    return listPictures().flatMap((picture, index) =>
      picture === previousPictures[index] ? [] : index,
    );
  };
  const createPoints = (x: number, y: number) => [
    { ...mapPointToPage(viewport.layout, viewport.camera, 0, { x, y }), pressure: 0.5, timeMs: 0 },
  ];
  runFrame(() => undefined);
  const stroke = addActiveStroke(ink, 0, { tool: 'pen', color: '#000000', widthPt: 1 });
  return {
    strips,
    listPictures,
    extendStroke: (x, y) => runFrame(() => extendActiveStroke(ink, stroke, createPoints(x, y))),
    replaceStroke: (x, y) => runFrame(() => replaceActivePoints(ink, stroke, createPoints(x, y))),
    moveCamera: () => runFrame(() => sharedCamera.y.set(sharedCamera.y.get() + 1)),
    removeStroke: () => runFrame(() => removeActiveStroke(ink, stroke.sequenceNumber)),
  };
}

function countDisposedPictures() {
  return recordPicture.mock.results.filter(({ value }) => value.dispose.mock.calls.length > 0)
    .length;
}

it('redraws only the strips in which the stroke changes', () => {
  const { strips, listPictures, extendStroke, removeStroke } = useRecordedStroke();
  expect(extendStroke(50, 50)).toEqual([0]);
  expect(extendStroke(60, 150)).toEqual([0, 1]);
  for (const x of [70, 80, 90]) extendStroke(x, 150);
  expect(extendStroke(100, 150)).toEqual([1]);
  expect(removeStroke()).toEqual([0, 1]);
  listPictures().forEach((picture, index) => expect(picture).toBe(strips[index].emptyPicture));
});

it('redraws the strips of the old and the new points of a snap, and all when the camera moves', () => {
  const { extendStroke, replaceStroke, moveCamera } = useRecordedStroke();
  extendStroke(50, 50);
  expect(replaceStroke(50, 250)).toEqual([0, 2]);
  expect(moveCamera()).toEqual([0, 1, 2]);
});

it('disposes the pictures of a stroke only after it has ended and a delay has elapsed', () => {
  const { extendStroke, removeStroke } = useRecordedStroke();
  for (const x of [50, 60, 70]) extendStroke(x, 50);
  vi.runAllTimers();
  removeStroke();
  vi.advanceTimersByTime(1000);
  expect(countDisposedPictures()).toBe(0);
  vi.runAllTimers();
  expect(countDisposedPictures()).toBe(3);
});

it('bounds the picture count of a long stroke, and retains the picture of each strip', () => {
  const { listPictures, extendStroke } = useRecordedStroke();
  for (let index = 0; index < 1000; index++) extendStroke(50 + (index % 50), index < 5 ? 50 : 250);
  expect(countDisposedPictures()).toBe(0);
  vi.runAllTimers();
  expect(countDisposedPictures()).toBeGreaterThanOrEqual(880);
  for (const picture of listPictures()) expect(picture.dispose).not.toHaveBeenCalled();
});
