/** Draws an annotation that has no appearance stream from its entries (ISO 32000-2, 12.5.6). */
import type { DrawCommand } from '../../../../domain/drawing/drawCommands';
import {
  getDistance,
  getRectCenter,
  getRectCorners,
  inflateRect,
  type Point,
  type Rect,
} from '../../../../domain/geometry/geometry';
import { listLineOutlines } from '../../../../domain/items/shape';
import { listStickyCommands } from '../../../../domain/items/sticky';
import { TEXT_MARKUP_DEFINITIONS, type TextMarkupType } from '../../../../domain/items/pageItems';
import { transformPoint, type Matrix } from '../../../../domain/geometry/matrix';
import type { OrientedRect } from '../../../../domain/geometry/pageGeometry';
import { convertRichText } from '../content/convertRichText';
import type { ContentStream } from '../content/ContentStream';
import { formatColor } from '../content/defaultAppearance';
import type { DrawingAssets } from '../drawing/DrawingAssets';
import { writeDrawCommands } from '../drawing/PdfPainter';
import { applyInsets, planFreeText, type FreeTextEntries } from '../content/freeText';
import {
  formatBorderStyle,
  formatFillColor,
  formatOperation,
  formatPolyline,
  formatRect,
  toPoints,
  type BorderStyle,
} from '../content/operators';
import { readText } from '../objects/fieldEntries';
import { positionFieldText } from '../forms/fieldTextLayout';
import { createDict, resolveNumber, type CosDict } from '../objects/model';
import type { FontSet } from '../text/FontSet';
import { drawPositionedLines } from '../text/textBoxLayout';
import { readBox, readNumbers, resolveNumbers } from '../objects/pageFrame';

const DEFAULT_LINE_COLOR = '#000000';
const DEFAULT_NOTE_COLOR = '#ffff00';
const STAMP_APPEARANCE = '/Helv 72 Tf 0.75 0.1 0.1 rg';
/** The distance of the control points of a cubic quarter circle, per unit of radius. */
const ARC_CONTROL_DISTANCE = 0.5523;

interface Path {
  readonly operations: string;
  readonly isClosed: boolean;
}

function readColor(annotation: CosDict, key: 'C' | 'IC'): string | null {
  return formatColor(readNumbers(annotation, key));
}

export function readBorder(annotation: CosDict): BorderStyle {
  const style = annotation.getDict('BS');
  const [, , arrayWidth = null, arrayDashes = null] = annotation.getArray('Border');
  const width = Math.max(0, (style ? style.getNumber('W') : resolveNumber(arrayWidth)) ?? 1);
  if (!style) return { width, dashPattern: resolveNumbers(arrayDashes) };
  return {
    width,
    dashPattern: style.get('S') === '/D' ? resolveNumbers(style.get('D') ?? ['3']) : [],
  };
}

/** Returns each line of marked text as an upright box, and the matrix from that to user space. */
function readQuads(annotation: CosDict): { box: OrientedRect; matrix: Matrix }[] {
  const rect = readBox(annotation, 'Rect');
  const quadPoints = toPoints(readNumbers(annotation, 'QuadPoints'));
  const points = quadPoints.length < 4 && rect ? getRectCorners(rect) : quadPoints;
  return Array.from({ length: Math.floor(points.length / 4) }).flatMap((_, index) => {
    const [start, end, ...others] = points.slice(4 * index, 4 * index + 4);
    // Producers agree only that the first edge runs along the text.
    const corner = others[Number(getDistance(start, others[1]) < getDistance(start, others[0]))];
    const [lineX, lineY] = [end.x - start.x, end.y - start.y];
    const isCornerAbove = lineX * (corner.y - start.y) > lineY * (corner.x - start.x);
    const [top, bottom] = isCornerAbove ? [corner, start] : [start, corner];
    const [width, height] = [getDistance(start, end), getDistance(top, bottom)];
    if (width * height === 0) return [];
    const [downX, downY] = [(bottom.x - top.x) / height, (bottom.y - top.y) / height];
    const matrix: Matrix = [lineX / width, lineY / width, downX, downY, top.x, top.y];
    return { box: { x: 0, y: 0, width, height, rotation: 0 }, matrix };
  });
}

