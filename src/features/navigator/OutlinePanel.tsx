import { observer } from 'mobx-react-lite';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import type { OutlineItem } from '../../domain/pdfContent';
import {
  Button,
  createThemedStyles,
  describeError,
  EmptyState,
  IconButton,
  LoadingState,
  radii,
  spacing,
  Text,
  TOUCH_TARGET_SIZE_DP,
  Touchable,
  VirtualList,
} from '../../ui';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';
import type { OutlineRow } from './outlineTree';
import type { NavigatorProps } from './NavigatorProps';

const MAX_INDENT_DEPTH = 6;
const ROW_COUNT_ABOVE_CURRENT = 3;

interface OutlineRowViewProps extends NavigatorProps {
  readonly row: OutlineRow;
  readonly rowIndex: number;
  readonly item: OutlineItem;
}

const OutlineRowView = observer(function OutlineRowView({
  state,
  row,
  rowIndex,
  item,
}: OutlineRowViewProps): ReactNode {
  const { title, depth, destination, pageAction } = item;
  const hasTarget = Boolean(destination ?? pageAction);
  const styles = useStyles();
  const isCurrent = state.outline.currentRowIndex === rowIndex;
  const toggleExpansion = (): void => state.outline.toggleExpansion(row.itemIndex);
  return (
    <View
      style={[
        styles.row,
        isCurrent && styles.currentRow,
        { paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * spacing.md },
      ]}
    >
      {row.hasChildren && (
        <IconButton
          icon={row.isExpanded ? 'chevronDown' : 'chevronRight'}
          color="textMuted"
          label={`${row.isExpanded ? 'Collapse' : 'Expand'} ${title}`}
          onPress={toggleExpansion}
        />
      )}
      <Touchable
        testID="outline-item"
        isActive={isCurrent}
        isDisabled={!hasTarget && !row.hasChildren}
        onPress={
          hasTarget ? () => void state.outline.jumpToSection(row.itemIndex, item) : toggleExpansion
        }
        style={[styles.content, !row.hasChildren && styles.leafContent]}
      >
        <Text
          variant="label"
          numberOfLines={3}
          style={[styles.title, depth > 0 && styles.nestedTitle]}
        >
          {title.trim() || 'Untitled section'}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          isTabular
          numberOfLines={1}
          style={styles.pageLabel}
        >
          {destination && state.navigation.getPageLabel(destination.pageIndex)}
        </Text>
      </Touchable>
    </View>
  );
});

export const OutlinePanel = observer(function OutlinePanel({ state }: NavigatorProps): ReactNode {
  const styles = useStyles();
  const { outline } = state;
  const { value, error } = useAsyncValue(
    useCallback(async () => {
      const items = await outline.revealCurrentSection();
      return {
        items,
        initialRowIndex: Math.max(0, outline.currentRowIndex - ROW_COUNT_ABOVE_CURRENT),
      };
    }, [outline]),
  );
  if (error !== undefined)
    return (
      <EmptyState icon="alert" title="Couldn’t read the outline" message={describeError(error)} />
    );
  if (value === undefined) return <LoadingState />;
  if (value.items.length === 0) {
    return (
      <EmptyState icon="outline" title="No outline" message="This PDF has no table of contents.">
        <Button
          label="Browse pages"
          variant="secondary"
          onPress={() => state.panels.showPanel('thumbnails')}
        />
      </EmptyState>
    );
  }
  return (
    <VirtualList
      data={outline.rows}
      keyExtractor={(row) => String(row.itemIndex)}
      renderItem={({ item: row, index }) => (
        <OutlineRowView
          state={state}
          row={row}
          rowIndex={index}
          item={value.items[row.itemIndex]}
        />
      )}
      initialScrollIndex={value.initialRowIndex}
      contentContainerStyle={styles.list}
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  list: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control },
  currentRow: { backgroundColor: colors.accentSoft },
  content: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
  },
  leafContent: { paddingLeft: TOUCH_TARGET_SIZE_DP },
  title: { flex: 1 },
  nestedTitle: { fontWeight: '400' },
  pageLabel: { maxWidth: 72 },
}));
