import type { Page } from '../../domain/entities';
import { createId } from '../../domain/id';
import type { PageItem, RedactionMark } from '../../domain/items/pageItems';
import { listUncoveredParts } from '../../domain/redaction/coverage';
import { listMarkedAreas, listRemovedCovers } from '../../domain/redaction/redactItems';
import type { CommentRanks } from '../../engine/rpc/writeJob';
import { loadCommentCovers, type CoverSource } from './loadCommentCovers';

/**
 * Derives a mark for whatever an opaque item or comment hid, if redaction removes that item or
 * comment whole. It examines each of them once.
 */
export class CoverMarker {
  private readonly examinedKeys = new Set<string>();

  constructor(
    private readonly pdf: CoverSource,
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
      const ranks = (ranksByPdfIndex.get(page.pdfPageIndex ?? -1) ?? []).filter((rank) =>
        this.visitCover(page, rank),
      );
      const rects = [
        ...listRemovedCovers(items).flatMap(({ item, rects }) =>
          this.visitCover(page, item.id) ? rects : [],
        ),
        ...(await loadCommentCovers(this.pdf, page, items, { ranks, signal: this.signal })),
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

  /** Returns false if the item or comment has been examined before. */
  private visitCover(page: Page, idOrRank: string | number): boolean {
    const key = `${page.id} ${idOrRank}`;
    return !this.examinedKeys.has(key) && !!this.examinedKeys.add(key);
  }
}
