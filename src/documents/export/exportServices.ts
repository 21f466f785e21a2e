import type { Document } from '../../domain/entities';
import { AbortError } from '../../domain/task';
import type { RequestOptions } from '../../engine/PdfDocument';
import type { HiddenText } from '../../engine/rpc/rasterMethods';
import type { FileInspection } from '../../engine/rpc/writingMethods';
import type { Storage } from '../../storage/api/Storage';
import type { PdfSession } from '../PdfSessions';
import type { RedactionServices } from '../redaction/redactionServices';
import type { RedactionChoiceServices } from '../redaction/runWithRedactions';

export interface HiddenWordPage extends HiddenText {
  /** In the document. */
  readonly pageIndex: number;
  readonly filePageIndex: number;
}

/** The prompts and notifications of an export. */
export interface ExportPrompts
  extends
    Pick<RedactionServices, 'reportRasterisedPages'>,
    Pick<RedactionChoiceServices, 'promptForRedactedCopy'> {
  /** Without it, an export that would remove a digital signature fails. */
  confirmSignatureRemoval?(document: Document): Promise<boolean>;
  /** For a signed PDF, whose signature the removal ends. Null cancels. Without it, they are removed. */
  chooseHiddenWordRemoval?(document: Document, wordCount: number): Promise<boolean | null>;
}

export interface ExportServices extends ExportPrompts, RedactionServices {
  /** Returns the result of a search that is already running, instead of a new one. */
  loadHiddenWords?(document: Document, signal?: AbortSignal): Promise<HiddenWordPage[]>;
}

/** Rejects with `AbortError` when the user cancels the password prompt. */
export async function requirePdfSession(
  { pdfSessions }: Pick<ExportServices, 'pdfSessions'>,
  document: Document,
): Promise<PdfSession> {
  const session = await pdfSessions.openSession(document);
  if (!session) throw new AbortError();
  return session;
}

export function inspectFile(
  { pdfEngine }: ExportServices,
  { source }: PdfSession,
  options: RequestOptions,
): Promise<FileInspection> {
  return pdfEngine.serveFiles((callbacks) =>
    pdfEngine.callService('writing', 'inspectFile', source, { ...options, callbacks }),
  );
}

/** A screen's copy of `document` may predate a rename or a page edit. */
export async function reloadDocument(
  storage: Pick<Storage, 'library'>,
  document: Document,
): Promise<Document> {
  const current = await storage.library.getDocument(document.id);
  if (!current) throw new RangeError(`document ${document.id} does not exist`);
  return current;
}

export function getPdfName({ kind, name }: Document): string {
  return kind === 'pdf' ? name : `${name}.pdf`;
}
