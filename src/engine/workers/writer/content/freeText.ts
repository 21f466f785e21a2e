/** The appearance of a free text annotation that has none, for the screen and for flattening. */
import type { FieldTextRequest } from '../../../../domain/forms/widgetAppearance';
import {
  clampValue,
  inflateRect,
  type Point,
  type Rect,
} from '../../../../domain/geometry/geometry';
import { multiplyMatrices } from '../../../../domain/geometry/matrix';
import {
  getContentSize,
  getContentToPageMatrix,
  normaliseRotation,
} from '../../../../domain/geometry/pageGeometry';
import { parseDefaultAppearance } from './defaultAppearance';
import {
  formatBorderStyle,
  formatFillColor,
  formatPolyline,
  formatRect,
  formatTransform,
  type BorderStyle,
} from './operators';

const DEFAULT_FONT_SIZE = 12;
const PADDING = 1;
const STYLE_COLOR = /(?:^|[;\s])color\s*:\s*(#[\da-f]{6})/i;
const STYLE_FONT_SIZE = /font(?:-size)?\s*:[^;]*?([\d.]{1,8})pt/i;

/** The annotation's entries (ISO 32000-2, 12.5.6.6), in user space. */
export interface FreeTextEntries {
  readonly rect: Rect;
  /** /RD */
  readonly insets: readonly number[];
  readonly text: string;
  /** /DA */
  readonly defaultAppearance: string;
  /** /DS */
  readonly defaultStyle: string;
  readonly quadding: number;
  readonly rotationDegrees: number;
  readonly border: BorderStyle;
  readonly backgroundColor: string | null;
  readonly calloutPoints: readonly Point[];
}

export interface FreeTextPlan {
  /** Draws the box, then moves the origin to the top left of the text, with y down. */
  readonly operations: string;
  readonly textRequest: FieldTextRequest;
  readonly textColor: string;
}

/** Applies an /RD entry. Insets that leave no area are ignored. */
export function applyInsets(rect: Rect, insets: readonly number[]): Rect {
  const [left = 0, bottom = 0, right = 0, top = 0] = insets;
  const [width, height] = [rect.width - left - right, rect.height - bottom - top];
  return width > 0 && height > 0 ? { x: rect.x + left, y: rect.y + bottom, width, height } : rect;
}

export function planFreeText(entries: FreeTextEntries): FreeTextPlan {
  const { border, backgroundColor, defaultStyle } = entries;
  const { fontSize, fillColor, strokeColor } = parseDefaultAppearance(entries.defaultAppearance);
  const box = applyInsets(entries.rect, entries.insets);
  const operations: string[] = [];
  if (backgroundColor) operations.push(formatFillColor(backgroundColor), formatRect(box), 'f\n');
  operations.push(formatBorderStyle(strokeColor ?? fillColor, border));
  if (border.width > 0) operations.push(formatRect(inflateRect(box, -border.width / 2)), 'S\n');
  if (entries.calloutPoints.length > 0)
    operations.push(formatPolyline(entries.calloutPoints), 'S\n');

  const padding = Math.min(border.width + PADDING, box.width / 4, box.height / 4);
  const { x, y, width, height } = inflateRect(box, -padding);
  const rotation = normaliseRotation(90 * Math.round(entries.rotationDegrees / 90));
  const textRect = { x: 0, y: 0, width, height, rotation };
  const matrix = multiplyMatrices(getContentToPageMatrix(textRect), [1, 0, 0, -1, x, y + height]);
  return {
    operations: operations.join('') + formatTransform(matrix),
    textRequest: {
      text: entries.text,
      mode: 'paragraphs',
      size: getContentSize(textRect),
      maxFontSizePt:
        fontSize || Number(STYLE_FONT_SIZE.exec(defaultStyle)?.[1]) || DEFAULT_FONT_SIZE,
      alignment: clampValue(entries.quadding / 2, 0, 1),
      cellCount: 1,
    },
    textColor: STYLE_COLOR.exec(defaultStyle)?.[1] ?? fillColor,
  };
}
