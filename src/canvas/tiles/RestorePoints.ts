import { LRUCache } from 'lru-cache';
import type { InkEdit, InkUpdate } from '../../documents/PageContent';

/** 16 MB of tiles, which cover a phone's screen. */
const MAX_TILE_COUNT = 16;

/** Keeps the state of each tile before the latest drag, so that undoing the drag draws no stroke. */
export class RestorePoints<State> {
  private readonly points = new LRUCache<string, { edit: InkEdit; state: State }>({
    max: MAX_TILE_COUNT,
  });

  /**
   * Call it with every batch of a tile's `updates`. Returns the saved state if they lead back to it.
   * `current` is the tile before them, if it has an image.
   */
  trackUpdates(
    tileKey: string,
    updates: readonly InkUpdate[],
    current: { readonly inkRevision: number; saveState(): State } | null,
  ): State | null {
    const { edit, isReversal } = updates.at(-1) ?? {};
    const isOneEdit = edit && updates.every((update) => update.edit === edit);
    const point = this.points.get(tileKey);
    if (isOneEdit && point?.edit === edit) return isReversal ? point.state : null;
    if (isOneEdit && !isReversal && current && current.inkRevision <= edit.baseRevision)
      this.points.set(tileKey, { edit, state: current.saveState() });
    else this.points.delete(tileKey);
    return null;
  }
}
