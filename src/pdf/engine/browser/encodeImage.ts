import type { EncodedImage } from '../../rpc/types';
import type { Bitmap } from '../reader/renderPage';

/** Exists only in workers, so the DOM types lack it. */
declare const FileReaderSync: new () => { readAsDataURL(blob: Blob): string };

const JPEG_QUALITY = 0.92;
/** A prime, so that the samples do not fall into one column. */
const SAMPLE_STRIDE_PX = 13;
/** Dense text at thumbnail size stays above this share of flat pixels. */
const MIN_FLAT_FRACTION = 0.5;

export function encodeBlobAsBase64(blob: Blob): string {
  const dataUrl = new FileReaderSync().readAsDataURL(blob);
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

/** In a photograph or scan, most pixels differ from their neighbour. */
function isContinuousTone({ pixels }: Bitmap): boolean {
  const colors = new Uint32Array(pixels.buffer);
  let flatCount = 0;
  for (let index = 1; index < colors.length; index += SAMPLE_STRIDE_PX) {
    if (colors[index] === colors[index - 1]) flatCount++;
  }
  return flatCount * SAMPLE_STRIDE_PX < colors.length * MIN_FLAT_FRACTION;
}

/** Encodes text and line art losslessly, and continuous tone as JPEG. */
export async function encodeImage(bitmap: Bitmap): Promise<EncodedImage> {
  const { width, height, pixels } = bitmap;
  const canvas = new OffscreenCanvas(width, height);
  // `willReadFrequently` keeps the canvas in main memory, which avoids a GPU round trip.
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error(`getContext failed for a canvas of ${width} x ${height} px`);
  context.putImageData(new ImageData(new Uint8ClampedArray(pixels.buffer), width, height), 0, 0);
  const type = isContinuousTone(bitmap) ? 'image/jpeg' : 'image/png';
  const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY });
  return { mimeType: blob.type, base64: encodeBlobAsBase64(blob) };
}
