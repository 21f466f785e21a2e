/**
 * Copies the readable rows of a damaged database to temporary tables. Those shadow the tables of the
 * same name, so every later query on the connection reads and writes only the copies.
 */
import { createId } from '../../../domain/id';
import type { Session } from '../../database/Session';
import { Query, sql } from '../../database/sql';
import type { Transaction } from '../../database/Transaction';
import { buildInitialOrderKey, MIGRATED_PAGE_COLUMNS } from '../../database/version3/pages';
import { SEQUENCE_BIT_COUNT } from '../../rows/strokeRows';
import { ignoreDamage, TableCopier } from './TableCopier';

const TABLE_NAMES = [
  'files',
  'folders',
  'documents',
  'pages',
  'page_index_offsets',
  'stroke_styles',
  'items',
  'recognised_texts',
  'clips',
  'signatures',
  'settings',
] as const;

const RENUMBER_PAGES = `
  DELETE FROM temp.page_index_offsets;
  UPDATE temp.pages SET base_index = page_rank FROM (
    SELECT page_key AS ranked_key,
      row_number() OVER (PARTITION BY document_id ORDER BY order_key) - 1 AS page_rank
    FROM temp.pages) WHERE page_key = ranked_key`;

export interface Damage {
  /** The tables, other than `strokes`, that have unreadable rows. */
  readonly tableNames: ReadonlySet<(typeof TABLE_NAMES)[number]>;
  /** The pages that have unreadable strokes. */
  readonly strokePageKeys: readonly number[];
}

/** Returns a script that creates the temporary tables in the format of the database of `session`. */
export function readTableDefinitions(session: Session): Promise<string> {
  const query = sql`
    SELECT replace(sql, 'CREATE TABLE', 'CREATE TEMP TABLE') FROM sqlite_schema
    WHERE name IN (SELECT value FROM json_each(${[...TABLE_NAMES, 'strokes']}))`;
  return session.selectJoinedText(query, ';');
}

/** Reads a lost page's position from an index, or else assigns its content to a new document. */
async function rebuildPages(scratch: Transaction, hasOrderKeys: boolean): Promise<void> {
  // The ID is invalid in an archive, so the page gets that of the snapshot, or a new one.
  const insertPages = sql`
    INSERT OR IGNORE INTO temp.pages (page_key, id, document_id, order_key, base_index)
    SELECT page_key, page_key || '?'`;
  const { order_key: orderKey, base_index: baseIndex } = MIGRATED_PAGE_COLUMNS;
  const position = new Query(hasOrderKeys ? 'order_key, base_index' : `${orderKey}, ${baseIndex}`);
  await ignoreDamage(
    scratch.runStatement(sql`
      ${insertPages}, document_id, ${position} FROM main.pages INDEXED BY pages_by_document`),
  );
  await scratch.runStatement(sql`
    ${insertPages}, ${createId()}, ${new Query(buildInitialOrderKey('page_index'))}, page_index
    FROM (
      SELECT page_key, row_number() OVER (ORDER BY page_key) - 1 AS page_index FROM (
        SELECT page_key FROM stroke_styles UNION SELECT page_key FROM items
        EXCEPT SELECT page_key FROM pages))`);
}

/** Returns the keys of the pages that have unreadable strokes. */
async function copyStrokes(scratch: Transaction, hasAllStyles: boolean): Promise<number[]> {
  const copier = await TableCopier.create(scratch, 'strokes');
  if (await copier.tryCopyRows()) return [];
  // Keys are dense only within a page, so the search for readable ones restarts at each page.
  const ranges = await scratch.selectRows<[number, number, number]>(sql`
    SELECT json_array(page_key, page_key << ${SEQUENCE_BIT_COUNT},
      ((page_key + 1) << ${SEQUENCE_BIT_COUNT}) - 1)
    FROM pages WHERE NOT ${hasAllStyles} OR page_key IN (SELECT page_key FROM stroke_styles)`);
  const damagedPageKeys: number[] = [];
  for (const [pageKey, firstKey, lastKey] of ranges) {
    if (!(await copier.copyReadableRows(firstKey, lastKey))) damagedPageKeys.push(pageKey);
  }
  return damagedPageKeys;
}

export async function copyLibraryTables(
  scratch: Transaction,
  tableDefinitions: string,
): Promise<Damage> {
  await scratch.executeScript(`${tableDefinitions};
    CREATE UNIQUE INDEX temp.copied_pages_by_document ON pages (document_id, order_key)`);
  const hasOrderKeys =
    (await scratch.selectNumber(
      sql`SELECT count(*) FROM pragma_table_info('pages', 'main') WHERE name = 'order_key'`,
    )) > 0;
  const tableNames = new Set<(typeof TABLE_NAMES)[number]>();
  for (const tableName of TABLE_NAMES) {
    // An earlier format lacks some tables.
    const columnCount = await scratch.selectNumber(
      sql`SELECT count(*) FROM pragma_table_info(${tableName}, 'main')`,
    );
    if (columnCount === 0) continue;
    const derivedColumns = tableName === 'pages' && !hasOrderKeys ? MIGRATED_PAGE_COLUMNS : {};
    const copier = await TableCopier.create(scratch, tableName, derivedColumns);
    if (!(await copier.copyReadableRows())) tableNames.add(tableName);
  }
  if (tableNames.has('pages')) await rebuildPages(scratch, hasOrderKeys);
  if (tableNames.has('page_index_offsets')) await scratch.executeScript(RENUMBER_PAGES);
  return {
    tableNames,
    strokePageKeys: await copyStrokes(scratch, !tableNames.has('stroke_styles')),
  };
}
