import { PageCache } from '../domain/PageCache';
import { throwIfAborted, type Unsubscribe } from '../domain/task';
import { findPageBreakMatches, type PageBreakMatch } from '../domain/text/pageBreaks';
import {
  FAILED_PAGE_TEXT,
  MAX_SCAN_TEXT_LENGTH,
  type SearchablePage,
} from '../domain/text/pageText';
import { appendRecognisedLayout, type RecognisedLine } from '../domain/text/recognisedText';
import type { TextLayout } from '../domain/text/textLayout';
import type { PdfDocument } from '../engine/PdfDocument';
import type { PageTextSource, SearchProgress, TextCoverage } from './PageTextSource';
import type { PageTextStore } from './PageTextStore';

const BATCH_PAGE_COUNT = 16;
/** Enough for the visible pages of two views. */
const CACHED_LAYOUT_COUNT = 24;
/** Keeps the engine busy while the finished batches are being stored and searched. */
const SEARCH_CONCURRENT_BATCH_COUNT = 16;
/** Each report costs a query and a render, which delay the storing of batches. */
const REPORT_INTERVAL_MS = 250;

/** The text of one open PDF, by the file's page indexes. Each page is extracted once, into `store`. */
export class FileTextSource implements PageTextSource {
  private readonly layouts: PageCache<TextLayout>;
  private readonly batchCount: number;
  private readonly runningBatches = new Map<number, Promise<void>>();
  private readonly listeners = new Set<(pageIndex: number) => void>();
  private missingBatches: Set<number> | null = null;

  constructor(
    private readonly pdf: Pick<PdfDocument, 'pageCount' | 'extractPageTexts' | 'getTextLayout'>,
    private readonly store: PageTextStore,
  ) {
    this.layouts = new PageCache(CACHED_LAYOUT_COUNT, (pageIndex) => this.readLayout(pageIndex));
    this.batchCount = Math.ceil(pdf.pageCount / BATCH_PAGE_COUNT);
  }

  /** Extracts one batch at a time, so that other engine requests wait for one batch at most. */
  async indexMissingPages(
    signal: AbortSignal,
    beforeBatch?: () => Promise<void> | void,
  ): Promise<void> {
    for (const batchIndex of await this.getMissingBatches()) {
      await beforeBatch?.();
      throwIfAborted(signal);
      await this.indexBatch(batchIndex);
    }
  }

  async searchPages(
    foldedQuery: string,
    signal: AbortSignal,
    onProgress: (progress: SearchProgress) => void,
  ): Promise<void> {
    const missingBatches = await this.getMissingBatches();
    let nextReportTimeMs = 0;
    for (let startBatch = 0, endBatch = 0; endBatch < this.batchCount;) {
      throwIfAborted(signal);
      if (missingBatches.has(endBatch)) await this.indexBatchAndPrefetch(endBatch);
      endBatch++;
      while (endBatch < this.batchCount && !missingBatches.has(endBatch)) endBatch++;
      if (endBatch < this.batchCount && Date.now() < nextReportTimeMs) continue;
      const pages = await this.store.countMatches(
        foldedQuery,
        startBatch * BATCH_PAGE_COUNT,
        endBatch * BATCH_PAGE_COUNT,
      );
      throwIfAborted(signal);
      onProgress({ pages, fraction: endBatch / this.batchCount });
      startBatch = endBatch;
      nextReportTimeMs = Date.now() + REPORT_INTERVAL_MS;
    }
  }

  findPageBreakMatches(foldedQuery: string): Promise<PageBreakMatch[]> {
    return findPageBreakMatches(this.store, foldedQuery);
  }

  async loadPageText(pageIndex: number): Promise<SearchablePage> {
    return (await this.store.getPageText(pageIndex)) ?? FAILED_PAGE_TEXT;
  }

