/**
 * Page IDs are unique in a library, but a restored backup can give two devices one ID in different
 * documents. The page that arrives later is then stored as "<its ID>--<suffix>".
 */
import type { Page } from '../../domain/entities';
import { createId } from '../../domain/id';
import type { Session } from '../../storage/database/Session';
import { sql } from '../../storage/database/sql';
import { PAGE_TUPLE, unpackPage, type PageTuple } from '../../storage/rows/pageRows';

const ALIAS_SEPARATOR = '--';

/** Returns the ID that all devices use for the stored page `localId`. */
export function getSharedPageId(localId: string): string {
  const endIndex = localId.indexOf(ALIAS_SEPARATOR);
  return endIndex < 0 ? localId : localId.slice(0, endIndex);
}

export async function findLocalPage(
  session: Session,
  documentId: string,
  pageId: string,
): Promise<Page | null> {
  // "-." is the first string after all that start with the separator.
  const tuple = await session.selectRow<PageTuple>(sql`
    SELECT ${PAGE_TUPLE} FROM pages WHERE +document_id = ${documentId}
      AND (id = ${pageId} OR id BETWEEN ${pageId + ALIAS_SEPARATOR} AND ${`${pageId}-.`})`);
  return tuple && unpackPage(tuple);
}

/** Returns an alias for each of `pageIds` that a stored page has. */
export async function createAliases(
  session: Session,
  pageIds: readonly string[],
): Promise<Map<string, string>> {
  const usedIds = await session.selectRows<string>(sql`
    SELECT json_quote(pages.id) FROM json_each(${pageIds}) CROSS JOIN pages ON pages.id = value`);
  return new Map(usedIds.map((id) => [id, id + ALIAS_SEPARATOR + createId().slice(0, 8)]));
}
