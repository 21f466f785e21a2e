/**
 * The marker is a row of `settings`, so that it commits atomically with a purge. It is bookkeeping
 * of one database file: no commit event, archive or salvage includes it.
 */
import { sql } from './sql';

export const ERASURE_MARKER_ID = 'erasure-required';

export const INSERT_ERASURE_MARKER = sql`
  INSERT INTO settings (id, data) VALUES (${ERASURE_MARKER_ID}, 'true') ON CONFLICT DO NOTHING`;

export const COUNT_ERASURE_MARKERS = sql`SELECT count(*) FROM settings WHERE id = ${ERASURE_MARKER_ID}`;

export const DELETE_ERASURE_MARKER_SCRIPT = `DELETE FROM settings WHERE id = '${ERASURE_MARKER_ID}'`;
