/**
 * `handwriting_index` has a row for each two neighbouring words of a line, since a gap may split a
 * word once. Its terms are the pairs of letters on any path through those words. A short keyword has
 * few pairs and tolerates little cost, so the probable pairs have a second term, which it uses instead.
 */
import type { HandwrittenLine } from '../../domain/handwriting/handwrittenLine';
import { listBigrams, WORD_SEPARATOR } from '../../domain/handwriting/lattice';
import type { Keyword } from '../../domain/handwriting/spotKeyword';
import { sql, type Query } from '../database/sql';
import { WINDOW_BIT_COUNT } from '../database/version4/handwriting';

const MAX_PROBABLE_COST = 2.25;
const PROBABLE_PREFIX = 'p';
const MAX_QUERY_WORD_COUNT = 4;
const MAX_QUERY_BIGRAM_COUNT = 24;

/** Returns the terms of each row. The last row takes any words beyond the limit of rows. */
export function listIndexRows({ lattices, words }: HandwrittenLine): string[] {
  if (lattices.length === 0) return [];
  const length = Math.min(Math.max(1, words.length - 1), 2 ** WINDOW_BIT_COUNT);
  const wordLists = lattices.map((lattice) => lattice.split(WORD_SEPARATOR));
  return Array.from({ length }, (_, index) => {
    const endIndex = index === length - 1 ? words.length : index + 2;
    const windows = wordLists.map((list) => list.slice(index, endIndex).join(WORD_SEPARATOR));
    const probableTerms = listBigrams(windows, MAX_PROBABLE_COST).map(
      (bigram) => PROBABLE_PREFIX + bigram,
    );
    return [...listBigrams(windows), ...probableTerms].join(' ');
  });
}

function selectLinesWithWord(word: string, termPrefix: string): Query {
  const terms = Array.from(
    word.slice(1),
    (symbol, index) => `"${termPrefix}${word[index]}${symbol}"`,
  );
  const expression = [...new Set(terms)].slice(0, MAX_QUERY_BIGRAM_COUNT).join(' AND ');
  return sql`
    SELECT DISTINCT rowid >> ${WINDOW_BIT_COUNT} AS line_key FROM handwriting_index
    WHERE handwriting_index MATCH ${expression}`;
}

/** Selects the `line_key` of each line that may contain `keyword`. */
export function selectCandidateLineKeys({ words, symbols, maxCost }: Keyword): Query {
  const termPrefix = maxCost <= MAX_PROBABLE_COST ? PROBABLE_PREFIX : '';
  const longWords = words.filter((word) => word.length > 1).slice(0, MAX_QUERY_WORD_COUNT);
  return (longWords.length > 0 ? longWords : [symbols.slice(0, 2)])
    .map((word) => selectLinesWithWord(word, termPrefix))
    .reduce((first, second) => sql`${first} INTERSECT ${second}`);
}
