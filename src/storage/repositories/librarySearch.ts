import type { Document } from '../../domain/entities';
import { foldText } from '../../domain/text/foldText';
import { getSearchableText } from '../../domain/text/pageText';
import { findNoteMatches, foldQuery } from '../../domain/text/textSearch';
import type { LibrarySearch, PageHit } from '../api/search';
import type { Database } from '../database/Database';
import { sql, type Query } from '../database/sql';
import { DOCUMENT_FIELDS, SELECT_DOCUMENTS } from '../rows/documentRows';
import { SELECT_COUNTED_FOLDERS } from '../rows/folderRows';
import {
  buildNeedsMatcher,
  countPageMatches,
  readSearchablePages,
  selectCandidatePages,
} from '../rows/pageTextRows';
import { buildFoldedFilter, buildUnfoldedFilter } from '../rows/textFilters';

const NAME_WORD = /[^\s_.,-]+/g;

type CandidatePage = readonly [pageKey: number, pageIndex: number, needsMatcher: number];

interface CandidateDocument {
  readonly document: Document;
  readonly pages: readonly CandidatePage[];
}

/** Reads candidates, in batches that double, until `confirmCandidate` has accepted `limit` of them. */
async function collectMatches<Candidate, Match>(
  limit: number,
  readCandidates: (limitClause: Query) => Promise<Candidate[]>,
  confirmCandidate: (candidate: Candidate) => Promise<Match | null> | Match | null,
): Promise<Match[]> {
  const matches: Match[] = [];
  for (let offset = 0, count = limit; ; offset += count, count *= 2) {
    const candidates = await readCandidates(sql`LIMIT ${count} OFFSET ${offset}`);
    for (const candidate of candidates) {
      const match = await confirmCandidate(candidate);
      if (match !== null) matches.push(match);
      if (matches.length === limit) return matches;
    }
    if (candidates.length < count) return matches;
  }
}

function selectNotes(foldedQuery: string): Query {
  return sql`
    SELECT page_key, json_array(data ->> 'noteText', data ->> 'text', data ->> 'quotedText') AS texts
    FROM items
    WHERE (${buildFoldedFilter(sql`folded_text`, foldedQuery)}
      OR ${buildFoldedFilter(sql`folded_quote`, foldedQuery)}) AND json_valid(data)
    UNION ALL
    SELECT page_key, json_array(value ->> 0)
    FROM page_texts INDEXED BY page_texts_annotated CROSS JOIN json_each(comments)
    WHERE annotation_count > 0 AND ${buildFoldedFilter(sql`value ->> 1`, foldedQuery)}`;
}

function selectBookmarks(foldedQuery: string): Query {
  return sql`
    SELECT page_key, json_array(bookmark_label) AS texts FROM pages INDEXED BY pages_with_bookmark
    WHERE bookmark_label IS NOT NULL AND ${buildUnfoldedFilter(sql`bookmark_label`, foldedQuery)}`;
}

/** `selectTexts` yields a `page_key` and `texts`, a JSON array of which one entry must match. */
async function searchShortTexts(
  database: Database,
  selectTexts: (foldedQuery: string) => Query,
  query: string,
  limit: number,
): Promise<PageHit[]> {
  const foldedQuery = foldQuery(query);
  if (foldedQuery === null) return [];
  return collectMatches(
    limit,
    (limitClause) =>
      database.selectRows<Omit<PageHit, 'text'> & { texts: (string | null)[] }>(sql`
        WITH candidates AS MATERIALIZED (${selectTexts(foldedQuery)})
        SELECT json_object('document', json_object(${DOCUMENT_FIELDS}), 'pageIndex', page_index,
          'texts', json(texts))
        FROM candidates CROSS JOIN pages USING (page_key)
        CROSS JOIN documents ON documents.id = document_id
        WHERE documents.deleted_at IS NULL AND NOT is_encrypted
        ORDER BY modified_at DESC, document_id, page_index, texts ${limitClause}`),
    ({ texts, ...hit }) => {
      const text = texts.find((entry) => entry && findNoteMatches(entry, foldedQuery).length > 0);
      return text ? { ...hit, text } : null;
    },
  );
}

