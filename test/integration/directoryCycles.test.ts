import { describe, expect, it } from 'vitest';
import { findCyclicEdges } from '../../scripts/directoryCycles';

function listCyclicEdges(...imports: string[]) {
  const moduleImports = imports
    .map((text) => text.split(' > '))
    .map(([from, to]) => ({ from, to }));
  return findCyclicEdges(moduleImports).map(({ from, to }) => `${from} > ${to}`);
}

describe('findCyclicEdges', () => {
  it('reports sibling directories whose nested modules import each other', () => {
    expect(listCyclicEdges('s/a/x/1.ts > s/b/1.ts', 's/b/y/2.ts > s/a/2.ts')).toEqual([
      's/a > s/b',
      's/b > s/a',
    ]);
  });

  it('reports a cycle between a directory’s own files and its subdirectory', () => {
    expect(listCyclicEdges('a/1.ts > a/x/1.ts', 'a/x/2.ts > a/2.ts')).toEqual([
      'a/* > a/x',
      'a/x > a/*',
    ]);
  });

  it('reports each edge of a three-directory cycle, and no edge that leaves it', () => {
    expect(
      listCyclicEdges('a/1.ts > b/1.ts', 'b/2.ts > c/1.ts', 'c/2.ts > a/2.ts', 'c/2.ts > d/1.ts'),
    ).toEqual(['a > b', 'b > c', 'c > a']);
  });

  it('accepts an acyclic graph and imports within one directory', () => {
    expect(listCyclicEdges('a/x/1.ts > a/1.ts', 'a/1.ts > a/2.ts', 'a/2.ts > a/y/1.ts')).toEqual(
      [],
    );
  });
});
