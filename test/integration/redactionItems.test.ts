import { createCanvas } from '@napi-rs/canvas';
import { describe, expect, it, vi } from 'vitest';
import { exportDocument } from '../../src/documents/export/exportDocument';
import { prepareFiles } from '../../src/documents/export/prepareFiles';
import { DEFAULT_SHARE_OPTIONS, type ShareOptions } from '../../src/documents/export/shareOptions';
import { executePagePlan } from '../../src/documents/pagePlans/executePagePlan';
import { applyRedactions } from '../../src/documents/redaction/applyRedactions';
import type { Document } from '../../src/domain/entities';
import type { PageItem } from '../../src/domain/items/pageItems';
import { createPaperPage, DEFAULT_PAPER_FORMAT } from '../../src/domain/paper';
import { createCommentedPdf } from '../fixtures/commentedPdf';
import { COVER_ITEMS } from '../fixtures/coverItems';
import { createMark } from '../fixtures/marks';
import { createRawPdf } from '../fixtures/rawPdf';
import { buildImage } from '../fixtures/sampleLibrary';
import { getColorDistance, getPixel, type Rgb } from '../support/bitmap';
import { dumpAllRevisions, openForReview, rewriteNote } from '../support/comments';
import { buildPagePlan } from '../support/libraryState';
import { readPdfPages, renderWithPdfJs } from '../support/pdfReader';
import { dumpPdfObjects } from '../support/pdfStructure';
import { buildAreaMark, createRedactionHarness } from '../support/redaction';
import { createSendHarness } from '../support/sendHarness';

const BLACK: Rgb = [0, 0, 0];
const WHITE: Rgb = [255, 255, 255];
const RED: Rgb = [255, 0, 0];

async function openBlankPdf() {
  const harness = await createSendHarness();
  const document = await harness.addPdf(await createRawPdf({}));
  const [page] = await harness.storage.pages.listPages(document.id);
  const addItems = (...added: PageItem[]) =>
    harness.storage.items.commitChange(document.id, { added, removed: [] });
  return { ...harness, document, page, addItems };
}

describe('a partly marked photo', () => {
  it.each([
    ['png', 0],
    ['jpg', 90],
  ] as const)('in %s at %i degrees loses only the marked pixels', async (extension, rotation) => {
    const { services, storage, document, page, addItems, sendFile, writeTemporaryFile } =
      await openBlankPdf();
    const canvas = createCanvas(100, 100);
    Object.assign(canvas.getContext('2d'), { fillStyle: 'red' }).fillRect(0, 0, 100, 100);
    const bytes =
      extension === 'png' ? canvas.toBuffer('image/png') : canvas.toBuffer('image/jpeg');
    const { id: fileId } = await writeTemporaryFile(extension, bytes);
    const rect = { x: 100, y: 100, width: 100, height: 100, rotation };
    await addItems(
      { ...buildImage(page.id, fileId), rect } as PageItem,
      buildAreaMark(page.id, { x: 90, y: 90, width: 50, height: 40 }),
    );
    const { document: copy, removedItemCount } = await applyRedactions(services, document);
    expect(removedItemCount).toBe(0);
    for (const source of [document, copy]) {
      // The photo lies above the box, so a rendering shows its own pixels.
      const bitmap = await renderWithPdfJs((await sendFile(source, 'share')).bytes);
      const getDistance = (x: number, y: number, color: Rgb) =>
        getColorDistance(getPixel(bitmap, { x, y }), color);
      const distances = [
        getDistance(135, 125, BLACK),
        getDistance(150, 110, RED),
        getDistance(110, 140, RED),
      ];
      expect(Math.max(...distances)).toBeLessThan(30);
    }
    expect(await storage.items.listDocumentItems(document.id, ['image'])).toMatchObject([
      { fileId },
    ]);
    expect(await storage.checkIntegrity()).toEqual([]);
  });
});

