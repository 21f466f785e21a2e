import { expect, it } from 'vitest';
import type { Document } from '../entities';
import { buildExtractPlan, buildMergePlan, getMergedName, listSourcePages } from './buildPlans';

const createDocument = (name: string, fields: Partial<Document> = {}) =>
  ({ id: name, kind: 'pdf', name, folderId: 'folder', pageCount: 2, ...fields }) as Document;

it('names a merge after both files, within the name limit', () => {
  expect(getMergedName(createDocument('A (2).pdf'), createDocument('B.pdf'))).toBe('A (2) + B.pdf');
  const [first, second] = ['a', 'b'].map((letter) => createDocument(`${letter.repeat(96)}.pdf`));
  expect(getMergedName(first, second)).toBe(`${'a'.repeat(50)} + ${'b'.repeat(43)}.pdf`);
});

it.each([{ kind: 'notebook' }, { pageCount: 0 }] as const)(
  'throws TypeError for a merge of a document with %j',
  (fields) => {
    expect(() => buildMergePlan(createDocument('A.pdf'), createDocument('B', fields))).toThrow(
      TypeError,
    );
  },
);

it.each([
  [[2], 'A (page 3).pdf'],
  [[0, 1, 4], 'A (pages 1-2, 5).pdf'],
  [[10, 12, 14, 16, 18, 20], 'A (6 pages).pdf'],
])('names the extract of indexes %j', (indexes, name) => {
  const { target } = buildExtractPlan(createDocument('A.pdf'), listSourcePages(30), indexes);
  expect(target).toEqual({ type: 'create', name, folderId: 'folder' });
});

it('throws RangeError for an extract with empty indexes', () => {
  expect(() => buildExtractPlan(createDocument('A.pdf'), listSourcePages(2), [])).toThrow(
    RangeError,
  );
});
