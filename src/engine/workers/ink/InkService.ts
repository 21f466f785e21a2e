import type { Size } from '../../../domain/geometry/geometry';
import type { InkCommand } from '../../../domain/drawing/drawCommands';
import type { InkMethods, InkTileRequest } from '../../rpc/inkMethods';
import type { InkPath } from '../../../domain/ink/inkPath';
import type { EncodedImage } from '../../rpc/types';
import { encodeInk } from '../writer/drawing/drawInk';
import { Canvas2dPainter } from './Canvas2dPainter';
import { formatInkPath } from './formatInkPath';

/** Runs `draw` on a transparent canvas, and encodes the result as PNG. */
export type CanvasRenderer = (
  sizePx: Size,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
) => Promise<EncodedImage>;

/** The API of an ink worker. Unlike the app's JavaScript thread on a phone, it has a JIT. */
export class InkService implements InkMethods {
  constructor(private readonly renderCanvas: CanvasRenderer) {}

  encodeInk(commands: readonly InkCommand[]): Promise<Uint8Array> {
    return encodeInk(commands);
  }

  formatInkPaths(paths: readonly InkPath[]): string[] {
    return paths.map(formatInkPath);
  }

  renderInkTile(request: InkTileRequest): Promise<EncodedImage> {
    const { pixelRect, pixelsPerPoint, backgroundColor, paths } = request;
    return this.renderCanvas(pixelRect, (context) => {
      context.fillStyle = backgroundColor;
      context.fillRect(0, 0, pixelRect.width, pixelRect.height);
      context.setTransform(pixelsPerPoint, 0, 0, pixelsPerPoint, -pixelRect.x, -pixelRect.y);
      const painter = new Canvas2dPainter(context);
      for (const path of paths) painter.drawInk({ path, paint: path });
    });
  }
}
