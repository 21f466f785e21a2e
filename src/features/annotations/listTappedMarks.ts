import type { PageContent } from '../../documents/PageContent';
import { containsPoint, inflateRect, type Point, type Rect } from '../../domain/geometry/geometry';
import type { Annotation } from '../../domain/items/pageItems';
import type { EmbeddedAnnotation } from '../../domain/pdfContent';
import { isAnnotation, isTextMarkupType } from '../../editor/annotationTypes';

/** Tried in order, so that a mark under the pointer takes precedence over one beside it. */
const TAP_TOLERANCES_DP = [0, 6, 14];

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
  { point, scale }: { readonly point: Point; readonly scale: number },
): TappedMarks {
  const pageAnnotations = content.objects.filter(isAnnotation).reverse();
  for (const toleranceDp of TAP_TOLERANCES_DP) {
    const tolerancePt = toleranceDp / scale;
    const isRectHit = (rect: Rect): boolean => containsPoint(inflateRect(rect, tolerancePt), point);
    const strokes = content.strokeIndex.findIntersecting({ start: point, end: point }, tolerancePt);
    const hits = pageAnnotations.filter(({ id, type, rects }) =>
      type === 'ink'
        ? strokes.some(({ annotationId }) => annotationId === id)
        : rects.some(isRectHit),
    );
    const annotations = [
      ...hits.filter(({ type }) => !isTextMarkupType(type)),
      ...hits.filter(({ type }) => isTextMarkupType(type)),
    ];
    const comments = pageComments.filter(({ rects }) => rects.some(isRectHit));
    if (annotations.length + comments.length > 0) return { annotations, comments };
  }
  return { annotations: [], comments: [] };
}
