import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  findNameError,
  getNameKey,
  getSafeFileName,
  getSortKey,
  repairName,
  resolveNameConflict,
} from './names';

describe('findNameError', () => {
  it.each([
    [' \t\n', 'folder', 'NAME_EMPTY'],
    ['\u200b \u200d', 'folder', 'NAME_EMPTY'],
    [' .PDF', 'pdf', 'NAME_EMPTY'],
    ['a/b', 'notebook', 'NAME_HAS_SLASH'],
    ['a'.repeat(101), 'folder', 'NAME_TOO_LONG'],
    ['a'.repeat(97), 'pdf', 'NAME_TOO_LONG'],
    [`${'a'.repeat(96)}.pdf`, 'pdf', undefined],
    ['🙂'.repeat(100), 'folder', undefined],
  ] as const)('returns the code of case %#', (name, kind, expectedCode) => {
    expect(findNameError(name, kind)?.code).toBe(expectedCode);
  });
});

describe('repairName', () => {
  it.each([
    [' Scan.PDF ', 'Scan.pdf'],
    ['2024/25 plan', '2024-25 plan.pdf'],
    ['', 'Untitled.pdf'],
    ['Re\u0301sume\u0301\0\n2', 'Résumé 2.pdf'],
    ['🙂'.repeat(200), `${'🙂'.repeat(96)}.pdf`],
  ])('repairs case %#', (name, expected) => {
    expect(repairName(name, 'pdf')).toBe(expected);
  });

  it('returns a valid name for any input, also after a conflict', async () => {
    const names = fc.string({ unit: 'binary', maxLength: 130, size: 'max' });
    const property = fc.property(names, fc.constantFrom('pdf', 'folder'), (input, kind) => {
      const name = repairName(input, kind);
      const resolvedName = resolveNameConflict(name, kind, [name]);
      expect([findNameError(name, kind), findNameError(resolvedName, kind)]).toEqual([null, null]);
      expect(getNameKey(resolvedName)).not.toBe(getNameKey(name));
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

it.each([
  ['A.pdf', ['B.pdf'], 'A.pdf'],
  ['A.pdf', ['a.PDF'], 'A (2).pdf'],
  ['É.pdf', ['e\u0301.pdf', 'é (2).pdf'], 'É (3).pdf'],
  ['A (2).pdf', ['A.pdf', 'A (2).pdf'], 'A (2) (2).pdf'],
  ['Lecture (12).pdf', ['Lecture.pdf', 'Lecture (12).pdf'], 'Lecture (12) (2).pdf'],
  ['Report (2024).pdf', ['Report (2024).pdf'], 'Report (2024) (2).pdf'],
])('resolveNameConflict resolves %j among %j', (name, siblingNames, expected) => {
  expect(resolveNameConflict(name, 'pdf', siblingNames)).toBe(expected);
});

it('getSortKey orders numbers by value and ignores case and accents', () => {
  const names = ['2.pdf', '10.pdf', 'a.pdf', 'A (2).pdf', 'Été 9.pdf', 'ete 010.pdf', 'Z.pdf'];
  const keys = names.map((name) => getSortKey(name, 'pdf'));
  expect([...new Set(keys)].sort()).toEqual(keys);
});

it.each([
  ['../../a:b?.pdf', '-..-a-b-.pdf'],
  ['..', 'Untitled'],
  ['Résumé #1 100%.pdf', 'Résumé #1 100%.pdf'],
  [`${'漢'.repeat(96)}.pdf`, `${'漢'.repeat(80)}.pdf`],
])('getSafeFileName makes one path segment in case %#', (name, expected) => {
  expect(getSafeFileName(name)).toBe(expected);
});
