import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  describeError,
  EmptyState,
  LoadingState,
  ProgressBar,
  spacing,
  Text,
  VirtualList,
} from '../../ui';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';
import type { NavigatorProps } from './NavigatorProps';
import { OutlineActionBar } from './OutlineActionBar';
import { deleteEntryWithUndo, promptForNewEntry } from './outlineActions';
import { OutlineRowView } from './OutlineRowView';

const ROW_COUNT_ABOVE_CURRENT = 3;

interface OutlineListProps extends NavigatorProps {
  readonly onDelete: (entryIndex: number) => void;
}

const OutlineList = observer(function OutlineList({
  state,
  onDelete,
}: OutlineListProps): ReactNode {
  const { outline } = state;
  const [initialRowIndex] = useState(() =>
    Math.max(0, outline.currentRowIndex - ROW_COUNT_ABOVE_CURRENT),
  );
  /** Null outside edit mode. */
  const [selection, setSelection] = useState<{ key: string | null } | null>(null);
  const toggleEditing = (): void =>
    setSelection(
      selection ? null : { key: outline.rows[outline.currentRowIndex]?.entry.key ?? null },
    );
  return (
    <>
      <View style={styles.commands}>
        <Button
          label="Add entry"
          icon="add"
          variant="plain"
          onPress={() => void promptForNewEntry(state)}
        />
        <Button
          label={selection ? 'Done' : 'Edit'}
          variant={selection ? 'secondary' : 'plain'}
          onPress={toggleEditing}
        />
      </View>
      {selection && (
        <OutlineActionBar outline={outline} selectedKey={selection.key} onDelete={onDelete} />
      )}
      <VirtualList
        data={outline.rows}
        // With an entry's key, a moved row would keep its old screen-reader and tab order.
        keyExtractor={(_, rowIndex) => String(rowIndex)}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: row, index }) => (
          <OutlineRowView
            state={state}
            row={row}
            rowIndex={index}
            isSelected={selection && selection.key === row.entry.key}
            onSelect={() => setSelection({ key: row.entry.key })}
          />
        )}
        ListFooterComponent={
          outline.isDerived ? (
            <Text variant="caption" color="textMuted" style={styles.remark}>
              This PDF has no outline of its own. These are its headings.
            </Text>
          ) : null
        }
        initialScrollIndex={initialRowIndex}
        contentContainerStyle={styles.list}
      />
    </>
  );
});

const OutlineProgress = observer(function OutlineProgress({ state }: NavigatorProps): ReactNode {
  const { headingProgress } = state.outline;
  if (headingProgress === null) return <LoadingState />;
  return (
    <View style={styles.progress}>
      <Text color="textMuted" isCentered>
        This PDF has no outline. Finding its headings…
      </Text>
      <ProgressBar label="Finding headings" fraction={headingProgress} />
    </View>
  );
});

export const OutlinePanel = observer(function OutlinePanel({ state }: NavigatorProps): ReactNode {
  const { outline } = state;
  const { value, error } = useAsyncValue(
    useCallback(
      async (signal: AbortSignal) => {
        await outline.observeOutline(signal);
        return { unmountSignal: signal };
      },
      [outline],
    ),
  );
  if (error !== undefined)
    return (
      <EmptyState icon="alert" title="Couldn’t read the outline" message={describeError(error)} />
    );
  if (value === undefined) return <OutlineProgress state={state} />;
  if (outline.entries.length === 0) {
    return (
      <EmptyState
        icon="outline"
        title="No outline"
        message="Add an entry for this page to start a table of contents."
      >
        <Button
          label="Add entry"
          variant="secondary"
          onPress={() => void promptForNewEntry(state)}
        />
      </EmptyState>
    );
  }
  return (
    <OutlineList
      state={state}
      onDelete={(entryIndex) => deleteEntryWithUndo(outline, entryIndex, value.unmountSignal)}
    />
  );
});

const styles = StyleSheet.create({
  commands: { flexDirection: 'row', justifyContent: 'space-between', paddingRight: spacing.lg },
  progress: { flex: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  remark: { padding: spacing.md },
  list: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
});
