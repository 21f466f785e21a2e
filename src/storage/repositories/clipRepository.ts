import type { AudioClip } from '../../domain/entities';
import type { ReservePurpose } from '../database/DiskReserve';
import { sql } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { SELECT_CLIPS, upsertClip } from '../rows/clipRows';
import { recomputeTotals } from '../rows/documentRows';
import { IS_PAGE_STROKE } from '../rows/strokeRows';
import type { ClipRepository } from '../api/clips';
import type { StorageContext } from './StorageContext';

export function createClipRepository({ database, files }: StorageContext): ClipRepository {
  async function commitClipChange(
    { documentId, id: clipId }: AudioClip,
    reservePurpose: ReservePurpose,
    applyChange: (transaction: Transaction) => Promise<unknown>,
  ): Promise<void> {
    await database.commitOperation(
      async (transaction) => {
        transaction.recordChange({ type: 'clip', documentId, clipId });
        await applyChange(transaction);
        await transaction.runStatement(
          sql`UPDATE documents SET modified_at = ${Date.now()} WHERE id = ${documentId}`,
        );
        await recomputeTotals(transaction, documentId);
      },
      { reservePurpose },
    );
    await files.deleteReleasedFiles();
  }

  return {
    listClips: (documentId) =>
      database.selectRows(
        sql`${SELECT_CLIPS} WHERE document_id = ${documentId} ORDER BY started_at`,
      ),

    listUnfinishedClips: () =>
      database.selectRows(sql`${SELECT_CLIPS} WHERE duration_ms IS NULL ORDER BY started_at`),

    saveClip: (clip) =>
      commitClipChange(clip, 'save', async (transaction) => {
        await files.recordFileSize(transaction, clip.fileId);
        await upsertClip(transaction, clip);
      }),

    deleteClip: (clip) =>
      commitClipChange(clip, 'deletion', (transaction) =>
        transaction.runStatement(
          sql`DELETE FROM clips WHERE document_id = ${clip.documentId} AND id = ${clip.id}`,
        ),
      ),

    listPageTransitions: (documentId) =>
      database.selectRows(sql`
        WITH timed_strokes AS (
          SELECT style ->> 'audioClipId' AS clip_id, audio_offset_ms,
            json_group_array(DISTINCT pages.id) AS page_ids
          FROM pages CROSS JOIN strokes ON ${IS_PAGE_STROKE}
          CROSS JOIN stroke_styles USING (page_key, style_index)
          WHERE document_id = ${documentId} AND audio_offset_ms IS NOT NULL
          GROUP BY clip_id, audio_offset_ms)
        SELECT json_object(
          'clipId', clip_id, 'offsetMs', audio_offset_ms, 'pageIds', json(page_ids))
        FROM (
          SELECT *,
            lag(page_ids) OVER (PARTITION BY clip_id ORDER BY audio_offset_ms) AS previous_ids
          FROM timed_strokes)
        WHERE page_ids IS NOT previous_ids
        ORDER BY audio_offset_ms`),
  };
}