function formatHighlight(annotation: CosDict): string {
  const outlines = readQuads(annotation).map(({ box, matrix }) =>
    formatPolyline(getRectCorners(box).map((corner) => transformPoint(matrix, corner))),
  );
  return `${formatFillColor(readColor(annotation, 'C') ?? DEFAULT_NOTE_COLOR)}${outlines.join('')}f\n`;
}

function listMarkupCommands(annotation: CosDict, type: TextMarkupType): DrawCommand[] {
  const color = readColor(annotation, 'C') ?? DEFAULT_LINE_COLOR;
  return readQuads(annotation).map(({ box, matrix }) => ({
    kind: 'group',
    matrix,
    commands: TEXT_MARKUP_DEFINITIONS[type].listDrawCommands({ rects: [box], color }),
  }));
}

function formatEllipse(rect: Rect): string {
  const { x, y } = getRectCenter(rect);
  const [radiusX, radiusY] = [rect.width / 2, rect.height / 2];
  const arcs = toPoints([1, 0, 0, 1, -1, 0, 0, -1]).map(({ x: cosine, y: sine }) => {
    const matrix: Matrix = [
      radiusX * cosine,
      radiusY * sine,
      -radiusX * sine,
      radiusY * cosine,
      x,
      y,
    ];
    const points = toPoints([1, ARC_CONTROL_DISTANCE, ARC_CONTROL_DISTANCE, 1, 0, 1]).map((point) =>
      transformPoint(matrix, point),
    );
    return formatOperation('c', ...points.flatMap((point) => [point.x, point.y]));
  });
  return formatOperation('m', x + radiusX, y) + arcs.join('');
}

function listLinePaths(annotation: CosDict, points: readonly Point[], width: number): Path[] {
  return listLineOutlines(points, annotation.getArray('LE').map(readText), width).map(
    (outline) => ({
      operations: formatPolyline(outline.points),
      isClosed: outline.isClosed,
    }),
  );
}

function listShapePaths(annotation: CosDict, width: number): Path[] {
  const subtype = annotation.get('Subtype');
  const vertices = toPoints(readNumbers(annotation, subtype === '/Line' ? 'L' : 'Vertices'));
  if (subtype === '/Line' || subtype === '/PolyLine')
    return listLinePaths(annotation, vertices, width);
  if (subtype === '/Polygon') return [{ operations: formatPolyline(vertices), isClosed: true }];
  if (subtype === '/Ink') {
    return annotation.getArray('InkList').map((stroke) => ({
      operations: `1 J 1 j\n${formatPolyline(toPoints(resolveNumbers(stroke)))}`,
      isClosed: false,
    }));
  }
  const rect = readBox(annotation, 'Rect');
  if (!rect) return [];
  const bounds = inflateRect(applyInsets(rect, readNumbers(annotation, 'RD')), -width / 2);
  const operations = subtype === '/Circle' ? formatEllipse(bounds) : formatRect(bounds);
  // A redaction that was never applied is not filled, because its text is still in the page.
  return [{ operations, isClosed: subtype !== '/Redact' }];
}

function formatShape(annotation: CosDict): string {
  const border = readBorder(annotation);
  const fillColor = readColor(annotation, 'IC');
  const lineColor = annotation.get('C') ? readColor(annotation, 'C') : DEFAULT_LINE_COLOR;
  const [lineOperator, areaOperator] = lineColor && border.width > 0 ? ['S', 'B'] : ['n', 'f'];
  const closingOperations = `h ${fillColor ? areaOperator : lineOperator}`;
  return [
    lineColor ? formatBorderStyle(lineColor, border) : '',
    fillColor ? formatFillColor(fillColor) : '',
    ...listShapePaths(annotation, border.width).map(
      ({ operations, isClosed }) => `${operations}${isClosed ? closingOperations : lineOperator}\n`,
    ),
  ].join('');
}

