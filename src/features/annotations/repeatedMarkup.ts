import type { ChangeSet } from '../../domain/changes/changeSet';
import { containsPoint, getRectCorners, inflateRect } from '../../domain/geometry/geometry';
import type { Annotation } from '../../domain/items/pageItems';

const RECT_TOLERANCE_PT = 0.5;

function containsMarkup(outer: Annotation, inner: Annotation): boolean {
  return inner.rects.every((innerRect) =>
    outer.rects.some((outerRect) =>
      getRectCorners(innerRect).every((corner) =>
        containsPoint(inflateRect(outerRect, RECT_TOLERANCE_PT), corner),
      ),
    ),
  );
}

/**
 * Returns the change that adds `markup` without marking any text twice in one style, and the
 * annotation that then marks its text. No note is removed.
 */
export function planMarkupChange(
  pageAnnotations: readonly Annotation[],
  markup: Annotation,
): { change: ChangeSet; annotation: Annotation } {
  const { type, color, updatedAt } = markup;
  const candidates = pageAnnotations.filter((annotation) => annotation.type === type);
  const container = candidates.find(
    (candidate) =>
      containsMarkup(candidate, markup) &&
      (candidate.color === color || containsMarkup(markup, candidate)),
  );
  if (container?.color === color)
    return { change: { added: [], removed: [] }, annotation: container };
  if (container) {
    const annotation = { ...container, color, updatedAt };
    return { change: { added: [annotation], removed: [container] }, annotation };
  }
  const removed = candidates.filter(
    (candidate) =>
      candidate.color === color && candidate.noteText === null && containsMarkup(markup, candidate),
  );
  return { change: { added: [markup], removed }, annotation: markup };
}
