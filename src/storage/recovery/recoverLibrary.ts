import { createId } from '../../domain/id';
import type { FileSystem } from '../../platform/FileSystem';
import type { StoredFile } from '../api/files';
import type { Manifest } from '../archive/archiveFormat';
import { ArchiveImporter } from '../archive/ArchiveImporter';
import { getTemporaryFilePragmas, type Database } from '../database/Database';
import { openDatabase } from '../database/openDatabase';
import { sql } from '../database/sql';
import { Transaction } from '../database/Transaction';
import { FILES_DIRECTORY, OUTGOING_DIRECTORY, SELECT_FILES } from '../rows/fileRows';
import { insertRecord, SELECT_SETTING_ENTRIES } from '../rows/recordRows';
import type { StorageServices } from '../api/Storage';
import { getStorageErrorCode, StorageError, type StorageErrorCode } from '../StorageError';
import { importUnreferencedFiles, type FileInspector } from './importUnreferencedFiles';
import { getDatabaseName, readGeneration, saveGeneration } from './currentDatabase';
import { openSalvageSource, openSnapshotSource, type RecoverySource } from './recoverySources';
import { copyLibraryTables, readTableDefinitions } from './salvage/copyLibraryTables';
import { readSnapshot } from './snapshots';

export interface RecoverySummary {
  /** False when nothing could be read from the damaged database. */
  readonly isSalvaged: boolean;
  /** Null when there was no snapshot. */
  readonly snapshotTime: number | null;
  /** The documents that could not be recovered completely. */
  readonly incompleteNames: readonly string[];
}

interface RecoveryContext extends StorageServices {
  /** The empty database of the next generation. */
  readonly database: Database;
  readonly snapshot: Manifest | undefined;
  readonly inspector: FileInspector;
}

/** These end the recovery, because a later attempt can salvage what the snapshot lacks. */
const TRANSIENT_ERROR_CODES: readonly (StorageErrorCode | null)[] = [
  'DISK_FULL',
  'DATABASE_LOCKED',
];

/** Returns null if the database has content, such as that of an interrupted recovery. */
async function openEmptyDatabase(
  services: StorageServices,
  name: string,
): Promise<Database | null> {
  try {
    return await openDatabase(services, name, async (database, storedVersion) => {
      if (storedVersion === 0) return;
      const row = await database.selectRow(sql`
        SELECT 1 FROM folders UNION ALL SELECT 1 FROM documents UNION ALL SELECT 1 FROM files LIMIT 1`);
      if (row !== null) throw new StorageError('DATABASE_DAMAGED', `database ${name} is not empty`);
    });
  } catch (error) {
    if (getStorageErrorCode(error) === 'DATABASE_DAMAGED') return null;
    throw error;
  }
}

/** Records every file on disk as temporary, and returns the rows by ID. */
async function recordFiles(
  transaction: Transaction,
  fileSystem: FileSystem,
  knownFiles: readonly StoredFile[],
): Promise<Map<string, StoredFile>> {
  // Later snapshots reuse the unchanged pages files, which refer to images by these IDs.
  const idsByPath = new Map(knownFiles.map(({ id, path }) => [path, id]));
  const filesById = new Map<string, StoredFile>();
  for (const directory of [FILES_DIRECTORY, OUTGOING_DIRECTORY]) {
    for (const path of await fileSystem.listFiles(directory)) {
      // A path contains the ID that its file was created with.
      const knownId = idsByPath.get(path) ?? path.split(/[/.]/)[1];
      const id = filesById.has(knownId) ? createId() : knownId;
      const sizeBytes = await fileSystem.getFileSize(path);
      await transaction.runStatement(
        sql`INSERT INTO files (id, path, size_bytes) VALUES (${id}, ${path}, ${sizeBytes})`,
      );
      filesById.set(id, { id, path });
    }
  }
  return filesById;
}

