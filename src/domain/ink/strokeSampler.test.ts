import { expect, it } from 'vitest';
import type { PointerType } from '../input/pointerEvent';
import { appendStrokeSample, createStrokeSampler } from './strokeSampler';

function getFinalPressure(pointerType: PointerType, stepDp: number, pressure = 0) {
  const sampler = createStrokeSampler([1, 0, 0, 1, 0, 0], 0);
  for (let index = 0; index < 20; index++) {
    appendStrokeSample(sampler, {
      pointerId: 0,
      pointerType,
      phase: 'move',
      x: index * stepDp,
      y: 0,
      pressure,
      timeMs: 16 * index,
    });
  }
  return sampler.points[19].pressure;
}

it('derives a lower pressure from a faster finger', () => {
  expect(getFinalPressure('touch', 2)).toBeGreaterThan(0.6);
  expect(getFinalPressure('touch', 25)).toBeLessThan(0.3);
});

it('uses the stylus pressure, or the nominal pressure when the stylus reports none', () => {
  expect(getFinalPressure('stylus', 25, 1)).toBe(1);
  expect(getFinalPressure('stylus', 25, 0)).toBe(0.5);
});
