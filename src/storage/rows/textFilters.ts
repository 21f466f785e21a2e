/** Conditions that hold for every text that matches `foldedQuery`, and for few others. */
import { removeHyphens } from '../../domain/text/textSearch';
import { sql, type Query } from '../database/sql';

/**
 * On a long `text`, GLOB is up to twice as fast as `instr`. The pattern is an expression, because
 * binding it directly would make SQLite compile the statement again.
 */
export function buildSubstringFilter(text: Query, substring: string): Query {
  return sql`${text} GLOB '*' || ${substring.replace(/[*?[]/g, '[$&]')} || '*'`;
}

export function buildFoldedFilter(foldedText: Query, foldedQuery: string): Query {
  return sql`instr(replace(${foldedText}, '-', ''), ${removeHyphens(foldedQuery)})`;
}

/** For short texts that have no folded copy. SQL can fold only ASCII, so any other text passes. */
export function buildUnfoldedFilter(text: Query, foldedQuery: string): Query {
  const [firstWord] = foldedQuery.split(' ');
  return sql`(length(${text}) < octet_length(${text})
    OR ${buildFoldedFilter(sql`replace(lower(${text}), char(10), '')`, firstWord)})`;
}
