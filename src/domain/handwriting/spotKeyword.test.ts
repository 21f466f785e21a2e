import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { encodeFrame, listBigrams, splitLattice, SYMBOLS } from './lattice';
import { alignKeyword, createKeyword } from './spotKeyword';

function buildFrame(probabilitiesBySymbol: Record<string, number>) {
  return encodeFrame(Array.from(SYMBOLS, (symbol) => probabilitiesBySymbol[symbol] ?? 0));
}

/** One certain frame per character; "_" is a blank. */
function buildLattice(text: string) {
  return text.split(' ').map((word) => Array.from(word, (symbol) => buildFrame({ [symbol]: 1 })));
}

function isMatch(framesByWord: string[][], foldedQuery: string) {
  return alignKeyword(framesByWord, createKeyword(foldedQuery)!).length > 0;
}

describe('keyword spotting', () => {
  it('finds a word that is not the best transcription, if it is probable enough', () => {
    const buildWord = (probability: number) => [
      [buildFrame({ l: 1 - probability, i: probability }), ...buildLattice('nk')[0]],
    ];
    expect(isMatch(buildWord(0.35), 'ink')).toBe(true);
    expect(isMatch(buildWord(0.05), 'ink')).toBe(false);
  });

  it('needs a blank between the frames of a double letter', () => {
    expect(isMatch(buildLattice('bool'), 'bool')).toBe(false);
    expect(isMatch(buildLattice('bbo_ol'), 'bool')).toBe(true);
  });

  it('crosses a gap between words only for a query with a space, or a long one', () => {
    expect(isMatch(buildLattice('to do'), 'todo')).toBe(false);
    expect(isMatch(buildLattice('to do'), 'to-do')).toBe(true);
    expect(isMatch(buildLattice('cyto plasm'), 'cytoplasm')).toBe(true);
  });

  it.each(['c++', '日本語', 'abcд', '--'])('returns no keyword for %s', (foldedQuery) => {
    expect(createKeyword(foldedQuery)).toBeNull();
  });

  it('lists every bigram of a keyword that matches', () => {
    const probability = fc.constantFrom(0, 0.01, 0.3, 1);
    const frame = fc
      .record({ _: fc.constantFrom(0.001, 0.3, 1), a: probability, b: probability, c: probability })
      .map(buildFrame);
    const word = fc.array(frame, { minLength: 1, maxLength: 8 }).map((frames) => frames.join());
    const lattice = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
    fc.assert(
      fc.property(lattice, fc.stringMatching(/^[abc]{2,5}$/), (text, query) => {
        fc.pre(isMatch(splitLattice(text), query));
        const bigrams = listBigrams([text], createKeyword(query)!.maxCost);
        for (let index = 2; index <= query.length; index++)
          expect(bigrams).toContain(query.slice(index - 2, index));
      }),
      { seed: 1 },
    );
  });
});
