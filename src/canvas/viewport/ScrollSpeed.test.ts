import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { ScrollSpeed } from './ScrollSpeed';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function recordSteps(speed: ScrollSpeed, intervalMs: number) {
  for (let stepIndex = 0; stepIndex < 10; stepIndex++) {
    vi.advanceTimersByTime(intervalMs);
    speed.recordStep(130);
  }
}

it('sets isFast during a fling, and clears it below the speed threshold', () => {
  const speed = new ScrollSpeed();
  recordSteps(speed, 16);
  expect(speed.isFast).toBe(true);
  recordSteps(speed, 64);
  expect(speed.isFast).toBe(false);
});

it('clears isFast when no step is recorded within the timeout', () => {
  const speed = new ScrollSpeed();
  recordSteps(speed, 16);
  vi.advanceTimersByTime(200);
  expect(speed.isFast).toBe(false);
});
