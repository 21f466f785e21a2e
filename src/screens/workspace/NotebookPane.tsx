import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button, describeError, EmptyState, LoadingState, TopBar } from '../../ui';
import { TrashedDocumentPane } from './TrashedDocumentPane';
import { useDocumentSession } from '../../services/useDocumentSession';
import { NotebookEditor, type NotebookOptions } from './NotebookEditor';

/** Loads and shows a notebook, on a screen of its own or beside a PDF. */
export const NotebookPane = observer(function NotebookPane({
  documentId,
  ...options
}: NotebookOptions & { readonly documentId: string }): ReactNode {
  const { session, state } = useDocumentSession(documentId);
  if (session && session.document.deletedAt !== null)
    return <TrashedDocumentPane session={session} onBack={options.onClose} />;
  if (session && state.status === 'ready')
    return <NotebookEditor key={documentId} session={session} {...options} />;
  return (
    <>
      <TopBar onBack={options.onClose} />
      {state.status !== 'failed' ? (
        <LoadingState label="Opening notebook" />
      ) : (
        <EmptyState
          icon="alert"
          title="Couldn’t open the notebook"
          message={describeError(state.error)}
        >
          {session && <Button label="Try again" onPress={() => void session.loadContent()} />}
        </EmptyState>
      )}
    </>
  );
});
