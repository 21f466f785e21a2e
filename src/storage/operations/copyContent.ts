/** Copies rows between documents. Files are immutable, so a copy shares them. */
import type { Document } from '../../domain/entities';
import { splitIntoBatches } from '../database/batches';
import { sql, type Query } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { ASSIGN_TOTALS, insertDocuments, type NewDocument } from '../rows/documentRows';
import { createPageIds } from '../rows/pageIds';
import {
  PAGE_TUPLE,
  unpackPage,
  upsertPageRows,
  type PageRow,
  type PageTuple,
} from '../rows/pageRows';
import { PAGE_TEXT_COLUMNS } from '../rows/pageTextRows';
import { IS_PAGE_STROKE, SEQUENCE_BIT_COUNT } from '../rows/strokeRows';
import { PAGE_ORDER } from '../rows/pageOrder';
import { copyClips } from './copyClips';

export type IdPair = readonly [sourceId: string, targetId: string];

export type DocumentCopy = Document & { readonly sourceId: string; readonly pageIdPrefix?: string };

/** Copies items, bookmarks, recognised text and cached text onto existing, empty pages. */
export async function copyPageContent(
  transaction: Transaction,
  pageIdPairs: readonly IdPair[],
): Promise<void> {
  // Looking up the IDs is the slow part, so the statements below share one lookup.
  const targetKeysBySourceKey = await transaction.selectRow<Record<string, number>>(sql`
    SELECT json_group_object(CAST(pages.page_key AS TEXT), target.page_key)
    FROM json_each(${pageIdPairs}) AS pair
    CROSS JOIN pages ON pages.id = pair.value ->> 0
    CROSS JOIN pages AS target ON target.id = pair.value ->> 1`);
  const pagePairs = sql`json_each(${targetKeysBySourceKey}) AS pair
    CROSS JOIN pages ON pages.page_key = CAST(pair.key AS INTEGER)
    CROSS JOIN pages AS target ON target.page_key = pair.value`;
  const joinRows = (table: Query): Query => sql`${pagePairs}
    CROSS JOIN ${table} ON ${table}.page_key = pages.page_key
    CROSS JOIN documents ON documents.id = target.document_id`;

  await transaction.runStatement(sql`
    WITH bookmarks (page_key, label) AS MATERIALIZED (
      SELECT target.page_key, pages.bookmark_label FROM ${pagePairs}
      WHERE pages.bookmark_label IS NOT NULL)
    UPDATE pages SET bookmark_label = label FROM bookmarks WHERE pages.page_key = bookmarks.page_key`);
  await transaction.runStatement(sql`
    INSERT INTO stroke_styles (page_key, style_index, style, base_time)
    SELECT target.page_key, style_index, style, base_time FROM ${joinRows(sql`stroke_styles`)}`);
  const strokeColumns = sql`style_index, z_index, time_offset_ms, audio_offset_ms, points`;
  await transaction.runStatement(sql`
    INSERT INTO strokes (stroke_key, id, ${strokeColumns})
    SELECT stroke_key + ((target.page_key - pages.page_key) << ${SEQUENCE_BIT_COUNT}), strokes.id,
      ${strokeColumns}
    FROM ${pagePairs} CROSS JOIN strokes ON ${IS_PAGE_STROKE}`);
  await transaction.runStatement(sql`
    INSERT INTO items (page_key, id, kind, file_id, linked_notebook_id, folded_text, folded_quote, data)
    SELECT target.page_key, items.id, items.kind, items.file_id, linked_notebook_id, folded_text,
      iif(is_encrypted, NULL, folded_quote),
      iif(is_encrypted, json_replace(data, '$.quotedText', NULL), data)
    FROM ${joinRows(sql`items`)} ORDER BY items.rowid`);
  await transaction.runStatement(sql`
    INSERT INTO recognised_texts (page_key, lines)
    SELECT target.page_key, lines FROM ${joinRows(sql`recognised_texts`)} WHERE NOT is_encrypted`);
  // A document in the trash is not searched, and is indexed again if it is restored.
  for (const [table, columns] of [
    [sql`page_texts`, PAGE_TEXT_COLUMNS],
    [sql`folded_page_texts`, sql`text`],
  ]) {
    await transaction.runStatement(sql`
      INSERT INTO ${table} (page_key, ${columns})
      SELECT target.page_key, ${columns} FROM ${joinRows(table)}
      WHERE NOT is_encrypted AND trash_root_id IS NULL`);
  }
}

async function copyBatch(transaction: Transaction, copies: readonly DocumentCopy[]): Promise<void> {
  const documentIdPairs = copies.map(({ sourceId, id }): IdPair => [sourceId, id]);
  const sourcePageLists = await transaction.selectRows<PageTuple[]>(sql`
    SELECT (
      SELECT json_group_array(${PAGE_TUPLE} ORDER BY ${PAGE_ORDER}) FROM pages
      WHERE document_id = value ->> 0)
    FROM json_each(${documentIdPairs})`);
  const pageRows: PageRow[] = [];
  const pageIdPairs: IdPair[] = [];
  const documents = copies.map((copy, copyIndex): NewDocument => {
    const pages = sourcePageLists[copyIndex].map(unpackPage);
    const pageIds = createPageIds(pages.length, copy.pageIdPrefix);
    pages.forEach((page, pageIndex) => {
      pageRows.push({ documentId: copy.id, page: { ...page, id: pageIds[pageIndex] }, pageIndex });
      pageIdPairs.push([page.id, pageIds[pageIndex]]);
    });
    const position = copy.readingPosition;
    const pageId = position && pageIds[pages.findIndex(({ id }) => id === position.pageId)];
    const readingPosition = pageId ? { ...position, pageId } : null;
    return { ...copy, readingPosition, trashRootId: copy.deletedAt === null ? null : copy.id };
  });
  await insertDocuments(transaction, documents);
  await upsertPageRows(transaction, pageRows);
  await copyPageContent(transaction, pageIdPairs);
  await copyClips(transaction, documentIdPairs, pageIdPairs, 'all');
  await transaction.runStatement(sql`
    UPDATE documents SET ${ASSIGN_TOTALS}
    WHERE id IN (SELECT value ->> 1 FROM json_each(${documentIdPairs}))`);
}

/** Inserts each copy with all the content of its source. A copy with `deletedAt` is a trash entry. */
export async function copyDocuments(
  transaction: Transaction,
  copies: readonly DocumentCopy[],
): Promise<void> {
  for (const batch of splitIntoBatches(copies, ({ pageCount }) => 1 + pageCount)) {
    await copyBatch(transaction, batch);
  }
}
