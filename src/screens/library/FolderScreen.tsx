import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { LibraryScreen } from './LibraryScreen';

/** Mounted folder screens keep their scroll position. Those lower in the stack remount on return. */
const MAX_MOUNTED_FOLDER_COUNT = 4;

export function FolderScreen(): ReactNode {
  const { key, name } = useRoute();
  const exceedsMountLimit = useNavigationState(({ routes }) =>
    routes
      .filter((route) => route.name === name)
      .slice(0, -MAX_MOUNTED_FOLDER_COUNT)
      .some((route) => route.key === key),
  );
  return exceedsMountLimit ? null : <LibraryScreen />;
}
