/** Works out the pages and items of a document after an update to a new version of its file. */
import type { Bookmark, Page } from '../entities';
import type { PageSpace } from '../geometry/pageGeometry';
import { createId } from '../id';
import type { PageItem } from '../items/pageItems';
import { mapConcurrently } from '../mapConcurrently';
import type { Alignment } from './alignment/alignVersions';
import { NO_INDEX } from './alignment/IndexMap';
import { countWords, type WordSequence } from './alignment/WordSequence';
import { createAnchoringContext, type AnchoringContext } from './anchoring/AnchoringContext';
import { relocateGaps } from './anchoring/relocateGaps';
import { distributeItems } from './distributeItems';
import { ItemDistributor } from './ItemDistributor';
import { createKeptPageLabel, isKeptPageLabel } from './keptPages';
import { buildNewSpaces } from './newSpaces';
import { listPageChanges } from './pageChanges';
import type { ItemsByPageId, UpdatePlan, UpdateRequest, UpdateSources } from './updatePlan';

/** A page of the updated document that shows a page of one of the two files. */
interface FilePage {
  readonly id: string;
  readonly source: UpdatePlan['filePages'][number];
  readonly space: PageSpace | undefined;
  readonly items: readonly PageItem[];
}

function getBodyText(words: WordSequence, pageIndex: number): string {
  const body = words.bodyRanges[pageIndex];
  return countWords(body) > 0 ? words.getText(body) : '';
}

/**
 * Whether a position on the old page means the same on its match. Only then does the page keep its
 * ID, under which sync adds the items that another device made before it had the new version.
 */
function hasSameContent(
  { words, pageLinks, changedImageIndexes }: Alignment,
  oldPageIndex: number,
  oldItems: readonly PageItem[],
  newItemsById: ReadonlyMap<string, PageItem> | undefined,
): boolean {
  return (
    getBodyText(words.old, oldPageIndex) ===
      getBodyText(words.new, pageLinks.newIndexes[oldPageIndex]) &&
    !changedImageIndexes.has(oldPageIndex) &&
    oldItems.every((item) => (newItemsById?.get(item.id) ?? item) === item)
  );
}

async function createKeptPage(
  context: AnchoringContext,
  { page, pageIndex }: { readonly page: Page; readonly pageIndex: number },
  items: readonly PageItem[],
  oldLabel: PageItem | undefined,
): Promise<FilePage> {
  const isMatched = context.alignment.pageLinks.newIndexes[pageIndex] !== NO_INDEX;
  const id = isMatched ? createId() : page.id;
  const source = { version: 'old', pageIndex } as const;
  const oldSpace = page.space ?? undefined;
  if (oldLabel) return { id, source, space: oldSpace, items: [...items, oldLabel] };
  const { geometry } = await context.loadPage('old', pageIndex);
  const reason = isMatched ? 'replaced' : 'removed';
  const { label, space } = createKeptPageLabel(id, { ...geometry, space: oldSpace }, reason);
  return { id, source, space, items: [...items, label] };
}

/** Paper and kept pages follow the new page that has the text which preceded them. */
function orderPages(
  { pageLinks }: Alignment,
  oldPages: readonly Page[],
  newPages: readonly FilePage[],
  keptPages: ReadonlyMap<number, FilePage>,
): (FilePage | Page)[] {
  const groups: (FilePage | Page)[][] = [[], ...newPages.map((page) => [page])];
  let group = groups[0];
  for (const page of oldPages) {
    if (page.paperStyle !== null) {
      group.push(page);
      continue;
    }
    const matchIndex = pageLinks.newIndexes[page.pdfPageIndex];
    if (matchIndex !== NO_INDEX) group = groups[matchIndex + 1];
    const keptPage = keptPages.get(page.pdfPageIndex);
    if (keptPage) group.push(keptPage);
  }
  return groups.flat();
}

/** A page has one bookmark, so the labels of two that meet are joined. */
function mapBookmarks(
  bookmarks: readonly Bookmark[],
  successorIds: UpdatePlan['successorIds'],
): Bookmark[] {
  const labelsByPageId = new Map<string, Set<string>>();
  for (const { pageId: oldPageId, label } of bookmarks) {
    const pageId = successorIds[oldPageId] ?? oldPageId;
    labelsByPageId.set(pageId, (labelsByPageId.get(pageId) ?? new Set<string>()).add(label));
  }
  return [...labelsByPageId].map(([pageId, labels]) => ({
    pageId,
    label: [...labels].filter(Boolean).join(' · '),
  }));
}

