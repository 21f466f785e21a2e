/** Turns a block's lines into words that can be reflowed. */
import { getRectCenter, type Point } from '../geometry/geometry';
import { transformRect } from '../geometry/matrix';
import { getUprightMatrix } from '../geometry/pageGeometry';
import type { TextRange } from '../text/foldText';
import { getGlyphRect } from '../text/textGeometry';
import type { TextLayout, TextStyle } from '../text/textLayout';
import { getRangeText } from '../text/textSelection';
import { unwrapLines } from '../text/unwrapLines';
import type { ContentBlock } from './pageStructure';
import { isMathStyle, splitByStyle } from './textLines';

/** A word, or the part of it that has one style. */
export interface Word {
  readonly text: string;
  /** What follows the word: a space, or nothing. */
  readonly separator: string;
  readonly range: TextRange;
  /** The centre of its middle glyph, in page points. */
  readonly center: Point;
  readonly style: TextStyle | null;
  /** A superscript or subscript for which Unicode has no characters. */
  readonly isSmall: boolean;
}

/** Scripts without spaces are taken two characters at a time. */
const TOKEN = /[\u3000-\u9fff\uff00-\uffef]{1,2}|[^\s\u3000-\u9fff\uff00-\uffef]+/g;
const DOT_LEADER = /^[.·…]+$/;
const SCRIPT_CHARACTERS = '0123456789+−-=()ni';
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ⁿⁱ';
const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎ₙᵢ';
const MAX_SCRIPT_SIZE = 0.8;
/** What the bullets of symbol fonts extract as. */
const REPLACEMENTS: Record<string, string> = { '\uf0b7': '•', '\uf0a7': '▪' };

function getUprightMiddle(layout: TextLayout, offset: number): number | null {
  const rect = getGlyphRect(layout, offset);
  return rect && getRectCenter(transformRect(getUprightMatrix(rect.rotation), rect)).y;
}

/** Returns `text` in superscript or subscript characters, or null if one of them has none. */
function convertScript(text: string, shiftPt: number): string | null {
  const indexes = Array.from(text, (character) => SCRIPT_CHARACTERS.indexOf(character));
  if (indexes.includes(-1)) return null;
  return indexes.map((index) => (shiftPt < 0 ? SUPERSCRIPTS : SUBSCRIPTS)[index]).join('');
}

function listLineWords(layout: TextLayout, line: TextRange, sizePt: number): Word[] {
  const isSmallStyle = (style: TextStyle | null): boolean =>
    style !== null && style.sizePt < MAX_SCRIPT_SIZE * sizePt && style.sizePt > sizePt / 3;
  const basePart = splitByStyle(layout, line).find(
    ({ style }) => !isSmallStyle(style) && !isMathStyle(style),
  );
  const baseMiddle = basePart ? getUprightMiddle(layout, basePart.start) : null;
  return [...layout.text.slice(line.start, line.end).matchAll(TOKEN)].flatMap((match) => {
    const start = line.start + match.index;
    const token = { start, end: start + match[0].length };
    const replacement = REPLACEMENTS[match[0]];
    const parts = replacement ? [{ ...token, style: null }] : splitByStyle(layout, token);
    return parts.map(({ style, ...range }, index) => {
      const text = replacement ?? getRangeText(layout, range);
      // The box of an operator does not show its baseline.
      const scriptPart = [parts[index], parts[index - 1], parts[index + 1]].find(
        (part) => part && isSmallStyle(part.style) && /[\p{L}\d]/u.test(layout.text[part.start]),
      );
      const middle =
        isSmallStyle(style) && scriptPart ? getUprightMiddle(layout, scriptPart.start) : null;
      const script =
        middle !== null && baseMiddle !== null && convertScript(text, middle - baseMiddle);
      const glyphRect = getGlyphRect(layout, (range.start + range.end - 1) >> 1);
      return {
        text: script || text,
        separator: range.end < line.end && layout.text[range.end].trim() === '' ? ' ' : '',
        range,
        center: glyphRect ? getRectCenter(glyphRect) : { x: NaN, y: NaN },
        style,
        isSmall: !script && isSmallStyle(style),
      };
    });
  });
}

/** Keeps three dots of those that lead to a page number in a table of contents. */
function shortenLeaders(words: readonly Word[]): Word[] {
  let dotCount = 0;
  return words.flatMap((word) => {
    dotCount = DOT_LEADER.test(word.text) ? dotCount + 1 : 0;
    if (dotCount > 3) return [];
    return word.text.includes('.....')
      ? { ...word, text: word.text.replace(/\.{5,}/, ' … ') }
      : word;
  });
}

/** Removes line-end hyphens by the same rules as a quote. */
export function listBlockWords(layout: TextLayout, { ranges, sizePt }: ContentBlock): Word[] {
  const words: Word[] = [];
  for (const line of ranges) {
    const lineWords = listLineWords(layout, line, sizePt);
    const last = words.pop();
    if (last) {
      const nextText = lineWords.at(0)?.text ?? '';
      const joinedText = unwrapLines(`${last.text}\n${nextText}`, layout.text);
      const text = joinedText.slice(0, joinedText.length - nextText.length);
      words.push({ ...last, text: text.trimEnd(), separator: text.endsWith(' ') ? ' ' : '' });
    }
    words.push(...lineWords);
  }
  return shortenLeaders(words);
}
