import type { PagePointer } from '../../canvas/input/pagePointer';
import type { AnnotationStore } from './AnnotationStore';
import type { CommentCache } from './CommentCache';
import { listTappedMarks } from './listTappedMarks';
import { isIconAnnotation, isItemMovable } from '../../domain/items/itemOperations';

type Tap = Pick<PagePointer, 'pageId' | 'pageIndex' | 'point' | 'scale' | 'pointerType'>;

/**
 * Repeated taps on overlapping marks activate one at a time, from the top: the user's annotations,
 * then other apps' comments. The next tap propagates to a link or form field beneath them.
 */
export class MarkTapCycle {
  private lastTappedId: string | null = null;

  constructor(
    private readonly store: AnnotationStore,
    private readonly comments: Pick<CommentCache, 'getComments'>,
  ) {}

  resetCycle(): void {
    this.lastTappedId = null;
  }

  /** Activates only a sticky note or a marker, and returns false for a tap on anything else. */
  handleIconTap(pointer: Tap): boolean {
    const content = this.store.editor.model.contents.getContent(pointer.pageId);
    const icon =
      content && listTappedMarks(content, [], pointer).annotations.find(isIconAnnotation);
    this.store.activateAnnotation(icon ?? null);
    return icon !== undefined;
  }

  /** Returns false for a tap that other handlers may handle. */
  handleTap(pointer: Tap): boolean {
    const { store } = this;
    const { activeAnnotation, activeComments, hasActiveMark } = store;
    const content = store.editor.model.contents.getContent(pointer.pageId);
    if (!content) return false;
    const pageComments = this.comments.getComments(pointer.pageIndex) ?? [];
    const { annotations, comments } = listTappedMarks(content, pageComments, pointer);
    const hasHit = annotations.length + comments.length > 0;
    if (!hasHit || comments.some((comment) => activeComments.includes(comment))) {
      store.activateAnnotation(null);
      return !hasHit && hasActiveMark;
    }
    const previousIndex = annotations.findIndex(
      ({ id }) => id === this.lastTappedId && id === activeAnnotation?.id,
    );
    if (previousIndex === annotations.length - 1 && comments.length > 0) {
      store.activateComments(comments);
      return true;
    }
    // An icon or a signature occludes the marks beneath it, so the cycle restarts there.
    const nextAnnotation = annotations.at(previousIndex + 1) ?? annotations.find(isItemMovable);
    this.lastTappedId = nextAnnotation?.id ?? null;
    store.activateAnnotation(nextAnnotation ?? null);
    return nextAnnotation !== undefined;
  }
}
