import { getPointBounds, getRectCenter, type Rect } from '../../../domain/geometry/geometry';
import { invertMatrix, transformRect } from '../../../domain/geometry/matrix';
import {
  getUprightMatrix,
  getUserToPageMatrix,
  normaliseRotation,
  type OrientedRect,
  type PdfPageFrame,
  type Rotation,
} from '../../../domain/geometry/pageGeometry';
import { isTextMarkupType } from '../../../domain/items/markTypes';
import type { PageAnnotation } from '../../../domain/pdfContent';
import { findGlyphOffset } from '../../../domain/text/textGeometry';
import type { TextLayout } from '../../../domain/text/textLayout';
import { getQuotedText } from '../../../domain/text/textSelection';
import type { ExtractedLayout } from '../../rpc/readMethods';
import type { Pdfium } from '../pdfium/Pdfium';
import { planFreeText } from '../writer/content/freeText';
import { readColor, readNumberEntry } from './annotationEntries';
import { readGraphic } from './annotationGraphics';
import { createConversationReader, readMessage } from './commentMessages';
import { visitComments, type CommentNode } from './commentNodes';
import { readFreeTextEntries } from './freeTextEntries';
import type { PageLoader } from './PageLoader';
import { readTextLayout } from './pageText';
import { ANNOTATION_FLAGS } from '../writer/objects/annotationFlags';

/** What locates and renders an annotation, also one without a rank. */
export type MarkHandle = Pick<CommentNode, 'handle' | 'type' | 'flags'>;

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

/** A NoRotate annotation stays upright by rotating against the page about its top left corner. */
function counterRotateRect(rect: OrientedRect, rotation: Rotation): OrientedRect {
  const { x, y, width, height } = rect;
  const [a, b, c, d] = invertMatrix(getUprightMatrix(rotation));
  return {
    ...transformRect([a, b, c, d, x, y], { x: 0, y: 0, width, height }),
    rotation: normaliseRotation(rect.rotation + rotation),
  };
}

function isCounterRotated({ flags }: MarkHandle): boolean {
  return (flags & ANNOTATION_FLAGS.noRotate) !== 0;
}

/** Returns the rectangles in page points, before any counter-rotation. */
function readOwnRects(pdfium: Pdfium, node: MarkHandle, frame: PdfPageFrame): OrientedRect[] {
  const defaultRotation = isCounterRotated(node) ? 0 : frame.rotation;
  const rotation =
    node.type === 'freeText'
      ? normaliseRotation(readNumberEntry(pdfium, node.handle, 'Rotate') ?? 0)
      : defaultRotation;
  const userToPage = getUserToPageMatrix(frame);
  return readRects(pdfium, node.handle).map((rect) => ({
    ...transformRect(userToPage, rect),
    rotation,
  }));
}

/** Returns where the mark is drawn, in page points. */
export function readMarkRects(
  pdfium: Pdfium,
  node: MarkHandle,
  frame: PdfPageFrame,
): OrientedRect[] {
  const rects = readOwnRects(pdfium, node, frame);
  return isCounterRotated(node)
    ? rects.map((rect) => counterRotateRect(rect, frame.rotation))
    : rects;
}

function readMarkColor(pdfium: Pdfium, { handle, type }: CommentNode): string | null {
  if (type === 'freeText')
    return planFreeText(readFreeTextEntries(pdfium, handle)).textColor.toLowerCase();
  return readColor(pdfium, handle) ?? (type === 'shape' ? readColor(pdfium, handle, 'IC') : null);
}

/** Gives `rect` the rotation of the text under it. */
function orientRect(layout: TextLayout, rect: OrientedRect): OrientedRect {
  const offset = findGlyphOffset(layout, getRectCenter(rect), Math.min(rect.width, rect.height));
  return offset === null ? rect : { ...rect, rotation: layout.rotations[offset] };
}

/** Parses the page's content only if it has text markup. */
export function readEmbeddedAnnotations(
  loader: PageLoader,
  pageIndex: number,
  { includesGraphics = false } = {},
): PageAnnotation[] {
  const frame = loader.frames.getFrame(pageIndex);
  if (!frame) return [];
  const { pdfium, handle } = loader.file;
  const { api } = pdfium;
  const readMarks = (nodes: readonly CommentNode[]): PageAnnotation[] => {
    const readConversation = createConversationReader(pdfium, nodes);
    return nodes
      .filter(({ role }) => role === 'mark')
      .map((node) => ({
        ...readMessage(pdfium, node),
        ...readConversation(node),
        pageIndex,
        type: node.type,
        color: readMarkColor(pdfium, node),
        rects: readMarkRects(pdfium, node, frame),
        quotedText: null,
        ...(includesGraphics &&
          readGraphic({ pdfium, node, frame, rect: readOwnRects(pdfium, node, frame)[0] })),
      }));
  };
  const annotations = visitComments(
    pdfium,
    api.EPDFPage_GetAnnotCountRaw(handle, pageIndex),
    (index) => api.EPDFPage_GetAnnotRaw(handle, pageIndex, index),
    readMarks,
  );

  let extracted: ExtractedLayout | undefined;
  return annotations.map((annotation) => {
    if (!isTextMarkupType(annotation.type)) return annotation;
    const { layout, hasUndecodedText } = (extracted ??= loader.visitPage(
      pageIndex,
      readTextLayout,
    ));
    const rects = annotation.rects.map((rect) => orientRect(layout, rect));
    return {
      ...annotation,
      rects,
      quotedText: hasUndecodedText ? null : getQuotedText(layout, rects),
    };
  });
}
