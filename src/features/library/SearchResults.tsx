import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import {
  Banner,
  EmptyState,
  ListRow,
  LoadingState,
  SectionHeading,
  spacing,
  Text,
  useScreenMargin,
} from '../../ui';
import { EntryCover } from './EntryCover';
import { ROW_COVER_SIZE } from './EntryItem';
import { formatEntryDetails, type LibraryEntry } from './libraryEntry';
import { openDocument, openFolder } from './libraryRoutes';
import { searchLibrary, type LibraryHit } from './searchLibrary';
import { useLibraryQuery } from './useLibraryQuery';

const DEBOUNCE_MS = 120;
const INDEXING_POLL_INTERVAL_MS = 1000;

interface SearchResultsProps {
  readonly query: string;
  readonly onShowInfo: (entry: LibraryEntry) => void;
}

function HitRow({
  hit: { entry, target, snippet },
  onShowInfo,
}: { hit: LibraryHit } & Pick<SearchResultsProps, 'onShowInfo'>): ReactNode {
  return (
    <ListRow
      testID="library-hit"
      title={entry.name}
      leading={<EntryCover entry={entry} size={ROW_COVER_SIZE} />}
      subtitle={
        target && snippet ? (
          <>
            Page {target.pageIndex + 1} · {snippet.before}
            <Text variant="caption" color="accent" style={styles.match}>
              {snippet.match}
            </Text>
            {snippet.after}
          </>
        ) : (
          formatEntryDetails(entry).join(' · ')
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

export function SearchResults({ query, onShowInfo }: SearchResultsProps): ReactNode {
  const margin = useScreenMargin();
  const isFocused = useIsFocused();
  // A new `request` object repeats the search, also for an unchanged query.
  const [request, setRequest] = useState({ query });
  const { result, errorMessage } = useLibraryQuery(
    useCallback(
      async ({ search, pageTexts }) => ({
        isIndexing: (await pageTexts.listUnindexedDocuments(1)).length > 0,
        sections: await searchLibrary(search, request.query),
      }),
      [request],
    ),
    isFocused,
  );
  const isQueryChanged = query !== request.query;
  useEffect(() => {
    if (!isQueryChanged && !result?.isIndexing) return undefined;
    const timer = setTimeout(
      () => setRequest({ query }),
      isQueryChanged ? DEBOUNCE_MS : INDEXING_POLL_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [query, isQueryChanged, result]);

  if (errorMessage)
    return <EmptyState icon="warning" title="Couldn’t search" message={errorMessage} />;
  if (!result) return <LoadingState label="Searching" />;
  if (result.sections.length === 0 && !result.isIndexing) {
    return (
      <EmptyState
        icon="search"
        title="No results"
        message="Search covers names, typed notes and PDF text, but not handwriting or scans."
      />
    );
  }
  const rows = result.sections.flatMap(({ title, hits, isTruncated }) => [
    isTruncated ? `${title} (first ${hits.length})` : title,
    ...hits,
  ]);
  return (
    <FlatList
      data={rows}
      windowSize={5}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeading title={item} />
        ) : (
          <HitRow hit={item} onShowInfo={onShowInfo} />
        )
      }
      ListFooterComponent={
        result.isIndexing ? (
          <Banner
            icon="clock"
            message="The text of some PDFs hasn’t been read yet, so results may be missing."
          />
        ) : undefined
      }
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={{ paddingHorizontal: margin, paddingBottom: spacing.lg }}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
  match: { fontWeight: '700' },
});
