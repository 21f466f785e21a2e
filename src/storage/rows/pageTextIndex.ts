/**
 * `page_text_index` records which trigrams each page's folded text contains. It omits hyphens, since
 * one in a query may match a line-end hyphen that folding has removed.
 */
import { removeHyphens } from '../../domain/text/textSearch';
import type { CacheSession } from '../database/CacheSession';
import { sql, type Query } from '../database/sql';

const TRIGRAM_LENGTH = 3;
/** Each trigram costs a seek in each segment, and further ones exclude few pages. */
const MAX_QUERY_TRIGRAM_COUNT = 32;
/** These two bound the time for which one update holds the connection. */
const BATCH_PAGE_COUNT = 32;
const MERGE_BLOCK_COUNT = 32;

/** Matches each indexed trigram that starts with `prefix`. Seeking to each skips its list of pages. */
function buildPrefixExpression(prefix: string): Query {
  const selectNextTerm = (previousTerm: Query | string): Query => sql`(
    SELECT term FROM page_text_terms
    WHERE term BETWEEN ${previousTerm} || char(1) AND ${prefix} || char(0x10ffff) LIMIT 1)`;
  return sql`(
    WITH RECURSIVE trigrams (trigram) AS (
      SELECT ${selectNextTerm(prefix)}
      UNION ALL SELECT ${selectNextTerm(sql`trigram`)} FROM trigrams WHERE trigram IS NOT NULL)
    SELECT ifnull(group_concat('"' || replace(trigram, '"', '""') || '"', ' OR '), '""')
    FROM trigrams)`;
}

function buildTrigramExpression(characters: readonly string[]): string {
  const trigrams = characters
    .slice(TRIGRAM_LENGTH - 1)
    .map((_, index) => characters.slice(index, index + TRIGRAM_LENGTH).join(''));
  return [...new Set(trigrams)]
    .slice(0, MAX_QUERY_TRIGRAM_COUNT)
    .map((trigram) => `"${trigram.replaceAll('"', '""')}"`)
    .join(' AND ');
}

/** Selects the `page_key` of each page whose stored text matches `foldedQuery`, and of some others. */
export function selectIndexCandidates(foldedQuery: string): Query {
  const characters = Array.from(removeHyphens(foldedQuery));
  if (characters.length < TRIGRAM_LENGTH - 1) return sql`SELECT page_key FROM pages`;
  const expression =
    characters.length < TRIGRAM_LENGTH
      ? buildPrefixExpression(characters.join(''))
      : buildTrigramExpression(characters);
  return sql`
    SELECT page_key FROM page_text_queue
    UNION ALL SELECT rowid FROM page_text_index WHERE page_text_index MATCH ${expression}`;
}

/** Returns false if no segments need merging. */
export async function mergeIndexSegments(session: CacheSession): Promise<boolean> {
  const countChanges = (): Promise<number> => session.selectNumber(sql`SELECT total_changes()`);
  const initialCount = await countChanges();
  await session.runStatement(sql`
    INSERT INTO page_text_index (page_text_index, rank) VALUES ('merge', ${MERGE_BLOCK_COUNT})`);
  // The command itself counts as one change.
  return (await countChanges()) - initialCount > 1;
}

/** Returns false if the queue is empty. */
export async function indexQueuedPages(session: CacheSession): Promise<boolean> {
  const isInBatch = sql`page_key IN (
    SELECT page_key FROM page_text_queue ORDER BY page_key LIMIT ${BATCH_PAGE_COUNT})`;
  // The appended space makes the last two characters the prefix of a trigram.
  await session.runStatement(sql`
    INSERT OR REPLACE INTO page_text_index (rowid, text)
    SELECT page_key, replace(text, '-', '') || ' ' FROM folded_page_texts WHERE ${isInBatch}`);
  return (await session.runStatement(sql`DELETE FROM page_text_queue WHERE ${isInBatch}`)) > 0;
}
