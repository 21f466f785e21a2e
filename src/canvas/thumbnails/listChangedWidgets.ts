import type { Document } from '../../domain/entities';
import { findEnteredValue, getLocationKey } from '../../domain/forms/findEnteredValue';
import type { Form, FormField, FormWidget } from '../../domain/forms/formField';
import type { PdfDocument } from '../../engine/PdfDocument';
import type { PdfEngine } from '../../engine/PdfEngine';
import { evaluateForm } from '../../engine/rpc/formScriptMethods';
import type { Storage } from '../../storage/api/Storage';

interface FormServices {
  readonly storage: Pick<Storage, 'items' | 'pages'>;
  readonly pdfEngine: Pick<PdfEngine, 'callService'>;
}

/** `widget` is in source points, and `value` is formatted for display. */
export interface ChangedWidget {
  readonly field: FormField;
  readonly widget: FormWidget;
  readonly value: string;
}

/** The pages of a grid share one evaluation. It is garbage-collected with the open file. */
const evaluationsByPdf = new WeakMap<
  PdfDocument,
  { modifiedAt: number; form?: Promise<Form>; widgets?: Promise<ChangedWidget[]> }
>();

async function evaluateWidgets(
  { storage, pdfEngine }: FormServices,
  documentId: string,
  loadForm: () => Promise<Form>,
): Promise<ChangedWidget[]> {
  const items = await storage.items.listDocumentItems(documentId, ['formValue']);
  if (items.length === 0) return [];
  const [form, pages] = await Promise.all([loadForm(), storage.pages.listPages(documentId)]);
  const pageIdsByPdfIndex = new Map(pages.map(({ id, pdfPageIndex }) => [pdfPageIndex, id]));
  const itemsByLocation = new Map(
    items.map((item) => [getLocationKey(item.pageId, item.rect), item]),
  );
  const enteredValues = form.fields.map((field) =>
    findEnteredValue(field, itemsByLocation, (pageIndex) => pageIdsByPdfIndex.get(pageIndex)),
  );
  const results = await evaluateForm(form, enteredValues, (request) =>
    pdfEngine.callService('formScript', 'runScripts', request),
  );
  return form.fields.flatMap((field, index) => {
    const { value, formattedValue = value } = results[index];
    const widgets = value === field.fileValue ? [] : field.widgets;
    return widgets.map((widget) => ({ field, widget, value: formattedValue }));
  });
}

/** Returns the widgets of one page of `pdf` whose entered or calculated value is not the file's. */
export async function listChangedWidgets(
  services: FormServices,
  { id, modifiedAt }: Document,
  pdf: PdfDocument,
  pdfPageIndex: number,
): Promise<ChangedWidget[]> {
  const previousEvaluation = evaluationsByPdf.get(pdf);
  const evaluation =
    previousEvaluation?.modifiedAt === modifiedAt
      ? previousEvaluation
      : { ...previousEvaluation, modifiedAt, widgets: undefined };
  evaluationsByPdf.set(pdf, evaluation);
  evaluation.widgets ??= evaluateWidgets(services, id, () => (evaluation.form ??= pdf.readForm()));
  try {
    return (await evaluation.widgets).filter(({ widget }) => widget.pageIndex === pdfPageIndex);
  } catch (error) {
    // Lets the next call retry.
    evaluationsByPdf.delete(pdf);
    throw error;
  }
}
