import { diffArrays } from 'diff';
import { GramIndex } from './GramIndex';
import { IndexMap, NO_INDEX } from './IndexMap';
import { mapVersions, type VersionPair } from './VersionPair';
import { countWords, listWordIndexes, type WordRange, type WordSequence } from './WordSequence';

/** A shorter run can be a coincidence, unless it consists of whole lines or sentences. */
const MIN_RUN_LENGTH = 8;
const PAGE_GRAM_LENGTHS = [1, 3];
/** The number of words that one step of an extension compares. */
const EXTENSION_WINDOW_LENGTH = 24;

/** Equal words within one page of each version: old word `index` is new word `index + shift`. */
interface WordRun extends WordRange {
  readonly shift: number;
}

type WordPair = readonly [oldIndex: number, newIndex: number];

/** Links old words to new ones. A link is final, so callers begin with the strongest evidence. */
export class WordAligner {
  readonly links: IndexMap;

  constructor(private readonly words: VersionPair<WordSequence>) {
    this.links = new IndexMap(words.old.ids.length, words.new.ids.length);
  }

  /**
   * Returns the runs in `oldRange` that are identified by n-grams which occur once in each of
   * `grams`. A stock phrase beside a common word has a few of those too, so a run needs more,
   * unless one lies within its whole lines or sentences.
   */
  findRuns(grams: VersionPair<GramIndex>, oldRange: WordRange): WordRun[] {
    const { gramLength } = grams.old;
    const findOnlyOccurrence = (oldIndex: number): number | null => {
      const hash = grams.old.getHash(oldIndex);
      const occurrences = grams.new.listOccurrences(hash, 2);
      const isUnique = occurrences.length === 1 && grams.old.listOccurrences(hash, 2).length === 1;
      return isUnique ? occurrences[0] : null;
    };
    const hasUniqueGrams = ({ start, end }: WordRange, minCount: number): boolean => {
      let count = 0;
      for (let index = start; index + gramLength <= end && count < minCount; index++)
        if (findOnlyOccurrence(index) !== null) count++;
      return count === minCount;
    };
    const runs: WordRun[] = [];
    for (let oldIndex = oldRange.start; oldIndex < oldRange.end; oldIndex++) {
      if (this.links.newIndexes[oldIndex] !== NO_INDEX) continue;
      const newIndex = findOnlyOccurrence(oldIndex);
      if (newIndex === null) continue;
      const run = this.growRun(oldIndex, newIndex);
      const isLong = countWords(run) >= MIN_RUN_LENGTH && hasUniqueGrams(run, gramLength);
      if (isLong || hasUniqueGrams(this.getCore(run), 1)) runs.push(run);
      // An n-gram that crosses the end of this run may begin another.
      oldIndex = Math.max(oldIndex, run.end - gramLength);
    }
    return runs;
  }

  /** Like `findRuns`, for n-grams that are unique only within the two pages. */
  findPageRuns(ranges: VersionPair<WordRange>): WordRun[] {
    return PAGE_GRAM_LENGTHS.flatMap((gramLength) =>
      this.findRuns(
        mapVersions(
          ranges,
          (range, version) => new GramIndex(this.words[version], gramLength, range),
        ),
        ranges.old,
      ),
    );
  }

  linkRun({ start, end, shift }: WordRun): void {
    for (let index = start; index < end; index++) this.links.addLink(index, index + shift);
  }

  /**
   * Links the whole lines and sentences of each run, longest first. The rest of a run may be the
   * start of another list item that begins alike, so it waits for `linkRuns`.
   */
  linkRunCores(runs: readonly WordRun[]): void {
    for (const run of sortByLength(runs)) this.linkRun(this.getCore(run));
  }

  /** Links what is left of each run. Of two partial lines that claim a word, the longer gets it. */
  linkRuns(runs: readonly WordRun[]): void {
    const parts = runs.flatMap((run) => {
      const { start, end } = this.getCore(run);
      return [
        { ...run, end: start },
        { ...run, start: end },
      ];
    });
    for (const part of sortByLength(parts)) this.linkRun(part);
  }

  /** Continues the links in `oldRange` past edited words and page breaks. */
  extendLinks(oldRange: WordRange, bounds: VersionPair<WordRange>): void {
    const { newIndexes } = this.links;
    for (const step of [-1, 1]) {
      for (let oldIndex = oldRange.start; oldIndex < oldRange.end; oldIndex++) {
        if (newIndexes[oldIndex] !== NO_INDEX && newIndexes[oldIndex + step] === NO_INDEX)
          this.extendLink([oldIndex, newIndexes[oldIndex]], step, bounds, false);
      }
    }
  }

