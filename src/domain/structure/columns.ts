/** Divides a page into columns, by cutting it recursively along its best gutter. */
import { getBoxUnion, getHeight, getOverlapY, getWidth, sortByTop, type Box } from './box';
import type { Figure } from './figures';
import { isProse, type BodyStyle, type TextLine } from './textLines';

export interface Column {
  readonly lines: readonly TextLine[];
  readonly figures: readonly Figure[];
}

interface Element extends Box {
  readonly line?: TextLine;
  readonly figure?: Figure;
  /** The evidence that the element gives for a column: 1 for a line of prose. */
  readonly weight: number;
}

interface Split {
  readonly left: readonly Element[];
  readonly right: readonly Element[];
  readonly score: number;
}

// Lengths are in multiples of the body text's size.
const EDGE_TOLERANCE = 0.6;
const MAX_OVERHANG = 1.2;
const MIN_COLUMN_WIDTH = 7;
const MIN_SECTION_GAP = 1.2;
const MIN_EDGE_WEIGHT = 2;
const MIN_INTERLEAVED_WEIGHT = 5;
/** Of a short line with words, as in an index. */
const SHORT_LINE_WEIGHT = 0.25;
const MAX_DEPTH = 8;

function getWeight(elements: readonly Element[]): number {
  return elements.reduce((sum, { weight }) => sum + weight, 0);
}

/** Returns a position just before each left edge that enough text shares. */
function listSharedEdges(edges: { x: number; weight: number }[], emPt: number): number[] {
  const positions: number[] = [];
  edges.sort((first, second) => first.x - second.x);
  for (let start = 0, end = 0, weight = 0; start < edges.length;) {
    while (end < edges.length && edges[end].x - edges[start].x < EDGE_TOLERANCE * emPt)
      weight += edges[end++].weight;
    if (weight >= MIN_EDGE_WEIGHT) {
      positions.push(edges[start].x - 0.3 * emPt);
      [start, weight] = [end, 0];
    } else {
      weight -= edges[start++].weight;
    }
  }
  return positions;
}

function listGutterCandidates(elements: readonly Element[], emPt: number): number[] {
  const texts = elements.filter(({ weight }) => weight > 0);
  const { left, right } = getBoxUnion(elements);
  const leftEdges = texts.map(({ left: x, weight }) => ({ x, weight }));
  const mirroredRightEdges = texts.map(({ right: x, weight }) => ({ x: -x, weight }));
  return [
    ...listSharedEdges(leftEdges, emPt),
    ...listSharedEdges(mirroredRightEdges, emPt).map((x) => -x),
  ].filter((x) => Math.min(x - left, right - x) > MIN_COLUMN_WIDTH * emPt);
}

/** Returns the runs of `elements`, which are sorted by top, between those that cross `x`. */
function listUncrossedRuns(elements: readonly Element[], x: number, emPt: number): Element[][] {
  const runs: Element[][] = [[]];
  let crossing: Element | null = null;
  for (const element of elements) {
    if (Math.min(x - element.left, element.right - x) > MAX_OVERHANG * emPt) {
      if (!crossing || element.bottom > crossing.bottom) crossing = element;
      runs.push([]);
    } else if (!crossing || element.top > crossing.bottom + 0.35 * emPt) {
      // Anything closer is the short last line of the paragraph that crosses.
      runs[runs.length - 1].push(element);
    }
  }
  return runs.filter((run) => run.length > MIN_EDGE_WEIGHT);
}

/** Drops the centred lines, such as authors' names, that are set apart above the columns. */
function trimCentredLines(run: readonly Element[], x: number, emPt: number): readonly Element[] {
  const { left, right } = getBoxUnion(run);
  let [startIndex, bottom] = [0, run[0].bottom];
  for (const [index, element] of run.entries()) {
    if (element.top - bottom > MIN_SECTION_GAP * emPt) startIndex = index;
    const [start, end] = element.left + element.right < 2 * x ? [left, x] : [x, right];
    const isCentred = Math.min(element.left - start, end - element.right) > emPt;
    if (element.figure || !isCentred) break;
    bottom = Math.max(bottom, element.bottom);
  }
  return run.slice(startIndex);
}

/** Whether most lines have another beside them, as the cells of a table do. */
function hasCells(elements: readonly Element[]): boolean {
  const cells = elements.filter(
    (element, index) =>
      index > 0 && getOverlapY(element, elements[index - 1]) > getHeight(element) / 2,
  );
  return cells.length > elements.length / 3 && getWeight(elements) < elements.length / 2;
}

