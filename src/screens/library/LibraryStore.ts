import { action, computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { Document, Folder } from '../../domain/entities';
import { SETTINGS } from '../../domain/settings';
import type { Unsubscribe } from '../../domain/task';
import type { DocumentQuery, LibraryRepository } from '../../storage/api/library';
import {
  createDocumentEntry,
  createFolderEntry,
  type LibraryEntry,
} from '../../domain/library/libraryEntry';

export type SortOrder = Pick<DocumentQuery, 'sortKey' | 'isDescending'>;

export const DOCUMENT_BATCH_SIZE = 60;
const RECENT_DOCUMENT_COUNT = 8;

interface Listing {
  /** From the outermost ancestor to this folder. Empty at the root. */
  readonly path: readonly Folder[];
  /** Folders, then the documents loaded so far. */
  readonly entries: readonly LibraryEntry[];
  readonly favouriteDocuments: readonly Document[];
  readonly recentDocuments: readonly Document[];
  readonly hasMoreDocuments: boolean;
}

/** The listing and the selection of one folder. */
export class LibraryStore {
  listing: Listing | null = null;
  loadError: unknown = null;
  isSelecting = false;
  /** In selection order. */
  readonly selectedIds = observable.set<string>();
  private sortOrder = SETTINGS.sortOrder.defaultValue;
  private documentLimit = DOCUMENT_BATCH_SIZE;
  private isStale = false;
  private runningRefresh: Promise<void> | null = null;

  constructor(
    private readonly library: LibraryRepository,
    readonly folderId: string | null,
  ) {
    makeObservable(this, {
      listing: observableRef,
      loadError: observableRef,
      isSelecting: observable,
      selectedEntries: computed,
      startSelection: action,
      endSelection: action,
      toggleSelection: action,
    });
  }

  get isFolderMissing(): boolean {
    if (this.folderId === null || this.listing === null) return false;
    const { path } = this.listing;
    return path.length === 0 || path.some((folder) => folder.deletedAt !== null);
  }

  /** In selection order. */
  get selectedEntries(): LibraryEntry[] {
    const entriesById = new Map(this.listing?.entries.map((entry) => [entry.id, entry]));
    return [...this.selectedIds].flatMap((id) => entriesById.get(id) ?? []);
  }

  /** Loads the listing, and keeps it current until the returned function is called. */
  watchLibrary(sortOrder: SortOrder): Unsubscribe {
    this.sortOrder = sortOrder;
    void this.refreshListing();
    return this.library.subscribe(() => void this.refreshListing());
  }

  /** Calls made during a load cause one further load. A failure sets `loadError`. */
  refreshListing(): Promise<void> {
    this.isStale = true;
    this.runningRefresh ??= this.loadWhileStale();
    return this.runningRefresh;
  }

  /**
   * Doubles the loaded prefix. Rereading it cannot skip or repeat a row that moved meanwhile, and
   * doubling keeps the total work linear.
   */
  async loadMoreDocuments(): Promise<void> {
    if (!this.listing?.hasMoreDocuments) return;
    this.documentLimit = Math.max(this.documentLimit, 2 * this.listing.entries.length);
    await this.refreshListing();
  }

  startSelection(): void {
    this.isSelecting = true;
  }

  endSelection(): void {
    this.isSelecting = false;
    this.selectedIds.clear();
  }

  toggleSelection(entryId: string): void {
    if (!this.selectedIds.delete(entryId)) this.selectedIds.add(entryId);
  }

  /** Includes the documents that were not loaded yet. */
  async selectAllEntries(): Promise<void> {
    while (this.listing?.hasMoreDocuments && !this.loadError) await this.loadMoreDocuments();
    if (!this.isSelecting) return;
    runInAction(() => this.listing?.entries.forEach(({ id }) => this.selectedIds.add(id)));
  }

  private async loadWhileStale(): Promise<void> {
    while (this.isStale) {
      this.isStale = false;
      try {
        const listing = await this.loadListing();
        runInAction(() => {
          this.listing = listing;
          this.loadError = null;
        });
      } catch (error) {
        runInAction(() => (this.loadError = error));
      }
    }
    this.runningRefresh = null;
  }

  private async loadListing(): Promise<Listing> {
    const { library, folderId, documentLimit } = this;
    const [path, folders, documents, favouriteDocuments, recentDocuments] = await Promise.all([
      folderId === null ? [] : library.getFolderPath(folderId),
      library.listFolders(folderId),
      library.listDocuments(folderId, { ...this.sortOrder, limit: documentLimit, offset: 0 }),
      folderId === null ? library.listFavouriteDocuments() : [],
      folderId === null ? library.listRecentDocuments(RECENT_DOCUMENT_COUNT) : [],
    ]);
    if (this.sortOrder.sortKey === 'name' && this.sortOrder.isDescending) folders.reverse();
    return {
      path,
      entries: [...folders.map(createFolderEntry), ...documents.map(createDocumentEntry)],
      favouriteDocuments,
      recentDocuments,
      hasMoreDocuments: documents.length === documentLimit,
    };
  }
}
