import {
  action,
  compareShallow,
  computed,
  makeObservable,
  observableRef,
  runInAction,
  when,
} from 'mobx';
import type { PagePointer } from '../../canvas/input/pagePointer';
import type { Editor } from '../../editor/Editor';
import { zoomCamera } from '../../canvas/viewport/pageLayout';
import {
  toggleOption,
  type Form,
  type FormField,
  type FormWidget,
  type WidgetLocation,
} from '../../domain/forms/formField';
import { containsPoint, getRectCenter, inflateRect } from '../../domain/geometry/geometry';
import { createId } from '../../domain/id';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { DocumentPdf } from '../../documents/PdfPageAdapter';
import type { ItemRepository } from '../../storage/api/items';
import { showError } from '../../ui';
import { describeProblem } from './describeProblem';
import { FormResults } from './FormResults';
import { FormValues } from './FormValues';
import type { LayoutSource } from '../../editor/textSelection/TextSelectionStore';

/** Tried in order, so that the nearest of several small widgets takes precedence. */
const TAP_TOLERANCES_DP = [0, 2, 4, 7, 10, 14, 18];
const LEGIBLE_DP_PER_POINT = 1.1;
/** Leaves room for the printed label beside a field. */
const MAX_VIEW_WIDTH_FRACTION = 0.6;

export interface FieldWidget {
  readonly field: FormField;
  readonly widget: FormWidget;
}

/** A signature widget has no field. */
type TapTarget = FieldWidget | { readonly field: null; readonly widget: WidgetLocation };

/** The fields of an open PDF, and the one that has the focus. */
export class FormStore {
  readonly values: FormValues;
  readonly results: FormResults;
  focus: FieldWidget | null = null;
  private form: Pick<Form, 'fields' | 'signatureWidgets'> = { fields: [], signatureWidgets: [] };
  private typingMergeKey = createId();
  /** Set while the view is zoomed in for typing. */
  private automaticZoom: { readonly from: number; readonly to: number } | null = null;

  constructor(
    readonly editor: Editor,
    readonly pdf: DocumentPdf,
    readonly textSource: LayoutSource,
    readonly engine: Pick<PdfEngine, 'callService'>,
  ) {
    this.values = new FormValues(editor.model);
    this.results = new FormResults(this.values, engine);
    makeObservable<this, 'form' | 'widgetsByPageIndex' | 'setFocus'>(this, {
      form: observableRef,
      focus: observableRef,
      fields: computed({ equals: compareShallow }),
      problemMessage: computed,
      widgetsByPageIndex: computed({ keepAlive: true }),
      setFocus: action,
      clearFocus: action,
    });
  }

  /** The fields that can be filled in, in tab order. */
  get fields(): readonly FormField[] {
    return this.form.fields.filter((field) => this.isFillable(field) && field.widgets.length > 0);
  }

  /** Describes the problem of the focused field, or else of the first field that is empty because of one. */
  get problemMessage(): string | undefined {
    const focusedProblem = this.focus && this.results.getProblem(this.focus.field);
    if (focusedProblem) return describeProblem(focusedProblem);
    for (const field of this.fields.filter((candidate) => this.results.getProblem(candidate))) {
      const { value, problem } = this.results.getResult(field);
      if (problem && !value) return `“${field.label}” is left empty. ${describeProblem(problem)}`;
    }
    return undefined;
  }

  /** Observes the document's values until `signal` aborts. */
  async loadForm(
    items: Pick<ItemRepository, 'listDocumentItems'>,
    signal: AbortSignal,
  ): Promise<void> {
    // The reader reports a file that does not open.
    const info = await this.pdf.getFormInfo().catch(() => null);
    if (!info?.hasForm) return;
    const form = await this.pdf.readForm();
    await this.values.loadValues(items, signal);
    runInAction(() => (this.form = form));
    this.results.startEvaluating(form, signal, (error) =>
      showError(error, 'Couldn’t calculate the form'),
    );
  }

  isFillable(field: FormField): boolean {
    return !field.isReadOnly || this.results.getProblem(field)?.type === 'calculationFailed';
  }

  /** Includes the widgets of read-only fields, whose values scripts may change. */
  listWidgets(pageIndex: number): readonly FieldWidget[] {
    return this.widgetsByPageIndex.get(pageIndex) ?? [];
  }

  listSignatureWidgets(pageIndex: number): WidgetLocation[] {
    return this.form.signatureWidgets.filter((widget) => widget.pageIndex === pageIndex);
  }

  findWidget({ pageIndex, point, scale }: PagePointer): TapTarget | undefined {
    const targets: TapTarget[] = [
      ...this.listSignatureWidgets(pageIndex).map((widget) => ({ field: null, widget })),
      ...this.listWidgets(pageIndex).filter(({ field }) => this.isFillable(field)),
    ];
    return TAP_TOLERANCES_DP.map((toleranceDp) =>
      targets.findLast(({ widget }) =>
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

  focusField(field: FormField): void {
    this.editor.tools.selectTool(this.editor.tools.read);
    this.setFocus({ field, widget: field.widgets[0] });
  }

  /** Gives the field the focus once the form is loaded. */
  requestFocus(fieldName: string): void {
    when(
      () => this.fields.length > 0,
      () => this.focusField(this.fields.find(({ name }) => name === fieldName) ?? this.fields[0]),
    );
  }

  clearFocus(): void {
    this.focus = null;
  }

  /** Also reverts the automatic zoom, unless the user has zoomed since. */
  finishEditing(): void {
    const { automaticZoom, focus } = this;
    if (focus && automaticZoom?.to === this.editor.viewport.camera.zoom) {
      this.zoomAtWidget(focus.widget, automaticZoom.from);
    }
    this.automaticZoom = null;
    this.clearFocus();
  }

  typeText(field: FormField, text: string): void {
    this.values.setValue(field, text, this.typingMergeKey);
  }

  toggleOption(field: FormField, optionValue: string): void {
    this.values.setValue(field, toggleOption(field, this.values.getValue(field), optionValue));
  }

  private get widgetsByPageIndex(): Map<number, FieldWidget[]> {
    const widgetsByPageIndex = new Map<number, FieldWidget[]>();
    for (const field of this.form.fields) {
      for (const widget of field.widgets) {
        const pageWidgets = widgetsByPageIndex.get(widget.pageIndex) ?? [];
        pageWidgets.push({ field, widget });
        widgetsByPageIndex.set(widget.pageIndex, pageWidgets);
      }
    }
    return widgetsByPageIndex;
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
    this.zoomAtWidget(
      widget,
      Math.min(Math.max(from, zoom * factor), viewport.sharedCamera.maxZoom),
    );
    this.automaticZoom = { from, to: viewport.camera.zoom };
  }

  private zoomAtWidget({ pageIndex, rect }: FormWidget, zoom: number): void {
    const { viewport } = this.editor;
    const center = getRectCenter(viewport.mapRectToScreen(pageIndex, rect));
    const target = { x: viewport.layout.viewSize.width * MAX_VIEW_WIDTH_FRACTION, y: center.y };
    viewport.setCamera(zoomCamera(viewport.camera, zoom, center, target));
  }
}
