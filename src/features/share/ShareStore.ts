import { action, makeObservable, observable, observableRef, runInAction, when } from 'mobx';
import { BackgroundPreparation } from '../../documents/export/BackgroundPreparation';
import {
  getPdfName,
  type ExportServices,
  type HiddenWordPage,
} from '../../documents/export/exportServices';
import { findHiddenWords } from '../../documents/export/findHiddenWords';
import { inspectDocument, type DocumentInspection } from '../../documents/export/inspectDocument';
import {
  DEFAULT_SHARE_OPTIONS,
  type ShareOptions,
  type ShareRequest,
} from '../../documents/export/shareOptions';
import type { PdfSession, PdfSessions } from '../../documents/PdfSessions';
import type { Document } from '../../domain/entities';
import { getCombinedName } from '../../domain/pages/buildPlans';
import { AbortError, isAbortError, type Unsubscribe } from '../../domain/task';
import { holdUserActivity } from '../../domain/userActivity';
import type { CommitEvent, CommitSource } from '../../storage/api/commits';

interface ShareStoreServices extends ExportServices {
  readonly storage: ExportServices['storage'] & CommitSource;
  readonly pdfSessions: Pick<PdfSessions, 'openSession' | 'isLocked'>;
}

/** Interrupting a preparation restarts its worker, so the next one waits for any further tap. */
const PREPARATION_DELAY_MS = 250;
/** A larger input is not copied only to learn its size, which is then an estimate. */
const MAX_MEASURED_SIZE_BYTES = 100_000_000;
const EXPORTED_CHANGE_TYPES = new Set(['content', 'pages', 'file', 'version', 'recognisedText']);

/** A check that fails lists nothing. A send that depends on it repeats it, and reports the error. */
function logCheckFailure(error: unknown): void {
  if (!isAbortError(error)) console.warn(error);
}

/** Cancelling a send must not wait for, nor end, a search that the check shares with it. */
function waitUnlessAborted<Result>(result: Promise<Result>, signal?: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new AbortError()));
    result.then(resolve, reject);
  });
}

/** One opening of the share sheet: its choices, the check of its documents, and their size. */
export class ShareStore {
  options: ShareOptions = DEFAULT_SHARE_OPTIONS;
  preparation: BackgroundPreparation | null = null;
  /** By document ID. A locked PDF has no entry. */
  readonly inspections = observable.map<string, DocumentInspection>({}, { deep: false });
  readonly hiddenWords = observable.map<string, readonly HiddenWordPage[]>({}, { deep: false });
  /** The given services, with the results of the check. */
  readonly services: ShareStoreServices;
  private typedName: string | null = null;
  private readonly sessions = new Map<string, PdfSession>();
  private readonly hiddenWordSearches = new Map<string, Promise<HiddenWordPage[]>>();
  private checkController = new AbortController();
  private preparationTimer: ReturnType<typeof setTimeout> | undefined;
  private resumeRecognition: Unsubscribe | undefined;
  private isOpen = false;
  private isSending = false;

  constructor(
    services: ShareStoreServices,
    public documents: readonly Document[],
    /** An upload writes its own file later, so the store only checks the documents. */
    readonly isUpload = false,
  ) {
    this.services = {
      ...services,
      loadHiddenWords: (document, signal) =>
        waitUnlessAborted(this.loadHiddenWords(document), signal),
    };
    makeObservable<this, 'typedName' | 'schedulePreparation'>(this, {
      documents: observableRef,
      options: observableRef,
      preparation: observableRef,
      typedName: observableRef,
      updateOptions: action,
      moveDocument: action,
      renameFile: action,
      schedulePreparation: action,
    });
  }

  get hasOneFile(): boolean {
    return this.documents.length === 1 || !!this.options.isCombined;
  }

  get name(): string {
    const { typedName, documents } = this;
    return (
      typedName ?? (documents.length > 1 ? getCombinedName(documents) : getPdfName(documents[0]))
    );
  }

  get request(): ShareRequest {
    return { documents: this.documents, name: this.name, options: this.options };
  }

  /** Of the stored documents. A notebook's includes its recordings. */
  get storedSizeBytes(): number {
    return this.documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  }

