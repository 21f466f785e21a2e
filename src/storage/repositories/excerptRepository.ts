import type { Excerpt } from '../../domain/items/pageItems';
import { getBaseName } from '../../domain/library/names';
import type { AnchorLocation, ExcerptRepository } from '../api/excerpts';
import type { Database } from '../database/Database';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';
import { commitChange } from '../operations/commitChange';
import { DOCUMENT_FIELDS } from '../rows/documentRows';
import { ITEM_JSON } from '../rows/itemRows';
import { PAGE_INDEX } from '../rows/pageOrder';

interface SourceRow {
  readonly notebookId: string;
  readonly item: Excerpt;
  readonly name: string;
  /** Null if the anchor's page was deleted. */
  readonly pageIndex: number | null;
}

const ANCHOR_PAGES = sql`items AS anchors INDEXED BY excerpt_anchors CROSS JOIN pages USING (page_key)`;

/** Returns the excerpts from `documentIds` whose caption is out of date. */
async function listUpdates(
  session: Session,
  documentIds: readonly string[],
  hasNewLabels: boolean,
): Promise<{ notebookId: string; item: Excerpt; newItem: Excerpt }[]> {
  const rows = await session.selectRows<SourceRow>(sql`
    SELECT json_object('notebookId', document_id, 'item', ${ITEM_JSON}, 'name', documents.name,
      'pageIndex', (
        SELECT ${PAGE_INDEX} FROM ${ANCHOR_PAGES}
        WHERE anchors.kind = 'excerptAnchor' AND anchors.id = items.data ->> '$.source.anchorId'
          AND pages.document_id = documents.id))
    FROM items INDEXED BY excerpts CROSS JOIN pages USING (page_key)
    CROSS JOIN documents
      ON documents.id = iif(json_valid(items.data), items.data ->> '$.source.documentId', NULL)
    WHERE items.kind = 'excerpt' AND documents.id IN (SELECT value FROM json_each(${documentIds}))`);
  return rows.flatMap(({ notebookId, item, ...row }) => {
    const { source } = item;
    const name = getBaseName(row.name, 'pdf');
    const pageIndex = row.pageIndex ?? source.pageIndex;
    if (name === source.name && pageIndex === source.pageIndex) return [];
    const pageLabel = hasNewLabels && pageIndex !== source.pageIndex ? null : source.pageLabel;
    const newItem = { ...item, source: { ...source, name, pageIndex, pageLabel } };
    return { notebookId, item, newItem };
  });
}

export function createExcerptRepository(database: Database): ExcerptRepository {
  return {
    findAnchor: ({ documentId, anchorId }) =>
      database.selectRow<AnchorLocation>(sql`
        SELECT json_object('document', json_object(${DOCUMENT_FIELDS}),
          'anchor', json_set(anchors.data, '$.pageId', pages.id), 'pageIndex', ${PAGE_INDEX},
          'space', json(pages.space))
        FROM ${ANCHOR_PAGES} CROSS JOIN documents ON documents.id = document_id
        WHERE anchors.kind = 'excerptAnchor' AND anchors.id = ${anchorId} AND json_valid(anchors.data)
        ORDER BY documents.deleted_at IS NOT NULL, documents.id != ${documentId}, modified_at DESC
        LIMIT 1`),

    async refreshSources(documentIds, hasNewLabels) {
      const updates = await database.runTask((session) =>
        listUpdates(session, documentIds, hasNewLabels),
      );
      if (updates.length === 0) return;
      await database.commitOperation(async (transaction) => {
        // A save may have changed an excerpt between the two tasks.
        for (const update of await listUpdates(transaction, documentIds, hasNewLabels)) {
          const change = { removed: [update.item], added: [update.newItem] };
          await commitChange(transaction, update.notebookId, change);
        }
      });
    },
  };
}
