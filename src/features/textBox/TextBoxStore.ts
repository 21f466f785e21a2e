import { action, makeObservable, observableRef } from 'mobx';
import type { PagePointer } from '../../canvas/input/pagePointer';
import type { Editor } from '../../editor/Editor';
import { createId } from '../../domain/id';
import type { TextBox } from '../../domain/items/pageItems';
import { SETTINGS } from '../../domain/settings';
import type { Unsubscribe } from '../../domain/task';
import { createTextRect } from '../../domain/items/textBox';
import type { Storage } from '../../storage/api/Storage';
import { TextBoxDraft, type LayoutLoader, type TextStyle } from './TextBoxDraft';
import { TextBoxTool } from './TextBoxTool';

/** The shorter side of A3. */
const MAX_PAPER_WIDTH_PT = 842;

/** The text tool, and the box that is being edited. */
export class TextBoxStore {
  draft: TextBoxDraft | null = null;
  private readonly tool = new TextBoxTool(this);

  constructor(
    readonly editor: Editor,
    readonly loadLayout: LayoutLoader,
    private readonly settings: Storage['settings'],
  ) {
    makeObservable(this, {
      draft: observableRef,
      editBox: action,
      finishEditing: action,
      closeDraft: action,
    });
  }

  /** Whether a box is being positioned or edited. */
  get isActive(): boolean {
    return this.draft !== null || this.editor.tools.isActive(this.tool);
  }

  /** Closes the draft when its box or page is changed from outside. */
  subscribeToModel(): Unsubscribe {
    const { model } = this.editor;
    return model.subscribe(() => {
      const { draft } = this;
      if (draft && (draft.isStale || model.getPageIndex(draft.box.pageId) < 0)) this.closeDraft();
    });
  }

  /** Returns the page points per displayed font size unit: 1, except on an oversized page. */
  getFontScale(pageId: string): number {
    const { viewport, model } = this.editor;
    const { widthPt, heightPt } = viewport.getPageGeometry(model.getPageIndex(pageId));
    return Math.max(1, Math.min(widthPt, heightPt) / MAX_PAPER_WIDTH_PT);
  }

  activateTool(): void {
    this.closeDraft();
    this.editor.tools.selectTool(this.tool);
  }

  createBox({ pageId, pageIndex, point }: PagePointer): void {
    const zIndex = this.editor.model.contents.getContent(pageId)?.nextZIndex;
    if (zIndex === undefined) return;
    const style = this.settings.getSetting(SETTINGS.textStyle);
    const fontSizePt = style.fontSizePt * this.getFontScale(pageId);
    const rect = createTextRect(this.editor.viewport.getPageGeometry(pageIndex), point, fontSizePt);
    const identity = { id: createId(), pageId, zIndex, createdAt: Date.now() };
    this.editBox({ kind: 'textBox', ...identity, ...style, fontSizePt, rect, text: '' });
  }

  editBox(box: TextBox): void {
    const { model, viewport, selection, reportError } = this.editor;
    const geometry = viewport.getPageGeometry(model.getPageIndex(box.pageId));
    this.closeDraft();
    selection.clear();
    this.draft = new TextBoxDraft(box, {
      model,
      loadLayout: this.loadLayout,
      geometry,
      reportError,
    });
  }

  /** The result is also the style of the next new box. */
  updateStyle(fields: Partial<TextStyle>): void {
    if (!this.draft) return;
    this.draft.updateBox(fields);
    const { color, fontSizePt, pageId } = this.draft.requestedBox;
    this.settings
      .saveSetting(SETTINGS.textStyle, {
        color,
        fontSizePt: fontSizePt / this.getFontScale(pageId),
      })
      .catch(this.editor.reportError);
  }

  /** Returns to the previous tool with the box selected, ready to be moved. */
  finishEditing(): void {
    const { tools, selection } = this.editor;
    this.closeDraft((box) => this.draft ?? selection.selectItems([box]));
    tools.exitTool(this.tool);
  }

  closeDraft(onStored?: (box: TextBox) => unknown): void {
    this.draft?.finishEditing().then((box) => box && onStored?.(box), this.editor.reportError);
    this.draft = null;
  }
}
