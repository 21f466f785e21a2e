import { DatabaseSync } from 'node:sqlite';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { encodeFrame, splitLattice, SYMBOLS } from '../../domain/handwriting/lattice';
import { alignKeyword, createKeyword } from '../../domain/handwriting/spotKeyword';
import { listIndexRows, selectCandidateLineKeys } from './handwritingIndex';

const database = new DatabaseSync(':memory:');
database.exec('CREATE VIRTUAL TABLE handwriting_index USING fts5 (terms, detail = none)');

/** Each letter of `query` gets a frame in which it costs `costs[index]` more than an "x". */
function buildLattice(query: string, costs: readonly number[]) {
  return Array.from(query, (letter, index) => {
    const probabilities = { x: 1, [letter]: Math.exp(-costs[index]) };
    return encodeFrame(Array.from(SYMBOLS, (symbol) => probabilities[symbol] ?? 0));
  }).join(',,');
}

function isCandidate(lattice: string, query: string) {
  const words = [{ text: '', rect: { x: 0, y: 0, width: 1, height: 1 } }];
  const line = { key: '', rotation: 0, words, lattices: [lattice], isJoined: false } as const;
  database.exec('DELETE FROM handwriting_index');
  database.prepare('INSERT INTO handwriting_index VALUES (?)').run(listIndexRows(line)[0]);
  const { text, parameters } = selectCandidateLineKeys(createKeyword(query)!);
  return database.prepare(text).all(...parameters).length > 0;
}

it('selects every line that matches', async () => {
  const costs = fc.array(fc.constantFrom(0, 0, 0, 2.25, 2.5), { minLength: 9, maxLength: 9 });
  await fc.assert(
    fc.property(fc.stringMatching(/^[a-h]{2,9}$/), costs, (query, letterCosts) => {
      const lattice = buildLattice(query, letterCosts);
      fc.pre(alignKeyword(splitLattice(lattice), createKeyword(query)!).length > 0);
      expect(isCandidate(lattice, query)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('excludes a line with more improbable letters than the keyword allows', () => {
  expect(isCandidate(buildLattice('table', [0, 3, 0, 3, 0]), 'table')).toBe(false);
});
