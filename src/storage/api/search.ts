import type { Document, Folder } from '../../domain/entities';
import type { PageEdgeReader } from '../../domain/text/pageBreaks';
import type { PageText, SearchablePage } from '../../domain/text/pageText';

export interface PageHitCount {
  readonly pageIndex: number;
  readonly hitCount: number;
}

export type StoredPageText = PageText & { readonly pageId: string };

/** Stores nothing for an encrypted document. Its reads apply the form values that the user entered. */
export interface PageTextCache {
  /** Appends each page's recognised text. Skips pages that no longer exist. */
  savePageTexts(documentId: string, pages: readonly StoredPageText[]): Promise<void>;
  /**
   * Does one short step of adding saved text to the index of `LibrarySearch`, which scans that text
   * until then. Resolves to false if nothing was left to do.
   */
  updateSearchIndex(): Promise<boolean>;
  getPageText(pageId: string): Promise<SearchablePage | null>;
  /** In page order. A page whose extraction failed counts as indexed. */
  listUnindexedPageIds(documentId: string): Promise<string[]>;
  /** Unencrypted PDFs outside the trash that have unindexed pages, newest first. */
  listUnindexedDocuments(limit: number): Promise<Document[]>;
  /** PDFs outside the trash that have a page whose extraction failed. */
  listFailedDocuments(): Promise<Document[]>;
  countFailedPages(documentId: string): Promise<number>;
  /** Makes the failed pages unindexed again. */
  deleteFailedPages(documentId: string): Promise<void>;
  /** Returns the pages of the file in [startPageIndex, endPageIndex) that have a hit, in order. */
  countOccurrences(
    documentId: string,
    foldedQuery: string,
    startPageIndex: number,
    endPageIndex: number,
  ): Promise<PageHitCount[]>;
  getEdgeReader(documentId: string): PageEdgeReader;
  /** Counts the file's own annotations on the indexed pages. */
  countEmbeddedAnnotations(documentId: string): Promise<number>;
  /** True when a cached page has text other than white space. */
  hasText(documentId: string): Promise<boolean>;
}

export interface PageHit {
  readonly document: Document;
  readonly pageIndex: number;
  /** The complete text that contains the match. */
  readonly text: string;
}

interface PageTextHit extends PageHit {
  /** The number of the document's pages that match, including those past the limit. */
  readonly matchingPageCount: number;
}

/**
 * Searches outside the trash, and only the name of an encrypted document. Hits in recently changed
 * documents come first.
 */
export interface LibrarySearch {
  /** A name matches if it contains each word of `query`, whatever separates them. */
  searchNames(
    query: string,
    limit: number,
  ): Promise<{ folders: (Folder & { fileCount: number })[]; documents: Document[] }>;
  /** Searches notes, quotes, text boxes and the comments in the files themselves. */
  searchItems(query: string, limit: number): Promise<PageHit[]>;
  searchBookmarks(query: string, limit: number): Promise<PageHit[]>;
  listTapedPages(
    documentIds: readonly string[],
  ): Promise<[documentId: string, pageIndex: number][]>;
  /**
   * Each of up to `documentLimit` documents contributes its first `pageLimit` matching pages,
   * unless `pageLimitsByDocumentId` gives it another limit.
   */
  searchPageTexts(
    query: string,
    documentLimit: number,
    pageLimit: number,
    pageLimitsByDocumentId?: Readonly<Partial<Record<string, number>>>,
  ): Promise<PageTextHit[]>;
}
