import pRetry from 'p-retry';
import type { SqlConnection, SqlDriver } from '../../platform/SqlDriver';
import type { StorageServices } from '../api/Storage';
import { getStorageErrorCode, StorageError } from '../StorageError';
import { Database } from './Database';
import { MIGRATIONS } from './schema';
import { throwStorageError } from './Session';
import { sql } from './sql';

const CONNECTION_PRAGMAS = [
  'journal_mode = WAL',
  'journal_size_limit = 1000000',
  'synchronous = FULL',
  'fullfsync = ON',
  'checkpoint_fullfsync = ON',
  'foreign_keys = ON',
  'secure_delete = ON',
  'temp_store = MEMORY',
  'cache_size = -16000',
];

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
    await database.commitOperation((transaction) =>
      transaction.executeScript(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}

/** Opens and migrates a database. Nothing is written before `verifyDatabase` resolves. */
export async function openDatabase(
  services: StorageServices,
  databaseName: string,
  verifyDatabase?: (database: Database, storedVersion: number) => Promise<void>,
): Promise<Database> {
  const database = new Database(await openConnection(services.sqlDriver, databaseName), services);
  try {
    // An exclusive lock lets WAL work without shared memory, which the browser's VFS lacks.
    await database.runPragmas('locking_mode = EXCLUSIVE');
    const version = await database.selectNumber(sql`SELECT user_version FROM pragma_user_version`);
    if (version > MIGRATIONS.length) {
      const message = `user_version ${version} exceeds the supported ${MIGRATIONS.length}`;
      throw new StorageError('DATABASE_TOO_NEW', message);
    }
    await verifyDatabase?.(database, version);
    if (version === 0) await database.runPragmas('auto_vacuum = FULL');
    await database.runPragmas(...CONNECTION_PRAGMAS);
    await migrateDatabase(database, version);
    return database;
  } catch (error) {
    await Promise.allSettled([database.close()]);
    throw error;
  }
}
