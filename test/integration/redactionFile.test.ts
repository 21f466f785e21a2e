import { create, type Font } from 'fontkit';
import {
  decodePDFRawStream,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFRawStream,
  PDFString,
} from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { createPdf } from '../fixtures/pdf';
import { createRawPdf, RAW_PAGE, RAW_RESOURCES, type RawDict } from '../fixtures/rawPdf';
import { REDACTION_CASES, SECRET } from '../fixtures/redactionCases';
import { createSubsetFontPdf, decryptType1, SECRET_OUTLINE } from '../fixtures/subsetFonts';
import { buildTextBox } from '../fixtures/textBox';
import { exportAnnotated } from '../support/annotatedExport';
import { findChangedBounds, getPixel } from '../support/bitmap';
import { readPdfPages, renderWithPdfJs, runWithPdfJs } from '../support/pdfReader';
import { dumpPdfObjects, readPdfStructure } from '../support/pdfStructure';
import { createRedactionHarness } from '../support/redaction';

/** In user space, it spans x 100 to 200 and y 100 to 200. */
const AREA = { x: 100, y: 100, width: 100, height: 100 };
const LINE = `BT /F 14 Tf 30 250 Td (before ${SECRET} after) Tj ET `;

async function redactPdf(bytes: Uint8Array, target: string | typeof AREA, pageCount = 1) {
  const harness = await createRedactionHarness();
  const pdf = await harness.openPdf(bytes, pageCount);
  await (typeof target === 'string' ? pdf.markQuery(target) : pdf.markArea(target));
  return { ...(await pdf.applyMarks()), rasterisedIndexes: harness.rasterisedIndexes };
}

/** Without a black box, a rendering shows what is left. */
async function eraseArea(bytes: Uint8Array) {
  const { services, fileSystem, openPdf } = await createRedactionHarness();
  const { source } = (await openPdf(bytes)).session;
  const { path } = await services.storage.files.createTemporaryFile('pdf');
  const pages = [{ pageIndex: 0, rects: [], unmarkedRects: [AREA] }];
  const terms = { foldedQueries: [], foldedPhrases: [] };
  const job = {
    type: 'redaction',
    source,
    pages,
    coveredComments: [],
    commentEdits: [],
    terms,
    shouldKeepAttachments: true,
  } as const;
  expect(await services.pdfEngine.writePdf(job, path)).toMatchObject({
    redaction: { rasterisedPageIndexes: [] },
  });
  return fileSystem.readFile(path);
}

function setResources(document: PDFDocument, resources: RawDict) {
  document
    .getPage(0)
    .node.set(PDFName.of('Resources'), document.context.obj({ ...RAW_RESOURCES, ...resources }));
}

async function expectOnlyAreaErased(source: Uint8Array) {
  const bytes = await eraseArea(source);
  const [before, after] = [await renderWithPdfJs(source), await renderWithPdfJs(bytes)];
  const blank = { ...after, data: new Uint8Array(after.data.length).fill(255) };
  const interior = { x: 103, y: 103, width: 94, height: 94 };
  expect(findChangedBounds(blank, before, interior)).not.toBeNull();
  expect(findChangedBounds(blank, after, interior)).toBeNull();
  for (const band of [
    { x: 0, width: 97 },
    { x: 203, width: 197 },
  ]) {
    expect(findChangedBounds(before, after, { ...band, y: 0, height: 300 })).toBeNull();
  }
  return bytes;
}

