import { getItemKey, type ChangeSet } from '../domain/changes/changeSet';
import type { PageItem } from '../domain/items/pageItems';
import { visitInTimeSlices } from '../domain/timeSlices';

const BATCH_ITEM_COUNT = 400;

interface ItemRead {
  queryStoredItems(): Promise<PageItem[]>;
  /** Must ignore items outside the query, and removals of items that it never received. */
  applyChange(change: ChangeSet): void;
  /** Runs synchronously after the last `applyChange`, so that no edit falls between the two. */
  handleComplete(): void;
}

/** The latest version of each item that the database may lack, which overrides it in every read. */
export class UnsavedItems {
  private readonly versionsByKey = new Map<string, { item: PageItem; isRemoved: boolean }>();
  private activeReadCount = 0;

  /** `isSaved` returns whether the database holds every change tracked so far. */
  constructor(private readonly isSaved: () => boolean) {}

  trackChange({ added, removed }: ChangeSet): void {
    for (const item of removed) this.versionsByKey.set(getItemKey(item), { item, isRemoved: true });
    for (const item of added) this.versionsByKey.set(getItemKey(item), { item, isRemoved: false });
  }

  async readItems({ queryStoredItems, applyChange, handleComplete }: ItemRead): Promise<void> {
    this.dropSavedVersions();
    this.activeReadCount++;
    try {
      const items = await queryStoredItems();
      const batches = Array.from(
        { length: Math.ceil(items.length / BATCH_ITEM_COUNT) },
        (_, index) => items.slice(index * BATCH_ITEM_COUNT, (index + 1) * BATCH_ITEM_COUNT),
      );
      await visitInTimeSlices(batches, (batch) =>
        applyChange({ added: this.omitOverriddenItems(batch), removed: [] }),
      );
      const versions = [...this.versionsByKey.values()];
      applyChange({
        added: versions.flatMap(({ item, isRemoved }) => (isRemoved ? [] : item)),
        removed: versions.map(({ item }) => item),
      });
      handleComplete();
    } finally {
      this.activeReadCount--;
    }
  }

  dropSavedVersions(): void {
    // The query of an active read may have run before the save.
    if (this.activeReadCount === 0 && this.isSaved()) this.versionsByKey.clear();
  }

  private omitOverriddenItems(items: PageItem[]): PageItem[] {
    if (this.versionsByKey.size === 0) return items;
    return items.filter((item) => !this.versionsByKey.has(getItemKey(item)));
  }
}
