import { action, observable } from 'mobx';
import { createContext, useContext } from 'react';
import { Appearance, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  darkColors,
  lightColors,
  MAX_BAR_FONT_SCALE,
  MAX_FONT_SCALES,
  spacing,
  TABLET_MIN_WIDTH_DP,
  type Colors,
  type TextVariant,
} from './tokens';

export type ThemePreference = 'system' | 'light' | 'dark';

const COLUMN_MAX_WIDTH_DP = 680;
const MIN_LARGE_FONT_SCALE = 1.2;

/** A browser can still scroll `overflow: hidden` to reveal a child, which shifts the content. */
export const CLIPPED_OVERFLOW = (Platform.OS === 'web' ? 'clip' : 'hidden') as 'hidden';

const themePreference = observable.box<ThemePreference>('system');

/** Observable. */
export function getThemePreference(): ThemePreference {
  return themePreference.get();
}

export const setThemePreference = action((preference: ThemePreference): void => {
  themePreference.set(preference);
  // Makes the keyboard and system pickers match. A browser has no such override.
  if (Platform.OS !== 'web') {
    Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
  }
});

export const IsDarkContext = createContext(false);

export function useTheme(): { colors: Colors; isDark: boolean } {
  const isDark = useContext(IsDarkContext);
  return { colors: isDark ? darkColors : lightColors, isDark };
}

/** Builds both themes' style sheets once, and returns a hook that selects the current one. */
export function createThemedStyles<const Styles extends Parameters<typeof StyleSheet.create>[0]>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles(): Styles {
    return useContext(IsDarkContext) ? darkStyles : lightStyles;
  };
}

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH_DP;
}

export const IsInBarContext = createContext(false);

export function useMaxFontScale(variant: TextVariant): number {
  return useContext(IsInBarContext) ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALES[variant];
}

/** The factor by which the system's text size enlarges `variant`. */
export function useFontScale(variant: TextVariant): number {
  return Math.min(useWindowDimensions().fontScale, useMaxFontScale(variant));
}

/** True if text is so large that controls designed for one row need to wrap. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}

export function useScreenMargin(): number {
  return useIsTablet() ? spacing.xxl : spacing.lg;
}

/** The content style of a scrolling screen whose single column is centred on a wide window. */
export function useColumnStyle(): { paddingHorizontal: number; paddingBottom: number } {
  const { left, right } = useSafeAreaInsets();
  const centeringMargin = (useWindowDimensions().width - left - right - COLUMN_MAX_WIDTH_DP) / 2;
  return {
    paddingHorizontal: Math.max(useScreenMargin(), centeringMargin),
    paddingBottom: spacing.xl,
  };
}
