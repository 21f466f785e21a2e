import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { createThemedStyles } from '../theme/theme';

/** The indicator alone, for a row or thumbnail that is itself the control. */
export function CheckIndicator({ isChecked }: { readonly isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.indicator, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" color="onAccent" size={16} />}
    </View>
  );
}

interface CheckboxProps {
  readonly label: string;
  readonly description?: string;
  readonly isChecked: boolean;
  readonly onChange: (isChecked: boolean) => void;
  readonly role?: 'checkbox' | 'radio';
}

export function Checkbox({
  label,
  description,
  isChecked,
  onChange,
  role = 'checkbox',
}: CheckboxProps): ReactNode {
  return (
    <ListRow
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      title={label}
      subtitle={description}
      leading={<CheckIndicator isChecked={isChecked} />}
      onPress={() => onChange(!isChecked)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 1.8,
    borderColor: colors.textMuted,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
