/** What folders and documents share: a name, a parent and a trash state. */
import {
  getBaseName,
  getNameKey,
  getSortKey,
  repairName,
  resolveNameConflict,
  type EntryKind,
} from '../../domain/library/names';
import { foldText } from '../../domain/text/foldText';
import type { Session } from '../database/Session';
import { sql, type Query } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import type { EntryRef } from '../api/library';
import { requireRow } from '../StorageError';

export interface Entry {
  readonly id: string;
  readonly kind: EntryKind;
  readonly name: string;
  readonly parentId: string | null;
}

export const ENTRY_TABLES = { folder: sql`folders`, document: sql`documents` };
export const NAME_COLUMNS = sql`name, name_key, sort_key, folded_name`;

/** Adding a counter to a long name never truncates it below this many code points. */
const STABLE_PREFIX_LENGTH = 80;

export function selectEntryIds(entries: readonly EntryRef[]): Query {
  return sql`SELECT value FROM json_each(${entries.map((entry) => entry.id)})`;
}

/** Returns the values of `NAME_COLUMNS`. */
export function listNameValues(name: string, kind: EntryKind): string[] {
  return [name, getNameKey(name), getSortKey(name, kind), foldText(name)];
}

export function bindNameValues(name: string, kind: EntryKind): Query {
  const [, nameKey, sortKey, foldedName] = listNameValues(name, kind);
  return sql`${name}, ${nameKey}, ${sortKey}, ${foldedName}`;
}

/** Equal for two entries exactly when their names conflict. */
export function getSiblingKey({ parentId, name }: Pick<Entry, 'parentId' | 'name'>): string {
  return `${parentId ?? ''}/${getNameKey(name)}`;
}

/** Returns those sibling keys of `entries` that a stored entry outside the trash has. */
export async function findStoredSiblingKeys(
  session: Session,
  entries: readonly Entry[],
): Promise<Set<string>> {
  const keys = entries.map(({ parentId, name }) => [parentId, getNameKey(name)]);
  const selectMatches = (table: Query): Query => sql`
    SELECT json_object('parentId', parent_id, 'name', name)
    FROM json_each(${keys}) CROSS JOIN ${table} ON parent_id IS value ->> 0 AND name_key = value ->> 1
    WHERE trash_root_id IS NULL`;
  const matches = await session.selectRows<Pick<Entry, 'parentId' | 'name'>>(
    sql`${selectMatches(ENTRY_TABLES.folder)} UNION ALL ${selectMatches(ENTRY_TABLES.document)}`,
  );
  return new Set(matches.map(getSiblingKey));
}

export async function readEntry(
  session: Session,
  { type, id }: EntryRef,
): Promise<Entry & { trashRootId: string | null }> {
  const entry = await session.selectRow<Entry & { trashRootId: string | null }>(sql`
    SELECT json_object('id', id, 'kind', ${type === 'folder' ? type : sql`kind`}, 'name', name,
      'parentId', parent_id, 'trashRootId', trash_root_id)
    FROM ${ENTRY_TABLES[type]} WHERE id = ${id}`);
  return requireRow(entry, `${type} ${id}`);
}

/** Returns the repaired name of `entry`, with a counter if a sibling outside the trash has it. */
export async function findAvailableName(session: Session, entry: Entry): Promise<string> {
  const name = repairName(entry.name, entry.kind);
  const baseName = Array.from(getBaseName(name, entry.kind));
  const prefix = getNameKey(baseName.slice(0, STABLE_PREFIX_LENGTH).join('').trimEnd());
  const selectNames = (table: Query): Query => sql`
    SELECT json_quote(name) FROM ${table}
    WHERE parent_id IS ${entry.parentId} AND name_key BETWEEN ${prefix} AND ${`${prefix}\u{10ffff}`}
      AND trash_root_id IS NULL AND id != ${entry.id}`;
  const siblingNames = await session.selectRows<string>(
    sql`${selectNames(ENTRY_TABLES.folder)} UNION ALL ${selectNames(ENTRY_TABLES.document)}`,
  );
  return resolveNameConflict(name, entry.kind, siblingNames);
}

/** Stores the parent and name of `entry`, and returns the name after resolving any conflict. */
export async function updateEntry(transaction: Transaction, entry: Entry): Promise<string> {
  const name = await findAvailableName(transaction, entry);
  transaction.recordChange({ type: 'entries', action: 'updated', entryIds: [entry.id] });
  await transaction.runStatement(sql`
    UPDATE ${ENTRY_TABLES[entry.kind === 'folder' ? 'folder' : 'document']}
    SET parent_id = ${entry.parentId}, (${NAME_COLUMNS}) = (${bindNameValues(name, entry.kind)})
    WHERE id = ${entry.id}`);
  return name;
}

/** Records `action` for the folders and documents of the trash entries with `trashRootIds`. */
export async function recordTrashChange(
  transaction: Transaction,
  action: 'trashed' | 'restored' | 'purged',
  trashRootIds: readonly string[],
): Promise<void> {
  const selectIds = (table: Query): Query => sql`
    SELECT json_quote(${table}.id) FROM json_each(${trashRootIds}) CROSS JOIN ${table} ON trash_root_id = value`;
  const entryIds = await transaction.selectRows<string>(
    sql`${selectIds(ENTRY_TABLES.folder)} UNION ALL ${selectIds(ENTRY_TABLES.document)}`,
  );
  if (entryIds.length > 0) transaction.recordChange({ type: 'entries', action, entryIds });
}
