import { getItemGroupId } from '../items/itemOperations';
import type { PageItem } from '../items/pageItems';
import { haveEqualSpace } from '../pages/page';
import { getItemKey, isEmptyChangeSet, type ChangeSet } from './changeSet';

function getGroupKey(item: PageItem): string | null {
  const groupId = getItemGroupId(item);
  return groupId && item.pageId + groupId;
}

function changesSpace(
  { insertedPages = [], removedPages = [] }: ChangeSet,
  pageIds: ReadonlySet<string>,
): boolean {
  return insertedPages.some(
    ({ page: { id, space } }) =>
      pageIds.has(id) &&
      removedPages.some(({ page }) => page.id === id && !haveEqualSpace(page.space, space)),
  );
}

/**
 * Removes from `steps` the items that `change` touched, their groups, and the members of a group
 * that it deleted. It drops a step that changes the margins or gaps of a page with such an item.
 */
export function excludeExternalItems(
  steps: readonly ChangeSet[],
  { added, removed }: ChangeSet,
): ChangeSet[] {
  const touchedKeys = new Set<string | null>();
  for (const item of [...added, ...removed])
    touchedKeys.add(getItemKey(item)).add(getGroupKey(item));
  const deletedKeys = new Set<string | null>(removed.map(getItemKey));
  for (const item of added) deletedKeys.delete(getItemKey(item));
  const pageIds = new Set(added.map(({ pageId }) => pageId));
  const isKept = (item: PageItem): boolean =>
    !touchedKeys.has(getItemKey(item)) && !deletedKeys.has(getGroupKey(item));
  return steps.flatMap((step) => {
    if (changesSpace(step, pageIds)) return [];
    if (step.added.every(isKept) && step.removed.every(isKept)) return step;
    const rest = {
      ...step,
      added: step.added.filter(isKept),
      removed: step.removed.filter(isKept),
    };
    return isEmptyChangeSet(rest) ? [] : rest;
  });
}
