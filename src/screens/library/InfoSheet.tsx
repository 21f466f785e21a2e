import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { countEmbeddedAnnotations } from '../../search/countEmbeddedAnnotations';
import type { Storage } from '../../storage/api/Storage';
import {
  Banner,
  createThemedStyles,
  formatDateTime,
  formatSize,
  LoadingState,
  PropertyList,
  radii,
  Sheet,
  spacing,
  type Property,
} from '../../ui';
import { useServices } from '../../services/AppServices';
import { loadFolderPath } from './folderPath';
import { formatEntryKind } from '../../features/libraryEntries/formatEntry';
import { getParentId, type LibraryEntry } from '../../domain/library/libraryEntry';
import { useLibraryQuery } from '../../services/useLibraryQuery';

async function loadProperties({ library }: Storage, entry: LibraryEntry): Promise<Property[]> {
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
  const { currentPageIndex } = await library.getDocumentStatistics(entry.id);
  return [
    ...commonProperties,
    ['Size', formatSize(entry.sizeBytes)],
    ['Modified', formatDateTime(entry.modifiedAt)],
    ['Last opened', entry.lastOpenedAt === null ? 'Never' : formatDateTime(entry.lastOpenedAt)],
    ['Current page', (currentPageIndex + 1).toLocaleString()],
    ['Pages', entry.pageCount > 0 ? entry.pageCount.toLocaleString() : 'Unknown until unlocked'],
  ];
}

/** Loads separately from the other properties, because it may have to read the file. */
function useAnnotationProperties(entry: LibraryEntry): Property[] {
  const { pdfEngine } = useServices();
  const { result, errorMessage } = useLibraryQuery(
    useCallback(
      async (storage) => {
        if (entry.type === 'folder') return null;
        const { annotationCount } = await storage.library.getDocumentStatistics(entry.id);
        const fileCount = await countEmbeddedAnnotations(storage, pdfEngine, entry);
        // A protected file's comments are not counted, though their deletions are.
        return Math.max(0, annotationCount + fileCount);
      },
      [pdfEngine, entry],
    ),
  );
  const placeholder = errorMessage ? 'Couldn’t be read' : 'Counting…';
  return entry.type === 'folder' ? [] : [['Annotations', result?.toLocaleString() ?? placeholder]];
}

interface InfoSheetProps {
  readonly entry: LibraryEntry;
  readonly actions: ReactNode;
  readonly onClose: () => void;
}

export function InfoSheet({ entry, actions, onClose }: InfoSheetProps): ReactNode {
  const styles = useStyles();
  const { result, errorMessage } = useLibraryQuery(
    useCallback((storage) => loadProperties(storage, entry), [entry]),
  );
  const annotationProperties = useAnnotationProperties(entry);
  return (
    <Sheet
      isVisible
      title={entry.name}
      onClose={onClose}
      footer={<View style={styles.actions}>{actions}</View>}
    >
      {errorMessage ? (
        <Banner tone="error" message={errorMessage} />
      ) : (
        <View style={styles.card}>
          {result ? (
            <PropertyList properties={[...result, ...annotationProperties]} />
          ) : (
            <LoadingState />
          )}
        </View>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: { marginHorizontal: -spacing.md },
  card: { borderRadius: radii.control, backgroundColor: colors.background },
}));
