import type { Document } from '../../domain/entities';
import type { ExternalFile } from '../../platform/DocumentInput';
import { describeError, formatCount, runWithProgress, showToast } from '../../ui';
import { importFiles, type ImportResult } from '../../documents/import/importFiles';
import type { AppServices } from '../../services/AppServices';
import { offerUpdate } from './newVersion/updateFlow';
import { promptForDuplicates } from './promptForDuplicates';

/** Imports `files` with progress, prompts once about duplicates, and releases the files. */
export async function runImport(
  services: AppServices,
  files: readonly ExternalFile[],
  folderId: string | null,
  openDocument: (document: Document) => void,
): Promise<{ documents: Document[]; failureMessage: string | null }> {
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
    const messages = failures.map(
      ({ file, error }) =>
        `Couldn’t import ${file.name ? `“${file.name}”` : 'a file'}. ${describeError(error)}`,
    );
    return { documents, failureMessage: messages.join('\n\n') || null };
  } finally {
    await Promise.all(files.map((file) => file.release()));
  }
}
