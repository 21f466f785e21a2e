/** Parses and searches a file through windows, so that it is never in memory whole. */
import { MAX_DECODED_STREAM_SIZE_BYTES } from '../../../../domain/limits';
import { readWindow, type LazyBytes } from '../../bytes/LazyBytes';
import type { CosDict } from './model';
import { Parser, type ReferenceFactory } from './Parser';

const MIN_WINDOW_SIZE_BYTES = 4096;
const MAX_SEARCH_WINDOW_SIZE_BYTES = 1 << 20;
const WINDOW_GROWTH_FACTOR = 16;
/** Longer than a keyword, an object header and the parser's lookahead for a reference. */
const WINDOW_MARGIN_BYTES = 64;

const latin1Decoder = new TextDecoder('latin1');

/**
 * Runs `parse` on a parser whose offsets are relative to `offset`. If that reaches the end of its
 * window, it runs again on a larger one.
 */
export function parseAtOffset<Result>(
  bytes: LazyBytes,
  offset: number,
  getReference: ReferenceFactory | undefined,
  parse: (parser: Parser) => Result,
): Result {
  if (!Number.isInteger(offset) || offset < 0)
    throw new SyntaxError(`offset ${offset} is not a non-negative integer`);
  for (let sizeBytes = MIN_WINDOW_SIZE_BYTES; ; sizeBytes *= WINDOW_GROWTH_FACTOR) {
    const parser = new Parser(readWindow(bytes, offset, sizeBytes), 0, getReference);
    const canGrow = offset + sizeBytes < bytes.length && sizeBytes < MAX_DECODED_STREAM_SIZE_BYTES;
    const maxOffset = canGrow ? sizeBytes - WINDOW_MARGIN_BYTES : Infinity;
    try {
      const result = parse(parser);
      if (parser.offset < maxOffset) return result;
    } catch (error) {
      if (!(error instanceof SyntaxError) || parser.offset < maxOffset) throw error;
    }
  }
}

/** Returns the offset of the first match of a short `pattern` from `startOffset`, or -1. */
export function findPattern(bytes: LazyBytes, pattern: RegExp, startOffset: number): number {
  let sizeBytes = WINDOW_MARGIN_BYTES;
  for (let offset = startOffset; offset < bytes.length; offset += sizeBytes) {
    sizeBytes = Math.min(2 * sizeBytes, MAX_SEARCH_WINDOW_SIZE_BYTES);
    const window = readWindow(bytes, offset, sizeBytes + WINDOW_MARGIN_BYTES);
    const index = latin1Decoder.decode(window).search(pattern);
    if (index >= 0 && index < sizeBytes) return offset + index;
  }
  return -1;
}

/** Returns where the data of a stream ends. Only with `isLenient` may /Length be wrong. */
export function findStreamEnd(
  bytes: LazyBytes,
  dict: CosDict,
  dataOffset: number,
  isLenient: boolean,
): number {
  const endOffset = dataOffset + Math.max(Math.trunc(dict.getNumber('Length') ?? 0), 0);
  if (parseAtOffset(bytes, endOffset, undefined, (parser) => parser.acceptKeyword('endstream'))) {
    return endOffset;
  }
  const keywordOffset = isLenient ? findPattern(bytes, /\r?\n?endstream/, dataOffset) : -1;
  if (keywordOffset < 0) throw new SyntaxError(`expected "endstream" at offset ${endOffset}`);
  return keywordOffset;
}

/** Returns the offset in `data` of each object of an object stream, by object number. */
export function readObjectOffsets(stream: CosDict, data: Uint8Array): Map<number, number> {
  const parser = new Parser(data, 0);
  const firstOffset = stream.getNumber('First') ?? 0;
  const offsetsByNumber = new Map<number, number>();
  for (let remainingCount = stream.getNumber('N') ?? 0; remainingCount > 0; remainingCount--) {
    offsetsByNumber.set(parser.readInteger(), firstOffset + parser.readInteger());
  }
  return offsetsByNumber;
}
