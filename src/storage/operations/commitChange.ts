import {
  applyPageChanges,
  hasPageChanges,
  type ChangeSet,
  type IndexedPage,
} from '../../domain/changes/changeSet';
import { isNoteItem } from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import { sql, type Query } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { selectHasNotes, sumItemSizes } from '../rows/documentRows';
import { deleteItems, insertItems, readPageKey } from '../rows/itemRows';
import { readPages } from '../rows/pageRows';
import { replacePages } from './replacePages';
import { deleteTrashedPages, trashPages } from './trashedPages';

function groupByPageId(items: readonly PageItem[]): Map<string, PageItem[]> {
  const groups = new Map<string, PageItem[]>();
  for (const item of items) {
    const group = groups.get(item.pageId);
    if (group) group.push(item);
    else groups.set(item.pageId, [item]);
  }
  return groups;
}

/** Returns `pages` without those that are in `excludedPages`. */
function subtractPages(
  pages: readonly IndexedPage[],
  excludedPages: readonly IndexedPage[],
): IndexedPage[] {
  const excludedIds = new Set(excludedPages.map(({ page }) => page.id));
  return pages.filter(({ page }) => !excludedIds.has(page.id));
}

/** Scans the document only when the change leaves the pages that it touches without a note. */
function selectNewHasNotes({ added, removed, removedPages = [] }: ChangeSet): Query {
  if (added.some(isNoteItem)) return sql`1`;
  if (!removed.some(isNoteItem) && removedPages.length === 0) return sql`has_notes`;
  const pageIds = [...groupByPageId(removed).keys()];
  const isChangedPage = sql`pages.id IN (SELECT value FROM json_each(${pageIds}))`;
  return sql`iif(has_notes, iif(${selectHasNotes(isChangedPage)}, 1, ${selectHasNotes()}), 0)`;
}

export async function commitChange(
  transaction: Transaction,
  documentId: string,
  change: ChangeSet,
): Promise<void> {
  transaction.recordChange({ type: 'content', documentId, changeSet: change });
  const { insertedPages = [], removedPages = [] } = change;
  const deletedPages = subtractPages(removedPages, insertedPages);
  await trashPages(
    transaction,
    documentId,
    deletedPages.filter(({ isCreated }) => !isCreated),
  );
  for (const [pageId, items] of groupByPageId(change.removed)) {
    await deleteItems(transaction, await readPageKey(transaction, documentId, pageId), items);
  }
  if (hasPageChanges(change)) {
    const oldPages = await readPages(transaction, documentId);
    await replacePages(transaction, documentId, oldPages, applyPageChanges(oldPages, change));
  }
  // Rejects for a missing page, whose items `insertItems` would skip.
  for (const pageId of groupByPageId(change.added).keys()) {
    await readPageKey(transaction, documentId, pageId);
  }
  await insertItems(transaction, change.added);
  await deleteTrashedPages(transaction, documentId, insertedPages);
  const sizeChange = sql`${sumItemSizes(change.added)} - ${sumItemSizes(change.removed)}`;
  await transaction.runStatement(sql`
    UPDATE documents SET modified_at = ${Date.now()}, revision = revision + 1,
      size_bytes = size_bytes + iif(kind = 'notebook', ${sizeChange}, 0),
      has_notes = ${selectNewHasNotes(change)}
    WHERE id = ${documentId}`);
}
