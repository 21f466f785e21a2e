import { transformRect } from '../../../domain/geometry/matrix';
import { getUserToPageMatrix, type OrientedRect } from '../../../domain/geometry/pageGeometry';
import type { PageText, TextBlock } from '../../../domain/text/pageText';
import {
  normaliseText,
  readNoteText,
  readNumberEntry,
  readTextEntry,
  readVisibleType,
} from './annotationEntries';
import { findOwner, visitPageComments, type CommentNode } from './commentNodes';
import type { LoadedPage } from './PageLoader';

const FPDF_FORMFIELD_COMBOBOX = 4;
const FPDF_FORMFIELD_LISTBOX = 5;
const FPDF_FORMFIELD_TEXTFIELD = 6;
/** The type of a widget that the document's field tree does not list. */
const UNLISTED_FIELD_TYPE = -1;
const PASSWORD_FLAG = 1 << 13;

function readSelectedLabels({ pdfium, formHandle }: LoadedPage, widget: number): string[] {
  const { api } = pdfium;
  return Array.from(
    { length: api.FPDFAnnot_GetOptionCount(formHandle, widget) },
    (_, index) => index,
  )
    .filter((index) => api.FPDFAnnot_IsOptionSelected(formHandle, widget, index))
    .map((index) =>
      pdfium.readString((...buffer) =>
        api.FPDFAnnot_GetOptionLabel(formHandle, widget, index, ...buffer),
      ),
    );
}

function readUnlistedFieldText({ pdfium }: LoadedPage, widget: number): string | null {
  if ((readNumberEntry(pdfium, widget, 'Ff') ?? 0) & PASSWORD_FLAG) return null;
  const fieldType = readTextEntry(pdfium, widget, 'FT');
  return fieldType === 'Tx' || fieldType === 'Ch'
    ? (readTextEntry(pdfium, widget, 'V') ?? '')
    : null;
}

/** Returns null for a button, a signature and a password. */
function readFieldText(page: LoadedPage, widget: number): string | null {
  const { pdfium, formHandle } = page;
  const { api } = pdfium;
  const readValue = (): string =>
    normaliseText(
      pdfium.readString((...buffer) =>
        api.FPDFAnnot_GetFormFieldValue(formHandle, widget, ...buffer),
      ),
    ) ?? '';
  switch (api.FPDFAnnot_GetFormFieldType(formHandle, widget)) {
    case FPDF_FORMFIELD_TEXTFIELD:
      return api.FPDFAnnot_GetFormFieldFlags(formHandle, widget) & PASSWORD_FLAG
        ? null
        : readValue();
    case FPDF_FORMFIELD_COMBOBOX:
    case FPDF_FORMFIELD_LISTBOX:
      return readSelectedLabels(page, widget).join('\n') || readValue();
    case UNLISTED_FIELD_TYPE:
      return readUnlistedFieldText(page, widget);
    default:
      return null;
  }
}

function readRect({ pdfium, getFrame }: LoadedPage, annotation: number): OrientedRect {
  const frame = getFrame();
  pdfium.api.FPDFAnnot_GetRect(annotation, pdfium.scratch);
  const rect = transformRect(getUserToPageMatrix(frame), pdfium.getScratchRect());
  return { ...rect, rotation: frame.rotation };
}

function readFieldBlocks(page: LoadedPage): TextBlock[] {
  const { pdfium, handle } = page;
  const blocks: TextBlock[] = [];
  const entryCount = pdfium.api.FPDFPage_GetAnnotCount(handle);
  for (let index = 0; index < entryCount; index++) {
    const annotation = pdfium.api.FPDFPage_GetAnnot(handle, index);
    const text =
      readVisibleType(pdfium, annotation) === 'widget' ? readFieldText(page, annotation) : null;
    if (text !== null) blocks.push({ type: 'field', rect: readRect(page, annotation), text });
    pdfium.api.FPDFPage_CloseAnnot(annotation);
  }
  return blocks;
}

function isListed(node: CommentNode): boolean {
  return node.role === 'mark' || (node.role === 'reply' && findOwner(node) !== null);
}

/** Reads the searchable text of the page's fields and comments. */
export function readAnnotationText(page: LoadedPage): Omit<PageText, 'source' | 'text'> {
  const { pdfium } = page;
  const blocks = readFieldBlocks(page);
  const comments: string[] = [];
  const commentRanks: number[] = [];
  return visitPageComments(page, (nodes) => {
    const listedNodes = nodes.filter(isListed);
    for (const { handle, type, rank } of listedNodes) {
      const noteText = readNoteText(pdfium, handle);
      const isBlock = type === 'freeText';
      if (isBlock) blocks.push({ type, rect: readRect(page, handle), text: noteText ?? '', rank });
      const parts = [readTextEntry(pdfium, handle, 'T'), !isBlock && noteText].filter(Boolean);
      if (parts.length === 0) continue;
      comments.push(parts.join(': '));
      commentRanks.push(rank);
    }
    return { blocks, comments, commentRanks, annotationCount: listedNodes.length };
  });
}
