import { scalePixelSize } from '../../../domain/geometry/geometry';
import type { PhotoCodec } from '../scan/decodePhoto';
import { createImageData, encodeJpeg } from './encodeImage';
import { createCanvasContext } from './renderCanvas';
import { releaseCanvas } from '../releaseCanvas';

export const photoCodec: PhotoCodec = {
  async decodeImage(source, maxSidePx) {
    // `createImageBitmap` applies the EXIF orientation and the colour profile.
    const image = await createImageBitmap(
      'pixels' in source ? createImageData(source) : new Blob([source as BlobPart]),
    );
    const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
    const { width, height } = scalePixelSize(image, scale);
    const context = createCanvasContext({ width, height });
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
    image.close();
    const { data } = context.getImageData(0, 0, width, height);
    releaseCanvas(context);
    return { width, height, pixels: new Uint8Array(data.buffer) };
  },
  encodeJpeg: async (bitmap, quality) => (await encodeJpeg(bitmap, quality)).base64,
};
