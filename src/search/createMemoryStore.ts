import { applyEnteredValues, type EnteredValue } from '../domain/forms/enteredValues';
import { foldText } from '../domain/text/foldText';
import { PAGE_EDGE_LENGTH } from '../domain/text/pageBreaks';
import { getSearchableText, type PageText } from '../domain/text/pageText';
import { appendRecognisedText, type RecognisedLine } from '../domain/text/recognisedText';
import { findMatches, listQueryHyphenations, removeHyphens } from '../domain/text/textSearch';
import { visitInTimeSlices } from '../domain/timeSlices';
import type { PageHitCount } from '../storage/api/search';
import type { PageTextStore } from './PageTextStore';

export type EnteredValuesByPageIndex = ReadonlyMap<number, readonly EnteredValue[]>;

interface MemoryPage extends PageText {
  readonly foldedText: string;
}

function countPageMatches(
  page: MemoryPage,
  foldedQuery: string,
  enteredValues: readonly EnteredValue[] = [],
): number {
  const mayBeHyphenated =
    listQueryHyphenations(foldedQuery).length > 0 &&
    removeHyphens(page.foldedText).includes(removeHyphens(foldedQuery));
  return mayBeHyphenated || enteredValues.length > 0
    ? findMatches(getSearchableText(applyEnteredValues(page, enteredValues)), foldedQuery).length
    : page.foldedText.split(foldedQuery).length - 1;
}

/** For text that must not, or cannot, be written to disk. */
export function createMemoryStore(
  pageCount: number,
  loadEnteredValues = async (): Promise<EnteredValuesByPageIndex> => new Map(),
): PageTextStore {
  let pages = new Array<MemoryPage | null>(pageCount).fill(null);
  const linesByPageIndex = new Map<number, readonly RecognisedLine[]>();
  const savePage = (pageIndex: number, page: PageText): void => {
    const text = appendRecognisedText(page.text, linesByPageIndex.get(pageIndex) ?? []);
    const foldedText = foldText(getSearchableText({ ...page, text }));
    pages[pageIndex] = { ...page, text, foldedText };
  };
  return {
    listMissingPageIndexes: async () => pages.flatMap((page, pageIndex) => (page ? [] : pageIndex)),
    savePageTexts: async (startIndex, pageTexts) =>
      pageTexts.forEach((page, offset) => savePage(startIndex + offset, page)),
    async getPageText(pageIndex) {
      const page = pages[pageIndex];
      return page && applyEnteredValues(page, (await loadEnteredValues()).get(pageIndex) ?? []);
    },
    async countMatches(foldedQuery, startIndex, endIndex) {
      const range = pages.slice(startIndex, endIndex);
      const enteredValues = range.some((page) => page?.blocks.length)
        ? await loadEnteredValues()
        : null;
      const hitPages: PageHitCount[] = [];
      await visitInTimeSlices(range.entries(), ([offset, page]) => {
        const pageIndex = startIndex + offset;
        const hitCount = page && countPageMatches(page, foldedQuery, enteredValues?.get(pageIndex));
        if (hitCount) hitPages.push({ pageIndex, hitCount });
      });
      return hitPages;
    },
    listPageTails: async (foldedTail, foldedHead) =>
      pages.flatMap((page, pageIndex) =>
        page &&
        (page.foldedText.slice(-PAGE_EDGE_LENGTH).includes(foldedTail) ||
          pages[pageIndex + 1]?.foldedText.slice(0, PAGE_EDGE_LENGTH).includes(foldedHead))
          ? { pageIndex, tail: page.text.slice(-PAGE_EDGE_LENGTH) }
          : [],
      ),
    listPageEdges: async (pageIndexes) =>
      pageIndexes.flatMap((pageIndex) => {
        const text = pages[pageIndex]?.text;
        return text === undefined
          ? []
          : {
              pageIndex,
              head: text.slice(0, PAGE_EDGE_LENGTH),
              tail: text.slice(-PAGE_EDGE_LENGTH),
            };
      }),
    countFailedPages: async () => pages.filter((page) => page?.source === null).length,
    async deleteFailedPages() {
      pages = pages.map((page) => (page?.source ? page : null));
    },
    hasText: async () => pages.some((page) => page?.foldedText.trim()),
    listUnrecognisedPageIndexes: async () =>
      pages.flatMap((page, index) => (page?.isScan && !linesByPageIndex.has(index) ? index : [])),
    async saveRecognisedLines(pageIndex, lines) {
      const page = pages[pageIndex];
      if (!page || linesByPageIndex.has(pageIndex)) return;
      linesByPageIndex.set(pageIndex, lines);
      savePage(pageIndex, page);
    },
    getRecognisedLines: async (pageIndex) => linesByPageIndex.get(pageIndex) ?? [],
    listRecognisedPages: async () => linesByPageIndex,
  };
}
