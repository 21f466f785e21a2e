/** Undoable edits of a page list. A PDF supports inserted paper and `updatePage`. */
import type { DocumentModel } from '../DocumentModel';
import type { Page } from '../../domain/entities';
import { transformRect } from '../../domain/geometry/matrix';
import { getDisplayedSize, getPageToDisplayMatrix } from '../../domain/geometry/pageGeometry';
import { createId } from '../../domain/id';
import { getItemBounds } from '../../domain/items/itemOperations';
import { assertPageCount, MAX_PAGE_COUNT } from '../../domain/limits';
import type { PageItem } from '../../domain/items/pageItems';
import { getPageGeometry } from '../../domain/pages/page';
import { updateSpace } from '../../domain/space/pageSpace';

/** The part of the last page's height below which an item is near the end of the document. */
const END_ZONE_START_FRACTION = 0.75;

export async function loadPageItems(model: DocumentModel, page: Page): Promise<PageItem[]> {
  return (await model.contents.loadContent(page.id)).listItems();
}

/** An empty page has the margins of `template`, but not the gaps between its notes. */
export function createEmptyPage(template: Page): Page {
  return { ...(template.space ? updateSpace(template, { gaps: [] }) : template), id: createId() };
}

/** Inserts a page with the paper of `template`, and copies of `items`. */
export function insertPage(
  model: DocumentModel,
  pageIndex: number,
  template: Page,
  items: readonly PageItem[] = [],
): void {
  assertPageCount(model.storedPages.length + 1);
  const page = items.length > 0 ? { ...template, id: createId() } : createEmptyPage(template);
  model.applyChange({
    insertedPages: [{ page, pageIndex, isCreated: true }],
    added: items.map((item) => ({ ...item, pageId: page.id })),
    removed: [],
  });
}

/** Appends an empty page with the paper of the last one. */
export function appendPage(model: DocumentModel): void {
  insertPage(model, model.storedPages.length, model.storedPages[model.storedPages.length - 1]);
}

/** Shows a provisional page with the paper of the last one. */
export function offerNextPage(model: DocumentModel): void {
  const { pages } = model;
  if (pages.length < MAX_PAGE_COUNT) model.offerPage(createEmptyPage(pages[pages.length - 1]));
}

export function isNearDocumentEnd({ pages }: DocumentModel, item: PageItem): boolean {
  const page = pages[pages.length - 1];
  const geometry = item.pageId === page.id && getPageGeometry(page);
  if (!geometry) return false;
  const { y, height } = transformRect(getPageToDisplayMatrix(geometry), getItemBounds(item));
  return y + height > END_ZONE_START_FRACTION * getDisplayedSize(geometry).height;
}

export async function duplicatePage(model: DocumentModel, page: Page): Promise<void> {
  const items = await loadPageItems(model, page);
  insertPage(model, model.getPageIndex(page.id) + 1, page, items);
}

/** Returns a function that restores the page, or null when it is missing or the only one. */
export async function deletePage(model: DocumentModel, page: Page): Promise<(() => void) | null> {
  const items = await loadPageItems(model, page);
  const pageIndex = model.getPageIndex(page.id);
  if (pageIndex < 0 || model.storedPages.length === 1) return null;
  model.applyChange({ removedPages: [{ page, pageIndex }], removed: items, added: [] });
  return () => {
    if (model.getPageIndex(page.id) >= 0) return;
    const insertedPages = [{ page, pageIndex: Math.min(pageIndex, model.storedPages.length) }];
    model.applyChange({ insertedPages, added: items, removed: [] });
  };
}

/** Gives `page` the source and space of `template`, and keeps its items. */
export function updatePage(model: DocumentModel, page: Page, template: Page): void {
  const pageIndex = model.getPageIndex(page.id);
  model.applyChange({
    removedPages: [{ page, pageIndex }],
    insertedPages: [{ page: { ...template, id: page.id }, pageIndex }],
    added: [],
    removed: [],
  });
}
