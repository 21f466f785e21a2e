import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { OrientedRect } from '../../domain/geometry/pageGeometry';
import type { TextRange } from '../../domain/text/foldText';
import { findMatchRects, getSearchableText, type TextBlock } from '../../domain/text/pageText';
import { createSnippet, findMatches, type Snippet } from '../../domain/text/textSearch';
import type { PageTextSource, SearchProgress } from '../../search/PageTextSource';
import { PageCache } from '../../domain/PageCache';

const CACHED_PAGE_COUNT = 64;

interface SearchHit {
  readonly pageIndex: number;
  readonly indexInPage: number;
}

interface HitPage {
  readonly pageIndex: number;
  readonly firstHitIndex: number;
}

/**
 * The hits of one query. It holds only a count per page, and locates a page's hits when they are
 * shown, so its cost does not depend on `hitCount`.
 */
export class SearchResults {
  status: 'searching' | 'complete' | 'noText' | 'failed' = 'searching';
  error: unknown = null;
  hitCount = 0;
  fraction = 0;
  /** The number of pages whose text could not be extracted. Set when the search completes. */
  failedPageCount = 0;
  private readonly hitPages: HitPage[] = [];
  private readonly hitPageIndexes = observable.set<number>();
  private readonly pageMatches: PageCache<{
    text: string;
    blocks: readonly TextBlock[];
    ranges: TextRange[];
  }>;

  constructor(
    private readonly textSource: PageTextSource,
    readonly foldedQuery: string,
  ) {
    this.pageMatches = new PageCache(CACHED_PAGE_COUNT, async (pageIndex) => {
      const page = await textSource.loadPageText(pageIndex);
      const text = getSearchableText(page);
      return { text, blocks: page.blocks, ranges: findMatches(text, foldedQuery) };
    });
    makeObservable<this, 'appendHits'>(this, {
      status: observable,
      error: observableRef,
      hitCount: observable,
      fraction: observable,
      failedPageCount: observable,
      appendHits: action,
    });
  }

  async runSearch(signal: AbortSignal): Promise<void> {
    try {
      await this.textSource.searchPages(this.foldedQuery, signal, (progress) =>
        this.appendHits(progress),
      );
      const { hasText, failedPageCount } = await this.textSource.getCoverage();
      runInAction(() => {
        this.failedPageCount = failedPageCount;
        this.status = hasText || this.hitCount > 0 || failedPageCount > 0 ? 'complete' : 'noText';
      });
    } catch (error) {
      runInAction(() => {
        this.status = 'failed';
        this.error = error;
      });
    }
  }

  hasHitsOnPage(pageIndex: number): boolean {
    return this.hitPageIndexes.has(pageIndex);
  }

  /** `hitIndex` is in `[0, hitCount)`. */
  getHit(hitIndex: number): SearchHit {
    let low = 0;
    let high = this.hitPages.length - 1;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (this.hitPages[middle].firstHitIndex <= hitIndex) low = middle;
      else high = middle - 1;
    }
    const { pageIndex, firstHitIndex } = this.hitPages[low];
    return { pageIndex, indexInPage: hitIndex - firstHitIndex };
  }

  countHitsBeforePage(pageIndex: number): number {
    return (
      this.hitPages.find((page) => page.pageIndex >= pageIndex)?.firstHitIndex ?? this.hitCount
    );
  }

  /** Returns the line rectangles of each hit on the page. */
  async loadHitRects(pageIndex: number): Promise<OrientedRect[][]> {
    const [layout, { blocks }] = await Promise.all([
      this.textSource.loadLayout(pageIndex),
      this.pageMatches.loadValue(pageIndex),
    ]);
    return findMatchRects(layout, blocks, this.foldedQuery);
  }

  async loadSnippet({ pageIndex, indexInPage }: SearchHit): Promise<Snippet> {
    const { text, ranges } = await this.pageMatches.loadValue(pageIndex);
    return createSnippet(text, ranges[indexInPage]);
  }

  private appendHits({ pages, fraction }: SearchProgress): void {
    for (const { pageIndex, hitCount } of pages) {
      this.hitPages.push({ pageIndex, firstHitIndex: this.hitCount });
      this.hitPageIndexes.add(pageIndex);
      this.hitCount += hitCount;
    }
    this.fraction = fraction;
  }
}
