import type { Size } from '../../../domain/geometry/geometry';
import { getInkOpacity, type InkPath } from '../../../domain/ink/inkPath';
import { buildStrokeOutline } from '../../../domain/ink/outline';
import type { InkMethods, InkTileRequest } from '../../rpc/inkMethods';
import type { EncodedImage } from '../../rpc/types';
import { encodeInk } from '../writer/drawing/drawInk';

/** Runs `draw` on a transparent canvas, and encodes the result as PNG. */
export type CanvasRenderer = (
  sizePx: Size,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
) => Promise<EncodedImage>;

function fillPath(
  context: OffscreenCanvasRenderingContext2D,
  path: InkTileRequest['paths'][number],
): void {
  context.fillStyle = path.color;
  context.globalAlpha = path.opacity * getInkOpacity(path);
  context.globalCompositeOperation = path.tool === 'marker' ? 'multiply' : 'source-over';
  context.beginPath();
  for (const contour of buildStrokeOutline(path)) {
    context.moveTo(contour[0], contour[1]);
    for (let index = 2; index < contour.length; index += 4) {
      context.quadraticCurveTo(
        contour[index],
        contour[index + 1],
        contour[index + 2],
        contour[index + 3],
      );
    }
  }
  context.fill();
}

/** The API of an ink worker. Unlike the app's JavaScript thread on a phone, it has a JIT. */
export class InkService implements InkMethods {
  constructor(private readonly renderCanvas: CanvasRenderer) {}

  encodeInk(paths: readonly InkPath[]): Uint8Array {
    return encodeInk(paths);
  }

  renderInkTile(request: InkTileRequest): Promise<EncodedImage> {
    const { pixelRect, pixelsPerPoint, backgroundColor, paths } = request;
    return this.renderCanvas(pixelRect, (context) => {
      context.fillStyle = backgroundColor;
      context.fillRect(0, 0, pixelRect.width, pixelRect.height);
      context.setTransform(pixelsPerPoint, 0, 0, pixelsPerPoint, -pixelRect.x, -pixelRect.y);
      for (const path of paths) fillPath(context, path);
    });
  }
}
