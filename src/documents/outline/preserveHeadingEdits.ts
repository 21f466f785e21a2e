import { EditedOutline } from '../../domain/outline/EditedOutline';
import type { PagePlan } from '../../domain/pages/pagePlan';
import type { Storage } from '../../storage/api/Storage';
import { readDocument } from '../DocumentSession';
import { PdfPageAdapter } from '../PdfPageAdapter';
import type { PdfSessions } from '../PdfSessions';

interface HeadingServices {
  readonly storage: Pick<Storage, 'items' | 'library' | 'pages'>;
  readonly pdfSessions: Pick<PdfSessions, 'openSession'>;
}

/**
 * Moves the edits of headings without a destination off the pages that `plan` deletes from its first
 * source. The outline is the same afterwards, so this need not share the plan's transaction.
 */
export async function preserveHeadingEdits(
  { storage, pdfSessions }: HeadingServices,
  { sourceDocumentIds: [documentId], pages: plannedPages }: PagePlan,
): Promise<void> {
  const items = await storage.items.listDocumentItems(documentId, ['outlineEntry']);
  if (items.every(({ sourceRank }) => sourceRank === null)) return;
  const pages = await storage.pages.listPages(documentId);
  const keptPageIndexes = new Set(
    plannedPages.flatMap((page) =>
      page.type === 'source' && page.sourceIndex === 0 ? page.pageIndex : [],
    ),
  );
  if (keptPageIndexes.size === pages.length) return;
  const session = await pdfSessions.openSession(await readDocument(storage, documentId));
  if (!session) return;
  const source = await new PdfPageAdapter(session, pages).pdf
    .getOutline()
    .finally(() => session.release());
  const change = new EditedOutline(source, items, pages).buildHeadingMoves(keptPageIndexes);
  if (change.added.length > 0) await storage.items.commitChange(documentId, change);
}
