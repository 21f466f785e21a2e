import { useCallback } from 'react';
import type { DocumentSession, SessionState } from '../documents/DocumentSession';
import { useAsyncValue } from '../ui/hooks/useAsyncValue';
import { useServices } from './AppServices';

/** Retains the document's session while the calling observer is mounted. */
export function useDocumentSession(documentId: string): {
  readonly session?: DocumentSession;
  readonly state: SessionState;
} {
  const { documents } = useServices();
  const { value: session, error } = useAsyncValue(
    useCallback(
      (signal: AbortSignal) => documents.openSession(documentId, signal),
      [documents, documentId],
    ),
  );
  if (session) return { session, state: session.state };
  return { state: error ? { status: 'failed', error } : { status: 'loading' } };
}
