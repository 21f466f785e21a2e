import { observer } from 'mobx-react-lite';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState, formatCount, MenuButton, spacing, Text } from '../../ui';
import { MARK_TYPES, type MarkType } from '../../domain/items/markTypes';
import { ColorButton } from '../../ui/components/ColorButton';
import { INK_COLORS } from '../../editor/inkColors';
import type { NotesProps } from './NoteRow';
import { NoteRows } from './NoteRows';

const MAX_COLOR_FILTER_COUNT = 32;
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
  const [selectedType, setSelectedType] = useState<MarkType | null>(null);
  const [selectedColor, setSelectedColor] = useState<string | null>(null);
  const { entries } = props.notes;
  // A filter that matches no entry is ignored, because its control is no longer shown.
  const types = [...new Set(entries.map((entry) => entry.type))];
  const activeType = types.find((type) => type === selectedType);
  const typeEntries = entries.filter(({ type }) => !activeType || type === activeType);
  const colors = [...new Set(typeEntries.flatMap((entry) => entry.color ?? []))].slice(
    0,
    MAX_COLOR_FILTER_COUNT,
  );
  const activeColor = colors.find((color) => color === selectedColor);
  const filteredEntries = typeEntries.filter(({ color }) => !activeColor || color === activeColor);
  const typeItems = [
    {
      label: 'All types',
      icon: 'notes' as const,
      isChecked: !activeType,
      onPress: () => setSelectedType(null),
    },
    ...types.map((type) => ({
      ...MARK_TYPES[type],
      isChecked: type === activeType,
      onPress: () => setSelectedType(type),
    })),
  ];
  return (
    <>
      {entries.length > 0 && (
        <View style={styles.filters}>
          <Text testID="note-count" variant="caption" color="textMuted" isTabular>
            {activeType || activeColor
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
                onPress={() => setSelectedColor(color === activeColor ? null : color)}
              />
            ))}
          </ScrollView>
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
        header={activeType || activeColor ? null : flagList}
        emptyState={
          <EmptyState
            icon="notes"
            title="No notes yet"
            message={EMPTY_MESSAGES[props.reader.editor.session.document.kind]}
          />
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  colors: { flexGrow: 1, justifyContent: 'flex-end' },
});
