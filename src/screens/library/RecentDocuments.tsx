import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Document } from '../../domain/entities';
import {
  createThemedStyles,
  formatDate,
  radii,
  SectionHeading,
  spacing,
  Text,
  Touchable,
  useScreenMargin,
} from '../../ui';
import { EntryCover } from '../../features/libraryEntries/EntryCover';
import { ROW_COVER_SIZE_DP } from './EntryItem';
import { createDocumentEntry } from '../../domain/library/libraryEntry';
import { openDocument } from '../../features/routing/documentRoutes';

interface RecentDocumentsProps {
  readonly documents: readonly Document[];
  readonly isDisabled: boolean;
}

export function RecentDocuments({ documents, isDisabled }: RecentDocumentsProps): ReactNode {
  const styles = useStyles();
  const margin = useScreenMargin();
  if (documents.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title="Recent" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -margin }}
        contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: margin }}
      >
        {documents.map((document) => (
          <Touchable
            key={document.id}
            testID="recent-item"
            isDisabled={isDisabled}
            onPress={() => openDocument(document)}
            style={styles.card}
          >
            <EntryCover entry={createDocumentEntry(document)} size={ROW_COVER_SIZE_DP} />
            <View style={styles.texts}>
              <Text variant="label" numberOfLines={1}>
                {document.name}
              </Text>
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {formatDate(document.lastOpenedAt ?? document.modifiedAt)}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
      <SectionHeading title="Folders and files" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { paddingHorizontal: spacing.xs },
  card: {
    width: 216,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingLeft: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.accentSoft,
  },
  texts: { flex: 1 },
}));
