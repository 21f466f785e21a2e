import type { Folder } from '../../domain/entities';
import { createId } from '../../domain/id';
import type { Session } from '../database/Session';
import { sql, type Query } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import type { EntryRef } from '../api/library';
import { StorageError } from '../StorageError';
import { findAvailableName, bindNameValues, NAME_COLUMNS } from './entryRows';

export const FOLDER_FIELDS = sql`
  'id', folders.id, 'name', folders.name, 'parentId', folders.parent_id,
  'createdAt', folders.created_at, 'deletedAt', folders.deleted_at`;

export const SELECT_COUNTED_FOLDERS = sql`
  SELECT json_object(${FOLDER_FIELDS}, 'fileCount', file_count) FROM folders`;

/** Selects the IDs of the given folders and of their descendants outside the trash. */
export function selectSubtreeIds(folderIds: readonly string[]): Query {
  return sql`
    WITH RECURSIVE subtree (id) AS (
      SELECT value FROM json_each(${folderIds})
      UNION SELECT folders.id FROM subtree JOIN folders ON folders.parent_id = subtree.id
        WHERE folders.deleted_at IS NULL
    ) SELECT id FROM subtree`;
}

export function readFolderPath(session: Session, folderId: string): Promise<Folder[]> {
  return session.selectRows(sql`
    WITH RECURSIVE ancestors (id, distance) AS (
      SELECT ${folderId}, 0
      UNION ALL SELECT parent_id, distance + 1 FROM ancestors JOIN folders USING (id)
    )
    SELECT json_object(${FOLDER_FIELDS}) FROM ancestors CROSS JOIN folders USING (id)
    ORDER BY distance DESC`);
}

/** Returns those of `folderIds` that exist outside the trash. */
export async function findUntrashedFolderIds(
  session: Session,
  folderIds: readonly (string | null)[],
): Promise<Set<string | null>> {
  if (folderIds.every((id) => id === null)) return new Set();
  return new Set(
    await session.selectRows<string>(sql`
      SELECT json_quote(id) FROM folders
      WHERE id IN (SELECT value FROM json_each(${folderIds})) AND trash_root_id IS NULL`),
  );
}

/** Returns `folderId`, or null (the root) if that folder is in the trash or no longer exists. */
export async function resolveParentId(
  session: Session,
  folderId: string | null,
): Promise<string | null> {
  return (await findUntrashedFolderIds(session, [folderId])).has(folderId) ? folderId : null;
}

/** Throws unless `entries` can be moved or copied into `folderId`. */
export async function assertValidTarget(
  session: Session,
  entries: readonly EntryRef[],
  folderId: string | null,
): Promise<void> {
  if (folderId === null) return;
  const path = await readFolderPath(session, folderId);
  if (path.at(-1)?.deletedAt !== null) {
    throw new StorageError('NOT_FOUND', `folderId ${folderId} is not in the library`);
  }
  const ancestorIds = new Set(path.map((folder) => folder.id));
  const ancestor = entries.find((entry) => ancestorIds.has(entry.id));
  if (ancestor) {
    throw new StorageError('FOLDER_CYCLE', `folderId ${folderId} is within folder ${ancestor.id}`);
  }
}

/** Returns the folder with its stored name. */
export async function insertFolder(
  transaction: Transaction,
  folder: Folder,
  trashRootId: string | null = null,
): Promise<Folder> {
  const name =
    trashRootId === null
      ? await findAvailableName(transaction, { ...folder, kind: 'folder' })
      : folder.name;
  transaction.recordChange({ type: 'entries', action: 'created', entryIds: [folder.id] });
  await transaction.runStatement(sql`
    INSERT INTO folders (id, parent_id, ${NAME_COLUMNS}, created_at, deleted_at, trash_root_id)
    VALUES (${folder.id}, ${folder.parentId}, ${bindNameValues(name, 'folder')},
      ${folder.createdAt}, ${folder.deletedAt}, ${trashRootId})`);
  return { ...folder, name };
}

export function buildFolder(name: string, parentId: string | null): Folder {
  return { id: createId(), name, parentId, createdAt: Date.now(), deletedAt: null };
}
