const PAGE_LENGTH = 500;

interface Change<Item> {
  readonly item: Item;
  readonly type: 'add' | 'rename' | 'trash' | 'erase';
}

interface LoggedChange<Item> extends Change<Item> {
  readonly isRemoval: boolean;
  readonly visibleTimeMs: number;
}

interface ChangePage<Item> {
  readonly changes: LoggedChange<Item>[];
  readonly position: number;
  readonly hasMore: boolean;
}

/** The history behind a drive's feeds and listings, which show a change only after `lagMs`. */
export class ChangeLog<Item extends { readonly id: string }> {
  lagMs = 0;
  private readonly changes: LoggedChange<Item>[] = [];
  private oldestValidPosition = 0;

  constructor(private readonly getTimeMs: () => number) {}

  get latestPosition(): number {
    const timeMs = this.getTimeMs();
    return this.changes.findLastIndex(({ visibleTimeMs }) => visibleTimeMs <= timeMs) + 1;
  }

  recordChange(change: Change<Item>): void {
    const isRemoval = change.type === 'trash' || change.type === 'erase';
    this.changes.push({ ...change, isRemoval, visibleTimeMs: this.getTimeMs() + this.lagMs });
  }

  /** Invalidates every position before the latest change. */
  expireCursors(): void {
    this.oldestValidPosition = this.latestPosition;
  }

  /** Null for an invalid `position`. With lag, a page also repeats the change before it. */
  readPage(position: number): ChangePage<Item> | null {
    const { latestPosition } = this;
    if (!(position >= this.oldestValidPosition && position <= latestPosition)) return null;
    const endPosition = Math.min(position + PAGE_LENGTH, latestPosition);
    const repeatCount = this.lagMs > 0 && position > 0 && position < endPosition ? 1 : 0;
    return {
      changes: this.changes.slice(position - repeatCount, endPosition),
      position: endPosition,
      hasMore: endPosition < latestPosition,
    };
  }

  /** Hides the additions that are not yet visible, and restores the items of such removals. */
  revertPendingChanges(items: readonly Item[]): Item[] {
    const pendingChanges = this.changes.slice(this.latestPosition);
    const hiddenIds = new Set(
      pendingChanges.filter(({ type }) => type === 'add').map(({ item }) => item.id),
    );
    const removedItems = pendingChanges
      .filter(({ isRemoval }) => isRemoval)
      .map(({ item }) => item);
    return [...items, ...removedItems].filter(({ id }) => !hiddenIds.has(id));
  }
}
