import type { Document } from '../../domain/entities';
import { AbortError, throwIfAborted, type TaskOptions } from '../../domain/task';
import { PdfError } from '../../engine/rpc/types';
import type { AnnotatedJob, ExportOutline, WriteJob } from '../../engine/rpc/writeJob';
import type { FileSystem } from '../../platform/FileSystem';
import type { Storage } from '../../storage/api/Storage';
import type { StoredFile } from '../../storage/api/files';
import { discardOnFailure } from '../discardOnFailure';
import { loadExportOutline } from '../outline/loadExportOutline';
import type { PdfSession } from '../PdfSessions';
import type { RedactionRequest } from '../redaction/buildRedactionJob';
import { hasRedactionMarks, type RedactionServices } from '../redaction/createRedactedCopy';
import {
  runWithRedactions,
  shouldSendRedactedCopy,
  type RedactionChoiceServices,
} from '../redaction/runWithRedactions';
import { buildAnnotatedJob, buildNotebookJob } from './exportJobs';
import type { ExportOptions } from './exportOptions';

export interface ExportServices
  extends RedactionServices, Omit<RedactionChoiceServices, 'storage'> {
  readonly fileSystem: FileSystem;
  /** Without it, an export that would remove a digital signature fails. */
  confirmSignatureRemoval?(document: Document): Promise<boolean>;
}

interface ExportRequest extends ExportOptions, Pick<RedactionRequest, 'erasedRegions'> {
  /** Appends the note texts and removes the password. */
  readonly isForPrint?: boolean;
}

