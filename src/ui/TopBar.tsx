import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Text } from './Text';
import { useIsTablet } from './theme';
import { spacing } from './tokens';

interface TopBarProps {
  readonly title?: string;
  readonly subtitle?: string;
  /** Defaults to `navigateBack`. Null hides the Back button. */
  readonly onBack?: (() => void) | null;
  /** Trailing actions. */
  readonly children?: ReactNode;
}

export function TopBar({
  title,
  subtitle,
  onBack = navigateBack,
  children,
}: TopBarProps): ReactNode {
  const isTablet = useIsTablet();
  return (
    <View style={[styles.bar, isTablet && styles.tabletBar]}>
      {onBack && <IconButton icon="arrowLeft" label="Back" onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.leadingTitles]}>
        {title ? (
          <Text variant="barTitle" role="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  tabletBar: { minHeight: 56, gap: spacing.xs, paddingHorizontal: spacing.md },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
  leadingTitles: { paddingLeft: spacing.md },
});
