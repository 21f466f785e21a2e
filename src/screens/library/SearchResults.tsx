import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import type { HandwritingStatus } from '../../documents/handwriting/HandwritingIndexer';
import type { IndexStatus } from '../../search/LibraryIndexer';
import {
  Banner,
  Button,
  describeError,
  EmptyState,
  ListRow,
  LoadingState,
  SectionHeading,
  showError,
  spacing,
  Text,
  useScreenMargin,
} from '../../ui';
import { JOINED_WRITING_ADVICE } from '../../ui/formatting/searchAdvice';
import { useServices } from '../../services/AppServices';
import { EntryCover } from '../../features/libraryEntries/EntryCover';
import { ROW_COVER_SIZE_DP } from './EntryItem';
import { formatEntryDetails, formatEntryNames } from '../../features/libraryEntries/formatEntry';
import { getParentId, type LibraryEntry } from '../../domain/library/libraryEntry';
import { openDocument } from '../../features/routing/documentRoutes';
import { openFolder } from './folderRoutes';
import { searchLibrary, type LibraryHit, type ResultRow, type SearchLimits } from './searchLibrary';
import { useIndexQuery } from './useIndexQuery';

const DEBOUNCE_MS = 120;

interface SearchResultsProps {
  readonly query: string;
  readonly onShowInfo: (entry: LibraryEntry) => void;
}

interface HitRowProps extends Pick<SearchResultsProps, 'onShowInfo'> {
  readonly hit: LibraryHit;
  readonly folderPath: string | undefined;
}

function HitRow({
  hit: { entry, target, snippet },
  folderPath,
  onShowInfo,
}: HitRowProps): ReactNode {
  return (
    <ListRow
      testID="library-hit"
      title={entry.name}
      leading={<EntryCover entry={entry} size={ROW_COVER_SIZE_DP} />}
      subtitle={
        target && snippet ? (
          <>
            {`${folderPath}\nPage ${target.pageIndex + 1} · ${snippet.before}`}
            <Text variant="caption" color="accent" style={styles.match}>
              {snippet.match}
            </Text>
            {snippet.after}
          </>
        ) : (
          `${folderPath}\n${formatEntryDetails(entry).join(' · ')}`
        )
      }
      onPress={() => {
        Keyboard.dismiss();
        if (entry.type === 'folder') openFolder(entry.id);
        else openDocument(entry, target);
      }}
      onLongPress={() => onShowInfo(entry)}
      style={styles.row}
    />
  );
}

function IndexBanner({ isIndexing, failedDocuments, error }: IndexStatus): ReactNode {
  const { libraryIndexer } = useServices();
  if (isIndexing) {
    return (
      <Banner
        icon="clock"
        message="The text of some PDFs hasn’t been read yet, so results may be missing."
      />
    );
  }
  if (failedDocuments.length === 0) return null;
  const cause = error === undefined ? '' : ` ${describeError(error)}`;
  return (
    <Banner
      icon="warning"
      message={`Some pages of ${formatEntryNames(failedDocuments)} couldn’t be searched.${cause}`}
      action={{
        label: 'Try again',
        onPress: () => void libraryIndexer.retryFailures().catch(showError),
      }}
    />
  );
}

function HandwritingBanner({ coverage }: HandwritingStatus): ReactNode {
  const { handwritingIndexer } = useServices();
  if (coverage === 'complete') return null;
  return coverage === 'indexing' ? (
    <Banner
      icon="clock"
      message="Some handwriting hasn’t been read yet, so results may be missing."
    />
  ) : (
    <Banner
      icon="warning"
      message="Some handwriting couldn’t be searched."
      action={{ label: 'Try again', onPress: () => handwritingIndexer.retryFailures() }}
    />
  );
}

export function SearchResults({ query, onShowInfo }: SearchResultsProps): ReactNode {
  const margin = useScreenMargin();
  const isFocused = useIsFocused();
  const { libraryIndexer, handwritingIndexer } = useServices();
  const [request, setRequest] = useState<{ query: string; limits?: SearchLimits }>({ query });
  const { result, errorMessage } = useIndexQuery(
    useCallback(
      async (storage) => ({
        status: await libraryIndexer.getStatus(),
        handwritingStatus: await handwritingIndexer.getStatus(),
        ...(await searchLibrary(storage, request.query, request.limits)),
      }),
      [libraryIndexer, handwritingIndexer, request],
    ),
    isFocused,
  );
  useEffect(() => {
    if (query === request.query) return undefined;
    const timer = setTimeout(() => setRequest({ query }), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query, request.query]);

  if (errorMessage)
    return <EmptyState icon="warning" title="Couldn’t search" message={errorMessage} />;
  if (!result) return <LoadingState label="Searching" />;
  const { rows, folderPaths, status, handwritingStatus } = result;
  const banners = (
    <View style={styles.banners}>
      <IndexBanner {...status} />
      <HandwritingBanner {...handwritingStatus} />
    </View>
  );
  const contentStyle = { paddingHorizontal: margin, paddingBottom: spacing.lg };
  if (rows.length === 0 && !status.isIndexing && handwritingStatus.coverage !== 'indexing') {
    return (
      <>
        <EmptyState
          icon="search"
          title="No results"
          message={
            handwritingStatus.hasJoinedLines
              ? JOINED_WRITING_ADVICE
              : 'Search doesn’t cover locked PDFs, or scans whose text hasn’t been recognised.'
          }
        />
        <View style={contentStyle}>{banners}</View>
      </>
    );
  }

  function renderRow(row: ResultRow): ReactElement {
    switch (row.type) {
      case 'heading':
        return <SectionHeading title={row.title} />;
      case 'hit':
        return (
          <HitRow
            hit={row}
            folderPath={folderPaths.get(getParentId(row.entry))}
            onShowInfo={onShowInfo}
          />
        );
      case 'more':
        return (
          <Button
            variant="plain"
            label={row.label}
            onPress={() => setRequest({ ...request, limits: { ...request.limits, ...row.limits } })}
            style={styles.row}
          />
        );
    }
  }

  return (
    <FlatList
      data={rows}
      windowSize={5}
      renderItem={({ item }) => renderRow(item)}
      ListFooterComponent={banners}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
  banners: { gap: spacing.sm },
  match: { fontWeight: '700' },
});
