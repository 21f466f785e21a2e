import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { BarTextScope, Text } from './Text';
import { radii, spacing, TOUCH_TARGET_SIZE_DP } from '../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

/** A row of `ActionButton`s that apply to a selection. */
export function ActionBar({ children }: { readonly children: ReactNode }): ReactNode {
  return (
    <View style={styles.bar}>
      <BarTextScope>{children}</BarTextScope>
    </View>
  );
}

interface ActionButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  readonly icon: IconName;
  readonly label: string;
  readonly isDestructive?: boolean;
}

export function ActionButton({
  icon,
  label,
  isDestructive,
  ...props
}: ActionButtonProps): ReactNode {
  const color = isDestructive ? 'danger' : 'accent';
  return (
    <Touchable {...props} style={styles.button}>
      <Icon name={icon} color={color} isFilled={props.isActive} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  button: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE_DP,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
