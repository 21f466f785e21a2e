import {
  action,
  compareStructural,
  computed,
  makeObservable,
  observable,
  observableRef,
  untracked,
} from 'mobx';
import {
  applyPageChanges,
  composeChangeSets,
  hasPageChanges,
  invertChangeSet,
  isEmptyChangeSet,
  type ChangeSet,
} from '../domain/changes/changeSet';
import type { Page } from '../domain/entities';
import type { PageGeometry } from '../domain/geometry/pageGeometry';
import type { PageItem } from '../domain/items/pageItems';
import { throwIfAborted, type Unsubscribe } from '../domain/task';
import { UndoHistory } from '../domain/changes/UndoHistory';
import type { ItemRepository } from '../storage/api/items';
import { EmbeddedMarks } from './EmbeddedMarks';
import { PageContentCache } from './PageContentCache';
import { createSaveQueue, type SaveQueue } from './SaveQueue';
import { UnsavedItems } from './UnsavedItems';

/** Changes that show at once, during a drag, and are stored as one undo step at its end. */
export interface PendingEdit {
  applyChange(change: ChangeSet): void;
  commit(): void;
  cancel(): void;
}

/** Returns the item changes that follow from `change`, which the loaded pages already show. */
export type ChangeRule = (change: ChangeSet) => ChangeSet;

/** An open document's pages and items, with undo. Every change is stored as it is made. */
export class DocumentModel {
  readonly contents: PageContentCache;
  readonly embeddedMarks = new EmbeddedMarks(this);
  readonly saveQueue: SaveQueue;
  canUndo = false;
  canRedo = false;
  /** If set, the last of `pages`. The first change that adds an item to it stores it. */
  provisionalPage: Page | null = null;
  private history = new UndoHistory();
  private readonly listeners = new Set<(change: ChangeSet) => void>();
  private readonly changeRules = new Set<ChangeRule>();
  private pendingEditCount = 0;
  private readonly unsavedItems: UnsavedItems = new UnsavedItems(
    () => !untracked(() => this.hasUnsavedChanges),
  );

  constructor(
    readonly documentId: string,
    public pages: readonly Page[],
    items: Pick<ItemRepository, 'listPageItems' | 'commitChange' | 'saveStatus'>,
  ) {
    this.saveQueue = createSaveQueue(items, documentId);
    this.contents = new PageContentCache(items, this.unsavedItems);
    makeObservable<this, 'pageIndexesById' | 'showChange' | 'recordChange' | 'storeChange'>(this, {
      pages: observableRef,
      provisionalPage: observableRef,
      storedPages: computed({ keepAlive: true }),
      offerPage: action,
      canUndo: observable,
      canRedo: observable,
      pageIndexesById: computed({ keepAlive: true }),
      setPageGeometries: action,
      replacePages: action,
      mergePages: action,
      applyExternalChange: action,
      applyChange: action,
      undo: action,
      redo: action,
      showChange: action,
      recordChange: action,
      storeChange: action,
    });
  }

  /** `pages` without `provisionalPage`: those to count, list and edit. */
  get storedPages(): readonly Page[] {
    return this.provisionalPage ? this.pages.slice(0, -1) : this.pages;
  }

  /** True while a change that the user sees is not in the database. */
  get hasUnsavedChanges(): boolean {
    return this.pendingEditCount > 0 || !this.saveQueue.isSaved;
  }

  /** Makes `page` the `provisionalPage`, unless there is one. Any change of the pages withdraws it. */
  offerPage(page: Page): void {
    if (this.provisionalPage) return;
    this.provisionalPage = page;
    this.pages = [...this.pages, page];
  }

  /** Returns -1 for a page that is not in the document. */
  getPageIndex(pageId: string): number {
    return this.pageIndexesById.get(pageId) ?? -1;
  }

  /** `pdfStartIndex` is an index into the file. */
  setPageGeometries(pdfStartIndex: number, geometries: readonly PageGeometry[]): void {
    this.pages = this.pages.map((page) => {
      const offset = (page.pdfPageIndex ?? -1) - pdfStartIndex;
      const isMeasured = offset >= 0 && offset < geometries.length;
      return isMeasured && !page.geometry ? { ...page, geometry: geometries[offset] } : page;
    });
  }

  /** Replaces `pages` with `storedPages`, and rebases the undo steps onto them. */
  replacePages(storedPages: readonly Page[]): void {
    const storedIds = new Set(storedPages.map(({ id }) => id));
    const provisionalId = this.provisionalPage?.id;
    this.contents.discardPages(
      (pageId) =>
        pageId !== provisionalId && (!storedIds.has(pageId) || this.getPageIndex(pageId) < 0),
    );
    this.unsavedItems.dropSavedVersions();
    this.history.rebaseSteps(this.storedPages, storedPages);
    this.provisionalPage = null;
    this.pages = storedPages;
    this.publishChange({ added: [], removed: [] });
  }

  /** Like `replacePages`, for the same file. Unchanged pages and `provisionalPage` stay as they are. */
  mergePages(storedPages: readonly Page[]): void {
    const { provisionalPage } = this;
    const pages = storedPages.map((page) => {
      const oldPage = this.pages[this.getPageIndex(page.id)] as Page | undefined;
      const isEqual = (field: 'geometry' | 'paperStyle' | 'space'): boolean =>
        compareStructural(oldPage?.[field] ?? null, page[field] ?? null);
      if (!oldPage || !isEqual('paperStyle')) return page;
      // The size of a PDF page may be known only in memory.
      if (page.paperStyle !== null && !isEqual('geometry')) return page;
      return isEqual('space') ? oldPage : { ...oldPage, space: page.space };
    });
    this.replacePages(pages);
    if (provisionalPage) this.offerPage(provisionalPage);
  }

