import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '../../ui';
import { NotebookPane } from './NotebookPane';

export function NotebookScreen(): ReactNode {
  const { documentId, pageIndex } = useLocalSearchParams<{
    documentId: string;
    pageIndex?: string;
  }>();
  return (
    <Screen>
      <NotebookPane
        documentId={documentId}
        targetPageIndex={pageIndex ? Number(pageIndex) : undefined}
      />
    </Screen>
  );
}
