import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { createNotebook, createNotebookForPdf } from '../../../documents/notebooks/createNotebook';
import type { Document } from '../../../domain/entities';
import {
  createDocumentEntry,
  createFolderEntry,
  type LibraryEntry,
} from '../../../domain/library/libraryEntry';
import { EntryCover } from '../../../features/libraryEntries/EntryCover';
import { formatEntryDetails } from '../../../features/libraryEntries/formatEntry';
import { useServices } from '../../../services/AppServices';
import { useLibraryQuery } from '../../../services/useLibraryQuery';
import type { Storage } from '../../../storage/api/Storage';
import {
  Banner,
  Breadcrumb,
  Button,
  IconButton,
  ListRow,
  Sheet,
  showError,
  spacing,
  Text,
  TextField,
  TOUCH_TARGET_SIZE_DP,
} from '../../../ui';

/** The others are found by name. */
const MAX_LISTED_DOCUMENT_COUNT = 500;
const COVER_SIZE_DP = 40;

interface DocumentPickerProps {
  readonly title: string;
  /** Gives each open document a close button. */
  readonly canCloseTabs?: boolean;
  /** Names a new notebook after the active PDF. */
  readonly isCompanion?: boolean;
  readonly onSelect: (documentId: string) => void;
  readonly onClose: () => void;
}

interface Listing {
  /** From the library's root to the listed folder. */
  readonly path: readonly { readonly id: string | null; readonly name: string }[];
  readonly entries: readonly LibraryEntry[];
}

async function listFolder({ library }: Storage, folderId: string | null): Promise<Listing> {
  const [rootName, ancestors, folders, documents] = await Promise.all([
    library.getFolderName(null),
    folderId === null ? [] : library.getFolderPath(folderId),
    library.listFolders(folderId),
    library.listDocuments(folderId, {
      sortKey: 'date',
      isDescending: true,
      limit: MAX_LISTED_DOCUMENT_COUNT,
      offset: 0,
    }),
  ]);
  return {
    path: [{ id: null, name: rootName }, ...ancestors],
    entries: [...folders.map(createFolderEntry), ...documents.map(createDocumentEntry)],
  };
}

async function findDocuments({ search }: Storage, query: string): Promise<Listing> {
  const { documents } = await search.searchNames(query, MAX_LISTED_DOCUMENT_COUNT);
  return { path: [], entries: documents.map(createDocumentEntry) };
}

/** Selects an open document, any other in the library, or a new notebook. */
export const DocumentPicker = observer(function DocumentPicker({
  title,
  canCloseTabs,
  isCompanion,
  onSelect,
  onClose,
}: DocumentPickerProps): ReactNode {
  const { storage, tabs } = useServices();
  const { activeDocumentId } = tabs;
  const activeDocument = tabs.getDocument(activeDocumentId ?? '');
  const [folderId, setFolderId] = useState(activeDocument?.folderId ?? null);
  const [input, setInput] = useState('');
  const query = input.trim();
  const { result: listing, errorMessage } = useLibraryQuery(
    useCallback(
      (source: Storage) => (query ? findDocuments(source, query) : listFolder(source, folderId)),
      [query, folderId],
    ),
  );
  const openEntries = query ? [] : tabs.documents.map(createDocumentEntry);
  const isOpen = ({ id }: LibraryEntry): boolean => openEntries.some((entry) => entry.id === id);
  const otherEntries = listing?.entries.filter((entry) => !isOpen(entry)) ?? [];
  const hiddenIds = tabs.recentIds.filter(
    (id) => !tabs.panes.some(({ documentId }) => documentId === id),
  );

  const selectDocument = ({ id }: Pick<Document, 'id'>): void => {
    onClose();
    onSelect(id);
  };
  const openNewNotebook = (): void => {
    onClose();
    const notebook =
      isCompanion && activeDocument?.kind === 'pdf'
        ? createNotebookForPdf(storage, activeDocument)
        : createNotebook(storage, 'Notebook', folderId);
    notebook.then(
      ({ id }) => onSelect(id),
      (error: unknown) => showError(error, 'Couldn’t create a notebook'),
    );
  };
  const renderEntry = ({ item: entry }: { item: LibraryEntry }): ReactNode => (
    <ListRow
      testID={isOpen(entry) ? 'open-document' : 'picker-item'}
      title={entry.name}
      subtitle={!isOpen(entry) && formatEntryDetails(entry)[0]}
      leading={<EntryCover entry={entry} size={COVER_SIZE_DP} />}
      isSelected={entry.id === activeDocumentId}
      onPress={() => (entry.type === 'folder' ? setFolderId(entry.id) : selectDocument(entry))}
      actions={
        canCloseTabs &&
        isOpen(entry) && (
          <IconButton
            icon="close"
            label={`Close ${entry.name}`}
            color="textMuted"
            onPress={() => tabs.closeTabs([entry.id])}
          />
        )
      }
    />
  );
  const openHeader = !query && (
    <View style={styles.heading}>
      <Text variant="label" color="textMuted">
        Open
      </Text>
      {canCloseTabs && hiddenIds.length > 1 && (
        <Button variant="plain" label="Close others" onPress={() => tabs.closeTabs(hiddenIds)} />
      )}
    </View>
  );
  const libraryHeader = listing && listing.path.length > 0 && (
    <View style={styles.breadcrumb}>
      <Breadcrumb
        names={listing.path.map(({ name }) => name)}
        onSelect={(index) => setFolderId(listing.path[index].id)}
      />
    </View>
  );
  return (
    <Sheet
      isVisible
      layout="fill"
      title={title}
      onClose={onClose}
      footer={
        <Button
          icon="notebook"
          label="New notebook"
          variant="secondary"
          onPress={openNewNotebook}
        />
      }
    >
      <View style={styles.field}>
        <TextField
          label="Find a document"
          isLabelHidden
          placeholder="Find by name"
          icon="search"
          autoCorrect={false}
          value={input}
          onChangeText={setInput}
        />
        {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      </View>
      <SectionList<LibraryEntry, { header: ReactNode }>
        sections={[
          { key: 'open', header: openHeader, data: openEntries },
          { key: 'library', header: libraryHeader, data: otherEntries },
        ]}
        renderSectionHeader={({ section }) => <>{section.header}</>}
        renderItem={(info) => <>{renderEntry(info)}</>}
        ListFooterComponent={
          listing && otherEntries.length === 0 ? (
            <Text color="textMuted" style={styles.emptyMessage}>
              {query ? 'No document has that name.' : 'No other documents in this folder.'}
            </Text>
          ) : undefined
        }
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        windowSize={3}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
});

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  list: { paddingHorizontal: spacing.xs },
  heading: {
    minHeight: TOUCH_TARGET_SIZE_DP,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
  },
  breadcrumb: { paddingHorizontal: spacing.md },
  emptyMessage: { padding: spacing.md },
});
