import { useState } from 'react';
import { showError } from '../../ui';
import { useServices } from '../shell/ServicesContext';
import type { ReaderFeature } from './ReaderFeature';

const SETTING_KEY = 'isNightMode';

export function useNightMode(): ReaderFeature & { readonly isEnabled: boolean } {
  const { settings } = useServices().storage;
  const [isEnabled, setIsEnabled] = useState(() => settings.getSetting(SETTING_KEY, false));

  function toggleNightMode(): void {
    setIsEnabled(!isEnabled);
    settings
      .saveSetting(SETTING_KEY, !isEnabled)
      .catch((error: unknown) => showError(error, 'Couldn’t save the setting'));
  }

  return {
    isEnabled,
    menuItems: [
      { label: 'Night mode', icon: 'moon', isChecked: isEnabled, onPress: toggleNightMode },
    ],
  };
}
