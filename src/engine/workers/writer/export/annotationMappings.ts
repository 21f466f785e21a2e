/** Maps each item type to a standard PDF annotation. */
import {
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
import { MARKER_OPACITY } from '../../../../domain/ink/inkPath';
import { decodePoints } from '../../../../domain/ink/pointCodec';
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
import { formatFillColor, formatOperation, parseColor, toNumberArray } from '../content/operators';
import { simplifyPolyline } from '../drawing/simplifyPolyline';
import { ANNOTATION_FLAGS } from '../objects/annotationFlags';
import { encodeText } from '../objects/byteStrings';
import { CosString, createDict, type CosValue } from '../objects/model';
import type { FontSet } from '../text/FontSet';
import { fitTextBox } from '../text/textBoxLayout';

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

function describeInk(strokes: readonly Stroke[], frame: PdfPageFrame): AnnotationShape {
  const visibleStrokes = strokes.filter((stroke) => getItemBounds(stroke).width > 0);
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
    bounds: getRectUnion(visibleStrokes.map(getItemBounds)),
    entries: {
      ...describePaint(strokes[0]),
      InkList: inkList.map((coordinates) => toNumberArray(coordinates, 2)),
      BS: createDict({ W: width }),
    },
  };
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
  const entries = { ...shape.entries, Contents: new CosString(encodeText(contents.join('\n'))) };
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
    Contents: new CosString(encodeText(text)),
    DA: new CosString(font + formatFillColor(color)),
    BS: createDict({ W: '0' }),
    Rotate: String(rect.rotation),
  };
  return { bounds: rect, entries };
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
