import { PDFHexString, PDFName, PDFString, type PDFContext } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { findMatchRects } from '../../src/domain/text/pageText';
import { createPageEntries, matchesEntry } from '../../src/documents/notes/noteEntry';
import type { PdfDocument } from '../../src/engine/PdfDocument';
import { countEmbeddedAnnotations } from '../../src/search/countEmbeddedAnnotations';
import { COURIER, createContentPdf, createLigatureFont, showText } from '../fixtures/contentPdf';
import { buildPdfDocument } from '../fixtures/pdf';
import { createNodeEngine, openPdfBytes } from '../support/nodeEngine';
import { createTestStorage } from '../support/testStorage';

const ROTATIONS = [0, 90, 180, 270] as const;
const MATRICES_BY_ROTATION = {
  0: '1 0 0 1 0 0',
  90: '0 1 -1 0 400 0',
  180: '-1 0 0 -1 400 400',
  270: '0 -1 1 0 0 400',
};

const FRAGMENTED_LINE =
  showText('Deli') + showText('very ', 88) + showText('sche', 148) + showText('dule', 196);

async function openContent(...[content, options]: Parameters<typeof createContentPdf>) {
  return openPdfBytes(await createContentPdf(content, options), options?.password);
}

async function extractFirstPage(pdf: PdfDocument) {
  const [pageText] = await pdf.extractPageTexts(0, 1);
  const layout = await pdf.getTextLayout(0);
  expect(layout.text).toBe(pageText.text);
  return {
    ...pageText,
    findRects: (query: string) => findMatchRects(layout, pageText.blocks, query),
  };
}

describe('text direction', () => {
  it.each(ROTATIONS)(
    'reads text that runs at %i degrees, under every /Rotate',
    async (direction) => {
      for (const rotation of ROTATIONS) {
        const content = `${MATRICES_BY_ROTATION[direction]} cm ${FRAGMENTED_LINE}`;
        const { text, findRects } = await extractFirstPage(
          await openContent(content, { rotation }),
        );
        expect(text).toBe('Delivery schedule');
        const [[rect]] = findRects('schedule');
        const startsByDirection = {
          0: rect.x,
          90: 400 - rect.y - rect.height,
          180: 400 - rect.x - rect.width,
          270: rect.y,
        };
        expect(startsByDirection[direction]).toBeCloseTo(148, 0);
        expect(rect.rotation).toBe(direction);
      }
    },
  );

  it('reads two directions on one page, and leaves its rendering unchanged', async () => {
    const formContent = `${MATRICES_BY_ROTATION[90]} cm ${FRAGMENTED_LINE}`;
    const content = `${showText('Title', 40, 300)} ${MATRICES_BY_ROTATION[90]} cm /X Do`;
    const pdf = await openContent(content, { formContent, rotation: 90 });
    const request = {
      pageIndex: 0,
      pixelsPerPoint: 1,
      pixelRect: { x: 0, y: 0, width: 400, height: 400 },
    };
    const tile = await pdf.renderTile(request);
    expect((await extractFirstPage(pdf)).text).toBe('Delivery schedule\nTitle');
    expect(await pdf.renderTile(request)).toEqual(tile);
  });
});

it.each([
  [1.14, '1 Preliminary'],
  [0.3, '1Preliminary'],
])('reads a superscript number %f points before a word as "%s"', async (gapPt, expected) => {
  const number = 'BT /F 5.5 Tf 40 202 Td (1) Tj ET';
  const word = `BT /F 8 Tf ${43.3 + gapPt} 200 Td (Preliminary) Tj ET`;
  expect((await extractFirstPage(await openContent(`${number} ${word}`))).text).toBe(expected);
});

