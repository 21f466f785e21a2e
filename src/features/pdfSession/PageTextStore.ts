import { foldText } from '../../domain/text/foldText';

export interface PageHitCount {
  readonly pageIndex: number;
  readonly hitCount: number;
}

/** The extracted text of one PDF's pages. */
export interface PageTextStore {
  /** Ascending. */
  listMissingPageIndexes(): Promise<number[]>;
  savePageTexts(startIndex: number, texts: readonly string[]): Promise<void>;
  /** Returns "" for a missing page. */
  getPageText(pageIndex: number): Promise<string>;
  /** Counts in the folded text of pages `[startIndex, endIndex)`, and omits pages with none. */
  countOccurrences(
    substring: string,
    startIndex: number,
    endIndex: number,
  ): Promise<PageHitCount[]>;
  hasText(): Promise<boolean>;
}

/** For an encrypted PDF, whose text must never reach the disk. */
export function createMemoryPageTextStore(pageCount: number): PageTextStore {
  const texts = new Array<string | null>(pageCount).fill(null);
  const foldedTexts = new Array<string>(pageCount).fill('');
  return {
    listMissingPageIndexes: async () =>
      texts.flatMap((text, pageIndex) => (text === null ? pageIndex : [])),
    savePageTexts: async (startIndex, newTexts) =>
      newTexts.forEach((text, offset) => {
        texts[startIndex + offset] = text;
        foldedTexts[startIndex + offset] = foldText(text);
      }),
    getPageText: async (pageIndex) => texts[pageIndex] ?? '',
    countOccurrences: async (substring, startIndex, endIndex) =>
      foldedTexts
        .slice(startIndex, endIndex)
        .map((text, offset) => ({
          pageIndex: startIndex + offset,
          hitCount: text.split(substring).length - 1,
        }))
        .filter(({ hitCount }) => hitCount > 0),
    hasText: async () => foldedTexts.some((text) => text.trim() !== ''),
  };
}
