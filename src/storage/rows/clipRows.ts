import type { AudioClip } from '../../domain/entities';
import type { NewClip } from '../api/clips';
import type { Session } from '../database/Session';
import { sql, type Query } from '../database/sql';
import type { Transaction } from '../database/Transaction';

export const SELECT_CLIPS = sql`
  SELECT json_object('id', id, 'documentId', document_id, 'fileId', file_id,
    'durationMs', duration_ms, 'startedAt', started_at, 'name', name, 'flags', json(flags),
    'pageVisits', json(page_visits), 'resumePoint', json(resume_point))
  FROM clips`;

/** Ascending by `startedAt`. The rows of one recording are in the order of their insertion. */
export function readClips(session: Session, condition: Query): Promise<AudioClip[]> {
  return session.selectRows(sql`${SELECT_CLIPS} WHERE ${condition} ORDER BY started_at, rowid`);
}

/** A clip's ID is unique only within its document. */
export function getClipKey({ documentId, id }: Pick<AudioClip, 'documentId' | 'id'>): string {
  return `${documentId}/${id}`;
}

/** An existing row takes only the file and the times. */
export async function upsertClips(
  transaction: Transaction,
  clips: readonly NewClip[],
): Promise<void> {
  if (clips.length === 0) return;
  await transaction.runStatement(sql`
    INSERT INTO clips (document_id, id, file_id, duration_ms, started_at,
      name, flags, page_visits, resume_point)
    SELECT value ->> 'documentId', value ->> 'id', value ->> 'fileId', value ->> 'durationMs',
      value ->> 'startedAt', value ->> 'name', coalesce(value ->> 'flags', '[]'),
      coalesce(value ->> 'pageVisits', '[]'), value ->> 'resumePoint'
    FROM json_each(${clips}) WHERE true
    ON CONFLICT DO UPDATE SET (file_id, duration_ms, started_at) =
      (excluded.file_id, excluded.duration_ms, excluded.started_at)`);
}

/** Adds `pageVisits` to the row of `documentId` and `id`, unless it has them already. */
export async function appendPageVisits(
  transaction: Transaction,
  { documentId, id, pageVisits }: Pick<AudioClip, 'documentId' | 'id' | 'pageVisits'>,
): Promise<void> {
  await transaction.runStatement(sql`
    UPDATE clips SET page_visits = (
      SELECT json_group_array(json(value) ORDER BY value ->> 'offsetMs') FROM (
        SELECT value FROM json_each(page_visits) UNION SELECT value FROM json_each(${pageVisits})))
    WHERE document_id = ${documentId} AND id = ${id}`);
}
