/** A segment is a bounded set of one scope's registers. Any segments merge, in any order. */
import { visitInTimeSlices } from '../../domain/timeSlices';
import type { Session } from '../../storage/database/Session';
import { sql, type Query } from '../../storage/database/sql';
import { RemoteError } from '../api/RemoteStore';
import type { RegisterRecord } from './Replica';
import { parseJson } from './values';

/** A key, and the JSON text of its entries. */
type StoredRecord = readonly [key: string, entriesText: string];

/** Raise it with any key or value that an earlier version would misread or drop. */
const SEGMENT_FORMAT = 1;
export const MAX_SEGMENT_RECORD_COUNT = 1000;
/** A segment exceeds it by at most one record. */
const MAX_SEGMENT_LENGTH = 500_000;
/** Low enough that every later clock is a safe integer. */
const MAX_CLOCK = 2 ** 52;
const ACTOR_PATTERN = /^[\da-f]{0,32}$/;

/** Returns as many rows of `selection`, which has the columns `key` and `entries`, as fit a segment. */
export function selectSegmentRows(
  selection: Query,
  row: Query,
  maxRowCount = MAX_SEGMENT_RECORD_COUNT,
): Query {
  return sql`
    SELECT ${row} FROM (
      SELECT key, entries, total(octet_length(entries)) OVER (
        ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS preceding_length
      FROM (${selection} LIMIT ${maxRowCount}))
    WHERE preceding_length < ${MAX_SEGMENT_LENGTH}`;
}

export function readStoredRecords(
  session: Pick<Session, 'selectRows'>,
  selection: Query,
): Promise<StoredRecord[]> {
  return session.selectRows(selectSegmentRows(selection, sql`json_array(key, entries)`));
}

export function formatSegment(scopeId: string, records: readonly StoredRecord[]): string {
  const texts = records.map((record) => `[${JSON.stringify(record[0])},${record[1]}]`);
  return `{"format":${SEGMENT_FORMAT},"scopeId":"${scopeId}","records":[${texts.join()}]}`;
}

function isEntry(entry: unknown): boolean {
  if (!Array.isArray(entry) || entry.length !== 2) return false;
  const { 0: clock, 1: value } = entry as unknown[];
  const isClock = typeof clock === 'number' && Number.isInteger(clock) && clock < MAX_CLOCK;
  return isClock && (value === null || typeof value === 'string');
}

function isRecord(record: unknown): record is RegisterRecord {
  if (!Array.isArray(record)) return false;
  const { 0: key, 1: entries } = record as unknown[];
  return (
    typeof key === 'string' &&
    typeof entries === 'object' &&
    entries !== null &&
    Object.entries(entries).every((pair) => ACTOR_PATTERN.test(pair[0]) && isEntry(pair[1]))
  );
}

/** Values are validated when they are applied. Rejects with DAMAGED or NEWER_FORMAT. */
export async function parseSegment(
  text: string,
  expectedScopeId: string,
): Promise<RegisterRecord[]> {
  const { format, scopeId, records } = (parseJson(text) ?? {}) as Record<string, unknown>;
  if (typeof format === 'number' && format > SEGMENT_FORMAT) {
    throw new RemoteError('NEWER_FORMAT', `format ${format} exceeds ${SEGMENT_FORMAT}`);
  }
  if (format !== SEGMENT_FORMAT || scopeId !== expectedScopeId || !Array.isArray(records)) {
    throw new RemoteError('DAMAGED', `text is not a segment of scopeId ${expectedScopeId}`);
  }
  await visitInTimeSlices(records, (record) => {
    if (!isRecord(record)) throw new RemoteError('DAMAGED', 'records has an invalid element');
  });
  return records as RegisterRecord[];
}
