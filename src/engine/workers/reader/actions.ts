/**
 * PDFium has no getter for an action's name, or for a widget's action. Its handles of actions and
 * of links are both plain dictionaries, so the functions for links accept both.
 */
import { PAGE_ACTIONS, type PageAction } from '../../../domain/pageActions';
import type { Pdfium } from '../pdfium/Pdfium';
import {
  FPDF_ANNOT_LINK,
  readNumberEntry,
  readTextEntry,
  readVisibleType,
} from './annotationEntries';
import type { LoadedPage } from './PageLoader';

const FPDF_FORMFIELD_PUSHBUTTON = 1;
const PUSH_BUTTON_FLAG = 1 << 16;

/** Returns null unless `action` is a named action that turns the page. */
export function readPageAction(pdfium: Pdfium, action: number): PageAction | null {
  const { api } = pdfium;
  // An annotation handle needs a page, and an outline item has none.
  const document = api.FPDF_CreateNewDocument();
  const page = api.FPDFPage_New(document, 0, 1, 1);
  const dictionary = api.FPDFLink_GetAnnot(page, action);
  const name = readTextEntry(pdfium, dictionary, 'N');
  api.FPDFPage_CloseAnnot(dictionary);
  api.FPDF_ClosePage(page);
  api.FPDF_CloseDocument(document);
  return PAGE_ACTIONS.find((pageAction) => pageAction === name) ?? null;
}

function isPushButton({ pdfium, formHandle }: LoadedPage, annotation: number): boolean {
  const { api } = pdfium;
  if (readVisibleType(pdfium, annotation) !== 'widget') return false;
  if (api.FPDFAnnot_GetFormFieldType(formHandle, annotation) === FPDF_FORMFIELD_PUSHBUTTON)
    return true;
  // A widget that the document's field tree does not list has no field type.
  return ((readNumberEntry(pdfium, annotation, 'Ff') ?? 0) & PUSH_BUTTON_FLAG) !== 0;
}

/** Makes `widget` the action of a temporary link, whose getter then returns its dictionary. */
function toLinkHandle({ pdfium: { api }, handle }: LoadedPage, widget: number): number {
  const link = api.FPDFPage_CreateAnnot(handle, FPDF_ANNOT_LINK);
  api.EPDFAnnot_SetLinkedAnnot(link, 'A', widget);
  const dictionary = api.FPDFLink_GetAction(api.FPDFAnnot_GetLink(link));
  const linkIndex = api.FPDFPage_GetAnnotIndex(handle, link);
  api.FPDFPage_CloseAnnot(link);
  api.FPDFPage_RemoveAnnot(handle, linkIndex);
  return dictionary;
}

/** Returns the FPDF_LINK handles of the page's links, then those of its visible push buttons. */
export function listLinkHandles(page: LoadedPage): number[] {
  const { pdfium, handle } = page;
  const { api } = pdfium;
  const links: number[] = [];
  const cursor = pdfium.allocateStruct([0]);
  while (api.FPDFLink_Enumerate(handle, cursor, pdfium.scratch))
    links.push(pdfium.getScratchInteger(0));
  pdfium.freePointer(cursor);
  const annotationCount = api.FPDFPage_GetAnnotCount(handle);
  if (annotationCount === links.length) return links;
  for (let index = 0; index < annotationCount; index++) {
    const annotation = api.FPDFPage_GetAnnot(handle, index);
    if (isPushButton(page, annotation)) links.push(toLinkHandle(page, annotation));
    api.FPDFPage_CloseAnnot(annotation);
  }
  return links;
}
