import { applyPageChanges, type ChangeSet, type IndexedPage } from '../../domain/changes/changeSet';
import type { PageItem } from '../../domain/items/pageItems';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';
import { sumItemSizes } from '../rows/documentRows';
import { deleteItems, insertItems, readPageKey } from '../rows/itemRows';
import { readPages, replacePages } from '../rows/pageRows';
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

export async function commitChange(
  session: Session,
  documentId: string,
  change: ChangeSet,
): Promise<void> {
  const { insertedPages = [], removedPages = [] } = change;
  const deletedPages = subtractPages(removedPages, insertedPages);
  await trashPages(
    session,
    documentId,
    deletedPages.filter(({ isCreated }) => !isCreated),
  );
  for (const [pageId, items] of groupByPageId(change.removed)) {
    await deleteItems(session, await readPageKey(session, documentId, pageId), items);
  }
  if (insertedPages.length + removedPages.length > 0) {
    const oldPages = await readPages(session, documentId);
    await replacePages(session, documentId, oldPages, applyPageChanges(oldPages, change));
  }
  // Rejects for a missing page, whose items `insertItems` would skip.
  for (const pageId of groupByPageId(change.added).keys()) {
    await readPageKey(session, documentId, pageId);
  }
  await insertItems(session, change.added);
  await deleteTrashedPages(session, documentId, insertedPages);
  const sizeChange = sql`${sumItemSizes(change.added)} - ${sumItemSizes(change.removed)}`;
  await session.runStatement(sql`
    UPDATE documents SET modified_at = ${Date.now()}, revision = revision + 1,
      size_bytes = size_bytes + iif(kind = 'notebook', ${sizeChange}, 0)
    WHERE id = ${documentId}`);
}
