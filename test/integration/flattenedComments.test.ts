import { PDFHexString, PDFName, PDFString } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { createRawPdf, type RawDict } from '../fixtures/rawPdf';
import { exportAnnotated, renderWithPdfium, startsWithBytes } from '../support/annotatedExport';
import { getColorDistance, getPixel } from '../support/bitmap';
import { findInkBounds } from '../support/nodeEngine';
import { readPdfPages, renderWithPdfJs } from '../support/pdfReader';
import { dumpPdfObjects } from '../support/pdfStructure';

const Rect = [100, 100, 300, 200];
const QuadPoints = [100, 200, 300, 200, 100, 180, 300, 180];
const COMMENT = {
  Rect,
  C: [1, 0, 0],
  T: PDFString.of('Secret author'),
  Subj: PDFString.of('Secret subject'),
  Contents: PDFString.of('Secret text'),
  RC: PDFString.of('<p>Secret rich text</p>'),
};

const flattenPdf = (bytes: Uint8Array) => exportAnnotated(bytes, 'flattened', []);

it.each<[string, RawDict, [number, number]]>([
  ['Highlight', { QuadPoints }, [200, 110]],
  ['Underline', { QuadPoints }, [200, 119]],
  ['Underline', { QuadPoints: [100, 180, 300, 180, 300, 200, 100, 200] }, [200, 119]],
  ['StrikeOut', {}, [200, 155]],
  ['Squiggly', {}, [100, 196]],
  ['Ink', { InkList: [[110, 150, 290, 150]] }, [200, 150]],
  ['Line', { L: [110, 150, 290, 150], LE: ['None', 'ClosedArrow'], IC: [1, 0, 0] }, [270, 156]],
  ['PolyLine', { Vertices: [110, 110, 110, 150, 290, 150] }, [200, 150]],
  ['Polygon', { Vertices: [110, 150, 200, 190, 290, 150] }, [200, 150]],
  ['Square', {}, [102, 102]],
  ['Circle', {}, [200, 102]],
  ['Caret', {}, [200, 180]],
  ['Text', {}, [120, 180]],
])('a %s without an appearance is drawn, and leaves no text', async (Subtype, entries, [x, y]) => {
  const annotations = [{ entries: { ...COMMENT, BS: { W: 4 }, Subtype, ...entries } }];
  const output = await flattenPdf(await createRawPdf({ annotations }));
  expect(
    getColorDistance(getPixel(await renderWithPdfJs(output), { x, y }), [255, 0, 0]),
  ).toBeLessThan(8);
  expect((await readPdfPages(output))[0].annotations).toEqual([]);
  expect(await dumpPdfObjects(output)).not.toContain('Secret');
});

it('leaves no text of hidden comments, pop-ups, attachments, tags or metadata', async () => {
  const subtypes = [
    { Subtype: 'Text', F: 2 },
    { Subtype: 'Popup' },
    { Subtype: 'FileAttachment' },
    { Subtype: 'Sound' },
    { Subtype: 'Stamp', Name: 'NotApproved' },
  ];
  const original = await createRawPdf({
    annotations: subtypes.map((entries) => ({ entries: { ...COMMENT, ...entries } })),
    editDocument: (document) => {
      const { context, catalog } = document;
      document.setAuthor('Secret author');
      const xmp = '<dc:creator><rdf:Seq><rdf:li>Secret author</rdf:li></rdf:Seq></dc:creator>';
      catalog.set(PDFName.of('Metadata'), context.register(context.stream(xmp)));
      const Obj = document.getPage(0).node.Annots()!.get(0);
      const element = { S: 'Annot', Alt: PDFString.of('Secret tag'), K: { Type: 'OBJR', Obj } };
      catalog.set(PDFName.of('StructTreeRoot'), context.obj({ K: [element] }));
    },
  });
  const output = await flattenPdf(original);
  const [{ text, annotations }] = await readPdfPages(output);
  expect(text).toBe('NOT APPROVED');
  expect(annotations).toMatchObject([{ subtype: 'FileAttachment' }]);
  expect(await dumpPdfObjects(output)).not.toContain('Secret');
});

it.each([false, true])('drops a comment of an earlier revision (isSigned %s)', async (isSigned) => {
  const annotations = [{ entries: { ...COMMENT, Subtype: 'Text' } }];
  const text = Buffer.from(await createRawPdf({ annotations, isSigned })).toString('latin1');
  const [, objectNumber] = /(\d+) 0 obj\s*<<\s*\/Type \/Annot/.exec(text)!;
  const [, trailer, offset] = /trailer\s*<<(.*)>>\s*startxref\s*(\d+)/s.exec(text)!;
  const update = `\nxref\n${objectNumber} 1\n0000000000 00001 f \ntrailer\n<<${trailer}/Prev ${offset}>>\nstartxref\n${text.length + 1}\n%%EOF`;
  const output = await flattenPdf(Buffer.from(text + update, 'latin1'));
  expect(await dumpPdfObjects(output)).not.toContain('Secret');
});

it('keeps the bytes of a signed file that never had a comment', async () => {
  const original = await createRawPdf({ isSigned: true });
  expect(startsWithBytes(await flattenPdf(original), original)).toBe(true);
});

describe('free text without an appearance', () => {
  const TEXT = 'Żółta łąka, проверено';
  const createFreeTextPdf = (entries: RawDict) => {
    const freeText = {
      Subtype: 'FreeText',
      DA: PDFString.of('/Helv 16 Tf 0 g'),
      Contents: PDFHexString.fromText(TEXT),
    };
    return createRawPdf({
      annotations: [{ entries: { ...freeText, Border: [0, 0, 0], ...entries, Rect } }],
    });
  };

  it.each<[string, RawDict, boolean]>([
    ['a /Border of width 0', {}, false],
    ['a /BS of width 0', { Border: undefined, BS: { W: 0 } }, false],
    ['the default border', { Border: undefined }, true],
    ['a /BS without a width', { BS: { S: 'S' } }, true],
    ['right alignment', { Q: 2 }, false],
    ['a rotation', { Rotate: 90 }, false],
    [
      'a callout',
      { BS: { W: 2 }, RD: [50, 10, 5, 20], CL: [110, 110, 150, 150], C: [1, 1, 0] },
      false,
    ],
    ['rich text only', { Contents: undefined, RC: PDFHexString.fromText(`<p>${TEXT}</p>`) }, false],
  ])('with %s is the same on screen and flattened', async (_, entries, hasOuterBorder) => {
    const original = await createFreeTextPdf(entries);
    const output = await flattenPdf(original);
    expect((await readPdfPages(output))[0].text.replace(/\s+/g, ' ')).toBe(TEXT);
    const bitmaps = [await renderWithPdfium(original), await renderWithPdfJs(output)];
    const [screenBounds, outputBounds] = bitmaps.map((bitmap) => findInkBounds(bitmap)!);
    for (const key of ['x', 'y', 'width', 'height'] as const) {
      expect(Math.abs(screenBounds[key] - outputBounds[key]), key).toBeLessThanOrEqual(1);
    }
    for (const bitmap of bitmaps) {
      expect(getPixel(bitmap, { x: 200, y: 199 })[0] < 128).toBe(hasOuterBorder);
    }
  });
});
