import type { ReactNode } from 'react';
import { describeError, EmptyState, LoadingState, TopBar } from '../../ui';
import { useStoredDocument } from '../editor/useStoredDocument';
import { NotebookEditor, type NotebookOptions } from './NotebookEditor';

/** Loads and shows a notebook, on a screen of its own or beside a PDF. */
export function NotebookPane({
  documentId,
  ...options
}: NotebookOptions & { readonly documentId: string }): ReactNode {
  const state = useStoredDocument(documentId);
  if (state.status === 'ready')
    return <NotebookEditor key={state.document.id} stored={state} {...options} />;
  return (
    <>
      <TopBar onBack={options.onClose} />
      {state.status === 'loading' ? (
        <LoadingState label="Opening notebook" />
      ) : (
        <EmptyState
          icon="alert"
          title="Couldn’t open the notebook"
          message={describeError(state.error)}
        />
      )}
    </>
  );
}
