import type { DocumentModel } from '../../documents/DocumentModel';
import { hasReplies, type Message } from '../../domain/comments/threads';
import { createId } from '../../domain/id';
import { getDefinition, isAnnotation } from '../../domain/items/itemOperations';
import type { Annotation, EmbeddedEdit, PageItem, Reply } from '../../domain/items/pageItems';

type NoteItem = Annotation | EmbeddedEdit | Reply;

/** A text box is edited on the page instead. */
export function isNoteEditable(message: Message): message is Message & { item: NoteItem } {
  return 'noteText' in message.item && !message.isNoteLocked;
}

/** One editing session of a note or a reply. Each change is stored, and all are one undo step. */
export class NoteEdit {
  private readonly mergeKey = `note/${createId()}`;

  constructor(
    private readonly model: DocumentModel,
    private readonly initialItem: NoteItem,
    readonly initialText: string | null,
    readonly quotedText: string | null,
    /** Whether the edited item requires text, and is deleted when the text is empty. */
    private readonly requiresText: boolean,
  ) {}

  /** Observable. A sticky note of the user is on its page only while it has text. */
  get unstoredItem(): PageItem | null {
    const item = this.getItem();
    return item && isAnnotation(item) && !this.isStorable(item) ? item : null;
  }

  /** Observable. False once an undo or a deletion has removed what it edits. */
  get isActive(): boolean {
    return this.getItem() !== null;
  }

  setText(text: string): void {
    const item = this.getItem();
    if (!item) return;
    // For an edit or a reply, null has another meaning.
    const noteText = text.trim() || (isAnnotation(item) ? null : '');
    if (
      (noteText ?? '') === (item.noteText ?? (isAnnotation(item) ? '' : (this.initialText ?? '')))
    )
      return;
    const [removed, added] = [item, { ...item, noteText, updatedAt: Date.now() }].map((version) =>
      this.isStorable(version) ? [version] : [],
    );
    this.model.applyChange({ removed, added }, this.mergeKey);
  }

  finishEditing(): void {
    const item = this.getItem();
    if (item?.noteText === '' && this.requiresText)
      this.model.applyChange({ removed: [item], added: [] }, this.mergeKey);
  }

  private getItem(): NoteItem | null {
    const { initialItem } = this;
    const item = this.model.contents.getContent(initialItem.pageId)?.getItem(initialItem.id);
    if (item) return 'noteText' in item ? item : null;
    if (initialItem.kind === 'embeddedEdit') return initialItem;
    const requiresNote = isAnnotation(initialItem) && getDefinition(initialItem).requiresNote;
    return requiresNote ? { ...initialItem, noteText: null } : null;
  }

  private isStorable(item: NoteItem): boolean {
    if (!isAnnotation(item) || item.noteText !== null || !getDefinition(item).requiresNote)
      return true;
    return hasReplies(this.model.contents.getContent(item.pageId)?.objects ?? [], item.id);
  }
}
