import type { AudioClip } from '../../domain/entities';
import { countStartedEntries } from '../../domain/rendering/StrokeTimeline';
import type { PageTransition } from '../../storage/api/clips';
import type { Storage } from '../../storage/api/Storage';
import type { ClipTimeline } from './ClipTimeline';

/** From `startMs` until the next span, the lecture is on each of `ids`, which are copies. */
interface Span {
  readonly startMs: number;
  readonly ids: readonly string[];
}

function findSpan(spans: readonly Span[], timeMs: number): Span | undefined {
  const spanCount = countStartedEntries(spans, timeMs);
  return spanCount === 0 ? undefined : spans[spanCount - 1];
}

/** Joins the spans that have the same `startMs`, and sorts by it. */
function mergeSpans(spans: readonly Span[]): Span[] {
  const idsByStartMs = new Map<number, string[]>();
  for (const { startMs, ids } of spans)
    idsByStartMs.set(startMs, [...(idsByStartMs.get(startMs) ?? []), ...ids]);
  return Array.from(idsByStartMs, ([startMs, ids]) => ({ startMs, ids })).sort(
    (first, second) => first.startMs - second.startMs,
  );
}

/** Returns the first of `preferredIds` that `span` has, or else its first ID. */
export function selectSpanId(span: Span, preferredIds: readonly (string | undefined)[]): string {
  return preferredIds.find((id) => id !== undefined && span.ids.includes(id)) ?? span.ids[0];
}

/** The document and the page that were in view at each time of a `ClipTimeline`. */
export class LectureTimeline {
  private readonly documentSpans: readonly Span[];
  private readonly pageSpansByDocumentId = new Map<string, Span[]>();

  /** A clip without page visits, as in formats 1 to 3, follows its `transitionsByDocumentId`. */
  constructor(
    timeline: ClipTimeline,
    sharedClips: readonly AudioClip[],
    transitionsByDocumentId: ReadonlyMap<string, readonly PageTransition[]>,
  ) {
    const documentSpans: Span[] = [];
    const visitedClipIds = new Set(
      sharedClips.filter(({ pageVisits }) => pageVisits.length > 0).map(({ id }) => id),
    );
    for (const { id: clipId, documentId, pageVisits } of sharedClips) {
      const getTimeMs = (offsetMs: number): number =>
        timeline.getTimeMs(timeline.findPosition({ clipId, offsetMs })!);
      const spans =
        pageVisits.length > 0
          ? pageVisits.map(({ pageId, offsetMs }) => ({
              startMs: getTimeMs(offsetMs),
              ids: [pageId],
            }))
          : (transitionsByDocumentId.get(documentId) ?? [])
              .filter((transition) => transition.clipId === clipId)
              .map(({ offsetMs, pageIds }, index) => ({
                startMs: getTimeMs(index === 0 ? 0 : offsetMs),
                ids: pageIds,
              }));
      const pageSpans = this.pageSpansByDocumentId.get(documentId) ?? [];
      this.pageSpansByDocumentId.set(documentId, pageSpans.concat(spans));
      const offsetsMs = visitedClipIds.has(clipId)
        ? pageVisits.map((visit) => visit.offsetMs)
        : [0];
      for (const offsetMs of offsetsMs)
        documentSpans.push({ startMs: getTimeMs(offsetMs), ids: [documentId] });
    }
    this.documentSpans = mergeSpans(documentSpans);
    for (const [documentId, spans] of this.pageSpansByDocumentId)
      this.pageSpansByDocumentId.set(documentId, mergeSpans(spans));
  }

  findDocumentSpan(timeMs: number): Span | undefined {
    return findSpan(this.documentSpans, timeMs);
  }

  /** While the lecture is in another document, this is the page at which it left `documentId`. */
  findPageSpan(documentId: string, timeMs: number): Span | undefined {
    return findSpan(this.listPageSpans(documentId), timeMs);
  }

  listPageSpans(documentId: string): readonly Span[] {
    return this.pageSpansByDocumentId.get(documentId) ?? [];
  }
}

/** `sharedClips` are those of `timeline`, in each document that is to be followed. */
export async function loadLectureTimeline(
  { clips }: Pick<Storage, 'clips'>,
  timeline: ClipTimeline,
  sharedClips: readonly AudioClip[],
): Promise<LectureTimeline> {
  const transitionsByDocumentId = new Map<string, PageTransition[]>();
  for (const { documentId, pageVisits } of sharedClips) {
    if (pageVisits.length === 0 && !transitionsByDocumentId.has(documentId))
      transitionsByDocumentId.set(documentId, await clips.listPageTransitions(documentId));
  }
  return new LectureTimeline(timeline, sharedClips, transitionsByDocumentId);
}
