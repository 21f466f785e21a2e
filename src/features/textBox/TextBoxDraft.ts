import { action, compareStructural, makeObservable, observableRef } from 'mobx';
import type { DocumentModel } from '../../documents/DocumentModel';
import { createId } from '../../domain/id';
import type { PageGeometry } from '../../domain/geometry/pageGeometry';
import { omitAudioLink } from '../../domain/items/audioLink';
import type { TextBox } from '../../domain/items/pageItems';
import {
  fitTextBoxToPage,
  getLayoutRequest,
  getSizeEm,
  hasWrappedLines,
  resizeTextBox,
  restoreFontSize,
  setAutomaticWrapWidth,
  setWrapWidth,
  type TextBoxLayout,
  type TextBoxLayoutRequest,
} from '../../domain/items/textBox';

export type LayoutLoader = (request: TextBoxLayoutRequest) => Promise<TextBoxLayout>;
export type TextStyle = Pick<TextBox, 'fontSizePt' | 'color'>;

interface DraftContext {
  readonly model: Pick<DocumentModel, 'applyChange' | 'contents' | 'saveQueue'>;
  readonly loadLayout: LayoutLoader;
  readonly geometry: PageGeometry;
  readonly reportError: (error: unknown) => void;
}

const TOLERANCE_PT = 0.01;

function hasEqualGeometry(first: TextBox, second: TextBox): boolean {
  const [firstValues, secondValues] = [first, second].map(({ rect, fontSizePt }) => [
    rect.x,
    rect.y,
    rect.width,
    rect.height,
    fontSizePt,
  ]);
  return firstValues.every((value, index) => Math.abs(value - secondValues[index]) < TOLERANCE_PT);
}

/**
 * One editing session of a text box, which is one undo step. Each change is stored before it is
 * laid out. A blank box is never stored.
 */
export class TextBoxDraft {
  readonly id = createId();
  box: TextBox;
  /** The position, width and style that were chosen. `box` is the result of fitting it to the page. */
  requestedBox: TextBox;
  private hasAutomaticWidth: boolean;
  private storedBox: TextBox | undefined;
  private hasChanges = false;
  private lastLayout = Promise.resolve();

  constructor(
    box: TextBox,
    private readonly context: DraftContext,
  ) {
    this.storedBox = box.text ? box : undefined;
    this.requestedBox = restoreFontSize(box);
    this.hasAutomaticWidth = !hasWrappedLines(box.text, getSizeEm(box).height);
    this.box = this.hasAutomaticWidth ? setWrapWidth(box, Infinity, context.geometry) : box;
    makeObservable<this, 'storeBox'>(this, { box: observableRef, storeBox: action });
  }

  /** True once something else, such as an undo, has changed the stored box. */
  get isStale(): boolean {
    const { pageId, id } = this.box;
    const content = this.context.model.contents.getContent(pageId);
    // The model links a new box to a running recording, which is no edit.
    const [actual, expected] = [content?.getItem(id), this.storedBox].map(
      (item) => item && omitAudioLink(item),
    );
    return !!content && !compareStructural(actual, expected);
  }

  updateBox(fields: Partial<TextStyle & Pick<TextBox, 'text'>>): void {
    this.requestedBox = { ...this.requestedBox, ...fields };
    this.applyEdit({ ...(fields.fontSizePt ? restoreFontSize(this.box) : this.box), ...fields });
  }

  setWrapWidth(widthEm: number): void {
    const box = setWrapWidth(this.box, widthEm, this.context.geometry);
    this.requestedBox = restoreFontSize(box);
    this.hasAutomaticWidth = false;
    this.applyEdit(box);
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
      const { sizeEm } = await this.context.loadLayout(getLayoutRequest(this.box));
      if (!this.isStale && !hasWrappedLines(this.box.text, sizeEm.height))
        this.storeBox(resizeTextBox(this.box, sizeEm));
    }
    return this.isStale ? undefined : this.storedBox;
  }

  private applyEdit(box: TextBox): void {
    this.hasChanges = true;
    this.storeBox(box);
    this.lastLayout = this.trackWrite(this.fitBox()).catch(this.context.reportError);
  }

  private async fitBox(): Promise<void> {
    const { box } = this;
    const { geometry, loadLayout } = this.context;
    const requestedBox = this.hasAutomaticWidth
      ? setAutomaticWrapWidth(this.requestedBox, geometry)
      : this.requestedBox;
    const fittedBox = await fitTextBoxToPage(requestedBox, geometry, loadLayout);
    if (box === this.box && !this.isStale && !hasEqualGeometry(box, fittedBox))
      this.storeBox(fittedBox);
  }

  private storeBox(box: TextBox): void {
    const removed = this.storedBox ? [this.storedBox] : [];
    const added = box.text.trim() ? [box] : [];
    this.box = box;
    this.storedBox = added.at(0);
    this.context.model.applyChange({ removed, added }, this.id);
  }
}
