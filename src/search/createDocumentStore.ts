import { memoiseLoad } from '../domain/memoiseLoad';
import type { Document } from '../domain/entities';
import { AbortError } from '../domain/task';
import { ENTERED_VALUE_KINDS, type EnteredValue } from '../domain/forms/enteredValues';
import type { Storage } from '../storage/api/Storage';
import { getStorageErrorCode } from '../storage/StorageError';
import { createMemoryStore, type EnteredValuesByPageIndex } from './createMemoryStore';
import type { PageTextStore } from './PageTextStore';

export type TextStorage = Pick<
  Storage,
  'library' | 'pages' | 'items' | 'pageTexts' | 'recognition'
>;

/** By index in the file. Rejects with `AbortError` if a page edit has replaced that file. */
async function listPageIds(storage: TextStorage, { id, fileId }: Document): Promise<string[]> {
  const pages = await storage.pages.listPages(id);
  if ((await storage.library.getDocument(id))?.fileId !== fileId) throw new AbortError();
  return pages.filter((page) => page.paperStyle === null).map((page) => page.id);
}

async function loadEnteredValues(
  storage: TextStorage,
  document: Document,
): Promise<EnteredValuesByPageIndex> {
  const items = await storage.items.listDocumentItems(document.id, ENTERED_VALUE_KINDS);
  const pageIds = items.length > 0 ? await listPageIds(storage, document) : [];
  const valuesByPageId = new Map(pageIds.map((pageId) => [pageId, [] as EnteredValue[]]));
  for (const item of items) valuesByPageId.get(item.pageId)?.push(item);
  return new Map([...valuesByPageId.values()].entries());
}

export function createDiskStore(storage: TextStorage, document: Document): PageTextStore {
  const { pageTexts: cache, recognition } = storage;
  const loadPageIds = memoiseLoad(() => listPageIds(storage, document));
  return {
    ...cache.getEdgeReader(document.id),
    async listMissingPageIndexes() {
      const missingIds = new Set(await cache.listUnindexedPageIds(document.id));
      return (await loadPageIds()).flatMap((id, pageIndex) =>
        missingIds.has(id) ? pageIndex : [],
      );
    },
    async savePageTexts(startIndex, pageTexts) {
      const ids = await loadPageIds();
      const pages = pageTexts.map((page, offset) => ({
        ...page,
        pageId: ids[startIndex + offset],
      }));
      await cache.savePageTexts(document.id, pages);
    },
    getPageText: async (pageIndex) => cache.getPageText((await loadPageIds())[pageIndex]),
    countMatches: (foldedQuery, startIndex, endIndex) =>
      cache.countOccurrences(document.id, foldedQuery, startIndex, endIndex),
    countFailedPages: () => cache.countFailedPages(document.id),
    deleteFailedPages: () => cache.deleteFailedPages(document.id),
    hasText: () => cache.hasText(document.id),
    listUnrecognisedPageIndexes: () => recognition.listUnrecognisedPageIndexes(document.id),
    saveRecognisedLines: async (pageIndex, lines) =>
      recognition.saveLines(document, (await loadPageIds())[pageIndex], lines),
    getRecognisedLines: async (pageIndex) =>
      (await recognition.getLines((await loadPageIds())[pageIndex])) ?? [],
    listRecognisedPages: async () => new Map(await recognition.listDocumentLines(document.id)),
  };
}

/** Stores in `memory` the extracted pages whose write to `disk` fails with DISK_FULL. */
function createOverflowStore(disk: PageTextStore, memory: PageTextStore): PageTextStore {
  return {
    ...disk,
    savePageTexts: (startIndex, pageTexts) =>
      disk.savePageTexts(startIndex, pageTexts).catch((error: unknown) => {
        if (getStorageErrorCode(error) !== 'DISK_FULL') throw error;
        return memory.savePageTexts(startIndex, pageTexts);
      }),
    getPageText: async (pageIndex) =>
      (await memory.getPageText(pageIndex)) ?? disk.getPageText(pageIndex),
    async countMatches(...args) {
      const pages = [
        ...(await disk.countMatches(...args)),
        ...(await memory.countMatches(...args)),
      ];
      const distinctPages = new Map(pages.map((page) => [page.pageIndex, page])).values();
      return [...distinctPages].sort((first, second) => first.pageIndex - second.pageIndex);
    },
    countFailedPages: async () =>
      (await disk.countFailedPages()) + (await memory.countFailedPages()),
    deleteFailedPages: () => memory.deleteFailedPages().then(() => disk.deleteFailedPages()),
    hasText: async () => (await disk.hasText()) || memory.hasText(),
  };
}

/** The store of an open PDF. The text of an encrypted one is never written to disk. */
export function createDocumentStore(
  storage: TextStorage,
  document: Document,
  pageCount: number,
): PageTextStore {
  const memory = createMemoryStore(pageCount, () => loadEnteredValues(storage, document));
  return document.encrypted
    ? memory
    : createOverflowStore(createDiskStore(storage, document), memory);
}
