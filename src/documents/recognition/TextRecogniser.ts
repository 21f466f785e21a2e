import { action, makeObservable, observable, runInAction, when } from 'mobx';
import type { Document } from '../../domain/entities';
import { SETTINGS } from '../../domain/settings';
import { throwIfAborted, type Unsubscribe } from '../../domain/task';
import { waitUntilUserIdle } from '../../domain/userActivity';
import type { CommittedChange } from '../../storage/api/commits';
import type { Storage } from '../../storage/api/Storage';
import type { DocumentRegistry } from '../DocumentRegistry';
import type { PdfSession, PdfSessions } from '../PdfSessions';
import { orderFromPage, recognisePages } from './recognisePages';

interface RecogniserServices {
  readonly storage: Pick<Storage, 'library' | 'pages' | 'recognition' | 'settings' | 'subscribe'>;
  readonly pdfSessions: Pick<PdfSessions, 'openSession' | 'isLocked'>;
  readonly documents: Pick<DocumentRegistry, 'hasOpenPdf'>;
}

/** Observable. */
export interface RecognitionJob {
  readonly documentId: string;
  /** Null for the document's reading position. */
  startPageId: string | null;
  /** Zero until the job has found the scanned pages. */
  pageCount: number;
  /** Includes the failed pages. */
  finishedPageCount: number;
  failedPageCount: number;
}

/** Why a job left scanned pages unrecognised. */
export type RecognitionFailure = { readonly failedPageCount: number } | { readonly error: unknown };

/** A queue row that is missing or left over costs only a resumption, so its failure is not shown. */
function updateStoredQueue(write: Promise<void>): Promise<void> {
  return write.catch(console.warn);
}

/** Recognises the scanned pages of queued PDFs, one document at a time, whether open or not. */
export class TextRecogniser {
  private readonly jobs = observable.array<RecognitionJob>();
  private readonly failuresByDocumentId = observable.map<string, RecognitionFailure>([], {
    deep: false,
  });
  /** Aborts the run of `jobs[0]`, after which whichever job is then first runs. */
  private controller: AbortController | null = null;

  constructor(private readonly services: RecogniserServices) {
    makeObservable<this, 'addJob'>(this, {
      addJob: action,
      prioritiseDocument: action,
      cancelJob: action,
    });
  }

  /** Observable. A job holds one `PdfSession` while it runs. */
  get isRunning(): boolean {
    return this.jobs.length > 0;
  }

  /** Resumes the jobs of the last start, and follows imports, page edits and deletions. */
  startRecognising(): Unsubscribe {
    const { storage } = this.services;
    storage.recognition
      .listQueuedDocumentIds()
      .then((documentIds) => documentIds.forEach((id) => this.addJob(id)), console.warn);
    const unsubscribe = storage.subscribe(({ changes }) => {
      for (const change of changes) this.handleChange(change);
    });
    return () => {
      unsubscribe();
      runInAction(() => this.jobs.clear());
      this.controller?.abort();
    };
  }

  /** Observable. Undefined unless the document is queued or being recognised. */
  getJob(documentId: string): Readonly<RecognitionJob> | undefined {
    return this.jobs.find((job) => job.documentId === documentId);
  }

  /** Observable. Concerns the document's last job since the app started. */
  getFailure(documentId: string): RecognitionFailure | undefined {
    return this.failuresByDocumentId.get(documentId);
  }

  /** Queues a PDF after the others. Resolves once a restart would resume it, and never rejects. */
  queueDocument(documentId: string): Promise<void> {
    this.addJob(documentId);
    return updateStoredQueue(this.services.storage.recognition.enqueueDocument(documentId));
  }

  /** Recognises a PDF before the others, from `startPageId` on, unless it is running already. */
  prioritiseDocument(documentId: string, startPageId: string): void {
    if (this.jobs.at(0)?.documentId === documentId) return;
    const job = this.addJob(documentId);
    job.startPageId = startPageId;
    void this.queueDocument(documentId);
    if (this.jobs[0] === job) return;
    this.jobs.remove(job);
    this.jobs.unshift(job);
    this.controller?.abort();
  }

