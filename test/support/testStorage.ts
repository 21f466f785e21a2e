import type { FileSystem } from '../../src/platform/FileSystem';
import { writeFile } from '../../src/storage/fileContent';
import { openStorage } from '../../src/storage/startup/openStorage';
import type { Storage } from '../../src/storage/api/Storage';
import type { NewPdf } from '../../src/storage/api/library';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { NodeSqlDriver } from '../fakes/NodeSqlDriver';

export async function writeTemporaryFile(
  { storage, fileSystem }: { storage: Storage; fileSystem: FileSystem },
  extension: string,
  bytes: Uint8Array,
) {
  const file = await storage.files.createTemporaryFile(extension);
  await writeFile(fileSystem, file.path, async (writeChunk) => writeChunk(bytes));
  return file;
}

/** Opens the real storage on node:sqlite. Pass an earlier result's services to restart the app. */
export async function createTestStorage({
  sqlDriver = new NodeSqlDriver(),
  fileSystem = new MemoryFileSystem(),
} = {}) {
  const storage = await openStorage({ sqlDriver, fileSystem });

  async function addPdf(bytes: Uint8Array, fields: Partial<Omit<NewPdf, 'file'>> = {}) {
    const file = await writeTemporaryFile({ storage, fileSystem }, 'pdf', bytes);
    const defaults = { name: 'Document.pdf', folderId: null, pageCount: 1, encrypted: false };
    return storage.library.createPdf({ ...defaults, ...fields, file });
  }

  return {
    storage,
    sqlDriver,
    fileSystem,
    addPdf,
    writeTemporaryFile: (extension: string, bytes: Uint8Array) =>
      writeTemporaryFile({ storage, fileSystem }, extension, bytes),
  };
}

export type TestStorage = Awaited<ReturnType<typeof createTestStorage>>;

export async function restartTestStorage(testStorage: TestStorage): Promise<TestStorage> {
  await testStorage.storage.close();
  return createTestStorage(testStorage);
}
