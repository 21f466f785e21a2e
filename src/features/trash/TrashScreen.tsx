import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TRASH_RETENTION_DAYS, type Storage, type TrashEntry } from '../../storage/Storage';
import {
  Button,
  EmptyState,
  formatDate,
  IconButton,
  ListRow,
  LoadingState,
  Screen,
  showConfirmDialog,
  showError,
  showToast,
  spacing,
  Text,
  TopBar,
  useColumnStyle,
} from '../../ui';
import { formatEntryNames } from '../library/libraryEntry';
import { useLibraryQuery } from '../library/useLibraryQuery';
import { useServices } from '../shell/ServicesContext';

const RETENTION_MESSAGE = `Deleted items stay here for ${TRASH_RETENTION_DAYS} days, then they are deleted forever.`;

function listTrashEntries({ trash }: Storage): Promise<TrashEntry[]> {
  return trash.listEntries();
}

async function restoreEntry({ trash }: Storage, entry: TrashEntry): Promise<void> {
  await trash.restoreEntries([entry]);
  showToast(`Restored “${entry.name}”`);
}

async function promptForPurge({ trash }: Storage, entries: readonly TrashEntry[]): Promise<void> {
  const linkingDocuments = await trash.listLinkingDocuments(entries);
  const linkWarning =
    linkingDocuments.length > 0
      ? `Handwritten pages will disappear from ${formatEntryNames(linkingDocuments)}. `
      : '';
  const isConfirmed = await showConfirmDialog({
    title: `Delete ${formatEntryNames(entries)} forever?`,
    message: `${linkWarning}Notes and recordings are deleted too. This can’t be undone.`,
    confirmLabel: 'Delete forever',
    isDestructive: true,
  });
  if (isConfirmed) await trash.purgeEntries(entries);
}

function TrashList({ entries }: { readonly entries: readonly TrashEntry[] | null }): ReactNode {
  const { storage } = useServices();
  const columnStyle = useColumnStyle();
  if (!entries) return <LoadingState />;
  if (entries.length === 0)
    return <EmptyState icon="trash" title="The trash is empty" message={RETENTION_MESSAGE} />;

  const renderEntry = ({ item: entry }: { item: TrashEntry }): ReactElement => (
    <ListRow
      testID="trash-item"
      icon={entry.kind}
      title={entry.name}
      subtitle={`Deleted ${formatDate(entry.deletedAt)}`}
      style={styles.spaced}
      actions={
        <>
          <Button
            variant="plain"
            label="Restore"
            aria-label={`Restore ${entry.name}`}
            onPress={() => void restoreEntry(storage, entry).catch(showError)}
            style={styles.restoreButton}
          />
          <IconButton
            icon="trash"
            color="danger"
            label={`Delete forever: ${entry.name}`}
            onPress={() => void promptForPurge(storage, [entry]).catch(showError)}
          />
        </>
      }
    />
  );
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={renderEntry}
      ListHeaderComponent={
        <Text variant="caption" color="textMuted" style={styles.spaced}>
          {RETENTION_MESSAGE}
        </Text>
      }
      contentContainerStyle={columnStyle}
    />
  );
}

export function TrashScreen(): ReactNode {
  const { storage } = useServices();
  const { result: entries, errorMessage } = useLibraryQuery(listTrashEntries);
  return (
    <Screen>
      <TopBar title="Trash">
        {entries && entries.length > 0 && (
          <Button
            variant="plain"
            label="Empty trash"
            onPress={() => void promptForPurge(storage, entries).catch(showError)}
          />
        )}
      </TopBar>
      {errorMessage ? (
        <EmptyState icon="warning" title="Couldn’t show the trash" message={errorMessage} />
      ) : (
        <TrashList entries={entries} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: spacing.sm },
  restoreButton: { paddingHorizontal: spacing.xs },
});
