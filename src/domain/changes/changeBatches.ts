import {
  composeChangeSets,
  getItemKey,
  hasPageChanges,
  isEmptyChangeSet,
  type ChangeSet,
} from './changeSet';

function listChangedPageIds({ insertedPages = [], removedPages = [] }: ChangeSet): string[] {
  return [...insertedPages, ...removedPages].map(({ page }) => page.id);
}

/** True if `second` is the result of `invertChangeSet(first)`. */
function isInverse(first: ChangeSet | undefined, second: ChangeSet): boolean {
  return (
    first?.added === second.removed &&
    first.removed === second.added &&
    first.insertedPages === second.removedPages &&
    first.removedPages === second.insertedPages
  );
}

/** Returns an equivalent list: each page change, and one change per run of item changes. */
export function compactChanges(changes: readonly ChangeSet[]): ChangeSet[] {
  const effectiveChanges: ChangeSet[] = [];
  for (const change of changes) {
    if (isInverse(effectiveChanges.at(-1), change)) effectiveChanges.pop();
    else effectiveChanges.push(change);
  }
  const result: ChangeSet[] = [];
  const itemChanges: ChangeSet[] = [];
  for (const change of effectiveChanges) {
    if (!hasPageChanges(change)) itemChanges.push(change);
    else result.push(composeChangeSets(itemChanges.splice(0)), change);
  }
  return [...result, composeChangeSets(itemChanges)].filter((change) => !isEmptyChangeSet(change));
}

/** The items and pages that a list of changes writes. */
export class WriteSet {
  private readonly itemKeys = new Set<string>();
  private readonly itemPageIds = new Set<string>();
  private readonly changedPageIds = new Set<string>();

  addChange(change: ChangeSet): void {
    for (const item of [...change.added, ...change.removed]) {
      this.itemKeys.add(getItemKey(item));
      this.itemPageIds.add(item.pageId);
    }
    for (const pageId of listChangedPageIds(change)) this.changedPageIds.add(pageId);
  }

  /** True if the result depends on whether `change` is stored before or after the added changes. */
  hasConflict(change: ChangeSet): boolean {
    // A page change addresses pages by index, so it conflicts with every other page change.
    const hasPageConflict = listChangedPageIds(change).some(
      (pageId) => this.changedPageIds.size > 0 || this.itemPageIds.has(pageId),
    );
    return (
      hasPageConflict ||
      [...change.added, ...change.removed].some(
        (item) => this.changedPageIds.has(item.pageId) || this.itemKeys.has(getItemKey(item)),
      )
    );
  }
}
