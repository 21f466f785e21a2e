import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import {
  applyPageChanges,
  composeChangeSets,
  invertChangeSet,
  isEmptyChangeSet,
  type ChangeSet,
} from '../../domain/changeSet';
import type { Page } from '../../domain/entities';
import type { PageGeometry } from '../../domain/pageGeometry';
import type { Unsubscribe } from '../../domain/task';
import { UndoHistory } from '../../domain/UndoHistory';
import type { ItemRepository } from '../../storage/api/items';
import { PageContentCache } from './PageContentCache';
import { getSaveQueue, type SaveQueue } from './SaveQueue';

/** Changes that show at once, during a drag, and are stored as one undo step at its end. */
export interface PendingEdit {
  applyChange(change: ChangeSet): void;
  commit(): void;
  cancel(): void;
}

/** Returns the item changes that follow from `change`, which the loaded pages already show. */
export type ChangeRule = (change: ChangeSet) => ChangeSet;

/** An open document's pages and items, with undo. Every change is stored as it is made. */
export class DocumentModel {
  readonly contents: PageContentCache;
  readonly saveQueue: SaveQueue;
  canUndo = false;
  canRedo = false;
  private readonly history = new UndoHistory();
  private readonly listeners = new Set<(change: ChangeSet) => void>();
  private readonly changeRules = new Set<ChangeRule>();
  private pendingEditCount = 0;
  private knownChangeCount: number;

  constructor(
    readonly documentId: string,
    /** The result of `SaveQueue.applyUnsavedPageChanges`. */
    public pages: readonly Page[],
    items: Pick<ItemRepository, 'listPageItems' | 'commitChange'>,
  ) {
    this.saveQueue = getSaveQueue(items, documentId);
    this.knownChangeCount = this.saveQueue.enqueuedCount;
    this.contents = new PageContentCache(items, this.saveQueue);
    makeObservable<this, 'pageIndexesById' | 'showChange' | 'storeChange'>(this, {
      pages: observableRef,
      canUndo: observable,
      canRedo: observable,
      pageIndexesById: computed({ keepAlive: true }),
      setPageGeometries: action,
      applyChange: action,
      undo: action,
      redo: action,
      showChange: action,
      storeChange: action,
    });
  }

  /** True once another model of the same document has changed it. */
  get isStale(): boolean {
    return this.knownChangeCount !== this.saveQueue.enqueuedCount;
  }

  /** Returns -1 for a page that is not in the document. */
  getPageIndex(pageId: string): number {
    return this.pageIndexesById.get(pageId) ?? -1;
  }

  setPageGeometries(startIndex: number, geometries: readonly PageGeometry[]): void {
    this.pages = this.pages.map((page, index) => {
      const isMeasured = index >= startIndex && index < startIndex + geometries.length;
      return isMeasured && !page.geometry
        ? { ...page, geometry: geometries[index - startIndex] }
        : page;
    });
  }

  /** Notifies after each stored change, undo and redo included. */
  subscribe(listener: (change: ChangeSet) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** The rule's result joins the transaction and the undo step of each new item change. */
  addChangeRule(rule: ChangeRule): Unsubscribe {
    this.changeRules.add(rule);
    return () => this.changeRules.delete(rule);
  }

  /** Consecutive changes with the same `mergeKey` are stored singly and undone together. */
  applyChange(change: ChangeSet, mergeKey?: string): void {
    this.showChange(change);
    this.recordChange(change, mergeKey);
  }

  beginEdit(): PendingEdit {
    const changes: ChangeSet[] = [];
    this.pendingEditCount++;
    const finishEdit = (): ChangeSet => {
      this.pendingEditCount--;
      return composeChangeSets(changes);
    };
    return {
      applyChange: (change) => {
        if (isEmptyChangeSet(change)) return;
        changes.push(change);
        this.showChange(change);
      },
      commit: () => this.recordChange(finishEdit()),
      cancel: () => this.showChange(invertChangeSet(finishEdit())),
    };
  }

  /** Returns the applied change, or null when there is no step or an edit is pending. */
  undo(): ChangeSet | null {
    return this.pendingEditCount > 0 ? null : this.replayChange(this.history.takeUndoChange());
  }

  redo(): ChangeSet | null {
    return this.pendingEditCount > 0 ? null : this.replayChange(this.history.takeRedoChange());
  }

  private get pageIndexesById(): Map<string, number> {
    return new Map(this.pages.map((page, index) => [page.id, index]));
  }

  private replayChange(change: ChangeSet | null): ChangeSet | null {
    if (change) {
      this.showChange(change);
      this.storeChange(change);
    }
    return change;
  }

  private showChange(change: ChangeSet): void {
    this.pages = applyPageChanges(this.pages, change);
    this.contents.applyChange(change);
  }

  private recordChange(shownChange: ChangeSet, mergeKey?: string): void {
    if (isEmptyChangeSet(shownChange)) return;
    let change = shownChange;
    for (const deriveChange of this.changeRules) {
      const derivedChange = deriveChange(change);
      this.showChange(derivedChange);
      change = { ...change, ...composeChangeSets([change, derivedChange]) };
    }
    this.history.recordChange(change, mergeKey);
    this.storeChange(change);
  }

  private storeChange(change: ChangeSet): void {
    this.knownChangeCount++;
    this.saveQueue.enqueueChange(change);
    this.canUndo = this.history.canUndo;
    this.canRedo = this.history.canRedo;
    for (const listener of this.listeners) listener(change);
  }
}
