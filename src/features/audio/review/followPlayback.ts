import { compareShallow, reaction } from 'mobx';
import type { Editor } from '../../../editor/Editor';
import { containsPoint, getRectCorners, intersectsRect } from '../../../domain/geometry/geometry';
import { getStrokeBounds } from '../../../domain/ink/strokeGeometry';
import type { Stroke } from '../../../domain/items/pageItems';
import type { Unsubscribe } from '../../../domain/task';
import type { InkReplay } from './InkReplay';
import type { PlayerStore } from './PlayerStore';

/** Keeps the replayed stroke in view. Scrolling away suspends this until a seek or a scroll back. */
export function followPlayback(
  { model, viewport }: Editor,
  player: PlayerStore,
  replay: InkReplay,
  findPlayingPageId: () => string | undefined,
): Unsubscribe {
  let isFollowing = true;

  function revealStroke(pageIndex: number, stroke: Stroke): void {
    const bounds = getStrokeBounds(stroke);
    const rect = viewport.mapRectToScreen(pageIndex, bounds);
    isFollowing ||= intersectsRect(viewport.screenRect, rect);
    const isVisible = getRectCorners(rect).every((corner) =>
      containsPoint(viewport.screenRect, corner),
    );
    if (isFollowing && !isVisible) viewport.revealRect(pageIndex, bounds);
  }

  const stopScrollDetection = reaction(
    () => viewport.isIdle,
    (isIdle) => (isFollowing &&= isIdle),
  );
  const stopFollowing = reaction(
    () => {
      const pageId = findPlayingPageId() ?? '';
      return { pageId, stroke: replay.getLatestStroke(pageId), seekCount: player.seekCount };
    },
    ({ pageId, stroke, seekCount }, previous) => {
      isFollowing ||= seekCount !== previous.seekCount;
      const pageIndex = model.getPageIndex(pageId);
      if (pageIndex < 0 || !viewport.isIdle) return;
      if (stroke) revealStroke(pageIndex, stroke);
      else if (isFollowing && pageIndex !== viewport.currentPageIndex)
        viewport.scrollToPage(pageIndex);
    },
    { equals: compareShallow },
  );
  return () => {
    stopScrollDetection();
    stopFollowing();
  };
}
