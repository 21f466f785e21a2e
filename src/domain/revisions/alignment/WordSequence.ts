import { foldText, type TextRange } from '../../text/foldText';

/** Thai, Lao, Burmese, Khmer, kana and ideographs, of which each character counts as a word. */
const UNSPACED = '\\u0e01-\\u0edf\\u1000-\\u109f\\u1780-\\u17ff\\u3041-\\u9fff';
const LETTERS = `(?:[a-zA-Z0-9]|(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}])+`;
const WORD = new RegExp(`${LETTERS}(?:(?:[-\\u00ad\\u2010]\\n?|['’])${LETTERS})*|\\S`, 'gu');
const SYMBOL = /[^\p{L}\p{N}]/u;
const SENTENCE_END = /[.!?。！？]/;

/** A half-open range of indexes into a `WordSequence`. */
export interface WordRange {
  readonly start: number;
  readonly end: number;
}

/** Normalises text for comparison. Removes hyphens, since they depend on line breaks. */
export function foldWords(text: string): string {
  return foldText(text).replace(/-(?!$)| /g, '');
}

/** Gives equal IDs to words that fold to the same text. Both versions share one. */
export class Vocabulary {
  private readonly idsByWord = new Map<string, number>();
  private readonly idsByFoldedWord = new Map<string, number>();

  getWordId(word: string): number {
    let id = this.idsByWord.get(word);
    if (id === undefined) {
      const foldedWord = foldWords(word);
      id = this.idsByFoldedWord.get(foldedWord) ?? this.idsByFoldedWord.size + 1;
      this.idsByFoldedWord.set(foldedWord, id);
      this.idsByWord.set(word, id);
    }
    return id;
  }
}

/**
 * The words of one version. The body of every page comes first, so that a sentence continues across
 * a page break. The running headers and footers of every page follow.
 */
export class WordSequence {
  readonly ids: number[] = [];
  /** Offsets into the text of the word's page. */
  readonly startOffsets: number[] = [];
  readonly endOffsets: number[] = [];
  readonly pageIndexes: number[] = [];
  readonly bodyRanges: readonly WordRange[];
  readonly runningRanges: readonly WordRange[];
  readonly bodyWordCount: number;

  constructor(
    readonly texts: readonly string[],
    bodyTextRanges: readonly TextRange[],
    private readonly vocabulary: Vocabulary,
  ) {
    this.bodyRanges = bodyTextRanges.map((range, pageIndex) => this.addWords(pageIndex, [range]));
    this.bodyWordCount = this.ids.length;
    this.runningRanges = bodyTextRanges.map(({ start, end }, pageIndex) =>
      this.addWords(pageIndex, [
        { start: 0, end: start },
        { start: end, end: texts[pageIndex].length },
      ]),
    );
  }

  get pageCount(): number {
    return this.texts.length;
  }

  /** Returns the body or the running lines of the word's page, whichever contains it. */
  getSection(wordIndex: number): WordRange {
    const ranges = wordIndex < this.bodyWordCount ? this.bodyRanges : this.runningRanges;
    return ranges[this.pageIndexes[wordIndex]];
  }

  /** Lists the body's words, then those of the running lines. */
  listPageWords(pageIndex: number): number[] {
    return [this.bodyRanges[pageIndex], this.runningRanges[pageIndex]].flatMap(listWordIndexes);
  }

  /** `range` must be non-empty and within one section. */
  getTextRange({ start, end }: WordRange): TextRange {
    return { start: this.startOffsets[start], end: this.endOffsets[end - 1] };
  }

  /** `range` must be non-empty and within one section. */
  getText(range: WordRange): string {
    const { start, end } = this.getTextRange(range);
    return this.texts[this.pageIndexes[range.start]].slice(start, end);
  }

  /** Whether a page, line or sentence ends before the word. `wordIndex` may be the word count. */
  isBoundary(wordIndex: number): boolean {
    const pageIndex = this.pageIndexes[wordIndex];
    if (pageIndex !== this.pageIndexes[wordIndex - 1] || wordIndex === this.bodyWordCount)
      return true;
    const text = this.texts[pageIndex];
    const previousEnd = this.endOffsets[wordIndex - 1];
    return (
      SENTENCE_END.test(text[previousEnd - 1]) ||
      text.slice(previousEnd, this.startOffsets[wordIndex]).includes('\n')
    );
  }

  /** Whether the word is a symbol that begins a line, and so belongs to the words after it. */
  isBullet(wordIndex: number): boolean {
    const text = this.texts[this.pageIndexes[wordIndex]];
    const offset = this.startOffsets[wordIndex];
    return text[offset - 1] === '\n' && text[offset + 1] === ' ' && SYMBOL.test(text[offset]);
  }

  private addWords(pageIndex: number, textRanges: readonly TextRange[]): WordRange {
    const startIndex = this.ids.length;
    for (const { start, end } of textRanges) {
      for (const match of this.texts[pageIndex].slice(start, end).matchAll(WORD)) {
        this.ids.push(this.vocabulary.getWordId(match[0]));
        this.startOffsets.push(start + match.index);
        this.endOffsets.push(start + match.index + match[0].length);
        this.pageIndexes.push(pageIndex);
      }
    }
    return { start: startIndex, end: this.ids.length };
  }
}

export function countWords({ start, end }: WordRange): number {
  return end - start;
}

export function listWordIndexes(range: WordRange): number[] {
  return Array.from({ length: countWords(range) }, (_, offset) => range.start + offset);
}
