import { containsPoint, getPointBounds, type Rect } from '../../../domain/geometry';
import { invertMatrix, transformRect } from '../../../domain/matrix';
import {
  getPageToDisplayMatrix,
  getUserToPageMatrix,
  type OrientedRect,
} from '../../../domain/pageGeometry';
import type { EmbeddedAnnotation } from '../../../domain/pdfContent';
import type { TextLayout } from '../../../domain/text/textLayout';
import type { Pdfium } from '../pdfium/Pdfium';
import type { PageLoader } from './PageLoader';
import { readTextLayout } from './pageText';

type TypesBySubtype = Readonly<Partial<Record<number, EmbeddedAnnotation['type']>>>;

/** Keyed by FPDF_ANNOTATION_SUBTYPE. */
const TEXT_MARKUP_TYPES: TypesBySubtype = {
  9: 'highlight',
  10: 'underline',
  11: 'squiggly',
  12: 'strikeout',
};
/** Line, Square, Circle, Polygon, PolyLine, Stamp, Caret and FileAttachment. */
const OTHER_SUBTYPES = [4, 5, 6, 7, 8, 13, 14, 17];
const ANNOTATION_TYPES: TypesBySubtype = {
  ...TEXT_MARKUP_TYPES,
  ...Object.fromEntries(OTHER_SUBTYPES.map((subtype) => [subtype, 'other'])),
  1: 'sticky',
  3: 'freeText',
  15: 'ink',
};
const NO_ROTATE_FLAG = 0x10;
const HIDDEN_OR_NO_VIEW_FLAGS = 0x02 | 0x20;

function readText(pdfium: Pdfium, annotation: number, key: string): string | null {
  const text = pdfium.readString((...buffer) =>
    pdfium.api.FPDFAnnot_GetStringValue(annotation, key, ...buffer),
  );
  return text.replace(/\r\n?/g, '\n').trim() || null;
}

function readColor(pdfium: Pdfium, annotation: number): string | null {
  const { api, scratch } = pdfium;
  if (!api.EPDFAnnot_GetColor(annotation, 0, scratch, scratch + 4, scratch + 8)) return null;
  const channels = [0, 1, 2].map((index) => pdfium.getScratchInteger(index) & 0xff);
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Returns the bounds of each quad, or else the annotation's rectangle, in user space. */
function readRects(pdfium: Pdfium, annotation: number): Rect[] {
  const { api, scratch } = pdfium;
  const rects: Rect[] = [];
  while (api.FPDFAnnot_GetAttachmentPoints(annotation, rects.length, scratch)) {
    const corners = [0, 2, 4, 6].map((index) => ({
      x: pdfium.getScratchFloat(index),
      y: pdfium.getScratchFloat(index + 1),
    }));
    rects.push(getPointBounds(corners));
  }
  if (rects.length > 0) return rects;
  api.FPDFAnnot_GetRect(annotation, scratch);
  return [pdfium.getScratchRect()];
}

/** A NoRotate annotation stays upright by turning against the page about its top left corner. */
function counterRotateRect({ x, y, width, height, rotation }: OrientedRect): OrientedRect {
  const [a, b, c, d] = invertMatrix(getPageToDisplayMatrix({ widthPt: 0, heightPt: 0, rotation }));
  return { ...transformRect([a, b, c, d, x, y], { x: 0, y: 0, width, height }), rotation };
}

/** Returns the text under `rects`, and gives each rectangle the rotation of its text. */
function quoteText(
  { text, boxes, rotations }: TextLayout,
  rects: readonly OrientedRect[],
): Pick<EmbeddedAnnotation, 'rects' | 'quotedText'> {
  const orientedRects = [...rects];
  let quotedText = '';
  for (let index = 0; index < text.length; index++) {
    const [x, y, width, height] = boxes.slice(4 * index, 4 * index + 4);
    const center = { x: x + width / 2, y: y + height / 2 };
    const rectIndex = rects.findIndex((rect) => containsPoint(rect, center));
    if (rectIndex >= 0)
      orientedRects[rectIndex] = { ...rects[rectIndex], rotation: rotations[index] };
    quotedText += rectIndex >= 0 ? text[index] : ' ';
  }
  return { rects: orientedRects, quotedText: quotedText.replace(/\s+/g, ' ').trim() || null };
}

/** Parses the page's content only if it has text markup. */
export function readEmbeddedAnnotations(
  loader: PageLoader,
  pageIndex: number,
): EmbeddedAnnotation[] {
  const frame = loader.frames.getFrame(pageIndex);
  if (!frame) return [];
  const { pdfium, handle } = loader.file;
  const { api } = pdfium;
  const userToPage = getUserToPageMatrix(frame);
  const annotations: EmbeddedAnnotation[] = [];
  const annotationCount = api.EPDFPage_GetAnnotCountRaw(handle, pageIndex);
  for (let index = 0; index < annotationCount; index++) {
    const annotation = api.EPDFPage_GetAnnotRaw(handle, pageIndex, index);
    const type = ANNOTATION_TYPES[api.FPDFAnnot_GetSubtype(annotation)];
    const flags = api.FPDFAnnot_GetFlags(annotation);
    if (type && (flags & HIDDEN_OR_NO_VIEW_FLAGS) === 0) {
      annotations.push({
        pageIndex,
        type,
        color: readColor(pdfium, annotation),
        rects: readRects(pdfium, annotation)
          .map((rect) => ({
            ...transformRect(userToPage, rect),
            rotation: frame.rotation,
          }))
          .map((rect) => (flags & NO_ROTATE_FLAG ? counterRotateRect(rect) : rect)),
        quotedText: null,
        noteText: readText(pdfium, annotation, 'Contents'),
        author: readText(pdfium, annotation, 'T'),
      });
    }
    api.FPDFPage_CloseAnnot(annotation);
  }

  const markupTypes = Object.values(TEXT_MARKUP_TYPES);
  let layout: TextLayout | undefined;
  return annotations.map((annotation) => {
    if (!markupTypes.includes(annotation.type)) return annotation;
    layout ??= loader.visitPage(pageIndex, readTextLayout);
    return { ...annotation, ...quoteText(layout, annotation.rects) };
  });
}