describe('redaction of text', () => {
  it.each(Object.entries(REDACTION_CASES))('removes it from %s', async (_, createSource) => {
    const source = await createSource();
    const { bytes, rasterisedIndexes } = await redactPdf(source, SECRET);
    expect(rasterisedIndexes).toEqual([]);
    const [{ text }] = await readPdfPages(bytes);
    expect(text.replace(/\s/g, '')).toMatch(/^before(and)?after(end|beforeafter)?$/);
    expect(await dumpPdfObjects(bytes)).not.toMatch(/Zq|7351|Z q 7|\(Z\)/);
  });

  it('leaves the other text where it was, and paints the mark black', async () => {
    const source = await createRawPdf({ content: LINE });
    const { bytes } = await redactPdf(source, SECRET);
    const [before, after] = [await renderWithPdfJs(source), await renderWithPdfJs(bytes)];
    const changed = findChangedBounds(before, after, { x: 0, y: 0, width: 400, height: 300 })!;
    expect([changed.x, changed.x + changed.width].map((x) => Math.round(x / 4))).toEqual([19, 31]);
    expect(getPixel(after, { x: 100, y: 45 })).toEqual([0, 0, 0]);
  });

  it('keeps a shared form on a page without a mark, and nowhere else', async () => {
    const createSource = (isDrawnTwice: boolean) =>
      createRawPdf({
        content: '/X Do',
        editDocument(document) {
          const { context } = document;
          const form = { Subtype: 'Form', BBox: [0, 0, 400, 300], Resources: RAW_RESOURCES };
          const X = context.register(
            context.stream(`BT /F 14 Tf 110 150 Td (${SECRET}) Tj ET`, form),
          );
          const resources = context.register(context.obj({ XObject: { X } }));
          const { node } = document.addPage([400, 300]);
          node.set(
            PDFName.of('Contents'),
            context.register(context.stream(isDrawnTwice ? '/X Do' : '')),
          );
          for (const page of document.getPages()) page.node.set(PDFName.of('Resources'), resources);
        },
      });
    const shared = await redactPdf(await createSource(true), AREA, 2);
    expect((await readPdfPages(shared.bytes)).map(({ text }) => text)).toEqual(['', SECRET]);
    const listed = await redactPdf(await createSource(false), AREA, 2);
    expect(await dumpPdfObjects(listed.bytes)).not.toContain(SECRET);
  });

  it('removes from a subset font the glyphs that only the marked text had', async () => {
    const box = buildTextBox(RAW_PAGE, { text: 'before 7351 after 3' });
    const source = await exportAnnotated(await createRawPdf({}), 'flattened', [{ items: [box] }]);
    const readGlyphs = async (bytes: Uint8Array) => {
      const { context } = await PDFDocument.load(bytes);
      const fonts = context.enumerateIndirectObjects().flatMap(([, object]) => {
        const file = object instanceof PDFDict && object.lookup(PDFName.of('FontFile2'));
        return file instanceof PDFRawStream
          ? (create(Buffer.from(decodePDFRawStream(file).decode())) as Font)
          : [];
      });
      const outlines = Array.from({ length: fonts[0].numGlyphs }, (_, id) =>
        fonts[0].getGlyph(id).path.toSVG(),
      );
      const digits = (await dumpPdfObjects(bytes)).match(/(?<=> ?<003)\d(?=>)/g)?.join('');
      return { outlineCount: outlines.filter(Boolean).length, digits };
    };
    const before = await readGlyphs(source);
    expect(before.digits).toBe('7351');
    const { bytes } = await redactPdf(source, '7351');
    expect(await readGlyphs(bytes)).toEqual({ outlineCount: before.outlineCount - 3, digits: '3' });
    expect((await readPdfPages(bytes))[0].text).toMatch(/^before\s+after 3$/);
  });

  it.each(['Type 1', 'CFF'] as const)(
    'removes their names and outlines from a %s font',
    async (format) => {
      async function readProgram(bytes: Uint8Array) {
        const { context } = await PDFDocument.load(bytes);
        const key = PDFName.of(format === 'CFF' ? 'Subtype' : 'Length1');
        const [stream] = context
          .enumerateIndirectObjects()
          .flatMap(([, object]) =>
            object instanceof PDFRawStream && object.dict.has(key) ? object : [],
          );
        const program = Buffer.from(decodePDFRawStream(stream).decode());
        return format === 'CFF' ? program : decryptType1(program);
      }
      const listSecrets = (program: Buffer) =>
        ['Zsecret', SECRET_OUTLINE].filter((secret) => program.includes(secret));
      const source = await createSubsetFontPdf(format);
      expect(listSecrets(await readProgram(source))).toHaveLength(2);
      // The composed glyph outside the area still needs the outline of the removed A.
      const bytes = await expectOnlyAreaErased(source);
      expect(listSecrets(await readProgram(bytes))).toEqual([]);
      const dump = await dumpPdfObjects(bytes);
      expect(dump).not.toContain('Zsecret');
      expect(/beginbfchar([^]*)endbfchar/.exec(dump)?.[1].trim()).toBe('<42> <0042>');
      expect(dump).toMatch(/FirstChar 66[^]*Widths \[ 600( 0){134} 600 \]/);
    },
  );

  it('keeps the password', async () => {
    const pages = [{ lines: [`before ${SECRET} after`] }];
    const { openPdf } = await createRedactionHarness('secret');
    const outline = [{ title: `About ${SECRET}`, pageIndex: 0 }];
    const pdf = await openPdf(await createPdf({ pages, outline, password: 'secret' }));
    await pdf.markQuery(SECRET);
    const { bytes, document } = await pdf.applyMarks();
    expect(document.encrypted).toBe(true);
    await expect(readPdfPages(bytes)).rejects.toThrow('password');
    expect((await readPdfPages(bytes, 'secret'))[0].text).toMatch(/^before\s+after$/);
    expect((await readPdfStructure(bytes, 'secret')).outline[0].title).toBe('About [redacted]');
  });
});

