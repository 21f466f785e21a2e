import { PDFDict, PDFName, PDFString } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { MAX_OUTLINE_DEPTH, MAX_PAGE_COUNT } from '../../src/domain/limits';
import {
  buildPdfDocument,
  createJapanesePdf,
  createPdf,
  FIXTURE_TEXT,
  type FixtureOutlineItem,
} from '../fixtures/pdf';
import { decodeImage, findInkBounds, openPdfBytes } from '../support/nodeEngine';
import { readPageTexts } from '../support/pageTexts';

const CROP_BOX = { x: 30, y: 50, width: 300, height: 400 };
const RECT = { x: 20, y: 30, width: 40, height: 10 };

async function openContent(content: string) {
  const document = await buildPdfDocument({ pages: [{ lines: [] }] });
  const { context } = document;
  const { node } = document.getPage(0);
  const font = context.obj({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' });
  node.setFontDictionary(PDFName.of('F'), context.register(font));
  node.addContentStream(context.register(context.stream(content)));
  return openPdfBytes(await document.save());
}

describe('opening', () => {
  it.each([
    ['EMPTY_FILE', ''],
    ['NOT_PDF', 'plain text'],
    ['NOT_PDF', 'Each PDF starts with %PDF-1.7'],
    ['DAMAGED', '%PDF-1.7\n1 0 obj <<'],
  ])('gives %s for %j', async (code, content) => {
    await expect(openPdfBytes(Buffer.from(content))).rejects.toMatchObject({ code });
  });

  it('accepts bytes before the header, but not a ZIP archive', async () => {
    const bytes = await createPdf({ pages: 2 });
    expect((await openPdfBytes(Buffer.concat([Buffer.alloc(3000, 'x'), bytes]))).pageCount).toBe(2);
    await expect(
      openPdfBytes(Buffer.concat([Buffer.from('PK\x03\x04'), bytes])),
    ).rejects.toMatchObject({ code: 'NOT_PDF' });
  });

  it('needs the password, in any normal form', async () => {
    const bytes = await createPdf({ pages: 1, password: 'café' });
    for (const password of [null, 'cafe']) {
      await expect(openPdfBytes(bytes, password)).rejects.toMatchObject({
        code: 'PASSWORD_REQUIRED',
      });
    }
    expect((await openPdfBytes(bytes, 'café'.normalize('NFD'))).source.password).toBe('café');
  });

  it('needs no password for a file that has only an owner password', async () => {
    const pdf = await openPdfBytes(await createPdf({ pages: 1, password: '' }));
    expect(await readPageTexts(pdf, 0, 5)).toEqual(['Page 1']);
  });

  it('rejects more than MAX_PAGE_COUNT pages', async () => {
    const document = await buildPdfDocument({ pages: 1 });
    document.catalog.Pages().set(PDFName.of('Count'), document.context.obj(MAX_PAGE_COUNT + 1));
    await expect(openPdfBytes(await document.save())).rejects.toMatchObject({
      code: 'TOO_MANY_PAGES',
    });
  });

  it('rejects an oversized page and keeps the other pages readable', async () => {
    const pdf = await openPdfBytes(await createPdf({ pages: [{}, { userUnit: 500 }] }));
    await expect(pdf.renderThumbnail(1, 100)).rejects.toMatchObject({ code: 'PAGE_TOO_LARGE' });
    expect(decodeImage(await pdf.renderThumbnail(0, 100)).height).toBe(100);
  });

  it('reads the UserUnit of each page from encrypted object streams', async () => {
    const pages = Array.from({ length: 150 }, (_, index) => ({ userUnit: index % 70 ? 1 : 2.5 }));
    const pdf = await openPdfBytes(await createPdf({ pages, password: 'secret' }), 'secret');
    await pdf.renderThumbnail(20, 50);
    const geometries = await pdf.getPageGeometries(0, pages.length);
    expect(geometries.map(({ widthPt }) => widthPt)).toEqual(
      pages.map(({ userUnit }) => 612 * userUnit),
    );
  });
});

it.each([0, 90, 180, 270] as const)(
  'uses page points with a CropBox, UserUnit and rotation %i',
  async (rotation) => {
    const links = [{ rect: RECT, target: { pageIndex: 0, topPt: 120 } }];
    const pages = [{ cropBox: CROP_BOX, userUnit: 2, rotation, filledRects: [RECT], links }];
    const pdf = await openPdfBytes(await createPdf({ pages }));
    expect(await pdf.getPageGeometries(0, 1)).toEqual([{ widthPt: 600, heightPt: 800, rotation }]);

    const pixelRect = { x: 10, y: 20, width: 120, height: 100 };
    const tile = await pdf.renderTile({ pageIndex: 0, pixelsPerPoint: 2, pixelRect });
    expect(findInkBounds(decodeImage(tile))).toEqual({ x: 30, y: 40, width: 80, height: 20 });
    expect(decodeImage(await pdf.renderThumbnail(0, 80)).width).toBe(rotation % 180 ? 80 : 60);

    const { boxes, rotations } = await pdf.getTextLayout(0);
    expect(boxes[0]).toBeCloseTo(FIXTURE_TEXT.leftPt, 0);
    expect(boxes[1]).toBeLessThan(FIXTURE_TEXT.firstBaselinePt);
    expect(boxes[1] + boxes[3]).toBeGreaterThan(FIXTURE_TEXT.firstBaselinePt);
    expect(rotations[0]).toBe(0);

    const destination = { pageIndex: 0, point: { x: 0, y: 120 } };
    expect(await pdf.getLinks(0)).toEqual([
      { rect: RECT, target: { type: 'internal', destination } },
    ]);
  },
);

describe('text', () => {
  it('keeps a line-end hyphen', async () => {
    const pdf = await openPdfBytes(
      await createPdf({ pages: [{ lines: ['to com-', 'pile', 'it'] }] }),
    );
    const { text, boxes } = await pdf.getTextLayout(0);
    expect(text).toBe('to com-\npile\nit');
    expect(boxes).toHaveLength(4 * text.length);
  });

  it('continues the line after a superscript', async () => {
    const pdf = await openContent(
      'BT /F 10 Tf 72 700 Td (mm) Tj /F 6 Tf 16.7 4 Td (2) Tj /F 10 Tf 3.4 -4 Td (,) Tj ET',
    );
    expect(await readPageTexts(pdf, 0, 1)).toEqual(['mm2,']);
  });

  it('gives the page rotation at which a glyph is upright', async () => {
    const pdf = await openContent('BT /F 10 Tf 0 1 -1 0 300 300 Tm (up) Tj ET');
    expect((await pdf.getTextLayout(0)).rotations).toEqual([90, 90]);
  });

  it('renders CJK text without an embedded font', async () => {
    const pdf = await openPdfBytes(await createJapanesePdf('日本語'));
    expect(findInkBounds(decodeImage(await pdf.renderThumbnail(0, 396)))?.width).toBeGreaterThan(
      50,
    );
  });
});

describe('navigation', () => {
  it('lists each item of a cyclic outline once', async () => {
    const outline = ['First', 'Second'].map((title) => ({ title, pageIndex: 0 }));
    const document = await buildPdfDocument({ pages: 1, outline });
    const root = document.catalog.lookup(PDFName.of('Outlines'), PDFDict);
    for (const key of ['Next', 'First']) {
      root.lookup(PDFName.of('Last'), PDFDict).set(PDFName.of(key), root.get(PDFName.of('First'))!);
    }
    const items = await (await openPdfBytes(await document.save())).getOutline();
    expect(items.map(({ title }) => title)).toEqual(['First', 'Second']);
  });

  it('keeps the items below MAX_OUTLINE_DEPTH at the last level', async () => {
    let outline: FixtureOutlineItem[] = [];
    for (let depth = 0; depth < 500; depth++)
      outline = [{ title: 'Item', pageIndex: 0, children: outline }];
    const items = await (await openPdfBytes(await createPdf({ pages: 1, outline }))).getOutline();
    expect(items).toHaveLength(500);
    expect(items[499].depth).toBe(MAX_OUTLINE_DEPTH - 1);
  });

  it('reads page labels and external links', async () => {
    const uri = 'https://example.org/é';
    const pages = [{ links: [{ rect: RECT, target: uri }] }, {}, {}];
    const pageLabels = [
      { startIndex: 0, style: 'r' },
      { startIndex: 2, style: 'D', prefix: 'A-' },
    ] as const;
    const pdf = await openPdfBytes(await createPdf({ pages, pageLabels }));
    expect(await pdf.getPageLabels()).toEqual(['i', 'ii', 'A-1']);
    expect(await pdf.getLinks(0)).toEqual([{ rect: RECT, target: { type: 'external', uri } }]);
    expect(await (await openPdfBytes(await createPdf({ pages: 1 }))).getPageLabels()).toBeNull();
  });
});

it('reads embedded annotations', async () => {
  const document = await buildPdfDocument({ pages: [{ rotation: 90 }] });
  const annotations = [
    {
      Subtype: 'Highlight',
      Rect: [70, 686, 110, 708],
      C: [1, 0, 0],
      Contents: PDFString.of('check'),
    },
    { Subtype: 'Text', Rect: [200, 572, 230, 592], F: 16 },
  ];
  for (const annotation of annotations) {
    document.getPage(0).node.addAnnot(document.context.register(document.context.obj(annotation)));
  }
  const pdf = await openPdfBytes(await document.save());
  expect(await pdf.getEmbeddedAnnotations(0, 1)).toMatchObject([
    {
      type: 'highlight',
      color: '#ff0000',
      quotedText: 'Page',
      noteText: 'check',
      rects: [{ rotation: 0 }],
    },
    { type: 'sticky', rects: [{ x: 200, y: 170, width: 20, height: 30, rotation: 90 }] },
  ]);
});
