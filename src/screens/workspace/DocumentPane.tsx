import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { DocumentSession } from '../../documents/DocumentSession';
import { TrashedDocumentPane } from '../../features/trash/TrashedDocumentPane';
import { useDocumentSession } from '../../services/useDocumentSession';
import { OpeningState, type OpeningStateProps } from './OpeningState';

interface DocumentPaneProps extends Pick<OpeningStateProps, 'kind' | 'onBack' | 'onRetry'> {
  readonly documentId: string;
  /** Renders a document that is not in the trash. It may read observables. */
  readonly children: (session: DocumentSession) => ReactNode;
}

/** Retains the session of a notebook or a PDF while it is mounted. */
export const DocumentPane = observer(function DocumentPane({
  documentId,
  children,
  ...props
}: DocumentPaneProps): ReactNode {
  const { session, state } = useDocumentSession(documentId);
  if (!session) return <OpeningState {...props} state={state} />;
  if (session.document.deletedAt !== null)
    return <TrashedDocumentPane session={session} onBack={props.onBack} />;
  return children(session);
});
