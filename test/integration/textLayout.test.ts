import { expect, it } from 'vitest';
import { FontSet } from '../../src/pdf/engine/writer/text/FontSet';
import { layoutText } from '../../src/pdf/engine/writer/text/layoutText';
import { createWriteContext } from '../support/nodeEngine';

const fonts = new FontSet(createWriteContext());

async function listLineTexts(text: string, maxWidthPt?: number) {
  const lines = await layoutText(text, fonts, { fontSizePt: 10, maxWidthPt });
  return lines.map((line) => line.spans.map((span) => span.text).join(''));
}

async function listGlyphIds(text: string) {
  const [{ spans }] = await layoutText(text, fonts, { fontSizePt: 10 });
  return spans.flatMap((span) => span.glyphRun.glyphs.map((glyph) => glyph.id));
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

it('orders right-to-left words, and keeps embedded Latin words left to right', async () => {
  const [first, second] = ['שלום', 'עולם'];
  const [line] = await layoutText(`${first} PDF 2 ${second}`, fonts, { fontSizePt: 10 });
  expect(line.isRightToLeft).toBe(true);
  expect(line.spans.map((span) => span.text.trim()).filter(Boolean)).toEqual([
    second,
    'PDF',
    '2',
    first,
  ]);
});

it('mirrors brackets in right-to-left text', async () => {
  const glyphIds = await listGlyphIds('(שלום)');
  expect([glyphIds[0], glyphIds.at(-1)]).toEqual(await listGlyphIds('()'));
});

it('gives an Arabic letter its initial, medial and final forms', async () => {
  const glyphIds = [...(await listGlyphIds('ههه')), ...(await listGlyphIds('ه'))];
  expect(new Set(glyphIds).size).toBe(4);
});
