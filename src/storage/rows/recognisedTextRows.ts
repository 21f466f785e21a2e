import { appendRecognisedText, type RecognisedLine } from '../../domain/text/recognisedText';
import type { StoredPageText } from '../api/search';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { readPageTexts, upsertPageTexts } from './pageTextRows';

/** In a batch, a recognised page counts as this many strokes, which have about its size. */
export const RECOGNISED_PAGE_ROW_COUNT = 50;

/** For the current row of `pages`. */
export const IS_PAGE_RECOGNISED = sql`EXISTS (
  SELECT 1 FROM recognised_texts WHERE page_key = pages.page_key)`;

/** The JSON of the current row of `pages`, or NULL. */
export const RECOGNISED_LINES = sql`json((
  SELECT lines FROM recognised_texts WHERE page_key = pages.page_key AND json_valid(lines)))`;

export type RecognisedPageRow = readonly [pageId: string, lines: readonly RecognisedLine[]];

/** Returns `pages` with the recognised text that is stored for them after their own. */
export async function appendStoredLines(
  session: Session,
  pages: readonly StoredPageText[],
): Promise<readonly StoredPageText[]> {
  const pageIds = pages.flatMap(({ pageId, isScan }) => (isScan ? pageId : []));
  if (pageIds.length === 0) return pages;
  const linesByPageId = new Map(
    await session.selectRows<[string, RecognisedLine[] | null]>(sql`
      SELECT json_array(pages.id, ${RECOGNISED_LINES})
      FROM json_each(${pageIds}) CROSS JOIN pages ON pages.id = value`),
  );
  return pages.map((page) => ({
    ...page,
    text: appendRecognisedText(page.text, linesByPageId.get(page.pageId) ?? []),
  }));
}

/** For pages that have no cached text. Skips those that are recognised or encrypted. */
export async function insertRecognisedPages(
  transaction: Transaction,
  rows: readonly RecognisedPageRow[],
): Promise<number> {
  if (rows.length === 0) return 0;
  return transaction.runStatement(sql`
    INSERT OR IGNORE INTO recognised_texts (page_key, lines)
    SELECT page_key, value -> 1 FROM json_each(${rows}) CROSS JOIN pages ON pages.id = value ->> 0
    CROSS JOIN documents ON documents.id = document_id WHERE NOT is_encrypted`);
}

/** Also updates the page's cached text. Returns false if it stored nothing. */
export async function addRecognisedPage(
  transaction: Transaction,
  documentId: string,
  [pageId, lines]: RecognisedPageRow,
): Promise<boolean> {
  if ((await insertRecognisedPages(transaction, [[pageId, lines]])) === 0) return false;
  transaction.recordChange({ type: 'recognisedText', documentId, pageId });
  const cachedPages = await readPageTexts(transaction, sql`id = ${pageId}`);
  await upsertPageTexts(transaction, documentId, await appendStoredLines(transaction, cachedPages));
  return true;
}
