/** The geometry of text boxes. Layout is in ems, so moving or scaling a box never changes it. */
import { clampValue, type Point, type Size } from './geometry';
import {
  invertMatrix,
  multiplyMatrices,
  transformPoint,
  transformRect,
  type Matrix,
} from './matrix';
import {
  getContentSize,
  getContentToPageMatrix,
  getDisplayedSize,
  getPageRect,
  getPageToDisplayMatrix,
  type OrientedRect,
  type PageGeometry,
} from './pageGeometry';
import type { TextBox } from './pageItems';
import { confineToPage } from './tools/itemTransform';

export const LINE_HEIGHT_EM = 1.35;
/** Holds the parts of glyphs that extend beyond their line. */
export const PADDING_EM = 0.2;
export const MAX_TEXT_BOX_LENGTH = 10_000;

const MIN_WRAP_WIDTH_EM = 4;
const PAGE_MARGIN_FRACTION = 0.02;

export interface TextBoxLayoutRequest {
  readonly text: string;
  /** Includes the padding. */
  readonly maxWidthEm: number;
}

/** Laid-out text as glyph outlines. The origin is the top left of the box, and y is down. */
export interface TextBoxLayout {
  /** The smallest box, with its padding, that yields this layout. */
  readonly sizeEm: Size;
  /** SVG path data in font units, y up. */
  readonly outlines: readonly { readonly pathData: string; readonly unitsPerEm: number }[];
  readonly glyphs: readonly (readonly [outlineIndex: number, xEm: number, yEm: number])[];
  /** The distinct characters that no bundled font has. Each is drawn as a box. */
  readonly missingCharacters: readonly string[];
}

export function getLayoutRequest(box: TextBox): TextBoxLayoutRequest {
  // Rounding removes the floating-point error of a resize.
  return { text: box.text, maxWidthEm: Math.round(100 * getSizeEm(box).width) / 100 };
}

export function getEmToPageMatrix({ rect, fontSizePt }: TextBox): Matrix {
  return multiplyMatrices([fontSizePt, 0, 0, fontSizePt, 0, 0], getContentToPageMatrix(rect));
}

/** Keeps the top left corner of the upright content. */
export function resizeTextBox(box: TextBox, sizeEm: Size): TextBox {
  const rect = transformRect(getEmToPageMatrix(box), { x: 0, y: 0, ...sizeEm });
  return { ...box, rect: { ...box.rect, ...rect } };
}

export function getSizeEm({ rect, fontSizePt }: TextBox): Size {
  const { width, height } = getContentSize(rect);
  return { width: width / fontSizePt, height: height / fontSizePt };
}

/** Whether a box of `heightEm` has more lines than `text` has paragraphs. */
export function hasWrappedLines(text: string, heightEm: number): boolean {
  return Math.round((heightEm - 2 * PADDING_EM) / LINE_HEIGHT_EM) > text.split('\n').length;
}

/** Limits `widthEm` to the page's margin. */
export function setWrapWidth(box: TextBox, widthEm: number, geometry: PageGeometry): TextBox {
  const page = transformRect(invertMatrix(getEmToPageMatrix(box)), getPageRect(geometry));
  const maxWidthEm = page.x + page.width * (1 - PAGE_MARGIN_FRACTION);
  const width = Math.max(MIN_WRAP_WIDTH_EM, Math.min(widthEm, maxWidthEm));
  return resizeTextBox(box, { ...getSizeEm(box), width });
}

/**
 * Gives `box` the height of its text. A box that would leave the page moves up, and one taller
 * than the page gets a smaller font, after which it needs another layout.
 */
export function setTextHeight(box: TextBox, heightEm: number, geometry: PageGeometry): TextBox {
  const pageHeightPt = getDisplayedSize({ ...geometry, rotation: box.rect.rotation }).height;
  const fontScale = Math.sqrt(pageHeightPt / (heightEm * box.fontSizePt));
  if (fontScale < 1) return { ...box, fontSizePt: box.fontSizePt * Math.min(fontScale, 0.95) };
  const { rect } = resizeTextBox(box, { ...getSizeEm(box), height: heightEm });
  const confinedRect = transformRect(confineToPage([1, 0, 0, 1, 0, 0], rect, geometry), rect);
  return { ...box, rect: { ...rect, ...confinedRect } };
}

/** Returns an upright one-line rectangle whose text starts as near to `point` as the page allows. */
export function createTextRect(
  geometry: PageGeometry,
  point: Point,
  fontSizePt: number,
): OrientedRect {
  const pageToDisplay = getPageToDisplayMatrix(geometry);
  const pageSize = getDisplayedSize(geometry);
  const start = transformPoint(pageToDisplay, point);
  const width = MIN_WRAP_WIDTH_EM * fontSizePt;
  const height = (LINE_HEIGHT_EM + 2 * PADDING_EM) * fontSizePt;
  const x = clampValue(start.x - PADDING_EM * fontSizePt, 0, Math.max(0, pageSize.width - width));
  const y = clampValue(start.y - height / 2, 0, Math.max(0, pageSize.height - height));
  const rect = transformRect(invertMatrix(pageToDisplay), { x, y, width, height });
  return { ...rect, rotation: geometry.rotation };
}
