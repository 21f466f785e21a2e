import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import { scalePixelSize, type Size } from '../../domain/geometry/geometry';
import type { FileSystem } from '../../platform/FileSystem';

export async function readImageFile(
  fileSystem: Pick<FileSystem, 'openReader'>,
  path: string,
): Promise<Uint8Array> {
  const reader = await fileSystem.openReader(path);
  return reader.readBytes(0, reader.sizeBytes).finally(() => reader.close());
}

/** Applies the EXIF orientation. Returns null for an unknown format. */
export function decodeImage(bytes: Uint8Array): SkImage | null {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

export function drawScaledImage(canvas: SkCanvas, image: SkImage, size: Size): void {
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  const paint = Skia.Paint();
  canvas.drawImageRectOptions(
    image,
    source,
    { x: 0, y: 0, ...size },
    FilterMode.Linear,
    MipmapMode.Nearest,
    paint,
  );
  paint.dispose();
}

/**
 * Returns a surface in main memory, which the caller clears and disposes. A GPU surface costs a
 * WebGL context in the browser, and belongs to one thread on a phone.
 */
export function createRasterSurface({ width, height }: Size): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia.Surface.Make failed for ${width} x ${height} px`);
  return surface;
}

/** Returns what `draw` draws on a transparent surface. The caller disposes it. */
export function renderImage(size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = createRasterSurface(size);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    draw(canvas);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Returns the pixels of `image`, downscaled to at most `maxSidePx`. The caller disposes both. */
export function reduceImage(image: SkImage, maxSidePx: number): SkImage {
  const [width, height] = [image.width(), image.height()];
  const size = scalePixelSize({ width, height }, Math.min(1, maxSidePx / Math.max(width, height)));
  return renderImage(size, (canvas) => drawScaledImage(canvas, image, size));
}
