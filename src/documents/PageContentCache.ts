import { observable, runInAction, untracked } from 'mobx';
import type { ChangeSet } from '../domain/changes/changeSet';
import type { Unsubscribe } from '../domain/task';
import type { ItemRepository } from '../storage/api/items';
import { PageContent } from './PageContent';
import type { UnsavedItems } from './UnsavedItems';

const MAX_UNRETAINED_PAGE_COUNT = 4;

/** Keeps the pages that a view retains, and the few that were used last. */
export class PageContentCache {
  private readonly contents = observable.map<string, PageContent>([], { deep: false });
  /** In order of use, the latest last. */
  private readonly entries = new Map<string, Promise<PageContent>>();
  private readonly retainCounts = new Map<string, number>();

  constructor(
    private readonly items: Pick<ItemRepository, 'listPageItems'>,
    private readonly unsavedItems: UnsavedItems,
  ) {}

  /** Observable. Undefined until the page is loaded. */
  getContent(pageId: string): PageContent | undefined {
    return this.contents.get(pageId);
  }

  loadContent(pageId: string): Promise<PageContent> {
    const entry = this.entries.get(pageId) ?? this.readContent(pageId);
    this.entries.delete(pageId);
    this.evictPages(MAX_UNRETAINED_PAGE_COUNT);
    this.entries.set(pageId, entry);
    return entry;
  }

  retainPage(pageId: string): Unsubscribe {
    const addToCount = (delta: number): void => {
      this.retainCounts.set(pageId, (this.retainCounts.get(pageId) ?? 0) + delta);
    };
    addToCount(1);
    return () => addToCount(-1);
  }

  applyChange(change: ChangeSet, dragKey?: object): void {
    for (const content of this.contents.values()) content.applyChange(change, dragKey);
  }

  /** Drops all but the latest `keptCount` of the loaded pages that no view retains. */
  evictPages(keptCount: number): void {
    const evictedIds = [...this.entries.keys()]
      .filter(
        (pageId) => !this.retainCounts.get(pageId) && untracked(() => this.contents.has(pageId)),
      )
      .reverse()
      .slice(keptCount);
    this.discardPages((pageId) => evictedIds.includes(pageId));
  }

  /** The next `loadContent` of a matching page reads it from the database. */
  discardPages(shouldDiscard: (pageId: string) => boolean): void {
    runInAction(() => {
      for (const pageId of [...this.entries.keys()].filter(shouldDiscard)) {
        this.entries.delete(pageId);
        this.contents.delete(pageId);
      }
    });
  }

  private async readContent(pageId: string): Promise<PageContent> {
    const content = new PageContent(pageId);
    try {
      await this.unsavedItems.readItems({
        queryStoredItems: () => this.items.listPageItems(pageId),
        applyChange: (change) => content.applyChange(change),
        handleComplete: () => runInAction(() => this.contents.set(pageId, content)),
      });
    } catch (error) {
      // Lets the next call retry.
      this.entries.delete(pageId);
      throw error;
    }
    return content;
  }
}
