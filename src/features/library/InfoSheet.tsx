import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Storage } from '../../storage/Storage';
import {
  Banner,
  createThemedStyles,
  formatDateTime,
  formatSize,
  LoadingState,
  PropertyList,
  radii,
  Sheet,
  type Property,
} from '../../ui';
import { getParentId, loadFolderPath } from './folderPath';
import { formatEntryKind, type LibraryEntry } from './libraryEntry';
import { useIndexQuery } from './useIndexQuery';

async function loadProperties(
  { library, pageTexts }: Storage,
  entry: LibraryEntry,
): Promise<Property[]> {
  const commonProperties: Property[] = [
    ['Type', formatEntryKind(entry)],
    ['Folder', await loadFolderPath(library, getParentId(entry))],
  ];
  if (entry.type === 'folder') {
    return [
      ...commonProperties,
      ['Files', entry.fileCount.toLocaleString()],
      ['Files with subfolders', (await library.countDescendantFiles(entry.id)).toLocaleString()],
      ['Created', formatDateTime(entry.createdAt)],
    ];
  }
  const { currentPageIndex, annotationCount } = await library.getDocumentStatistics(entry.id);
  const embeddedCount = await pageTexts.countEmbeddedAnnotations(entry.id);
  return [
    ...commonProperties,
    ['Size', formatSize(entry.sizeBytes)],
    ['Modified', formatDateTime(entry.modifiedAt)],
    ['Last opened', entry.lastOpenedAt === null ? 'Never' : formatDateTime(entry.lastOpenedAt)],
    ['Current page', (currentPageIndex + 1).toLocaleString()],
    ['Pages', entry.pageCount > 0 ? entry.pageCount.toLocaleString() : 'Unknown until unlocked'],
    ['Annotations', (annotationCount + embeddedCount).toLocaleString()],
  ];
}

interface InfoSheetProps {
  readonly entry: LibraryEntry;
  readonly actions: ReactNode;
  readonly onClose: () => void;
}

export function InfoSheet({ entry, actions, onClose }: InfoSheetProps): ReactNode {
  const styles = useStyles();
  const { result, errorMessage } = useIndexQuery(
    useCallback((storage) => loadProperties(storage, entry), [entry]),
  );
  return (
    <Sheet isVisible title={entry.name} onClose={onClose} footer={actions}>
      {errorMessage ? (
        <Banner tone="error" message={errorMessage} />
      ) : (
        <View style={styles.card}>
          {result ? <PropertyList properties={result} /> : <LoadingState />}
        </View>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radii.control, backgroundColor: colors.background },
}));
