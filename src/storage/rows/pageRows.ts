import type { IndexedPage } from '../../domain/changes/changeSet';
import type { Page, ReadingPosition } from '../../domain/entities';
import type { PageGeometry } from '../../domain/geometry/pageGeometry';
import type { Session } from '../database/Session';
import { Query, sql } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { buildInitialOrderKey } from '../database/version3/pages';
import { readDocument } from './documentRows';
import { createPageIds, PAGE_ID_PREFIX, parsePageIdPrefix } from './pageIds';
import { assignPositions, PAGE_ORDER, type PagePosition } from './pageOrder';

export interface PageRow extends IndexedPage {
  readonly documentId: string;
  readonly bookmarkLabel?: string | null;
  /** Left out for the pages that a document starts with. */
  readonly position?: PagePosition;
}

const PAGE_FIELDS = sql`'id', pages.id, 'geometry', json(geometry), 'paperStyle', paper_style,
  'pdfPageIndex', pdf_page_index`;

/** The current row of `pages` as a `Page`. */
export const PAGE_JSON = sql`iif(space IS NULL,
  json_object(${PAGE_FIELDS}), json_object(${PAGE_FIELDS}, 'space', json(space)))`;

const INITIAL_ORDER_KEY = new Query(buildInitialOrderKey('value ->> 2'));

export function buildPdfPages(
  pageCount: number,
  leadingGeometries: readonly PageGeometry[] = [],
): IndexedPage[] {
  return createPageIds(pageCount).map((id, pageIndex) => ({
    page: {
      id,
      geometry: leadingGeometries.at(pageIndex) ?? null,
      paperStyle: null,
      pdfPageIndex: pageIndex,
    },
    pageIndex,
  }));
}

export function readPages(session: Session, documentId: string): Promise<Page[]> {
  return session.selectRows(sql`
    SELECT ${PAGE_JSON} FROM pages WHERE document_id = ${documentId}
    ORDER BY ${PAGE_ORDER}`);
}

/** Sets `has_edited_pages` unless each row is what `buildPdfPages` gave its document at that index. */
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
    SELECT value ->> 0, value ->> 1, value ->> 2, coalesce(value ->> 3, ${INITIAL_ORDER_KEY}),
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

/** A position on a deleted page moves to the top of the next remaining page, or else the last. */
function mapReadingPosition(
  position: ReadingPosition | null,
  oldPages: readonly Page[],
  remainingIds: ReadonlySet<string>,
): ReadingPosition | null {
  if (position === null || remainingIds.has(position.pageId)) return position;
  const isRemaining = (page: Page): boolean => remainingIds.has(page.id);
  const oldIndex = oldPages.findIndex((page) => page.id === position.pageId);
  const page = oldPages.slice(oldIndex).find(isRemaining) ?? oldPages.findLast(isRemaining);
  return page ? { ...position, pageId: page.id, yFraction: 0 } : null;
}

/** Returns the new positions, after storing the index offsets that go with them. */
async function updatePositions(
  transaction: Transaction,
  documentId: string,
  oldPositions: readonly (PagePosition | undefined)[],
): Promise<PagePosition[]> {
  const { positions, indexOffsets } = assignPositions(oldPositions);
  await transaction.runStatement(
    sql`DELETE FROM page_index_offsets WHERE document_id = ${documentId}`,
  );
  await transaction.runStatement(sql`
    INSERT INTO page_index_offsets (document_id, order_key, index_offset)
    SELECT ${documentId}, value ->> 0, value ->> 1 FROM json_each(${indexOffsets})`);
  return positions;
}

/**
 * Changes the page list from `oldPages`, which are the stored ones, to `newPages`. It writes only
 * the pages that are new, moved or not identical to their old object.
 */
export async function replacePages(
  transaction: Transaction,
  documentId: string,
  oldPages: readonly Page[],
  newPages: readonly Page[],
): Promise<void> {
  const { readingPosition, encrypted } = await readDocument(transaction, documentId);
  const storedPositions = await transaction.selectRows<PagePosition>(sql`
    SELECT json_object('orderKey', order_key, 'baseIndex', base_index) FROM pages
    WHERE document_id = ${documentId} ORDER BY ${PAGE_ORDER}`);
  const oldIndexesById = new Map(oldPages.map(({ id }, index) => [id, index]));
  const oldIndexes = newPages.map(({ id }) => oldIndexesById.get(id) ?? -1);
  const oldPositions = oldIndexes.map((index) => (index < 0 ? undefined : storedPositions[index]));
  const positions = await updatePositions(transaction, documentId, oldPositions);
  const changedRows: PageRow[] = [];
  newPages.forEach((page, pageIndex) => {
    const position = positions[pageIndex];
    if (position === oldPositions[pageIndex] && page === oldPages[oldIndexes[pageIndex]]) return;
    // The size of an encrypted PDF's page derives from its content.
    const storedPage = encrypted && page.paperStyle === null ? { ...page, geometry: null } : page;
    changedRows.push({ documentId, page: storedPage, pageIndex, position });
  });
  const remainingIds = new Set(newPages.map(({ id }) => id));
  const deletedIds = oldPages.map(({ id }) => id).filter((id) => !remainingIds.has(id));
  await transaction.runStatement(
    sql`DELETE FROM pages WHERE id IN (SELECT value FROM json_each(${deletedIds}))`,
  );
  await upsertPageRows(transaction, changedRows);
  await transaction.runStatement(sql`
    UPDATE documents SET page_count = ${newPages.length},
      has_edited_pages = has_edited_pages OR ${deletedIds.length > 0},
      reading_position = ${mapReadingPosition(readingPosition, oldPages, remainingIds)}
    WHERE id = ${documentId}`);
}