/** Returns the names of the documents that could not be recovered completely. */
async function importLibrary(
  transaction: Transaction,
  { fileSystem, snapshot, inspector }: RecoveryContext,
  source: RecoverySource | undefined,
): Promise<string[]> {
  const knownFiles = [snapshot, source?.manifest].flatMap((manifest) => manifest?.files ?? []);
  const files = await recordFiles(transaction, fileSystem, knownFiles);
  let incompleteNames: string[] = [];
  if (source) {
    const plan = { ...source.manifest, replacementIds: new Map<string, string>() };
    const importer = new ArchiveImporter(transaction, plan, files, source.openPagesFile);
    const summary = await importer.importArchive(source.manifest);
    incompleteNames = [...new Set([...source.incompleteNames, ...summary.incompleteNames])];
  }
  const unknownFiles = await transaction.selectRows<StoredFile>(
    sql`${SELECT_FILES} WHERE state = 'temporary' AND path GLOB ${`${FILES_DIRECTORY}/*`} ORDER BY rowid`,
  );
  await importUnreferencedFiles(transaction, unknownFiles, inspector);
  return incompleteNames;
}

async function salvageDatabase(context: RecoveryContext, databaseName: string): Promise<string[]> {
  const { sqlDriver, fileSystem, database, snapshot, inspector } = context;
  const connection = await sqlDriver.openConnection(databaseName);
  try {
    // It writes only temporary tables, and its changes are published nowhere.
    const scratch = new Transaction(connection);
    // `writable_schema` lets SQLite read a file that is shorter than its header says.
    await scratch.executeScript(`PRAGMA writable_schema = ON; PRAGMA locking_mode = EXCLUSIVE;
      ${sqlDriver.temporaryDirectory ? getTemporaryFilePragmas(sqlDriver) : 'PRAGMA temp_store = MEMORY'}`);
    const damage = await copyLibraryTables(scratch, await database.runTask(readTableDefinitions));
    const source = await openSalvageSource(fileSystem, {
      scratch,
      damage,
      snapshot,
      isFileEncrypted: (fileId) =>
        inspector.inspectPdf(`${FILES_DIRECTORY}/${fileId}.pdf`).then(
          ({ encrypted }) => encrypted,
          () => false,
        ),
    });
    // An archive omits the settings that belong to this device.
    const settings = await scratch.selectRows<[string, unknown]>(SELECT_SETTING_ENTRIES);
    return await database.commitOperation(async (transaction) => {
      for (const entry of settings) await insertRecord(transaction, 'setting', entry, 'keep');
      return importLibrary(transaction, context, source);
    });
  } finally {
    await Promise.allSettled([connection.close()]);
  }
}

async function populateDatabase(
  context: RecoveryContext,
  damagedDatabaseName: string,
): Promise<Omit<RecoverySummary, 'snapshotTime'>> {
  try {
    return {
      isSalvaged: true,
      incompleteNames: await salvageDatabase(context, damagedDatabaseName),
    };
  } catch (error) {
    // Any other error means that the file is missing, or too damaged to read.
    if (TRANSIENT_ERROR_CODES.includes(getStorageErrorCode(error))) throw error;
  }
  const { fileSystem, database, snapshot } = context;
  const source = snapshot && (await openSnapshotSource(fileSystem, snapshot));
  const incompleteNames = await database.commitOperation((transaction) =>
    importLibrary(transaction, context, source),
  );
  return { isSalvaged: false, incompleteNames };
}

/**
 * Builds a new database, for `openStorage` to open, from the readable rows of the current one, the
 * last snapshot and the files on disk.
 */
export async function recoverLibrary(
  services: StorageServices,
  inspector: FileInspector,
): Promise<RecoverySummary> {
  const { fileSystem } = services;
  const snapshot = (await readSnapshot(fileSystem))?.manifest;
  const damagedGeneration = await readGeneration(fileSystem);
  let generation = damagedGeneration;
  let database: Database | null = null;
  while (!database) database = await openEmptyDatabase(services, getDatabaseName(++generation));
  try {
    const context = { ...services, database, snapshot, inspector };
    const summary = await populateDatabase(context, getDatabaseName(damagedGeneration));
    await saveGeneration(fileSystem, generation);
    return { ...summary, snapshotTime: snapshot?.createdAt ?? null };
  } finally {
    await database.close();
  }
}
