import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { Document } from '../../domain/entities';
import {
  createThemedStyles,
  formatDate,
  radii,
  SectionHeading,
  spacing,
  Text,
  Touchable,
  useFontScale,
  useIsTablet,
  useScreenMargin,
} from '../../ui';
import { EntryCover } from '../../features/libraryEntries/EntryCover';
import { ROW_COVER_SIZE_DP } from './EntryItem';
import { createDocumentEntry, type LibraryEntry } from '../../domain/library/libraryEntry';
import { openDocument } from '../../features/routing/documentRoutes';

const CARD_WIDTHS_DP = { phone: 224, tablet: 300 };

interface ShelfProps {
  readonly title: string;
  readonly documents: readonly Document[];
  readonly itemTestID: string;
  readonly isDisabled: boolean;
  readonly onShowInfo: (entry: LibraryEntry) => void;
}

function Shelf({ title, documents, itemTestID, isDisabled, onShowInfo }: ShelfProps): ReactNode {
  const styles = useStyles();
  const fontScale = useFontScale('label');
  const width = CARD_WIDTHS_DP[useIsTablet() ? 'tablet' : 'phone'] * Math.sqrt(fontScale);
  const margin = useScreenMargin();
  if (documents.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <FlatList
        horizontal
        data={documents.map(createDocumentEntry)}
        keyExtractor={(entry) => entry.id}
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -margin }}
        contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: margin }}
        renderItem={({ item: entry }) => (
          <Touchable
            testID={itemTestID}
            isDisabled={isDisabled}
            onPress={() => openDocument(entry)}
            onLongPress={() => onShowInfo(entry)}
            style={[styles.card, { width }]}
          >
            <EntryCover entry={entry} size={ROW_COVER_SIZE_DP} />
            <View style={styles.texts}>
              <Text variant="label" numberOfLines={1}>
                {entry.name}
              </Text>
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {formatDate(entry.lastOpenedAt ?? entry.modifiedAt)}
              </Text>
            </View>
          </Touchable>
        )}
      />
    </>
  );
}

interface DocumentShelvesProps extends Pick<ShelfProps, 'isDisabled' | 'onShowInfo'> {
  readonly favouriteDocuments: readonly Document[];
  readonly recentDocuments: readonly Document[];
}

/** Documents of any folder, above the root folder's own entries. */
export function DocumentShelves({
  favouriteDocuments,
  recentDocuments,
  ...props
}: DocumentShelvesProps): ReactNode {
  const styles = useStyles();
  if (favouriteDocuments.length + recentDocuments.length === 0) return null;
  return (
    <View style={styles.section}>
      <Shelf
        {...props}
        title="Favourites"
        itemTestID="favourite-item"
        documents={favouriteDocuments}
      />
      <Shelf {...props} title="Recent" itemTestID="recent-item" documents={recentDocuments} />
      <SectionHeading title="Folders and files" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { paddingHorizontal: spacing.xs },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.accentSoft,
  },
  texts: { flex: 1 },
}));
