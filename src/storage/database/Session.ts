import type { SqlConnection } from '../../platform/SqlDriver';
import { getStorageErrorCode, StorageError } from '../StorageError';
import type { Query } from './sql';

export function throwStorageError(error: unknown): never {
  const code = getStorageErrorCode(error);
  throw code === null ? error : new StorageError(code, String(error), { cause: error });
}

/** Runs queries on the connection. `Database` lends it to one task at a time. */
export class Session {
  constructor(private readonly connection: SqlConnection) {}

  executeScript(script: string): Promise<void> {
    return this.connection.executeScript(script).catch(throwStorageError);
  }

  /** Returns the number of changed rows. */
  runStatement({ text, parameters }: Query): Promise<number> {
    return this.connection.runStatement(text, parameters).catch(throwStorageError);
  }

  /**
   * The query selects one column of JSON. SQLite joins the rows, because one string crosses the
   * native boundary much faster than many rows do.
   */
  async selectRows<Row>({ text, parameters }: Query): Promise<Row[]> {
    const statement = `WITH result (row) AS (${text}) SELECT group_concat(row) FROM result`;
    const rows = await this.connection.selectValue(statement, parameters).catch(throwStorageError);
    return JSON.parse(`[${rows ?? ''}]`) as Row[];
  }

  async selectRow<Row>(query: Query): Promise<Row | null> {
    return (await this.selectRows<Row>(query))[0] ?? null;
  }

  /** Returns 0 for NULL, such as the sum of no rows. */
  async selectNumber(query: Query): Promise<number> {
    return (await this.selectRow<number>(query)) ?? 0;
  }
}
