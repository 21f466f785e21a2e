import type { ReactNode } from 'react';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { createThemedStyles } from '../theme/theme';
import { radii, TOUCH_TARGET_STYLE, type ColorName } from '../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  readonly icon: IconName;
  /** The accessible name. */
  readonly label: string;
  readonly color?: ColorName;
  readonly isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  isActive,
  isFilled,
  style,
  children,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      isActive={isActive}
      {...props}
      style={[styles.button, isActive && styles.active, style]}
    >
      <Icon name={icon} color={isActive ? 'onAccent' : color} isFilled={isFilled} />
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { ...TOUCH_TARGET_STYLE, borderRadius: radii.control },
  active: { backgroundColor: colors.accent },
}));