describe('separately drawn accents', () => {
  it.each([
    ['before the letter', 'BT /F 20 Tf 40 240 Td [(tr`) 600 (es bien)] TJ ET', 'très bien'],
    ['after the letter', 'BT /F 20 Tf 40 240 Td [(re) 600 (\\264sum)] TJ ET', 'résum'],
    ['raised over a capital', showText('\\250', 40, 245) + showText('Ubung'), 'Übung'],
    [
      'after the line',
      showText('ete chaud') + showText('\\264') + showText('\\264', 64),
      'été chaud',
    ],
    ['beside letters', showText('`a` x^y'), '`a` x^y'],
  ])('reads an accent %s', async (_, content, expected) => {
    expect((await extractFirstPage(await openContent(content))).text).toBe(expected);
  });
});

it('removes a space that lies under a ligature, and keeps one that follows it', async () => {
  const createFont = () => ({ ...COURIER, Encoding: { Differences: [33, 'fi'] } });
  const content = 'BT /F 20 Tf 40 240 Td [(of!) 600 ( ce wi! zone)] TJ ET';
  expect((await extractFirstPage(await openContent(content, { createFont }))).text).toBe(
    'office wifi zone',
  );
});

describe('fonts that PDFium cannot decode', () => {
  function createType3Font(context: PDFContext) {
    const glyph = context.register(context.stream('600 0 0 0 600 700 d1 100 0 400 700 re f'));
    return {
      ...{ Type: 'Font', Subtype: 'Type3', FirstChar: 1, LastChar: 3, Widths: [600, 600, 600] },
      FontBBox: [0, 0, 600, 700],
      FontMatrix: [0.001, 0, 0, 0.001, 0, 0],
      Encoding: { Differences: [1, 'H', 'I', 'T'] },
      CharProcs: { H: glyph, I: glyph, T: glyph },
    };
  }

  function createMiscountedFont(context: PDFContext) {
    const cmap = `begincmap 1 begincodespacerange <00> <FF> endcodespacerange
      1 beginbfchar <01> <0048> <02> <0049> <03> <0054> endbfchar endcmap`;
    return { ...createType3Font(context), ToUnicode: context.register(context.stream(cmap)) };
  }

  it.each([
    ['Type 3 glyph names', createType3Font],
    ['a ToUnicode map with a wrong count', createMiscountedFont],
  ])('decodes %s', async (_, createFont) => {
    const page = await extractFirstPage(
      await openContent(showText('\\001\\002\\003'), { createFont }),
    );
    expect(page).toMatchObject({ source: 'pdfjs', text: 'HIT' });
    expect(page.findRects('it')).toMatchObject([[{ x: 52, width: 24 }]]);
  });

  it('decodes an underscore ligature in an encrypted file, and locates the words after it', async () => {
    const options = { createFont: createLigatureFont, password: 'secret', rotation: 90 } as const;
    const page = await extractFirstPage(await openContent(showText('Net pro\\036t rose'), options));
    expect(page.text).toBe('Net profit rose');
    expect(page.findRects('rose')).toMatchObject([[{ x: 160, width: 48 }]]);
  });

  it('locates a whole word whose ligature has no declared width', async () => {
    const createFont = () => ({
      ...COURIER,
      BaseFont: 'Helvetica',
      Encoding: { Differences: [30, 'f_i'] },
    });
    const pdf = await openContent(showText('pro\\036t'), { createFont });
    const { text, boxes } = await pdf.getTextLayout(0);
    expect(text).toBe('profit');
    const [fLeft, iLeft, tLeft] = [3, 4, 5].map((offset) => boxes[4 * offset]);
    expect(iLeft).toBe(fLeft);
    expect(tLeft).toBeGreaterThan(iLeft);
  });
});

