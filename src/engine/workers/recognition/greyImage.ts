import { clampValue, type Rect, type Size } from '../../../domain/geometry/geometry';
import type { Matrix } from '../../../domain/geometry/matrix';

export const WHITE = 255;

/** One byte per pixel, in rows without padding. */
export interface GreyImage extends Size {
  readonly pixels: Uint8Array;
}

/** A rotated rectangle of an image. */
export interface ImageRegion extends Size {
  /** From the region's pixels to the image's. */
  readonly matrix: Matrix;
}

export function eraseRect({ width, height, pixels }: GreyImage, rect: Rect): void {
  const [left, right] = [rect.x, rect.x + rect.width].map((x) => clampValue(x | 0, 0, width));
  const [top, bottom] = [rect.y, rect.y + rect.height].map((y) => clampValue(y | 0, 0, height));
  for (let y = top; y < bottom; y++) pixels.fill(WHITE, y * width + left, y * width + right);
}

/** Interpolates bilinearly. Outside `image`, the result is white. */
export function extractRegion(image: GreyImage, { width, height, matrix }: ImageRegion): GreyImage {
  const { pixels: source, width: stride, height: rowCount } = image;
  const [a, b, c, d, e, f] = matrix;
  const pixels = new Uint8Array(width * height).fill(WHITE);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const sourceX = a * x + c * y + e;
      const sourceY = b * x + d * y + f;
      if (sourceX < 0 || sourceY < 0 || sourceX >= stride - 1 || sourceY >= rowCount - 1) continue;
      const column = sourceX | 0;
      const row = sourceY | 0;
      const index = row * stride + column;
      const weightX = sourceX - column;
      const top = source[index] + weightX * (source[index + 1] - source[index]);
      const bottom =
        source[index + stride] + weightX * (source[index + stride + 1] - source[index + stride]);
      pixels[y * width + x] = top + (sourceY - row) * (bottom - top) + 0.5;
    }
  }
  return { width, height, pixels };
}
