/** Lets heavy background work wait while the user writes or scrolls on any canvas. */
import { throwIfAborted } from './task';

/** A cancelled stroke reports no end, so a stroke counts as activity for at most this long. */
const MAX_STROKE_DURATION_MS = 30_000;
const POLL_INTERVAL_MS = 200;

let activityEndTimeMs = 0;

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

/** Resolves once there has been no activity for `idleDurationMs`. */
export async function waitUntilUserIdle(
  idleDurationMs: number,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted && Date.now() < activityEndTimeMs + idleDurationMs) {
    await new Promise<void>((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throwIfAborted(signal);
}
