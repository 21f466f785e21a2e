import { createCanvas, ImageData } from '@napi-rs/canvas';
import { PDFString } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { exportDocument } from '../../src/documents/export/exportDocument';
import { DEFAULT_EXPORT_OPTIONS } from '../../src/documents/export/exportOptions';
import { buildSummary } from '../../src/documents/export/exportSummary';
import { executePagePlan } from '../../src/documents/pagePlans/executePagePlan';
import { mergeDocuments } from '../../src/documents/pagePlans/mergeDocuments';
import { filterItems } from '../../src/domain/items/itemOperations';
import { buildExtractPlan, listSourcePages } from '../../src/domain/pages/buildPlans';
import { createPaperPage, DEFAULT_PAPER_FORMAT } from '../../src/domain/paper';
import { AbortError } from '../../src/domain/task';
import { createMark } from '../fixtures/marks';
import { createPdf } from '../fixtures/pdf';
import { createRawPdf } from '../fixtures/rawPdf';
import { SECRET } from '../fixtures/redactionCases';
import { buildItemBase, buildOutlineEntry } from '../fixtures/sampleLibrary';
import { createScannedPdf } from '../fixtures/scannedPdf';
import { readPdfPages } from '../support/pdfReader';
import { dumpPdfObjects } from '../support/pdfStructure';
import { createRedactionHarness } from '../support/redaction';
import { createUpdateServices } from '../support/versionUpdate';

const SECRET_PATTERN = /zq7351|Kx9/i;
const FIRST_LINE = { x: 72, y: 85, width: 150, height: 19, rotation: 0 } as const;
const ON_SECRET = { x: 130, y: 88, width: 20, height: 12, rotation: 0 } as const;
const ELSEWHERE = { x: 300, y: 400, width: 150, height: 30, rotation: 0 } as const;

async function createMarkedPdf() {
  const harness = await createRedactionHarness();
  const pages = [{ lines: [`before ${SECRET} after`] }, {}];
  const pdf = await harness.openPdf(await createPdf({ pages }), 2);
  const [pageId, secondId] = pdf.pageIds;
  const textStyle = { kind: 'textBox', fontSizePt: 12, color: '#000000' } as const;
  await pdf.addItems(
    ...createMark('highlight', FIRST_LINE, {
      pageId,
      quotedText: `before ${SECRET} after`,
      noteText: 'kept note',
    }),
    ...createMark('ink', ON_SECRET, { pageId, noteText: 'Kx9 on ink' }),
    ...createMark('ink', ELSEWHERE, { pageId }),
    ...createMark('sticky', ELSEWHERE, { pageId: secondId, noteText: `Ask about ${SECRET}` }),
    { ...textStyle, ...buildItemBase(pageId), rect: ON_SECRET, text: 'Kx9' },
    buildOutlineEntry(secondId, `On ${SECRET}`),
  );
  await harness.storage.bookmarks.saveBookmark({ pageId: secondId, label: `${SECRET} again` });
  await pdf.markQuery(SECRET);
  return { ...harness, ...pdf };
}

type Harness = Awaited<ReturnType<typeof createMarkedPdf>>;

async function expectRedactedDocument(
  { storage, readBytes }: Harness,
  document: Harness['document'],
) {
  const items = await storage.items.listDocumentItems(document.id);
  const bookmarks = await storage.bookmarks.listBookmarks(document.id);
  const pageIds = (await storage.pages.listPages(document.id)).map(({ id }) => id);
  const texts = await Promise.all(pageIds.map((pageId) => storage.pageTexts.getPageText(pageId)));
  expect(JSON.stringify([items, bookmarks, texts])).not.toMatch(SECRET_PATTERN);
  expect(items.filter(({ kind }) => kind === 'redaction')).toEqual([]);
  expect((await readPdfPages(await readBytes(document)))[0].text).toMatch(/^before\s+after$/);
  expect(await storage.checkIntegrity()).toEqual([]);
  return items;
}

