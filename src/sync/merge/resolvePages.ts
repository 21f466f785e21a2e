/** Derives a document's page list from its registers. No page that has an item is omitted. */
import { z } from 'zod';
import type { Page } from '../../domain/entities';
import { createPaperPage, DEFAULT_PAPER_FORMAT } from '../../domain/paper';
import { visitInTimeSlices } from '../../domain/timeSlices';
import { pageSpace } from '../../storage/archive/archiveFormat';
import { sql } from '../../storage/database/sql';
import { getPageFieldKey, ITEM_PREFIX, parseKey, type PageField } from '../replica/keys';
import type { Register } from '../replica/Register';
import { matchPrefix, type Replica } from '../replica/Replica';
import { getValue, type Schema } from '../replica/values';
import { expandIdRuns } from './pageIdRuns';
import { orderSchema, PAGE_ID_PATTERN, paperSchema, type Layout } from './pageValues';

const labelSchema = z.string();

/** Its page has the shared ID, and for a PDF page no geometry. */
export interface MergedPage {
  readonly page: Page;
  readonly bookmarkLabel: string | null;
  /** True for paper that is shown only because it has items, or because a notebook needs a page. */
  readonly isRevived: boolean;
}

/** Returns the pages that have an item, of `pageIds` and of those whose items have a pending change. */
async function findPagesWithItems(replica: Replica, pageIds: readonly string[]): Promise<string[]> {
  const { transaction, scopeId } = replica;
  await replica.saveRegisters();
  const rest = sql`substr(key, ${ITEM_PREFIX.length + 1})`;
  return transaction.selectRows(sql`
    SELECT json_quote(value) FROM json_each(${pageIds}) WHERE EXISTS (
      SELECT 1 FROM sync_registers WHERE scope_id = ${scopeId} AND is_live
        AND sync_registers.key BETWEEN ${ITEM_PREFIX} || value || '/' AND ${ITEM_PREFIX} || value || '0')
    UNION SELECT json_quote(substr(${rest}, 1, instr(${rest}, '/') - 1))
    FROM sync_registers INDEXED BY sync_registers_pending
    WHERE scope_id = ${scopeId} AND is_pending AND ${matchPrefix(ITEM_PREFIX)} AND is_live`);
}

/** `registers` are those of the page list, and `localPageIds` the shared IDs of the stored pages. */
export async function resolvePages(
  replica: Replica,
  registers: readonly Register[],
  layout: Layout | null,
  localPageIds: readonly string[],
): Promise<MergedPage[]> {
  // A protected PDF has no pages until it is first unlocked.
  if (layout?.pageIdRuns.length === 0) return [];
  const registersByKey = new Map(registers.map((register) => [register.key, register]));
  const getField = <Value>(
    pageId: string,
    field: PageField,
    schema: Schema<Value>,
  ): Value | null => {
    const register = registersByKey.get(getPageFieldKey(pageId, field));
    return register ? getValue(schema, register) : null;
  };
  const listPageIds = (field: PageField): string[] =>
    registers.flatMap(({ key, value }) => {
      const { id, rest } = parseKey(key);
      return rest === field && value !== null ? id : [];
    });

  const pdfPageIds = new Set(layout ? await expandIdRuns(layout.pageIdRuns) : []);
  const existingIds = new Set(listPageIds('exists'));
  const unconfirmedIds = localPageIds.filter((id) => !pdfPageIds.has(id) && !existingIds.has(id));
  const paperIds = new Set(
    [...existingIds, ...(await findPagesWithItems(replica, unconfirmedIds))].filter(
      (id) => !pdfPageIds.has(id) && PAGE_ID_PATTERN.test(id),
    ),
  );
  if (!layout && paperIds.size === 0) {
    for (const id of listPageIds('paper').sort().slice(0, 1)) paperIds.add(id);
  }

  // Paper without a known position, under the key undefined, sorts last.
  const sortKeysByAnchorId = new Map<string | null | undefined, string[]>();
  await visitInTimeSlices(paperIds, (pageId) => {
    const order = getField(pageId, 'order', orderSchema);
    const isAnchored = order && (order.anchorId === null || pdfPageIds.has(order.anchorId));
    const anchorId = isAnchored ? order.anchorId : undefined;
    if (!sortKeysByAnchorId.has(anchorId)) sortKeysByAnchorId.set(anchorId, []);
    sortKeysByAnchorId.get(anchorId)!.push(`${order?.key ?? ''} ${pageId}`);
  });
  const listPaper = (anchorId: string | null | undefined): string[] =>
    sortKeysByAnchorId
      .get(anchorId)
      ?.sort()
      .map((key) => key.slice(key.lastIndexOf(' ') + 1)) ?? [];
  const pageIds = [
    ...listPaper(null),
    ...[...pdfPageIds].flatMap((id) => (sortKeysByAnchorId.has(id) ? [id, ...listPaper(id)] : id)),
    ...listPaper(undefined),
  ];

  const pages: MergedPage[] = [];
  let pdfPageIndex = 0;
  await visitInTimeSlices(pageIds, (id) => {
    const isPaper = paperIds.has(id);
    const source = isPaper
      ? {
          ...(getField(id, 'paper', paperSchema) ??
            createPaperPage({ ...DEFAULT_PAPER_FORMAT, style: 'blank' })),
          pdfPageIndex: null,
        }
      : { geometry: null, paperStyle: null, pdfPageIndex: pdfPageIndex++ };
    pages.push({
      page: { ...source, id, space: getField(id, 'space', pageSpace) } as Page,
      bookmarkLabel: getField(id, 'bookmark', labelSchema),
      isRevived: isPaper && !existingIds.has(id),
    });
  });
  return pages;
}
