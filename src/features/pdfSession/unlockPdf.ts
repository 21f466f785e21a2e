import type { PdfDocument, PdfEngine } from '../../pdf/PdfEngine';
import { PdfError, type PdfSource } from '../../pdf/rpc/types';

export interface OpenedPdf {
  readonly pdf: PdfDocument;
  readonly source: PdfSource;
}

/** Resolves once `verifyPassword` has accepted a password or the user has cancelled. */
export type PasswordPrompt = (
  documentName: string,
  verifyPassword: (password: string) => Promise<boolean>,
) => Promise<unknown>;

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

/** Returns null when the user cancels the prompt. */
export async function openWithPrompt(
  pdfEngine: Pick<PdfEngine, 'openDocument'>,
  path: string,
  documentName: string,
  showPrompt: PasswordPrompt,
): Promise<OpenedPdf | null> {
  let openedPdf: OpenedPdf | null = null;
  let isPromptClosed = false;
  await showPrompt(documentName, async (password) => {
    // Keyboards and PDF writers differ in how they compose accents; AES-256 prescribes NFKC.
    const forms = [password, ...['NFC', 'NFKC', 'NFD'].map((form) => password.normalize(form))];
    openedPdf = await openWithPasswords(pdfEngine, path, forms);
    if (isPromptClosed) openedPdf?.pdf.close();
    return openedPdf !== null;
  });
  isPromptClosed = true;
  return openedPdf;
}
