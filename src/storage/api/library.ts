import type { Document, Folder, Page, ReadingPosition } from '../../domain/entities';
import type { PageGeometry } from '../../domain/geometry/pageGeometry';
import type { Unsubscribe } from '../../domain/task';
import type { StoredFile } from './files';

export interface NewPdf {
  readonly name: string;
  readonly folderId: string | null;
  readonly file: StoredFile;
  readonly pageCount: number;
  /** The geometries of the first pages, which the first view then need not wait for. */
  readonly leadingGeometries?: readonly PageGeometry[];
  readonly encrypted: boolean;
}

export interface EntryRef {
  readonly type: 'folder' | 'document';
  readonly id: string;
}

/** An entry's name and folder after an operation has resolved any name conflict. */
export interface Placement {
  readonly name: string;
  readonly folderName: string;
}

export interface DocumentQuery {
  readonly sortKey: 'name' | 'date' | 'size';
  readonly isDescending: boolean;
  readonly limit: number;
  readonly offset: number;
}

/**
 * Every method that takes a name resolves a conflict by adding " (2)". `createFolder` and
 * `renameEntry` throw `NameError` for an invalid name; the others repair it.
 */
export interface LibraryRepository {
  /** Notifies after each committed change that a library listing can show. */
  subscribe(listener: () => void): Unsubscribe;
  /** Notifies once when `task` settles, instead of after each of its changes. */
  deferNotifications<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Also returns a document that is in the trash. */
  getDocument(documentId: string): Promise<Document | null>;
  listDocuments(folderId: string | null, query: DocumentQuery): Promise<Document[]>;
  listRecentDocuments(limit: number): Promise<Document[]>;
  /** By name. Omits those in the trash. */
  listFavouriteDocuments(): Promise<Document[]>;
  /** `fileCount` counts direct files only. */
  listFolders(parentId: string | null): Promise<(Folder & { fileCount: number })[]>;
  /** From the outermost ancestor to the folder itself. */
  getFolderPath(folderId: string): Promise<Folder[]>;
  /** `ROOT_FOLDER_NAME` for a null `folderId`. */
  getFolderName(folderId: string | null): Promise<string>;
  countDescendantFiles(folderId: string): Promise<number>;
  getDocumentStatistics(
    documentId: string,
  ): Promise<{ currentPageIndex: number; annotationCount: number }>;
  /** Returns a document outside the trash whose bytes equal those of `file`. */
  findDuplicatePdf(file: StoredFile): Promise<Document | null>;
  createFolder(name: string, parentId: string | null): Promise<Folder>;
  createNotebook(name: string, folderId: string | null, pages: readonly Page[]): Promise<Document>;
  createPdf(pdf: NewPdf): Promise<Document>;
  /** Returns the stored name. */
  renameEntry(entry: EntryRef, name: string): Promise<string>;
  saveFavourites(documentIds: readonly string[], isFavourite: boolean): Promise<void>;
  moveEntries(entries: readonly EntryRef[], folderId: string | null): Promise<Placement[]>;
  copyEntries(entries: readonly EntryRef[], folderId: string | null): Promise<Placement[]>;
  /** Sets `lastOpenedAt`, and the reading position unless it is null. */
  saveReadingPosition(documentId: string, position: ReadingPosition | null): Promise<void>;
}
