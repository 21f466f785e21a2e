import { LRUCache } from 'lru-cache';
import { GramIndex } from './GramIndex';
import { mapVersions, type VersionName, type VersionPair } from './VersionPair';
import { countWords, type WordSequence } from './WordSequence';

const SHORT_GRAM_LENGTH = 3;
const LONG_GRAM_LENGTH = 6;
/** A more frequent n-gram proposes no page, and its weight falls no further. */
const MAX_OCCURRENCE_COUNT = 24;
const MAX_CANDIDATE_COUNT = 12;
const MIN_VOTE_FRACTION = 0.2;
const CACHED_PAGE_COUNT = 64;
/** A page votes with about this many of its n-grams of each length, or with all if it has fewer. */
const VOTE_COUNT = 48;
/** Two pages that are both this long are compared by the quarter of their n-grams that a hash selects. */
const MIN_SAMPLED_WORD_COUNT = 200;
const SAMPLED_HASH_MASK = 0x300;
/** A sample can miss an edit, and must not tie with an equal page. */
const MAX_UNEQUAL_SIMILARITY = 0.97;

interface PageGrams {
  readonly weightsByHash: ReadonlyMap<number, number>;
  readonly totalWeight: number;
}

type GramCaches = VersionPair<LRUCache<number, PageGrams>>;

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
  private readonly pageGrams: GramCaches;
  private readonly sampledGrams: GramCaches;

  constructor(readonly words: VersionPair<WordSequence>) {
    this.longGrams = mapVersions(words, (sequence) => new GramIndex(sequence, LONG_GRAM_LENGTH));
    this.shortGrams = mapVersions(words, (sequence) => new GramIndex(sequence, SHORT_GRAM_LENGTH));
    this.bodyKeys = mapVersions(words, ({ bodyRanges, ids }) =>
      bodyRanges.map(({ start, end }) => ids.slice(start, end).join()),
    );
    this.pageGrams = this.createGramCaches(0);
    this.sampledGrams = this.createGramCaches(SAMPLED_HASH_MASK);
  }

  haveEqualBodies(oldPageIndex: number, newPageIndex: number): boolean {
    return this.bodyKeys.old[oldPageIndex] === this.bodyKeys.new[newPageIndex];
  }

  /** Returns the new pages that share the most infrequent n-grams with the old page. */
  listCandidatePages(oldPageIndex: number): number[] {
    const voteCounts = new Map<number, number>();
    const { start, end } = this.words.old.bodyRanges[oldPageIndex];
    const stride = Math.max(1, Math.floor((end - start) / VOTE_COUNT));
    for (const grams of [this.longGrams, this.shortGrams]) {
      for (let wordIndex = start; wordIndex < end; wordIndex += stride) {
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
    const isSampled = [
      this.words.old.bodyRanges[oldPageIndex],
      this.words.new.bodyRanges[newPageIndex],
    ].every((body) => countWords(body) >= MIN_SAMPLED_WORD_COUNT);
    const caches = isSampled ? this.sampledGrams : this.pageGrams;
    const oldGrams = caches.old.memo(oldPageIndex);
    const newGrams = caches.new.memo(newPageIndex);
    const totalWeight = oldGrams.totalWeight + newGrams.totalWeight || 1;
    return (MAX_UNEQUAL_SIMILARITY * 2 * sumSharedWeights(oldGrams, newGrams)) / totalWeight;
  }

  /** Returns the part of one old page's body that another old page has. Neither may be empty. */
  getContainment(pageIndex: number, otherPageIndex: number): number {
    const keys = this.bodyKeys.old;
    if (keys[otherPageIndex].startsWith(`${keys[pageIndex]},`)) return 1;
    const grams = this.pageGrams.old.memo(pageIndex);
    return sumSharedWeights(grams, this.pageGrams.old.memo(otherPageIndex)) / grams.totalWeight;
  }

  private createGramCaches(hashMask: number): GramCaches {
    return mapVersions(
      this.words,
      (_, version) =>
        new LRUCache<number, PageGrams>({
          max: CACHED_PAGE_COUNT,
          memoMethod: (pageIndex) => this.readPageGrams(version, pageIndex, hashMask),
        }),
    );
  }

  /** Text that both versions repeat, such as a slide template, weighs little. */
  private readPageGrams(version: VersionName, pageIndex: number, hashMask: number): PageGrams {
    const weightsByHash = new Map<number, number>();
    let totalWeight = 0;
    const { start, end } = this.words[version].bodyRanges[pageIndex];
    const lastIndex = Math.max(start, end - SHORT_GRAM_LENGTH);
    for (let wordIndex = start; wordIndex <= lastIndex; wordIndex++) {
      const hash = this.shortGrams[version].getHash(wordIndex);
      if ((hash & hashMask) !== 0 || weightsByHash.has(hash)) continue;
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
