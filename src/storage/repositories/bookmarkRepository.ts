import type { Database } from '../database/Database';
import { sql } from '../database/sql';
import type { BookmarkRepository } from '../api/bookmarks';
import { StorageError } from '../StorageError';

export function createBookmarkRepository(database: Database): BookmarkRepository {
  const saveLabel = (pageId: string, label: string | null): Promise<void> =>
    database.runTransaction(async (session) => {
      const rowCount = await session.runStatement(
        sql`UPDATE pages SET bookmark_label = ${label} WHERE id = ${pageId}`,
      );
      if (rowCount === 0) throw new StorageError('NOT_FOUND', `pageId ${pageId} does not exist`);
      await session.runStatement(sql`
        UPDATE documents SET revision = revision + 1
        WHERE id = (SELECT document_id FROM pages WHERE id = ${pageId})`);
    });

  return {
    listBookmarks: (documentId) =>
      database.selectRows(sql`
        SELECT json_object('pageId', id, 'label', bookmark_label) FROM pages
        WHERE document_id = ${documentId} AND bookmark_label IS NOT NULL ORDER BY page_index`),
    saveBookmark: ({ pageId, label }) => saveLabel(pageId, label),
    deleteBookmark: (pageId) => saveLabel(pageId, null),
  };
}
