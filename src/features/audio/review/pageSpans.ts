import { countStartedEntries } from '../../../domain/rendering/StrokeTimeline';

/** From `startMs` on the timeline until the next span, the writing is on each of these pages. */
export interface PageSpan {
  readonly startMs: number;
  readonly pageIds: readonly string[];
}

/** Returns the page being written at `timeMs`. Among copies, `preferredPageIds` gives the precedence. */
export function findPageIdAt(
  spans: readonly PageSpan[],
  timeMs: number,
  preferredPageIds: readonly (string | undefined)[],
): string | undefined {
  const spanCount = countStartedEntries(spans, timeMs);
  if (spanCount === 0) return undefined;
  const { pageIds } = spans[spanCount - 1];
  return preferredPageIds.find((pageId) => pageId && pageIds.includes(pageId)) ?? pageIds[0];
}
