/** The geometry of text boxes. Layout is in ems, so moving or scaling a box never changes it. */
import { clampValue, type Point, type Size } from './geometry';
import { invertMatrix, transformPoint, transformRect } from './matrix';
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
}

export function getLayoutRequest({ text, rect, fontSizePt }: TextBox): TextBoxLayoutRequest {
  // Rounding removes the floating-point error of a resize.
  return { text, maxWidthEm: Math.round((100 * getContentSize(rect).width) / fontSizePt) / 100 };
}

/** Keeps the top left corner of the upright content. */
export function resizeTextBox(box: TextBox, { width, height }: Size): TextBox {
  const { rect, fontSizePt } = box;
  const contentRect = { x: 0, y: 0, width: width * fontSizePt, height: height * fontSizePt };
  return { ...box, rect: { ...rect, ...transformRect(getContentToPageMatrix(rect), contentRect) } };
}

/** Returns the space, in ems, from the top left of `box` to the right and bottom of the page. */
export function getAvailableSizeEm({ rect, fontSizePt }: TextBox, geometry: PageGeometry): Size {
  const page = transformRect(invertMatrix(getContentToPageMatrix(rect)), getPageRect(geometry));
  return {
    width: (page.x + page.width * (1 - PAGE_MARGIN_FRACTION)) / fontSizePt,
    height: (page.y + page.height) / fontSizePt,
  };
}

/** Makes the text of `box` wrap at the page's margin. */
export function extendToMargin(box: TextBox, geometry: PageGeometry): TextBox {
  return resizeTextBox(box, {
    width: Math.max(MIN_WRAP_WIDTH_EM, getAvailableSizeEm(box, geometry).width),
    height: getContentSize(box.rect).height / box.fontSizePt,
  });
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
