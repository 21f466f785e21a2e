import { when } from 'mobx';
import { expect, it, vi } from 'vitest';
import { getWritableRect } from '../../domain/geometry/pageGeometry';
import { PageContentCache } from '../../documents/PageContentCache';
import { UnsavedItems } from '../../documents/UnsavedItems';
import { TileLayer } from '../tiles/TileLayer';
import { PageView } from './PageView';

vi.mock('@shopify/react-native-skia', async () =>
  (await import('../../../test/support/headlessSkia')).loadHeadlessSkia(),
);

const geometry = { widthPt: 600, heightPt: 600, rotation: 0 } as const;
const rect = getWritableRect(geometry);
const tileView = { pixelsPerPoint: 1, visibleRect: rect, prefetchRect: rect, isBaseScale: true };

it('renders a draft, with isDrawn false, only until isScrollingFast is first false', async () => {
  const resolutions: number[] = [];
  const view = new PageView(
    { pdfEngine: { callService: vi.fn() }, decodeBase64: vi.fn() },
    'page',
    geometry,
    new PageContentCache({ listPageItems: async () => [] }, new UnsavedItems(() => true)),
    new TileLayer(rect, {
      tileSizePx: 1024,
      async renderTile({ frame }) {
        resolutions.push(frame.pixelsPerPoint);
        return null;
      },
    }),
  );
  view.markPresented();
  const drawnStates: boolean[] = [];
  for (const isScrollingFast of [true, false, true]) {
    view.setTileView(tileView, isScrollingFast);
    await when(() => view.isInkDrawn && view.background!.isComplete);
    drawnStates.push(view.isDrawn);
  }
  expect(resolutions).toEqual([0.4, 1]);
  expect(drawnStates).toEqual([false, true, true]);
});
