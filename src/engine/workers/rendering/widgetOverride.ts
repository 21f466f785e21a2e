import type { WidgetOverride } from '../../rpc/types';
import type { Pdfium } from '../pdfium/Pdfium';
import type { LoadedPage } from '../reader/PageLoader';
import { ANNOTATION_FLAGS } from '../writer/objects/annotationFlags';
import { DEFAULT_ON_STATE } from '../writer/objects/fieldEntries';

const FPDF_FORMFIELD_CHECKBOX = 2;
const FPDF_FORMFIELD_RADIOBUTTON = 3;

const pagesWithLoadedWidgets = new WeakSet<LoadedPage>();

/** Returns the previous state. PDFium reads a string in /AS like a name. */
function swapAppearanceState(pdfium: Pdfium, annotation: number, state: string): string {
  const { api } = pdfium;
  const previousState = pdfium.readString((...buffer) =>
    api.FPDFAnnot_GetStringValue(annotation, 'AS', ...buffer),
  );
  const pointer = pdfium.allocateString(state);
  api.FPDFAnnot_SetStringValue(annotation, 'AS', pointer);
  pdfium.freePointer(pointer);
  return previousState;
}

/**
 * Makes PDFium generate the page's missing widget appearances. It would draw a button without /AS
 * as off, so such a button first takes its state from /V, as it does in the export.
 */
export function loadWidgets(page: LoadedPage): void {
  const { pdfium, handle, formHandle } = page;
  if (formHandle === 0 || pagesWithLoadedWidgets.has(page)) return;
  const { api } = pdfium;
  const annotationCount = api.FPDFPage_GetAnnotCount(handle);
  for (let annotationIndex = 0; annotationIndex < annotationCount; annotationIndex++) {
    const annotation = api.FPDFPage_GetAnnot(handle, annotationIndex);
    const fieldType = api.FPDFAnnot_GetFormFieldType(formHandle, annotation);
    const isButton =
      fieldType === FPDF_FORMFIELD_CHECKBOX || fieldType === FPDF_FORMFIELD_RADIOBUTTON;
    if (isButton && !api.FPDFAnnot_HasKey(annotation, 'AS')) {
      const value = pdfium.readString((...buffer) =>
        api.EPDFAnnot_GetFormFieldRawValue(formHandle, annotation, ...buffer),
      );
      const onState = pdfium.readString((...buffer) =>
        api.EPDFAnnot_GetButtonExportValue(annotation, ...buffer),
      );
      if (value === (onState || DEFAULT_ON_STATE)) swapAppearanceState(pdfium, annotation, value);
    }
    api.FPDFPage_CloseAnnot(annotation);
  }
  api.FORM_OnAfterLoadPage(handle, formHandle);
  pagesWithLoadedWidgets.add(page);
}

/** Changes one widget in PDFium's copy of the page for the duration of `render`. */
export function runWithWidgetOverride<Result>(
  page: LoadedPage,
  { annotationIndex, appearanceState }: WidgetOverride,
  render: () => Result,
): Result {
  const { pdfium, handle } = page;
  const { api } = pdfium;
  // Missing appearances must be generated from the file's own state.
  loadWidgets(page);
  const annotation = api.FPDFPage_GetAnnot(handle, annotationIndex);
  const flags = api.FPDFAnnot_GetFlags(annotation);
  const previousState =
    appearanceState === null ? null : swapAppearanceState(pdfium, annotation, appearanceState);
  if (appearanceState === null) api.FPDFAnnot_SetFlags(annotation, flags | ANNOTATION_FLAGS.hidden);
  try {
    return render();
  } finally {
    if (previousState === null) api.FPDFAnnot_SetFlags(annotation, flags);
    else swapAppearanceState(pdfium, annotation, previousState);
    api.FPDFPage_CloseAnnot(annotation);
  }
}
