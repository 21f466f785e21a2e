import { action, makeObservable, observable, observableRef, runInAction, when } from 'mobx';
import type { ExportServices, HiddenWordPage } from '../../documents/export/exportServices';
import { findHiddenWords } from '../../documents/export/findHiddenWords';
import { inspectDocument, type DocumentInspection } from '../../documents/export/inspectDocument';
import { DEFAULT_SHARE_OPTIONS, type ShareOptions } from '../../documents/export/shareOptions';
import type { PdfSession, PdfSessions } from '../../documents/PdfSessions';
import type { Document } from '../../domain/entities';
import { AbortError, isAbortError, type Unsubscribe } from '../../domain/task';
import { holdUserActivity } from '../../domain/userActivity';
import type { CommitEvent, CommitSource } from '../../storage/api/commits';

export interface CheckServices extends ExportServices {
  readonly storage: ExportServices['storage'] & CommitSource;
  readonly pdfSessions: Pick<PdfSessions, 'openSession' | 'isLocked'>;
}

/** What prepares the copy while the check runs. */
interface CheckOwner {
  /** Called when the options or the documents change. */
  handleChange(): void;
  /** Observable. The inspection of the files waits for it. */
  canInspect(): boolean;
}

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

/** The documents that are about to leave the app, the options of their copy, and their check. */
export class CheckStore {
  options: ShareOptions = DEFAULT_SHARE_OPTIONS;
  /** By document ID. A locked PDF has no entry. */
  readonly inspections = observable.map<string, DocumentInspection>({}, { deep: false });
  readonly hiddenWords = observable.map<string, readonly HiddenWordPage[]>({}, { deep: false });
  /** The given services, with the results of the check. */
  readonly services: CheckServices;
  private readonly sessions = new Map<string, PdfSession>();
  private readonly hiddenWordSearches = new Map<string, Promise<HiddenWordPage[]>>();
  private checkController = new AbortController();
  private resumeRecognition: Unsubscribe | undefined;
  private isOpen = false;
  private isRetained = false;

  constructor(
    services: CheckServices,
    public documents: readonly Document[],
    private readonly owner?: CheckOwner,
  ) {
    this.services = {
      ...services,
      loadHiddenWords: (document, signal) =>
        waitUnlessAborted(this.loadHiddenWords(document), signal),
    };
    makeObservable(this, {
      documents: observableRef,
      options: observableRef,
      updateOptions: action,
      moveDocument: action,
    });
  }

  get lockedDocuments(): Document[] {
    return this.documents.filter((document) => this.services.pdfSessions.isLocked(document));
  }

  /** Starts the check. Returns the function that ends it. */
  open(): () => void {
    this.isOpen = true;
    // Newly recognised text would make the check and the prepared files stale, page after page.
    this.resumeRecognition = holdUserActivity();
    this.restartCheck();
    const unsubscribe = this.services.storage.subscribe((event) => this.handleCommit(event));
    return () => {
      unsubscribe();
      this.isOpen = false;
      this.releaseIfUnused();
    };
  }

  /** Keeps the results and the unlocked PDFs until `runTask` ends, also if the store is closed. */
  async runRetained(runTask: () => Promise<unknown>): Promise<void> {
    this.isRetained = true;
    try {
      await runTask();
    } finally {
      this.isRetained = false;
      this.releaseIfUnused();
    }
  }

  updateOptions(change: Partial<ShareOptions>): void {
    this.options = { ...this.options, ...change };
    this.owner?.handleChange();
  }

  moveDocument(fromIndex: number, toIndex: number): void {
    const documents = [...this.documents];
    documents.splice(toIndex, 0, ...documents.splice(fromIndex, 1));
    this.documents = documents;
    this.owner?.handleChange();
  }

  /** Prompts for the password of each locked PDF. Resolves to false if the user declines one. */
  async unlockDocuments(): Promise<boolean> {
    const { lockedDocuments } = this;
    if (lockedDocuments.length === 0) return true;
    for (const document of lockedDocuments) if (!(await this.holdSession(document))) return false;
    // The first unlock of a PDF stores its page count.
    const { library } = this.services.storage;
    const documents = await Promise.all(
      this.documents.map(async (document) => (await library.getDocument(document.id)) ?? document),
    );
    runInAction(() => (this.documents = documents));
    this.restartCheck();
    return true;
  }

  /** The password that opens a prepared file of `document`, or of the combined PDF. */
  getOutputPassword(document: Document): string | null {
    const { password, isCombined } = this.options;
    if (password !== undefined) return password;
    const source = isCombined ? this.documents.find(({ encrypted }) => encrypted) : document;
    return this.sessions.get(source?.id ?? '')?.source.password ?? null;
  }

  private handleCommit({ changes }: CommitEvent): void {
    const ids = new Set(this.documents.map(({ id }) => id));
    const isStale = changes.some(
      (change) =>
        EXPORTED_CHANGE_TYPES.has(change.type) &&
        'documentId' in change &&
        ids.has(change.documentId),
    );
    if (isStale && !this.isRetained) this.restartCheck();
  }

  private restartCheck(): void {
    this.checkController.abort();
    this.checkController = new AbortController();
    this.hiddenWordSearches.clear();
    const { signal } = this.checkController;
    const checkDocuments = async (): Promise<void> => {
      for (const document of this.documents) {
        const isLocked = this.services.pdfSessions.isLocked(document);
        if (document.kind !== 'pdf' || isLocked || signal.aborted) continue;
        await this.checkDocument(document, signal).catch(logCheckFailure);
      }
    };
    void checkDocuments();
    this.owner?.handleChange();
  }

  private async checkDocument(document: Document, signal: AbortSignal): Promise<void> {
    const session = await this.holdSession(document);
    if (!session) return;
    const [inspection, hiddenWords] = await Promise.all([
      this.waitUntilInspectable(signal).then(() =>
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

  private waitUntilInspectable(signal: AbortSignal): Promise<void> {
    const canInspect = (): boolean => this.owner?.canInspect() ?? true;
    return when(canInspect, { signal }).catch(() => Promise.reject(new AbortError()));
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
    if (session && !this.isOpen && !this.isRetained) {
      session.release();
      return null;
    }
    this.sessions.get(document.id)?.release();
    if (session) this.sessions.set(document.id, session);
    return session;
  }

  private releaseIfUnused(): void {
    if (this.isOpen || this.isRetained) return;
    this.checkController.abort();
    for (const session of this.sessions.values()) session.release();
    this.sessions.clear();
    this.resumeRecognition?.();
  }
}
