import type { OrientedRect } from '../../domain/geometry/pageGeometry';
import type { Unsubscribe } from '../../domain/task';
import type { Snippet } from '../../domain/text/textSearch';
import type { SearchProgress, TextCoverage } from '../../search/PageTextSource';

export interface HitRect extends OrientedRect {
  /** Ink has no background against which a tint alone would stand out. */
  readonly isOutlined?: boolean;
}

export interface SourceCoverage extends TextCoverage {
  /** True if the document has joined-up handwriting, in which a search misses many words. */
  readonly hasJoinedWriting?: boolean;
}

/** One source's search for one query. The loaders are called only for a page that it reported. */
export interface SourceSearch {
  /** Reports each page that has hits once. */
  searchPages(
    signal: AbortSignal,
    onProgress: (progress: SearchProgress) => void,
  ): Promise<SourceCoverage>;
  loadSnippet(pageIndex: number, indexInPage: number): Promise<Snippet>;
  /** Returns the line rectangles of each hit on the page, in page points. */
  loadHitRects(pageIndex: number): Promise<HitRect[][]>;
  /** Resolves to a function that plays the recording from the hit, if it has one. */
  loadPlayAction?(pageIndex: number, indexInPage: number): Promise<(() => void) | null>;
  /** Returns the page on which the hit of `pageIndex` ends. Absent if hits stay on one page. */
  getEndPageIndex?(pageIndex: number): number;
  /** Returns the rest of the previous page's last hit, if it continues on `pageIndex`. */
  loadContinuedRects?(pageIndex: number): Promise<OrientedRect[]>;
}

/** One kind of searchable content in a document, such as a PDF's text or the text boxes. */
export interface HitSource {
  createSearch(foldedQuery: string): SourceSearch;
  /** Notifies when the hits of an earlier search may be out of date. Null if they never are. */
  readonly subscribe: ((listener: () => void) => Unsubscribe) | null;
}
