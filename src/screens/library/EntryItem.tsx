import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  CheckIndicator,
  createThemedStyles,
  IconButton,
  radii,
  spacing,
  Text,
  TOUCH_TARGET_SIZE_DP,
  TOUCH_TARGET_STYLE,
  Touchable,
  useIsTextLarge,
} from '../../ui';
import { EntryCover } from '../../features/libraryEntries/EntryCover';
import { formatEntryDetails, formatEntryKind } from '../../features/libraryEntries/formatEntry';
import type { LibraryEntry } from '../../domain/library/libraryEntry';
import { openDocument } from '../../features/routing/documentRoutes';
import { DocumentBadges, listBadges } from './DocumentBadges';
import { openFolder } from './folderRoutes';
import type { LibraryStore } from './LibraryStore';

export const ROW_COVER_SIZE_DP = 52;

interface EntryItemProps {
  readonly store: LibraryStore;
  readonly entry: LibraryEntry;
  /** The side of a grid tile's cover. Null draws a list row. */
  readonly tileCoverSizeDp: number | null;
  readonly testID: string | undefined;
  readonly onShowInfo: (entry: LibraryEntry) => void;
}

export const EntryItem = observer(function EntryItem({
  store,
  entry,
  tileCoverSizeDp,
  testID,
  onShowInfo,
}: EntryItemProps): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { isSelecting } = store;
  const isSelected = store.selectedIds.has(entry.id);
  const isTile = tileCoverSizeDp !== null;
  const details = formatEntryDetails(entry);
  const badges = entry.type === 'document' ? listBadges(entry) : [];
  const accessoryStyle = [styles.accessory, isTile && styles.tileAccessory];

  function handlePress(): void {
    if (isSelecting) store.toggleSelection(entry.id);
    else if (entry.type === 'folder') openFolder(entry.id);
    else openDocument(entry);
  }

  return (
    <View style={styles.item}>
      <Touchable
        testID={testID}
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        aria-label={[
          entry.name,
          ...details,
          formatEntryKind(entry),
          ...badges.map(({ label }) => label),
        ].join(', ')}
        onPress={handlePress}
        onLongPress={isSelecting ? undefined : () => onShowInfo(entry)}
        style={[isTile ? styles.tile : styles.row, isSelected && styles.selected]}
      >
        <View
          style={
            isTile && [
              styles.tileCover,
              { height: tileCoverSizeDp + 2 * spacing.lg },
              entry.type === 'folder' && styles.folderCover,
            ]
          }
        >
          <EntryCover entry={entry} size={tileCoverSizeDp ?? ROW_COVER_SIZE_DP} />
          {isTile && <DocumentBadges badges={badges} style={styles.tileBadges} />}
        </View>
        <View style={isTile ? styles.tileTexts : styles.rowTexts}>
          <View style={isTextLarge ? styles.nameColumn : styles.nameRow}>
            <Text variant="label" numberOfLines={isTextLarge ? 4 : 2} style={styles.name}>
              {entry.name}
            </Text>
            {!isTile && <DocumentBadges badges={badges} />}
          </View>
          <Text variant="caption" color="textMuted" style={isTile && styles.tileDetails}>
            {details.join(isTile ? '\n' : ' · ')}
          </Text>
        </View>
        {isSelecting && (
          <View style={accessoryStyle}>
            <CheckIndicator isChecked={isSelected} />
          </View>
        )}
      </Touchable>
      {!isSelecting && (
        <IconButton
          icon="moreVertical"
          color="textMuted"
          label={`Details of ${entry.name}`}
          onPress={() => onShowInfo(entry)}
          style={accessoryStyle}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  item: { flexGrow: 1, justifyContent: 'center', margin: spacing.xs },
  row: {
    minHeight: ROW_COVER_SIZE_DP + 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: TOUCH_TARGET_SIZE_DP,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  rowTexts: { flex: 1, gap: 2 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  nameColumn: { gap: spacing.xs },
  name: { flexShrink: 1 },
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  tileCover: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  tileBadges: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.accentSoft,
  },
  folderCover: { backgroundColor: colors.accentSoft },
  tileTexts: {
    flexGrow: 1,
    minHeight: 80,
    justifyContent: 'space-between',
    gap: 2,
    padding: spacing.md,
  },
  tileDetails: { paddingRight: spacing.lg },
  tileAccessory: { right: -spacing.xs, bottom: -spacing.xs },
  selected: { backgroundColor: colors.accentSoft },
  accessory: { ...TOUCH_TARGET_STYLE, position: 'absolute', right: 0 },
}));
