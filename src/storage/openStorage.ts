import type { FileSystem } from '../platform/FileSystem';
import type { SqlDriver } from '../platform/SqlDriver';
import { openDatabase } from './database/openDatabase';
import { measureUsage } from './operations/measureUsage';
import { createBookmarkRepository } from './repositories/bookmarkRepository';
import { createClipRepository } from './repositories/clipRepository';
import { createItemRepository } from './repositories/itemRepository';
import { createLibraryRepository } from './repositories/libraryRepository';
import { createLibrarySearch } from './repositories/librarySearch';
import { createPageRepository } from './repositories/pageRepository';
import { createPageTextCache } from './repositories/pageTextCache';
import {
  createSignatureRepository,
  SqlSettingsRepository,
} from './repositories/recordRepositories';
import { SqlFileStore } from './repositories/SqlFileStore';
import { createThumbnailCache } from './repositories/thumbnailCache';
import { createTrashRepository } from './repositories/trashRepository';
import { runCleanup } from './runCleanup';
import type { Storage } from './Storage';

export interface StorageServices {
  readonly sqlDriver: SqlDriver;
  readonly fileSystem: FileSystem;
}

export async function openStorage({ sqlDriver, fileSystem }: StorageServices): Promise<Storage> {
  const database = await openDatabase(sqlDriver, 'library.db');
  const files = new SqlFileStore(database, fileSystem);
  const context = { database, fileSystem, files };
  const settings = new SqlSettingsRepository(database);
  const trash = createTrashRepository(context, () => files.deleteReleasedFiles());
  await settings.loadSettings();
  await files.deleteUnreferencedFiles();
  await runCleanup(() => trash.purgeExpiredEntries());
  return {
    files,
    settings,
    trash,
    library: createLibraryRepository(context),
    pages: createPageRepository(context),
    items: createItemRepository(context),
    clips: createClipRepository(context),
    bookmarks: createBookmarkRepository(database),
    signatures: createSignatureRepository(database),
    pageTexts: createPageTextCache(database),
    thumbnails: createThumbnailCache(database),
    search: createLibrarySearch(database),
    getUsage: () => database.runTask(measureUsage),
    close: () => database.close(),
  };
}
