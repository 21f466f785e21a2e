import { inflateRect, type Rect } from '../geometry/geometry';
import type { OrientedRect } from '../geometry/pageGeometry';
import { createSnippet, findFirstMatch, type Snippet } from '../text/textSearch';
import { visitInTimeSlices } from '../timeSlices';
import { convertToPageRect, getLineText, type HandwrittenLine } from './handwrittenLine';
import { decodeFrames, splitLattice } from './lattice';
import { alignKeyword, type Alignment, type Keyword } from './spotKeyword';

/** Relative to a hit's height. */
const PADDING_RATIO = 0.12;

export interface HandwritingHit {
  readonly rect: OrientedRect;
  readonly snippet: Snippet;
}

interface LineMatch extends Alignment {
  /** The letters of the first and the last word that lie outside the match. */
  readonly prefix: string;
  readonly suffix: string;
  /** In upright points. */
  readonly left: number;
  readonly right: number;
}

function locateMatch(
  { words }: HandwrittenLine,
  framesByWord: string[][],
  alignment: Alignment,
): LineMatch {
  const { start, end } = alignment;
  const [startFrames, endFrames] = [framesByWord[start.wordIndex], framesByWord[end.wordIndex]];
  const [startRect, endRect] = [words[start.wordIndex].rect, words[end.wordIndex].rect];
  // A letter of the match can continue in the frames beside it.
  const startText = decodeFrames(startFrames.slice(0, start.frameIndex + 1));
  const prefix = startText.slice(
    0,
    startText.length - decodeFrames([startFrames[start.frameIndex]]).length,
  );
  const suffix = decodeFrames(endFrames.slice(end.frameIndex)).slice(
    decodeFrames([endFrames[end.frameIndex]]).length,
  );
  const startFraction = prefix ? Math.max(0, start.frameIndex - 0.5) / startFrames.length : 0;
  const endFraction = suffix ? Math.min(1, (end.frameIndex + 1.5) / endFrames.length) : 1;
  return {
    ...alignment,
    prefix,
    suffix,
    left: startRect.x + startFraction * startRect.width,
    right: endRect.x + endFraction * endRect.width,
  };
}

function isSameOccurrence(first: LineMatch, second: LineMatch): boolean {
  const overlap = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  return 2 * overlap >= Math.min(first.right - first.left, second.right - second.left);
}

/** Shows the query's spelling where the transcription has another. */
function createMatchSnippet(
  { words }: HandwrittenLine,
  match: LineMatch,
  { foldedQuery }: Keyword,
): Snippet {
  const getText = (startIndex: number, endIndex?: number): string =>
    getLineText({ words: words.slice(startIndex, endIndex) });
  const endIndex = match.end.wordIndex + 1;
  const transcription = getText(match.start.wordIndex, endIndex);
  const exactRange = findFirstMatch(transcription, foldedQuery);
  const text = exactRange ? transcription : match.prefix + foldedQuery + match.suffix;
  const range = exactRange ?? {
    start: match.prefix.length,
    end: match.prefix.length + foldedQuery.length,
  };
  const before = `${getText(0, match.start.wordIndex)} `;
  return createSnippet(`${before}${text} ${getText(endIndex)}`, {
    start: before.length + range.start,
    end: before.length + range.end,
  });
}

function getMatchRect(
  { words, rotation }: HandwrittenLine,
  { start, end, left, right }: LineMatch,
): OrientedRect {
  const rects = words
    .slice(start.wordIndex, end.wordIndex + 1)
    .map(({ rect }): Rect =>
      inflateRect({ ...rect, x: left, width: right - left }, PADDING_RATIO * rect.height),
    );
  return convertToPageRect(rects, rotation);
}

/** Returns the occurrences of `keyword` from left to right. */
function findLineHits(line: HandwrittenLine, keyword: Keyword): HandwritingHit[] {
  const candidates = line.lattices.flatMap((lattice) => {
    const framesByWord = splitLattice(lattice);
    return alignKeyword(framesByWord, keyword).map((alignment) =>
      locateMatch(line, framesByWord, alignment),
    );
  });
  const matches: LineMatch[] = [];
  for (const candidate of candidates.sort((first, second) => first.cost - second.cost)) {
    if (!matches.some((match) => isSameOccurrence(match, candidate))) matches.push(candidate);
  }
  return matches
    .sort((first, second) => first.left - second.left)
    .map((match) => ({
      rect: getMatchRect(line, match),
      snippet: createMatchSnippet(line, match, keyword),
    }));
}

/** Returns the hits on one page's `lines`, from the top down. */
export async function findPageHits(
  lines: readonly HandwrittenLine[],
  keyword: Keyword,
): Promise<HandwritingHit[]> {
  const hits: HandwritingHit[] = [];
  await visitInTimeSlices(
    [...lines].sort((first, second) => first.words[0].rect.y - second.words[0].rect.y),
    (line) => hits.push(...findLineHits(line, keyword)),
  );
  return hits;
}
