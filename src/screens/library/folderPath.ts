import { ROOT_FOLDER_NAME } from '../../domain/library/names';
import type { LibraryRepository } from '../../storage/api/library';

const MAX_SHOWN_DEPTH = 3;

/** Returns "Work › A › B", shortened at its start for a deeper folder. */
export async function loadFolderPath(
  library: Pick<LibraryRepository, 'getFolderPath'>,
  folderId: string | null,
): Promise<string> {
  if (folderId === null) return ROOT_FOLDER_NAME;
  const names = (await library.getFolderPath(folderId)).map((folder) => folder.name);
  return (names.length > MAX_SHOWN_DEPTH ? ['…', ...names.slice(-MAX_SHOWN_DEPTH)] : names).join(
    ' › ',
  );
}
