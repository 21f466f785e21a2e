import type { Document } from '../../domain/entities';
import { isOpaqueItem } from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import { mapConcurrently } from '../../domain/mapConcurrently';
import { throwIfAborted } from '../../domain/task';
import type { HiddenText, HiddenWordRequest } from '../../engine/rpc/rasterMethods';
import { hasPdfErrorCode } from '../../engine/rpc/types';
import type { PdfSession } from '../PdfSessions';
import { getImagePaths } from './exportJobs';
import { requirePdfSession, type ExportServices, type HiddenWordPage } from './exportServices';

async function readCoveringItems(
  { storage }: ExportServices,
  documentId: string,
): Promise<Map<string, PageItem[]>> {
  const itemsByPageId = new Map<string, PageItem[]>();
  for (const item of await storage.items.listDocumentItems(documentId, ['stroke', 'image'])) {
    if (isOpaqueItem(item) && !itemsByPageId.get(item.pageId)?.push(item))
      itemsByPageId.set(item.pageId, [item]);
  }
  return itemsByPageId;
}

/** A page that cannot be shown has nothing that the user could have covered. */
function ignoreUnreadablePage(error: unknown): null {
  if (hasPdfErrorCode(error, 'PAGE_FAILED', 'PAGE_TOO_LARGE', 'STREAM_TOO_LARGE')) return null;
  throw error;
}

async function findOnPage(
  { storage, pdfEngine }: ExportServices,
  { pdf, source, textSource }: PdfSession,
  page: Pick<HiddenWordRequest, 'pageIndex' | 'space' | 'items'>,
  signal?: AbortSignal,
): Promise<HiddenText> {
  const [layout, [{ blocks }], imagePathsByFileId] = await Promise.all([
    textSource.loadLayout(page.pageIndex),
    pdf.extractPageTexts(page.pageIndex, 1, { signal }),
    getImagePaths(storage, [page]),
  ]);
  const request = { ...page, source, layout, blocks, imagePathsByFileId };
  return pdfEngine.serveFiles((callbacks) =>
    pdfEngine.callService('raster', 'findHiddenText', request, { signal, callbacks }),
  );
}

/** Lists the pages on which the user's pen strokes or pictures hide text of the file completely. */
export async function findHiddenWords(
  services: ExportServices,
  document: Document,
  signal?: AbortSignal,
): Promise<HiddenWordPage[]> {
  if (document.kind !== 'pdf') return [];
  const itemsByPageId = await readCoveringItems(services, document.id);
  if (itemsByPageId.size === 0) return [];
  const pages = (await services.storage.pages.listPages(document.id)).flatMap((page, pageIndex) => {
    const { id, pdfPageIndex = null, space = null } = page;
    const items = itemsByPageId.get(id);
    if (!items || pdfPageIndex === null) return [];
    return { pageIndex, filePage: { pageIndex: pdfPageIndex, space, items } };
  });
  const session = await requirePdfSession(services, document);
  try {
    const results = await mapConcurrently(pages, async ({ pageIndex, filePage }) => {
      throwIfAborted(signal);
      const text = await findOnPage(services, session, filePage, signal).catch(
        ignoreUnreadablePage,
      );
      return text?.wordCount ? [{ ...text, pageIndex, filePageIndex: filePage.pageIndex }] : [];
    });
    return results.flat();
  } finally {
    session.release();
  }
}
