import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { Snippet } from '../../domain/text/textSearch';
import type { SearchProgress } from '../../search/PageTextSource';
import type { HitRect, HitSource, SourceSearch } from './HitSource';

/** A page's hits are in the order of their sources. */
export interface SearchHit {
  readonly pageIndex: number;
  readonly indexInPage: number;
}

/** The hits of one source on one page. */
interface HitGroup {
  readonly pageIndex: number;
  readonly sourceIndex: number;
  readonly hitCount: number;
  firstHitIndex: number;
}

function compareGroups(first: HitGroup, second: HitGroup): number {
  return first.pageIndex - second.pageIndex || first.sourceIndex - second.sourceIndex;
}

/**
 * The hits of one query, in page order. It holds only a count per page and source, and locates a
 * page's hits when they are shown, so its cost does not depend on `hitCount`.
 */
export class SearchResults {
  status: 'searching' | 'complete' | 'noText' | 'failed' = 'searching';
  error: unknown = null;
  hitCount = 0;
  /** The progress of the slowest source. */
  fraction = 0;
  /** The number of pages whose text could not be extracted. Set when the search completes. */
  failedPageCount = 0;
  /** The number of scanned pages that recognition could make searchable. Set likewise. */
  unrecognisedPageCount = 0;
  hasJoinedWriting = false;
  private readonly searches: readonly SourceSearch[];
  private readonly sourceFractions: number[];
  private readonly groups: HitGroup[] = [];
  private readonly hitCountsByPageIndex = observable.map<number, number>();

  constructor(
    sources: readonly HitSource[],
    readonly foldedQuery: string,
  ) {
    this.searches = sources.map((source) => source.createSearch(foldedQuery));
    this.sourceFractions = sources.map(() => 0);
    makeObservable<this, 'addHits'>(this, {
      status: observable,
      error: observableRef,
      hitCount: observable,
      fraction: observable,
      failedPageCount: observable,
      unrecognisedPageCount: observable,
      hasJoinedWriting: observable,
      addHits: action,
    });
  }

  async runSearch(signal: AbortSignal): Promise<void> {
    try {
      const coverages = await Promise.all(
        this.searches.map((search, sourceIndex) =>
          search.searchPages(signal, (progress) => this.addHits(sourceIndex, progress)),
        ),
      );
      const hasText = coverages.some((coverage) => coverage.hasText);
      const failedPageCount = Math.max(...coverages.map((coverage) => coverage.failedPageCount));
      runInAction(() => {
        this.failedPageCount = failedPageCount;
        this.unrecognisedPageCount = Math.max(
          ...coverages.map((coverage) => coverage.unrecognisedPageCount ?? 0),
        );
        this.hasJoinedWriting = coverages.some((coverage) => coverage.hasJoinedWriting);
        this.status = hasText || this.hitCount > 0 || failedPageCount > 0 ? 'complete' : 'noText';
      });
    } catch (error) {
      runInAction(() => {
        this.status = 'failed';
        this.error = error;
      });
    }
  }

  countHitsOnPage(pageIndex: number): number {
    return this.hitCountsByPageIndex.get(pageIndex) ?? 0;
  }

  countHitsBeforePage(pageIndex: number): number {
    // Reading `hitCount` first makes the result observable.
    const { hitCount } = this;
    const groupIndex = this.findFirstGroup((group) => group.pageIndex >= pageIndex);
    return this.groups.at(groupIndex)?.firstHitIndex ?? hitCount;
  }

  /** `hitIndex` is in `[0, hitCount)`. */
  getHit(hitIndex: number): SearchHit {
    const { pageIndex } = this.getGroupOfHit(hitIndex);
    return { pageIndex, indexInPage: hitIndex - this.countHitsBeforePage(pageIndex) };
  }

  /** Returns the line rectangles of each hit on the page. */
  async loadHitRects(pageIndex: number): Promise<HitRect[][]> {
    const groups = this.groups.slice(
      this.findFirstGroup((group) => group.pageIndex >= pageIndex),
      this.findFirstGroup((group) => group.pageIndex > pageIndex),
    );
    const rectLists = await Promise.all(
      groups.map(({ sourceIndex }) => this.searches[sourceIndex].loadHitRects(pageIndex)),
    );
    return rectLists.flat();
  }

  /** Returns the rest of the previous page's last hit, if it continues on `pageIndex`. */
  async loadContinuedRects(pageIndex: number): Promise<HitRect[]> {
    const rectLists = this.searches.flatMap(
      (search) => search.loadContinuedRects?.(pageIndex) ?? [],
    );
    return (await Promise.all(rectLists)).flat();
  }

  /** Differs from `hit.pageIndex` for a hit that continues across a page break. */
  getEndPageIndex(hit: SearchHit): number {
    return this.locateHit(hit).search.getEndPageIndex?.(hit.pageIndex) ?? hit.pageIndex;
  }

  loadSnippet(hit: SearchHit): Promise<Snippet> {
    const { search, indexInSource } = this.locateHit(hit);
    return search.loadSnippet(hit.pageIndex, indexInSource);
  }

  async loadPlayAction(hit: SearchHit): Promise<(() => void) | null> {
    const { search, indexInSource } = this.locateHit(hit);
    return search.loadPlayAction?.(hit.pageIndex, indexInSource) ?? null;
  }

  private locateHit({ pageIndex, indexInPage }: SearchHit): {
    search: SourceSearch;
    indexInSource: number;
  } {
    const hitIndex = this.countHitsBeforePage(pageIndex) + indexInPage;
    const { sourceIndex, firstHitIndex } = this.getGroupOfHit(hitIndex);
    return { search: this.searches[sourceIndex], indexInSource: hitIndex - firstHitIndex };
  }

  private getGroupOfHit(hitIndex: number): HitGroup {
    return this.groups[this.findFirstGroup((group) => group.firstHitIndex > hitIndex) - 1];
  }

  /** `isMatch` must be false for a prefix of the groups and true for the rest. */
  private findFirstGroup(isMatch: (group: HitGroup) => boolean): number {
    let low = 0;
    for (let high = this.groups.length; low < high;) {
      const middle = (low + high) >> 1;
      if (isMatch(this.groups[middle])) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  private addHits(sourceIndex: number, { pages, fraction }: SearchProgress): void {
    const { groups } = this;
    const newGroups = pages.map((page) => ({ ...page, sourceIndex, firstHitIndex: 0 }));
    let firstChangedIndex = groups.length;
    for (const group of newGroups.sort(compareGroups)) {
      const index = this.findFirstGroup((other) => compareGroups(other, group) > 0);
      groups.splice(index, 0, group);
      firstChangedIndex = Math.min(firstChangedIndex, index);
      const { pageIndex, hitCount } = group;
      this.hitCountsByPageIndex.set(pageIndex, this.countHitsOnPage(pageIndex) + hitCount);
      this.hitCount += hitCount;
    }
    for (let index = Math.max(1, firstChangedIndex); index < groups.length; index++) {
      groups[index].firstHitIndex = groups[index - 1].firstHitIndex + groups[index - 1].hitCount;
    }
    this.sourceFractions[sourceIndex] = fraction;
    this.fraction = Math.min(...this.sourceFractions);
  }
}
