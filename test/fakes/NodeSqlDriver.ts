import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { SqlConnection, SqlDriver, SqlValue } from '../../src/platform/SqlDriver';

const OPTIONS = { enableForeignKeyConstraints: false, defensive: false };

/** `SqlDriver` on node:sqlite, with the defaults of expo-sqlite. */
export class NodeSqlDriver implements SqlDriver {
  /** The most recent connection to each database, by name, in order of opening. */
  readonly databases = new Map<string, DatabaseSync>();

  /** Without a `directory`, databases are in memory and outlive their connections. */
  constructor(private readonly directory?: string) {}

  /** Adds an in-memory copy of a database file. */
  loadDatabase(databaseName: string, bytes: Uint8Array): void {
    const database = new DatabaseSync(':memory:', OPTIONS);
    // These header bytes select the rollback journal, because memory cannot hold a WAL database.
    database.deserialize(Uint8Array.from(bytes).fill(1, 18, 20));
    this.databases.set(databaseName, database);
  }

  async deleteDatabase(databaseName: string): Promise<void> {
    this.databases.delete(databaseName);
    if (!this.directory) return;
    for (const suffix of ['', '-journal', '-wal', '-shm']) {
      rmSync(join(this.directory, databaseName + suffix), { force: true });
    }
  }

  async openConnection(databaseName: string): Promise<SqlConnection> {
    const database = this.directory
      ? new DatabaseSync(join(this.directory, databaseName), OPTIONS)
      : (this.databases.get(databaseName) ?? new DatabaseSync(':memory:', OPTIONS));
    // Changing `temp_store` drops the temporary tables of an earlier in-memory connection.
    if (!this.directory) database.exec('PRAGMA temp_store = DEFAULT');
    this.databases.delete(databaseName);
    this.databases.set(databaseName, database);
    const statements = new Map<string, StatementSync>();
    const prepareStatement = (text: string) => {
      if (!statements.has(text)) statements.set(text, database.prepare(text));
      return statements.get(text)!;
    };
    return {
      executeScript: async (script) => database.exec(script),
      runStatement: async (statement, parameters) =>
        Number(prepareStatement(statement).run(...parameters).changes),
      selectValue: async (statement, parameters) => {
        const row = prepareStatement(statement).get(...parameters);
        return row ? (Object.values(row)[0] as SqlValue) : null;
      },
      close: async () => {
        if (this.directory) database.close();
        else if (database.isTransaction) database.exec('ROLLBACK');
      },
    };
  }
}
