import {
  action,
  compareShallow,
  computed,
  makeObservable,
  observable,
  observableRef,
  reaction,
  when,
} from 'mobx';
import { Dimensions } from 'react-native';
import type { TabStore } from '../../../documents/TabStore';
import type { Unsubscribe } from '../../../domain/task';
import type { DocumentTarget, Workspace } from '../../../editor/reader/Workspace';
import type { AppServices } from '../../../services/AppServices';
import { LoadedTab } from './LoadedTab';
import { Pane } from './Pane';
import { canSplitWindow } from './splitWindow';

/** Other hidden tabs release their PDF and tiles, which bounds memory, and keep only their undo history. */
const MAX_LOADED_HIDDEN_TAB_COUNT = 3;

/** The workspace's panes and loaded tabs. `TabStore` holds what outlasts a visit. */
export class WorkspaceStore implements Workspace {
  readonly tabs: TabStore;
  /** The target of the active pane's document, until its features have applied it. */
  target: DocumentTarget | null = null;
  areBarsHidden = false;
  /** Whether any document of this visit has become ready. */
  private hasShownDocument = false;
  private readonly panesByKey = [new Pane(0), new Pane(1)];
  private readonly loadedTabsById = new Map<string, LoadedTab>();
  private disposers: readonly Unsubscribe[] = [];

  constructor(private readonly services: AppServices) {
    this.tabs = services.tabs;
    makeObservable<this, 'hasShownDocument' | 'loadTabs'>(this, {
      target: observableRef,
      areBarsHidden: observable,
      hasShownDocument: observable,
      panes: computed({ equals: compareShallow }),
      startVisit: action,
      endVisit: action,
      openTab: action,
      openBeside: action,
      clearTarget: action,
      setBarsHidden: action,
      loadTabs: action,
    });
  }

  /** Never empty, so that a canvas exists before the first document does. */
  get panes(): Pane[] {
    const { panes } = this.tabs;
    return panes.length > 0 ? panes.map(({ key }) => this.panesByKey[key]) : [this.activePane];
  }

  get activePane(): Pane {
    return this.panesByKey[this.tabs.activePaneKey];
  }

  /** True without a shown tab, or once the user has declined the first document's password. */
  get isEmpty(): boolean {
    const isDeclined = !this.hasShownDocument && this.activePane.tab?.state.status === 'cancelled';
    return this.tabs.panes.length === 0 || (isDeclined && !this.tabs.isSplit);
  }

  /** Loads the first document of a visit before `startVisit` selects its tab. */
  preloadTab(documentId: string): void {
    this.activePane.setTab(this.ensureLoadedTab(documentId));
  }

  /** Shows the first document of a visit. */
  startVisit(documentId: string, target?: DocumentTarget): void {
    this.openTab(documentId, target);
    this.disposers = [
      reaction(
        () => [this.tabs.panes, this.tabs.recentIds],
        () => this.loadTabs(MAX_LOADED_HIDDEN_TAB_COUNT),
        { fireImmediately: true },
      ),
      when(
        () => this.activePane.editor !== null,
        () => (this.hasShownDocument = true),
      ),
      this.services.lifecycle.subscribe('memoryWarning', () => this.loadTabs(0)),
    ];
  }

  /** Releases every session, which locks protected PDFs. */
  endVisit(): void {
    for (const dispose of this.disposers) dispose();
    for (const pane of this.panesByKey) pane.setTab(null);
    for (const tab of this.loadedTabsById.values()) tab.dispose();
    this.loadedTabsById.clear();
    this.disposers = [];
    this.target = null;
    this.hasShownDocument = false;
    this.tabs.hidePanes();
  }

  openTab(documentId: string, target?: DocumentTarget): void {
    this.tabs.selectTab(documentId);
    this.target = target ?? null;
  }

  openBeside(documentId: string, target?: DocumentTarget): void {
    if (!this.tabs.isSplit && !canSplitWindow(Dimensions.get('window')))
      return this.openTab(documentId, target);
    this.tabs.showBeside(documentId);
    this.target = target ?? null;
  }

  clearTarget(): void {
    this.target = null;
  }

  setBarsHidden(areHidden: boolean): void {
    this.areBarsHidden = areHidden;
  }

  private ensureLoadedTab(documentId: string): LoadedTab {
    const tab = this.loadedTabsById.get(documentId) ?? new LoadedTab(this.services, documentId);
    this.loadedTabsById.set(documentId, tab);
    return tab;
  }

  /** Loads the shown tabs, and unloads all but the latest `maxHiddenCount` of the hidden ones. */
  private loadTabs(maxHiddenCount: number): void {
    const { panes, recentIds } = this.tabs;
    const shownIds = panes.map(({ documentId }) => documentId);
    for (const pane of this.panesByKey) {
      const documentId = panes.find(({ key }) => key === pane.key)?.documentId;
      pane.setTab(documentId === undefined ? null : this.ensureLoadedTab(documentId));
    }
    const hiddenIds = recentIds.filter((id) => !shownIds.includes(id));
    for (const [id, tab] of this.loadedTabsById) {
      const hiddenIndex = hiddenIds.indexOf(id);
      if (hiddenIndex >= maxHiddenCount) tab.releaseTiles();
      // Unloading would discard the password.
      const isKept = hiddenIndex < maxHiddenCount || tab.session?.document.encrypted;
      if (recentIds.includes(id) && isKept) continue;
      tab.dispose();
      this.loadedTabsById.delete(id);
    }
  }
}
