import { action, makeObservable, observableRef } from 'mobx';
import type { PagePointer } from '../../canvas/CanvasExtension';
import type { Editor } from '../../canvas/Editor';
import { zoomCamera } from '../../canvas/viewport/pageLayout';
import { toggleOption, type FormField, type FormWidget } from '../../domain/forms/formField';
import { containsPoint, getRectCenter, inflateRect } from '../../domain/geometry';
import { createId } from '../../domain/id';
import type { PdfEngine } from '../../pdf/PdfEngine';
import type { PdfDocument } from '../../pdf/PdfDocument';
import type { ItemRepository } from '../../storage/api/items';
import { showConfirmDialog } from '../../ui';
import { FormValues } from './FormValues';

/** Tried in order, so that the nearest of several small widgets wins. */
const TAP_TOLERANCES_DP = [0, 2, 4, 7, 10, 14, 18];
const LEGIBLE_DP_PER_POINT = 1.1;
/** Leaves room for the printed label beside a field. */
const MAX_VIEW_WIDTH_FRACTION = 0.6;

export interface FieldWidget {
  readonly field: FormField;
  readonly widget: FormWidget;
}

/** The fillable fields of an open PDF, and the one that has the focus. */
export class FormStore {
  readonly values: FormValues;
  /** In reading order. */
  fields: readonly FormField[] = [];
  focus: FieldWidget | null = null;
  private widgetsByPageIndex = new Map<number, FieldWidget[]>();
  private typingMergeKey = createId();
  /** Set while the view is zoomed in for typing. */
  private automaticZoom: { readonly from: number; readonly to: number } | null = null;
  private isSigned = false;
  private canRemoveSignatures = false;

  constructor(
    readonly editor: Editor,
    readonly pdf: PdfDocument,
    readonly engine: Pick<PdfEngine, 'readFormFields' | 'callService'>,
  ) {
    this.values = new FormValues(editor.model);
    makeObservable<this, 'widgetsByPageIndex' | 'setFields' | 'setFocus'>(this, {
      fields: observableRef,
      focus: observableRef,
      widgetsByPageIndex: observableRef,
      setFields: action,
      setFocus: action,
      clearFocus: action,
    });
  }

  async loadFields(items: Pick<ItemRepository, 'listDocumentItems'>): Promise<void> {
    // The reader reports a file that does not open.
    const info = await this.pdf.getFormInfo().catch(() => null);
    if (!info?.hasForm) return;
    this.isSigned = info.signatureCount > 0;
    const { fields } = await this.engine.readFormFields(this.pdf.source);
    await this.values.loadValues(items);
    this.setFields(fields.filter((field) => !field.isReadOnly && field.widgets.length > 0));
  }

  listWidgets(pageIndex: number): readonly FieldWidget[] {
    return this.widgetsByPageIndex.get(pageIndex) ?? [];
  }

  findWidget({ pageIndex, point, scale }: PagePointer): FieldWidget | undefined {
    return TAP_TOLERANCES_DP.map((toleranceDp) =>
      this.listWidgets(pageIndex).findLast(({ widget }) =>
        containsPoint(inflateRect(widget.rect, toleranceDp / scale), point),
      ),
    ).find(Boolean);
  }

  /** Toggles a button, or gives any other field the focus. */
  activateWidget({ field, widget }: FieldWidget): void {
    if (widget.onValue === null) return this.setFocus({ field, widget });
    this.clearFocus();
    this.toggleOption(field, widget.onValue);
  }

  /** Finishes editing when there is no field at `offset` from the focused one. */
  moveFocus(offset: -1 | 1): void {
    const index = this.focus ? this.fields.indexOf(this.focus.field) + offset : -1;
    if (!(index in this.fields)) return this.finishEditing();
    this.setFocus({ field: this.fields[index], widget: this.fields[index].widgets[0] });
  }

  focusFirstField(): void {
    const [field] = this.fields;
    this.editor.tools.selectTool('read');
    this.setFocus({ field, widget: field.widgets[0] });
  }

  clearFocus(): void {
    this.focus = null;
  }

  /** Also reverts the automatic zoom, unless the user has zoomed since. */
  finishEditing(): void {
    const { automaticZoom, focus } = this;
    if (focus && automaticZoom?.to === this.editor.viewport.camera.zoom) {
      this.zoomAbout(focus.widget, automaticZoom.from);
    }
    this.automaticZoom = null;
    this.clearFocus();
  }

  typeText(field: FormField, text: string): void {
    this.changeValue(field, text, this.typingMergeKey);
  }

  toggleOption(field: FormField, optionValue: string): void {
    this.changeValue(field, toggleOption(field, this.values.getValue(field), optionValue));
  }

  private changeValue(field: FormField, value: string, mergeKey?: string): void {
    const isSignedValue =
      this.isSigned &&
      field.fileValue.trim() !== '' &&
      this.values.getValue(field) === field.fileValue;
    if (!isSignedValue || this.canRemoveSignatures) {
      return this.values.setValue(field, value, mergeKey);
    }
    showConfirmDialog({
      title: 'Change a signed answer?',
      message:
        'This PDF is digitally signed. If you change an answer that is already in it, the copies that you share won’t have the digital signature.',
      confirmLabel: 'Change',
    }).then((isConfirmed) => {
      this.canRemoveSignatures = isConfirmed;
      if (isConfirmed) this.values.setValue(field, value, mergeKey);
    }, this.editor.reportError);
  }

  private setFields(fields: readonly FormField[]): void {
    const widgetsByPageIndex = new Map<number, FieldWidget[]>();
    for (const field of fields) {
      for (const widget of field.widgets) {
        const pageWidgets = widgetsByPageIndex.get(widget.pageIndex) ?? [];
        pageWidgets.push({ field, widget });
        widgetsByPageIndex.set(widget.pageIndex, pageWidgets);
      }
    }
    this.fields = fields;
    this.widgetsByPageIndex = widgetsByPageIndex;
  }

  private setFocus(focus: FieldWidget): void {
    this.focus = focus;
    this.typingMergeKey = createId();
    this.editor.selection.clear();
    this.zoomForLegibility(focus.widget);
  }

  private zoomForLegibility(widget: FormWidget): void {
    const { viewport } = this.editor;
    const { zoom } = viewport.camera;
    const widthDp = viewport.mapRectToScreen(widget.pageIndex, widget.rect).width;
    const factor = Math.min(
      LEGIBLE_DP_PER_POINT / viewport.getPageScale(widget.pageIndex),
      (MAX_VIEW_WIDTH_FRACTION * viewport.layout.viewSize.width) / widthDp,
    );
    const from = this.automaticZoom?.to === zoom ? this.automaticZoom.from : zoom;
    this.zoomAbout(widget, Math.min(Math.max(from, zoom * factor), viewport.live.maxZoom));
    this.automaticZoom = { from, to: viewport.camera.zoom };
  }

  private zoomAbout({ pageIndex, rect }: FormWidget, zoom: number): void {
    const { viewport } = this.editor;
    const center = getRectCenter(viewport.mapRectToScreen(pageIndex, rect));
    const target = { x: viewport.layout.viewSize.width * MAX_VIEW_WIDTH_FRACTION, y: center.y };
    viewport.setCamera(zoomCamera(viewport.camera, zoom, center, target));
  }
}
