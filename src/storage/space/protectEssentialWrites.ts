import type { EntryRef } from '../api/library';
import type { Database } from '../database/Database';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';
import { ASSIGN_TOTALS } from '../rows/documentRows';
import type { Storage } from '../api/Storage';
import { getStorageErrorCode } from '../StorageError';
import type { DiskReserve, ReservePurpose } from './DiskReserve';

type Operation<Arguments extends unknown[], Result> = (...args: Arguments) => Promise<Result>;

const STEP_PAGE_COUNT = 20;

/** Deletes some last pages of the documents in a trash entry. Returns false if none is left to delete. */
async function deleteLastPages(session: Session, entry: EntryRef): Promise<boolean> {
  const documentId = await session.selectRow<string>(sql`
    SELECT json_quote(id) FROM documents WHERE trash_root_id = ${entry.id} AND page_count > 1 LIMIT 1`);
  if (documentId === null) return false;
  await session.runStatement(sql`
    DELETE FROM pages WHERE document_id = ${documentId} AND page_index >=
      (SELECT max(1, page_count - ${STEP_PAGE_COUNT}) FROM documents WHERE id = ${documentId})`);
  await session.runStatement(sql`
    UPDATE documents SET ${ASSIGN_TOTALS}, revision = revision + 1, reading_position = NULL
    WHERE id = ${documentId}`);
  return true;
}

/** A transaction logs about as much as it deletes, so an entry too large for that goes in steps. */
async function purgeInSteps(
  database: Database,
  { trash }: Storage,
  entries: readonly EntryRef[],
): Promise<void> {
  try {
    return await trash.purgeEntries(entries);
  } catch (error) {
    if (getStorageErrorCode(error) !== 'DISK_FULL') throw error;
  }
  for (const entry of entries) {
    do await database.truncateLog();
    while (await database.runTransaction((session) => deleteLastPages(session, entry)));
  }
  await trash.purgeEntries(entries);
}

/** Returns `storage`, with saves and deletions that use `reserve` when the disk is full. */
export function protectEssentialWrites(
  storage: Storage,
  database: Database,
  reserve: DiskReserve,
): Storage {
  function protectOperation<Arguments extends unknown[], Result>(
    purpose: ReservePurpose,
    operation: Operation<Arguments, Result>,
  ): Operation<Arguments, Result> {
    return (...args) => reserve.runOperation(purpose, () => operation(...args));
  }

  const { items, bookmarks, signatures, clips, trash } = storage;
  return {
    ...storage,
    items: { ...items, commitChange: protectOperation('save', items.commitChange) },
    bookmarks: {
      ...bookmarks,
      saveBookmark: protectOperation('save', bookmarks.saveBookmark),
      deleteBookmark: protectOperation('save', bookmarks.deleteBookmark),
    },
    signatures: {
      ...signatures,
      saveSignature: protectOperation('save', signatures.saveSignature),
      deleteSignature: protectOperation('deletion', signatures.deleteSignature),
    },
    clips: {
      ...clips,
      saveClip: protectOperation('save', clips.saveClip),
      deleteClip: protectOperation('deletion', clips.deleteClip),
    },
    trash: {
      ...trash,
      trashEntries: protectOperation('deletion', trash.trashEntries),
      purgeEntries: (entries) =>
        reserve.runOperation(
          'deletion',
          () => trash.purgeEntries(entries),
          () => purgeInSteps(database, storage, entries),
        ),
    },
  };
}
