/** Redacts text in TrueType and OpenType subsets, and reads the results with fontkit and pdf.js. */
import { create, type Font } from 'fontkit';
import {
  decodePDFRawStream,
  PDFDocument,
  PDFName,
  PDFRawStream,
  PDFString,
  type PDFContext,
} from 'pdf-lib';
import { expect, it } from 'vitest';
import {
  createFontPdf,
  createSubset,
  OPEN_TYPE_PATH,
  SUBSET_FLAGS,
  TRUE_TYPE_PATH,
  wrapCff,
  type FontCase,
} from '../fixtures/sfntFonts';
import { createCff, SECRET_OUTLINE } from '../fixtures/subsetFonts';
import { renderWithPdfium } from '../support/annotatedExport';
import { findChangedBounds } from '../support/bitmap';
import { renderWithPdfJs } from '../support/pdfReader';
import { dumpPdfObjects } from '../support/pdfStructure';
import { createRedactionHarness } from '../support/redaction';

type CaseFont = FontCase['fonts'][number];

const KEPT_AREA = { x: 0, y: 0, width: 400, height: 95 };

const parseFont = (program: Buffer) => create(program) as Font;
const formatCodes = (codes: number[]) =>
  codes.map((code) => code.toString(16).padStart(4, '0')).join('');
const listGlyphIds = (program: Buffer, text: string) =>
  Array.from(
    text,
    (character) => parseFont(program).glyphForCodePoint(character.codePointAt(0)!).id,
  );

/** Checks that the other text is drawn as before, and returns the redacted program. */
async function redactFont(fontCase: FontCase, renderers = [renderWithPdfJs, renderWithPdfium]) {
  const source = await createFontPdf(fontCase);
  const { openPdf, rasterisedIndexes } = await createRedactionHarness();
  const pdf = await openPdf(source);
  await pdf.markArea({ x: 100, y: 100, width: 100, height: 100 });
  const { bytes } = await pdf.applyMarks();
  expect(rasterisedIndexes).toEqual([]);
  for (const renderPage of renderers) {
    const [before, after] = [await renderPage(source), await renderPage(bytes)];
    const blank = { ...before, data: new Uint8Array(before.data.length).fill(255) };
    expect(findChangedBounds(blank, before, KEPT_AREA)).not.toBeNull();
    expect(findChangedBounds(before, after, KEPT_AREA)).toBeNull();
  }
  const { context } = await PDFDocument.load(bytes);
  const [file] = context
    .enumerateIndirectObjects()
    .flatMap(([, object]) =>
      object instanceof PDFRawStream && object.dict.has(PDFName.of('Length1')) ? object : [],
    );
  const program = Buffer.from(decodePDFRawStream(file).decode());
  return { program, dump: await dumpPdfObjects(bytes) };
}

/** Expects that of the characters of `source`, only `keptText` still has outlines and `cmap` entries. */
function expectOnlyGlyphs(source: Buffer, result: Buffer, keptText: string) {
  const [before, after] = [parseFont(source), parseFont(result)];
  const listText = (isIncluded: (codePoint: number) => boolean) =>
    String.fromCodePoint(
      ...before.characterSet.filter((codePoint) => codePoint < 0xffff && isIncluded(codePoint)),
    );
  const getOutline = (font: Font, codePoint: number) =>
    font.getGlyph(before.glyphForCodePoint(codePoint).id).path.toSVG();
  const expectedText = listText((codePoint) => keptText.includes(String.fromCodePoint(codePoint)));
  expect(expectedText).toHaveLength(keptText.length);
  expect(listText((codePoint) => getOutline(after, codePoint) !== '')).toBe(expectedText);
  expect(
    listText((codePoint) => getOutline(after, codePoint) === getOutline(before, codePoint)),
  ).toBe(expectedText);
  expect(listText((codePoint) => after.hasGlyphForCodePoint(codePoint))).toBe(expectedText);
}

function createCmap(context: PDFContext, body: string) {
  return context.register(
    context.stream(
      `/CIDInit /ProcSet findresource begin 12 dict begin begincmap /CMapName /Test def ${body} endcmap end end`,
      { Type: 'CMap', CMapName: 'Test' },
    ),
  );
}

