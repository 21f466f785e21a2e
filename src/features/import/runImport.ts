import type { Document } from '../../domain/entities';
import type { ExternalFile } from '../../platform/DocumentInput';
import { describeError, formatCount, runWithProgress, showToast } from '../../ui';
import {
  importFiles,
  type FileImportServices,
  type ImportResult,
} from '../../documents/import/importFiles';
import { promptForDuplicates } from './promptForDuplicates';

/** Imports `files` with progress, prompts once about duplicates, and releases the files. */
export async function runImport(
  services: FileImportServices,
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
