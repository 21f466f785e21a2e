import type { Document } from '../../domain/entities';
import type { Rotation } from '../../domain/geometry/pageGeometry';
import type { HandwritingHit } from '../../domain/handwriting/handwritingHits';
import type { HandwrittenLine } from '../../domain/handwriting/handwrittenLine';
import type { Keyword } from '../../domain/handwriting/spotKeyword';

export interface PageInk {
  /** Identifies this state of the page's strokes. Null if `lines` are up to date. */
  readonly inkToken: number | null;
  readonly rotation: Rotation;
  /** The `encodedPoints` of the pen strokes, in writing order. */
  readonly strokes: readonly string[];
  readonly lines: readonly HandwrittenLine[];
}

export interface PageHandwritingHits {
  readonly pageId: string;
  readonly pageIndex: number;
  readonly hits: readonly HandwritingHit[];
}

export interface DocumentHandwritingHits {
  readonly document: Document;
  /** In page order. */
  readonly pages: readonly PageHandwritingHits[];
  readonly hasMorePages: boolean;
}

/**
 * The recognised lines of each page's ink. A page is pending from a change of its strokes until
 * `saveLines`, and no search reads it meanwhile. An encrypted document's pages stay pending.
 */
export interface HandwritingCache {
  /** Of an unencrypted document outside the trash, the most recently changed first. */
  findPendingPageId(excludedPageIds: readonly string[]): Promise<string | null>;
  /** In page order. */
  listPendingPageIds(documentId: string): Promise<string[]>;
  /** Null for a page that no longer exists. */
  readPageInk(pageId: string): Promise<PageInk | null>;
  /** Does nothing if the page has changed since `ink` was read, or its document is encrypted. */
  saveLines(pageId: string, ink: PageInk, lines: readonly HandwrittenLine[]): Promise<void>;
  /** Without `documentId`, for the whole library. */
  hasJoinedLines(documentId?: string): Promise<boolean>;
  /** Passes each page that has hits to `visitPage`, in page order. */
  searchDocument(
    documentId: string,
    keyword: Keyword,
    visitPage: (page: PageHandwritingHits) => unknown,
    signal: AbortSignal,
  ): Promise<void>;
  /** Searches outside the trash, the most recently changed documents first. */
  searchLibrary(
    keyword: Keyword,
    documentLimit: number,
    getPageLimit: (documentId: string) => number,
  ): Promise<DocumentHandwritingHits[]>;
}
