import { toBase64 } from '@exodus/bytes/base64.js';
import type { EncodedImage } from '../../rpc/types';
import { encodePng } from '../rendering/encodePng';
import { isContinuousTone, type Bitmap } from '../pdfium/Bitmap';
import { renderCanvas } from './renderCanvas';

const JPEG_QUALITY = 0.92;

export function createImageData({ pixels, width }: Bitmap): ImageData {
  const { buffer, byteOffset, length } = pixels;
  return new ImageData(new Uint8ClampedArray(buffer, byteOffset, length), width);
}

export function encodeJpeg(bitmap: Bitmap, quality = JPEG_QUALITY): Promise<EncodedImage> {
  const image = createImageData(bitmap);
  return renderCanvas(bitmap, (context) => context.putImageData(image, 0, 0), {
    type: 'image/jpeg',
    quality,
  });
}

/** Encodes text and line art losslessly, and continuous tone as JPEG. */
export async function encodeImage(bitmap: Bitmap, jpegQuality?: number): Promise<EncodedImage> {
  return jpegQuality !== undefined || isContinuousTone(bitmap)
    ? encodeJpeg(bitmap, jpegQuality)
    : { mimeType: 'image/png', base64: toBase64(await encodePng(bitmap)) };
}
