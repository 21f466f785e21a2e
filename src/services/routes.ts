import { router, useNavigation } from 'expo-router';
import type { Document } from '../domain/entities';
import { closeSheets } from '../ui';

export function openDocument(
  document: Document,
  target?: { pageIndex: number; query?: string },
): void {
  const pathname = document.kind === 'pdf' ? '/reader/[documentId]' : '/notebook/[documentId]';
  // A file from another app can arrive while a sheet of the previous document is open.
  closeSheets();
  // A singular route keeps a double tap from opening two editors of one document.
  router.push(
    { pathname, params: { documentId: document.id, ...target } },
    { dangerouslySingular: true },
  );
}

export function openFolder(folderId: string): void {
  router.push(`/folder/${folderId}`, { dangerouslySingular: true });
}

/** Returns a function that pops to a folder's screen, or replaces this one if there is none. */
export function useReturnToFolder(): (folderId: string | null) => void {
  const navigation = useNavigation();
  return (folderId) => {
    if (folderId === null) return router.dismissTo('/');
    const routes = navigation.getState()?.routes ?? [];
    const routeIndex = routes.findIndex(
      ({ params }) => params && 'folderId' in params && params.folderId === folderId,
    );
    if (routeIndex === -1) router.replace(`/folder/${folderId}`);
    else router.dismiss(routes.length - 1 - routeIndex);
  };
}
