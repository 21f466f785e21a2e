import { imageDimensionsFromData } from 'image-dimensions';
import type { Rect } from '../../../domain/geometry/geometry';
import { PdfError } from '../../rpc/types';
import { encodeTransparentPng } from '../rendering/encodePng';
import { runWithCanvas, type CanvasRuntime } from './CanvasRuntime';

/** That of a stored photo. */
const JPEG_QUALITY = 0.9;

/** Returns a JPEG or PNG in its own format, with each pixel that touches one of `unitRects` black. */
export function redactPicture(
  canvas: CanvasRuntime,
  bytes: Uint8Array,
  unitRects: readonly Rect[],
): Promise<Uint8Array> {
  const header = imageDimensionsFromData(bytes);
  if (!header) throw new PdfError('DAMAGED', 'the picture has no JPEG or PNG header');
  const { width, height, type } = header;
  return runWithCanvas(canvas, { width, height }, async (context) => {
    context.scale(width, height);
    if (!(await canvas.drawEncodedImage(context, bytes)))
      throw new PdfError(
        'DAMAGED',
        `the ${type} picture of ${width} x ${height} px does not decode`,
      );
    context.resetTransform();
    for (const rect of unitRects) {
      const [left, top] = [rect.x * width, rect.y * height].map(Math.floor);
      const [right, bottom] = [(rect.x + rect.width) * width, (rect.y + rect.height) * height].map(
        Math.ceil,
      );
      context.fillRect(left, top, right - left, bottom - top);
    }
    if (type === 'jpeg') return canvas.encodeJpeg(context, JPEG_QUALITY);
    const pixels = new Uint8Array(context.getImageData(0, 0, width, height).data);
    return encodeTransparentPng({ width, height, pixels });
  });
}
