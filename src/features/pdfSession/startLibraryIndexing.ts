import { reaction } from 'mobx';
import type { Document } from '../../domain/entities';
import type { Unsubscribe } from '../../domain/task';
import type { PdfEngine } from '../../pdf/PdfEngine';
import type { Storage } from '../../storage/Storage';
import { createDiskPageTextStore } from './PageTextStore';
import type { PdfSessions } from './PdfSessions';
import { TextIndex } from './TextIndex';

const DEFAULT_IDLE_DELAY_MS = 1000;

interface IndexingServices {
  readonly storage: Storage;
  readonly pdfEngine: Pick<PdfEngine, 'openDocument'>;
  readonly pdfSessions: Pick<PdfSessions, 'sessionCount'>;
}

async function indexDocument(
  { storage, pdfEngine }: IndexingServices,
  document: Document,
  signal: AbortSignal,
): Promise<void> {
  if (document.fileId === null) throw new TypeError(`document ${document.id} has no fileId`);
  const path = await storage.files.getFilePath(document.fileId);
  const pdf = await pdfEngine.openDocument({ path, password: null });
  try {
    await new TextIndex(pdf, createDiskPageTextStore(storage, document)).indexMissingPages(signal);
  } finally {
    pdf.close();
  }
}

/**
 * Extracts the text of every unencrypted PDF, for library search. It runs only while no PDF is open
 * and the library has not changed for `idleDelayMs`, and resumes at the first missing page.
 */
export function startLibraryIndexing(
  services: IndexingServices,
  idleDelayMs = DEFAULT_IDLE_DELAY_MS,
): Unsubscribe {
  const { storage, pdfSessions } = services;
  /** A document that fails is tried again after the next start, or when it is searched. */
  const failedDocumentIds = new Set<string>();
  let controller: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function indexDocuments(signal: AbortSignal): Promise<void> {
    let previousId: string | null = null;
    while (!signal.aborted) {
      const documents = await storage.pageTexts.listUnindexedDocuments(failedDocumentIds.size + 1);
      const document = documents.find(({ id }) => !failedDocumentIds.has(id));
      if (document === undefined || signal.aborted) return;
      if (document.id === previousId) failedDocumentIds.add(document.id);
      else await Promise.allSettled([indexDocument(services, document, signal)]);
      previousId = document.id;
    }
  }

  function pauseIndexing(): void {
    clearTimeout(timer);
    controller?.abort();
  }

  function scheduleIndexing(): void {
    pauseIndexing();
    if (pdfSessions.sessionCount > 0) return;
    controller = new AbortController();
    const { signal } = controller;
    timer = setTimeout(() => void indexDocuments(signal).catch(console.warn), idleDelayMs);
  }

  const unsubscribeFromLibrary = storage.library.subscribe(scheduleIndexing);
  const unsubscribeFromSessions = reaction(() => pdfSessions.sessionCount > 0, scheduleIndexing, {
    fireImmediately: true,
  });
  return () => {
    unsubscribeFromLibrary();
    unsubscribeFromSessions();
    pauseIndexing();
  };
}
