import type { Document } from '../../domain/entities';
import type { TaskOptions } from '../../domain/task';
import type { DocumentOutput, OutgoingFile } from '../../platform/DocumentOutput';
import type { AppLifecycle } from '../../platform/system';
import { streamText, writeFile } from '../../storage/fileContent';
import {
  exportDocument,
  requirePdfSession,
  type ExportedFile,
  type ExportServices,
} from './exportDocument';
import type { ExportOptions } from './exportOptions';
import { buildSummary } from './exportSummary';
import { runSystemUi } from './runSystemUi';
import { discardInBackground, sendTemporaryFile, shareTemporaryFile } from './shareTemporaryFile';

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

function sendFile(
  services: SendServices,
  file: ExportedFile & OutgoingFile,
  destination: Destination,
): Promise<void> {
  const { documentOutput } = services;
  const openSystemUi = {
    print: () => documentOutput.printFile(file),
    email: () => documentOutput.emailFile(file, file.name),
    share: () => documentOutput.shareFile(file),
  }[destination];
  return sendTemporaryFile(services, file, openSystemUi);
}

/** The decrypted copy is deleted once both the print dialog and the document are closed. */
async function printEncryptedPdf(
  services: SendServices,
  document: Document,
  exportFile: () => Promise<ExportedFile & OutgoingFile>,
): Promise<void> {
  const { closeSignal, release } = await requirePdfSession(services, document);
  const file = await exportFile().catch((error: unknown) => {
    release();
    throw error;
  });
  closeSignal.addEventListener('abort', () => discardInBackground(services.storage, file));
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
  const summary = await services.runTask((task) => buildSummary(services, document, task));
  if (!summary) return false;
  await shareTemporaryFile(services, { name: summary.name, mimeType: 'text/markdown' }, (path) =>
    writeFile(services.fileSystem, path, streamText(summary.markdown)),
  );
  return true;
}
