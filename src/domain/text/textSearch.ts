import { foldText, mapFoldedRanges, type TextRange } from './foldText';

export const MIN_QUERY_LENGTH = 2;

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

/** Returns null for a `query` that is too short to search for. */
export function foldQuery(query: string): string | null {
  const foldedQuery = foldText(query).trim();
  return foldedQuery.length < MIN_QUERY_LENGTH ? null : foldedQuery;
}

/**
 * Returns a substring that the folded form of every matching text contains. When it equals
 * `foldedQuery`, each of its occurrences is a match.
 */
export function getRequiredSubstring(foldedQuery: string): string {
  return foldedQuery
    .split(COMPOUND_HYPHEN)
    .reduce((longest, part) => (part.length > longest.length ? part : longest));
}

function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

function countHyphens(text: string): number {
  return text.split('-').length - 1;
}

/** Returns the ranges of `text` that match `foldedQuery`, in ascending order. */
export function findMatches(text: string, foldedQuery: string): TextRange[] {
  const parts = foldedQuery.split(COMPOUND_HYPHEN);
  const pattern = new RegExp(parts.map(escapeRegExp).join('-?'), 'g');
  const foldedRanges = Array.from(foldText(text).matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
  if (foldedRanges.length === 0) return [];
  const ranges = mapFoldedRanges(text, foldedRanges);
  if (parts.length === 1) return ranges;
  // The pattern's hyphens are optional only for the sake of those that end a line in `text`.
  return ranges.filter(({ start, end }) => {
    const unwrappedMatch = foldText(text.slice(start, end).replaceAll('\n', ''));
    return countHyphens(unwrappedMatch) >= countHyphens(foldedQuery);
  });
}

/** Puts `text` on one line, rejoining each word that a line-end hyphen splits. */
export function unwrapLines(text: string): string {
  return text
    .replace(/(?<=\p{L})[-\u00ad\u2010]\n(?=\p{Ll})/gu, '')
    .replace(/(?<=\S-)\n|(?<=[\u3001-\u9fff])\n(?=[\u3001-\u9fff])/g, '')
    .replace(/\s+/g, ' ');
}

export function createSnippet(text: string, { start, end }: TextRange): Snippet {
  const before = unwrapLines(text.slice(Math.max(0, start - SNIPPET_BEFORE_LENGTH), start));
  const after = unwrapLines(text.slice(end, end + SNIPPET_AFTER_LENGTH));
  return {
    before:
      start > SNIPPET_BEFORE_LENGTH
        ? `…${before.replace(/^\S{0,16} |^[\udc00-\udfff]/, '')}`
        : before.trimStart(),
    match: unwrapLines(text.slice(start, end)),
    after:
      end + SNIPPET_AFTER_LENGTH < text.length
        ? `${after.replace(/ \S{0,16}$|[\ud800-\udbff]$/, '')}…`
        : after.trimEnd(),
  };
}
