import { SETTINGS } from '../../domain/settings';
import { MORE_GROUPS } from '../../editor/menuGroups';
import { useSetting } from '../../services/useSetting';
import type { ReaderFeature } from '../../editor/reader/ReaderFeature';

export function useNightMode(): ReaderFeature {
  const [isEnabled, saveIsEnabled] = useSetting(SETTINGS.isNightMode);
  const onPress = (): void => saveIsEnabled(!isEnabled);
  return {
    menuItems: [
      { label: 'Night mode', icon: 'moon', group: MORE_GROUPS.view, isChecked: isEnabled, onPress },
    ],
  };
}
