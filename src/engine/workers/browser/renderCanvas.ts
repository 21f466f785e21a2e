import { toBase64 } from '@exodus/bytes/base64.js';
import type { Size } from '../../../domain/geometry/geometry';
import type { EncodedImage } from '../../rpc/types';

/** Runs `draw` on a transparent canvas, and encodes the result; by default as PNG. */
export async function renderCanvas(
  { width, height }: Size,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
  encodeOptions?: ImageEncodeOptions,
): Promise<EncodedImage> {
  const canvas = new OffscreenCanvas(width, height);
  // `willReadFrequently` keeps the canvas in main memory, which avoids a GPU round trip.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`getContext failed for a canvas of ${width} x ${height} px`);
  draw(context);
  const blob = await canvas.convertToBlob(encodeOptions);
  // WebKit counts a canvas against a fixed memory limit until it is collected or emptied.
  canvas.width = 0;
  return { mimeType: blob.type, base64: toBase64(new Uint8Array(await blob.arrayBuffer())) };
}
