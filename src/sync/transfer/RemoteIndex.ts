/** The local index of the drive's files. A file's absence never deletes anything local. */
import { createId } from '../../domain/id';
import type { Database } from '../../storage/database/Database';
import { sql, type Query } from '../../storage/database/sql';
import type { Transaction } from '../../storage/database/Transaction';
import { RemoteError, type RemoteChanges, type RemoteStore } from '../api/RemoteStore';
import { auditScopes } from '../replica/Replica';

/**
 * `stored` is a merged segment, or a blob. `missing` was listed but could not be found. `deleted`
 * keeps a late listing from adding the name again. `relisted` is a deleted blob that was listed
 * again, and may exist. It is tried for a download, but prevents no upload.
 */
export type RemoteFileState =
  'unread' | 'stored' | 'missing' | 'damaged' | 'newer' | 'deleted' | 'relisted';

export interface RemoteFile {
  readonly name: string;
  readonly owner: string;
  readonly state: RemoteFileState;
}

const MINUTE_MS = 60_000;
/** A written file that no listing has shown for this long does not exist. */
const MAX_LISTING_LAG_MS = 10 * MINUTE_MS;
/** Nor does a listed file that no read has found for this long. */
const MAX_READ_LAG_MS = 24 * 60 * MINUTE_MS;
const DELETED_NAME_RETENTION_MS = 7 * 24 * 60 * MINUTE_MS;

export const SELECT_REMOTE_FILES = sql`
  SELECT json_object('name', name, 'owner', owner, 'state', state) FROM sync_remote_files`;

export function getSegmentOwner(scopeId: string): string {
  return `s.${scopeId}`;
}

export function getOwnerId(owner: string): string {
  return owner.slice(2);
}

export function createFileName(owner: string): string {
  return `${owner}.${createId()}`;
}

function selectListedFiles(names: readonly string[]): Query {
  return sql`
    SELECT value AS name, substr(value, 1, 1 + instr(substr(value, 3), '.')) AS owner
    FROM json_each(${names}) WHERE value GLOB '[sb].?*.?*'`;
}

/** Records a file that this device has written. */
export async function insertOwnFile(
  session: Pick<Transaction, 'runStatement'>,
  owner: string,
  name: string,
): Promise<void> {
  await session.runStatement(
    sql`INSERT OR IGNORE INTO sync_remote_files VALUES (${name}, ${owner}, 'stored', 0, NULL)`,
  );
}

export class RemoteIndex {
  /** The provider's clock at the last listing. */
  serverTimeMs: number | null = null;

  constructor(
    private readonly database: Database,
    private readonly remote: RemoteStore,
    private readonly signal: AbortSignal,
  ) {}

  async refreshListing(): Promise<void> {
    const cursor = await this.database.selectRow<string | null>(
      sql`SELECT json_quote(cursor) FROM sync_library`,
    );
    const changes = await this.remote.listChanges(cursor, this.signal);
    this.serverTimeMs = changes.serverTimeMs;
    await this.database.commitMerge((transaction) => this.storeChanges(transaction, changes));
  }

  async deleteFile(file: RemoteFile): Promise<void> {
    await this.remote.deleteFile(file.name, this.signal);
    await this.setState(file, 'deleted');
  }

  /** Records why `file` could not be read. Rethrows an error that is not about that file alone. */
  async handleReadError(file: RemoteFile, error: unknown): Promise<void> {
    if (!(error instanceof RemoteError)) throw error;
    if (file.state === 'relisted' && error.code === 'NOT_FOUND') return;
    // Its deletion makes every device that has the content publish it again.
    if (error.code === 'DAMAGED' && file.state === 'damaged') return this.deleteFile(file);
    const states = { NOT_FOUND: 'missing', DAMAGED: 'damaged', NEWER_FORMAT: 'newer' } as const;
    if (states[error.code] !== file.state) return this.setState(file, states[error.code]);
    await this.database.writeBookkeeping((session) =>
      session.runStatement(sql`
        DELETE FROM sync_remote_files
        WHERE name = ${file.name} AND state = 'missing' AND noted_at < ${this.timeMs - MAX_READ_LAG_MS}`),
    );
  }

