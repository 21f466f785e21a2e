import type { AudioClip } from '../../domain/entities';
import { sql } from '../database/sql';
import type { Transaction } from '../database/Transaction';

export const SELECT_CLIPS = sql`
  SELECT json_object('id', id, 'documentId', document_id, 'fileId', file_id,
    'durationMs', duration_ms, 'startedAt', started_at)
  FROM clips`;

export async function upsertClip(transaction: Transaction, clip: AudioClip): Promise<void> {
  await transaction.runStatement(sql`
    INSERT INTO clips (document_id, id, file_id, duration_ms, started_at)
    VALUES (${clip.documentId}, ${clip.id}, ${clip.fileId}, ${clip.durationMs}, ${clip.startedAt})
    ON CONFLICT DO UPDATE SET (file_id, duration_ms, started_at) =
      (excluded.file_id, excluded.duration_ms, excluded.started_at)`);
}