function findMatchingDocuments(
  database: Database,
  foldedQuery: string,
  limit: number,
): Promise<CandidateDocument[]> {
  const candidatePages = selectCandidatePages(sql`recent.id`, foldedQuery);
  return collectMatches(
    limit,
    // The documents are sorted first, so the scan of their text stops at the limit.
    (limitClause) =>
      database.selectRows<CandidateDocument>(sql`
        WITH sorted AS MATERIALIZED (
          SELECT id FROM documents WHERE kind = 'pdf' AND trash_root_id IS NULL
          ORDER BY modified_at DESC, id LIMIT -1
        ), candidates AS MATERIALIZED (
          SELECT id FROM sorted AS recent WHERE (SELECT 1 ${candidatePages}) ${limitClause})
        SELECT json_object('document', json_object(${DOCUMENT_FIELDS}), 'pages', json((
          SELECT json_group_array(
            json_array(page_key, page_index, ${buildNeedsMatcher(foldedQuery)}) ORDER BY page_index)
          ${candidatePages})))
        FROM candidates AS recent CROSS JOIN documents ON documents.id = recent.id
        ORDER BY modified_at DESC, documents.id`),
    async ({ document, pages: candidates }) => {
      const pages: CandidatePage[] = [];
      for (const page of candidates) {
        const [pageKey, , needsMatcher] = page;
        if (!needsMatcher || (await countPageMatches(database, pageKey, foldedQuery)) > 0)
          pages.push(page);
      }
      return pages.length > 0 ? { document, pages } : null;
    },
  );
}

export function createLibrarySearch(database: Database): LibrarySearch {
  return {
    async searchNames(query, limit) {
      // instr finds the empty string everywhere, and NULL nowhere.
      const phrase = foldText(query).trim() || null;
      const [firstWord, ...otherWords] = phrase?.match(NAME_WORD) ?? [phrase];
      const filter = sql`
        WHERE trash_root_id IS NULL AND instr(folded_name, ${firstWord})
          AND NOT EXISTS (SELECT 1 FROM json_each(${otherWords}) WHERE NOT instr(folded_name, value))
        ORDER BY NOT instr(folded_name, ${phrase}), sort_key LIMIT ${limit}`;
      return {
        folders: await database.selectRows(sql`${SELECT_COUNTED_FOLDERS} ${filter}`),
        documents: await database.selectRows(sql`${SELECT_DOCUMENTS} ${filter}`),
      };
    },

    searchItems: (query, limit) => searchShortTexts(database, selectNotes, query, limit),
    searchBookmarks: (query, limit) => searchShortTexts(database, selectBookmarks, query, limit),

    async searchPageTexts(query, documentLimit, pageLimit, pageLimitsByDocumentId = {}) {
      const foldedQuery = foldQuery(query);
      if (foldedQuery === null) return [];
      const documents = await findMatchingDocuments(database, foldedQuery, documentLimit);
      const hits = documents.flatMap(({ document, pages }) =>
        pages
          .slice(0, pageLimitsByDocumentId[document.id] ?? pageLimit)
          .map(([pageKey, pageIndex]) => ({
            pageKey,
            document,
            pageIndex,
            matchingPageCount: pages.length,
          })),
      );
      const pagesByKey = await readSearchablePages(
        database,
        sql`page_key IN (SELECT value FROM json_each(${hits.map((hit) => hit.pageKey)}))`,
      );
      return hits.flatMap(({ pageKey, ...hit }) => {
        const page = pagesByKey.get(pageKey);
        return page ? { ...hit, text: getSearchableText(page) } : [];
      });
    },
  };
}
