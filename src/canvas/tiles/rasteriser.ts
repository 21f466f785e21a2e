import {
  BlendMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import PQueue from 'p-queue';
import type { Size } from '../../domain/geometry';

export const RASTER_SIZE_PX = 512;

const PRIORITIES = { visible: 2, prefetch: 1, thumbnail: 0 };

// Jobs take turns on one CPU surface: a GPU surface costs a WebGL context in the browser, and
// belongs to one thread on a phone.
const jobQueue = new PQueue({ concurrency: 1 });
let surface: SkSurface | null = null;
/** The image whose pixels the surface still holds, which saves a copy when its tile changes again. */
let surfaceImage: SkImage | null = null;

function copyImage(canvas: SkCanvas, image: SkImage): void {
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.Src);
  canvas.drawImage(image, 0, 0, paint);
  paint.dispose();
}

/**
 * Returns what `draw` drew, or null if it resolves to false. `size` is at most `RASTER_SIZE_PX`
 * square. The canvas starts as `baseImage`; without one, `draw` must clear it.
 */
export function rasteriseImage(
  size: Size,
  priority: keyof typeof PRIORITIES,
  draw: (canvas: SkCanvas) => Promise<boolean>,
  baseImage: SkImage | null = null,
): Promise<SkImage | null> {
  const runJob = async (): Promise<SkImage | null> => {
    surface ??= Skia.Surface.Make(RASTER_SIZE_PX, RASTER_SIZE_PX);
    if (!surface) throw new Error(`Skia.Surface.Make failed for size ${RASTER_SIZE_PX} px`);
    const canvas = surface.getCanvas();
    const saveCount = canvas.save();
    try {
      const bounds = { x: 0, y: 0, width: size.width, height: size.height };
      if (baseImage && baseImage !== surfaceImage) copyImage(canvas, baseImage);
      surfaceImage = null;
      if (await draw(canvas)) surfaceImage = surface.makeImageSnapshot(bounds);
      return surfaceImage;
    } finally {
      canvas.restoreToCount(saveCount);
    }
  };
  return jobQueue.add(runJob, { priority: PRIORITIES[priority] });
}
