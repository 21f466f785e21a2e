import { getRectCorners } from '../../../domain/geometry/geometry';
import { transformPoint, type Matrix } from '../../../domain/geometry/matrix';
import type { RecognisedLine } from '../../../domain/text/recognisedText';
import type { TesseractLine, TesseractWord } from './Tesseract';

/** Pictures, handwriting and other scripts give lines of nonsense, with less confidence than this. */
const MIN_LINE_CONFIDENCE = 35;
/** For a line without a real word: a page number, or noise. */
const MIN_FRAGMENT_CONFIDENCE = 75;
/** A font's ascent and descent exceed those of its letters by about this much. */
const LINE_HEIGHT_RATIO = 1.12;
const MIN_SIZE_PT = 0.1;

/** Tenths of a point keep the stored JSON short. */
function roundLength(lengthPt: number): number {
  return Math.round(lengthPt * 10) / 10;
}

function isLegible(words: readonly TesseractWord[]): boolean {
  const text = words.map((word) => word.text).join('');
  const confidence =
    words.reduce((sum, word) => sum + word.text.length * word.confidence, 0) / text.length;
  return words.some((word) => /[\p{L}\p{N}]{3}/u.test(word.text))
    ? confidence >= MIN_LINE_CONFIDENCE
    : confidence >= MIN_FRAGMENT_CONFIDENCE && /[\p{L}\p{N}]/u.test(text);
}

function convertLine({ words, baseline, height }: TesseractLine, matrix: Matrix): RecognisedLine {
  const start = transformPoint(matrix, { x: baseline.x0, y: baseline.y0 });
  const end = transformPoint(matrix, { x: baseline.x1, y: baseline.y1 });
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const wordEdgesPt = words.flatMap(({ box }) => {
    const distancesPt = getRectCorners(box)
      .map((corner) => transformPoint(matrix, corner))
      .map(({ x, y }) => (x - start.x) * Math.cos(angle) + (y - start.y) * Math.sin(angle));
    return [Math.min(...distancesPt), Math.max(...distancesPt)];
  });
  // Tesseract sometimes extends a word's box over the next word.
  for (let index = 1; index < wordEdgesPt.length; index += 2) {
    const endPt = Math.min(wordEdgesPt[index], wordEdgesPt.at(index + 1) ?? Infinity);
    wordEdgesPt[index] = Math.max(endPt, wordEdgesPt[index - 1] + 2 * MIN_SIZE_PT);
  }
  const heightPt = height * LINE_HEIGHT_RATIO * Math.hypot(matrix[2], matrix[3]);
  return {
    text: words.map(({ text }) => text).join(' '),
    x: roundLength(start.x),
    y: roundLength(start.y),
    angleDegrees: Math.round((angle * 18_000) / Math.PI) / 100,
    heightPt: roundLength(Math.max(heightPt, MIN_SIZE_PT)),
    wordEdgesPt: wordEdgesPt.map(roundLength),
  };
}

/** Omits illegible lines. `matrix` converts Tesseract's pixels to source points. */
export function convertLines(lines: readonly TesseractLine[], matrix: Matrix): RecognisedLine[] {
  return lines.filter(({ words }) => isLegible(words)).map((line) => convertLine(line, matrix));
}
