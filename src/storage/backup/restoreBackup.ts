import type { TaskOptions } from '../../domain/task';
import {
  assertValidArchive,
  parseManifest,
  type ArchivedDocument,
  type Manifest,
} from '../archive/archiveFormat';
import { ArchiveImporter } from '../archive/ArchiveImporter';
import { planImport } from '../archive/planImport';
import { readPages } from '../archive/readPages';
import { readText, writeFile, type ChunkProducer } from '../fileContent';
import type { StorageContext } from '../repositories/StorageContext';
import type { RestoreSummary } from '../api/backups';
import type { StoredFile } from '../api/files';
import { getPagesEntryName, MANIFEST_ENTRY_NAME } from './backupLayout';
import { createProgressTracker } from './createProgressTracker';
import { ZipReader } from './ZipReader';

/** About 200,000 documents. */
const MAX_MANIFEST_SIZE_BYTES = 128_000_000;

interface Backup {
  readonly manifest: Manifest;
  readonly openEntry: (name: string) => ChunkProducer;
}

async function openBackup(zip: ZipReader, options: TaskOptions): Promise<Backup> {
  const { sizeBytes } = zip.getEntry(MANIFEST_ENTRY_NAME);
  assertValidArchive(sizeBytes <= MAX_MANIFEST_SIZE_BYTES, `the manifest has ${sizeBytes} bytes`);
  const manifest = parseManifest(
    await readText((handleChunk) => zip.readEntry(MANIFEST_ENTRY_NAME, handleChunk)),
  );
  const pagesNames = manifest.documents
    .filter((document) => document.hasPagesFile)
    .map(getPagesEntryName);
  // Each pages file is read twice: to validate it, then to import it.
  const names = [...pagesNames, ...pagesNames, ...manifest.files.map((file) => file.path)];
  const totalBytes = names.reduce((sum, name) => sum + zip.getEntry(name).sizeBytes, 0);
  const trackProgress = createProgressTracker(totalBytes, options);
  return {
    manifest,
    openEntry: (name) => trackProgress((handleChunk) => zip.readEntry(name, handleChunk)),
  };
}

/** Validates the pages of `documents`, and returns the files that they refer to. */
async function listRequiredFiles(
  { manifest, openEntry }: Backup,
  documents: readonly ArchivedDocument[],
): Promise<StoredFile[]> {
  const documentIds = new Set(documents.map((document) => document.id));
  const clips = manifest.clips.filter((clip) => documentIds.has(clip.documentId));
  const fileIds = new Set<unknown>([...documents, ...clips].map(({ fileId }) => fileId));
  for (const document of documents) {
    await readPages(document, openEntry(getPagesEntryName(document)), (page) => {
      for (const item of page.items) fileIds.add(item?.fileId);
    });
  }
  return manifest.files.filter((file) => fileIds.has(file.id));
}

async function importBackup(
  { database, files, fileSystem }: StorageContext,
  backup: Backup,
): Promise<RestoreSummary> {
  const { manifest, openEntry } = backup;
  const plan = await database.runTask((session) => planImport(session, manifest));
  const extractedFiles = new Map<string, StoredFile>();
  try {
    // The file store chooses each path, so no name in the zip can affect where a file is written.
    for (const { id, path } of await listRequiredFiles(backup, plan.documents)) {
      const file = await files.createTemporaryFile(path.slice(path.lastIndexOf('.')));
      extractedFiles.set(id, file);
      await writeFile(fileSystem, file.path, openEntry(path));
    }
    const summary = await database.changeLibrary(async (session) => {
      for (const file of extractedFiles.values()) await files.recordFileSize(session, file.id);
      const importer = new ArchiveImporter(session, plan, extractedFiles, (document) =>
        openEntry(getPagesEntryName(document)),
      );
      return importer.importArchive(manifest);
    });
    return {
      ...summary,
      unchangedCount: manifest.documents.length - plan.documents.length,
    };
  } catch (error) {
    for (const file of extractedFiles.values()) await files.discardTemporaryFile(file);
    throw error;
  }
}

export async function restoreBackup(
  context: StorageContext,
  path: string,
  options: TaskOptions = {},
): Promise<RestoreSummary> {
  const reader = await context.fileSystem.openReader(path);
  try {
    return await importBackup(context, await openBackup(await ZipReader.open(reader), options));
  } finally {
    await reader.close();
  }
}
