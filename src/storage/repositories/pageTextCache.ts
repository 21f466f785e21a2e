import { foldText } from '../../domain/text/foldText';
import type { Database } from '../database/Database';
import { sql, type Query } from '../database/sql';
import { COMPUTED_IS_INDEXED, SELECT_DOCUMENTS } from '../rows/documentRows';
import { PAGE_REF_FIELDS } from '../rows/pageRows';
import type { PageTextCache } from '../api/search';

function insertTexts(table: Query, documentId: string, rows: readonly string[][]): Query {
  return sql`
    INSERT OR REPLACE INTO ${table} (page_key, text)
    SELECT page_key, value ->> 1
    FROM json_each(${rows}) CROSS JOIN pages ON pages.id = value ->> 0
    CROSS JOIN documents ON documents.id = document_id
    WHERE documents.id = ${documentId} AND NOT is_encrypted`;
}

export function createPageTextCache(database: Database): PageTextCache {
  return {
    savePageTexts(documentId, pages) {
      const rows = pages.map(({ pageId, text }) => [pageId, text]);
      const foldedRows = pages.map(({ pageId, text }) => [pageId, foldText(text)]);
      return database.runTransaction(async (session) => {
        await session.runStatement(insertTexts(sql`page_texts`, documentId, rows));
        await session.runStatement(insertTexts(sql`folded_page_texts`, documentId, foldedRows));
        await session.runStatement(
          sql`UPDATE documents SET is_indexed = ${COMPUTED_IS_INDEXED} WHERE id = ${documentId}`,
        );
      });
    },

    getPageText: (pageId) =>
      database.selectRow(sql`
        SELECT json_quote(text) FROM pages JOIN page_texts USING (page_key) WHERE id = ${pageId}`),

    listUnindexedPages: (documentId) =>
      database.selectRows(sql`
        SELECT json_object(${PAGE_REF_FIELDS})
        FROM documents CROSS JOIN pages ON document_id = documents.id
        WHERE documents.id = ${documentId} AND NOT is_indexed
          AND page_key NOT IN (SELECT page_key FROM folded_page_texts)
        ORDER BY page_index`),

    listUnindexedDocuments: (limit) =>
      database.selectRows(sql`
        ${SELECT_DOCUMENTS}
        WHERE kind = 'pdf' AND is_indexed = 0 AND is_encrypted = 0 AND deleted_at IS NULL
        ORDER BY created_at DESC LIMIT ${limit}`),

    countOccurrences: (documentId, foldedQuery, startPageIndex, endPageIndex) =>
      database.selectRows(sql`
        SELECT json_object(${PAGE_REF_FIELDS}, 'hitCount',
          (octet_length(text) - octet_length(replace(text, ${foldedQuery}, '')))
            / octet_length(${foldedQuery}))
        FROM pages CROSS JOIN folded_page_texts USING (page_key)
        WHERE document_id = ${documentId} AND instr(text, ${foldedQuery || null})
          AND page_index >= ${startPageIndex} AND page_index < ${endPageIndex}
        ORDER BY page_index`),

    async hasText(documentId) {
      const pageIndex = await database.selectRow<number>(sql`
        SELECT page_index FROM pages CROSS JOIN folded_page_texts USING (page_key)
        WHERE document_id = ${documentId} AND trim(text) != '' LIMIT 1`);
      return pageIndex !== null;
    },
  };
}
