import { expect, it } from 'vitest';
import { unwrapLines } from './unwrapLines';

it.each([
  ['two pack-\nages', '', 'two packages'],
  ['two PACK-\nAGES', '', 'two PACKAGES'],
  ['a well-\nknown fact', '', 'a well-known fact'],
  ['well-\nness', '', 'wellness'],
  ['state-of-the-\nart', '', 'state-of-the-art'],
  ['Anglo-\nSaxon', '', 'Anglo-Saxon'],
  ['COVID-\n19', '', 'COVID-19'],
  ['soft\u00ad\nware', '', 'software'],
  ['user-\nfriendly', 'User-friendly tools', 'user-friendly'],
  ['non-\nlinear', 'Nonlinear maps', 'nonlinear'],
])('unwraps %j on a page with %j', (text, pageText, expected) => {
  expect(unwrapLines(text, pageText)).toBe(expected);
});
