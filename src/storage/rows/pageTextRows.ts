/** SQL selects the candidate pages of a query. `findMatches` decides those that SQL cannot. */
import { applyEnteredValues, type EnteredValue } from '../../domain/forms/enteredValues';
import {
  getSearchableText,
  PAGE_TEXT_VERSION,
  type SearchablePage,
} from '../../domain/text/pageText';
import { findMatches, listQueryHyphenations } from '../../domain/text/textSearch';
import type { Session } from '../database/Session';
import { sql, type Query } from '../database/sql';
import { selectIndexCandidates } from './pageTextIndex';
import { buildFoldedFilter, buildUnfoldedFilter } from './textFilters';

type RowReader = Pick<Session, 'selectRows'>;

/** The columns of `page_texts` other than its key. */
export const PAGE_TEXT_COLUMNS = sql`version, source, annotation_count, hyphenations, comments, blocks, text`;

/** For the current row of `pages`. A paper page has no text to extract. */
export const IS_PAGE_INDEXED = sql`(pages.pdf_page_index IS NULL OR EXISTS (
  SELECT 1 FROM page_texts WHERE page_key = pages.page_key AND version = ${PAGE_TEXT_VERSION}))`;

const FROM_ENTERED_VALUES = sql`FROM items WHERE kind = 'formValue' AND json_valid(data)`;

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
    AND ${buildUnfoldedFilter(sql`data ->> 'value'`, foldedQuery)}`;
}

/** Selects a `page_key` for each page that may match, without reading any page's text. */
export function selectCandidateKeys(foldedQuery: string): Query {
  return sql`${selectIndexCandidates(foldedQuery)}
    UNION ALL ${selectEnteredValueCandidates(foldedQuery)}`;
}

/** A FROM clause with a WHERE clause that further conditions can follow. */
export function selectCandidatePages(pageCondition: Query, foldedQuery: string): Query {
  return sql`FROM pages CROSS JOIN folded_page_texts USING (page_key)
    WHERE ${pageCondition} AND (instr(text, ${foldedQuery})
      OR ${buildMayBeHyphenated(foldedQuery)}
      OR +pages.page_key IN (${selectEnteredValueCandidates(foldedQuery)}))`;
}

/** Returns the cached pages that match `pageCondition` by page key, with their entered values. */
export async function readSearchablePages(
  reader: RowReader,
  pageCondition: Query,
): Promise<Map<number, SearchablePage>> {
  const rows = await reader.selectRows<[number, SearchablePage, EnteredValue[]]>(sql`
    SELECT json_array(page_key, json_object('text', text, 'blocks', json(blocks)), json((
      SELECT json_group_array(json(data)) ${FROM_ENTERED_VALUES} AND page_key = pages.page_key)))
    FROM pages CROSS JOIN page_texts USING (page_key) WHERE ${pageCondition}`);
  return new Map(
    rows.map(([pageKey, page, values]) => [pageKey, applyEnteredValues(page, values)]),
  );
}

export async function countPageMatches(
  reader: RowReader,
  pageKey: number,
  foldedQuery: string,
): Promise<number> {
  const page = (await readSearchablePages(reader, sql`page_key = ${pageKey}`)).get(pageKey);
  return page ? findMatches(getSearchableText(page), foldedQuery).length : 0;
}
