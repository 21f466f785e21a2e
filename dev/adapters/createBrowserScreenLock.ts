import type { ScreenLock } from '../../src/platform/WakeLock';

export function createBrowserScreenLock(): ScreenLock {
  let sentinel: WakeLockSentinel | undefined;
  return {
    async preventAutoLock() {
      // A headless browser denies the permission, and has no screen to keep on.
      const { state } = await navigator.permissions.query({ name: 'screen-wake-lock' });
      if (state === 'granted' && !document.hidden) sentinel = await navigator.wakeLock.request();
    },
    allowAutoLock: async () => sentinel?.release(),
  };
}
