import { getItemNote, isStroke } from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import { foldText } from '../../domain/text/foldText';
import type { Session } from '../database/Session';
import { sql, type Query } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { PAGE_ORDER } from './pageOrder';
import { requireRow } from '../StorageError';
import { packStrokes, unpackStrokes, type PackedStrokes } from './packedStrokes';
import { deleteStrokes, insertStrokes, IS_PAGE_STROKE, PACKED_STROKE_FIELDS } from './strokeRows';

interface PageContent extends Partial<PackedStrokes> {
  readonly pageId: string;
  readonly items: PageItem[];
}

/** The current row of `items`, joined with `pages`, as a `PageItem`. */
export const ITEM_JSON = sql`json_set(items.data, '$.pageId', pages.id)`;

/** False only when the current row of `pages` has no stroke and no other item. */
export const HAS_ITEMS = sql`(EXISTS (SELECT 1 FROM items WHERE page_key = pages.page_key)
  OR EXISTS (SELECT 1 FROM strokes WHERE ${IS_PAGE_STROKE}))`;

/** A JSON field with the items, other than strokes, of the current row of `pages`. */
export function selectItemsField(kinds?: readonly PageItem['kind'][]): Query {
  const kindCondition = kinds ? sql`AND kind IN (SELECT value FROM json_each(${kinds}))` : sql``;
  return sql`'items', json((
    SELECT json_group_array(${ITEM_JSON} ORDER BY items.rowid) FROM items
    WHERE items.page_key = pages.page_key AND json_valid(data) ${kindCondition}))`;
}

export async function readPageKey(
  session: Session,
  documentId: string,
  pageId: string,
): Promise<number> {
  const pageKey = await session.selectRow<number>(
    sql`SELECT page_key FROM pages WHERE id = ${pageId} AND document_id = ${documentId}`,
  );
  return requireRow(pageKey, `pageId ${pageId} of documentId ${documentId}`);
}

function buildItemRow(item: PageItem): object {
  const { noteText = null, quotedText = null } = getItemNote(item) ?? {};
  return {
    pageId: item.pageId,
    data: { ...item, pageId: undefined },
    foldedText: noteText && foldText(noteText),
    foldedQuote: quotedText ? foldText(quotedText) : null,
  };
}

/**
 * Inserts items on existing pages, without the quoted text of an encrypted document. Skips a
 * handwritten insert whose notebook has been purged, as an undo can supply.
 */
export async function insertItems(
  transaction: Transaction,
  items: readonly PageItem[],
): Promise<void> {
  const strokes = items.filter(isStroke);
  await insertStrokes(transaction, packStrokes(strokes));
  if (strokes.length === items.length) return;
  const rows = items.filter((item) => !isStroke(item)).map(buildItemRow);
  await transaction.runStatement(sql`
    INSERT INTO items (page_key, id, kind, file_id, linked_notebook_id, folded_text, folded_quote, data)
    SELECT page_key, value ->> '$.data.id', value ->> '$.data.kind', value ->> '$.data.fileId',
      value ->> '$.data.linkedNotebookId' AS notebook_id, value ->> 'foldedText',
      iif(is_encrypted, NULL, value ->> 'foldedQuote'),
      iif(is_encrypted, json_replace(value ->> 'data', '$.quotedText', NULL), value ->> 'data')
    FROM json_each(${rows}) CROSS JOIN pages ON pages.id = value ->> 'pageId'
    CROSS JOIN documents ON documents.id = document_id
    WHERE notebook_id IS NULL OR notebook_id IN (SELECT id FROM documents)
    ON CONFLICT DO UPDATE SET (kind, file_id, linked_notebook_id, folded_text, folded_quote, data) =
      (excluded.kind, excluded.file_id, excluded.linked_notebook_id, excluded.folded_text,
        excluded.folded_quote, excluded.data)`);
}

export async function deleteItems(
  transaction: Transaction,
  pageKey: number,
  items: readonly PageItem[],
): Promise<void> {
  const strokeIds = items.filter(isStroke).map((item) => item.id);
  const otherIds = items.filter((item) => !isStroke(item)).map((item) => item.id);
  await deleteStrokes(transaction, pageKey, strokeIds);
  if (otherIds.length === 0) return;
  await transaction.runStatement(sql`
    DELETE FROM items WHERE page_key = ${pageKey} AND id IN (SELECT value FROM json_each(${otherIds}))`);
}

/** Returns the items of the pages that match `pageCondition`, in page order, then by `zIndex`. */
export async function readItems(
  session: Session,
  pageCondition: Query,
  kinds?: readonly PageItem['kind'][],
): Promise<PageItem[]> {
  const strokeFields = !kinds || kinds.includes('stroke') ? sql`${PACKED_STROKE_FIELDS},` : sql``;
  const pages = await session.selectRows<PageContent>(sql`
    SELECT json_object('pageId', pages.id, ${strokeFields} ${selectItemsField(kinds)})
    FROM pages WHERE ${pageCondition} AND ${HAS_ITEMS} ORDER BY ${PAGE_ORDER}`);
  return pages.flatMap(({ pageId, items, styles = [], strokes = [] }) =>
    items
      .concat(unpackStrokes(pageId, { styles, strokes }))
      .sort((first, second) => first.zIndex - second.zIndex),
  );
}
