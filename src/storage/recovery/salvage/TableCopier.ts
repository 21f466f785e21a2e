import { Query, sql } from '../../database/sql';
import type { Transaction } from '../../database/Transaction';
import { getStorageErrorCode } from '../../StorageError';

/** The column that orders a table's b-tree, where it is not `rowid`. */
const KEY_COLUMNS: Readonly<Record<string, string>> = {
  pages: 'page_key',
  recognised_texts: 'page_key',
  stroke_styles: 'page_key',
  strokes: 'stroke_key',
};
const MAX_BATCH_ROW_COUNT = 1024;
const UNLIMITED_ROW_COUNT = -1;
/** Within this distance of a damaged key, small steps find one readable leaf between damaged ones. */
const FINE_PROBE_DISTANCE = 4096;
const FINE_STEP_FRACTION = 1 / 64;
/** Bounds the time spent on a large table that is mostly unreadable. */
const MAX_FINE_PROBE_COUNT = 50_000;

/** Resolves to undefined if `query` fails with DATABASE_DAMAGED or IO_ERROR. */
export async function ignoreDamage<Result>(query: Promise<Result>): Promise<Result | undefined> {
  try {
    return await query;
  } catch (error) {
    const code = getStorageErrorCode(error);
    if (code === 'DATABASE_DAMAGED' || code === 'IO_ERROR') return undefined;
    throw error;
  }
}

/** Copies the readable rows of a damaged table to the temporary table of the same name. */
export class TableCopier {
  private probeCount = 0;

  private constructor(
    private readonly scratch: Transaction,
    private readonly table: Query,
    private readonly keyColumn: Query,
    private readonly columns: Query,
    private readonly values: Query,
  ) {}

  /**
   * The source may have an earlier format, so it copies only the columns of both tables, and fills
   * each of `derivedColumns` from its expression.
   */
  static async create(
    scratch: Transaction,
    tableName: string,
    derivedColumns: Readonly<Record<string, string>> = {},
  ): Promise<TableCopier> {
    const keyName = KEY_COLUMNS[tableName] ?? 'rowid';
    const columnNames = await scratch.selectRows<string>(sql`
      SELECT json_quote(name) FROM pragma_table_info(${tableName}, 'temp')
      WHERE name IN (SELECT name FROM pragma_table_info(${tableName}, 'main'))`);
    const copiedNames = [...new Set([keyName, ...columnNames])];
    const columns = new Query([...copiedNames, ...Object.keys(derivedColumns)].join());
    const values = new Query([...copiedNames, ...Object.values(derivedColumns)].join());
    return new TableCopier(scratch, new Query(tableName), new Query(keyName), columns, values);
  }

  /** Copies all or none of the first `rowCount` rows in `[firstKey, lastKey]`. */
  async tryCopyRows(
    firstKey = 0,
    lastKey = Number.MAX_SAFE_INTEGER,
    rowCount = UNLIMITED_ROW_COUNT,
  ): Promise<boolean> {
    const statement = sql`INSERT OR IGNORE INTO temp.${this.table} (${this.columns})
      ${this.selectRows(this.values, firstKey, lastKey, rowCount)}`;
    return (await ignoreDamage(this.scratch.runStatement(statement))) !== undefined;
  }

  /** Copies the readable rows in `[firstKey, lastKey]`. Returns false if any is unreadable. */
  async copyReadableRows(firstKey = 0, lastKey = Number.MAX_SAFE_INTEGER): Promise<boolean> {
    if (await this.tryCopyRows(firstKey, lastKey)) return true;
    for (let key = firstKey; key <= lastKey;) {
      key = await this.findReadableKey(await this.copyUntilDamage(key, lastKey), lastKey);
    }
    return false;
  }

  private selectRows(columns: Query, firstKey: number, lastKey: number, rowCount: number): Query {
    return sql`
      SELECT ${columns} FROM main.${this.table} NOT INDEXED
      WHERE ${this.keyColumn} BETWEEN ${firstKey} AND ${lastKey}
      ORDER BY ${this.keyColumn} LIMIT ${rowCount}`;
  }

  /** Returns the first key at which a scan fails, or `lastKey + 1`. */
  private async copyUntilDamage(firstKey: number, lastKey: number): Promise<number> {
    let key = firstKey;
    for (let rowCount = MAX_BATCH_ROW_COUNT; rowCount > 0;) {
      const keys = this.selectRows(sql`${this.keyColumn} AS row_key`, key, lastKey, rowCount);
      const maxKey = await ignoreDamage(
        this.scratch.selectRow<number>(sql`SELECT max(row_key) FROM (${keys})`),
      );
      if (maxKey === null) return lastKey + 1;
      if (maxKey !== undefined && (await this.tryCopyRows(key, lastKey, rowCount))) {
        // Several styles share one key.
        await this.tryCopyRows(maxKey, maxKey);
        // Damage can put keys out of order.
        key = Math.max(key, maxKey) + 1;
      } else rowCount >>= 2;
    }
    return key;
  }

  /** Returns the next key after `damagedKey` at which a scan can start, or a key past `lastKey`. */
  private async findReadableKey(damagedKey: number, lastKey: number): Promise<number> {
    let lowKey = damagedKey;
    let highKey = damagedKey + 1;
    while (highKey <= lastKey && !(await this.tryCopyRows(highKey, lastKey, 1))) {
      lowKey = highKey;
      const distance = highKey - damagedKey;
      const isFine = distance < FINE_PROBE_DISTANCE && this.probeCount++ < MAX_FINE_PROBE_COUNT;
      highKey += isFine ? Math.ceil(distance * FINE_STEP_FRACTION) : distance;
    }
    while (highKey <= lastKey && highKey - lowKey > 1) {
      const middleKey = lowKey + Math.floor((highKey - lowKey) / 2);
      if (await this.tryCopyRows(middleKey, lastKey, 1)) highKey = middleKey;
      else lowKey = middleKey;
    }
    return highKey;
  }
}
