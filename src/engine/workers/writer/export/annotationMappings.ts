/** Maps each item type to a standard PDF annotation. */
import { parseColor } from '../../../../domain/drawing/color';
import {
  getPointBounds,
  getRectCorners,
  getRectUnion,
  inflateRect,
  type Point,
  type Rect,
} from '../../../../domain/geometry/geometry';
import { transformPoint } from '../../../../domain/geometry/matrix';
import {
  getContentSize,
  getContentToPageMatrix,
  getPageToUserMatrix,
  normaliseRotation,
  type OrientedRect,
  type PdfPageFrame,
  type Rotation,
} from '../../../../domain/geometry/pageGeometry';
import { MARKER_OPACITY, type InkPoint } from '../../../../domain/ink/inkPath';
import { decodePoints } from '../../../../domain/ink/pointCodec';
import { getFramedBox } from '../../../../domain/items/freeText';
import { getUnitSquareToPageMatrix } from '../../../../domain/items/imageGeometry';
import {
  getItemBounds,
  getItemType,
  isBlendedItem,
  listDrawCommands,
} from '../../../../domain/items/itemOperations';
import type {
  Annotation,
  ItemOfType,
  ItemType,
  PageItem,
  Stroke,
  TextBox,
  TextMarkupAnnotation,
} from '../../../../domain/items/pageItems';
import { listShapeOutlines, listShapeVertices } from '../../../../domain/items/shape';
import { formatFillColor, formatOperation, toNumberArray, toPoints } from '../content/operators';
import { formatStrokeStyles, STROKE_STYLES_KEY } from '../content/strokeStyles';
import { simplifyPolyline } from '../drawing/simplifyPolyline';
import { ANNOTATION_FLAGS } from '../objects/annotationFlags';
import { CosString, createDict, type CosValue } from '../objects/model';
import type { FontSet } from '../text/FontSet';
import { fitTextBox } from '../text/textBoxLayout';
import { createText } from './describeComment';

/** Readers use the ink list to hit-test and edit; they draw the exact appearance stream. */
const INK_LIST_TOLERANCE_PT = 0.2;
const INK_LIST_UNIT_PT = 0.1;

const LOCKED_FLAGS = ANNOTATION_FLAGS.print | ANNOTATION_FLAGS.readOnly | ANNOTATION_FLAGS.locked;

interface AnnotationShape {
  /** In page points. */
  readonly bounds: Rect;
  readonly entries?: Record<string, CosValue>;
  /** What the appearance shows, if it differs from the items. */
  readonly drawnItems?: readonly PageItem[];
}

