import { makeAutoObservable, observableRef } from 'mobx';
import { isEmbeddedItem } from '../domain/comments/translateChange';
import type { Rect } from '../domain/geometry/geometry';
import type { Unsubscribe } from '../domain/task';
import type { PageItem } from '../domain/items/pageItems';
import { getGroupBounds } from '../domain/items/itemTransform';
import type { DocumentModel } from '../documents/DocumentModel';

/** The items, all on one page, that the canvas frames and lets the user move and resize. */
export class ItemSelection {
  items: readonly PageItem[] = [];
  /** The bounds of the lasso's loop, which may enclose no item. Any other selection ends it. */
  area: { readonly pageId: string; readonly rect: Rect } | null = null;
  isDragging = false;
  readonly dispose: Unsubscribe;

  constructor(private readonly model: DocumentModel) {
    this.dispose = model.subscribe(() => this.refreshItems());
    makeAutoObservable<this, 'model'>(this, {
      items: observableRef,
      area: observableRef,
      model: false,
      dispose: false,
    });
  }

  /** Null when nothing is selected. */
  get frame(): { readonly pageId: string; readonly pageIndex: number; readonly rect: Rect } | null {
    if (this.items.length === 0) return null;
    const { pageId } = this.items[0];
    return { pageId, pageIndex: this.model.getPageIndex(pageId), rect: getGroupBounds(this.items) };
  }

  selectItems(items: readonly PageItem[], area: ItemSelection['area'] = null): void {
    this.items = items;
    this.area = area;
  }

  clear(): void {
    if (this.items.length > 0) this.items = [];
    this.area = null;
  }

  setDragging(isDragging: boolean): void {
    this.isDragging = isDragging;
  }

  deleteItems(): void {
    this.area = null;
    this.model.applyChange({ added: [], removed: this.items });
  }

  /** Replaces updated items and removes deleted ones. */
  private refreshItems(): void {
    if (this.items.length === 0) return;
    const content = this.model.contents.getContent(this.items[0].pageId);
    this.items = this.items.flatMap((item) => {
      const storedItem = item.kind === 'embeddedEdit' ? undefined : content?.getItem(item.id);
      return (
        storedItem ??
        (isEmbeddedItem(item) ? this.model.embeddedMarks.refreshItem(item) : null) ??
        []
      );
    });
  }
}
