import type { AppLifecycle } from '../../platform/system';

/**
 * Calls `openSystemUi`, and then `onIdle` once the app has stayed in the foreground for `delayMs`.
 * On Android the call resolves at once, and the file is read while the app is in the background.
 */
export async function runSystemUi(
  lifecycle: AppLifecycle,
  openSystemUi: () => Promise<void>,
  { delayMs, onIdle }: { delayMs: number; onIdle: () => void },
): Promise<void> {
  let isOpen = true;
  let isInBackground = false;
  let timer: ReturnType<typeof setTimeout> | null = null;

  const restartTimer = (): void => {
    if (timer !== null) clearTimeout(timer);
    if (isOpen || isInBackground) return;
    timer = setTimeout(() => {
      for (const unsubscribe of subscriptions) unsubscribe();
      onIdle();
    }, delayMs);
  };
  const subscriptions = (['background', 'foreground'] as const).map((event) =>
    lifecycle.subscribe(event, () => {
      isInBackground = event === 'background';
      restartTimer();
    }),
  );

  try {
    await openSystemUi();
  } finally {
    isOpen = false;
    restartTimer();
  }
}
