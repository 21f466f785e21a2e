import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createDocumentView, scrollViewport } from '../../../test/support/documentView';
import { readCamera } from '../../canvas/viewport/sharedCamera';
import { appendPage } from '../../documents/notebooks/notebookPages';
import { containsPoint, getRectCorners, inflateRect } from '../../domain/geometry/geometry';
import { ZoomWindow } from './ZoomWindow';

vi.mock('react-native', () => import('../../../test/fakes/uiThread'));
vi.mock('react-native-reanimated', () => import('../../../test/fakes/uiThread'));
vi.mock('react-native-worklets', () => import('../../../test/fakes/uiThread'));
vi.mock('@shopify/react-native-skia', () => ({ PathVerb: {} }));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function openZoomWindow(view = createDocumentView(), handleDocumentEnd = () => {}) {
  const zoomWindow = new ZoomWindow(view, handleDocumentEnd);
  const strip = zoomWindow.viewport;
  strip.setViewSize({ width: 416, height: 120 });
  zoomWindow.startReactions();
  return {
    ...view,
    zoomWindow,
    /** Draws the diagonal of a rectangle, in dp from the strip's left edge. */
    drawStroke(x: number, width: number, height: number) {
      const { pageIndex } = zoomWindow.frame;
      const points = getRectCorners(strip.mapRectToPage(pageIndex, { x, y: 30, width, height }));
      zoomWindow.stripHandler.handleStrokeStart!();
      zoomWindow.stripHandler.handleStrokeEnd!({ pageIndex, points } as never);
    },
    async advanceTime(durationMs: number) {
      await vi.advanceTimersByTimeAsync(durationMs);
      strip.handleCameraChange(readCamera(strip.sharedCamera), false, Infinity);
      await vi.advanceTimersByTimeAsync(100);
    },
    isFrameVisible() {
      const { pageIndex, rect } = zoomWindow.frame;
      return getRectCorners(view.viewport.mapRectToScreen(pageIndex, rect)).every((corner) =>
        containsPoint(inflateRect(view.viewport.screenRect, 1), corner),
      );
    },
  };
}

it('opens inside a view that is zoomed in', () => {
  const view = createDocumentView();
  const camera = { x: 1200, y: 2000, zoom: 5 };
  view.viewport.setCamera(camera);
  expect(openZoomWindow(view).isFrameVisible()).toBe(true);
  expect(view.viewport.camera).toEqual(camera);
});

it('follows the main view to another page, and returns with it if nothing was written', async () => {
  const { viewport, zoomWindow, advanceTime, isFrameVisible } = openZoomWindow();
  zoomWindow.moveAlongLine(0.5);
  await advanceTime(0);
  const { frame } = zoomWindow;
  viewport.scrollToPage(2);
  await advanceTime(0);
  expect([zoomWindow.frame.pageIndex, isFrameVisible()]).toEqual([2, true]);
  scrollViewport(viewport, -viewport.camera.y);
  await advanceTime(0);
  expect(zoomWindow.frame.pageIndex).toBe(0);
  expect(zoomWindow.frame.rect.x).toBeCloseTo(frame.rect.x);
});

it.each([
  ['advances', 0],
  ['wraps', 9],
])('%s only after the bar that follows a stem', async (outcome, widthFraction) => {
  const { zoomWindow, drawStroke, advanceTime } = openZoomWindow();
  zoomWindow.moveAlongLine(widthFraction);
  await advanceTime(0);
  const { rect } = zoomWindow.frame;
  drawStroke(350, 4, 50);
  await advanceTime(1500);
  expect(zoomWindow.frame.rect).toEqual(rect);
  drawStroke(335, 30, 2);
  await advanceTime(2000);
  const axis = outcome === 'wraps' ? 'y' : 'x';
  expect(zoomWindow.frame.rect[axis]).toBeGreaterThan(rect[axis]);
});

it.each([
  [false, 2],
  [true, 3],
])('stays on paper after the last line (canAppend: %s)', async (canAppend, expectedPageIndex) => {
  const view = createDocumentView();
  view.viewport.scrollToPage(2);
  const handleDocumentEnd = vi.fn(() => void (canAppend && appendPage(view.model as never)));
  const { zoomWindow, advanceTime, isFrameVisible } = openZoomWindow(view, handleDocumentEnd);
  for (let lineIndex = 0; lineIndex < 30; lineIndex++) {
    zoomWindow.moveToNextLine();
    await advanceTime(0);
    const { y, height } = zoomWindow.frame.rect;
    expect([y >= 0, y + height <= 600, isFrameVisible()]).toEqual([true, true, true]);
  }
  expect(handleDocumentEnd).toHaveBeenCalled();
  expect(zoomWindow.frame.pageIndex).toBe(expectedPageIndex);
});
