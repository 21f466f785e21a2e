import type { PdfEngine } from '../engine/PdfEngine';
import type { PdfDocument } from '../engine/PdfDocument';
import { PdfError } from '../engine/rpc/types';

/** Resolves once `verifyPassword` has accepted a password or the user has cancelled. */
export type PasswordPrompt = (
  documentName: string,
  verifyPassword: (password: string) => Promise<boolean>,
) => Promise<unknown>;

/** Returns null if `password` is wrong. */
export async function openWithPassword(
  pdfEngine: Pick<PdfEngine, 'openDocument'>,
  path: string,
  password: string,
): Promise<PdfDocument | null> {
  try {
    return await pdfEngine.openDocument({ path, password });
  } catch (error) {
    if (error instanceof PdfError && error.code === 'PASSWORD_REQUIRED') return null;
    throw error;
  }
}

/** Returns null when the user cancels the prompt. */
export async function openWithPrompt(
  pdfEngine: Pick<PdfEngine, 'openDocument'>,
  path: string,
  documentName: string,
  showPrompt: PasswordPrompt,
): Promise<PdfDocument | null> {
  let pdf: PdfDocument | null = null;
  let isPromptClosed = false;
  await showPrompt(documentName, async (password) => {
    pdf = await openWithPassword(pdfEngine, path, password);
    if (isPromptClosed) pdf?.close();
    return pdf !== null;
  });
  isPromptClosed = true;
  return pdf;
}
