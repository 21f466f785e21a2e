/** The storage interfaces that features use. Each writing method is one transaction. */
import type { ChangeSet } from '../domain/changeSet';
import type {
  AudioClip,
  Bookmark,
  Document,
  Folder,
  Page,
  ReadingPosition,
  Signature,
} from '../domain/entities';
import type { PageGeometry } from '../domain/pageGeometry';
import type { PageItem } from '../domain/pageItems';
import type { PagePlan } from '../domain/pages/pagePlan';
import type { TaskOptions, Unsubscribe } from '../domain/task';
import type { FileSystem } from '../platform/FileSystem';
import type { SqlDriver } from '../platform/SqlDriver';
import type { AppLifecycle } from '../platform/system';

export interface StorageServices {
  readonly sqlDriver: SqlDriver;
  readonly fileSystem: FileSystem;
  /** Without it, no snapshot is scheduled. */
  readonly lifecycle?: AppLifecycle;
}

export interface StoredFile {
  readonly id: string;
  /** A `FileSystem` path. */
  readonly path: string;
}

export interface FileStore {
  /**
   * Reserves a path for the caller to write. The file becomes permanent when a transaction refers
   * to it; otherwise the next start deletes it.
   */
  createTemporaryFile(extension: string): Promise<StoredFile>;
  /** Reserves a temporary path whose last segment is a safe form of `displayName`. */
  createOutgoingFile(displayName: string): Promise<StoredFile>;
  /** Does nothing to a file that has become permanent. */
  discardTemporaryFile(file: StoredFile): Promise<void>;
  getFilePath(fileId: string): Promise<string>;
}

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
  /** `fileCount` counts direct files only. */
  listFolders(parentId: string | null): Promise<(Folder & { fileCount: number })[]>;
  /** From the outermost ancestor to the folder itself. */
  getFolderPath(folderId: string): Promise<Folder[]>;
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
  moveEntries(entries: readonly EntryRef[], folderId: string | null): Promise<void>;
  copyEntries(entries: readonly EntryRef[], folderId: string | null): Promise<void>;
  /** Sets `lastOpenedAt`, and the reading position unless it is null. */
  saveReadingPosition(documentId: string, position: ReadingPosition | null): Promise<void>;
}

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

export interface PageRepository {
  listPages(documentId: string): Promise<Page[]>;
  getFirstPage(documentId: string): Promise<Page | null>;
  /** Creates the page rows of an encrypted PDF when it is first unlocked. Idempotent. */
  ensurePdfPages(documentId: string, pageCount: number): Promise<void>;
  /** Does nothing for an encrypted document, or once a page edit has replaced the measured file. */
  savePageGeometries(
    document: Pick<Document, 'id' | 'fileId'>,
    pages: readonly { id: string; geometry: PageGeometry }[],
  ): Promise<void>;
  /**
   * Applies `plan` to the database. `file` is the verified output, or null for a notebook.
   * A replaced document keeps its ID and the IDs of its remaining pages.
   */
  applyPagePlan(plan: PagePlan, file: StoredFile | null): Promise<Document>;
}

export interface ItemRepository {
  /** Ascending by `zIndex`. */
  listPageItems(pageId: string): Promise<PageItem[]>;
  /** In page order, then ascending by `zIndex`. Without `kinds`, returns every kind. */
  listDocumentItems<Kind extends PageItem['kind']>(
    documentId: string,
    kinds?: readonly Kind[],
  ): Promise<Extract<PageItem, { kind: Kind }>[]>;
  /** Also updates the document's `modifiedAt`, `sizeBytes` and `pageCount`. */
  commitChange(documentId: string, change: ChangeSet): Promise<void>;
}

export interface BookmarkRepository {
  /** In page order. */
  listBookmarks(documentId: string): Promise<Bookmark[]>;
  saveBookmark(bookmark: Bookmark): Promise<void>;
  deleteBookmark(pageId: string): Promise<void>;
}

export interface ClipRepository {
  /** Ascending by `startedAt`. */
  listClips(documentId: string): Promise<AudioClip[]>;
  /** Clips of any document whose `durationMs` is null. */
  listUnfinishedClips(): Promise<AudioClip[]>;
  /** Inserts or replaces the clip, and releases the file that it referred to before. */
  saveClip(clip: AudioClip): Promise<void>;
  deleteClip(clip: AudioClip): Promise<void>;
  /**
   * The first stroke of each clip, and each stroke on another page than the one before it in its
   * clip. Ascending by `offsetMs`.
   */
  listPageTransitions(
    documentId: string,
  ): Promise<{ clipId: string; offsetMs: number; pageId: string }[]>;
}

export interface SignatureRepository {
  listSignatures(): Promise<Signature[]>;
  saveSignature(signature: Signature): Promise<void>;
  deleteSignature(signatureId: string): Promise<void>;
}

/** Values are JSON. Keys that start with "cloud." stay out of backups and snapshots. */
export interface SettingsRepository {
  /** Settings are loaded when the storage opens. */
  getSetting<Value>(key: string, defaultValue: Value): Value;
  saveSetting(key: string, value: unknown): Promise<void>;
}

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

export interface ThumbnailKey {
  /** An entry is valid for this `fileId` of a PDF, or this `modifiedAt` of a notebook. */
  readonly document: Pick<Document, 'id' | 'fileId' | 'modifiedAt'>;
  readonly pageIndex: number;
  readonly sizePx: number;
}

/** `image` is an opaque string, such as a data URI. Stores nothing for an encrypted document. */
export interface ThumbnailCache {
  getThumbnail(key: ThumbnailKey): Promise<string | null>;
  saveThumbnail(key: ThumbnailKey, image: string): Promise<void>;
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

/** The parts do not overlap, and a file that several copies share counts once. */
export interface StorageUsage {
  readonly pdfBytes: number;
  readonly audioBytes: number;
  /** Images and the database: ink, notes, cached text and thumbnails. */
  readonly noteBytes: number;
  /** Files that only the trash refers to. */
  readonly trashBytes: number;
  readonly totalBytes: number;
}

export interface BackupSummary {
  /** Files that the library refers to but the disk lacks. The backup has everything else. */
  readonly missingFileCount: number;
}

/** What became of the backup's documents. */
export interface RestoreSummary {
  readonly addedCount: number;
  /** Left out, because the library has the same version. */
  readonly unchangedCount: number;
  /** Documents with a file that the backup lacks, or with an invalid item. */
  readonly incompleteNames: readonly string[];
}

interface BackupService {
  writeBackup(path: string, options?: TaskOptions): Promise<BackupSummary>;
  /** Adds the backup's content in one transaction, or nothing. It overwrites nothing. */
  restoreBackup(path: string, options?: TaskOptions): Promise<RestoreSummary>;
}

export interface Storage {
  readonly files: FileStore;
  readonly library: LibraryRepository;
  readonly trash: TrashRepository;
  readonly pages: PageRepository;
  readonly items: ItemRepository;
  readonly bookmarks: BookmarkRepository;
  readonly clips: ClipRepository;
  readonly signatures: SignatureRepository;
  readonly settings: SettingsRepository;
  readonly pageTexts: PageTextCache;
  readonly thumbnails: ThumbnailCache;
  readonly search: LibrarySearch;
  readonly backups: BackupService;
  getUsage(): Promise<StorageUsage>;
  /** Describes each inconsistent row or file. Rejects with DATABASE_DAMAGED for structural damage. */
  checkIntegrity(): Promise<string[]>;
  updateSnapshot(): Promise<void>;
  close(): Promise<void>;
}
