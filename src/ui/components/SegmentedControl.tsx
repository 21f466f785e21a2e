import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { createThemedStyles, useIsTextLarge } from '../theme/theme';
import { radii, spacing, TOUCH_TARGET_SIZE_DP } from '../theme/tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  readonly label: string;
  /** An option with an `icon` shows only the icon. */
  readonly options: readonly { value: Value; label: string; icon?: IconName }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  readonly optionRole?: 'radio' | 'tab';
  readonly style?: ViewProps['style'];
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  optionRole = 'radio',
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const isTabList = optionRole === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, isTextLarge && styles.wrapped, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onAccent' : 'text';
        return (
          <Touchable
            key={option.label}
            role={optionRole}
            aria-label={option.label}
            {...{ [isTabList ? 'aria-selected' : 'aria-checked']: isSelected }}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            {option.icon ? (
              <Icon name={option.icon} color={color} />
            ) : (
              <Text variant="label" color={color} isCentered>
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  wrapped: { flexWrap: 'wrap' },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE_DP,
    minHeight: TOUCH_TARGET_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.accent },
}));