describe('applyRedactions', () => {
  it('saves a copy with the other items, and leaves the original', async () => {
    const harness = await createMarkedPdf();
    const { storage, document, applyMarks, readBytes } = harness;
    const [sourceBytes, sourceItems] = [
      await readBytes(document),
      await storage.items.listDocumentItems(document.id),
    ];
    const { document: copy, removedItemCount } = await applyMarks();
    expect([copy.name, removedItemCount]).toEqual(['A (redacted).pdf', 3]);
    const items = await expectRedactedDocument(harness, copy);
    expect(items).toHaveLength(5);
    expect(items).toContainEqual(
      expect.objectContaining({
        type: 'highlight',
        noteText: 'kept note',
        rects: [expect.anything(), expect.anything()],
      }),
    );
    expect(items).toContainEqual(expect.objectContaining({ noteText: 'Ask about [redacted]' }));
    expect(await storage.bookmarks.listBookmarks(copy.id)).toMatchObject([
      { label: '[redacted] again' },
    ]);
    expect(await readBytes(document)).toEqual(sourceBytes);
    expect(await storage.items.listDocumentItems(document.id)).toEqual(sourceItems);
  });

  it('keeps gaps and added paper, and finds the text below a gap', async () => {
    const { storage, openPdf } = await createRedactionHarness();
    const pdf = await openPdf(await createPdf({ pages: [{ lines: ['before', SECRET, 'after'] }] }));
    const [page] = await storage.pages.listPages(pdf.document.id);
    const space = {
      marginsPt: { left: 50, top: 0, right: 0, bottom: 0 },
      gaps: [{ axis: 'y' as const, offsetPt: 106, sizePt: 200 }],
    };
    const paper = createPaperPage(DEFAULT_PAPER_FORMAT);
    await storage.items.commitChange(pdf.document.id, {
      ...{ added: [], removed: [] },
      removedPages: [{ page, pageIndex: 0 }],
      insertedPages: [
        { page: paper, pageIndex: 0 },
        { page: { ...page, space }, pageIndex: 1 },
      ],
    });
    await pdf.markQuery(SECRET);
    const { document, bytes } = await pdf.applyMarks();
    expect((await readPdfPages(bytes))[0].text).toMatch(/^before\s+after$/);
    expect(await storage.pages.listPages(document.id)).toMatchObject([
      { paperStyle: paper.paperStyle },
      { space },
    ]);
  });

  it('removes recognised words, and the pixels of a scan', async () => {
    const { storage, openPdf } = await createRedactionHarness();
    const pdf = await openPdf(await createScannedPdf([{ lines: ['before secret after'] }]));
    await pdf.session.textSource.indexMissingPages(new AbortController().signal);
    const line = { text: 'before secret after', x: 40, y: 80, angleDegrees: 0, heightPt: 14 };
    await pdf.session.textSource.saveRecognisedLines(0, [
      { ...line, wordEdgesPt: [0, 40, 43, 81, 85, 114] },
    ]);
    await pdf.markQuery('ecre');
    const { document } = await pdf.applyMarks();
    expect(await storage.recognition.listDocumentLines(document.id)).toMatchObject([
      [0, [{ text: 'before after', wordEdgesPt: [0, 40, 85, 114] }]],
    ]);
  });

  it('keeps a JPEG scan of mostly blank paper as small as it was', async () => {
    const { openPdf, rasterisedIndexes } = await createRedactionHarness(null, (environment) => ({
      ...environment,
      async encodeImage(bitmap, jpegQuality) {
        if (jpegQuality === undefined) return environment.encodeImage(bitmap);
        const canvas = createCanvas(bitmap.width, bitmap.height);
        const image = new ImageData(new Uint8ClampedArray(bitmap.pixels), bitmap.width);
        canvas.getContext('2d').putImageData(image, 0, 0);
        const base64 = canvas.toBuffer('image/jpeg', 100 * jpegQuality).toString('base64');
        return { mimeType: 'image/jpeg', base64 };
      },
    }));
    const scan = await createScannedPdf([{ lines: ['before secret after'] }]);
    const pdf = await openPdf(scan);
    await pdf.markArea({ x: 83, y: 68, width: 30, height: 16 });
    const { bytes } = await pdf.applyMarks();
    expect(Buffer.from(bytes).includes('/DCTDecode')).toBe(true);
    expect(bytes.length).toBeLessThan(1.2 * scan.length);
    expect(rasterisedIndexes).toEqual([]);
  });

  it('keeps edits and replies with their comments, and removes a comment that was moved under a mark', async () => {
    const { services, storage, fileSystem, openPdf } = await createRedactionHarness();
    const annotations = ['Kx9 covered', 'Kx9 moved', 'kept'].map((text, index) => ({
      entries: {
        Subtype: 'Text',
        Contents: PDFString.of(text),
        Rect: [20 + 100 * index, 260, 40 + 100 * index, 280],
      },
    }));
    const pdf = await openPdf(await createRawPdf({ annotations }));
    const [pageId] = pdf.pageIds;
    const rect = { x: 20, y: 20, width: 20, height: 20, rotation: 0 } as const;
    const common = { rect, updatedAt: 0 };
    const buildReply = (parentId: string, noteText: string) =>
      ({
        kind: 'reply',
        ...buildItemBase(pageId),
        ...common,
        parentId,
        noteText,
        state: null,
      }) as const;
    const [sticky] = createMark('sticky', rect, { pageId, noteText: 'Kx9 note' });
    await pdf.addItems(
      {
        ...{ kind: 'embeddedEdit', ...buildItemBase(pageId), ...common, id: 'embedded-1', rank: 1 },
        ...{
          markType: 'sticky',
          isMoved: true,
          isLocked: false,
          isErased: false,
          isDeleted: false,
        },
        ...{ color: null, noteText: null, erasedStrokeIndexes: [] },
      },
      sticky,
      buildReply(sticky.id, 'Kx9 reply'),
      buildReply('embedded-0', 'Kx9 reply'),
      buildReply('embedded-2', 'kept reply'),
    );
    await pdf.markArea(rect);
    const { document } = await pdf.applyMarks();
    expect(await storage.items.listDocumentItems(document.id)).toMatchObject([
      { parentId: 'embedded-0', noteText: 'kept reply' },
    ]);
    const { path } = await exportDocument(services, pdf.document, DEFAULT_EXPORT_OPTIONS);
    const [page] = await readPdfPages(fileSystem.readFile(path));
    expect(page.annotations.map(({ contents }) => contents)).toEqual(['kept', 'kept reply']);
  });

  it('removes an entered value whose field is covered in another widget', async () => {
    const { storage, openPdf } = await createRedactionHarness();
    const createWidget = (name: string, y: number) => ({
      entries: { Subtype: 'Widget', FT: 'Tx', T: PDFString.of(name), Rect: [20, y, 120, y + 20] },
    });
    const annotations = [
      createWidget('account', 260),
      createWidget('account', 160),
      createWidget('city', 60),
    ];
    const pdf = await openPdf(await createRawPdf({ annotations }));
    const getRect = (y: number) => ({ x: 20, y, width: 100, height: 20, rotation: 0 as const });
    const buildValue = (y: number, value: string) => ({
      kind: 'formValue' as const,
      ...buildItemBase(pdf.pageIds[0]),
      rect: getRect(y),
      value,
    });
    await pdf.addItems(buildValue(20, 'Kx9'), buildValue(220, 'Oslo'));
    await pdf.markArea(getRect(120));
    const { document } = await pdf.applyMarks();
    expect(await storage.items.listDocumentItems(document.id)).toMatchObject([{ value: 'Oslo' }]);
  });
});

