/** Finds a match that starts on one page and ends on the next, from the pages' text alone. */
import type { TextRange } from './foldText';
import { getRunningKey, PAGE_NUMBER } from './runningText';
import { createSnippet, findMatches, type Snippet } from './textSearch';

/** In characters: enough for a header or a footer, and a line or two of the body. */
export const PAGE_EDGE_LENGTH = 400;
const MAX_RUNNING_LINE_COUNT = 4;
/** Hyphenation leaves two letters before the break and three after it. */
const MIN_SPLIT_WORD_LENGTH = 5;
/** Such as "12 Chapter 2", whose text can differ from that of the next page's header. */
const NUMBERED_HEADER = /^(?:\d{1,4} .{3,70}|.{3,70} \d{1,4})$/;

/** The first and the last `PAGE_EDGE_LENGTH` characters of a page's text. */
export interface PageEdges {
  readonly pageIndex: number;
  readonly head: string;
  readonly tail: string;
}

export interface PageBreakMatch {
  readonly pageIndex: number;
  readonly nextPageIndex: number;
  /** Relative to the end of the first page's text, so both offsets are negative or 0. */
  readonly tailRange: TextRange;
  readonly headRange: TextRange;
  readonly snippet: Snippet;
}

/**
 * Returns two parts of the query, of which a match leaves the first whole on its first page or the
 * second whole on its second page. Returns null if no page break can divide the query.
 */
export function splitQuery(foldedQuery: string): [string, string] | null {
  if (foldedQuery.length < MIN_SPLIT_WORD_LENGTH && /^[!-~]+$/.test(foldedQuery)) return null;
  const characters = Array.from(foldedQuery);
  const middle = characters.length >> 1;
  return [characters.slice(0, middle).join('').trim(), characters.slice(middle).join('').trim()];
}

/** Returns the lengths of the running text at the edge of `lines`, with each possible extent. */
function listRunningLengths(lines: readonly string[], otherEdges: readonly string[][]): number[] {
  const lengths = [0];
  for (const [index, rawLine] of lines.slice(0, MAX_RUNNING_LINE_COUNT).entries()) {
    const line = rawLine.trim();
    const key = getRunningKey(line);
    const isRunning =
      line === '' ||
      PAGE_NUMBER.test(line) ||
      (index === 0 && NUMBERED_HEADER.test(line)) ||
      (key !== '' &&
        otherEdges.some((other) =>
          other.slice(0, MAX_RUNNING_LINE_COUNT).some((text) => getRunningKey(text) === key),
        ));
    if (!isRunning) break;
    lengths.push(lengths[index] + rawLine.length + 1);
  }
  return lengths;
}

/** Returns the match from `pages[index]` onto the next page. `pages` are ascending. */
export function findPageBreakMatch(
  pages: readonly PageEdges[],
  index: number,
  foldedQuery: string,
): PageBreakMatch | null {
  const [page, nextPage] = [pages[index], pages[index + 1]];
  if (nextPage?.pageIndex !== page.pageIndex + 1) return null;
  const nearPages = pages.slice(Math.max(0, index - 2), index + 4);
  const listEdgeLengths = (own: PageEdges, getLines: (edges: PageEdges) => string[]): number[] =>
    listRunningLengths(getLines(own), nearPages.filter((other) => other !== own).map(getLines));
  const headStarts = listEdgeLengths(nextPage, ({ head }) => head.split('\n'));
  const maxLength = 2 * foldedQuery.length + 1;
  for (const footerLength of listEdgeLengths(page, ({ tail }) => tail.split('\n').reverse())) {
    const tail = page.tail.slice(0, Math.max(0, page.tail.length - footerLength));
    for (const headStart of headStarts) {
      const text = `${tail}\n${nextPage.head.slice(headStart)}`;
      const windowStart = Math.max(0, tail.length - maxLength);
      const range = findMatches(text.slice(windowStart, tail.length + maxLength), foldedQuery)
        .map(({ start, end }) => ({ start: start + windowStart, end: end + windowStart }))
        .find(({ start, end }) => start < tail.length && end > tail.length + 1);
      if (!range) continue;
      return {
        pageIndex: page.pageIndex,
        nextPageIndex: nextPage.pageIndex,
        tailRange: { start: range.start - page.tail.length, end: tail.length - page.tail.length },
        headRange: { start: headStart, end: headStart + range.end - tail.length - 1 },
        snippet: createSnippet(text, range),
      };
    }
  }
  return null;
}
