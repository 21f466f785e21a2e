/** Groups a page's graphics, with the text in and around them, into figures and tables. */
import {
  coversBox,
  getBoxUnion,
  getHeight,
  getOverlapY,
  getWidth,
  isWithinDistance,
  sortByTop,
  type Box,
} from './box';
import { parseCaptionLabel } from './labels';
import { groupRows } from './rows';
import { isProse, type TextLine } from './textLines';

interface Graphic extends Box {
  readonly ruleCount: number;
}

export interface Figure extends Box {
  readonly lines: readonly TextLine[];
}

// Lengths are in multiples of the body text's size.
const MIN_FIGURE_SIDE = 1.3;
const MAX_PART_DISTANCE = 0.8;
const MAX_RULE_THICKNESS = 0.4;
const MIN_TEXT_HEIGHT = 0.6;
const MIN_TEXT_WIDTH = 4;
const MIN_RULE_LENGTH = 6;
const MIN_TABLE_RULE_COUNT = 3;

function getArea(box: Box): number {
  return getWidth(box) * getHeight(box);
}

/** Whether `graphic` is a border or a background of text that can be reflowed. */
function isTextFrame(graphic: Graphic, lines: readonly TextLine[], pageBox: Box): boolean {
  const innerLines = lines.filter((line) => coversBox(graphic, line));
  if (graphic.ruleCount >= MIN_TABLE_RULE_COUNT) {
    const rows = groupRows(innerLines);
    if (rows.filter((row) => row.lines.length > 1).length > rows.length / 5) return false;
  }
  const proseLines = innerLines.filter(isProse);
  const proseArea = proseLines.reduce((sum, line) => sum + getArea(line), 0);
  return (
    proseArea > 0.2 * getArea(graphic) ||
    (innerLines.length > 0 && getArea(graphic) > 0.8 * getArea(pageBox)) ||
    (innerLines.length === 1 &&
      getHeight(graphic) < Math.min(3 * getHeight(innerLines[0]), getWidth(graphic) / 3)) ||
    innerLines.some((line) => parseCaptionLabel(line.text))
  );
}

/** A scan's shadow, or a decorative band. */
function isEdgeStrip(graphic: Box, pageBox: Box): boolean {
  const [width, height] = [getWidth(graphic), getHeight(graphic)];
  return (
    (height > 5 * width &&
      Math.min(graphic.left - pageBox.left, pageBox.right - graphic.right) < 2) ||
    (width > 5 * height && Math.min(graphic.top - pageBox.top, pageBox.bottom - graphic.bottom) < 2)
  );
}

function isTabular(box: Box, lines: readonly TextLine[], pageBox: Box): boolean {
  const innerLines = lines.filter((line) => coversBox(box, line));
  const rows = groupRows(innerLines);
  return (
    rows.filter((row) => row.lines.length > 1).length >= Math.max(1, 0.4 * rows.length) &&
    !rows.some((row) => parseCaptionLabel(row.text)) &&
    // Columns of text also lie between the rules of a header and a footer.
    (getHeight(box) < 0.25 * getHeight(pageBox) ||
      innerLines.filter(isProse).length < innerLines.length / 2)
  );
}

/** Returns the parts of tables that have only horizontal rules. */
function listRuledBands(rules: readonly Box[], lines: readonly TextLine[], pageBox: Box): Box[] {
  return sortByTop(rules).flatMap((rule, index, sortedRules) => {
    const nextRule = sortedRules
      .slice(index + 1)
      .find(({ left, right }) => Math.abs(left - rule.left) + Math.abs(right - rule.right) < 6);
    const band = nextRule && getBoxUnion([rule, nextRule]);
    return band && isTabular(band, lines, pageBox) ? [band] : [];
  });
}

/** Grows each seed over the seeds and `parts` that are near it. */
function growSeeds(seeds: readonly Box[], parts: readonly Box[], distancePt: number): Box[] {
  const figures: Box[] = [];
  const remaining = new Set([...seeds, ...parts]);
  for (const seed of seeds) {
    if (!remaining.delete(seed)) continue;
    let figure = seed;
    for (;;) {
      const nearBoxes = [...remaining].filter((box) => isWithinDistance(figure, box, distancePt));
      if (nearBoxes.length === 0) break;
      for (const box of nearBoxes) remaining.delete(box);
      figure = getBoxUnion([figure, ...nearBoxes]);
    }
    figures.push(figure);
  }
  // A figure can grow until it reaches an earlier one.
  return parts.length > 0 || figures.length < seeds.length
    ? growSeeds(figures, [], distancePt)
    : figures;
}

/** Returns the lines outside `box` that continue a row of a table within it. */
function listOuterCells(box: Box, lines: readonly TextLine[]): TextLine[] {
  const cells = lines.filter((line, index) => {
    const previous = lines[index - 1];
    const isSameRow = previous && getOverlapY(previous, line) > getHeight(line) / 2;
    return isSameRow && coversBox(box, previous) && !coversBox(box, line);
  });
  return cells.length > 2 ? cells : [];
}

export function findFigures(
  graphics: readonly Graphic[],
  lines: readonly TextLine[],
  pageBox: Box,
  bodySizePt: number,
): Figure[] {
  const isLarge = (box: Box): boolean =>
    Math.min(getWidth(box), getHeight(box)) >= MIN_FIGURE_SIDE * bodySizePt;
  const isLong = (box: Box): boolean =>
    Math.max(getWidth(box), getHeight(box)) >= MIN_RULE_LENGTH * bodySizePt;
  const isPictureOfText = (box: Box): boolean =>
    getHeight(box) > MIN_TEXT_HEIGHT * bodySizePt &&
    getWidth(box) > MIN_TEXT_WIDTH * bodySizePt &&
    !lines.some((line) => isWithinDistance(line, box, 1));
  const drawings = graphics.filter(
    (graphic) =>
      (isLarge(graphic) || isPictureOfText(graphic)) &&
      !isEdgeStrip(graphic, pageBox) &&
      !isTextFrame(graphic, lines, pageBox),
  );
  const rules = graphics.filter(
    (graphic) => isLong(graphic) && getHeight(graphic) <= MAX_RULE_THICKNESS * bodySizePt,
  );
  const isLabel = (line: TextLine, index: number): boolean =>
    !line.isUpright ||
    ((line.sizePt < 0.85 * bodySizePt || line.text.length <= 3) &&
      !isProse(line) &&
      !parseCaptionLabel(line.text) &&
      // The short last line of a caption or a paragraph.
      !(index > 0 && isProse(lines[index - 1]) && isWithinDistance(line, lines[index - 1], 4)));
  const seeds = [...drawings, ...listRuledBands(rules, lines, pageBox)];
  if (seeds.length === 0) return [];
  const parts = [
    ...graphics.filter((box) => !isLarge(box) && !isLong(box)),
    ...rules.filter((rule) => drawings.some((box) => getOverlapY(box, rule) > 0)),
    ...lines.filter(isLabel),
  ];
  const boxes = growSeeds(seeds, parts, MAX_PART_DISTANCE * bodySizePt).map((box) =>
    getBoxUnion([box, ...listOuterCells(box, lines)]),
  );
  // Once they are disjoint, no two boxes cover most of one line.
  return growSeeds(boxes, [], 0).map((box) => {
    const innerLines = lines.filter(
      (line) => coversBox(box, line) && !parseCaptionLabel(line.text),
    );
    return { ...getBoxUnion([box, ...innerLines]), lines: innerLines };
  });
}
