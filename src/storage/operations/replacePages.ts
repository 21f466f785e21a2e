import type { Page, ReadingPosition } from '../../domain/entities';
import { sql } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { readDocument } from '../rows/documentRows';
import { assignPositions, PAGE_ORDER, type PagePosition } from '../rows/pageOrder';
import { upsertPageRows, type PageRow } from '../rows/pageRows';

/** A position on a deleted page moves to the top of the next remaining page, or else the last. */
function mapReadingPosition(
  position: ReadingPosition | null,
  oldPages: readonly Page[],
  deletedIds: ReadonlySet<string>,
): ReadingPosition | null {
  if (position === null || !deletedIds.has(position.pageId)) return position;
  const isRemaining = (page: Page): boolean => !deletedIds.has(page.id);
  const oldIndex = oldPages.findIndex((page) => page.id === position.pageId);
  const page = oldPages.slice(oldIndex).find(isRemaining) ?? oldPages.findLast(isRemaining);
  return page ? { ...position, pageId: page.id, yFraction: 0 } : null;
}

/**
 * Returns the rows that turn `oldTail`, the stored pages from `startIndex` on, into `newTail`. Also
 * stores their index offsets.
 */
async function repositionPages(
  transaction: Transaction,
  documentId: string,
  startIndex: number,
  [oldTail, newTail]: readonly (readonly Page[])[],
): Promise<PageRow[]> {
  const descendingPositions = await transaction.selectRows<PagePosition>(sql`
    SELECT json_object('orderKey', order_key, 'baseIndex', base_index) FROM pages
    WHERE document_id = ${documentId} ORDER BY ${PAGE_ORDER} DESC LIMIT ${oldTail.length + 1}`);
  const precedingPosition = descendingPositions.at(oldTail.length);
  const oldRowsById = new Map(
    oldTail.map((page, index) => [
      page.id,
      { page, position: descendingPositions[oldTail.length - 1 - index] },
    ]),
  );
  const oldRows = newTail.map(({ id }) => oldRowsById.get(id));
  const { positions, indexOffsets } = assignPositions(
    oldRows.map((row) => row?.position),
    startIndex,
    precedingPosition,
  );
  await transaction.runStatement(sql`
    DELETE FROM page_index_offsets
    WHERE document_id = ${documentId} AND order_key > ${precedingPosition?.orderKey ?? ''}`);
  await transaction.runStatement(sql`
    INSERT INTO page_index_offsets (document_id, order_key, index_offset)
    SELECT ${documentId}, value ->> 0, value ->> 1 FROM json_each(${indexOffsets})`);
  return newTail.flatMap((page, index) => {
    const position = positions[index];
    const isUnchanged = page === oldRows[index]?.page && position === oldRows[index].position;
    return isUnchanged ? [] : { documentId, page, pageIndex: startIndex + index, position };
  });
}

/** The size of an encrypted PDF's page derives from its content, and so is not stored. */
function omitPdfGeometry(row: PageRow): PageRow {
  const { page } = row;
  return page.paperStyle === null ? { ...row, page: { ...page, geometry: null } } : row;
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
  let startIndex = 0;
  while (startIndex < oldPages.length && oldPages[startIndex] === newPages[startIndex])
    startIndex++;
  const oldTail = oldPages.slice(startIndex);
  const newTail = newPages.slice(startIndex);
  const rows = await repositionPages(transaction, documentId, startIndex, [oldTail, newTail]);
  const deletedIds = new Set(oldTail.map(({ id }) => id));
  for (const { id } of newTail) deletedIds.delete(id);
  await transaction.runStatement(
    sql`DELETE FROM pages WHERE id IN (SELECT value FROM json_each(${[...deletedIds]}))`,
  );
  await upsertPageRows(transaction, encrypted ? rows.map(omitPdfGeometry) : rows);
  await transaction.runStatement(sql`
    UPDATE documents SET page_count = ${newPages.length},
      has_edited_pages = has_edited_pages OR ${deletedIds.size > 0},
      reading_position = ${mapReadingPosition(readingPosition, oldPages, deletedIds)}
    WHERE id = ${documentId}`);
}
