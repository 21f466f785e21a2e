import type { Stroke } from '../items/pageItems';

interface TimedStroke {
  readonly stroke: Stroke;
  readonly startMs: number;
}

/** Returns how many of `entries`, which ascend by `startMs`, start at or before `timeMs`. */
export function countStartedEntries(
  entries: readonly { startMs: number }[],
  timeMs: number,
): number {
  let [low, high] = [0, entries.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (entries[middle].startMs <= timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The strokes of a page that were written during a recording. */
export class StrokeTimeline {
  /** Ascending by `startMs`. */
  readonly entries: readonly TimedStroke[];

  /** `getStartMs` returns null for a stroke without audio. */
  constructor(
    strokes: readonly Stroke[],
    readonly getStartMs: (stroke: Stroke) => number | null,
  ) {
    this.entries = strokes
      .flatMap((stroke) => {
        const startMs = getStartMs(stroke);
        return startMs === null ? [] : { stroke, startMs };
      })
      .sort((first, second) => first.startMs - second.startMs);
  }

  /** Returns the strokes that start in the interval (`afterMs`, `untilMs`]. */
  listStrokes(afterMs: number, untilMs: number): Stroke[] {
    return this.entries
      .slice(countStartedEntries(this.entries, afterMs), countStartedEntries(this.entries, untilMs))
      .map(({ stroke }) => stroke);
  }
}

export interface ReplayTime {
  readonly timeline: StrokeTimeline;
  readonly timeMs: number;
}

export function isFutureStroke(stroke: Stroke, time: ReplayTime | null): boolean {
  return time !== null && (time.timeline.getStartMs(stroke) ?? -Infinity) > time.timeMs;
}

/** Returns the strokes whose commands differ between two times. Null is the time outside a replay. */
export function listChangedStrokes(first: ReplayTime | null, second: ReplayTime | null): Stroke[] {
  if (first && first.timeline === second?.timeline) {
    const timesMs = [first.timeMs, second.timeMs];
    return first.timeline.listStrokes(Math.min(...timesMs), Math.max(...timesMs));
  }
  return [first, second]
    .flatMap((time) => time?.timeline.listStrokes(time.timeMs, Infinity) ?? [])
    .filter((stroke) => isFutureStroke(stroke, first) !== isFutureStroke(stroke, second));
}
