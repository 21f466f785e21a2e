import type { Page, ReadingPosition } from '../../domain/entities';
import { BATCH_ROW_COUNT } from '../database/batches';
import { sql } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import type { ChunkProducer } from '../fileContent';
import { insertItems } from '../rows/itemRows';
import { createPageIdPrefix, formatPageId } from '../rows/pageIds';
import { upsertPageRows, type PageRow } from '../rows/pageRows';
import {
  insertRecognisedPages,
  RECOGNISED_PAGE_ROW_COUNT,
  type RecognisedPageRow,
} from '../rows/recognisedTextRows';
import type { ArchivedDocument, ArchivedPage } from './archiveFormat';
import { mapPageItems, type ArchiveMapping } from './mapPageItems';
import { mapEntryId } from './planImport';
import { readPages } from './readPages';

interface PendingPage {
  id: string;
  readonly pageIndex: number;
  readonly document: ArchivedDocument;
  /** Gives the page a new ID if its own is in use. */
  readonly unusedIdPrefix: string;
  /** Undefined for a PDF page that the pages file does not list. */
  readonly content?: ArchivedPage;
  /** For a PDF page whose own index in the file is not listed, or is lost. */
  readonly defaultPdfIndex: number;
}

function countItems(page: ArchivedPage | undefined): number {
  return page ? page.items.length + page.strokes.length : 0;
}

function buildPage({ id, defaultPdfIndex, content }: PendingPage): Page {
  const { geometry = null, paperStyle = null, pdfPageIndex, space } = content ?? {};
  return paperStyle && geometry
    ? { id, geometry, paperStyle, pdfPageIndex: null, space }
    : { id, geometry, paperStyle: null, pdfPageIndex: pdfPageIndex ?? defaultPdfIndex, space };
}

/** Inserts archived pages and their items in batches. A page keeps its ID unless that is in use. */
export class PageImporter {
  /** The archive's IDs of the documents that have an invalid item, or an image without its file. */
  readonly incompleteIds = new Set<string>();
  /** Keyed by the archive's document IDs. */
  readonly readingPositions = new Map<string, ReadingPosition>();
  private readonly pendingPages: PendingPage[] = [];
  /** Keyed by the archive's document ID and page ID. */
  private readonly replacementPageIds = new Map<string, string>();
  private pendingRowCount = 0;

  constructor(
    private readonly transaction: Transaction,
    private readonly mapping: ArchiveMapping,
  ) {}

  /** The row of `document` must exist. Some pages stay pending until `flushPages`. */
  async importPages(document: ArchivedDocument, pagesFile: ChunkProducer): Promise<void> {
    const unusedIdPrefix = createPageIdPrefix();
    const paperIndexes = new Set<number>();
    // Both passes add pages in ascending order.
    let precedingPaperCount = 0;
    const addPage = (pageIndex: number, content?: ArchivedPage): void => {
      const id = content?.id ?? formatPageId(document.pageIdPrefix ?? unusedIdPrefix, pageIndex);
      const defaultPdfIndex = pageIndex - precedingPaperCount;
      this.pendingPages.push({ id, pageIndex, defaultPdfIndex, document, unusedIdPrefix, content });
      this.pendingRowCount += 1 + countItems(content);
      if (content?.recognisedLines) this.pendingRowCount += RECOGNISED_PAGE_ROW_COUNT;
    };
    const listedIndexes = new Set<number>();
    await readPages(document, pagesFile, (page) => {
      listedIndexes.add(page.pageIndex);
      addPage(page.pageIndex, page);
      if (page.paperStyle) precedingPaperCount = paperIndexes.add(page.pageIndex).size;
      return this.flushPages(BATCH_ROW_COUNT);
    });
    precedingPaperCount = 0;
    for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex++) {
      if (paperIndexes.has(pageIndex)) precedingPaperCount++;
      if (!listedIndexes.has(pageIndex)) addPage(pageIndex);
    }
    await this.flushPages(BATCH_ROW_COUNT);
  }

  async flushPages(minRowCount = 1): Promise<void> {
    if (this.pendingRowCount < minRowCount) return;
    this.pendingRowCount = 0;
    const pages = this.pendingPages.splice(0);
    await this.replaceConflictingIds(pages);
    const rows = pages.map((page): PageRow => ({
      documentId: mapEntryId(this.mapping.plan, page.document.id),
      page: buildPage(page),
      pageIndex: page.pageIndex,
      bookmarkLabel: page.content?.bookmarkLabel,
    }));
    const items = pages.flatMap(({ id, document, content }) => {
      const pageItems = content ? mapPageItems(this.mapping, content, id) : [];
      if (pageItems.length < countItems(content)) this.incompleteIds.add(document.id);
      return pageItems;
    });
    for (const page of pages) this.collectReadingPosition(page);
    await upsertPageRows(this.transaction, rows);
    await insertItems(this.transaction, items);
    await insertRecognisedPages(
      this.transaction,
      pages.flatMap(({ id, content }): RecognisedPageRow[] =>
        content?.recognisedLines ? [[id, content.recognisedLines]] : [],
      ),
    );
  }

  /** Returns the library's ID of a flushed page. Both parameters are IDs of the archive. */
  mapPageId(documentId: string, pageId: string): string {
    return this.replacementPageIds.get(`${documentId}/${pageId}`) ?? pageId;
  }

  private async replaceConflictingIds(pages: readonly PendingPage[]): Promise<void> {
    const usedIds = new Set(
      await this.transaction.selectRows<string>(sql`
        SELECT json_quote(pages.id)
        FROM json_each(${pages.map(({ id }) => id)}) CROSS JOIN pages ON pages.id = value`),
    );
    for (const page of pages) {
      if (usedIds.has(page.id)) {
        const id = formatPageId(page.unusedIdPrefix, page.pageIndex);
        this.replacementPageIds.set(`${page.document.id}/${page.id}`, id);
        page.id = id;
      }
      usedIds.add(page.id);
    }
  }

  private collectReadingPosition({ id: pageId, pageIndex, document }: PendingPage): void {
    if (document.readingPosition?.pageIndex !== pageIndex) return;
    const { xFraction, yFraction, zoom } = document.readingPosition;
    this.readingPositions.set(document.id, { pageId, xFraction, yFraction, zoom });
  }
}
