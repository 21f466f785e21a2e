import {
  applyPageChanges,
  hasPageChanges,
  isEmptyChangeSet,
  type ChangeSet,
  type IndexedPage,
} from './changeSet';
import type { Page } from '../entities';
import { normaliseRotation } from '../geometry/pageGeometry';

function indexPagesById(pages: readonly Page[]): Map<string, IndexedPage> {
  return new Map(pages.map((page, pageIndex) => [page.id, { page, pageIndex }]));
}

function findEntry(entries: readonly IndexedPage[], pageId: string): IndexedPage | undefined {
  return entries.find(({ page }) => page.id === pageId);
}

/** Adds to `page` the rotation that turned `oldPage` into `newPage`. */
function applyRotationDelta(page: Page, oldPage: Page, newPage: Page): Page {
  if (!page.geometry || !oldPage.geometry || !newPage.geometry) return page;
  const addedRotation = newPage.geometry.rotation - oldPage.geometry.rotation;
  const rotation = normaliseRotation(page.geometry.rotation + addedRotation);
  return { ...page, geometry: { ...page.geometry, rotation } };
}

/** Applies to `newPages`, by page ID, what `change` does to `oldPages`. The result is not empty. */
function applyPageChangesById(
  change: ChangeSet,
  oldPages: readonly Page[],
  newPages: readonly Page[],
): readonly Page[] {
  const { insertedPages = [], removedPages = [] } = change;
  const result = newPages.flatMap((page) => {
    const removedPage = findEntry(removedPages, page.id)?.page;
    if (!removedPage) return page;
    const updatedPage = findEntry(insertedPages, page.id)?.page;
    return updatedPage ? applyRotationDelta(updatedPage, removedPage, page) : [];
  });
  const oldResult = applyPageChanges(oldPages, change);
  for (const { page, pageIndex } of insertedPages) {
    const resultById = indexPagesById(result);
    if (resultById.has(page.id) || findEntry(removedPages, page.id)) continue;
    const predecessor = oldResult.slice(0, pageIndex).findLast(({ id }) => resultById.has(id));
    result.splice(result.findIndex(({ id }) => id === predecessor?.id) + 1, 0, page);
  }
  return result.length > 0 ? result : newPages;
}

function listDifferentPages(
  pagesById: ReadonlyMap<string, IndexedPage>,
  otherPagesById: ReadonlyMap<string, IndexedPage>,
  originalEntries: readonly IndexedPage[],
): IndexedPage[] {
  if (pagesById === otherPagesById) return [];
  return [...pagesById.values()]
    .filter(({ page }) => otherPagesById.get(page.id)?.page !== page)
    .map((entry) => ({ ...findEntry(originalEntries, entry.page.id), ...entry }));
}

/**
 * Rewrites `changes`, which apply in order to `oldPages`, so that they apply in order to `newPages`.
 * The parts that concern a missing page are dropped, and so is a change that has no other part.
 */
export function rebaseChanges(
  changes: readonly ChangeSet[],
  oldPages: readonly Page[],
  newPages: readonly Page[],
): ChangeSet[] {
  let state = { oldPages, newPages, pagesById: indexPagesById(newPages) };
  return changes.flatMap((change) => {
    const before = state;
    const { insertedPages = [], removedPages = [] } = change;
    if (hasPageChanges(change)) {
      const pages = applyPageChangesById(change, before.oldPages, before.newPages);
      state = {
        oldPages: applyPageChanges(before.oldPages, change),
        newPages: pages,
        pagesById: indexPagesById(pages),
      };
    }
    // A page that was restored from the trash already has the items of its insertion.
    const restoredPageIds = new Set(insertedPages.map(({ page }) => page.id));
    for (const { page } of removedPages) restoredPageIds.delete(page.id);
    const isRestored = (pageId: string): boolean =>
      restoredPageIds.has(pageId) && before.pagesById.has(pageId);
    const rebasedChange = {
      ...change,
      removed: change.removed.filter(({ pageId }) => before.pagesById.has(pageId)),
      added: change.added.filter(
        ({ pageId }) => state.pagesById.has(pageId) && !isRestored(pageId),
      ),
      removedPages: listDifferentPages(before.pagesById, state.pagesById, removedPages),
      insertedPages: listDifferentPages(state.pagesById, before.pagesById, insertedPages),
    };
    return isEmptyChangeSet(rebasedChange) ? [] : rebasedChange;
  });
}
