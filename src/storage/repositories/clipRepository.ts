import type { AudioClip } from '../../domain/entities';
import type { ClipRepository } from '../api/clips';
import type { ReservePurpose } from '../database/DiskReserve';
import { sql, type Query } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { appendPageVisits, readClips, upsertClips } from '../rows/clipRows';
import { findDocument, recomputeTotals } from '../rows/documentRows';
import { IS_PAGE_STROKE } from '../rows/strokeRows';
import type { StorageContext } from './StorageContext';

type ClipRef = Pick<AudioClip, 'id' | 'documentId'>;

function readClipRefs(transaction: Transaction, condition: Query): Promise<ClipRef[]> {
  return transaction.selectRows(
    sql`SELECT json_object('id', id, 'documentId', document_id) FROM clips WHERE ${condition}`,
  );
}

/** Records that each of `clips` was added, finished or deleted. */
async function recordClipChanges(
  transaction: Transaction,
  clips: readonly ClipRef[],
): Promise<void> {
  for (const { documentId, id: clipId } of clips) {
    transaction.recordChange({ type: 'clip', documentId, clipId });
    await transaction.runStatement(
      sql`UPDATE documents SET modified_at = ${Date.now()} WHERE id = ${documentId}`,
    );
    await recomputeTotals(transaction, documentId);
  }
}

async function recordFieldChanges(
  transaction: Transaction,
  clips: readonly ClipRef[],
  field: 'name' | 'flags' | 'pageVisits' | 'resumePoint',
): Promise<void> {
  for (const { documentId, id: clipId } of clips) {
    transaction.recordChange({ type: 'clipField', documentId, clipId, field });
    // Like a reading position, a resume point makes no new version of its document.
    if (field === 'resumePoint') continue;
    await transaction.runStatement(
      sql`UPDATE documents SET revision = revision + 1 WHERE id = ${documentId}`,
    );
  }
}

export function createClipRepository({ database, files }: StorageContext): ClipRepository {
  async function commitFileChange<Result>(
    reservePurpose: ReservePurpose,
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const result = await database.commitOperation(operation, { reservePurpose });
    await files.deleteReleasedFiles();
    return result;
  }

  function assignField(
    clipId: string,
    field: 'name' | 'flags' | 'resumePoint',
    assignment: Query,
  ): Promise<void> {
    return database.commitOperation(
      async (transaction) => {
        const clips = await readClipRefs(transaction, sql`id = ${clipId}`);
        await recordFieldChanges(transaction, clips, field);
        await transaction.runStatement(sql`UPDATE clips SET ${assignment} WHERE id = ${clipId}`);
      },
      field === 'resumePoint' ? {} : { reservePurpose: 'save' },
    );
  }

  return {
    listClips: (documentId) =>
      database.runTask((session) => readClips(session, sql`document_id = ${documentId}`)),

    listSharedClips: (clipIds) =>
      database.runTask(async (session) => {
        const clips = await readClips(
          session,
          sql`id IN (SELECT value FROM json_each(${clipIds})) AND
            (SELECT deleted_at FROM documents WHERE documents.id = document_id) IS NULL`,
        );
        const visitedPageIds = clips.flatMap(({ pageVisits }) =>
          pageVisits.map((visit) => visit.pageId),
        );
        const documentIdsByPageId = new Map(
          await session.selectRows<[string, string]>(sql`
            SELECT json_array(id, document_id) FROM pages
            WHERE id IN (SELECT value FROM json_each(${visitedPageIds}))`),
        );
        return clips.map((clip) => ({
          ...clip,
          pageVisits: clip.pageVisits.filter(
            ({ pageId }) => documentIdsByPageId.get(pageId) === clip.documentId,
          ),
        }));
      }),

    listUnfinishedClips: () =>
      database.runTask((session) => readClips(session, sql`duration_ms IS NULL`)),

    saveClip: (clip) =>
      commitFileChange('save', async (transaction) => {
        await files.recordFileSize(transaction, clip.fileId);
        await upsertClips(transaction, [clip]);
        await recordClipChanges(transaction, [clip]);
      }),

    finishClips: (sourceFileId, fileId, durationMs) =>
      commitFileChange('save', async (transaction) => {
        const clips = await readClips(
          transaction,
          sql`file_id = ${sourceFileId} AND duration_ms IS NULL`,
        );
        const finishedClips = clips.map((clip) => ({ ...clip, fileId, durationMs }));
        await files.recordFileSize(transaction, fileId);
        await upsertClips(transaction, finishedClips);
        await recordClipChanges(transaction, finishedClips);
        return finishedClips;
      }),

    attachDocument: (clipId, documentId, pageVisits) =>
      database.commitOperation(
        async (transaction) => {
          const clips = await readClips(transaction, sql`id = ${clipId}`);
          if (clips.length === 0 || !(await findDocument(transaction, documentId))) return;
          const clip = { ...clips[0], documentId, pageVisits };
          if (!clips.some((stored) => stored.documentId === documentId)) {
            await upsertClips(transaction, [clip]);
            await recordClipChanges(transaction, [clip]);
          } else if (pageVisits.length > 0) {
            await appendPageVisits(transaction, clip);
            await recordFieldChanges(transaction, [clip], 'pageVisits');
          }
        },
        { reservePurpose: 'save' },
      ),

    renameClip: (clipId, name) => assignField(clipId, 'name', sql`name = ${name}`),

    addFlag: (clipId, flag) =>
      assignField(
        clipId,
        'flags',
        sql`flags = (
          SELECT json_group_array(json(value) ORDER BY value ->> 'offsetMs')
          FROM json_each(json_insert(flags, '$[#]', json(${flag}))))`,
      ),

    deleteFlag: (clipId, flagId) =>
      assignField(
        clipId,
        'flags',
        sql`flags = (
          SELECT json_group_array(json(value) ORDER BY key) FROM json_each(flags)
          WHERE value ->> 'id' != ${flagId})`,
      ),

    saveResumePoint: (clipId, resumePoint) =>
      assignField(clipId, 'resumePoint', sql`resume_point = ${resumePoint}`),

    deleteClip: ({ id, documentId }) =>
      commitFileChange('deletion', async (transaction) => {
        const condition = sql`id = ${id} AND document_id = coalesce(${documentId ?? null}, document_id)`;
        const clips = await readClipRefs(transaction, condition);
        await transaction.runStatement(sql`DELETE FROM clips WHERE ${condition}`);
        await recordClipChanges(transaction, clips);
      }),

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
