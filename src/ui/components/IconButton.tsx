import type { ReactNode } from 'react';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { createThemedStyles } from '../theme/theme';
import {
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
  TOUCH_TARGET_STYLE,
  type ColorName,
} from '../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  readonly icon: IconName;
  /** The accessible name. */
  readonly label: string;
  /** Shown below the icon. */
  readonly caption?: string;
  readonly color?: ColorName;
  readonly isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  caption,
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
      style={[styles.button, !!caption && styles.captionedButton, isActive && styles.active, style]}
    >
      <Icon name={icon} color={isActive ? 'onAccent' : color} isFilled={isFilled} />
      {caption ? (
        <Text
          color={isActive ? 'onAccent' : 'textMuted'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.caption}
        >
          {caption}
        </Text>
      ) : null}
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { ...TOUCH_TARGET_STYLE, borderRadius: radii.control },
  captionedButton: {
    width: 'auto',
    height: 'auto',
    minWidth: 56,
    minHeight: 48,
    paddingHorizontal: spacing.xs,
  },
  caption: { fontSize: 11, lineHeight: 15 },
  active: { backgroundColor: colors.accent },
}));
