import type { PagePointer } from '../../canvas/input/pagePointer';
import type { PageContent } from '../../documents/PageContent';
import { isAnnotation, isItemHit } from '../../domain/items/itemOperations';
import type { Annotation } from '../../domain/items/pageItems';
import { isAnyRectHit } from '../../domain/items/rectItem';
import type { EmbeddedAnnotation } from '../../domain/pdfContent';
import { sortInDrawingOrder } from '../../domain/rendering/displayList';

/** Tried in order, so that a mark under the pointer takes precedence over one beside it. */
const TAP_TOLERANCES_DP = [0, 6, 14];
/** A stylus is precise, and its tap beside a mark writes a dot. */
const STYLUS_TAP_TOLERANCES_DP = [0, 2];

export interface TappedMarks {
  /** From top to bottom. */
  readonly annotations: readonly Annotation[];
  /** They lie beneath all `annotations`. */
  readonly comments: readonly EmbeddedAnnotation[];
}

/** `scale` is in dp per page point. */
export function listTappedMarks(
  content: PageContent,
  pageComments: readonly EmbeddedAnnotation[],
  { point, scale, pointerType }: Pick<PagePointer, 'point' | 'scale' | 'pointerType'>,
): TappedMarks {
  const pageAnnotations = sortInDrawingOrder(content.objects).filter(isAnnotation).reverse();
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
    const comments = pageComments.filter(({ rects }) => isAnyRectHit(rects, point, tolerancePt));
    if (annotations.length + comments.length > 0) return { annotations, comments };
  }
  return { annotations: [], comments: [] };
}
