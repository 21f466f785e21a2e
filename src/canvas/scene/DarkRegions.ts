import { action, observable } from 'mobx';
import type { Rect } from '../../domain/geometry/geometry';

const NO_RECTS: readonly Rect[] = [];

/** A page's dark backgrounds. The first read requests them, so a page without a marker makes no request. */
export class DarkRegions {
  private readonly rects = observable.box(NO_RECTS, { deep: false });
  private isRequested = false;

  /** `loadRects` is null for paper. */
  constructor(private readonly loadRects: (() => Promise<Rect[]>) | null) {}

  readonly getRects = (): readonly Rect[] => {
    if (!this.isRequested) {
      this.isRequested = true;
      this.loadRects?.().then(
        action((rects: Rect[]) => rects.length > 0 && this.rects.set(rects)),
        // The page's tiles report the same failure. The next read retries.
        () => (this.isRequested = false),
      );
    }
    return this.rects.get();
  };
}
