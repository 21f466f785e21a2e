import { toBase64 } from '@exodus/bytes/base64.js';
import type { EncodedImage } from '../../rpc/types';
import { isContinuousTone, type Bitmap, type ImageEncoder } from '../pdfium/Bitmap';
import { encodeGreyPng, encodeIndexedPng } from './runLengthPng';

/** A shorter run is an anti-aliased edge, where 6 bits per channel make no visible difference. */
const MIN_EXACT_RUN_LENGTH = 8;

/** Changes each channel of an edge by at most 3, and keeps 0 and 255. */
function quantiseEdgeColor(color: number, runLength: number): number {
  return runLength < MIN_EXACT_RUN_LENGTH ? (color & ~0x030303) | ((color >> 6) & 0x030303) : color;
}

/**
 * A tile is decoded once, so text and line art are encoded for speed and not for size. Everything
 * else is left to `encodeImage`.
 */
export async function encodeTile(bitmap: Bitmap, encodeImage: ImageEncoder): Promise<EncodedImage> {
  const png = isContinuousTone(bitmap)
    ? null
    : (encodeGreyPng(bitmap) ?? encodeIndexedPng(bitmap, quantiseEdgeColor));
  return png ? { mimeType: 'image/png', base64: toBase64(png) } : encodeImage(bitmap);
}
