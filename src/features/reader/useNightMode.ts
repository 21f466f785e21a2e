import { SETTINGS } from '../../domain/settings';
import { useSetting } from '../editor/useSetting';
import type { ReaderFeature } from './ReaderFeature';

export function useNightMode(): ReaderFeature & { readonly isEnabled: boolean } {
  const [isEnabled, saveIsEnabled] = useSetting(SETTINGS.isNightMode);
  const onPress = (): void => saveIsEnabled(!isEnabled);
  return {
    isEnabled,
    menuItems: [{ label: 'Night mode', icon: 'moon', isChecked: isEnabled, onPress }],
  };
}
