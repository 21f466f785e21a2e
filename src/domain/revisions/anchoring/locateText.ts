/** Finds a range of an old page's text in the new version. */
import search from 'approx-string-match';
import type { TextRange } from '../../text/foldText';
import type { Alignment } from '../alignment/alignVersions';
import { NO_INDEX } from '../alignment/IndexMap';
import { foldWords, type WordSequence } from '../alignment/WordSequence';

const MAX_ERROR_FRACTION = 0.2;
const MIN_REMAINING_FRACTION = 0.6;
/** The number of edited words between a quote and its context, or that a mark grows to include. */
const MAX_SKIPPED_WORD_COUNT = 3;

export interface PageTextRange extends TextRange {
  readonly pageIndex: number;
}

function getWordText(words: WordSequence, wordIndex: number): string {
  return words.getText({ start: wordIndex, end: wordIndex + 1 });
}

/** Returns the new words that lie where the context of `quoteWords` expects them. */
function listContextWindow(
  { words, wordLinks }: Alignment,
  quoteWords: readonly number[],
): number[] {
  const [first, last] = [quoteWords[0], quoteWords[quoteWords.length - 1]];
  const section = words.old.getSection(first);
  const start = Math.max(section.start, first - MAX_SKIPPED_WORD_COUNT);
  const end = Math.min(section.end, last + MAX_SKIPPED_WORD_COUNT + 1);
  const newWords = new Set<number>();
  for (let oldIndex = start; oldIndex < end; oldIndex++) {
    const anchor = wordLinks.newIndexes[oldIndex];
    if (anchor === NO_INDEX) continue;
    if (oldIndex >= first && oldIndex <= last) newWords.add(anchor);
    const steps = [oldIndex < last ? 1 : 0, oldIndex > first ? -1 : 0].filter(Boolean);
    for (const step of steps) {
      for (let distance = 1; distance <= MAX_SKIPPED_WORD_COUNT + 1; distance++) {
        if (wordLinks.oldIndexes[anchor + step * distance] !== NO_INDEX) break;
        newWords.add(anchor + step * distance);
      }
    }
  }
  return [...newWords].sort((firstIndex, secondIndex) => firstIndex - secondIndex);
}

/** Finds a quote whose spelling or spacing has changed. Returns null unless one match is the best. */
function searchQuote(alignment: Alignment, quoteWords: readonly number[]): number[] | null {
  const { words } = alignment;
  const quote = quoteWords.map((index) => foldWords(getWordText(words.old, index))).join('');
  const window = listContextWindow(alignment, quoteWords);
  const foldedWords = window.map((index) => foldWords(getWordText(words.new, index)));
  const wordsByOffset = foldedWords.flatMap((word, index) => word.split('').map(() => index));
  const maxErrorCount = Math.floor(MAX_ERROR_FRACTION * quote.length);
  const matches = search(foldedWords.join(''), quote, maxErrorCount).map(({ start, end }) => ({
    start: wordsByOffset[start],
    end: wordsByOffset[end - 1] + 1,
  }));
  const match = matches.at(-1);
  if (!match || matches[0].end <= match.start) return null;
  // The match was widened to whole words, so "art" does not become "particle".
  const matchLength = foldedWords.slice(match.start, match.end).join('').length;
  return matchLength <= quote.length + maxErrorCount ? window.slice(match.start, match.end) : null;
}

/** Returns the new words of a quote, in order, or none if too little of it remains. */
function locateWords(alignment: Alignment, quoteWords: readonly number[]): number[] {
  const { words, wordLinks } = alignment;
  const remainingWords = quoteWords.filter((index) => wordLinks.newIndexes[index] !== NO_INDEX);
  const mapWords = (indexes: readonly number[]): number[] =>
    indexes.map((index) => wordLinks.newIndexes[index]);
  if (remainingWords.length === quoteWords.length) return mapWords(quoteWords);
  // A bullet whose item is gone now introduces another.
  const newWords = mapWords(
    remainingWords.filter(
      (index) => !words.old.isBullet(index) || remainingWords.includes(index + 1),
    ),
  );
  const sumLengths = (indexes: readonly number[]): number =>
    indexes.reduce((sum, index) => sum + getWordText(words.old, index).length, 0);
  const isMostlyRemaining =
    sumLengths(remainingWords) >= MIN_REMAINING_FRACTION * sumLengths(quoteWords);
  return searchQuote(alignment, quoteWords) ?? (isMostlyRemaining ? newWords : []);
}

/** Joins words into ranges, across a few inserted or replaced words. */
function joinWords({ words, wordLinks }: Alignment, newWords: readonly number[]): PageTextRange[] {
  const ranges: { start: number; end: number }[] = [];
  for (const index of newWords) {
    const range = ranges.at(-1);
    const isContinued =
      range !== undefined &&
      words.new.getSection(range.start) === words.new.getSection(index) &&
      words.new.startOffsets[index] >= words.new.endOffsets[range.end - 1] &&
      index - range.end <= MAX_SKIPPED_WORD_COUNT &&
      wordLinks.oldIndexes.subarray(range.end, index).every((oldIndex) => oldIndex === NO_INDEX);
    if (isContinued) range.end = index + 1;
    else ranges.push({ start: index, end: index + 1 });
  }
  return ranges.map((range) => ({
    ...words.new.getTextRange(range),
    pageIndex: words.new.pageIndexes[range.start],
  }));
}

/** Keeps the ends of a mark that covers only part of an unchanged word. */
function trimRanges(
  { words, wordLinks }: Alignment,
  oldRanges: readonly TextRange[],
  quoteWords: readonly number[],
  newRanges: readonly PageTextRange[],
): PageTextRange[] {
  const isUnchanged = (oldIndex: number): boolean => {
    const newIndex = wordLinks.newIndexes[oldIndex];
    return (
      newIndex !== NO_INDEX && getWordText(words.old, oldIndex) === getWordText(words.new, newIndex)
    );
  };
  const [first, last] = [quoteWords[0], quoteWords[quoteWords.length - 1]];
  const startInset = oldRanges[0].start - words.old.startOffsets[first];
  const endInset = words.old.endOffsets[last] - oldRanges[oldRanges.length - 1].end;
  return newRanges.map(({ pageIndex, start, end }, index) => ({
    pageIndex,
    start: start + (index === 0 && isUnchanged(first) ? Math.max(0, startInset) : 0),
    end: end - (index === newRanges.length - 1 && isUnchanged(last) ? Math.max(0, endInset) : 0),
  }));
}

/** Returns where the ascending `oldRanges` of an old page are now, or no range if their text is gone. */
export function locateText(
  alignment: Alignment,
  oldPageIndex: number,
  oldRanges: readonly TextRange[],
): PageTextRange[] {
  const { startOffsets, endOffsets } = alignment.words.old;
  const quoteWords = alignment.words.old
    .listPageWords(oldPageIndex)
    .filter((index) =>
      oldRanges.some(({ start, end }) => startOffsets[index] < end && endOffsets[index] > start),
    )
    .sort((first, second) => startOffsets[first] - startOffsets[second]);
  if (quoteWords.length === 0) return [];
  const newRanges = joinWords(alignment, locateWords(alignment, quoteWords));
  return trimRanges(alignment, oldRanges, quoteWords, newRanges);
}
