import type { IndexedPage } from '../../domain/changes/changeSet';
import type { Page } from '../../domain/entities';
import type { PageGeometry } from '../../domain/geometry/pageGeometry';
import type { Session } from '../database/Session';
import { Query, sql } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { buildInitialOrderKey } from '../database/version3/pages';
import { findUnusedPageIdPrefix, PAGE_ID_PREFIX, parsePageIdPrefix, selectPageId } from './pageIds';
import { PAGE_ORDER, type PagePosition } from './pageOrder';

export interface PageRow extends IndexedPage {
  readonly documentId: string;
  readonly bookmarkLabel?: string | null;
  /** Omitted for the pages that a document starts with. */
  readonly position?: PagePosition;
}

/** Shorter than a `Page` as JSON, which matters when a long document opens. */
export type PageTuple = readonly [
  Page['id'],
  Page['geometry'],
  Page['paperStyle'],
  Page['pdfPageIndex'],
  Page['space'],
];

/** The current row of `pages` as a `PageTuple`. */
export const PAGE_TUPLE = sql`json_array(pages.id, json(geometry), paper_style, pdf_page_index, json(space))`;

export function unpackPage({
  0: id,
  1: geometry,
  2: paperStyle,
  3: pdfPageIndex,
  4: space,
}: PageTuple): Page {
  const page = { id, geometry, paperStyle, pdfPageIndex } as Page;
  return space ? { ...page, space } : page;
}

export async function readPages(session: Session, documentId: string, limit = -1): Promise<Page[]> {
  const tuples = await session.selectRows<PageTuple>(sql`
    SELECT ${PAGE_TUPLE} FROM pages WHERE document_id = ${documentId}
    ORDER BY ${PAGE_ORDER} LIMIT ${limit}`);
  return tuples.map(unpackPage);
}

/** Gives a document that has no pages those of its file. */
export async function insertPdfPages(
  transaction: Transaction,
  documentId: string,
  pageCount: number,
  leadingGeometries: readonly PageGeometry[] = [],
): Promise<void> {
  const prefix = await findUnusedPageIdPrefix(transaction, documentId);
  await transaction.runStatement(sql`
    WITH RECURSIVE counter (file_index) AS (
      SELECT 0 UNION ALL SELECT file_index + 1 FROM counter LIMIT ${pageCount})
    INSERT INTO pages (id, document_id, base_index, order_key, pdf_page_index, geometry)
    SELECT ${selectPageId(prefix, sql`file_index`)}, ${documentId}, file_index,
      ${new Query(buildInitialOrderKey('file_index'))}, file_index,
      iif(file_index < ${leadingGeometries.length}, ${leadingGeometries} ->> file_index, NULL)
    FROM counter`);
}

/** Sets `has_edited_pages` unless each row is what `insertPdfPages` gives its document at that index. */
async function markEditedDocuments(
  transaction: Transaction,
  rows: readonly PageRow[],
): Promise<void> {
  const idPrefixes: [documentId: string, prefix: string | null][] = [];
  for (const { documentId, page, pageIndex } of rows) {
    const isUnedited = page.pdfPageIndex === pageIndex && !page.space;
    const prefix = isUnedited ? parsePageIdPrefix(page.id, pageIndex) : null;
    const previous = idPrefixes.at(-1);
    if (previous?.[0] !== documentId || previous[1] !== prefix)
      idPrefixes.push([documentId, prefix]);
  }
  await transaction.runStatement(sql`
    UPDATE documents SET has_edited_pages = 1 WHERE id IN (
      SELECT documents.id FROM json_each(${idPrefixes}) CROSS JOIN documents ON documents.id = value ->> 0
      WHERE NOT has_edited_pages AND (value ->> 1 = ${PAGE_ID_PREFIX}) IS NOT TRUE)`);
}

/** An existing page keeps its items and its bookmark. */
export async function upsertPageRows(
  transaction: Transaction,
  rows: readonly PageRow[],
): Promise<void> {
  if (rows.length === 0) return;
  const values = rows.map(({ documentId, page, pageIndex, position, bookmarkLabel }) => [
    page.id,
    documentId,
    position?.baseIndex ?? pageIndex,
    position?.orderKey,
    page.geometry,
    page.paperStyle,
    page.pdfPageIndex,
    page.space,
    bookmarkLabel,
  ]);
  await transaction.runStatement(sql`
    INSERT INTO pages (id, document_id, base_index, order_key, geometry, paper_style, pdf_page_index,
      space, bookmark_label)
    SELECT value ->> 0, value ->> 1, value ->> 2,
      coalesce(value ->> 3, ${new Query(buildInitialOrderKey('value ->> 2'))}),
      value ->> 4, value ->> 5, value ->> 6, value ->> 7, value ->> 8
    FROM json_each(${values}) WHERE true
    ON CONFLICT (id) DO UPDATE SET (base_index, order_key, geometry, paper_style, pdf_page_index, space) =
      (excluded.base_index, excluded.order_key, excluded.geometry, excluded.paper_style,
        excluded.pdf_page_index, excluded.space)
      WHERE document_id = excluded.document_id`);
  await markEditedDocuments(transaction, rows);
}

export function upsertPages(
  transaction: Transaction,
  documentId: string,
  pages: readonly IndexedPage[],
): Promise<void> {
  return upsertPageRows(
    transaction,
    pages.map((page) => ({ ...page, documentId })),
  );
}
