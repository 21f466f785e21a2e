import { compareShallow, reaction, untracked } from 'mobx';
import type { Review } from '../../../documents/recording/Review';
import type { ReviewStore } from '../../../documents/recording/ReviewStore';
import { containsPoint, getRectCorners, intersectsRect } from '../../../domain/geometry/geometry';
import { getItemBounds } from '../../../domain/items/itemOperations';
import type { PageItem } from '../../../domain/items/pageItems';
import type { Unsubscribe } from '../../../domain/task';
import type { Editor } from '../../../editor/Editor';
import type { InkReplay } from './InkReplay';

interface FollowOptions {
  readonly reviewStore: ReviewStore;
  readonly review: Review;
  readonly replay: InkReplay;
  /** Called when playback moves on to a document that no pane shows. */
  readonly showDocument: (documentId: string) => void;
}

/**
 * Keeps the lecture's document, page and latest item in view. Scrolling away suspends this until a
 * seek or a scroll back. While the user writes, only a seek moves the view.
 */
export function followPlayback(
  { model, viewport }: Editor,
  { reviewStore, review, replay, showDocument }: FollowOptions,
): Unsubscribe {
  const { documentId } = model;
  const { player } = review;
  let isFollowing = true;
  let playedDocumentId = player.isPlaying ? reviewStore.lectureDocumentId : undefined;

  function revealItem(pageIndex: number, item: PageItem): void {
    const bounds = getItemBounds(item);
    const rect = viewport.mapRectToScreen(pageIndex, bounds);
    isFollowing ||= intersectsRect(viewport.screenRect, rect);
    const isVisible = getRectCorners(rect).every((corner) =>
      containsPoint(viewport.screenRect, corner),
    );
    if (isFollowing && !isVisible) viewport.revealRect(pageIndex, bounds);
  }

  const disposers = [
    reaction(
      () => viewport.isIdle,
      (isIdle) => (isFollowing &&= isIdle),
    ),
    reaction(
      () => {
        const currentPageId = untracked(() => viewport.position.pageId);
        const { pageId = '', startMs = 0 } =
          review.findPage({ documentId, pageId: currentPageId }) ?? {};
        return { pageId, item: replay.getLatestItem(pageId, startMs), seekCount: player.seekCount };
      },
      ({ pageId, item, seekCount }, previous) => {
        const isSeek = seekCount !== previous.seekCount;
        const isPageTurn = pageId !== previous.pageId;
        isFollowing ||= isSeek || (isPageTurn && previous.pageId === viewport.position.pageId);
        const pageIndex = model.getPageIndex(pageId);
        if (pageIndex < 0 || !viewport.isIdle || (reviewStore.isWriting && !isSeek)) return;
        if (item) revealItem(pageIndex, item);
        else if (isFollowing && pageIndex !== viewport.currentPageIndex)
          viewport.scrollToPage(pageIndex);
      },
      { equals: compareShallow },
    ),
    // The document in which playback begins is never left at once, because the user chose this one.
    reaction(
      () => (player.isPlaying ? reviewStore.lectureDocumentId : undefined),
      (lectureDocumentId) => {
        if (lectureDocumentId === undefined) return;
        const hasMoved = (playedDocumentId ?? lectureDocumentId) !== lectureDocumentId;
        playedDocumentId = lectureDocumentId;
        const isVisible = reviewStore.visibleDocumentIds.includes(lectureDocumentId);
        if (hasMoved && !isVisible && isFollowing && !reviewStore.isWriting)
          showDocument(lectureDocumentId);
      },
    ),
  ];
  return () => disposers.forEach((dispose) => dispose());
}
