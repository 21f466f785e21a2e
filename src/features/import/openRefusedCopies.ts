import type { ImportResult } from '../../documents/import/importFiles';
import { ImportSizeError } from '../../documents/import/importSizeLimit';
import { EDITABLE_COPY_EXTENSION } from '../../domain/library/names';
import type { Document } from '../../domain/entities';
import { isAbortError } from '../../domain/task';
import { hasPdfErrorCode } from '../../engine/rpc/types';
import type { ExternalFile } from '../../platform/DocumentInput';
import type { AppServices } from '../../services/AppServices';
import { isEditableCopy, receiveEditableCopy } from '../../services/sync/receiveEditableCopy';
import { runWithProgress, showConfirmDialog } from '../../ui';

type Failure = ImportResult['failures'][number];

interface OpenOptions {
  readonly folderId: string | null;
  /** False for a file that the user has already opened with this app. */
  readonly requiresConfirmation: boolean;
}

function canBeEditableCopy({ file, error }: Failure): boolean {
  if (error instanceof ImportSizeError) return file.name.endsWith(EDITABLE_COPY_EXTENSION);
  return hasPdfErrorCode(error, 'NOT_PDF');
}

function confirmOpening({ name }: ExternalFile): Promise<boolean> {
  return showConfirmDialog({
    title: 'Open this editable copy?',
    message: `“${name}” is not a PDF, but a document with its notes and recordings. If your library has that document, the copy updates it.`,
    confirmLabel: 'Open editable copy',
  });
}

/** Opens the editable copies among the files that Import refused, and returns the other failures. */
export async function openRefusedCopies(
  services: AppServices,
  failures: readonly Failure[],
  { folderId, requiresConfirmation }: OpenOptions,
): Promise<Pick<ImportResult, 'documents' | 'failures'>> {
  const { storage, fileSystem } = services;
  const result: Pick<ImportResult, 'documents' | 'failures'> = { documents: [], failures: [] };

  /** Null if `source` is no editable copy, and empty if the user declines. */
  async function openFile(source: ExternalFile): Promise<Document[] | null> {
    const file = await storage.files.createTemporaryFile('zip');
    try {
      const isCopy = await runWithProgress('Reading the file…', async () => {
        await fileSystem.importFile(source.uri, file.path);
        return isEditableCopy(services, file.path);
      });
      // A damaged copy fails to open with a message that says so.
      if (!isCopy && !source.name.endsWith(EDITABLE_COPY_EXTENSION)) return null;
      if (isCopy && requiresConfirmation && !(await confirmOpening(source))) return [];
      return [await receiveEditableCopy(services, file.path, folderId)];
    } finally {
      await storage.files.discardTemporaryFile(file);
    }
  }

  for (const failure of failures) {
    try {
      const documents = canBeEditableCopy(failure) ? await openFile(failure.file) : null;
      if (documents) result.documents.push(...documents);
      else result.failures.push(failure);
    } catch (error) {
      if (!isAbortError(error)) result.failures.push({ ...failure, error });
    }
  }
  return result;
}
