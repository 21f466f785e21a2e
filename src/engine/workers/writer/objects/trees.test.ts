import { expect, it } from 'vitest';
import { CosString, resolveDict } from './model';
import { buildNameTree, createNameLookup } from './trees';

const NAMES = Array.from({ length: 300 }, (_, index) => `name${index}`);

it.each([
  ['correct /Limits', () => undefined],
  ['missing /Limits', (node) => node.deleteKeys('Limits')],
  ['wrong /Limits', (node) => node.set('Limits', [new CosString('a'), new CosString('z')])],
  ['a cycle', (node) => node.set('Kids', [node.toReference()])],
])('finds every name in a tree with %s', (_, editNode) => {
  const root = resolveDict(buildNameTree(new Map(NAMES.map((name) => [name, `/${name}`]))))!;
  root.getDicts('Kids').forEach(editNode);
  const findValue = createNameLookup(root);
  expect(NAMES.map(findValue)).toEqual(NAMES.map((name) => `/${name}`));
  expect(findValue('name1x')).toBeNull();
});
