import { foldText } from '../../domain/text/foldText';
import type { Database } from '../database/Database';
import { sql, type Query } from '../database/sql';
import { DOCUMENT_FIELDS, SELECT_DOCUMENTS } from '../rows/documentRows';
import { SELECT_COUNTED_FOLDERS } from '../rows/folderRows';
import { ITEM_JSON } from '../rows/itemRows';
import { PAGE_REF_FIELDS } from '../rows/pageRows';
import type { LibrarySearch } from '../api/search';

const HIT_FIELDS = sql`${PAGE_REF_FIELDS}, 'document', json_object(${DOCUMENT_FIELDS})`;

function matchQuery(foldedColumn: Query, query: string): Query {
  // instr finds the empty string everywhere, and NULL nowhere.
  return sql`instr(${foldedColumn}, ${foldText(query).trim() || null})`;
}

export function createLibrarySearch(database: Database): LibrarySearch {
  return {
    async searchNames(query, limit) {
      const filter = sql`
        WHERE trash_root_id IS NULL AND ${matchQuery(sql`folded_name`, query)}
        ORDER BY sort_key LIMIT ${limit}`;
      return {
        folders: await database.selectRows(sql`${SELECT_COUNTED_FOLDERS} ${filter}`),
        documents: await database.selectRows(sql`${SELECT_DOCUMENTS} ${filter}`),
      };
    },

    searchItems(query, limit) {
      const matchesText = matchQuery(sql`folded_text`, query);
      return database.selectRows(sql`
        SELECT json_object(${HIT_FIELDS}, 'item', ${ITEM_JSON}, 'text',
          iif(${matchesText}, coalesce(data ->> 'noteText', data ->> 'text'), data ->> 'quotedText'))
        FROM items CROSS JOIN pages USING (page_key)
        CROSS JOIN documents ON documents.id = document_id
        WHERE (${matchesText} OR ${matchQuery(sql`folded_quote`, query)})
          AND json_valid(data) AND deleted_at IS NULL
        ORDER BY modified_at DESC, document_id, page_index LIMIT ${limit}`);
    },

    // The documents are sorted first, so the scan of their text stops at the limit.
    searchPageTexts: (query, limit, limitPerDocument) =>
      database.selectRows(sql`
        WITH candidates AS MATERIALIZED (
          SELECT id FROM documents WHERE kind = 'pdf' AND trash_root_id IS NULL
          ORDER BY modified_at DESC LIMIT -1
        ), hits AS MATERIALIZED (
          SELECT page_key FROM candidates CROSS JOIN pages ON page_key IN (
            SELECT page_key FROM pages CROSS JOIN folded_page_texts USING (page_key)
            WHERE document_id = candidates.id AND ${matchQuery(sql`text`, query)}
            ORDER BY page_index LIMIT ${limitPerDocument})
          LIMIT ${limit})
        SELECT json_object(${HIT_FIELDS}, 'text', text)
        FROM hits CROSS JOIN pages USING (page_key) CROSS JOIN page_texts USING (page_key)
        CROSS JOIN documents ON documents.id = document_id
        ORDER BY modified_at DESC, document_id, page_index`),
  };
}
