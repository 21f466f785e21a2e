import { action, compareStructural, makeObservable, observableRef } from 'mobx';
import type { DocumentModel } from '../../documents/DocumentModel';
import { createId } from '../../domain/id';
import type { PageGeometry } from '../../domain/pageGeometry';
import type { TextBox } from '../../domain/pageItems';
import {
  getLayoutRequest,
  getSizeEm,
  hasWrappedLines,
  resizeTextBox,
  setTextHeight,
  setWrapWidth,
} from '../../domain/textBox';
import type { TextBoxRenderer } from './TextBoxRenderer';

export type TextStyle = Pick<TextBox, 'fontSizePt' | 'color'>;

interface DraftContext {
  readonly model: Pick<DocumentModel, 'applyChange' | 'contents' | 'saveQueue'>;
  readonly renderer: Pick<TextBoxRenderer, 'loadLayout'>;
  readonly geometry: PageGeometry;
  readonly reportError: (error: unknown) => void;
}

const HEIGHT_TOLERANCE_EM = 0.01;

/**
 * One editing session of a text box, which is one undo step. Each change is stored before it is
 * laid out. A blank box is never stored.
 */
export class TextBoxDraft {
  readonly id = createId();
  box: TextBox;
  private storedBox: TextBox | undefined;
  private hasChanges = false;
  private lastLayout = Promise.resolve();

  constructor(
    box: TextBox,
    private readonly context: DraftContext,
  ) {
    this.storedBox = box.text ? box : undefined;
    this.box = hasWrappedLines(box.text, getSizeEm(box).height)
      ? box
      : setWrapWidth(box, Infinity, context.geometry);
    makeObservable<this, 'storeBox'>(this, { box: observableRef, storeBox: action });
  }

  /** True once something else, such as an undo, has changed the stored box. */
  get isStale(): boolean {
    const { pageId, id } = this.box;
    const content = this.context.model.contents.getContent(pageId);
    return !!content && !compareStructural(content.getItem(id), this.storedBox);
  }

  updateBox(fields: Partial<TextStyle & Pick<TextBox, 'text'>>): void {
    this.applyEdit({ ...this.box, ...fields });
  }

  setWrapWidth(widthEm: number): void {
    this.applyEdit(setWrapWidth(this.box, widthEm, this.context.geometry));
  }

  /** Narrows an unwrapped box to its text. Returns the stored box, if there is one. */
  finishEditing(): Promise<TextBox | undefined> {
    return this.trackWrite(this.narrowBox());
  }

  private trackWrite<Result>(write: Promise<Result>): Promise<Result> {
    return this.context.model.saveQueue.status.trackWrite(write);
  }

  private async narrowBox(): Promise<TextBox | undefined> {
    await this.lastLayout;
    if (this.hasChanges && this.storedBox) {
      const { sizeEm } = await this.context.renderer.loadLayout(getLayoutRequest(this.box));
      if (!this.isStale && !hasWrappedLines(this.box.text, sizeEm.height))
        this.storeBox(resizeTextBox(this.box, sizeEm));
    }
    return this.isStale ? undefined : this.storedBox;
  }

  private applyEdit(box: TextBox): void {
    this.hasChanges = true;
    this.storeBox(box);
    this.lastLayout = this.trackWrite(this.updateHeight()).catch(this.context.reportError);
  }

  private async updateHeight(): Promise<void> {
    const { box } = this;
    const { sizeEm } = await this.context.renderer.loadLayout(getLayoutRequest(box));
    if (box !== this.box || this.isStale) return;
    if (Math.abs(sizeEm.height - getSizeEm(box).height) < HEIGHT_TOLERANCE_EM) return;
    this.storeBox(setTextHeight(box, sizeEm.height, this.context.geometry));
    await this.updateHeight();
  }

  private storeBox(box: TextBox): void {
    const removed = this.storedBox ? [this.storedBox] : [];
    const added = box.text.trim() ? [box] : [];
    this.box = box;
    this.storedBox = added.at(0);
    this.context.model.applyChange({ removed, added }, this.id);
  }
}
