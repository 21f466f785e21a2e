import type { PagePointer } from '../../canvas/input/pagePointer';
import type { DocumentModel } from '../../documents/DocumentModel';
import { isMarkHit } from '../../domain/comments/embeddedMark';
import { isAnnotation, isIconAnnotation, isItemHit } from '../../domain/items/itemOperations';
import type { Annotation, EmbeddedEdit } from '../../domain/items/pageItems';
import { sortInDrawingOrder } from '../../domain/rendering/displayList';

/** Tried in order, so that a mark under the pointer takes precedence over one beside it. */
const TAP_TOLERANCES_DP = [0, 6, 14];
/** A stylus is precise, and its tap beside a mark writes a dot. */
const STYLUS_TAP_TOLERANCES_DP = [0, 2];

export type MarkItem = Annotation | EmbeddedEdit;

/** From top to bottom: the user's annotations, then the file's. `scale` is in dp per page point. */
export function listTappedMarks(
  { contents, embeddedMarks }: Pick<DocumentModel, 'contents' | 'embeddedMarks'>,
  {
    pageId,
    point,
    scale,
    pointerType,
  }: Pick<PagePointer, 'pageId' | 'point' | 'scale' | 'pointerType'>,
): MarkItem[] {
  const content = contents.getContent(pageId);
  if (!content) return [];
  const pageAnnotations = sortInDrawingOrder(content.objects).filter(isAnnotation).reverse();
  // A text box or an image lies above the file's marks, and has a handler of its own.
  const isCovered = content.objects.some(
    (item) => (item.kind === 'textBox' || item.kind === 'image') && isItemHit(item, point),
  );
  const pageMarks = isCovered ? [] : [...embeddedMarks.getMarks(pageId)].reverse();
  for (const toleranceDp of pointerType === 'stylus'
    ? STYLUS_TAP_TOLERANCES_DP
    : TAP_TOLERANCES_DP) {
    const tolerancePt = toleranceDp / scale;
    const strokes = content.strokeIndex.findIntersectingStrokes(
      { start: point, end: point },
      tolerancePt,
    );
    const annotations = pageAnnotations.filter(
      (annotation) =>
        isItemHit(annotation, point, tolerancePt) ||
        strokes.some(({ annotationId }) => annotationId === annotation.id),
    );
    const marks = pageMarks.filter((mark) => isMarkHit(mark, point, tolerancePt));
    if (annotations.length + marks.length > 0)
      return [...annotations, ...marks.map(({ edit }) => edit)];
  }
  return [];
}

/** An icon represents a note or a notebook, which a tap opens whichever tool is active. */
export function isIconMark(item: MarkItem): boolean {
  return isAnnotation(item) ? isIconAnnotation(item) : item.markType === 'sticky' || item.isErased;
}
