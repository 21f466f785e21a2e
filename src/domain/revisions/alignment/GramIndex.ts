import type { WordRange, WordSequence } from './WordSequence';

/** Hashes the `gramLength` words from `wordIndex` on, or as many as its page has. */
function hashGram(words: WordSequence, wordIndex: number, gramLength: number): number {
  const end = Math.min(wordIndex + gramLength, words.getSection(wordIndex).end);
  let hash = 0;
  for (let index = wordIndex; index < end; index++) {
    hash = Math.imul(hash ^ words.ids[index], 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return hash;
}

/** Finds the occurrences of word n-grams. A `Map` would take ten times the memory for a long book. */
export class GramIndex {
  private readonly hashes: Int32Array;
  /** Each bucket is a linked list of offsets into the range, ascending and ended by -1. */
  private readonly firstOffsets: Int32Array;
  private readonly nextOffsets: Int32Array;

  constructor(
    words: WordSequence,
    readonly gramLength: number,
    private readonly range: WordRange = { start: 0, end: words.bodyWordCount },
  ) {
    const wordCount = range.end - range.start;
    this.hashes = new Int32Array(wordCount);
    this.nextOffsets = new Int32Array(wordCount);
    this.firstOffsets = new Int32Array(2 ** Math.ceil(Math.log2(wordCount + 1))).fill(-1);
    for (let offset = wordCount - 1; offset >= 0; offset--) {
      this.hashes[offset] = hashGram(words, range.start + offset, gramLength);
      const bucket = this.getBucket(this.hashes[offset]);
      this.nextOffsets[offset] = this.firstOffsets[bucket];
      this.firstOffsets[bucket] = offset;
    }
  }

  getHash(wordIndex: number): number {
    return this.hashes[wordIndex - this.range.start];
  }

  /** Returns the word indexes of the first `maxCount` occurrences. */
  listOccurrences(hash: number, maxCount: number): number[] {
    const wordIndexes: number[] = [];
    let offset = this.firstOffsets[this.getBucket(hash)];
    for (; offset >= 0 && wordIndexes.length < maxCount; offset = this.nextOffsets[offset]) {
      if (this.hashes[offset] === hash) wordIndexes.push(this.range.start + offset);
    }
    return wordIndexes;
  }

  private getBucket(hash: number): number {
    return hash & (this.firstOffsets.length - 1);
  }
}
