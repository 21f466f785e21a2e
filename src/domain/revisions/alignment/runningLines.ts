/** Finds running headers and footers, which belong to a page and not to the text that flows over it. */
import type { TextRange } from '../../text/foldText';

/** Lines at the start and at the end of a page's text. */
const EDGE_LINE_COUNT = 2;
const MIN_PAGE_FRACTION = 0.4;
/** Books alternate their headers between even and odd pages. */
const NEIGHBOUR_DISTANCES = [1, 2];
const NUMBER = /\d+/g;

function maskNumbers(line: string): string {
  return line.trim().replace(NUMBER, '#');
}

/** Maps each masked line at an edge of the page to its numbers. */
function readEdgeLines(text: string): Map<string, number[]> {
  const lines = text.split('\n');
  const edgeLines = [...lines.slice(0, EDGE_LINE_COUNT), ...lines.slice(-EDGE_LINE_COUNT)];
  return new Map(
    edgeLines.map((line) => [maskNumbers(line), (line.match(NUMBER) ?? []).map(Number)]),
  );
}

function classifyLines(texts: readonly string[]): Record<'frequent' | 'numbered', string[]> {
  const pages = texts.map(readEdgeLines);
  const pageCounts = new Map<string, number>();
  const numbered: string[] = [];
  pages.forEach((lines, pageIndex) => {
    for (const [line, numbers] of lines) {
      pageCounts.set(line, (pageCounts.get(line) ?? 0) + 1);
      const hasPageNumber = NEIGHBOUR_DISTANCES.some((distance) =>
        pages
          .at(pageIndex + distance)
          ?.get(line)
          ?.some((number, index) => number === numbers[index] + distance),
      );
      if (hasPageNumber) numbered.push(line);
    }
  });
  const minPageCount = Math.max(2, MIN_PAGE_FRACTION * texts.length);
  const frequent = [...pageCounts].flatMap(([line, count]) => (count >= minPageCount ? line : []));
  return { frequent, numbered };
}

function findBodyRange(text: string, runningLines: ReadonlySet<string>): TextRange {
  const measureEdge = (lines: readonly string[]): number => {
    let length = 0;
    for (const line of lines.slice(0, EDGE_LINE_COUNT)) {
      if (!runningLines.has(maskNumbers(line))) break;
      length += line.length + 1;
    }
    return length;
  };
  const lines = text.split('\n');
  const start = Math.min(text.length, measureEdge(lines));
  return { start, end: Math.max(start, text.length - measureEdge(lines.reverse())) };
}

/** Returns each page's text without its running lines. A line is running in both versions or in neither. */
export function findBodyRanges(
  oldTexts: readonly string[],
  newTexts: readonly string[],
): TextRange[][] {
  const [oldLines, newLines] = [oldTexts, newTexts].map(classifyLines);
  const runningLines = new Set([
    ...oldLines.frequent.filter((line) => newLines.frequent.includes(line)),
    ...oldLines.numbered,
    ...newLines.numbered,
  ]);
  return [oldTexts, newTexts].map((texts) =>
    texts.map((text) => findBodyRange(text, runningLines)),
  );
}
