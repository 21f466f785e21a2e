import { createId } from '../../domain/id';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';
import type { ArchivedDocument, Manifest } from './archiveFormat';

/** What an archive adds to a library. All IDs are those of the archive. */
export interface ImportPlan {
  readonly folders: Manifest['folders'];
  readonly documents: readonly ArchivedDocument[];
  /** The library's ID by the archive's. An entry that is not listed keeps its ID. */
  readonly replacementIds: ReadonlyMap<string, string>;
}

export interface RestorePlan extends ImportPlan {
  /** The documents that the library has in the same version. */
  readonly unchangedDocuments: readonly ArchivedDocument[];
}

type EntryVersion = Pick<ArchivedDocument, 'id' | 'originalId' | 'trashRootId'> &
  Partial<Pick<ArchivedDocument, 'modifiedAt' | 'revision' | 'repairCount'>>;

const ENTRY_FIELDS = sql`'id', id, 'originalId', original_id, 'trashRootId', trash_root_id`;

export function mapEntryId<Id extends string | null>(plan: ImportPlan, id: Id): string | Id {
  return id === null ? id : (plan.replacementIds.get(id) ?? id);
}

/** Equal for an entry and each restored copy of it, until one of them is edited. */
function getVersionKey(entry: EntryVersion): string {
  const { id, originalId, modifiedAt = 0, revision = 0, repairCount = 0 } = entry;
  return `${originalId ?? id} ${modifiedAt} ${revision - repairCount}`;
}

/** Omits the folders that the library has, and the documents that it has unchanged. */
export async function planImport(session: Session, manifest: Manifest): Promise<RestorePlan> {
  const storedEntries = await session.selectRows<EntryVersion>(sql`
    SELECT json_object(${ENTRY_FIELDS}) FROM folders
    UNION ALL SELECT json_object(${ENTRY_FIELDS},
      'modifiedAt', modified_at, 'revision', revision, 'repairCount', repair_count) FROM documents`);
  const storedIds = new Set(storedEntries.map(({ id }) => id));
  const entriesByVersion = new Map<string, EntryVersion[]>();
  for (const entry of storedEntries) {
    const key = getVersionKey(entry);
    entriesByVersion.set(key, [...(entriesByVersion.get(key) ?? []), entry]);
  }
  const replacementIds = new Map<string, string>();

  /** Assigns the library's ID of `entry`, and returns true if the entry has to be added. */
  function assignId(entry: EntryVersion, isEquivalent: (stored: EntryVersion) => boolean): boolean {
    const matches = entriesByVersion.get(getVersionKey(entry))?.filter(isEquivalent) ?? [];
    const match = matches.find(({ id }) => id === entry.id) ?? matches.at(0);
    if (match || storedIds.has(entry.id)) replacementIds.set(entry.id, match?.id ?? createId());
    return !match;
  }

  // A folder receives the archive's children, so it must belong to the same trash entry as they do.
  const folders = manifest.folders.filter((folder) =>
    assignId(folder, (stored) => {
      const { id, trashRootId } = folder;
      if (trashRootId === null) return stored.trashRootId === null;
      return (
        stored.trashRootId === (trashRootId === id ? stored.id : replacementIds.get(trashRootId))
      );
    }),
  );
  const documents: ArchivedDocument[] = [];
  const unchangedDocuments: ArchivedDocument[] = [];
  for (const document of manifest.documents) {
    const isAdded = assignId(
      document,
      (stored) => stored.trashRootId === null || document.trashRootId !== null,
    );
    (isAdded ? documents : unchangedDocuments).push(document);
  }
  return { folders, documents, unchangedDocuments, replacementIds };
}
