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

/** Converting the alpha type would round the pixels. */
function getPixelFormat(image: SkImage): ImageInfo {
  const isUnpremultiplied = image.getImageInfo().alphaType === AlphaType.Unpremul;
  return {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType: isUnpremultiplied ? AlphaType.Unpremul : AlphaType.Premul,
  };
}

function readPixels(image: SkImage, format: ImageInfo): Uint8Array {
  const pixels = image.readPixels(0, 0, format);
  if (!pixels) throw new Error(`readPixels failed for ${format.width} x ${format.height} px`);
  return pixels as Uint8Array;
}

function createImage(format: ImageInfo, pixels: Uint8Array): SkImage {
  const data = Skia.Data.fromBytes(pixels);
  const image = Skia.Image.MakeImage(format, data, BYTES_PER_PIXEL * format.width);
  data.dispose();
  if (!image) throw new Error(`MakeImage failed for ${format.width} x ${format.height} px`);
  return image;
}

/** Returns a function that creates a copy of `image`, also after `image` is disposed. */
export function saveImage(image: SkImage): () => SkImage {
  const format = getPixelFormat(image);
  const pixels = pixelsByImage.get(image) ?? readPixels(image, format);
  // `patchImage` changes the cached pixels in place.
  pixelsByImage.set(image, pixels.slice());
  return () => createImage(format, pixels);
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
  const format = getPixelFormat(image);
  const patchFormat = { ...format, width: patch.width(), height: patch.height() };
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
  const result = createImage(format, pixels);
  pixelsByImage.set(result, pixels);
  return result;
}
