import { toBase64 } from '@exodus/bytes/base64.js';
import type { Size } from '../../../domain/geometry/geometry';
import type { InkCommand } from '../../../domain/drawing/drawCommands';
import type { InkMethods, InkTileRequest } from '../../rpc/inkMethods';
import type { InkPath } from '../../../domain/ink/inkPath';
import type { EncodedImage } from '../../rpc/types';
import { encodeTransparentPng } from '../rendering/encodePng';
import { encodeInk } from '../writer/drawing/drawInk';
import { Canvas2dPainter } from './Canvas2dPainter';
import { formatInkPath } from './formatInkPath';
import { releaseCanvas } from '../releaseCanvas';

/** The API of an ink worker. Unlike the app's JavaScript thread on a phone, it has a JIT. */
export class InkService implements InkMethods {
  constructor(
    private readonly createContext: (sizePx: Size) => OffscreenCanvasRenderingContext2D,
  ) {}

  encodeInk(commands: readonly InkCommand[]): Promise<Uint8Array> {
    return encodeInk(commands);
  }

  formatInkPaths(paths: readonly InkPath[]): string[] {
    return paths.map(formatInkPath);
  }

  async renderInkTile(request: InkTileRequest): Promise<EncodedImage> {
    const { pixelRect, pixelsPerPoint, backgroundColor, runs } = request;
    const { x, y, width, height } = pixelRect;
    const context = this.createContext(pixelRect);
    context.fillStyle = backgroundColor;
    context.fillRect(0, 0, width, height);
    context.setTransform(pixelsPerPoint, 0, 0, pixelsPerPoint, -x, -y);
    const painter = new Canvas2dPainter(context);
    for (const { tool, widthPt, paint, encodedPaths } of runs) {
      for (const encodedPoints of encodedPaths)
        painter.drawInk({ path: { tool, widthPt, color: paint.color, encodedPoints }, paint });
    }
    const pixels = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
    releaseCanvas(context);
    const png = await encodeTransparentPng({ width, height, pixels });
    return { mimeType: 'image/png', base64: toBase64(png) };
  }
}