/** A temporary file. Its receiver passes it to `discardTemporaryFile`. */
export interface ExportedFile extends StoredFile {
  readonly name: string;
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

/** A screen's copy of `document` may predate a rename or a page edit. */
export async function reloadDocument(
  storage: Pick<Storage, 'library'>,
  document: Document,
): Promise<Document> {
  const current = await storage.library.getDocument(document.id);
  if (!current) throw new RangeError(`document ${document.id} does not exist`);
  return current;
}

async function buildOutlinedNotebookJob(
  storage: ExportServices['storage'],
  notebook: Document,
): Promise<WriteJob> {
  const job = await buildNotebookJob(storage, notebook);
  return { ...job, outline: await loadExportOutline(storage, notebook.id, null) };
}

/** Returns null when the export is the original bytes. */
async function buildExportJob(
  services: ExportServices,
  document: Document,
  { isForPrint, ...options }: ExportRequest,
): Promise<WriteJob | null> {
  const { storage } = services;
  if (document.kind === 'notebook') return buildOutlinedNotebookJob(storage, document);
  const needsDecryption = isForPrint && document.encrypted;
  if (options.content === 'original' && !needsDecryption) return null;
  const session = await requirePdfSession(services, document);
  const { source } = session;
  let outline: ExportOutline | undefined;
  let recognisedPages: AnnotatedJob['recognisedPages'];
  try {
    if (!isForPrint) outline = await loadExportOutline(storage, document.id, session);
    if (!isForPrint) recognisedPages = await session.textSource.listRecognisedPages();
  } finally {
    session.release();
  }
  if (options.content === 'original') return { type: 'decrypted', source };
  const mode = isForPrint ? 'print' : options.content;
  const job = await buildAnnotatedJob(storage, document.id, { source, mode }, options);
  const isChanged =
    job.pages.length > 0 || job.paperPages?.length || outline || recognisedPages?.length;
  return isChanged || mode !== 'notes' ? { ...job, outline, recognisedPages } : null;
}

function writePdf(
  { storage, pdfEngine }: Pick<ExportServices, 'storage' | 'pdfEngine'>,
  job: WriteJob,
  outputPath: string,
  taskOptions: TaskOptions,
): Promise<{ pageCount: number }> {
  return pdfEngine.writePdf(job, outputPath, {
    ...taskOptions,
    readPageItems: (pageId) => storage.items.listPageItems(pageId),
  });
}

/** Only the writer detects that a signature would be removed, so a job that it rejects runs twice. */
async function writeWithSignatureConsent(
  services: ExportServices,
  document: Document,
  job: WriteJob,
  runJob: (job: WriteJob) => Promise<unknown>,
): Promise<void> {
  try {
    await runJob(job);
  } catch (error) {
    const needsConsent = error instanceof PdfError && error.code === 'SIGNATURE_AT_RISK';
    if (!needsConsent || job.type !== 'annotated' || !services.confirmSignatureRemoval) throw error;
    if (!(await services.confirmSignatureRemoval(document))) throw new AbortError();
    await runJob({ ...job, canRemoveSignatures: true });
  }
}

function getPdfName({ kind, name }: Document): string {
  return kind === 'pdf' ? name : `${name}.pdf`;
}

async function writeExport(
  services: ExportServices,
  requestedDocument: Document,
  request: ExportRequest,
  taskOptions: TaskOptions,
): Promise<ExportedFile> {
  const { storage, fileSystem } = services;
  const document = await reloadDocument(storage, requestedDocument);
  const job = await buildExportJob(services, document, request);
  const name = getPdfName(document);
  const file = await storage.files.createOutgoingFile(name);
  return discardOnFailure(storage, file, async () => {
    const runJob = (attempt: WriteJob): Promise<unknown> =>
      writePdf(services, attempt, file.path, taskOptions);
    if (job) await writeWithSignatureConsent(services, document, job, runJob);
    else await fileSystem.copyFile(await storage.files.getFilePath(document.fileId!), file.path);
    throwIfAborted(taskOptions.signal);
    return { ...file, name };
  });
}

/** Redaction rewrites the file, which removes any digital signature. */
async function requireSignatureConsent(
  services: ExportServices,
  document: Document,
  { pdf }: PdfSession,
): Promise<void> {
  if ((await pdf.getFormInfo()).signatureCount === 0) return;
  if (!services.confirmSignatureRemoval) {
    throw new PdfError(
      'SIGNATURE_AT_RISK',
      `document ${document.id} needs confirmSignatureRemoval`,
    );
  }
  if (!(await services.confirmSignatureRemoval(document))) throw new AbortError();
}

/**
 * Writes the file that printing, email, sharing and upload send, with any redaction marks applied.
 * Prompts for any password.
 */
export async function exportDocument(
  services: ExportServices,
  requestedDocument: Document,
  request: ExportRequest,
  taskOptions: TaskOptions = {},
): Promise<ExportedFile> {
  const document = await reloadDocument(services.storage, requestedDocument);
  const { content, erasedRegions, isForPrint } = request;
  const isMarked =
    content === 'original'
      ? await shouldSendRedactedCopy(services, document)
      : await hasRedactionMarks(services.storage, document);
  if (!isMarked && !erasedRegions?.length)
    return writeExport(services, document, request, taskOptions);
  // One session spans the steps, so that a locked file prompts once.
  const session = await requirePdfSession(services, document);
  try {
    if (!isForPrint) await requireSignatureConsent(services, document, session);
    return await runWithRedactions(
      services,
      [document],
      { ...taskOptions, erasedRegions },
      (view, options) => writeExport(view, document, request, options),
    );
  } finally {
    session.release();
  }
}

/** Saves a notebook as a new PDF in its folder. */
export async function exportNotebookToLibrary(
  { storage, pdfEngine }: Pick<ExportServices, 'storage' | 'pdfEngine'>,
  requestedNotebook: Document,
  taskOptions: TaskOptions = {},
): Promise<Document> {
  const notebook = await reloadDocument(storage, requestedNotebook);
  const job = await buildOutlinedNotebookJob(storage, notebook);
  const file = await storage.files.createTemporaryFile('pdf');
  return discardOnFailure(storage, file, async () => {
    const { pageCount } = await writePdf({ storage, pdfEngine }, job, file.path, taskOptions);
    throwIfAborted(taskOptions.signal);
    const { folderId } = notebook;
    const name = getPdfName(notebook);
    return storage.library.createPdf({ name, folderId, file, pageCount, encrypted: false });
  });
}
