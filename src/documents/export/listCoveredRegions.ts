import { listMarkItems, listMarks, mapAnnotation } from '../../domain/comments/embeddedMark';
import { isRestyled } from '../../domain/comments/ranks';
import type { Document, Page } from '../../domain/entities';
import type { Rect } from '../../domain/geometry/geometry';
import { groupBy } from '../../domain/groupBy';
import type { EmbeddedEdit } from '../../domain/items/pageItems';
import { mapConcurrently } from '../../domain/mapConcurrently';
import { isCoverItem } from '../../domain/redaction/redactItems';
import type { PdfSession } from '../PdfSessions';
import { mapToSource, type ErasedRegion } from '../redaction/buildRedactionJob';
import { loadAnnotationCovers, loadItemCovers } from '../redaction/loadCovers';
import type { ExportOptions } from './exportOptions';
import { inspectFile, type ExportServices } from './exportServices';
import { ignoreUnreadablePage, readCoverItems, removesHiddenWords } from './findHiddenWords';

/** A restyled comment is drawn from items, and a frame grows with its new text. */
async function loadCommentCovers(
  services: ExportServices,
  { pdf }: PdfSession,
  page: Page,
  edits: readonly EmbeddedEdit[],
  signal: AbortSignal | undefined,
): Promise<Rect[]> {
  const { commentRects } = await loadAnnotationCovers(pdf, page, edits, { signal });
  if (!edits.some(isRestyled)) return [...commentRects];
  const annotations = await pdf.getPageAnnotations(page.pdfPageIndex!, { signal });
  const items = listMarks(
    page.id,
    annotations.map((annotation) => mapAnnotation(page.space, annotation)),
    edits,
  )
    .filter(({ edit }) => isRestyled(edit))
    .flatMap(listMarkItems);
  return [...commentRects, ...(await loadItemCovers(services, items.filter(isCoverItem), signal))];
}

/**
 * Lists what a copy without comments would uncover: whatever lies beneath the opaque parts of the
 * file's comments and, if `options` remove hidden words, of the user's items.
 */
export async function listCoveredRegions(
  services: ExportServices,
  document: Document,
  session: PdfSession,
  options: ExportOptions,
  signal: AbortSignal | undefined,
): Promise<ErasedRegion[]> {
  const [pages, edits, coverItems, file] = await Promise.all([
    services.storage.pages.listPages(document.id),
    services.storage.items.listDocumentItems(document.id, ['embeddedEdit']),
    removesHiddenWords(document, options) ? readCoverItems(services, document.id) : null,
    inspectFile(services, session, { signal }),
  ]);
  const editsByPageId = groupBy(edits, ({ pageId }) => pageId);
  const commentedIndexes = new Set([
    ...file.commentPageIndexes,
    ...file.attachments.map(({ pageIndex }) => pageIndex),
  ]);
  const regions = await mapConcurrently(pages, async (page) => {
    const { id, pdfPageIndex: pageIndex = null } = page;
    if (pageIndex === null) return [];
    const commentRects = commentedIndexes.has(pageIndex)
      ? await loadCommentCovers(services, session, page, editsByPageId.get(id) ?? [], signal).catch(
          ignoreUnreadablePage,
        )
      : null;
    const rects = [
      ...(commentRects ?? []),
      ...(await loadItemCovers(services, coverItems?.get(id) ?? [], signal)),
    ];
    if (rects.length === 0) return [];
    return [{ pageIndex, rects: await mapToSource(session, page, pageIndex, rects) }];
  });
  return regions.flat();
}