  /** Discards the loaded items and the undo steps, once a new version has moved the items. */
  discardItems(): void {
    this.contents.discardPages(() => true);
    this.unsavedItems.dropSavedVersions();
    this.history = new UndoHistory();
  }

  /** Shows the item changes that another writer has stored. They are no undo step. */
  applyExternalChange({ added, removed }: ChangeSet): void {
    // A page that was loaded after the commit has the added items already.
    const change = { added, removed: [...removed, ...added] };
    this.showChange(change);
    this.history.excludeChange({ added, removed }, this.storedPages);
    this.publishChange(change);
  }

  /**
   * Passes the result of `queryStoredItems` to `applyChange` as the user sees it, saved or not, and
   * then each change of the document until `signal` aborts. Resolves after that result.
   */
  observeItems(
    queryStoredItems: () => Promise<PageItem[]>,
    applyChange: (change: ChangeSet) => void,
    signal?: AbortSignal,
  ): Promise<void> {
    return this.unsavedItems.readItems({
      queryStoredItems,
      applyChange: (change) => {
        throwIfAborted(signal);
        applyChange(change);
      },
      handleComplete: () => {
        const unsubscribe = this.subscribe(applyChange);
        signal?.addEventListener('abort', unsubscribe);
      },
    });
  }

  /** Notifies after each stored change, undo and redo, and with an empty change after `replacePages`. */
  subscribe(listener: (change: ChangeSet) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** The rule's result joins the transaction and the undo step of each new item change. */
  addChangeRule(rule: ChangeRule): Unsubscribe {
    this.changeRules.add(rule);
    return () => this.changeRules.delete(rule);
  }

  /** Consecutive changes with the same `mergeKey` are stored singly and undone together. */
  applyChange(requestedChange: ChangeSet, mergeKey?: string): void {
    const change = this.embeddedMarks.translateChange(requestedChange);
    this.showChange(change);
    this.recordChange(change, mergeKey);
  }

  beginEdit(): PendingEdit {
    const changes: ChangeSet[] = [];
    const dragKey = {};
    this.pendingEditCount++;
    const finishEdit = (): ChangeSet => {
      this.pendingEditCount--;
      return composeChangeSets(changes);
    };
    return {
      applyChange: (requestedChange) => {
        if (isEmptyChangeSet(requestedChange)) return;
        const change = this.embeddedMarks.translateChange(requestedChange);
        changes.push(change);
        this.showChange(change, dragKey);
      },
      commit: () => this.recordChange(finishEdit()),
      cancel: () => this.showChange(invertChangeSet(finishEdit())),
    };
  }

  /** Returns the applied change, or null when there is no step or an edit is pending. */
  undo(): ChangeSet | null {
    return this.pendingEditCount > 0 ? null : this.replayChange(this.history.takeUndoChange());
  }

  redo(): ChangeSet | null {
    return this.pendingEditCount > 0 ? null : this.replayChange(this.history.takeRedoChange());
  }

  private get pageIndexesById(): Map<string, number> {
    return new Map(this.pages.map((page, index) => [page.id, index]));
  }

  private replayChange(change: ChangeSet | null): ChangeSet | null {
    if (!change) return null;
    const { added, removed, insertedPages = [], removedPages = [] } = change;
    this.showChange(change);
    for (const { page, pageIndex, wasProvisional } of removedPages) {
      if (wasProvisional && pageIndex === this.pages.length) this.offerPage(page);
    }
    this.storeChange(change);
    // A page that only becomes or stops being provisional is no visible change.
    return [...insertedPages, ...removedPages].some((entry) => entry.wasProvisional)
      ? { added, removed }
      : change;
  }

  private showChange(change: ChangeSet, dragKey?: object): void {
    if (hasPageChanges(change)) {
      this.pages = applyPageChanges(this.storedPages, change);
      this.provisionalPage = null;
    }
    this.unsavedItems.trackChange(change);
    this.contents.applyChange(change, dragKey);
  }

  private recordChange(shownChange: ChangeSet, mergeKey?: string): void {
    if (isEmptyChangeSet(shownChange)) return;
    let change = this.includeProvisionalPage(shownChange);
    for (const deriveChange of this.changeRules) {
      const derivedChange = deriveChange(change);
      this.showChange(derivedChange);
      change = { ...change, ...composeChangeSets([change, derivedChange]) };
    }
    this.history.recordChange(change, mergeKey);
    this.storeChange(change);
  }

  /** Adds the insertion of `provisionalPage` to a change that puts an item on it. */
  private includeProvisionalPage(change: ChangeSet): ChangeSet {
    const page = this.provisionalPage;
    if (!page || !change.added.some(({ pageId }) => pageId === page.id)) return change;
    const pageIndex = this.pages.length - 1;
    this.provisionalPage = null;
    return {
      ...change,
      insertedPages: [{ page, pageIndex, isCreated: true, wasProvisional: true }],
    };
  }

  private storeChange(change: ChangeSet): void {
    this.saveQueue.enqueueChange(change);
    this.publishChange(change);
  }

  private publishChange(change: ChangeSet): void {
    this.canUndo = this.history.canUndo;
    this.canRedo = this.history.canRedo;
    for (const listener of this.listeners) listener(change);
  }
}
