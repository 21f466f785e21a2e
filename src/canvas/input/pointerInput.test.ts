import { afterEach, expect, it, vi } from 'vitest';
import { createDocumentView } from '../../../test/support/documentView';
import type { PointerSample } from '../../domain/input/pointerEvent';
import { createInputContext } from './inputContext';
import { handlePointerSamples } from './pointerInput';

vi.mock('react-native', () => import('../../../test/fakes/uiThread'));
vi.mock('react-native-worklets', () => import('../../../test/fakes/uiThread'));
vi.mock('react-native-reanimated', async () => ({
  ...(await import('../../../test/fakes/uiThread')),
  cancelAnimation: vi.fn(),
}));
vi.mock('@shopify/react-native-skia', () => ({ PathVerb: {}, BlendMode: {} }));

afterEach(() => void vi.unstubAllGlobals());

it('moves the camera once both fingers have moved, or else in the next animation frame', () => {
  const requestAnimationFrame = vi.fn();
  vi.stubGlobal('requestAnimationFrame', requestAnimationFrame);
  const { sharedCamera } = createDocumentView().viewport;
  const context = createInputContext(
    sharedCamera,
    {
      toolInput: 'none',
      canFingerUseTool: false,
      inkStyle: { tool: 'pen', color: '#000000', widthPt: 2 },
      canStylusWrite: false,
      darkPageIndexes: [],
      canStoreInk: true,
      dragTargets: [],
    },
    vi.fn(),
  );
  const sendTouch = (pointerId: number, phase: PointerSample['phase'], y: number) =>
    handlePointerSamples(context, [
      { pointerId, pointerType: 'touch', phase, x: 200 * pointerId, y, pressure: 0, timeMs: 1000 },
    ]);
  const startY = sharedCamera.y.get();
  sendTouch(0, 'down', 300);
  sendTouch(1, 'down', 300);
  sendTouch(0, 'move', 280);
  expect(sharedCamera.y.get()).toBe(startY);
  sendTouch(1, 'move', 280);
  expect(sharedCamera.y.get()).toBeCloseTo(startY + 20);
  sendTouch(0, 'move', 260);
  requestAnimationFrame.mock.lastCall![0]();
  expect(sharedCamera.y.get()).toBeCloseTo(startY + 30);
});
