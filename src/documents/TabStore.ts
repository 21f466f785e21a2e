import { action, computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import { z } from 'zod';
import type { Document } from '../domain/entities';
import type { Destination } from '../domain/pdfContent';
import { defineSetting } from '../domain/settings';
import type { Unsubscribe } from '../domain/task';
import type { CommitEvent } from '../storage/api/commits';
import type { Storage } from '../storage/api/Storage';
import type { DocumentRegistry } from './DocumentRegistry';

/** Opening another document closes the least recently used tab. */
export const MAX_TAB_COUNT = 30;

const tabStateSchema = z.object({
  /** In the order of the tab strip. */
  documentIds: z.array(z.string()),
  /** The same IDs, most recently shown first. */
  recentIds: z.array(z.string()),
  /** The documents of the split view, which returns whenever either is selected. */
  pair: z.array(z.string()),
  splitFraction: z.number().min(0).max(1),
});
type TabState = z.infer<typeof tabStateSchema>;

const TAB_SETTING = defineSetting('workspace.tabs', tabStateSchema, {
  documentIds: [],
  recentIds: [],
  pair: [],
  splitFraction: 0.5,
});

export interface PaneState {
  /** 0 or 1. It stays with its pane when the other one closes or the two are swapped. */
  readonly key: number;
  readonly documentId: string;
}

/** The workspace's tabs, one per document, and the one or two that its panes show. */
export class TabStore {
  /** Empty while the workspace is not on screen. */
  panes: readonly PaneState[] = [];
  activePaneKey = 0;
  private readonly documentsById = observable.map<string, Document>([], { deep: false });
  private readonly releaseFunctionsById = new Map<string, Unsubscribe>();
  private readonly reflowTargetsById = new Map<string, Destination>();

  constructor(
    private readonly storage: Pick<Storage, 'library' | 'settings' | 'subscribe'>,
    private readonly registry: Pick<DocumentRegistry, 'retainSession' | 'lockSession'>,
  ) {
    makeObservable<this, 'handleCommit'>(this, {
      panes: observableRef,
      activePaneKey: observable,
      documents: computed,
      isSplit: computed,
      selectTab: action,
      showInPane: action,
      showBeside: action,
      activatePane: action,
      closePane: action,
      swapPanes: action,
      closeTabs: action,
      hidePanes: action,
      handleCommit: action,
    });
    storage.subscribe((event) => this.handleCommit(event));
  }

  /** In the order of the tab strip. Omits a document that has not been read yet. */
  get documents(): Document[] {
    return this.state.documentIds.flatMap((id) => this.documentsById.get(id) ?? []);
  }

  get recentIds(): readonly string[] {
    return this.state.recentIds;
  }

  /** The first pane's fraction of the split view. */
  get splitFraction(): number {
    return this.state.splitFraction;
  }

  get isSplit(): boolean {
    return this.panes.length > 1;
  }

  get activeDocumentId(): string | null {
    return this.panes.find(({ key }) => key === this.activePaneKey)?.documentId ?? null;
  }

  getDocument(documentId: string): Document | undefined {
    return this.documentsById.get(documentId);
  }

  /** Whether selecting the document restores the split view. */
  isPaired(documentId: string): boolean {
    return this.state.pair.includes(documentId);
  }

  /** The top of a hidden tab's text view, or null if it shows the pages. It is not stored. */
  getReflowTarget(documentId: string): Destination | null {
    return this.reflowTargetsById.get(documentId) ?? null;
  }

  setReflowTarget(documentId: string, target: Destination | null): void {
    if (target && this.state.documentIds.includes(documentId))
      this.reflowTargetsById.set(documentId, target);
    else this.reflowTargetsById.delete(documentId);
  }

  /** Activates a pane that shows the document, or else shows it in the active pane. */
  selectTab(documentId: string): void {
    if (documentId === this.activeDocumentId) return;
    const pane = this.panes.find((candidate) => candidate.documentId === documentId);
    if (pane) return this.activatePane(pane.key);
    const { pair } = this.state;
    if (this.isSplit || !this.isPaired(documentId))
      return this.showInPane(this.activePaneKey, documentId);
    const activeIndex = pair.indexOf(documentId);
    this.setPanes(
      pair.map((id, index) => ({
        key: index === activeIndex ? this.activePaneKey : 1 - this.activePaneKey,
        documentId: id,
      })),
    );
  }

  /** Creates the pane if necessary, and activates it. */
  showInPane(key: number, documentId: string): void {
    const pane = { key, documentId };
    const paneIndex = this.panes.findIndex((candidate) => candidate.key === key);
    this.activePaneKey = key;
    this.setPanes(
      paneIndex < 0
        ? [...this.panes, pane]
        : this.panes.map((other, index) => (index === paneIndex ? pane : other)),
    );
  }

  showBeside(documentId: string): void {
    this.showInPane(1 - this.activePaneKey, documentId);
  }

  activatePane(key: number): void {
    this.activePaneKey = key;
  }

  /** Ends the split view. The pane's tab stays open. */
  closePane(key: number): void {
    this.saveState({ pair: [] });
    this.panes = this.panes.filter((pane) => pane.key !== key);
    this.activePaneKey = 1 - key;
  }

  swapPanes(): void {
    this.saveState({ splitFraction: 1 - this.splitFraction });
    this.setPanes([...this.panes].reverse());
  }

  setSplitFraction(splitFraction: number): void {
    this.saveState({ splitFraction });
  }

  /** Discards the undo history and password of each document. The last used tab replaces a shown one. */
  closeTabs(closedIds: readonly string[]): void {
    const isRemaining = (id: string): boolean => !closedIds.includes(id);
    const { documentIds, recentIds, pair } = this.state;
    if (documentIds.every(isRemaining)) return;
    this.saveState({
      documentIds: documentIds.filter(isRemaining),
      recentIds: recentIds.filter(isRemaining),
      pair: pair.every(isRemaining) ? pair : [],
    });
    for (const id of closedIds) {
      this.registry.lockSession(id);
      this.releaseFunctionsById.get(id)?.();
      this.releaseFunctionsById.delete(id);
      this.documentsById.delete(id);
      this.reflowTargetsById.delete(id);
    }
    if (this.panes.every(({ documentId }) => isRemaining(documentId))) return;
    this.panes = this.panes.filter(({ documentId }) => isRemaining(documentId));
    if (this.panes.length > 0) this.activePaneKey = this.panes[0].key;
    else if (this.recentIds.length > 0) this.selectTab(this.recentIds[0]);
  }

  /** Called when the user returns to the library. */
  hidePanes(): void {
    this.panes = [];
    this.activePaneKey = 0;
  }

  private get state(): TabState {
    return this.storage.settings.getSetting(TAB_SETTING);
  }

  private setPanes(panes: readonly PaneState[]): void {
    this.panes = panes;
    const { documentIds, recentIds, pair } = this.state;
    const shownIds = panes.map(({ documentId }) => documentId);
    this.saveState({
      documentIds: [...new Set([...documentIds, ...shownIds])],
      recentIds: [...new Set([...shownIds, ...recentIds])],
      pair: this.isSplit ? shownIds : pair,
    });
    this.closeTabs(this.recentIds.slice(MAX_TAB_COUNT));
    for (const id of this.state.documentIds) {
      if (this.releaseFunctionsById.has(id)) continue;
      this.releaseFunctionsById.set(id, this.registry.retainSession(id));
      void this.loadDocument(id);
    }
  }

  /** Closes a stored tab whose document is gone. A shown one stays, and its pane shows the reason. */
  private async loadDocument(documentId: string): Promise<void> {
    // After a failed read the tab stays unnamed, and its session reports the error.
    const document = await this.storage.library.getDocument(documentId).catch(() => undefined);
    if (document === undefined || !this.releaseFunctionsById.has(documentId)) return;
    if (document?.deletedAt !== null && documentId !== this.activeDocumentId)
      this.closeTabs([documentId]);
    else if (document) runInAction(() => this.documentsById.set(documentId, document));
  }

  private handleCommit({ changes }: CommitEvent): void {
    for (const change of changes) {
      if (change.type !== 'entries') continue;
      const tabIds = this.state.documentIds.filter((id) => change.entryIds.includes(id));
      if (change.action === 'trashed' || change.action === 'purged') this.closeTabs(tabIds);
      else for (const id of tabIds) void this.loadDocument(id);
    }
  }

  private saveState(changes: Partial<TabState>): void {
    // A failure is ignored, because a full disk would otherwise show an error for each tab switch.
    this.storage.settings
      .saveSetting(TAB_SETTING, { ...this.state, ...changes })
      .catch(() => undefined);
  }
}
