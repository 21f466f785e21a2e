import { makeAutoObservable } from 'mobx';

export type PanelName = 'outline' | 'thumbnails' | 'bookmarks' | 'notes' | 'search';

/** The panel that one view of a document shows. */
export class PanelStore {
  activePanel: PanelName | null = null;
  /** Set by a jump. A phone then hides the panel, which would overlap the jump's target. */
  hasJumped = false;
  private lastNavigatorPanel: PanelName = 'thumbnails';

  constructor() {
    makeAutoObservable(this);
  }

  /** Opens the panel other than search that was shown last. */
  showNavigator(): void {
    this.showPanel(this.lastNavigatorPanel);
  }

  showPanel(panel: PanelName | null): void {
    if (panel !== null && panel !== 'search') this.lastNavigatorPanel = panel;
    this.activePanel = panel;
    this.hasJumped = false;
  }

  handleJump(): void {
    this.hasJumped = true;
  }
}
