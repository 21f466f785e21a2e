/** Scrolls to changes that the user did not make at the pointer, such as an undo or a paste. */
import type { ChangeSet, IndexedPage } from '../../domain/changes/changeSet';
import {
  containsPoint,
  getRectCenter,
  getRectUnion,
  type Rect,
} from '../../domain/geometry/geometry';
import { getItemBounds, isGroupItem, listItemPartBounds } from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import type { PageList, Viewport } from './Viewport';

export interface DocumentView {
  readonly model: PageList;
  readonly viewport: Viewport;
}

/** Focuses the page of `items`, and scrolls only if the user would not see them. */
export function revealItems({ model, viewport }: DocumentView, items: readonly PageItem[]): void {
  // A group spans items that did not change.
  const drawnItems = items.every(isGroupItem) ? items : items.filter((item) => !isGroupItem(item));
  const pageId = drawnItems.at(0)?.pageId;
  const pageIndex = pageId === undefined ? -1 : model.getPageIndex(pageId);
  if (pageIndex < 0) return;
  const pageItems = drawnItems.filter((item) => item.pageId === pageId);
  const visibleRect = viewport.mapRectToPage(pageIndex, viewport.screenRect);
  const isVisible = (rect: Rect): boolean => containsPoint(visibleRect, getRectCenter(rect));
  const bounds = getRectUnion(pageItems.map(getItemBounds));
  viewport.focusPage(pageIndex);
  if (bounds.width <= visibleRect.width && bounds.height <= visibleRect.height) {
    if (!isVisible(bounds)) viewport.revealRect(pageIndex, bounds);
  } else if (!pageItems.some((item) => listItemPartBounds(item).some(isVisible))) {
    viewport.revealRect(pageIndex, listItemPartBounds(pageItems[0])[0]);
  }
}

/** `change` is already applied. A removed page is represented by the one that now has its index. */
export function revealChange(view: DocumentView, change: ChangeSet | null): void {
  if (!change) return;
  const visibleIndexes = view.viewport.listPageIndexes();
  const isUpdatedInView = ({ page, pageIndex }: IndexedPage, index: number): boolean =>
    visibleIndexes.includes(pageIndex) && change.removedPages?.at(index)?.page.id === page.id;
  if (change.insertedPages?.some(isUpdatedInView)) return;
  const changedPage = change.insertedPages?.at(0) ?? change.removedPages?.at(0);
  if (changedPage)
    view.viewport.scrollToPage(Math.min(changedPage.pageIndex, view.model.pages.length - 1));
  else
    revealItems(
      view,
      change.added.every(isGroupItem) ? [...change.added, ...change.removed] : change.added,
    );
}
