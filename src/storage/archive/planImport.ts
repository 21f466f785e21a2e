import { createId } from '../../domain/id';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';
import type { ArchivedDocument, Manifest } from './archiveFormat';

/** What an archive adds to a library. All IDs are those of the archive. */
export interface ImportPlan {
  readonly folders: Manifest['folders'];
  readonly documents: readonly ArchivedDocument[];
  /** The library's ID for each entry whose own ID is taken. */
  readonly replacementIds: ReadonlyMap<string, string>;
}

type ExistingEntry = Pick<ArchivedDocument, 'id' | 'trashRootId'> &
  Partial<Pick<ArchivedDocument, 'modifiedAt' | 'revision'>>;

/** Leaves out the folders that the library has, and the documents that it has unchanged. */
export async function planImport(session: Session, manifest: Manifest): Promise<ImportPlan> {
  const entries = await session.selectRows<ExistingEntry>(sql`
    SELECT json_object('id', id, 'trashRootId', trash_root_id) FROM folders
    UNION ALL SELECT json_object('id', id, 'trashRootId', trash_root_id,
      'modifiedAt', modified_at, 'revision', revision) FROM documents`);
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const folders = manifest.folders.filter(
    (folder) => entriesById.get(folder.id)?.trashRootId !== folder.trashRootId,
  );
  const documents = manifest.documents.filter((document) => {
    const entry = entriesById.get(document.id);
    if (entry?.revision !== document.revision || entry.modifiedAt !== document.modifiedAt)
      return true;
    return entry.trashRootId !== null && document.trashRootId === null;
  });
  const takenIds = [...folders, ...documents]
    .map(({ id }) => id)
    .filter((id) => entriesById.has(id));
  return { folders, documents, replacementIds: new Map(takenIds.map((id) => [id, createId()])) };
}
