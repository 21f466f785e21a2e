import { action, compareShallow, makeObservable, observable, reaction } from 'mobx';
import type { Replay, SceneState } from '../../../canvas/scene/SceneState';
import type { DocumentModel } from '../../../documents/DocumentModel';
import type { PageContent } from '../../../documents/PageContent';
import type { PlayerStore } from '../../../documents/recording/PlayerStore';
import type { PageItem, Stroke } from '../../../domain/items/pageItems';
import type { ReplayTime } from '../../../domain/rendering/StrokeTimeline';
import type { Unsubscribe } from '../../../domain/task';
import { PageReplay } from './PageReplay';

interface ReplayEditor {
  readonly model: DocumentModel;
  readonly sceneState: SceneState;
  readonly viewport: { listPageIndexes(): number[] };
  waitUntilInkDrawn(): Promise<void>;
}

/** More strokes than this at once come from a seek, and were not being drawn above the tiles. */
const MAX_PENDING_STROKE_COUNT = 4;

/** Keeps the pages in and beside the view at the player's time. Other pages are not updated. */
export class InkReplay implements Replay {
  private readonly replaysByPageId = observable.map<string, PageReplay>([], { deep: false });
  /** Complete strokes that their tiles still show as faded. */
  private readonly pendingStrokes = observable.set<Stroke>([], { deep: false });

  /** An item that was created from `openedAt` on is being written now, and so is never faded. */
  constructor(
    private readonly editor: ReplayEditor,
    private readonly player: Pick<PlayerStore, 'timeline' | 'timeMs'>,
    private readonly openedAt: number,
  ) {
    makeObservable<this, 'setPages'>(this, { setPages: action });
  }

  start(): Unsubscribe {
    const disposers = [
      reaction(
        () => this.listNearbyPages(),
        (contents) => this.setPages(contents),
        { equals: compareShallow, fireImmediately: true },
      ),
      reaction(
        () => this.player.timeMs,
        (timeMs) => this.setTime(timeMs),
      ),
      // The user can write during a review.
      this.editor.model.subscribe(
        action(() => {
          this.setPages([]);
          this.setPages(this.listNearbyPages());
        }),
      ),
    ];
    const { sceneState } = this.editor;
    sceneState.setReplay(this);
    return () => {
      for (const dispose of disposers) dispose();
      if (sceneState.replay === this) sceneState.setReplay(null);
    };
  }

  /** Null for a page that is not near the view. */
  getLatestItem(pageId: string, sinceMs: number): PageItem | null {
    return this.replaysByPageId.get(pageId)?.getLatestItem(sinceMs) ?? null;
  }

  listFutureObjects(pageId: string): PageItem[] {
    return this.replaysByPageId.get(pageId)?.listFutureObjects() ?? [];
  }

  getTileTime(pageId: string): ReplayTime | null {
    return this.replaysByPageId.get(pageId)?.tileTime ?? null;
  }

  listOverlayStrokes(pageId: string): Stroke[] {
    const strokes = [...this.pendingStrokes].filter((stroke) => stroke.pageId === pageId);
    return strokes.concat(this.replaysByPageId.get(pageId)?.overlayStrokes ?? []);
  }

  private listNearbyPages(): PageContent[] {
    const { model, viewport } = this.editor;
    const visibleIndexes = viewport.listPageIndexes();
    return model.pages
      .slice(Math.max(0, visibleIndexes[0] - 1), visibleIndexes[0] + visibleIndexes.length + 1)
      .flatMap(({ id }) => model.contents.getContent(id) ?? []);
  }

  private setPages(contents: readonly PageContent[]): void {
    for (const [pageId, replay] of [...this.replaysByPageId]) {
      if (!contents.includes(replay.content)) this.replaysByPageId.delete(pageId);
    }
    for (const content of contents) {
      if (this.replaysByPageId.has(content.pageId)) continue;
      const replay = new PageReplay(content, (item) =>
        item.createdAt < this.openedAt ? this.player.timeline.findItemTimeMs(item) : null,
      );
      replay.setTime(this.player.timeMs);
      this.replaysByPageId.set(content.pageId, replay);
    }
  }

  private setTime(timeMs: number): void {
    const strokes = [...this.replaysByPageId.values()].flatMap((replay) => replay.setTime(timeMs));
    if (strokes.length > MAX_PENDING_STROKE_COUNT) return;
    for (const stroke of strokes) {
      this.pendingStrokes.add(stroke);
      void this.editor.waitUntilInkDrawn().then(action(() => this.pendingStrokes.delete(stroke)));
    }
  }
}
