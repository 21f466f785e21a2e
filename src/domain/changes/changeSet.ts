import type { Page } from '../entities';
import type { PageItem } from '../items/pageItems';

export interface IndexedPage {
  readonly page: Page;
  readonly pageIndex: number;
  /** Set by the change that creates the page. Its inverse puts nothing in the trash. */
  readonly isCreated?: boolean;
  /** The page was provisional before this change, and is again after its inverse. */
  readonly wasProvisional?: boolean;
}

/**
 * One reversible edit of a document. It applies in this order: `removed`, `removedPages`,
 * `insertedPages`, `added`. An item or page in both lists, under one ID, is updated; an updated
 * page keeps its items. A change that deletes a page lists that page's items in `removed`.
 */
export interface ChangeSet {
  readonly added: readonly PageItem[];
  readonly removed: readonly PageItem[];
  /** Ascending by `pageIndex`, which is the index after the change. */
  readonly insertedPages?: readonly IndexedPage[];
  /** Ascending by `pageIndex`, which is the index before the change. */
  readonly removedPages?: readonly IndexedPage[];
}

export function invertChangeSet(change: ChangeSet): ChangeSet {
  return {
    added: change.removed,
    removed: change.added,
    insertedPages: change.removedPages,
    removedPages: change.insertedPages,
  };
}

export function hasPageChanges({ insertedPages = [], removedPages = [] }: ChangeSet): boolean {
  return insertedPages.length + removedPages.length > 0;
}

export function isEmptyChangeSet(change: ChangeSet): boolean {
  return change.added.length + change.removed.length === 0 && !hasPageChanges(change);
}

/** An item's ID is unique only within its page. */
export function getItemKey(item: PageItem): string {
  return item.pageId + item.id;
}

/** Returns one change with the effect of `changes` in order. None may insert or remove pages. */
export function composeChangeSets(changes: readonly ChangeSet[]): ChangeSet {
  const addedByKey = new Map<string, PageItem>();
  const removed: PageItem[] = [];
  for (const change of changes) {
    for (const item of change.removed) {
      if (!addedByKey.delete(getItemKey(item))) removed.push(item);
    }
    for (const item of change.added) addedByKey.set(getItemKey(item), item);
  }
  return { added: [...addedByKey.values()], removed };
}

export function applyPageChanges(pages: readonly Page[], change: ChangeSet): readonly Page[] {
  const { insertedPages = [], removedPages = [] } = change;
  if (!hasPageChanges(change)) return pages;
  const removedIds = new Set(removedPages.map(({ page }) => page.id));
  const result = pages.filter((page) => !removedIds.has(page.id));
  for (const { page, pageIndex } of insertedPages) result.splice(pageIndex, 0, page);
  return result;
}
