import type { Unsubscribe } from '../../domain/task';
import type { AppLifecycle } from '../../platform/system';
import type { CommitSource, CommittedChange } from '../api/commits';

const STARTUP_DELAY_MS = 30_000;
const CHANGE_DELAY_MS = 120_000;
/** The last snapshot cannot restore a file that has been replaced, or a recording begun, since. */
const FILE_CHANGE_DELAY_MS = 1000;

function isFileChange({ type }: CommittedChange): boolean {
  return type === 'file' || type === 'clip';
}

/** Takes a snapshot after start-up, after changes, and on backgrounding with pending changes. */
export function scheduleSnapshots(
  commits: CommitSource,
  updateSnapshot: () => void,
  lifecycle: AppLifecycle,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | null = null;

  function cancelTimer(): void {
    if (timer !== null) clearTimeout(timer);
    timer = null;
  }

  function takeSnapshot(): void {
    cancelTimer();
    updateSnapshot();
  }

  function startTimer(delayMs: number): void {
    cancelTimer();
    timer = setTimeout(takeSnapshot, delayMs);
  }

  startTimer(STARTUP_DELAY_MS);
  const disposers = [
    cancelTimer,
    commits.subscribe(({ changes }) => {
      if (changes.some(isFileChange)) startTimer(FILE_CHANGE_DELAY_MS);
      else if (timer === null) startTimer(CHANGE_DELAY_MS);
    }),
    lifecycle.subscribe('background', () => {
      if (timer !== null) takeSnapshot();
    }),
  ];
  return () => disposers.forEach((dispose) => dispose());
}
