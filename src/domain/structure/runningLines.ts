/** Finds running headers and footers, and page and line numbers. */
import { getRunningKey, PAGE_NUMBER } from '../text/runningText';
import { getBoxUnion, getHeight, getOverlapX, getOverlapY, type Box } from './box';
import { parseCaptionLabel } from './labels';
import { groupRows, type TextRow } from './rows';
import { isProse, type TextLine } from './textLines';

const EDGE_ZONE_FRACTION = 0.2;
const MAX_ROW_COUNT = 3;
const MIN_GAP = 0.4;
const MIN_NUMBERED_GAP = 1;
const MIN_LINE_NUMBER_COUNT = 12;
const MAX_RELATIVE_SIZE = 1.25;

function isLevel(line: TextLine, other: TextLine): boolean {
  return Math.abs(other.top - line.top) < line.sizePt * (line.isSizeEstimated ? 3 : 0.5);
}

function findPageNumber({ lines, sizePt }: TextRow): TextLine | undefined {
  // The number of a heading or of a list item is close to its text.
  return lines.find(
    (line) =>
      PAGE_NUMBER.test(line.text) &&
      lines.every((other) => other === line || getOverlapX(line, other) < -3.5 * sizePt),
  );
}

/** A line can repeat exactly, or with other numbers. */
function findRepeat(
  { lines }: TextRow,
  neighbourLines: readonly TextLine[],
): 'exact' | 'numbered' | null {
  const levelLines = neighbourLines.filter((other) => isLevel(lines[0], other));
  const hasCopy = (getKey: (text: string) => string): boolean =>
    lines.some(
      ({ text }) =>
        getRunningKey(text).length >= 3 &&
        levelLines.some((other) => getKey(other.text) === getKey(text)),
    );
  if (hasCopy((text) => text)) return 'exact';
  return hasCopy(getRunningKey) ? 'numbered' : null;
}

/** Returns the numbers beside the lines of a manuscript or a bill. */
function findLineNumbers(lines: readonly TextLine[]): TextLine[] {
  const numbers = lines.filter(({ text }) => /^\d{1,4}$/.test(text));
  if (numbers.length < MIN_LINE_NUMBER_COUNT) return [];
  const textBox = getBoxUnion(lines.filter((line) => !numbers.includes(line)));
  const outerNumbers = numbers.filter((line) => getOverlapX(line, textBox) < 0);
  const values = new Set(outerNumbers.map(({ text }) => Number(text)));
  const isConsecutive =
    [...values].filter((value) => values.has(value + 1)).length > 0.8 * values.size;
  // The first column of a table counts too, but its other cells are not prose.
  const proseCount = lines.filter(isProse).length;
  const hasProse = proseCount > (lines.length - numbers.length) / 2;
  return values.size >= MIN_LINE_NUMBER_COUNT && isConsecutive && hasProse ? outerNumbers : [];
}

/**
 * `rows` start at the page's edge. `getMinGap` returns how far, in multiples of its size, a running
 * row must be from the page's body, or null for any other row.
 */
function takeRunningRows(
  rows: readonly TextRow[],
  getMinGap: (row: TextRow) => number | null,
): TextRow[] {
  let count = 0;
  for (let index = 0; index < Math.min(MAX_ROW_COUNT, rows.length); index++) {
    const [row, next] = [rows[index], rows[index + 1]];
    const minGap = getMinGap(row);
    if (minGap === null) break;
    if (!next || getOverlapY(row, next) < -minGap * row.sizePt) count = index + 1;
  }
  return rows.slice(0, count);
}

/** `neighbourLines` are those of the pages around this one. */
export function findRunningLines(
  lines: readonly TextLine[],
  neighbourLines: readonly TextLine[],
  pageBox: Box,
  bodySizePt: number,
): TextLine[] {
  const uprightLines = lines.filter((line) => line.isUpright);
  const rows = groupRows(uprightLines);
  const zonePt = EDGE_ZONE_FRACTION * getHeight(pageBox);
  const getMinGap = (row: TextRow): number | null => {
    const isInZone = row.bottom < pageBox.top + zonePt || row.top > pageBox.bottom - zonePt;
    if (!isInZone || parseCaptionLabel(row.text)) return null;
    const number = findPageNumber(row);
    // An entry in a table of contents also ends with a number.
    const hasPageNumber =
      number &&
      (row.lines.length === 1 ||
        row === rows[0] ||
        neighbourLines.some((other) => isLevel(number, other) && PAGE_NUMBER.test(other.text)));
    if (hasPageNumber) return MIN_GAP;
    if (row.sizePt > MAX_RELATIVE_SIZE * bodySizePt) return null;
    const repeat = findRepeat(row, neighbourLines);
    // Headings such as "Section 7" repeat too, but are close to their text.
    return repeat && (repeat === 'exact' ? MIN_GAP : MIN_NUMBERED_GAP);
  };
  const runningRows = new Set([
    ...takeRunningRows(rows, getMinGap),
    ...takeRunningRows([...rows].reverse(), getMinGap),
  ]);
  const textBox = getBoxUnion(rows.filter((row) => !runningRows.has(row)));
  const isInSideMargin = (line: TextLine): boolean =>
    !line.isUpright &&
    getOverlapX(line, textBox) < 0 &&
    Math.min(line.left - pageBox.left, pageBox.right - line.right) < 4 * bodySizePt;
  const innerLines = rows.flatMap((row) => (runningRows.has(row) ? [] : row.lines));
  return [
    ...[...runningRows].flatMap((row) => row.lines),
    ...lines.filter(isInSideMargin),
    ...findLineNumbers(innerLines),
  ];
}
