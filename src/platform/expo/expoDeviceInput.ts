import { Platform, TextInput } from 'react-native';
import { containsPoint, type Rect } from '../../domain/geometry/geometry';
import { findShortcut, SHORTCUTS_BY_KEY, type DesktopInput } from '../DesktopInput';
import type { EdgeGestures } from '../EdgeGestures';
import { deviceInputModule } from './deviceInputModule';

/** Android's default scroll factor. */
const DP_PER_NOTCH = 64;
/** The most that Android excludes from each edge. */
const EXCLUDED_HEIGHT_DP = 200;
/** Most of the band is below the last touch, where the next line begins. */
const EXCLUDED_ABOVE_DP = 70;

// Android can replace the activity, and its listeners with it, so every subscription attaches them.
function attachListeners(): void {
  void deviceInputModule.attachListeners(Object.keys(SHORTCUTS_BY_KEY));
}

export const expoDesktopInput: DesktopInput = {
  subscribeToShortcut(shortcut, listener) {
    attachListeners();
    const subscription = deviceInputModule.addListener('onKey', (keyPress) => {
      const isTyping = Boolean(TextInput.State.currentlyFocusedInput());
      if (findShortcut(keyPress, isTyping) === shortcut) listener();
    });
    return () => subscription.remove();
  },

  subscribeToWheel(view, listener) {
    attachListeners();
    const subscription = deviceInputModule.addListener('onWheel', (event) => {
      const rect = (view as { getBoundingClientRect(): Rect }).getBoundingClientRect();
      if (!containsPoint(rect, event)) return;
      listener({
        position: { x: event.x - rect.x, y: event.y - rect.y },
        delta: { x: DP_PER_NOTCH * event.notchesRight, y: -DP_PER_NOTCH * event.notchesUp },
        isZooming: event.isCommand,
      });
    });
    return () => subscription.remove();
  },
};

export const expoEdgeGestures: EdgeGestures | undefined = Platform.select({
  android: {
    setExclusionBand: (windowY: number) =>
      void deviceInputModule.setExcludedBand(windowY - EXCLUDED_ABOVE_DP, EXCLUDED_HEIGHT_DP),
    clearExclusion: () => void deviceInputModule.setExcludedBand(0, 0),
  },
});
