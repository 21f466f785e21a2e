import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { OrientedRect } from '../../../domain/pageGeometry';
import type { TextRange } from '../../../domain/text/foldText';
import { getRangeRects } from '../../../domain/text/textGeometry';
import type { TextLayout } from '../../../domain/text/textLayout';
import { createSnippet, findMatches, type Snippet } from '../../../domain/text/textSearch';
import type { SearchProgress, TextIndex } from '../../pdfSession/TextIndex';
import { PageCache } from '../PageCache';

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
  private readonly hitPages: HitPage[] = [];
  private readonly hitPageIndexes = observable.set<number>();
  private readonly pageMatches: PageCache<{ text: string; ranges: TextRange[] }>;

  constructor(
    private readonly textIndex: TextIndex,
    private readonly textLayouts: PageCache<TextLayout>,
    readonly foldedQuery: string,
  ) {
    this.pageMatches = new PageCache(CACHED_PAGE_COUNT, async (pageIndex) => {
      const text = await textIndex.store.getPageText(pageIndex);
      return { text, ranges: findMatches(text, foldedQuery) };
    });
    makeObservable<this, 'appendHits'>(this, {
      status: observable,
      error: observableRef,
      hitCount: observable,
      fraction: observable,
      appendHits: action,
    });
  }

  async runSearch(signal: AbortSignal): Promise<void> {
    try {
      await this.textIndex.search(this.foldedQuery, signal, (progress) =>
        this.appendHits(progress),
      );
      const hasText = this.hitCount > 0 || (await this.textIndex.store.hasText());
      runInAction(() => (this.status = hasText ? 'complete' : 'noText'));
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
    const layout = await this.textLayouts.loadValue(pageIndex);
    return findMatches(layout.text, this.foldedQuery).map((range) => getRangeRects(layout, range));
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
