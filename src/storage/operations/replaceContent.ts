import type { PageItem } from '../../domain/items/pageItems';
import type { RedactedPageContent } from '../api/pages';
import { splitIntoBatches } from '../database/batches';
import { sql, type Query } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { insertItems } from '../rows/itemRows';
import { insertRecognisedPages } from '../rows/recognisedTextRows';
import { IS_PAGE_STROKE } from '../rows/strokeRows';
import type { IdPair } from './copyContent';

/** The tables whose rows derive from the content of a page of the file. */
const PAGE_CONTENT_TABLES = [
  sql`page_texts`,
  sql`folded_page_texts`,
  sql`recognised_texts`,
  sql`thumbnails`,
];

export function selectPageKeys(pageIds: readonly string[]): Query {
  return sql`SELECT page_key FROM json_each(${pageIds}) CROSS JOIN pages ON pages.id = value`;
}

export async function deleteFileContent(
  transaction: Transaction,
  pageIds: readonly string[],
): Promise<void> {
  const pageKeys = selectPageKeys(pageIds);
  for (const table of PAGE_CONTENT_TABLES)
    await transaction.runStatement(sql`DELETE FROM ${table} WHERE page_key IN (${pageKeys})`);
}

export async function replaceItems(
  transaction: Transaction,
  itemsByPageId: ReadonlyMap<string, readonly PageItem[]>,
): Promise<void> {
  const pageKeys = selectPageKeys([...itemsByPageId.keys()]);
  await transaction.runStatement(sql`
    DELETE FROM strokes WHERE stroke_key IN (
      SELECT stroke_key FROM pages CROSS JOIN strokes ON ${IS_PAGE_STROKE}
      WHERE page_key IN (${pageKeys}))`);
  for (const table of [sql`stroke_styles`, sql`items`])
    await transaction.runStatement(sql`DELETE FROM ${table} WHERE page_key IN (${pageKeys})`);
  for (const batch of splitIntoBatches([...itemsByPageId.values()], (items) => items.length))
    await insertItems(transaction, batch.flat());
}

/** Replaces what `copyPageContent` has copied from the pages of redacted documents. */
export async function redactCopiedPages(
  transaction: Transaction,
  pageIdPairs: readonly IdPair[],
  sourcePages: readonly RedactedPageContent[],
): Promise<void> {
  const targetIds = new Map(pageIdPairs);
  const pages = sourcePages.flatMap((page) => {
    const pageId = targetIds.get(page.pageId);
    return pageId ? { ...page, pageId } : [];
  });
  if (pages.length === 0) return;
  await deleteFileContent(
    transaction,
    pages.map(({ pageId }) => pageId),
  );
  const changedPages = pages.filter(({ hasChangedItems }) => hasChangedItems);
  await replaceItems(
    transaction,
    new Map(
      changedPages.map(({ pageId, items }) => [pageId, items.map((item) => ({ ...item, pageId }))]),
    ),
  );
  await insertRecognisedPages(
    transaction,
    pages.flatMap(({ pageId, recognisedLines }) =>
      recognisedLines ? [[pageId, recognisedLines] as const] : [],
    ),
  );
  const labels = pages.flatMap(({ pageId, bookmarkLabel }) =>
    bookmarkLabel === null ? [] : [[pageId, bookmarkLabel]],
  );
  await transaction.runStatement(sql`
    UPDATE pages SET bookmark_label = value ->> 1 FROM json_each(${labels})
    WHERE pages.id = value ->> 0`);
}
