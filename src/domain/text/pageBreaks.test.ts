import { expect, it } from 'vitest';
import { findPageBreakMatches, splitQuery } from './pageBreaks';

async function findMatchedTexts(texts: string[], query: string) {
  const pages = texts.map((text, pageIndex) => ({ pageIndex, head: text, tail: text }));
  const reader = { listPageTails: async () => pages, listPageEdges: async () => pages };
  const [match] = await findPageBreakMatches(reader, query);
  if (!match) return null;
  const { tailRange, headRange } = match;
  return [
    texts[0].slice(texts[0].length + tailRange.start, texts[0].length + tailRange.end),
    texts[1].slice(headRange.start, headRange.end),
  ];
}

it.each([
  ['a phrase', ['starts here and', 'Finishes there'], 'and finishes', ['and', 'Finishes']],
  ['a hyphenated word', ['an inter-', 'national one'], 'international', ['inter-', 'national']],
  ['page numbers', ['one two\n- 7 -', 'Page 8\nthree'], 'two three', ['two', 'three']],
  [
    'repeated lines',
    ['Title\none two\nDraft 7', 'Title\nthree\nDraft 8'],
    'two three',
    ['two', 'three'],
  ],
  [
    'a soft hyphen before a footer',
    ['inter\u00ad\n7', 'national'],
    'international',
    ['inter\u00ad', 'national'],
  ],
  ['a compound', ['is well-', 'known'], 'well-known', ['well-', 'known']],
  ['a dash that starts the page', ['one ', '– two'], 'one - two', ['one ', '– two']],
  ['a ligature', ['sta\ufb00\n7', 'room'], 'staff room', ['sta\ufb00', 'room']],
  ['Chinese', ['第一遮', '断第二'], '遮断', ['遮', '断']],
  ['body text between the parts', ['one two\nmore text', 'three'], 'two three', null],
  ['a match within one page', ['one two', 'three'], 'one two', null],
])('handles %s', async (_, texts, query, expected) => {
  expect(await findMatchedTexts(texts, query)).toEqual(expected);
});

it('does not split a word that is too short to be hyphenated', () => {
  expect(['the', 'a b', '遮断'].map(splitQuery)).toEqual([null, ['a', 'b'], ['遮', '断']]);
});
