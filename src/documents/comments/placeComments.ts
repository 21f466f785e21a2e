import type { Page } from '../../domain/entities';
import { getMarginOffset, getWritableRect } from '../../domain/geometry/pageGeometry';
import { transformItem } from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import { getPageGeometry } from '../../domain/pages/page';
import type { Placement } from '../../domain/revisions/anchoring/AnchoringContext';
import { AbortError } from '../../domain/task';
import type { PdfDocument } from '../../engine/PdfDocument';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { DocumentSession } from '../DocumentSession';
import { createVersionReaders } from '../revisions/createVersionReaders';

const SIZE_TOLERANCE_PT = 1;

/** Whether the page of `copy` is an export of the document's, with its margins, gaps or paper. */
async function isExportedPage(
  { model, pageMeasurer, pdfPages }: DocumentSession,
  copy: PdfDocument,
  pageIndex: number,
): Promise<boolean> {
  if (!pdfPages || copy.pageCount !== model.pages.length) return false;
  await pageMeasurer?.measurePage(pageIndex);
  const page = model.pages[pageIndex];
  const geometry = getPageGeometry(page);
  // Any other page is anchored by its content, which a revision may have moved.
  if (!geometry || (page.paperStyle === null && !page.space)) return false;
  const [{ widthPt, heightPt }] = await copy.getPageGeometries(pageIndex, 1);
  const { width, height } = getWritableRect(geometry);
  if (Math.max(Math.abs(width - widthPt), Math.abs(height - heightPt)) > SIZE_TOLERANCE_PT)
    return false;
  const layouts = await Promise.all([
    copy.getTextLayout(pageIndex),
    pdfPages.textSource.loadLayout(pageIndex),
  ]);
  const [copyText, text] = layouts.map((layout) => layout.text.replace(/\s/g, ''));
  return copyText === text;
}

function moveToPage(items: readonly PageItem[], { id }: Page): PageItem[] {
  return items.map((item) => ({ ...item, pageId: id }));
}

/** Returns the items of `placements`, which are by page of `copy`, on the pages of the document. */
export async function placeComments(
  { pdfEngine }: { readonly pdfEngine: Pick<PdfEngine, 'callService'> },
  session: DocumentSession,
  copy: PdfDocument,
  placements: readonly Placement[],
  signal: AbortSignal,
): Promise<PageItem[]> {
  const { model, pdfSession } = session;
  if (!pdfSession) throw new AbortError();
  const placedItems: PageItem[][] = [];
  const otherPlacements: Placement[] = [];
  for (const placement of placements) {
    if (!(await isExportedPage(session, copy, placement.pageIndex))) {
      otherPlacements.push(placement);
      continue;
    }
    const page = model.pages[placement.pageIndex];
    const { x, y } = getMarginOffset(page.space);
    const items = placement.items.map((item) =>
      x || y ? transformItem(item, [1, 0, 0, 1, -x, -y]) : item,
    );
    placedItems.push(moveToPage(items, page));
  }
  if (otherPlacements.length === 0) return placedItems.flat();

  const filePages = model.pages.filter((page) => page.paperStyle === null);
  const request = {
    placements: otherPlacements,
    spaces: filePages.map(({ space }) => space ?? null),
  };
  const pageCounts = { old: copy.pageCount, new: pdfSession.pdf.pageCount };
  const callbacks = createVersionReaders(
    { old: { pdf: copy }, new: pdfSession },
    signal,
    () => undefined,
  );
  const results = await pdfEngine.callService(
    'revision',
    'relocateComments',
    { request, pageCounts },
    { signal, callbacks },
  );
  return [
    ...placedItems,
    ...results.map(({ pageIndex, items }) => moveToPage(items, filePages[pageIndex])),
  ].flat();
}
