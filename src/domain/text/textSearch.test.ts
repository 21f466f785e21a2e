import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { foldText, matchFoldedText } from './foldText';
import {
  createSnippet,
  findMatches,
  findSnippetMatch,
  foldQuery,
  listHyphenations,
  listQueryHyphenations,
  removeHyphens,
} from './textSearch';

function findMatchedTexts(text: string, query: string) {
  const foldedQuery = foldQuery(query)!;
  const ranges = findMatches(text, foldedQuery);
  // The conditions by which SQL selects candidate pages must hold for every match.
  if (ranges.length > 0)
    expect(removeHyphens(foldText(text))).toContain(removeHyphens(foldedQuery));
  if (!listQueryHyphenations(foldedQuery).some((pair) => listHyphenations(text).includes(pair))) {
    expect(foldText(text).split(foldedQuery)).toHaveLength(ranges.length + 1);
  }
  return ranges.map(({ start, end }) => text.slice(start, end));
}

describe('findMatches', () => {
  it.each([
    ['case', 'A Reader, a READER', 'reader', ['Reader', 'READER']],
    ['precomposed accents', 'le Téléphone', 'telephone', ['Téléphone']],
    ['decomposed accents', 'un re\u0301sume\u0301s', 'RÉSUMÉS', ['re\u0301sume\u0301s']],
    ['TeX accents', 'by Schr¨odinger', 'schrödinger', ['Schr¨odinger']],
    ['letters without a decomposition', 'Łódź Straße', 'lodz strasse', ['Łódź Straße']],
    ['a dotted capital I', 'İİ İstanbul', 'istanbul', ['İstanbul']],
    ['a final sigma', 'ΟΔΟΣ οδός', 'οδος', ['ΟΔΟΣ', 'οδός']],
    ['ligatures', 'an eﬃcient ﬁx', 'efficient fix', ['eﬃcient ﬁx']],
    ['part of a ligature', 'eﬃcient', 'ici', ['ﬃci']],
    ['a line break', 'two \n  words', 'two words', ['two \n  words']],
    ['a line-end hyphen', 'an inter-\nnational', 'international', ['inter-\nnational']],
    [
      'a compound split at its hyphen',
      'well-\nknown, well-known',
      'well-known',
      ['well-\nknown', 'well-known'],
    ],
    [
      'a compound split elsewhere',
      'state-of-the-\nart de-\nvice',
      'state-of-the-art device',
      ['state-of-the-\nart de-\nvice'],
    ],
    ['a split range of numbers', 'in 1914–\n1918', '1914-1918', ['1914–\n1918']],
    ['soft hyphens', 'hy\u00adphen', 'hyphen', ['hy\u00adphen']],
    ['curly quotes', 'he said “don’t”', `"don't"`, ['“don’t”']],
    ['Cyrillic', 'Привет, МИР! Ёлка', 'мир! елка', ['МИР! Ёлка']],
    ['a CJK line break', '漏電遮\n断機構', '遮断', ['遮\n断']],
    ['half-width kana', 'ｶﾞｲﾄﾞ', 'ガイド', ['ｶﾞｲﾄﾞ']],
    ['Arabic presentation forms', 'ﻣﺮﺣﺒﺎ', 'مرحبا', ['ﻣﺮﺣﺒﺎ']],
    ['Arabic vowels', 'مَرْحَبًا', 'مرحبا', ['مَرْحَبًا']],
    ['Hebrew points', 'שָׁלוֹם', 'שלום', ['שָׁלוֹם']],
  ])('matches across %s', (_, text, query, expected) => {
    expect(findMatchedTexts(text, query)).toEqual(expected);
  });

  it.each([
    ['abc', 'a.c'],
    ['aaa', 'a+'],
    ['proxy', 'x-y'],
    ['the rapist', 'therapist'],
    ['мой', 'мои'],
    ['がき', 'かき'],
    ['대한', '대하'],
    ['a≠b', 'a=b'],
  ])('finds nothing in %s for %s', (text, query) => {
    expect(findMatchedTexts(text, query)).toEqual([]);
  });

  it('treats pattern characters in the query as text', () => {
    expect(findMatchedTexts('f(x[i].*) \\d 100%_', '(x[i].*) \\d')).toEqual(['(x[i].*) \\d']);
  });
});

describe('findSnippetMatch', () => {
  it.each([
    ['İ ß a (B+) b', '(b+)', '(B+)'],
    ['Café, then CAFE', 'cafe', 'CAFE'],
    ['a Café', 'cafe', 'Café'],
    ['two pack-\nages', 'packages', 'pack-\nages'],
  ])('in %j, locates %j as %j', (text, query, expectedText) => {
    const { start, end } = findSnippetMatch(text, foldQuery(query)!)!;
    expect(text.slice(start, end)).toBe(expectedText);
  });
});

describe('foldQuery', () => {
  it.each(['', 'a', '  a ', 'e\u0301'])('returns null for %j', (query) => {
    expect(foldQuery(query)).toBeNull();
  });
});

describe('matchFoldedText', () => {
  it('locates a marker after any prefix', async () => {
    const fragment = fc.constantFrom(
      ...Array.from('aZ1 \n\t-=éßﬃİΣ“—´\u00ad\u00a0\u3000漢が한ﻻשй😀𝐀½…\0'),
      ...['-\n', 'e\u0301', 'и\u0306', '=\u0338', 'か\u3099', 'ｶﾞ', '\u1112\u1161\u11ab'],
    );
    await fc.assert(
      fc.property(fc.array(fragment, { maxLength: 30 }), (fragments) => {
        const text = `${fragments.join('')}#marker#`;
        const [range] = matchFoldedText(text, /marker/g);
        expect(text.slice(range.start, range.end)).toBe('marker');
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('createSnippet', () => {
  it('returns short text untruncated, on one line', () => {
    const text = 'An inter-\nnational\nstandard';
    expect(createSnippet(text, findMatches(text, 'international')[0])).toEqual({
      before: 'An ',
      match: 'international',
      after: ' standard',
    });
  });

  it('truncates long context at word boundaries', () => {
    const text = `${'alpha '.repeat(20)}needle${' omega'.repeat(30)}`;
    const { before, after } = createSnippet(text, findMatches(text, 'needle')[0]);
    expect(before).toMatch(/^…(alpha )+$/);
    expect(after).toMatch(/^( omega)+…$/);
  });
});
