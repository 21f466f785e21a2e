import { createId } from '../../domain/id';
import type { FileSystem } from '../../platform/FileSystem';
import type { ArchivedDocument, Manifest } from '../archive/archiveFormat';
import { ArchiveImporter } from '../archive/ArchiveImporter';
import { readPages } from '../archive/readPages';
import type { Database } from '../database/Database';
import { openDatabase } from '../database/openDatabase';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';
import { streamFile } from '../fileContent';
import { FILES_DIRECTORY, OUTGOING_DIRECTORY, SELECT_FILES } from '../rows/fileRows';
import type { StorageServices } from '../Storage';
import type { StoredFile } from '../api/files';
import { getStorageErrorCode, StorageError } from '../StorageError';
import { adoptFiles, type FileInspector } from './adoptFiles';
import { getDatabaseName, readGeneration, saveGeneration } from './currentDatabase';
import { getSnapshotPagesPath, readSnapshot } from './snapshots';

interface RecoverySummary {
  /** Null when there was no snapshot. */
  readonly snapshotTime: number | null;
  /** The snapshot's documents that could not be restored whole. */
  readonly incompleteNames: readonly string[];
}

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

/** Records every file on disk as temporary, and returns the rows by path. */
async function recordFiles(
  session: Session,
  fileSystem: FileSystem,
  snapshotFiles: readonly StoredFile[],
): Promise<Map<string, StoredFile>> {
  // Later snapshots reuse the unchanged pages files, which refer to images by these IDs.
  const idsByPath = new Map(snapshotFiles.map(({ id, path }) => [path, id]));
  const filesByPath = new Map<string, StoredFile>();
  for (const directory of [FILES_DIRECTORY, OUTGOING_DIRECTORY]) {
    for (const path of await fileSystem.listFiles(directory)) {
      const id = idsByPath.get(path) ?? createId();
      const sizeBytes = await fileSystem.getFileSize(path);
      await session.runStatement(
        sql`INSERT INTO files (id, path, size_bytes) VALUES (${id}, ${path}, ${sizeBytes})`,
      );
      filesByPath.set(path, { id, path });
    }
  }
  return filesByPath;
}

async function hasReadablePages(
  fileSystem: FileSystem,
  document: ArchivedDocument,
): Promise<boolean> {
  const path = getSnapshotPagesPath(document);
  if (!document.hasPagesFile || (await fileSystem.getFileSize(path)) === null) return false;
  try {
    await readPages(document, streamFile(fileSystem, path), () => {});
    return true;
  } catch (error) {
    if (getStorageErrorCode(error) === 'BACKUP_INVALID') return false;
    throw error;
  }
}

/** Returns the names of the documents that could not be restored whole. */
async function importSnapshot(
  session: Session,
  fileSystem: FileSystem,
  manifest: Manifest,
  filesByPath: ReadonlyMap<string, StoredFile>,
): Promise<string[]> {
  const files = new Map<string, StoredFile>();
  for (const { id, path } of manifest.files) {
    const file = filesByPath.get(path);
    if (file) files.set(id, file);
  }
  const documents: ArchivedDocument[] = [];
  const incompleteNames: string[] = [];
  for (const document of manifest.documents) {
    const hasPagesFile = await hasReadablePages(fileSystem, document);
    if (hasPagesFile !== document.hasPagesFile) incompleteNames.push(document.name);
    if (hasPagesFile || document.kind === 'pdf') documents.push({ ...document, hasPagesFile });
  }
  const plan = { folders: manifest.folders, documents, replacementIds: new Map<string, string>() };
  const summary = await new ArchiveImporter(session, plan, files, (document) =>
    streamFile(fileSystem, getSnapshotPagesPath(document)),
  ).importArchive(manifest);
  return [...new Set([...incompleteNames, ...summary.incompleteNames])];
}

/** Builds a new database from the last snapshot and the files on disk, for `openStorage` to open. */
export async function recoverLibrary(
  { sqlDriver, fileSystem }: StorageServices,
  inspector: FileInspector,
): Promise<RecoverySummary> {
  const snapshot = await readSnapshot(fileSystem);
  let generation = await readGeneration(fileSystem);
  let database: Database | null = null;
  while (!database)
    database = await openEmptyDatabase({ sqlDriver, fileSystem }, getDatabaseName(++generation));
  try {
    const incompleteNames = await database.runTransaction(async (session) => {
      const filesByPath = await recordFiles(session, fileSystem, snapshot?.manifest.files ?? []);
      const names =
        snapshot && (await importSnapshot(session, fileSystem, snapshot.manifest, filesByPath));
      const unknownFiles = await session.selectRows<StoredFile>(
        sql`${SELECT_FILES} WHERE state = 'temporary' AND path GLOB ${`${FILES_DIRECTORY}/*`} ORDER BY rowid`,
      );
      await adoptFiles(session, unknownFiles, inspector);
      return names ?? [];
    });
    await saveGeneration(fileSystem, generation);
    return { snapshotTime: snapshot?.manifest.createdAt ?? null, incompleteNames };
  } finally {
    await database.close();
  }
}
