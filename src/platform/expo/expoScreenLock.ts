import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ScreenLock } from '../WakeLock';

const KEEP_AWAKE_TAG = 'WakeLock';

export const expoScreenLock: ScreenLock = {
  preventAutoLock: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
  allowAutoLock: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
};
