import pRetry from 'p-retry';
import type { SqlConnection, SqlDriver } from '../../platform/SqlDriver';
import { getStorageErrorCode, StorageError } from '../StorageError';
import { Database, type DatabaseServices } from './Database';
import { MIGRATIONS } from './schema';
import { throwStorageError } from './Session';
import { sql } from './sql';

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 1000000;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA checkpoint_fullfsync = ON;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;`;

/** After a browser reload, the previous page's worker can hold the files for two more seconds. */
function openConnection(sqlDriver: SqlDriver, databaseName: string): Promise<SqlConnection> {
  return pRetry(() => sqlDriver.openConnection(databaseName), {
    retries: 6,
    minTimeout: 40,
    shouldRetry: ({ error }) => getStorageErrorCode(error) === 'DATABASE_LOCKED',
  }).catch(throwStorageError);
}

async function migrateDatabase(database: Database, storedVersion: number): Promise<void> {
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await database.runTransaction((session) =>
      session.executeScript(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}

/** Opens and migrates a database. Nothing is written before `verifyDatabase` resolves. */
export async function openDatabase(
  services: DatabaseServices,
  databaseName: string,
  verifyDatabase?: (database: Database, storedVersion: number) => Promise<void>,
): Promise<Database> {
  const database = new Database(await openConnection(services.sqlDriver, databaseName), services);
  const executeScript = (script: string): Promise<void> =>
    database.runTask((session) => session.executeScript(script));
  try {
    // An exclusive lock lets WAL work without shared memory, which the browser's VFS lacks.
    await executeScript('PRAGMA locking_mode = EXCLUSIVE');
    const version = await database.selectNumber(sql`SELECT user_version FROM pragma_user_version`);
    if (version > MIGRATIONS.length) {
      const message = `user_version ${version} exceeds the supported ${MIGRATIONS.length}`;
      throw new StorageError('DATABASE_TOO_NEW', message);
    }
    await verifyDatabase?.(database, version);
    if (version === 0) await executeScript('PRAGMA auto_vacuum = FULL');
    await executeScript(CONNECTION_PRAGMAS);
    await migrateDatabase(database, version);
    return database;
  } catch (error) {
    await Promise.allSettled([database.close()]);
    throw error;
  }
}
