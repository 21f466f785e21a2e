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

function indexEntriesById(entries: readonly IndexedPage[]): Map<string, IndexedPage> {
  return new Map(entries.map((entry) => [entry.page.id, entry]));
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
  retainedPageIds?: ReadonlySet<string>,
): readonly Page[] {
  const { insertedPages = [], removedPages = [] } = change;
  const [insertedById, removedById] = [insertedPages, removedPages].map(indexEntriesById);
  const result = newPages.flatMap((page): Page | Page[] => {
    const removedPage = removedById.get(page.id)?.page;
    if (!removedPage) return page;
    const updatedPage = insertedById.get(page.id)?.page;
    // Only a page plan changes which pages a file has, their indexes and their rotation.
    if (page.paperStyle === null) return updatedPage ? { ...page, space: updatedPage.space } : page;
    if (updatedPage) return applyRotationDelta(updatedPage, removedPage, page);
    return retainedPageIds?.has(page.id) ? page : [];
  });
  const oldResult = applyPageChanges(oldPages, change);
  for (const { page, pageIndex } of insertedPages) {
    if (removedById.has(page.id)) continue;
    const resultById = indexPagesById(result);
    if (resultById.has(page.id)) continue;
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
  const originalsById = indexEntriesById(originalEntries);
  return [...pagesById.values()]
    .filter(({ page }) => otherPagesById.get(page.id)?.page !== page)
    .map((entry) => ({ ...originalsById.get(entry.page.id), ...entry }));
}

/**
 * Rewrites `changes`, which apply in order to `oldPages`, so that they apply in order to `newPages`.
 * The parts that concern a missing page are dropped, and so is a change that has no other part.
 * No change removes a page of `retainedPageIds`.
 */
export function rebaseChanges(
  changes: readonly ChangeSet[],
  oldPages: readonly Page[],
  newPages: readonly Page[],
  retainedPageIds?: ReadonlySet<string>,
): ChangeSet[] {
  let state = { oldPages, newPages, pagesById: indexPagesById(newPages) };
  return changes.flatMap((change) => {
    const before = state;
    const { insertedPages = [], removedPages = [] } = change;
    if (hasPageChanges(change)) {
      const pages = applyPageChangesById(change, before.oldPages, before.newPages, retainedPageIds);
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
