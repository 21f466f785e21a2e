import { router, useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import type { DocumentTarget } from '../../editor/reader/Workspace';
import { setOpenTabHandler } from '../../features/routing/documentRoutes';
import { navigateBack } from '../../ui';
import type { WorkspaceStore } from './state/WorkspaceStore';

type RouteParams = { documentId: string; pageIndex?: string; query?: string; fieldName?: string };

/**
 * Starts `store` with the route's parameters. From then on the route only follows the active
 * document, so that a reload returns to it. Call it from an observer.
 */
export function useWorkspaceRoute(store: WorkspaceStore): void {
  const { documentId, pageIndex, query, fieldName } = useLocalSearchParams<RouteParams>();
  const navigation = useNavigation<{ setParams(params: Partial<RouteParams>): void }>();
  const isFocused = useIsFocused();
  const startStore = useEffectEvent(() =>
    store.start(
      documentId,
      pageIndex ? { pageIndex: Number(pageIndex), query, fieldName } : undefined,
    ),
  );
  useLayoutEffect(() => startStore(), [store]);

  const openTab = useEffectEvent((id: string, target?: DocumentTarget) => {
    store.openTab(id, target);
    // Only the organiser is stacked above the workspace. It asks before discarding changes.
    if (!isFocused) router.back();
  });
  useLayoutEffect(() => setOpenTabHandler((id, target) => openTab(id, target)), []);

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

  const shouldNavigateBack = isFocused && store.shouldClose;
  useEffect(() => {
    if (shouldNavigateBack) navigateBack();
  }, [shouldNavigateBack]);
}
