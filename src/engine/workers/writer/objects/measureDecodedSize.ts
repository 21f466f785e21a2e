/** libpdf's decoders have no size limit, so a stream that might exceed ours is measured first. */
import { MAX_DECODED_STREAM_SIZE_BYTES } from '../../../../domain/limits';
import { inflateBytes } from './inflateBytes';

/** LZW's ratio, which is the highest of the filters below. */
const MAX_EXPANSION_RATIO = 2600;
const RUN_LENGTH_END = 128;
const LZW = { clearCode: 256, endCode: 257, firstCode: 258, tableSize: 4096, maxBitCount: 12 };

function measureRunLength(data: Uint8Array): number {
  let sizeBytes = 0;
  for (let offset = 0; offset < data.length && data[offset] !== RUN_LENGTH_END;) {
    const isLiteral = data[offset] < RUN_LENGTH_END;
    sizeBytes += isLiteral ? data[offset] + 1 : 257 - data[offset];
    offset += isLiteral ? data[offset] + 2 : 2;
  }
  return sizeBytes;
}

/** Follows the decoder, but keeps only the length of each table entry. */
function measureLzw(data: Uint8Array, earlyChange: number): number {
  const lengths = new Uint16Array(LZW.tableSize).fill(1);
  let [sizeBytes, previousLength, nextCode, bits, bitCount] = [0, 0, LZW.firstCode, 0, 0];
  for (const byte of data) {
    const codeBitCount = Math.min(32 - Math.clz32(nextCode + earlyChange), LZW.maxBitCount);
    bits = (bits << 8) | byte;
    if ((bitCount += 8) < codeBitCount) continue;
    const code = (bits >>> (bitCount -= codeBitCount)) & ((1 << codeBitCount) - 1);
    if (code === LZW.endCode) break;
    if (code === LZW.clearCode) {
      [previousLength, nextCode] = [0, LZW.firstCode];
      continue;
    }
    if (previousLength > 0 && nextCode < LZW.tableSize) lengths[nextCode++] = previousLength + 1;
    sizeBytes += previousLength = lengths[code];
  }
  return sizeBytes;
}

/** Returns 0 for `data` that `filter` cannot expand past the limit. */
export function measureDecodedSize(data: Uint8Array, filter: string, earlyChange: number): number {
  if (data.length * MAX_EXPANSION_RATIO <= MAX_DECODED_STREAM_SIZE_BYTES) return 0;
  if (['/FlateDecode', '/Fl'].includes(filter)) return inflateBytes(data).length;
  if (['/LZWDecode', '/LZW'].includes(filter)) return measureLzw(data, earlyChange);
  return ['/RunLengthDecode', '/RL'].includes(filter) ? measureRunLength(data) : 0;
}
