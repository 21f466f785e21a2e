import type { Document } from '../../domain/entities';
import { groupBy } from '../../domain/groupBy';
import type { PageItem } from '../../domain/items/pageItems';
import { mapConcurrently } from '../../domain/mapConcurrently';
import { isCoverItem } from '../../domain/redaction/redactItems';
import { throwIfAborted } from '../../domain/task';
import type { HiddenText, HiddenWordRequest } from '../../engine/rpc/rasterMethods';
import { hasPdfErrorCode } from '../../engine/rpc/types';
import { getImagePaths } from '../getImagePaths';
import type { PdfSession } from '../PdfSessions';
import type { ErasedRegion } from '../redaction/buildRedactionJob';
import type { ExportOptions } from './exportOptions';
import { requirePdfSession, type ExportServices, type HiddenWordPage } from './exportServices';

/** By page ID. */
export async function readCoverItems(
  { storage }: ExportServices,
  documentId: string,
): Promise<Map<string, PageItem[]>> {
  const items = await storage.items.listDocumentItems(documentId, [
    'stroke',
    'image',
    'annotation',
    'excerpt',
  ]);
  return groupBy(items.filter(isCoverItem), ({ pageId }) => pageId);
}

/** A page that cannot be shown has nothing that the user could have covered. */
export function ignoreUnreadablePage(error: unknown): null {
  if (hasPdfErrorCode(error, 'PAGE_FAILED', 'PAGE_TOO_LARGE', 'STREAM_TOO_LARGE')) return null;
  throw error;
}

async function findPageHiddenText(
  { storage, pdfEngine }: ExportServices,
  { pdf, source, textSource }: PdfSession,
  page: Pick<HiddenWordRequest, 'pageIndex' | 'space' | 'items' | 'markedRects'>,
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

/** Lists the pages on which the user's opaque items hide text of the file completely. */
export async function findHiddenWords(
  services: ExportServices,
  document: Document,
  signal?: AbortSignal,
): Promise<HiddenWordPage[]> {
  if (document.kind !== 'pdf') return [];
  const itemsByPageId = await readCoverItems(services, document.id);
  if (itemsByPageId.size === 0) return [];
  const marks = await services.storage.items.listDocumentItems(document.id, ['redaction']);
  const marksByPageId = groupBy(marks, ({ pageId }) => pageId);
  const pages = (await services.storage.pages.listPages(document.id)).flatMap((page, pageIndex) => {
    const { id, pdfPageIndex = null, space = null } = page;
    const items = itemsByPageId.get(id);
    if (!items || pdfPageIndex === null) return [];
    const markedRects = marksByPageId.get(id)?.flatMap(({ rects }) => rects) ?? [];
    return { pageIndex, filePage: { pageIndex: pdfPageIndex, space, items, markedRects } };
  });
  const session = await requirePdfSession(services, document);
  try {
    const results = await mapConcurrently(pages, async ({ pageIndex, filePage }) => {
      throwIfAborted(signal);
      const text = await findPageHiddenText(services, session, filePage, signal).catch(
        ignoreUnreadablePage,
      );
      return text?.wordCount ? [{ ...text, pageIndex, filePageIndex: filePage.pageIndex }] : [];
    });
    return results.flat();
  } finally {
    session.release();
  }
}

export function removesHiddenWords(
  { kind }: Document,
  { content, hiddenWords }: ExportOptions,
): boolean {
  if (kind !== 'pdf' || content === 'original') return false;
  return hiddenWords ? hiddenWords === 'remove' : content === 'flattened';
}

/** Lists the hidden words that a copy with `options` omits. */
export async function listHiddenWordRegions(
  services: ExportServices,
  document: Document,
  options: ExportOptions,
  signal: AbortSignal | undefined,
): Promise<(ErasedRegion & HiddenText)[]> {
  if (!removesHiddenWords(document, options)) return [];
  const pages = await (services.loadHiddenWords?.(document, signal) ??
    findHiddenWords(services, document, signal));
  return pages.map(({ filePageIndex, ...page }) => ({ ...page, pageIndex: filePageIndex }));
}
