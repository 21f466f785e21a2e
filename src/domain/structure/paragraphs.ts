/** Groups consecutive rows of text into paragraphs. */
import { getBoxUnion, getWidth, type Box } from './box';
import { DOT_LEADER, LIST_MARKER, parseCaptionLabel, SENTENCE_END } from './labels';
import { isRightToLeft, type TextRow } from './rows';

export interface Paragraph {
  readonly rows: readonly TextRow[];
  readonly hasStartMark: boolean;
  readonly hasFullLastLine: boolean;
}

// Lengths are in multiples of the font size.
const MIN_INDENT = 0.6;
const MAX_LINE_PITCH = 2.6;
const MIN_PARAGRAPH_SPACING = 0.25;
/** Some typesetters end a ragged line although one more word would fit. */
const RAGGED_LINE_TOLERANCE = 2;

function isSameStyle(first: TextRow, second: TextRow): boolean {
  const tolerance = first.isSizeEstimated || second.isSizeEstimated ? 0.4 : 0.07;
  return (
    Math.abs(first.sizePt - second.sizePt) <= tolerance * Math.min(first.sizePt, second.sizePt)
  );
}

function getPitch(upper: TextRow, lower: TextRow): number {
  return (lower.top + lower.bottom - upper.top - upper.bottom) / 2;
}

/** Returns the usual distance between the lines of a paragraph, in multiples of the font size. */
function getLinePitch(rows: readonly TextRow[]): number {
  const pitches = rows
    .flatMap((row, index) => {
      const previous = rows[index - 1];
      const isWrapped =
        previous?.isProse && isSameStyle(previous, row) && !SENTENCE_END.test(previous.text);
      return isWrapped ? getPitch(previous, row) / row.sizePt : [];
    })
    .filter((pitch) => pitch < MAX_LINE_PITCH)
    .sort((first, second) => first - second);
  return Math.max(1.1, pitches[pitches.length >> 1] ?? 1.3);
}

function splitRows(
  rows: readonly TextRow[],
  startsGroup: (row: TextRow, group: readonly TextRow[], next?: TextRow) => boolean,
): TextRow[][] {
  const groups: TextRow[][] = [];
  rows.forEach((row, index) => {
    const group = groups.at(-1);
    if (group && !startsGroup(row, group, rows[index + 1])) group.push(row);
    else groups.push([row]);
  });
  return groups;
}

/** Measures from the edge at which the lines of a group start, which depends on their script. */
class GroupFrame {
  private readonly box: Box;
  private readonly isRightToLeft: boolean;

  constructor(rows: readonly TextRow[], columnBox: Box) {
    const box = getBoxUnion(rows);
    // Only several full lines show that a group is narrower than its column, as a quotation is.
    const isInset =
      rows.filter((row) => row.isProse && getWidth(row) > 0.9 * getWidth(box)).length > 1;
    this.box = isInset && getWidth(box) > getWidth(columnBox) / 2 ? box : columnBox;
    this.isRightToLeft = isRightToLeft(rows[0].text);
  }

  getIndent(row: TextRow): number {
    return (
      (this.isRightToLeft ? this.box.right - row.right : row.left - this.box.left) / row.sizePt
    );
  }

  getFreeSpace(row: TextRow): number {
    return (
      (this.isRightToLeft ? row.left - this.box.left : this.box.right - row.right) / row.sizePt
    );
  }
}

function startsParagraph(
  frame: GroupFrame,
  row: TextRow,
  paragraph: readonly TextRow[],
  next: TextRow | undefined,
): boolean {
  const previous = paragraph[paragraph.length - 1];
  if (DOT_LEADER.test(previous.text)) return true;
  if (/\p{L}[-\u00ad]$/u.test(previous.text)) return false;
  const freeSpace = frame.getFreeSpace(previous);
  const isCentred = [previous, row].every(
    (line) => Math.abs(frame.getIndent(line) - frame.getFreeSpace(line)) < 1,
  );
  const isSentenceEnd = SENTENCE_END.test(previous.text);
  const startsInLowerCase = /^\p{Ll}{2}/u.test(row.text);
  const changesWeight = previous.isBold !== row.isBold && !parseCaptionLabel(paragraph[0].text);
  if (changesWeight && !startsInLowerCase && (freeSpace > 1 || isSentenceEnd)) return true;
  if (isCentred && Math.max(freeSpace, frame.getFreeSpace(row)) > 2)
    return isSentenceEnd && freeSpace > 2;
  if (
    LIST_MARKER.test(row.text) &&
    (isSentenceEnd || freeSpace > 2 || !/^[\w[(–—-]/.test(row.text))
  )
    return true;
  const firstWordLength = Math.min(
    row.text.length,
    /^[^\s\u3000-\u9fff]*/.exec(row.text)![0].length + 1,
  );
  const firstWordWidth = ((getWidth(row) / row.sizePt) * firstWordLength) / row.text.length;
  // Justified lines beside a picture end short of the column's edge.
  const isJustified =
    row.isProse && !isSentenceEnd && Math.abs(freeSpace - frame.getFreeSpace(row)) < 0.3;
  if (freeSpace > firstWordWidth + RAGGED_LINE_TOLERANCE && !isJustified)
    return isSentenceEnd || !startsInLowerCase || !previous.isProse;
  if (startsInLowerCase) return false;
  const shift = frame.getIndent(row) - frame.getIndent(previous);
  // The second line of a paragraph can differ from the first in either direction.
  if (paragraph.length > 1 && Math.abs(shift) > MIN_INDENT) return isSentenceEnd || shift < 0;
  const isIndentedAlone = !next || frame.getIndent(row) - frame.getIndent(next) > MIN_INDENT;
  if (shift > MIN_INDENT)
    return isSentenceEnd && isIndentedAlone && !LIST_MARKER.test(previous.text);
  return (
    isSentenceEnd &&
    (parseCaptionLabel(row.text) !== null ? freeSpace > 1 : !!next && isIndentedAlone)
  );
}

/** `columnRows` are all rows of the column, of which `rows` are consecutive ones. */
export function groupParagraphs(
  rows: readonly TextRow[],
  columnRows: readonly TextRow[],
): Paragraph[] {
  const linePitch = getLinePitch(columnRows);
  const columnBox = getBoxUnion(columnRows);
  const groups = splitRows(rows, (row, group) => {
    const previous = group[group.length - 1];
    const spacing = row.isSizeEstimated ? 2.5 * MIN_PARAGRAPH_SPACING : MIN_PARAGRAPH_SPACING;
    const sizePt = Math.max(previous.sizePt, row.sizePt);
    return !isSameStyle(previous, row) || getPitch(previous, row) > (linePitch + spacing) * sizePt;
  });
  return groups.flatMap((group) => {
    const frame = new GroupFrame(group, columnBox);
    return splitRows(group, (...args) => startsParagraph(frame, ...args)).map((paragraphRows) => {
      const [first, second] = paragraphRows;
      const indent = frame.getIndent(first) - (second ? frame.getIndent(second) : 0);
      const last = paragraphRows[paragraphRows.length - 1];
      return {
        rows: paragraphRows,
        hasStartMark: Math.abs(indent) > MIN_INDENT || LIST_MARKER.test(first.text),
        hasFullLastLine: last.isProse && frame.getFreeSpace(last) < 2 * RAGGED_LINE_TOLERANCE,
      };
    });
  });
}
