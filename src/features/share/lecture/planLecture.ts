/** Decides what a shared lecture contains. */
import { ClipTimeline, type FinishedClip } from '../../../documents/recording/ClipTimeline';
import { loadLectureTimeline } from '../../../documents/recording/LectureTimeline';
import type { Document } from '../../../domain/entities';
import type { PdfDocument } from '../../../engine/PdfDocument';
import type { Storage } from '../../../storage/api/Storage';
import type { LecturePage } from './buildPageMarkup';
import type { PlayerTimeline } from './lecturePlayer';

/** A longer document contributes only the pages that the lecture used. */
export const MAX_COMPLETE_PAGE_COUNT = 100;

export interface LectureSource {
  readonly document: Document;
  /** Null for a notebook. */
  readonly pdf: PdfDocument | null;
  /** The pages that the user chose, if any. */
  readonly pageIndexes?: readonly number[];
}

export interface LecturePlan {
  readonly timeline: ClipTimeline;
  readonly playerTimeline: PlayerTimeline;
  /** By document, in the order of the sources. */
  readonly pages: readonly LecturePage[];
}

/** Returns the pages that have an item of `timeline`. Strokes are found through their transitions. */
async function listLinkedPageIds(
  storage: Pick<Storage, 'clips' | 'items'>,
  documentId: string,
  timeline: ClipTimeline,
): Promise<string[]> {
  const transitions = await storage.clips.listPageTransitions(documentId);
  const items = await storage.items.listDocumentItems(documentId, [
    'annotation',
    'textBox',
    'image',
  ]);
  return [
    ...transitions
      .filter((transition) => timeline.findPosition(transition))
      .flatMap(({ pageIds }) => pageIds),
    ...items.filter((item) => timeline.findItemTimeMs(item) !== null).map(({ pageId }) => pageId),
  ];
}

/** The plan has nothing of a document that is not among `sources`, not even the time spent in it. */
export async function planLecture(
  storage: Pick<Storage, 'clips' | 'items' | 'pages'>,
  sources: readonly LectureSource[],
  clips: readonly FinishedClip[],
): Promise<LecturePlan> {
  const timeline = new ClipTimeline(clips);
  const sharedClips = await storage.clips.listSharedClips(clips.map(({ id }) => id));
  const lecture = await loadLectureTimeline(
    storage,
    timeline,
    sharedClips.filter(({ documentId }) =>
      sources.some(({ document }) => document.id === documentId),
    ),
  );
  const pages: LecturePage[] = [];
  const elementIdsByStartMs = new Map<number, string>();
  let firstElementIndex = 0;
  for (const { document, pdf, pageIndexes } of sources) {
    const spans = lecture.listPageSpans(document.id);
    const storedPages = await storage.pages.listPages(document.id);
    const usedIds =
      storedPages.length > MAX_COMPLETE_PAGE_COUNT &&
      new Set([
        ...spans.flatMap(({ ids }) => ids),
        ...(await listLinkedPageIds(storage, document.id, timeline)),
      ]);
    const documentPages = storedPages
      .map((page, pageIndex) => ({
        document,
        pdf,
        page,
        pageIndex,
        elementId: `page-${firstElementIndex + pageIndex}`,
      }))
      .filter(
        ({ page, pageIndex }) =>
          pageIndexes?.includes(pageIndex) ??
          (!usedIds || usedIds.has(page.id) || (usedIds.size === 0 && pageIndex === 0)),
      );
    const elementIds = new Map(documentPages.map(({ page, elementId }) => [page.id, elementId]));
    for (const { startMs, ids } of spans) {
      const elementId = elementIds.get(ids[0]);
      if (elementId && !elementIdsByStartMs.has(startMs))
        elementIdsByStartMs.set(startMs, elementId);
    }
    pages.push(...documentPages);
    firstElementIndex += storedPages.length;
  }
  const playerTimeline = {
    clips: clips.map(({ durationMs }, clipIndex) => ({
      startMs: timeline.getTimeMs({ clipIndex, offsetMs: 0 }),
      durationMs,
    })),
    visits: Array.from(elementIdsByStartMs, ([startMs, elementId]) => ({
      startMs,
      elementId,
    })).sort((first, second) => first.startMs - second.startMs),
    flagTimesMs: clips.flatMap(({ flags }, clipIndex) =>
      flags.map(({ offsetMs }) => timeline.getTimeMs({ clipIndex, offsetMs })),
    ),
  };
  return { timeline, playerTimeline, pages };
}
