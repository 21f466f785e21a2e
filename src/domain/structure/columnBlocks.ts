/** Divides one column into blocks, and decides what each one is. */
import { getBoxUnion, getOverlapY, getWidth, sortByTop, type Box } from './box';
import type { Column } from './columns';
import { DOT_LEADER, LIST_MARKER, parseCaptionLabel, SECTION_NUMBER } from './labels';
import type { BlockType } from './pageStructure';
import { groupParagraphs, type Paragraph } from './paragraphs';
import { groupRows, type TextRow } from './rows';
import type { BodyStyle } from './textLines';

export interface ColumnBlock extends Box, Paragraph {
  readonly type: BlockType;
}

const MAX_HEADING_LENGTH = 150;
const MAX_HEADING_ROW_COUNT = 4;
/** In multiples of the body text's size. */
const MAX_LABEL_DISTANCE = 2;
const UNDECODED_GLYPH = /\ufffd/;
const FOOTNOTE_MARKER = /^(?:\d{1,3}(?![\d.])|[*∗†‡§¶¹²³])/;

function createBlock(
  type: BlockType,
  parts: readonly Box[],
  rows: readonly TextRow[],
): ColumnBlock {
  return { ...getBoxUnion(parts), type, rows, hasStartMark: false, hasFullLastLine: false };
}

/** Ignores a list marker or section number, and the page number in a table of contents. */
function countCells({ lines, text }: TextRow): number {
  if (lines.length === 1 || DOT_LEADER.test(text)) return 1;
  const firstCell = `${lines[0].text} x`;
  const hasMarker =
    lines[0].text.length < 10 &&
    [LIST_MARKER, SECTION_NUMBER, /^[^\p{L}\d] /u].some((marker) => marker.test(firstCell));
  const cellCount = lines.length - Number(hasMarker);
  const isContentsEntry = cellCount === 2 && /\p{L}{3}.* \d+$/u.test(text) && lines[0].isBold;
  return isContentsEntry ? 1 : cellCount;
}

function countMathGlyphs(row: TextRow): number {
  return row.lines.reduce((sum, line) => sum + line.mathGlyphCount, 0);
}

function isFormula(rows: readonly TextRow[], index: number, columnBox: Box): boolean {
  const [previous, row, next] = [rows[index - 1], rows[index], rows[index + 1]];
  if (!row.lines[0].isUpright) return true;
  if (countMathGlyphs(row) === 0 || parseCaptionLabel(row.text)) return false;
  const isTouching = (other: TextRow): boolean => getOverlapY(row, other) > -0.6 * row.sizePt;
  // Such as the limits of a sum.
  const hasSmallerRow = [previous, next].some(
    (other) => other && !other.isProse && other.sizePt < 0.85 * row.sizePt && isTouching(other),
  );
  const isIncomplete = row.lines.some((line) => line.isIncomplete);
  if (row.isStacked || isIncomplete || hasSmallerRow || UNDECODED_GLYPH.test(row.text)) return true;
  const isWrapped =
    previous?.isProse && isTouching(previous) && row.left - previous.left < 3 * row.sizePt;
  const isDisplayed = row.left - columnBox.left > 3.5 * row.sizePt && !LIST_MARKER.test(row.text);
  return isDisplayed && !isWrapped && !row.isProse;
}

/** Returns the rows that lose their meaning when they are reflowed. */
function findFixedRows(rows: readonly TextRow[]): Set<TextRow> {
  const columnBox = getBoxUnion(rows);
  const fixedRows = new Set(rows.filter((_, index) => isFormula(rows, index, columnBox)));
  const cellCounts = rows.map(countCells);
  for (let start = 0, end = 0; start < rows.length; start = ++end) {
    let cellCount = 0;
    while (cellCounts[end] > 1 || (end > start && cellCounts[end + 1] > 1 && !rows[end].isProse))
      cellCount += cellCounts[end++];
    // Wide word gaps in justified text look like the cells of one or two rows.
    const isTable = end - start > 1 && cellCount >= 6;
    if (isTable) for (const row of rows.slice(start, end)) fixedRows.add(row);
  }
  return fixedRows;
}

