import { SETTINGS } from '../../domain/settings';
import { useSetting } from '../../services/useSetting';
import type { ReaderFeature } from '../../editor/reader/ReaderFeature';

export function useNightMode(): ReaderFeature & { readonly isEnabled: boolean } {
  const [isEnabled, saveIsEnabled] = useSetting(SETTINGS.isNightMode);
  const onPress = (): void => saveIsEnabled(!isEnabled);
  return {
    isEnabled,
    menuItems: [{ label: 'Night mode', icon: 'moon', isChecked: isEnabled, onPress }],
  };
}