  /** Links inwards from the start and the end of two pages. */
  extendFromEdges(ranges: VersionPair<WordRange>): void {
    this.extendLink([ranges.old.start - 1, ranges.new.start - 1], 1, ranges, true);
    this.extendLink([ranges.old.end, ranges.new.end], -1, ranges, true);
  }

  /** Links the longest common subsequence, also to new words that have a link already. */
  linkSubsequence(ranges: VersionPair<WordRange>): void {
    for (const [oldIndex, newIndex] of this.diffWords(mapVersions(ranges, listWordIndexes))) {
      if (!this.links.addLink(oldIndex, newIndex)) this.links.newIndexes[oldIndex] = newIndex;
    }
  }

  private getCore(run: WordRun): WordRun {
    let { start, end } = run;
    while (start < end && !this.isBoundary(start, run.shift)) start++;
    while (end > start && !this.isBoundary(end, run.shift)) end--;
    return { ...run, start, end };
  }

  private isBoundary(oldIndex: number, shift: number): boolean {
    return this.words.old.isBoundary(oldIndex) && this.words.new.isBoundary(oldIndex + shift);
  }

  private growRun(oldIndex: number, newIndex: number): WordRun {
    const shift = newIndex - oldIndex;
    const oldSection = this.words.old.getSection(oldIndex);
    const newSection = this.words.new.getSection(newIndex);
    const minStart = Math.max(oldSection.start, newSection.start - shift);
    const maxEnd = Math.min(oldSection.end, newSection.end - shift);
    const isEqual = (index: number): boolean =>
      this.words.old.ids[index] === this.words.new.ids[index + shift];
    let [start, end] = [oldIndex, oldIndex];
    while (start > minStart && isEqual(start - 1)) start--;
    while (end < maxEnd && isEqual(end)) end++;
    if (end > start && this.words.old.isBullet(end - 1)) end--;
    return { start, end, shift };
  }

  /** Proceeds for as long as it links at least as many words as it skips. */
  private extendLink(
    anchor: WordPair,
    step: number,
    bounds: VersionPair<WordRange>,
    isPageEdge: boolean,
  ): void {
    const { words, links } = this;
    let pair: WordPair | undefined = anchor;
    while (pair) {
      let previous: WordPair = pair;
      const pairs = this.diffWords({
        old: listUnlinkedWords(links.newIndexes, pair[0], step, bounds.old),
        new: listUnlinkedWords(links.oldIndexes, pair[1], step, bounds.new),
      });
      let [gain, maxGain, acceptedCount] = [0, 0, 0];
      for (const [index, next] of pairs.entries()) {
        // Where both versions turn the page, no text flows, and the next pages need not be related.
        const isTurnedInBoth =
          words.old.pageIndexes[next[0]] !== words.old.pageIndexes[previous[0]] &&
          words.new.pageIndexes[next[1]] !== words.new.pageIndexes[previous[1]];
        if (isTurnedInBoth && !isPageEdge) break;
        gain += 2 - Math.max(step * (next[0] - previous[0]), step * (next[1] - previous[1]));
        const canEndHere = step < 0 || !words.old.isBullet(next[0]);
        if (gain >= maxGain && canEndHere) [maxGain, acceptedCount] = [gain, index + 1];
        previous = next;
      }
      const acceptedPairs = pairs.slice(0, acceptedCount);
      for (const [oldIndex, newIndex] of acceptedPairs) links.addLink(oldIndex, newIndex);
      pair = acceptedPairs.at(-1);
    }
  }

  private diffWords(indexes: VersionPair<readonly number[]>): WordPair[] {
    const ids = mapVersions(indexes, (list, version) =>
      list.map((index) => this.words[version].ids[index]),
    );
    const pairs: WordPair[] = [];
    let [oldOffset, newOffset] = [0, 0];
    for (const { added, removed, count } of diffArrays(ids.old, ids.new)) {
      for (let offset = 0; offset < count && !added && !removed; offset++)
        pairs.push([indexes.old[oldOffset + offset], indexes.new[newOffset + offset]]);
      if (!added) oldOffset += count;
      if (!removed) newOffset += count;
    }
    return pairs;
  }
}

function sortByLength(runs: readonly WordRun[]): WordRun[] {
  return [...runs].sort((first, second) => countWords(second) - countWords(first));
}

/** Lists the words from the one after `anchorIndex`, in the direction of `step`, up to a linked one. */
function listUnlinkedWords(
  linkedIndexes: Int32Array,
  anchorIndex: number,
  step: number,
  { start, end }: WordRange,
): number[] {
  const indexes: number[] = [];
  for (let index = anchorIndex + step; index >= start && index < end; index += step) {
    if (linkedIndexes[index] !== NO_INDEX || indexes.length === EXTENSION_WINDOW_LENGTH) break;
    indexes.push(index);
  }
  return indexes;
}
