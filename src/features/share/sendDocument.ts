import type { Document } from '../../domain/entities';
import type { TaskOptions } from '../../domain/task';
import type { DocumentOutput, OutgoingFile } from '../../platform/DocumentOutput';
import type { AppLifecycle } from '../../platform/system';
import {
  exportDocument,
  openSession,
  type ExportedFile,
  type ExportServices,
} from './exportDocument';
import type { ExportOptions } from './exportOptions';
import { exportSummary } from './exportSummary';
import { runSystemUi } from './runSystemUi';

const PDF_MIME_TYPE = 'application/pdf';
/** A receiving app or a nearby transfer may still read the file after the user has returned. */
const SENT_FILE_RETENTION_MS = 30 * 60 * 1000;
/** Android's print dialog moves the app to the background well within this time. */
const PRINT_DIALOG_START_TIMEOUT_MS = 3000;

export type Destination = 'print' | 'email' | 'share';

export interface SendServices extends ExportServices {
  readonly documentOutput: DocumentOutput;
  readonly lifecycle: AppLifecycle;
  /** Shows the progress of `task`, and lets the user cancel it. */
  runTask<Result>(task: (options: TaskOptions) => Promise<Result>): Promise<Result>;
}

function discardFile({ storage }: SendServices, file: ExportedFile): void {
  // After a failure the file is still recorded as temporary, so the next start deletes it.
  storage.files.discardTemporaryFile(file).catch(console.warn);
}

function sendFile(
  services: SendServices,
  file: ExportedFile & OutgoingFile,
  destination: Destination,
): Promise<void> {
  const { documentOutput, lifecycle } = services;
  const openSystemUi = {
    print: () => documentOutput.printFile(file),
    email: () => documentOutput.emailFile(file, file.name),
    share: () => documentOutput.shareFile(file),
  }[destination];
  return runSystemUi(lifecycle, openSystemUi, {
    delayMs: SENT_FILE_RETENTION_MS,
    onIdle: () => discardFile(services, file),
  });
}

/** The decrypted copy is deleted once both the print dialog and the document are closed. */
async function printEncryptedPdf(
  services: SendServices,
  document: Document,
  exportFile: () => Promise<ExportedFile & OutgoingFile>,
): Promise<void> {
  const { closeSignal, release } = await openSession(services, document);
  const file = await exportFile().catch((error: unknown) => {
    release();
    throw error;
  });
  closeSignal.addEventListener('abort', () => discardFile(services, file));
  await runSystemUi(services.lifecycle, () => services.documentOutput.printFile(file), {
    delayMs: PRINT_DIALOG_START_TIMEOUT_MS,
    onIdle: release,
  });
}

/** Sends nothing unless the export succeeds. Rejects with `AbortError` when the user cancels it. */
export async function sendDocument(
  services: SendServices,
  document: Document,
  options: ExportOptions,
  destination: Destination,
): Promise<void> {
  const request = { ...options, isForPrint: destination === 'print' };
  const exportFile = async (): Promise<ExportedFile & OutgoingFile> => ({
    ...(await services.runTask((task) => exportDocument(services, document, request, task))),
    mimeType: PDF_MIME_TYPE,
  });
  if (request.isForPrint && document.encrypted) {
    return printEncryptedPdf(services, document, exportFile);
  }
  return sendFile(services, await exportFile(), destination);
}

/** Resolves to false when the PDF has no highlight or note. */
export async function sendSummary(services: SendServices, document: Document): Promise<boolean> {
  const file = await services.runTask((task) => exportSummary(services, document, task));
  if (file) await sendFile(services, { ...file, mimeType: 'text/markdown' }, 'share');
  return file !== null;
}
