/**
 * An entry without a destination has no page of its own, so a page plan can change the page and the
 * rank that identify it. This module stores its edit under those of the new outline.
 */
import { getItemKey, type ChangeSet } from '../changes/changeSet';
import type { Page } from '../entities';
import { groupBy } from '../groupBy';
import { createId } from '../id';
import type { OutlineEntryItem } from '../items/pageItems';
import type { OutlineItem } from '../pdfContent';
import { rankSourceEntries, type SourceRanking } from './sourceEntries';

/** An entry of the outline of a plan's source. Its page indexes are those of the plan's result. */
export interface PlannedEntry extends OutlineItem {
  /** False also if the plan omits the destination's page, which makes `destination` null. */
  readonly isUntargeted: boolean;
  /** `pageIndex` is that of the item's page, or null if the plan omits it. */
  readonly edit: { readonly item: OutlineEntryItem; readonly pageIndex: number | null } | null;
}

/** Maps indexes of `entries` to those of `newOutline`. Equal titles pair by page, then by order. */
function matchEntries(
  entries: readonly PlannedEntry[],
  newOutline: readonly OutlineItem[],
  newRanking: SourceRanking,
): Map<number, number> {
  const { pageIndexes } = rankSourceEntries(entries);
  const candidatesByTitle = groupBy(
    [...newOutline.keys()].filter((index) => !newOutline[index].destination),
    (index) => newOutline[index].title,
  );
  const newIndexes = new Map<number, number>();
  for (const requiresEqualPage of [true, false]) {
    entries.forEach(({ title, isUntargeted }, index) => {
      if (!isUntargeted || newIndexes.has(index)) return;
      const candidates = candidatesByTitle.get(title) ?? [];
      const pageEntries = newRanking.listPageEntries(pageIndexes[index]);
      const position = candidates.findIndex(
        (candidate) => !requiresEqualPage || pageEntries.includes(candidate),
      );
      if (position >= 0) newIndexes.set(index, candidates.splice(position, 1)[0]);
    });
  }
  return newIndexes;
}

/**
 * Returns the change of the result's items after which each edit of an untargeted entry applies to
 * `newOutline`. `entries` are those of all sources, in order, and `pages` are the result's.
 */
export function moveOutlineEdits(
  entries: readonly PlannedEntry[],
  newOutline: readonly OutlineItem[],
  pages: readonly Pick<Page, 'id'>[],
): ChangeSet {
  const ranking = rankSourceEntries(newOutline);
  const removed: OutlineEntryItem[] = [];
  const addedByKey = new Map<string, OutlineEntryItem>();
  for (const [index, newIndex] of matchEntries(entries, newOutline, ranking)) {
    const { edit } = entries[index];
    if (!edit) continue;
    if (edit.pageIndex !== null) removed.push({ ...edit.item, pageId: pages[edit.pageIndex].id });
    const pageIndex = ranking.pageIndexes[newIndex];
    const sourceRank = ranking.listPageEntries(pageIndex).indexOf(newIndex);
    const item = { ...edit.item, pageId: pages[pageIndex].id, sourceRank };
    // A document that is merged with its copy has each ID twice.
    if (addedByKey.has(getItemKey(item))) item.id = createId();
    addedByKey.set(getItemKey(item), item);
  }
  return { removed, added: [...addedByKey.values()] };
}
