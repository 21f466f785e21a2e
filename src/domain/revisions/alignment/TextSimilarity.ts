import { LRUCache } from 'lru-cache';
import { GramIndex } from './GramIndex';
import { mapVersions, type VersionName, type VersionPair } from './VersionPair';
import type { WordSequence } from './WordSequence';

const SHORT_GRAM_LENGTH = 3;
const LONG_GRAM_LENGTH = 6;
/** A more frequent n-gram proposes no page, and its weight falls no further. */
const MAX_OCCURRENCE_COUNT = 24;
const MAX_CANDIDATE_COUNT = 12;
const MIN_VOTE_FRACTION = 0.2;
const CACHED_PAGE_COUNT = 64;

interface PageGrams {
  readonly weightsByHash: ReadonlyMap<number, number>;
  readonly totalWeight: number;
}

function sumSharedWeights(first: PageGrams, second: PageGrams): number {
  let sharedWeight = 0;
  first.weightsByHash.forEach((weight, hash) => {
    if (second.weightsByHash.has(hash)) sharedWeight += weight;
  });
  return sharedWeight;
}

/** Compares the bodies of old pages with those of new pages. */
export class TextSimilarity {
  readonly longGrams: VersionPair<GramIndex>;
  /** Equal for pages whose bodies have the same words. Empty for a page without any. */
  readonly bodyKeys: VersionPair<readonly string[]>;
  private readonly shortGrams: VersionPair<GramIndex>;
  private readonly pageGrams: VersionPair<LRUCache<number, PageGrams>>;

  constructor(readonly words: VersionPair<WordSequence>) {
    this.longGrams = mapVersions(words, (sequence) => new GramIndex(sequence, LONG_GRAM_LENGTH));
    this.shortGrams = mapVersions(words, (sequence) => new GramIndex(sequence, SHORT_GRAM_LENGTH));
    this.bodyKeys = mapVersions(words, ({ bodyRanges, ids }) =>
      bodyRanges.map(({ start, end }) => ids.slice(start, end).join()),
    );
    this.pageGrams = mapVersions(
      words,
      (_, version) =>
        new LRUCache<number, PageGrams>({
          max: CACHED_PAGE_COUNT,
          memoMethod: (pageIndex) => this.readPageGrams(version, pageIndex),
        }),
    );
  }

  haveEqualBodies(oldPageIndex: number, newPageIndex: number): boolean {
    return this.bodyKeys.old[oldPageIndex] === this.bodyKeys.new[newPageIndex];
  }

  /** Returns the new pages that share the most infrequent n-grams with the old page. */
  listCandidatePages(oldPageIndex: number): number[] {
    const voteCounts = new Map<number, number>();
    const { start, end } = this.words.old.bodyRanges[oldPageIndex];
    for (const grams of [this.longGrams, this.shortGrams]) {
      for (let wordIndex = start; wordIndex < end; wordIndex++) {
        const hash = grams.old.getHash(wordIndex);
        const occurrences = grams.new.listOccurrences(hash, MAX_OCCURRENCE_COUNT);
        if (occurrences.length === MAX_OCCURRENCE_COUNT) continue;
        for (const occurrence of occurrences) {
          const pageIndex = this.words.new.pageIndexes[occurrence];
          voteCounts.set(pageIndex, (voteCounts.get(pageIndex) ?? 0) + 1);
        }
      }
    }
    const votes = [...voteCounts].sort((first, second) => second[1] - first[1]);
    return votes
      .slice(0, MAX_CANDIDATE_COUNT)
      .filter(([, voteCount]) => voteCount >= MIN_VOTE_FRACTION * votes[0][1])
      .map(([pageIndex]) => pageIndex);
  }

  /** Returns a value in [0, 1]. Neither body may be empty. */
  compareBodies(oldPageIndex: number, newPageIndex: number): number {
    if (this.haveEqualBodies(oldPageIndex, newPageIndex)) return 1;
    const oldGrams = this.pageGrams.old.memo(oldPageIndex);
    const newGrams = this.pageGrams.new.memo(newPageIndex);
    return (
      (2 * sumSharedWeights(oldGrams, newGrams)) / (oldGrams.totalWeight + newGrams.totalWeight)
    );
  }

  /** Returns the part of one old page's body that another old page has. Neither may be empty. */
  getContainment(pageIndex: number, otherPageIndex: number): number {
    const keys = this.bodyKeys.old;
    if (keys[otherPageIndex].startsWith(`${keys[pageIndex]},`)) return 1;
    const grams = this.pageGrams.old.memo(pageIndex);
    return sumSharedWeights(grams, this.pageGrams.old.memo(otherPageIndex)) / grams.totalWeight;
  }

  /** Text that both versions repeat, such as a slide template, weighs little. */
  private readPageGrams(version: VersionName, pageIndex: number): PageGrams {
    const weightsByHash = new Map<number, number>();
    let totalWeight = 0;
    const { start, end } = this.words[version].bodyRanges[pageIndex];
    const lastIndex = Math.max(start, end - SHORT_GRAM_LENGTH);
    for (let wordIndex = start; wordIndex <= lastIndex; wordIndex++) {
      const hash = this.shortGrams[version].getHash(wordIndex);
      if (weightsByHash.has(hash)) continue;
      const oldCount = this.shortGrams.old.listOccurrences(hash, MAX_OCCURRENCE_COUNT).length;
      const newCount = this.shortGrams.new.listOccurrences(hash, MAX_OCCURRENCE_COUNT).length;
      const weight = 1 / (Math.min(oldCount, newCount) || Math.max(oldCount, newCount));
      weightsByHash.set(hash, weight);
      totalWeight += weight;
    }
    return { weightsByHash, totalWeight };
  }
}

/** Returns the Dice coefficient of two sets of word IDs, and 1 if both are empty. */
export function compareWordSets(first: readonly number[], second: readonly number[]): number {
  const [firstSet, secondSet] = [new Set(first), new Set(second)];
  const sharedCount = [...firstSet].filter((id) => secondSet.has(id)).length;
  return first.length + second.length === 0
    ? 1
    : (2 * sharedCount) / (firstSet.size + secondSet.size);
}
