/** Puts an excerpt into a notebook, whether or not that is open. */
import PQueue from 'p-queue';
import type { ChangeSet, IndexedPage } from '../../domain/changes/changeSet';
import type { Page } from '../../domain/entities';
import { findFreeRect, getUsableRect } from '../../domain/excerpts/freeSpace';
import { measurePictureCard, measureTextCards } from '../../domain/excerpts/measureCards';
import type { Point } from '../../domain/geometry/geometry';
import type { PageGeometry } from '../../domain/geometry/pageGeometry';
import { createId } from '../../domain/id';
import type { Excerpt, PageItem } from '../../domain/items/pageItems';
import { assertPageCount } from '../../domain/limits';
import { getPageGeometry } from '../../domain/pages/page';
import { listVisibleBounds } from '../../domain/space/pageSpace';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { Storage } from '../../storage/api/Storage';
import type { DocumentModel } from '../DocumentModel';
import type { DocumentRegistry } from '../DocumentRegistry';
import { createEmptyPage, loadPageItems } from '../notebooks/notebookPages';
import type { CapturedExcerpt } from './captureExcerpt';

const TEXT_COLOR = '#000000';

interface ExcerptServices {
  readonly storage: Pick<Storage, 'items' | 'revisions'>;
  readonly documents: Pick<DocumentRegistry, 'openSession'>;
  readonly pdfEngine: Pick<PdfEngine, 'callService'>;
}

export interface Destination {
  readonly notebookId: string;
  /** Without it, or without free space on that page, the excerpt follows the notebook's last notes. */
  readonly position?: { readonly pageId: string; readonly point: Point };
}

export interface Insertion {
  readonly notebookId: string;
  readonly change: ChangeSet;
}

/** Two excerpts that are placed concurrently would choose the same space. */
const editQueue = new PQueue({ concurrency: 1 });

function editNotebook<Result>(
  { documents }: ExcerptServices,
  notebookId: string,
  editModel: (model: DocumentModel) => Promise<Result>,
): Promise<Result> {
  return editQueue.add(async () => {
    const controller = new AbortController();
    try {
      return await editModel((await documents.openSession(notebookId, controller.signal)).model);
    } finally {
      controller.abort();
    }
  });
}

function getPaperGeometry(page: Page): PageGeometry {
  const geometry = getPageGeometry(page);
  if (!geometry) throw new TypeError(`pageId ${page.id} is not paper`);
  return geometry;
}

/** Returns the last page that has an item, and the empty ones after it. */
async function listEndPages({ storage }: ExcerptServices, model: DocumentModel): Promise<Page[]> {
  await model.saveQueue.flush();
  const usedIds = new Set(await storage.revisions.listItemPageIds(model.documentId));
  const lastIndex = model.storedPages.findLastIndex(({ id }) => usedIds.has(id));
  return model.storedPages.slice(Math.max(0, lastIndex));
}

async function planInsertion(
  services: ExcerptServices,
  model: DocumentModel,
  { text, picture, origins }: CapturedExcerpt,
  position: Destination['position'],
): Promise<ChangeSet & { readonly added: readonly Excerpt[] }> {
  const endPages = await listEndPages(services, model);
  const dropPage = model.pages.find(({ id }) => id === position?.pageId);
  const template = dropPage ?? endPages[0];
  const maxSizePt = getUsableRect(getPaperGeometry(createEmptyPage(template)));
  const cards = picture
    ? [measurePictureCard(picture.sizePt, text, maxSizePt)]
    : await measureTextCards(text, maxSizePt, (request) =>
        services.pdfEngine.callService('layout', 'layoutTextBox', request),
      );

  const added: Excerpt[] = [];
  const insertedPages: IndexedPage[] = [];
  const appendPage = (page: Page): Page => {
    const pageIndex = model.storedPages.length + insertedPages.length;
    assertPageCount(pageIndex + 1);
    insertedPages.push({ page, pageIndex, isCreated: true });
    return page;
  };
  const candidates = dropPage && cards.length === 1 ? [dropPage, ...endPages] : endPages;
  let center = candidates === endPages ? null : (position?.point ?? null);
  for (const { sizePt, textOffset, ...fields } of cards) {
    for (;;) {
      const isNewPage = candidates.length === 0;
      if (isNewPage) candidates.push(appendPage(createEmptyPage(template)));
      const [page] = candidates;
      const items: PageItem[] = [
        ...(model.getPageIndex(page.id) < 0 ? [] : await loadPageItems(model, page)),
        ...added.filter(({ pageId }) => pageId === page.id),
      ];
      const rect = findFreeRect(getPaperGeometry(page), listVisibleBounds(items), sizePt, center);
      center = null;
      if (rect) {
        const { source } = origins.findLast((origin) => origin.textOffset <= textOffset)!;
        added.push({
          kind: 'excerpt',
          id: createId(),
          pageId: page.id,
          zIndex: items.reduce((zIndex, item) => Math.max(zIndex, item.zIndex + 1), 0),
          createdAt: Date.now(),
          ...{ ...fields, rect, source, color: TEXT_COLOR },
          ...(picture && { fileId: picture.fileId }),
        });
        break;
      }
      if (isNewPage)
        throw new RangeError(`sizePt ${sizePt.width} x ${sizePt.height} exceeds an empty page`);
      candidates.shift();
    }
  }
  return { added, removed: [], insertedPages };
}

/** The cards and any pages that they need are one undo step of the notebook. */
export function insertExcerpt(
  services: ExcerptServices,
  captured: CapturedExcerpt,
  { notebookId, position }: Destination,
): Promise<Insertion> {
  return editNotebook(services, notebookId, async (model) => {
    // The anchors are stored first, so that no excerpt lacks one. They are no undo step of the PDF.
    const anchors = captured.origins.map(({ anchor }) => anchor);
    const { documentId } = captured.origins[0].source;
    await services.storage.items.commitChange(documentId, { added: anchors, removed: [] });
    const change = await planInsertion(services, model, captured, position);
    model.applyChange(change);
    await model.saveQueue.flush();
    return { notebookId, change };
  });
}

/** Removes the cards of `insertion`, and the pages that it added if nothing else is on them. */
export function revertInsertion(
  services: ExcerptServices,
  { notebookId, change }: Insertion,
): Promise<void> {
  return editNotebook(services, notebookId, async (model) => {
    const cardIds = new Set(change.added.map(({ id }) => id));
    const createdIds = new Set(change.insertedPages?.map(({ page }) => page.id));
    const removed: PageItem[] = [];
    const removedPages: IndexedPage[] = [];
    for (const [pageIndex, page] of model.storedPages.entries()) {
      if (!change.added.some(({ pageId }) => pageId === page.id)) continue;
      const items = await loadPageItems(model, page);
      removed.push(...items.filter(({ id }) => cardIds.has(id)));
      if (pageIndex > 0 && createdIds.has(page.id) && items.every(({ id }) => cardIds.has(id)))
        removedPages.push({ page, pageIndex, isCreated: true });
    }
    model.applyChange({ added: [], removed, removedPages });
    await model.saveQueue.flush();
  });
}
