import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { navigateBack } from '../hooks/navigateBack';
import { BarTextScope, Text } from './Text';
import { useIsTablet } from '../theme/theme';
import { spacing, TOUCH_TARGET_SIZE_DP } from '../theme/tokens';
import { Touchable } from './Touchable';

interface TopBarProps {
  readonly title?: string;
  readonly subtitle?: string;
  /** Makes the title and subtitle one button, named `label`. */
  readonly titleAction?: { readonly label: string; readonly onPress: () => void };
  /** Defaults to `navigateBack`. Null hides the Back button. */
  readonly onBack?: (() => void) | null;
  /** Trailing actions. */
  readonly children?: ReactNode;
}

export function TopBar({
  title,
  subtitle,
  titleAction,
  onBack = navigateBack,
  children,
}: TopBarProps): ReactNode {
  const isTablet = useIsTablet();
  const TitleContainer = titleAction ? Touchable : View;
  return (
    <View style={[styles.bar, isTablet && styles.tabletBar]}>
      <BarTextScope>
        {onBack && <IconButton icon="arrowLeft" label="Back" onPress={onBack} />}
        <TitleContainer
          {...(titleAction && { 'aria-label': titleAction.label, onPress: titleAction.onPress })}
          style={[styles.titles, !onBack && styles.leadingTitles]}
        >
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
        </TitleContainer>
        {children}
      </BarTextScope>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  tabletBar: { minHeight: 56, gap: spacing.xs, paddingHorizontal: spacing.md },
  titles: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE_DP,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  leadingTitles: { paddingLeft: spacing.md },
});
