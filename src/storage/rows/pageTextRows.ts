/** SQL selects the candidate pages of a query. `findMatches` decides those that SQL cannot. */
import { applyEnteredValues, type EnteredValue } from '../../domain/forms/enteredValues';
import { foldText } from '../../domain/text/foldText';
import {
  getSearchableText,
  PAGE_TEXT_VERSION,
  type SearchablePage,
} from '../../domain/text/pageText';
import { findMatches, listHyphenations, listQueryHyphenations } from '../../domain/text/textSearch';
import type { StoredPageText } from '../api/search';
import type { CacheSession } from '../database/CacheSession';
import type { Session } from '../database/Session';
import { sql, type Query } from '../database/sql';
import { selectIndexCandidates } from './pageTextIndex';
import { buildFoldedFilter, buildSubstringFilter, buildUnfoldedFilter } from './textFilters';

type RowReader = Pick<Session, 'selectRows'>;

/** The columns of `page_texts` other than its key. */
export const PAGE_TEXT_COLUMNS = sql`version, source, annotation_count, hyphenations, comments, blocks, text, is_scan`;

/** For the current row of `pages`. A paper page has no text to extract. */
export const IS_PAGE_INDEXED = sql`(pages.pdf_page_index IS NULL OR EXISTS (
  SELECT 1 FROM page_texts WHERE page_key = pages.page_key AND version = ${PAGE_TEXT_VERSION}))`;

/** Each part of the union has a partial index. */
const FROM_ENTERED_VALUES = sql`FROM (
  SELECT page_key, data, data ->> 'value' AS entered_text FROM items
  WHERE kind = 'formValue' AND json_valid(data)
  UNION ALL SELECT page_key, data, data ->> 'noteText' FROM items
  WHERE kind = 'embeddedEdit' AND json_valid(data) AND data ->> 'markType' = 'freeText') WHERE TRUE`;

/** Each of `rows` starts with a page ID. */
function joinStorablePages(documentId: string, rows: readonly unknown[][]): Query {
  return sql`
    FROM json_each(${rows}) CROSS JOIN pages ON pages.id = value ->> 0
    CROSS JOIN documents ON documents.id = document_id
    WHERE documents.id = ${documentId} AND NOT is_encrypted`;
}

export async function upsertPageTexts(
  session: Pick<CacheSession, 'runStatement'>,
  documentId: string,
  pages: readonly StoredPageText[],
): Promise<void> {
  const rows = pages.map(
    ({ pageId, source, annotationCount, comments, commentRanks, blocks, text, isScan }) => [
      pageId,
      source,
      annotationCount,
      listHyphenations(getSearchableText({ text, blocks })),
      comments.map((comment, index) => [comment, foldText(comment), commentRanks?.[index]]),
      blocks,
      text,
      isScan ?? false,
    ],
  );
  const foldedRows = pages.map((page) => [page.pageId, foldText(getSearchableText(page))]);
  await session.runStatement(sql`
    INSERT OR REPLACE INTO page_texts (page_key, ${PAGE_TEXT_COLUMNS})
    SELECT page_key, ${PAGE_TEXT_VERSION}, value ->> 1, value ->> 2, value ->> 3, value -> 4,
      value -> 5, value ->> 6, value ->> 7 ${joinStorablePages(documentId, rows)}`);
  await session.runStatement(sql`
    INSERT OR REPLACE INTO folded_page_texts (page_key, text)
    SELECT page_key, value ->> 1 ${joinStorablePages(documentId, foldedRows)}`);
}

/** Returns the current cached text of the pages that match `pageCondition`, as it was saved. */
export function readPageTexts(reader: RowReader, pageCondition: Query): Promise<StoredPageText[]> {
  return reader.selectRows(sql`
    SELECT json_object('pageId', pages.id, 'source', source, 'annotationCount', annotation_count,
      'comments', json((SELECT json_group_array(value ->> 0) FROM json_each(comments))),
      'commentRanks', json((SELECT json_group_array(value ->> 2) FROM json_each(comments))),
      'blocks', json(blocks), 'text', text, 'isScan', json(iif(is_scan, 'true', 'false')))
    FROM pages CROSS JOIN page_texts USING (page_key)
    WHERE ${pageCondition} AND version = ${PAGE_TEXT_VERSION}`);
}

/** True if a hyphen of the query may end a line, where folding has removed it. */
function buildMayBeHyphenated(foldedQuery: string): Query {
  const hyphenations = listQueryHyphenations(foldedQuery);
  if (hyphenations.length === 0) return sql`FALSE`;
  return sql`(EXISTS (
      SELECT 1 FROM page_texts CROSS JOIN json_each(${hyphenations})
      WHERE page_key = pages.page_key AND instr(hyphenations, value))
    AND ${buildFoldedFilter(sql`text`, foldedQuery)})`;
}

/** True if the matches of a candidate page may differ from the occurrences in its folded text. */
export function buildNeedsMatcher(foldedQuery: string): Query {
  return sql`(pages.page_key IN (SELECT page_key ${FROM_ENTERED_VALUES})
    OR ${buildMayBeHyphenated(foldedQuery)})`;
}

function selectEnteredValueCandidates(foldedQuery: string): Query {
  return sql`SELECT page_key ${FROM_ENTERED_VALUES}
    AND ${buildUnfoldedFilter(sql`entered_text`, foldedQuery)}`;
}

/** Selects a `page_key` for each page that may match, without reading any page's text. */
export function selectCandidateKeys(foldedQuery: string): Query {
  return sql`${selectIndexCandidates(foldedQuery)}
    UNION ALL ${selectEnteredValueCandidates(foldedQuery)}`;
}

/** A FROM clause with a WHERE clause that further conditions can follow. */
export function selectCandidatePages(pageCondition: Query, foldedQuery: string): Query {
  return sql`FROM pages CROSS JOIN folded_page_texts USING (page_key)
    WHERE ${pageCondition} AND (${buildSubstringFilter(sql`text`, foldedQuery)}
      OR ${buildMayBeHyphenated(foldedQuery)}
      OR +pages.page_key IN (${selectEnteredValueCandidates(foldedQuery)}))`;
}

/** Returns the cached pages whose `keyColumn` is one of `keys`, with their entered values. */
export async function readSearchablePages<Key extends number | string>(
  reader: RowReader,
  keyColumn: Query,
  keys: readonly Key[],
): Promise<Map<Key, SearchablePage>> {
  const rows = await reader.selectRows<[Key, SearchablePage, EnteredValue[]]>(sql`
    SELECT json_array(${keyColumn}, json_object('text', text, 'blocks', json(blocks)), json((
      SELECT json_group_array(json(data)) ${FROM_ENTERED_VALUES} AND page_key = pages.page_key)))
    FROM pages CROSS JOIN page_texts USING (page_key)
    WHERE ${keyColumn} IN (SELECT value FROM json_each(${keys}))`);
  return new Map(rows.map(([key, page, values]) => [key, applyEnteredValues(page, values)]));
}

export async function countPageMatches(
  reader: RowReader,
  pageKey: number,
  foldedQuery: string,
): Promise<number> {
  const page = (await readSearchablePages(reader, sql`page_key`, [pageKey])).get(pageKey);
  return page ? findMatches(getSearchableText(page), foldedQuery).length : 0;
}
