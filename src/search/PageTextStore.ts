import type { PageEdgeReader } from '../domain/text/pageBreaks';
import type { PageText, SearchablePage } from '../domain/text/pageText';
import type { RecognisedLine } from '../domain/text/recognisedText';
import type { PageHitCount } from '../storage/api/search';

/** The extracted text of one PDF's pages. Its reads apply the form values that the user entered. */
export interface PageTextStore extends PageEdgeReader {
  /** Ascending. A failed page is not missing. */
  listMissingPageIndexes(): Promise<number[]>;
  savePageTexts(startIndex: number, pageTexts: readonly PageText[]): Promise<void>;
  getPageText(pageIndex: number): Promise<SearchablePage | null>;
  /** Counts on pages `[startIndex, endIndex)`, in page order, and omits pages without a match. */
  countMatches(foldedQuery: string, startIndex: number, endIndex: number): Promise<PageHitCount[]>;
  countFailedPages(): Promise<number>;
  /** Makes the failed pages missing. */
  deleteFailedPages(): Promise<void>;
  hasText(): Promise<boolean>;
  /** Ascending, and only among the pages that are not missing. */
  listUnrecognisedPageIndexes(): Promise<number[]>;
  /** Appends `lines` to the text of a page of `listUnrecognisedPageIndexes`. */
  saveRecognisedLines(pageIndex: number, lines: readonly RecognisedLine[]): Promise<void>;
  /** Empty for a page that has not been recognised. */
  getRecognisedLines(pageIndex: number): Promise<readonly RecognisedLine[]>;
  listRecognisedPages(): Promise<ReadonlyMap<number, readonly RecognisedLine[]>>;
}
