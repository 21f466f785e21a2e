import { expect, it } from 'vitest';
import { getKeyboardTopDp } from './keyboardTop';

it.each([
  [500, 500],
  [0, 516],
])('maps screenY %i to a top edge of %i', (screenY, expectedTopDp) => {
  expect(getKeyboardTopDp({ screenY, height: 336 }, 852)).toBe(expectedTopDp);
});
