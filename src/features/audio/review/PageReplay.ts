import { action, makeObservable, observable, observableRef } from 'mobx';
import type { PageContent } from '../../../documents/PageContent';
import type { InkPoint } from '../../../domain/ink/inkPath';
import { decodePoints, encodePoints } from '../../../domain/ink/pointCodec';
import type { PageItem, Stroke } from '../../../domain/items/pageItems';
import {
  countStartedEntries,
  StrokeTimeline,
  type ReplayTime,
} from '../../../domain/rendering/StrokeTimeline';

/** Less than the difference between any two distinct start times. */
const EPSILON_MS = 1e-3;

/**
 * Divides one page's ink at a time between the tiles and the overlay. An update costs a binary
 * search, plus the strokes between the previous time and the new one.
 */
export class PageReplay {
  /** The stroke that began last. */
  latestStroke: Stroke | null = null;
  /** How many of `objectEntries` have been added. */
  private addedObjectCount = 0;
  /** The other items that have a time, ascending by it. */
  private readonly objectEntries: readonly { item: PageItem; startMs: number }[];
  /** Precedes the start of `latestStroke` until that is complete. */
  tileTime: ReplayTime;
  /** The written part of an incomplete `latestStroke`, and the strokes with the same start. */
  overlayStrokes: readonly Stroke[] = [];
  private latestPoints: readonly InkPoint[] = [];
  private writtenPointCount = 0;

  /** `getStartMs` returns null for an item that is shown at every time. */
  constructor(
    readonly content: PageContent,
    private readonly getStartMs: (item: PageItem) => number | null,
  ) {
    const timeline = new StrokeTimeline(content.strokeIndex.listStrokes(), getStartMs);
    this.objectEntries = content.objects
      .flatMap((item) => {
        const startMs = getStartMs(item);
        return startMs === null ? [] : { item, startMs };
      })
      .sort((first, second) => first.startMs - second.startMs);
    this.tileTime = { timeline, timeMs: -Infinity };
    makeObservable<this, 'addedObjectCount'>(this, {
      addedObjectCount: observable,
      latestStroke: observableRef,
      tileTime: observableRef,
      overlayStrokes: observableRef,
      setTime: action,
    });
  }

  listFutureObjects(): PageItem[] {
    return this.objectEntries.slice(this.addedObjectCount).map(({ item }) => item);
  }

  /** Returns the item that began last, unless that was before `sinceMs`. */
  getLatestItem(sinceMs: number): PageItem | null {
    const { latestStroke, addedObjectCount } = this;
    const strokeStartMs = (latestStroke && this.getStartMs(latestStroke)) ?? -Infinity;
    const entry = addedObjectCount > 0 ? this.objectEntries[addedObjectCount - 1] : null;
    if (entry && entry.startMs > strokeStartMs) return entry.startMs >= sinceMs ? entry.item : null;
    return strokeStartMs >= sinceMs ? latestStroke : null;
  }

  /** Returns the strokes that this call completed. */
  setTime(timeMs: number): Stroke[] {
    this.addedObjectCount = countStartedEntries(this.objectEntries, timeMs);
    const { timeline, timeMs: previousTileTimeMs } = this.tileTime;
    const latestIndex = countStartedEntries(timeline.entries, timeMs) - 1;
    const { stroke, startMs } =
      latestIndex < 0 ? { stroke: null, startMs: -Infinity } : timeline.entries[latestIndex];
    const isSameStroke = stroke === this.latestStroke;
    if (!isSameStroke) this.latestPoints = stroke ? decodePoints(stroke.encodedPoints) : [];
    const points = this.latestPoints.filter((point) => point.timeMs <= timeMs - startMs);
    if (isSameStroke && points.length === this.writtenPointCount) return [];
    this.latestStroke = stroke;
    this.writtenPointCount = points.length;
    const tileTimeMs = points.length < this.latestPoints.length ? startMs - EPSILON_MS : startMs;
    this.overlayStrokes = timeline
      .listStrokes(tileTimeMs, startMs)
      .map((other) =>
        other === stroke ? { ...other, encodedPoints: encodePoints(points) } : other,
      );
    const completedStrokes = timeline.listStrokes(previousTileTimeMs, tileTimeMs);
    if (completedStrokes.length > 0 || tileTimeMs < previousTileTimeMs)
      this.tileTime = { timeline, timeMs: tileTimeMs };
    return completedStrokes;
  }
}
