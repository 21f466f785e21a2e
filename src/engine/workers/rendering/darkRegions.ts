/** Distinguishes a dark background from black text, which no single pixel can. */
import type { Rect, Size } from '../../../domain/geometry/geometry';

const PIXELS_PER_POINT = 0.5;
const MAX_SIDE_PX = 512;
const MAX_DARK_LUMINANCE = 110;
/** Each is larger than a stem of bold 96 pt text, and is also tried transposed. */
const WINDOW_SIZES_PX = [
  [5, 48],
  [7, 48],
  [10, 48],
  [15, 48],
  [22, 22],
  [24, 40],
  [48, 64],
].flatMap(([width, height]) => [
  { width, height },
  { width: height, height: width },
]);
const MIN_DARK_AREA_FRACTION = 0.6;
const MIN_DARK_EDGE_FRACTION = 0.8;

type RgbaImage = Size & { readonly pixels: Uint8Array };

function accumulateRow(row: Int32Array, columnSums: Int32Array): void {
  for (let index = 0, rowSum = 0; index < row.length; index++) {
    rowSum += row[index];
    row[index] = columnSums[index] += rowSum;
  }
}

/** Replaces each entry with the sum of those above and left of it, inclusive. */
function accumulateTable(table: Int32Array, stride: number): void {
  const columnSums = new Int32Array(stride);
  for (let offset = 0; offset < table.length; offset += stride) {
    accumulateRow(table.subarray(offset, offset + stride), columnSums);
  }
}

function markDarkPixels(pixels: Uint8Array, maskRow: Int32Array): void {
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const luminance = 30 * pixels[offset] + 59 * pixels[offset + 1] + 11 * pixels[offset + 2];
    maskRow[offset >> 2] = luminance <= 100 * MAX_DARK_LUMINANCE ? 1 : 0;
  }
}

/** Returns 1 for each dark pixel, after a first row and column of zeros. */
function createDarkMask({ width, height, pixels }: RgbaImage): Int32Array {
  const mask = new Int32Array((width + 1) * (height + 1));
  for (let y = 0; y < height; y++) {
    const row = pixels.subarray(4 * y * width, 4 * (y + 1) * width);
    markDarkPixels(row, mask.subarray((y + 1) * (width + 1) + 1));
  }
  return mask;
}

/** Counts, for each pixel, the windows over it that are mostly dark and have four dark edges. */
function countDarkWindows(image: Size, darkMask: Int32Array): Int32Array {
  const stride = image.width + 1;
  const pixelCounts = darkMask.slice();
  accumulateTable(pixelCounts, stride);
  const getDarkFraction = (top: number, width: number, height: number): number => {
    const bottom = top + height * stride;
    const upperCount = pixelCounts[top + width] - pixelCounts[top];
    return (pixelCounts[bottom + width] - pixelCounts[bottom] - upperCount) / (width * height);
  };
  const windowCounts = new Int32Array(pixelCounts.length);
  for (const { width, height } of WINDOW_SIZES_PX) {
    for (let y = 0; y + height <= image.height; y++) {
      for (let x = 0; x + width <= image.width; x++) {
        const top = y * stride + x;
        const bottom = top + height * stride;
        const missingFraction = MIN_DARK_AREA_FRACTION - getDarkFraction(top, width, height);
        // Each step to the right adds at most one dark column.
        if (missingFraction > 0) x += Math.floor(missingFraction * (width - 1));
        const isDark =
          missingFraction <= 0 &&
          getDarkFraction(top, width, 1) >= MIN_DARK_EDGE_FRACTION &&
          getDarkFraction(bottom - stride, width, 1) >= MIN_DARK_EDGE_FRACTION &&
          getDarkFraction(top, 1, height) >= MIN_DARK_EDGE_FRACTION &&
          getDarkFraction(top + width - 1, 1, height) >= MIN_DARK_EDGE_FRACTION;
        if (!isDark) continue;
        windowCounts[top]++;
        windowCounts[top + width]--;
        windowCounts[bottom]--;
        windowCounts[bottom + width]++;
      }
    }
  }
  accumulateTable(windowCounts, stride);
  return windowCounts;
}

/** Continues each row's regions over adjacent dark pixels, as at the end of a bar with text. */
function extendRegions(regionMask: Int32Array, darkMask: Int32Array, stride: number): void {
  for (let start = 0; start < regionMask.length; start++) {
    if (regionMask[start] === 0) continue;
    for (const step of [-1, 1]) {
      for (
        let index = start + step;
        !regionMask[index] && darkMask[index + stride + 1];
        index += step
      ) {
        regionMask[index] = 1;
      }
    }
  }
}

/** Returns disjoint rectangles that cover the non-zero entries of `mask`. Each row ends with a zero. */
function traceRects(mask: Int32Array, stride: number): Rect[] {
  const rects: Rect[] = [];
  const lastRectsByX = new Map<number, { x: number; y: number; width: number; height: number }>();
  for (let index = 0; index < mask.length; index++) {
    if (mask[index] === 0) continue;
    const width = mask.indexOf(0, index) - index;
    const run = { x: index % stride, y: Math.floor(index / stride), width, height: 1 };
    const upperRect = lastRectsByX.get(run.x);
    if (upperRect?.width === width && upperRect.y + upperRect.height === run.y) {
      upperRect.height++;
    } else {
      rects.push(run);
      lastRectsByX.set(run.x, run);
    }
    index += width;
  }
  return rects;
}

/** Returns the page's dark backgrounds in page points. `renderImage` renders the whole unrotated page. */
export function findDarkRegions(sizePt: Size, renderImage: (scale: number) => RgbaImage): Rect[] {
  const maxScale = MAX_SIDE_PX / Math.max(sizePt.width, sizePt.height);
  const image = renderImage(Math.min(PIXELS_PER_POINT, maxScale));
  const [scaleX, scaleY] = [sizePt.width / image.width, sizePt.height / image.height];
  const darkMask = createDarkMask(image);
  const regionMask = countDarkWindows(image, darkMask);
  extendRegions(regionMask, darkMask, image.width + 1);
  return traceRects(regionMask, image.width + 1).map(({ x, y, width, height }) => ({
    x: x * scaleX,
    y: y * scaleY,
    width: width * scaleX,
    height: height * scaleY,
  }));
}
