import { foldText, matchFoldedText, type TextRange } from './foldText';
import { unwrapLines } from './unwrapLines';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 1000;

/** A match with the text around it, on one line. */
export interface Snippet {
  readonly before: string;
  readonly match: string;
  readonly after: string;
}

const SNIPPET_BEFORE_LENGTH = 32;
const SNIPPET_AFTER_LENGTH = 90;
/** Folding removes such a hyphen from text in which it ends a line. */
const COMPOUND_HYPHEN = /(?<=[\p{L}\p{M}])-(?=\p{L})/u;
const HYPHEN_WITH_NEIGHBOURS = /-(?<=(\p{L}\p{M}*)-)(?=(\p{L}))/gu;
const LINE_END_HYPHEN_WITH_NEIGHBOURS = /[-\u00ad\u2010]\n(?<=(\p{L}\p{M}*).\n)(?=(\p{L}\p{M}*))/gu;

/** Returns null for a `query` that is too short to search for. */
export function foldQuery(query: string): string | null {
  const foldedQuery = foldText(query).trim();
  return foldedQuery.length < MIN_QUERY_LENGTH ? null : foldedQuery;
}

function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

function countHyphens(text: string): number {
  return text.split('-').length - 1;
}

/** Returns each line-end hyphen between its two folded letters: "l-k" for "well-\nknown". */
export function listHyphenations(text: string): string {
  const matches = text.matchAll(LINE_END_HYPHEN_WITH_NEIGHBOURS);
  return foldText(Array.from(matches, ([, before, after]) => `${before}-${after}`).join(' '));
}

/**
 * Returns each hyphen of `foldedQuery` between its two letters. Unless `listHyphenations(text)`
 * contains one, the matches in `text` are the occurrences of `foldedQuery` in `foldText(text)`.
 */
export function listQueryHyphenations(foldedQuery: string): string[] {
  const matches = foldedQuery.matchAll(HYPHEN_WITH_NEIGHBOURS);
  return Array.from(matches, ([, before, after]) => `${before}-${after}`);
}

/** Matches `parts` with an optional hyphen between each two. */
function createHyphenatedPattern(parts: readonly string[]): RegExp {
  return new RegExp(parts.map(escapeRegExp).join('-?'), 'g');
}

function* iterateMatches(text: string, foldedQuery: string): Generator<TextRange, undefined> {
  const parts = foldedQuery.split(COMPOUND_HYPHEN);
  // The pattern's hyphens are optional only to match those that end a line in `text`.
  const hasAllHyphens = ({ start, end }: TextRange): boolean =>
    countHyphens(foldText(text.slice(start, end).replaceAll('\n', ''))) >=
    countHyphens(foldedQuery);
  for (const range of matchFoldedText(text, createHyphenatedPattern(parts))) {
    if (parts.length === 1 || hasAllHyphens(range)) yield range;
  }
}

/** Returns the ranges of `text` that match `foldedQuery`, in ascending order. */
export function findMatches(text: string, foldedQuery: string): TextRange[] {
  return Array.from(iterateMatches(text, foldedQuery));
}

export function findFirstMatch(text: string, foldedQuery: string): TextRange | undefined {
  return iterateMatches(text, foldedQuery).next().value;
}

/**
 * Returns one match of a `text` that is known to have some. It prefers the first occurrence that
 * differs at most in case, which is found without folding `text`.
 */
export function findSnippetMatch(text: string, foldedQuery: string): TextRange | undefined {
  const start = text.search(new RegExp(escapeRegExp(foldedQuery), 'i'));
  return start < 0 ? findFirstMatch(text, foldedQuery) : { start, end: start + foldedQuery.length };
}

/** Also ignores hyphens within words, since a quote no longer shows which of them ended a line. */
export function findNoteMatches(text: string, foldedQuery: string): TextRange[] {
  const characters = Array.from(foldedQuery.split(COMPOUND_HYPHEN).join(''));
  return Array.from(matchFoldedText(text, createHyphenatedPattern(characters)));
}

/** A text can match only if its folded form contains the query after `removeHyphens` on both. */
export function removeHyphens(foldedText: string): string {
  return foldedText.replaceAll('-', '');
}

export function createSnippet(text: string, { start, end }: TextRange): Snippet {
  const before = unwrapLines(text.slice(Math.max(0, start - SNIPPET_BEFORE_LENGTH), start), text);
  const after = unwrapLines(text.slice(end, end + SNIPPET_AFTER_LENGTH), text);
  return {
    before:
      start > SNIPPET_BEFORE_LENGTH
        ? `…${before.replace(/^\S{0,16} |^[\udc00-\udfff]/, '')}`
        : before.trimStart(),
    match: unwrapLines(text.slice(start, end), text),
    after:
      end + SNIPPET_AFTER_LENGTH < text.length
        ? `${after.replace(/ \S{0,16}$|[\ud800-\udbff]$/, '')}…`
        : after.trimEnd(),
  };
}

/** For a page with tape, which may cover the text around the match. */
export function omitContext({ before, match, after }: Snippet): Snippet {
  return { before: before && '…', match, after: after && '…' };
}
