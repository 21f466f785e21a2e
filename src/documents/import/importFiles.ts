import type { Document } from '../../domain/entities';
import { isAbortError, type TaskOptions } from '../../domain/task';
import type { ExternalFile } from '../../platform/DocumentInput';
import type { FileSystem } from '../../platform/FileSystem';
import type { StoredFile } from '../../storage/api/files';
import { discardOnFailure } from '../discardOnFailure';
import { importPdf, type ImportServices } from './importPdf';
import { assertImportableSize } from './importSizeLimit';

export interface FileImportServices extends ImportServices {
  readonly fileSystem: Pick<FileSystem, 'importFile' | 'getFileSize'>;
}

interface ImportOptions extends TaskOptions {
  readonly folderId: string | null;
  readonly allowsDuplicates: boolean;
}

export interface ImportResult {
  readonly documents: Document[];
  /** Files that were skipped because `existing` has the same bytes. */
  readonly duplicates: { file: ExternalFile; existing: Document }[];
  readonly failures: { file: ExternalFile; error: unknown }[];
}

/** Copies `source` to a temporary file, unless it exceeds the size limit. */
export async function copyExternalPdf(
  { storage, fileSystem }: Pick<FileImportServices, 'storage' | 'fileSystem'>,
  source: ExternalFile,
): Promise<StoredFile> {
  assertImportableSize(source.sizeBytes);
  const file = await storage.files.createTemporaryFile('pdf');
  await discardOnFailure(storage, file, async () => {
    await fileSystem.importFile(source.uri, file.path);
    // The other app's `sizeBytes` can be missing or wrong.
    assertImportableSize(await fileSystem.getFileSize(file.path));
  });
  return file;
}

async function importFile(
  services: FileImportServices,
  source: ExternalFile,
  { folderId, allowsDuplicates, signal }: ImportOptions,
): Promise<{ document: Document; isDuplicate: boolean }> {
  const { storage } = services;
  const file = await copyExternalPdf(services, source);
  try {
    const existing = allowsDuplicates ? null : await storage.library.findDuplicatePdf(file);
    const document =
      existing ?? (await importPdf(services, { file, name: source.name, folderId }, signal));
    return { document, isDuplicate: existing !== null };
  } finally {
    await storage.files.discardTemporaryFile(file);
  }
}

/** A failure does not stop the remaining files. Cancelling keeps the files already imported. */
export async function importFiles(
  services: FileImportServices,
  files: readonly ExternalFile[],
  options: ImportOptions,
): Promise<ImportResult> {
  const result: ImportResult = { documents: [], duplicates: [], failures: [] };
  // Redrawing the listing after each file would take longer than importing it.
  await services.storage.library.deferNotifications(async () => {
    for (const [index, file] of files.entries()) {
      if (options.signal?.aborted) break;
      try {
        const { document, isDuplicate } = await importFile(services, file, options);
        if (isDuplicate) result.duplicates.push({ file, existing: document });
        else result.documents.push(document);
      } catch (error) {
        if (!isAbortError(error)) result.failures.push({ file, error });
      }
      options.onProgress?.((index + 1) / files.length);
    }
  });
  return result;
}
