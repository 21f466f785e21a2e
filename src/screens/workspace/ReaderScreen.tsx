import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import type { DocumentSession, SessionState } from '../../documents/DocumentSession';
import {
  Button,
  describeError,
  EmptyState,
  LoadingState,
  navigateBack,
  Screen,
  TopBar,
} from '../../ui';
import { TrashedDocumentPane } from './TrashedDocumentPane';
import { useDocumentSession } from '../../services/useDocumentSession';
import { useEditor } from '../../editor/useEditor';
import { SplitView } from './SplitView';
import { PdfReader } from './PdfReader';

interface OpeningStateProps {
  readonly title?: string;
  readonly state: SessionState;
  readonly onRetry: () => void;
}

function OpeningState({ title, state, onRetry }: OpeningStateProps): ReactNode {
  return (
    <>
      <TopBar title={title} />
      {state.status === 'failed' ? (
        <EmptyState icon="alert" title="Couldn’t open the PDF" message={describeError(state.error)}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      ) : (
        <LoadingState label="Opening PDF" />
      )}
    </>
  );
}

interface SessionProps {
  readonly session: DocumentSession;
}

const SessionOpeningState = observer(function SessionOpeningState({
  session,
}: SessionProps): ReactNode {
  const { document, state } = session;
  return (
    <OpeningState title={document.name} state={state} onRetry={() => void session.loadContent()} />
  );
});

/** The editor outlives the reader, which is mounted once for each file of the document. */
const SessionView = observer(function SessionView({ session }: SessionProps): ReactNode {
  const editor = useEditor(session);
  const { document, state, pdfSession } = session;
  if (state.status !== 'ready' || !pdfSession) return <SessionOpeningState session={session} />;
  return <PdfReader key={document.fileId} editor={editor} pdfSession={pdfSession} />;
});

const PdfLoader = observer(function PdfLoader({ session }: SessionProps): ReactNode {
  const { status } = session.state;
  const [hasOpened, setHasOpened] = useState(false);
  if (status === 'ready' && !hasOpened) setHasOpened(true);
  useEffect(() => void session.loadContent(), [session]);
  const shouldLeave = useIsFocused() && status === 'cancelled';
  useEffect(() => {
    if (shouldLeave) navigateBack();
  }, [shouldLeave]);
  return hasOpened ? <SessionView session={session} /> : <SessionOpeningState session={session} />;
});

const DocumentLoader = observer(function DocumentLoader({
  documentId,
  onRetry,
}: {
  readonly documentId: string;
  readonly onRetry: () => void;
}): ReactNode {
  const { session, state } = useDocumentSession(documentId);
  if (!session) return <OpeningState state={state} onRetry={onRetry} />;
  if (session.document.deletedAt !== null) return <TrashedDocumentPane session={session} />;
  return <PdfLoader session={session} />;
});

export function ReaderScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const [retryCount, setRetryCount] = useState(0);
  return (
    <Screen>
      <SplitView>
        <DocumentLoader
          key={`${documentId}/${retryCount}`}
          documentId={documentId}
          onRetry={() => setRetryCount(retryCount + 1)}
        />
      </SplitView>
    </Screen>
  );
}
