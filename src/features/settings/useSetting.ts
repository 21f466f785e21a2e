import { createAtom } from 'mobx';
import { showError } from '../../ui';
import { useServices } from '../shell/ServicesContext';

const settingsAtom = createAtom('settings');

/** Returns a stored setting and its setter. The calling component must be an `observer`. */
export function useSetting<Value>(
  key: string,
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const { settings } = useServices().storage;
  settingsAtom.reportObserved();
  const saveValue = (value: Value): void => {
    settings.saveSetting(key, value).then(
      () => settingsAtom.reportChanged(),
      (error: unknown) => showError(error, 'Couldn’t save the setting'),
    );
  };
  return [settings.getSetting(key, defaultValue), saveValue];
}
