/**
 * Copies the readable rows of a damaged database to temporary tables. Those hide the tables of the
 * same name, so every later query on the connection reads and writes only the copies.
 */
import { createId } from '../../../domain/id';
import type { Session } from '../../database/Session';
import { sql } from '../../database/sql';
import { SEQUENCE_BIT_COUNT } from '../../rows/strokeRows';
import { ignoreDamage, TableCopier } from './TableCopier';

const TABLE_NAMES = [
  'files',
  'folders',
  'documents',
  'pages',
  'stroke_styles',
  'items',
  'clips',
  'signatures',
  'settings',
] as const;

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

/** Takes a lost page's position from an index. Without that, its content goes to a new document. */
async function rebuildPages(session: Session): Promise<void> {
  await ignoreDamage(
    session.runStatement(sql`
      INSERT OR IGNORE INTO temp.pages (page_key, id, document_id, page_index)
      SELECT page_key, page_key, document_id, page_index
      FROM main.pages INDEXED BY pages_by_document`),
  );
  await session.runStatement(sql`
    INSERT OR IGNORE INTO temp.pages (page_key, id, document_id, page_index)
    SELECT page_key, page_key, ${createId()}, row_number() OVER (ORDER BY page_key) - 1 FROM (
      SELECT page_key FROM stroke_styles UNION SELECT page_key FROM items
      EXCEPT SELECT page_key FROM pages)`);
}

/** Returns the keys of the pages that have unreadable strokes. */
async function copyStrokes(session: Session, hasAllStyles: boolean): Promise<number[]> {
  const copier = await TableCopier.create(session, 'strokes');
  if (await copier.tryCopyRows()) return [];
  // Keys are dense only within a page, so the search for readable ones restarts at each page.
  const ranges = await session.selectRows<[number, number, number]>(sql`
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
  session: Session,
  tableDefinitions: string,
): Promise<Damage> {
  await session.executeScript(`${tableDefinitions};
    CREATE UNIQUE INDEX temp.copied_pages_by_document ON pages (document_id, page_index)`);
  const tableNames = new Set<(typeof TABLE_NAMES)[number]>();
  for (const tableName of TABLE_NAMES) {
    const copier = await TableCopier.create(session, tableName);
    if (!(await copier.copyReadableRows())) tableNames.add(tableName);
  }
  if (tableNames.has('pages')) await rebuildPages(session);
  return {
    tableNames,
    strokePageKeys: await copyStrokes(session, !tableNames.has('stroke_styles')),
  };
}
