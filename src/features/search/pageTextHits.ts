import type { DocumentModel } from '../../documents/DocumentModel';
import { filterItems } from '../../domain/items/itemOperations';
import { PageCache } from '../../domain/PageCache';
import { findMatchRects, getSearchableText } from '../../domain/text/pageText';
import { createSnippet, findMatches } from '../../domain/text/textSearch';
import type { PageTextSource } from '../../search/PageTextSource';
import type { HitSource, SourceSearch } from './HitSource';

const CACHED_PAGE_COUNT = 64;

function createSearch(textSource: PageTextSource, foldedQuery: string): SourceSearch {
  const pageMatches = new PageCache(CACHED_PAGE_COUNT, async (pageIndex) => {
    const page = await textSource.loadPageText(pageIndex);
    const text = getSearchableText(page);
    return { text, blocks: page.blocks, ranges: findMatches(text, foldedQuery) };
  });
  return {
    async searchPages(signal, onProgress) {
      await textSource.searchPages(foldedQuery, signal, onProgress);
      return textSource.getCoverage();
    },
    async loadSnippet(pageIndex, indexInPage) {
      const { text, ranges } = await pageMatches.loadValue(pageIndex);
      return createSnippet(text, ranges[indexInPage]);
    },
    async loadHitRects(pageIndex) {
      const [layout, { blocks }] = await Promise.all([
        textSource.loadLayout(pageIndex),
        pageMatches.loadValue(pageIndex),
      ]);
      return findMatchRects(layout, blocks, foldedQuery);
    },
  };
}

/** Finds the text of a PDF's pages. */
export function createPageTextHitSource(
  textSource: PageTextSource,
  model: DocumentModel,
): HitSource {
  return {
    createSearch: (foldedQuery) => createSearch(textSource, foldedQuery),
    subscribe(listener) {
      const unsubscribers = [
        textSource.subscribe(listener),
        // The search reads the edits of the file's free text from storage.
        model.subscribe(({ added, removed }) => {
          const edits = filterItems([...added, ...removed], 'embeddedEdit');
          if (edits.some(({ markType }) => markType === 'freeText'))
            void Promise.allSettled([model.saveQueue.flush()]).then(listener);
        }),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
