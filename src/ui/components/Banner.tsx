import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import type { IconName } from './icons';
import { Text } from './Text';
import { createThemedStyles } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';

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
  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.banner, isError && styles.error, style]}
    >
      <Icon name={icon ?? (isError ? 'alert' : 'info')} color={isError ? 'danger' : 'accent'} />
      <Text style={styles.message}>{message}</Text>
      {action && <Button variant="plain" {...action} style={styles.action} />}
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
  message: { flexGrow: 1, flexShrink: 1, padding: spacing.md, fontSize: 15 },
  action: { maxWidth: '40%', paddingHorizontal: spacing.md },
}));
