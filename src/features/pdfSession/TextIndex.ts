import { throwIfAborted } from '../../domain/task';
import { findMatches, getRequiredSubstring } from '../../domain/text/textSearch';
import type { PdfDocument } from '../../pdf/PdfDocument';
import type { PageHitCount, PageTextStore } from './PageTextStore';

const BATCH_PAGE_COUNT = 16;
/** Keeps the engine busy while a finished batch is being stored and searched. */
const SEARCH_CONCURRENT_BATCH_COUNT = 8;
/** Each report costs a query and a render, behind which the storing of batches waits. */
const REPORT_INTERVAL_MS = 250;

export interface SearchProgress {
  /** The next pages that have hits, in page order. */
  readonly pages: readonly PageHitCount[];
  readonly fraction: number;
}

/** Extracts each page's text once, into a `PageTextStore`, and searches it. */
export class TextIndex {
  private readonly batchCount: number;
  private readonly runningBatches = new Map<number, Promise<void>>();
  private missingBatches: Set<number> | null = null;

  constructor(
    private readonly pdf: Pick<PdfDocument, 'pageCount' | 'getPageTexts'>,
    readonly store: PageTextStore,
  ) {
    this.batchCount = Math.ceil(pdf.pageCount / BATCH_PAGE_COUNT);
  }

  /** Extracts one batch at a time, so that other engine requests wait for one batch at most. */
  async indexMissingPages(signal: AbortSignal, waitUntilIdle?: () => Promise<void>): Promise<void> {
    for (const batchIndex of await this.getMissingBatches()) {
      await waitUntilIdle?.();
      throwIfAborted(signal);
      await this.indexBatch(batchIndex);
    }
  }

  /** Reports hits in page order, and extracts the text that the store lacks on the way. */
  async search(
    foldedQuery: string,
    signal: AbortSignal,
    onProgress: (progress: SearchProgress) => void,
  ): Promise<void> {
    const missingBatches = await this.getMissingBatches();
    let nextReportTimeMs = 0;
    for (let startBatch = 0, endBatch = 0; endBatch < this.batchCount;) {
      throwIfAborted(signal);
      const batches = Array.from({ length: SEARCH_CONCURRENT_BATCH_COUNT }, (_, offset) =>
        this.indexBatch(endBatch + offset),
      );
      // A later batch that fails stays missing, so the loop retries it and then throws.
      void Promise.allSettled(batches);
      await batches[0];
      endBatch++;
      while (endBatch < this.batchCount && !missingBatches.has(endBatch)) endBatch++;
      if (endBatch < this.batchCount && Date.now() < nextReportTimeMs) continue;
      const pages = await this.countHits(foldedQuery, startBatch, endBatch, signal);
      throwIfAborted(signal);
      onProgress({ pages, fraction: endBatch / this.batchCount });
      startBatch = endBatch;
      nextReportTimeMs = Date.now() + REPORT_INTERVAL_MS;
    }
  }

  private async countHits(
    foldedQuery: string,
    startBatch: number,
    endBatch: number,
    signal: AbortSignal,
  ): Promise<PageHitCount[]> {
    const substring = getRequiredSubstring(foldedQuery);
    const candidates = await this.store.countOccurrences(
      substring,
      startBatch * BATCH_PAGE_COUNT,
      endBatch * BATCH_PAGE_COUNT,
    );
    if (substring === foldedQuery) return candidates;
    const pages: PageHitCount[] = [];
    for (const { pageIndex } of candidates) {
      throwIfAborted(signal);
      const hitCount = findMatches(await this.store.getPageText(pageIndex), foldedQuery).length;
      if (hitCount > 0) pages.push({ pageIndex, hitCount });
    }
    return pages;
  }

  private async getMissingBatches(): Promise<Set<number>> {
    if (this.missingBatches !== null) return this.missingBatches;
    const pageIndexes = await this.store.listMissingPageIndexes();
    this.missingBatches ??= new Set(
      pageIndexes.map((pageIndex) => Math.floor(pageIndex / BATCH_PAGE_COUNT)),
    );
    return this.missingBatches;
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
    const texts = await this.pdf.getPageTexts(startIndex, pageCount, { priority: 'index' });
    await this.store.savePageTexts(startIndex, texts);
    this.missingBatches?.delete(batchIndex);
  }
}
