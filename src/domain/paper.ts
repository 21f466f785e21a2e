import type { Page, PaperStyle } from './entities';
import { getRectCorners, type Segment } from './geometry/geometry';
import { createId } from './id';
import { getWritableRect, type PageGeometry } from './geometry/pageGeometry';

export interface PaperFormat {
  readonly style: PaperStyle;
  readonly size: 'a4' | 'letter';
  readonly orientation: 'portrait' | 'landscape';
}

export const DEFAULT_PAPER_FORMAT: PaperFormat = {
  style: 'lined',
  size: 'a4',
  orientation: 'portrait',
};

export const PAPER_LINE_COLOR = '#c9d3d9';

const PAPER_SIDES_PT = { a4: [595.28, 841.89], letter: [612, 792] };
const LINE_SPACING_PT = 24;
const LINED_TOP_MARGIN_PT = 72;
const GRID_SPACING_PT = (5 * 72) / 25.4;

export function createPaperPage({ style, size, orientation }: PaperFormat): Page {
  const [shortPt, longPt] = PAPER_SIDES_PT[size];
  const [widthPt, heightPt] = orientation === 'portrait' ? [shortPt, longPt] : [longPt, shortPt];
  return {
    id: createId(),
    geometry: { widthPt, heightPt, rotation: 0 },
    paperStyle: style,
    pdfPageIndex: null,
  };
}

/** Returns the distance from one line of handwriting to the next. */
export function getLineSpacingPt(style: PaperStyle | null): number {
  return style === 'grid' ? 2 * GRID_SPACING_PT : LINE_SPACING_PT;
}

/** Returns the multiples of `spacingPt` in [`startPt`, `endPt`). */
function listOffsets(startPt: number, endPt: number, spacingPt: number): number[] {
  const firstIndex = Math.ceil(startPt / spacingPt);
  const length = Math.max(0, Math.ceil(endPt / spacingPt) - firstIndex);
  return Array.from({ length }, (_, index) => (firstIndex + index) * spacingPt);
}

/** Returns the ruling in page points. It is aligned to the origin, so a margin moves no line. */
export function getPaperLines(style: PaperStyle, geometry: PageGeometry): Segment[] {
  const [{ x: left, y: top }, , { x: right, y: bottom }] = getRectCorners(
    getWritableRect(geometry),
  );
  const createRow = (y: number): Segment => ({ start: { x: left, y }, end: { x: right, y } });
  const createColumn = (x: number): Segment => ({ start: { x, y: top }, end: { x, y: bottom } });
  switch (style) {
    case 'blank':
      return [];
    case 'lined':
      return listOffsets(top + LINED_TOP_MARGIN_PT, bottom - LINE_SPACING_PT, LINE_SPACING_PT).map(
        createRow,
      );
    case 'grid':
      return [
        ...listOffsets(top + 1, bottom - 1, GRID_SPACING_PT).map(createRow),
        ...listOffsets(left + 1, right - 1, GRID_SPACING_PT).map(createColumn),
      ];
  }
}

/** Returns the format that is nearest to the unrotated `page`. */
export function getPaperFormat({ paperStyle, geometry }: Page): PaperFormat {
  if (!paperStyle || !geometry) return DEFAULT_PAPER_FORMAT;
  const { widthPt, heightPt } = geometry;
  return {
    style: paperStyle,
    size: Math.min(widthPt, heightPt) === PAPER_SIDES_PT.letter[0] ? 'letter' : 'a4',
    orientation: widthPt > heightPt ? 'landscape' : 'portrait',
  };
}
