import { toBase64 } from '@exodus/bytes/base64.js';
import type { FileReader } from '../../platform/FileSystem';
import { visitBlocks } from './fileBlocks';

const REGISTER_SIZE_BYTES = 20;
const SHIFT_BITS = 11;
/** Input bytes this far apart map to the same register bits. */
const PERIOD_BYTES = 160;
const PERIOD_WORDS = PERIOD_BYTES / 4;
/** Small enough for an interpreter to fold within a frame. */
const BLOCK_SIZE_BYTES = PERIOD_BYTES * 4096;

/** XORs the file into one period, four bytes at a time. */
async function foldFile(reader: FileReader): Promise<Uint8Array> {
  const foldedWords = new Int32Array(PERIOD_WORDS);
  const words = new Int32Array(BLOCK_SIZE_BYTES / 4);
  await visitBlocks(reader, BLOCK_SIZE_BYTES, (block) => {
    new Uint8Array(words.buffer).fill(0, block.length).set(block);
    const wordCount = Math.ceil(block.length / 4);
    for (let column = 0; column < PERIOD_WORDS; column++) {
      let word = 0;
      for (let index = column; index < wordCount; index += PERIOD_WORDS) word ^= words[index];
      foldedWords[column] ^= word;
    }
  });
  return new Uint8Array(foldedWords.buffer);
}

/** OneDrive's only content hash, in base64. */
export async function computeQuickXorHash(reader: FileReader): Promise<string> {
  const register = new Uint8Array(REGISTER_SIZE_BYTES);
  const view = new DataView(register.buffer);
  view.setUint32(12, reader.sizeBytes % 2 ** 32, true);
  view.setUint32(16, reader.sizeBytes / 2 ** 32, true);
  (await foldFile(reader)).forEach((byte, index) => {
    const bitOffset = (index * SHIFT_BITS) % (REGISTER_SIZE_BYTES * 8);
    const byteOffset = bitOffset >> 3;
    const shiftedByte = byte << (bitOffset & 7);
    register[byteOffset] ^= shiftedByte;
    register[(byteOffset + 1) % REGISTER_SIZE_BYTES] ^= shiftedByte >> 8;
  });
  return toBase64(register);
}
