import { action, makeObservable, observableRef } from 'mobx';
import type { PageItem, Stroke } from '../../domain/items/pageItems';
import type { ReplayTime } from '../../domain/rendering/StrokeTimeline';
import type { Unsubscribe } from '../../domain/task';
import type { PageOverlay } from './PageOverlay';

/** Every method is observable. */
export interface Replay {
  /** The time at which the page's tiles are drawn. It advances by whole strokes. */
  getTileTime(pageId: string): ReplayTime | null;
  /** The ink that has been written but is not in the tiles yet. */
  listOverlayStrokes(pageId: string): Stroke[];
  /** The items, other than strokes, that have not been added yet. They are drawn faded. */
  listFutureObjects(pageId: string): PageItem[];
}

/** What the main view and the zoom window both show, besides the document's pages and items. */
export class SceneState {
  replay: Replay | null = null;
  /** Page content that is no item, such as form fields. */
  overlays: readonly PageOverlay[] = [];
  /** The `getItemKey` of an item that an input field covers while it is edited. */
  hiddenItemKey: string | null = null;

  constructor() {
    makeObservable(this, {
      replay: observableRef,
      overlays: observableRef,
      hiddenItemKey: observableRef,
      setHiddenItem: action,
      setReplay: action,
      addOverlay: action,
    });
  }

  setReplay(replay: Replay | null): void {
    this.replay = replay;
  }

  setHiddenItem(itemKey: string | null): void {
    this.hiddenItemKey = itemKey;
  }

  addOverlay(overlay: PageOverlay): Unsubscribe {
    this.overlays = [...this.overlays, overlay];
    return action(() => {
      this.overlays = this.overlays.filter((candidate) => candidate !== overlay);
    });
  }
}
