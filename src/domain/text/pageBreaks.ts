/** Finds a match that starts on one page and ends on the next, from the pages' text alone. */
import { foldText, hasUnspacedScript, type TextRange } from './foldText';
import { visitInTimeSlices } from '../timeSlices';
import { getRunningKey, PAGE_NUMBER } from './runningText';
import { createSnippet, findMatches, removeHyphens, type Snippet } from './textSearch';

/** In characters: enough for a header or a footer, and a line or two of the body. */
export const PAGE_EDGE_LENGTH = 400;
const MAX_RUNNING_LINE_COUNT = 4;
/** Hyphenation leaves two letters before the break and three after it. */
const MIN_SPLIT_WORD_LENGTH = 5;
/** Such as "12 Chapter 2", whose text can differ from that of the next page's header. */
const NUMBERED_HEADER = /^(?:\d{1,4} .{3,70}|.{3,70} \d{1,4})$/;

/** The pages, relative to a match's first page, on which a running line can repeat. */
const CONTEXT_PAGE_OFFSETS = [-2, -1, 0, 1, 2, 3];
const FINAL_DASH = /[-\u00ad\u2010-\u2014]$/;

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

export type PageTail = Omit<PageEdges, 'head'>;

/** Reads the edges of a file's indexed pages. */
export interface PageEdgeReader {
  /**
   * Returns, in order, each page whose folded text has `foldedTail` near its end, and each page before
   * one whose folded text has `foldedHead` near its start.
   */
  listPageTails(foldedTail: string, foldedHead: string): Promise<PageTail[]>;
  /** Omits an index that has no indexed page. */
  listPageEdges(pageIndexes: readonly number[]): Promise<PageEdges[]>;
}

type Edge = 'head' | 'tail';

interface EdgeLine {
  readonly length: number;
  readonly key: string;
  /** True if it is running text even if no other page repeats it. */
  readonly isBlankOrNumber: boolean;
}

/** The lines of each edge start with the outermost one. */
type PageLines = PageEdges & { readonly lines: Record<Edge, readonly EdgeLine[]> };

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

/** The most characters of a page's text that a match can span. */
function getMaxMatchLength(foldedQuery: string): number {
  return 2 * foldedQuery.length + 1;
}

/** Returns a test of whether a line that may end a page's body ends in the start of the query. */
function createTailFilter(foldedQuery: string): (tail: string) => boolean {
  const stripText = (foldedText: string): string => removeHyphens(foldedText).trimEnd();
  const prefixes = Array.from({ length: foldedQuery.length - 1 }, (_, index) =>
    stripText(foldedQuery.slice(0, index + 1)),
  );
  const wordPrefixes = hasUnspacedScript(foldedQuery)
    ? prefixes
    : prefixes.filter((_, index) => foldedQuery[index + 1] === ' ');
  const endsInPrefix = (text: string): boolean => {
    const linePrefixes = FINAL_DASH.test(text) ? prefixes : wordPrefixes;
    if (linePrefixes.length === 0) return false;
    const strippedText = stripText(foldText(text));
    return linePrefixes.some((prefix) => strippedText.endsWith(prefix));
  };
  return (tail) => {
    let end = tail.length;
    for (let lineCount = 0; lineCount <= MAX_RUNNING_LINE_COUNT && end > 0; lineCount++) {
      if (endsInPrefix(tail.slice(Math.max(0, end - getMaxMatchLength(foldedQuery)), end)))
        return true;
      end = tail.lastIndexOf('\n', end - 1);
    }
    return false;
  };
}

function parseEdgeLines(rawLines: readonly string[]): EdgeLine[] {
  return rawLines.slice(0, MAX_RUNNING_LINE_COUNT).map((rawLine, index) => {
    const line = rawLine.trim();
    return {
      length: rawLine.length + 1,
      key: getRunningKey(line),
      isBlankOrNumber:
        line === '' || PAGE_NUMBER.test(line) || (index === 0 && NUMBERED_HEADER.test(line)),
    };
  });
}

function parsePage(page: PageEdges): PageLines {
  const head = parseEdgeLines(page.head.split('\n'));
  return { ...page, lines: { head, tail: parseEdgeLines(page.tail.split('\n').reverse()) } };
}

/** Returns the lengths of the running text at an `edge` of `page`, with each possible extent. */
function listRunningLengths(page: PageLines, edge: Edge, context: readonly PageLines[]): number[] {
  const isRepeated = (key: string): boolean =>
    key !== '' &&
    context.some((other) => other !== page && other.lines[edge].some((line) => line.key === key));
  const lengths = [0];
  for (const { length, key, isBlankOrNumber } of page.lines[edge]) {
    if (!isBlankOrNumber && !isRepeated(key)) break;
    lengths.push(lengths[lengths.length - 1] + length);
  }
  return lengths;
}

function findMatch(
  page: PageLines,
  nextPage: PageLines,
  context: readonly PageLines[],
  foldedQuery: string,
): PageBreakMatch | null {
  const headStarts = listRunningLengths(nextPage, 'head', context);
  const maxLength = getMaxMatchLength(foldedQuery);
  for (const footerLength of listRunningLengths(page, 'tail', context)) {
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

/** Returns at most one match from each page onto the next, in page order. */
export async function findPageBreakMatches(
  reader: PageEdgeReader,
  foldedQuery: string,
): Promise<PageBreakMatch[]> {
  const halves = splitQuery(foldedQuery);
  if (halves === null) return [];
  const mayStartMatch = createTailFilter(foldedQuery);
  const candidateIndexes: number[] = [];
  await visitInTimeSlices(await reader.listPageTails(...halves), ({ pageIndex, tail }) => {
    if (mayStartMatch(tail)) candidateIndexes.push(pageIndex);
  });
  if (candidateIndexes.length === 0) return [];

  const listContextIndexes = (pageIndex: number): number[] =>
    CONTEXT_PAGE_OFFSETS.map((offset) => pageIndex + offset);
  const pages = await reader.listPageEdges([
    ...new Set(candidateIndexes.flatMap(listContextIndexes)),
  ]);
  const pagesByIndex = new Map<number, PageLines>();
  await visitInTimeSlices(pages, (page) => pagesByIndex.set(page.pageIndex, parsePage(page)));
  const matches: PageBreakMatch[] = [];
  await visitInTimeSlices(candidateIndexes, (pageIndex) => {
    const [page, nextPage] = [pagesByIndex.get(pageIndex), pagesByIndex.get(pageIndex + 1)];
    const context = listContextIndexes(pageIndex).flatMap((index) => pagesByIndex.get(index) ?? []);
    const match = page && nextPage && findMatch(page, nextPage, context, foldedQuery);
    if (match) matches.push(match);
  });
  return matches;
}
