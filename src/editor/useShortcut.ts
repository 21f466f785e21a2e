import { useEffect, useEffectEvent } from 'react';
import type { Shortcut } from '../platform/DesktopInput';
import { useServices } from '../services/AppServices';
import { useIsPaneFocused } from './usePane';

/** Listens while the screen and pane have the focus and `isEnabled`. */
export function useShortcut(shortcut: Shortcut, onShortcut: () => void, isEnabled = true): void {
  const { desktopInput } = useServices();
  const isListening = useIsPaneFocused() && isEnabled;
  const handleShortcut = useEffectEvent(onShortcut);
  useEffect(
    () =>
      isListening ? desktopInput?.subscribeToShortcut(shortcut, () => handleShortcut()) : undefined,
    [desktopInput, shortcut, isListening],
  );
}
