import { observer } from 'mobx-react-lite';
import { type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState, formatCount, IconButton, MenuButton, spacing, Text } from '../../ui';
import { MARK_TYPES } from '../../domain/items/markTypes';
import { ColorButton } from '../../ui/components/ColorButton';
import { INK_COLORS } from '../../editor/inkColors';
import type { NotesProps } from './NoteRow';
import { NoteRows } from './NoteRows';

const EMPTY_MESSAGES = {
  pdf: 'Touch and hold a word to highlight it, or write on the page with the pen.',
  notebook: 'The text boxes that you add to this notebook are listed here.',
};

function getColorName(color: string): string {
  const preset = [...INK_COLORS.marker, ...INK_COLORS.pen].find(
    (candidate) => candidate.color === color,
  );
  return preset?.name.toLowerCase() ?? color;
}

interface NotesPanelProps extends NotesProps {
  readonly flagList: ReactElement | null;
}

export const NotesPanel = observer(function NotesPanel({
  flagList,
  ...props
}: NotesPanelProps): ReactNode {
  const { notes } = props;
  const { entries } = notes;
  const { filter, entries: filteredEntries, types, colors, authors } = notes.filtered;
  const { type: activeType, color: activeColor, author: activeAuthor, isUnresolvedOnly } = filter;
  const isFiltered = Object.values(filter).some(Boolean);
  const typeItems = [
    { label: 'All types', icon: 'notes' as const, type: null },
    ...types.map((type) => ({ ...MARK_TYPES[type], type })),
  ].map(({ type, ...item }) => ({
    ...item,
    isChecked: type === activeType,
    onPress: () => notes.updateFilter({ type }),
  }));
  const authorItems = [null, ...authors].map((author) => ({
    label: author ?? 'Everyone',
    isChecked: author === activeAuthor,
    onPress: () => notes.updateFilter({ author }),
  }));
  // One person's plain notes need neither control.
  const isDiscussed =
    authors.length > 1 ||
    entries.some(({ item, isResolved }) => isResolved || item.kind === 'embeddedEdit');
  return (
    <>
      {entries.length > 0 && (
        <View style={styles.filters}>
          <Text
            testID="note-count"
            variant="caption"
            color="textMuted"
            isTabular
            style={styles.count}
          >
            {isFiltered
              ? `${filteredEntries.length} of ${entries.length}`
              : formatCount(entries.length, 'note')}
          </Text>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.colors}
          >
            {colors.map((color) => (
              <ColorButton
                key={color}
                name={`Only ${getColorName(color)}`}
                color={color}
                isActive={color === activeColor}
                onPress={() => notes.updateFilter({ color: color === activeColor ? null : color })}
              />
            ))}
          </ScrollView>
          {(isDiscussed || isUnresolvedOnly) && (
            <IconButton
              icon="unresolved"
              label="Unresolved"
              isActive={isUnresolvedOnly}
              onPress={() => notes.updateFilter({ isUnresolvedOnly: !isUnresolvedOnly })}
            />
          )}
          {authors.length > 1 && (
            <MenuButton
              label="Filter by author"
              title="Author"
              icon={activeAuthor ? 'userCheck' : 'user'}
              items={authorItems}
            />
          )}
          <MenuButton
            label="Filter by type"
            title="Show"
            icon={activeType ? MARK_TYPES[activeType].icon : 'filter'}
            items={typeItems}
          />
        </View>
      )}
      <NoteRows
        {...props}
        entries={filteredEntries}
        header={isFiltered ? null : flagList}
        emptyState={
          isFiltered && entries.length > 0 ? (
            <EmptyState
              icon="checkCircle"
              title="Nothing left"
              message="No note matches these filters."
            />
          ) : (
            <EmptyState
              icon="notes"
              title="No notes yet"
              message={EMPTY_MESSAGES[props.reader.editor.session.document.kind]}
            />
          )
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  count: { flexShrink: 0 },
  filters: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  colors: { flexGrow: 1, justifyContent: 'flex-end' },
});
