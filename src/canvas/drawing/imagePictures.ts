import type { SkImage, SkPicture } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { ImageCommand } from '../../domain/drawing/drawCommands';
import { transformRect } from '../../domain/geometry/matrix';
import { BYTES_PER_PIXEL, getDecodedSidePx } from '../../domain/items/imageGeometry';
import type { FileSystem } from '../../platform/FileSystem';
import type { Storage } from '../../storage/api/Storage';
import { UserFacingError } from '../../ui/errorMessages/describeError';
import { decodeImage, drawScaledImage, readImageFile, reduceImage } from './imageCodec';
import { recordPicture } from './picture';
import { UNIT_SQUARE } from '../../domain/geometry/geometry';

export interface ImageServices {
  readonly storage: Pick<Storage, 'files'>;
  readonly fileSystem: FileSystem;
}

/** Exceeds the largest image that `getDecodedSidePx` allows. */
const MAX_CACHE_SIZE_BYTES = 48_000_000;

const decodeQueue = new PQueue({ concurrency: 1 });
// A picture holds its own reference, so evicting an image that is on screen is safe.
const imageCache = new LRUCache<string, SkImage>({
  maxSize: MAX_CACHE_SIZE_BYTES,
  sizeCalculation: (image) => image.width() * image.height() * BYTES_PER_PIXEL,
  dispose: (image) => image.dispose(),
});

async function decodeFile(
  { storage, fileSystem }: ImageServices,
  fileId: string,
  maxSidePx: number,
): Promise<SkImage> {
  const path = await storage.files.getFilePath(fileId);
  const image = decodeImage(await readImageFile(fileSystem, path));
  if (!image) throw new UserFacingError('An image on this page is damaged. Insert it again.');
  try {
    return reduceImage(image, maxSidePx);
  } finally {
    image.dispose();
  }
}

export function getImageSidePx(
  { matrix }: ImageCommand,
  pixelsPerPoint: number,
  imageCount: number,
): number {
  return getDecodedSidePx(transformRect(matrix, UNIT_SQUARE), pixelsPerPoint, imageCount);
}

/** Returns a picture of `image` in the unit square, which the caller disposes. */
export function recordImagePicture(image: SkImage): SkPicture {
  return recordPicture((canvas) => drawScaledImage(canvas, image, UNIT_SQUARE));
}

/** Like `recordImagePicture`, for a stored file. */
export function loadImagePicture(
  services: ImageServices,
  fileId: string,
  maxSidePx: number,
): Promise<SkPicture> {
  return decodeQueue.add(async () => {
    const key = `${fileId} ${maxSidePx}`;
    const image = imageCache.get(key) ?? (await decodeFile(services, fileId, maxSidePx));
    imageCache.set(key, image);
    return recordImagePicture(image);
  });
}

export function clearImageCache(): void {
  void decodeQueue.add(() => imageCache.clear());
}
