/** Signatures and settings are JSON values under a key. */
import { ERASURE_MARKER_ID } from '../database/erasureMarker';
import { sql } from '../database/sql';
import type { Transaction } from '../database/Transaction';

export const SELECT_SIGNATURES = sql`SELECT data FROM signatures WHERE json_valid(data) ORDER BY rowid`;

export const SELECT_SETTING_ENTRIES = sql`
  SELECT json_array(id, json(data)) FROM settings
  WHERE json_valid(data) AND id <> ${ERASURE_MARKER_ID}`;

const RECORD_TABLES = { signature: sql`signatures`, setting: sql`settings` };
const CONFLICT_ACTIONS = { replace: sql`UPDATE SET data = excluded.data`, keep: sql`NOTHING` };

/** `onConflict` selects the action for a stored record with the same `key`. */
export async function insertRecord(
  transaction: Transaction,
  type: keyof typeof RECORD_TABLES,
  [key, value]: readonly [key: string, value: unknown],
  onConflict: keyof typeof CONFLICT_ACTIONS,
): Promise<void> {
  const rowCount = await transaction.runStatement(sql`
    INSERT INTO ${RECORD_TABLES[type]} (id, data) VALUES (${key}, ${JSON.stringify(value ?? null)})
    ON CONFLICT DO ${CONFLICT_ACTIONS[onConflict]}`);
  if (rowCount === 0) return;
  transaction.recordChange(type === 'setting' ? { type, key, value } : { type, signatureId: key });
}
