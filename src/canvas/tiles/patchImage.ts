import {
  AlphaType,
  ColorType,
  Skia,
  type ImageInfo,
  type SkImage,
} from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import type { Point, Rect } from '../../domain/geometry/geometry';
import { BYTES_PER_PIXEL } from '../../domain/items/imageGeometry';

/** The next stroke or eraser step usually changes the same tiles, of which four meet at a corner. */
const pixelsByImage = new LRUCache<SkImage, Uint8Array>({ max: 4 });

function getPixelFormat(image: SkImage, alphaType: AlphaType): ImageInfo {
  return {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType,
  };
}

function readPixels(image: SkImage, format: ImageInfo): Uint8Array {
  const pixels = image.readPixels(0, 0, format);
  if (!pixels) throw new Error(`readPixels failed for ${format.width} x ${format.height} px`);
  return pixels as Uint8Array;
}

/**
 * Returns a copy of `image` whose `rects` show `patch`, which lies at `origin` and contains them.
 * Coordinates are integer pixels of `image`. The caller disposes all three images.
 */
export function patchImage(
  image: SkImage,
  patch: SkImage,
  origin: Point,
  rects: readonly Rect[],
): SkImage {
  // Converting the alpha type would round the pixels that are kept.
  const isUnpremultiplied = image.getImageInfo().alphaType === AlphaType.Unpremul;
  const format = getPixelFormat(image, isUnpremultiplied ? AlphaType.Unpremul : AlphaType.Premul);
  const patchFormat = getPixelFormat(patch, format.alphaType);
  const pixels = pixelsByImage.get(image) ?? readPixels(image, format);
  pixelsByImage.delete(image);
  const patchPixels = readPixels(patch, patchFormat);
  for (const { x, y, width, height } of rects) {
    for (let row = y; row < y + height; row++) {
      const offset = BYTES_PER_PIXEL * ((row - origin.y) * patchFormat.width + x - origin.x);
      pixels.set(
        patchPixels.subarray(offset, offset + BYTES_PER_PIXEL * width),
        BYTES_PER_PIXEL * (row * format.width + x),
      );
    }
  }
  const data = Skia.Data.fromBytes(pixels);
  const result = Skia.Image.MakeImage(format, data, BYTES_PER_PIXEL * format.width);
  data.dispose();
  if (!result) throw new Error(`MakeImage failed for ${format.width} x ${format.height} px`);
  pixelsByImage.set(result, pixels);
  return result;
}
