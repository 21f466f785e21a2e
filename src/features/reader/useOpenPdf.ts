import { useEffect, useState } from 'react';
import type { Document, Page } from '../../domain/entities';
import type { StoredDocument } from '../editor/useStoredDocument';
import type { PdfSession } from '../pdfSession/PdfSessions';
import { useServices, type Services } from '../shell/ServicesContext';

/** `session` belongs to the file of `stored`. */
export interface OpenPdf {
  readonly stored: StoredDocument;
  readonly session: PdfSession;
}

type OpenPdfState =
  | { readonly status: 'loading' | 'cancelled' }
  | { readonly status: 'failed'; readonly error: unknown }
  | ({ readonly status: 'ready' } & OpenPdf);

async function openPdf(
  { storage, pdfSessions }: Services,
  document: Document,
  pages: readonly Page[],
): Promise<OpenPdfState> {
  let session: PdfSession | null = null;
  try {
    session = await pdfSessions.open(document);
    if (session === null) return { status: 'cancelled' };
    // An encrypted PDF has no pages until it is first unlocked.
    const stored = {
      document: { ...document, pageCount: session.pdf.pageCount },
      pages: pages.length > 0 ? pages : await storage.pages.listPages(document.id),
    };
    return { status: 'ready', stored, session };
  } catch (error) {
    session?.release();
    return { status: 'failed', error };
  }
}

/** Holds a session until its successor is open, so that a replaced file inherits the password. */
export function useOpenPdf({ document, pages }: StoredDocument): OpenPdfState {
  const services = useServices();
  const [state, setState] = useState<OpenPdfState>({ status: 'loading' });
  useEffect(() => {
    let isStale = false;
    void openPdf(services, document, pages).then((nextState) => {
      if (!isStale) setState(nextState);
      if (nextState.status !== 'ready') return;
      if (isStale) return nextState.session.release();
      // The reader mounts while the engine is still opening the file.
      nextState.session.pdf.getFormInfo().catch((error: unknown) => {
        if (!isStale) setState({ status: 'failed', error });
      });
    });
    return () => {
      isStale = true;
    };
  }, [services, document, pages]);
  useEffect(() => (state.status === 'ready' ? () => state.session.release() : undefined), [state]);
  return state;
}
