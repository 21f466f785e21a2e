/** A deleted page of paper is kept as a trashed notebook of one page, with a `page_origin`. */
import { generateKeyBetween } from 'fractional-indexing';
import type { IndexedPage } from '../../domain/changes/changeSet';
import type { Page } from '../../domain/entities';
import { assertPageCount } from '../../domain/limits';
import type { Session } from '../database/Session';
import { sql, type Query } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import {
  buildDocument,
  findDocument,
  insertDocuments,
  readDocument,
  recomputeTotals,
} from '../rows/documentRows';
import { HAS_ITEMS } from '../rows/itemRows';
import { createPageIds } from '../rows/pageIds';
import { readPages, upsertPages } from '../rows/pageRows';
import { PAGE_ORDER } from '../rows/pageOrder';
import { copyClips } from './copyClips';
import { copyPageContent } from './copyContent';
import { replacePages } from './replacePages';

export interface PageOrigin {
  readonly notebookId: string;
  readonly pageId: string;
  /** The page's index among the notebook's pages, counting its other trashed pages too. */
  readonly slotIndex: number;
  readonly previousPageId: string | null;
  readonly nextPageId: string | null;
}

function matchTrashedPages(notebookId: string): Query {
  return sql`page_origin IS NOT NULL AND page_origin ->> 'notebookId' = ${notebookId}`;
}

function listSlotIndexes(session: Session, notebookId: string): Promise<number[]> {
  return session.selectRows(sql`
    SELECT page_origin ->> 'slotIndex' FROM documents WHERE ${matchTrashedPages(notebookId)} ORDER BY 1`);
}

async function trashPage(
  transaction: Transaction,
  notebookId: string,
  pageId: string,
): Promise<void> {
  const { name, folderId } = await readDocument(transaction, notebookId);
  const pages = await readPages(transaction, notebookId);
  const pageIndex = pages.findIndex(({ id }) => id === pageId);
  let slotIndex = pageIndex;
  for (const otherIndex of await listSlotIndexes(transaction, notebookId)) {
    if (otherIndex <= slotIndex) slotIndex++;
  }
  const origin: PageOrigin = {
    notebookId,
    pageId,
    slotIndex,
    previousPageId: pages[pageIndex - 1]?.id ?? null,
    nextPageId: pages[pageIndex + 1]?.id ?? null,
  };
  const copy = buildDocument({
    name: `Page ${pageIndex + 1} of ${name}`,
    folderId,
    fileId: null,
    encrypted: false,
  });
  const page = { ...pages[pageIndex], id: createPageIds(1)[0] };
  await insertDocuments(transaction, [
    { ...copy, deletedAt: copy.createdAt, trashRootId: copy.id },
  ]);
  await upsertPages(transaction, copy.id, [{ page, pageIndex: 0 }]);
  await copyPageContent(transaction, [[pageId, page.id]]);
  await copyClips(transaction, [[notebookId, copy.id]], [[pageId, page.id]], 'linked');
  // The file of a running recording is about to be replaced. The strokes keep their link to it.
  await transaction.runStatement(
    sql`DELETE FROM clips WHERE document_id = ${copy.id} AND duration_ms IS NULL`,
  );
  await transaction.runStatement(
    sql`UPDATE documents SET page_origin = ${origin} WHERE id = ${copy.id}`,
  );
  await recomputeTotals(transaction, copy.id);
}

function selectPageIds(pages: readonly IndexedPage[]): Query {
  return sql`SELECT value FROM json_each(${pages.map(({ page }) => page.id)})`;
}

/** Copies those of `pages` that have content to the trash. Call it before their deletion. */
export async function trashPages(
  transaction: Transaction,
  notebookId: string,
  pages: readonly IndexedPage[],
): Promise<void> {
  if (pages.length === 0) return;
  const pageIds = await transaction.selectRows<string>(sql`
    SELECT json_quote(id) FROM pages
    WHERE id IN (${selectPageIds(pages)}) AND document_id = ${notebookId} AND ${HAS_ITEMS}
    ORDER BY ${PAGE_ORDER} DESC`);
  for (const pageId of pageIds) await trashPage(transaction, notebookId, pageId);
}

