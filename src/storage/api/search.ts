import type { Document, Folder } from '../../domain/entities';
import type { PageItem } from '../../domain/pageItems';

interface PageRef {
  readonly pageId: string;
  readonly pageIndex: number;
}

/** Stores nothing for an encrypted document. */
export interface PageTextCache {
  /** Skips pages that no longer exist. */
  savePageTexts(
    documentId: string,
    pages: readonly { pageId: string; text: string }[],
  ): Promise<void>;
  getPageText(pageId: string): Promise<string | null>;
  /** In page order. */
  listUnindexedPages(documentId: string): Promise<PageRef[]>;
  /** Unencrypted PDFs outside the trash that have pages without cached text, newest first. */
  listUnindexedDocuments(limit: number): Promise<Document[]>;
  /** Counts within [startPageIndex, endPageIndex). Returns the pages with a hit, in page order. */
  countOccurrences(
    documentId: string,
    foldedQuery: string,
    startPageIndex: number,
    endPageIndex: number,
  ): Promise<(PageRef & { hitCount: number })[]>;
  /** True when a cached page has text other than white space. */
  hasText(documentId: string): Promise<boolean>;
}

interface ItemHit extends PageRef {
  readonly document: Document;
  readonly item: PageItem;
  /** The note, quoted text or text box content that matches. */
  readonly text: string;
}

export interface PageTextHit extends PageRef {
  readonly document: Document;
  /** The whole text of the page. */
  readonly text: string;
}

/** Matches as `foldText` does, outside the trash. Hits in recently changed documents come first. */
export interface LibrarySearch {
  searchNames(
    query: string,
    limit: number,
  ): Promise<{ folders: (Folder & { fileCount: number })[]; documents: Document[] }>;
  searchItems(query: string, limit: number): Promise<ItemHit[]>;
  searchPageTexts(query: string, limit: number, limitPerDocument: number): Promise<PageTextHit[]>;
}
