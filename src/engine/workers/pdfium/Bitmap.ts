import type { Size } from '../../../domain/geometry/geometry';
import type { EncodedImage } from '../../rpc/types';

/** RGBA pixels in PDFium's heap, valid until the next render. */
export interface Bitmap extends Size {
  readonly pixels: Uint8Array<ArrayBuffer>;
}

/** Returns one integer per pixel. */
export function viewColors({ pixels }: Bitmap): Int32Array {
  return new Int32Array(pixels.buffer, pixels.byteOffset, pixels.length / 4);
}

/** `jpegQuality` requests JPEG whatever the content. */
export type ImageEncoder = (bitmap: Bitmap, jpegQuality?: number) => Promise<EncodedImage>;
