import { BlendMode, Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { DrawCommand, PathCommand } from '../../domain/drawing/drawCommands';
import { getPointBounds, inflateRect, scaleRect } from '../../domain/geometry/geometry';
import { renderImage } from '../drawing/imageCodec';
import { isRectangular } from '../drawing/pathShapes';
import { drawCommands } from '../drawing/SkiaPainter';
import { drawTilePatches } from '../tiles/tileDrawing';
import { expandToPixelGrid, type TileFrame } from '../tiles/tileGrid';

/** Bounds the time and the memory of one call. */
const MAX_PIXEL_COUNTS = { path: 128_000, total: 512_000 };

function createFrame(
  { polylines, lineWidthPt = 0 }: PathCommand,
  pixelsPerPoint: number,
): TileFrame {
  const bounds = inflateRect(getPointBounds(polylines.flat()), lineWidthPt / 2);
  const pixelRect = expandToPixelGrid(inflateRect(scaleRect(bounds, pixelsPerPoint), 1));
  return { key: '', pixelsPerPoint, pixelRect, rect: scaleRect(pixelRect, 1 / pixelsPerPoint) };
}

function drawPathImage(canvas: SkCanvas, command: PathCommand, frame: TileFrame): void {
  const { pixelRect, pixelsPerPoint, rect } = frame;
  const isMultiplied = command.paint.blendMode === 'multiply';
  const image = renderImage(pixelRect, (imageCanvas) => {
    if (isMultiplied) imageCanvas.clear(Skia.Color('white'));
    imageCanvas.translate(-pixelRect.x, -pixelRect.y);
    imageCanvas.scale(pixelsPerPoint, pixelsPerPoint);
    drawCommands(imageCanvas, [command]);
  });
  const blendMode = isMultiplied ? BlendMode.Modulate : BlendMode.SrcOver;
  drawTilePatches(canvas, [{ image, frame, rect }], blendMode);
  image.dispose();
}

/**
 * Like `drawCommands`, with small paths as images on the pixel grid of the page's tiles. A GPU
 * tessellates a path in every frame, compiles shaders for it, and may multisample the whole frame.
 * Rectangles have none of these costs.
 */
export function drawRasterisedCommands(
  canvas: SkCanvas,
  commands: readonly DrawCommand[],
  pixelsPerPoint: number,
): void {
  let remainingPixelCount = MAX_PIXEL_COUNTS.total;
  for (const command of commands) {
    if (
      command.kind === 'path' &&
      command.paint.blendMode !== 'screen' &&
      !isRectangular(command)
    ) {
      const frame = createFrame(command, pixelsPerPoint);
      const pixelCount = frame.pixelRect.width * frame.pixelRect.height;
      if (pixelCount <= Math.min(remainingPixelCount, MAX_PIXEL_COUNTS.path)) {
        remainingPixelCount -= pixelCount;
        drawPathImage(canvas, command, frame);
        continue;
      }
    }
    drawCommands(canvas, [command]);
  }
}
