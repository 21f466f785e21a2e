/** The storage interfaces that features use. A write is one transaction and one `CommitEvent`. */
import type { FileSystem } from '../../platform/FileSystem';
import type { SqlDriver } from '../../platform/SqlDriver';
import type { AppLifecycle } from '../../platform/system';
import type { BackupService } from './backups';
import type { BookmarkRepository } from './bookmarks';
import type { ClipRepository } from './clips';
import type { CommitSource } from './commits';
import type { ExcerptRepository } from './excerpts';
import type { FileStore } from './files';
import type { HandwritingCache } from './handwriting';
import type { ItemRepository } from './items';
import type { LibraryRepository } from './library';
import type { PageRepository } from './pages';
import type { RecognitionRepository } from './recognition';
import type { SettingsRepository, SignatureRepository } from './records';
import type { RevisionRepository } from './revisions';
import type { LibrarySearch, PageTextCache } from './search';
import type { ThumbnailCache } from './thumbnails';
import type { TrashRepository } from './trash';
import type { VerificationRepository } from './verifications';
import type { SaveStatus } from '../SaveStatus';

export interface StorageServices {
  readonly sqlDriver: SqlDriver;
  readonly fileSystem: FileSystem;
  /** Without it, no snapshot is scheduled and no disk space is reserved at start-up. */
  readonly lifecycle?: AppLifecycle;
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

export interface Storage extends CommitSource {
  readonly saveStatus: SaveStatus;
  readonly files: FileStore;
  readonly library: LibraryRepository;
  readonly trash: TrashRepository;
  readonly pages: PageRepository;
  readonly revisions: RevisionRepository;
  readonly verifications: VerificationRepository;
  readonly items: ItemRepository;
  readonly excerpts: ExcerptRepository;
  readonly bookmarks: BookmarkRepository;
  readonly clips: ClipRepository;
  readonly signatures: SignatureRepository;
  readonly settings: SettingsRepository;
  readonly pageTexts: PageTextCache;
  readonly recognition: RecognitionRepository;
  readonly handwriting: HandwritingCache;
  readonly thumbnails: ThumbnailCache;
  readonly search: LibrarySearch;
  readonly backups: BackupService;
  getUsage(): Promise<StorageUsage>;
  /** Describes each inconsistent row or file. Rejects with DATABASE_DAMAGED for structural damage. */
  checkIntegrity(): Promise<string[]>;
  updateSnapshot(): Promise<void>;
  close(): Promise<void>;
}