describe('redaction of graphics', () => {
  it('removes covered paths, and cuts those that enter the area', async () => {
    const content =
      '120.125 120 20 20 re f 2 w 50 150 m 133.375 160 l 150 170 170 120 160 130 c 250 130 l S ' +
      '40 190 m 141.625 190 l 141.625 170 l 40 170 l f q 177.875 177 9 9 re W n 0 0 400 300 re f Q';
    const source = await createRawPdf({ content });
    const bytes = await expectOnlyAreaErased(source);
    expect(await dumpPdfObjects(bytes)).not.toMatch(/120\.125|133\.375|141\.625|177\.875/);
  });

  const SIZE = { Subtype: 'Image', Width: 200, Height: 200 };
  const GREY = { ...SIZE, ColorSpace: 'DeviceGray', BitsPerComponent: 8 };
  it.each<[string, (addImage: (byte: number, entries: RawDict) => never) => never]>([
    [
      'an indexed image',
      (add) => add(1, { ...GREY, ColorSpace: ['Indexed', 'DeviceRGB', 1, PDFString.of('aaa~!!')] }),
    ],
    ['a stencil', (add) => add(0, { ...SIZE, ImageMask: true })],
    ['a soft mask', (add) => add(0, { ...GREY, SMask: add(128, GREY) })],
    [
      'an image with a stencil mask',
      (add) => add(60, { ...GREY, Mask: add(0, { ...SIZE, ImageMask: true }) }),
    ],
  ])('clears the covered pixels of %s', async (_, createImage) => {
    const source = await createRawPdf({
      content: '0 200 -200 0 250 50 cm /I Do',
      editDocument(document) {
        const { context } = document;
        const I = createImage(
          (byte, entries) =>
            context.register(
              context.flateStream(new Uint8Array(40_000).fill(byte), entries),
            ) as never,
        );
        setResources(document, { XObject: { I } });
      },
    });
    await expectOnlyAreaErased(source);
  });

  it('clears the covered pixels of an inline image', async () => {
    const content = `200 0 0 200 50 50 cm BI /W 200 /H 200 /CS /G /BPC 8 ID ${'0'.repeat(40_000)} EI`;
    await expectOnlyAreaErased(await createRawPdf({ content }));
  });

  it('replaces a page that paints its text as a pattern with an image and invisible text', async () => {
    const source = await createRawPdf({
      content: `${LINE} /Pattern cs /P scn 0 0 400 200 re f`,
      editDocument(document) {
        const cell = {
          PatternType: 1,
          PaintType: 1,
          TilingType: 1,
          BBox: [0, 0, 400, 300],
          XStep: 400,
          YStep: 300,
        };
        const content = 'BT /F 14 Tf 110 150 Td (Kx9) Tj 150 0 Td (shown) Tj ET';
        const P = document.context.register(
          document.context.stream(content, { ...cell, Resources: RAW_RESOURCES }),
        );
        setResources(document, { Pattern: { P } });
      },
    });
    const { openPdf, rasterisedIndexes } = await createRedactionHarness();
    const pdf = await openPdf(source);
    await pdf.markArea(AREA);
    await pdf.markQuery(SECRET);
    const { bytes } = await pdf.applyMarks();
    expect(rasterisedIndexes).toEqual([0]);
    expect((await readPdfPages(bytes))[0].text).toMatch(/^before\s+after$/);
    expect(await dumpPdfObjects(bytes)).not.toMatch(/Kx9|Zq7351/);
    const after = await renderWithPdfJs(bytes);
    const blank = { ...after, data: new Uint8Array(after.data.length).fill(255) };
    expect(
      findChangedBounds(blank, after, { x: 210, y: 100, width: 190, height: 100 })?.x,
    ).toBeCloseTo(260, -1);
  });

  it('replaces a page whose result fails verification', async () => {
    // Without its glyphs, the text object no longer clips the fill.
    const content = `q BT /F 14 Tf 7 Tr 110 150 Td (${SECRET}) Tj ET 0 0 400 300 re f Q`;
    const { bytes, rasterisedIndexes } = await redactPdf(await createRawPdf({ content }), AREA);
    expect(rasterisedIndexes).toEqual([0]);
    expect(getPixel(await renderWithPdfJs(bytes), { x: 300, y: 20 })).toEqual([255, 255, 255]);
  });
});

