import type { Document } from '../../domain/entities';
import type { EntryRef } from './library';

export const TRASH_RETENTION_DAYS = 30;

export interface TrashEntry extends EntryRef {
  readonly name: string;
  readonly kind: Document['kind'] | 'folder';
  readonly deletedAt: number;
}

export interface TrashRepository {
  /** Most recently deleted first. */
  listEntries(): Promise<TrashEntry[]>;
  /**
   * Returns the documents, outside `entries` and outside the trash, that have a handwritten insert
   * linked to a notebook within `entries`.
   */
  listLinkingDocuments(entries: readonly EntryRef[]): Promise<Document[]>;
  /** A handwritten insert still opens its notebook while that is in the trash. */
  trashEntries(entries: readonly EntryRef[]): Promise<void>;
  /** An entry whose folder is no longer in the library returns to the root. */
  restoreEntries(entries: readonly EntryRef[]): Promise<void>;
  /** Also removes the handwritten inserts that link to a purged notebook. */
  purgeEntries(entries: readonly EntryRef[]): Promise<void>;
  /** Runs at start-up. A notebook that another document links to does not expire. */
  purgeExpiredEntries(): Promise<void>;
}
