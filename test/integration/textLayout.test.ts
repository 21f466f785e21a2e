import { expect, it } from 'vitest';
import { FontSet } from '../../src/engine/workers/writer/text/FontSet';
import { LayoutService } from '../../src/engine/workers/layout/LayoutService';
import { layoutText } from '../../src/engine/workers/writer/text/layoutText';
import { SCRIPT_SAMPLES } from '../fixtures/scriptSamples';
import { createWriteContext } from '../support/nodeEngine';

const fonts = new FontSet(createWriteContext());

async function listLineTexts(text: string, maxWidthPt?: number) {
  const lines = await layoutText(text, fonts, { fontSizePt: 10, maxWidthPt });
  return lines.map((line) => line.clusters.map((cluster) => cluster.text).join(''));
}

async function listGlyphIds(text: string) {
  const [{ clusters }] = await layoutText(text, fonts, { fontSizePt: 10 });
  return clusters.flatMap((cluster) => cluster.glyphs.map(({ glyph }) => glyph.id));
}

it('breaks at spaces, at line breaks, between ideographs and inside an overlong word', async () => {
  expect(await listLineTexts('one two three\r\n\nfour', 45)).toEqual([
    'one two',
    'three',
    '',
    'four',
  ]);
  expect(await listLineTexts('你好世。界', 30)).toEqual(['你好', '世。界']);
  expect(await listLineTexts('0123456789', 30)).toEqual(['01234', '56789']);
});

it.each([
  ['after a hyphen', 50, ['a well-', 'known']],
  ['around a no-break space', 40, ['min/', '10\u00a0km']],
  ['between Thai words', 45, ['ภาษาไทย', 'ไม่มีช่อง', 'ว่างระหว่าง', 'คำ']],
  ['between Lao words', 45, ['ພາສາລາວ', 'ບໍ່ມີຍະຫວ່າງ']],
  ['between Khmer words', 45, ['ភាសាខ្មែរ', 'គឺជាភាសា', 'កំណើត។']],
  ['between Burmese words', 40, ['မြန်မာ', 'ကျောင်း']],
])('breaks %s', async (_, maxWidthPt, expectedLines) => {
  expect(await listLineTexts(expectedLines.join(''), maxWidthPt)).toEqual(expectedLines);
});

it('orders right-to-left letters, and keeps embedded Latin words left to right', async () => {
  const [alef, bet, gimel] = 'אבג';
  expect(await listLineTexts(`${alef}${bet} PDF 2 ${gimel}`)).toEqual([
    `${gimel} PDF 2 ${bet}${alef}`,
  ]);
});

it.each(['कि', 'কি', 'ਕਿ', 'કિ', 'କେ', 'கெ', 'കെ', 'කෙ', 'ကေ', 'កេ'])(
  'draws the vowel sign of %s before its consonant, also after a Latin letter',
  async (syllable) => {
    const [consonantId] = await listGlyphIds(syllable[0]);
    expect((await listGlyphIds(`x${syllable}`)).indexOf(consonantId)).toBe(2);
  },
);

it('uses the initial form of a Bengali vowel sign only at the start of a word', async () => {
  const [initialId, , medialId] = await listGlyphIds('কেকে');
  expect(medialId).not.toBe(initialId);
});

it('reports only the characters that no font has', async () => {
  const text = `${Object.values(SCRIPT_SAMPLES).join(' ')} ฿ 👍 a\u200db ᏣᎳ`;
  const service = new LayoutService(createWriteContext().readFont);
  expect(await service.findMissingCharacters(text)).toEqual(['Ꮳ', 'Ꮃ']);
});

it('mirrors brackets in right-to-left text', async () => {
  const glyphIds = await listGlyphIds('(שלום)');
  expect([glyphIds[0], glyphIds.at(-1)]).toEqual(await listGlyphIds('()'));
});

it('gives an Arabic letter its initial, medial and final forms', async () => {
  const glyphIds = [...(await listGlyphIds('ههه')), ...(await listGlyphIds('ه'))];
  expect(new Set(glyphIds).size).toBe(4);
});
