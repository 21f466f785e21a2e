import type { Database } from '../database/Database';
import { sql, type Query } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { deleteEntries, purgeEntries, retainLinkedNotebooks } from '../operations/purgeEntries';
import { restoreTrashedPage } from '../operations/trashedPages';
import { SELECT_DOCUMENTS } from '../rows/documentRows';
import {
  ENTRY_TABLES,
  readEntry,
  recordTrashChange,
  selectEntryIds,
  updateEntry,
  type Entry,
} from '../rows/entryRows';
import { readFolderPath, resolveParentId, selectSubtreeIds } from '../rows/folderRows';
import { readPlacements, selectFolderName } from '../rows/placementRows';
import {
  TRASH_RETENTION_DAYS,
  type RestoredPlacement,
  type TrashEntry,
  type TrashRepository,
} from '../api/trash';
import type { EntryRef } from '../api/library';

const RETENTION_MS = TRASH_RETENTION_DAYS * 24 * 60 * 60 * 1000;

function selectTrashEntries(condition: Query): Query {
  const isEntry = sql`trash_root_id > '' AND trash_root_id = id AND ${condition}`;
  const columns = sql`id, name, parent_id, deleted_at`;
  return sql`
    SELECT json_object('type', type, 'id', id, 'name', name, 'kind', kind, 'deletedAt', deleted_at,
      'childCount', child_count, 'folderName', ${selectFolderName(sql`entry.parent_id`)})
    FROM (
      SELECT ${columns}, 'document' AS type, iif(page_origin IS NULL, kind, 'page') AS kind,
        page_count AS child_count
      FROM documents WHERE ${isEntry}
      UNION ALL SELECT ${columns}, 'folder', 'folder',
        (SELECT count(*) FROM documents WHERE trash_root_id = folders.id)
      FROM folders WHERE ${isEntry}) AS entry
    ORDER BY deleted_at DESC, name`;
}

async function trashEntry(
  transaction: Transaction,
  { type, id }: EntryRef,
  now: number,
): Promise<void> {
  const markRows = (table: Query, condition: Query): Promise<number> =>
    transaction.runStatement(sql`
      UPDATE ${table} SET deleted_at = ${now}, trash_root_id = ${id}
      WHERE ${condition} AND trash_root_id IS NULL`);
  if (type === 'document') {
    await markRows(ENTRY_TABLES.document, sql`id = ${id}`);
  } else {
    await markRows(ENTRY_TABLES.document, sql`parent_id IN (${selectSubtreeIds([id])})`);
    await markRows(ENTRY_TABLES.folder, sql`id IN (${selectSubtreeIds([id])})`);
  }
}

async function clearTrashState(
  transaction: Transaction,
  entryRefs: readonly EntryRef[],
): Promise<void> {
  // Outer entries return first, so an entry restored together with its folder returns into it.
  const entries: (Entry & { trashRootId: string | null; depth: number })[] = [];
  for (const entryRef of entryRefs) {
    const entry = await readEntry(transaction, entryRef);
    const path = entry.parentId === null ? [] : await readFolderPath(transaction, entry.parentId);
    if (entry.trashRootId !== null) entries.push({ ...entry, depth: path.length });
  }
  for (const entry of entries.sort((first, second) => first.depth - second.depth)) {
    const parentId = await resolveParentId(transaction, entry.parentId);
    await updateEntry(transaction, { ...entry, parentId });
    // An entry that was trashed with its folder can return without that folder.
    if (entry.trashRootId === entry.id)
      await recordTrashChange(transaction, 'restored', [entry.id]);
    else transaction.recordChange({ type: 'entries', action: 'restored', entryIds: [entry.id] });
    for (const table of Object.values(ENTRY_TABLES)) {
      await transaction.runStatement(sql`
        UPDATE ${table} SET deleted_at = NULL, trash_root_id = NULL
        WHERE trash_root_id = ${entry.id} OR id = ${entry.id}`);
    }
  }
}

async function restoreEntries(
  transaction: Transaction,
  entryRefs: readonly EntryRef[],
): Promise<RestoredPlacement[]> {
  const targets: (EntryRef & { pageIndex?: number })[] = [];
  for (const { type, id } of entryRefs) {
    const page = await restoreTrashedPage(transaction, id);
    targets.push({ type, id: page?.notebookId ?? id, pageIndex: page?.pageIndex });
  }
  await clearTrashState(transaction, targets);
  const placements = await readPlacements(
    transaction,
    targets.map(({ id }) => id),
  );
  return targets.map(({ pageIndex }, index) => ({ ...placements[index], pageIndex }));
}

/** `erasePurgedContent` runs after each purge has committed. */
export function createTrashRepository(
  database: Database,
  erasePurgedContent: () => Promise<void>,
): TrashRepository {
  return {
    listEntries: () => database.selectRows(selectTrashEntries(sql`true`)),

    listLinkingDocuments: (entries) =>
      database.selectRows(sql`
        WITH affected (id) AS (
          SELECT id FROM documents WHERE id IN (${selectEntryIds(entries)})
            OR trash_root_id IN (${selectEntryIds(entries)})
            OR (trash_root_id IS NULL
              AND parent_id IN (${selectSubtreeIds(entries.map((entry) => entry.id))})))
        ${SELECT_DOCUMENTS} WHERE trash_root_id IS NULL AND id NOT IN affected AND id IN (
          SELECT document_id FROM items JOIN pages USING (page_key)
          WHERE linked_notebook_id IN affected)
        ORDER BY sort_key`),

    trashEntries: (entries) =>
      database.commitOperation(
        async (transaction) => {
          const now = Date.now();
          for (const entry of entries) await trashEntry(transaction, entry, now);
          await recordTrashChange(
            transaction,
            'trashed',
            entries.map(({ id }) => id),
          );
        },
        { reservePurpose: 'deletion' },
      ),

    restoreEntries: (entries) =>
      database.commitOperation((transaction) => restoreEntries(transaction, entries)),

    async purgeEntries(entries) {
      await purgeEntries(database, entries);
      await erasePurgedContent();
    },

    async purgeExpiredEntries(entryIds) {
      const isListed = entryIds ? sql`id IN (SELECT value FROM json_each(${entryIds}))` : sql`true`;
      const query = selectTrashEntries(
        sql`${isListed} AND max(deleted_at, coalesce(imported_at, 0)) < ${Date.now() - RETENTION_MS}`,
      );
      const entries = await database.selectRows<TrashEntry>(query);
      if (entries.length === 0) return;
      await database.commitOperation(async (transaction) => {
        const retainedIds = await retainLinkedNotebooks(transaction, entries);
        const expiredEntries = entries.filter((entry) => !retainedIds.has(entry.id));
        await deleteEntries(transaction, expiredEntries);
      });
      await erasePurgedContent();
    },
  };
}
