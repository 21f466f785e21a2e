import { action, makeObservable, observable, reaction } from 'mobx';
import type { Document } from '../domain/entities';
import { isAbortError, type Unsubscribe } from '../domain/task';
import { waitUntilUserIdle } from '../domain/userActivity';
import type { PdfEngine } from '../engine/PdfEngine';
import type { Storage } from '../storage/api/Storage';
import { createDiskStore, type TextStorage } from './createDocumentStore';
import { FileTextSource } from './FileTextSource';

const DEFAULT_IDLE_DELAY_MS = 1000;
/** Each report makes a visible library search run again. */
const REPORT_INTERVAL_MS = 1000;

interface IndexerOptions {
  readonly storage: TextStorage & Pick<Storage, 'files' | 'subscribe'>;
  readonly pdfEngine: Pick<PdfEngine, 'openDocument'>;
  /** Observable. True while an open PDF needs the engine. */
  readonly isPaused: () => boolean;
}

export interface IndexStatus {
  /** True while a document that has not failed has unindexed pages. */
  readonly isIndexing: boolean;
  /** The documents that lack text because of a failure. */
  readonly failedDocuments: readonly Document[];
  /** The cause, if a whole document failed rather than some of its pages. */
  readonly error: unknown;
}

/** Extracts the text of every unencrypted PDF, and then adds it to the library's search index. */
export class LibraryIndexer {
  /** Increases when the stored text or the status has changed. */
  revision = 0;
  /** These documents are retried after the next start. The store records failed pages. */
  private readonly errorsByDocumentId = new Map<string, unknown>();
  /** The error that ended the last run. */
  private runError: unknown;
  private nextReportTimeMs = 0;
  private controller: AbortController | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly options: IndexerOptions,
    private readonly idleDelayMs = DEFAULT_IDLE_DELAY_MS,
  ) {
    makeObservable<this, 'reportChange'>(this, { revision: observable, reportChange: action });
  }

  /** Indexes whenever it is not paused and the library has not changed for `idleDelayMs`. */
  startIndexing(): Unsubscribe {
    const scheduleRun = (): void => this.scheduleRun();
    const unsubscribe = this.options.storage.library.subscribe(scheduleRun);
    const stopReaction = reaction(this.options.isPaused, scheduleRun, { fireImmediately: true });
    const stopReporting = this.options.storage.subscribe(({ changes }) => {
      if (changes.some(({ type }) => type === 'recognisedText')) this.reportChange();
    });
    return () => {
      stopReporting();
      unsubscribe();
      stopReaction();
      this.cancelRun();
    };
  }

  async getStatus(): Promise<IndexStatus> {
    // The listing's limit allows only for the errors that are known when it starts.
    const knownErrors = new Map(this.errorsByDocumentId);
    const getError = ({ id }: Document): unknown => knownErrors.get(id) ?? this.runError;
    const unindexedDocuments = await this.listUnindexedDocuments();
    const erroredDocuments = unindexedDocuments.filter(getError);
    const incompleteDocuments = await this.options.storage.pageTexts.listFailedDocuments();
    const documentsById = new Map(
      [...erroredDocuments, ...incompleteDocuments].map((document) => [document.id, document]),
    );
    return {
      isIndexing: unindexedDocuments.length > erroredDocuments.length,
      failedDocuments: [...documentsById.values()],
      error: erroredDocuments.map(getError).at(0),
    };
  }

  async retryFailures(): Promise<void> {
    const { pageTexts } = this.options.storage;
    for (const { id } of await pageTexts.listFailedDocuments())
      await pageTexts.deleteFailedPages(id);
    this.errorsByDocumentId.clear();
    this.scheduleRun();
    this.reportChange();
  }

  /** Includes one document that has not failed, if there is any. */
  private listUnindexedDocuments(): Promise<Document[]> {
    return this.options.storage.pageTexts.listUnindexedDocuments(this.errorsByDocumentId.size + 1);
  }

  private cancelRun(): void {
    clearTimeout(this.timer);
    this.controller?.abort();
  }

  private scheduleRun(): void {
    this.cancelRun();
    this.runError = undefined;
    if (this.options.isPaused()) return;
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.timer = setTimeout(() => {
      void this.indexDocuments(signal)
        .then(() => this.updateSearchIndex(signal))
        .catch((error: unknown) => {
          if (!isAbortError(error)) this.runError = error;
        })
        .finally(() => this.reportChange());
    }, this.idleDelayMs);
  }

  private async indexDocuments(signal: AbortSignal): Promise<void> {
    let previousId: string | null = null;
    while (!signal.aborted) {
      const documents = await this.listUnindexedDocuments();
      const document = documents.find(({ id }) => !this.errorsByDocumentId.has(id));
      if (document === undefined || signal.aborted) return;
      try {
        if (document.id === previousId)
          throw new Error(`documentId ${document.id} is still unindexed`);
        await this.indexDocument(document, signal);
      } catch (error) {
        if (!isAbortError(error)) this.errorsByDocumentId.set(document.id, error);
      }
      previousId = document.id;
    }
  }

  private async indexDocument(document: Document, signal: AbortSignal): Promise<void> {
    const { storage, pdfEngine } = this.options;
    if (document.fileId === null) throw new TypeError(`documentId ${document.id} has no fileId`);
    const path = await storage.files.getFilePath(document.fileId);
    const pdf = await pdfEngine.openDocument({ path, password: null });
    try {
      const source = new FileTextSource(pdf, createDiskStore(storage, document));
      await source.indexMissingPages(signal, () => {
        if (Date.now() >= this.nextReportTimeMs) this.reportChange();
        return waitUntilUserIdle(signal);
      });
    } finally {
      pdf.close();
    }
  }

  private async updateSearchIndex(signal: AbortSignal): Promise<void> {
    do await waitUntilUserIdle(signal);
    while (await this.options.storage.pageTexts.updateSearchIndex());
  }

  private reportChange(): void {
    this.revision++;
    this.nextReportTimeMs = Date.now() + REPORT_INTERVAL_MS;
  }
}
