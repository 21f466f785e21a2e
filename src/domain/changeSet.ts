import type { Page } from './entities';
import type { PageItem } from './pageItems';

export interface IndexedPage {
  readonly page: Page;
  readonly pageIndex: number;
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

export function isEmptyChangeSet(change: ChangeSet): boolean {
  const { added, removed, insertedPages = [], removedPages = [] } = change;
  return added.length + removed.length + insertedPages.length + removedPages.length === 0;
}
