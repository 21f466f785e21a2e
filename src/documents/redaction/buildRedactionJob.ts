import type { Page } from '../../domain/entities';
import { getRectIntersection, translateRect, type Rect } from '../../domain/geometry/geometry';
import { listSourceSlices } from '../../domain/geometry/sourceMapping';
import type { RedactionMark } from '../../domain/items/pageItems';
import type { RedactedPage, RedactionJob } from '../../engine/rpc/writeJob';
import { PdfPageAdapter } from '../PdfPageAdapter';
import type { PdfSession } from '../PdfSessions';
import { readTerms } from './readTerms';

/** Content of the file to remove without a black box, because the user's own item hides it. */
export interface ErasedRegion {
  /** In the file. */
  readonly pageIndex: number;
  /** In source points. */
  readonly rects: readonly Rect[];
}

export interface RedactionRequest {
  readonly erasedRegions?: readonly ErasedRegion[];
  /** By default they are kept only if the document has no mark. */
  readonly shouldKeepAttachments?: boolean;
}

/** Converts to source points, and omits the parts in gaps. */
async function mapToSource(
  { pdf }: PdfSession,
  { space }: Page,
  pdfPageIndex: number,
  rects: readonly Rect[],
): Promise<readonly Rect[]> {
  if (!space?.gaps.length) return rects;
  const [geometry] = await pdf.getPageGeometries(pdfPageIndex, 1);
  return listSourceSlices({ ...geometry, space }).flatMap(({ sourceRect, offset }) =>
    rects.flatMap(
      (rect) =>
        getRectIntersection(translateRect(rect, { x: -offset.x, y: -offset.y }), sourceRect) ?? [],
    ),
  );
}

export async function buildRedactionJob(
  session: PdfSession,
  { pages, marks }: { pages: readonly Page[]; marks: readonly RedactionMark[] },
  { erasedRegions = [], shouldKeepAttachments = marks.length === 0 }: RedactionRequest,
  signal: AbortSignal | undefined,
): Promise<RedactionJob> {
  const indexesByPageId = new Map(pages.map(({ id }, pageIndex) => [id, pageIndex]));
  const marksByPageIndex = new Map<number, RedactionMark[]>();
  for (const mark of marks) {
    const pageIndex = indexesByPageId.get(mark.pageId) ?? -1;
    marksByPageIndex.set(pageIndex, [...(marksByPageIndex.get(pageIndex) ?? []), mark]);
  }
  const redactedPages: RedactedPage[] = [];
  for (const [index, page] of pages.entries()) {
    const { pdfPageIndex: pageIndex = null } = page;
    const pageRects = marksByPageIndex.get(index)?.flatMap(({ rects }) => rects) ?? [];
    const unmarkedRects = erasedRegions.flatMap((region) =>
      region.pageIndex === pageIndex ? region.rects : [],
    );
    if (pageIndex === null || pageRects.length + unmarkedRects.length === 0) continue;
    const rects = await mapToSource(session, page, pageIndex, pageRects);
    if (rects.length + unmarkedRects.length > 0)
      redactedPages.push({ pageIndex, rects, unmarkedRects });
  }
  const { textSource } = new PdfPageAdapter(session, pages);
  const terms = await readTerms(textSource, marksByPageIndex, signal);
  return {
    type: 'redaction',
    source: session.source,
    pages: redactedPages,
    terms,
    shouldKeepAttachments,
  };
}
