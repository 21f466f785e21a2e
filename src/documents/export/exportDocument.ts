import type { Document } from '../../domain/entities';
import { AbortError, throwIfAborted, type TaskOptions } from '../../domain/task';
import { holdUserActivity } from '../../domain/userActivity';
import { PdfError } from '../../engine/rpc/types';
import type { AnnotatedJob, ExportOutline, WriteJob } from '../../engine/rpc/writeJob';
import type { StoredFile } from '../../storage/api/files';
import { discardOnFailure } from '../discardOnFailure';
import { loadExportOutline } from '../outline/loadExportOutline';
import type { PdfSession } from '../PdfSessions';
import type { ErasedRegion, RedactionRequest } from '../redaction/buildRedactionJob';
import type { RedactionServices } from '../redaction/redactionServices';
import { redactExcerpts } from '../redaction/redactExcerpts';
import {
  needsRedactedCopy,
  runWithRedactions,
  shouldSendRedactedCopy,
} from '../redaction/runWithRedactions';
import { buildAnnotatedJob, buildNotebookJob } from './exportJobs';
import { appliesFileRedactions, type ExportOptions } from './exportOptions';
import {
  getPdfName,
  reloadDocument,
  requirePdfSession,
  type ExportServices,
} from './exportServices';
import { listHiddenWordRegions, removesHiddenWords } from './findHiddenWords';
import { listCoveredRegions } from './listCoveredRegions';
import { listFileRedactions } from './listErasedRegions';

interface ExportRequest extends ExportOptions {
  /** Appends the note texts and removes the password. */
  readonly isForPrint?: boolean;
  /** The result is the input of another copy, so it is not the original even without notes. */
  readonly isIntermediate?: boolean;
  /** The caller removes the result's comments, so what they hide must not be in it. */
  readonly erasesCoveredContent?: boolean;
  /** By default, that of the document. */
  readonly name?: string;
  /** For a caller that only reads the result: the stored file itself, if the export equals it. */
  readonly canReturnStoredFile?: boolean;
}

/** A temporary file. Its receiver passes it to `discardTemporaryFile`. */
export interface ExportedFile extends StoredFile {
  readonly name: string;
  /** Null for a copy of the stored bytes. */
  readonly job: WriteJob | null;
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
  signal?: AbortSignal,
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
    if (!isForPrint) outline = await loadExportOutline(storage, document.id, session, signal);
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
  { storage, pdfEngine }: Pick<RedactionServices, 'storage' | 'pdfEngine'>,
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

async function writeExport(
  services: ExportServices,
  requestedDocument: Document,
  request: ExportRequest,
  taskOptions: TaskOptions,
): Promise<ExportedFile> {
  const { storage, fileSystem } = services;
  const document = await reloadDocument(storage, requestedDocument);
  const job = await buildExportJob(services, document, request, taskOptions.signal);
  const name = request.name ?? getPdfName(document);
  if (!job && request.canReturnStoredFile) {
    const id = document.fileId!;
    return { id, path: await storage.files.getFilePath(id), name, job };
  }
  const file = await storage.files.createOutgoingFile(name);
  return discardOnFailure(storage, file, async () => {
    const runJob = (attempt: WriteJob): Promise<unknown> =>
      writePdf(services, attempt, file.path, taskOptions);
    if (job) await writeWithSignatureConsent(services, document, job, runJob);
    else await fileSystem.copyFile(await storage.files.getFilePath(document.fileId!), file.path);
    throwIfAborted(taskOptions.signal);
    return { ...file, name, job };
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

/** A signed PDF loses its hidden words only by the user's choice, which covers its signature too. */
async function selectErasedRegions(
  services: ExportServices,
  document: Document,
  { pdf }: PdfSession,
  request: ExportRequest,
  signal: AbortSignal | undefined,
): Promise<{ erasedRegions: ErasedRegion[]; hasSignatureConsent?: boolean }> {
  const erasedRegions = await listHiddenWordRegions(services, document, request, signal);
  const isDefault = erasedRegions.length > 0 && !request.hiddenWords && !request.isForPrint;
  if (!isDefault || !services.chooseHiddenWordRemoval || !(await pdf.getFormInfo()).signatureCount)
    return { erasedRegions };
  const wordCount = erasedRegions.reduce((sum, region) => sum + region.wordCount, 0);
  const shouldRemove = await services.chooseHiddenWordRemoval(document, wordCount);
  if (shouldRemove === null) throw new AbortError();
  return { erasedRegions: shouldRemove ? erasedRegions : [], hasSignatureConsent: shouldRemove };
}

/** Only the user's choice keeps the marks unapplied, and only the original has a replaced comment. */
async function chooseRedaction(
  services: ExportServices,
  document: Document,
  { content, isIntermediate, erasesCoveredContent, shouldKeepAttachments }: ExportRequest,
): Promise<RedactionRequest> {
  const isOriginal = content === 'original';
  return {
    erasesCoveredContent,
    shouldKeepAttachments,
    keepsMarks: isOriginal && !(await shouldSendRedactedCopy(services, document)),
    omitsReplacedComments: isOriginal && isIntermediate,
  };
}

/**
 * Writes the file that printing, email, sharing and upload send, with any redaction marks applied
 * and any hidden words removed. Prompts for any password.
 */
export async function exportDocument(
  services: ExportServices,
  requestedDocument: Document,
  request: ExportRequest,
  taskOptions: TaskOptions = {},
): Promise<ExportedFile> {
  const document = await reloadDocument(services.storage, requestedDocument);
  const redaction = await chooseRedaction(services, document, request);
  const isCopyRequired = await needsRedactedCopy(services, document, redaction);
  const writeUnredacted = (): Promise<ExportedFile> =>
    writeExport(redactExcerpts(services), document, request, taskOptions);
  const { erasesCoveredContent } = redaction;
  const mayEraseContent =
    document.kind === 'pdf' &&
    (erasesCoveredContent ||
      appliesFileRedactions(request) ||
      removesHiddenWords(document, request));
  if (!isCopyRequired && !mayEraseContent) return writeUnredacted();
  // One session spans the steps, so that a locked file prompts once.
  const session = await requirePdfSession(services, document);
  // Text that is recognised after the search for hidden words must not enter the export.
  const resumeRecognition = holdUserActivity();
  try {
    const { erasedRegions: wordRegions, hasSignatureConsent } = await selectErasedRegions(
      services,
      document,
      session,
      request,
      taskOptions.signal,
    );
    const coveredRegions = erasesCoveredContent
      ? await listCoveredRegions(services, document, session, request, taskOptions.signal)
      : [];
    const fileRedactions = await listFileRedactions(
      services,
      document,
      request,
      taskOptions.signal,
    );
    const erasedRegions = [...wordRegions, ...coveredRegions, ...fileRedactions];
    if (!isCopyRequired && erasedRegions.length === 0) return await writeUnredacted();
    if (!request.isForPrint && !hasSignatureConsent)
      await requireSignatureConsent(services, document, session);
    // The redacted file is deleted when the view closes.
    const viewRequest = { ...request, canReturnStoredFile: false };
    return await runWithRedactions(
      services,
      [document],
      { ...taskOptions, ...redaction, erasedRegions },
      (view, options) => writeExport(view, document, viewRequest, options),
    );
  } finally {
    resumeRecognition();
    session.release();
  }
}

/** Saves a notebook as a new PDF in its folder. */
export async function exportNotebookToLibrary(
  services: RedactionServices,
  requestedNotebook: Document,
  taskOptions: TaskOptions = {},
): Promise<Document> {
  const { storage, pdfEngine } = redactExcerpts(services);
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
