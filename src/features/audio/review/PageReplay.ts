import { action, makeObservable, observableRef } from 'mobx';
import type { PageContent } from '../../../documents/PageContent';
import type { InkPoint } from '../../../domain/ink/inkPath';
import { decodePoints, encodePoints } from '../../../domain/ink/pointCodec';
import type { Stroke } from '../../../domain/items/pageItems';
import {
  countStartedEntries,
  StrokeTimeline,
  type ReplayTime,
} from '../../../domain/rendering/StrokeTimeline';
import type { ClipTimeline } from './ClipTimeline';

/** Less than the difference between any two distinct start times. */
const EPSILON_MS = 1e-3;

/**
 * Divides one page's ink at a time between the tiles and the overlay. An update costs a binary
 * search, plus the strokes between the previous time and the new one.
 */
export class PageReplay {
  /** The stroke that began last. */
  latestStroke: Stroke | null = null;
  /** Precedes the start of `latestStroke` until that is complete. */
  tileTime: ReplayTime;
  /** The written part of an incomplete `latestStroke`, and the strokes with the same start. */
  overlayStrokes: readonly Stroke[] = [];
  private latestPoints: readonly InkPoint[] = [];
  private writtenPointCount = 0;

  constructor(
    readonly content: PageContent,
    clipTimeline: ClipTimeline,
  ) {
    const timeline = new StrokeTimeline(content.strokeIndex.listStrokes(), (stroke) => {
      const position = clipTimeline.getStrokePosition(stroke);
      return position && clipTimeline.getTimeMs(position);
    });
    this.tileTime = { timeline, timeMs: -Infinity };
    makeObservable(this, {
      latestStroke: observableRef,
      tileTime: observableRef,
      overlayStrokes: observableRef,
      setTime: action,
    });
  }

  /** Returns the strokes that this call completed. */
  setTime(timeMs: number): Stroke[] {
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
