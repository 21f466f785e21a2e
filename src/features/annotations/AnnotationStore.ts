import { makeAutoObservable, observableRef } from 'mobx';
import type { Editor } from '../../canvas/Editor';
import type { InkPath } from '../../domain/ink/inkPath';
import type { OrientedRect } from '../../domain/geometry/pageGeometry';
import type { Annotation, Stroke, TextMarkupType } from '../../domain/items/pageItems';
import type { EmbeddedAnnotation } from '../../domain/pdfContent';
import { SETTINGS } from '../../domain/settings';
import type { Unsubscribe } from '../../domain/task';
import { getQuotedText } from '../../domain/text/textSelection';
import type { SettingsRepository } from '../../storage/api/records';
import { INK_COLORS } from '../../editor/inkColors';
import type { SelectionStore } from '../../editor/textSelection/TextSelectionStore';
import { createAnnotationFields } from '../../domain/items/annotationFactory';
import { isAnnotation, isTextMarkupType } from '../../editor/annotationTypes';
import { deriveInkGrouping, listInkStrokes } from './inkGrouping';
import { planMarkupChange } from './repeatedMarkup';

type AnnotationType = Annotation['type'];
type AnnotationRef = Pick<Annotation, 'id' | 'pageId'>;
type Palette = typeof INK_COLORS.pen;
/** The fields that depend on the type. */
type TypeFields<Item = Annotation> = Item extends Annotation
  ? Omit<Item, Exclude<keyof Annotation, 'type'>>
  : never;

const [BLACK, BLUE, RED] = INK_COLORS.pen;
const [YELLOW, GREEN] = INK_COLORS.marker;
const DEFAULT_COLORS: Record<AnnotationType, Palette[number]> = {
  highlight: YELLOW,
  underline: BLUE,
  squiggly: RED,
  strikeout: RED,
  sticky: YELLOW,
  ink: BLACK,
  signature: BLACK,
  handwrittenInsert: GREEN,
};

function isStorable({ type, noteText }: Annotation): boolean {
  return type !== 'sticky' || noteText !== null;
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
    const emptySticky = annotation?.type === 'sticky' ? { ...annotation, noteText: null } : null;
    return this.findAnnotation(annotation) ?? emptySticky;
  }

  startInkGrouping(): Unsubscribe {
    const { model } = this.editor;
    return model.addChangeRule((change) => deriveInkGrouping(model, change));
  }

  getLastColor(type: AnnotationType): string {
    return this.settings.getSetting(SETTINGS.annotationColors)[type] ?? DEFAULT_COLORS[type].color;
  }

  setLastColor(type: AnnotationType, color: string): void {
    const colors = { ...this.settings.getSetting(SETTINGS.annotationColors), [type]: color };
    this.settings.saveSetting(SETTINGS.annotationColors, colors).catch(this.editor.reportError);
  }

  getTypePalette(type: AnnotationType): Palette {
    return INK_COLORS.marker.includes(DEFAULT_COLORS[type]) ? INK_COLORS.marker : INK_COLORS.pen;
  }

  getPalette(annotation: Annotation): Palette {
    const tool = this.listStrokes(annotation).at(0)?.tool;
    return tool ? INK_COLORS[tool] : this.getTypePalette(annotation.type);
  }

  activateAnnotation(annotation: Annotation | null): void {
    const isMovable =
      annotation !== null && annotation.type !== 'ink' && !isTextMarkupType(annotation.type);
    if (this.activeComments.length > 0) this.activeComments = [];
    this.activeRef = isMovable ? null : annotation;
    if (isMovable) this.editor.selection.selectItems([annotation]);
    else if (this.editor.selection.items.at(0)?.kind === 'annotation')
      this.editor.selection.clear();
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
  ): Promise<Annotation> {
    const { model } = this.editor;
    const content = await model.contents.loadContent(pageId);
    const created = {
      ...createAnnotationFields(content, rects, this.getLastColor(fields.type)),
      ...fields,
    };
    const { change, annotation } = isTextMarkupType(created.type)
      ? planMarkupChange(content.objects.filter(isAnnotation), created)
      : { change: { added: [created], removed: [] }, annotation: created };
    model.applyChange(change);
    this.activateAnnotation(annotation);
    return annotation;
  }

  /** Turns the text of `selection` into markup, and clears it. */
  markSelection(type: TextMarkupType, selection: SelectionStore): void {
    const { current, rects } = selection;
    selection.clearSelection();
    if (current === null || rects.length === 0) return;
    this.addAnnotation(current.pageId, rects, {
      type,
      quotedText: getQuotedText(current.layout, rects),
    }).catch(this.editor.reportError);
  }

  recolorAnnotation(annotation: Annotation, color: string): void {
    const strokes = this.listStrokes(annotation);
    const recolorPath = <Path extends InkPath>(path: Path): Path => ({ ...path, color });
    const updated = { ...annotation, color, updatedAt: Date.now() };
    if (updated.type === 'signature')
      updated.drawing = { ...updated.drawing, strokes: updated.drawing.strokes.map(recolorPath) };
    const added = [updated, ...strokes.map(recolorPath)];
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
    const updated = { ...annotation, noteText: text.trim() || null, updatedAt: Date.now() };
    if (updated.noteText === annotation.noteText) return;
    this.editor.model.applyChange(
      { removed: [annotation].filter(isStorable), added: [updated].filter(isStorable) },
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
    return item?.kind === 'annotation' ? item : null;
  }

  private listStrokes(annotation: Annotation): Stroke[] {
    const content = this.editor.model.contents.getContent(annotation.pageId);
    return content && annotation.type === 'ink' ? listInkStrokes(content, annotation) : [];
  }
}
