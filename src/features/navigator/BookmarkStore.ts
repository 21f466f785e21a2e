import { observable, runInAction } from 'mobx';
import type { BookmarkRepository } from '../../storage/api/bookmarks';

/** The list changes only after a write has committed, so it never shows an unsaved bookmark. */
export class BookmarkStore {
  /** An empty label stands for the page's number, which changes when pages are reordered. */
  readonly labelsByPageId = observable.map<string, string>();

  constructor(private readonly repository: BookmarkRepository) {}

  async loadBookmarks(documentId: string): Promise<void> {
    const bookmarks = await this.repository.listBookmarks(documentId);
    runInAction(() =>
      this.labelsByPageId.replace(bookmarks.map(({ pageId, label }) => [pageId, label])),
    );
  }

  async saveBookmark(pageId: string, label: string): Promise<void> {
    await this.repository.saveBookmark({ pageId, label });
    runInAction(() => this.labelsByPageId.set(pageId, label));
  }

  async deleteBookmark(pageId: string): Promise<void> {
    await this.repository.deleteBookmark(pageId);
    runInAction(() => this.labelsByPageId.delete(pageId));
  }
}
