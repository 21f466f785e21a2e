import type { PageItem } from '../../domain/items/pageItems';
import type { EntryRef } from '../api/library';
import type { Database } from '../database/Database';
import { INSERT_ERASURE_MARKER } from '../database/erasureMarker';
import { sql } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { ASSIGN_TOTALS, selectHasNotes } from '../rows/documentRows';
import { ENTRY_TABLES, recordTrashChange, selectEntryIds } from '../rows/entryRows';
import { ITEM_JSON } from '../rows/itemRows';
import { PAGE_ORDER } from '../rows/pageOrder';
import { getStorageErrorCode } from '../StorageError';

const STEP_PAGE_COUNT = 20;

/** Makes each notebook within `entries` that a surviving document links to its own trash entry. */
export async function retainLinkedNotebooks(
  transaction: Transaction,
  entries: readonly EntryRef[],
): Promise<Set<string>> {
  const notebookIds = await transaction.selectRows<string>(sql`
    SELECT json_quote(id) FROM documents AS notebook
    WHERE trash_root_id IN (${selectEntryIds(entries)}) AND EXISTS (
      SELECT 1 FROM items JOIN pages USING (page_key) JOIN documents ON documents.id = document_id
      WHERE linked_notebook_id = notebook.id
        AND coalesce(documents.trash_root_id, '') NOT IN (${selectEntryIds(entries)}))`);
  if (notebookIds.length > 0) {
    transaction.recordChange({ type: 'entries', action: 'trashed', entryIds: notebookIds });
  }
  await transaction.runStatement(sql`
    UPDATE documents SET trash_root_id = id, deleted_at = ${Date.now()}
    WHERE id IN (SELECT value FROM json_each(${notebookIds}))`);
  return new Set(notebookIds);
}

/**
 * Deleting a notebook cascades to the handwritten inserts that link to it from other documents.
 * Returns the IDs of those documents.
 */
async function recordRemovedInserts(
  transaction: Transaction,
  entries: readonly EntryRef[],
): Promise<string[]> {
  const rows = await transaction.selectRows<[documentId: string, removed: PageItem[]]>(sql`
    SELECT json_array(document_id, json_group_array(${ITEM_JSON})) FROM items JOIN pages USING (page_key)
    WHERE json_valid(data) AND linked_notebook_id IN (
      SELECT id FROM documents WHERE trash_root_id IN (${selectEntryIds(entries)}))
    GROUP BY +document_id`);
  for (const [documentId, removed] of rows) {
    transaction.recordChange({ type: 'content', documentId, changeSet: { added: [], removed } });
    await transaction.runStatement(
      sql`UPDATE documents SET revision = revision + 1 WHERE id = ${documentId}`,
    );
  }
  return rows.map(([documentId]) => documentId);
}

export async function deleteEntries(
  transaction: Transaction,
  entries: readonly EntryRef[],
): Promise<void> {
  const linkingDocumentIds = await recordRemovedInserts(transaction, entries);
  await recordTrashChange(
    transaction,
    'purged',
    entries.map(({ id }) => id),
  );
  for (const table of [ENTRY_TABLES.document, ENTRY_TABLES.folder]) {
    const rowCount = await transaction.runStatement(
      sql`DELETE FROM ${table} WHERE trash_root_id IN (${selectEntryIds(entries)})`,
    );
    if (rowCount > 0) await transaction.runStatement(INSERT_ERASURE_MARKER);
  }
  await transaction.runStatement(sql`
    UPDATE documents SET has_notes = ${selectHasNotes()}
    WHERE id IN (SELECT value FROM json_each(${linkingDocumentIds}))`);
}

/** Deletes the last pages of one document in a trash entry. Returns false if each has one page left. */
async function deleteLastPages(transaction: Transaction, entry: EntryRef): Promise<boolean> {
  const row = await transaction.selectRow<[documentId: string, pageCount: number]>(sql`
    SELECT json_array(id, page_count) FROM documents WHERE trash_root_id = ${entry.id} AND page_count > 1 LIMIT 1`);
  if (row === null) return false;
  const [documentId, pageCount] = row;
  transaction.recordChange({ type: 'pages', documentId });
  await transaction.runStatement(sql`
    DELETE FROM pages WHERE page_key IN (
      SELECT page_key FROM pages WHERE document_id = ${documentId}
      ORDER BY ${PAGE_ORDER} DESC LIMIT ${Math.min(STEP_PAGE_COUNT, pageCount - 1)})`);
  await transaction.runStatement(sql`
    UPDATE documents SET ${ASSIGN_TOTALS}, revision = revision + 1, reading_position = NULL
    WHERE id = ${documentId}`);
  return true;
}

/** A transaction logs about as much as it deletes, so a full disk requires several transactions. */
export function purgeEntries(database: Database, entries: readonly EntryRef[]): Promise<void> {
  const commitDeletion = (): Promise<void> =>
    database.commitOperation((transaction) => deleteEntries(transaction, entries));
  return database.reserve.runOperation('deletion', commitDeletion, async () => {
    try {
      return await commitDeletion();
    } catch (error) {
      if (getStorageErrorCode(error) !== 'DISK_FULL') throw error;
    }
    for (const entry of entries) {
      do await database.runPragmas('wal_checkpoint(TRUNCATE)');
      while (await database.commitOperation((transaction) => deleteLastPages(transaction, entry)));
    }
    await commitDeletion();
  });
}
