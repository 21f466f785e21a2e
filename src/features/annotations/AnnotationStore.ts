import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import type { Editor } from '../../editor/Editor';
import { isMarkSelected } from '../../editor/selection/isMarkSelected';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { NoteEntry } from '../../documents/notes/noteEntry';
import {
  createReply,
  hasReplies,
  listThreads,
  type Message,
  type Thread,
} from '../../domain/comments/threads';
import type { OrientedRect } from '../../domain/geometry/pageGeometry';
import { createId } from '../../domain/id';
import {
  ANNOTATION_DEFINITIONS,
  type Annotation,
  type AnnotationType,
  type PageItem,
  type Reply,
  type Stroke,
  type TextMarkupType,
} from '../../domain/items/pageItems';
import { SETTINGS } from '../../domain/settings';
import type { Unsubscribe } from '../../domain/task';
import { getQuotedText } from '../../domain/text/textSelection';
import type { SettingsRepository } from '../../storage/api/records';
import { INK_COLORS } from '../../editor/inkColors';
import type { TextSelectionStore } from '../../editor/textSelection/TextSelectionStore';
import { createAnnotationFields } from '../../domain/items/annotationFactory';
import {
  isAnnotation,
  isItemMovable,
  isStroke,
  recolorItem,
} from '../../domain/items/itemOperations';
import { isTextMarkupType } from '../../domain/items/markTypes';
import { deriveInkGrouping } from './inkGrouping';
import { isNoteEditable, NoteEdit } from './NoteEdit';
import { removeOrphanedReplies } from './removeOrphanedReplies';
import { planMarkupChange } from './repeatedMarkup';

type ItemRef = Pick<PageItem, 'id' | 'pageId'>;
type Palette = typeof INK_COLORS.pen;
/** The fields that depend on the type. */
type TypeFields<Item = Annotation> = Item extends Annotation
  ? Omit<Item, Exclude<keyof Annotation, 'type'>>
  : never;

/** Creates and edits the marks of one PDF, the user's and the file's. Every edit is one undoable change. */
export class AnnotationStore {
  noteEdit: NoteEdit | null = null;
  /** Unsent texts, by `getItemKey` of their thread. */
  readonly replyDrafts = new Map<string, string>();
  /** A mark that is only framed. A movable one is active by being `editor.selection`. */
  private activeRef: ItemRef | null = null;
  private isThreadRequested = false;

  constructor(
    readonly editor: Editor,
    private readonly settings: SettingsRepository,
  ) {
    makeAutoObservable<this, 'settings' | 'activeRef'>(this, {
      editor: false,
      settings: false,
      replyDrafts: false,
      activeRef: observableRef,
      noteEdit: observableRef,
    });
  }

  /** The mark whose menu or thread is shown. */
  get activeThread(): Thread | null {
    const selectedItem = this.editor.selection.items.at(0);
    if (!selectedItem) return this.findThread(this.activeRef);
    return isMarkSelected(this.editor) ? this.findThread(selectedItem) : null;
  }

  /** Whether the active mark shows its thread instead of its menu. */
  get isThreadOpen(): boolean {
    return this.isThreadRequested && this.activeThread !== null;
  }

