import { describe, expect, it, vi } from 'vitest';
import { buildStrokeFromCoordinates } from '../../../test/fixtures/ink';
import { createDocumentView, scrollViewport } from '../../../test/support/documentView';
import { revealChange } from './revealChange';

vi.mock('react-native', () => import('../../../test/fakes/uiThread'));
vi.mock('react-native-reanimated', () => import('../../../test/fakes/uiThread'));
vi.mock('react-native-worklets', () => import('../../../test/fakes/uiThread'));
vi.mock('@shopify/react-native-skia', () => ({}));

describe('currentPageIndex', () => {
  it.each([
    [0.4, 0],
    [0.6, 1],
  ])('with the second page in %f of the view, is %i', (fraction, expectedIndex) => {
    const { viewport } = createDocumentView();
    scrollViewport(viewport, 616 - (1 - fraction) * 500);
    expect(viewport.currentPageIndex).toBe(expectedIndex);
  });

  it('is the touched page until the view scrolls by a quarter of its height', () => {
    const { viewport } = createDocumentView();
    scrollViewport(viewport, 400);
    viewport.focusPage(0);
    scrollViewport(viewport, 100);
    expect(viewport.currentPageIndex).toBe(0);
    scrollViewport(viewport, 50);
    expect(viewport.currentPageIndex).toBe(1);
  });

  it('is never a touched page that has left the view', () => {
    const { viewport } = createDocumentView();
    scrollViewport(viewport, 590);
    viewport.focusPage(0);
    scrollViewport(viewport, 30);
    expect(viewport.currentPageIndex).toBe(1);
  });
});

describe('revealChange', () => {
  it.each([
    ['in view', 1, 'page-0', '20,5 40,9', { x: 0, y: 0 }],
    ['below the view on a visible page', 1, 'page-0', '20,550 40,550', { x: 0, y: 308 }],
    ['on another page', 1, 'page-1', '20,100 40,100', { x: 0, y: 466 }],
    ['beside a zoomed view', 2, 'page-0', '290,100 310,100', { x: 408, y: 0 }],
  ])(
    'centres a removed stroke only if it is out of view: %s',
    (_, zoom, pageId, points, expected) => {
      const view = createDocumentView();
      view.viewport.setCamera({ x: 0, y: 0, zoom });
      revealChange(view, { added: [], removed: [buildStrokeFromCoordinates(pageId, points)] });
      expect(view.viewport.camera).toEqual({
        x: expect.closeTo(expected.x),
        y: expect.closeTo(expected.y),
        zoom,
      });
      expect(view.viewport.position.pageId).toBe(pageId);
    },
  );

  it('scrolls to strokes whose bounding box contains the view', () => {
    const view = createDocumentView();
    view.viewport.setCamera({ x: 800, y: 1200, zoom: 5 });
    const removed = ['5,5', '390,590'].map((points) =>
      buildStrokeFromCoordinates('page-0', points),
    );
    revealChange(view, { added: [], removed });
    expect(view.viewport.camera).toEqual({ x: 0, y: 0, zoom: 5 });
  });

  it('scrolls to the index of a removed page', () => {
    const view = createDocumentView();
    const page = { ...view.model.pages[0], id: 'removed' };
    revealChange(view, { added: [], removed: [], removedPages: [{ page, pageIndex: 3 }] });
    expect(view.viewport.currentPageIndex).toBe(2);
  });
});
