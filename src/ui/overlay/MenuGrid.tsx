import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import type { GroupedMenuItem, MenuGroup, MenuItem } from './MenuItem';

const COLUMN_COUNT = 4;
const MIN_COLUMN_COUNT = 2;

interface MenuGridProps {
  readonly items: readonly GroupedMenuItem[];
  readonly onPressItem: (item: MenuItem) => void;
}

/** Shows each group as a title above rows of labelled icons. It omits disabled items. */
export function MenuGrid({ items, onPressItem }: MenuGridProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(COLUMN_COUNT / Math.max(1, fontScale)));
  const enabledItems = items.filter(({ isDisabled }) => !isDisabled);
  const groups = [...new Set(enabledItems.map(({ group }) => group))].sort(
    (first, second) => first.order - second.order,
  );
  const renderItem = (item: MenuItem, groupColumnCount: number): ReactNode => (
    <Touchable
      key={item.label}
      aria-label={item.label}
      isActive={item.isChecked}
      onPress={() => onPressItem(item)}
      style={[styles.item, { width: `${100 / groupColumnCount}%` }]}
    >
      <View style={[styles.icon, item.isChecked && styles.checkedIcon]}>
        {item.icon && <Icon name={item.icon} color={item.isChecked ? 'onAccent' : 'accent'} />}
      </View>
      <Text variant="caption" isCentered style={styles.label}>
        {/* A number stays on the line of the word before it. */}
        {item.label.replace(/ (?=\d+$)/, '\u00a0')}
      </Text>
    </Touchable>
  );
  const listItems = (group: MenuGroup): MenuItem[] =>
    enabledItems.filter((item) => item.group === group);
  // Two short groups share a row, for which the second moves up.
  const shortGroups = groups.filter(
    (group) => columnCount === COLUMN_COUNT && listItems(group).length <= COLUMN_COUNT / 2,
  );
  const packedGroups = groups.flatMap((group) => {
    const index = shortGroups.indexOf(group);
    if (index < 0) return [group];
    return index % 2 === 0 ? shortGroups.slice(index, index + 2) : [];
  });
  const renderGroup = (group: MenuGroup): ReactNode => {
    const groupItems = listItems(group);
    const isShort = shortGroups.includes(group);
    // One more column is better than a last row with a single item.
    const hasOrphan = columnCount === COLUMN_COUNT && groupItems.length % COLUMN_COUNT === 1;
    const groupColumnCount = isShort ? columnCount / 2 : columnCount + Number(hasOrphan);
    return (
      <View
        key={group.title}
        role="group"
        aria-label={group.title}
        style={{ width: isShort ? '50%' : '100%' }}
      >
        <Text variant="caption" color="textMuted" aria-hidden style={styles.title}>
          {group.title}
        </Text>
        <View style={styles.row}>
          {groupItems.map((item) => renderItem(item, groupColumnCount))}
        </View>
      </View>
    );
  };
  return <View style={[styles.row, styles.groups]}>{packedGroups.map(renderGroup)}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, fontWeight: '600' },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  groups: { rowGap: spacing.xs },
  label: { fontSize: 12, lineHeight: 15 },
  item: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 1,
    paddingVertical: spacing.xs,
  },
  icon: {
    width: 56,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  checkedIcon: { backgroundColor: colors.accent },
}));
