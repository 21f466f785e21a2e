import type { Page } from '../../domain/entities';
import type { Rect } from '../../domain/geometry/geometry';
import { groupBy } from '../../domain/groupBy';
import { createId } from '../../domain/id';
import type { PageItem } from '../../domain/items/pageItems';
import { listUncoveredParts } from '../../domain/redaction/coverage';
import { listMarkedAreas, listRemovedCovers } from '../../domain/redaction/redactItems';
import type { TaskOptions } from '../../domain/task';
import type { RedactionJob } from '../../engine/rpc/writeJob';
import type { PdfSession } from '../PdfSessions';
import {
  buildRedactionJob,
  mapToSource,
  type ErasedRegion,
  type RedactionRequest,
} from './buildRedactionJob';
import { loadAnnotationCovers, loadItemCovers } from './loadCovers';
import type { RedactionServices } from './redactionServices';

/**
 * Extends a redaction to whatever the items and annotations that it removes whole have hidden. That
 * can remove further ones, each of which it examines once.
 */
export class CoverResolver {
  /** With the derived marks. */
  readonly items: PageItem[];
  private readonly erasedRegions: ErasedRegion[];
  private readonly examinedKeys = new Set<string>();

  constructor(
    private readonly services: RedactionServices,
    private readonly session: PdfSession,
    private readonly pages: readonly Page[],
    items: readonly PageItem[],
    private readonly request: RedactionRequest & TaskOptions,
  ) {
    this.items = [...items];
    this.erasedRegions = [...(request.erasedRegions ?? [])];
  }

  async buildJob(): Promise<RedactionJob> {
    const { session, pages, items, erasedRegions } = this;
    const { pdfEngine } = this.services;
    const { signal } = this.request;
    let request = { ...this.request, erasedRegions };
    for (;;) {
      const previousCount = items.length + erasedRegions.length;
      const itemsByPageId = groupBy(items, ({ pageId }) => pageId);
      const job = await buildRedactionJob(session, pages, itemsByPageId, request);
      const indexesByPdfIndex = new Map(
        await pdfEngine.serveFiles((callbacks) =>
          pdfEngine.callService('writing', 'listRedactedAnnotations', job, { signal, callbacks }),
        ),
      );
      for (const page of pages) {
        const annotationIndexes = indexesByPdfIndex.get(page.pdfPageIndex ?? -1) ?? [];
        await this.resolvePage(page, itemsByPageId.get(page.id) ?? [], annotationIndexes);
      }
      if (items.length + erasedRegions.length === previousCount) return job;
      // A derived mark must not change the default.
      request = { ...request, shouldKeepAttachments: job.shouldKeepAttachments };
    }
  }

  /** An item or a comment gets a mark. Any other annotation, such as a field, leaves a blank area. */
  private async resolvePage(
    page: Page,
    items: readonly PageItem[],
    removedIndexes: readonly number[],
  ): Promise<void> {
    const { session } = this;
    const { signal, erasesCoveredContent } = this.request;
    const annotationIndexes = removedIndexes.filter((index) => this.visitCover(page, index));
    const removedItems = listRemovedCovers(items).filter(({ id }) => this.visitCover(page, id));
    if (annotationIndexes.length + removedItems.length === 0) return;
    const covers = await loadAnnotationCovers(session.pdf, page, items, {
      annotationIndexes,
      signal,
    });
    const areas = listMarkedAreas(items);
    const isUnmarked = (rect: Rect): boolean => listUncoveredParts(areas, rect).length > 0;
    const markedRects = [
      ...(await loadItemCovers(this.services, removedItems, signal)),
      ...(erasesCoveredContent ? [] : covers.commentRects),
    ].filter(isUnmarked);
    if (markedRects.length > 0) {
      this.items.push({
        ...{ kind: 'redaction', id: createId(), pageId: page.id, zIndex: 0, createdAt: Date.now() },
        origin: 'area',
        rects: markedRects.map((rect) => ({ ...rect, rotation: 0 })),
        quotedText: null,
      });
    }
    const erasedRects = covers.otherRects.filter(isUnmarked);
    if (erasedRects.length === 0) return;
    const pageIndex = page.pdfPageIndex!;
    const rects = await mapToSource(session, page, pageIndex, erasedRects);
    this.erasedRegions.push({ pageIndex, rects });
  }

  /** Returns false if the item or annotation has been examined before. */
  private visitCover(page: Page, idOrIndex: string | number): boolean {
    const key = `${page.id} ${idOrIndex}`;
    return !this.examinedKeys.has(key) && !!this.examinedKeys.add(key);
  }
}
