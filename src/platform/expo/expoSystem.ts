import { setStringAsync } from 'expo-clipboard';
import { AppState, Linking, Platform } from 'react-native';
import type { AppLifecycle, Clipboard, LinkOpener } from '../system';

export const expoLifecycle: AppLifecycle = {
  subscribe(event, listener) {
    // React Native forwards no memory warning on Android, which reclaims memory from background apps.
    if (event === 'memoryWarning' && Platform.OS === 'android') {
      return expoLifecycle.subscribe('background', listener);
    }
    let isInBackground = AppState.currentState === 'background';
    const subscription =
      event === 'memoryWarning'
        ? AppState.addEventListener('memoryWarning', listener)
        : AppState.addEventListener('change', (state) => {
            // iOS is only `inactive` during a permission prompt or under Control Centre.
            if (state !== (isInBackground ? 'active' : 'background')) return;
            isInBackground = !isInBackground;
            if (event === (isInBackground ? 'background' : 'foreground')) listener();
          });
    return () => subscription.remove();
  },
};

export const expoClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};

export const expoLinkOpener: LinkOpener = {
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
