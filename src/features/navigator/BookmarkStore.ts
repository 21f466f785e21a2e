import { observable, runInAction } from 'mobx';
import type { Unsubscribe } from '../../domain/task';
import type { Storage } from '../../storage/api/Storage';

/** Updates from commits, so it never shows an unsaved bookmark. */
export class BookmarkStore {
  /** An empty label represents the page's number, which changes when pages are reordered. */
  readonly labelsByPageId = observable.map<string, string>();

  constructor(private readonly storage: Pick<Storage, 'bookmarks' | 'subscribe'>) {}

  observeBookmarks(documentId: string, reportError: (error: unknown) => void): Unsubscribe {
    this.loadBookmarks(documentId).catch(reportError);
    return this.storage.subscribe(({ changes }) => {
      for (const change of changes) {
        if (change.type === 'bookmark' && change.documentId === documentId) {
          this.setLabel(change.pageId, change.label);
        } else if (change.type === 'pages' && change.documentId === documentId) {
          this.loadBookmarks(documentId).catch(reportError);
        }
      }
    });
  }

  saveBookmark(pageId: string, label: string): Promise<void> {
    return this.storage.bookmarks.saveBookmark({ pageId, label });
  }

  deleteBookmark(pageId: string): Promise<void> {
    return this.storage.bookmarks.deleteBookmark(pageId);
  }

  private async loadBookmarks(documentId: string): Promise<void> {
    const bookmarks = await this.storage.bookmarks.listBookmarks(documentId);
    runInAction(() =>
      this.labelsByPageId.replace(bookmarks.map(({ pageId, label }) => [pageId, label])),
    );
  }

  private setLabel(pageId: string, label: string | null): void {
    runInAction(() => {
      if (label === null) this.labelsByPageId.delete(pageId);
      else this.labelsByPageId.set(pageId, label);
    });
  }
}
