import type { PaperRuling } from '../entities';
import { getRectCorners, type Segment } from '../geometry/geometry';
import { getWritableRect, type PageGeometry } from '../geometry/pageGeometry';
import { GRID_SPACING_PT, LINE_SPACING_PT, STAFF_SPACING_PT } from '../paper';

export interface PaperPattern {
  readonly lines?: readonly Segment[];
  readonly guides?: readonly Segment[];
  /** Each has a dot at its start, and then one every `GRID_SPACING_PT`. */
  readonly dotRows?: readonly Segment[];
}

const TOP_MARGIN_PT = 72;
const STAFF_LINE_OFFSETS_PT = [0, 7, 14, 21, 28];
const STAFF_SIDE_MARGIN_PT = 40;
const CORNELL_CUE_WIDTH_FRACTION = 0.28;
const CORNELL_SUMMARY_HEIGHT_FRACTION = 0.17;

/** Returns the multiples of `spacingPt` in [`startPt`, `endPt`). */
export function listOffsets(startPt: number, endPt: number, spacingPt: number): number[] {
  const firstIndex = Math.ceil(startPt / spacingPt);
  const length = Math.max(0, Math.ceil(endPt / spacingPt) - firstIndex);
  return Array.from({ length }, (_, index) => (firstIndex + index) * spacingPt);
}

/** Returns the ruling in page points. It is aligned to the origin, so a margin moves no line. */
export function getPaperPattern(ruling: PaperRuling, geometry: PageGeometry): PaperPattern {
  const [{ x: left, y: top }, , { x: right, y: bottom }] = getRectCorners(
    getWritableRect(geometry),
  );
  const createRow = (y: number, startX = left, endX = right): Segment => ({
    start: { x: startX, y },
    end: { x: endX, y },
  });
  const createColumn = (x: number, startY = top, endY = bottom): Segment => ({
    start: { x, y: startY },
    end: { x, y: endY },
  });
  const listLineOffsets = (endY: number): number[] =>
    listOffsets(top + TOP_MARGIN_PT, endY, LINE_SPACING_PT);
  switch (ruling) {
    case 'blank':
      return {};
    case 'lined':
      return { lines: listLineOffsets(bottom - LINE_SPACING_PT).map((y) => createRow(y)) };
    case 'grid':
      return {
        lines: [
          ...listOffsets(top + 1, bottom - 1, GRID_SPACING_PT).map((y) => createRow(y)),
          ...listOffsets(left + 1, right - 1, GRID_SPACING_PT).map((x) => createColumn(x)),
        ],
      };
    case 'dotted': {
      const insetPt = GRID_SPACING_PT / 2;
      const startX = Math.ceil((left + insetPt) / GRID_SPACING_PT) * GRID_SPACING_PT;
      const offsets = listOffsets(top + insetPt, bottom - insetPt, GRID_SPACING_PT);
      return { dotRows: offsets.map((y) => createRow(y, startX, right - insetPt)) };
    }
    case 'cornell': {
      const cueX = geometry.widthPt * CORNELL_CUE_WIDTH_FRACTION;
      const offsets = listLineOffsets(bottom - geometry.heightPt * CORNELL_SUMMARY_HEIGHT_FRACTION);
      const [titleY = top, summaryY = bottom] = [offsets.at(0), offsets.at(-1)];
      return {
        lines: offsets.slice(1, -1).map((y) => createRow(y, cueX)),
        guides: [createRow(titleY), createRow(summaryY), createColumn(cueX, titleY, summaryY)],
      };
    }
    case 'music': {
      const [startX, endX] = [left + STAFF_SIDE_MARGIN_PT, right - STAFF_SIDE_MARGIN_PT];
      const offsets = listOffsets(top + 1, bottom - STAFF_SPACING_PT, STAFF_SPACING_PT);
      return {
        guides: offsets.flatMap((y) =>
          STAFF_LINE_OFFSETS_PT.map((offsetPt) => createRow(y + offsetPt, startX, endX)),
        ),
      };
    }
  }
}
