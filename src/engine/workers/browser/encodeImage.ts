import { toBase64 } from '@exodus/bytes/base64.js';
import type { EncodedImage } from '../../rpc/types';
import { encodePng } from '../rendering/encodePng';
import { viewColors, type Bitmap } from '../pdfium/Bitmap';
import { renderCanvas } from './renderCanvas';

const JPEG_QUALITY = 0.92;
/** A prime, so that the samples do not fall into one column. */
const SAMPLE_STRIDE_PX = 13;
/** Dense text at thumbnail size stays above this share of flat pixels. */
const MIN_EQUAL_NEIGHBOUR_FRACTION = 0.5;

/** In a photograph or scan, most pixels differ from their neighbour. */
function isContinuousTone(bitmap: Bitmap): boolean {
  const colors = viewColors(bitmap);
  let equalNeighbourCount = 0;
  for (let index = 1; index < colors.length; index += SAMPLE_STRIDE_PX) {
    if (colors[index] === colors[index - 1]) equalNeighbourCount++;
  }
  return equalNeighbourCount * SAMPLE_STRIDE_PX < colors.length * MIN_EQUAL_NEIGHBOUR_FRACTION;
}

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
