/**
 * Pages that are created together have consecutive IDs: one random prefix, then a counter. That saves
 * a native call per page, keeps the index dense, and lets an archive store only the prefix.
 */
import { createId } from '../../domain/id';
import type { Session } from '../database/Session';
import { sql, type Query } from '../database/sql';
import { PAGE_ORDER } from './pageOrder';

const COUNTER_DIGIT_COUNT = 5;

export function createPageIdPrefix(): string {
  return createId().slice(0, -COUNTER_DIGIT_COUNT);
}

export function formatPageId(prefix: string, pageIndex: number): string {
  return prefix + pageIndex.toString(16).padStart(COUNTER_DIGIT_COUNT, '0');
}

/** Returns `pageId` with the next counter. */
export function getNextPageId(pageId: string): string {
  const counter = parseInt(pageId.slice(-COUNTER_DIGIT_COUNT), 16);
  return formatPageId(pageId.slice(0, -COUNTER_DIGIT_COUNT), counter + 1);
}

/** `formatPageId` as an SQL expression. */
export function selectPageId(prefix: string, pageIndex: Query): Query {
  return sql`format(${`${prefix}%0${COUNTER_DIGIT_COUNT}x`}, ${pageIndex})`;
}

/** Returns null unless the counter of `pageId` is `pageIndex`. */
export function parsePageIdPrefix(pageId: string, pageIndex: number): string | null {
  return pageId.endsWith(formatPageId('', pageIndex))
    ? pageId.slice(0, -COUNTER_DIGIT_COUNT)
    : null;
}

/** Derives from `documentId` unless that prefix is in use, so that two devices create equal pages. */
export async function findUnusedPageIdPrefix(
  session: Session,
  documentId: string,
): Promise<string> {
  const prefix = documentId.slice(0, -COUNTER_DIGIT_COUNT);
  const isUsed = await session.selectNumber(
    sql`SELECT 1 FROM pages WHERE id BETWEEN ${prefix} AND ${`${prefix}g`} LIMIT 1`,
  );
  return isUsed ? createPageIdPrefix() : prefix;
}

export function createPageIds(pageCount: number, prefix = createPageIdPrefix()): string[] {
  return Array.from({ length: pageCount }, (_, pageIndex) => formatPageId(prefix, pageIndex));
}

/** `parsePageIdPrefix` for the first page of the current row of `documents`. */
export const PAGE_ID_PREFIX = sql`(
  SELECT iif(pages.id GLOB ${formatPageId('?*', 0)},
    substr(pages.id, 1, length(pages.id) - ${COUNTER_DIGIT_COUNT}), NULL)
  FROM pages WHERE document_id = documents.id ORDER BY ${PAGE_ORDER} LIMIT 1)`;
