import { action, observable, type IObservableValue } from 'mobx';
import type { Rect } from '../../domain/geometry/geometry';

const NO_RECTS: readonly Rect[] = [];

/** A page's dark backgrounds. The first read requests them, so a page without a marker makes no request. */
export class DarkRegions {
  private readonly rects: IObservableValue<readonly Rect[]>;
  private isRequested = false;

  /** `loadRects` is null for paper, whose regions are `initialRects`. */
  constructor(
    private readonly loadRects: (() => Promise<Rect[]>) | null,
    initialRects = NO_RECTS,
  ) {
    this.rects = observable.box(initialRects, { deep: false });
  }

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