  /** Null while the files are being written. */
  get size(): { readonly sizeBytes: number; readonly isExact: boolean } | null {
    const files = this.preparation?.files;
    if (files)
      return { sizeBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0), isExact: true };
    if (this.canPrepare() && !this.preparation?.error) return null;
    return { sizeBytes: this.storedSizeBytes, isExact: false };
  }

  /** Starts the check and the first preparation. Returns the function that ends them. */
  open(): () => void {
    this.isOpen = true;
    // Newly recognised text would make the check and the prepared files stale, page after page.
    this.resumeRecognition = holdUserActivity();
    this.schedulePreparation();
    this.startCheck();
    const unsubscribe = this.services.storage.subscribe((event) => this.handleCommit(event));
    return () => {
      unsubscribe();
      this.isOpen = false;
      clearTimeout(this.preparationTimer);
      if (!this.isSending) this.releaseResources();
    };
  }

  updateOptions(change: Partial<ShareOptions>): void {
    this.options = { ...this.options, ...change };
    this.schedulePreparation();
  }

  moveDocument(fromIndex: number, toIndex: number): void {
    const documents = [...this.documents];
    documents.splice(toIndex, 0, ...documents.splice(fromIndex, 1));
    this.documents = documents;
    this.schedulePreparation();
  }

  renameFile(name: string): void {
    this.typedName = name;
  }

  /** Prompts for the password of each locked PDF. Resolves to false if the user declines one. */
  async unlockDocuments(): Promise<boolean> {
    const lockedDocuments = this.documents.filter((document) => this.isLocked(document));
    if (lockedDocuments.length === 0) return true;
    for (const document of lockedDocuments) if (!(await this.holdSession(document))) return false;
    // The first unlock of a PDF stores its page count.
    const { library } = this.services.storage;
    const documents = await Promise.all(
      this.documents.map(async (document) => (await library.getDocument(document.id)) ?? document),
    );
    runInAction(() => (this.documents = documents));
    this.startCheck();
    this.schedulePreparation();
    return true;
  }

  /** Runs `send` with the files in preparation, if any. The sheet may close meanwhile. */
  async runSend(
    send: (preparation: BackgroundPreparation | null) => Promise<unknown>,
  ): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    clearTimeout(this.preparationTimer);
    try {
      await send(this.preparation);
    } finally {
      this.isSending = false;
      if (this.isOpen) this.schedulePreparation();
      else this.releaseResources();
    }
  }

  /** The password that opens a prepared file of `document`, or of the combined PDF. */
  getOutputPassword(document: Document): string | null {
    const { password, isCombined } = this.options;
    if (password !== undefined) return password;
    const source = isCombined ? this.documents.find(({ encrypted }) => encrypted) : document;
    return this.sessions.get(source?.id ?? '')?.source.password ?? null;
  }

  private isLocked(document: Document): boolean {
    return this.services.pdfSessions.isLocked(document);
  }

  private canPrepare(): boolean {
    const { maxSizeBytes, pageIndexes } = this.options;
    const pdfSizeBytes = this.documents.reduce(
      (sum, { kind, sizeBytes }) => sum + (kind === 'pdf' ? sizeBytes : 0),
      0,
    );
    return (
      !this.isUpload &&
      !this.documents.some((document) => this.isLocked(document)) &&
      (pdfSizeBytes <= MAX_MEASURED_SIZE_BYTES || !!maxSizeBytes || !!pageIndexes)
    );
  }

  private schedulePreparation(): void {
    const isDelayed = this.preparationTimer !== undefined;
    clearTimeout(this.preparationTimer);
    if (this.isSending) return;
    const delayMs = this.preparation?.isRunning || isDelayed ? PREPARATION_DELAY_MS : 0;
    this.preparation?.dispose();
    this.preparation = null;
    if (!this.isOpen || !this.canPrepare()) return;
    this.preparationTimer = setTimeout(
      action(() => {
        this.preparationTimer = undefined;
        this.preparation = new BackgroundPreparation(this.services, this.request);
      }),
      delayMs,
    );
  }

  private handleCommit({ changes }: CommitEvent): void {
    const ids = new Set(this.documents.map(({ id }) => id));
    const isStale = changes.some(
      (change) =>
        EXPORTED_CHANGE_TYPES.has(change.type) &&
        'documentId' in change &&
        ids.has(change.documentId),
    );
    if (!isStale || this.isSending) return;
    this.startCheck();
    this.schedulePreparation();
  }

  private startCheck(): void {
    this.checkController.abort();
    this.checkController = new AbortController();
    this.hiddenWordSearches.clear();
    const { signal } = this.checkController;
    const checkDocuments = async (): Promise<void> => {
      for (const document of this.documents) {
        if (document.kind !== 'pdf' || this.isLocked(document) || signal.aborted) continue;
        await this.checkDocument(document, signal).catch(logCheckFailure);
      }
    };
    void checkDocuments();
  }

  private async checkDocument(document: Document, signal: AbortSignal): Promise<void> {
    const session = await this.holdSession(document);
    if (!session) return;
    const [inspection, hiddenWords] = await Promise.all([
      this.waitUntilWriting(signal).then(() =>
        inspectDocument(this.services, document, session, signal),
      ),
      this.loadHiddenWords(document),
    ]);
    if (signal.aborted) return;
    runInAction(() => {
      this.inspections.set(document.id, inspection);
      this.hiddenWords.set(document.id, hiddenWords);
    });
  }

  /** The inspection shares the writing worker's queue, where it must not precede the first write. */
  private waitUntilWriting(signal: AbortSignal): Promise<void> {
    const hasStarted = (): boolean => this.size !== null || !!this.preparation?.fraction;
    return when(hasStarted, { signal }).catch(() => Promise.reject(new AbortError()));
  }

  /** The check and every export share one search per document, unless it fails. */
  private loadHiddenWords(document: Document): Promise<HiddenWordPage[]> {
    const searches = this.hiddenWordSearches;
    const key = `${document.id} ${document.fileId}`;
    const knownSearch = searches.get(key);
    if (knownSearch) return knownSearch;
    const search = findHiddenWords(this.services, document, this.checkController.signal);
    searches.set(key, search);
    search.catch(() => searches.get(key) === search && searches.delete(key));
    return search;
  }

  /** A session that the sheet holds keeps its PDF unlocked until the files are sent. */
  private async holdSession(document: Document): Promise<PdfSession | null> {
    const session = await this.services.pdfSessions.openSession(document);
    if (session && !this.isOpen && !this.isSending) {
      session.release();
      return null;
    }
    this.sessions.get(document.id)?.release();
    if (session) this.sessions.set(document.id, session);
    return session;
  }

  private releaseResources(): void {
    this.checkController.abort();
    this.preparation?.dispose();
    for (const session of this.sessions.values()) session.release();
    this.sessions.clear();
    this.resumeRecognition?.();
  }
}
