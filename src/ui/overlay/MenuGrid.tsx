import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import type { MenuItem } from './MenuItem';

const COLUMN_COUNT = 4;
const MIN_COLUMN_COUNT = 2;

interface MenuGridProps {
  readonly items: readonly MenuItem[];
  readonly onPressItem: (item: MenuItem) => void;
}

/** Shows each group as a title above rows of labelled icons, so that a long menu needs no scrolling. */
export function MenuGrid({ items, onPressItem }: MenuGridProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(COLUMN_COUNT / Math.max(1, fontScale)));
  const groups = [...new Set(items.map(({ group }) => group))].sort(
    (first, second) => (first?.order ?? 0) - (second?.order ?? 0),
  );
  const renderItem = (item: MenuItem): ReactNode => (
    <Touchable
      key={item.label}
      isActive={item.isChecked}
      isDisabled={item.isDisabled}
      onPress={() => onPressItem(item)}
      style={[styles.item, { width: `${100 / columnCount}%` }]}
    >
      <View style={[styles.icon, item.isChecked && styles.checkedIcon]}>
        {item.icon && (
          <Icon
            name={item.icon}
            color={item.isChecked ? 'onAccent' : item.isDestructive ? 'danger' : 'accent'}
          />
        )}
      </View>
      <Text variant="caption" color={item.isDestructive ? 'danger' : 'text'} isCentered>
        {item.label}
      </Text>
    </Touchable>
  );
  return groups.map((group) => (
    <View key={group?.title ?? ''} role="group" aria-label={group?.title}>
      {group && (
        <Text variant="caption" color="textMuted" aria-hidden style={styles.title}>
          {group.title}
        </Text>
      )}
      <View style={styles.items}>
        {items.filter((item) => item.group === group).map(renderItem)}
      </View>
    </View>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  title: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, fontWeight: '600' },
  items: { flexDirection: 'row', flexWrap: 'wrap' },
  item: { alignItems: 'center', gap: 2, paddingHorizontal: 2, paddingVertical: spacing.xs },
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
