/** One drawing function per kind of mark. All draw in page points. */
import { getDarkRegionColor } from '../../../../domain/rendering/darkRegionColor';
import { getMarkupLine } from '../../../../domain/items/markupGeometry';
import { getNoteIcon, NOTE_ICON_LINE_COLOR } from '../../../../domain/items/noteIcon';
import { getContentSize, getContentToPageMatrix } from '../../../../domain/geometry/pageGeometry';
import type {
  HandwrittenInsertAnnotation,
  ImageItem,
  SignatureAnnotation,
  StickyAnnotation,
  TextMarkupAnnotation,
} from '../../../../domain/items/pageItems';
import { createDict, type CosStream } from '../objects/model';
import { drawTextBox } from '../text/textBoxLayout';
import type { ContentStream } from '../content/ContentStream';
import { formatColor } from '../content/defaultAppearance';
import type { DrawingAssets } from './DrawingAssets';
import { drawInk } from './drawInk';
import type { DarkRegionPass, Mark, StrokeGroup } from './marks';
import {
  formatFillColor,
  formatPolyline,
  formatRect,
  formatStrokeStyle,
  formatTransform,
  parseColor,
} from '../content/operators';

/** Fewer strokes take less time to draw than an ink worker takes to start. */
const MIN_FORM_STROKE_COUNT = 200;

/** One fill for all lines, so that overlapping lines are not darker. */
function formatHighlight(rects: TextMarkupAnnotation['rects'], color: string): string {
  return `${formatFillColor(color)}${rects.map(formatRect).join('')}f\n`;
}

function drawDarkRegionPass(content: ContentStream, { mark, regions }: DarkRegionPass): void {
  const convertColor = (color: string): string =>
    formatColor(getDarkRegionColor(parseColor(color))) ?? color;
  content.writeText(`${regions.map(formatRect).join('')}W n\n`);
  content.writeGraphicsState(createDict({ BM: '/Screen' }));
  if (mark.kind === 'annotation') {
    return content.writeText(formatHighlight(mark.rects, convertColor(mark.color)));
  }
  const paths = mark.strokes.map((stroke) => ({ ...stroke, color: convertColor(stroke.color) }));
  drawInk(content, paths, 1, false);
}

function drawTextMarkup(
  content: ContentStream,
  { type, color, rects }: TextMarkupAnnotation,
): void {
  if (type === 'highlight') {
    content.writeMarkerState();
    content.writeText(formatHighlight(rects, color));
    return;
  }
  for (const rect of rects) {
    const { points, widthPt } = getMarkupLine(type, rect);
    content.writeText(`${formatStrokeStyle(color, widthPt)}${formatPolyline(points)}S\n`);
  }
}

export function drawNoteIcon(
  content: ContentStream,
  {
    type,
    color,
    rects,
  }: Pick<StickyAnnotation | HandwrittenInsertAnnotation, 'type' | 'color' | 'rects'>,
): void {
  const { outline, details, lineWidthPt } = getNoteIcon(type, rects[0]);
  content.writeText(formatFillColor(color) + formatStrokeStyle(NOTE_ICON_LINE_COLOR, lineWidthPt));
  content.writeText(`${formatPolyline(outline)}B\n${details.map(formatPolyline).join('')}S\n`);
}

function drawSignature(content: ContentStream, { rects, drawing }: SignatureAnnotation): void {
  const { width, height } = getContentSize(rects[0]);
  const scale = width / drawing.size.width;
  content.writeText(formatTransform(getContentToPageMatrix(rects[0])));
  content.writeText(formatTransform([1, 0, 0, height / drawing.size.height / scale, 0, 0]));
  drawInk(content, drawing.strokes, scale);
}

function drawImage(content: ContentStream, { rect }: ImageItem, image: CosStream): void {
  const { width, height } = getContentSize(rect);
  content.writeText(formatTransform(getContentToPageMatrix(rect)));
  content.writeText(formatTransform([width, 0, 0, -height, 0, height]));
  content.writeXObject(image);
}

async function drawStrokeGroup(
  content: ContentStream,
  { strokes }: StrokeGroup,
  assets: DrawingAssets,
): Promise<void> {
  if (strokes.length < MIN_FORM_STROKE_COUNT) drawInk(content, strokes);
  else content.writeXObject(await assets.inkForms.createForm(strokes));
}

export async function drawMarks(
  content: ContentStream,
  marks: readonly Mark[],
  assets: DrawingAssets,
): Promise<void> {
  for (const mark of marks) {
    content.writeText('q\n');
    if (mark.kind === 'strokeGroup') await drawStrokeGroup(content, mark, assets);
    else if (mark.kind === 'darkRegionPass') drawDarkRegionPass(content, mark);
    else if (mark.kind === 'image') drawImage(content, mark, await assets.loadImage(mark.fileId));
    else if (mark.kind === 'textBox') await drawTextBox(content, mark, assets.fonts);
    else if (mark.type === 'signature') drawSignature(content, mark);
    else if ('quotedText' in mark) drawTextMarkup(content, mark);
    else drawNoteIcon(content, mark);
    content.writeText('Q\n');
  }
}
