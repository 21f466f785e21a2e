import { describe, expect, it } from 'vitest';
import { findPersonalData } from './findPersonalData';

const listMatches = (text: string) =>
  findPersonalData(text).map(({ type, start, end }) => [type, text.slice(start, end)]);

describe('findPersonalData', () => {
  it.each([
    ['email', 'Write to ', "zoë.o'neil+tax@mail.example.co.uk", '.'],
    ['email', 'Authors: ', '{ada, b.lee,\ncy}@example.org', ''],
    ['iban', 'IBAN: ', 'DE89 3704 0044 0532 0130 00', ' BIC COBADEFF'],
    ['iban', '', 'GB82WEST12345698765432', ', thanks'],
    ['iban', '', 'FR14 2004 1010 0505\n0001 3M02 606', ''],
    ['card', 'Order 2024 ', '4111 1111 1111 1111', ' 12/29'],
    ['card', '', '3782 822463 10005', ''],
    ['card', 'No.', '5555555555554444', ''],
    ['phone', '', '+44 (0)20 7946 0958', '.'],
    ['phone', '', '(415) 555–0132', ' 2024'],
    ['phone', 'or ', '415-555-0132', ''],
    ['phone', '', '06 12 34 56 78', ''],
    ['phone', 'Phone number: ', '555 0132', ''],
  ])('finds the %s in "%s%s%s"', (type, before, value, after) => {
    expect(listMatches(before + value + after)).toEqual([[type, value]]);
  });

  it.each([
    'Due 01.02.2024 at 10:30, or 2024-02-01',
    'Total 1 234 567.89 in 1990-2020',
    '4111 1111 1111 1112',
    'GB83WEST12345698765432',
    '2001 2002 2003 2005 2005',
    'pi is 3.4111111111111111 and 0.0123456789',
  ])('finds nothing in "%s"', (text) => {
    expect(listMatches(text)).toEqual([]);
  });
});
