/** Lets heavy background work wait while the user writes or scrolls on any canvas. */
import { throwIfAborted, type Unsubscribe } from './task';

/** A cancelled stroke reports no end, so a stroke counts as activity for at most this long. */
const MAX_STROKE_DURATION_MS = 30_000;
const POLL_INTERVAL_MS = 200;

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

/** Resolves once there has been no activity for `idleDurationMs`. */
export async function waitUntilUserIdle(
  idleDurationMs: number,
  signal: AbortSignal,
): Promise<void> {
  while (
    !signal.aborted &&
    (activeHolds.size > 0 || Date.now() < activityEndTimeMs + idleDurationMs)
  ) {
    await new Promise<void>((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throwIfAborted(signal);
}
