import { EMBEDDED_ID_PREFIX } from '../../domain/comments/ranks';
import type { Document } from '../../domain/entities';
import { foldText } from '../../domain/text/foldText';
import { getSearchableText } from '../../domain/text/pageText';
import { findNoteMatches, foldQuery } from '../../domain/text/textSearch';
import type { LibrarySearch, PageHit } from '../api/search';
import type { Database } from '../database/Database';
import { sql, type Query } from '../database/sql';
import { DOCUMENT_FIELDS, SELECT_DOCUMENTS } from '../rows/documentRows';
import { SELECT_COUNTED_FOLDERS } from '../rows/folderRows';
import { PAGE_INDEX, PAGE_ORDER } from '../rows/pageOrder';
import {
  buildNeedsMatcher,
  countPageMatches,
  readSearchablePages,
  selectCandidateKeys,
  selectCandidatePages,
} from '../rows/pageTextRows';
import { buildFoldedFilter, buildUnfoldedFilter } from '../rows/textFilters';

const NAME_WORD = /[^\s_.,-]+/g;
/** Grouping more candidates by document takes longer than scanning the most recent documents. */
const FREQUENT_QUERY_PAGE_COUNT = 4000;
const SCANNED_DOCUMENTS_PER_RESULT = 2;

type CandidatePage = readonly [pageKey: number, pageIndex: number, needsMatcher: number];

interface CandidateDocument {
  readonly document: Document;
  readonly pages: readonly CandidatePage[];
}

/** Without the unary plus, SQLite compiles the statement again each time that the limit is bound. */
function buildLimit(rowCount: number): Query {
  return sql`LIMIT +${rowCount}`;
}

/** Reads candidates, in batches that double, until `confirmCandidate` has accepted `limit` of them. */
async function collectMatches<Candidate, Match>(
  limit: number,
  readCandidates: (limitClause: Query) => Promise<Candidate[]>,
  confirmCandidate: (candidate: Candidate) => Promise<Match | null> | Match | null,
): Promise<Match[]> {
  const matches: Match[] = [];
  for (let offset = 0, count = limit; ; offset += count, count *= 2) {
    const candidates = await readCandidates(sql`${buildLimit(count)} OFFSET ${offset}`);
    for (const candidate of candidates) {
      const match = await confirmCandidate(candidate);
      if (match !== null) matches.push(match);
      if (matches.length === limit) return matches;
    }
    if (candidates.length < count) return matches;
  }
}

/** For the current row of `items`. A reply outlasts its parent until it is removed too. */
const IS_IN_THREAD = sql`(kind != 'reply' OR coalesce((
  SELECT NOT coalesce(parent.data ->> 'isDeleted', FALSE) FROM items AS parent
  WHERE parent.page_key = items.page_key AND parent.id = items.data ->> 'parentId'
    AND json_valid(parent.data)), data ->> 'parentId' LIKE ${EMBEDDED_ID_PREFIX} || '%'))`;

/** For the current `value` of a page's `comments`. */
const IS_COMMENT_REPLACED = sql`EXISTS (
  SELECT 1 FROM items
  WHERE items.page_key = page_texts.page_key AND items.id = ${EMBEDDED_ID_PREFIX} || (value ->> 2)
    AND json_valid(data) AND (data ->> 'isDeleted' OR data ->> 'noteText' IS NOT NULL))`;

function selectNotes(foldedQuery: string): Query {
  return sql`
    SELECT page_key, json_array(data ->> 'noteText', data ->> 'text', data ->> 'quotedText') AS texts
    FROM items
    WHERE (${buildFoldedFilter(sql`folded_text`, foldedQuery)}
      OR ${buildFoldedFilter(sql`folded_quote`, foldedQuery)}) AND json_valid(data)
      AND ${IS_IN_THREAD}
    UNION ALL
    SELECT page_key, json_array(value ->> 0)
    FROM page_texts INDEXED BY page_texts_annotated CROSS JOIN json_each(comments)
    WHERE annotation_count > 0 AND ${buildFoldedFilter(sql`value ->> 1`, foldedQuery)}
      AND NOT ${IS_COMMENT_REPLACED}`;
}

function selectBookmarks(foldedQuery: string): Query {
  return sql`
    SELECT page_key, json_array(bookmark_label) AS texts FROM pages INDEXED BY pages_with_bookmark
    WHERE bookmark_label IS NOT NULL AND ${buildUnfoldedFilter(sql`bookmark_label`, foldedQuery)}`;
}

