import { toBytes, toByteString } from '../objects/byteStrings';
import type { CosValue } from '../objects/model';
import { Parser } from '../objects/Parser';
import { findInlineImageEnd } from './inlineImages';

export const PATH_OPERATOR = /^([mlcvyh]|re)$/;
export const PATH_PAINTING_OPERATOR = /^([sSFn]|[fbB]\*?)$/;
/** The entries that a form XObject keeps when its content is rewritten. */
export const FORM_KEYS = ['Type', 'Subtype', 'BBox', 'Matrix', 'Group', 'OC'];

const NUMBER_CODES = new Set(toBytes('0123456789+-.'));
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

/**
 * Visits the operations of a content stream up to its first syntax error. Returns false after one.
 * Without `readNumber`, each number among the operands is null, except in an inline image.
 */
export function visitOperations(
  data: Uint8Array,
  visitor: (operation: ContentOperation) => void,
  readNumber: (startOffset: number, endOffset: number) => CosValue = () => null,
): boolean {
  const parser = new Parser(data, 0);
  let operands: CosValue[] = [];
  let startOffset = -1;
  let isInImage = false;
  const readOperand = (offset: number): CosValue =>
    isInImage
      ? toByteString(data.subarray(offset, parser.offset))
      : readNumber(offset, parser.offset);
  try {
    for (let code = parser.peekByte(); code >= 0; code = parser.peekByte()) {
      const { offset } = parser;
      if (startOffset < 0) startOffset = offset;
      while (NUMBER_CODES.has(data[parser.offset])) parser.offset++;
      const isNumber = parser.offset > offset;
      const value = isNumber ? readOperand(offset) : parser.readValue();
      if (isNumber || typeof value !== 'string' || NON_OPERATOR.test(value)) {
        operands.push(value);
        continue;
      }
      isInImage = value === 'BI';
      if (isInImage) continue;
      if (value === 'ID') parser.offset = findInlineImageEnd(data, parser.offset, operands);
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
