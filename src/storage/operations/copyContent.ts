/** Copies rows between documents. Files are immutable, so a copy shares them. */
import type { Document } from '../../domain/entities';
import type { Session } from '../database/Session';
import { sql, type Query } from '../database/sql';
import { insertDocument, recomputeTotals } from '../rows/documentRows';
import { createPageIds, readPages, upsertPages } from '../rows/pageRows';
import { IS_PAGE_STROKE, SEQUENCE_BIT_COUNT } from '../rows/strokeRows';

export type PageIdPair = readonly [sourcePageId: string, targetPageId: string];

/** Copies items, bookmarks and cached text onto existing, empty pages. */
export async function copyPageContent(
  session: Session,
  pageIdPairs: readonly PageIdPair[],
  target: Pick<Document, 'encrypted' | 'deletedAt'>,
): Promise<void> {
  const pagePairs = sql`json_each(${pageIdPairs}) AS pair
    CROSS JOIN pages ON pages.id = pair.value ->> 0
    CROSS JOIN pages AS target ON target.id = pair.value ->> 1`;
  const copyRows = (table: Query, columns: Query, values = columns): Promise<number> =>
    session.runStatement(sql`
      INSERT INTO ${table} (page_key, ${columns}) SELECT target.page_key, ${values}
      FROM ${pagePairs} CROSS JOIN ${table} ON ${table}.page_key = pages.page_key`);

  await session.runStatement(sql`
    WITH bookmarks (page_key, label) AS MATERIALIZED (
      SELECT target.page_key, pages.bookmark_label FROM ${pagePairs}
      WHERE pages.bookmark_label IS NOT NULL)
    UPDATE pages SET bookmark_label = label FROM bookmarks WHERE pages.page_key = bookmarks.page_key`);
  await copyRows(sql`stroke_styles`, sql`style_index, style, base_time`);
  const strokeColumns = sql`style_index, z_index, time_offset_ms, audio_offset_ms, points`;
  await session.runStatement(sql`
    INSERT INTO strokes (stroke_key, id, ${strokeColumns})
    SELECT stroke_key + ((target.page_key - pages.page_key) << ${SEQUENCE_BIT_COUNT}), strokes.id,
      ${strokeColumns}
    FROM ${pagePairs} CROSS JOIN strokes ON ${IS_PAGE_STROKE}`);
  const itemColumns = sql`kind, file_id, linked_notebook_id, folded_text`;
  await copyRows(
    sql`items`,
    sql`id, ${itemColumns}, folded_quote, data`,
    target.encrypted
      ? sql`items.id, ${itemColumns}, NULL, json_replace(data, '$.quotedText', NULL)`
      : sql`items.id, ${itemColumns}, folded_quote, data`,
  );
  // A document in the trash is not searched, and is indexed again if it is restored.
  if (target.encrypted || target.deletedAt !== null) return;
  await copyRows(sql`page_texts`, sql`text`);
  await copyRows(sql`folded_page_texts`, sql`text`);
}

/** With `scope` "linked", copies only the clips that a stroke of the target refers to. */
export async function copyClips(
  session: Session,
  sourceId: string,
  targetId: string,
  scope: 'all' | 'linked',
): Promise<void> {
  await session.runStatement(sql`
    INSERT INTO clips (document_id, id, file_id, duration_ms, started_at)
    SELECT ${targetId}, id, file_id, duration_ms, started_at FROM clips
    WHERE document_id = ${sourceId} AND (${scope === 'all'} OR id IN (
      SELECT style ->> 'audioClipId'
      FROM pages CROSS JOIN strokes ON ${IS_PAGE_STROKE}
      CROSS JOIN stroke_styles USING (page_key, style_index) WHERE pages.document_id = ${targetId}))
    ON CONFLICT DO NOTHING`);
}

/** Inserts `copy` with all the content of `sourceId`. A copy with `deletedAt` is a trash entry. */
export async function copyDocument(
  session: Session,
  sourceId: string,
  copy: Document,
): Promise<void> {
  const pages = await readPages(session, sourceId);
  const pageIds = createPageIds(pages.length);
  const pageIdPairs = pages.map((page, index): PageIdPair => [page.id, pageIds[index]]);
  const position = copy.readingPosition;
  const pageId = position && new Map(pageIdPairs).get(position.pageId);
  const readingPosition = pageId ? { ...position, pageId } : null;
  const trashRootId = copy.deletedAt === null ? null : copy.id;
  await insertDocument(session, { ...copy, readingPosition }, trashRootId);
  await upsertPages(
    session,
    copy.id,
    pages.map((page, pageIndex) => ({ page: { ...page, id: pageIds[pageIndex] }, pageIndex })),
  );
  await copyPageContent(session, pageIdPairs, copy);
  await copyClips(session, sourceId, copy.id, 'all');
  await recomputeTotals(session, copy.id);
}
