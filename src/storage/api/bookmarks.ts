import type { Bookmark } from '../../domain/entities';

export interface BookmarkRepository {
  /** In page order. */
  listBookmarks(documentId: string): Promise<Bookmark[]>;
  saveBookmark(bookmark: Bookmark): Promise<void>;
  deleteBookmark(pageId: string): Promise<void>;
}
