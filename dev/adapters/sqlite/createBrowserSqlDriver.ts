import sqliteAsset from '@journeyapps/wa-sqlite/dist/wa-sqlite.wasm';
import { Asset } from 'expo-asset';
import type { SqlDriver } from '../../../src/platform/SqlDriver';
import { createSqlRpc, SQL_WORKER_PATH, type SqlWorkerMethods } from './sqlRpc';

/** expo-sqlite's browser build has no FTS5. This driver starts loading SQLite at once. */
export function createBrowserSqlDriver(): SqlDriver {
  const worker = createSqlRpc<SqlWorkerMethods>(new Worker(SQL_WORKER_PATH, { type: 'module' }));
  const loading = worker.loadSqlite(new URL(Asset.fromModule(sqliteAsset).uri, location.href).href);
  return {
    async openConnection(databaseName) {
      await loading;
      const handle = await worker.openDatabase(databaseName);
      return {
        executeScript: (script) => worker.executeScript(handle, script),
        runStatement: async (statement, parameters) =>
          (await worker.executeStatement(handle, statement, parameters)).changedRowCount,
        selectValue: async (statement, parameters) =>
          (await worker.executeStatement(handle, statement, parameters)).value,
        close: () => worker.closeDatabase(handle),
      };
    },

    async deleteDatabase(databaseName) {
      await loading;
      await worker.deleteDatabase(databaseName);
    },
  };
}
