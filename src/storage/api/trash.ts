import type { Document } from '../../domain/entities';
import type { EntryRef, Placement } from './library';

export const TRASH_RETENTION_DAYS = 30;

export interface TrashEntry extends EntryRef {
  readonly name: string;
  /** A `page` was deleted from a notebook. */
  readonly kind: Document['kind'] | 'folder' | 'page';
  /** The folder that it was deleted from. */
  readonly folderName: string;
  /** A document's pages, or the documents that were deleted with a folder. */
  readonly childCount: number;
  readonly deletedAt: number;
}

/** For a restored page, the placement of its notebook and its index there. */
export interface RestoredPlacement extends Placement {
  readonly pageIndex?: number;
}

export interface TrashRepository {
  /** Most recently deleted first. */
  listEntries(): Promise<TrashEntry[]>;
  /**
   * Returns the documents, outside `entries` and outside the trash, that have a handwritten insert
   * linked to a notebook within `entries`.
   */
  listLinkingDocuments(entries: readonly EntryRef[]): Promise<Document[]>;
  /** A handwritten insert keeps its link to a notebook that is in the trash. */
  trashEntries(entries: readonly EntryRef[]): Promise<void>;
  /**
   * An entry whose folder is no longer in the library returns to the root. A page returns into its
   * notebook, which also leaves the trash.
   */
  restoreEntries(entries: readonly EntryRef[]): Promise<RestoredPlacement[]>;
  /** Also removes the handwritten inserts that link to a purged notebook. */
  purgeEntries(entries: readonly EntryRef[]): Promise<void>;
  /**
   * Runs at start-up, or with sync on for the `entryIds` that are old by the drive's clock too. A
   * notebook that another document links to does not expire.
   */
  purgeExpiredEntries(entryIds?: readonly string[]): Promise<void>;
}
