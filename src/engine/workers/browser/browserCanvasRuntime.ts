import type { Size } from '../../../domain/geometry/geometry';
import type { CanvasContext, CanvasRuntime } from '../raster/CanvasRuntime';
import { createCanvasContext } from './renderCanvas';

/** A JPEG decoder scales by a multiple of one eighth. */
const JPEG_SCALE_STEP_COUNT = 8;
/** A target that exceeds a step only by rounding does not need the next one. */
const SCALE_TOLERANCE = 0.01;
/** Up to this reduction, bilinear sampling skips no pixel, and takes half the time. */
const MAX_BILINEAR_RATIO = 2.05;

function decodeBitmap(bytes: Uint8Array): Promise<ImageBitmap> {
  const blob = new Blob([bytes as Uint8Array<ArrayBuffer>]);
  return createImageBitmap(blob, { colorSpaceConversion: 'none' });
}

/** Decodes no more detail than `targetWidthPx` needs. WebKit has no `ImageDecoder`. */
async function decodeScaledJpeg(
  bytes: Uint8Array,
  { width, height }: Size,
  targetWidthPx: number,
): Promise<VideoFrame> {
  const stepCount = Math.ceil((JPEG_SCALE_STEP_COUNT * targetWidthPx) / width - SCALE_TOLERANCE);
  const scale = Math.max(stepCount, 1) / JPEG_SCALE_STEP_COUNT;
  const decoder = new ImageDecoder({
    type: 'image/jpeg',
    data: bytes,
    colorSpaceConversion: 'none',
    desiredWidth: Math.ceil(width * scale),
    desiredHeight: Math.ceil(height * scale),
  });
  try {
    return (await decoder.decode()).image;
  } finally {
    decoder.close();
  }
}

async function drawDecodedImage(
  context: CanvasContext,
  decoding: Promise<ImageBitmap | VideoFrame>,
): Promise<boolean> {
  const image = await decoding.catch(() => null);
  if (!image) return false;
  const widthPx = 'displayWidth' in image ? image.displayWidth : image.width;
  context.imageSmoothingQuality =
    widthPx > MAX_BILINEAR_RATIO * context.canvas.width ? 'high' : 'low';
  context.drawImage(image, 0, 0, 1, 1);
  image.close();
  return true;
}

export const browserCanvasRuntime: CanvasRuntime = {
  createContext: createCanvasContext,
  drawEncodedImage: (context, bytes) => drawDecodedImage(context, decodeBitmap(bytes)),
  drawJpeg: (context, bytes, sourceSizePx) =>
    drawDecodedImage(
      context,
      'ImageDecoder' in globalThis
        ? decodeScaledJpeg(bytes, sourceSizePx, context.canvas.width)
        : decodeBitmap(bytes),
    ),
  async encodeJpeg({ canvas }, quality) {
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return new Uint8Array(await blob.arrayBuffer());
  },
};