function createSystemInfo(ordering: string) {
  return { Registry: PDFString.of('Adobe'), Ordering: PDFString.of(ordering), Supplement: 0 };
}

function createIdentityFont(program: Buffer, keptText: string, removedText: string): CaseFont {
  const [keptCodes, removedCodes] = [keptText, removedText].map((text) =>
    formatCodes(listGlyphIds(program, text)),
  );
  return {
    ...{ keptCodes, removedCodes },
    createEntries: () => ({ Encoding: 'Identity-H' }),
    createCidFont: () => ({ CIDSystemInfo: createSystemInfo('Identity') }),
  };
}

it.each<[string, string, string, string, string, CaseFont['createEntries']]>([
  ['WinAnsiEncoding', 'Aß€', '41df80', 'BÆœ', '42c69c', () => ({ Encoding: 'WinAnsiEncoding' })],
  ['MacRomanEncoding', 'Aßﬁ', '41a7de', 'BÆœ', '42aecf', () => ({ Encoding: 'MacRomanEncoding' })],
  [
    '/Differences',
    'AЖαﬁ',
    '41010203',
    'BЮωþ',
    '42040506',
    () => ({
      Encoding: {
        BaseEncoding: 'WinAnsiEncoding',
        Differences: [1, 'afii10024', 'alpha', 'fi', 'afii10048', 'omega', 'uni00FE'],
      },
    }),
  ],
])(
  'blanks the glyphs of a TrueType font with %s',
  async (_, keptText, keptCodes, removedText, removedCodes, createEntries) => {
    for (const flags of [0, SUBSET_FLAGS.glyphNames]) {
      const source = await createSubset(TRUE_TYPE_PATH, keptText + removedText, flags);
      const { program } = await redactFont({
        program: source,
        fonts: [{ keptCodes, removedCodes, createEntries }],
      });
      expectOnlyGlyphs(source, program, keptText);
      const names = listGlyphIds(source, removedText).map(
        (id) => parseFont(program).getGlyph(id).name ?? '.notdef',
      );
      expect(new Set(names)).toEqual(new Set(['.notdef']));
      expect(program.toString('latin1')).not.toMatch(/afii10048|uni042E|omega/);
    }
  },
);

it('keeps a glyph that a removed and a shown code select by different names', async () => {
  const source = await createSubset(TRUE_TYPE_PATH, 'ЖЮ');
  const Encoding = {
    BaseEncoding: 'WinAnsiEncoding',
    Differences: [1, 'afii10024', 'uni0416', 'uni042E'],
  };
  const fonts = [{ keptCodes: '01', removedCodes: '0203', createEntries: () => ({ Encoding }) }];
  expectOnlyGlyphs(source, (await redactFont({ program: source, fonts })).program, 'Ж');
});

it('blanks the glyphs of a program that a simple and a composite font share', async () => {
  const source = await createSubset(TRUE_TYPE_PATH, 'ABCЖЮ');
  const simpleFont = {
    keptCodes: '41',
    removedCodes: '4243',
    createEntries: () => ({ Encoding: 'WinAnsiEncoding' }),
  };
  const fonts = [simpleFont, createIdentityFont(source, 'ЖC', 'ЮA')];
  expectOnlyGlyphs(source, (await redactFont({ program: source, fonts })).program, 'ACЖ');
});

it('blanks the glyphs of a font with an embedded CMap, which loses their codes', async () => {
  const source = await createSubset(TRUE_TYPE_PATH, 'ABCЖЮ');
  const [firstId, keptId, removedId] = listGlyphIds(source, 'AЖЮ');
  const body = `2 begincodespacerange <00> <7f> <8000> <ffff> endcodespacerange
    1 begincidrange <41> <43> ${firstId} endcidrange 2 begincidchar <8416> ${keptId} <842e> ${removedId} endcidchar`;
  const font: CaseFont = {
    ...createIdentityFont(source, '', ''),
    ...{ keptCodes: '428416', removedCodes: '41842e43' },
    createEntries: (context) => ({ Encoding: createCmap(context, body) }),
  };
  const { program, dump } = await redactFont({ program: source, fonts: [font] });
  expectOnlyGlyphs(source, program, 'BЖ');
  expect(dump.match(/(?<=<)\w+(?=> \d)/g)).toEqual(['42', '8416']);
});

