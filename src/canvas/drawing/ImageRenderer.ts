import type { SkImage, SkPicture } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { recordPicture } from './picture';
import { UserFacingError } from '../../ui/errorMessages/describeError';
import { decodeImage, drawScaledImage, readImageFile, reduceImage } from './imageCodec';
import { BYTES_PER_PIXEL } from '../../domain/items/imageGeometry';
import type { ImageServices } from '../../features/images/importImage';

/** Exceeds the largest image that `getDecodedSidePx` allows. */
const MAX_CACHE_SIZE_BYTES = 48_000_000;

/** Decodes stored images one at a time, and keeps the most recently used. */
export class ImageRenderer {
  private readonly queue = new PQueue({ concurrency: 1 });
  // A picture holds its own reference, so evicting an image that is on screen is safe.
  private readonly images = new LRUCache<string, SkImage>({
    maxSize: MAX_CACHE_SIZE_BYTES,
    sizeCalculation: (image) => image.width() * image.height() * BYTES_PER_PIXEL,
    dispose: (image) => image.dispose(),
  });

  constructor(private readonly services: ImageServices) {}

  /** Returns a picture of the image in the unit square, which the caller disposes. */
  loadPicture(fileId: string, maxSidePx: number): Promise<SkPicture> {
    return this.queue.add(async () => {
      const key = `${fileId} ${maxSidePx}`;
      const image = this.images.get(key) ?? (await this.decodeFile(fileId, maxSidePx));
      this.images.set(key, image);
      return recordPicture((canvas) => drawScaledImage(canvas, image, { width: 1, height: 1 }));
    });
  }

  releaseMemory(): void {
    void this.queue.add(() => this.images.clear());
  }

  private async decodeFile(fileId: string, maxSidePx: number): Promise<SkImage> {
    const { storage, fileSystem } = this.services;
    const path = await storage.files.getFilePath(fileId);
    const image = decodeImage(await readImageFile(fileSystem, path));
    if (!image) throw new UserFacingError('An image on this page is damaged. Insert it again.');
    try {
      return reduceImage(image, maxSidePx);
    } finally {
      image.dispose();
    }
  }
}
