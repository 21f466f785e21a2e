import type { ChangeSet } from '../../domain/changes/changeSet';
import type { Document, Page } from '../../domain/entities';
import type { PageGeometry } from '../../domain/geometry/pageGeometry';
import type { PageItem } from '../../domain/items/pageItems';
import type { PagePlan } from '../../domain/pages/pagePlan';
import type { RecognisedLine } from '../../domain/text/recognisedText';
import type { StoredFile } from './files';

/** What a copy gets of a page of a redacted document, in place of what is stored. */
export interface RedactedPageContent {
  readonly pageId: string;
  readonly items: readonly PageItem[];
  readonly hasChangedItems: boolean;
  readonly recognisedLines: readonly RecognisedLine[] | null;
  readonly bookmarkLabel: string | null;
}

/** Receives the pages of a plan's result, and returns a change of their items. */
export type PlanChangeBuilder = (pages: readonly Page[]) => ChangeSet;

export interface PageRepository {
  listPages(documentId: string): Promise<Page[]>;
  getFirstPage(documentId: string): Promise<Page | null>;
  /** The page count of the document's file, without added paper. 0 once that file is replaced. */
  countPdfPages(document: Pick<Document, 'id' | 'fileId'>): Promise<number>;
  /** Creates the page rows of an encrypted PDF when it is first unlocked. Idempotent. */
  ensurePdfPages(documentId: string, pageCount: number): Promise<void>;
  /** Does nothing for an encrypted document, or once a page edit has replaced the measured file. */
  savePageGeometries(
    document: Pick<Document, 'id' | 'fileId'>,
    pages: readonly { id: string; geometry: PageGeometry }[],
  ): Promise<void>;
  /**
   * Applies `plan` to the database. `file` is the verified output, or null if no file changes.
   * A replaced document keeps its ID and the IDs of its remaining pages. `redactedPages` apply to
   * copied pages. The result of `buildChange` is part of the same transaction.
   */
  applyPagePlan(
    plan: PagePlan,
    file: StoredFile | null,
    redactedPages?: readonly RedactedPageContent[],
    buildChange?: PlanChangeBuilder,
  ): Promise<Document>;
}
