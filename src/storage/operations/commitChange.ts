import type { ChangeSet } from '../../domain/changeSet';
import type { PageItem } from '../../domain/pageItems';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';
import { sumItemSizes } from '../rows/documentRows';
import { deleteItems, insertItems, readPageKey } from '../rows/itemRows';
import { readPages, replacePages } from '../rows/pageRows';

function groupByPageId(items: readonly PageItem[]): Map<string, PageItem[]> {
  const groups = new Map<string, PageItem[]>();
  for (const item of items) {
    const group = groups.get(item.pageId);
    if (group) group.push(item);
    else groups.set(item.pageId, [item]);
  }
  return groups;
}

async function applyPageChanges(
  session: Session,
  documentId: string,
  { insertedPages = [], removedPages = [] }: ChangeSet,
): Promise<void> {
  if (insertedPages.length + removedPages.length === 0) return;
  const oldPages = await readPages(session, documentId);
  const removedIds = new Set(removedPages.map(({ page }) => page.id));
  const newPages = oldPages.filter((page) => !removedIds.has(page.id));
  for (const { page, pageIndex } of insertedPages) newPages.splice(pageIndex, 0, page);
  await replacePages(session, documentId, oldPages, newPages);
}

export async function commitChange(
  session: Session,
  documentId: string,
  change: ChangeSet,
): Promise<void> {
  for (const [pageId, items] of groupByPageId(change.removed)) {
    await deleteItems(session, await readPageKey(session, documentId, pageId), items);
  }
  await applyPageChanges(session, documentId, change);
  // Rejects for a missing page, whose items `insertItems` would skip.
  for (const pageId of groupByPageId(change.added).keys()) {
    await readPageKey(session, documentId, pageId);
  }
  await insertItems(session, change.added);
  const sizeChange = sql`${sumItemSizes(change.added)} - ${sumItemSizes(change.removed)}`;
  await session.runStatement(sql`
    UPDATE documents SET modified_at = ${Date.now()}, revision = revision + 1,
      size_bytes = size_bytes + iif(kind = 'notebook', ${sizeChange}, 0)
    WHERE id = ${documentId}`);
}
