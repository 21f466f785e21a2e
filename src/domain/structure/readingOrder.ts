/** Queries over the blocks of an analysed page. */
import { getRectDistance, type Point } from '../geometry/geometry';
import { invertMatrix, transformPoint, transformRect } from '../geometry/matrix';
import { getUprightMatrix } from '../geometry/pageGeometry';
import type { TextRange } from '../text/foldText';
import { appendRange } from '../text/textSelection';
import { toBox } from './box';
import { continuesParagraph, type ContentBlock, type PageStructure } from './pageStructure';

/** A destination's point can lie this far within the last line above its target. */
const DESTINATION_TOLERANCE_PT = 6;

function isInFlow({ type }: ContentBlock): boolean {
  return type === 'paragraph' || type === 'heading';
}

function containsOffset({ start, end }: TextRange, offset: number): boolean {
  return offset >= start && offset < end;
}

/** Returns the top left corner of the block's upright text. */
export function getStartPoint({ rotation }: PageStructure, { rect }: ContentBlock): Point {
  const matrix = getUprightMatrix(rotation);
  return transformPoint(invertMatrix(matrix), transformRect(matrix, rect));
}

/** Returns the nearest block that is in a column, or undefined if the page has none. */
export function findNearestBlock(
  { blocks }: PageStructure,
  point: Point,
): ContentBlock | undefined {
  const distances = blocks.map(({ type, rect }) =>
    type === 'running' ? Infinity : getRectDistance(rect, { ...point, width: 0, height: 0 }),
  );
  const distance = Math.min(...distances);
  return distance < Infinity ? blocks[distances.indexOf(distance)] : undefined;
}

/** Returns the block at which reading continues from `point`, or undefined below the last one. */
export function findBlockFrom(structure: PageStructure, point: Point): ContentBlock | undefined {
  const matrix = getUprightMatrix(structure.rotation);
  const { x, y } = transformPoint(matrix, point);
  const distances = structure.blocks.map(({ type, rect, columnIndex }) => {
    const { top, bottom } = toBox(transformRect(matrix, rect));
    if (type === 'running' || bottom < y + DESTINATION_TOLERANCE_PT) return Infinity;
    const { left, right } = toBox(transformRect(matrix, structure.columns[columnIndex]));
    // A point in a gutter belongs to the column on its right.
    const distanceX = Math.max(0, left - x, x + 3 * DESTINATION_TOLERANCE_PT - right);
    return Math.max(0, top - y) + 2 * distanceX;
  });
  const distance = Math.min(...distances);
  return distance < Infinity ? structure.blocks[distances.indexOf(distance)] : undefined;
}

/**
 * Returns the running text from `startOffset` to `endOffset`, in reading order. A null offset is
 * the start or the end of the page. It skips running headers, and the figures, captions and
 * footnotes in which neither offset lies.
 */
export function listFlowRanges(
  { blocks, layout }: PageStructure,
  startOffset: number | null,
  endOffset: number | null,
): TextRange[] {
  const lastOffset = endOffset === null ? null : endOffset - 1;
  const findBlock = (offset: number | null): ContentBlock | undefined =>
    blocks.find(({ ranges }) => ranges.some((range) => containsOffset(range, offset ?? -1)));
  const endBlocks = [findBlock(startOffset), findBlock(lastOffset)];
  const isInMargin = endBlocks.some((block) => block?.type === 'running');
  const lineRanges = blocks
    .filter((block) => endBlocks.includes(block) || (!isInMargin && isInFlow(block)))
    .flatMap((block) => block.ranges);
  const findIndex = (offset: number | null): number =>
    lineRanges.findIndex((range) => containsOffset(range, offset ?? -1));
  const [firstIndex, lastIndex] = [findIndex(startOffset), findIndex(lastOffset)];
  const ranges: TextRange[] = [];
  for (const [index, line] of lineRanges.entries()) {
    if (index < firstIndex || (lastIndex >= 0 && index > lastIndex)) continue;
    const start = index === firstIndex ? startOffset! : line.start;
    const end = index === lastIndex ? endOffset! : line.end;
    appendRange(layout.text, ranges, { start, end });
  }
  return ranges;
}

/**
 * Returns the blocks to read in one column. A paragraph that a column break or a figure divides is
 * one block, the figure follows it, and footnotes come last.
 */
export function listReflowedBlocks({ blocks }: PageStructure): ContentBlock[] {
  const reflowed: ContentBlock[] = [];
  for (const block of blocks.filter(({ type }) => type !== 'running' && type !== 'footnote')) {
    const flowIndex = reflowed.findLastIndex(isInFlow);
    const previous = reflowed[flowIndex];
    // A formula is part of its sentence. A figure that floats has a caption, or its own column.
    const hasFloat = reflowed
      .slice(flowIndex + 1)
      .some(
        ({ type, columnIndex }) =>
          type === 'caption' || ![previous?.columnIndex, block.columnIndex].includes(columnIndex),
      );
    const isDivided =
      hasFloat || (previous === reflowed.at(-1) && previous?.columnIndex !== block.columnIndex);
    if (previous && isDivided && continuesParagraph(previous, block)) {
      reflowed[flowIndex] = {
        ...previous,
        ranges: [...previous.ranges, ...block.ranges],
        text: `${previous.text}\n${block.text}`,
        columnIndex: block.columnIndex,
        hasFullLastLine: block.hasFullLastLine,
      };
    } else if (!previous && hasFloat && /^\p{Ll}{2}/u.test(block.text) && isInFlow(block)) {
      reflowed.unshift(block);
    } else {
      reflowed.push(block);
    }
  }
  return [...reflowed, ...blocks.filter(({ type }) => type === 'footnote')];
}
