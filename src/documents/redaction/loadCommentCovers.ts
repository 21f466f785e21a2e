import {
  createMark,
  getPlacementMatrix,
  indexEdits,
  mapAnnotation,
} from '../../domain/comments/embeddedMark';
import type { Page } from '../../domain/entities';
import type { Rect } from '../../domain/geometry/geometry';
import { transformRect } from '../../domain/geometry/matrix';
import { splitSourceRect } from '../../domain/geometry/sourceMapping';
import type { PageItem } from '../../domain/items/pageItems';
import type { PdfDocument } from '../../engine/PdfDocument';

export type CoverSource = Pick<PdfDocument, 'getPageAnnotations' | 'getCovers'>;

/**
 * Returns what the file's comments with `ranks`, or all of them, hide of `page`: in page points,
 * where they are now. The user has already uncovered what a deleted one hid.
 */
export async function loadCommentCovers(
  pdf: CoverSource,
  page: Page,
  items: readonly PageItem[],
  { ranks, signal }: { ranks?: readonly number[]; signal?: AbortSignal },
): Promise<Rect[]> {
  const { pdfPageIndex: pageIndex = null } = page;
  if (pageIndex === null || ranks?.length === 0) return [];
  const covers = await pdf.getCovers({ pageIndex, ranks }, { signal });
  const editsByRank = indexEdits(items);
  const hasMovedCover = covers.some(({ rank }) => editsByRank.get(rank)?.isMoved);
  const annotations = hasMovedCover ? await pdf.getPageAnnotations(pageIndex, { signal }) : [];
  return covers.flatMap(({ rank, rects }) => {
    const edit = editsByRank.get(rank);
    if (edit?.isDeleted || edit?.isErased) return [];
    const pageRects = rects.flatMap((rect) => splitSourceRect(page, rect));
    const annotation = edit?.isMoved && annotations.find((other) => other.rank === rank);
    if (!annotation) return pageRects;
    const mark = createMark(page.id, mapAnnotation(page.space, annotation), edit);
    return pageRects.map((rect) => transformRect(getPlacementMatrix(mark), rect));
  });
}
