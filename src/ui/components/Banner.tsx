import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import type { IconName } from './icons';
import { Text } from './Text';
import { createThemedStyles, useIsTablet, useIsTextLarge } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';

/** A banner does not scroll, so a long message must fit on a small phone. */
const MAX_MESSAGE_FONT_SCALE = 1.5;

export interface BannerProps {
  readonly message: string;
  readonly tone?: 'info' | 'error';
  readonly icon?: IconName;
  readonly action?: { readonly label: string; readonly onPress: () => void };
  readonly onDismiss?: () => void;
  readonly style?: ViewProps['style'];
}

export function Banner({
  message,
  tone = 'info',
  icon,
  action,
  onDismiss,
  style,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const isError = tone === 'error';
  const isTablet = useIsTablet();
  const isActionBelow = useIsTextLarge() && !isTablet;
  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.banner, isError && styles.error, style]}
    >
      <Icon name={icon ?? (isError ? 'alert' : 'info')} color={isError ? 'danger' : 'accent'} />
      <View style={[styles.content, !isActionBelow && styles.row]}>
        <Text maxFontSizeMultiplier={MAX_MESSAGE_FONT_SCALE} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="plain"
            {...action}
            style={[styles.action, isActionBelow ? styles.actionBelow : styles.actionBeside]}
          />
        )}
      </View>
      {onDismiss && <IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.accentSoft,
  },
  error: { backgroundColor: colors.dangerSoft },
  content: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flexGrow: 1, flexShrink: 1, padding: spacing.md, fontSize: 15 },
  action: { paddingHorizontal: spacing.md },
  actionBeside: { maxWidth: '40%' },
  actionBelow: { alignSelf: 'flex-start', paddingTop: 0 },
}));
