import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { createThemedStyles, useIsTextLarge } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  readonly title: string;
  /** A string, or nested `Text` spans. */
  readonly subtitle?: ReactNode;
  readonly icon?: IconName;
  /** Replaces `icon`. */
  readonly leading?: ReactNode;
  /** Non-interactive content at the end of the pressable area. */
  readonly trailing?: ReactNode;
  /** Buttons. They are siblings of the pressable area, because controls must not nest. */
  readonly actions?: ReactNode;
  readonly isSelected?: boolean;
  readonly isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  isSelected,
  isDestructive,
  style,
  ...props
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const contentStyle = [styles.content, isTextLarge && styles.wideContent];
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />)}
      <View style={styles.texts}>
        <Text color={isDestructive ? 'danger' : 'text'} numberOfLines={isTextLarge ? 4 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={[styles.row, isTextLarge && styles.wrapped, isSelected && styles.selected, style]}>
      {props.onPress ? (
        <Touchable {...props} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View testID={props.testID} style={contentStyle}>
          {content}
        </View>
      )}
      {actions ? (
        <View style={[styles.actions, isTextLarge && styles.paddedActions]}>{actions}</View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.surface },
  selected: { backgroundColor: colors.accentSoft },
  content: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  wrapped: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  /** Moves actions that need more than the remaining width to a line of their own. */
  wideContent: { minWidth: '70%' },
  paddedActions: { paddingVertical: spacing.sm },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
}));
