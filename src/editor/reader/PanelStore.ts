import { makeAutoObservable } from 'mobx';

export type PanelName = 'outline' | 'thumbnails' | 'bookmarks' | 'notes' | 'search';

/** The panel that one view of a document shows. */
export class PanelStore {
  activePanel: PanelName | null = null;
  /** Set by a jump. A phone then hides the panel, which would overlap the jump's target. */
  hasJumped = false;

  constructor() {
    makeAutoObservable(this);
  }

  showPanel(panel: PanelName | null): void {
    this.activePanel = panel;
    this.hasJumped = false;
  }

  handleJump(): void {
    this.hasJumped = true;
  }
}
