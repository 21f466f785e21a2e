import { toBase64 } from '@exodus/bytes/base64.js';
import type { Size } from '../../../domain/geometry/geometry';
import type { EncodedImage } from '../../rpc/types';
import { releaseCanvas } from '../releaseCanvas';

export function createCanvasContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  // `willReadFrequently` keeps the canvas in main memory, which avoids a GPU round trip.
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`getContext failed for a canvas of ${width} x ${height} px`);
  return context;
}

/** Runs `draw` on a transparent canvas, and encodes the result; by default as PNG. */
export async function renderCanvas(
  sizePx: Size,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
  encodeOptions?: ImageEncodeOptions,
): Promise<EncodedImage> {
  const context = createCanvasContext(sizePx);
  draw(context);
  const blob = await context.canvas.convertToBlob(encodeOptions);
  releaseCanvas(context);
  return { mimeType: blob.type, base64: toBase64(new Uint8Array(await blob.arrayBuffer())) };
}
