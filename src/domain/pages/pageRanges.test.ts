import { expect, it } from 'vitest';
import { formatPageRanges, parsePageRanges } from './pageRanges';

it.each([
  ['1-3, 7', [0, 1, 2, 6]],
  [' 3 – 2;2 9, ', [1, 2, 8]],
])('parses the page list %j', (text, expected) => {
  expect(parsePageRanges(text, 9)).toEqual(expected);
});

it.each(['', '0', '10', '1-', '-1', '1-2-3', '1.5', '1e0', 'two'])(
  'returns null for %j',
  (text) => {
    expect(parsePageRanges(text, 9)).toBeNull();
  },
);

it('formats consecutive indexes as ranges', () => {
  expect(formatPageRanges([0, 1, 2, 4, 6, 7])).toBe('1-3, 5, 7-8');
});
