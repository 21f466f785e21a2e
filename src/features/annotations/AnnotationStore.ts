import { makeAutoObservable, observableRef } from 'mobx';
import type { Editor } from '../../editor/Editor';
import type { OrientedRect } from '../../domain/geometry/pageGeometry';
import { createId } from '../../domain/id';
import {
  ANNOTATION_DEFINITIONS,
  type Annotation,
  type AnnotationType,
  type Stroke,
  type TextMarkupType,
} from '../../domain/items/pageItems';
import type { EmbeddedAnnotation } from '../../domain/pdfContent';
import { SETTINGS } from '../../domain/settings';
import type { Unsubscribe } from '../../domain/task';
import { getQuotedText } from '../../domain/text/textSelection';
import type { SettingsRepository } from '../../storage/api/records';
import { INK_COLORS } from '../../editor/inkColors';
import type { TextSelectionStore } from '../../editor/textSelection/TextSelectionStore';
import { createAnnotationFields } from '../../domain/items/annotationFactory';
import {
  getDefinition,
  isAnnotation,
  isItemMovable,
  recolorItem,
} from '../../domain/items/itemOperations';
import { isTextMarkupType } from '../../domain/items/markTypes';
import { deriveInkGrouping } from './inkGrouping';
import { planMarkupChange } from './repeatedMarkup';

type AnnotationRef = Pick<Annotation, 'id' | 'pageId'>;
type Palette = typeof INK_COLORS.pen;
/** The fields that depend on the type. */
type TypeFields<Item = Annotation> = Item extends Annotation
  ? Omit<Item, Exclude<keyof Annotation, 'type'>>
  : never;

function isStorable(annotation: Annotation): boolean {
  return annotation.noteText !== null || !getDefinition(annotation).requiresNote;
}

/** Creates and edits the annotations of one PDF. Every edit is one undoable change. */
export class AnnotationStore {
  /** Other apps' marks, on one page, that are framed instead of an annotation. */
  activeComments: readonly EmbeddedAnnotation[] = [];
  /** An annotation that cannot be moved. A movable one is active by being `editor.selection`. */
  private activeRef: AnnotationRef | null = null;
  private noteEdit: { readonly annotation: Annotation; readonly mergeKey: string } | null = null;

  constructor(
    readonly editor: Editor,
    private readonly settings: SettingsRepository,
  ) {
    makeAutoObservable<this, 'settings' | 'activeRef' | 'noteEdit'>(this, {
      editor: false,
      settings: false,
      activeComments: observableRef,
      activeRef: observableRef,
      noteEdit: observableRef,
    });
  }

  /** The annotation whose menu is shown. */
  get activeAnnotation(): Annotation | null {
    return this.findAnnotation(this.editor.selection.items.at(0) ?? this.activeRef);
  }

  get hasActiveMark(): boolean {
    return this.activeAnnotation !== null || this.activeComments.length > 0;
  }

  /** A sticky note is on its page only while it has text. */
  get noteEditAnnotation(): Annotation | null {
    const annotation = this.noteEdit?.annotation ?? null;
    const requiresNote = annotation !== null && getDefinition(annotation).requiresNote;
    return (
      this.findAnnotation(annotation) ?? (requiresNote ? { ...annotation, noteText: null } : null)
    );
  }

  startInkGrouping(): Unsubscribe {
    const { model } = this.editor;
    return model.addChangeRule((change) => deriveInkGrouping(model, change));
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

  getPalette(annotation: Annotation): Palette {
    const tool = this.listStrokes(annotation).at(0)?.tool;
    return tool ? INK_COLORS[tool] : this.getTypePalette(annotation.type);
  }

  activateAnnotation(annotation: Annotation | null): void {
    const isMovable = annotation !== null && isItemMovable(annotation);
    if (this.activeComments.length > 0) this.activeComments = [];
    this.activeRef = isMovable ? null : annotation;
    if (isMovable) this.editor.selection.selectItems([annotation]);
    else if (this.editor.selection.items.some(isAnnotation)) this.editor.selection.clear();
  }

  activateComments(comments: readonly EmbeddedAnnotation[]): void {
    this.activateAnnotation(null);
    this.activeComments = comments;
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
    const { change, annotation } = isTextMarkupType(newAnnotation.type)
      ? planMarkupChange(content.objects.filter(isAnnotation), newAnnotation)
      : { change: { added: [newAnnotation], removed: [] }, annotation: newAnnotation };
    model.applyChange(change, mergeKey);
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

  recolorAnnotation(annotation: Annotation, color: string): void {
    const strokes = this.listStrokes(annotation);
    const added = [{ ...annotation, updatedAt: Date.now() }, ...strokes].map((item) =>
      recolorItem(item, color),
    );
    this.editor.model.applyChange({ removed: [annotation, ...strokes], added });
    this.setLastColor(annotation.type, color);
  }

  deleteAnnotation(annotation: Annotation): void {
    this.activateAnnotation(null);
    this.editor.model.applyChange({
      removed: [annotation, ...this.listStrokes(annotation)],
      added: [],
    });
  }

  async beginStickyNote(pageId: string, rect: OrientedRect): Promise<void> {
    const content = await this.editor.model.contents.loadContent(pageId);
    const fields = createAnnotationFields(content, [rect], this.getLastColor('sticky'));
    this.beginNoteEdit({ ...fields, type: 'sticky' });
  }

  /** Everything typed until `endNoteEdit` is one undo step. */
  beginNoteEdit(annotation: Annotation): void {
    this.noteEdit = { annotation, mergeKey: `note/${annotation.id}/${Date.now()}` };
  }

  setNoteText(text: string): void {
    const annotation = this.noteEditAnnotation;
    if (annotation === null) return;
    const updatedAnnotation = {
      ...annotation,
      noteText: text.trim() || null,
      updatedAt: Date.now(),
    };
    if (updatedAnnotation.noteText === annotation.noteText) return;
    this.editor.model.applyChange(
      { removed: [annotation].filter(isStorable), added: [updatedAnnotation].filter(isStorable) },
      this.noteEdit?.mergeKey,
    );
  }

  endNoteEdit(): void {
    this.noteEdit = null;
    this.activateAnnotation(null);
  }

  private findAnnotation(reference: AnnotationRef | null): Annotation | null {
    const item =
      reference && this.editor.model.contents.getContent(reference.pageId)?.getItem(reference.id);
    return item && isAnnotation(item) ? item : null;
  }

  private listStrokes(annotation: Annotation): Stroke[] {
    const content = this.editor.model.contents.getContent(annotation.pageId);
    return content?.listGroupMembers(annotation) ?? [];
  }
}
