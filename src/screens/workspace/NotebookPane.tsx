import type { ReactNode } from 'react';
import { DocumentPane } from './DocumentPane';
import { NotebookEditor, type NotebookOptions } from './NotebookEditor';
import { OpeningState } from './OpeningState';

/** Shows a notebook, on a screen of its own or beside a PDF. */
export function NotebookPane({
  documentId,
  ...options
}: NotebookOptions & { readonly documentId: string }): ReactNode {
  const paneProps = { kind: 'notebook', onBack: options.onClose } as const;
  return (
    <DocumentPane {...paneProps} documentId={documentId}>
      {(session) =>
        session.state.status === 'ready' ? (
          <NotebookEditor key={documentId} session={session} {...options} />
        ) : (
          <OpeningState
            {...paneProps}
            state={session.state}
            onRetry={() => void session.loadContent()}
          />
        )
      }
    </DocumentPane>
  );
}
