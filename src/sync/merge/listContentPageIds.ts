import { sql } from '../../storage/database/sql';
import { HAS_ITEMS } from '../../storage/rows/itemRows';
import { IS_PAGE_RECOGNISED } from '../../storage/rows/recognisedTextRows';
import { ITEM_PREFIX, RECOGNITION_PREFIX } from '../replica/keys';
import { getSharedPageId } from './localPages';
import type { ScopeContext } from './ScopeContext';

/** Returns the shared IDs of the pages that have content, in the library or in the replica. */
export async function listContentPageIds({
  transaction,
  scopeId,
}: ScopeContext): Promise<Set<string>> {
  // The prefixes of content keys have one length, and are adjacent.
  const rest = sql`substr(key, ${ITEM_PREFIX.length + 1})`;
  const pageIds = await transaction.selectRows<string>(sql`
    SELECT json_quote(id) FROM pages
    WHERE document_id = ${scopeId} AND (${HAS_ITEMS} OR ${IS_PAGE_RECOGNISED})
    UNION SELECT json_quote(substr(${rest}, 1, instr(${rest}, '/') - 1)) FROM sync_registers
    WHERE scope_id = ${scopeId} AND key BETWEEN ${ITEM_PREFIX} AND ${`${RECOGNITION_PREFIX}\u{10ffff}`}`);
  return new Set(pageIds.map(getSharedPageId));
}
