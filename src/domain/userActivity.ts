/**
 * Recognition, indexing and sync share the JavaScript thread and the database connection with the
 * canvas, so they wait here between their steps while the user writes or scrolls.
 */
import { throwIfAborted, type Unsubscribe } from './task';

/** A cancelled stroke reports no end, so a stroke counts as activity for at most this long. */
const MAX_STROKE_DURATION_MS = 30_000;
const POLL_INTERVAL_MS = 200;
/** Longer than the gap between the strokes of a word, or between two wheel events. */
export const INPUT_PAUSE_MS = 300;

let activityEndTimeMs = 0;
const activeHolds = new Set<object>();

/** Reports an instant of input, which also ends a stroke. */
export function reportUserActivity(): void {
  activityEndTimeMs = Date.now();
}

export function reportStrokeStart(): void {
  activityEndTimeMs = Date.now() + MAX_STROKE_DURATION_MS;
}

export function isUserActive(): boolean {
  return Date.now() < activityEndTimeMs;
}

/** Keeps `waitUntilUserIdle` waiting until the returned function is called. */
export function holdUserActivity(): Unsubscribe {
  const hold = {};
  activeHolds.add(hold);
  return () => activeHolds.delete(hold);
}

/** An abort does not depend on the timer, which Android suspends while the app is in the background. */
function waitForPollInterval(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const finish = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    };
    const timer = setTimeout(finish, POLL_INTERVAL_MS);
    signal.addEventListener('abort', finish);
  });
}

/** Resolves once there has been no activity for `idleDurationMs`. */
export async function waitUntilUserIdle(
  signal: AbortSignal,
  idleDurationMs = INPUT_PAUSE_MS,
): Promise<void> {
  while (
    !signal.aborted &&
    (activeHolds.size > 0 || Date.now() < activityEndTimeMs + idleDurationMs)
  ) {
    await waitForPollInterval(signal);
  }
  throwIfAborted(signal);
}
