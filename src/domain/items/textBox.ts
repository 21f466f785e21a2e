/** A text box is laid out in ems, so moving or scaling it never changes its layout. */
import * as z from 'zod/mini';
import { clampValue, type Point, type Rect, type Size } from '../geometry/geometry';
import {
  invertMatrix,
  multiplyMatrices,
  transformPoint,
  transformRect,
  type Matrix,
} from '../geometry/matrix';
import {
  getContentSize,
  getContentToPageMatrix,
  getDisplayedSize,
  getPageToDisplayMatrix,
  getWritableRect,
  type OrientedRect,
  type PageGeometry,
} from '../geometry/pageGeometry';
import { colorSchema } from '../ink/inkSchemas';
import { confineToPage } from './confineToPage';
import { audioLinkShape, itemSchema, type InferItem, type ItemDefinition } from './ItemDefinition';
import { getMatrixScale, orientedRectSchema, RECT_GEOMETRY } from './rectItem';

const schema = z.extend(itemSchema, {
  ...audioLinkShape,
  kind: z.literal('textBox'),
  rect: orientedRectSchema,
  text: z.string(),
  fontSizePt: z.number(),
  /** `fontSizePt` divided by the chosen size. Present while the text is shrunk to fit the page. */
  shrinkFactor: z.optional(z.number().check(z.positive())),
  color: colorSchema,
  /** Present on a date stamp. */
  isDate: z.optional(z.boolean()),
});

type TextBox = InferItem<typeof schema>;
type EmBox = Pick<TextBox, 'rect' | 'fontSizePt'>;

export const STAMP_SYMBOLS = { tick: '✔', cross: '✖' } as const;

function getNoteType({ text, isDate }: TextBox): 'tick' | 'cross' | 'date' | 'freeText' {
  if (text === STAMP_SYMBOLS.tick) return 'tick';
  if (text === STAMP_SYMBOLS.cross) return 'cross';
  return isDate ? 'date' : 'freeText';
}

export const textBox = {
  ...RECT_GEOMETRY,
  schema,
  manipulation: 'moveAndResize',
  applyMatrix: transformEmBox,
  getLayer: () => 'text',
  listDrawCommands: (item) => [
    { kind: 'text', ...getLayoutRequest(item), color: item.color, matrix: getEmToPageMatrix(item) },
  ],
  getCoverage: () => 'sparse',
  applyColor: (item, color) => ({ ...item, color }),
  getNote: (item) => ({
    type: getNoteType(item),
    color: item.color,
    rects: [item.rect],
    noteText: item.text,
    quotedText: null,
  }),
  getFileId: null,
  mapReferences: null,
} satisfies ItemDefinition<TextBox>;

export const LINE_HEIGHT_EM = 1.35;
/** Holds the parts of glyphs that extend beyond their line. */
export const PADDING_EM = 0.2;
export const MAX_TEXT_BOX_LENGTH = 10_000;

const MIN_WRAP_WIDTH_EM = 4;
const MIN_AUTOMATIC_WRAP_WIDTH_EM = 12;
const MAX_SHRINK_STEP = 0.95;
const PAGE_MARGIN_FRACTION = 0.02;

export interface TextBoxLayoutRequest {
  readonly text: string;
  /** Includes the padding. */
  readonly maxWidthEm: number;
}

/** Laid-out text as glyph outlines. The origin is the top left of the box, and y is down. */
export interface TextBoxLayout {
  /** The smallest box, with its padding, that produces this layout. */
  readonly sizeEm: Size;
  /** SVG path data in font units, y up. */
  readonly outlines: readonly { readonly pathData: string; readonly unitsPerEm: number }[];
  readonly glyphs: readonly (readonly [outlineIndex: number, xEm: number, yEm: number])[];
}

export function getLayoutRequest(box: TextBox): TextBoxLayoutRequest {
  // Rounding removes the floating-point error of a resize.
  return { text: box.text, maxWidthEm: Math.round(100 * getSizeEm(box).width) / 100 };
}

/** Returns a rectangle, in ems, that holds the last glyph of `layout` and a caret after it. */
export function getEndCaretRect({ sizeEm, glyphs }: TextBoxLayout): Rect {
  const y = sizeEm.height - PADDING_EM - LINE_HEIGHT_EM;
  const [, xEm = 0, baselineEm = 0] = glyphs.at(-1) ?? [];
  return { x: baselineEm > y ? xEm : 0, y, width: 1 + PADDING_EM, height: LINE_HEIGHT_EM };
}

export function transformEmBox<Item extends EmBox>(item: Item, matrix: Matrix): Item {
  const fontSizePt = item.fontSizePt * getMatrixScale(matrix);
  return { ...RECT_GEOMETRY.applyMatrix(item, matrix), fontSizePt };
}

