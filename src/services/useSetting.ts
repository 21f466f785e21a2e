import { reaction } from 'mobx';
import { useCallback, useSyncExternalStore } from 'react';
import type { Setting } from '../domain/settings';
import { showError } from '../ui';
import { useServices } from './AppServices';

/** Returns the current value of `setting`, and its setter. */
export function useSetting<Value>(setting: Setting<Value>): [Value, (value: Value) => void] {
  const { settings } = useServices().storage;
  const getValue = useCallback(() => settings.getSetting(setting), [settings, setting]);
  const subscribe = useCallback((listener: () => void) => reaction(getValue, listener), [getValue]);
  const saveValue = (value: Value): void => {
    settings
      .saveSetting(setting, value)
      .catch((error: unknown) => showError(error, 'Couldn’t save the setting'));
  };
  return [useSyncExternalStore(subscribe, getValue), saveValue];
}
