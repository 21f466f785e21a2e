import { action, makeObservable, observable, observableRef } from 'mobx';
import type { ChangeSet } from '../domain/changes/changeSet';
import { getStrokeBounds } from '../domain/ink/strokeGeometry';
import { getItemBounds, isGroupItem, isStroke } from '../domain/items/itemOperations';
import { StrokeIndex } from '../domain/items/StrokeIndex';
import type { PageItem, Stroke } from '../domain/items/pageItems';
import type { Unsubscribe } from '../domain/task';

export type PageObject = Exclude<PageItem, Stroke>;

/** The consecutive ink changes of one drag on one page. */
export interface InkEdit {
  readonly dragKey: object;
  /** The `inkRevision` before the first of them. */
  readonly baseRevision: number;
  /** The version of each changed stroke at that revision. Undefined for a new one. */
  readonly originalsById: Map<string, Stroke | undefined>;
}

export interface InkUpdate {
  readonly stroke: Stroke;
  /** True when drawing the stroke over the existing ink gives the right result. */
  readonly isAppended: boolean;
  /** The edit that the update belongs to or, with `isReversal`, completely reverts. */
  readonly edit?: InkEdit;
  readonly isReversal?: boolean;
}

function isPageObject(item: PageItem): item is PageObject {
  return !isStroke(item);
}

const APPEARANCE_KEYS = ['encodedPoints', 'tool', 'color', 'widthPt', 'zIndex'] as const;

function hasSameAppearance(stroke: Stroke, other: Stroke | undefined): boolean {
  return APPEARANCE_KEYS.every((key) => stroke[key] === other?.[key]);
}

/** The loaded items of one page. Change them through `DocumentModel`. */
export class PageContent {
  readonly strokeIndex = new StrokeIndex();
  strokeCount = 0;
  /** Every item but the strokes, ascending by `zIndex`. */
  objects: readonly PageObject[] = [];
  /** The `zIndex` that places a new item above all others. */
  nextZIndex = 0;
  /** Increases with each change of the strokes. */
  inkRevision = 0;
  private latestEdit: InkEdit | undefined;
  private readonly inkListeners = new Set<(updates: readonly InkUpdate[]) => void>();

  constructor(readonly pageId: string) {
    makeObservable(this, { strokeCount: observable, objects: observableRef, applyChange: action });
  }

  subscribeToInk(listener: (updates: readonly InkUpdate[]) => void): Unsubscribe {
    this.inkListeners.add(listener);
    return () => this.inkListeners.delete(listener);
  }

  /** Applies the part of `change` that is on this page. Idempotent. A drag's steps share `dragKey`. */
  applyChange(change: ChangeSet, dragKey?: object): void {
    const removed = change.removed.filter((item) => item.pageId === this.pageId);
    const added = change.added.filter((item) => item.pageId === this.pageId);
    this.replaceObjects(removed.filter(isPageObject), added.filter(isPageObject));
    this.replaceStrokes(removed.filter(isStroke), added.filter(isStroke), dragKey);
    for (const item of added) this.nextZIndex = Math.max(this.nextZIndex, item.zIndex + 1);
  }

  listItems(): PageItem[] {
    return [...this.strokeIndex.listStrokes(), ...this.objects];
  }

  getItem(itemId: string): PageItem | undefined {
    return this.strokeIndex.getStroke(itemId) ?? this.objects.find(({ id }) => id === itemId);
  }

  /** Ascending by `zIndex`. Empty unless `group` is a group item. */
  listGroupMembers(group: PageItem): Stroke[] {
    if (!isGroupItem(group)) return [];
    return this.strokeIndex
      .findStrokesInRect(getItemBounds(group))
      .filter(({ annotationId }) => annotationId === group.id)
      .sort((first, second) => first.zIndex - second.zIndex);
  }

  private replaceObjects(removed: readonly PageObject[], added: readonly PageObject[]): void {
    const replacedIds = new Set([...removed, ...added].map(({ id }) => id));
    if (replacedIds.size === 0) return;
    this.objects = [...this.objects.filter(({ id }) => !replacedIds.has(id)), ...added].sort(
      (first, second) => first.zIndex - second.zIndex,
    );
  }

  private replaceStrokes(
    removed: readonly Stroke[],
    added: readonly Stroke[],
    dragKey?: object,
  ): void {
    if (removed.length + added.length === 0) return;
    if (dragKey && dragKey !== this.latestEdit?.dragKey)
      this.latestEdit = { dragKey, baseRevision: this.inkRevision, originalsById: new Map() };
    this.recordOriginals(removed, added);
    this.inkRevision++;
    // The tiles show the indexed strokes, from which those that another writer lists can differ.
    const removedById = new Map<string, Stroke>();
    for (const { id } of removed) {
      const stroke = this.strokeIndex.getStroke(id);
      if (stroke) removedById.set(id, stroke);
      this.strokeIndex.removeStroke(id);
    }
    this.strokeIndex.addStrokes(added);
    this.strokeCount = this.strokeIndex.size;
    const isReversal = !dragKey && this.isLatestEditReverted();
    const edit = dragKey || isReversal ? this.latestEdit : undefined;
    if (!dragKey) this.latestEdit = undefined;
    if (this.inkListeners.size === 0) return;
    const updates: InkUpdate[] = [];
    for (const stroke of added) {
      if (hasSameAppearance(stroke, removedById.get(stroke.id))) removedById.delete(stroke.id);
      else updates.push({ stroke, isAppended: this.canDrawOnTop(stroke), edit, isReversal });
    }
    for (const stroke of removedById.values())
      updates.push({ stroke, isAppended: false, edit, isReversal });
    this.publishInk(updates);
  }

  private recordOriginals(removed: readonly Stroke[], added: readonly Stroke[]): void {
    if (!this.latestEdit) return;
    const { originalsById } = this.latestEdit;
    for (const { id } of [...removed, ...added]) {
      if (!originalsById.has(id)) originalsById.set(id, this.strokeIndex.getStroke(id));
    }
  }

  private isLatestEditReverted(): boolean {
    if (!this.latestEdit) return false;
    return [...this.latestEdit.originalsById].every(
      ([id, original]) => this.strokeIndex.getStroke(id) === original,
    );
  }

  /** Order matters only between pen strokes of different colours: multiplying is commutative. */
  private canDrawOnTop(stroke: Stroke): boolean {
    if (stroke.zIndex >= this.nextZIndex || stroke.tool === 'marker') return true;
    return this.strokeIndex
      .findStrokesInRect(getStrokeBounds(stroke))
      .every(
        ({ zIndex, tool, color }) =>
          zIndex < stroke.zIndex || tool === 'marker' || color === stroke.color,
      );
  }

  private publishInk(updates: readonly InkUpdate[]): void {
    if (updates.length > 0) for (const listener of this.inkListeners) listener(updates);
  }
}