export function getEmToPageMatrix({ rect, fontSizePt }: EmBox): Matrix {
  return multiplyMatrices([fontSizePt, 0, 0, fontSizePt, 0, 0], getContentToPageMatrix(rect));
}

/** Keeps the top left corner of the upright content. */
export function resizeTextBox(box: TextBox, sizeEm: Size): TextBox {
  const rect = transformRect(getEmToPageMatrix(box), { x: 0, y: 0, ...sizeEm });
  return { ...box, rect: { ...box.rect, ...rect } };
}

export function getSizeEm({ rect, fontSizePt }: EmBox): Size {
  const { width, height } = getContentSize(rect);
  return { width: width / fontSizePt, height: height / fontSizePt };
}

/** Whether a box of `heightEm` has more lines than `text` has paragraphs. */
export function hasWrappedLines(text: string, heightEm: number): boolean {
  return Math.round((heightEm - 2 * PADDING_EM) / LINE_HEIGHT_EM) > text.split('\n').length;
}

/** Returns the x coordinates of the page's margins, from the left edge of `box`. */
function getMarginOffsetsEm(box: TextBox, geometry: PageGeometry): { left: number; right: number } {
  const page = transformRect(invertMatrix(getEmToPageMatrix(box)), getWritableRect(geometry));
  const marginEm = page.width * PAGE_MARGIN_FRACTION;
  return { left: page.x + marginEm, right: page.x + page.width - marginEm };
}

/** Limits `widthEm` to the page's margin. */
export function setWrapWidth(box: TextBox, widthEm: number, geometry: PageGeometry): TextBox {
  const { right } = getMarginOffsetsEm(box, geometry);
  const width = Math.max(MIN_WRAP_WIDTH_EM, Math.min(widthEm, right));
  return resizeTextBox(box, { ...getSizeEm(box), width });
}

/** Extends `box` to the page's margin, or beyond it where the lines would be too short to read. */
export function setAutomaticWrapWidth(box: TextBox, geometry: PageGeometry): TextBox {
  const { left, right } = getMarginOffsetsEm(box, geometry);
  const width = Math.max(right, Math.min(MIN_AUTOMATIC_WRAP_WIDTH_EM, right - left));
  return resizeTextBox(box, { ...getSizeEm(box), width });
}

/** Returns `box` with the font size that was chosen for it. */
export function restoreFontSize({ shrinkFactor = 1, ...box }: TextBox): TextBox {
  return { ...box, fontSizePt: box.fontSizePt / shrinkFactor };
}

/**
 * Gives `requestedBox` the height of its text. Text that would pass the right margin or the bottom
 * of the page moves left or up, and text taller than the page gets a smaller font.
 */
export async function fitTextBoxToPage(
  requestedBox: TextBox,
  geometry: PageGeometry,
  loadLayout: (request: TextBoxLayoutRequest) => Promise<TextBoxLayout>,
  shrinkFactor = 1,
): Promise<TextBox> {
  const fontSizePt = requestedBox.fontSizePt * shrinkFactor;
  const box = shrinkFactor < 1 ? { ...requestedBox, fontSizePt, shrinkFactor } : requestedBox;
  const { sizeEm } = await loadLayout(getLayoutRequest(box));
  const pageHeightPt = getDisplayedSize({ ...geometry, rotation: box.rect.rotation }).height;
  const fontScale = Math.sqrt(pageHeightPt / (sizeEm.height * fontSizePt));
  if (fontScale < 1) {
    return fitTextBoxToPage(
      requestedBox,
      geometry,
      loadLayout,
      shrinkFactor * Math.min(fontScale, MAX_SHRINK_STEP),
    );
  }
  const { right } = getMarginOffsetsEm(box, geometry);
  const width = Math.min(getSizeEm(box).width, Math.max(right, sizeEm.width));
  const emRect = { x: Math.min(0, right - width), y: 0, width, height: sizeEm.height };
  const rect = transformRect(getEmToPageMatrix(box), emRect);
  const confinedRect = transformRect(confineToPage([1, 0, 0, 1, 0, 0], rect, geometry), rect);
  return { ...box, rect: { ...box.rect, ...confinedRect } };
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
  const maxX = pageSize.width * (1 - PAGE_MARGIN_FRACTION) - width;
  const x = clampValue(start.x - PADDING_EM * fontSizePt, 0, Math.max(0, maxX));
  const y = clampValue(start.y - height / 2, 0, Math.max(0, pageSize.height - height));
  const rect = transformRect(invertMatrix(pageToDisplay), { x, y, width, height });
  return { ...rect, rotation: geometry.rotation };
}
