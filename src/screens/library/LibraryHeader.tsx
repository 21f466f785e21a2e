import { router, useIsFocused } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROOT_FOLDER_NAME } from '../../domain/library/names';
import {
  BarTextScope,
  Button,
  IconButton,
  MenuButton,
  spacing,
  Text,
  useIsTablet,
  useScreenMargin,
  type MenuItem,
} from '../../ui';
import { useServices } from '../../services/AppServices';
import { createFavouriteAction } from './favouriteAction';
import { useReturnToFolder } from './folderRoutes';
import type { LibraryStore } from './LibraryStore';

interface LibraryHeaderProps {
  readonly store: LibraryStore;
  readonly isGrid: boolean;
  readonly onToggleGrid: () => void;
}

export const LibraryHeader = observer(function LibraryHeader({
  store,
  isGrid,
  onToggleGrid,
}: LibraryHeaderProps): ReactNode {
  const { library } = useServices().storage;
  const isFocused = useIsFocused();
  const returnToFolder = useReturnToFolder();
  const barStyle = [styles.bar, { paddingHorizontal: useScreenMargin() - spacing.md }];
  const { folderId } = store;
  const isRoot = folderId === null;
  const isCompact = !useIsTablet() && !isRoot;
  const folder = store.listing?.path.at(-1);

  if (store.isSelecting) {
    const { isAvailable, ...starButton } = createFavouriteAction(
      library,
      store.selectedEntries,
      () => store.endSelection(),
    );
    return (
      <View style={barStyle}>
        <BarTextScope>
          <IconButton icon="close" label="Cancel" onPress={() => store.endSelection()} />
          <Text
            variant="title"
            role="heading"
            aria-live="polite"
            numberOfLines={1}
            style={styles.title}
          >
            {store.selectedEntries.length} selected
          </Text>
          <IconButton {...starButton} color="accent" isDisabled={!isAvailable} />
          <Button
            variant="plain"
            label="Select all"
            onPress={() => void store.selectAllEntries()}
          />
        </BarTextScope>
      </View>
    );
  }

  const settingsItem = {
    label: 'Settings',
    icon: 'settings',
    onPress: () => router.navigate('/settings'),
  } as const;
  const menuItems: MenuItem[] = [
    {
      label: isGrid ? 'Show as list' : 'Show as grid',
      icon: isGrid ? 'list' : 'grid',
      onPress: onToggleGrid,
    },
    { label: 'Trash', icon: 'trash', onPress: () => router.navigate('/trash') },
    ...(isCompact ? [settingsItem] : []),
  ];
  return (
    <View style={barStyle}>
      <BarTextScope>
        {!isRoot && (
          <IconButton
            icon="arrowLeft"
            label="Back"
            onPress={() =>
              router.canGoBack() ? router.back() : returnToFolder(folder?.parentId ?? null)
            }
          />
        )}
        <Text
          testID={isRoot && isFocused ? 'breadcrumb' : undefined}
          variant={isCompact ? 'title' : 'display'}
          role="heading"
          numberOfLines={1}
          style={[styles.title, isRoot && styles.rootTitle]}
        >
          {isRoot ? ROOT_FOLDER_NAME : folder?.name}
        </Text>
        <IconButton
          icon="cloud"
          label="Cloud"
          onPress={() => router.navigate(isRoot ? '/cloud' : `/cloud?folderId=${folderId}`)}
        />
        <IconButton
          icon="checkCircle"
          label="Select"
          isDisabled={!store.listing?.entries.length}
          onPress={() => store.startSelection()}
        />
        {!isCompact && <IconButton {...settingsItem} />}
        <MenuButton items={menuItems} />
      </BarTextScope>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { minHeight: 64, flexDirection: 'row', alignItems: 'center', paddingTop: spacing.sm },
  title: { flex: 1, paddingHorizontal: spacing.xs },
  rootTitle: { paddingLeft: spacing.md },
});
