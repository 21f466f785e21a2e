export type SqlValue = string | number | null;

/** One SQLite connection. The caller awaits each call before it makes the next. */
export interface SqlConnection {
  /** Runs any number of statements that have no parameters. */
  executeScript(script: string): Promise<void>;
  /** Returns the number of changed rows. */
  runStatement(statement: string, parameters: readonly SqlValue[]): Promise<number>;
  /** Returns the first column of the first row, or null when there is no row. */
  selectValue(statement: string, parameters: readonly SqlValue[]): Promise<SqlValue>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** An absolute path for SQLite's temporary files, where its default may not be writable. */
  readonly temporaryDirectory?: string;
  /** Creates the database if it does not exist. */
  openConnection(databaseName: string): Promise<SqlConnection>;
  /** Deletes a closed database with its journal and log. Missing files are not an error. */
  deleteDatabase(databaseName: string): Promise<void>;
}
