import { action, makeObservable, observableRef } from 'mobx';
import type { PageContent } from '../../../documents/PageContent';
import type { InkPath, InkPoint } from '../../../domain/ink/inkPath';
import { decodePoints, encodePoints } from '../../../domain/ink/pointCodec';
import type { Stroke } from '../../../domain/items/pageItems';
import { countStarted, type ClipTimeline } from './ClipTimeline';

/**
 * Shows one page as it was at a time. An update costs a binary search, plus the strokes between the
 * previous time and the new one.
 */
export class PageReplay {
  /** The stroke that began last. */
  latestStroke: Stroke | null = null;
  /** The written part of `latestStroke`, while that is incomplete and so still faint. */
  partialPath: InkPath | null = null;
  private readonly entries: readonly { stroke: Stroke; startMs: number }[];
  private completeCount: number;
  private latestPoints: readonly InkPoint[] = [];
  private writtenPointCount = 0;

  constructor(
    readonly content: PageContent,
    timeline: ClipTimeline,
  ) {
    this.entries = content.strokeIndex
      .listStrokes()
      .flatMap((stroke) => {
        const position = timeline.getStrokePosition(stroke);
        return position ? { stroke, startMs: timeline.getTimeMs(position) } : [];
      })
      .sort((first, second) => first.startMs - second.startMs);
    this.completeCount = this.entries.length;
    makeObservable(this, {
      latestStroke: observableRef,
      partialPath: observableRef,
      setTime: action,
    });
  }

  /** Returns the strokes that this call completed. */
  setTime(timeMs: number): Stroke[] {
    const startedCount = countStarted(this.entries, timeMs);
    const latest = startedCount > 0 ? this.entries[startedCount - 1] : null;
    this.updateLatestStroke(latest?.stroke ?? null, timeMs - (latest?.startMs ?? 0));
    const previousCount = this.completeCount;
    this.completeCount = this.partialPath ? startedCount - 1 : startedCount;
    const completedStrokes = this.sliceStrokes(previousCount, this.completeCount);
    this.content.setStrokesFaint(completedStrokes, false);
    this.content.setStrokesFaint(this.sliceStrokes(this.completeCount, previousCount), true);
    return completedStrokes;
  }

  dispose(): void {
    this.setTime(Infinity);
  }

  private sliceStrokes(startIndex: number, endIndex: number): Stroke[] {
    return this.entries.slice(startIndex, endIndex).map(({ stroke }) => stroke);
  }

  private updateLatestStroke(stroke: Stroke | null, elapsedMs: number): void {
    const isSameStroke = stroke === this.latestStroke;
    if (!isSameStroke) this.latestPoints = stroke ? decodePoints(stroke.encodedPoints) : [];
    const points = this.latestPoints.filter(({ timeMs }) => timeMs <= elapsedMs);
    if (isSameStroke && points.length === this.writtenPointCount) return;
    this.latestStroke = stroke;
    this.writtenPointCount = points.length;
    const isPartial = stroke !== null && points.length < this.latestPoints.length;
    this.partialPath = isPartial ? { ...stroke, encodedPoints: encodePoints(points) } : null;
  }
}
