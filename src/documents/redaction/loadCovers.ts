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
import type { EmbeddedEdit, PageItem } from '../../domain/items/pageItems';
import type { PdfDocument } from '../../engine/PdfDocument';
import type { AnnotationCover } from '../../engine/rpc/readMethods';
import { getImagePaths } from '../getImagePaths';
import type { RedactionServices } from './redactionServices';

/** In page points. */
interface AnnotationCovers {
  readonly commentRects: readonly Rect[];
  /** Of fields, links and the other annotations that are no comments. */
  readonly otherRects: readonly Rect[];
}

/**
 * Returns what the file's annotations at `annotationIndexes`, or all of its comments, hide of `page`
 * where they are now. The user has already uncovered what a deleted one hid.
 */
export async function loadAnnotationCovers(
  pdf: Pick<PdfDocument, 'getPageAnnotations' | 'getCovers'>,
  page: Page,
  items: readonly PageItem[],
  { annotationIndexes, signal }: { annotationIndexes?: readonly number[]; signal?: AbortSignal },
): Promise<AnnotationCovers> {
  const { pdfPageIndex: pageIndex = null } = page;
  if (pageIndex === null || annotationIndexes?.length === 0)
    return { commentRects: [], otherRects: [] };
  const covers = await pdf.getCovers({ pageIndex, annotationIndexes }, { signal });
  const editsByRank: ReadonlyMap<number | null, EmbeddedEdit> = indexEdits(items);
  const hasMovedCover = covers.some(({ rank }) => editsByRank.get(rank)?.isMoved);
  const annotations = hasMovedCover ? await pdf.getPageAnnotations(pageIndex, { signal }) : [];
  const listPageRects = ({ rank, rects }: AnnotationCover): Rect[] => {
    const edit = editsByRank.get(rank);
    if (edit?.isDeleted || edit?.isErased) return [];
    const pageRects = rects.flatMap((rect) => splitSourceRect(page, rect));
    const annotation = edit?.isMoved && annotations.find((other) => other.rank === rank);
    if (!annotation) return pageRects;
    const mark = createMark(page.id, mapAnnotation(page.space, annotation), edit);
    return pageRects.map((rect) => transformRect(getPlacementMatrix(mark), rect));
  };
  return {
    commentRects: covers.filter(({ isComment }) => isComment).flatMap(listPageRects),
    otherRects: covers.filter(({ isComment }) => !isComment).flatMap(listPageRects),
  };
}

/** Returns what `items`, which are of one page, hide of it, in page points. */
export async function loadItemCovers(
  { storage, pdfEngine }: RedactionServices,
  items: readonly PageItem[],
  signal: AbortSignal | undefined,
): Promise<Rect[]> {
  if (items.length === 0) return [];
  const request = { items, imagePathsByFileId: await getImagePaths(storage, [{ items }]) };
  return pdfEngine.serveFiles((callbacks) =>
    pdfEngine.callService('raster', 'findCovers', request, { signal, callbacks }),
  );
}