describe('a partly marked cover', () => {
  const content = 'BT /F 12 Tf 100 200 Td (Secret words) Tj 0 -60 Td (Public words) Tj ET';
  const Rect = [90, 190, 250, 220];
  const QuadPoints = [90, 220, 250, 220, 90, 190, 250, 190];
  const coverRect = { x: 90, y: 80, width: 160, height: 30, rotation: 0 } as const;
  const markRect = { x: 220, y: 70, width: 50, height: 50 };
  const blackSquare = { entries: { Subtype: 'Square', Rect }, appearance: '0 0 160 30 re f' };

  async function openCoveredPdf(annotations: Parameters<typeof createRawPdf>[0]['annotations']) {
    const harness = await createRedactionHarness();
    const pdf = await harness.openPdf(await createRawPdf({ content, annotations }));
    await pdf.markArea(markRect);
    const readText = async () =>
      (await readPdfPages((await pdf.applyMarks()).bytes))[0].text.trim();
    return { ...pdf, services: harness.services, readText };
  }

  it.each([
    ['a black rectangle', blackSquare],
    ['a /Redact annotation', { ...blackSquare, entries: { Subtype: 'Redact', Rect } }],
    ['a watermark', { ...blackSquare, entries: { Subtype: 'Watermark', Rect } }],
    ['a button', { ...blackSquare, entries: { Subtype: 'Widget', FT: 'Btn', Ff: 65536, Rect } }],
    ['a white stamp', { entries: { Subtype: 'Stamp', Rect }, appearance: '1 g 0 0 160 30 re f' }],
    ['a black highlight', { entries: { Subtype: 'Highlight', Rect, QuadPoints, C: [0, 0, 0] } }],
    [
      'a wide stroke',
      {
        entries: { Subtype: 'Ink', Rect, InkList: [[90, 204, 250, 206]] },
        appearance: '16 w 0 14 m 160 16 l S',
      },
    ],
  ])('that is %s of the file is removed with the text that it hid', async (_, annotation) => {
    expect(await (await openCoveredPdf([annotation])).readText()).toBe('Public words');
  });

  it.each([
    ['a highlight', { entries: { Subtype: 'Highlight', Rect, QuadPoints, C: [1, 1, 0] } }],
    ['a frame', { entries: { Subtype: 'Square', Rect }, appearance: '2 w 1 1 158 28 re S' }],
  ])('that is %s of the file leaves the text within it', async (_, annotation) => {
    expect(await (await openCoveredPdf([annotation])).readText()).toContain('Secret words');
  });

  it('also redacts what a second, overlapping cover hid', async () => {
    const second = {
      entries: { Subtype: 'Square', Rect: [95, 130, 145, 200] },
      appearance: '0 0 50 70 re f',
    };
    const { services, readText } = await openCoveredPdf([blackSquare, second]);
    const writePdf = vi.spyOn(services.pdfEngine, 'writePdf');
    expect(await readText()).toMatch(/^w?ords$/);
    expect(writePdf).toHaveBeenCalledOnce();
  });

  it.each(Object.entries(COVER_ITEMS))(
    'that is %s of the user’s is removed with the text that it hid',
    async (_, createItem) => {
      const { addItems, pageIds, readText } = await openCoveredPdf([]);
      await addItems(createItem(pageIds[0], coverRect));
      expect(await readText()).toBe('Public words');
    },
  );
});

it('paints a box for a mark on a margin, a gap and added paper', async () => {
  const { storage, document, page, addItems, sendFile } = await openBlankPdf();
  const space = {
    marginsPt: { left: 0, top: 0, right: 100, bottom: 0 },
    gaps: [{ axis: 'y' as const, offsetPt: 100, sizePt: 100 }],
  };
  const paper = createPaperPage(DEFAULT_PAPER_FORMAT);
  await storage.items.commitChange(document.id, {
    ...{ added: [], removed: [], removedPages: [{ page, pageIndex: 0 }] },
    insertedPages: [{ ...page, space }, paper].map((other, pageIndex) => ({
      page: other,
      pageIndex,
    })),
  });
  const areas = [
    { pageIndex: 0, x: 420, y: 20 },
    { pageIndex: 0, x: 50, y: 130 },
    { pageIndex: 1, x: 50, y: 50 },
  ];
  await addItems(
    ...areas.map(({ pageIndex, x, y }) =>
      buildAreaMark([page, paper][pageIndex].id, { x, y, width: 40, height: 40 }),
    ),
  );
  for (const content of ['notes', 'flattened'] as const) {
    const { bytes } = await sendFile(document, 'share', { content });
    for (const { pageIndex, x, y } of areas) {
      const bitmap = await renderWithPdfJs(bytes, { pageIndex });
      expect(getPixel(bitmap, { x: x + 20, y: y + 20 })).toEqual(BLACK);
      if (pageIndex === 0) expect(getPixel(bitmap, { x: x + 45, y: y + 20 })).toEqual(WHITE);
    }
  }
});

it('includes a linked notebook with a marked PDF only on request', async () => {
  const { services, document, page, addItems, addNotebook, sendFile } = await openBlankPdf();
  const { id: linkedNotebookId } = await addNotebook('Notes', 2);
  const rect = { x: 10, y: 10, width: 20, height: 20, rotation: 0 } as const;
  await addItems(...createMark('handwrittenInsert', rect, { pageId: page.id, linkedNotebookId }));
  const countPages = async (source: Document, options?: Partial<ShareOptions>) =>
    (await readPdfPages((await sendFile(source, 'share', options)).bytes)).length;
  expect(await countPages(document)).toBe(3);
  await addItems(buildAreaMark(page.id, { ...rect, x: 200 }));
  expect(await countPages(document)).toBe(1);
  expect(await countPages((await applyRedactions(services, document)).document)).toBe(1);
  expect(await countPages(document, { notebookChoices: { [linkedNotebookId]: true } })).toBe(3);
});

