import { useFocusEffect, useIsFocused, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { ROOT_FOLDER_NAME } from '../../domain/library/names';
import { SETTINGS } from '../../domain/settings';
import { foldQuery } from '../../domain/text/textSearch';
import {
  Banner,
  BarTextScope,
  Breadcrumb,
  Button,
  createThemedStyles,
  EmptyState,
  IconButton,
  radii,
  Screen,
  spacing,
  TextField,
  TopBar,
  useBackHandler,
  useIsTablet,
  useIsTextLarge,
  useScreenMargin,
} from '../../ui';
import { SaveFailureBanner } from '../../editor/SaveFailureBanner';
import { MAX_QUERY_LENGTH } from '../../domain/text/textSearch';
import { LibrarySyncStatus } from '../../features/sync/LibrarySyncStatus';
import { useSetting } from '../../services/useSetting';
import { useServices } from '../../services/AppServices';
import type { ImportFailure } from '../../features/import/runImport';
import { openScan } from '../../features/routing/scanRoute';
import { CreateActions } from './CreateActions';
import { EntryActionBar, type LibrarySheet } from './EntryActionBar';
import { EntryList } from './EntryList';
import type { LibraryEntry } from '../../domain/library/libraryEntry';
import { LibraryHeader } from './LibraryHeader';
import { useReturnToFolder } from './folderRoutes';
import { LibrarySheets } from './LibrarySheets';
import { LibraryStore } from './LibraryStore';
import { SearchResults } from './SearchResults';
import { SortButton } from './SortButton';

/** A phone in landscape is as wide as a tablet, but too short to default to the grid. */
const GRID_MIN_WINDOW_HEIGHT_DP = 520;

export const LibraryScreen = observer(function LibraryScreen(): ReactNode {
  const { folderId = null } = useLocalSearchParams<{ folderId?: string }>();
  const { storage } = useServices();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isTablet = useIsTablet();
  const isFieldNarrow = useIsTextLarge() && !isTablet;
  const { height } = useWindowDimensions();
  const marginStyle = { marginHorizontal: useScreenMargin() };
  const store = useMemo(() => new LibraryStore(storage.library, folderId), [storage, folderId]);
  const [sortOrder, saveSortOrder] = useSetting(SETTINGS.sortOrder);
  const [prefersGrid, saveIsGrid] = useSetting(SETTINGS.isGrid);
  const isGrid = prefersGrid ?? (isTablet && height >= GRID_MIN_WINDOW_HEIGHT_DP);
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<LibrarySheet | null>(null);
  const [importFailure, setImportFailure] = useState<ImportFailure | null>(null);
  const showInfo = useCallback((entry: LibraryEntry) => setSheet({ type: 'info', entry }), []);
  const returnToFolder = useReturnToFolder();
  const path = store.listing?.path ?? [];
  const isSearching = !store.isSelecting && foldQuery(query) !== null;

  // Unwatched while a document is open, because every saved stroke changes the library.
  useFocusEffect(useCallback(() => store.watchLibrary(sortOrder), [store, sortOrder]));
  useBackHandler(isFocused && query !== '', () => setQuery(''));
  useBackHandler(isFocused && store.isSelecting, () => store.endSelection());

  if (store.isFolderMissing) {
    return (
      <Screen>
        <TopBar />
        <EmptyState
          icon="folder"
          title="This folder was deleted"
          message="It may still be in the trash."
        />
      </Screen>
    );
  }

  const createActions = !store.isSelecting && !isSearching && (
    <CreateActions folderId={folderId} onImportFinished={setImportFailure} />
  );
  return (
    <Screen>
      <LibraryHeader store={store} isGrid={isGrid} onToggleGrid={() => saveIsGrid(!isGrid)} />
      <View style={[styles.toolbar, marginStyle]}>
        <BarTextScope>
          <TextField
            label="Search the library"
            isLabelHidden
            icon="search"
            placeholder={isFieldNarrow ? 'Search' : 'Search names, notes and text'}
            value={query}
            maxLength={MAX_QUERY_LENGTH}
            onChangeText={setQuery}
            onFocus={() => store.endSelection()}
            autoCorrect={false}
            autoCapitalize="none"
            enterKeyHint="search"
            trailing={
              query !== '' && (
                <IconButton
                  icon="close"
                  color="textMuted"
                  label="Clear search"
                  onPress={() => setQuery('')}
                />
              )
            }
            style={styles.searchField}
          />
        </BarTextScope>
        {!isSearching && !store.isSelecting && (
          <SortButton value={sortOrder} onChange={saveSortOrder} />
        )}
        {isTablet && createActions}
      </View>
      {folderId !== null && !isSearching && (
        <View style={marginStyle}>
          <Breadcrumb
            testID={isFocused ? 'breadcrumb' : undefined}
            names={[ROOT_FOLDER_NAME, ...path.map(({ name }) => name)]}
            onSelect={(index) => returnToFolder(index === 0 ? null : path[index - 1].id)}
          />
        </View>
      )}
      {!isSearching && <LibrarySyncStatus style={marginStyle} />}
      <SaveFailureBanner showsMaintenance style={[styles.saveFailure, marginStyle]} />
      {importFailure !== null && (
        <ScrollView style={[styles.importFailure, marginStyle]}>
          <Banner
            tone="error"
            message={importFailure.message}
            onDismiss={() => setImportFailure(null)}
          />
        </ScrollView>
      )}
      {importFailure !== null && importFailure.imageFiles.length > 0 && (
        <Button
          icon="image"
          label="Make PDF"
          style={[styles.importOffer, marginStyle]}
          onPress={() => {
            openScan(folderId, importFailure.imageFiles);
            setImportFailure(null);
          }}
        />
      )}
      <View style={styles.content}>
        {isSearching ? (
          <SearchResults query={query.trim()} onShowInfo={showInfo} />
        ) : (
          <EntryList
            key={JSON.stringify(sortOrder)}
            store={store}
            isGrid={isGrid}
            onShowInfo={showInfo}
          />
        )}
      </View>
      {!isTablet && createActions}
      {store.isSelecting && (
        <View style={styles.selectionBar}>
          <EntryActionBar
            entries={store.selectedEntries}
            onOpenSheet={setSheet}
            onComplete={() => store.endSelection()}
          />
        </View>
      )}
      {sheet && isFocused && <LibrarySheets store={store} sheet={sheet} onChange={setSheet} />}
    </Screen>
  );
});

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
  searchField: { flexGrow: 1, flexBasis: 200 },
  saveFailure: { marginBottom: spacing.sm },
  importFailure: {
    flexGrow: 0,
    maxHeight: '36%',
    marginBottom: spacing.sm,
    borderRadius: radii.control,
  },
  importOffer: { alignSelf: 'flex-end', marginBottom: spacing.sm },
  content: { flex: 1 },
  selectionBar: {
    margin: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
}));
