import { replacesContent } from '../../domain/comments/ranks';
import type { Document, Page } from '../../domain/entities';
import { findEnteredValue, getLocationKey } from '../../domain/forms/findEnteredValue';
import type { FileInspection } from '../../engine/rpc/writingMethods';
import type { PdfSession } from '../PdfSessions';
import { inspectMarks, type MarkInspection } from '../redaction/inspectMarks';
import { inspectFile, type ExportServices } from './exportServices';

interface EmptyField {
  readonly name: string;
  readonly label: string;
  readonly pageIndex: number;
}

/** Its page indexes are the document's. */
export interface DocumentInspection extends FileInspection, MarkInspection {
  readonly isSigned: boolean;
  /** One for each comment of the file that the user has deleted or rewritten. */
  readonly replacedCommentPageIndexes: readonly number[];
  /** The required form fields without a value, in tab order. */
  readonly emptyFields: readonly EmptyField[];
}

async function listEmptyFields(
  { storage }: ExportServices,
  document: Document,
  { pdf }: PdfSession,
  filePages: readonly (Page & { index: number })[],
): Promise<EmptyField[]> {
  const [{ fields }, items] = await Promise.all([
    pdf.readForm(),
    storage.items.listDocumentItems(document.id, ['formValue']),
  ]);
  const values = new Map(items.map((item) => [getLocationKey(item.pageId, item.rect), item]));
  return fields.flatMap((field) => {
    const { name, label, widgets, isRequired, isReadOnly, scripts } = field;
    if (!isRequired || isReadOnly || scripts.Calculate || widgets.length === 0) return [];
    const value = findEnteredValue(field, values, (pageIndex) => filePages[pageIndex].id);
    if ((value ?? field.fileValue).trim()) return [];
    return { name, label, pageIndex: filePages[widgets[0].pageIndex].index };
  });
}

/** Finds what a sender of the PDF may have overlooked, apart from hidden words. */
export async function inspectDocument(
  services: ExportServices,
  document: Document,
  session: PdfSession,
  signal: AbortSignal,
): Promise<DocumentInspection> {
  const { storage } = services;
  const [pages, { hasForm, signatureCount }, file] = await Promise.all([
    storage.pages.listPages(document.id),
    session.pdf.getFormInfo(),
    inspectFile(services, session, { signal, priority: 'index' }),
  ]);
  const edits = await storage.items.listDocumentItems(document.id, ['embeddedEdit']);
  const indexesById = new Map(pages.map(({ id }, index) => [id, index]));
  const filePages = pages
    .map((page, index) => ({ ...page, index }))
    .filter(({ paperStyle }) => paperStyle === null);
  return {
    ...(await inspectMarks(storage.items, session, document.id, pages, signal)),
    isSigned: signatureCount > 0,
    attachments: file.attachments.map(({ name, pageIndex }) => ({
      name,
      pageIndex: pageIndex === null ? null : filePages[pageIndex].index,
    })),
    commentPageIndexes: file.commentPageIndexes.map((pageIndex) => filePages[pageIndex].index),
    redactions: file.redactions.map((region) => ({
      ...region,
      pageIndex: filePages[region.pageIndex].index,
    })),
    replacedCommentPageIndexes: edits
      .filter(replacesContent)
      .map(({ pageId }) => indexesById.get(pageId)!),
    emptyFields: hasForm ? await listEmptyFields(services, document, session, filePages) : [],
  };
}
