import {
  AlphaType,
  ColorType,
  Skia,
  type ImageInfo,
  type SkImage,
} from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import { containsRect, type Rect, type Size } from '../../domain/geometry/geometry';
import { BYTES_PER_PIXEL } from '../../domain/items/imageGeometry';

interface ImageArea {
  readonly image: SkImage;
  readonly rect: Rect;
}

interface PixelArea {
  readonly pixels: Uint8Array;
  readonly rect: Rect;
}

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

function createPixelBuffer({ width, height }: Size, color: string): Uint8Array {
  const channels = Uint8Array.from(Skia.Color(color), (value) => Math.round(255 * value));
  const [pixel] = new Uint32Array(channels.buffer);
  return new Uint8Array(new Uint32Array(width * height).fill(pixel).buffer);
}

function copyRows(source: PixelArea, target: PixelArea, { x, y, width, height }: Rect): void {
  const getOffset = ({ rect }: PixelArea, row: number): number =>
    BYTES_PER_PIXEL * ((row - rect.y) * rect.width + x - rect.x);
  for (let row = y; row < y + height; row++) {
    const offset = getOffset(source, row);
    const rowPixels = source.pixels.subarray(offset, offset + BYTES_PER_PIXEL * width);
    target.pixels.set(rowPixels, getOffset(target, row));
  }
}

/**
 * Returns an image of `tile.rect` whose `rects` show `patch`, which contains them. The rest shows
 * `base` on `tile.backgroundColor`, which is opaque or transparent. All rectangles are in the same
 * integer pixel coordinates. The caller disposes all three images.
 */
export function patchImage(
  tile: { readonly rect: Rect; readonly backgroundColor: string },
  base: ImageArea,
  patch: ImageArea,
  rects: readonly Rect[],
): SkImage {
  const format = getPixelFormat(base.image);
  const getFormat = ({ width, height }: Size): ImageInfo => ({ ...format, width, height });
  const basePixels = pixelsByImage.get(base.image) ?? readPixels(base.image, format);
  pixelsByImage.delete(base.image);
  const isCropped = !containsRect(base.rect, tile.rect);
  const pixels = isCropped ? createPixelBuffer(tile.rect, tile.backgroundColor) : basePixels;
  const target = { pixels, rect: tile.rect };
  if (isCropped) copyRows({ pixels: basePixels, rect: base.rect }, target, base.rect);
  const source = { pixels: readPixels(patch.image, getFormat(patch.rect)), rect: patch.rect };
  for (const rect of rects) copyRows(source, target, rect);
  const result = createImage(getFormat(tile.rect), pixels);
  pixelsByImage.set(result, pixels);
  return result;
}
