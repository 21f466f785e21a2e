import { useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { navigateBack } from '../../ui';
import { useWorkspaceLifecycle } from './state/WorkspaceLifecycle';

type RouteParams = { documentId: string; pageIndex?: string; query?: string; fieldName?: string };

/**
 * The workspace's entry in the navigator's stack. It reads its parameters once, and from then on
 * only follows the active document, so that a reload returns to it.
 */
export const WorkspaceRoute = observer(function WorkspaceRoute(): null {
  const { documentId, pageIndex, query, fieldName } = useLocalSearchParams<RouteParams>();
  const navigation = useNavigation<{ setParams(params: Partial<RouteParams>): void }>();
  const isFocused = useIsFocused();
  const workspace = useWorkspaceLifecycle();
  const { store } = workspace;
  const attachRoute = useEffectEvent(() =>
    workspace.attachRoute(
      documentId,
      pageIndex ? { pageIndex: Number(pageIndex), query, fieldName } : undefined,
    ),
  );
  useLayoutEffect(() => attachRoute(), [workspace]);
  useLayoutEffect(() => workspace.setRouteFocused(isFocused), [workspace, isFocused]);

  const activeId = store.tabs.activeDocumentId ?? documentId;
  useEffect(() => {
    if (activeId !== documentId || pageIndex !== undefined)
      navigation.setParams({
        documentId: activeId,
        pageIndex: undefined,
        query: undefined,
        fieldName: undefined,
      });
  }, [navigation, activeId, documentId, pageIndex]);

  const shouldNavigateBack = isFocused && workspace.isOpen && store.isEmpty;
  useEffect(() => {
    if (shouldNavigateBack) navigateBack();
  }, [shouldNavigateBack]);
  return null;
});
