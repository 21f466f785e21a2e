import {
  BlendMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import PQueue from 'p-queue';
import type { Size } from '../../domain/geometry/geometry';
import { throwIfAborted } from '../../domain/task';

interface RasterTarget {
  readonly surface: SkSurface;
  /** The image whose pixels the surface still holds. */
  image: SkImage | null;
}

interface RasterOptions {
  readonly priority: keyof typeof PRIORITIES;
  readonly signal: AbortSignal;
  readonly baseImage?: SkImage | null;
}

export const RASTER_SIZE_PX = 512;

const PRIORITIES = { visible: 2, prefetch: 1, thumbnail: 0 };
/** A stroke at a tile corner changes four tiles. */
const MAX_TARGET_COUNT = 4;

// Jobs run sequentially on a pool of CPU surfaces: a GPU surface costs a WebGL context in the browser, and
// belongs to one thread on a phone.
const jobQueue = new PQueue({ concurrency: 1 });
/** Targets without an image first, then from least to most recently used. */
const targets: RasterTarget[] = [];

function createTarget(
  { width, height }: Size = { width: RASTER_SIZE_PX, height: RASTER_SIZE_PX },
): RasterTarget {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia.Surface.Make failed for ${width} x ${height} px`);
  return { surface, image: null };
}

async function rasteriseLargeImage(
  size: Size,
  draw: (canvas: SkCanvas) => Promise<void>,
): Promise<SkImage> {
  const { surface } = createTarget(size);
  try {
    await draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Prefers a surface that still holds `baseImage`, which avoids a copy. */
function acquireTarget(baseImage: SkImage | null): RasterTarget {
  const index = targets.findIndex(({ image }) => image === baseImage);
  if (index >= 0) return targets.splice(index, 1)[0];
  const target = targets.length < MAX_TARGET_COUNT ? createTarget() : targets.splice(0, 1)[0];
  if (baseImage) {
    const paint = Skia.Paint();
    paint.setBlendMode(BlendMode.Src);
    target.surface.getCanvas().drawImage(baseImage, 0, 0, paint);
    paint.dispose();
  }
  return target;
}

/**
 * Returns what `draw` drew. The canvas starts as `baseImage`; without one, `draw` must clear it. A
 * `size` beyond `RASTER_SIZE_PX` square has a surface of its own, and no `baseImage`.
 */
export function rasteriseImage(
  size: Size,
  draw: (canvas: SkCanvas) => Promise<void>,
  { priority, signal, baseImage = null }: RasterOptions,
): Promise<SkImage> {
  const runJob = async (): Promise<SkImage> => {
    throwIfAborted(signal);
    if (Math.max(size.width, size.height) > RASTER_SIZE_PX) return rasteriseLargeImage(size, draw);
    const target = acquireTarget(baseImage);
    const canvas = target.surface.getCanvas();
    const saveCount = canvas.save();
    target.image = null;
    try {
      const bounds = { x: 0, y: 0, width: size.width, height: size.height };
      await draw(canvas);
      target.image = target.surface.makeImageSnapshot(bounds);
      return target.image;
    } finally {
      canvas.restoreToCount(saveCount);
      targets.splice(target.image ? targets.length : 0, 0, target);
    }
  };
  return jobQueue.add(runJob, { priority: PRIORITIES[priority] });
}
