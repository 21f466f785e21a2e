import type { PagePointer } from '../../canvas/input/pagePointer';
import { isAnnotation, isItemMovable } from '../../domain/items/itemOperations';
import type { AnnotationStore } from './AnnotationStore';
import { isIconMark, listTappedMarks } from './listTappedMarks';

type Tap = Pick<PagePointer, 'pageId' | 'point' | 'scale' | 'pointerType'>;

/**
 * Repeated taps on overlapping marks activate one at a time, from the top. The next tap propagates
 * to a link or form field beneath them.
 */
export class MarkTapCycle {
  private lastTappedId: string | null = null;

  constructor(private readonly store: AnnotationStore) {}

  resetCycle(): void {
    this.lastTappedId = null;
  }

  /** Activates only a sticky note or a marker, and returns false for a tap on anything else. */
  handleIconTap(pointer: Tap): boolean {
    const icon = listTappedMarks(this.store.editor.model, pointer).find(isIconMark);
    this.store.activateAnnotation(icon ?? null);
    return icon !== undefined;
  }

  /** Returns false for a tap that other handlers may handle. */
  handleTap(pointer: Tap): boolean {
    const { store } = this;
    const { activeThread } = store;
    const marks = listTappedMarks(store.editor.model, pointer);
    if (marks.length === 0) {
      store.activateAnnotation(null);
      return activeThread !== null;
    }
    const previousIndex = marks.findIndex(
      ({ id }) => id === this.lastTappedId && id === activeThread?.item.id,
    );
    // An icon or the user's signature occludes what is beneath it, so the cycle restarts there.
    const nextMark =
      marks.at(previousIndex + 1) ??
      marks.find((mark) => isIconMark(mark) || (isAnnotation(mark) && isItemMovable(mark)));
    this.lastTappedId = nextMark?.id ?? null;
    store.activateAnnotation(nextMark ?? null);
    return nextMark !== undefined;
  }
}