  startChangeRules(): Unsubscribe {
    const { model } = this.editor;
    const unsubscribers = [deriveInkGrouping, removeOrphanedReplies].map((deriveChange) =>
      model.addChangeRule((change) => deriveChange(model, change)),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  getLastColor(type: AnnotationType): string {
    const lastColors = this.settings.getSetting(SETTINGS.annotationColors);
    return lastColors[type] ?? ANNOTATION_DEFINITIONS[type].defaultColor;
  }

  setLastColor(type: AnnotationType, color: string): void {
    const colors = { ...this.settings.getSetting(SETTINGS.annotationColors), [type]: color };
    this.settings.saveSetting(SETTINGS.annotationColors, colors).catch(this.editor.reportError);
  }

  getTypePalette(type: AnnotationType): Palette {
    return INK_COLORS[ANNOTATION_DEFINITIONS[type].palette];
  }

  /** Empty for a mark that cannot be recoloured. */
  getPalette({ item, type }: Thread): Palette {
    const items = [
      ...this.editor.model.embeddedMarks.expandItems([item]),
      ...this.listStrokes(item),
    ];
    const [first] = items;
    if (type === 'other' || type === 'stamp' || first.kind !== 'annotation') return [];
    const tool = items.find(isStroke)?.tool;
    return tool ? INK_COLORS[tool] : this.getTypePalette(first.type);
  }

  /** An open thread changes to that of `item`. */
  activateAnnotation(item: PageItem | null): void {
    const { selection } = this.editor;
    this.isThreadRequested = item !== null && this.isThreadOpen;
    const isMovable = item !== null && isItemMovable(item);
    this.activeRef = isMovable ? null : item;
    if (isMovable) selection.selectItems([item]);
    else if (isMarkSelected(this.editor)) selection.clear();
  }

  openThread(item: ItemRef): void {
    this.editor.selection.clear();
    this.activeRef = item;
    this.isThreadRequested = true;
  }

  /** Scrolls to `entry`, and opens its thread once its page is loaded. */
  async revealThread(
    { navigation }: Pick<ReaderContext, 'navigation'>,
    entry: NoteEntry,
  ): Promise<void> {
    const { model, tools } = this.editor;
    const { item, pageIndex, rects } = entry;
    await Promise.all([
      navigation.revealRect(pageIndex, rects[0]),
      model.contents.loadContent(item.pageId),
      model.embeddedMarks.loadPage(item.pageId),
    ]);
    runInAction(() => {
      tools.selectTool(tools.read);
      this.openThread(item);
    });
  }

  /** Adds an annotation in its type's last colour, and activates it. */
  async addAnnotation(
    pageId: string,
    rects: readonly OrientedRect[],
    fields: TypeFields,
    mergeKey?: string,
  ): Promise<Annotation> {
    const { model } = this.editor;
    const content = await model.contents.loadContent(pageId);
    const newAnnotation = {
      ...createAnnotationFields(content, rects, this.getLastColor(fields.type)),
      ...fields,
    };
    // Marking text again must neither recolour nor merge with another author's comment.
    const ownAnnotations = content.objects
      .filter(isAnnotation)
      .filter(({ id, author }) => author === undefined && !hasReplies(content.objects, id));
    const { change, annotation } = isTextMarkupType(newAnnotation.type)
      ? planMarkupChange(ownAnnotations, newAnnotation)
      : { change: { added: [newAnnotation], removed: [] }, annotation: newAnnotation };
    model.applyChange(change, mergeKey);
    this.activateAnnotation(null);
    this.activateAnnotation(annotation);
    return annotation;
  }

  /** Converts the text of `selection` into one markup per page, in one undo step, and clears it. */
  markSelection(type: TextMarkupType, selection: TextSelectionStore): void {
    const mergeKey = `markup/${createId()}`;
    const annotations = (selection.activeSelection ?? []).map(({ pageIndex, layout, rects }) => {
      const fields = { type, quotedText: getQuotedText(layout, rects) };
      return this.addAnnotation(this.editor.model.pages[pageIndex].id, rects, fields, mergeKey);
    });
    selection.clearSelection();
    Promise.all(annotations).catch(this.editor.reportError);
  }

  recolorThread({ item }: Thread, color: string): void {
    const strokes = this.listStrokes(item);
    const added = [{ ...item, updatedAt: Date.now() }, ...strokes].map((other) =>
      recolorItem(other, color),
    );
    this.editor.model.applyChange({ removed: [item, ...strokes], added });
    if (isAnnotation(item)) this.setLastColor(item.type, color);
  }

  deleteThread({ item }: Thread): void {
    this.activateAnnotation(null);
    this.editor.model.applyChange({ removed: [item, ...this.listStrokes(item)], added: [] });
  }

  addReply(thread: Thread, content: Pick<Reply, 'noteText' | 'state'>): void {
    const userName = this.settings.getSetting(SETTINGS.userName);
    const reply = createReply(thread, content, userName, this.listObjects(thread.item.pageId));
    this.editor.model.applyChange({ added: [reply], removed: [] });
  }

  deleteReply({ item }: Message): void {
    this.editor.model.applyChange({ removed: [item], added: [] });
  }

  async beginStickyNote(pageId: string, rect: OrientedRect): Promise<void> {
    const content = await this.editor.model.contents.loadContent(pageId);
    const fields = createAnnotationFields(content, [rect], this.getLastColor('sticky'));
    this.beginNoteEdit(listThreads([{ ...fields, type: 'sticky' }], [])[0]);
  }

  /** `message` is `thread` or one of its replies. */
  beginNoteEdit(thread: Thread, message: Message = thread): void {
    if (!isNoteEditable(message)) return;
    const { type, replies, quotedText } = thread;
    const isOnlyText = (type === 'sticky' || type === 'freeText') && replies.length === 0;
    this.noteEdit = new NoteEdit(
      this.editor.model,
      message.item,
      message.noteText,
      quotedText,
      message !== thread || isOnlyText,
    );
  }

  endNoteEdit(): void {
    this.noteEdit?.finishEditing();
    this.noteEdit = null;
    if (!this.isThreadOpen) this.activateAnnotation(null);
  }

  private listObjects(pageId: string): readonly PageItem[] {
    return this.editor.model.contents.getContent(pageId)?.objects ?? [];
  }

  private findThread(reference: ItemRef | null): Thread | null {
    if (!reference) return null;
    const { id, pageId } = reference;
    const marks = this.editor.model.embeddedMarks.getMarks(pageId);
    return listThreads(this.listObjects(pageId), marks).find(({ item }) => item.id === id) ?? null;
  }

  private listStrokes(item: PageItem): Stroke[] {
    return this.editor.model.contents.getContent(item.pageId)?.listGroupMembers(item) ?? [];
  }
}
