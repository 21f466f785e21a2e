import { ZillaSlab_600SemiBold } from '@expo-google-fonts/zilla-slab/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useColorScheme, View, type ViewStyle } from 'react-native';
import { DialogHost } from './overlay/dialogs';
import { OverlayHost } from './overlay/Overlay';
import { ToastHost } from './overlay/toasts';
import { CLIPPED_OVERFLOW, getThemePreference, IsDarkContext } from './theme/theme';
import { TITLE_FONT_FAMILY } from './theme/tokens';

const ROOT_STYLE: ViewStyle = { flex: 1, overflow: CLIPPED_OVERFLOW };

/** Mount it inside the gesture root, the safe-area provider and every context that sheets use. */
export const UiProvider = observer(function UiProvider({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const systemScheme = useColorScheme();
  const preference = getThemePreference();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const [isFontLoaded, fontError] = useFonts({ [TITLE_FONT_FAMILY]: ZillaSlab_600SemiBold });
  // Native text is not measured again when its font arrives. After an error, titles use the system font.
  if (!isFontLoaded && !fontError) return null;
  return (
    <IsDarkContext value={isDark}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View style={ROOT_STYLE}>
        <OverlayHost>{children}</OverlayHost>
        <DialogHost />
        <ToastHost />
      </View>
    </IsDarkContext>
  );
});
