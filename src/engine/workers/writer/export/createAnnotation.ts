/** Converts marks to standard PDF annotations, each with an appearance stream. */
import {
  getRectCorners,
  getRectUnion,
  inflateRect,
  type Point,
  type Rect,
} from '../../../../domain/geometry/geometry';
import { MARKER_OPACITY } from '../../../../domain/ink/inkPath';
import { decodePoints } from '../../../../domain/ink/pointCodec';
import { getStrokeBounds } from '../../../../domain/ink/strokeGeometry';
import { getMarkupLine } from '../../../../domain/items/markupGeometry';
import { transformPoint, transformRect } from '../../../../domain/geometry/matrix';
import {
  getContentSize,
  getContentToPageMatrix,
  getPageToUserMatrix,
  normaliseRotation,
  type OrientedRect,
  type PdfPageFrame,
  type Rotation,
} from '../../../../domain/geometry/pageGeometry';
import type {
  TextBox,
  TextMarkupAnnotation,
  TextMarkupType,
} from '../../../../domain/items/pageItems';
import { ContentStream } from '../content/ContentStream';
import type { DrawingAssets } from '../drawing/DrawingAssets';
import { drawMarks } from '../drawing/drawMarks';
import { simplifyPolyline } from '../drawing/simplifyPolyline';
import { listMarkRects, type Mark, type StrokeGroup } from '../drawing/marks';
import {
  formatFillColor,
  formatOperation,
  formatTransform,
  parseColor,
  toBoxArray,
  toNumberArray,
} from '../content/operators';
import { ANNOTATION_FLAGS } from '../objects/annotationFlags';
import { encodeText } from '../objects/byteStrings';
import { CosString, createDict, type CosDict, type CosValue } from '../objects/model';
import { fitTextBox } from '../text/textBoxLayout';

const MARKUP_SUBTYPES: Record<TextMarkupType, string> = {
  highlight: '/Highlight',
  underline: '/Underline',
  squiggly: '/Squiggly',
  strikeout: '/StrikeOut',
};
/** For readers that redraw an annotation instead of using its appearance. */
const MARKER_ENTRIES = { CA: String(MARKER_OPACITY), BM: '/Multiply' };
/** Readers use the ink list to hit-test and edit; they draw the exact appearance stream. */
const INK_LIST_TOLERANCE_PT = 0.2;
const INK_LIST_UNIT_PT = 0.1;

interface AnnotationShape {
  /** In page points. */
  readonly bounds: Rect;
  readonly entries: Record<string, CosValue>;
  /** What the appearance shows, if it differs from the mark. */
  readonly drawnMark?: Mark;
}

/** Returns the corners clockwise from the top left of the upright content. */
function getContentCorners(rect: OrientedRect): Point[] {
  const matrix = getContentToPageMatrix(rect);
  const corners = getRectCorners({ x: 0, y: 0, ...getContentSize(rect) });
  return corners.map((corner) => transformPoint(matrix, corner));
}

function toUserCoordinates(points: readonly Point[], frame: PdfPageFrame): number[] {
  const matrix = getPageToUserMatrix(frame);
  const coordinates: number[] = [];
  for (const point of points) {
    const { x, y } = transformPoint(matrix, point);
    coordinates.push(x, y);
  }
  return coordinates;
}

function describeMarkup(
  { type, rects }: TextMarkupAnnotation,
  frame: PdfPageFrame,
): AnnotationShape {
  const quadPoints = rects.flatMap((rect) => {
    const [topLeft, topRight, bottomRight, bottomLeft] = getContentCorners(rect);
    // Readers follow Acrobat's order, not the anticlockwise order of the specification.
    return toUserCoordinates([topLeft, topRight, bottomLeft, bottomRight], frame);
  });
  const entries = { Subtype: MARKUP_SUBTYPES[type], QuadPoints: toNumberArray(quadPoints) };
  if (type === 'highlight') {
    return { bounds: getRectUnion(rects), entries: { ...entries, ...MARKER_ENTRIES } };
  }
  const lineBounds = rects.map((rect) => inflateRect(rect, getMarkupLine(type, rect).widthPt / 2));
  return { bounds: getRectUnion(lineBounds), entries };
}

function describeInk({ strokes }: StrokeGroup, frame: PdfPageFrame): AnnotationShape {
  const visibleStrokes = strokes.filter((stroke) => getStrokeBounds(stroke).width > 0);
  const unit = INK_LIST_UNIT_PT / frame.userUnit;
  const inkList = visibleStrokes.map(({ encodedPoints }) => {
    const samples = toUserCoordinates(decodePoints(encodedPoints), frame).map(
      (value) => value / unit,
    );
    const vertices = simplifyPolyline(samples, INK_LIST_TOLERANCE_PT / INK_LIST_UNIT_PT);
    // Readers need two points to draw a dot.
    return (vertices.length > 2 ? vertices : [...vertices, ...vertices]).map(
      (value) => value * unit,
    );
  });
  const [width] = toNumberArray([strokes[0].widthPt / frame.userUnit]);
  return {
    bounds: getRectUnion(visibleStrokes.map(getStrokeBounds)),
    entries: {
      Subtype: '/Ink',
      InkList: inkList.map((coordinates) => toNumberArray(coordinates, 2)),
      BS: createDict({ W: width }),
      ...(strokes[0].tool === 'marker' && MARKER_ENTRIES),
    },
  };
}

