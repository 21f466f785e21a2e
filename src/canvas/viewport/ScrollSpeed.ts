import { action, makeObservable, observable } from 'mobx';

const FAST_SPEED_DP_PER_MS = 4;
/** Longer than the pause between two notches of a wheel. */
const SLOWDOWN_TIMEOUT_MS = 150;

/** Detects scrolling that is too fast for the pages to be read. */
export class ScrollSpeed {
  isFast = false;
  private stepTimeMs = 0;
  private slowdownTimer: ReturnType<typeof setTimeout> | undefined;

  constructor() {
    makeObservable(this, { isFast: observable, recordStep: action });
  }

  /** `distanceDp` is the movement since the previous call. */
  recordStep(distanceDp: number): void {
    const durationMs = Date.now() - this.stepTimeMs;
    this.stepTimeMs += durationMs;
    if (distanceDp <= FAST_SPEED_DP_PER_MS * durationMs) return;
    this.isFast = true;
    clearTimeout(this.slowdownTimer);
    this.slowdownTimer = setTimeout(
      action(() => (this.isFast = false)),
      SLOWDOWN_TIMEOUT_MS,
    );
  }
}
