/** The one appearance of a text or choice widget, for screen and export, in content points. */
import { inflateRect, type Rect, type Size } from '../geometry/geometry';
import { getContentSize } from '../geometry/pageGeometry';
import { splitOptionValues, maskPassword, type FormField, type FormWidget } from './formField';
import { hasShadedBorder, listBorderFills, type FilledRect } from './widgetBorder';

export const FIELD_LINE_HEIGHT_EM = 1.2;
const PADDING_PT = 1.5;
const SELECTION_COLOR = '#99c1da';

export interface FieldTextRequest {
  readonly text: string;
  /** `list` puts each paragraph on one line, from the top. */
  readonly mode: 'line' | 'paragraphs' | 'comb' | 'list';
  readonly size: Size;
  readonly maxFontSizePt: number;
  readonly alignment: number;
  /** Used only by the `comb` mode. */
  readonly cellCount: number;
}

export interface WidgetAppearance {
  /** Background, border, comb dividers and selected rows, in drawing order. */
  readonly fills: readonly FilledRect[];
  readonly textRect: Rect;
  readonly textRequest: FieldTextRequest;
}

function listFrameFills(widget: FormWidget, widthPt: number, cellCount: number): FilledRect[] {
  const { backgroundColor, borderColor: color } = widget;
  const bounds = { x: 0, y: 0, ...getContentSize(widget.rect) };
  const background = backgroundColor ? [{ rect: bounds, color: backgroundColor }] : [];
  if (!color || widthPt === 0) return background;
  const borders = listBorderFills(widget, bounds, widthPt, color);
  const dividers = Array.from({ length: cellCount - 1 }, (_, index) => ({
    ...bounds,
    x: ((index + 1) * bounds.width) / cellCount - widthPt / 2,
    width: widthPt,
  }));
  return [...background, ...borders, ...dividers.map((rect) => ({ rect, color }))];
}

/** Scrolls the list just far enough to show its first selected option. */
function layoutListRows(
  { options }: FormField,
  value: string,
  interior: Rect,
  fontSizePt: number,
): { text: string; fills: FilledRect[] } {
  const selectedValues = splitOptionValues(value);
  const height = fontSizePt * FIELD_LINE_HEIGHT_EM;
  const rowCount = Math.max(1, Math.floor(interior.height / height));
  const selectedIndex = options.findIndex((option) => selectedValues.includes(option.value));
  const startIndex = selectedIndex < rowCount ? 0 : selectedIndex + 1 - rowCount;
  const rows = options.slice(startIndex, startIndex + rowCount);
  return {
    text: rows.map(({ label }) => label.replace(/\s+/g, ' ')).join('\n'),
    fills: rows.flatMap((row, index) =>
      selectedValues.includes(row.value)
        ? { rect: { ...interior, y: interior.y + index * height, height }, color: SELECTION_COLOR }
        : [],
    ),
  };
}

function getDisplayedText(field: FormField, value: string): string {
  if (field.isPassword) return maskPassword(value);
  const text = field.options.find((option) => option.value === value)?.label ?? value;
  return field.isMultiline ? text : text.replace(/\s/g, ' ');
}

function getTextMode({ type, isMultiline, isComb }: FormField): FieldTextRequest['mode'] {
  if (type === 'listBox') return 'list';
  if (isMultiline) return 'paragraphs';
  return isComb ? 'comb' : 'line';
}

export function getWidgetAppearance(
  field: FormField,
  widget: FormWidget,
  value: string,
): WidgetAppearance {
  const { width, height } = getContentSize(widget.rect);
  const bandCount = hasShadedBorder(widget) ? 2 : 1;
  const borderWidthPt = Math.min(bandCount * widget.borderWidthPt, width / 4, height / 4);
  const interior = inflateRect({ x: 0, y: 0, width, height }, -borderWidthPt);
  const maxFontSizePt = Math.min(widget.fontSizePt, interior.height / FIELD_LINE_HEIGHT_EM);
  const mode = getTextMode(field);
  const cellCount = (mode === 'comb' && field.maxLength) || 1;
  const x = mode === 'comb' ? 0 : Math.min(borderWidthPt + PADDING_PT, width / 4);
  const size = { width: width - 2 * x, height: interior.height };
  const { text, fills } =
    mode === 'list'
      ? layoutListRows(field, value, interior, maxFontSizePt)
      : { text: getDisplayedText(field, value), fills: [] };
  return {
    fills: [...listFrameFills(widget, borderWidthPt / bandCount, cellCount), ...fills],
    textRect: { x, y: interior.y, ...size },
    textRequest: { text, mode, size, maxFontSizePt, alignment: widget.alignment, cellCount },
  };
}