describe('annotations', () => {
  it('makes field values searchable, except passwords and buttons', async () => {
    const document = await buildPdfDocument({ pages: 1 });
    const form = document.getForm();
    const [item, password] = ['item', 'password'].map((name) => form.createTextField(name));
    const [country, consent] = [form.createDropdown('country'), form.createCheckBox('consent')];
    for (const [index, field] of [item, password, country, consent].entries()) {
      field.addToPage(document.getPage(0), {
        x: 40,
        y: 692 - 40 * index,
        width: 200,
        height: 20,
        borderWidth: 0,
      });
    }
    item.setText('Marmalade');
    password.setText('hidden');
    password.enablePassword();
    country.acroField.setOptions([
      { value: PDFString.of('PT'), display: PDFString.of('Portugal') },
    ]);
    country.acroField.dict.set(PDFName.of('V'), PDFString.of('PT'));
    consent.check();
    const page = await extractFirstPage(await openPdfBytes(await document.save()));
    expect(page.blocks.map(({ text }) => text)).toEqual(['Marmalade', 'Portugal']);
    expect(page.findRects('marmalade')).toMatchObject([[{ x: 40, y: 80, width: 200, height: 20 }]]);
  });

  it('makes visible free text searchable', async () => {
    const createAnnotations = () => [
      { Subtype: 'FreeText', Contents: PDFHexString.fromText('Żółta łąka') },
      { Subtype: 'FreeText', Contents: PDFString.of('Zolta'), F: 2 },
    ];
    const page = await extractFirstPage(await openContent(showText('Body'), { createAnnotations }));
    expect(page.findRects('zolta')).toMatchObject([[{ x: 40, y: 270, width: 200, height: 30 }]]);
  });

  it('reads rich-text-only comments and an indirect subtype', async () => {
    const xhtml =
      '<?xml version="1.0"?><body><p>Check <b>R&amp;D</b></p> <p>caf&#233;<br/>now</p></body>';
    const createAnnotations = (context: PDFContext) => [
      { Subtype: 'Text', RC: PDFString.of(xhtml) },
      { Subtype: 'Text', RC: context.register(context.flateStream(xhtml)) },
      {
        Subtype: context.register(PDFName.of('Text')),
        Contents: PDFString.of('Total'),
        T: PDFString.of('Ann'),
      },
    ];
    const pdf = await openContent('', { createAnnotations });
    const plainText = 'Check R&D\ncafé\nnow';
    expect(await pdf.getEmbeddedAnnotations(0, 1)).toMatchObject(
      [plainText, plainText, 'Total'].map((noteText) => ({ type: 'sticky', noteText })),
    );
    expect(await extractFirstPage(pdf)).toMatchObject({
      comments: [plainText, plainText, 'Ann: Total'],
      annotationCount: 3,
    });
  });

  it('counts the comments of an unindexed PDF, without links and companion stamps', async () => {
    const { storage, fileSystem, addPdf } = await createTestStorage();
    const createAnnotations = () => [
      { Subtype: 'Text' },
      { Subtype: 'Stamp' },
      { Subtype: 'Stamp', RT: 'Group' },
      { Subtype: 'Link' },
    ];
    const document = await addPdf(await createContentPdf('', { createAnnotations }), {
      pageCount: 3,
    });
    expect(await countEmbeddedAnnotations(storage, createNodeEngine(fileSystem), document)).toBe(2);
  });

  it('rejoins a quote, and matches a note by its quote or its author', async () => {
    const content =
      showText('two well-', 40, 300) + showText('known pack-', 40, 270) + showText('ages');
    const createAnnotations = () => [
      { Subtype: 'Highlight', Rect: [30, 230, 300, 320], T: PDFString.of('Ann Lee') },
    ];
    const [annotation] = await (
      await openContent(content, { createAnnotations })
    ).getEmbeddedAnnotations(0, 1);
    expect(annotation.quotedText).toBe('two well-known packages');
    const [entry] = createPageEntries({
      pageId: 'page',
      pageIndex: 0,
      items: [],
      annotations: [annotation],
    });
    const queries = ['well-known packages', 'wellknown', 'ann lee', 'packages ann'];
    expect(queries.map((query) => matchesEntry(entry, query))).toEqual([true, true, true, false]);
  });

  it('resolves the named actions that lead to a page', async () => {
    const createAnnotations = () =>
      ['LastPage', 'NextPage', 'FirstPage', 'PrevPage', 'Print'].map((N) => ({
        Subtype: 'Link',
        A: { S: 'Named', N },
      }));
    const links = await (await openContent('', { createAnnotations })).getLinks(0);
    expect(links).toMatchObject(
      [2, 1, 0].map((pageIndex) => ({ target: { destination: { pageIndex } } })),
    );
  });
});
