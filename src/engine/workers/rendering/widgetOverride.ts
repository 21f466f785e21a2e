import type { WidgetOverride } from '../../rpc/types';
import type { Pdfium } from '../pdfium/Pdfium';
import type { LoadedPage } from '../reader/PageLoader';
import { ANNOTATION_FLAGS } from '../writer/objects/annotationFlags';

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

/** Changes one widget in PDFium's copy of the page for the duration of `render`. */
export function runWithWidgetOverride<Result>(
  { pdfium, handle, formHandle }: LoadedPage,
  { annotationIndex, appearanceState }: WidgetOverride,
  render: () => Result,
): Result {
  const { api } = pdfium;
  // PDFium generates missing appearances here, and must do so from the file's own state.
  api.FORM_OnAfterLoadPage(handle, formHandle);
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
