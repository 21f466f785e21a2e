import { action, observable, runInAction, when } from 'mobx';
import { throwIfAborted, type Unsubscribe } from '../domain/task';
import { DocumentSession, readDocument, type SessionServices } from './DocumentSession';

/** Keeps one session per document, while it has a reference, a tab or an unsaved change. */
export class DocumentRegistry {
  private readonly sessionsById = observable.map<string, DocumentSession>([], { deep: false });
  private readonly referenceCountsById = observable.map<string, number>();
  private readonly retainedIds = observable.set<string>();
  private readonly remoteChangeHolds = new Set<{ readonly documentId: string }>();

  constructor(private readonly services: SessionServices) {
    services.storage.subscribe((event) => {
      for (const session of this.sessionsById.values()) session.handleCommit(event);
    });
  }

  /** Observable. */
  isOpen(documentId: string): boolean {
    return this.referenceCountsById.has(documentId);
  }

  /** Observable. False once the last view has closed, or `lockSession` has closed the PDF. */
  hasOpenPdf(documentId: string): boolean {
    return !!this.sessionsById.get(documentId)?.pdfSession;
  }

  /** Observable. */
  get openCount(): number {
    return this.referenceCountsById.size;
  }

  /** Whether sync must not change the document now. */
  isBeingEdited(documentId: string): boolean {
    return (
      !!this.sessionsById.get(documentId)?.model.hasUnsavedChanges ||
      [...this.remoteChangeHolds].some((hold) => hold.documentId === documentId)
    );
  }

  /** Keeps sync from changing the document, for an edit that refers to its pages by index. */
  holdRemoteChanges(documentId: string): Unsubscribe {
    const hold = { documentId };
    this.remoteChangeHolds.add(hold);
    return () => this.remoteChangeHolds.delete(hold);
  }

  /** Holds a reference to the document's session until `signal` aborts. */
  async openSession(documentId: string, signal: AbortSignal): Promise<DocumentSession> {
    const loadedSession = this.sessionsById.get(documentId) ?? (await this.loadSession(documentId));
    throwIfAborted(signal);
    // A concurrent call may have registered its own session meanwhile.
    const session = this.sessionsById.get(documentId) ?? loadedSession;
    runInAction(() => {
      this.sessionsById.set(documentId, session);
      this.referenceCountsById.set(documentId, this.getReferenceCount(documentId) + 1);
    });
    signal.addEventListener('abort', () => runInAction(() => this.releaseSession(session)));
    return session;
  }

  /** Keeps the undo history after the last reference is released. The PDF still closes then. */
  retainSession(documentId: string): Unsubscribe {
    runInAction(() => this.retainedIds.add(documentId));
    return action(() => void this.retainedIds.delete(documentId));
  }

  /** Discards the password of an encrypted PDF, whatever references its session has. */
  lockSession(documentId: string): void {
    const session = this.sessionsById.get(documentId);
    if (session?.document.encrypted) void session.closePdf();
  }

  /** Runs `editPages`, which changes the document's pages in the database, through its session. */
  runPageEdit<Result>(documentId: string, editPages: () => Promise<Result>): Promise<Result> {
    const releaseHold = this.holdRemoteChanges(documentId);
    const result = this.sessionsById.get(documentId)?.runPageEdit(editPages) ?? editPages();
    return result.finally(releaseHold);
  }

  private getReferenceCount(documentId: string): number {
    return this.referenceCountsById.get(documentId) ?? 0;
  }

  private async loadSession(documentId: string): Promise<DocumentSession> {
    const { storage } = this.services;
    const [document, pages] = await Promise.all([
      readDocument(storage, documentId),
      storage.pages.listPages(documentId),
    ]);
    return new DocumentSession(this.services, document, pages);
  }

  private releaseSession(session: DocumentSession): void {
    const { id } = session.document;
    const referenceCount = this.getReferenceCount(id) - 1;
    if (referenceCount > 0) return void this.referenceCountsById.set(id, referenceCount);
    this.referenceCountsById.delete(id);
    void this.evictSession(session);
  }

  /** Asynchronous, so that a change made while the last view unmounts still keeps the session. */
  private async evictSession(session: DocumentSession): Promise<void> {
    const { id } = session.document;
    await session.closePdf();
    session.model.contents.evictPages(0);
    when(
      () => this.isOpen(id) || (session.model.saveQueue.isSaved && !this.retainedIds.has(id)),
      () => this.isOpen(id) || this.sessionsById.delete(id),
    );
  }
}
