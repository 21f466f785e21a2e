import { findTargetRank } from '../comments/ranks';
import { filterItems } from '../items/itemOperations';
import type { PageItem } from '../items/pageItems';
import { mapConcurrently } from '../mapConcurrently';
import { NO_INDEX } from './alignment/IndexMap';
import { isInPagePoints } from '../space/pageSpace';
import type { AnchoringContext } from './anchoring/AnchoringContext';
import { relocateAnchor } from './anchoring/relocateAnchor';
import { relocateFormValues } from './anchoring/relocateFormValues';
import type { GapRelocation } from './anchoring/relocateGaps';
import { relocateItems } from './anchoring/relocateItems';
import type { ItemDistributor } from './ItemDistributor';
import { isKeptPageLabel } from './keptPages';
import type { UpdateSources } from './updatePlan';

/** An outline entry for a whole page, or an edit of one of the file's own entries. */
function isAttachedToPage(item: PageItem): boolean {
  return item.kind === 'outlineEntry' && (item.point === null || item.sourceRank !== null);
}

/** An edit of the file's outline has no meaning once its entry has gone with the page. */
function isOutlineEdit(item: PageItem): boolean {
  return item.kind === 'outlineEntry' && item.sourceRank !== null;
}

function followsText(item: PageItem): boolean {
  return (
    item.kind !== 'embeddedEdit' &&
    isInPagePoints(item) &&
    !isAttachedToPage(item) &&
    !isKeptPageLabel(item)
  );
}

/** Passes every item of the old file's pages to `distributor`. The maps are by old page. */
export async function distributeItems(
  context: AnchoringContext,
  sources: Pick<UpdateSources, 'readForm'>,
  itemsByPageIndex: ReadonlyMap<number, readonly PageItem[]>,
  gapRelocations: readonly (readonly GapRelocation[])[],
  distributor: ItemDistributor,
): Promise<void> {
  const { alignment } = context;
  const isUnmatched = (pageIndex: number): number =>
    Number(alignment.pageLinks.newIndexes[pageIndex] === NO_INDEX);
  const pageResults = await mapConcurrently([...itemsByPageIndex], async ([pageIndex, items]) => ({
    pageIndex,
    relocations: await relocateItems(
      context,
      pageIndex,
      items.filter(followsText),
      gapRelocations[pageIndex],
    ),
  }));
  const relocations = pageResults
    .sort((first, second) => isUnmatched(first.pageIndex) - isUnmatched(second.pageIndex))
    .flatMap((result) => result.relocations);

  const valuesByPageIndex = new Map(
    [...itemsByPageIndex].map(([pageIndex, items]) => [pageIndex, filterItems(items, 'formValue')]),
  );
  if ([...valuesByPageIndex.values()].some((values) => values.length > 0)) {
    const forms = { old: await sources.readForm('old'), new: await sources.readForm('new') };
    relocations.push(...relocateFormValues(alignment, forms, valuesByPageIndex));
  }
  distributor.addReplies([...itemsByPageIndex.values()].flat());
  for (const relocation of relocations) await distributor.addRelocation(relocation);

  for (const [oldPageIndex, items] of itemsByPageIndex) {
    const pageIndex = alignment.successorIndexes[oldPageIndex];
    for (const item of items.filter(isAttachedToPage)) {
      if (pageIndex !== NO_INDEX) distributor.addPlacement({ pageIndex, items: [item] });
      else if (!isOutlineEdit(item) || distributor.keptPageItems.has(oldPageIndex))
        distributor.keepItem(item);
    }
    // What concerns a comment of the old file needs the old page. A deletion alone does not.
    const commentItems = items.filter((item) => findTargetRank(item) !== null);
    const needsPage = commentItems.some((item) => item.kind !== 'embeddedEdit' || !item.isDeleted);
    if (needsPage || distributor.keptPageItems.has(oldPageIndex))
      commentItems.forEach((item) => distributor.keepItem(item));
    // An anchor alone does not keep an old page. The previous version in the trash still has it.
    for (const anchor of filterItems(items, 'excerptAnchor')) {
      const placement = await relocateAnchor(context, oldPageIndex, anchor);
      if (placement) distributor.addPlacement(placement);
      else if (distributor.keptPageItems.has(oldPageIndex)) distributor.keepItem(anchor);
    }
  }
}
