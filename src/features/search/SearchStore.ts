import { action, makeObservable, observable, observableRef } from 'mobx';
import type { TextLayout } from '../../domain/text/textLayout';
import { foldQuery } from '../../domain/text/textSearch';
import type { PageTextSource } from '../../search/PageTextSource';
import type { NavigationStore } from '../../editor/navigation/NavigationStore';
import type { PageCache } from '../../documents/PageCache';
import { SearchResults } from './SearchResults';

/** Short enough to feel immediate; it keeps fast typing from queueing one scan per keystroke. */
const DEBOUNCE_DELAY_MS = 50;
/** The target of a hit whose glyphs have no size. */
const PAGE_ORIGIN_RECT = { x: 0, y: 0, width: 0, height: 0 };

export class SearchStore {
  query = '';
  scope: 'pageText' | 'featureTab' = 'pageText';
  /** Null while `query` is too short. */
  results: SearchResults | null = null;
  activeHitIndex: number | null = null;
  private cancelSearch: (() => void) | null = null;

  constructor(
    private readonly textSource: PageTextSource,
    private readonly textLayouts: PageCache<TextLayout>,
    private readonly navigation: Pick<NavigationStore, 'currentPageIndex' | 'revealRect'>,
    private readonly reportError: (error: unknown) => void,
  ) {
    makeObservable(this, {
      query: observable,
      scope: observable,
      setScope: action,
      results: observableRef,
      activeHitIndex: observable,
      setQuery: action,
      restartSearch: action,
      activateHit: action,
    });
  }

  setQuery(query: string): void {
    this.query = query;
    if (foldQuery(query) !== this.results?.foldedQuery) this.restartSearch();
  }

  setScope(scope: SearchStore['scope']): void {
    this.scope = scope;
  }

  restartSearch(): void {
    this.cancelSearch?.();
    this.activeHitIndex = null;
    this.results = null;
    const foldedQuery = foldQuery(this.query);
    if (foldedQuery === null) return;
    const results = new SearchResults(this.textSource, this.textLayouts, foldedQuery);
    const controller = new AbortController();
    const timer = setTimeout(() => void results.runSearch(controller.signal), DEBOUNCE_DELAY_MS);
    this.results = results;
    this.cancelSearch = () => {
      clearTimeout(timer);
      controller.abort();
    };
  }

  retryFailedPages(): void {
    this.textSource.resetFailedPages().then(() => this.restartSearch(), this.reportError);
  }

  activateHit(hitIndex: number): void {
    if (this.results === null) return;
    this.activeHitIndex = hitIndex;
    this.revealHit(this.results, hitIndex).catch(this.reportError);
  }

  /** Wraps around. Without an active hit, it starts from the current page. */
  activateAdjacentHit(direction: 1 | -1): void {
    if (!this.results?.hitCount) return;
    const { hitCount } = this.results;
    const hitIndex =
      this.activeHitIndex === null
        ? this.results.countHitsBeforePage(this.navigation.currentPageIndex) +
          Math.min(direction, 0)
        : this.activeHitIndex + direction;
    this.activateHit((hitIndex + hitCount) % hitCount);
  }

  private async revealHit(results: SearchResults, hitIndex: number): Promise<void> {
    const { pageIndex, indexInPage } = results.getHit(hitIndex);
    const rectsByHit = await results.loadHitRects(pageIndex);
    if (results !== this.results || hitIndex !== this.activeHitIndex) return;
    await this.navigation.revealRect(
      pageIndex,
      rectsByHit.at(indexInPage)?.at(0) ?? PAGE_ORIGIN_RECT,
    );
  }
}
