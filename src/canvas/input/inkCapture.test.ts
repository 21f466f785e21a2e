import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createDocumentView } from '../../../test/support/documentView';
import type { PointerSample } from '../../domain/input/pointerEvent';
import { handleInkSample } from './inkCapture';
import { createInputContext } from './inputContext';

vi.mock('react-native', () => import('../../../test/fakes/uiThread'));
vi.mock('react-native-reanimated', () => import('../../../test/fakes/uiThread'));
vi.mock('react-native-worklets', async () => {
  const { scheduleOnUI } = await import('../../../test/fakes/uiThread');
  return { scheduleOnUI, scheduleOnRN: scheduleOnUI };
});
vi.mock('@shopify/react-native-skia', async () =>
  (await import('../../../test/support/headlessSkia')).loadHeadlessSkia(),
);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createPenInput() {
  const eventTypes: string[] = [];
  const config = {
    toolInput: 'ink',
    canFingerUseTool: false,
    inkStyle: { tool: 'pen', color: '#000000', widthPt: 2 },
    canStylusWrite: false,
    darkPageIndexes: [],
    canStoreInk: true,
    dragTargets: [],
  } as const;
  const context = createInputContext(
    createDocumentView().viewport.sharedCamera,
    config,
    ({ type }) => eventTypes.push(type),
  );
  const sample = {
    pointerId: 1,
    pointerType: 'stylus',
    x: 50,
    y: 50,
    pressure: 0.5,
    timeMs: 0,
  } as const;
  return {
    eventTypes,
    strokes: context.ink.strokes,
    setCanStoreInk: (canStoreInk: boolean) => context.config.set({ ...config, canStoreInk }),
    sendSamples: (...phases: PointerSample['phase'][]) =>
      phases.forEach((phase) => handleInkSample(context, { ...sample, phase })),
  };
}

it('begins a stroke only while canStoreInk is true', () => {
  const { eventTypes, strokes, setCanStoreInk, sendSamples } = createPenInput();
  setCanStoreInk(false);
  sendSamples('down', 'move', 'up');
  expect(eventTypes).toEqual([]);
  expect(strokes.get()).toHaveLength(0);

  setCanStoreInk(true);
  sendSamples('down', 'move', 'up');
  expect(eventTypes).toEqual(['strokeBegan', 'strokeFinished']);
  expect(strokes.get()).toHaveLength(1);
});

it('finishes a stroke that began before canStoreInk became false', () => {
  const { eventTypes, setCanStoreInk, sendSamples } = createPenInput();
  sendSamples('down');
  setCanStoreInk(false);
  sendSamples('move', 'up');
  expect(eventTypes).toEqual(['strokeBegan', 'strokeFinished']);
});
