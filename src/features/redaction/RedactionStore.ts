import { action, compareShallow, makeObservable, observableRef } from 'mobx';
import { observeItemsOfType } from '../../documents/observeItemsOfType';
import { createId } from '../../domain/id';
import type { RedactionMark } from '../../domain/items/pageItems';
import type { Editor } from '../../editor/Editor';
import type { ItemRepository } from '../../storage/api/items';

export type MarkContent = Pick<RedactionMark, 'pageId' | 'origin' | 'rects' | 'quotedText'>;

export function createMark(content: MarkContent): RedactionMark {
  // The rectangles of a search hit can have further fields.
  const rects = content.rects.map(({ x, y, width, height, rotation }) => ({
    x,
    y,
    width,
    height,
    rotation,
  }));
  return { kind: 'redaction', id: createId(), zIndex: 0, createdAt: Date.now(), ...content, rects };
}

function getLocationKey({ pageId, origin, rects }: MarkContent): string {
  return [
    pageId,
    origin,
    ...rects.flatMap(({ x, y, width, height }) => [x, y, width, height]),
  ].join();
}

/** The redaction marks of one view's document. */
export class RedactionStore {
  /** Saved or not. Empty until `observeMarks` has read them. */
  marks: readonly RedactionMark[] = [];
  selectedMark: RedactionMark | null = null;

  constructor(readonly editor: Editor) {
    makeObservable<this, 'setMarks'>(this, {
      marks: observableRef,
      selectedMark: observableRef,
      selectMark: action,
      setMarks: action,
    });
  }

  observeMarks(items: ItemRepository, signal: AbortSignal): Promise<void> {
    return observeItemsOfType(
      this.editor.model,
      items,
      'redaction',
      (marks) => this.setMarks(marks),
      signal,
    );
  }

  selectMark(mark: RedactionMark | null): void {
    this.selectedMark = mark;
  }

  /** One undo step. It skips what is marked already. */
  addMarks(contents: readonly MarkContent[]): void {
    const keys = new Set(this.marks.map(getLocationKey));
    const added = contents
      .filter((content) => content.rects.length > 0 && !keys.has(getLocationKey(content)))
      .map(createMark);
    if (added.length > 0) this.editor.model.applyChange({ added, removed: [] });
  }

  removeMarks(marks: readonly RedactionMark[]): void {
    this.editor.model.applyChange({ added: [], removed: marks });
  }

  private setMarks(marks: readonly RedactionMark[]): void {
    // A new array would render every feature again.
    if (!compareShallow(marks, this.marks)) this.marks = marks;
    this.selectedMark = null;
  }
}
