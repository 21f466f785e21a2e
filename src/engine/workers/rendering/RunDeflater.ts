/**
 * Compresses runs of equal bytes as zlib's Z_RLE strategy does, which no browser API offers: one block with
 * the fixed Huffman codes of RFC 1951, in which a match only repeats the previous byte.
 */
const ZLIB_HEADER = [0x78, 0x01];
/** BFINAL 1 and BTYPE 01. */
const BLOCK_HEADER = { code: 0b011, bitCount: 3 };
const END_OF_BLOCK = 256;
const MIN_MATCH_LENGTH = 3;
const MAX_MATCH_LENGTH = 258;
const DISTANCE_BIT_COUNT = 5;
const MAX_LITERAL_BIT_COUNT = 9;
/** The headers, the end of the block and the Adler-32 checksum. */
const FRAME_SIZE_BYTES = 8;
const ADLER_MODULUS = 65521;

/** Huffman codes are stored with their most significant bit first. */
function reverseBits(value: number, bitCount: number): number {
  let result = 0;
  for (let bit = 0; bit < bitCount; bit++) result = (result << 1) | ((value >> bit) & 1);
  return result;
}

/** A table entry has its bit count in the low 5 bits, and the bits above them. */
function createEntry(bits: number, bitCount: number): number {
  return (bits << 5) | bitCount;
}

const SYMBOL_ENTRIES = Int32Array.from({ length: 286 }, (_, symbol) => {
  const [code, bitCount] =
    symbol < 144
      ? [0x30 + symbol, 8]
      : symbol < 256
        ? [0x100 + symbol, 9]
        : symbol < 280
          ? [symbol - 256, 7]
          : [symbol - 88, 8];
  return createEntry(reverseBits(code, bitCount), bitCount);
});

const LENGTH_ENTRIES = Int32Array.from({ length: MAX_MATCH_LENGTH + 1 }, (_, length) => {
  if (length === MAX_MATCH_LENGTH) return SYMBOL_ENTRIES[285];
  const offset = Math.max(0, length - MIN_MATCH_LENGTH);
  const extraBitCount = Math.max(0, 29 - Math.clz32(offset));
  const entry = SYMBOL_ENTRIES[257 + 4 * extraBitCount + (offset >> extraBitCount)];
  const extraBits = offset & ((1 << extraBitCount) - 1);
  return createEntry((entry >> 5) | (extraBits << (entry & 31)), (entry & 31) + extraBitCount);
});

export class RunDeflater {
  private readonly bytes: Uint8Array<ArrayBuffer>;
  private length = ZLIB_HEADER.length;
  private pendingBits = BLOCK_HEADER.code;
  private pendingBitCount = BLOCK_HEADER.bitCount;
  private byteSum = 1;
  private weightedSum = 0;

  /** `inputLength` is the sum of all run lengths. */
  constructor(inputLength: number) {
    this.bytes = new Uint8Array(
      Math.ceil((inputLength * MAX_LITERAL_BIT_COUNT) / 8) + FRAME_SIZE_BYTES,
    );
    this.bytes.set(ZLIB_HEADER);
  }

  /** Appends `runLength` copies of `byte`. */
  writeRun(byte: number, runLength: number): void {
    let remainingLength = runLength - 1;
    this.writeEntry(SYMBOL_ENTRIES[byte]);
    while (remainingLength >= MIN_MATCH_LENGTH) {
      const matchLength = Math.min(remainingLength, MAX_MATCH_LENGTH);
      // The code of distance 1 consists of zero bits.
      this.writeEntry(LENGTH_ENTRIES[matchLength] + DISTANCE_BIT_COUNT);
      remainingLength -= matchLength;
    }
    for (; remainingLength > 0; remainingLength--) this.writeEntry(SYMBOL_ENTRIES[byte]);
    const increment = runLength * this.byteSum + (byte * runLength * (runLength + 1)) / 2;
    this.weightedSum = (this.weightedSum + increment) % ADLER_MODULUS;
    this.byteSum = (this.byteSum + byte * runLength) % ADLER_MODULUS;
  }

  /** Returns the zlib stream. */
  finishStream(): Uint8Array {
    this.writeEntry(SYMBOL_ENTRIES[END_OF_BLOCK]);
    this.writeEntry(createEntry(0, 7));
    const view = new DataView(this.bytes.buffer, this.length);
    view.setUint16(0, this.weightedSum);
    view.setUint16(2, this.byteSum);
    return this.bytes.subarray(0, this.length + 4);
  }

  private writeEntry(entry: number): void {
    let bits = this.pendingBits | ((entry >> 5) << this.pendingBitCount);
    let bitCount = this.pendingBitCount + (entry & 31);
    for (; bitCount >= 8; bitCount -= 8, bits >>= 8) this.bytes[this.length++] = bits;
    this.pendingBits = bits;
    this.pendingBitCount = bitCount;
  }
}
