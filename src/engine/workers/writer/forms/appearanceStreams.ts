import type { FormField, FormWidget } from '../../../../domain/forms/formField';
import { getWidgetAppearance } from '../../../../domain/forms/widgetAppearance';
import type { FilledRect } from '../../../../domain/forms/widgetBorder';
import { multiplyMatrices, transformRect } from '../../../../domain/geometry/matrix';
import {
  getContentSize,
  getContentToPageMatrix,
  getPageToUserMatrix,
  type PdfPageFrame,
} from '../../../../domain/geometry/pageGeometry';
import { ContentStream } from '../content/ContentStream';
import {
  formatFillColor,
  formatPolyline,
  formatRect,
  formatStrokeStyle,
  formatTransform,
} from '../content/operators';
import type { CosStream } from '../objects/model';
import type { FontSet } from '../text/FontSet';
import { drawPositionedLines } from '../text/textBoxLayout';
import { positionFieldText } from './fieldTextLayout';

/** About the widget's centre, in units of its shorter side. A line of length 0 draws a dot. */
const BUTTON_MARKS = {
  checkBox: { width: 0.12, xs: [-0.27, -0.08, 0.27], ys: [0.02, 0.23, -0.23] },
  radio: { width: 0.5, xs: [0, 0], ys: [0, 0] },
};

export interface AppearanceTarget {
  readonly field: FormField;
  readonly widget: FormWidget;
  readonly frame: PdfPageFrame;
}

/** `drawValue` draws in the widget's content points, over `fills`. */
function createAppearance(
  { widget: { rect }, frame }: AppearanceTarget,
  fills: readonly FilledRect[],
  drawValue: (content: ContentStream) => void,
): CosStream {
  const pageToUser = getPageToUserMatrix(frame);
  const { x, y, width, height } = transformRect(pageToUser, rect);
  const pageToForm = multiplyMatrices(pageToUser, [1, 0, 0, 1, -x, -y]);
  const transform = formatTransform(multiplyMatrices(getContentToPageMatrix(rect), pageToForm));
  const operations = fills.map(
    (fill) => `${formatFillColor(fill.color)}${formatRect(fill.rect)}f\n`,
  );
  const content = new ContentStream();
  // An editor replaces only the marked content, and expects the form's own coordinates there.
  content.writeText(`q\n${transform}${operations.join('')}Q\n/Tx BMC\nq\n${transform}`);
  drawValue(content);
  content.writeText('Q\nEMC\n');
  return content.takeFormXObject({ x: 0, y: 0, width, height });
}

export async function createTextAppearance(
  target: AppearanceTarget,
  value: string,
  fonts: FontSet,
): Promise<CosStream> {
  const { field, widget } = target;
  const { fills, textRect, textRequest } = getWidgetAppearance(field, widget, value);
  const lines = await positionFieldText(textRequest, fonts);
  return createAppearance(target, fills, (content) => {
    content.writeText(formatTransform([1, 0, 0, 1, textRect.x, textRect.y]));
    drawPositionedLines(content, lines, textRect.width / lines.sizeEm.width, widget.textColor);
  });
}

/** For a check box or radio button that has no usable appearance in the file. */
export function createButtonAppearance(target: AppearanceTarget, isOn: boolean): CosStream {
  const { field, widget } = target;
  const { width, height } = getContentSize(widget.rect);
  const sidePt = Math.min(width, height);
  const mark = BUTTON_MARKS[field.type === 'radio' ? 'radio' : 'checkBox'];
  const points = mark.xs.map((x, index) => ({
    x: width / 2 + x * sidePt,
    y: height / 2 + mark.ys[index] * sidePt,
  }));
  const style = formatStrokeStyle(widget.textColor, mark.width * sidePt);
  return createAppearance(target, getWidgetAppearance(field, widget, '').fills, (content) => {
    if (isOn) content.writeText(`${style}${formatPolyline(points)}S\n`);
  });
}
