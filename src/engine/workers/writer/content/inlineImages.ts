import { toBytes } from '../objects/byteStrings';
import { createDict, type CosDict, type CosValue } from '../objects/model';

const WHITESPACE_CODES = new Set(toBytes('\0\t\n\f\r '));
const [LETTER_E, LETTER_I, SLASH, TILDE, GREATER_THAN] = toBytes('EI/~>');
const LOOKAHEAD_BYTES = 10;
const MAX_SEPARATOR_BYTES = 2;
const KEYS_BY_ABBREVIATION: Record<string, string> = {
  ...{ W: 'Width', H: 'Height', BPC: 'BitsPerComponent', CS: 'ColorSpace' },
  ...{ D: 'Decode', IM: 'ImageMask', F: 'Filter', DP: 'DecodeParms' },
};

/** `operands` alternate between keys and values. Only the keys lose their abbreviations. */
export function createInlineImageDict(operands: readonly CosValue[]): CosDict {
  const dict = createDict();
  for (let index = 0; index + 1 < operands.length; index += 2) {
    const key = String(operands[index]).slice(1);
    dict.set(KEYS_BY_ABBREVIATION[key] ?? key, operands[index + 1]);
  }
  return dict;
}

/** Returns the offset before which the data cannot end, or null for a binary filter. */
function findMinDataEnd(data: Uint8Array, dataOffset: number, dict: CosDict): number | null {
  const filter = dict.getList('Filter').at(0);
  if (filter) {
    const isAscii85 = String(filter).includes('85');
    if (!isAscii85 && !/AHx|Hex/.test(String(filter))) return null;
    const markerOffset = data.indexOf(isAscii85 ? TILDE : GREATER_THAN, dataOffset);
    return markerOffset < 0 ? null : markerOffset + (isAscii85 ? '~>' : '>').length;
  }
  const [width, height] = ['Width', 'Height'].map((key) => dict.getNumber(key) ?? 0);
  const colorSpace = dict.get('ColorSpace');
  const name = typeof colorSpace === 'string' ? colorSpace.replace('Device', '') : '';
  // A colour space of the resources has at least one component.
  const componentCount = name === '/CMYK' ? 4 : name === '/RGB' ? 3 : 1;
  const rowSizeBits = width * componentCount * (dict.getNumber('BitsPerComponent') ?? 1);
  return dataOffset + Math.max(0, height * Math.ceil(rowSizeBits / 8));
}

function isTextAt(data: Uint8Array, offset: number): boolean {
  return data
    .subarray(offset, offset + LOOKAHEAD_BYTES)
    .every(
      (code, index) =>
        WHITESPACE_CODES.has(code) || code === SLASH || (index > 0 && code > 32 && code < 127),
    );
}

/**
 * Returns the offset after the `EI` of the image whose `ID` ends at `offset`. Compressed data has
 * no length, so it ends at the first "EI" that text follows. No white space need precede that.
 */
export function findInlineImageEnd(
  data: Uint8Array,
  offset: number,
  operands: readonly CosValue[],
): number {
  const minEnd = findMinDataEnd(data, offset + 1, createInlineImageDict(operands));
  for (let start = minEnd ?? offset; (start = data.indexOf(LETTER_E, start)) >= 0; start++) {
    if (data[start + 1] !== LETTER_I) continue;
    const followsData = minEnd !== null && start - minEnd <= MAX_SEPARATOR_BYTES;
    if (followsData || isTextAt(data, start + 2)) return start + 2;
  }
  throw new SyntaxError(`inline image at offset ${offset} has no "EI"`);
}

/** PDFium can miss such an `EI`, and then drops the image and the rest of its stream. */
export function lacksImageSeparator(data: Uint8Array, endOffset: number): boolean {
  const code = data[endOffset - 'EI'.length - 1];
  return !WHITESPACE_CODES.has(code) && code !== GREATER_THAN;
}
