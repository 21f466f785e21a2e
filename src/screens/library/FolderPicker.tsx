import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  describeError,
  IconButton,
  ListRow,
  Sheet,
  showToast,
  spacing,
} from '../../ui';
import { useServices } from '../../services/AppServices';
import { describePlacements } from './describePlacements';
import { promptForNewFolder } from './entryPrompts';
import { listTreeRows, ROOT_ROW, type FolderTreeRow } from './folderTree';
import { formatEntryNames } from '../../features/libraryEntries/formatEntry';
import { getParentId, type LibraryEntry } from '../../domain/library/libraryEntry';
import { useLibraryQuery } from '../../services/useLibraryQuery';

const MAX_INDENT_DP = 128;
const VERBS = {
  move: { imperative: 'Move', past: 'Moved' },
  copy: { imperative: 'Copy', past: 'Copied' },
};

interface FolderPickerProps {
  readonly operation: keyof typeof VERBS;
  readonly entries: readonly LibraryEntry[];
  /** The IDs from the outermost ancestor to the folder that is selected at first. */
  readonly currentPathIds: readonly string[];
  readonly onClose: () => void;
  readonly onComplete: () => void;
}

/** Moves or copies `entries` to a folder chosen from the tree. */
export function FolderPicker({
  operation,
  entries,
  currentPathIds,
  onClose,
  onComplete,
}: FolderPickerProps): ReactNode {
  const { storage } = useServices();
  const sourceId = getParentId(entries[0]);
  const [targetId, setTargetId] = useState(currentPathIds.at(-1) ?? null);
  const [expandedIds, setExpandedIds] = useState<readonly (string | null)[]>([
    null,
    ...currentPathIds,
  ]);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [isPrompting, setIsPrompting] = useState(false);
  const [createdId, setCreatedId] = useState<string>();
  const listRef = useRef<FlatList<FolderTreeRow>>(null);
  const { result, errorMessage } = useLibraryQuery(
    useCallback(({ library }) => listTreeRows(library, new Set(expandedIds)), [expandedIds]),
  );
  const rows = result ?? [ROOT_ROW];
  const maxDepth = rows.reduce((depth, row) => Math.max(depth, row.depth), 1);
  const indentStepDp = Math.min(spacing.lg, MAX_INDENT_DP / maxDepth);
  const verbs = VERBS[operation];
  const message = failureMessage ?? errorMessage;

  /** Runs when the list has grown by the new folder's row. */
  function revealCreatedFolder(_width: number, contentHeight: number): void {
    const index = rows.findIndex(({ id }) => id === createdId);
    if (index < 0) return;
    listRef.current?.scrollToOffset({
      offset: Math.max(0, index - 2) * (contentHeight / rows.length),
    });
    setCreatedId(undefined);
  }

  function setExpanded(folderId: string | null, isExpanded: boolean): void {
    const otherIds = expandedIds.filter((id) => id !== folderId);
    setExpandedIds(isExpanded ? [...otherIds, folderId] : otherIds);
  }

  function selectTarget(folderId: string | null): void {
    setTargetId(folderId);
    setExpanded(folderId, true);
    setFailureMessage(null);
  }

  async function createSubfolder(): Promise<void> {
    selectTarget(targetId);
    setIsPrompting(true);
    const folderId = await promptForNewFolder(storage, targetId);
    setIsPrompting(false);
    if (folderId === null) return;
    setTargetId(folderId);
    setCreatedId(folderId);
  }

  async function applyOperation(): Promise<void> {
    setIsBusy(true);
    try {
      const placements = await storage.library[`${operation}Entries`](entries, targetId);
      showToast(describePlacements(verbs.past, entries, placements));
      onComplete();
    } catch (error) {
      setFailureMessage(describeError(error));
      setIsBusy(false);
    }
  }

  function renderRow({ item: { id, name, depth, isLeaf } }: { item: FolderTreeRow }): ReactElement {
    const isExpanded = expandedIds.includes(id);
    return (
      <ListRow
        title={name}
        icon={id === null ? 'library' : 'folder'}
        isSelected={id === targetId}
        isActive={id === targetId}
        onPress={() => selectTarget(id)}
        style={{ marginLeft: depth * indentStepDp }}
        actions={
          id !== null &&
          !isLeaf && (
            <IconButton
              icon={isExpanded ? 'chevronDown' : 'chevronRight'}
              color="textMuted"
              label={`${isExpanded ? 'Collapse' : 'Expand'} ${name}`}
              onPress={() => setExpanded(id, !isExpanded)}
            />
          )
        }
      />
    );
  }

  return (
    <Sheet
      isVisible
      layout="fill"
      title={`${verbs.imperative} ${formatEntryNames(entries)}`}
      // The sheet stays open until the transaction ends, because it shows the failure.
      onClose={() => !isBusy && onClose()}
      footer={
        <>
          {message !== null && <Banner tone="error" message={message} />}
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              icon="folderAdd"
              label="New folder"
              onPress={() => void createSubfolder()}
            />
            <Button
              testID={isPrompting ? undefined : 'dialog-confirm'}
              label={`${verbs.imperative} here`}
              isBusy={isBusy}
              isDisabled={operation === 'move' && targetId === sourceId}
              onPress={() => void applyOperation()}
              style={styles.confirmButton}
            />
          </View>
        </>
      }
    >
      <FlatList
        ref={listRef}
        data={rows}
        onContentSizeChange={revealCreatedFolder}
        keyExtractor={(row) => row.id ?? 'root'}
        renderItem={renderRow}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  confirmButton: { flexGrow: 1 },
});
