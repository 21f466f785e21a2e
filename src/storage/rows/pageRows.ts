import type { IndexedPage } from '../../domain/changes/changeSet';
import type { Page, ReadingPosition } from '../../domain/entities';
import { createId } from '../../domain/id';
import type { PageGeometry } from '../../domain/geometry/pageGeometry';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';
import { readDocument } from './documentRows';

export interface PageRow extends IndexedPage {
  readonly documentId: string;
  readonly bookmarkLabel?: string | null;
}

const PAGE_COUNTER_DIGITS = 5;

export const PAGE_FIELDS = sql`'id', pages.id, 'geometry', json(geometry), 'paperStyle', paper_style`;

export const PAGE_REF_FIELDS = sql`'pageId', pages.id, 'pageIndex', page_index`;

/** The IDs share one random prefix, which saves a native call per page and keeps the index dense. */
export function createPageIds(pageCount: number): string[] {
  const prefix = createId().slice(0, -PAGE_COUNTER_DIGITS);
  return Array.from(
    { length: pageCount },
    (_, index) => prefix + index.toString(16).padStart(PAGE_COUNTER_DIGITS, '0'),
  );
}

export function buildPdfPages(
  pageCount: number,
  leadingGeometries: readonly PageGeometry[] = [],
): IndexedPage[] {
  return createPageIds(pageCount).map((id, pageIndex) => ({
    page: { id, geometry: leadingGeometries.at(pageIndex) ?? null, paperStyle: null },
    pageIndex,
  }));
}

export function readPages(session: Session, documentId: string): Promise<Page[]> {
  return session.selectRows(sql`
    SELECT json_object(${PAGE_FIELDS}) FROM pages WHERE document_id = ${documentId}
    ORDER BY page_index`);
}

/** An existing page keeps its items and its bookmark. */
export async function upsertPageRows(session: Session, rows: readonly PageRow[]): Promise<void> {
  await session.runStatement(sql`
    INSERT INTO pages (id, document_id, page_index, geometry, paper_style, bookmark_label)
    SELECT value ->> '$.page.id', value ->> 'documentId', value ->> 'pageIndex',
      value ->> '$.page.geometry', value ->> '$.page.paperStyle', value ->> 'bookmarkLabel'
    FROM json_each(${rows}) WHERE true
    ON CONFLICT (id) DO UPDATE SET (page_index, geometry, paper_style) =
      (excluded.page_index, excluded.geometry, excluded.paper_style)
      WHERE document_id = excluded.document_id`);
}

export function upsertPages(
  session: Session,
  documentId: string,
  pages: readonly IndexedPage[],
): Promise<void> {
  return upsertPageRows(
    session,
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

/** Changes the document's page list from `oldPages` to `newPages`, writing only the differences. */
export async function replacePages(
  session: Session,
  documentId: string,
  oldPages: readonly Page[],
  newPages: readonly Page[],
): Promise<void> {
  const remainingIds = new Set(newPages.map((page) => page.id));
  const deletedIds = oldPages.map((page) => page.id).filter((id) => !remainingIds.has(id));
  const changedPages = newPages
    .map((page, pageIndex) => ({ page, pageIndex }))
    .filter(({ page, pageIndex }) => page !== oldPages[pageIndex]);
  const { readingPosition } = await readDocument(session, documentId);
  await session.runStatement(
    sql`DELETE FROM pages WHERE id IN (SELECT value FROM json_each(${deletedIds}))`,
  );
  await upsertPages(session, documentId, changedPages);
  await session.runStatement(sql`
    UPDATE documents SET page_count = ${newPages.length},
      reading_position = ${mapReadingPosition(readingPosition, oldPages, remainingIds)}
    WHERE id = ${documentId}`);
}
