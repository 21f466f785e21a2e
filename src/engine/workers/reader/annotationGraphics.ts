/** Reads what is needed to redraw a drawing, a shape or free text. */
import {
  getRectCorners,
  getRectUnion,
  inflateRect,
  type Point,
} from '../../../domain/geometry/geometry';
import { invertMatrix, multiplyMatrices, transformPoint } from '../../../domain/geometry/matrix';
import {
  getUserToPageMatrix,
  type OrientedRect,
  type PdfPageFrame,
} from '../../../domain/geometry/pageGeometry';
import { encodePolyline } from '../../../domain/ink/encodePolyline';
import type { InkPath } from '../../../domain/ink/inkPath';
import { getStrokeBounds } from '../../../domain/ink/strokeGeometry';
import { getUnitSquareToPageMatrix } from '../../../domain/items/imageGeometry';
import type { PageAnnotation, ShapeGeometry, TextFrame } from '../../../domain/pdfContent';
import type { Pdfium } from '../pdfium/Pdfium';
import { parseDefaultAppearance } from '../writer/content/defaultAppearance';
import { applyInsets, planFreeText } from '../writer/content/freeText';
import { toPoints } from '../writer/content/operators';
import { parseStrokeStyles, STROKE_STYLES_KEY } from '../writer/content/strokeStyles';
import {
  readBorder,
  readColor,
  readFloats,
  readInsets,
  readNumberEntry,
  readTextEntry,
} from './annotationEntries';
import type { CommentNode } from './commentNodes';
import { readFreeTextEntries } from './freeTextEntries';

/** In the order of PDFium's codes. */
const LINE_ENDING_NAMES =
  'None Square Circle Diamond OpenArrow ClosedArrow Butt ROpenArrow RClosedArrow Slash'.split(' ');
/** Ink that is more opaque, and is not multiplied, is a pen's. */
const MAX_MARKER_OPACITY = 0.75;
const MIN_INK_WIDTH_PT = 0.25;
const DEFAULT_INK_COLOR = '#000000';

interface GraphicSource {
  readonly pdfium: Pdfium;
  readonly node: CommentNode;
  readonly frame: PdfPageFrame;
  /** /Rect in page points, before any counter-rotation. */
  readonly rect: OrientedRect;
}

function readPoints(
  pdfium: Pdfium,
  fillBuffer: (pointer: number, count: number) => number,
): Point[] {
  const count = fillBuffer(0, 0);
  return toPoints(readFloats(pdfium, 2 * count, (pointer) => fillBuffer(pointer, count)));
}

function toUnitPoints({ frame, rect }: GraphicSource, userPoints: readonly Point[]): Point[] {
  const pageToUnit = invertMatrix(getUnitSquareToPageMatrix(rect));
  const matrix = multiplyMatrices(getUserToPageMatrix(frame), pageToUnit);
  return userPoints.map((point) => transformPoint(matrix, point));
}

function readPaths({ pdfium, node: { handle }, frame }: GraphicSource): InkPath[] {
  const { api } = pdfium;
  const userToPage = getUserToPageMatrix(frame);
  const polylines = Array.from({ length: api.FPDFAnnot_GetInkListCount(handle) }, (_, index) =>
    readPoints(pdfium, (...buffer) => api.FPDFAnnot_GetInkListPath(handle, index, ...buffer)),
  ).filter((points) => points.length > 0);
  const color = readColor(pdfium, handle) ?? DEFAULT_INK_COLOR;
  const widthPt = Math.max(MIN_INK_WIDTH_PT, readBorder(pdfium, handle).width * frame.userUnit);
  const isMarker =
    readTextEntry(pdfium, handle, 'BM') === 'Multiply' ||
    (readNumberEntry(pdfium, handle, 'CA') ?? 1) <= MAX_MARKER_OPACITY;
  const stylesText = readTextEntry(pdfium, handle, STROKE_STYLES_KEY);
  const vertexCounts = polylines.map(({ length }) => length);
  const styles =
    stylesText && polylines.length > 0 ? parseStrokeStyles(stylesText, color, vertexCounts) : [];
  return polylines.map((points, index) => {
    const style = styles.at(index);
    const vertices = points.map((point) => transformPoint(userToPage, point));
    return {
      tool: isMarker ? 'marker' : 'pen',
      color: style?.color ?? color,
      widthPt: Number((widthPt * (style?.widthRatio ?? 1)).toFixed(3)),
      encodedPoints: encodePolyline(vertices, style?.pressures),
    };
  });
}

function readVertices(
  { pdfium, node: { handle, subtype } }: GraphicSource,
  lineWidth: number,
): Point[] {
  const { api } = pdfium;
  if (subtype === 'Line')
    return toPoints(
      readFloats(pdfium, 4, (start) => api.FPDFAnnot_GetLine(handle, start, start + 8)),
    );
  if (subtype === 'Polygon' || subtype === 'PolyLine')
    return readPoints(pdfium, (...buffer) => api.FPDFAnnot_GetVertices(handle, ...buffer));
  api.FPDFAnnot_GetRect(handle, pdfium.scratch);
  const box = applyInsets(pdfium.getScratchRect(), readInsets(pdfium, handle));
  return getRectCorners(inflateRect(box, -lineWidth / 2));
}

function readGeometry(source: GraphicSource): ShapeGeometry | undefined {
  const { pdfium, node, frame } = source;
  const { api, scratch } = pdfium;
  const { handle } = node;
  const { width } = readBorder(pdfium, handle);
  const vertices = toUnitPoints(source, readVertices(source, width));
  if (vertices.length < 2) return undefined;
  const fillColor = readColor(pdfium, handle, 'IC');
  const hasLine = !fillColor || readColor(pdfium, handle) !== null;
  const lineEndings = api.EPDFAnnot_GetLineEndings(handle, scratch, scratch + 4)
    ? [0, 1].map((index) => LINE_ENDING_NAMES[pdfium.getScratchInteger(index)] ?? 'None')
    : [];
  return {
    subtype: node.subtype as ShapeGeometry['subtype'],
    vertices,
    lineWidthPt: hasLine ? width * frame.userUnit : 0,
    fillColor,
    opacity: readNumberEntry(pdfium, handle, 'CA') ?? 1,
    lineEndings,
  };
}

function readFrame(source: GraphicSource): TextFrame {
  const entries = readFreeTextEntries(source.pdfium, source.node.handle);
  const { fillColor, strokeColor } = parseDefaultAppearance(entries.defaultAppearance);
  const { userUnit } = source.frame;
  return {
    fontSizePt: planFreeText(entries).textRequest.maxFontSizePt * userUnit,
    vertices: toUnitPoints(source, getRectCorners(applyInsets(entries.rect, entries.insets))),
    calloutVertices: toUnitPoints(source, entries.calloutPoints),
    lineWidthPt: entries.border.width * userUnit,
    lineColor: strokeColor ?? fillColor,
    fillColor: entries.backgroundColor,
  };
}

/** Returns the fields that `PageAnnotation` adds. A drawing's rectangle becomes that of its strokes. */
export function readGraphic(source: GraphicSource): Partial<PageAnnotation> {
  const { node, rect } = source;
  if (node.type === 'ink') {
    const paths = readPaths(source);
    if (paths.length === 0) return {};
    return { paths, rects: [{ ...rect, ...getRectUnion(paths.map(getStrokeBounds)) }] };
  }
  if (rect.width * rect.height === 0) return {};
  if (node.type === 'shape') return { geometry: readGeometry(source) };
  return node.type === 'freeText' ? { frame: readFrame(source) } : {};
}
