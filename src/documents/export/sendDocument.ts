import type { Document } from '../../domain/entities';
import { MAX_IMPORT_SIZE_BYTES } from '../../domain/limits';
import type { TaskOptions } from '../../domain/task';
import { PdfError } from '../../engine/rpc/types';
import type { DocumentOutput, OutgoingFile } from '../../platform/DocumentOutput';
import type { AppLifecycle } from '../../platform/system';
import type { StoredFile } from '../../storage/api/files';
import { streamText, writeFile } from '../../storage/fileContent';
import { discardOnFailure } from '../discardOnFailure';
import type { BackgroundPreparation } from './BackgroundPreparation';
import { requirePdfSession, type ExportServices } from './exportServices';
import { buildSummary } from './exportSummary';
import { listFileNames, prepareFiles, type PreparedFile } from './prepareFiles';
import { runSystemUi } from './runSystemUi';
import type { ShareOptions, ShareRequest } from './shareOptions';
import { discardInBackground, sendTemporaryFiles, shareTemporaryFile } from './shareTemporaryFile';
import { writePageImages } from './writePageImages';

const PDF_MIME_TYPE = 'application/pdf';
/** Android's print dialog moves the app to the background well within this time. */
const PRINT_DIALOG_START_TIMEOUT_MS = 3000;

export type Destination = 'print' | 'email' | 'share';

export interface SendServices extends ExportServices {
  readonly documentOutput: DocumentOutput;
  readonly lifecycle: AppLifecycle;
  /** Shows the progress of `task`, and lets the user cancel it. */
  runTask<Result>(task: (options: TaskOptions) => Promise<Result>): Promise<Result>;
}

function toOutgoingFiles(files: readonly StoredFile[], mimeType: string): OutgoingFile[] {
  return files.map(({ path }) => ({ path, mimeType }));
}

function shareFiles(
  services: SendServices,
  files: readonly StoredFile[],
  mimeType: string,
): Promise<void> {
  const { documentOutput } = services;
  const outgoingFiles = toOutgoingFiles(files, mimeType);
  return sendTemporaryFiles(services, files, () =>
    files.length === 1
      ? documentOutput.shareFile(outgoingFiles[0])
      : documentOutput.shareFiles(outgoingFiles),
  );
}

/** Copies `file` to the temporary file that `createFile` returns, and discards it. */
async function moveFile(
  { storage, fileSystem }: SendServices,
  file: StoredFile,
  createFile: () => Promise<StoredFile>,
): Promise<StoredFile> {
  try {
    const target = await createFile();
    await discardOnFailure(storage, target, () => fileSystem.copyFile(file.path, target.path));
    return target;
  } finally {
    discardInBackground(storage, file);
  }
}

/** `preparation` must be that of `request`, apart from a name that was typed since. */
function resolvePreparedFiles(
  services: SendServices,
  request: ShareRequest,
  preparation: BackgroundPreparation | null,
): Promise<readonly PreparedFile[]> {
  return services.runTask(async (task) => {
    const files = await preparation?.takeFiles(task);
    if (!files) return prepareFiles(services, request, 'file', task);
    const [[file], [name]] = [files, listFileNames(request)];
    if (files.length > 1 || file.name === name) return files;
    const createFile = (): Promise<StoredFile> => services.storage.files.createOutgoingFile(name);
    return [{ ...file, ...(await moveFile(services, file, createFile)), name }];
  });
}

/** A decrypted copy is deleted once both the print dialog and the protected document are closed. */
async function printDocuments(services: SendServices, request: ShareRequest): Promise<void> {
  const protectedDocument = request.documents.find(({ encrypted }) => encrypted);
  const session = protectedDocument && (await requirePdfSession(services, protectedDocument));
  const [file] = await services
    .runTask((task) => prepareFiles(services, request, 'print', task))
    .catch((error: unknown) => {
      session?.release();
      throw error;
    });
  const printFile = (): Promise<void> =>
    services.documentOutput.printFile({ path: file.path, mimeType: PDF_MIME_TYPE });
  if (!session) return sendTemporaryFiles(services, [file], printFile);
  session.closeSignal.addEventListener('abort', () => discardInBackground(services.storage, file));
  await runSystemUi(services.lifecycle, printFile, {
    delayMs: PRINT_DIALOG_START_TIMEOUT_MS,
    onIdle: session.release,
  });
}

/** Sends nothing unless every export succeeds. Rejects with `AbortError` when the user cancels it. */
export async function sendDocuments(
  services: SendServices,
  request: ShareRequest,
  destination: Destination,
  preparation: BackgroundPreparation | null = null,
): Promise<void> {
  if (destination === 'print') {
    preparation?.dispose();
    return printDocuments(services, request);
  }
  const files = await resolvePreparedFiles(services, request, preparation);
  if (destination === 'share') return shareFiles(services, files, PDF_MIME_TYPE);
  const subject = files.map(({ name }) => name).join(', ');
  await sendTemporaryFiles(services, files, () =>
    services.documentOutput.emailFiles(toOutgoingFiles(files, PDF_MIME_TYPE), subject),
  );
}

/** Adds the only file of `request`, which `password` opens, beside its first document. */
export async function saveToLibrary(
  services: SendServices,
  request: ShareRequest,
  password: string | null,
  preparation: BackgroundPreparation | null = null,
): Promise<Document> {
  const { storage, pdfEngine } = services;
  const [prepared] = await resolvePreparedFiles(services, request, preparation);
  const file = await moveFile(services, prepared, () => storage.files.createTemporaryFile('pdf'));
  return discardOnFailure(storage, file, async () => {
    const { name, sizeBytes } = prepared;
    if (sizeBytes > MAX_IMPORT_SIZE_BYTES)
      throw new PdfError(
        'FILE_TOO_LARGE',
        `sizeBytes ${sizeBytes} exceeds ${MAX_IMPORT_SIZE_BYTES}`,
      );
    const pdf = await pdfEngine.openDocument({ path: file.path, password });
    pdf.close();
    const [{ folderId }] = request.documents;
    const encrypted = pdf.source.password !== null;
    return storage.library.createPdf({ name, folderId, file, pageCount: pdf.pageCount, encrypted });
  });
}

export async function sendPageImages(services: SendServices, request: ShareRequest): Promise<void> {
  const files = await services.runTask((task) => writePageImages(services, request, task));
  await shareFiles(services, files, 'image/png');
}

/** Resolves to false when the PDF has no highlight or note. */
export async function sendSummary(
  services: SendServices,
  document: Document,
  options?: ShareOptions,
): Promise<boolean> {
  const summary = await services.runTask((task) => buildSummary(services, document, options, task));
  if (!summary) return false;
  await shareTemporaryFile(services, { name: summary.name, mimeType: 'text/markdown' }, (path) =>
    writeFile(services.fileSystem, path, streamText(summary.markdown)),
  );
  return true;
}
