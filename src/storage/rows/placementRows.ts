import { ROOT_FOLDER_NAME } from '../../domain/library/names';
import type { Placement } from '../api/library';
import type { Session } from '../database/Session';
import { sql, type Query } from '../database/sql';

/** Returns an expression for the name of the folder with `folderId`. */
export function selectFolderName(folderId: Query | string | null): Query {
  return sql`coalesce(
    (SELECT name FROM folders AS parent WHERE parent.id = ${folderId}), ${ROOT_FOLDER_NAME})`;
}

/** Returns the placements of the folders and documents with `entryIds`, in that order. */
export function readPlacements(
  session: Session,
  entryIds: readonly string[],
): Promise<Placement[]> {
  const parentId = sql`coalesce(folders.parent_id, documents.parent_id)`;
  return session.selectRows(sql`
    SELECT json_object(
      'name', coalesce(folders.name, documents.name), 'folderName', ${selectFolderName(parentId)})
    FROM json_each(${entryIds})
    LEFT JOIN folders ON folders.id = value LEFT JOIN documents ON documents.id = value
    ORDER BY key`);
}
