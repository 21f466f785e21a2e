/** PNGs with one byte per pixel, which take a fraction of the time of `encodePng` and are larger. */
import { isGrey, viewColors, type Bitmap } from '../pdfium/Bitmap';
import { assemblePng, COLOR_TYPES } from './assemblePng';
import { RunDeflater } from './RunDeflater';

const MAX_PALETTE_SIZE = 256;
const NO_SAMPLE = -1;
const FILTER_TYPE_NONE = 0;

/** Receives each run of equal pixels within a row. */
type RunMapper = (color: number, runLength: number) => number;

/** A function of its own, which the JIT optimises after a few rows. */
function findRunEnd(colors: Int32Array, startIndex: number, rowEnd: number): number {
  const color = colors[startIndex];
  let index = startIndex + 1;
  while (index < rowEnd && colors[index] === color) index++;
  return index;
}

/** Null if `mapToSample` returns `NO_SAMPLE` instead of a byte. */
function deflateRows(bitmap: Bitmap, mapToSample: RunMapper): Uint8Array | null {
  const { width, height } = bitmap;
  const colors = viewColors(bitmap);
  const deflater = new RunDeflater((width + 1) * height);
  for (let index = 0; index < colors.length;) {
    deflater.writeRun(FILTER_TYPE_NONE, 1);
    for (const rowEnd = index + width; index < rowEnd;) {
      const runStart = index;
      index = findRunEnd(colors, runStart, rowEnd);
      const sample = mapToSample(colors[runStart], index - runStart);
      if (sample === NO_SAMPLE) return null;
      deflater.writeRun(sample, index - runStart);
    }
  }
  return deflater.finishStream();
}

/** Null if any pixel has a colour. It ignores alpha. */
export function encodeGreyPng(bitmap: Bitmap): Uint8Array | null {
  const rows = deflateRows(bitmap, (color) => (isGrey(color) ? color & 0xff : NO_SAMPLE));
  return rows && assemblePng(bitmap, COLOR_TYPES.grey, rows);
}

/** Null if `mapColor` returns more than `MAX_PALETTE_SIZE` colours. */
export function encodeIndexedPng(
  bitmap: Bitmap,
  mapColor: RunMapper = (color) => color,
): Uint8Array | null {
  const indexesByColor = new Map<number, number>();
  const rows = deflateRows(bitmap, (sourceColor, runLength) => {
    const color = mapColor(sourceColor, runLength);
    const index = indexesByColor.get(color);
    if (index !== undefined) return index;
    if (indexesByColor.size === MAX_PALETTE_SIZE) return NO_SAMPLE;
    return indexesByColor.set(color, indexesByColor.size).size - 1;
  });
  return (
    rows && assemblePng(bitmap, COLOR_TYPES.indexed, rows, Int32Array.from(indexesByColor.keys()))
  );
}
