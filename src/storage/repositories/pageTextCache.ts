import type { SearchablePage } from '../../domain/text/pageText';
import type { PageHitCount, PageTextCache } from '../api/search';
import type { Database } from '../database/Database';
import { sql, type Query } from '../database/sql';
import { COMPUTED_IS_INDEXED, SELECT_DOCUMENTS } from '../rows/documentRows';
import { PAGE_ORDER } from '../rows/pageOrder';
import { indexQueuedPages, mergeIndexSegments } from '../rows/pageTextIndex';
import {
  buildNeedsMatcher,
  countPageMatches,
  IS_PAGE_INDEXED,
  readSearchablePages,
  selectCandidatePages,
  upsertPageTexts,
} from '../rows/pageTextRows';
import { appendStoredLines } from '../rows/recognisedTextRows';
import { createPageEdgeReader } from './pageEdgeReader';

function updateIsIndexed(documentId: string): Query {
  return sql`UPDATE documents SET is_indexed = ${COMPUTED_IS_INDEXED} WHERE id = ${documentId}`;
}

const FROM_FAILED_PAGES = sql`FROM page_texts CROSS JOIN pages USING (page_key) WHERE source IS NULL`;

/** The requests that wait for the connection share one query, so a list's snippets render together. */
function createPageTextLoader(database: Database): PageTextCache['getPageText'] {
  const queuedIds: string[] = [];
  let pagesById: Promise<Map<string, SearchablePage>>;
  return async (pageId) => {
    if (queuedIds.push(pageId) === 1) {
      pagesById = database.runTask((session) =>
        readSearchablePages(session, sql`id`, queuedIds.splice(0)),
      );
    }
    return (await pagesById).get(pageId) ?? null;
  };
}

export function createPageTextCache(database: Database): PageTextCache {
  return {
    savePageTexts: (documentId, pages) =>
      database.writeCache(async (session) => {
        await upsertPageTexts(session, documentId, await appendStoredLines(session, pages));
        await session.runStatement(updateIsIndexed(documentId));
      }),

    updateSearchIndex: () =>
      database.writeCache(
        async (session) => (await mergeIndexSegments(session)) || indexQueuedPages(session),
      ),

    getPageText: createPageTextLoader(database),

    listUnindexedPageIds: (documentId) =>
      database.selectRows(sql`
        SELECT json_quote(pages.id) FROM documents CROSS JOIN pages ON document_id = documents.id
        WHERE documents.id = ${documentId} AND NOT is_indexed AND NOT ${IS_PAGE_INDEXED}
        ORDER BY ${PAGE_ORDER}`),

    listUnindexedDocuments: (limit) =>
      database.selectRows(sql`
        ${SELECT_DOCUMENTS}
        WHERE kind = 'pdf' AND is_indexed = 0 AND is_encrypted = 0 AND deleted_at IS NULL
        ORDER BY created_at DESC LIMIT ${limit}`),

    listFailedDocuments: () =>
      database.selectRows(sql`
        ${SELECT_DOCUMENTS}
        WHERE id IN (SELECT document_id ${FROM_FAILED_PAGES}) AND trash_root_id IS NULL`),

    countFailedPages: (documentId) =>
      database.selectNumber(
        sql`SELECT count(*) ${FROM_FAILED_PAGES} AND document_id = ${documentId}`,
      ),

    deleteFailedPages: (documentId) =>
      database.writeCache(async (session) => {
        await session.runStatement(sql`
          DELETE FROM page_texts
          WHERE page_key IN (SELECT page_key ${FROM_FAILED_PAGES} AND document_id = ${documentId})`);
        await session.runStatement(updateIsIndexed(documentId));
      }),

    async countOccurrences(documentId, foldedQuery, startPageIndex, endPageIndex) {
      const candidates = await database.selectRows<[number, number, number | null]>(sql`
        SELECT json_array(page_key, pdf_page_index, iif(${buildNeedsMatcher(foldedQuery)}, NULL,
          (octet_length(text) - octet_length(replace(text, ${foldedQuery}, '')))
            / octet_length(${foldedQuery})))
        ${selectCandidatePages(sql`document_id = ${documentId}`, foldedQuery)}
          AND pdf_page_index >= ${startPageIndex} AND pdf_page_index < ${endPageIndex}
        ORDER BY ${PAGE_ORDER}`);
      const pages: PageHitCount[] = [];
      for (const [pageKey, pageIndex, knownHitCount] of candidates) {
        const hitCount = knownHitCount ?? (await countPageMatches(database, pageKey, foldedQuery));
        if (hitCount > 0) pages.push({ pageIndex, hitCount });
      }
      return pages;
    },

    getEdgeReader: (documentId) => createPageEdgeReader(database, documentId),

    countEmbeddedAnnotations: (documentId) =>
      database.selectNumber(sql`
        SELECT sum(annotation_count) FROM pages CROSS JOIN page_texts USING (page_key)
        WHERE document_id = ${documentId}`),

    async hasText(documentId) {
      const pageKey = await database.selectRow<number>(sql`
        SELECT page_key FROM pages CROSS JOIN folded_page_texts USING (page_key)
        WHERE document_id = ${documentId} AND trim(text) != '' LIMIT 1`);
      return pageKey !== null;
    },
  };
}
