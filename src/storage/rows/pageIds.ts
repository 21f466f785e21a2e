/**
 * Pages that are created together have consecutive IDs: one random prefix, then a counter. That saves
 * a native call per page, keeps the index dense, and lets an archive store only the prefix.
 */
import { createId } from '../../domain/id';
import { sql, type Query } from '../database/sql';
import { PAGE_ORDER } from './pageOrder';

const COUNTER_DIGIT_COUNT = 5;

export function createPageIdPrefix(): string {
  return createId().slice(0, -COUNTER_DIGIT_COUNT);
}

export function formatPageId(prefix: string, pageIndex: number): string {
  return prefix + pageIndex.toString(16).padStart(COUNTER_DIGIT_COUNT, '0');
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

export function createPageIds(pageCount: number): string[] {
  const prefix = createPageIdPrefix();
  return Array.from({ length: pageCount }, (_, pageIndex) => formatPageId(prefix, pageIndex));
}

/** `parsePageIdPrefix` for the first page of the current row of `documents`. */
export const PAGE_ID_PREFIX = sql`(
  SELECT iif(pages.id GLOB ${formatPageId('?*', 0)},
    substr(pages.id, 1, length(pages.id) - ${COUNTER_DIGIT_COUNT}), NULL)
  FROM pages WHERE document_id = documents.id ORDER BY ${PAGE_ORDER} LIMIT 1)`;
