import type { PageBreakMatch } from '../../domain/text/pageBreaks';
import { getRangeRects } from '../../domain/text/textGeometry';
import type { PageTextSource } from '../../search/PageTextSource';
import type { HitSource, SourceSearch } from './HitSource';

function createSearch(textSource: PageTextSource, foldedQuery: string): SourceSearch {
  const matchesByPageIndex = new Map<number, PageBreakMatch>();
  /** Paper pages can lie between the two pages of a match. */
  const matchesByNextPageIndex = new Map<number, PageBreakMatch>();
  return {
    async searchPages(signal, onProgress) {
      // The search of the pages' own text extracts them, and reports its progress.
      onProgress({ pages: [], fraction: 1 });
      await textSource.indexMissingPages(signal);
      const matches = await textSource.findPageBreakMatches(foldedQuery);
      for (const match of matches) {
        matchesByPageIndex.set(match.pageIndex, match);
        matchesByNextPageIndex.set(match.nextPageIndex, match);
      }
      onProgress({
        pages: matches.map(({ pageIndex }) => ({ pageIndex, hitCount: 1 })),
        fraction: 1,
      });
      return { hasText: false, failedPageCount: 0 };
    },
    loadSnippet: async (pageIndex) => matchesByPageIndex.get(pageIndex)!.snippet,
    async loadHitRects(pageIndex) {
      const layout = await textSource.loadLayout(pageIndex);
      const { start, end } = matchesByPageIndex.get(pageIndex)!.tailRange;
      const { length } = layout.text;
      return [getRangeRects(layout, { start: length + start, end: length + end })];
    },
    getEndPageIndex: (pageIndex) => matchesByPageIndex.get(pageIndex)!.nextPageIndex,
    async loadContinuedRects(pageIndex) {
      const match = matchesByNextPageIndex.get(pageIndex);
      if (!match) return [];
      return getRangeRects(await textSource.loadLayout(pageIndex), match.headRange);
    },
  };
}

/**
 * Finds the matches that continue onto the next page. Each is the last hit of its first page. The
 * source of the pages' own text reports their coverage and their changes.
 */
export function createPageBreakHitSource(textSource: PageTextSource): HitSource {
  return { createSearch: (foldedQuery) => createSearch(textSource, foldedQuery), subscribe: null };
}
