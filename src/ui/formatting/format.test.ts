import { expect, it } from 'vitest';
import { formatCount, formatDuration, formatSize } from './format';

it.each([
  [0, '0 B'],
  [999, '999 B'],
  [204_800, '205 KB'],
  [999_999, '1 MB'],
  [3e9, '3 GB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatSize(sizeBytes)).toBe(expected);
});

it.each([
  [-5, '0:00'],
  [59_999, '0:59'],
  [600_000, '10:00'],
  [3_665_000, '1:01:05'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it('uses the singular only for a count of 1', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'file'))).toEqual([
    '0 files',
    '1 file',
    '2 files',
  ]);
});
