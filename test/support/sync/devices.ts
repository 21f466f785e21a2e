import { DocumentRegistry } from '../../../src/documents/DocumentRegistry';
import type { PageItem } from '../../../src/domain/items/pageItems';
import { zipService } from '../../../src/engine/workers/zip/zipService';
import { getSyncContext } from '../../../src/storage/startup/syncContext';
import { openEditableCopy, writeEditableCopy } from '../../../src/sync/copies/editableCopy';
import { listNotices } from '../../../src/sync/merge/notices';
import { SyncRound } from '../../../src/sync/transfer/SyncRound';
import { MemoryRemote } from '../../fakes/MemoryRemote';
import { getRawDatabase } from '../libraryState';
import { createTestStorage, type TestStorage } from '../testStorage';

/** Adds sync to a test storage. Its sessions can open notebooks only. */
export function createDevice(drive: MemoryRemote, testStorage: TestStorage) {
  const { storage, fileSystem } = testStorage;
  const documents = new DocumentRegistry({
    storage,
    pdfSessions: { openSession: async () => null },
  });
  const network = { maxFileSizeBytes: Infinity };
  const canTransfer = (sizeBytes: number) => sizeBytes <= network.maxFileSizeBytes;
  const services = { storage, documents, remote: drive.connect(fileSystem), canTransfer };
  const { signal } = new AbortController();
  let roundCount = 0;
  return {
    ...testStorage,
    ...services,
    network,
    runRound: () =>
      new SyncRound(services, { signal, isFirst: roundCount++ === 0, onProgress: () => {} }).run(),
    listNotices: () => listNotices(getSyncContext(storage).database),
    editItems: (documentId: string, added: PageItem[], removed: PageItem[] = []) =>
      storage.items.commitChange(documentId, { added, removed }),
  };
}

export type Device = ReturnType<typeof createDevice>;

export async function createDevices(deviceCount: number, drive = new MemoryRemote()) {
  const devices: Device[] = [];
  while (devices.length < deviceCount) devices.push(createDevice(drive, await createTestStorage()));
  return { drive, devices };
}

/** Runs rounds until one round of each device has written nothing. */
export async function syncDevices(drive: MemoryRemote, devices: readonly Device[]) {
  const maxPassCount = 12;
  for (let passIndex = 0; passIndex < maxPassCount; passIndex++) {
    const oldNames = drive.listNames().join();
    const statuses: string[] = [];
    for (const device of devices) statuses.push((await device.runRound()).type);
    if (drive.listNames().join() === oldNames && !statuses.includes('pending')) return statuses;
  }
  throw new Error(`the devices still write after ${maxPassCount} passes`);
}

export const COPY_PATH = 'copy.zip';

const PDF_PASSWORD = 'secret';

export async function writeCopyBytes({ storage, fileSystem }: Device, documentId: string) {
  const password = (await storage.library.getDocument(documentId))!.encrypted ? PDF_PASSWORD : null;
  await writeEditableCopy(storage, documentId, COPY_PATH, { zipCodec: zipService, password });
  return fileSystem.readFile(COPY_PATH);
}

export function openCopyBytes(
  device: Device,
  bytes: Uint8Array,
  options: Partial<Parameters<typeof openEditableCopy>[2]> = {},
) {
  device.fileSystem.files.set(COPY_PATH, bytes);
  return openEditableCopy(device, COPY_PATH, {
    zipCodec: zipService,
    folderId: null,
    requestPassword: async () => PDF_PASSWORD,
    ...options,
  });
}

export async function sendEditableCopy(sender: Device, recipient: Device, documentId: string) {
  return openCopyBytes(recipient, await writeCopyBytes(sender, documentId));
}

/** Returns what every device must agree on, by ID. Modification times may differ by milliseconds. */
export async function describeSharedState(testStorage: TestStorage) {
  const { storage, fileSystem } = testStorage;
  const database = getRawDatabase(testStorage);
  const readFile = async (fileId: string) =>
    Buffer.from(fileSystem.readFile(await storage.files.getFilePath(fileId))).toString('latin1');
  const getPageId = (pageId: string) => pageId.split('--')[0];
  const columns = 'id, name, parent_id, deleted_at, trash_root_id';
  const documents = [] as object[];
  for (const row of database
    .prepare(`SELECT ${columns}, file_id, is_favourite, is_encrypted FROM documents ORDER BY id`)
    .all()) {
    const id = String(row.id);
    const items = await storage.items.listDocumentItems(id);
    const bookmarks = await storage.bookmarks.listBookmarks(id);
    const describeItem = async (item: PageItem) => ({
      ...item,
      pageId: undefined,
      ...('fileId' in item && item.fileId && { fileId: await readFile(item.fileId) }),
    });
    const pages = (await storage.pages.listPages(id)).map(async (page) => ({
      id: getPageId(page.id),
      source: page.paperStyle ? [page.paperStyle, page.geometry] : page.pdfPageIndex,
      space: page.space ?? null,
      bookmark: bookmarks.find(({ pageId }) => pageId === page.id)?.label,
      lines: await storage.recognition.getLines(page.id),
      items: await Promise.all(
        items
          .filter(({ pageId }) => pageId === page.id)
          .sort((first, second) => first.id.localeCompare(second.id))
          .map(describeItem),
      ),
    }));
    const clips = (await storage.clips.listClips(id))
      .sort((first, second) => first.id.localeCompare(second.id))
      .map(async (clip) => ({
        ...clip,
        fileId: await readFile(clip.fileId),
        pageVisits: clip.pageVisits.map((visit) => ({ ...visit, pageId: getPageId(visit.pageId) })),
      }));
    documents.push({
      ...row,
      file_id: row.file_id && (await readFile(String(row.file_id))),
      pages: await Promise.all(pages),
      clips: await Promise.all(clips),
    });
  }
  const signatures = await storage.signatures.listSignatures();
  return {
    folders: database.prepare(`SELECT ${columns} FROM folders ORDER BY id`).all(),
    documents,
    signatures: signatures.sort((first, second) => first.id.localeCompare(second.id)),
  };
}
