import { getRectUnion, type Rect } from '../geometry/geometry';
import { invertMatrix, transformRect } from '../geometry/matrix';
import { getUprightMatrix } from '../geometry/pageGeometry';
import type { PageGraphic } from '../pdfContent';
import type { TextLayout } from '../text/textLayout';
import { getHeight, getOverlapX, getOverlapY, toBox, toRect } from './box';
import { listColumnBlocks, type ColumnBlock } from './columnBlocks';
import { findColumns } from './columns';
import { findFigures } from './figures';
import type { ContentBlock, PageStructure } from './pageStructure';
import { groupRows, isRightToLeft } from './rows';
import { findRunningLines } from './runningLines';
import { getBodyStyle, type PageLines, type TextLine } from './textLines';

/** The pages from which `neighbourLines` come, relative to the page. */
export const NEIGHBOUR_OFFSETS = [-2, -1, 1, 2];
const MAX_BAR_THICKNESS_PT = 2;

interface PageContents extends PageLines {
  readonly layout: TextLayout;
  readonly pageRect: Rect;
  readonly graphics: readonly PageGraphic[];
  /** The lines of the pages around this one, which show its running headers and its body text. */
  readonly neighbourLines: readonly TextLine[];
}

/** Finds a page's columns, and its blocks in reading order. Each line ends up in one block. */
export function analysePage(page: PageContents): PageStructure {
  const { layout, lines, rotation, neighbourLines } = page;
  const pageToUpright = getUprightMatrix(page.direction);
  const uprightToPage = invertMatrix(pageToUpright);
  const pageBox = toBox(transformRect(pageToUpright, page.pageRect));
  const body = getBodyStyle([...lines, ...neighbourLines]);
  const runningLines = findRunningLines(lines, neighbourLines, pageBox, body.sizePt);
  const bodyLines = lines.filter((line) => !runningLines.includes(line));
  const graphics = page.graphics
    .map(({ rect, ruleCount }) => ({ ...toBox(transformRect(pageToUpright, rect)), ruleCount }))
    .filter((graphic) =>
      runningLines.every(
        (line) =>
          !line.isUpright ||
          getOverlapY(line, graphic) < -body.sizePt / 2 ||
          getHeight(graphic) > 5 * body.sizePt,
      ),
    );
  const figures = findFigures(graphics, bodyLines, pageBox, body.sizePt);
  const figureLines = new Set(figures.flatMap((figure) => figure.lines));
  const bars = graphics.filter((graphic) => getHeight(graphic) < MAX_BAR_THICKNESS_PT);
  const hasBar = (line: TextLine): boolean =>
    line.mathGlyphCount > 0 &&
    bars.some(
      (bar) => getOverlapX(line, bar) > 1 && bar.top > line.top - 2 && bar.top < line.bottom,
    );
  const flowLines = bodyLines
    .filter((line) => !figureLines.has(line))
    .map((line) => (hasBar(line) ? { ...line, isIncomplete: true } : line));

  function createContentBlock(block: ColumnBlock, columnIndex: number): ContentBlock {
    const { type, rows, hasStartMark, hasFullLastLine } = block;
    return {
      type,
      rect: transformRect(uprightToPage, toRect(block)),
      columnIndex,
      ranges: rows.flatMap((row) => row.lines.map((line) => line.range)),
      text: rows.map((row) => row.text).join('\n'),
      sizePt: rows.at(0)?.sizePt ?? body.sizePt,
      isBold: rows.length > 0 && rows.every((row) => row.isBold),
      isItalic: rows.length > 0 && rows.every((row) => row.isItalic),
      hasStartMark,
      hasFullLastLine,
    };
  }

  const columns = findColumns({ lines: flowLines, figures }, body, isRightToLeft(layout.text));
  const blocksByColumn = columns.map((column, columnIndex) =>
    listColumnBlocks(column, body).map((block) => createContentBlock(block, columnIndex)),
  );
  const runningBlocks = groupRows(runningLines).map((row) =>
    createContentBlock(
      { ...row, type: 'running', rows: [row], hasStartMark: false, hasFullLastLine: false },
      -1,
    ),
  );
  return {
    layout,
    rotation,
    bodySizePt: body.sizePt,
    columns: blocksByColumn.map((blocks) => getRectUnion(blocks.map(({ rect }) => rect))),
    blocks: [...blocksByColumn.flat(), ...runningBlocks],
  };
}
