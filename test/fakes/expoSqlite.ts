/** expo-sqlite on node:sqlite, with the failure modes of its Swift and Kotlin sources. */
import { DatabaseSync, type StatementSync } from 'node:sqlite';

function wrapStatement(statement: StatementSync) {
  let lastError: unknown;
  statement.setReturnArrays(true);
  async function runStep<Result>(step: () => Result) {
    try {
      return step();
    } catch (error) {
      lastError = error;
      throw error;
    }
  }
  return {
    executeAsync: (parameters) => runStep(() => statement.run(...parameters)),
    /** The statement stays in progress until its remaining rows are read. */
    executeForRawResultAsync: (parameters) =>
      runStep(() => {
        const rows = statement.iterate(...parameters);
        const first = rows.next();
        return { getAllAsync: async () => (first.done ? [] : [first.value, ...rows]) };
      }),
    async finalizeAsync() {
      if (lastError) throw lastError;
    },
  };
}

/** The last connection to each database that exists. */
const databasesByName = new Map<string, DatabaseSync>();

export async function deleteDatabaseAsync(databaseName: string) {
  if (databasesByName.get(databaseName)?.isOpen) throw new Error(`${databaseName} is open`);
  if (!databasesByName.delete(databaseName)) throw new Error(`${databaseName} does not exist`);
}

export async function openDatabaseAsync(databaseName: string) {
  const database = new DatabaseSync(':memory:', { enableForeignKeyConstraints: false });
  databasesByName.set(databaseName, database);
  return {
    execAsync: async (script: string) => database.exec(script),
    prepareAsync: async (statement: string) => wrapStatement(database.prepare(statement)),
    closeAsync: async () => database.close(),
  };
}
