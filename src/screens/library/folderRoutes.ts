import { router, useNavigation } from 'expo-router';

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