interface AnnotationMapping<Item> {
  readonly subtype: string;
  /** The item is drawn into the page, and has an annotation only where something would occlude it. */
  readonly isPageContent?: boolean;
  /** `items` are those of one `ItemGroup`. */
  readonly describeShape: (
    items: readonly Item[],
    frame: PdfPageFrame,
    fonts: FontSet,
  ) => AnnotationShape | Promise<AnnotationShape>;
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

/** For readers that redraw an annotation instead of using its appearance. */
function describePaint(item: Annotation | Stroke): Record<string, CosValue> {
  return {
    C: toNumberArray(parseColor(item.color)),
    ...(isBlendedItem(item) && { CA: String(MARKER_OPACITY), BM: '/Multiply' }),
  };
}

function describeBorder(widthPt: number, { userUnit }: PdfPageFrame): CosValue {
  return createDict({ W: toNumberArray([widthPt / userUnit])[0] });
}

function describeMarkup(
  [markup]: readonly TextMarkupAnnotation[],
  frame: PdfPageFrame,
): AnnotationShape {
  const quadPoints = markup.rects.flatMap((rect) => {
    const [topLeft, topRight, bottomRight, bottomLeft] = getContentCorners(rect);
    // Readers follow Acrobat's order, not the anticlockwise order of the specification.
    return toUserCoordinates([topLeft, topRight, bottomLeft, bottomRight], frame);
  });
  const lineWidthsPt = listDrawCommands(markup).map(
    (command) => (command.kind === 'path' && command.lineWidthPt) || 0,
  );
  return {
    bounds: inflateRect(getRectUnion(markup.rects), Math.max(0, ...lineWidthsPt) / 2),
    entries: { ...describePaint(markup), QuadPoints: toNumberArray(quadPoints) },
  };
}

/** Returns the pressure at each of `vertices`, which simplify `samples`. Both are `x, y` pairs. */
function listVertexPressures(
  points: readonly InkPoint[],
  samples: readonly number[],
  vertices: readonly number[],
): number[] {
  const maxDistance = INK_LIST_TOLERANCE_PT / INK_LIST_UNIT_PT + 1;
  let index = 0;
  return toPoints(vertices).map(({ x, y }) => {
    const isFar = (): boolean =>
      Math.abs(samples[2 * index] - x) > maxDistance ||
      Math.abs(samples[2 * index + 1] - y) > maxDistance;
    while (index < points.length - 1 && isFar()) index++;
    return points[index].pressure;
  });
}

function describeInk(strokes: readonly Stroke[], frame: PdfPageFrame): AnnotationShape {
  const visibleStrokes = strokes.filter((stroke) => getItemBounds(stroke).width > 0);
  const [firstStroke = strokes[0]] = visibleStrokes;
  const unit = INK_LIST_UNIT_PT / frame.userUnit;
  const polylines = visibleStrokes.map(({ encodedPoints, tool, color, widthPt }) => {
    const points = decodePoints(encodedPoints);
    const samples = toUserCoordinates(points, frame).map((value) => value / unit);
    const corners = simplifyPolyline(samples, INK_LIST_TOLERANCE_PT / INK_LIST_UNIT_PT);
    // Readers need two points to draw a dot.
    const vertices = corners.length > 2 ? corners : [...corners, ...corners];
    return {
      coordinates: toNumberArray(
        vertices.map((value) => value * unit),
        2,
      ),
      color,
      widthRatio: widthPt / firstStroke.widthPt || 1,
      pressures: tool === 'pen' ? listVertexPressures(points, samples, vertices) : [],
    };
  });
  return {
    bounds: getRectUnion(visibleStrokes.map(getItemBounds)),
    entries: {
      ...describePaint(firstStroke),
      InkList: polylines.map(({ coordinates }) => coordinates),
      BS: describeBorder(firstStroke.widthPt, frame),
      [STROKE_STYLES_KEY]: createText(polylines.length > 0 ? formatStrokeStyles(polylines) : null),
    },
  };
}

/** Returns the /RD entry of a `box` within the annotation's `bounds`. */
function describeInsets(bounds: Rect, box: Rect, { userUnit }: PdfPageFrame): string[] {
  const [left, top] = [box.x - bounds.x, box.y - bounds.y];
  const insets = [left, bounds.height - box.height - top, bounds.width - box.width - left, top];
  return toNumberArray(insets.map((insetPt) => Math.max(0, insetPt) / userUnit));
}

function describeFigure(
  [item]: readonly ItemOfType<'shape'>[],
  frame: PdfPageFrame,
): AnnotationShape {
  const { subtype, lineWidthPt, fillColor, opacity, lineEndings } = item.geometry;
  const vertices = listShapeVertices(item);
  const outlinePoints = listShapeOutlines(item).flatMap(({ points }) => points);
  const box = inflateRect(getPointBounds(outlinePoints), lineWidthPt / 2);
  const bounds = getRectUnion([item.rects[0], box]);
  const coordinates = toNumberArray(toUserCoordinates(vertices, frame));
  const isBox = subtype === 'Square' || subtype === 'Circle';
  const entries = {
    ...describePaint(item),
    Subtype: `/${subtype}`,
    IC: fillColor && toNumberArray(parseColor(fillColor)),
    CA: toNumberArray([opacity])[0],
    BS: describeBorder(lineWidthPt, frame),
    LE: lineEndings.length > 0 ? lineEndings.map((name) => `/${name.replace(/\W/g, '')}`) : null,
    RD: isBox ? describeInsets(bounds, box, frame) : null,
    ...(!isBox && { [subtype === 'Line' ? 'L' : 'Vertices']: coordinates }),
  };
  return { bounds, entries };
}

function describeRect([item]: readonly Annotation[]): AnnotationShape {
  return { bounds: item.rects[0], entries: describePaint(item) };
}

/** Readers never rotate a text annotation with its page: they anchor it at its top left corner. */
function getUnrotatedRect(rect: OrientedRect, pageRotation: Rotation): OrientedRect {
  const displayedRect = { ...rect, rotation: pageRotation };
  const [topLeft] = getContentCorners(displayedRect);
  const rotation = normaliseRotation(rect.rotation - pageRotation);
  return { ...topLeft, ...getContentSize(displayedRect), rotation };
}

function describeIcon([icon]: readonly Annotation[], frame: PdfPageFrame): AnnotationShape {
  const bounds = getUnrotatedRect(icon.rects[0], frame.rotation);
  const flags = ANNOTATION_FLAGS.print | ANNOTATION_FLAGS.noRotate;
  const entries = { ...describePaint(icon), Name: '/Note', F: String(flags) };
  return { bounds, entries, drawnItems: [{ ...icon, rects: [bounds] }] };
}

/** The page lacks the quoted text, so the note begins with it. */
function describeDetachedMark(
  marks: readonly ItemOfType<'detachedMark'>[],
  frame: PdfPageFrame,
): AnnotationShape {
  const [{ quotedText, noteText }] = marks;
  const contents = [quotedText && `Removed text: “${quotedText}”`, noteText].filter(Boolean);
  const shape = describeIcon(marks, frame);
  const entries = { ...shape.entries, Contents: createText(contents.join('\n')) };
  return { ...shape, entries };
}

function describeSignature([signature]: readonly Annotation[]): AnnotationShape {
  const entries = { ...describePaint(signature), F: String(LOCKED_FLAGS), Contents: null };
  return { bounds: signature.rects[0], entries };
}

async function describeTextBox(
  [box]: readonly TextBox[],
  frame: PdfPageFrame,
  fonts: FontSet,
): Promise<AnnotationShape> {
  const { rect, text, fontSizePt, color } = await fitTextBox(box, fonts);
  const font = `/Helv ${formatOperation('Tf', fontSizePt / frame.userUnit)}`;
  // It has no /C, with which readers would fill the box.
  const entries = {
    IT: '/FreeTextTypeWriter',
    Contents: createText(text),
    DA: new CosString(font + formatFillColor(color)),
    BS: createDict({ W: '0' }),
    Rotate: String(rect.rotation),
  };
  return { bounds: rect, entries };
}

async function describeFreeText(
  [item]: readonly ItemOfType<'freeText'>[],
  frame: PdfPageFrame,
  fonts: FontSet,
): Promise<AnnotationShape> {
  const { calloutVertices, lineWidthPt, fillColor } = item.frame;
  const framedBox = getFramedBox(item);
  const textShape = await describeTextBox([framedBox], frame, fonts);
  const box = getRectUnion([inflateRect(framedBox.rect, lineWidthPt / 2), textShape.bounds]);
  const bounds = getRectUnion([item.rects[0], box]);
  const matrix = getUnitSquareToPageMatrix(item.rects[0]);
  const callout = calloutVertices.map((vertex) => transformPoint(matrix, vertex));
  const entries = {
    ...textShape.entries,
    IT: callout.length > 0 ? '/FreeTextCallout' : null,
    CL: callout.length > 0 ? toNumberArray(toUserCoordinates(callout, frame)) : null,
    RD: describeInsets(bounds, box, frame),
    BS: describeBorder(lineWidthPt, frame),
    C: fillColor && toNumberArray(parseColor(fillColor)),
  };
  return { bounds, entries };
}

const ANNOTATION_MAPPINGS: { [Type in ItemType]: AnnotationMapping<ItemOfType<Type>> | null } = {
  highlight: { subtype: '/Highlight', describeShape: describeMarkup },
  underline: { subtype: '/Underline', describeShape: describeMarkup },
  squiggly: { subtype: '/Squiggly', describeShape: describeMarkup },
  strikeout: { subtype: '/StrikeOut', describeShape: describeMarkup },
  sticky: { subtype: '/Text', describeShape: describeIcon },
  handwrittenInsert: { subtype: '/Text', describeShape: describeIcon },
  detachedMark: { subtype: '/Text', describeShape: describeDetachedMark },
  signature: { subtype: '/Stamp', describeShape: describeSignature, isPageContent: true },
  stroke: { subtype: '/Ink', describeShape: describeInk },
  textBox: { subtype: '/FreeText', describeShape: describeTextBox },
  image: { subtype: '/Stamp', describeShape: ([{ rect }]) => ({ bounds: rect }) },
  shape: { subtype: '/Polygon', describeShape: describeFigure },
  caret: { subtype: '/Caret', describeShape: describeRect },
  freeText: { subtype: '/FreeText', describeShape: describeFreeText },
  stamp: { subtype: '/Stamp', describeShape: describeRect },
  // `editComments` writes it into the annotation that it edits.
  embeddedEdit: null,
  // `createReplies` writes it after its parent.
  reply: null,
  excerpt: { subtype: '/Stamp', describeShape: ([{ rect }]) => ({ bounds: rect }) },
  // It only gives an excerpt its position.
  excerptAnchor: null,
  // The annotation of its strokes holds its note.
  ink: null,
  // `fillForm` writes it into its field.
  formValue: null,
  // `writeOutline` writes it into the outline.
  outlineEntry: null,
  // It is never exported, because a reader could take it for a redaction.
  tape: null,
  // It is applied before any export.
  redaction: null,
};

/** Returns null for an item that has no annotation of its own. */
export function getAnnotationMapping(item: PageItem): AnnotationMapping<PageItem> | null {
  return ANNOTATION_MAPPINGS[getItemType(item)] as AnnotationMapping<PageItem> | null;
}
