import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import type { DocumentSession } from '../../documents/DocumentSession';
import { navigateBack, Screen } from '../../ui';
import { useEditor } from '../../editor/useEditor';
import { SplitView } from './SplitView';
import { DocumentView } from './DocumentView';
import { DocumentPane } from './DocumentPane';
import { OpeningState } from './OpeningState';

interface SessionProps {
  readonly session: DocumentSession;
}

const SessionOpeningState = observer(function SessionOpeningState({
  session,
}: SessionProps): ReactNode {
  const { document, state } = session;
  return (
    <OpeningState
      kind="pdf"
      title={document.name}
      state={state}
      onRetry={() => void session.loadContent()}
    />
  );
});

/** The editor outlives the reader, which is mounted once for each `pdfPages.key`. */
const SessionView = observer(function SessionView({ session }: SessionProps): ReactNode {
  const editor = useEditor(session);
  const { state, pdfPages } = session;
  if (state.status !== 'ready' || !pdfPages) return <SessionOpeningState session={session} />;
  return <DocumentView key={pdfPages.key} editor={editor} />;
});

const PdfLoader = observer(function PdfLoader({ session }: SessionProps): ReactNode {
  const { status } = session.state;
  const [hasOpened, setHasOpened] = useState(false);
  if (status === 'ready' && !hasOpened) setHasOpened(true);
  useEffect(() => void session.loadContent(), [session]);
  const shouldNavigateBack = useIsFocused() && status === 'cancelled';
  useEffect(() => {
    if (shouldNavigateBack) navigateBack();
  }, [shouldNavigateBack]);
  return hasOpened ? <SessionView session={session} /> : <SessionOpeningState session={session} />;
});

export function ReaderScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const [retryCount, setRetryCount] = useState(0);
  return (
    <Screen>
      <SplitView>
        <DocumentPane
          key={`${documentId}/${retryCount}`}
          documentId={documentId}
          onRetry={() => setRetryCount(retryCount + 1)}
          kind="pdf"
        >
          {(session) => <PdfLoader session={session} />}
        </DocumentPane>
      </SplitView>
    </Screen>
  );
}
