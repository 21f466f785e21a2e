import type { PageContent } from '../../canvas/model/PageContent';
import { containsPoint, inflateRect, type Point } from '../../domain/geometry';
import type { Annotation } from '../../domain/pageItems';
import { isAnnotation, isTextMarkupType } from './annotationTypes';

/** Tried in order, so that a mark under the pointer wins over one beside it. */
const TAP_TOLERANCES_DP = [0, 6, 14];

/** Returns the topmost annotation at `point`. `scale` is in dp per page point. */
export function findAnnotationAt(
  content: PageContent,
  point: Point,
  scale: number,
): Annotation | null {
  const annotations = content.objects.filter(isAnnotation);
  for (const toleranceDp of TAP_TOLERANCES_DP) {
    const tolerancePt = toleranceDp / scale;
    const strokes = content.strokeIndex.findIntersecting({ start: point, end: point }, tolerancePt);
    const hits = annotations.filter(({ id, type, rects }) =>
      type === 'ink'
        ? strokes.some(({ annotationId }) => annotationId === id)
        : rects.some((rect) => containsPoint(inflateRect(rect, tolerancePt), point)),
    );
    const hit = hits.findLast(({ type }) => !isTextMarkupType(type)) ?? hits.at(-1);
    if (hit) return hit;
  }
  return null;
}
