import type { CosValue } from '../objects/model';
import { Parser } from '../objects/Parser';

export const PATH_OPERATOR = /^([mlcvyh]|re)$/;
export const PATH_PAINTING_OPERATOR = /^([sSFn]|[fbB]\*?)$/;
/** The entries that a form XObject keeps when its content is rewritten. */
export const FORM_KEYS = ['Type', 'Subtype', 'BBox', 'Matrix', 'Group', 'OC'];

const toCodeSet = (text: string): Set<number> =>
  new Set(Array.from(text, (character) => character.charCodeAt(0)));

const NUMBER_CODES = toCodeSet('0123456789+-.');
const WHITESPACE_CODES = toCodeSet('\0\t\n\f\r ');
const [LETTER_E, LETTER_I] = toCodeSet('EI');
const IMAGE_END_LOOKAHEAD_BYTES = 10;
const NON_OPERATOR = /^(\/|true$|false$)/;

interface ContentOperation {
  readonly operator: string;
  readonly operands: readonly CosValue[];
  /** The byte offset of the operator. */
  readonly offset: number;
  /** The range of the operands and the operator, or of a whole inline image. */
  readonly startOffset: number;
  readonly endOffset: number;
}

/** Image data has no length, so its end is the first "EI" that text follows. */
function findInlineImageEnd(data: Uint8Array, startOffset: number): number {
  for (let offset = startOffset; (offset = data.indexOf(LETTER_E, offset + 1)) >= 0;) {
    if (data[offset + 1] !== LETTER_I) continue;
    const isEnd = data
      .subarray(offset + 2, offset + 2 + IMAGE_END_LOOKAHEAD_BYTES)
      .every((code, index) => WHITESPACE_CODES.has(code) || (index > 0 && code > 32 && code < 127));
    if (isEnd) return offset + 2;
  }
  throw new SyntaxError(`inline image at offset ${startOffset} has no "EI"`);
}

/**
 * Visits the operations of a content stream up to its first syntax error. Returns false after one.
 * Without `readNumber`, each number among the operands is null.
 */
export function visitOperations(
  data: Uint8Array,
  visitor: (operation: ContentOperation) => void,
  readNumber: (startOffset: number, endOffset: number) => CosValue = () => null,
): boolean {
  const parser = new Parser(data, 0);
  let operands: CosValue[] = [];
  let startOffset = -1;
  try {
    for (let code = parser.peekByte(); code >= 0; code = parser.peekByte()) {
      const { offset } = parser;
      if (startOffset < 0) startOffset = offset;
      while (NUMBER_CODES.has(data[parser.offset])) parser.offset++;
      const isNumber = parser.offset > offset;
      const value = isNumber ? readNumber(offset, parser.offset) : parser.readValue();
      if (isNumber || typeof value !== 'string' || NON_OPERATOR.test(value)) {
        operands.push(value);
        continue;
      }
      if (value === 'BI') continue;
      if (value === 'ID') parser.offset = findInlineImageEnd(data, parser.offset);
      const operator = value === 'ID' ? 'BI' : value;
      visitor({ operator, operands, offset, startOffset, endOffset: parser.offset });
      operands = [];
      startOffset = -1;
    }
  } catch (error) {
    // Deeply nested arrays overflow the stack with a RangeError.
    if (error instanceof SyntaxError || error instanceof RangeError) return false;
    throw error;
  }
  return startOffset < 0;
}
