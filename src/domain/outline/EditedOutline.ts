import { findLongestAscendingSubsequence } from '../ascendingSubsequence';
import { getItemKey, type ChangeSet } from '../changes/changeSet';
import type { Page } from '../entities';
import { createId } from '../id';
import type { OutlineEntryItem } from '../items/pageItems';
import { MAX_OUTLINE_DEPTH } from '../limits';
import type { Destination, OutlineItem } from '../pdfContent';
import { applyPlacements, mergeInPageOrder } from './outlineOrder';
import { rankSourceEntries, listEditedEntries, type SourceRanking } from './sourceEntries';

export interface OutlineEntry extends OutlineItem {
  /** Stays the same through edits of the outline. */
  readonly key: string;
  /** The index into the PDF's own outline. Null for an entry that the user added. */
  readonly sourceIndex: number | null;
  /** Null for an entry of the PDF that has no edit. */
  readonly item: OutlineEntryItem | null;
}

function createItem(pageId: string): OutlineEntryItem {
  const identity = { id: createId(), pageId, zIndex: 0, createdAt: Date.now() };
  const source = { sourceRank: null, quotedText: null, isDeleted: false };
  const fields = { title: null, depth: null, point: null, placement: null };
  return { kind: 'outlineEntry', ...identity, ...source, ...fields };
}

function createAddedEntry(item: OutlineEntryItem, pageIndex: number): OutlineEntry {
  return {
    key: getItemKey(item),
    title: item.title ?? '',
    depth: item.depth ?? 0,
    destination: { pageIndex, point: item.point },
    sourceIndex: null,
    item,
  };
}

/** Raises each entry whose parent is gone. */
function limitDepths(entries: readonly OutlineEntry[]): OutlineEntry[] {
  const ancestorDepths: number[] = [];
  return entries.map((entry) => {
    while ((ancestorDepths.at(-1) ?? -1) >= entry.depth) ancestorDepths.pop();
    const depth = Math.min(ancestorDepths.push(entry.depth), MAX_OUTLINE_DEPTH) - 1;
    return depth === entry.depth ? entry : { ...entry, depth };
  });
}

/** Gives entries with one destination an order that is independent of how their items were read. */
function compareItems(first: OutlineEntryItem, second: OutlineEntryItem): number {
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}

function serialiseEdit({ id, title, depth, placement, isDeleted }: OutlineEntryItem): string {
  return JSON.stringify([id, title, depth, placement?.side, placement?.entryId, isDeleted]);
}

/** A PDF's own outline, which is empty for a notebook, combined with the user's items. */
export class EditedOutline {
  /** A flat list in display order. */
  readonly entries: readonly OutlineEntry[];
  /** By source index, so with the deleted ones. */
  readonly sourceEntries: OutlineEntry[];
  private readonly sourceRanking: SourceRanking;
  private readonly addedEntries: OutlineEntry[] = [];

  constructor(
    private readonly source: readonly OutlineItem[],
    items: readonly OutlineEntryItem[],
    private readonly pages: readonly Pick<Page, 'id'>[],
  ) {
    this.sourceRanking = rankSourceEntries(source);
    this.sourceEntries = source.map((entry, sourceIndex) => ({
      ...entry,
      key: String(sourceIndex),
      sourceIndex,
      item: null,
    }));
    const pageIndexes = new Map(pages.map(({ id }, pageIndex) => [id, pageIndex]));
    for (const item of [...items].sort(compareItems)) {
      const pageIndex = pageIndexes.get(item.pageId);
      if (pageIndex !== undefined) this.applyItem(item, pageIndex);
    }
    const entries = mergeInPageOrder(this.sourceEntries, this.addedEntries);
    this.entries = limitDepths(applyPlacements(entries.filter(({ item }) => !item?.isDeleted)));
  }

  /** Returns an entry for `buildChange` to add. */
  createEntry(title: string, { pageIndex, point }: Destination): OutlineEntry {
    return createAddedEntry({ ...createItem(this.pages[pageIndex].id), title, point }, pageIndex);
  }

