import type { Size } from '../../../domain/geometry/geometry';
import type { EncodedImage } from '../../rpc/types';

/** A prime, so that the samples do not fall into one column. */
const SAMPLE_STRIDE_PX = 13;
/** Dense text at thumbnail size stays above this fraction of pixels that equal their neighbour. */
const MIN_EQUAL_NEIGHBOUR_FRACTION = 0.5;

/** RGBA pixels in PDFium's heap, valid until the next render. */
export interface Bitmap extends Size {
  readonly pixels: Uint8Array<ArrayBuffer>;
}

/** Returns one integer per pixel. */
export function viewColors({ pixels }: Bitmap): Int32Array {
  return new Int32Array(pixels.buffer, pixels.byteOffset, pixels.length / 4);
}

/** `color` is an element of `viewColors`. */
export function isGrey(color: number): boolean {
  return ((color ^ (color >> 8)) & 0xffff) === 0;
}

/** In a photograph or scan, most pixels differ from their neighbour. */
export function isContinuousTone(bitmap: Bitmap): boolean {
  const colors = viewColors(bitmap);
  let equalNeighbourCount = 0;
  for (let index = 1; index < colors.length; index += SAMPLE_STRIDE_PX) {
    if (colors[index] === colors[index - 1]) equalNeighbourCount++;
  }
  return equalNeighbourCount * SAMPLE_STRIDE_PX < colors.length * MIN_EQUAL_NEIGHBOUR_FRACTION;
}

/** `jpegQuality` requests JPEG whatever the content. */
export type ImageEncoder = (bitmap: Bitmap, jpegQuality?: number) => Promise<EncodedImage>;
