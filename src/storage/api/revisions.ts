import type { Document } from '../../domain/entities';
import type { ItemsByPageId, UpdatePlan } from '../../domain/revisions/updatePlan';
import type { StoredFile } from './files';

export interface VersionUpdate {
  /** As it was when `plan` was made. */
  readonly document: Pick<Document, 'id' | 'fileId' | 'modifiedAt'>;
  readonly plan: Pick<UpdatePlan, 'pages' | 'filePages' | 'successorIds' | 'bookmarks'>;
  readonly itemsByPageId: ItemsByPageId;
  /** Has the plan's `filePages`. It may be another document's. */
  readonly file: StoredFile;
  readonly isEncrypted: boolean;
  /** The new version as a document of its own, which is trashed. */
  readonly importedDocumentId: string | null;
}

export interface RevisionRepository {
  listItemPageIds(documentId: string): Promise<string[]>;
  /** Omits the pages whose text is not stored. */
  listPageTexts(pageIds: readonly string[]): Promise<string[]>;
  /** Unencrypted PDFs outside the trash that have an item. */
  listAnnotatedPdfIds(): Promise<string[]>;
  /** Returns those of `documentIds` whose extracted text contains `foldedPhrase`. */
  filterByPhrase(documentIds: readonly string[], foldedPhrase: string): Promise<string[]>;
  /**
   * Replaces the document's file, pages and items, and puts a copy of its old state in the trash.
   * Rejects with `DOCUMENT_CHANGED` if it was edited after the plan was made.
   */
  applyUpdate(update: VersionUpdate): Promise<Document>;
}
