import {
  isButtonField,
  type FormField,
  type FormWidget,
  type WidgetLocation,
} from '../../../../domain/forms/formField';
import { FIELD_LINE_HEIGHT_EM } from '../../../../domain/forms/widgetAppearance';
import { clampValue } from '../../../../domain/geometry/geometry';
import { transformRect } from '../../../../domain/geometry/matrix';
import {
  getContentSize,
  getContentToPageMatrix,
  getUserToPageMatrix,
  type OrientedRect,
} from '../../../../domain/geometry/pageGeometry';
import { formatColor, parseDefaultAppearance } from '../content/defaultAppearance';
import { ANNOTATION_FLAGS } from '../objects/annotationFlags';
import { readBox, readNumbers } from '../objects/pageFrame';
import { createDict, type CosDict, type CosValue } from '../objects/model';
import { findEntryOwner, readOnState, readText } from '../objects/fieldEntries';
import { readWidgetRotation, type WidgetSource } from './widgetSources';

/** Replaces the font size 0, which means "automatic". */
const AUTOMATIC_FONT_SIZE = 12;
const MIN_LEGIBLE_FONT_SIZE = 7;
const DEFAULT_DASH_PATTERN = [3];
const BORDER_STYLES = new Map<CosValue, FormWidget['borderStyle']>([
  ['/D', 'dashed'],
  ['/B', 'bevelled'],
  ['/I', 'inset'],
  ['/U', 'underline'],
]);

/** /BS overrides /Border, whose fourth element is a dash pattern (ISO 32000-2, 12.5.4). */
function readBorderStyle({
  dict,
  frame,
}: WidgetSource): Pick<FormWidget, 'borderStyle' | 'dashPatternPt'> {
  const borderDashes = dict.getArray('Border').at(3) ?? null;
  const style = dict.getDict('BS');
  const dashPattern = readNumbers(style ?? createDict({ D: borderDashes }), 'D');
  const hasPattern = dashPattern.length > 0;
  const styleName = style ? style.get('S') : hasPattern ? '/D' : null;
  return {
    borderStyle: BORDER_STYLES.get(styleName) ?? 'solid',
    dashPatternPt: (hasPattern ? dashPattern : DEFAULT_DASH_PATTERN).map(
      (length) => Math.max(0, length) * frame.userUnit,
    ),
  };
}

/** Some producers write rectangles far lower than their own font, in which no text is legible. */
function ensureLineHeight(rect: OrientedRect, fontSizePt: number): OrientedRect {
  const size = getContentSize(rect);
  const height = FIELD_LINE_HEIGHT_EM * fontSizePt;
  if (size.height >= fontSizePt) return rect;
  const contentRect = { x: 0, y: (size.height - height) / 2, width: size.width, height };
  return { ...rect, ...transformRect(getContentToPageMatrix(rect), contentRect) };
}

/** Returns null for a widget that is hidden or has no area. */
export function readWidgetLocation({
  dict,
  frame,
  pageIndex,
  annotationIndex,
}: WidgetSource): WidgetLocation | null {
  const box = readBox(dict, 'Rect');
  const hiddenFlags = ANNOTATION_FLAGS.hidden | ANNOTATION_FLAGS.noView;
  if (!box || (dict.getNumber('F') ?? 0) & hiddenFlags) return null;
  const rect = {
    ...transformRect(getUserToPageMatrix(frame), box),
    rotation: readWidgetRotation(dict),
  };
  return { pageIndex, annotationIndex, rect };
}

/** Returns null for a widget without a location. */
export function readWidget(
  source: WidgetSource,
  type: FormField['type'],
  form: CosDict,
): FormWidget | null {
  const location = readWidgetLocation(source);
  if (!location) return null;
  const { dict, frame } = source;
  const { rect } = location;
  const characteristics = dict.getDict('MK') ?? createDict();
  const operations = findEntryOwner(dict, 'DA').getString('DA') ?? form.getString('DA') ?? '';
  const { fontSize, fillColor } = parseDefaultAppearance(operations);
  const quadding = findEntryOwner(dict, 'Q').getNumber('Q') ?? form.getNumber('Q') ?? 0;
  const backgroundColor = formatColor(readNumbers(characteristics, 'BG'));
  const borderColor = formatColor(readNumbers(characteristics, 'BC'));
  const borderWidth = dict.getDict('BS')?.getNumber('W') ?? readNumbers(dict, 'Border').at(2) ?? 1;
  const isButton = isButtonField({ type });
  const canGrow = !isButton && !backgroundColor && !borderColor;
  const minFontSizePt = Math.min(fontSize, MIN_LEGIBLE_FONT_SIZE) * frame.userUnit;
  return {
    ...location,
    rect: canGrow ? ensureLineHeight(rect, minFontSizePt) : rect,
    onValue: isButton ? readText(readOnState(dict)) : null,
    fontSizePt: (fontSize || AUTOMATIC_FONT_SIZE) * frame.userUnit,
    alignment: clampValue(quadding / 2, 0, 1),
    textColor: fillColor,
    backgroundColor,
    borderColor,
    borderWidthPt: borderColor ? Math.max(0, borderWidth) * frame.userUnit : 0,
    ...readBorderStyle(source),
  };
}