/** Whether the file has all text of one side before the other's. A table's cells alternate. */
function isSequential(first: readonly Element[], second: readonly Element[]): boolean {
  const [firstOffsets, secondOffsets] = [first, second].map((side) =>
    side.flatMap(({ line }) => (line && line.text.length > 3 ? line.range.start : [])),
  );
  return (
    Math.max(...firstOffsets) < Math.min(...secondOffsets) ||
    Math.max(...secondOffsets) < Math.min(...firstOffsets)
  );
}

function createSplit(run: readonly Element[], x: number, emPt: number): Split | null {
  const left = run.filter((element) => element.left + element.right < 2 * x);
  const right = run.filter((element) => element.left + element.right >= 2 * x);
  const [major, minor] = getWeight(left) >= getWeight(right) ? [left, right] : [right, left];
  const [majorWeight, minorWeight] = [getWeight(major), getWeight(minor)];
  if (minor.length === 0 || majorWeight < MIN_EDGE_WEIGHT) return null;
  const [majorBox, minorBox] = [getBoxUnion(major), getBoxUnion(minor)];
  if (Math.min(getWidth(majorBox), getWidth(minorBox)) < MIN_COLUMN_WIDTH * emPt) return null;
  const getWeightBeside = (box: Box): number =>
    getWeight(major.filter((element) => getOverlapY(element, box) > 0));
  const isInterleaved = !isSequential(left, right);
  if (isInterleaved && (hasCells(major) || hasCells(minor))) return null;
  const minWeight = isInterleaved ? MIN_INTERLEAVED_WEIGHT : 1;
  const isColumn =
    (Math.min(minorWeight, getWeightBeside(minorBox)) >= minWeight &&
      (minorWeight > MIN_EDGE_WEIGHT || Math.abs(minorBox.top - majorBox.top) < emPt)) ||
    (!isInterleaved &&
      minorWeight > MIN_EDGE_WEIGHT &&
      major.some(({ figure }) => figure && getOverlapY(figure, minorBox) > 0)) ||
    (!isInterleaved &&
      minor.some((element) => element.figure && getWeightBeside(element) > MIN_INTERLEAVED_WEIGHT));
  return isColumn ? { left, right, score: minorWeight + majorWeight / 2 } : null;
}

function findBestSplit(elements: readonly Element[], emPt: number): Split | null {
  let bestSplit: Split | null = null;
  for (const x of listGutterCandidates(elements, emPt)) {
    for (const run of listUncrossedRuns(elements, x, emPt)) {
      const split = createSplit(trimCentredLines(run, x, emPt), x, emPt);
      if (split && split.score > (bestSplit?.score ?? 0)) bestSplit = split;
    }
  }
  return bestSplit;
}

/** Returns the columns in reading order. */
export function findColumns(
  { lines, figures }: Column,
  body: BodyStyle,
  isRightToLeft: boolean,
): Column[] {
  function cutRegion(elements: readonly Element[], depth: number): (readonly Element[])[] {
    if (elements.length === 0) return [];
    const split = depth < MAX_DEPTH ? findBestSplit(elements, body.sizePt) : null;
    if (!split) return [elements];
    const members = new Set([...split.left, ...split.right]);
    const others = elements.filter((element) => !members.has(element));
    const { top } = getBoxUnion([...members]);
    return [
      others.filter((element) => element.top <= top),
      ...(isRightToLeft ? [split.right, split.left] : [split.left, split.right]),
      others.filter((element) => element.top > top),
    ].flatMap((region) => cutRegion(region, depth + 1));
  }

  const getLineWeight = (line: TextLine): number => {
    if (line.isMonospace && !body.isMonospace) return 0;
    if (isProse(line)) return 1;
    return line.mathGlyphCount === 0 && /\p{L}{4}/u.test(line.text) ? SHORT_LINE_WEIGHT : 0;
  };
  // On a scan without text, the figures are its paragraphs.
  const getFigureWeight = (figure: Figure): number =>
    lines.length === 0 ? getHeight(figure) / (2 * body.sizePt) : 0;
  const elements = sortByTop<Element>([
    ...lines.map((line) => ({ ...getBoxUnion([line]), line, weight: getLineWeight(line) })),
    ...figures.map((figure) => ({
      ...getBoxUnion([figure]),
      figure,
      weight: getFigureWeight(figure),
    })),
  ]);
  return cutRegion(elements, 0).map((region) => ({
    lines: region.flatMap(({ line }) => line ?? []),
    figures: region.flatMap(({ figure }) => figure ?? []),
  }));
}
