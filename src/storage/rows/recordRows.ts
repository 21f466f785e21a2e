/** Signatures and settings are JSON values under a key. */
import { sql, type Query } from '../database/sql';

export const SELECT_SIGNATURES = sql`SELECT data FROM signatures WHERE json_valid(data) ORDER BY rowid`;

export const SELECT_SETTING_ENTRIES = sql`
  SELECT json_array(id, json(data)) FROM settings WHERE json_valid(data)`;

function insertRecord(table: Query, id: string, value: unknown): Query {
  return sql`INSERT INTO ${table} (id, data) VALUES (${id}, ${JSON.stringify(value ?? null)})`;
}

export function upsertRecord(table: Query, id: string, value: unknown): Query {
  return sql`${insertRecord(table, id, value)} ON CONFLICT DO UPDATE SET data = excluded.data`;
}

export function insertMissingRecord(table: Query, id: string, value: unknown): Query {
  return sql`${insertRecord(table, id, value)} ON CONFLICT DO NOTHING`;
}
