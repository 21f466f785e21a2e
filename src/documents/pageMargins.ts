/** Undoable changes of the margins of any number of pages. Those pages must be measured. */
import type { IndexedPage } from '../domain/changes/changeSet';
import type { PageGeometry, PageSide } from '../domain/geometry/pageGeometry';
import type { PageItem } from '../domain/items/pageItems';
import { getPageGeometry } from '../domain/pages/page';
import { getMarginPt, getOccupiedMarginPt, setMargin } from '../domain/space/margins';
import type { ItemRepository } from '../storage/api/items';
import type { DocumentModel } from './DocumentModel';

interface MarginTarget {
  /** As displayed. */
  readonly side: PageSide;
  /** Null for all pages. */
  readonly pageId: string | null;
}

function resizeMargins(
  model: DocumentModel,
  { side, pageId }: MarginTarget,
  getNewMarginPt: (geometry: PageGeometry, pageId: string) => number,
): void {
  const removedPages: IndexedPage[] = [];
  const insertedPages: IndexedPage[] = [];
  (pageId === null ? model.storedPages : model.pages).forEach((page, pageIndex) => {
    if (pageId !== null && page.id !== pageId) return;
    const geometry = getPageGeometry(page);
    if (!geometry) throw new TypeError(`pageIndex ${pageIndex} is not measured`);
    const marginPt = getNewMarginPt(geometry, page.id);
    if (marginPt === getMarginPt(geometry, side)) return;
    removedPages.push({ page, pageIndex });
    insertedPages.push({ page: setMargin(page, geometry, side, marginPt), pageIndex });
  });
  model.applyChange({ removedPages, insertedPages, added: [], removed: [] });
}

/** A margin that is already wider than `marginPt` stays as it is. */
export function enlargeMargins(model: DocumentModel, target: MarginTarget, marginPt: number): void {
  resizeMargins(model, target, (geometry) =>
    Math.max(marginPt, getMarginPt(geometry, target.side)),
  );
}

/** Removes what holds no notes. Resolves to the number of pages that keep a part of their margin. */
export async function removeMargins(
  model: DocumentModel,
  items: Pick<ItemRepository, 'listDocumentItems' | 'listPageItems'>,
  target: MarginTarget,
): Promise<number> {
  const itemsByPageId = new Map<string, Map<string, PageItem>>();
  const controller = new AbortController();
  await model.observeItems(
    () =>
      target.pageId === null
        ? items.listDocumentItems(model.documentId)
        : items.listPageItems(target.pageId),
    ({ added, removed }) => {
      for (const { pageId, id } of removed) itemsByPageId.get(pageId)?.delete(id);
      for (const item of added) {
        const pageItems = itemsByPageId.get(item.pageId) ?? new Map<string, PageItem>();
        itemsByPageId.set(item.pageId, pageItems.set(item.id, item));
      }
    },
    controller.signal,
  );
  controller.abort();
  let occupiedPageCount = 0;
  resizeMargins(model, target, (geometry, pageId) => {
    const pageItems = [...(itemsByPageId.get(pageId)?.values() ?? [])];
    const marginPt = getOccupiedMarginPt(geometry, target.side, pageItems);
    if (marginPt > 0) occupiedPageCount++;
    return marginPt;
  });
  return occupiedPageCount;
}
