import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Storage } from '../../storage/api/Storage';
import { TRASH_RETENTION_DAYS, type TrashEntry } from '../../storage/api/trash';
import {
  Button,
  EmptyState,
  formatCount,
  formatDateTime,
  hideToast,
  IconButton,
  ListRow,
  LoadingState,
  ProgressBar,
  Screen,
  showConfirmDialog,
  showError,
  showToast,
  spacing,
  Text,
  TopBar,
  useColumnStyle,
  VirtualList,
} from '../../ui';
import { formatEntryNames } from '../../features/libraryEntries/formatEntry';
import { useLibraryQuery } from '../../services/useLibraryQuery';
import { useServices } from '../../services/AppServices';
import { describePlacements } from './describePlacements';

const RETENTION_MESSAGE = `Deleted items stay here for ${TRASH_RETENTION_DAYS} days, then they are deleted forever.`;

function listTrashEntries({ trash }: Storage): Promise<TrashEntry[]> {
  return trash.listEntries();
}

async function restoreEntry({ trash }: Storage, entry: TrashEntry): Promise<void> {
  const placements = await trash.restoreEntries([entry]);
  const [{ name, folderName, pageIndex }] = placements;
  showToast(
    pageIndex === undefined
      ? describePlacements('Restored', [entry], placements)
      : `Restored as page ${pageIndex + 1} of “${name}” in ${folderName}`,
  );
}

function describeEntry({ kind, childCount, folderName, deletedAt }: TrashEntry): string {
  const isLocked = kind === 'pdf' && childCount === 0;
  const content = isLocked
    ? 'Locked'
    : formatCount(childCount, kind === 'folder' ? 'file' : 'page');
  return `${content} · From ${folderName}\n${formatDateTime(deletedAt)}`;
}

async function confirmPurge({ trash }: Storage, entries: readonly TrashEntry[]): Promise<boolean> {
  const linkingDocuments = await trash.listLinkingDocuments(entries);
  const linkWarning =
    linkingDocuments.length > 0
      ? `Handwritten pages will disappear from ${formatEntryNames(linkingDocuments)}. `
      : '';
  // The notebook of a deleted page keeps its recordings.
  const contentWarning = entries.every(({ kind }) => kind === 'page')
    ? ''
    : 'Notes and recordings are deleted too. ';
  return showConfirmDialog({
    title: `Delete ${formatEntryNames(entries)} forever?`,
    message: `${linkWarning}${contentWarning}This can’t be undone.`,
    confirmLabel: 'Delete forever',
    isDestructive: true,
  });
}

interface TrashListProps {
  readonly entries: readonly TrashEntry[] | undefined;
  readonly onPurge: (entry: TrashEntry) => void;
}

function TrashList({ entries, onPurge }: TrashListProps): ReactNode {
  const { storage } = useServices();
  const columnStyle = useColumnStyle();
  if (!entries) return <LoadingState />;
  if (entries.length === 0)
    return <EmptyState icon="trash" title="The trash is empty" message={RETENTION_MESSAGE} />;

  const renderEntry = ({ item: entry }: { item: TrashEntry }): ReactElement => (
    <ListRow
      testID="trash-item"
      icon={entry.kind === 'page' ? 'notebook' : entry.kind}
      title={entry.name}
      subtitle={describeEntry(entry)}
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
            onPress={() => onPurge(entry)}
          />
        </>
      }
    />
  );
  return (
    <VirtualList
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
  const { result, errorMessage } = useLibraryQuery(listTrashEntries);
  // Erasing rewrites the database, which delays the next listing by seconds.
  const [purgedIds, setPurgedIds] = useState<ReadonlySet<string>>(new Set());
  const [isPurging, setIsPurging] = useState(false);
  const entries = result?.filter(({ id }) => !purgedIds.has(id));

  async function purgeEntries(targets: readonly TrashEntry[]): Promise<void> {
    try {
      if (!(await confirmPurge(storage, targets))) return;
      // A toast can still offer to restore these entries.
      hideToast();
      setPurgedIds((ids) => new Set([...ids, ...targets.map(({ id }) => id)]));
      setIsPurging(true);
      await storage.trash.purgeEntries(targets).finally(() => setIsPurging(false));
    } catch (error) {
      setPurgedIds(new Set());
      showError(error, 'Couldn’t finish deleting');
    }
  }

  return (
    <Screen>
      <TopBar title="Trash">
        {isPurging && <ProgressBar label="Deleting" fraction={null} />}
        {entries && entries.length > 0 && (
          <Button variant="plain" label="Empty trash" onPress={() => void purgeEntries(entries)} />
        )}
      </TopBar>
      {errorMessage ? (
        <EmptyState icon="warning" title="Couldn’t show the trash" message={errorMessage} />
      ) : (
        <TrashList entries={entries} onPurge={(entry) => void purgeEntries([entry])} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: spacing.sm },
  restoreButton: { paddingHorizontal: spacing.xs },
});
