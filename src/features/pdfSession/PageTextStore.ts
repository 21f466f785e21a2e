import type { Document } from '../../domain/entities';
import { AbortError } from '../../domain/task';
import { foldText } from '../../domain/text/foldText';
import type { Storage } from '../../storage/Storage';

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

/** Rejects with `AbortError` if a page edit has replaced the file, whose indexes then differ. */
async function listPageIds(storage: Storage, { id, fileId }: Document): Promise<string[]> {
  const pages = await storage.pages.listPages(id);
  if ((await storage.library.getDocument(id))?.fileId !== fileId) throw new AbortError();
  return pages.map((page) => page.id);
}

export function createDiskPageTextStore(storage: Storage, document: Document): PageTextStore {
  const { pageTexts } = storage;
  let pageIds: Promise<string[]> | undefined;
  const loadPageIds = (): Promise<string[]> => (pageIds ??= listPageIds(storage, document));
  return {
    async listMissingPageIndexes() {
      const pages = await pageTexts.listUnindexedPages(document.id);
      const missingIds = new Set(pages.map(({ pageId }) => pageId));
      return (await loadPageIds()).flatMap((id, pageIndex) =>
        missingIds.has(id) ? pageIndex : [],
      );
    },
    async savePageTexts(startIndex, texts) {
      const ids = await loadPageIds();
      const pages = texts.map((text, offset) => ({ pageId: ids[startIndex + offset], text }));
      await pageTexts.savePageTexts(document.id, pages);
    },
    getPageText: async (pageIndex) =>
      (await pageTexts.getPageText((await loadPageIds())[pageIndex])) ?? '',
    countOccurrences: (substring, startIndex, endIndex) =>
      pageTexts.countOccurrences(document.id, substring, startIndex, endIndex),
    hasText: () => pageTexts.hasText(document.id),
  };
}
