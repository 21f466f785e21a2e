import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner, describeError, ProgressBar, spacing, VirtualList } from '../../ui';
import type { NoteEntry } from '../../documents/notes/noteEntry';
import { NoteRow, type NotesProps } from './NoteRow';

interface NoteRowsProps extends NotesProps {
  readonly entries: readonly NoteEntry[];
  readonly foldedQuery?: string;
  /** Shown when loading has ended without an entry. */
  readonly emptyState?: ReactNode;
  /** Rows above the entries. */
  readonly header?: ReactElement | null;
}

/** Loads the notes, and lists `entries` under the progress or the failure. */
export const NoteRows = observer(function NoteRows({
  entries,
  emptyState,
  header,
  ...rowProps
}: NoteRowsProps): ReactNode {
  const { notes } = rowProps;
  useEffect(() => notes.ensureLoading(), [notes]);
  if (entries.length === 0 && !header && notes.fraction === 1) return emptyState;
  return (
    <>
      <VirtualList
        data={entries}
        ListHeaderComponent={header}
        keyExtractor={(entry) => entry.key}
        renderItem={({ item }) => <NoteRow {...rowProps} entry={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        contentContainerStyle={styles.list}
      />
      {notes.fraction < 1 && (
        <View style={styles.status}>
          {notes.failure ? (
            <Banner
              tone="error"
              message={`Some notes couldn’t be read. ${describeError(notes.failure.error)}`}
              action={{ label: 'Try again', onPress: () => notes.ensureLoading() }}
            />
          ) : (
            <ProgressBar label="Reading notes" fraction={notes.fraction} />
          )}
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
  status: { padding: spacing.md },
});
