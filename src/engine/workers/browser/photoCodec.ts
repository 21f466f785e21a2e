import { scalePixelSize } from '../../../domain/geometry/geometry';
import type { PhotoCodec } from '../scan/decodePhoto';
import { createImageData, encodeJpeg } from './encodeImage';

export const photoCodec: PhotoCodec = {
  async decodeImage(source, maxSidePx) {
    // `createImageBitmap` applies the EXIF orientation and the colour profile.
    const image = await createImageBitmap(
      'pixels' in source ? createImageData(source) : new Blob([source as BlobPart]),
    );
    const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
    const { width, height } = scalePixelSize(image, scale);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error(`getContext failed for a canvas of ${width} x ${height} px`);
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
    image.close();
    const { data } = context.getImageData(0, 0, width, height);
    canvas.width = 0;
    return { width, height, pixels: new Uint8Array(data.buffer) };
  },
  encodeJpeg: async (bitmap, quality) => (await encodeJpeg(bitmap, quality)).base64,
};
