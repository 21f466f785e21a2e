/**
 * Recovery never moves or changes a damaged database. It builds the next generation beside it, and
 * an empty marker file then makes that generation the current one.
 */
import type { FileSystem } from '../../platform/FileSystem';
import type { Database } from '../database/Database';
import { openDatabase } from '../database/openDatabase';
import { writeMarker } from '../fileContent';
import { assertDatabaseIntact } from '../operations/checkIntegrity';
import { FILES_DIRECTORY } from '../rows/fileRows';
import type { StorageServices } from '../api/Storage';
import { StorageError } from '../StorageError';
import { SNAPSHOT_DIRECTORY } from './snapshots';

const MARKER_DIRECTORY = 'database';

export function getDatabaseName(generation: number): string {
  return `library-${generation}.db`;
}

export async function readGeneration(fileSystem: FileSystem): Promise<number> {
  const paths = await fileSystem.listFiles(MARKER_DIRECTORY);
  return Math.max(0, ...paths.map((path) => Number(/generation-(\d+)$/.exec(path)?.[1] ?? 0)));
}

export function saveGeneration(fileSystem: FileSystem, generation: number): Promise<void> {
  return writeMarker(fileSystem, `${MARKER_DIRECTORY}/generation-${generation}`);
}

/** Deletes the damaged databases and those of interrupted recoveries. */
export async function deleteEarlierGenerations({
  sqlDriver,
  fileSystem,
}: StorageServices): Promise<void> {
  const currentGeneration = await readGeneration(fileSystem);
  for (let generation = 0; generation < currentGeneration; generation++) {
    await sqlDriver.deleteDatabase(getDatabaseName(generation));
  }
}

async function assertNoLibraryFiles(fileSystem: FileSystem): Promise<void> {
  for (const directory of [SNAPSHOT_DIRECTORY, FILES_DIRECTORY]) {
    if ((await fileSystem.listFiles(directory)).length === 0) continue;
    throw new StorageError('DATABASE_DAMAGED', `the database is empty but ${directory}/ is not`);
  }
}

/** Runs `integrity_check` only after a query has detected damage, so start-up time stays constant. */
export async function openCurrentDatabase(services: StorageServices): Promise<Database> {
  const { fileSystem } = services;
  const integrityCheckMarkerPath = `${MARKER_DIRECTORY}/check-required`;
  const [generation, markerSizeBytes] = await Promise.all([
    readGeneration(fileSystem),
    fileSystem.getFileSize(integrityCheckMarkerPath),
  ]);
  const database = await openDatabase(
    services,
    getDatabaseName(generation),
    async (unverifiedDatabase, storedVersion) => {
      if (storedVersion === 0) await assertNoLibraryFiles(fileSystem);
      if (markerSizeBytes === null) return;
      await unverifiedDatabase.runTask(assertDatabaseIntact);
      await fileSystem.deletePath(integrityCheckMarkerPath);
    },
  );
  database.handleDamage = () => {
    // The query's caller reports the damage. If this write fails, the next such query repeats it.
    writeMarker(fileSystem, integrityCheckMarkerPath).catch(console.warn);
  };
  return database;
}
