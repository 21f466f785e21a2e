import { action, makeObservable, observable, reaction, when } from 'mobx';
import type { CanvasExtension } from '../../canvas/CanvasExtension';
import type { Editor } from '../../canvas/Editor';
import type { Document } from '../../domain/entities';
import type { PdfLink } from '../../domain/pdfContent';
import type { Unsubscribe } from '../../domain/task';
import type { TextLayout } from '../../domain/text/textLayout';
import { showError } from '../../ui';
import type { PdfSession } from '../../documents/PdfSessions';
import type { Services } from '../../services/AppServices';
import { createBookmarkExtension } from '../../features/navigator/bookmarkExtension';
import { BookmarkStore } from '../../features/navigator/BookmarkStore';
import { LinkExtension } from '../../features/links/LinkExtension';
import { NavigationStore } from '../../editor/navigation/NavigationStore';
import { OutlineStore } from '../../features/navigator/OutlineStore';
import { PageCache } from '../../documents/PageCache';
import type { PanelName } from '../../editor/ReaderFeature';
import { createSearchExtension } from '../../features/search/searchExtension';
import { SearchStore } from '../../features/search/SearchStore';
import { SelectionExtension } from '../../editor/textSelection/TextSelectionExtension';
import { SelectionStore } from '../../editor/textSelection/TextSelectionStore';

const CACHED_PAGE_COUNT = 12;
/** These delays let the tiles of a new view reach the engine first. */
const PREFETCH_DELAY_MS = 250;
const INDEXING_DELAY_MS = 1000;

export interface ReaderProps {
  readonly reader: ReaderStore;
}

function reportError(error: unknown): void {
  showError(error, 'Couldn’t read the PDF');
}

/** The state of one open PDF, apart from its canvas. */
export class ReaderStore {
  readonly textLayouts: PageCache<TextLayout>;
  readonly navigation: NavigationStore;
  readonly outline: OutlineStore;
  readonly bookmarks: BookmarkStore;
  readonly search: SearchStore;
  readonly selection: SelectionStore;
  readonly extensions: Record<'selection' | 'links' | 'search' | 'bookmarks', CanvasExtension>;
  activePanel: PanelName | null = null;
  /** Set by a jump. A phone then hides the panel, which would cover the jump's target. */
  hasJumpedFromPanel = false;
  /** Increases each time that the search field must take the focus. */
  searchFocusCount = 0;
  private readonly links: PageCache<PdfLink[]>;

  constructor(
    readonly editor: Editor,
    readonly document: Document,
    readonly session: Pick<PdfSession, 'pdf' | 'textSource'>,
    { storage, linkOpener }: Pick<Services, 'storage' | 'linkOpener'>,
  ) {
    const { pdf, textSource } = session;
    const options = { priority: 'prefetch' } as const;
    this.textLayouts = new PageCache(CACHED_PAGE_COUNT, (index) =>
      textSource.loadLayout(index, options),
    );
    this.links = new PageCache(CACHED_PAGE_COUNT, (index) => pdf.getLinks(index, options));
    this.navigation = new NavigationStore(
      editor,
      action(() => (this.hasJumpedFromPanel = true)),
    );
    this.outline = new OutlineStore(pdf, this.navigation);
    this.bookmarks = new BookmarkStore(storage.bookmarks);
    this.search = new SearchStore(textSource, this.textLayouts, this.navigation, reportError);
    this.selection = new SelectionStore(this.textLayouts, reportError);
    this.extensions = {
      selection: new SelectionExtension(editor, this.selection, this.textLayouts),
      links: new LinkExtension(editor, this.links, this.navigation, linkOpener, reportError),
      search: createSearchExtension(this.search),
      bookmarks: createBookmarkExtension(this.bookmarks),
    };
    makeObservable(this, {
      activePanel: observable,
      hasJumpedFromPanel: observable,
      searchFocusCount: observable,
      showPanel: action,
      focusSearch: action,
      findText: action,
    });
  }

  get pdf(): PdfSession['pdf'] {
    return this.session.pdf;
  }

  get textSource(): PdfSession['textSource'] {
    return this.session.textSource;
  }

  get textSelection(): SelectionStore {
    return this.selection;
  }

  /** Starts the work that the first page does not wait for. */
  startBackgroundWork(): Unsubscribe {
    const { viewport, tools } = this.editor;
    const controller = new AbortController();
    const { signal } = controller;
    this.bookmarks.loadBookmarks(this.document.id).catch(reportError);
    const waitUntilAtRest = (): Promise<void> => when(() => viewport.isAtRest, { signal });
    let indexingTimer: ReturnType<typeof setTimeout> | undefined;
    when(
      () => this.editor.hasDrawnView,
      () => {
        this.navigation.loadPageLabels(this.session.pdf).catch(reportError);
        this.prefetchVisiblePages();
        // The scene measures a page that this leaves out, and shows its failure.
        void Promise.allSettled([this.editor.pageMeasurer?.measureRemainingPages(signal)]);
        // A search extracts the pages that this leaves missing, and reports their failure.
        indexingTimer = setTimeout(
          () =>
            void Promise.allSettled([
              this.session.textSource.indexMissingPages(signal, waitUntilAtRest),
            ]),
          INDEXING_DELAY_MS,
        );
      },
      { signal },
    );
    reaction(
      () => viewport.restCamera,
      () => this.prefetchVisiblePages(),
      { delay: PREFETCH_DELAY_MS, signal },
    );
    reaction(
      () => tools.activeTool,
      () => this.selection.clearSelection(),
      { signal },
    );
    return () => {
      clearTimeout(indexingTimer);
      controller.abort();
      this.showPanel(null);
    };
  }

  /** Leaving the search panel ends its search. */
  showPanel(panel: PanelName | null): void {
    this.activePanel = panel;
    this.hasJumpedFromPanel = false;
    if (panel === 'search') return;
    this.search.setQuery('');
    this.search.setScope('pageText');
    this.searchFocusCount = 0;
  }

  focusSearch(): void {
    this.showPanel('search');
    this.searchFocusCount++;
  }

  findText(query: string): void {
    this.showPanel('search');
    this.search.setQuery(query);
    this.selection.clearSelection();
  }

  /** Searches for `query`, and reveals its first hit on the page once the search reaches it. */
  findTextOnPage(query: string, pageIndex: number): void {
    this.findText(query);
    const { results } = this.search;
    when(
      () => results === this.search.results && results?.hasHitsOnPage(pageIndex) === true,
      () => results && this.search.activateHit(results.countHitsBeforePage(pageIndex)),
    );
  }

  /** A tap or a drag must know at once whether it is on a link or on text. */
  private prefetchVisiblePages(): void {
    if (!this.editor.viewport.isAtRest) return;
    for (const pageIndex of this.editor.viewport.listPageIndexes()) {
      void this.links.loadValue(pageIndex);
      void this.textLayouts.loadValue(pageIndex);
    }
  }
}
