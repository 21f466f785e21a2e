/**
 * `handwriting_index` has a row for each two neighbouring words of a line, since a gap may split a
 * word once. Its terms are the pairs of letters on any path through those words. The pairs whose frames
 * are all probable have a second term, since a keyword's `maxCost` allows only a few improbable frames.
 */
import type { HandwrittenLine } from '../../domain/handwriting/handwrittenLine';
import { COST_STEP, listBigrams, WORD_SEPARATOR } from '../../domain/handwriting/lattice';
import type { Keyword } from '../../domain/handwriting/spotKeyword';
import { sql, type Query } from '../database/sql';
import { WINDOW_BIT_COUNT } from '../database/version4/handwriting';

const MAX_PROBABLE_COST = 2.25;
const MIN_IMPROBABLE_COST = MAX_PROBABLE_COST + COST_STEP;
const PROBABLE_PREFIX = 'p';
const MAX_QUERY_WORD_COUNT = 4;
const MAX_QUERY_BIGRAM_COUNT = 24;
/** With more, the expression is long and excludes few lines. */
const MAX_IMPROBABLE_FRAME_COUNT = 2;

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

/**
 * Matches if the `bigrams` are probable, except those that `frameCount` improbable frames can explain.
 * A frame affects two successive bigrams at most. Returns null if every row matches.
 */
function buildProbableExpression(bigrams: readonly string[], frameCount: number): string | null {
  if (bigrams.length <= 2 * frameCount) return null;
  const rest = buildProbableExpression(bigrams.slice(1), frameCount);
  const expression = `"${PROBABLE_PREFIX}${bigrams[0]}"${rest ? ` AND ${rest}` : ''}`;
  return frameCount === 0
    ? expression
    : `(${expression} OR ${buildProbableExpression(bigrams.slice(2), frameCount - 1)})`;
}

function selectLinesWithWord(word: string, maxCost: number): Query {
  const bigrams = Array.from(
    word.slice(1, 1 + MAX_QUERY_BIGRAM_COUNT),
    (symbol, index) => word[index] + symbol,
  );
  const frameCount = Math.floor(maxCost / MIN_IMPROBABLE_COST);
  const expression = [
    ...(frameCount > 0 ? new Set(bigrams.map((bigram) => `"${bigram}"`)) : []),
    frameCount <= MAX_IMPROBABLE_FRAME_COUNT && buildProbableExpression(bigrams, frameCount),
  ]
    .filter(Boolean)
    .join(' AND ');
  return sql`
    SELECT DISTINCT rowid >> ${WINDOW_BIT_COUNT} AS line_key FROM handwriting_index
    WHERE handwriting_index MATCH ${expression}`;
}

/** Selects the `line_key` of each line that may contain `keyword`. */
export function selectCandidateLineKeys({ words, symbols, maxCost }: Keyword): Query {
  const longWords = words.filter((word) => word.length > 1).slice(0, MAX_QUERY_WORD_COUNT);
  return (longWords.length > 0 ? longWords : [symbols.slice(0, 2)])
    .map((word) => selectLinesWithWord(word, maxCost))
    .reduce((first, second) => sql`${first} INTERSECT ${second}`);
}
