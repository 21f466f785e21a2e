import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Folder } from '../../domain/entities';
import { ROOT_FOLDER_NAME } from '../../domain/library/names';
import type { LibraryRepository } from '../../storage/api/library';
import { Banner, Breadcrumb, EmptyState, ListRow, spacing, VirtualList } from '../../ui';
import { EntryCover } from './EntryCover';
import { formatEntryDetails } from './formatEntry';
import {
  createDocumentEntry,
  createFolderEntry,
  type DocumentEntry,
  type LibraryEntry,
} from '../../domain/library/libraryEntry';
import { useLibraryQuery } from '../../services/useLibraryQuery';

export const COVER_SIZE_DP = 44;
const INITIAL_DOCUMENT_LIMIT = 100;

interface LibraryDocumentPickerProps {
  readonly initialFolderId: string | null;
  readonly itemTestID: string;
  readonly emptyTitle: string;
  readonly onPick: (document: DocumentEntry) => void;
}

/** The most recently changed document comes first, because it is the likeliest choice. */
async function loadFolder(
  library: LibraryRepository,
  folderId: string | null,
  limit: number,
): Promise<{ path: Folder[]; entries: LibraryEntry[]; hasMore: boolean }> {
  const [path, folders, documents] = await Promise.all([
    folderId ? library.getFolderPath(folderId) : [],
    library.listFolders(folderId),
    library.listDocuments(folderId, { sortKey: 'date', isDescending: true, limit, offset: 0 }),
  ]);
  const entries = [...folders.map(createFolderEntry), ...documents.map(createDocumentEntry)];
  return { path, entries, hasMore: documents.length === limit };
}

export function LibraryDocumentPicker({
  initialFolderId,
  itemTestID,
  emptyTitle,
  onPick,
}: LibraryDocumentPickerProps): ReactNode {
  const [folderId, setFolderId] = useState(initialFolderId);
  const [limit, setLimit] = useState(INITIAL_DOCUMENT_LIMIT);
  const { result, errorMessage } = useLibraryQuery(
    useCallback(({ library }) => loadFolder(library, folderId, limit), [folderId, limit]),
  );
  const path = result?.path ?? [];

  const renderEntry = ({ item: entry }: { item: LibraryEntry }): ReactElement => (
    <ListRow
      testID={itemTestID}
      title={entry.name}
      subtitle={formatEntryDetails(entry).join(' · ')}
      leading={<EntryCover entry={entry} size={COVER_SIZE_DP} />}
      onPress={() => (entry.type === 'folder' ? setFolderId(entry.id) : onPick(entry))}
    />
  );

  return (
    <View style={styles.picker}>
      <View style={styles.breadcrumb}>
        <Breadcrumb
          names={[ROOT_FOLDER_NAME, ...path.map(({ name }) => name)]}
          onSelect={(index) => setFolderId(path[index - 1]?.id ?? null)}
        />
      </View>
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      {result?.entries.length === 0 ? (
        <EmptyState
          icon="folder"
          title={emptyTitle}
          message="Create a notebook or import a PDF first."
        />
      ) : (
        <VirtualList
          key={path.at(-1)?.id}
          data={result?.entries}
          keyExtractor={({ id }) => id}
          renderItem={renderEntry}
          onEndReached={() => result?.hasMore && setLimit(limit * 2)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, paddingHorizontal: spacing.xs },
  breadcrumb: { paddingHorizontal: spacing.md },
});
