import { clampValue } from '../../../../domain/geometry/geometry';
import {
  getLineMatrix,
  listWords,
  type RecognisedLine,
} from '../../../../domain/text/recognisedText';
import type { ContentStream } from '../content/ContentStream';
import { formatOperation, toNumberArray } from '../content/operators';
import type { FontSet } from './FontSet';
import type { SubsetFont } from './SubsetFont';

const INVISIBLE_RENDER_MODE = 3;
/** Readers take a smaller gap for part of a word. */
const MIN_WORD_GAP_EM = 0.2;
/** Readers take wider letter spacing for spaces, and narrower for overprinted letters. */
const LETTER_SPACING_RANGE_EM = [-0.15, 0.08] as const;

interface EncodedWord {
  readonly operand: string;
  readonly glyphCount: number;
  readonly advanceEm: number;
}

/** Omits the characters that `font` lacks. */
function encodeWord(font: SubsetFont, text: string): EncodedWord {
  const codes: string[] = [];
  let advance = 0;
  for (const character of text) {
    const glyph = font.face.glyphForCodePoint(character.codePointAt(0) ?? 0);
    if (!font.canEncodeGlyph(glyph, character)) continue;
    codes.push(font.encodeGlyph(glyph, character).slice(1, -1));
    advance += glyph.advanceWidth;
  }
  const advanceEm = advance / font.face.unitsPerEm;
  return { operand: `<${codes.join('')}>`, glyphCount: codes.length, advanceEm };
}

/**
 * Stretches the line as a whole, and fits each word by its letter spacing. pdf.js would break a
 * skewed line at each change of the horizontal scale.
 */
function formatLine(font: SubsetFont, fontName: string, line: RecognisedLine): string {
  const { ascent, descent, unitsPerEm } = font.face;
  const sizePt = (line.heightPt * unitsPerEm) / (ascent - descent);
  const words = listWords(line)
    .map((word) => ({ ...word, ...encodeWord(font, word.text) }))
    .filter(({ advanceEm, startPt, endPt }) => advanceEm > 0 && endPt > startPt);
  if (words.length === 0) return '';
  const emWidthPt =
    words.reduce((sum, { startPt, endPt }) => sum + endPt - startPt, 0) /
    words.reduce((sum, { advanceEm }) => sum + advanceEm, 0);
  const [a, b, c, d, x, y] = getLineMatrix(line);
  const matrix = [a * emWidthPt, b * emWidthPt, -c * sizePt, -d * sizePt, x, y];
  const space = encodeWord(font, ' ').operand;
  const operations = words.map(({ operand, glyphCount, advanceEm, startPt, endPt }, index) => {
    const maxEndPt = (words.at(index + 1)?.startPt ?? Infinity) - MIN_WORD_GAP_EM * emWidthPt;
    const excessEm = (Math.min(endPt, maxEndPt) - startPt) / emWidthPt - advanceEm;
    const spacingEm = clampValue(excessEm / glyphCount, ...LETTER_SPACING_RANGE_EM);
    const offsetEm = (startPt - (words[index - 1]?.startPt ?? 0)) / emWidthPt;
    const separator = index < words.length - 1 ? `${space}Tj` : '';
    return `${formatOperation('Td', offsetEm, 0)}${formatOperation('Tc', spacingEm)}${operand}Tj${separator}\n`;
  });
  return `${fontName} 1 Tf ${toNumberArray(matrix, 4).join(' ')} Tm\n${operations.join('')}`;
}

/**
 * Draws text that readers search, select and copy but do not show, with each word over its picture.
 * `content` must be in the space of `lines`, whose y is down.
 */
export async function drawInvisibleText(
  content: ContentStream,
  lines: readonly RecognisedLine[],
  fonts: FontSet,
): Promise<void> {
  // It has every letter of the recognised languages.
  const font = await fonts.findFont(' ', ['latin']);
  const fontName = content.addResource('Font', font.dict);
  content.writeText(`q BT ${formatOperation('Tr', INVISIBLE_RENDER_MODE)}`);
  for (const line of lines) content.writeText(formatLine(font, fontName, line));
  content.writeText('ET Q\n');
}
