import type { Point, Rect, Segment } from '../geometry/geometry';
import { transformPoint } from '../geometry/matrix';
import { getContentSize, getContentToPageMatrix } from '../geometry/pageGeometry';
import type { TextRange } from './foldText';
import { findRangesInRects, findGlyphOffset, getGlyphRect } from './textGeometry';
import type { TextLayout } from './textLayout';
import { unwrapLines } from './unwrapLines';

/**
 * Hermes has no `Intl.Segmenter`. A word is a run of one CJK script, a run of other letters and
 * digits that may contain an apostrophe, a decimal separator or a line-end hyphen, or one symbol.
 * Ideographs are taken four at a time, since only a dictionary can split them.
 */
const WORD =
  /[\u3041-\u309f]+|[\u30a1-\u30ff]+|[\u3005\u3400-\u9fff]{1,4}|(?:(?![\u3005-\u9fff])[\p{L}\p{M}\p{N}_\u00a8\u00b4]|(?<=\p{L})(?:['’]|-\n)(?=\p{L})|(?<=\d)[.,](?=\d))+|\S/gu;
/** Thai, Lao, Burmese, Khmer, kana and ideographs. */
const UNSPACED_LETTER = /[\u0e01-\u0edf\u1000-\u109f\u1780-\u17ff\u3041-\u9fff]/;
const CONTINUATION_UNIT = /^[\p{M}\udc00-\udfff]$/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u065f\u066e-\u06ef\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const PRESENTATION_FORMS = /[\ufb00-\ufdff\ufe70-\ufefc]+/g;

/** Returns the word nearest to `point`, or null if no glyph is within `maxDistancePt`. */
export function findWordAtPoint(
  layout: TextLayout,
  point: Point,
  maxDistancePt: number,
): TextRange | null {
  const offset = findGlyphOffset(layout, point, maxDistancePt);
  if (offset === null) return null;
  const searchStart = layout.text.lastIndexOf(' ', offset) + 1;
  for (const match of layout.text.slice(searchStart).matchAll(WORD)) {
    const start = searchStart + match.index;
    const end = start + match[0].length;
    if (end > offset) return { start, end };
  }
  return null;
}

/** Returns the character at `offset`, with its combining marks and both of its surrogates. */
export function getCharacterRange({ text }: TextLayout, offset: number): TextRange {
  let start = offset;
  let end = offset + 1;
  while (start > 0 && CONTINUATION_UNIT.test(text[start])) start--;
  while (CONTINUATION_UNIT.test(text.charAt(end))) end++;
  return { start, end };
}

/** Returns the character nearest to `point`, or null if no glyph is within `maxDistancePt`. */
export function findCharacterAtPoint(
  layout: TextLayout,
  point: Point,
  maxDistancePt: number,
): TextRange | null {
  const offset = findGlyphOffset(layout, point, maxDistancePt);
  return offset === null ? null : getCharacterRange(layout, offset);
}

/** Returns the smallest range that holds `anchor` and the character nearest to `point`. */
export function extendRangeToPoint(layout: TextLayout, anchor: TextRange, point: Point): TextRange {
  const focus = findCharacterAtPoint(layout, point, Infinity) ?? anchor;
  return { start: Math.min(anchor.start, focus.start), end: Math.max(anchor.end, focus.end) };
}

/**
 * Like `extendRangeToPoint`, but ends at a word boundary. It extends by character within the
 * anchor's own word, and in scripts that do not separate their words.
 */
export function extendRangeToWord(layout: TextLayout, anchor: TextRange, point: Point): TextRange {
  const word = findWordAtPoint(layout, point, Infinity) ?? anchor;
  const containsAnchor = word.start <= anchor.start && word.end >= anchor.end;
  return containsAnchor || UNSPACED_LETTER.test(layout.text[word.start])
    ? extendRangeToPoint(layout, anchor, point)
    : { start: Math.min(anchor.start, word.start), end: Math.max(anchor.end, word.end) };
}

/** Returns the caret at one edge of `range`, from the top of its glyph to the bottom. */
export function getRangeCaret(
  layout: TextLayout,
  range: TextRange,
  edge: keyof TextRange,
): Segment | null {
  const step = edge === 'start' ? 1 : -1;
  const firstOffset = edge === 'start' ? range.start : range.end - 1;
  for (let offset = firstOffset; offset >= range.start && offset < range.end; offset += step) {
    const glyphRect = getGlyphRect(layout, offset);
    if (glyphRect === null) continue;
    const { width, height } = getContentSize(glyphRect);
    const x = (edge === 'start') === RIGHT_TO_LEFT_LETTER.test(layout.text[offset]) ? width : 0;
    const matrix = getContentToPageMatrix(glyphRect);
    return {
      start: transformPoint(matrix, { x, y: 0 }),
      end: transformPoint(matrix, { x, y: height }),
    };
  }
  return null;
}

/** Returns the text of `range` with its line breaks, and with ligatures as separate letters. */
export function getRangeText({ text }: TextLayout, { start, end }: TextRange): string {
  return text.slice(start, end).replace(PRESENTATION_FORMS, (forms) => forms.normalize('NFKC'));
}

/** Returns the text under `rects` on one line, which is the `quotedText` of a text markup. */
export function getQuotedText(layout: TextLayout, rects: readonly Rect[]): string {
  const ranges = findRangesInRects(layout, rects);
  const texts = ranges.map((range, index) => {
    // Some apps end a line's rectangle before its hyphen.
    const gap = layout.text.slice(range.end, ranges.at(index + 1)?.start ?? range.end);
    return getRangeText(layout, range) + (gap === '-\n' ? gap : ' ');
  });
  return unwrapLines(texts.join(''), layout.text).trim();
}

/** Adds `range` to `ranges`, as part of the last one if only white space lies between them. */
export function appendRange(text: string, ranges: TextRange[], range: TextRange): void {
  const last = ranges.at(-1);
  const isContiguous =
    last && last.end <= range.start && text.slice(last.end, range.start).trim() === '';
  ranges.push(isContiguous ? { start: ranges.pop()!.start, end: range.end } : range);
}
