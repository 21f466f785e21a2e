import { ROOT_FOLDER_NAME } from '../../domain/library/names';
import type { LibraryRepository } from '../../storage/api/library';

export interface FolderTreeRow {
  readonly id: string | null;
  readonly name: string;
  readonly depth: number;
  /** True for an expanded folder without subfolders. */
  readonly isLeaf?: boolean;
}

export const ROOT_ROW: FolderTreeRow = { id: null, name: ROOT_FOLDER_NAME, depth: 0 };

/** Returns the visible rows in depth-first order. Only expanded folders are read. */
export async function listTreeRows(
  library: Pick<LibraryRepository, 'listFolders'>,
  expandedIds: ReadonlySet<string | null>,
  row = ROOT_ROW,
): Promise<FolderTreeRow[]> {
  if (!expandedIds.has(row.id)) return [row];
  const folders = await library.listFolders(row.id);
  const subtrees = await Promise.all(
    folders.map(({ id, name }) =>
      listTreeRows(library, expandedIds, { id, name, depth: row.depth + 1 }),
    ),
  );
  return [{ ...row, isLeaf: folders.length === 0 }, ...subtrees.flat()];
}
