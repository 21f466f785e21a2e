import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createId } from '../../../domain/id';
import type { ScreenWakeLock } from '../../audio';

export const expoWakeLock: ScreenWakeLock = {
  acquireLock() {
    const tag = createId();
    // A refused lock must not end the recording. If the screen then locks, the user gets a banner.
    const activation = activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(console.warn);
  },
};