function listChangedItems(
  filePages: readonly FilePage[],
  oldItemsByPageId: ItemsByPageId,
): ItemsByPageId {
  const changedPages = filePages.filter(({ id, items }) => {
    const oldItems = new Set(oldItemsByPageId.get(id));
    return oldItems.size !== items.length || items.some((item) => !oldItems.has(item));
  });
  return new Map(
    changedPages.map(({ id, items }) => [id, items.map((item) => ({ ...item, pageId: id }))]),
  );
}

export async function planUpdate(
  alignment: Alignment,
  request: UpdateRequest,
  sources: UpdateSources,
): Promise<{ plan: UpdatePlan; itemsByPageId: ItemsByPageId }> {
  const { pageLinks, successorIndexes } = alignment;
  const oldPages = request.pages.filter((page) => page.paperStyle === null);
  const oldIndexesById = new Map(oldPages.map(({ id }, pageIndex) => [id, pageIndex]));
  const oldSpaces = oldPages.map((page) => page.space ?? undefined);
  const sourceContext = createAnchoringContext(alignment, sources.readPage, { old: oldSpaces });
  const { spaces, gapRelocations } = buildNewSpaces(
    alignment,
    oldSpaces,
    await mapConcurrently([...oldPages.keys()], (index) => relocateGaps(sourceContext, index)),
  );
  const context: AnchoringContext = {
    ...sourceContext,
    getSpace: (version, pageIndex) => (version === 'old' ? oldSpaces : spaces)[pageIndex],
  };

  const itemPageIds = new Set(request.itemPageIds);
  const oldItems = await mapConcurrently(
    [...oldPages.entries()].filter(([, { id }]) => itemPageIds.has(id)),
    async ([pageIndex, { id }]) => [pageIndex, await sources.readPageItems(id)] as const,
  );
  const oldItemsByIndex = new Map(oldItems);
  const distributor = new ItemDistributor(context, oldIndexesById, request.canStoreQuotes);
  await distributeItems(context, sources, oldItemsByIndex, gapRelocations, distributor);

  const newPages = Array.from(pageLinks.oldIndexes, (oldPageIndex, pageIndex): FilePage => {
    const itemsById = distributor.newPageItems.get(pageIndex);
    const keepsId =
      oldPageIndex !== NO_INDEX &&
      hasSameContent(alignment, oldPageIndex, oldItemsByIndex.get(oldPageIndex) ?? [], itemsById);
    return {
      id: keepsId ? oldPages[oldPageIndex].id : createId(),
      source: { version: 'new', pageIndex },
      space: spaces[pageIndex],
      items: [...(itemsById?.values() ?? [])],
    };
  });
  const bookmarkedIds = new Set(request.bookmarks.map(({ pageId }) => pageId));
  const keptPages = new Map<number, FilePage>();
  const successorIds: Record<string, string> = {};
  for (const [pageIndex, page] of oldPages.entries()) {
    const items = distributor.keptPageItems.get(pageIndex) ?? [];
    const successor = newPages[successorIndexes[pageIndex]] as FilePage | undefined;
    if (items.length > 0 || (!successor && bookmarkedIds.has(page.id))) {
      const oldLabel = oldItemsByIndex.get(pageIndex)?.find(isKeptPageLabel);
      keptPages.set(pageIndex, await createKeptPage(context, { page, pageIndex }, items, oldLabel));
    }
    if (successor && successor.id !== page.id && keptPages.get(pageIndex)?.id !== page.id)
      successorIds[page.id] = successor.id;
  }

  const filePages: FilePage[] = [];
  const pages = orderPages(alignment, request.pages, newPages, keptPages).map((page): Page => {
    if (!('source' in page)) return page;
    const pdfPageIndex = filePages.push(page) - 1;
    return { id: page.id, pdfPageIndex, paperStyle: null, geometry: null, space: page.space };
  });
  const plan: UpdatePlan = {
    pages,
    filePages: filePages.map(({ source }) => source),
    successorIds,
    bookmarks: mapBookmarks(request.bookmarks, successorIds),
    changes: listPageChanges(alignment),
    missingMarks: distributor.missingMarks.sort(
      (first, second) => first.oldPageIndex - second.oldPageIndex,
    ),
    placedCount: distributor.placedCount,
  };
  const oldItemsByPageId = new Map(oldItems.map(([index, items]) => [oldPages[index].id, items]));
  return { plan, itemsByPageId: listChangedItems(filePages, oldItemsByPageId) };
}
