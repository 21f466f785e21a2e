import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  IconButton,
  radii,
  spacing,
  Text,
  TOUCH_TARGET_SIZE_DP,
  Touchable,
} from '../../ui';
import type { NavigatorProps } from './NavigatorProps';
import type { OutlineRow } from './outlineTree';

const MAX_INDENT_DEPTH = 6;

interface OutlineRowViewProps extends NavigatorProps {
  readonly row: OutlineRow;
  readonly rowIndex: number;
  /** Null outside edit mode, where a tap follows the entry instead of selecting it. */
  readonly isSelected: boolean | null;
  readonly onSelect: () => void;
}

export const OutlineRowView = observer(function OutlineRowView({
  state: { outline, navigation },
  row: { entry, hasChildren, isExpanded },
  rowIndex,
  isSelected,
  onSelect,
}: OutlineRowViewProps): ReactNode {
  const styles = useStyles();
  const { key, title, depth, destination, pageAction } = entry;
  const hasTarget = Boolean(destination ?? pageAction);
  const isActive = isSelected ?? outline.currentRowIndex === rowIndex;
  const toggleExpansion = (): void => outline.setExpansion(key, !isExpanded);

  function handlePress(): void {
    if (isSelected !== null) onSelect();
    else if (hasTarget) void outline.jumpToSection(entry);
    else toggleExpansion();
  }

  return (
    <View
      style={[
        styles.row,
        isActive && styles.activeRow,
        { paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * spacing.md },
      ]}
    >
      {hasChildren && (
        <IconButton
          icon={isExpanded ? 'chevronDown' : 'chevronRight'}
          color="textMuted"
          label={`${isExpanded ? 'Collapse' : 'Expand'} ${title}`}
          onPress={toggleExpansion}
        />
      )}
      <Touchable
        testID="outline-item"
        isActive={isActive}
        isDisabled={isSelected === null && !hasTarget && !hasChildren}
        onPress={handlePress}
        onLongPress={onSelect}
        style={[styles.content, !hasChildren && styles.leafContent]}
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
          {destination && navigation.getPageLabel(destination.pageIndex)}
        </Text>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control },
  activeRow: { backgroundColor: colors.accentSoft },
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
