import { sql, type Query } from '../../storage/database/sql';
import { Replica } from '../replica/Replica';
import {
  formatSegment,
  MAX_SEGMENT_RECORD_COUNT,
  parseSegment,
  readStoredRecords,
} from '../replica/segments';
import {
  createFileName,
  getOwnerId,
  getSegmentOwner,
  insertOwnFile,
  SELECT_REMOTE_FILES,
  type RemoteFile,
  type RemoteFileState,
} from './RemoteIndex';
import type { RoundContext } from './RoundContext';

/** A scope is compacted above this many segments, plus one for each `RECORDS_PER_EXTRA_SEGMENT`. */
const MAX_SEGMENT_COUNT = 50;
/** Bounds what compaction uploads for each segment that it deletes. */
const RECORDS_PER_EXTRA_SEGMENT = 100;
/** `is_erased + 2 * is_attached` of a scope whose permanent deletion is not captured yet. */
const ERASED_AND_ATTACHED_STATE = 3;

async function pullSegment(round: RoundContext, file: RemoteFile): Promise<void> {
  const { storage, remote, index, signal } = round;
  const scopeId = getOwnerId(file.owner);
  try {
    const text = await remote.readText(file.name, signal);
    await round.waitUntilIdle();
    const records = await parseSegment(text, scopeId);
    await storage.database.commitMerge(async (transaction) => {
      const replica = await Replica.open(storage, transaction, scopeId);
      await replica.mergeRecords(records, true);
      await replica.saveScope();
      await transaction.runStatement(sql`
        UPDATE sync_remote_files SET state = 'stored', noted_at = NULL WHERE name = ${file.name}`);
    });
  } catch (error) {
    await index.handleReadError(file, error);
  }
}

/** Merges the unread segments, after one more attempt at those in `retriedStates`. */
export async function pullSegments(
  round: RoundContext,
  retriedStates: readonly RemoteFileState[] = [],
): Promise<void> {
  // A merge that revives an erased scope makes its other segments unread again.
  for (let states = ['unread', ...retriedStates]; ; states = ['unread']) {
    const files = await round.storage.database.selectRows<RemoteFile>(sql`
      ${SELECT_REMOTE_FILES} WHERE state != 'stored' AND owner GLOB 's*'
        AND state IN (SELECT value FROM json_each(${states}))`);
    if (files.length === 0) return;
    await round.visitAll(files, (file) => pullSegment(round, file));
  }
}

/** A condition: the scope has a segment in one of `states`. */
export function selectHasSegment(scopeId: Query, states: readonly RemoteFileState[]): Query {
  return sql`EXISTS (SELECT 1 FROM sync_remote_files
    WHERE owner = 's.' || ${scopeId} AND state IN (SELECT value FROM json_each(${states})))`;
}

/** Deletions sort last, so that an interruption publishes none without its replacement. */
export async function publishScope(round: RoundContext, scopeId: string): Promise<void> {
  const { database } = round.storage;
  const owner = getSegmentOwner(scopeId);
  for (;;) {
    await round.waitUntilIdle();
    const records = await readStoredRecords(
      database,
      sql`SELECT key, entries FROM sync_registers INDEXED BY sync_registers_unpublished
        WHERE scope_id = ${scopeId} AND NOT is_published ORDER BY is_live DESC, key`,
    );
    if (records.length === 0) return;
    const name = createFileName(owner);
    await round.remote.writeText(name, formatSegment(scopeId, records), round.signal);
    await database.writeCache(async (session) => {
      await insertOwnFile(session, owner, name);
      await session.runStatement(sql`
        UPDATE sync_registers SET is_published = 1 WHERE scope_id = ${scopeId} AND key IN (
          SELECT register.key FROM json_each(${records}) CROSS JOIN sync_registers AS register
          ON scope_id = ${scopeId} AND register.key = value ->> 0 AND entries = value ->> 1)`);
    });
  }
}

async function compactScope(round: RoundContext, scopeId: string): Promise<void> {
  const { database } = round.storage;
  const selectInputs = sql`${SELECT_REMOTE_FILES} WHERE owner = ${getSegmentOwner(scopeId)} AND state = 'stored'`;
  const selectErasureState = sql`SELECT is_erased + 2 * is_attached FROM sync_scopes WHERE id = ${scopeId}`;
  const { inputs, erasureState } = await database.writeCache(async (session) => {
    await session.runStatement(
      sql`UPDATE sync_registers SET is_published = 0 WHERE scope_id = ${scopeId} AND entries != '{}'`,
    );
    return {
      inputs: await session.selectRows<RemoteFile>(selectInputs),
      erasureState: await session.selectNumber(selectErasureState),
    };
  });
  await publishScope(round, scopeId);
  // A permanent deletion meanwhile has removed registers that the new segments may lack.
  const storedNames = new Set(
    (await database.selectRows<RemoteFile>(selectInputs)).map(({ name }) => name),
  );
  const newState = await database.selectNumber(selectErasureState);
  if (newState !== erasureState || erasureState === ERASED_AND_ATTACHED_STATE) return;
  for (const file of inputs) if (storedNames.has(file.name)) await round.index.deleteFile(file);
}

/**
 * Replaces many segments with their union, and the segments of a purged scope with its deletion. It
 * deletes only what it has merged, so concurrent compactions merely overlap.
 */
export async function compactScopes(round: RoundContext): Promise<void> {
  const registerCount = sql`(SELECT count(*) FROM sync_registers WHERE scope_id = scope.id)`;
  const scopeIds = await round.storage.database.selectRows<string>(sql`
    SELECT json_quote(scope.id) FROM (
      SELECT owner, count(*) AS segment_count FROM sync_remote_files
      WHERE owner GLOB 's*' AND state = 'stored' GROUP BY owner HAVING segment_count > 1)
    CROSS JOIN sync_scopes AS scope ON scope.id = substr(owner, 3)
    WHERE iif(is_erased,
        NOT is_attached AND (segment_count - 1) * ${MAX_SEGMENT_RECORD_COUNT} >= ${registerCount},
        segment_count > ${MAX_SEGMENT_COUNT}
          AND segment_count > ${MAX_SEGMENT_COUNT} + ${registerCount} / ${RECORDS_PER_EXTRA_SEGMENT})
      AND NOT ${selectHasSegment(sql`scope.id`, ['unread', 'newer'])}
      AND NOT EXISTS (SELECT 1 FROM sync_registers WHERE scope_id = scope.id AND NOT is_published)`);
  await round.visitAll(scopeIds, (scopeId) => compactScope(round, scopeId));
}
