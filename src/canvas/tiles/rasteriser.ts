import { Skia, type SkCanvas, type SkImage, type SkSurface } from '@shopify/react-native-skia';
import PQueue from 'p-queue';
import type { Size } from '../../domain/geometry';

export const RASTER_SIZE_PX = 512;

const PRIORITIES = { visible: 2, prefetch: 1, thumbnail: 0 };

// Jobs take turns on one CPU surface: a GPU surface costs a WebGL context in the browser, and
// belongs to one thread on a phone.
const jobQueue = new PQueue({ concurrency: 1 });
let surface: SkSurface | null = null;

/**
 * Returns what `draw` drew, or null if it resolves to false. `size` is at most `RASTER_SIZE_PX`
 * square. The canvas holds the previous job's pixels, so `draw` clears it first.
 */
export function rasteriseImage(
  size: Size,
  priority: keyof typeof PRIORITIES,
  draw: (canvas: SkCanvas) => Promise<boolean>,
): Promise<SkImage | null> {
  const runJob = async (): Promise<SkImage | null> => {
    surface ??= Skia.Surface.Make(RASTER_SIZE_PX, RASTER_SIZE_PX);
    if (!surface) throw new Error(`Skia.Surface.Make failed for size ${RASTER_SIZE_PX} px`);
    const canvas = surface.getCanvas();
    const saveCount = canvas.save();
    try {
      const bounds = { x: 0, y: 0, width: size.width, height: size.height };
      return (await draw(canvas)) ? surface.makeImageSnapshot(bounds) : null;
    } finally {
      canvas.restoreToCount(saveCount);
    }
  };
  return jobQueue.add(runJob, { priority: PRIORITIES[priority] });
}
