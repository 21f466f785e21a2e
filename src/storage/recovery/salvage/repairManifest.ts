/** Makes the copied rows of a damaged database into a consistent manifest. */
import type { ArchivedDocument, Manifest } from '../../archive/archiveFormat';
import { readManifest } from '../../archive/exportArchive';
import { sql, type Query } from '../../database/sql';
import type { Transaction } from '../../database/Transaction';
import { getClipKey, readClips, upsertClips } from '../../rows/clipRows';
import { buildDocument, insertDocuments, type NewDocument } from '../../rows/documentRows';
import { insertFolder } from '../../rows/folderRows';
import { PAGE_INDEX } from '../../rows/pageOrder';
import type { Damage } from './copyLibraryTables';
import { ignoreDamage } from './TableCopier';

export interface RepairContext {
  /** The connection that has the copied tables. */
  readonly scratch: Transaction;
  readonly damage: Damage;
  readonly snapshot: Manifest | undefined;
  readonly isFileEncrypted: (fileId: string) => Promise<boolean>;
}

type IndexedFields = Pick<NewDocument, 'name' | 'folderId' | 'fileId'>;

const DISCARD_INVALID_VALUES = `
  UPDATE folders SET parent_id = NULL WHERE parent_id NOT IN (SELECT id FROM folders);
  UPDATE documents SET reading_position = NULL WHERE NOT json_valid(reading_position);
  UPDATE documents SET reading_position = NULL
    WHERE reading_position ->> 'pageId' NOT IN (SELECT id FROM pages);
  UPDATE documents SET page_origin = NULL WHERE NOT json_valid(page_origin);
  UPDATE documents SET page_count = max(page_count, kind = 'notebook',
    (SELECT coalesce(max(${PAGE_INDEX.text}) + 1, 0) FROM pages WHERE document_id = documents.id));
  UPDATE clips SET flags = '[]' WHERE NOT json_valid(flags);
  UPDATE clips SET page_visits = '[]' WHERE NOT json_valid(page_visits);
  UPDATE clips SET resume_point = NULL WHERE NOT json_valid(resume_point);
  UPDATE pages SET geometry = NULL WHERE NOT json_valid(geometry);
  UPDATE pages SET space = NULL WHERE NOT json_valid(space);`;

async function listMissingRows<Row extends { id: string }>(
  scratch: Transaction,
  table: Query,
  rows: readonly Row[] = [],
): Promise<Row[]> {
  const ids = new Set(await scratch.selectRows(sql`SELECT json_quote(id) FROM ${table}`));
  return rows.filter(({ id }) => !ids.has(id));
}

/** Reads only indexes, which survive damage to the table. They have a name in lower case. */
function selectIndexedFields(documentId: string): Query {
  return sql`
    SELECT json_object('name', name_key, 'folderId', parent_id, 'fileId', (
      SELECT file_id FROM main.documents INDEXED BY documents_by_file
      WHERE file_id IS NOT NULL AND +rowid = entry.rowid))
    FROM main.documents AS entry INDEXED BY documents_by_name_key
    WHERE +entry.rowid = (SELECT rowid FROM main.documents WHERE id = ${documentId})`;
}

async function rebuildDocument(
  { scratch, isFileEncrypted }: RepairContext,
  id: string,
  archived: ArchivedDocument | undefined,
): Promise<void> {
  const indexed = await ignoreDamage(scratch.selectRow<IndexedFields>(selectIndexedFields(id)));
  const { name, folderId, fileId } = indexed ??
    archived ?? { name: 'Recovered notes', folderId: null, fileId: null };
  const encrypted = archived?.encrypted ?? (fileId !== null && (await isFileEncrypted(fileId)));
  const document = { ...buildDocument({ name, folderId, fileId, encrypted }), ...archived };
  await insertDocuments(scratch, [{ ...document, id, folderId, fileId, readingPosition: null }]);
  // The pages may have changed since the snapshot.
  const revision = (archived?.revision ?? 0) + 1;
  await scratch.runStatement(
    sql`UPDATE documents SET revision = ${revision}, has_edited_pages = 1 WHERE id = ${id}`,
  );
}

async function rebuildDocuments(context: RepairContext): Promise<void> {
  const archivedById = new Map(context.snapshot?.documents.map((entry) => [entry.id, entry]));
  const missingIds = await context.scratch.selectRows<string>(sql`
    SELECT json_quote(id) FROM (
      SELECT document_id AS id FROM pages UNION SELECT value FROM json_each(${[...archivedById.keys()]})
      EXCEPT SELECT id FROM documents)`);
  for (const id of missingIds) await rebuildDocument(context, id, archivedById.get(id));
}

/** Detaches each entry from a folder that is lost, or whose trash state contradicts its own. */
function repairTree({ folders, documents }: Manifest): Pick<Manifest, 'folders' | 'documents'> {
  const trashRootIds = new Map<string | null, string | null>([[null, null]]);
  function resolveAncestry(
    entry: Pick<ArchivedDocument, 'id' | 'trashRootId'>,
    parentId: string | null,
  ): { parentId: string | null; trashRootId: string | null } {
    const parentRootId = trashRootIds.get(parentId);
    const trashRootId =
      entry.trashRootId === parentRootId ? parentRootId : entry.trashRootId && entry.id;
    const isAttached = trashRootId ? parentRootId !== undefined : parentRootId === null;
    trashRootIds.set(entry.id, trashRootId);
    return { parentId: isAttached ? parentId : null, trashRootId };
  }
  return {
    folders: folders.map((folder) => ({ ...folder, ...resolveAncestry(folder, folder.parentId) })),
    documents: documents.map((document) => {
      const { parentId, trashRootId } = resolveAncestry(document, document.folderId);
      return { ...document, folderId: parentId, trashRootId };
    }),
  };
}

/** The snapshot supplies rows only to a damaged table: in any other, a missing row was deleted. */
export async function repairManifest(context: RepairContext): Promise<Manifest> {
  const { scratch, snapshot } = context;
  const { tableNames } = context.damage;
  if (tableNames.has('folders')) {
    for (const folder of await listMissingRows(scratch, sql`folders`, snapshot?.folders)) {
      await insertFolder(scratch, folder, folder.trashRootId);
    }
  }
  if (tableNames.has('documents') || tableNames.has('pages')) await rebuildDocuments(context);
  await scratch.executeScript(DISCARD_INVALID_VALUES);
  if (tableNames.has('clips') && snapshot) {
    const clipKeys = new Set((await readClips(scratch, sql`true`)).map(getClipKey));
    await upsertClips(
      scratch,
      snapshot.clips.filter((clip) => !clipKeys.has(getClipKey(clip))),
    );
  }
  const manifest = await readManifest(scratch);
  if (tableNames.has('signatures')) {
    manifest.signatures.push(
      ...(await listMissingRows(scratch, sql`signatures`, snapshot?.signatures)),
    );
  }
  if (tableNames.has('settings'))
    manifest.settings = { ...snapshot?.settings, ...manifest.settings };
  return { ...manifest, ...repairTree(manifest) };
}
