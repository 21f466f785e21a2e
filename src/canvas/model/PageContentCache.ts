import { observable, runInAction } from 'mobx';
import type { ChangeSet } from '../../domain/changeSet';
import type { Unsubscribe } from '../../domain/task';
import { visitInTimeSlices } from '../../domain/timeSlices';
import type { ItemRepository } from '../../storage/api/items';
import { PageContent } from './PageContent';
import type { SaveQueue } from './SaveQueue';

interface CacheEntry {
  readonly loading: Promise<PageContent>;
  /** Changes that the query may have missed, replayed when the items are indexed. */
  readonly concurrentChanges: ChangeSet[];
}

const MAX_UNRETAINED_PAGE_COUNT = 4;
const INDEX_BATCH_SIZE = 400;

/** Keeps the pages that a view retains, and the few that were used last. */
export class PageContentCache {
  private readonly contents = observable.map<string, PageContent>([], { deep: false });
  /** In order of use, the latest last. */
  private readonly entries = new Map<string, CacheEntry>();
  private readonly retainCounts = new Map<string, number>();

  constructor(
    private readonly items: Pick<ItemRepository, 'listPageItems'>,
    private readonly saveQueue: SaveQueue,
  ) {}

  /** Observable. Undefined until the page is loaded. */
  getContent(pageId: string): PageContent | undefined {
    return this.contents.get(pageId);
  }

  loadContent(pageId: string): Promise<PageContent> {
    const entry = this.entries.get(pageId) ?? this.createEntry(pageId);
    this.entries.delete(pageId);
    this.evictPages(MAX_UNRETAINED_PAGE_COUNT);
    this.entries.set(pageId, entry);
    return entry.loading;
  }

  retainPage(pageId: string): Unsubscribe {
    const addToCount = (delta: number): void => {
      this.retainCounts.set(pageId, (this.retainCounts.get(pageId) ?? 0) + delta);
    };
    addToCount(1);
    return () => addToCount(-1);
  }

  applyChange(change: ChangeSet): void {
    for (const [pageId, entry] of this.entries) {
      const content = this.contents.get(pageId);
      if (content) content.applyChange(change);
      else entry.concurrentChanges.push(change);
    }
  }

  /** Drops all but the latest `keptCount` of the loaded pages that no view retains. */
  evictPages(keptCount: number): void {
    runInAction(() => {
      const evictableIds = [...this.entries.keys()].filter(
        (pageId) => !this.retainCounts.get(pageId) && this.contents.has(pageId),
      );
      for (const pageId of evictableIds.reverse().slice(keptCount)) {
        this.entries.delete(pageId);
        this.contents.delete(pageId);
      }
    });
  }

  private createEntry(pageId: string): CacheEntry {
    const concurrentChanges = [...this.saveQueue.unsavedChanges];
    const loading = this.readContent(pageId, concurrentChanges);
    // Callers receive the rejection; removing the entry lets the next call retry.
    loading.catch(() => this.entries.delete(pageId));
    return { loading, concurrentChanges };
  }

  private async readContent(pageId: string, concurrentChanges: ChangeSet[]): Promise<PageContent> {
    const items = await this.items.listPageItems(pageId);
    const content = new PageContent(pageId);
    const batches = Array.from({ length: Math.ceil(items.length / INDEX_BATCH_SIZE) }, (_, index) =>
      items.slice(index * INDEX_BATCH_SIZE, (index + 1) * INDEX_BATCH_SIZE),
    );
    await visitInTimeSlices(batches, (added) => content.applyChange({ added, removed: [] }));
    for (const change of concurrentChanges.splice(0)) content.applyChange(change);
    runInAction(() => this.contents.set(pageId, content));
    return content;
  }
}
