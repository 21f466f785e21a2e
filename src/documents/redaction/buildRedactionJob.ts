import { replacesContent } from '../../domain/comments/ranks';
import type { Page } from '../../domain/entities';
import type { Rect } from '../../domain/geometry/geometry';
import { listCoveredSourceRects } from '../../domain/geometry/sourceMapping';
import { groupBy } from '../../domain/groupBy';
import { filterItems } from '../../domain/items/itemOperations';
import type { EmbeddedEdit, PageItem, RedactionMark } from '../../domain/items/pageItems';
import { listCoveredRanks } from '../../domain/redaction/redactItems';
import type { TaskOptions } from '../../domain/task';
import type { PageIndexList, RedactedPage, RedactionJob } from '../../engine/rpc/writeJob';
import { PdfPageAdapter } from '../PdfPageAdapter';
import type { PdfSession } from '../PdfSessions';
import { readTerms } from './readTerms';

/** Content of the file to remove without a mark, so that the user's items above it stay. */
export interface ErasedRegion {
  /** In the file. */
  readonly pageIndex: number;
  /** In source points. */
  readonly rects: readonly Rect[];
  /** By default, the area stays blank. */
  readonly hasBox?: boolean;
}

export interface RedactionRequest {
  readonly erasedRegions?: readonly ErasedRegion[];
  /** `erasedRegions` include all that the file's comments hide, so removing one needs no mark. */
  readonly erasesCoveredContent?: boolean;
  /** Writes a copy also of a document whose only change is a deleted or rewritten comment. */
  readonly omitsReplacedComments?: boolean;
  /** The marks stay items of the copy, and are not applied. */
  readonly keepsMarks?: boolean;
  /** By default they are kept only if the document has no mark. */
  readonly shouldKeepAttachments?: boolean;
}

/** Converts to source points, and omits the parts in gaps. */
export async function mapToSource(
  { pdf }: PdfSession,
  { space }: Page,
  pdfPageIndex: number,
  rects: readonly Rect[],
): Promise<readonly Rect[]> {
  if (!space?.gaps.length) return rects;
  const [geometry] = await pdf.getPageGeometries(pdfPageIndex, 1);
  return listCoveredSourceRects({ ...geometry, space }, rects);
}

export async function buildRedactionJob(
  session: PdfSession,
  pages: readonly Page[],
  itemsByPageId: ReadonlyMap<string, readonly PageItem[]>,
  { erasedRegions = [], shouldKeepAttachments, signal }: RedactionRequest & TaskOptions,
): Promise<RedactionJob> {
  const regionsByPdfIndex = groupBy(erasedRegions, ({ pageIndex }) => pageIndex);
  const marksByPageIndex = new Map<number, RedactionMark[]>();
  const redactedPages: RedactedPage[] = [];
  const coveredComments: PageIndexList[] = [];
  const commentEdits: [number, EmbeddedEdit[]][] = [];
  for (const [index, page] of pages.entries()) {
    const items = itemsByPageId.get(page.id) ?? [];
    const marks = filterItems(items, 'redaction');
    if (marks.length > 0) marksByPageIndex.set(index, marks);
    const { pdfPageIndex: pageIndex = null } = page;
    const edits = filterItems(items, 'embeddedEdit').filter(replacesContent);
    if (pageIndex !== null && edits.length > 0) commentEdits.push([pageIndex, edits]);
    const regions = regionsByPdfIndex.get(pageIndex ?? -1) ?? [];
    const unmarkedRects = regions.flatMap(({ rects }) => rects);
    if (pageIndex === null || marks.length + unmarkedRects.length === 0) continue;
    coveredComments.push([pageIndex, listCoveredRanks(items)]);
    const markedRects = await mapToSource(
      session,
      page,
      pageIndex,
      marks.flatMap((mark) => mark.rects),
    );
    const rects = [
      ...markedRects,
      ...regions.flatMap((region) => (region.hasBox ? region.rects : [])),
    ];
    if (rects.length + unmarkedRects.length > 0)
      redactedPages.push({ pageIndex, rects, unmarkedRects });
  }
  const { textSource } = new PdfPageAdapter(session, pages);
  return {
    type: 'redaction',
    source: session.source,
    pages: redactedPages,
    coveredComments,
    commentEdits,
    terms: await readTerms(textSource, marksByPageIndex, signal),
    shouldKeepAttachments: shouldKeepAttachments ?? marksByPageIndex.size === 0,
  };
}
