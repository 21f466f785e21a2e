/** The text that optical character recognition has found on a scanned page. */
import * as z from 'zod/mini';
import { createRotationMatrix, transformRect, type Matrix } from '../geometry/matrix';
import { normaliseRotation } from '../geometry/pageGeometry';
import { sumValues } from '../sumValues';
import { createTextLayout, type PositionedText, type TextLayout } from './textLayout';

/** ISO 639-2 codes, as Tesseract names its models. */
export const RECOGNITION_LANGUAGES = ['eng', 'fra', 'deu', 'spa', 'ita', 'por'] as const;
export type RecognitionLanguage = (typeof RECOGNITION_LANGUAGES)[number];

/** The part of a line's `heightPt` that lies above its baseline. */
export const ASCENT_RATIO = 0.77;

const NARROW_CHARACTER = /[fijlrtI!'’(),.:;-]/;
const WIDE_CHARACTER = /[mw\p{Lu}]/u;

export const recognisedLineSchema = z
  .object({
    /** Words, with one space between each two. */
    text: z.string(),
    /** The start of the baseline, in source points. */
    x: z.number(),
    y: z.number(),
    /** The direction of the baseline, clockwise from the x axis. */
    angleDegrees: z.number(),
    heightPt: z.number().check(z.positive()),
    /** The start and the end of each word, as distances along the baseline. */
    wordEdgesPt: z.array(z.number()),
  })
  .check(z.refine(({ text, wordEdgesPt }) => wordEdgesPt.length === 2 * text.split(' ').length));

export type RecognisedLine = z.infer<typeof recognisedLineSchema>;

export interface RecognisedWord {
  readonly text: string;
  readonly startPt: number;
  readonly endPt: number;
}

export function listWords({ text, wordEdgesPt }: RecognisedLine): RecognisedWord[] {
  return text.split(' ').map((word, index) => ({
    text: word,
    startPt: wordEdgesPt[2 * index],
    endPt: wordEdgesPt[2 * index + 1],
  }));
}

/** Converts to source points from a space whose x axis is the baseline, with y down. */
export function getLineMatrix({ x, y, angleDegrees }: RecognisedLine): Matrix {
  return createRotationMatrix(angleDegrees, x, y);
}

function estimateRelativeWidth(character: string): number {
  if (NARROW_CHARACTER.test(character)) return 0.6;
  return WIDE_CHARACTER.test(character) ? 1.4 : 1;
}

/** Tesseract's boxes are reliable only for whole words, so characters share their word's width. */
function listLineGlyphs(line: RecognisedLine): PositionedText[] {
  const matrix = getLineMatrix(line);
  const rotation = normaliseRotation(-line.angleDegrees);
  const lineBox = { y: -ASCENT_RATIO * line.heightPt, height: line.heightPt };
  return listWords(line).flatMap(({ text, startPt, endPt }, wordIndex) => {
    const characters = Array.from(text);
    const relativeWidths = characters.map(estimateRelativeWidth);
    const unitWidthPt = (endPt - startPt) / sumValues(relativeWidths);
    let x = startPt;
    const glyphs = characters.map((character, index): PositionedText => {
      const box = { ...lineBox, x, width: relativeWidths[index] * unitWidthPt };
      x += box.width;
      return { text: character, rect: { ...transformRect(matrix, box), rotation } };
    });
    return wordIndex === 0 ? glyphs : [{ text: ' ', rect: null }, ...glyphs];
  });
}

/** Returns a page's text: that of the PDF, such as a scanner's footer, and then `lines`. */
export function appendRecognisedText(
  pdfText: string,
  lines: readonly Pick<RecognisedLine, 'text'>[],
): string {
  return [...(pdfText ? [pdfText] : []), ...lines.map(({ text }) => text)].join('\n');
}

/** The result's text equals that of `appendRecognisedText`. */
export function appendRecognisedLayout(
  pdfLayout: TextLayout,
  lines: readonly RecognisedLine[],
): TextLayout {
  if (lines.length === 0) return pdfLayout;
  const glyphs = lines.flatMap((line) => [{ text: '\n', rect: null }, ...listLineGlyphs(line)]);
  const { text, boxes, rotations } = createTextLayout(pdfLayout.text ? glyphs : glyphs.slice(1));
  return {
    text: pdfLayout.text + text,
    boxes: pdfLayout.boxes.concat(boxes),
    rotations: pdfLayout.rotations.concat(rotations),
    hasSkewedLines: true,
  };
}