/** Readers never rotate a text annotation with its page: they pin its top left corner. */
function getUnrotatedRect(rect: OrientedRect, pageRotation: Rotation): OrientedRect {
  const displayedRect = { ...rect, rotation: pageRotation };
  const [topLeft] = getContentCorners(displayedRect);
  const rotation = normaliseRotation(rect.rotation - pageRotation);
  return { ...topLeft, ...getContentSize(displayedRect), rotation };
}

function describeTextBox(
  { rect, text, fontSizePt, color }: TextBox,
  frame: PdfPageFrame,
): AnnotationShape {
  const font = `/Helv ${formatOperation('Tf', fontSizePt / frame.userUnit)}`;
  const entries = {
    Subtype: '/FreeText',
    IT: '/FreeTextTypeWriter',
    Contents: new CosString(encodeText(text)),
    DA: new CosString(font + formatFillColor(color)),
    BS: createDict({ W: '0' }),
    Rotate: String(rect.rotation),
    // Readers fill a free text annotation with this colour.
    C: null,
  };
  return { bounds: rect, entries };
}

function describeShape(mark: Mark, frame: PdfPageFrame): AnnotationShape {
  if (mark.kind === 'strokeGroup') return describeInk(mark, frame);
  if (mark.kind === 'darkRegionPass') {
    // Some readers redraw a highlight in multiply mode, but none redraws a stamp.
    const bounds = getRectUnion(listMarkRects(mark.mark));
    return { bounds, entries: { Subtype: '/Stamp', RT: '/Group' } };
  }
  if (mark.kind === 'image') return { bounds: mark.rect, entries: { Subtype: '/Stamp' } };
  if (mark.kind === 'textBox') return describeTextBox(mark, frame);
  if ('quotedText' in mark) return describeMarkup(mark, frame);
  if (mark.type === 'signature') {
    const { print, readOnly, locked } = ANNOTATION_FLAGS;
    const entries = { Subtype: '/Stamp', F: String(print | readOnly | locked), Contents: null };
    return { bounds: mark.rects[0], entries };
  }
  const bounds = getUnrotatedRect(mark.rects[0], frame.rotation);
  const flags = ANNOTATION_FLAGS.print | ANNOTATION_FLAGS.noRotate;
  const entries = { Subtype: '/Text', Name: '/Note', F: String(flags) };
  return { bounds, entries, drawnMark: { ...mark, rects: [bounds] } };
}

function formatDate(timeMs: number): CosString {
  return new CosString(`D:${new Date(timeMs).toISOString().replace(/[-:T]|\.\d+/g, '')}`);
}

function describeComment(mark: Mark): Record<string, CosValue> {
  if (mark.kind === 'darkRegionPass') return {};
  const item = mark.kind === 'strokeGroup' ? (mark.annotation ?? mark.strokes[0]) : mark;
  const colorSource = mark.kind === 'strokeGroup' ? mark.strokes[0] : mark;
  const annotation = item.kind === 'annotation' ? item : null;
  return {
    NM: new CosString(item.id),
    CreationDate: formatDate(item.createdAt),
    M: formatDate(annotation?.updatedAt ?? item.createdAt),
    C: 'color' in colorSource ? toNumberArray(parseColor(colorSource.color)) : null,
    Contents: annotation?.noteText ? new CosString(encodeText(annotation.noteText)) : null,
  };
}

/** Returns null for a mark without geometry. */
export async function createAnnotation(
  mark: Mark,
  frame: PdfPageFrame,
  assets: DrawingAssets,
): Promise<CosDict | null> {
  const fittedMark = mark.kind === 'textBox' ? await fitTextBox(mark, assets.fonts) : mark;
  const { bounds, entries, drawnMark = mark } = describeShape(fittedMark, frame);
  if (!(bounds.width > 0)) return null;
  const pageToUser = getPageToUserMatrix(frame);
  const userBounds = transformRect(pageToUser, bounds);
  const content = new ContentStream();
  content.writeText(formatTransform(pageToUser));
  await drawMarks(content, [drawnMark], assets);
  const appearance = content.takeFormXObject(userBounds);
  return createDict({
    Type: '/Annot',
    Rect: toBoxArray(userBounds),
    F: String(ANNOTATION_FLAGS.print),
    AP: createDict({ N: appearance.toReference() }),
    ...describeComment(mark),
    ...entries,
  });
}
