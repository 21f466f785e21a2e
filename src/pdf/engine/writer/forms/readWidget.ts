import { isButtonField, type FormField, type FormWidget } from '../../../../domain/forms/formField';
import { FIELD_LINE_HEIGHT_EM } from '../../../../domain/forms/widgetAppearance';
import { clampValue } from '../../../../domain/geometry';
import { transformRect } from '../../../../domain/matrix';
import {
  getContentSize,
  getContentToPageMatrix,
  getUserToPageMatrix,
  normaliseRotation,
  type OrientedRect,
} from '../../../../domain/pageGeometry';
import { ANNOTATION_FLAGS } from '../export/createAnnotation';
import { readBox, readNumbers } from '../export/pageFrame';
import { createDict, type CosDict } from '../objects/model';
import { findEntryOwner, readOnState, readText } from './fieldEntries';
import type { WidgetSource } from './widgetSources';

/** Replaces the font size 0, which means "automatic". */
const AUTOMATIC_FONT_SIZE = 12;
const LEGIBLE_FONT_SIZE = 7;
const FONT_SIZE_OPERATION = /\s([\d.]+)\s+Tf/;
const COLOR_OPERATION = /(?:^|\s)((?:[\d.]+\s+){1,4})(?:g|rg|k)\b/;

/** Converts grey, RGB or CMYK components to "#rrggbb". No components mean transparent. */
function formatColor(components: readonly number[]): string | null {
  if (![1, 3, 4].includes(components.length)) return null;
  const [first, second = first, third = first, black] = components;
  const channels = [first, second, third]
    .map((value) => (components.length === 4 ? (1 - value) * (1 - black) : value))
    .map((value) => Math.round(255 * clampValue(value || 0, 0, 1)));
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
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
export function readWidget(
  { dict, frame, pageIndex, annotationIndex }: WidgetSource,
  type: FormField['type'],
  form: CosDict,
): FormWidget | null {
  const box = readBox(dict, 'Rect');
  const hiddenFlags = ANNOTATION_FLAGS.hidden | ANNOTATION_FLAGS.noView;
  if (!box || (dict.getNumber('F') ?? 0) & hiddenFlags) return null;
  const characteristics = dict.getDict('MK') ?? createDict();
  const operations = findEntryOwner(dict, 'DA').getString('DA') ?? form.getString('DA') ?? '';
  const fontSize = Number(FONT_SIZE_OPERATION.exec(operations)?.[1]) || 0;
  const colorOperands = COLOR_OPERATION.exec(operations)?.[1].trim().split(/\s+/) ?? [];
  const quadding = findEntryOwner(dict, 'Q').getNumber('Q') ?? form.getNumber('Q') ?? 0;
  const backgroundColor = formatColor(readNumbers(characteristics, 'BG'));
  const borderColor = formatColor(readNumbers(characteristics, 'BC'));
  const borderWidth = dict.getDict('BS')?.getNumber('W') ?? readNumbers(dict, 'Border').at(2) ?? 1;
  const rect = {
    ...transformRect(getUserToPageMatrix(frame), box),
    rotation: normaliseRotation(characteristics.getNumber('R') ?? 0),
  };
  const isButton = isButtonField({ type });
  const canGrow = !isButton && !backgroundColor && !borderColor;
  const minFontSizePt = Math.min(fontSize, LEGIBLE_FONT_SIZE) * frame.userUnit;
  return {
    pageIndex,
    annotationIndex,
    rect: canGrow ? ensureLineHeight(rect, minFontSizePt) : rect,
    onValue: isButton ? readText(readOnState(dict)) : null,
    fontSizePt: (fontSize || AUTOMATIC_FONT_SIZE) * frame.userUnit,
    alignment: clampValue(quadding / 2, 0, 1),
    textColor: formatColor(colorOperands.map(Number)) ?? '#000000',
    backgroundColor,
    borderColor,
    borderWidthPt: borderColor ? Math.max(0, borderWidth) * frame.userUnit : 0,
    isUnderlined: dict.getDict('BS')?.get('S') === '/U',
  };
}
