import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import PQueue from 'p-queue';
import type { Rect, Size } from '../../domain/geometry/geometry';
import { throwIfAborted } from '../../domain/task';
import { createRasterSurface } from '../drawing/imageCodec';

interface RasterOptions {
  readonly priority: keyof typeof PRIORITIES;
  readonly signal: AbortSignal;
  /** The part of the surface to return. By default, all of it. */
  readonly cropRect?: Rect;
}

const PRIORITIES = { visible: 2, prefetch: 1, thumbnail: 0 };

const jobQueue = new PQueue({ concurrency: 1 });

/** Returns what `draw`, which must clear the canvas, drew. Jobs run sequentially, by priority. */
export function rasteriseImage(
  size: Size,
  draw: (canvas: SkCanvas) => Promise<void>,
  { priority, signal, cropRect }: RasterOptions,
): Promise<SkImage> {
  const runJob = async (): Promise<SkImage> => {
    throwIfAborted(signal);
    const surface = createRasterSurface(size);
    try {
      await draw(surface.getCanvas());
      return surface.makeImageSnapshot(cropRect);
    } finally {
      surface.dispose();
    }
  };
  return jobQueue.add(runJob, { priority: PRIORITIES[priority] });
}
