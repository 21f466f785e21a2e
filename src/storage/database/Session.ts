import type { SqlConnection } from '../../platform/SqlDriver';
import { getStorageErrorCode, StorageError } from '../StorageError';
import { sql, type Query } from './sql';

export function throwStorageError(error: unknown): never {
  const code = getStorageErrorCode(error);
  throw code === null ? error : new StorageError(code, String(error), { cause: error });
}

/** Read-only access to the connection: every query runs as a subquery, which cannot write. */
export class Session {
  constructor(protected readonly connection: SqlConnection) {}

  /** Joins the rows of a one-column query: one string crosses the native boundary much faster. */
  async selectJoinedText(query: Query, separator: string): Promise<string> {
    const { text, parameters } = sql`
      WITH result (row) AS (${query}) SELECT group_concat(row, ${separator}) FROM result`;
    const value = await this.connection.selectValue(text, parameters).catch(throwStorageError);
    return String(value ?? '');
  }

  /** The query selects one column of JSON. */
  async selectRows<Row>(query: Query): Promise<Row[]> {
    return JSON.parse(`[${await this.selectJoinedText(query, ',')}]`) as Row[];
  }

  async selectRow<Row>(query: Query): Promise<Row | null> {
    return (await this.selectRows<Row>(query))[0] ?? null;
  }

  /** Returns 0 for NULL, such as the sum of no rows. */
  async selectNumber(query: Query): Promise<number> {
    return (await this.selectRow<number>(query)) ?? 0;
  }
}
