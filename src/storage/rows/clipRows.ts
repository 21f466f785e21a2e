import type { AudioClip } from '../../domain/entities';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';

export const SELECT_CLIPS = sql`
  SELECT json_object('id', id, 'documentId', document_id, 'fileId', file_id,
    'durationMs', duration_ms, 'startedAt', started_at)
  FROM clips`;

export async function upsertClip(session: Session, clip: AudioClip): Promise<void> {
  await session.runStatement(sql`
    INSERT INTO clips (document_id, id, file_id, duration_ms, started_at)
    VALUES (${clip.documentId}, ${clip.id}, ${clip.fileId}, ${clip.durationMs}, ${clip.startedAt})
    ON CONFLICT DO UPDATE SET (file_id, duration_ms, started_at) =
      (excluded.file_id, excluded.duration_ms, excluded.started_at)`);
}