/** Its CIDs are those of Adobe-Japan1 for "あいうえ", whose glyphs are "ABCD". */
async function createJapaneseCase(encoding: string, keptCodes: string, removedCodes: string) {
  const program = await createSubset(TRUE_TYPE_PATH, 'ABCD');
  const map = Buffer.alloc(2 * 850);
  listGlyphIds(program, 'ABCD').forEach((id, index) =>
    map.writeUInt16BE(id, 2 * (843 + 2 * index)),
  );
  const font: CaseFont = {
    ...{ keptCodes, removedCodes },
    createEntries: () => ({ Encoding: encoding }),
    createCidFont: (context) => ({
      CIDSystemInfo: createSystemInfo('Japan1'),
      CIDToGIDMap: context.register(context.stream(map)),
      W: [843, 849, 901],
      W2: [843, [-902, 450, 880], 844, 849, -902, 450, 880],
    }),
  };
  return { program, fonts: [font] };
}

it.each([
  ['90ms-RKSJ-H', '82a082a2', '82a482a6'],
  ['UniJIS-UCS2-H', '30423044', '30463048'],
  ['UniJIS-UTF16-V', '30423044', '30463048'],
])('blanks the glyphs of a font with the predefined CMap %s', async (...parameters) => {
  const fontCase = await createJapaneseCase(...parameters);
  const { program, dump } = await redactFont(fontCase);
  expectOnlyGlyphs(fontCase.program, program, 'AB');
  expect(dump).toContain('/W [ 843 [ 901 ] 845 [ 901 ] ]');
  expect(dump).toContain('/W2 [ 843 [ -902 450 880 ] 845 [ -902 450 880 ] ]');
});

it('keeps the program of a font whose CMap PDFium does not have', async () => {
  const fontCase = await createJapaneseCase('UniJIS2004-UTF16-H', '30423044', '30463048');
  expect((await redactFont(fontCase, [renderWithPdfJs])).program).toEqual(fontCase.program);
});

it('blanks the glyphs of a CID-keyed OpenType font', async () => {
  // The CIDs of these letters equal their glyph IDs, so all readers agree on them.
  const source = await createSubset(OPEN_TYPE_PATH, 'ABCD', SUBSET_FLAGS.retainIds);
  const { program } = await redactFont({
    program: source,
    fonts: [createIdentityFont(source, 'AC', 'BD')],
  });
  expectOnlyGlyphs(source, program, 'AC');
  expect(parseFont(program).getGlyph(listGlyphIds(source, 'B')[0]).advanceWidth).toBe(0);
});

it('blanks the glyphs of a simple OpenType font', async () => {
  // The glyph order of the CFF fixture is A, B, Zsecret, Aacute and acute.
  const source = wrapCff(createCff().data, await createSubset(TRUE_TYPE_PATH, 'ABZÆß'));
  const Encoding = { BaseEncoding: 'WinAnsiEncoding', Differences: [90, 'Zsecret'] };
  const fonts = [{ keptCodes: '42c1', removedCodes: '415a', createEntries: () => ({ Encoding }) }];
  const { program } = await redactFont({ program: source, fonts });
  const listSecrets = (bytes: Buffer) =>
    ['Zsecret', SECRET_OUTLINE].filter((secret) => bytes.includes(secret));
  expect([listSecrets(source).length, listSecrets(program).length]).toEqual([2, 0]);
  const listOutlines = (bytes: Buffer) =>
    [1, 2, 3].map((id) => parseFont(bytes).getGlyph(id).path.toSVG());
  // The shown Aacute is composed of A.
  expect(listOutlines(program)).toEqual([...listOutlines(source).slice(0, 2), '']);
  expect(parseFont(program).hasGlyphForCodePoint(0x5a)).toBe(false);
});
