/**
 * Encodes rows of four signed integers as zigzag exponential-Golomb codes, most significant bit
 * first, in upper-case hexadecimal. The order of a code follows the recent magnitudes in its
 * column. The first row is a header, whose orders are fixed.
 */

export const COLUMN_COUNT = 4;
/** Keeps every code, with up to three unread bits of a digit, within a positive 32-bit integer. */
export const MAX_MAGNITUDE = 2 ** 25;
const MAX_CODE_LENGTH = 28;
const HEADER_ORDERS = [14, 14, 8, 8];
const INITIAL_AVERAGES = [32, 32, 16, 0];
const HEX_DIGITS = '0123456789ABCDEF';

/** The result has whole bytes. No value may exceed `MAX_MAGNITUDE`. */
export function encodeGolombRows(values: readonly number[]): string {
  const digits: string[] = [];
  const averages = INITIAL_AVERAGES.slice();
  let bits = 0;
  let bitCount = 0;
  const writeBits = (field: number, length: number): void => {
    bits = (bits << length) | field;
    for (bitCount += length; bitCount >= 4; bitCount -= 4) {
      digits.push(HEX_DIGITS[(bits >> (bitCount - 4)) & 15]);
    }
  };
  values.forEach((value, index) => {
    const column = index % COLUMN_COUNT;
    const isHeader = index < COLUMN_COUNT;
    const order = isHeader ? HEADER_ORDERS[column] : 32 - Math.clz32(averages[column] >> 1);
    const zigzag = (value << 1) ^ (value >> 31);
    const code = zigzag + (1 << order);
    const codeLength = 32 - Math.clz32(code);
    writeBits(0, codeLength - order - 1);
    writeBits(code, codeLength);
    if (!isHeader) averages[column] = (averages[column] + zigzag) >> 1;
  });
  writeBits(0, -(4 * digits.length + bitCount) & 7);
  return digits.join('');
}

/** Returns the values from `startOffset` up to `maxCount`, the end of `hex` or a damaged code. */
export function decodeGolombRows(hex: string, startOffset: number, maxCount = Infinity): number[] {
  // This loop calls no helper, because Hermes does not inline.
  const { clz32 } = Math;
  const { length } = hex;
  const values: number[] = [];
  const averages = INITIAL_AVERAGES.slice();
  let offset = startOffset;
  let bits = 0;
  let bitCount = 0;
  for (let index = 0; index < maxCount; index++) {
    const column = index % COLUMN_COUNT;
    const isHeader = index < COLUMN_COUNT;
    const order = isHeader ? HEADER_ORDERS[column] : 32 - clz32(averages[column] >> 1);
    // A code of `order + 1 + n` bits follows n zeros, which `bitCount` includes.
    let surplusCount: number;
    while ((surplusCount = 2 * (32 - clz32(bits)) - bitCount - order - 1) < 0) {
      if (offset >= length || bits >> (MAX_CODE_LENGTH - 1) !== 0) return values;
      const character = hex.charCodeAt(offset++);
      // Bit 6 of an ASCII code is set for the digits A to F, whose low nibble is their value minus 9.
      bits = (bits << 4) | ((character & 15) + 9 * (character >> 6));
      bitCount += 4;
    }
    const zigzag = (bits >> surplusCount) - (1 << order);
    bits &= (1 << surplusCount) - 1;
    bitCount = surplusCount;
    if (!isHeader) averages[column] = (averages[column] + zigzag) >> 1;
    values[index] = (zigzag >>> 1) ^ -(zigzag & 1);
  }
  return values;
}
