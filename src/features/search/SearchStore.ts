import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
  runInAction,
  when,
} from 'mobx';
import type { Document } from '../../domain/entities';
import { foldQuery } from '../../domain/text/textSearch';
import type { DocumentRecognition } from './DocumentRecognition';
import type { HitSource } from './HitSource';
import { SearchResults, type SearchHit } from './SearchResults';
import type { TapedPages } from './TapedPages';
import type { ReaderContext } from '../../editor/reader/ReaderContext';

/** Applies only while the previous search runs, so that fast typing does not queue one scan per key. */
const DEBOUNCE_DELAY_MS = 50;
/** The target of a hit whose glyphs have no size. */
const PAGE_ORIGIN_RECT = { x: 0, y: 0, width: 0, height: 0 };

interface SearchContext extends Pick<ReaderContext, 'textSource' | 'panels' | 'reportError'> {
  readonly navigation: Pick<
    ReaderContext['navigation'],
    'currentPageIndex' | 'getPageLabel' | 'returnCount' | 'revealRect'
  >;
  readonly textSelection: Pick<ReaderContext['textSelection'], 'clearSelection'>;
}

export class SearchStore {
  query = '';
  scope: 'pageText' | 'featureTab' = 'pageText';
  /** Null while `query` is too short. */
  results: SearchResults | null = null;
  /** Increases each time that the search field must take the focus. */
  focusRequestCount = 0;
  /** True while a search runs whose results will replace `results`. */
  isRefreshing = false;
  private activeHit: SearchHit | null = null;
  private cancelSearch: (() => void) | null = null;
  private latestRefresh: SearchResults | null = null;

  constructor(
    readonly reader: SearchContext,
    readonly documentKind: Document['kind'],
    private readonly sources: readonly HitSource[],
    readonly recognition: DocumentRecognition | null = null,
    readonly tapedPages: TapedPages | null = null,
  ) {
    makeObservable<this, 'activeHit'>(this, {
      query: observable,
      scope: observable,
      setScope: action,
      results: observableRef,
      isRefreshing: observable,
      isRecognising: computed,
      activeHit: observableRef,
      activeHitIndex: computed,
      focusRequestCount: observable,
      focusField: action,
      findText: action,
      resetSearch: action,
      setQuery: action,
      restartSearch: action,
      activateHit: action,
    });
  }

  /** Increases when a slower source reports hits on an earlier page. */
  get activeHitIndex(): number | null {
    const { results, activeHit } = this;
    if (results === null || activeHit === null) return null;
    return results.countHitsBeforePage(activeHit.pageIndex) + activeHit.indexInPage;
  }

  /** True while recognition may still add hits. */
  get isRecognising(): boolean {
    return this.recognition?.job !== undefined && !!this.results?.unrecognisedPageCount;
  }

  focusField(): void {
    this.reader.panels.showPanel('search');
    this.focusRequestCount++;
  }

  findText(query: string): void {
    this.reader.panels.showPanel('search');
    this.setQuery(query);
    this.reader.textSelection.clearSelection();
  }

  /** Searches for `query`, and reveals its first hit on the page once that page has been searched. */
  findTextOnPage(query: string, pageIndex: number): void {
    this.findText(query);
    const { results } = this;
    const { returnCount } = this.reader.navigation;
    when(
      () => results === this.results && !!results?.countHitsOnPage(pageIndex),
      () => results && this.activateHit(results.countHitsBeforePage(pageIndex), returnCount),
    );
  }

  resetSearch(): void {
    this.setQuery('');
    this.scope = 'pageText';
    this.focusRequestCount = 0;
  }

  setQuery(query: string): void {
    this.query = query;
    if (foldQuery(query) !== this.results?.foldedQuery) this.restartSearch();
  }

  setScope(scope: SearchStore['scope']): void {
    this.scope = scope;
  }

  restartSearch(): void {
    const isSearching = this.results?.status === 'searching';
    this.cancelSearch?.();
    this.activeHit = null;
    this.results = null;
    this.isRefreshing = false;
    const foldedQuery = foldQuery(this.query);
    if (foldedQuery === null) return;
    const results = new SearchResults(this.sources, foldedQuery);
    const controller = new AbortController();
    const runSearch = (): void => void results.runSearch(controller.signal);
    const timer = isSearching ? setTimeout(runSearch, DEBOUNCE_DELAY_MS) : undefined;
    const unsubscribers = this.sources.map((source) =>
      source.subscribe?.(() => void this.refreshResults(foldedQuery, controller.signal)),
    );
    this.results = results;
    this.cancelSearch = () => {
      for (const unsubscribe of unsubscribers) unsubscribe?.();
      clearTimeout(timer);
      controller.abort();
    };
    if (!isSearching) runSearch();
  }

  retryFailedPages(): void {
    this.reader.textSource
      .resetFailedPages()
      .then(() => this.restartSearch(), this.reader.reportError);
  }

  /** The view stays if the user has returned from a jump since `returnCount` was read. */
  activateHit(hitIndex: number, returnCount = this.reader.navigation.returnCount): void {
    if (this.results === null) return;
    this.activeHit = this.results.getHit(hitIndex);
    this.revealHit(this.results, this.activeHit, returnCount).catch(this.reader.reportError);
  }

  /** Wraps around. Without an active hit, it starts from the current page. */
  activateAdjacentHit(direction: 1 | -1): void {
    if (!this.results?.hitCount) return;
    const { hitCount } = this.results;
    const hitIndex =
      this.activeHitIndex === null
        ? this.results.countHitsBeforePage(this.reader.navigation.currentPageIndex) +
          Math.min(direction, 0)
        : this.activeHitIndex + direction;
    this.activateHit((hitIndex + hitCount) % hitCount);
  }

  /** Keeps the current hits on screen, and the active one active, until the new ones are complete. */
  private async refreshResults(foldedQuery: string, signal: AbortSignal): Promise<void> {
    const results = (this.latestRefresh = new SearchResults(this.sources, foldedQuery));
    runInAction(() => (this.isRefreshing = true));
    await results.runSearch(signal);
    if (signal.aborted || results !== this.latestRefresh) return;
    runInAction(() => {
      const { activeHit } = this;
      if (activeHit && activeHit.indexInPage >= results.countHitsOnPage(activeHit.pageIndex)) {
        this.activeHit = null;
      }
      this.results = results;
      this.isRefreshing = false;
    });
  }

  private async revealHit(
    results: SearchResults,
    hit: SearchHit,
    returnCount: number,
  ): Promise<void> {
    const { pageIndex, indexInPage } = hit;
    const rectsByHit = await results.loadHitRects(pageIndex);
    if (hit !== this.activeHit || returnCount !== this.reader.navigation.returnCount) return;
    await this.reader.navigation.revealRect(
      pageIndex,
      rectsByHit.at(indexInPage)?.at(0) ?? PAGE_ORIGIN_RECT,
    );
  }
}
