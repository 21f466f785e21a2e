import { LRUCache } from 'lru-cache';

interface CacheEntry<Value> {
  readonly promise: Promise<Value>;
  value?: Value;
}

/** Keeps the values of the most recently used pages. A failed load is retried by the next call. */
export class PageCache<Value> {
  private readonly entries: LRUCache<number, CacheEntry<Value>>;

  constructor(
    maxPageCount: number,
    private readonly readValue: (pageIndex: number) => Promise<Value>,
  ) {
    this.entries = new LRUCache({ max: maxPageCount });
  }

  getLoadedValue(pageIndex: number): Value | undefined {
    return this.entries.get(pageIndex)?.value;
  }

  /** Returns false if the page's value was neither loaded nor loading. */
  deleteValue(pageIndex: number): boolean {
    return this.entries.delete(pageIndex);
  }

  /** A caller that only prefetches may ignore the promise: its rejection is handled here. */
  loadValue(pageIndex: number): Promise<Value> {
    const cachedEntry = this.entries.get(pageIndex);
    if (cachedEntry) return cachedEntry.promise;
    const entry: CacheEntry<Value> = { promise: this.readValue(pageIndex) };
    this.entries.set(pageIndex, entry);
    entry.promise.then(
      (value) => (entry.value = value),
      () => this.entries.delete(pageIndex),
    );
    return entry.promise;
  }
}
