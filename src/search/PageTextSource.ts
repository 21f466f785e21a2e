import type { Unsubscribe } from '../domain/task';
import type { PageBreakMatch } from '../domain/text/pageBreaks';
import type { SearchablePage } from '../domain/text/pageText';
import type { TextLayout } from '../domain/text/textLayout';
import type { PageHitCount } from '../storage/api/search';

export interface SearchProgress {
  /** The next pages that have hits, in page order. */
  readonly pages: readonly PageHitCount[];
  readonly fraction: number;
}

export interface TextCoverage {
  readonly hasText: boolean;
  readonly failedPageCount: number;
  /** Scanned pages whose text has not been recognised. */
  readonly unrecognisedPageCount?: number;
}

/** The text and text geometry of one document's pages, independent of the extraction method. */
export interface PageTextSource {
  indexMissingPages(signal: AbortSignal, beforeBatch?: () => Promise<void> | void): Promise<void>;
  /** Reports hits in page order, and indexes the missing pages during the search. */
  searchPages(
    foldedQuery: string,
    signal: AbortSignal,
    onProgress: (progress: SearchProgress) => void,
  ): Promise<void>;
  /** Finds the matches that continue from one indexed page onto the next, in page order. */
  findPageBreakMatches(foldedQuery: string): Promise<PageBreakMatch[]>;
  /** For an indexed page. */
  loadPageText(pageIndex: number): Promise<SearchablePage>;
  /** A caller that only prefetches may ignore the promise. */
  loadLayout(pageIndex: number): Promise<TextLayout>;
  /** For a gesture that cannot wait for `loadLayout`. */
  getLoadedLayout(pageIndex: number): TextLayout | undefined;
  /** Describes the indexed pages. */
  getCoverage(): Promise<TextCoverage>;
  /** Lets the next search extract the failed pages again. Nothing else repeats an extraction. */
  resetFailedPages(): Promise<void>;
  /** Notifies when recognition has changed the text and the layout of a page. */
  subscribe(listener: (pageIndex: number) => void): Unsubscribe;
}
