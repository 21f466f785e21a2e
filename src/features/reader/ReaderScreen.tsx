import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import {
  Button,
  describeError,
  EmptyState,
  LoadingState,
  navigateBack,
  Screen,
  TopBar,
} from '../../ui';
import { useStoredDocument, type StoredDocument } from '../editor/useStoredDocument';
import { SplitView } from '../splitView/SplitView';
import { PdfReader } from './PdfReader';
import { useOpenPdf } from './useOpenPdf';

interface OpeningStateProps {
  readonly title?: string;
  readonly state: { readonly status: string; readonly error?: unknown };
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

function SessionLoader({
  stored,
  onRetry,
}: {
  readonly stored: StoredDocument;
  readonly onRetry: () => void;
}): ReactNode {
  const state = useOpenPdf(stored);
  const shouldLeave = useIsFocused() && state.status === 'cancelled';
  useEffect(() => {
    if (shouldLeave) navigateBack();
  }, [shouldLeave]);
  if (state.status !== 'ready')
    return <OpeningState title={stored.document.name} state={state} onRetry={onRetry} />;
  return (
    <PdfReader key={state.stored.document.fileId} stored={state.stored} session={state.session} />
  );
}

function DocumentLoader({
  documentId,
  onRetry,
}: {
  readonly documentId: string;
  readonly onRetry: () => void;
}): ReactNode {
  const state = useStoredDocument(documentId);
  if (state.status !== 'ready') return <OpeningState state={state} onRetry={onRetry} />;
  return <SessionLoader stored={state} onRetry={onRetry} />;
}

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
