import type { Document } from '../../domain/entities';
import { findPageHits } from '../../domain/handwriting/handwritingHits';
import type { HandwrittenLine } from '../../domain/handwriting/handwrittenLine';
import type { Keyword } from '../../domain/handwriting/spotKeyword';
import { throwIfAborted } from '../../domain/task';
import type { HandwritingCache, PageHandwritingHits } from '../api/handwriting';
import type { Database } from '../database/Database';
import { sql, type Query } from '../database/sql';
import { SELECT_DOCUMENTS } from '../rows/documentRows';
import { selectCandidateLineKeys } from '../rows/handwritingIndex';
import { PAGE_INDEX, PAGE_ORDER } from '../rows/pageOrder';

/** Bounds the JSON that is parsed without yielding. */
const BATCH_PAGE_COUNT = 24;

const PENDING_PAGE_KEYS = sql`(SELECT page_key FROM handwriting_queue)`;

type VerifiedPage = PageHandwritingHits & { readonly documentId: string };
type CandidatePage = readonly [pageKey: number, lineKeys: number[]];

interface CandidateDocument {
  readonly documentId: string;
  /** In page order. A page is removed when it is verified. */
  readonly candidatePages: CandidatePage[];
}

function readCandidates(
  database: Database,
  keyword: Keyword,
  documentCondition: Query,
): Promise<CandidateDocument[]> {
  return database.selectRows(sql`
    WITH candidates AS MATERIALIZED (
      SELECT page_key, json_group_array(line_key) AS line_keys
      FROM (${selectCandidateLineKeys(keyword)}) CROSS JOIN handwritten_lines USING (line_key)
      GROUP BY page_key HAVING page_key NOT IN ${PENDING_PAGE_KEYS})
    SELECT json_object('documentId', document_id, 'candidatePages',
      json_group_array(json_array(page_key, json(line_keys)) ORDER BY ${PAGE_ORDER}))
    FROM candidates CROSS JOIN pages USING (page_key) CROSS JOIN documents ON documents.id = document_id
    WHERE ${documentCondition} GROUP BY document_id ORDER BY modified_at DESC, document_id`);
}

/** Returns the pages of `candidatePages` that have hits, in the same order. */
async function verifyCandidates(
  database: Database,
  keyword: Keyword,
  candidatePages: readonly CandidatePage[],
): Promise<VerifiedPage[]> {
  const rows = await database.selectRows<{
    documentId: string;
    pageId: string;
    pageIndex: number;
    lines: HandwrittenLine[];
  }>(sql`
    SELECT json_object('documentId', document_id, 'pageId', pages.id, 'pageIndex', ${PAGE_INDEX},
      'lines', json((
        SELECT json_group_array(json(data)) FROM json_each(candidate.value -> 1) AS line
        CROSS JOIN handwritten_lines AS lines ON line_key = line.value
        WHERE lines.page_key = pages.page_key AND json_valid(data))))
    FROM json_each(${candidatePages}) AS candidate CROSS JOIN pages ON page_key = candidate.value ->> 0
    WHERE page_key NOT IN ${PENDING_PAGE_KEYS} ORDER BY candidate.key`);
  const pages: VerifiedPage[] = [];
  for (const { lines, ...page } of rows) {
    const hits = await findPageHits(lines, keyword);
    if (hits.length > 0) pages.push({ ...page, hits });
  }
  return pages;
}

export function createHandwritingSearch(
  database: Database,
): Pick<HandwritingCache, 'searchDocument' | 'searchLibrary'> {
  return {
    async searchDocument(documentId, keyword, visitPage, signal) {
      const documents = await readCandidates(database, keyword, sql`document_id = ${documentId}`);
      const candidatePages = documents.at(0)?.candidatePages ?? [];
      while (candidatePages.length > 0) {
        throwIfAborted(signal);
        const batch = candidatePages.splice(0, BATCH_PAGE_COUNT);
        for (const page of await verifyCandidates(database, keyword, batch)) visitPage(page);
      }
    },

    async searchLibrary(keyword, documentLimit, getPageLimit) {
      const candidates = await readCandidates(database, keyword, sql`trash_root_id IS NULL`);
      const pagesByDocumentId = new Map(
        candidates.map(({ documentId }) => [documentId, [] as PageHandwritingHits[]]),
      );

      /** Takes only candidates that can still enter the result, and one more page per document. */
      function takeBatch(): CandidatePage[] {
        const batch: CandidatePage[] = [];
        let matchCount = 0;
        for (const { documentId, candidatePages } of candidates) {
          if (matchCount === documentLimit || batch.length === BATCH_PAGE_COUNT) break;
          const pageCount = pagesByDocumentId.get(documentId)?.length ?? 0;
          const missingCount = getPageLimit(documentId) + 1 - pageCount;
          batch.push(
            ...candidatePages.splice(0, Math.min(missingCount, BATCH_PAGE_COUNT - batch.length)),
          );
          if (pageCount > 0) matchCount++;
        }
        return batch;
      }

      for (let batch = takeBatch(); batch.length > 0; batch = takeBatch()) {
        for (const page of await verifyCandidates(database, keyword, batch))
          pagesByDocumentId.get(page.documentId)?.push(page);
      }
      const matches = [...pagesByDocumentId]
        .filter(([, pages]) => pages.length > 0)
        .slice(0, documentLimit);
      const documents = await database.selectRows<Document>(sql`
        ${SELECT_DOCUMENTS} WHERE id IN (SELECT value FROM json_each(${matches.map(([id]) => id)}))`);
      return matches.flatMap(([documentId, pages]) => {
        const document = documents.find(({ id }) => id === documentId);
        const limit = getPageLimit(documentId);
        return document
          ? { document, pages: pages.slice(0, limit), hasMorePages: pages.length > limit }
          : [];
      });
    },
  };
}
