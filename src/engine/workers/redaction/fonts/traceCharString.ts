/** Follows a Type 1 or Type 2 charstring. The two formats give no operator different operands that matter here. */
const OPERATORS = {
  callsubr: 10,
  return: 11,
  escape: 12,
  endchar: 14,
  shortint: 28,
  callgsubr: 29,
};
const ESCAPED_OPERATORS = { seac: 6, div: 12, callothersubr: 16, pop: 17 };
const STEM_OPERATORS = [1, 3, 18, 23];
const MASK_OPERATORS = [19, 20];
/** Hints, side bearings and flex. Any other escaped operator computes on the stack. */
const CLEARING_ESCAPED_OPERATORS = [0, 1, 2, 7, 33, 34, 35, 36, 37];
const MAX_CALL_COUNT = 10_000;

/** A subroutine that does nothing. */
export const EMPTY_SUBROUTINE = Uint8Array.of(OPERATORS.return);
export const EMPTY_TYPE2_GLYPH = Uint8Array.of(OPERATORS.endchar);

/** Returns undefined for a subroutine that the font lacks. */
type SubroutineLoader = (operand: number, isGlobal: boolean) => Uint8Array | undefined;

/** Reads the integer encodings that charstrings and CFF dictionaries share. */
export function readCompactInteger(
  bytes: Uint8Array,
  offset: number,
): [value: number, sizeBytes: number] {
  const [first, second, third] = [bytes[offset], bytes[offset + 1], bytes[offset + 2]];
  if (first === OPERATORS.shortint) return [((second << 24) >> 16) | third, 3];
  if (first <= 246) return [first - 139, 1];
  if (first <= 250) return [(first - 247) * 256 + second + 108, 2];
  if (first <= 254) return [-(first - 251) * 256 - second - 108, 2];
  // No subroutine or code has a number of four bytes.
  return [NaN, 5];
}

/**
 * Calls `loadSubroutine` for each subroutine that `charString` runs. Returns the codes, in the
 * standard encoding, of the letter and the accent that it is composed of, if any. Throws `RangeError`.
 */
export function traceCharString(
  charString: Uint8Array,
  loadSubroutine: SubroutineLoader,
): number[] {
  const stack: number[] = [];
  const postScriptStack: number[] = [];
  let stemCount = 0;
  let callCount = 0;

  /** Returns null unless the glyph ends in `bytes`. */
  function runBytes(bytes: Uint8Array): number[] | null {
    for (let offset = 0; offset < bytes.length;) {
      if (bytes[offset] >= 32 || bytes[offset] === OPERATORS.shortint) {
        const [value, sizeBytes] = readCompactInteger(bytes, offset);
        stack.push(value);
        offset += sizeBytes;
        continue;
      }
      const operator = bytes[offset++];
      if (operator === OPERATORS.return) return null;
      if (operator === OPERATORS.endchar) return stack.length >= 4 ? stack.slice(-2) : [];
      if (operator === OPERATORS.callsubr || operator === OPERATORS.callgsubr) {
        if (++callCount > MAX_CALL_COUNT)
          throw new RangeError(`callCount exceeds ${MAX_CALL_COUNT}`);
        const subroutine = loadSubroutine(stack.pop() ?? NaN, operator === OPERATORS.callgsubr);
        const componentCodes = subroutine && runBytes(subroutine);
        if (componentCodes) return componentCodes;
      } else if (operator === OPERATORS.escape) {
        if (bytes[offset] === ESCAPED_OPERATORS.seac) return stack.slice(-2);
        runEscapedOperator(bytes[offset++]);
      } else {
        const isMask = MASK_OPERATORS.includes(operator);
        if (isMask || STEM_OPERATORS.includes(operator)) stemCount += stack.length >> 1;
        if (isMask) offset += Math.ceil(stemCount / 8);
        stack.length = 0;
      }
    }
    return null;
  }

  function runEscapedOperator(operator: number): void {
    if (operator === ESCAPED_OPERATORS.div) {
      const [dividend, divisor] = stack.splice(-2);
      stack.push(dividend / divisor);
    } else if (operator === ESCAPED_OPERATORS.callothersubr) {
      const [argumentCount] = stack.splice(-2);
      postScriptStack.push(...stack.splice(stack.length - argumentCount).reverse());
    } else if (operator === ESCAPED_OPERATORS.pop) {
      stack.push(postScriptStack.pop() ?? 0);
    } else if (CLEARING_ESCAPED_OPERATORS.includes(operator)) {
      stack.length = 0;
    } else {
      throw new RangeError(`escaped operator ${operator} is not supported`);
    }
  }

  return runBytes(charString) ?? [];
}
