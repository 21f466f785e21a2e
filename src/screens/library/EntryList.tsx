import { useIsFocused } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  describeError,
  EmptyState,
  LoadingState,
  spacing,
  useFontScale,
  useIsTablet,
  useScreenMargin,
} from '../../ui';
import { EntryItem } from './EntryItem';
import type { LibraryEntry } from '../../domain/library/libraryEntry';
import type { LibraryStore } from './LibraryStore';
import { DocumentShelves } from './DocumentShelves';

const PHONE_TILE = { minWidth: 156, coverSize: 124 };
const TABLET_TILE = { minWidth: 188, coverSize: 156 };

interface EntryListProps {
  readonly store: LibraryStore;
  readonly isGrid: boolean;
  readonly onShowInfo: (entry: LibraryEntry) => void;
}

export const EntryList = observer(function EntryList({
  store,
  isGrid,
  onShowInfo,
}: EntryListProps): ReactNode {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const tile = useIsTablet() ? TABLET_TILE : PHONE_TILE;
  const paddingHorizontal = useScreenMargin() - spacing.xs;
  const width = useWindowDimensions().width - insets.left - insets.right - 2 * paddingHorizontal;
  const minTileWidth = Math.min(tile.minWidth, width / 2) * Math.sqrt(useFontScale('label'));
  const columnCount = isGrid ? Math.max(1, Math.floor(width / minTileWidth)) : 1;
  const { listing, loadError } = store;

  if (loadError) {
    return (
      <EmptyState
        icon="warning"
        title="Couldn’t show this folder"
        message={describeError(loadError)}
      >
        <Button label="Try again" onPress={() => void store.refreshListing()} />
      </EmptyState>
    );
  }
  if (!listing) return <LoadingState />;
  if (listing.entries.length === 0) {
    return store.folderId === null ? (
      <EmptyState
        title="Create a notebook or import a PDF"
        message="Write by hand, record a lecture, or mark up and sign a document."
      />
    ) : (
      <EmptyState
        icon="folder"
        title="This folder is empty"
        message="Create a notebook or import a PDF."
      />
    );
  }
  // Not FlashList: its recycled rows leave the reading order unlike the visible one after a sort.
  return (
    <FlatList
      key={columnCount}
      data={listing.entries}
      numColumns={columnCount}
      keyExtractor={(entry) => entry.id}
      initialNumToRender={isGrid ? 4 : 12}
      windowSize={7}
      renderItem={({ item }) => (
        <View style={{ width: `${100 / columnCount}%` }}>
          <EntryItem
            store={store}
            entry={item}
            tileCoverSizeDp={isGrid ? tile.coverSize : null}
            // The screens of ancestor folders stay mounted beneath the current one.
            testID={isFocused ? 'library-item' : undefined}
            onShowInfo={onShowInfo}
          />
        </View>
      )}
      ListHeaderComponent={
        <DocumentShelves
          favouriteDocuments={listing.favouriteDocuments}
          recentDocuments={listing.recentDocuments}
          isDisabled={store.isSelecting}
          onShowInfo={onShowInfo}
        />
      }
      onEndReached={() => void store.loadMoreDocuments()}
      contentContainerStyle={{ paddingHorizontal, paddingBottom: spacing.lg }}
    />
  );
});
