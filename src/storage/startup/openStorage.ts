import { restoreBackup } from '../backup/restoreBackup';
import { writeBackup } from '../backup/writeBackup';
import type { Database } from '../database/Database';
import { sql } from '../database/sql';
import { Maintenance } from '../Maintenance';
import { checkIntegrity } from '../operations/checkIntegrity';
import { measureUsage } from '../operations/measureUsage';
import { openCurrentDatabase } from '../recovery/currentDatabase';
import { PurgeEraser } from '../recovery/PurgeEraser';
import { scheduleSnapshots } from '../recovery/scheduleSnapshots';
import { SnapshotWriter } from '../recovery/snapshots';
import { createBookmarkRepository } from '../repositories/bookmarkRepository';
import { createClipRepository } from '../repositories/clipRepository';
import { createExcerptRepository } from '../repositories/excerptRepository';
import { createHandwritingCache } from '../repositories/handwritingCache';
import { createItemRepository } from '../repositories/itemRepository';
import { createLibraryRepository } from '../repositories/libraryRepository';
import { createLibrarySearch } from '../repositories/librarySearch';
import { createPageRepository } from '../repositories/pageRepository';
import { createPageTextCache } from '../repositories/pageTextCache';
import { createRecognitionRepository } from '../repositories/recognitionRepository';
import {
  createSignatureRepository,
  SqlSettingsRepository,
} from '../repositories/recordRepositories';
import { SqlFileStore } from '../repositories/SqlFileStore';
import { createRevisionRepository } from '../repositories/revisionRepository';
import { createThumbnailCache } from '../repositories/thumbnailCache';
import { createTrashRepository } from '../repositories/trashRepository';
import { createVerificationRepository } from '../repositories/verificationRepository';
import { registerSyncContext } from './syncContext';
import type { Storage, StorageServices } from '../api/Storage';

async function createStorage(
  database: Database,
  { sqlDriver, fileSystem, lifecycle }: StorageServices,
): Promise<Storage> {
  const maintenance = new Maintenance(database.saveStatus);
  const files = new SqlFileStore(database, fileSystem, maintenance);
  const context = { database, fileSystem, files };
  const settings = new SqlSettingsRepository(database);
  const snapshotWriter = new SnapshotWriter(database, fileSystem);
  const eraser = new PurgeEraser(context, sqlDriver, snapshotWriter, maintenance);
  const trash = createTrashRepository(database, () => eraser.erasePurgedContent());
  await settings.loadSettings();
  await files.deleteUnreferencedFiles();
  database.isSyncEnabled = (await database.selectRow(sql`SELECT 1 FROM sync_library`)) !== null;
  // With sync on, one device's wrong clock would empty the trash of all.
  if (!database.isSyncEnabled) {
    await maintenance.runTask('trashExpiry', () => trash.purgeExpiredEntries());
  }
  const takeSnapshot = (): void =>
    void maintenance.runTask('snapshot', () => snapshotWriter.updateSnapshot());
  const stopSnapshots = lifecycle && scheduleSnapshots(database, takeSnapshot, lifecycle);
  if (lifecycle) {
    database.reserve.scheduleRefill();
    eraser.resumeErasure();
  }
  const storage: Storage = {
    subscribe: (listener) => database.subscribe(listener),
    saveStatus: database.saveStatus,
    files,
    settings,
    trash,
    library: createLibraryRepository(context),
    pages: createPageRepository(context),
    revisions: createRevisionRepository(context),
    verifications: createVerificationRepository(context),
    items: createItemRepository(context),
    clips: createClipRepository(context),
    excerpts: createExcerptRepository(database),
    bookmarks: createBookmarkRepository(database),
    signatures: createSignatureRepository(database),
    pageTexts: createPageTextCache(database),
    recognition: createRecognitionRepository(database),
    handwriting: createHandwritingCache(database),
    thumbnails: createThumbnailCache(database),
    search: createLibrarySearch(database),
    backups: {
      writeBackup: (path, options) => writeBackup(context, path, options),
      restoreBackup: (path, options) => restoreBackup(context, path, options),
    },
    getUsage: () => database.runTask(measureUsage),
    checkIntegrity: () => database.runTask((session) => checkIntegrity(session, fileSystem)),
    updateSnapshot: () => snapshotWriter.updateSnapshot(),
    async close() {
      stopSnapshots?.();
      await snapshotWriter.waitUntilIdle();
      await database.reserve.stopRefilling();
      maintenance.cancelTasks();
      await database.close();
    },
  };
  registerSyncContext(storage, { ...context, scheduleErasure: () => eraser.resumeErasure() });
  return storage;
}

/** Rejects with DATABASE_DAMAGED, DATABASE_TOO_NEW or DATABASE_LOCKED without changing any data. */
export async function openStorage(services: StorageServices): Promise<Storage> {
  const database = await openCurrentDatabase(services);
  try {
    return await createStorage(database, services);
  } catch (error) {
    await Promise.allSettled([database.close()]);
    throw error;
  }
}
