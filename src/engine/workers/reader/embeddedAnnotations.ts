import { getPointBounds, getRectCenter, type Rect } from '../../../domain/geometry/geometry';
import { invertMatrix, transformRect } from '../../../domain/geometry/matrix';
import {
  getPageToDisplayMatrix,
  getUserToPageMatrix,
  type OrientedRect,
} from '../../../domain/geometry/pageGeometry';
import type { EmbeddedAnnotation } from '../../../domain/pdfContent';
import { findGlyphOffset } from '../../../domain/text/textGeometry';
import type { TextLayout } from '../../../domain/text/textLayout';
import { getQuotedText } from '../../../domain/text/textSelection';
import type { ExtractedLayout } from '../../rpc/readMethods';
import type { Pdfium } from '../pdfium/Pdfium';
import {
  readColor,
  readNoteText,
  readTextEntry,
  readVisibleType,
  TEXT_MARKUP_TYPES,
} from './annotationEntries';
import type { PageLoader } from './PageLoader';
import { readTextLayout } from './pageText';
import { ANNOTATION_FLAGS } from '../writer/objects/annotationFlags';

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
function counterRotateRect({ x, y, width, height, rotation }: OrientedRect): OrientedRect {
  const [a, b, c, d] = invertMatrix(getPageToDisplayMatrix({ widthPt: 0, heightPt: 0, rotation }));
  return { ...transformRect([a, b, c, d, x, y], { x: 0, y: 0, width, height }), rotation };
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
    const type = readVisibleType(pdfium, annotation);
    const flags = api.FPDFAnnot_GetFlags(annotation);
    if (type && type !== 'widget') {
      annotations.push({
        pageIndex,
        type,
        color: readColor(pdfium, annotation),
        rects: readRects(pdfium, annotation)
          .map((rect) => ({
            ...transformRect(userToPage, rect),
            rotation: frame.rotation,
          }))
          .map((rect) => (flags & ANNOTATION_FLAGS.noRotate ? counterRotateRect(rect) : rect)),
        quotedText: null,
        noteText: readNoteText(pdfium, annotation),
        author: readTextEntry(pdfium, annotation, 'T'),
      });
    }
    api.FPDFPage_CloseAnnot(annotation);
  }

  const markupTypes: string[] = Object.values(TEXT_MARKUP_TYPES);
  let extracted: ExtractedLayout | undefined;
  return annotations.map((annotation) => {
    if (!markupTypes.includes(annotation.type)) return annotation;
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
