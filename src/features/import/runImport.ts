import type { Document } from '../../domain/entities';
import type { ExternalFile } from '../../platform/DocumentInput';
import { describeError, formatCount, runWithProgress, showToast } from '../../ui';
import { importFiles, type ImportResult } from '../../documents/import/importFiles';
import { retainImageFile } from '../../documents/import/retainImageFile';
import { hasPdfErrorCode } from '../../engine/rpc/types';
import type { AppServices } from '../../services/AppServices';
import { offerUpdate } from './newVersion/updateFlow';
import { openRefusedCopies } from './openRefusedCopies';
import { promptForDuplicates } from './promptForDuplicates';

export interface ImportFailure {
  readonly message: string;
  /** Copies of the rejected files that are images, from which a PDF can be made. */
  readonly imageFiles: ExternalFile[];
}

async function describeFailures(
  services: AppServices,
  failures: ImportResult['failures'],
): Promise<ImportFailure | null> {
  const messages: string[] = [];
  const imageFiles: ExternalFile[] = [];
  for (const { file, error } of failures) {
    // Without the copy, the message only lacks its offer.
    const imageFile = hasPdfErrorCode(error, 'NOT_PDF')
      ? await retainImageFile(services, file).catch(() => null)
      : null;
    if (imageFile) imageFiles.push(imageFile);
    const reason = imageFile
      ? 'The file is not a PDF, but you can make one from this image.'
      : describeError(error);
    messages.push(`Couldn’t import ${file.name ? `“${file.name}”` : 'a file'}. ${reason}`);
  }
  return messages.length > 0 ? { message: messages.join('\n\n'), imageFiles } : null;
}

/** Imports `files` with progress, prompts once about duplicates, and releases the files. */
export async function runImport(
  services: AppServices,
  files: readonly ExternalFile[],
  folderId: string | null,
  openDocument: (document: Document) => void,
  { isFromOtherApp = false } = {},
): Promise<{ documents: Document[]; failure: ImportFailure | null }> {
  const importBatch = (
    batch: readonly ExternalFile[],
    allowsDuplicates: boolean,
  ): Promise<ImportResult> =>
    runWithProgress(`Importing ${formatCount(batch.length, 'file')}…`, (taskOptions) =>
      importFiles(services, batch, { ...taskOptions, folderId, allowsDuplicates }),
    );
  try {
    const { documents, duplicates, failures } = await importBatch(files, false);
    const choice = duplicates.length > 0 ? await promptForDuplicates(duplicates) : null;
    if (choice === 'open') openDocument(duplicates[0].existing);
    if (choice === 'keep') {
      const copies = await importBatch(
        duplicates.map(({ file }) => file),
        true,
      );
      documents.push(...copies.documents);
      failures.push(...copies.failures);
    }
    if (documents.length > 0) {
      const subject =
        documents.length === 1 ? `“${documents[0].name}”` : formatCount(documents.length, 'file');
      const folderName = await services.storage.library.getFolderName(documents[0].folderId);
      showToast(`Imported ${subject} to ${folderName}`);
      // The files are imported either way, so a failure to compare them shows nothing.
      void Promise.allSettled([offerUpdate(services, documents)]);
    }
    const refused = await openRefusedCopies(services, failures, {
      folderId,
      requiresConfirmation: !isFromOtherApp,
    });
    return {
      documents: [...documents, ...refused.documents],
      failure: await describeFailures(services, refused.failures),
    };
  } finally {
    await Promise.all(files.map((file) => file.release()));
  }
}