  /** Keeps the pages that are finished. */
  cancelJob(documentId: string): void {
    const jobIndex = this.jobs.findIndex((job) => job.documentId === documentId);
    if (jobIndex < 0) return;
    this.jobs.splice(jobIndex, 1);
    if (jobIndex === 0) this.controller?.abort();
    void updateStoredQueue(this.services.storage.recognition.dequeueDocument(documentId));
  }

  private addJob(documentId: string): RecognitionJob {
    const existingJob = this.getJob(documentId);
    if (existingJob) return existingJob;
    const counts = { pageCount: 0, finishedPageCount: 0, failedPageCount: 0 };
    const job = observable<RecognitionJob>({ documentId, startPageId: null, ...counts });
    this.jobs.push(job);
    this.failuresByDocumentId.delete(documentId);
    if (this.controller === null) void this.runJobs();
    return job;
  }

  private handleChange(change: CommittedChange): void {
    if (change.type === 'file' && change.documentId === this.jobs.at(0)?.documentId) {
      this.controller?.abort();
    }
    if (change.type !== 'entries') return;
    if (change.action === 'trashed') change.entryIds.forEach((id) => this.cancelJob(id));
    const { settings } = this.services.storage;
    if (change.action === 'created' && settings.getSetting(SETTINGS.recognisesImports)) {
      this.queueNewPdfs(change.entryIds).catch(console.warn);
    }
  }

  private async queueNewPdfs(entryIds: readonly string[]): Promise<void> {
    for (const id of entryIds) {
      const document = await this.services.storage.library.getDocument(id);
      if (document?.kind === 'pdf' && !document.encrypted) await this.queueDocument(id);
    }
  }

  private async runJobs(): Promise<void> {
    for (let job = this.jobs.at(0); job; job = this.jobs.at(0)) {
      const controller = (this.controller = new AbortController());
      const failure = await this.runJob(job, controller.signal).catch((error: unknown) => ({
        error,
      }));
      if (controller.signal.aborted) continue;
      const { documentId } = job;
      runInAction(() => {
        if (failure) this.failuresByDocumentId.set(documentId, failure);
        this.cancelJob(documentId);
      });
    }
    this.controller = null;
  }

  private async runJob(
    job: RecognitionJob,
    signal: AbortSignal,
  ): Promise<RecognitionFailure | null> {
    const { storage, pdfSessions, documents } = this.services;
    const document = await storage.library.getDocument(job.documentId);
    throwIfAborted(signal);
    if (!document || document.deletedAt !== null || pdfSessions.isLocked(document)) return null;
    if (document.encrypted) {
      // Closing a protected PDF must discard its password and its text.
      when(
        () => !documents.hasOpenPdf(document.id),
        () => this.cancelJob(document.id),
        { signal },
      );
    }
    const session = await pdfSessions.openSession(document);
    if (!session) return null;
    try {
      await this.recogniseDocument(job, document, session, signal);
    } finally {
      session.release();
    }
    return job.failedPageCount > 0 ? { failedPageCount: job.failedPageCount } : null;
  }

  private async recogniseDocument(
    job: RecognitionJob,
    { id, readingPosition }: Document,
    session: PdfSession,
    signal: AbortSignal,
  ): Promise<void> {
    await session.textSource.indexMissingPages(signal, () => waitUntilUserIdle(signal));
    const pageIndexes = await session.textSource.listUnrecognisedPageIndexes();
    const pages = await this.services.storage.pages.listPages(id);
    const startPageId = job.startPageId ?? readingPosition?.pageId;
    const startIndex = pages
      .slice(
        0,
        Math.max(
          0,
          pages.findIndex((page) => page.id === startPageId),
        ),
      )
      .filter((page) => page.paperStyle === null).length;
    runInAction(() => {
      // A run that follows an aborted one tries the failed pages again.
      job.finishedPageCount -= job.failedPageCount;
      job.failedPageCount = 0;
      job.pageCount = job.finishedPageCount + pageIndexes.length;
    });
    const countPage = action((hasFailed: boolean) => {
      job.finishedPageCount++;
      if (hasFailed) job.failedPageCount++;
    });
    await recognisePages(session, orderFromPage(pageIndexes, startIndex), signal, countPage);
  }
}