  /** Returns the item changes after which `entries` has the order, titles and depths of `newEntries`. */
  buildChange(newEntries: readonly OutlineEntry[]): ChangeSet {
    const keptKeys = new Set(newEntries.map(({ key }) => key));
    const deletedEntries = this.sourceEntries.filter(({ key }) => !keptKeys.has(key));
    const newItemsByKey = this.buildItems(newEntries);
    for (const entry of deletedEntries) {
      const fields = { title: null, depth: null, placement: null, isDeleted: true };
      newItemsByKey.set(entry.key, { ...this.getOrCreateItem(entry), ...fields });
    }
    const removed: OutlineEntryItem[] = [];
    for (const { key, item } of [...this.sourceEntries, ...this.addedEntries]) {
      const newItem = newItemsByKey.get(key);
      if (item && newItem && serialiseEdit(item) === serialiseEdit(newItem))
        newItemsByKey.delete(key);
      else if (item) removed.push(item);
    }
    return { removed, added: [...newItemsByKey.values()] };
  }

  /** An edit whose entry is no longer in the PDF remains as an added entry if it has a title. */
  private applyItem(item: OutlineEntryItem, pageIndex: number): void {
    const pageEntries = this.sourceRanking.listPageEntries(pageIndex);
    const sourceIndex = listEditedEntries(this.source, pageEntries, item).find(
      (index) => this.sourceEntries[index].item === null,
    );
    if (sourceIndex !== undefined) {
      const entry = this.sourceEntries[sourceIndex];
      const [title, depth] = [item.title ?? entry.title, item.depth ?? entry.depth];
      this.sourceEntries[sourceIndex] = { ...entry, title, depth, item };
    } else if (item.title !== null) this.addedEntries.push(createAddedEntry(item, pageIndex));
  }

  private getOrCreateItem({ item, sourceIndex }: OutlineEntry): OutlineEntryItem {
    if (item) return item;
    if (sourceIndex === null) throw new TypeError('entry has neither item nor sourceIndex');
    const pageIndex = this.sourceRanking.pageIndexes[sourceIndex];
    return {
      ...createItem(this.pages[pageIndex].id),
      sourceRank: this.sourceRanking.listPageEntries(pageIndex).indexOf(sourceIndex),
      quotedText: this.source[sourceIndex].title,
    };
  }

  /**
   * Returns, for each of `entries`, the index of the neighbour that its placement must name. That is
   * null within the longest subsequence that is in page order.
   */
  private listNeighbourIndexes(entries: readonly OutlineEntry[]): (number | null)[] {
    const addedEntries = entries
      .flatMap(({ item, ...entry }) =>
        item && entry.sourceIndex === null ? { ...entry, item } : [],
      )
      .sort((first, second) => compareItems(first.item, second.item));
    const orderedEntries = mergeInPageOrder<OutlineEntry>(this.sourceEntries, addedEntries);
    const ranksByKey = new Map(orderedEntries.map(({ key }, rank) => [key, rank]));
    const ranks = entries.map(({ key }) => ranksByKey.get(key) ?? -1);
    const unmovedRanks = findLongestAscendingSubsequence(ranks);
    const firstUnmovedIndex = ranks.findIndex((rank) => unmovedRanks.has(rank));
    return ranks.map((rank, index) =>
      unmovedRanks.has(rank) ? null : index + (index < firstUnmovedIndex ? 1 : -1),
    );
  }

  /** Omits each entry of the PDF that has no edit and is no other entry's neighbour. */
  private buildItems(entries: readonly OutlineEntry[]): Map<string, OutlineEntryItem> {
    const neighbourIndexes = this.listNeighbourIndexes(entries);
    const referencedIndexes = new Set(neighbourIndexes);
    const usedIds = new Set<string>();
    const items = entries.map((entry, index): OutlineEntryItem | null => {
      const original = entry.sourceIndex === null ? null : this.source[entry.sourceIndex];
      const title = entry.title === original?.title ? null : entry.title;
      const depth = entry.depth === original?.depth ? null : entry.depth;
      const isLinked = neighbourIndexes[index] !== null || referencedIndexes.has(index);
      if (title === null && depth === null && !isLinked) return null;
      const item = this.getOrCreateItem(entry);
      // A copy of a page keeps its items' IDs, but a placement needs a unique one.
      const id = usedIds.has(item.id) ? createId() : item.id;
      usedIds.add(id);
      return { ...item, id, title, depth, isDeleted: false };
    });
    const itemsByKey = new Map<string, OutlineEntryItem>();
    items.forEach((item, index) => {
      const neighbourIndex = neighbourIndexes[index] ?? -1;
      const entryId = items[neighbourIndex]?.id;
      const side = neighbourIndex > index ? 'before' : 'after';
      if (item)
        itemsByKey.set(entries[index].key, {
          ...item,
          placement: entryId ? { side, entryId } : null,
        });
    });
    return itemsByKey;
  }
}
