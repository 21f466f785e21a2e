import type { EncodedImage } from '../../rpc/types';
import { encodePng } from '../reader/encodePng';
import type { Bitmap } from '../reader/renderPage';
import { encodeBase64 } from './encodeBase64';

const JPEG_QUALITY = 0.92;
/** A prime, so that the samples do not fall into one column. */
const SAMPLE_STRIDE_PX = 13;
/** Dense text at thumbnail size stays above this share of flat pixels. */
const MIN_FLAT_FRACTION = 0.5;

/** In a photograph or scan, most pixels differ from their neighbour. */
function isContinuousTone({ pixels }: Bitmap): boolean {
  const colors = new Uint32Array(pixels.buffer);
  let flatCount = 0;
  for (let index = 1; index < colors.length; index += SAMPLE_STRIDE_PX) {
    if (colors[index] === colors[index - 1]) flatCount++;
  }
  return flatCount * SAMPLE_STRIDE_PX < colors.length * MIN_FLAT_FRACTION;
}

async function encodeJpeg({ width, height, pixels }: Bitmap): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  // `willReadFrequently` keeps the canvas in main memory, which avoids a GPU round trip.
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error(`getContext failed for a canvas of ${width} x ${height} px`);
  context.putImageData(new ImageData(new Uint8ClampedArray(pixels.buffer), width, height), 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  // WebKit counts a canvas against a fixed memory limit until it is collected or emptied.
  canvas.width = 0;
  return new Uint8Array(await blob.arrayBuffer());
}

/** Encodes text and line art losslessly, and continuous tone as JPEG. */
export async function encodeImage(bitmap: Bitmap): Promise<EncodedImage> {
  return isContinuousTone(bitmap)
    ? { mimeType: 'image/jpeg', base64: encodeBase64(await encodeJpeg(bitmap)) }
    : { mimeType: 'image/png', base64: encodeBase64(await encodePng(bitmap)) };
}
