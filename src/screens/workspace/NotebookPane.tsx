import type { ReactNode } from 'react';
import type { DocumentSession } from '../../documents/DocumentSession';
import { useEditor } from '../../editor/useEditor';
import { DocumentPane } from './DocumentPane';
import { DocumentView } from './DocumentView';
import { OpeningState } from './OpeningState';

interface NotebookPaneProps {
  readonly documentId: string;
  readonly onClose?: () => void;
}

function NotebookView({
  session,
  onClose,
}: Pick<NotebookPaneProps, 'onClose'> & { readonly session: DocumentSession }): ReactNode {
  return <DocumentView editor={useEditor(session)} onClose={onClose} />;
}

/** Shows a notebook, on a screen of its own or beside a PDF. */
export function NotebookPane({ documentId, onClose }: NotebookPaneProps): ReactNode {
  const paneProps = { kind: 'notebook', onBack: onClose } as const;
  return (
    <DocumentPane {...paneProps} documentId={documentId}>
      {(session) =>
        session.state.status === 'ready' ? (
          <NotebookView key={documentId} session={session} onClose={onClose} />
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