async function deletePageEntry(transaction: Transaction, documentId: string): Promise<void> {
  transaction.recordChange({ type: 'entries', action: 'purged', entryIds: [documentId] });
  await transaction.runStatement(sql`DELETE FROM documents WHERE id = ${documentId}`);
}

/** Deletes the trash entries of `pages`, whose deletion has been undone. */
export async function deleteTrashedPages(
  transaction: Transaction,
  notebookId: string,
  pages: readonly IndexedPage[],
): Promise<void> {
  if (pages.length === 0) return;
  const documentIds = await transaction.selectRows<string>(sql`
    SELECT json_quote(id) FROM documents
    WHERE ${matchTrashedPages(notebookId)} AND page_origin ->> 'pageId' IN (${selectPageIds(pages)})`);
  for (const documentId of documentIds) await deletePageEntry(transaction, documentId);
}

/** The former neighbours correct the index for pages that were inserted or moved since. */
function findInsertionIndex(
  { slotIndex, previousPageId, nextPageId }: PageOrigin,
  pages: readonly Page[],
  slotIndexes: readonly number[],
): number {
  const estimatedIndex = slotIndex - slotIndexes.filter((index) => index < slotIndex).length;
  const minIndex = pages.findIndex(({ id }) => id === previousPageId) + 1;
  const nextIndex = pages.findIndex(({ id }) => id === nextPageId);
  return Math.max(minIndex, Math.min(estimatedIndex, nextIndex < 0 ? pages.length : nextIndex));
}

/**
 * Moves a trashed page back into its notebook. Returns null if `documentId` is another kind of
 * entry, or if the notebook was purged: the entry then becomes an ordinary notebook.
 */
export async function restoreTrashedPage(
  transaction: Transaction,
  documentId: string,
): Promise<{ notebookId: string; pageIndex: number } | null> {
  const origin = await transaction.selectRow<PageOrigin>(
    sql`SELECT page_origin FROM documents WHERE id = ${documentId}`,
  );
  if (!origin) return null;
  const { notebookId } = origin;
  await transaction.runStatement(
    sql`UPDATE documents SET page_origin = NULL WHERE id = ${documentId}`,
  );
  if (!(await findDocument(transaction, notebookId))) return null;
  const pages = await readPages(transaction, notebookId);
  assertPageCount(pages.length + 1);
  const pageIndex = findInsertionIndex(
    origin,
    pages,
    await listSlotIndexes(transaction, notebookId),
  );
  // With a new ID, it collides neither with an undo of the deletion nor, on another device, with the
  // trash entry.
  const [trashedPage] = await readPages(transaction, documentId);
  const page = { ...trashedPage, id: createPageIds(1)[0] };
  const [[lastKey, lastBaseIndex]] = await transaction.selectRows<[string, number]>(sql`
    SELECT json_array(max(order_key), base_index) FROM pages WHERE document_id = ${notebookId}`);
  // It becomes the last page, and then moves to its index.
  await transaction.runStatement(sql`
    UPDATE pages SET id = ${page.id}, document_id = ${notebookId},
      order_key = ${generateKeyBetween(lastKey, null)},
      base_index = ${lastBaseIndex + 1}
    WHERE id = ${trashedPage.id}`);
  const newPages = [...pages.slice(0, pageIndex), page, ...pages.slice(pageIndex)];
  await replacePages(transaction, notebookId, [...pages, page], newPages);
  await copyClips(transaction, [[documentId, notebookId]], [[trashedPage.id, page.id]], 'all');
  transaction.recordChange({ type: 'pages', documentId: notebookId });
  const clipIds = await transaction.selectRows<string>(
    sql`SELECT json_quote(id) FROM clips WHERE document_id = ${documentId}`,
  );
  for (const clipId of clipIds)
    transaction.recordChange({ type: 'clip', documentId: notebookId, clipId });
  await deletePageEntry(transaction, documentId);
  await transaction.runStatement(
    sql`UPDATE documents SET modified_at = ${Date.now()} WHERE id = ${notebookId}`,
  );
  await recomputeTotals(transaction, notebookId);
  return { notebookId, pageIndex };
}