describe('marks that were never applied', () => {
  async function exportBytes(
    { services, fileSystem, document }: Harness,
    request: object,
    overrides = {},
  ) {
    const file = await exportDocument({ ...services, ...overrides }, document, {
      ...DEFAULT_EXPORT_OPTIONS,
      ...request,
    });
    return fileSystem.readFile(file.path);
  }

  it.each([
    { content: 'notes' },
    { content: 'flattened' },
    { isForPrint: true },
    { content: 'original' },
  ])('are applied to an export with %o', async (request) => {
    const bytes = await exportBytes(await createMarkedPdf(), request);
    const pages = await readPdfPages(bytes);
    expect(pages[0].text).toMatch(/^before\s+after/);
    expect(JSON.stringify(pages) + (await dumpPdfObjects(bytes))).not.toMatch(SECRET_PATTERN);
  });

  it('leave the stored bytes only if the user chooses them', async () => {
    const harness = await createMarkedPdf();
    const exportWithChoice = (choice: boolean | null) =>
      exportBytes(harness, { content: 'original' }, { promptForRedactedCopy: async () => choice });
    expect(await exportWithChoice(false)).toEqual(await harness.readBytes(harness.document));
    await expect(exportWithChoice(null)).rejects.toThrow(AbortError);
  });

  it('are applied to a summary', async () => {
    const { services, document } = await createMarkedPdf();
    const { markdown } = (await buildSummary(services, document))!;
    expect(markdown).toMatch(/> before\s+after/);
    expect(markdown).not.toMatch(SECRET_PATTERN);
  });

  it('are applied to the summary of a page range, which has no other page', async () => {
    const { services, document } = await createMarkedPdf();
    const options = { ...DEFAULT_EXPORT_OPTIONS, pageIndexes: [1] };
    const { markdown } = (await buildSummary(services, document, options))!;
    expect(markdown).toContain('Ask about \\[redacted\\]');
    expect(markdown).not.toContain('kept note');
  });

  it('are applied to an extract and to a merge', async () => {
    const harness = await createMarkedPdf();
    const { services, document, session, openPdf } = harness;
    const plan = buildExtractPlan(document, listSourcePages(2), [0]);
    await expectRedactedDocument(harness, await executePagePlan(services, plan, [session.source]));
    const other = await openPdf(await createPdf({ pages: 1 }), 1, 'B.pdf');
    await expectRedactedDocument(
      harness,
      await mergeDocuments(services, [document, other.document]),
    );
  });

  it('need consent to remove a digital signature', async () => {
    const harness = await createRedactionHarness();
    const pdf = await harness.openPdf(await createRawPdf({ isSigned: true }));
    await pdf.markArea(FIRST_LINE);
    await expect(exportBytes({ ...harness, ...pdf }, {})).rejects.toMatchObject({
      code: 'SIGNATURE_AT_RISK',
    });
  });
});