  setState({ name }: RemoteFile, state: RemoteFileState): Promise<void> {
    return this.database.writeBookkeeping((session) =>
      session.runStatement(sql`
        UPDATE sync_remote_files SET state = ${state}, noted_at = ${state === 'stored' ? null : this.timeMs}
        WHERE name = ${name}`),
    );
  }

  private get timeMs(): number {
    return this.serverTimeMs ?? Date.now();
  }

  private async storeChanges(transaction: Transaction, changes: RemoteChanges): Promise<void> {
    const { addedNames, deletedNames, isComplete, cursor } = changes;
    const { timeMs } = this;
    await transaction.runStatement(sql`
      INSERT INTO sync_remote_files
      SELECT name, owner, iif(owner GLOB 's*', 'unread', 'stored'), 1, NULL
      FROM (${selectListedFiles(addedNames)}) WHERE true
      ON CONFLICT DO UPDATE SET is_listed = 1, noted_at = iif(state = 'stored', NULL, noted_at)
      WHERE NOT is_listed`);
    await transaction.runStatement(sql`
      UPDATE sync_remote_files SET state = 'relisted'
      WHERE name IN (SELECT value FROM json_each(${addedNames})) AND state = 'deleted' AND owner GLOB 'b*'`);
    await transaction.runStatement(sql`
      UPDATE sync_remote_files SET noted_at = ${timeMs} WHERE NOT is_listed AND noted_at IS NULL`);
    // A name that the drive has listed is never written again, also after its row is deleted.
    await transaction.runStatement(sql`
      UPDATE sync_blobs SET upload_name = NULL
      WHERE upload_name IN (SELECT value FROM json_each(${[...addedNames, ...deletedNames]}))`);
    const isAbsent = isComplete
      ? sql`is_listed AND name NOT IN (SELECT value FROM json_each(${addedNames}))`
      : sql`false`;
    const isLost = sql`state != 'deleted'
      AND ((${isAbsent}) OR (NOT is_listed AND noted_at < ${timeMs - MAX_LISTING_LAG_MS}))`;
    const scopeIds = await transaction.selectRows<string>(sql`
      SELECT DISTINCT json_quote(substr(owner, 3)) FROM sync_remote_files
      WHERE state = 'stored' AND owner GLOB 's*'
        AND (${isLost} OR name IN (SELECT value FROM json_each(${deletedNames})))`);
    await transaction.runStatement(sql`
      UPDATE sync_remote_files SET state = 'deleted', is_listed = 1, noted_at = ${timeMs}
      WHERE ${isLost} AND owner GLOB 'b*'`);
    await transaction.runStatement(sql`
      DELETE FROM sync_remote_files WHERE (${isLost})
        OR (state IN ('deleted', 'relisted') AND noted_at < ${timeMs - DELETED_NAME_RETENTION_MS})`);
    await transaction.runStatement(sql`
      INSERT OR REPLACE INTO sync_remote_files
      SELECT name, owner, 'deleted', 1, ${timeMs} FROM (${selectListedFiles(deletedNames)})`);
    await auditScopes(transaction, scopeIds);
    // An own file that a complete listing omits may be deleted, and the feed may still report its
    // creation. Only another complete listing can confirm it.
    const hasOmittedFile =
      isComplete &&
      (await transaction.selectNumber(
        sql`SELECT 1 FROM sync_remote_files WHERE NOT is_listed AND state != 'deleted' LIMIT 1`,
      ));
    const nextCursor = hasOmittedFile ? null : cursor;
    await transaction.runStatement(
      sql`UPDATE sync_library SET cursor = ${nextCursor} WHERE cursor IS NOT ${nextCursor}`,
    );
  }
}