/** `selectTexts` selects a `page_key` and `texts`, a JSON array of which one entry must match. */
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
        SELECT json_object('document', json_object(${DOCUMENT_FIELDS}), 'pageIndex', ${PAGE_INDEX},
          'texts', json(texts))
        FROM candidates CROSS JOIN pages USING (page_key)
        CROSS JOIN documents ON documents.id = document_id
        WHERE documents.deleted_at IS NULL AND NOT is_encrypted
        ORDER BY modified_at DESC, document_id, ${PAGE_ORDER}, texts ${limitClause}`),
    ({ texts, ...hit }) => {
      const text = texts.find((entry) => entry && findNoteMatches(entry, foldedQuery).length > 0);
      return text ? { ...hit, text } : null;
    },
  );
}

/** The part of the library whose text a search reads. */
interface SearchScope {
  /** Selects the `id` of each document, the most recently changed first. */
  readonly documents: Query;
  /** Selects among `pages`, given a row of `documents` as `recent`. */
  readonly pageCondition: Query;
}

function createRecentScope(documentCount: number): SearchScope {
  return {
    documents: sql`
      SELECT id FROM documents WHERE kind = 'pdf' AND trash_root_id IS NULL
      ORDER BY modified_at DESC, id ${buildLimit(documentCount)}`,
    pageCondition: sql`document_id = recent.id`,
  };
}

function createCandidateScope(pageKeys: Query, documentCondition = sql`TRUE`): SearchScope {
  return {
    documents: sql`
      SELECT id, page_keys FROM (
        SELECT document_id, json_group_array(page_key) AS page_keys
        FROM (${pageKeys}) CROSS JOIN pages USING (page_key) GROUP BY document_id)
      CROSS JOIN documents ON id = document_id
      WHERE trash_root_id IS NULL AND ${documentCondition}
      ORDER BY modified_at DESC, id LIMIT -1`,
    pageCondition: sql`pages.page_key IN (SELECT value FROM json_each(recent.page_keys))`,
  };
}

function searchScope(
  database: Database,
  { documents, pageCondition }: SearchScope,
  foldedQuery: string,
  limit: number,
): Promise<CandidateDocument[]> {
  const candidatePages = selectCandidatePages(pageCondition, foldedQuery);
  return collectMatches(
    limit,
    // The documents are sorted first, so the scan of their text stops at the limit.
    (limitClause) =>
      database.selectRows<CandidateDocument>(sql`
        WITH sorted AS MATERIALIZED (${documents}), candidates AS MATERIALIZED (
          SELECT * FROM sorted AS recent WHERE (SELECT 1 ${candidatePages}) ${limitClause})
        SELECT json_object('document', json_object(${DOCUMENT_FIELDS}), 'pages', json((
          SELECT json_group_array(
            json_array(page_key, ${PAGE_INDEX}, ${buildNeedsMatcher(foldedQuery)})
            ORDER BY ${PAGE_ORDER})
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

async function findMatchingDocuments(
  database: Database,
  foldedQuery: string,
  limit: number,
): Promise<CandidateDocument[]> {
  const candidateKeys = selectCandidateKeys(foldedQuery);
  const firstKeys = await database.selectRows<number>(
    sql`${candidateKeys} ${buildLimit(FREQUENT_QUERY_PAGE_COUNT)}`,
  );
  if (firstKeys.length < FREQUENT_QUERY_PAGE_COUNT) {
    const scope = createCandidateScope(sql`SELECT value AS page_key FROM json_each(${firstKeys})`);
    return searchScope(database, scope, foldedQuery, limit);
  }
  const recentScope = createRecentScope(SCANNED_DOCUMENTS_PER_RESULT * limit);
  const matches = await searchScope(database, recentScope, foldedQuery, limit);
  if (matches.length === limit) return matches;
  const olderScope = createCandidateScope(candidateKeys, sql`id NOT IN (${recentScope.documents})`);
  return matches.concat(
    await searchScope(database, olderScope, foldedQuery, limit - matches.length),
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
        ORDER BY NOT instr(folded_name, ${phrase}), sort_key ${buildLimit(limit)}`;
      return {
        folders: await database.selectRows(sql`${SELECT_COUNTED_FOLDERS} ${filter}`),
        documents: await database.selectRows(sql`${SELECT_DOCUMENTS} ${filter}`),
      };
    },

    searchItems: (query, limit) => searchShortTexts(database, selectNotes, query, limit),
    searchBookmarks: (query, limit) => searchShortTexts(database, selectBookmarks, query, limit),

    listTapedPages: (documentIds) =>
      database.selectRows(sql`
        SELECT DISTINCT json_array(document_id, ${PAGE_INDEX})
        FROM json_each(${documentIds}) CROSS JOIN pages ON document_id = value
        CROSS JOIN items USING (page_key) WHERE kind = 'tape'`),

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
        sql`page_key`,
        hits.map((hit) => hit.pageKey),
      );
      return hits.flatMap(({ pageKey, ...hit }) => {
        const page = pagesByKey.get(pageKey);
        return page ? { ...hit, text: getSearchableText(page) } : [];
      });
    },
  };
}
