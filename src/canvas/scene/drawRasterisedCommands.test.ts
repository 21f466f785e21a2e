import { AlphaType, ColorType, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { expect, it, vi } from 'vitest';
import { createMark } from '../../../test/fixtures/marks';
import { getColorDistance, getPixel } from '../../../test/support/bitmap';
import type { OrientedRect } from '../../domain/geometry/pageGeometry';
import { highlight } from '../../domain/items/highlight';
import { buildDisplayList } from '../../domain/rendering/displayList';
import { renderImage } from '../drawing/imageCodec';
import { drawCommands } from '../drawing/SkiaPainter';
import { drawRasterisedCommands } from './drawRasterisedCommands';

vi.mock('@shopify/react-native-skia', async () =>
  (await import('../../../test/support/headlessSkia')).loadHeadlessSkia(),
);

const PIXELS_PER_POINT = 2.7;
const size = { width: 300, height: 120 };
const rect = { x: 10.3, y: 12.6, width: 80, height: 19, rotation: 0 } as const;

const overlappingRects = [rect, { ...rect, y: rect.y + 2 }];

function renderPixels(draw: (canvas: SkCanvas) => void) {
  const image = renderImage(size, (canvas) => {
    canvas.clear(Skia.Color('#c0e0a0'));
    canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
    draw(canvas);
  });
  const format = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  return image.readPixels(0, 0, format) as Uint8Array;
}

it.each(['highlight', 'underline', 'squiggly', 'sticky'] as const)(
  'draws the pixels of the paths of a mark of type %s',
  (type) => {
    const commands = buildDisplayList(createMark(type, rect));
    const expectedPixels = renderPixels((canvas) => drawCommands(canvas, commands));
    const errors = renderPixels((canvas) => {
      const pathSpy = vi.spyOn(canvas, 'drawPath');
      drawRasterisedCommands(canvas, commands, PIXELS_PER_POINT);
      expect(pathSpy).not.toHaveBeenCalled();
    }).map((value, index) => Math.abs(value - expectedPixels[index]));
    expect(errors.reduce((maxError, error) => Math.max(maxError, error))).toBeLessThan(16);
  },
);

it('draws the lines of a highlight as rectangles, unless they overlap and would blend twice', () => {
  const renderHighlight = (rects: OrientedRect[]) => {
    const commands = highlight.listDrawCommands({ rects, color: '#ffd60a' });
    let rectCount = 0;
    const pixels = renderPixels((canvas) => {
      const rectSpy = vi.spyOn(canvas, 'drawRect');
      drawRasterisedCommands(canvas, commands, PIXELS_PER_POINT);
      rectCount = rectSpy.mock.calls.length;
    });
    return { rectCount, color: getPixel({ ...size, data: pixels }, { x: 100, y: 60 }) };
  };
  const separate = renderHighlight([rect, { ...rect, y: rect.y + 20 }]);
  const overlapping = renderHighlight(overlappingRects);
  expect([separate.rectCount, overlapping.rectCount]).toEqual([2, 0]);
  expect(getColorDistance(separate.color, overlapping.color)).toBeLessThan(3);
});

it('rasterises a bounded number of pixels, and draws the other commands as paths', () => {
  const [command] = highlight.listDrawCommands({ rects: overlappingRects, color: '#ffd60a' });
  const canvas = {
    save: vi.fn(),
    restore: vi.fn(),
    clipRect: vi.fn(),
    drawImageRectOptions: vi.fn(),
    drawPath: vi.fn(),
  };
  drawRasterisedCommands(
    canvas as unknown as SkCanvas,
    new Array(100).fill(command),
    PIXELS_PER_POINT,
  );
  const imageCount = canvas.drawImageRectOptions.mock.calls.length;
  expect(imageCount).toBeLessThan(50);
  expect(canvas.drawPath).toHaveBeenCalledTimes(100 - imageCount);
});
