import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTheme } from '../../ui';

/** Hides the splash screen, and themes the window background, which shows during rotation. */
export function SystemAppearance(): null {
  const { colors } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
    hideSplashScreen();
  }, [colors]);
  return null;
}
