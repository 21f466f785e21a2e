import { concatenateBytes } from '../../../domain/concatenateBytes';
import type { Size } from '../../../domain/geometry/geometry';

export const COLOR_TYPES = { grey: 0, rgb: 2, indexed: 3, rgba: 6 } as const;

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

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

function createPaletteChunks(palette: Int32Array): Uint8Array[] {
  const bytes = new Uint8Array(palette.buffer);
  const alphas = bytes.filter((_, offset) => offset % 4 === 3);
  const colorChunk = createChunk(
    'PLTE',
    bytes.filter((_, offset) => offset % 4 !== 3),
  );
  return alphas.every((alpha) => alpha === 0xff)
    ? [colorChunk]
    : [colorChunk, createChunk('tRNS', alphas)];
}

/** Each sample has 8 bits. `palette` has the colours of `viewColors`. */
export function assemblePng(
  { width, height }: Size,
  colorType: number,
  deflatedRows: Uint8Array,
  palette?: Int32Array,
): Uint8Array {
  const header = new DataView(new ArrayBuffer(13));
  header.setUint32(0, width);
  header.setUint32(4, height);
  header.setUint8(8, 8);
  header.setUint8(9, colorType);
  return concatenateBytes([
    SIGNATURE,
    createChunk('IHDR', new Uint8Array(header.buffer)),
    ...(palette ? createPaletteChunks(palette) : []),
    createChunk('IDAT', deflatedRows),
    createChunk('IEND', new Uint8Array()),
  ]);
}
