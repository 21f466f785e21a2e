import { useNavigation, useRoute } from 'expo-router';
import { useCallback, useSyncExternalStore, type ReactNode } from 'react';
import { LibraryScreen } from './LibraryScreen';

/** Mounted folder screens keep their scroll position. Those lower in the stack remount on return. */
const MAX_MOUNTED_FOLDER_COUNT = 4;

export function FolderScreen(): ReactNode {
  const navigation = useNavigation();
  const { key, name } = useRoute();
  const subscribe = useCallback(
    (listener: () => void) => navigation.addListener('state', listener),
    [navigation],
  );
  const exceedsMountLimit = useSyncExternalStore(subscribe, () =>
    navigation
      .getState()
      ?.routes.filter((route) => route.name === name)
      .slice(0, -MAX_MOUNTED_FOLDER_COUNT)
      .some((route) => route.key === key),
  );
  return exceedsMountLimit ? null : <LibraryScreen />;
}
