import { PAGE_EDGE_LENGTH, type PageEdgeReader } from '../../domain/text/pageBreaks';
import type { Database } from '../database/Database';
import { sql, type Query } from '../database/sql';
import { PAGE_ORDER } from '../rows/pageOrder';
import { buildSubstringFilter } from '../rows/textFilters';

const HEAD = sql`substr(text, 1, ${PAGE_EDGE_LENGTH})`;
const TAIL = sql`substr(text, ${-PAGE_EDGE_LENGTH})`;

export function createPageEdgeReader(database: Database, documentId: string): PageEdgeReader {
  const foldedPages = sql`FROM pages CROSS JOIN folded_page_texts USING (page_key)
    WHERE document_id = ${documentId}`;
  const selectPages = (fields: Query, pageIndexes: Query): Query => sql`
    SELECT json_object('pageIndex', pdf_page_index, ${fields})
    FROM pages CROSS JOIN page_texts USING (page_key)
    WHERE document_id = ${documentId} AND +pdf_page_index IN (${pageIndexes})
    ORDER BY ${PAGE_ORDER}`;
  return {
    listPageTails(foldedTail, foldedHead) {
      // As a blob, a text's end is found without decoding all of it.
      const pageIndexes = sql`
        SELECT pdf_page_index ${foldedPages} AND instr(
          substr(CAST(text AS BLOB), ${-2 * PAGE_EDGE_LENGTH}), CAST(${foldedTail} AS BLOB))
        UNION ALL SELECT pdf_page_index - 1 ${foldedPages} AND ${buildSubstringFilter(HEAD, foldedHead)}`;
      return database.selectRows(selectPages(sql`'tail', ${TAIL}`, pageIndexes));
    },

    listPageEdges: (pageIndexes) =>
      database.selectRows(
        selectPages(
          sql`'head', ${HEAD}, 'tail', ${TAIL}`,
          sql`SELECT value FROM json_each(${pageIndexes})`,
        ),
      ),
  };
}
