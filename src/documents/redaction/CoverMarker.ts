import { getItemKey } from '../../domain/changes/changeSet';
import { getPlacementMatrix, listMarks, mapAnnotation } from '../../domain/comments/embeddedMark';
import type { Page } from '../../domain/entities';
import type { Rect } from '../../domain/geometry/geometry';
import { transformRect } from '../../domain/geometry/matrix';
import { splitSourceRect } from '../../domain/geometry/sourceMapping';
import { createId } from '../../domain/id';
import type { MarkType } from '../../domain/items/markTypes';
import type { PageItem, RedactionMark } from '../../domain/items/pageItems';
import { listUncoveredParts } from '../../domain/redaction/coverage';
import { listMarkedAreas, listRemovedCovers } from '../../domain/redaction/redactItems';
import type { PdfDocument } from '../../engine/PdfDocument';
import type { CommentRanks } from '../../engine/rpc/writeJob';

/** An icon lies on the text only by chance. */
const ICON_TYPES: readonly MarkType[] = ['sticky', 'caret', 'other'];

/**
 * Derives a mark for whatever an opaque item or comment hid, if redaction removes that item or
 * comment whole. It examines each of them once.
 */
export class CoverMarker {
  private readonly examinedKeys = new Set<string>();

  constructor(
    private readonly pdf: Pick<PdfDocument, 'getPageAnnotations' | 'getOpaqueRects'>,
    private readonly pages: readonly Page[],
    private readonly signal: AbortSignal | undefined,
  ) {}

  async loadNewMarks(
    itemsByPageId: ReadonlyMap<string, readonly PageItem[]>,
    removedComments: readonly CommentRanks[],
  ): Promise<RedactionMark[]> {
    const ranksByPdfIndex = new Map(removedComments);
    const marks: RedactionMark[] = [];
    for (const page of this.pages) {
      const items = itemsByPageId.get(page.id) ?? [];
      const areas = listMarkedAreas(items);
      const ranks = ranksByPdfIndex.get(page.pdfPageIndex ?? -1) ?? [];
      const rects = [
        ...listRemovedCovers(items).flatMap(({ item, rects }) =>
          this.visitItem(item) ? rects : [],
        ),
        ...(await this.loadCommentRects(page, items, ranks)),
      ].filter((rect) => listUncoveredParts(areas, rect).length > 0);
      if (rects.length === 0) continue;
      marks.push({
        ...{ kind: 'redaction', id: createId(), pageId: page.id, zIndex: 0, createdAt: Date.now() },
        origin: 'area',
        rects: rects.map((rect) => ({ ...rect, rotation: 0 })),
        quotedText: null,
      });
    }
    return marks;
  }

  /** Returns false if `item` has been examined before. */
  private visitItem(item: PageItem): boolean {
    const key = getItemKey(item);
    return !this.examinedKeys.has(key) && !!this.examinedKeys.add(key);
  }

  /** In page points, where the comments are now. The user has already uncovered a deleted one. */
  private async loadCommentRects(
    page: Page,
    items: readonly PageItem[],
    ranks: readonly number[],
  ): Promise<Rect[]> {
    const { pdf, signal } = this;
    const { pdfPageIndex: pageIndex = null } = page;
    if (pageIndex === null || ranks.length === 0) return [];
    const annotations = (await pdf.getPageAnnotations(pageIndex, { signal }))
      .filter(({ rank, type }) => ranks.includes(rank) && !ICON_TYPES.includes(type))
      .map((annotation) => mapAnnotation(page.space, annotation));
    const rectLists = listMarks(page.id, annotations, items)
      .filter(({ edit }) => !edit.isErased && this.visitItem(edit))
      .map(async (mark) =>
        (await pdf.getOpaqueRects({ pageIndex, rank: mark.edit.rank }, { signal }))
          .flatMap((rect) => splitSourceRect(page, rect))
          .map((rect) =>
            mark.edit.isMoved ? transformRect(getPlacementMatrix(mark), rect) : rect,
          ),
      );
    return (await Promise.all(rectLists)).flat();
  }
}
