/** Drives each gesture through its serialised worklets, in the order in which a phone sends events. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { TouchEventType } from 'react-native-gesture-handler/src/TouchEventType';
import { isStylusInUse } from '../../../src/canvas/input/stylusState';
import { decodePoints } from '../../../src/domain/ink/pointCodec';
import { TABLET } from '../../support/viewports';
import { app, findElement, openRoute, pressAction, pressElement, resizeWindow } from './runningApp';
import { uiCallsByHost, workletCallCounts } from './uiRuntime';

// Every page has a dark background, so that a marker stroke runs both of its passes.
jest.mock('../../../src/canvas/scene/DarkRegions', () => ({
  DarkRegions: jest.fn(() => ({ getRects: () => [{ x: 0, y: 0, width: 300, height: 300 }] })),
}));

const createPen = (x, y) => ({ id: 0, x, y, pointerType: PointerType.STYLUS, pressure: 0.5 });
const createFinger = (id, x, y) => ({ id, x, y, pointerType: PointerType.TOUCH });
const getPageWidth = () => screen.getByTestId('page-0').props.style.width;

const EVENT_TYPES = {
  onTouchesDown: TouchEventType.TOUCHES_DOWN,
  onTouchesMove: TouchEventType.TOUCHES_MOVE,
  onTouchesUp: TouchEventType.TOUCHES_UP,
  onTouchesCancel: TouchEventType.TOUCHES_CANCEL,
};

function sendTouches(callbackName, touches) {
  const [gesture] = uiCallsByHost.get('useManualGesture').at(-1);
  const eventType = EVENT_TYPES[callbackName];
  const event = { eventType, changedTouches: touches, allTouches: touches, state: State.ACTIVE };
  return act(async () => gesture[callbackName](event));
}

async function listStoredStrokes() {
  const { pages, items } = app.services.storage;
  const [page] = await pages.listPages(app.notebook.id);
  return items.listPageItems(page.id);
}

/** `getTouches` maps a fraction of the drag to the touches. */
async function dragTouches(getTouches, beforeRelease) {
  await sendTouches('onTouchesDown', getTouches(0));
  for (let step = 1; step <= 80; step++) await sendTouches('onTouchesMove', getTouches(step / 80));
  await beforeRelease?.();
  await sendTouches('onTouchesUp', getTouches(1));
}

function drawCircle(radiusDp, beforeRelease) {
  const getPen = (angle) =>
    createPen(300 + radiusDp * Math.cos(angle), 300 + radiusDp * Math.sin(angle));
  return dragTouches((fraction) => [getPen(2 * Math.PI * fraction)], beforeRelease);
}

function waitForWorkletCall(functionName) {
  const getCallCount = () =>
    [...workletCallCounts].find(([name]) => name.startsWith(`${functionName}_`))?.[1];
  return waitFor(() => expect(getCallCount()).toBeGreaterThan(0));
}

beforeAll(() => resizeWindow(TABLET));
afterEach(() => waitFor(() => expect(isStylusInUse()).toBe(false)));

