import type { Page, PaperColor, PaperRuling, PaperStyle } from './entities';
import { createId } from './id';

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

/** `guide` is the colour of dots, staves and the dividers of a Cornell page. */
export const PAPER_PALETTES = {
  white: { background: '#ffffff', line: '#c9d3d9', guide: '#93a1ab' },
  cream: { background: '#fbf4df', line: '#d8cdb0', guide: '#a99c79' },
  dark: { background: '#202523', line: '#454e4a', guide: '#727e78' },
} satisfies Record<PaperColor, object>;

export const LINE_SPACING_PT = 24;
export const GRID_SPACING_PT = (5 * 72) / 25.4;
export const STAFF_SPACING_PT = 62;

const PAPER_SIDES_PT = { a4: [595.28, 841.89], letter: [612, 792] };
/** The distance from one line of handwriting to the next. */
const LINE_SPACINGS_PT: Record<PaperRuling, number> = {
  blank: LINE_SPACING_PT,
  lined: LINE_SPACING_PT,
  grid: 2 * GRID_SPACING_PT,
  dotted: 2 * GRID_SPACING_PT,
  cornell: LINE_SPACING_PT,
  music: STAFF_SPACING_PT,
};

export const PAPER_RULINGS = Object.keys(LINE_SPACINGS_PT) as PaperRuling[];
export const PAPER_COLORS = Object.keys(PAPER_PALETTES) as PaperColor[];
export const PAPER_STYLES = PAPER_COLORS.flatMap((color) =>
  PAPER_RULINGS.map((ruling) => createPaperStyle(ruling, color)),
);

export function createPaperStyle(ruling: PaperRuling, color: PaperColor): PaperStyle {
  return color === 'white' ? ruling : `${ruling}-${color}`;
}

export function parsePaperStyle(style: PaperStyle): { ruling: PaperRuling; color: PaperColor } {
  const [ruling, color = 'white'] = style.split('-') as [PaperRuling, PaperColor?];
  return { ruling, color };
}

export function isDarkPaper(style: PaperStyle | null): boolean {
  return style !== null && parsePaperStyle(style).color === 'dark';
}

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
  return LINE_SPACINGS_PT[parsePaperStyle(style ?? 'blank').ruling];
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
