import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { describeError, EmptyState, LoadingState, Screen, TopBar } from '../../ui';
import { useStoredDocument } from '../editor/useStoredDocument';
import { NotebookEditor } from './NotebookEditor';

export function NotebookScreen(): ReactNode {
  const { documentId, pageIndex } = useLocalSearchParams<{
    documentId: string;
    pageIndex?: string;
  }>();
  const state = useStoredDocument(documentId);
  return (
    <Screen>
      {state.status === 'ready' ? (
        <NotebookEditor
          key={state.document.id}
          stored={state}
          targetPageIndex={pageIndex === undefined ? undefined : Number(pageIndex)}
        />
      ) : (
        <TopBar />
      )}
      {state.status === 'loading' && <LoadingState label="Opening notebook" />}
      {state.status === 'failed' && (
        <EmptyState
          icon="alert"
          title="Couldn’t open the notebook"
          message={describeError(state.error)}
        />
      )}
    </Screen>
  );
}
