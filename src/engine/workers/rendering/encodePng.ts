/**
 * A canvas writes only filtered colour PNGs. For text, unfiltered rows with one byte per grey
 * pixel are about a third of the size, and Skia decodes them four times faster.
 */
import { deflateBytes } from '../bytes/deflateBytes';
import { concatenateBytes } from '../../../domain/concatenateBytes';
import { viewColors, type Bitmap } from '../pdfium/Bitmap';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const COLOR_TYPE_GREY = 0;
const COLOR_TYPE_RGB = 2;
const COLOR_TYPE_INDEXED = 3;
const COLOR_TYPE_RGBA = 6;
const MAX_PALETTE_SIZE = 256;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

function createChunk(type: string, data: Uint8Array): Uint8Array<ArrayBuffer> {
  const chunk = new Uint8Array(data.length + 12);
  const view = new DataView(chunk.buffer);
  view.setUint32(0, data.length);
  chunk.set(new TextEncoder().encode(type), 4);
  chunk.set(data, 8);
  const crcOffset = chunk.length - 4;
  let crc = -1;
  for (let index = 4; index < crcOffset; index++) {
    crc = CRC_TABLE[(crc ^ chunk[index]) & 0xff] ^ (crc >>> 8);
  }
  view.setInt32(crcOffset, ~crc);
  return chunk;
}

/** Each row starts with filter type 0. Null if any pixel has a colour. */
function packGreyRows(bitmap: Bitmap): Uint8Array<ArrayBuffer> | null {
  const { width, height } = bitmap;
  const colors = viewColors(bitmap);
  const rows = new Uint8Array((width + 1) * height);
  for (let y = 0; y < height; y++) {
    for (let index = y * width, end = index + width; index < end; index++) {
      const color = colors[index];
      if (((color ^ (color >> 8)) & 0xffff) !== 0) return null;
      rows[index + y + 1] = color;
    }
  }
  return rows;
}

/** Null if `bitmap` has more than `MAX_PALETTE_SIZE` colours. */
function packIndexedRows(
  bitmap: Bitmap,
): { rows: Uint8Array<ArrayBuffer>; palette: Int32Array } | null {
  const { width, height } = bitmap;
  const colors = viewColors(bitmap);
  const rows = new Uint8Array((width + 1) * height);
  let previousColor = colors[0];
  let paletteIndex = 0;
  const indexesByColor = new Map([[previousColor, paletteIndex]]);
  for (let y = 0; y < height; y++) {
    for (let index = y * width, end = index + width; index < end; index++) {
      if (colors[index] !== previousColor) {
        previousColor = colors[index];
        paletteIndex = indexesByColor.get(previousColor) ?? indexesByColor.size;
        if (paletteIndex === MAX_PALETTE_SIZE) return null;
        if (paletteIndex === indexesByColor.size) indexesByColor.set(previousColor, paletteIndex);
      }
      rows[index + y + 1] = paletteIndex;
    }
  }
  return { rows, palette: Int32Array.from(indexesByColor.keys()) };
}

function createPaletteChunks(palette: Int32Array): Uint8Array[] {
  const bytes = new Uint8Array(palette.buffer);
  const isAlpha = (_: number, offset: number): boolean => offset % 4 === 3;
  return [
    createChunk(
      'PLTE',
      bytes.filter((byte, offset) => !isAlpha(byte, offset)),
    ),
    createChunk('tRNS', bytes.filter(isAlpha)),
  ];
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

async function encodeRows(
  bitmap: Bitmap,
  colorType: number,
  rows: Uint8Array<ArrayBuffer>,
  paletteChunks: readonly Uint8Array[] = [],
): Promise<Uint8Array> {
  const header = new DataView(new ArrayBuffer(13));
  header.setUint32(0, bitmap.width);
  header.setUint32(4, bitmap.height);
  header.setUint8(8, 8);
  header.setUint8(9, colorType);
  return concatenateBytes([
    SIGNATURE,
    createChunk('IHDR', new Uint8Array(header.buffer)),
    ...paletteChunks,
    createChunk('IDAT', await deflateBytes(rows)),
    createChunk('IEND', new Uint8Array()),
  ]);
}

export function encodePng(bitmap: Bitmap): Promise<Uint8Array> {
  const greyRows = packGreyRows(bitmap);
  return greyRows
    ? encodeRows(bitmap, COLOR_TYPE_GREY, greyRows)
    : encodeRows(bitmap, COLOR_TYPE_RGB, packRgbRows(bitmap));
}

/** Ink of one colour has at most 256 alpha values, and so one byte per pixel. */
export function encodeTransparentPng(bitmap: Bitmap): Promise<Uint8Array> {
  const indexed = packIndexedRows(bitmap);
  return indexed
    ? encodeRows(bitmap, COLOR_TYPE_INDEXED, indexed.rows, createPaletteChunks(indexed.palette))
    : encodeRows(bitmap, COLOR_TYPE_RGBA, packRgbaRows(bitmap));
}
