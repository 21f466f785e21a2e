import {
  getLineMatrix,
  listWords,
  type RecognisedLine,
} from '../../../../domain/text/recognisedText';
import type { ContentStream } from '../content/ContentStream';
import { formatOperation, roundNumber } from '../content/operators';
import type { FontSet } from './FontSet';
import type { SubsetFont } from './SubsetFont';

const INVISIBLE_RENDER_MODE = 3;
/** Readers take a smaller gap for part of a word. */
const MIN_WORD_GAP_EM = 0.2;

/** Returns the operations that show `text` with a total advance of `widthEm`. */
function formatStretchedText(font: SubsetFont, text: string, widthEm: number): string {
  let [operand, advanceEm] = ['', 0];
  for (const character of text) {
    const glyph = font.face.glyphForCodePoint(character.codePointAt(0) ?? 0);
    if (!font.canEncodeGlyph(glyph, character)) continue;
    operand += font.encodeGlyph(glyph, character).slice(1, -1);
    advanceEm += glyph.advanceWidth / font.face.unitsPerEm;
  }
  const scalePercent = advanceEm > 0 ? (100 * widthEm) / advanceEm : 100;
  return `${roundNumber(scalePercent, 1)} Tz<${operand}>Tj\n`;
}

function formatLine(font: SubsetFont, fontName: string, line: RecognisedLine): string {
  const { ascent, descent, unitsPerEm } = font.face;
  const sizePt = (line.heightPt * unitsPerEm) / (ascent - descent);
  const [a, b, c, d, x, y] = getLineMatrix(line);
  const matrix = [a, b, -c, -d, x, y].map((value) => roundNumber(value, 5)).join(' ');
  let operations = `${fontName} ${formatOperation('Tf', sizePt)}${matrix} Tm\n`;
  const words = listWords(line);
  words.forEach(({ text, startPt, endPt }, index) => {
    const nextStartPt = words.at(index + 1)?.startPt ?? Infinity;
    const gapPt = Math.max(nextStartPt - endPt, MIN_WORD_GAP_EM * sizePt);
    const widthPt = Math.max(Math.min(endPt, nextStartPt - gapPt) - startPt, (endPt - startPt) / 2);
    operations += formatOperation('Td', startPt - (words[index - 1]?.startPt ?? 0), 0);
    operations += formatStretchedText(font, text, widthPt / sizePt);
    if (index < words.length - 1) operations += formatStretchedText(font, ' ', MIN_WORD_GAP_EM);
  });
  return operations;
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
