import type { Page } from '../../domain/entities';
import type { Rect } from '../../domain/geometry/geometry';
import { groupBy } from '../../domain/groupBy';
import { getItemBounds, getItemType } from '../../domain/items/itemOperations';
import type { ItemType, RedactionMark } from '../../domain/items/pageItems';
import { overlapsObject } from '../../domain/redaction/coverage';
import { listPartlyCoveredItems } from '../../domain/redaction/redactItems';
import { findMatchRects } from '../../domain/text/pageText';
import type { PageTextSource } from '../../search/PageTextSource';
import type { ItemRepository } from '../../storage/api/items';
import { PdfPageAdapter } from '../PdfPageAdapter';
import type { PdfSession } from '../PdfSessions';
import { readTerms } from './readTerms';

/** Where a redacted copy would differ from what the marks suggest. */
export interface MarkInspection {
  readonly hasMarks: boolean;
  /** Hits of a redacted search without a mark, as in a new version or on an inserted page. */
  readonly unmarkedHits: readonly { readonly pageIndex: number; readonly query: string }[];
  readonly partlyCoveredItems: readonly {
    readonly pageIndex: number;
    readonly type: ItemType;
    readonly rect: Rect;
  }[];
}

async function listUnmarkedHits(
  textSource: PageTextSource,
  marksByPageIndex: ReadonlyMap<number, readonly RedactionMark[]>,
  signal: AbortSignal,
): Promise<MarkInspection['unmarkedHits']> {
  const hits: { pageIndex: number; query: string }[] = [];
  for (const query of (await readTerms(textSource, marksByPageIndex, signal)).foldedQueries) {
    const pageIndexes = new Set<number>();
    await textSource.searchPages(query, signal, ({ pages }) =>
      pages.forEach(({ pageIndex }) => pageIndexes.add(pageIndex)),
    );
    for (const pageIndex of pageIndexes) {
      const areas = marksByPageIndex.get(pageIndex)?.flatMap(({ rects }) => rects) ?? [];
      const { blocks } = await textSource.loadPageText(pageIndex);
      for (const rects of findMatchRects(await textSource.loadLayout(pageIndex), blocks, query))
        if (!rects.every((rect) => overlapsObject(areas, rect))) hits.push({ pageIndex, query });
    }
  }
  return hits;
}

export async function inspectMarks(
  items: ItemRepository,
  session: PdfSession,
  documentId: string,
  pages: readonly Page[],
  signal: AbortSignal,
): Promise<MarkInspection> {
  const marks = await items.listDocumentItems(documentId, ['redaction']);
  if (marks.length === 0) return { hasMarks: false, unmarkedHits: [], partlyCoveredItems: [] };
  const indexesById = new Map(pages.map(({ id }, pageIndex) => [id, pageIndex]));
  const marksByPageIndex = groupBy(marks, ({ pageId }) => indexesById.get(pageId)!);
  const partlyCoveredItems: MarkInspection['partlyCoveredItems'][number][] = [];
  for (const pageIndex of marksByPageIndex.keys()) {
    for (const item of listPartlyCoveredItems(await items.listPageItems(pages[pageIndex].id)))
      partlyCoveredItems.push({ pageIndex, type: getItemType(item), rect: getItemBounds(item) });
  }
  const { textSource } = new PdfPageAdapter(session, pages);
  const unmarkedHits = await listUnmarkedHits(textSource, marksByPageIndex, signal);
  return { hasMarks: true, unmarkedHits, partlyCoveredItems };
}
