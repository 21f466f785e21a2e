import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import type { SqlConnection, SqlDriver, SqlValue } from '../SqlDriver';

class ExpoSqlConnection implements SqlConnection {
  /** Values are always bound, so the set of statement texts is small and fixed. */
  private readonly preparedStatements = new Map<string, SQLiteStatement>();

  constructor(private readonly database: SQLiteDatabase) {}

  executeScript(script: string): Promise<void> {
    return this.database.execAsync(script);
  }

  runStatement(statement: string, parameters: readonly SqlValue[]): Promise<number> {
    return this.runPrepared(statement, async (prepared) => {
      const result = await prepared.executeAsync([...parameters]);
      return result.changes;
    });
  }

  selectValue(statement: string, parameters: readonly SqlValue[]): Promise<SqlValue> {
    return this.runPrepared(statement, async (prepared) => {
      const result = await prepared.executeForRawResultAsync<{ value: SqlValue }>([...parameters]);
      // Stepping to the end releases the statement's read lock; getFirstAsync would keep it.
      const rows = await result.getAllAsync();
      return rows[0]?.[0] ?? null;
    });
  }

  /** expo-sqlite finalises the prepared statements. */
  close(): Promise<void> {
    return this.database.closeAsync();
  }

  private async runPrepared<Result>(
    statement: string,
    execute: (prepared: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const prepared =
      this.preparedStatements.get(statement) ?? (await this.database.prepareAsync(statement));
    this.preparedStatements.set(statement, prepared);
    try {
      return await execute(prepared);
    } catch (error) {
      // sqlite3_reset and sqlite3_finalize both repeat the error of a failed statement.
      this.preparedStatements.delete(statement);
      await Promise.allSettled([prepared.finalizeAsync()]);
      throw error;
    }
  }
}

export const expoSqlDriver: SqlDriver = {
  async openConnection(databaseName) {
    return new ExpoSqlConnection(await openDatabaseAsync(databaseName));
  },

  async deleteDatabase(databaseName) {
    // Without the main file, which opening creates, expo-sqlite rejects and keeps the log.
    await (await openDatabaseAsync(databaseName)).closeAsync();
    await deleteDatabaseAsync(databaseName);
  },
};
