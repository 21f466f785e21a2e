import { createBirpc, type BirpcReturn } from 'birpc';
import type { SqlValue } from '../../../src/platform/SqlDriver';

export const SQL_WORKER_PATH = '/sqlWorker.js';

export interface StatementResult {
  /** The first column of the first row, or null when there is no row. */
  readonly value: SqlValue;
  readonly changedRowCount: number;
}

export interface SqlWorkerMethods {
  /** Precedes every other call. */
  loadSqlite(wasmUrl: string): Promise<void>;
  /** Returns the `handle` of the connection. */
  openDatabase(databaseName: string): Promise<number>;
  executeScript(handle: number, script: string): Promise<void>;
  executeStatement(
    handle: number,
    statement: string,
    parameters: readonly SqlValue[],
  ): Promise<StatementResult>;
  closeDatabase(handle: number): Promise<void>;
  deleteDatabase(databaseName: string): Promise<void>;
}

interface Port {
  postMessage(message: unknown): void;
  addEventListener(type: 'message', listener: (event: MessageEvent) => void): void;
}

export function createSqlRpc<Remote extends object>(
  port: Port,
  handlers: object = {},
): BirpcReturn<Remote, object> {
  return createBirpc<Remote, object>(handlers, {
    post: (message: unknown) => port.postMessage(message),
    on: (listener) => port.addEventListener('message', ({ data }) => listener(data)),
    timeout: -1,
  });
}
