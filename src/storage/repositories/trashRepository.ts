import type { Database } from '../database/Database';
import type { Session } from '../database/Session';
import { sql, type Query } from '../database/sql';
import { restoreTrashedPage } from '../operations/trashedPages';
import { SELECT_DOCUMENTS } from '../rows/documentRows';
import { ENTRY_TABLES, readEntry, updateEntry, type Entry } from '../rows/entryRows';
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

function selectEntryIds(entries: readonly EntryRef[]): Query {
  return sql`SELECT value FROM json_each(${entries.map((entry) => entry.id)})`;
}

async function trashEntry(session: Session, { type, id }: EntryRef, now: number): Promise<void> {
  const markRows = (table: Query, condition: Query): Promise<number> =>
    session.runStatement(sql`
      UPDATE ${table} SET deleted_at = ${now}, trash_root_id = ${id}
      WHERE ${condition} AND trash_root_id IS NULL`);
  if (type === 'document') {
    await markRows(ENTRY_TABLES.document, sql`id = ${id}`);
  } else {
    await markRows(ENTRY_TABLES.document, sql`parent_id IN (${selectSubtreeIds([id])})`);
    await markRows(ENTRY_TABLES.folder, sql`id IN (${selectSubtreeIds([id])})`);
  }
}

async function clearTrashState(session: Session, entryRefs: readonly EntryRef[]): Promise<void> {
  // Outer entries return first, so an entry restored together with its folder returns into it.
  const entries: (Entry & { depth: number })[] = [];
  for (const entryRef of entryRefs) {
    const entry = await readEntry(session, entryRef);
    const path = entry.parentId === null ? [] : await readFolderPath(session, entry.parentId);
    if (entry.trashRootId !== null) entries.push({ ...entry, depth: path.length });
  }
  for (const entry of entries.sort((first, second) => first.depth - second.depth)) {
    const parentId = await resolveParentId(session, entry.parentId);
    await updateEntry(session, { ...entry, parentId });
    for (const table of Object.values(ENTRY_TABLES)) {
      await session.runStatement(sql`
        UPDATE ${table} SET deleted_at = NULL, trash_root_id = NULL
        WHERE trash_root_id = ${entry.id} OR id = ${entry.id}`);
    }
  }
}

async function restoreEntries(
  session: Session,
  entryRefs: readonly EntryRef[],
): Promise<RestoredPlacement[]> {
  const targets: (EntryRef & { pageIndex?: number })[] = [];
  for (const { type, id } of entryRefs) {
    const page = await restoreTrashedPage(session, id);
    targets.push({ type, id: page?.notebookId ?? id, pageIndex: page?.pageIndex });
  }
  await clearTrashState(session, targets);
  const placements = await readPlacements(
    session,
    targets.map(({ id }) => id),
  );
  return targets.map(({ pageIndex }, index) => ({ ...placements[index], pageIndex }));
}

/** Makes each notebook within `entries` that a surviving document links to its own trash entry. */
async function retainLinkedNotebooks(
  session: Session,
  entries: readonly EntryRef[],
): Promise<Set<string>> {
  const notebookIds = await session.selectRows<string>(sql`
    SELECT json_quote(id) FROM documents AS notebook
    WHERE trash_root_id IN (${selectEntryIds(entries)}) AND EXISTS (
      SELECT 1 FROM items JOIN pages USING (page_key) JOIN documents ON documents.id = document_id
      WHERE linked_notebook_id = notebook.id
        AND coalesce(documents.trash_root_id, '') NOT IN (${selectEntryIds(entries)}))`);
  await session.runStatement(sql`
    UPDATE documents SET trash_root_id = id, deleted_at = ${Date.now()}
    WHERE id IN (SELECT value FROM json_each(${notebookIds}))`);
  return new Set(notebookIds);
}

async function deleteEntries(session: Session, entries: readonly EntryRef[]): Promise<void> {
  // The deletion cascades to the handwritten inserts of these documents.
  await session.runStatement(sql`
    UPDATE documents SET revision = revision + 1 WHERE id IN (
      SELECT document_id FROM items JOIN pages USING (page_key) WHERE linked_notebook_id IN (
        SELECT id FROM documents WHERE trash_root_id IN (${selectEntryIds(entries)})))`);
  for (const table of [ENTRY_TABLES.document, ENTRY_TABLES.folder]) {
    await session.runStatement(
      sql`DELETE FROM ${table} WHERE trash_root_id IN (${selectEntryIds(entries)})`,
    );
  }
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
      database.changeLibrary(async (session) => {
        const now = Date.now();
        for (const entry of entries) await trashEntry(session, entry, now);
      }),

    restoreEntries: (entries) =>
      database.changeLibrary((session) => restoreEntries(session, entries)),

    async purgeEntries(entries) {
      await database.changeLibrary((session) => deleteEntries(session, entries));
      await erasePurgedContent();
    },

    async purgeExpiredEntries() {
      const query = selectTrashEntries(
        sql`max(deleted_at, coalesce(imported_at, 0)) < ${Date.now() - RETENTION_MS}`,
      );
      const entries = await database.selectRows<TrashEntry>(query);
      if (entries.length === 0) return;
      await database.changeLibrary(async (session) => {
        const retainedIds = await retainLinkedNotebooks(session, entries);
        const expiredEntries = entries.filter((entry) => !retainedIds.has(entry.id));
        await deleteEntries(session, expiredEntries);
      });
      await erasePurgedContent();
    },
  };
}