describe('comments that the user deleted or rewrote', () => {
  const REMOVED_TEXT = /Which source|annual report|Secret remark|Typed words/;

  async function editComments() {
    const source = await createCommentedPdf();
    const review = await openForReview(source);
    const threads = await review.loadThreads();
    const findThread = (text: string) => threads.find(({ noteText }) => noteText === text)!;
    review.store.deleteThread(findThread('Which source?'));
    rewriteNote(review, findThread('Secret remark'), 'My remark');
    rewriteNote(review, findThread('Typed words'), 'My words');
    await review.model.saveQueue.flush();
    async function sendBytes(options: Partial<ShareOptions>, document = review.document) {
      const request = { documents: [document], options: { ...DEFAULT_SHARE_OPTIONS, ...options } };
      return review.fileSystem.readFile((await prepareFiles(review, request, 'file'))[0].path);
    }
    return { ...review, source, sendBytes };
  }

  it('are in the original, and in no changed copy without notes', async () => {
    const { source, sendBytes } = await editComments();
    expect(await sendBytes({ content: 'original' })).toEqual(source);
    const dump = await dumpPdfObjects(await sendBytes({ content: 'original', pageIndexes: [0] }));
    expect(dump).not.toMatch(REMOVED_TEXT);
    expect(dump).not.toMatch(/My (remark|words)/);
    expect(dump).toContain('Final');
  });

  it('are in no changed copy for which the user declines the redaction', async () => {
    const review = await editComments();
    const { model, document, fileSystem } = review;
    const mark = buildAreaMark(model.pages[0].id, { x: 0, y: 0, width: 400, height: 300 });
    model.applyChange({ added: [mark], removed: [] });
    await model.saveQueue.flush();
    const options = { ...DEFAULT_SHARE_OPTIONS, content: 'original', pageIndexes: [0] } as const;
    const [{ path }] = await prepareFiles(
      { ...review, promptForRedactedCopy: async () => false },
      { documents: [document], options },
      'file',
    );
    expect(await dumpPdfObjects(fileSystem.readFile(path))).not.toMatch(REMOVED_TEXT);
    expect((await readPdfPages(fileSystem.readFile(path)))[0].text).toContain('Revenue');
  });

  it.each([
    ['an extract', [[0]], 'Extract.pdf'],
    ['a merge', [[0], [0]], 'Merge.pdf'],
    ['another PDF into which their page is inserted', [[0], [0]], undefined],
  ])('are not in the file of %s, whose notes keep the new texts', async (_, pageIndexes, name) => {
    const review = await editComments();
    const { storage, model, sendBytes } = review;
    const other = await review.importBytes(await createRawPdf({}));
    const documents = [other, review.document].slice(-pageIndexes.length);
    const sources = await Promise.all(
      documents.map(async ({ fileId }) => ({
        path: await storage.files.getFilePath(fileId!),
        password: null,
      })),
    );
    const mark = buildAreaMark(model.pages[0].id, { x: 20, y: 260, width: 20, height: 20 });
    const marks = name ? [] : [mark];
    await storage.items.commitChange(review.document.id, { added: marks, removed: [] });
    const listContents = async (bytes: Uint8Array) =>
      (await readPdfPages(bytes)).at(-1)!.annotations.map(({ contents }) => contents);
    const expectedContents = await listContents(await sendBytes({}));

    const plan = buildPagePlan(documents, pageIndexes, name);
    const result = await executePagePlan(review, plan, sources);
    const storedBytes = review.fileSystem.readFile(await storage.files.getFilePath(result.fileId!));
    expect(await dumpAllRevisions(storedBytes)).not.toMatch(REMOVED_TEXT);
    expect(await listContents(await sendBytes({}, result))).toEqual(expectedContents);
    expect(expectedContents).toEqual(expect.arrayContaining(['My remark', 'My words', 'Final']));
    expect(await storage.items.listDocumentItems(result.id, ['redaction'])).toHaveLength(
      marks.length,
    );
    expect(await storage.checkIntegrity()).toEqual([]);
  });

  it('are not in a redacted copy, whose notes keep the new texts', async () => {
    const review = await editComments();
    const { model, sendBytes, fileSystem } = review;
    const mark = buildAreaMark(model.pages[0].id, { x: 20, y: 260, width: 20, height: 20 });
    model.applyChange({ added: [mark], removed: [] });
    await model.saveQueue.flush();
    const { document: copy, removedItemCount } = await applyRedactions(review, review.document);
    expect(removedItemCount).toBe(0);
    for (const document of [review.document, copy]) {
      const dump = await dumpPdfObjects(await sendBytes({ content: 'original' }, document));
      expect(dump).not.toMatch(REMOVED_TEXT);
      const { path } = await exportDocument(review, document, DEFAULT_SHARE_OPTIONS);
      const [{ annotations }] = await readPdfPages(fileSystem.readFile(path));
      const texts = annotations.map(({ contents }) => contents);
      expect(texts).toEqual(expect.arrayContaining(['My remark', 'My words', 'Final']));
    }
  });
});
