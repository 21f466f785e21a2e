import { untracked } from 'mobx';
import type { Editor } from '../../../editor/Editor';
import type { Unsubscribe } from '../../../domain/task';
import { showError } from '../../../ui';
import type { AppServices } from '../../../services/AppServices';
import { ClipTimeline, type FinishedClip } from './ClipTimeline';
import { followPlayback } from './followPlayback';
import { InkReplay } from './InkReplay';
import { findPageIdAt, type PageSpan } from './pageSpans';
import { PlayerStore } from './PlayerStore';

/** Synchronises the ink and the view with a player. */
export class Review {
  /** The page of the stroke that was tapped last. */
  tappedPageId: string | undefined;
  private readonly replay: InkReplay;

  constructor(
    private readonly editor: Editor,
    readonly player: PlayerStore,
    private readonly pageSpans: readonly PageSpan[],
  ) {
    this.replay = new InkReplay(editor, player);
  }

  startReactions(): Unsubscribe {
    const stopReplay = this.replay.start();
    const stopFollowing = followPlayback(this.editor, this.player, this.replay, () =>
      this.findPlayingPageId(),
    );
    return () => {
      stopFollowing();
      stopReplay();
      this.player.release();
    };
  }

  private findPlayingPageId(): string | undefined {
    const currentPageId = untracked(() => this.editor.viewport.position.pageId);
    return findPageIdAt(this.pageSpans, this.player.timeMs, [this.tappedPageId, currentPageId]);
  }
}

/** The review is paused at the first clip with ink on the current page, or else at the last clip. */
export async function loadReview(
  { storage, audioPlatform }: Pick<AppServices, 'storage' | 'audioPlatform'>,
  editor: Editor,
  clips: readonly FinishedClip[],
): Promise<Review> {
  const timeline = new ClipTimeline(clips);
  const transitions = await storage.clips.listPageTransitions(editor.model.documentId);
  const spansByClipId = new Map(
    clips.map(({ id }, clipIndex) => [id, { clipIndex, spans: [] as PageSpan[] }]),
  );
  for (const { clipId, offsetMs, pageIds } of transitions) {
    const entry = spansByClipId.get(clipId);
    if (!entry) continue;
    const position = {
      clipIndex: entry.clipIndex,
      offsetMs: entry.spans.length > 0 ? offsetMs : 0,
    };
    entry.spans.push({ pageIds, startMs: timeline.getTimeMs(position) });
  }
  const spansByClip = Array.from(spansByClipId.values(), ({ spans }) => spans);
  const currentPageId = editor.viewport.position.pageId;
  const clipIndex = spansByClip.findIndex((spans) =>
    spans.some(({ pageIds }) => pageIds.includes(currentPageId)),
  );
  const player = new PlayerStore(
    timeline,
    clipIndex < 0 ? clips.length - 1 : clipIndex,
    async ({ fileId }, listener) =>
      audioPlatform.player.openPlayback(await storage.files.getFilePath(fileId), listener),
    (error) => showError(error, 'Couldn’t play the recording'),
  );
  return new Review(editor, player, spansByClip.flat());
}
