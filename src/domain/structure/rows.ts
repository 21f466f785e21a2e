import { getBoxUnion, getHeight, getOverlapX, getOverlapY, type Box } from './box';
import { isProse, type TextLine } from './textLines';

/** The lines of one column that lie side by side. Its style is that of its longest line. */
export interface TextRow
  extends
    Box,
    Pick<TextLine, 'sizePt' | 'isSizeEstimated' | 'isBold' | 'isItalic' | 'isMonospace'> {
  /** In reading order. */
  readonly lines: readonly TextLine[];
  readonly text: string;
  readonly isProse: boolean;
  /** Whether some of its lines lie above one another, as in a fraction. */
  readonly isStacked: boolean;
}

const RIGHT_TO_LEFT_LETTERS = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g;

export function isRightToLeft(text: string): boolean {
  return (text.match(RIGHT_TO_LEFT_LETTERS)?.length ?? 0) > text.length / 3;
}

function getLongestLine(lines: readonly TextLine[]): TextLine {
  return lines.reduce((first, second) => (second.text.length > first.text.length ? second : first));
}

function createRow(lines: TextLine[]): TextRow {
  const mainLine = getLongestLine(lines);
  const { top, bottom, sizePt, isSizeEstimated, isBold, isItalic, isMonospace } = mainLine;
  lines.sort((first, second) => first.left - second.left);
  const isStacked = lines.some(
    (line, index) => index > 0 && getOverlapX(line, lines[index - 1]) > 0.3 * sizePt,
  );
  if (lines.length > 1 && isRightToLeft(mainLine.text)) lines.reverse();
  const text = lines.map((line) => line.text).join(' ');
  const box = { ...getBoxUnion(lines), top, bottom };
  const style = { sizePt, isSizeEstimated, isBold, isItalic, isMonospace };
  return {
    ...box,
    ...style,
    lines,
    text,
    isStacked,
    isProse: isProse({ ...mainLine, ...box, text }),
  };
}

/** Returns the rows from top to bottom. */
export function groupRows(lines: readonly TextLine[]): TextRow[] {
  const groups: TextLine[][] = [];
  const getMiddle = (line: Box): number => line.top + line.bottom;
  for (const line of [...lines].sort((first, second) => getMiddle(first) - getMiddle(second))) {
    const mainLine = groups.length > 0 && getLongestLine(groups[groups.length - 1]);
    const isSameRow =
      mainLine &&
      getOverlapY(mainLine, line) > 0.45 * Math.min(getHeight(mainLine), getHeight(line)) &&
      // The boxes of tightly set lines overlap too.
      getOverlapX(mainLine, line) < 4 * line.sizePt;
    if (isSameRow) groups[groups.length - 1].push(line);
    else groups.push([line]);
  }
  return groups.map(createRow);
}
