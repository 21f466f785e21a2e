import { makeObservable, observable, runInAction } from 'mobx';
import type { PdfDocument, PdfEngine } from '../../pdf/PdfEngine';
import { PdfError, type PdfSource } from '../../pdf/rpc/types';

export interface OpenedPdf {
  readonly pdf: PdfDocument;
  readonly source: PdfSource;
}

/** Opens `path` with the first of `passwords` that it accepts. Returns null if it accepts none. */
export async function openWithPasswords(
  pdfEngine: Pick<PdfEngine, 'openDocument'>,
  path: string,
  passwords: readonly string[],
): Promise<OpenedPdf | null> {
  for (const password of new Set(passwords)) {
    const source = { path, password };
    try {
      return { pdf: await pdfEngine.openDocument(source), source };
    } catch (error) {
      if (!(error instanceof PdfError && error.code === 'PASSWORD_REQUIRED')) throw error;
    }
  }
  return null;
}

/** The state of one password prompt. */
export class PasswordRequest {
  status: 'waiting' | 'checking' | 'incorrect' = 'waiting';
  /** Null when the user cancels. */
  readonly result: Promise<OpenedPdf | null>;
  private resolveResult!: (openedPdf: OpenedPdf | null) => void;
  private rejectResult!: (error: unknown) => void;
  private isCancelled = false;

  constructor(
    private readonly pdfEngine: Pick<PdfEngine, 'openDocument'>,
    private readonly path: string,
    readonly document: { readonly id: string; readonly name: string },
  ) {
    this.result = new Promise((resolve, reject) => {
      this.resolveResult = resolve;
      this.rejectResult = reject;
    });
    makeObservable(this, { status: observable });
  }

  async submitPassword(password: string): Promise<void> {
    if (this.status === 'checking') return;
    runInAction(() => (this.status = 'checking'));
    // Keyboards and PDF writers differ in how they compose accents; AES-256 prescribes NFKC.
    const forms = [password, ...['NFC', 'NFKC', 'NFD'].map((form) => password.normalize(form))];
    try {
      const openedPdf = await openWithPasswords(this.pdfEngine, this.path, forms);
      if (openedPdf === null) runInAction(() => (this.status = 'incorrect'));
      else if (this.isCancelled) openedPdf.pdf.close();
      else this.resolveResult(openedPdf);
    } catch (error) {
      this.rejectResult(error);
    }
  }

  cancel(): void {
    this.isCancelled = true;
    this.resolveResult(null);
  }
}
