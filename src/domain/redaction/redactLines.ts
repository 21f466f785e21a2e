import type { Rect } from '../geometry/geometry';
import {
  ASCENT_RATIO,
  getLineMatrix,
  listWords,
  type RecognisedLine,
  type RecognisedWord,
} from '../text/recognisedText';
import { coversGlyph } from './coverage';

/** The positions of characters within a word are estimates, so one covered character removes it. */
function isWordCovered(
  line: RecognisedLine,
  { text, startPt, endPt }: RecognisedWord,
  areas: readonly Rect[],
): boolean {
  const width = (endPt - startPt) / text.length;
  const height = ASCENT_RATIO * line.heightPt;
  const matrix = getLineMatrix(line);
  return Array.from({ length: text.length }, (_, index) => startPt + index * width).some((x) =>
    coversGlyph(areas, { x, y: -height, width, height }, matrix),
  );
}

/** Removes the recognised words that `areas`, in source points, cover. */
export function redactLines(
  lines: readonly RecognisedLine[],
  areas: readonly Rect[],
): RecognisedLine[] {
  return lines.flatMap((line) => {
    const words = listWords(line).filter((word) => !isWordCovered(line, word, areas));
    if (words.length === 0) return [];
    const wordEdgesPt = words.flatMap(({ startPt, endPt }) => [startPt, endPt]);
    return { ...line, text: words.map(({ text }) => text).join(' '), wordEdgesPt };
  });
}
