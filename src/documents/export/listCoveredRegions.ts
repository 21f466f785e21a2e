import type { Document } from '../../domain/entities';
import { groupBy } from '../../domain/groupBy';
import { filterItems } from '../../domain/items/itemOperations';
import { listOpaqueFillBounds } from '../../domain/redaction/redactItems';
import type { PdfSession } from '../PdfSessions';
import { mapToSource, type ErasedRegion } from '../redaction/buildRedactionJob';
import { loadCommentCovers } from '../redaction/loadCommentCovers';
import type { ExportContent } from './exportOptions';
import type { ExportServices } from './exportServices';
import { ignoreUnreadablePage } from './findHiddenWords';

/**
 * Lists what a copy without comments would uncover: whatever lies beneath the opaque parts of the
 * file's comments and, if `content` has them, beneath the user's filled shapes.
 */
export async function listCoveredRegions(
  { storage, pdfEngine }: ExportServices,
  document: Document,
  session: PdfSession,
  content: ExportContent,
  signal: AbortSignal | undefined,
): Promise<ErasedRegion[]> {
  const [pages, items, { commentPageIndexes }] = await Promise.all([
    storage.pages.listPages(document.id),
    storage.items.listDocumentItems(document.id, ['embeddedEdit', 'annotation']),
    pdfEngine.serveFiles((callbacks) =>
      pdfEngine.callService('writing', 'inspectFile', session.source, { signal, callbacks }),
    ),
  ]);
  const itemsByPageId = groupBy(items, ({ pageId }) => pageId);
  const commentedIndexes = new Set(commentPageIndexes);
  const regions: ErasedRegion[] = [];
  for (const page of pages) {
    const { pdfPageIndex: pageIndex = null } = page;
    if (pageIndex === null) continue;
    const pageItems = itemsByPageId.get(page.id) ?? [];
    const commentRects = commentedIndexes.has(pageIndex)
      ? await loadCommentCovers(session.pdf, page, pageItems, { signal }).catch(
          ignoreUnreadablePage,
        )
      : null;
    const shapes = content === 'notes' ? filterItems(pageItems, 'shape') : [];
    const rects = [...(commentRects ?? []), ...shapes.flatMap(listOpaqueFillBounds)];
    if (rects.length > 0)
      regions.push({ pageIndex, rects: await mapToSource(session, page, pageIndex, rects) });
  }
  return regions;
}
