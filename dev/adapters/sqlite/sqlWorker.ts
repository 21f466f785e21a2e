/** Runs SQLite on the origin private file system, whose synchronous handles only a worker has. */
import { Factory, SQLITE_ROW } from '@journeyapps/wa-sqlite';
import createModule from '@journeyapps/wa-sqlite/dist/wa-sqlite.mjs';
import {
  AccessHandlePoolVFS,
  type AccessHandlePool,
} from '@journeyapps/wa-sqlite/src/examples/AccessHandlePoolVFS.js';
import type { SqlValue } from '../../../src/platform/SqlDriver';
import { createSqlRpc, type SqlWorkerMethods } from './sqlRpc';

/** Libraries that expo-sqlite stored here have the same VFS format, and so open in place. */
const POOL_DIRECTORY = 'expo-sqlite';

let wasmModule: unknown;
let sqlite: SQLiteAPI;
let pool: AccessHandlePool | undefined;
/** Values are always bound, so the set of statement texts is small and fixed. */
const statementsByHandle: Record<number, Map<string, number>> = {};

async function openPool(): Promise<AccessHandlePool> {
  if (!pool) {
    // Rejects while another tab holds the files.
    pool = await AccessHandlePoolVFS.create(POOL_DIRECTORY, wasmModule);
    sqlite.vfs_register(pool, true);
  }
  return pool;
}

async function prepareStatement(handle: number, statement: string): Promise<number> {
  for await (const prepared of sqlite.statements(handle, statement, { unscoped: true })) {
    statementsByHandle[handle].set(statement, prepared);
    return prepared;
  }
  throw new SyntaxError(`statement "${statement}" contains no SQL`);
}

createSqlRpc(self, {
  async loadSqlite(wasmUrl) {
    wasmModule = await createModule({ locateFile: () => wasmUrl });
    sqlite = Factory(wasmModule);
  },

  async openDatabase(databaseName) {
    await openPool();
    const handle = await sqlite.open_v2(databaseName);
    statementsByHandle[handle] = new Map();
    return handle;
  },

  async executeScript(handle, script) {
    await sqlite.exec(handle, script);
  },

  async executeStatement(handle, statement, parameters) {
    const prepared =
      statementsByHandle[handle].get(statement) ?? (await prepareStatement(handle, statement));
    try {
      sqlite.bind_collection(prepared, [...parameters]);
      const hasRow = (await sqlite.step(prepared)) === SQLITE_ROW;
      const value = hasRow ? (sqlite.column(prepared, 0) as SqlValue) : null;
      await sqlite.reset(prepared);
      return { value, changedRowCount: sqlite.changes(handle) };
    } catch (error) {
      statementsByHandle[handle].delete(statement);
      await sqlite.finalize(prepared);
      throw error;
    }
  },

  async closeDatabase(handle) {
    for (const prepared of statementsByHandle[handle].values()) await sqlite.finalize(prepared);
    statementsByHandle[handle].clear();
    await sqlite.close(handle);
  },

  async deleteDatabase(databaseName) {
    const vfs = await openPool();
    for (const suffix of ['-journal', '-wal', '']) vfs.jDelete(databaseName + suffix, 1);
  },
} satisfies SqlWorkerMethods);
