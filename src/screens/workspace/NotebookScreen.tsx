import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '../../ui';
import { NotebookPane } from './NotebookPane';

export function NotebookScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return (
    <Screen>
      <NotebookPane documentId={documentId} />
    </Screen>
  );
}
