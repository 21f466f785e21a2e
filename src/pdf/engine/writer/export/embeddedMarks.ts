/** Handles the annotations that are already in a file, from another app or an earlier export. */
import { intersectsRect, type Rect } from '../../../../domain/geometry';
import { getItemBounds } from '../../../../domain/itemGeometry';
import { multiplyMatrices, transformRect, type Matrix } from '../../../../domain/matrix';
import { getUserToPageMatrix, type PdfPageFrame } from '../../../../domain/pageGeometry';
import type { PageItem } from '../../../../domain/pageItems';
import type { ContentStream } from '../drawing/ContentStream';
import { formatTransform } from '../drawing/operators';
import { decodeText } from '../objects/byteStrings';
import { CosDict, CosStream, createDict, resolveDict } from '../objects/model';
import { ANNOTATION_FLAGS } from './createAnnotation';
import type { FileEditor } from './FileEditor';
import type { PageNote } from './noteNumbers';
import { readBox, readNumbers, readPageFrame } from './pageFrame';

const MARK_SUBTYPE =
  /^\/(Text|FreeText|Line|Square|Circle|Poly(gon|Line)|Highlight|Underline|Squiggly|StrikeOut|Caret|Stamp|Ink)$/;

function hasFlag(annotation: CosDict, mask: number): boolean {
  return ((annotation.getNumber('F') ?? 0) & mask) !== 0;
}

function isHidden(annotation: CosDict): boolean {
  return hasFlag(annotation, ANNOTATION_FLAGS.hidden | ANNOTATION_FLAGS.noView);
}

/** Excludes links, form fields, attachments and anything hidden. */
function listVisibleMarks(page: CosDict): CosDict[] {
  return page.getDicts('Annots').filter((annotation) => {
    const subtype = annotation.get('Subtype');
    return typeof subtype === 'string' && MARK_SUBTYPE.test(subtype) && !isHidden(annotation);
  });
}

export function listEmbeddedNotes(page: CosDict, frame: PdfPageFrame): PageNote[] {
  return listVisibleMarks(page).flatMap((annotation) => {
    const noteText = decodeText(annotation.getString('Contents') ?? '').trim();
    const rect = readBox(annotation, 'Rect');
    // A free text annotation shows its text on the page.
    if (!noteText || !rect || annotation.get('Subtype') === '/FreeText') return [];
    const caption = decodeText(annotation.getString('T') ?? '');
    return { rect: transformRect(getUserToPageMatrix(frame), rect), noteText, caption };
  });
}

function findAppearance(annotation: CosDict): CosStream | null {
  const normal = annotation.getDict('AP')?.getDict('N');
  if (normal instanceof CosStream) return normal;
  const state = annotation.get('AS');
  const appearance = typeof state === 'string' && normal?.getDict(state.slice(1));
  return appearance instanceof CosStream ? appearance : null;
}

/** Maps the appearance's transformed bounding box onto `rect` (ISO 32000-2, 12.5.5). */
function getAppearanceMatrix(appearance: CosDict, rect: Rect): Matrix | null {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = readNumbers(appearance, 'Matrix');
  const box = readBox(appearance, 'BBox');
  if (!box || a * d === b * c) return null;
  const { x, y, width, height } = transformRect([a, b, c, d, e, f], box);
  const [scaleX, scaleY] = [rect.width / width, rect.height / height];
  return [scaleX, 0, 0, scaleY, rect.x - x * scaleX, rect.y - y * scaleY];
}

/** Cancels the page's rotation about the top left corner of `rect`. */
function getUprightMatrix(rect: Rect, { rotation }: PdfPageFrame): Matrix {
  const [cosine, sine] = [Math.cos, Math.sin].map((compute) => compute((rotation * Math.PI) / 180));
  const [left, top] = [rect.x, rect.y + rect.height];
  return multiplyMatrices([1, 0, 0, 1, -left, -top], [cosine, sine, -sine, cosine, left, top]);
}

/** Returns false when `annotation` has no appearance of its own, or depends on a layer's state. */
function drawAppearance(content: ContentStream, annotation: CosDict, frame: PdfPageFrame): boolean {
  const appearance = findAppearance(annotation);
  const rect = readBox(annotation, 'Rect');
  if (appearance?.get('Subtype') !== '/Form' || !rect || annotation.get('OC')) return false;
  const matrix = getAppearanceMatrix(appearance, rect);
  if (!matrix) return false;
  const subtype = annotation.get('Subtype');
  content.writeText('q\n');
  if (subtype === '/Text' || hasFlag(annotation, ANNOTATION_FLAGS.noRotate)) {
    content.writeText(formatTransform(getUprightMatrix(rect, frame)));
  }
  // Some apps write an opaque appearance for a highlight and leave the blending to the reader.
  const blendMode = annotation.get('BM') ?? (subtype === '/Highlight' ? '/Multiply' : null);
  if (blendMode) {
    content.writeText(`${content.addResource('ExtGState', createDict({ BM: blendMode }))} gs\n`);
  }
  content.writeText(formatTransform(matrix));
  content.writeXObject(appearance);
  content.writeText('Q\n');
  return true;
}

/** Draws the page's marks into `content`, in user space, and removes them with their pop-ups. */
export function flattenEmbeddedMarks(
  editor: FileEditor,
  page: CosDict,
  frame: PdfPageFrame,
  content: ContentStream,
): void {
  const flattenedMarks = new Set<CosDict | null | undefined>();
  for (const annotation of listVisibleMarks(page)) {
    const isReply = annotation.get('Subtype') === '/Text' && annotation.get('RT') !== '/Group';
    const isHiddenInThread = isReply && flattenedMarks.has(annotation.getDict('IRT'));
    if (isHiddenInThread || drawAppearance(content, annotation, frame)) {
      flattenedMarks.add(annotation);
    }
  }
  if (flattenedMarks.size === 0) return;
  const remainingAnnotations = page.getArray('Annots').filter((value) => {
    const annotation = resolveDict(value);
    return !flattenedMarks.has(annotation) && !flattenedMarks.has(annotation?.getDict('Parent'));
  });
  page.set('Annots', remainingAnnotations);
  editor.markModified(page);
}

/**
 * Readers draw form fields over page content, so a field with a background colour would hide
 * `items`. Its appearance moves into `content`, beneath them. An empty field stays fillable.
 */
export function flattenCoveringFields(
  editor: FileEditor,
  page: CosDict,
  items: readonly PageItem[],
  content: ContentStream,
): void {
  const frame = readPageFrame(page);
  for (const widget of page.getDicts('Annots')) {
    const characteristics = widget.getDict('MK');
    const rect = characteristics?.getArray('BG').length && readBox(widget, 'Rect');
    if (!rect || isHidden(widget)) continue;
    const bounds = transformRect(getUserToPageMatrix(frame), rect);
    if (!items.some((item) => intersectsRect(bounds, getItemBounds(item)))) continue;
    const entries = [...characteristics.entries].filter(([key]) => key !== 'BG');
    widget.set('MK', new CosDict(new Map(entries)));
    editor.markModified(widget);
    if (!drawAppearance(content, widget, frame)) continue;
    const hasValue = widget.get('AS') ?? widget.get('V') ?? widget.getDict('Parent')?.get('V');
    if (hasValue) widget.set('F', String(ANNOTATION_FLAGS.hidden));
    else widget.deleteKeys('AP');
  }
}
