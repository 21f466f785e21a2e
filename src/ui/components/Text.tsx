import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme/theme';
import { typography, type ColorName } from '../theme/tokens';

interface TextProps extends NativeTextProps {
  readonly variant?: keyof typeof typography;
  readonly color?: ColorName;
  /** Tabular figures, for timers and page numbers. */
  readonly isTabular?: boolean;
  readonly isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isTabular,
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
