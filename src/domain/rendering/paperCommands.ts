import { createOpaquePaint, type PathCommand } from '../drawing/drawCommands';
import type { PaperStyle } from '../entities';
import { getRectCorners, type Rect, type Segment } from '../geometry/geometry';
import { getWritableRect, type PageGeometry } from '../geometry/pageGeometry';
import { isBlendedItem, recolorItem } from '../items/itemOperations';
import type { PageItem } from '../items/pageItems';
import { GRID_SPACING_PT, isDarkPaper, PAPER_PALETTES, parsePaperStyle } from '../paper';
import { getDarkPaperInkColor } from './darkPaperInk';
import { getPaperPattern, listOffsets, type PaperPattern } from './paperPattern';

const LINE_WIDTH_PT = 0.6;
export const DOT_DIAMETER_PT = 1.5;
/** Some PDF readers draw no cap on a line of length 0. */
const DOT_LENGTH_PT = 0.01;

/** The outline cache is keyed by identity, so each item is converted once. */
const darkPaperItemsByItem = new WeakMap<PageItem, PageItem>();

/** Returns the lines and guides of `pattern`. A GPU strokes single lines faster than one path. */
export function listLineCommands(
  { lines = [], guides = [] }: PaperPattern,
  palette: typeof PAPER_PALETTES.white,
): PathCommand[] {
  const createCommand = ({ start, end }: Segment, color: string): PathCommand => ({
    kind: 'path',
    polylines: [[start, end]],
    paint: createOpaquePaint(color),
    lineWidthPt: LINE_WIDTH_PT,
    canOmitCaps: true,
  });
  return [
    ...lines.map((line) => createCommand(line, palette.line)),
    ...guides.map((guide) => createCommand(guide, palette.guide)),
  ];
}

/** Returns the background, unless it is white, and the ruling. */
export function listPaperCommands(style: PaperStyle, geometry: PageGeometry): PathCommand[] {
  const { ruling, color } = parsePaperStyle(style);
  const palette = PAPER_PALETTES[color];
  const pattern = getPaperPattern(ruling, geometry);
  const background: PathCommand = {
    kind: 'path',
    polylines: [getRectCorners(getWritableRect(geometry))],
    paint: createOpaquePaint(palette.background),
  };
  const dotCommands = (pattern.dotRows ?? []).map(({ start, end }): PathCommand => ({
    kind: 'path',
    polylines: listOffsets(0, end.x - start.x, GRID_SPACING_PT).map((offsetPt) =>
      [offsetPt, offsetPt + DOT_LENGTH_PT].map((x) => ({ x: start.x + x, y: start.y })),
    ),
    paint: createOpaquePaint(palette.guide),
    lineWidthPt: DOT_DIAMETER_PT,
  }));
  return [
    ...(color === 'white' ? [] : [background]),
    ...listLineCommands(pattern, palette),
    ...dotCommands,
  ];
}

/** Returns the regions in which markers and highlights need `darkRegionPass`. */
export function listPaperDarkRegions(style: PaperStyle | null, geometry: PageGeometry): Rect[] {
  return isDarkPaper(style) ? [getWritableRect(geometry)] : [];
}

function adaptItemToDarkPaper(item: PageItem): PageItem {
  if (!('color' in item && item.color !== null) || isBlendedItem(item)) return item;
  const result =
    darkPaperItemsByItem.get(item) ?? recolorItem(item, getDarkPaperInkColor(item.color));
  darkPaperItemsByItem.set(item, result);
  return result;
}

/**
 * Returns `items` as they are drawn on paper of `style`. Stored colours are those for white paper,
 * so an item stays legible when it moves to another page or its paper changes.
 */
export function adaptItemsToPaper(
  items: readonly PageItem[],
  style: PaperStyle | null,
): readonly PageItem[] {
  return isDarkPaper(style) ? items.map(adaptItemToDarkPaper) : items;
}