function isHeading(rows: readonly TextRow[], text: string, body: BodyStyle): boolean {
  const [{ sizePt, isSizeEstimated, isItalic, lines }] = rows;
  if (rows.length > MAX_HEADING_ROW_COUNT || text.length > MAX_HEADING_LENGTH) return false;
  if (!/\p{L}{2}/u.test(text) || DOT_LEADER.test(text) || /[,;]$/.test(text)) return false;
  if (lines.length > 1 && /^\d+$/.test(lines[lines.length - 1].text)) return false;
  const relativeSize = sizePt / body.sizePt;
  if (relativeSize > (isSizeEstimated ? 1.45 : 1.14)) return true;
  if (relativeSize < 0.85 || /^\p{Ll}/u.test(text)) return false;
  if (!body.isBold && rows.every((row) => row.isBold)) return true;
  const title = text.replace(SECTION_NUMBER, '');
  if (rows.length > 2 || /[.:]$/.test(title) || !/^\p{Lu}/u.test(title)) return false;
  const isUpperCase = /\p{Lu}{4}/u.test(title) && !/[\p{Ll}\d]/u.test(title);
  const isSubsection =
    /^\d+\.\d/.test(text) && rows.length === 1 && /^[\p{L}\s()'’-]{3,60}$/u.test(title);
  return isUpperCase || (title !== text && (isItalic || isSubsection));
}

function classifyParagraph({ rows }: Paragraph, body: BodyStyle): BlockType {
  const text = rows.map((row) => row.text).join(' ');
  if (parseCaptionLabel(text) && !DOT_LEADER.test(text)) return 'caption';
  if (!body.isMonospace && rows.length > 1 && rows.every((row) => row.isMonospace)) return 'figure';
  return isHeading(rows, text, body) ? 'heading' : 'paragraph';
}

/** Whether `block` may be part of a figure beside it, such as a legend or a line of a listing. */
function isFigureText({ type, rows }: ColumnBlock, body: BodyStyle): boolean {
  if (type === 'caption' || type === 'figure') return false;
  const isSmall = rows[0].sizePt < 0.93 * body.sizePt && !rows[0].isSizeEstimated;
  if (type === 'heading') return isSmall;
  if (rows[0].isMonospace && !body.isMonospace) return true;
  const isSubcaption = /^\([a-z]\) /.test(rows[0].text);
  return rows.every((row) => !row.isProse) || (isSmall && (rows.length === 1 || isSubcaption));
}

/** Merges adjacent figures and their text. A caption shows that the text above it is a figure. */
function mergeFigures(blocks: readonly ColumnBlock[], body: BodyStyle): ColumnBlock[] {
  const isNear = (first: Box, second: Box, distance = MAX_LABEL_DISTANCE): boolean =>
    getOverlapY(first, second) > -distance * body.sizePt;
  const mergeBlocks = (first: ColumnBlock, second: ColumnBlock): ColumnBlock =>
    createBlock('figure', [first, second], [...first.rows, ...second.rows]);
  const canMerge = (figure: ColumnBlock, block: ColumnBlock | undefined): block is ColumnBlock =>
    block !== undefined &&
    figure.type === 'figure' &&
    (block.type === 'figure' || isFigureText(block, body)) &&
    isNear(figure, block, block.type === 'figure' ? MAX_LABEL_DISTANCE : 1);
  const merged: ColumnBlock[] = [];
  for (const [index, block] of blocks.entries()) {
    const next = blocks.at(index + 1);
    const isCaptioned =
      next?.type === 'caption' && isFigureText(block, body) && isNear(block, next);
    let current = isCaptioned ? createBlock('figure', [block], block.rows) : block;
    const previous = merged.at(-1);
    if (previous && canMerge(previous, current)) current = mergeBlocks(merged.pop()!, current);
    while (canMerge(current, merged.at(-1))) current = mergeBlocks(merged.pop()!, current);
    merged.push(current);
  }
  return merged;
}

/** Footnotes are the small paragraphs that end a column, after a marker or a wide gap. */
function markFootnotes(blocks: ColumnBlock[], body: BodyStyle): ColumnBlock[] {
  const lastBodyIndex = blocks.findLastIndex(
    ({ type, rows }) => type !== 'paragraph' || rows[0].sizePt > 0.94 * body.sizePt,
  );
  const lastBodyBlock = blocks[lastBodyIndex];
  if (!lastBodyBlock) return blocks;
  const isSeparatedFromBody = (block: ColumnBlock): boolean =>
    lastBodyBlock.type === 'paragraph' && block.top - lastBodyBlock.bottom > 2 * body.sizePt;
  const startIndex = blocks.findIndex(
    (block, index) =>
      index > lastBodyIndex &&
      (FOOTNOTE_MARKER.test(block.rows[0].text) ||
        (index === lastBodyIndex + 1 && isSeparatedFromBody(block))),
  );
  return blocks.map((block, index) =>
    startIndex >= 0 && index >= startIndex ? { ...block, type: 'footnote' } : block,
  );
}

/** Returns the blocks from top to bottom. */
export function listColumnBlocks({ lines, figures }: Column, body: BodyStyle): ColumnBlock[] {
  const rows = groupRows(lines);
  const fixedRows = findFixedRows(rows);
  const flowRows = rows.filter((row) => !fixedRows.has(row));
  const columnWidthPt = getWidth(getBoxUnion(rows));
  const fixedBlocks = [
    ...figures.map((figure) => createBlock('figure', [figure], groupRows(figure.lines))),
    ...[...fixedRows].map((row) => createBlock('figure', row.lines, [row])),
  ];
  // Text continues beside a narrow figure, but not across a formula.
  const dividers = fixedBlocks.filter(
    (block) => block.rows.length === 1 || getWidth(block) > columnWidthPt / 2,
  );
  const runs: TextRow[][] = [];
  flowRows.forEach((row, index) => {
    const previous = flowRows[index - 1];
    const isDivided = ({ top }: Box): boolean => top > previous.top && top <= row.top;
    if (!previous || dividers.some(isDivided)) runs.push([]);
    runs[runs.length - 1].push(row);
  });
  const textBlocks = runs
    .flatMap((run) => groupParagraphs(run, flowRows))
    .map((paragraph) => ({
      ...getBoxUnion(paragraph.rows),
      ...paragraph,
      type: classifyParagraph(paragraph, body),
    }));
  return markFootnotes(mergeFigures(sortByTop([...fixedBlocks, ...textBlocks]), body), body);
}
