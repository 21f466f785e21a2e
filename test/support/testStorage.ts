import { openStorage } from '../../src/storage/openStorage';
import type { NewPdf } from '../../src/storage/Storage';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { NodeSqlDriver } from '../fakes/NodeSqlDriver';

/** Opens the real storage on node:sqlite. Pass an earlier result's services to restart the app. */
export async function createTestStorage({
  sqlDriver = new NodeSqlDriver(),
  fileSystem = new MemoryFileSystem(),
} = {}) {
  const storage = await openStorage({ sqlDriver, fileSystem });

  async function writeTemporaryFile(extension: string, bytes: Uint8Array) {
    const file = await storage.files.createTemporaryFile(extension);
    const writer = await fileSystem.openWriter(file.path);
    await writer.appendBytes(bytes);
    await writer.close();
    return file;
  }

  async function addPdf(bytes: Uint8Array, fields: Partial<Omit<NewPdf, 'file'>> = {}) {
    const file = await writeTemporaryFile('pdf', bytes);
    const defaults = { name: 'Document.pdf', folderId: null, pageCount: 1, encrypted: false };
    return storage.library.createPdf({ ...defaults, ...fields, file });
  }

  return { storage, sqlDriver, fileSystem, writeTemporaryFile, addPdf };
}

export type TestStorage = Awaited<ReturnType<typeof createTestStorage>>;

export async function restartTestStorage(testStorage: TestStorage): Promise<TestStorage> {
  await testStorage.storage.close();
  return createTestStorage(testStorage);
}
