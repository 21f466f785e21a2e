import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { IsInBarContext, useMaxFontScale, useTheme } from '../theme/theme';
import { typography, type ColorName, type TextVariant } from '../theme/tokens';

interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  /** Tabular figures, for timers and page numbers. */
  readonly isTabular?: boolean;
  readonly isCentered?: boolean;
}

/** Limits every `Text` and `TextField` among `children` to `MAX_BAR_FONT_SCALE`. */
export function BarTextScope({ children }: { readonly children: ReactNode }): ReactNode {
  return <IsInBarContext value>{children}</IsInBarContext>;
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
      maxFontSizeMultiplier={useMaxFontScale(variant)}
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
