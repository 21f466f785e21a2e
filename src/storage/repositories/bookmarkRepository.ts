import type { Database } from '../database/Database';
import { sql } from '../database/sql';
import { PAGE_ORDER } from '../rows/pageOrder';
import type { BookmarkRepository } from '../api/bookmarks';
import { requireRow } from '../StorageError';

export function createBookmarkRepository(database: Database): BookmarkRepository {
  const saveLabel = (pageId: string, label: string | null): Promise<void> =>
    database.commitOperation(
      async (transaction) => {
        const documentId = requireRow(
          await transaction.selectRow<string>(
            sql`SELECT json_quote(document_id) FROM pages WHERE id = ${pageId}`,
          ),
          `pageId ${pageId}`,
        );
        transaction.recordChange({ type: 'bookmark', documentId, pageId, label });
        await transaction.runStatement(
          sql`UPDATE pages SET bookmark_label = ${label} WHERE id = ${pageId}`,
        );
        await transaction.runStatement(
          sql`UPDATE documents SET revision = revision + 1 WHERE id = ${documentId}`,
        );
      },
      { reservePurpose: 'save' },
    );

  return {
    listBookmarks: (documentId) =>
      database.selectRows(sql`
        SELECT json_object('pageId', id, 'label', bookmark_label) FROM pages
        WHERE document_id = ${documentId} AND bookmark_label IS NOT NULL ORDER BY ${PAGE_ORDER}`),
    saveBookmark: ({ pageId, label }) => saveLabel(pageId, label),
    deleteBookmark: (pageId) => saveLabel(pageId, null),
  };
}
