import { action, makeObservable, observable } from 'mobx';
import type { Document } from '../domain/entities';
import type { PdfEngine } from '../engine/PdfEngine';
import type { PdfDocument } from '../engine/PdfDocument';
import { hasPdfErrorCode, type PdfSource } from '../engine/rpc/types';
import type { Storage } from '../storage/api/Storage';
import { createDocumentStore, type TextStorage } from '../search/createDocumentStore';
import { FileTextSource } from '../search/FileTextSource';
import { openWithPassword, openWithPrompt, type PasswordPrompt } from './unlockPdf';

interface SharedPdf {
  readonly pdf: PdfDocument;
  readonly source: PdfSource;
  readonly textSource: FileTextSource;
  /** Aborts when the last session of this file is released. */
  readonly closeSignal: AbortSignal;
}

export interface PdfSession extends SharedPdf {
  /** Idempotent. The last release closes the file and discards its password. */
  release(): void;
}

interface SessionEntry {
  readonly documentId: string;
  readonly fileId: string;
  readonly sharedPdf: Promise<SharedPdf | null>;
  readonly closeController: AbortController;
  password: string | null;
  referenceCount: number;
}

/** Shares one open file, and its password, among the screens and jobs that use a document. */
export class PdfSessions {
  sessionCount = 0;
  private readonly entries = new Set<SessionEntry>();
  private readonly passwordsByFileId = new Map<string, string | null>();
  private readonly openListeners = new Set<() => void>();

  constructor(
    private readonly storage: TextStorage & Pick<Storage, 'files'>,
    private readonly pdfEngine: Pick<PdfEngine, 'openDocument'>,
    private readonly showPasswordPrompt: PasswordPrompt,
  ) {
    makeObservable<this, 'acquireEntry' | 'releaseEntry'>(this, {
      sessionCount: observable,
      acquireEntry: action,
      releaseEntry: action,
    });
  }

  /** Whether `open` would prompt for a password. */
  isLocked({ id, encrypted }: Document): boolean {
    return encrypted && this.findPassword(id) === null;
  }

  /** Prompts for the password if `document` needs one, and resolves to null if the user cancels. */
  async openSession(document: Document): Promise<PdfSession | null> {
    const entry = this.acquireEntry(document);
    let isReleased = false;
    const release = (): void => {
      if (!isReleased) this.releaseEntry(entry);
      isReleased = true;
    };
    let sharedPdf: SharedPdf | null = null;
    try {
      sharedPdf = await entry.sharedPdf;
      entry.password = sharedPdf?.source.password ?? null;
      for (const listener of this.openListeners) listener();
      return sharedPdf && { ...sharedPdf, release };
    } finally {
      if (sharedPdf === null) release();
    }
  }

  /** Opens a file that is to replace the document's. Resolves to null if the user cancels a prompt. */
  async openNewVersion(
    documentId: string,
    path: string,
    name: string,
  ): Promise<PdfDocument | null> {
    try {
      return await this.pdfEngine.openDocument({ path, password: null });
    } catch (error) {
      if (!hasPdfErrorCode(error, 'PASSWORD_REQUIRED')) throw error;
      return this.unlockFile(path, name, this.findPassword(documentId));
    }
  }

  /** While `runTask` runs, a session of the file opens with `password` instead of a prompt. */
  async runWithPassword<Result>(
    fileId: string,
    password: string | null,
    runTask: () => Promise<Result>,
  ): Promise<Result> {
    this.passwordsByFileId.set(fileId, password);
    return runTask().finally(() => this.passwordsByFileId.delete(fileId));
  }

  /** Resolves once the document is unlocked. It never prompts for the password. */
  waitForPassword(documentId: string): Promise<string> {
    return new Promise((resolve) => {
      const checkPassword = (): void => {
        const password = this.findPassword(documentId);
        if (password === null) return;
        this.openListeners.delete(checkPassword);
        resolve(password);
      };
      this.openListeners.add(checkPassword);
      checkPassword();
    });
  }

  private acquireEntry(document: Document): SessionEntry {
    const { id: documentId, fileId } = document;
    if (fileId === null) throw new TypeError(`document ${documentId} has no fileId`);
    let entry = [...this.entries].find(
      (candidate) => candidate.documentId === documentId && candidate.fileId === fileId,
    );
    if (entry === undefined) {
      // A page edit replaces the file and keeps its password.
      const knownPassword = this.passwordsByFileId.get(fileId) ?? this.findPassword(documentId);
      const closeController = new AbortController();
      const sharedPdf = this.openSharedPdf(document, fileId, knownPassword, closeController.signal);
      entry = { documentId, fileId, sharedPdf, closeController, password: null, referenceCount: 0 };
      this.entries.add(entry);
    }
    entry.referenceCount++;
    this.sessionCount++;
    return entry;
  }

  private releaseEntry(entry: SessionEntry): void {
    this.sessionCount--;
    if (--entry.referenceCount > 0) return;
    this.entries.delete(entry);
    entry.closeController.abort();
  }

  private async openSharedPdf(
    document: Document,
    fileId: string,
    knownPassword: string | null,
    closeSignal: AbortSignal,
  ): Promise<SharedPdf | null> {
    const pdf = await this.openFile(document, fileId, knownPassword);
    if (pdf === null) return null;
    closeSignal.addEventListener('abort', () => pdf.close());
    if (document.pageCount === 0)
      await this.storage.pages.ensurePdfPages(document.id, pdf.pageCount);
    const textStore = createDocumentStore(this.storage, document, pdf.pageCount);
    return { pdf, source: pdf.source, textSource: new FileTextSource(pdf, textStore), closeSignal };
  }

  private async openFile(
    document: Document,
    fileId: string,
    knownPassword: string | null,
  ): Promise<PdfDocument | null> {
    const [path, pageCount] = await Promise.all([
      this.storage.files.getFilePath(fileId),
      this.storage.pages.countPdfPages(document),
    ]);
    if (document.encrypted) return this.unlockFile(path, document.name, knownPassword);
    return this.pdfEngine.openDocument({ path, password: null }, pageCount || undefined);
  }

  private async unlockFile(
    path: string,
    name: string,
    knownPassword: string | null,
  ): Promise<PdfDocument | null> {
    const pdf =
      knownPassword === null ? null : await openWithPassword(this.pdfEngine, path, knownPassword);
    return pdf ?? openWithPrompt(this.pdfEngine, path, name, this.showPasswordPrompt);
  }

  private findPassword(documentId: string): string | null {
    const isUnlocked = (entry: SessionEntry): boolean =>
      entry.documentId === documentId && entry.password !== null;
    return [...this.entries].find(isUnlocked)?.password ?? null;
  }
}