  /** Only recognised geometry is stored. The engine derives the rest as it does the page's text. */
  loadLayout(pageIndex: number): Promise<TextLayout> {
    return this.layouts.loadValue(pageIndex);
  }

  getLoadedLayout(pageIndex: number): TextLayout | undefined {
    return this.layouts.getLoadedValue(pageIndex);
  }

  async getCoverage(): Promise<TextCoverage> {
    const [hasText, failedPageCount, unrecognisedIndexes] = await Promise.all([
      this.store.hasText(),
      this.store.countFailedPages(),
      this.store.listUnrecognisedPageIndexes(),
    ]);
    return { hasText, failedPageCount, unrecognisedPageCount: unrecognisedIndexes.length };
  }

  async resetFailedPages(): Promise<void> {
    await this.store.deleteFailedPages();
    const missingBatches = await this.getMissingBatches();
    for (const batchIndex of await this.listMissingBatches()) missingBatches.add(batchIndex);
  }

  subscribe(listener: (pageIndex: number) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Complete once `indexMissingPages` has resolved. */
  listUnrecognisedPageIndexes(): Promise<number[]> {
    return this.store.listUnrecognisedPageIndexes();
  }

  /** Omits the pages on which nothing was found. */
  async listRecognisedPages(): Promise<[pageIndex: number, readonly RecognisedLine[]][]> {
    return [...(await this.store.listRecognisedPages())].filter(([, lines]) => lines.length > 0);
  }

  async saveRecognisedLines(pageIndex: number, lines: readonly RecognisedLine[]): Promise<void> {
    await this.store.saveRecognisedLines(pageIndex, lines);
    // A visible page keeps a loaded layout, which a long press needs at once.
    if (this.layouts.deleteValue(pageIndex)) void this.layouts.loadValue(pageIndex);
    for (const listener of this.listeners) listener(pageIndex);
  }

  private async readLayout(pageIndex: number): Promise<TextLayout> {
    const layout = await this.pdf.getTextLayout(pageIndex, { priority: 'prefetch' });
    if (layout.text.length > MAX_SCAN_TEXT_LENGTH) return layout;
    return appendRecognisedLayout(layout, await this.store.getRecognisedLines(pageIndex));
  }

  private async listMissingBatches(): Promise<number[]> {
    const pageIndexes = await this.store.listMissingPageIndexes();
    return pageIndexes.map((pageIndex) => Math.floor(pageIndex / BATCH_PAGE_COUNT));
  }

  private async getMissingBatches(): Promise<Set<number>> {
    if (this.missingBatches !== null) return this.missingBatches;
    const batchIndexes = await this.listMissingBatches();
    this.missingBatches ??= new Set(batchIndexes);
    return this.missingBatches;
  }

  private indexBatchAndPrefetch(batchIndex: number): Promise<void> {
    const batches = Array.from({ length: SEARCH_CONCURRENT_BATCH_COUNT }, (_, offset) =>
      this.indexBatch(batchIndex + offset),
    );
    // A later batch that fails stays missing, so the search retries it and then throws.
    void Promise.allSettled(batches);
    return batches[0];
  }

  private async indexBatch(batchIndex: number): Promise<void> {
    if (this.missingBatches?.has(batchIndex) && !this.runningBatches.has(batchIndex)) {
      this.runningBatches.set(
        batchIndex,
        this.extractBatch(batchIndex).finally(() => this.runningBatches.delete(batchIndex)),
      );
    }
    await this.runningBatches.get(batchIndex);
  }

  private async extractBatch(batchIndex: number): Promise<void> {
    const startIndex = batchIndex * BATCH_PAGE_COUNT;
    const pageCount = Math.min(BATCH_PAGE_COUNT, this.pdf.pageCount - startIndex);
    const texts = await this.pdf.extractPageTexts(startIndex, pageCount, { priority: 'index' });
    await this.store.savePageTexts(startIndex, texts);
    this.missingBatches?.delete(batchIndex);
  }
}
