import type { TaskOptions } from '../../domain/task';
import { estimatePagesSizeBytes, openPagesFiles, readManifest } from '../archive/exportArchive';
import { streamFile, streamText, writeFile } from '../fileContent';
import type { StorageContext } from '../repositories/StorageContext';
import type { BackupSummary } from '../api/backups';
import type { StoredFile } from '../api/files';
import { getPagesEntryName, MANIFEST_ENTRY_NAME } from './backupLayout';
import { createProgressTracker } from './createProgressTracker';
import { ZipWriter } from './ZipWriter';

export function writeBackup(
  { database, fileSystem }: StorageContext,
  path: string,
  options: TaskOptions = {},
): Promise<BackupSummary> {
  return writeFile(fileSystem, path, async (writeChunk) => {
    const zip = new ZipWriter(writeChunk);
    // One task reads all rows, so they are consistent. The files are immutable and can follow it.
    const { files, trackProgress, missingFileCount } = await database.runTask(async (session) => {
      const manifest = await readManifest(session);
      const files: StoredFile[] = [];
      let totalBytes = await estimatePagesSizeBytes(session);
      for (const file of manifest.files) {
        const sizeBytes = await fileSystem.getFileSize(file.path);
        if (sizeBytes !== null) files.push(file);
        totalBytes += sizeBytes ?? 0;
      }
      const trackProgress = createProgressTracker(totalBytes, options);
      const manifestText = JSON.stringify({ ...manifest, files });
      await zip.addEntry(MANIFEST_ENTRY_NAME, 'deflate', streamText(manifestText));
      const documents = manifest.documents.filter(({ hasPagesFile }) => hasPagesFile);
      for (const [index, pagesFile] of (await openPagesFiles(session, documents)).entries()) {
        await zip.addEntry(
          getPagesEntryName(documents[index]),
          'deflate',
          trackProgress(pagesFile),
        );
      }
      return { files, trackProgress, missingFileCount: manifest.files.length - files.length };
    });
    for (const file of files) {
      await zip.addEntry(file.path, 'store', trackProgress(streamFile(fileSystem, file.path)));
    }
    await zip.writeDirectory();
    return { missingFileCount };
  });
}