function formatCaret(annotation: CosDict, rect: Rect): string {
  const { x, y, width, height } = applyInsets(rect, readNumbers(annotation, 'RD'));
  const outline = formatPolyline(toPoints([x, y, x + width / 2, y + height, x + width, y]));
  return `${formatFillColor(readColor(annotation, 'C') ?? DEFAULT_LINE_COLOR)}${outline}f\n`;
}

function listIconCommands(annotation: CosDict, rect: Rect): DrawCommand[] {
  const color = readColor(annotation, 'C') ?? DEFAULT_NOTE_COLOR;
  const commands = listStickyCommands({ ...rect, rotation: 0 }, color);
  return [{ kind: 'group', matrix: [1, 0, 0, -1, 0, 2 * rect.y + rect.height], commands }];
}

export function readCommentText(annotation: CosDict): string {
  const plainText = readText(annotation.get('Contents')).trim();
  return plainText || convertRichText(readText(annotation.get('RC'))).trim();
}

function readFreeText(annotation: CosDict, rect: Rect): FreeTextEntries {
  return {
    rect,
    insets: readNumbers(annotation, 'RD'),
    text: readCommentText(annotation),
    defaultAppearance: readText(annotation.get('DA')),
    defaultStyle: readText(annotation.get('DS')),
    quadding: annotation.getNumber('Q') ?? 0,
    rotationDegrees: annotation.getNumber('Rotate') ?? 0,
    border: readBorder(annotation),
    backgroundColor: readColor(annotation, 'C'),
    calloutPoints: toPoints(readNumbers(annotation, 'CL')),
  };
}

/** A stamp shows its name in a frame: /NotApproved reads "NOT APPROVED". */
function readStampLabel(annotation: CosDict, rect: Rect): FreeTextEntries {
  const name = readText(annotation.get('Name')) || 'Draft';
  return {
    ...readFreeText(annotation, rect),
    text: name.replace(/([a-z])([A-Z])/g, '$1 $2').toUpperCase(),
    defaultAppearance: STAMP_APPEARANCE,
    quadding: 1,
    backgroundColor: null,
  };
}

async function drawFreeText(
  content: ContentStream,
  entries: FreeTextEntries,
  fonts: FontSet,
  mode: 'paragraphs' | 'line' = 'paragraphs',
): Promise<void> {
  const { operations, textRequest, textColor } = planFreeText(entries);
  const lines = await positionFieldText({ ...textRequest, mode }, fonts);
  content.writeText(operations);
  drawPositionedLines(content, lines, textRequest.size.width / lines.sizeEm.width, textColor);
}

/** Draws in user space, and changes the graphics state. */
export async function drawMissingAppearance(
  content: ContentStream,
  annotation: CosDict,
  assets: DrawingAssets,
): Promise<void> {
  const { fonts } = assets;
  const opacity = annotation.get('CA');
  if (Number(opacity ?? 1) < 1)
    content.writeGraphicsState(createDict({ CA: opacity, ca: opacity }));
  const rect = readBox(annotation, 'Rect') ?? undefined;
  switch (annotation.get('Subtype')) {
    case '/Highlight':
      return content.writeText(formatHighlight(annotation));
    case '/Underline':
      return writeDrawCommands(content, listMarkupCommands(annotation, 'underline'), assets);
    case '/Squiggly':
      return writeDrawCommands(content, listMarkupCommands(annotation, 'squiggly'), assets);
    case '/StrikeOut':
      return writeDrawCommands(content, listMarkupCommands(annotation, 'strikeout'), assets);
    case '/Caret':
      return rect && content.writeText(formatCaret(annotation, rect));
    case '/Text':
    case '/Sound':
      return rect && writeDrawCommands(content, listIconCommands(annotation, rect), assets);
    case '/FreeText':
      return rect && drawFreeText(content, readFreeText(annotation, rect), fonts);
    case '/Stamp':
      return rect && drawFreeText(content, readStampLabel(annotation, rect), fonts, 'line');
    default:
      return content.writeText(formatShape(annotation));
  }
}
