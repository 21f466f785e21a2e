/** Turns the outbox on and off. The replica outlasts both, so a later sync continues from it. */
import { deriveId } from '../../domain/id';
import { TRASH_RETENTION_DAYS } from '../../storage/api/trash';
import type { Database } from '../../storage/database/Database';
import { sql } from '../../storage/database/sql';
import type { Transaction } from '../../storage/database/Transaction';

const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * 24 * 60 * 60 * 1000;

function clearRemoteState(transaction: Transaction): Promise<void> {
  return transaction.executeScript(`
    DELETE FROM sync_library; DELETE FROM sync_remote_files; DELETE FROM sync_blobs;
    DELETE FROM sync_trash_times;`);
}

/** Unless it is the current library, everything is compared again and published if the drive lacks it. */
export async function joinLibrary(database: Database, secret: string): Promise<void> {
  const libraryId = deriveId(secret);
  if (await database.selectNumber(sql`SELECT 1 FROM sync_library WHERE id = ${libraryId}`)) return;
  await database.commitMerge(async (transaction) => {
    await clearRemoteState(transaction);
    await transaction.runStatement(sql`INSERT INTO sync_library (id) VALUES (${libraryId})`);
    await transaction.executeScript(`
      UPDATE sync_registers SET is_published = 0 WHERE entries != '{}';
      INSERT OR IGNORE INTO sync_outbox (scope_id, part)
      SELECT id, 'all' FROM (
        SELECT id FROM folders UNION ALL SELECT id FROM documents UNION ALL SELECT id FROM signatures);`);
    // Before the next operation can run. After a rollback, the outbox merely has needless rows.
    database.isSyncEnabled = true;
  });
}

export async function leaveLibrary(database: Database): Promise<void> {
  await database.commitMerge(async (transaction) => {
    await clearRemoteState(transaction);
    await transaction.runStatement(
      sql`DELETE FROM sync_outbox WHERE part NOT IN ('version', 'purge')`,
    );
  });
  database.isSyncEnabled = false;
}

/** Notes when the drive's clock first saw each trash entry, and returns those that are old by it. */
export function listExpiredEntryIds(database: Database, serverTimeMs: number): Promise<string[]> {
  const selectEntries = sql`
    SELECT id, deleted_at FROM folders WHERE trash_root_id > '' AND trash_root_id = id
    UNION ALL SELECT id, deleted_at FROM documents WHERE trash_root_id > '' AND trash_root_id = id`;
  return database.writeCache(async (session) => {
    await session.runStatement(
      sql`DELETE FROM sync_trash_times WHERE (entry_id, deleted_at) NOT IN (${selectEntries})`,
    );
    await session.runStatement(
      sql`INSERT OR IGNORE INTO sync_trash_times SELECT *, ${serverTimeMs} FROM (${selectEntries})`,
    );
    return session.selectRows<string>(sql`
      SELECT json_quote(entry_id) FROM sync_trash_times
      WHERE server_time < ${serverTimeMs - TRASH_RETENTION_MS}`);
  });
}