it('keeps a mark on its text in a new version, and quotes no text that is gone', async () => {
  const { storage, importBytes, updateDocument } = await createUpdateServices();
  const lines = [
    'Terms of the loan',
    `The account ${SECRET} is charged monthly`,
    'Signed by Kx9 today',
  ];
  const document = await importBytes(await createPdf({ pages: [{ lines }] }));
  const [{ id: pageId }] = await storage.pages.listPages(document.id);
  const buildMark = (x: number, y: number, width: number) =>
    ({
      kind: 'redaction',
      ...buildItemBase(pageId),
      origin: 'selection',
      quotedText: null,
      rects: [{ x, y, width, height: 18, rotation: 0 }],
    }) as const;
  await storage.items.commitChange(document.id, {
    added: [buildMark(165, 109, 53), buildMark(147, 133, 28)],
    removed: [],
  });
  const newLines = [
    lines[0],
    'A new line',
    `From now on the account ${SECRET} is charged monthly`,
    'Signed by today',
  ];
  const { itemsByPage } = await updateDocument(
    document,
    await createPdf({ pages: [{ lines: newLines }] }),
  );
  const [movedMark, otherMark] = filterItems(itemsByPage[0], 'redaction').sort(
    (first, second) => first.rects[0].y - second.rects[0].y,
  );
  expect(itemsByPage.flat()).toHaveLength(2);
  expect(
    [movedMark.rects[0].x, movedMark.rects[0].y].map((value) => Math.round(value / 10)),
  ).toEqual([26, 13]);
  expect(otherMark.quotedText).toBeNull();
});
