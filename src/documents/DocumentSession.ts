import { action, computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import PQueue from 'p-queue';
import { hasPageChanges } from '../domain/changes/changeSet';
import { listHiddenRanks } from '../domain/comments/ranks';
import type { Document, Page, ReadingPosition } from '../domain/entities';
import { haveEqualSources } from '../domain/pages/page';
import type { PdfSession, PdfSessions } from './PdfSessions';
import type { CommitEvent, CommittedChange } from '../storage/api/commits';
import type { Storage } from '../storage/api/Storage';
import { getStorageErrorCode, requireRow } from '../storage/StorageError';
import { DocumentModel } from './DocumentModel';
import { PageMeasurer } from './PageMeasurer';
import { PdfPageAdapter } from './PdfPageAdapter';

export interface SessionServices {
  readonly storage: Pick<Storage, 'items' | 'library' | 'pages' | 'subscribe'>;
  readonly pdfSessions: Pick<PdfSessions, 'openSession'>;
}

/** `cancelled` means that the user declined to enter the password. */
export type SessionState =
  | { readonly status: 'loading' | 'cancelled' | 'ready' }
  | { readonly status: 'failed'; readonly error: unknown };

/** The other fields change with each stroke or scroll, which must not render the editor again. */
const OBSERVED_FIELDS = [
  'name',
  'folderId',
  'fileId',
  'pageCount',
  'hasRecording',
  'deletedAt',
] as const;

export async function readDocument(
  { library }: Pick<Storage, 'library'>,
  documentId: string,
): Promise<Document> {
  return requireRow(await library.getDocument(documentId), `document ${documentId}`);
}

/** One open document, shared by all of its views. `DocumentRegistry` creates it. */
export class DocumentSession {
  readonly model: DocumentModel;
  /** Only in `ready` does `model.pages` match both the database and `pdfSession`. */
  state: SessionState;
  /** The PDF's handle and password. Null for a notebook, and until `loadContent` has opened it. */
  pdfSession: PdfSession | null = null;
  pageMeasurer: PageMeasurer | null = null;
  /** Where a view last stopped, or where the latest page edit moved that position. */
  readingPosition: ReadingPosition | null;
  /** Increases whenever the pages are replaced by those in the database. */
  pageEditCount = 0;
  /** What a commit has changed since the session last read it. */
  private readonly staleParts = new Set<
    'document' | 'pages' | 'file' | 'version' | 'remotePages' | 'remotePosition'
  >();
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly services: SessionServices,
    public document: Document,
    pages: readonly Page[],
  ) {
    this.model = new DocumentModel(document.id, pages, services.storage.items);
    this.state = { status: document.kind === 'pdf' ? 'loading' : 'ready' };
    this.readingPosition = document.readingPosition;
    makeObservable<this, 'setState' | 'sourcePages'>(this, {
      document: observableRef,
      state: observableRef,
      pdfSession: observableRef,
      pageEditCount: observable,
      sourcePages: computed({ equals: haveEqualSources }),
      pdfPages: computed({ keepAlive: true }),
      setState: action,
    });
  }

  /** `pdfSession` with the indexes and coordinates of `model.pages`. Views read the PDF through it. */
  get pdfPages(): PdfPageAdapter | null {
    const loadHiddenRanks = async (pageId: string): Promise<number[]> =>
      listHiddenRanks((await this.model.contents.loadContent(pageId)).objects);
    return (
      this.pdfSession && new PdfPageAdapter(this.pdfSession, this.sourcePages, loadHiddenRanks)
    );
  }

  /** Opens the PDF, prompting for its password, or retries after a failure. Never rejects. */
  loadContent(): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.state.status === 'ready') return;
      const isRetry = this.state.status === 'failed';
      this.setState({ status: 'loading' });
      this.replacePdfSession(null);
      const { id, kind } = this.document;
      const document = isRetry ? await readDocument(this.services.storage, id) : this.document;
      if (kind === 'pdf' && !(await this.openPdf(document))) return;
      // An encrypted PDF has no pages until it is first unlocked.
      if (isRetry || this.model.pages.length === 0) await this.readPages(document);
      this.setState({ status: 'ready' });
    });
  }

  /** Runs `editPages`, which changes the pages in the database. Resolves once the session has them. */
  async runPageEdit<Result>(editPages: () => Promise<Result>): Promise<Result> {
    await this.model.saveQueue.flush();
    const result = await this.queue.add(editPages);
    // `handleCommit` has queued the reload.
    await this.queue.onIdle();
    return result;
  }

  /** Applies the changes to this document. The session's own item changes cause no read. */
  handleCommit({ changes, isRemote = false }: CommitEvent): void {
    for (const change of changes) this.handleChange(change, isRemote);
    if (this.staleParts.size === 0) return;
    void this.enqueueTask(async () => {
      const parts = new Set(this.staleParts);
      this.staleParts.clear();
      if (parts.has('version')) this.model.discardItems();
      if (parts.has('pages') || parts.has('file')) return this.reloadPages();
      if (parts.has('remotePages')) await this.mergeRemotePages();
      if (parts.size > 0) await this.reloadDocument(parts.has('remotePosition'));
    });
  }

  saveReadingPosition(position: ReadingPosition): void {
    this.readingPosition = position;
    // A failure is ignored, because a full disk would otherwise show an error for each scroll.
    this.services.storage.library
      .saveReadingPosition(this.document.id, position)
      .catch(() => undefined);
  }

  /** Closes the PDF and discards its password. The model stays usable. */
  closePdf(): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.document.kind !== 'pdf') return;
      this.setState({ status: 'loading' });
      this.replacePdfSession(null);
    });
  }

  private get sourcePages(): readonly Page[] {
    return this.model.pages;
  }

  private enqueueTask(runTask: () => Promise<void>): Promise<void> {
    return this.queue.add(() =>
      runTask().catch((error: unknown) => this.setState({ status: 'failed', error })),
    );
  }

  private setState(state: SessionState): void {
    this.state = state;
  }

  private handleChange(change: CommittedChange, isRemote: boolean): void {
    const { id } = this.document;
    if (change.type === 'entries' && change.entryIds.includes(id)) this.staleParts.add('document');
    if (!('documentId' in change) || change.documentId !== id) return;
    if (isRemote && change.type === 'readingPosition') this.staleParts.add('remotePosition');
    if (isRemote && change.type === 'pages') this.staleParts.add('remotePages');
    else if (change.type === 'pages' || change.type === 'file' || change.type === 'version')
      this.staleParts.add(change.type);
    if (change.type === 'clip') this.staleParts.add('document');
    if (change.type !== 'content') return;
    const isExternal = !this.model.saveQueue.hasSubmitted(change.changeSet);
    if (isExternal) this.model.applyExternalChange(change.changeSet);
    if (hasPageChanges(change.changeSet)) this.staleParts.add(isExternal ? 'pages' : 'document');
  }

  private async reloadDocument(hasNewPosition: boolean): Promise<void> {
    try {
      const document = await readDocument(this.services.storage, this.document.id);
      // `reloadPages` is queued, and must open a new file before any view sees its ID.
      if (this.staleParts.has('file')) return;
      if (hasNewPosition) this.readingPosition = document.readingPosition;
      if (OBSERVED_FIELDS.some((field) => document[field] !== this.document[field]))
        runInAction(() => (this.document = document));
    } catch (error) {
      if (getStorageErrorCode(error) === 'NOT_FOUND') throw error;
      // A failed read must not close the editor. The next commit repeats it.
      this.staleParts.add('document');
    }
  }

  private async reloadPages(): Promise<void> {
    const isPdfOpen = this.pdfSession !== null;
    // No view may show or edit the old file's pages from here on.
    if (isPdfOpen) this.setState({ status: 'loading' });
    const document = await readDocument(this.services.storage, this.document.id);
    if (isPdfOpen && !(await this.openPdf(document))) return;
    await this.readPages(document);
    if (isPdfOpen) this.setState({ status: 'ready' });
  }

  /** Shows another device's page changes without opening the file again or moving a view. */
  private async mergeRemotePages(): Promise<void> {
    const storedPages = await this.listStoredPages();
    // After a later commit has replaced the file, these pages do not match the open one.
    if (!this.staleParts.has('file')) this.model.mergePages(storedPages);
  }

  private async listStoredPages(): Promise<readonly Page[]> {
    const { model } = this;
    let shownPages: readonly Page[];
    let storedPages: readonly Page[];
    do {
      shownPages = model.pages;
      await model.saveQueue.flush();
      this.staleParts.delete('pages');
      storedPages = await this.services.storage.pages.listPages(this.document.id);
    } while (shownPages !== model.pages);
    return storedPages;
  }

  private async readPages(document: Document): Promise<void> {
    const storedPages = await this.listStoredPages();
    runInAction(() => {
      this.document = { ...document, pageCount: storedPages.length };
      this.readingPosition = document.readingPosition;
      this.model.replacePages(storedPages);
    });
    // Separately, so that each viewport has laid out the new pages first.
    runInAction(() => this.pageEditCount++);
  }

  /** Resolves to false if the user declines to enter the password. */
  private async openPdf(document: Document): Promise<boolean> {
    // The previous file is still open, so a file that replaces it inherits its password.
    const pdfSession = await this.services.pdfSessions.openSession(document);
    this.replacePdfSession(pdfSession);
    this.pageMeasurer =
      pdfSession &&
      new PageMeasurer(this.model, document, pdfSession.pdf, this.services.storage.pages);
    if (!pdfSession) this.setState({ status: 'cancelled' });
    // Views mount while the engine is still opening the file.
    pdfSession?.pdf.getFormInfo().catch((error: unknown) =>
      this.enqueueTask(async () => {
        if (pdfSession === this.pdfSession) throw error;
      }),
    );
    return pdfSession !== null;
  }

  private replacePdfSession(pdfSession: PdfSession | null): void {
    this.pageMeasurer?.dispose();
    this.pdfSession?.release();
    this.model.embeddedMarks.setSource(pdfSession?.pdf ?? null);
    runInAction(() => (this.pdfSession = pdfSession));
  }
}