describe('redaction of what a page does not draw', () => {
  const toText = (text: string) => PDFString.of(text);
  const COVERED = [120, 120, 180, 140];
  const UNCOVERED = [250, 20, 390, 40];

  it('removes covered annotations with their replies, and a covered field everywhere', async () => {
    const source = await createRawPdf({
      annotations: [
        { entries: { Subtype: 'Text', Rect: COVERED, Contents: toText('Kx9 note') } },
        { entries: { Subtype: 'Text', Rect: UNCOVERED, Contents: toText('Kx9 reply') } },
        { entries: { Subtype: 'Text', Rect: UNCOVERED, Contents: toText('kept note') } },
        ...[COVERED, UNCOVERED].map((Rect) => ({
          entries: { Subtype: 'Widget', FT: 'Tx', T: toText('account'), V: toText('Kx9'), Rect },
          appearance: 'BT /F 9 Tf (Kx9) Tj ET',
        })),
        {
          entries: {
            Subtype: 'Widget',
            FT: 'Tx',
            T: toText('city'),
            V: toText('Oslo'),
            Rect: UNCOVERED,
          },
        },
      ],
      isSigned: true,
      editDocument(document) {
        const annotations = document.getPage(0).node.Annots()!;
        (document.context.lookup(annotations.get(1)) as PDFDocument['catalog']).set(
          PDFName.of('IRT'),
          annotations.get(0),
        );
      },
    });
    const { bytes } = await redactPdf(source, AREA);
    expect(await dumpPdfObjects(bytes)).not.toMatch(/Kx9|ByteRange/);
    expect((await readPdfPages(bytes))[0].annotations).toMatchObject([
      { contents: 'kept note' },
      { subtype: 'Widget' },
    ]);
  });

  async function createDescribedPdf() {
    const bytes = await createRawPdf({
      content: LINE,
      annotations: [
        {
          entries: {
            Subtype: 'Text',
            Rect: UNCOVERED,
            Contents: toText(`See ${SECRET.toUpperCase()}`),
            RC: toText('<p>See Zq<b>7351</b></p>'),
          },
        },
        {
          entries: {
            Subtype: 'Link',
            Rect: UNCOVERED,
            A: { S: 'URI', URI: toText('https://example.org/%5Aq7351') },
          },
        },
        {
          entries: { Subtype: 'Stamp', Rect: UNCOVERED },
          appearance: `BT /F 9 Tf (For ${SECRET}) Tj ET`,
        },
        { entries: { Subtype: 'Link', Rect: UNCOVERED, Dest: toText(`to-${SECRET}`) } },
      ],
      async editDocument(document) {
        const { context, catalog } = document;
        const page = document.getPage(0);
        const register = (text: string) => context.register(context.stream(text));
        const deletedPage = context.register(
          context.obj({ Type: 'Page', Contents: register('Kx9 deleted') }),
        );
        document.setTitle(`Ünïcode ${SECRET}`);
        document.setAuthor('Kept Author');
        catalog.set(
          PDFName.of('Metadata'),
          register(`<x a="${SECRET} &amp; co"><t>Z&#113;7351 kept</t></x>`),
        );
        catalog.set(
          PDFName.of('Names'),
          context.obj({
            Dests: {
              Names: [
                toText('old'),
                [deletedPage, 'Fit'],
                toText(`to-${SECRET}`),
                [page.ref, 'Fit'],
              ],
            },
          }),
        );
        page.node.set(PDFName.of('Thumb'), register('Kx9 thumbnail'));
        page.node.set(
          PDFName.of('PieceInfo'),
          context.obj({ Editor: { Private: register('Kx9 source') } }),
        );
        register('Kx9 from an earlier revision');
        await document.attach(Buffer.from('attached text'), 'data.txt');
      },
    });
    return bytes;
  }

  it('clears a search from metadata, comments and links, and drops hidden data', async () => {
    const { bytes } = await redactPdf(await createDescribedPdf(), SECRET);
    const dump = await dumpPdfObjects(bytes);
    expect(dump).not.toMatch(/7351|Kx9|attached text/);
    expect(dump).toContain('<x a="[redacted] &#38; co"><t>[redacted] kept</t></x>');
    const { info } = await runWithPdfJs(bytes, (document) => document.getMetadata());
    expect(info).toMatchObject({ Title: 'Ünïcode [redacted]', Author: 'Kept Author' });
    expect((await readPdfPages(bytes))[0].annotations[0].contents).toBe('See [redacted]');
    expect((await readPdfStructure(bytes)).pages[0].linkTargets).toEqual([0]);
  });

  it('keeps attachments on request', async () => {
    const pdf = await (await createRedactionHarness()).openPdf(await createDescribedPdf());
    await pdf.markQuery(SECRET);
    expect(await dumpPdfObjects((await pdf.applyMarks(true)).bytes)).toContain('attached text');
  });
});
