/**
 * A canvas writes only filtered colour PNGs. For text, unfiltered rows with one byte per grey
 * pixel are about a third of the size, and Skia decodes them four times faster.
 */
import { deflateBytes } from '../bytes/deflateBytes';
import { isGrey, viewColors, type Bitmap } from '../pdfium/Bitmap';
import { assemblePng, COLOR_TYPES } from './assemblePng';
import { encodeIndexedPng } from './runLengthPng';

/** Each row starts with filter type 0. Null if any pixel has a colour. */
function packGreyRows(bitmap: Bitmap): Uint8Array<ArrayBuffer> | null {
  const { width, height } = bitmap;
  const colors = viewColors(bitmap);
  const rows = new Uint8Array((width + 1) * height);
  for (let y = 0; y < height; y++) {
    for (let index = y * width, end = index + width; index < end; index++) {
      const color = colors[index];
      if (!isGrey(color)) return null;
      rows[index + y + 1] = color;
    }
  }
  return rows;
}

function packRgbRows(bitmap: Bitmap): Uint8Array<ArrayBuffer> {
  const { width, height } = bitmap;
  const colors = viewColors(bitmap);
  const rows = new Uint8Array((3 * width + 1) * height);
  for (let y = 0, offset = 1; y < height; y++, offset++) {
    for (let index = y * width, end = index + width; index < end; index++) {
      const color = colors[index];
      rows[offset++] = color;
      rows[offset++] = color >> 8;
      rows[offset++] = color >> 16;
    }
  }
  return rows;
}

function packRgbaRows({ width, height, pixels }: Bitmap): Uint8Array<ArrayBuffer> {
  const rowSizeBytes = 4 * width;
  const rows = new Uint8Array((rowSizeBytes + 1) * height);
  for (let y = 0; y < height; y++) {
    rows.set(pixels.subarray(y * rowSizeBytes, (y + 1) * rowSizeBytes), y * (rowSizeBytes + 1) + 1);
  }
  return rows;
}

export async function encodePng(bitmap: Bitmap): Promise<Uint8Array> {
  const greyRows = packGreyRows(bitmap);
  return greyRows
    ? assemblePng(bitmap, COLOR_TYPES.grey, await deflateBytes(greyRows))
    : assemblePng(bitmap, COLOR_TYPES.rgb, await deflateBytes(packRgbRows(bitmap)));
}

/** Ink of one colour has at most 256 alpha values, and so one byte per pixel. */
export async function encodeTransparentPng(bitmap: Bitmap): Promise<Uint8Array> {
  return (
    encodeIndexedPng(bitmap) ??
    assemblePng(bitmap, COLOR_TYPES.rgba, await deflateBytes(packRgbaRows(bitmap)))
  );
}
