import { containsPoint, getRectCenter } from '../../domain/geometry/geometry';
import { findPageHits, type HandwritingHit } from '../../domain/handwriting/handwritingHits';
import { createKeyword } from '../../domain/handwriting/spotKeyword';
import { getStrokeBounds } from '../../domain/ink/strokeGeometry';
import { getAudioLink, type AudioPosition } from '../../domain/items/audioLink';
import { isStroke } from '../../domain/items/itemOperations';
import { waitUntilUserIdle } from '../../domain/userActivity';
import type { DocumentSession } from '../../documents/DocumentSession';
import type { AppServices } from '../../services/AppServices';
import type { HitSource, SourceCoverage, SourceSearch } from './HitSource';

/** One refresh follows a word, rather than each of its strokes. */
const REFRESH_IDLE_DURATION_MS = 400;

export interface HandwritingContext extends Pick<AppServices, 'storage' | 'handwritingIndexer'> {
  readonly session: DocumentSession;
  /** Plays from the moment at which an item of the page was added. */
  readonly playItem: (link: AudioPosition, pageId: string) => void;
}

/** Returns the link of the first stroke of `hit` that was written during one of the document's recordings. */
async function findAudioLink(
  { session: { model }, storage }: HandwritingContext,
  pageId: string,
  { rect }: HandwritingHit,
): Promise<AudioPosition | undefined> {
  const clips = await storage.clips.listClips(model.documentId);
  if (clips.length === 0) return undefined;
  const { strokeIndex } = await model.contents.loadContent(pageId);
  return strokeIndex
    .findStrokesInRect(rect)
    .filter(
      (stroke) =>
        stroke.tool === 'pen' && containsPoint(rect, getRectCenter(getStrokeBounds(stroke))),
    )
    .sort((first, second) => first.zIndex - second.zIndex)
    .flatMap((stroke) => getAudioLink(stroke) ?? [])
    .find(({ clipId }) => clips.some(({ id }) => id === clipId));
}

function createSearch(context: HandwritingContext, foldedQuery: string): SourceSearch {
  const { session, storage, handwritingIndexer } = context;
  const { model } = session;
  const keyword = createKeyword(foldedQuery);
  const pagesByIndex = new Map<number, { pageId: string; hits: readonly HandwritingHit[] }>();
  const listHits = (pageIndex: number): readonly HandwritingHit[] =>
    pagesByIndex.get(pageIndex)?.hits ?? [];
  return {
    async searchPages(signal, onProgress): Promise<SourceCoverage> {
      const coverage = { hasText: false, failedPageCount: 0, hasJoinedWriting: false };
      const reportPage = (
        pageId: string,
        hits: readonly HandwritingHit[],
        fraction: number,
      ): void => {
        const pageIndex = model.getPageIndex(pageId);
        const hasHits = pageIndex >= 0 && hits.length > 0;
        if (hasHits) pagesByIndex.set(pageIndex, { pageId, hits });
        onProgress({ pages: hasHits ? [{ pageIndex, hitCount: hits.length }] : [], fraction });
      };
      if (!keyword) {
        onProgress({ pages: [], fraction: 1 });
        return coverage;
      }
      // While a change cannot be saved, the stored ink may include what the user has erased.
      const [saveResult] = await Promise.allSettled([model.saveQueue.flush()]);
      if (saveResult.status === 'rejected') return { ...coverage, failedPageCount: 1 };
      const pendingPageIds = await storage.handwriting.listPendingPageIds(model.documentId);
      await storage.handwriting.searchDocument(
        model.documentId,
        keyword,
        // The background run may have finished a pending page meanwhile.
        ({ pageId, hits }) => pendingPageIds.includes(pageId) || reportPage(pageId, hits, 0),
        signal,
      );
      const unlockedSession = session.document.encrypted ? (session.pdfSession ?? {}) : null;
      let finishedCount = 0;
      await handwritingIndexer.recognisePages(
        pendingPageIds,
        unlockedSession,
        signal,
        async (pageId, lines) => {
          if (!lines) coverage.failedPageCount++;
          coverage.hasJoinedWriting ||= !!lines?.some(({ isJoined }) => isJoined);
          reportPage(
            pageId,
            await findPageHits(lines ?? [], keyword),
            ++finishedCount / pendingPageIds.length,
          );
        },
      );
      onProgress({ pages: [], fraction: 1 });
      coverage.hasJoinedWriting ||= await storage.handwriting.hasJoinedLines(model.documentId);
      return coverage;
    },
    loadSnippet: async (pageIndex, indexInPage) => listHits(pageIndex)[indexInPage].snippet,
    loadHitRects: async (pageIndex) =>
      listHits(pageIndex).map(({ rect }) => [{ ...rect, isOutlined: true }]),
    async loadPlayAction(pageIndex, indexInPage) {
      const page = pagesByIndex.get(pageIndex);
      const link = page && (await findAudioLink(context, page.pageId, page.hits[indexInPage]));
      return link ? () => context.playItem(link, page.pageId) : null;
    },
  };
}

/** Finds handwritten words. A search first recognises the lines that have changed. */
export function createHandwritingHitSource(context: HandwritingContext): HitSource {
  return {
    createSearch: (foldedQuery) => createSearch(context, foldedQuery),
    subscribe(listener) {
      let controller: AbortController | undefined;
      const unsubscribe = context.session.model.subscribe(({ added, removed }) => {
        if (!added.some(isStroke) && !removed.some(isStroke)) return;
        controller?.abort();
        controller = new AbortController();
        waitUntilUserIdle(controller.signal, REFRESH_IDLE_DURATION_MS).then(
          listener,
          () => undefined,
        );
      });
      return () => {
        controller?.abort();
        unsubscribe();
      };
    },
  };
}
