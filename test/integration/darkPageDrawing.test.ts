import { Skia } from '@shopify/react-native-skia';
import { drawCommands } from '../../src/canvas/drawing/SkiaPainter';
import { expect, it, vi } from 'vitest';
import { InkLayers } from '../../src/canvas/tiles/InkLayers';
import { PageContent } from '../../src/documents/PageContent';
import { getWritableRect } from '../../src/domain/geometry/pageGeometry';
import { highlight } from '../../src/domain/items/highlight';
import { addDarkRegionPasses } from '../../src/domain/rendering/darkRegionPass';
import { INK_COLORS } from '../../src/editor/inkColors';
import { createPolylineStroke } from '../fixtures/marks';
import { RAW_PAGE } from '../fixtures/rawPdf';
import { getColorDistance, getPixel } from '../support/bitmap';
import { renderInkTiles } from '../support/inkTiles';
import { decodeImage } from '../support/nodeEngine';

vi.mock('@shopify/react-native-skia', async () =>
  (await import('../support/headlessSkia')).loadHeadlessSkia(),
);

const pageRect = getWritableRect(RAW_PAGE);
const getDarkRegions = () => [{ ...pageRect, width: 200 }];

it.each(INK_COLORS.marker)('$name lightens black only inside a dark region', async ({ color }) => {
  const points = [20, 380].map((x) => ({ x, y: 150 }));
  const content = new PageContent('page');
  content.applyChange({
    added: [createPolylineStroke(points, { tool: 'marker', widthPt: 20, color })],
    removed: [],
  });
  const services = { pdfEngine: { callService: vi.fn() }, decodeBase64: vi.fn() };
  const layers = new InkLayers(services, RAW_PAGE, content, getDarkRegions);
  await renderInkTiles(layers, pageRect);

  const surface = Skia.Surface.Make(pageRect.width, pageRect.height)!;
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('black'));
  const rects = [{ ...pageRect, height: 20, rotation: 0 }] as const;
  drawCommands(
    canvas,
    addDarkRegionPasses(highlight.listDrawCommands({ color, rects }), getDarkRegions),
  );
  layers.drawTiles(canvas);
  const base64 = surface.makeImageSnapshot().encodeToBase64();
  const bitmap = decodeImage({ base64, mimeType: 'image/png' });

  const [highlightPixel, markerPixel] = [10, 150].map((y) => getPixel(bitmap, { x: 100, y }));
  expect(getColorDistance(highlightPixel, [0, 0, 0])).toBeGreaterThan(50);
  expect(getColorDistance(highlightPixel, markerPixel)).toBeLessThan(4);
  for (const y of [10, 150]) expect(getPixel(bitmap, { x: 300, y })).toEqual([0, 0, 0]);
});