describe('a notebook', () => {
  beforeEach(() => openRoute('/notebook/[documentId]'));

  it('rejects a palm that touches first, and stores the stroke of the pen', async () => {
    await sendTouches('onTouchesDown', [createFinger(1, 500, 600)]);
    await dragTouches((fraction) => [
      createPen(260 + 80 * fraction, 260 + 80 * Math.abs(((8 * fraction) % 2) - 1)),
    ]);
    await sendTouches('onTouchesCancel', [createFinger(1, 500, 600)]);
    await findElement('Page 1 of 1, 1 stroke');
    await waitFor(async () => {
      const { sizeBytes } = await app.services.storage.library.getDocument(app.notebook.id);
      expect(sizeBytes).toBeGreaterThan(app.notebook.sizeBytes);
    });
  });

  it('snaps a held marker stroke to a shape, in night mode', async () => {
    await pressAction('Night mode');
    await pressElement('Highlighter pen');
    await drawCircle(60, () => waitForWorkletCall('snapActiveStroke'));
    await findElement('Page 1 of 1, 2 strokes');
    await pressAction('Night mode');
  });

  it('selects, drags and deletes strokes with the lasso', async () => {
    await pressElement('Lasso');
    await drawCircle(120);
    await findElement('Duplicate');
    await dragTouches((fraction) => [createPen(300 + 100 * fraction, 300)]);
    await pressElement('Delete');
    await findElement('Page 1 of 1, 0 strokes');
  });

  it('stores each coalesced sample with its own time, and ignores a cancelled two-finger tap', async () => {
    await sendTouches('onTouchesDown', [{ ...createPen(100, 100), ageMs: 20 }]);
    const touches = [12, 8, 4, 0].map((ageMs) => ({ ...createPen(200 - 5 * ageMs, 100), ageMs }));
    await sendTouches('onTouchesMove', touches);
    await sendTouches('onTouchesUp', touches.slice(-1));
    await waitFor(() => expect(isStylusInUse()).toBe(false));
    const palmTouches = [createFinger(1, 500, 600), createFinger(2, 540, 600)];
    await sendTouches('onTouchesDown', palmTouches);
    await sendTouches('onTouchesUp', [{ ...palmTouches[0], isCancelled: true }]);
    await sendTouches('onTouchesUp', [palmTouches[1]]);

    await waitFor(async () => expect(await listStoredStrokes()).toHaveLength(1));
    const [, ...points] = decodePoints((await listStoredStrokes())[0].encodedPoints);
    expect(points.map(({ timeMs }) => timeMs - points[0].timeMs)).toEqual([0, 4, 8, 12]);
  });

  it('writes on dark paper, and erases from the moment the stylus button is pressed', async () => {
    await pressAction('Paper for page 1');
    for (const name of ['Dark', 'Done', 'Pen']) await pressElement(name);
    await dragTouches((fraction) => [createPen(100 + 100 * fraction, 400)]);
    await findElement('Page 1 of 1, 2 strokes');
    await dragTouches((fraction) => [
      { ...createPen(400 - 320 * fraction, 400), buttons: fraction > 0.4 ? 2 : 0 },
    ]);
    await findElement('Page 1 of 1, 1 stroke');
  });

  it('zooms with a pinch', async () => {
    const widthDp = getPageWidth();
    await dragTouches((fraction) =>
      [-1, 1].map((sign, id) => createFinger(id, 400 + sign * 100 * (1 + fraction), 400)),
    );
    await waitFor(() => expect(getPageWidth() / widthDp).toBeCloseTo(2, 1));
  });
});

it('scrolls a PDF with a finger and with the scrubber', async () => {
  await openRoute('/reader/[documentId]');
  await dragTouches((fraction) => [createFinger(0, 400, 600 - 200 * fraction)]);
  const layout = { width: TABLET.width, height: 44 };
  await fireEvent(await screen.findByTestId('page-scrubber'), 'layout', {
    nativeEvent: { layout },
  });
  const getThumbY = () => uiCallsByHost.get('useAnimatedStyle').at(-1)[0]().transform[0].translateY;
  const startY = getThumbY() + 20;
  await dragTouches((fraction) => [createFinger(0, 400, startY + TABLET.height * fraction)]);
  await findElement('3 of 3');
});

if (Platform.OS === 'ios') {
  it('scrolls a PDF with a trackpad', async () => {
    await openRoute('/reader/[documentId]');
    const [pan] = uiCallsByHost.get('usePanGesture').at(-1);
    await findElement('3 of 3');
    await act(async () => {
      pan.onActivate({ numberOfPointers: 0 });
      pan.onUpdate({ changeX: 0, changeY: 9000 });
      pan.onDeactivate({ velocityX: 0, velocityY: 0 });
    });
    await findElement('1 of 3');
  });
}

it('captures a signature from the pen while a palm touches the pad', async () => {
  await openRoute('/reader/[documentId]');
  for (const name of ['Insert', 'Signature']) await pressElement(name);
  await findElement('Signature pad');
  await sendTouches('onTouchesDown', [createFinger(1, 200, 150)]);
  await dragTouches((fraction) => [createPen(20 + 100 * fraction, 50)]);
  await sendTouches('onTouchesUp', [{ ...createFinger(1, 200, 150), isCancelled: true }]);
  await screen.findByRole('button', { name: 'Clear', disabled: false });
});

it('reorders pages with a drag', async () => {
  await openRoute('/organiser/[documentId]');
  const [[longPressPan], [mousePan]] = uiCallsByHost.get('usePanGesture').slice(-2);
  await act(async () => {
    uiCallsByHost
      .get('useAnimatedScrollHandler')
      .at(-1)[0]({ contentOffset: { y: 0 } });
    mousePan.onBegin({ pointerType: PointerType.MOUSE });
    longPressPan.onBegin({ x: 100, y: 150 });
    longPressPan.onActivate({ x: 100, y: 150 });
    longPressPan.onUpdate({ x: 300, y: 150 });
  });
  await waitForWorkletCall('getAutoScrollVelocity');
  await act(async () => longPressPan.onDeactivate({ canceled: false }));
  await findElement('Page 2, was page 1');
});

it('has called every worklet that was copied to the UI runtime', () => {
  expect([...workletCallCounts].filter(([, callCount]) => callCount === 0)).toEqual([]);
  expect(workletCallCounts.size).toBeGreaterThan(100);
});
