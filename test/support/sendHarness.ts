import type { ExportPrompts } from '../../src/documents/export/exportServices';
import {
  sendDocuments,
  type Destination,
  type SendServices,
} from '../../src/documents/export/sendDocument';
import { DEFAULT_SHARE_OPTIONS, type ShareOptions } from '../../src/documents/export/shareOptions';
import { PdfSessions } from '../../src/documents/PdfSessions';
import type { Document } from '../../src/domain/entities';
import type { OrientedRect } from '../../src/domain/geometry/pageGeometry';
import type { OutgoingFile } from '../../src/platform/DocumentOutput';
import type { LifecycleEvent } from '../../src/platform/system';
import { createMark, type MarkType } from '../fixtures/marks';
import { buildPaperPages } from '../fixtures/sampleLibrary';
import { createNodeEngine } from './nodeEngine';
import { createTestStorage } from './testStorage';

export const PASSWORD = 'secret';
export const FIRST_LINE: OrientedRect = { x: 70, y: 84, width: 300, height: 20, rotation: 0 };

/** `password` answers every password prompt. */
export async function createSendHarness(password = PASSWORD) {
  const testStorage = await createTestStorage();
  const { storage, fileSystem } = testStorage;
  const pdfEngine = createNodeEngine(fileSystem);
  const lifecycleEvents = new EventTarget();
  const sentFiles: OutgoingFile[] = [];
  const recordFile = async (file: OutgoingFile) => void sentFiles.push(file);
  const recordFiles = async (files: readonly OutgoingFile[]) => void sentFiles.push(...files);
  const prompts: ExportPrompts = {};
  const services = {
    ...prompts,
    storage,
    fileSystem,
    pdfEngine,
    pdfSessions: new PdfSessions(storage, pdfEngine, (_, verifyPassword) =>
      verifyPassword(password),
    ),
    documentOutput: {
      printFile: recordFile,
      shareFile: recordFile,
      shareFiles: recordFiles,
      emailFiles: recordFiles,
      canSendEmail: async () => true,
    },
    lifecycle: {
      subscribe: (event, listener) => {
        lifecycleEvents.addEventListener(event, listener);
        return () => lifecycleEvents.removeEventListener(event, listener);
      },
    },
    runTask: (task) => task({}),
  } satisfies SendServices;
  const readFile = ({ path }: OutgoingFile) => ({ path, bytes: fileSystem.readFile(path) });
  const sendFiles = async (
    documents: Document[],
    destination: Destination,
    options?: Partial<ShareOptions>,
  ) => {
    const startIndex = sentFiles.length;
    const request = { documents, options: { ...DEFAULT_SHARE_OPTIONS, ...options } };
    await sendDocuments(services, request, destination);
    return sentFiles.slice(startIndex).map(readFile);
  };
  return {
    ...testStorage,
    services,
    sentFiles,
    readSentFile: () => readFile(sentFiles.at(-1)!),
    emitEvent: (event: LifecycleEvent) => lifecycleEvents.dispatchEvent(new Event(event)),
    addNotebook: (name: string, pageCount: number, folderId: string | null = null) =>
      storage.library.createNotebook(name, folderId, buildPaperPages(pageCount)),
    async addMark(
      document: Document,
      pageIndex: number,
      type: MarkType,
      options: Parameters<typeof createMark>[2],
      rect = FIRST_LINE,
    ) {
      const pageId = (await storage.pages.listPages(document.id))[pageIndex].id;
      const added = createMark(type, rect, { ...options, pageId });
      await storage.items.commitChange(document.id, { added, removed: [] });
    },
    sendFiles,
    sendFile: async (
      document: Document,
      destination: Destination,
      options?: Partial<ShareOptions>,
    ) => (await sendFiles([document], destination, options))[0],
  };
}
