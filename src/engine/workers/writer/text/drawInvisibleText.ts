import { clampValue } from '../../../../domain/geometry/geometry';
import { transformPoint } from '../../../../domain/geometry/matrix';
import { normaliseRotation } from '../../../../domain/geometry/pageGeometry';
import {
  getLineMatrix,
  listWords,
  type RecognisedLine,
} from '../../../../domain/text/recognisedText';
import type { FontScript } from '../../../rpc/fonts';
import type { ContentStream } from '../content/ContentStream';
import { formatOperation } from '../content/operators';
import type { FontSet } from './FontSet';
import type { SubsetFont } from './SubsetFont';

const INVISIBLE_RENDER_MODE = 3;
/** Readers take a smaller gap for part of a word. */
const MIN_WORD_GAP_EM = 0.2;
/** Readers take wider letter spacing for spaces, and narrower for overprinted letters. */
const LETTER_SPACING_RANGE_EM = [-0.15, 0.08] as const;
/** Limits the font size of a line with wide letters, relative to the line's height. */
const MAX_HEIGHT_RATIO = 1.3;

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
 * Each word of a skewed line is level, because Poppler splits a word whose baseline slopes. The y
 * axis keeps the skew, and both axes have one scale, because pdf.js derives line breaks from them.
 * So the font size fits the line's width, and letter spacing fits each word to its bounds in the scan.
 */
function formatLine(font: SubsetFont, line: RecognisedLine): string {
  const { ascent, descent, unitsPerEm } = font.face;
  const maxSizePt = (MAX_HEIGHT_RATIO * line.heightPt * unitsPerEm) / (ascent - descent);
  const words = listWords(line)
    .map((word) => ({ ...word, ...encodeWord(font, word.text) }))
    .filter(({ advanceEm, startPt, endPt }) => advanceEm > 0 && endPt > startPt);
  if (words.length === 0) return '';
  const fittingSizePt =
    words.reduce((sum, { startPt, endPt }) => sum + endPt - startPt, 0) /
    words.reduce((sum, { advanceEm }) => sum + advanceEm, 0);
  const sizePt = Math.min(fittingSizePt, maxSizePt);
  const lineMatrix = getLineMatrix(line);
  const [cosine, sine] = getLineMatrix({
    ...line,
    angleDegrees: normaliseRotation(line.angleDegrees),
  });
  const [, , downX, downY] = lineMatrix;
  const axes = [cosine, sine, -downX, -downY].map((value) => value * sizePt);
  const space = encodeWord(font, ' ').operand;
  const operations = words.map(({ operand, glyphCount, advanceEm, startPt, endPt }, index) => {
    const maxEndPt = (words.at(index + 1)?.startPt ?? Infinity) - MIN_WORD_GAP_EM * sizePt;
    const excessEm = (Math.min(endPt, maxEndPt) - startPt) / sizePt - advanceEm;
    const spacingEm = clampValue(excessEm / glyphCount, ...LETTER_SPACING_RANGE_EM);
    const halfWidthPt = (endPt - startPt) / 2;
    const centre = transformPoint(lineMatrix, { x: startPt + halfWidthPt, y: 0 });
    const origin = [centre.x - cosine * halfWidthPt, centre.y - sine * halfWidthPt];
    const separator = index < words.length - 1 ? `${space}Tj` : '';
    return `${formatOperation('Tm', ...axes, ...origin)}${formatOperation('Tc', spacingEm)}${operand}Tj${separator}\n`;
  });
  return operations.join('');
}

/**
 * Draws text that readers search, select and copy but do not show, with each word over its bounds in the scan.
 * `content` must be in the space of `lines`, whose y is down.
 */
export async function drawInvisibleText(
  content: ContentStream,
  lines: readonly RecognisedLine[],
  fonts: FontSet,
  /** The Latin font has every letter of the recognised languages. */
  fallbackOrder: readonly FontScript[] = ['latin'],
): Promise<void> {
  const font = await fonts.findFont(lines.at(0)?.text.match(/\p{L}/u)?.[0] ?? ' ', fallbackOrder);
  const fontName = content.addResource('Font', font.dict);
  content.writeText(`q BT ${fontName} 1 Tf ${formatOperation('Tr', INVISIBLE_RENDER_MODE)}`);
  for (const line of lines) content.writeText(formatLine(font, line));
  content.writeText('ET Q\n');
}
