import { PDFDocument, rgb } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { applyUpdate } from '../../src/documents/revisions/applyUpdate';
import { findPreviousVersion } from '../../src/documents/revisions/findPreviousVersion';
import { prepareUpdate } from '../../src/documents/revisions/prepareUpdate';
import type { Page } from '../../src/domain/entities';
import { getItemBounds, getItemType } from '../../src/domain/items/itemOperations';
import type { PageItem } from '../../src/domain/items/pageItems';
import { getRangeRects } from '../../src/domain/text/textGeometry';
import { createPolylineStroke } from '../fixtures/marks';
import { createPdf, FIXTURE_TEXT } from '../fixtures/pdf';
import { generateRevision, REVISION_KINDS } from '../fixtures/revisions';
import { buildAnnotation, buildItemBase, buildPaperPages } from '../fixtures/sampleLibrary';
import { describeLibrary } from '../support/libraryState';
import { readPdfPages } from '../support/pdfReader';
import { createUpdateServices, measureAnchoring, TASK_OPTIONS } from '../support/versionUpdate';

const CELLS = ['Cells', 'Every cell has a membrane', 'The nucleus holds the genes'];
const ENERGY = ['Energy', 'Mitochondria make most of the fuel', 'Plants capture light instead'];
const DIVISION = ['Division', 'Mitosis gives two equal daughters', 'Meiosis halves the set'];
const VIRUSES = ['Viruses', 'They need a host to multiply'];
const { lineHeightPt } = FIXTURE_TEXT;

function createSlides(pages: string[][], password?: string) {
  return createPdf({ pages: pages.map((lines) => ({ lines })), password });
}

async function openSlides(bytes: Uint8Array, passwords: string[] = []) {
  const services = await createUpdateServices(passwords);
  const document = await services.importBytes(bytes);
  const session = await services.documents.openSession(document.id, TASK_OPTIONS.signal);
  await session.loadContent();
  const { model } = session;
  const { pages } = model;
  const addItems = (...added: PageItem[]) => model.applyChange({ added, removed: [] });

  async function addHighlight(pageIndex: number, quotedText: string, noteText?: string) {
    const layout = await session.pdfPages!.textSource.loadLayout(pageIndex);
    const start = layout.text.indexOf(quotedText);
    const rects = getRangeRects(layout, { start, end: start + quotedText.length });
    const fields = { type: 'highlight', rects, quotedText, noteText: noteText ?? null } as const;
    const highlight = buildAnnotation(pages[pageIndex].id, fields);
    addItems(highlight);
    return highlight;
  }

  /** One stroke at each of `heights`. */
  function addDrawing(pageIndex: number, x: number, heights: number[]) {
    const { id: pageId } = pages[pageIndex];
    const rects = [{ x, y: heights[0], width: 30, height: 1, rotation: 0 } as const];
    const ink = buildAnnotation(pageId, { type: 'ink', rects });
    const strokes = heights.map((y, index) =>
      createPolylineStroke(
        [x, x + 30].map((pointX) => ({ x: pointX, y })),
        {
          ...buildItemBase(pageId, index + 1),
          annotationId: ink.id,
          audioClipId: 'clip',
          audioOffsetMs: 500,
        },
      ),
    );
    addItems(ink, ...strokes);
    return strokes;
  }

  const setSpace = (pageIndex: number, space: Page['space']) =>
    model.applyChange({
      added: [],
      removed: [],
      removedPages: [{ page: model.pages[pageIndex], pageIndex }],
      insertedPages: [{ page: { ...model.pages[pageIndex], space }, pageIndex }],
    });
  const updateToVersion = (newBytes: Uint8Array) => services.updateDocument(document, newBytes);
  const fields = { document, session, model, pages };
  return { ...services, ...fields, addItems, addHighlight, addDrawing, setSpace, updateToVersion };
}

function getShiftY(items: PageItem[], oldItem: PageItem) {
  const item = items.find(({ id }) => id === oldItem.id)!;
  return Math.round(getItemBounds(item).y - getItemBounds(oldItem).y);
}

describe('generated revisions', () => {
  const cases = REVISION_KINDS.map((kind, seed) => ({ kind, seed, style: 'slides' as const }));
  it.each([...cases, { kind: 'all', seed: 6, style: 'prose' } as const])(
    'anchors the marks of $style after a change of $kind',
    async (options) => {
      const score = await measureAnchoring(
        generateRevision({ ...options, sectionCount: 10, markCount: 100 }),
      );
      expect(score).toMatchObject({ misplacedIndexes: [], overextendedIndexes: [] });
      expect(score.missedIndexes.length).toBeLessThanOrEqual(0.02 * score.retainedCount);
    },
  );
});

describe('an update', () => {
  it('keeps page IDs, bookmarks and paper with reordered pages, and trashes the previous version', async () => {
    const slides = await openSlides(await createSlides([CELLS, ENERGY, DIVISION]));
    const { storage, pages: oldPages, model } = slides;
    const highlight = await slides.addHighlight(1, 'most of');
    await storage.bookmarks.saveBookmark({ pageId: oldPages[2].id, label: 'Exam' });
    const [paper] = buildPaperPages(1);
    model.applyChange({ added: [], removed: [], insertedPages: [{ page: paper, pageIndex: 1 }] });
    await model.saveQueue.flush();
    const before = (await describeLibrary(slides)).documents['/Slides.pdf'];

    const { pages, plan, itemsByPage } = await slides.updateToVersion(
      await createSlides([VIRUSES, ENERGY, DIVISION, CELLS]),
    );
    const expectedPages = [oldPages[1], oldPages[2], oldPages[0], paper];
    expect(pages.slice(1).map(({ id }) => id)).toEqual(expectedPages.map(({ id }) => id));
    expect(itemsByPage[1]).toEqual([highlight]);
    expect(plan.changes.map(({ type }) => type)).toEqual(['added', 'moved']);
    const { documents } = await describeLibrary(slides);
    expect(documents['/Slides.pdf'].pages[2].bookmark).toBe('Exam');
    expect(documents['/Slides (previous version).pdf [trash]']).toMatchObject({
      file: before.file,
      pages: before.pages,
    });
    expect(Object.keys(documents)).toContain('/New.pdf [trash]');
    expect(await storage.checkIntegrity()).toEqual([]);
    expect([model.pages, model.canUndo]).toMatchObject([pages.map(({ id }) => ({ id })), false]);
    const { textSource } = slides.session.pdfSession!;
    await textSource.indexMissingPages(TASK_OPTIONS.signal);
    expect((await textSource.loadPageText(3)).text).toBe(CELLS.join('\n'));
  });

  it('moves a drawing as one piece, and a gap with its ink, along with their text', async () => {
    const slides = await openSlides(await createSlides([CELLS]));
    const marginsPt = { left: 0, top: 0, right: 100, bottom: 0 };
    slides.setSpace(0, { marginsPt, gaps: [{ axis: 'y', offsetPt: 130, sizePt: 200 }] });
    const [gapStroke] = slides.addDrawing(0, 100, [310]);
    const marginStrokes = slides.addDrawing(0, 640, [342, 362]);
    const highlight = await slides.addHighlight(0, 'nucleus');
    const oldPageId = slides.pages[0].id;
    await slides.model.contents.loadContent(oldPageId);

    const { pages, itemsByPage } = await slides.updateToVersion(
      await createSlides([[CELLS[0], 'Life is made of them', CELLS[1], 'Some lack one', CELLS[2]]]),
    );
    // Otherwise sync would add another device's concurrent ink at its old position.
    expect(pages[0].id).not.toBe(oldPageId);
    expect(pages[0].space?.marginsPt).toEqual(marginsPt);
    expect(pages[0].space?.gaps[0].offsetPt).toBeCloseTo(130 + lineHeightPt, -1);
    expect(Math.abs(getShiftY(itemsByPage[0], gapStroke) - lineHeightPt)).toBeLessThan(4);
    for (const item of [...marginStrokes, highlight])
      expect(getShiftY(itemsByPage[0], item)).toBe(2 * lineHeightPt);
    const content = await slides.model.contents.loadContent(pages[0].id);
    expect(content.strokeIndex.listStrokes()).toHaveLength(3);
    for (const stroke of content.strokeIndex.listStrokes()) {
      expect(itemsByPage[0]).toContainEqual(stroke);
      expect(stroke).toMatchObject({ audioClipId: 'clip', audioOffsetMs: 500 });
    }
  });

  it('redirects the bookmark, outline entry and page visit of an animation step to its slide', async () => {
    const slides = await openSlides(await createSlides([CELLS.slice(0, 2), CELLS, ENERGY]));
    const { storage, document, pages: oldPages } = slides;
    const [{ id: pageId }, { id: slideId }] = oldPages;
    await storage.bookmarks.saveBookmark({ pageId, label: 'Step' });
    await storage.bookmarks.saveBookmark({ pageId: slideId, label: 'Slide' });
    const file = await slides.writeTemporaryFile('m4a', Buffer.from('audio'));
    await storage.clips.saveClip({
      id: 'clip',
      documentId: document.id,
      fileId: file.id,
      durationMs: 9000,
      startedAt: 1,
      pageVisits: [{ pageId, offsetMs: 0 }],
    });
    slides.addItems({
      kind: 'outlineEntry',
      ...buildItemBase(pageId),
      title: 'Membranes',
      depth: 0,
      point: null,
      placement: null,
      sourceRank: null,
      quotedText: null,
      isDeleted: false,
    });
    const { itemsByPage } = await slides.updateToVersion(await createSlides([ENERGY, CELLS]));
    expect(itemsByPage).toMatchObject([[], [{ title: 'Membranes', pageId: slideId }]]);
    expect(await storage.bookmarks.listBookmarks(document.id)).toEqual([
      { pageId: slideId, label: 'Step · Slide' },
    ]);
    expect(await storage.clips.listClips(document.id)).toMatchObject([
      { pageVisits: [{ pageId: slideId, offsetMs: 0 }] },
    ]);
  });

  it('keeps and labels a removed page with notes once, and drops one without', async () => {
    const slides = await openSlides(await createSlides([CELLS, ENERGY, DIVISION, VIRUSES]));
    const highlight = await slides.addHighlight(1, 'the');
    const newBytes = await createSlides([CELLS, VIRUSES]);
    await slides.updateToVersion(newBytes);
    const { document, pages, itemsByPage } = await slides.updateToVersion(newBytes);
    const bytes = slides.fileSystem.readFile(
      await slides.storage.files.getFilePath(document.fileId!),
    );
    const titles = (await readPdfPages(bytes)).map(({ text }) => /^[A-Z][a-z]+/.exec(text)![0]);
    expect(titles).toEqual(['Cells', 'Energy', 'Viruses']);
    expect(itemsByPage[1]).toMatchObject([highlight, { text: expect.stringContaining('removed') }]);
    expect(getItemBounds(itemsByPage[1][1]).y).toBeGreaterThan(-pages[1].space!.marginsPt.top);
  });

  it('keeps the quote and note of a mark whose text is gone, and follows a corrected spelling', async () => {
    const slides = await openSlides(await createSlides([[...ENERGY, 'They use phtosynthesis']]));
    const lost = await slides.addHighlight(0, 'most of the', 'How much?');
    const misspelt = await slides.addHighlight(0, 'phtosynthesis');
    const { plan, itemsByPage } = await slides.updateToVersion(
      await createSlides([
        [ENERGY[0], 'Mitochondria make fuel', ENERGY[2], 'They use photosynthesis'],
      ]),
    );
    expect(itemsByPage.flat()).toMatchObject([
      { id: lost.id, type: 'detachedMark', quotedText: 'most of the', noteText: 'How much?' },
      { id: misspelt.id, type: 'highlight', quotedText: 'photosynthesis' },
    ]);
    expect(plan.missingMarks).toMatchObject([{ quotedText: 'most of the' }]);
    expect(plan.changes[0].edits).toMatchObject([
      { removed: 'most of the', added: '' },
      { removed: 'phtosynthesis', added: 'photosynthesis' },
    ]);
  });

  it('previews an added page with its wrapped lines joined', async () => {
    const slides = await openSlides(await createSlides([ENERGY]));
    const lines = ['Viruses', 'They need a liv-', 'ing host in which', 'to multiply'];
    const { plan } = await slides.updateToVersion(await createSlides([ENERGY, lines]));
    expect(plan.changes[0].edits).toMatchObject([
      { added: 'Viruses\nThey need a living host in which to multiply' },
    ]);
  });

  it.each([[''], ['Results']])('matches pages by image under the title "%s"', async (title) => {
    async function createFigures(figureIndexes: number[]) {
      const document = await PDFDocument.create();
      for (const index of figureIndexes) {
        const page = document.addPage([400, 300]);
        page.drawText(title, { x: 20, y: 270, size: 14 });
        page.drawCircle({ x: 70 + 60 * index, y: 120, size: 50, color: rgb(0.2, 0.3, 0.8) });
      }
      return document.save();
    }
    const slides = await openSlides(await createFigures([0, 1, 2]));
    const strokes = [1, 2].flatMap((pageIndex) => slides.addDrawing(pageIndex, 50, [200]));
    const { plan, itemsByPage } = await slides.updateToVersion(await createFigures([2, 4, 0]));
    expect(plan.filePages.at(-1)).toEqual({ version: 'old', pageIndex: 1 });
    expect(itemsByPage[0]).toContainEqual(strokes[1]);
    expect(itemsByPage[3]).toContainEqual(strokes[0]);
  });

  it('gives a form value to the field of the same name, and lists one whose field is gone', async () => {
    async function createForm(names: string[]) {
      const document = await PDFDocument.create();
      const page = document.addPage([400, 300]);
      page.drawText('Application for a reading room pass', { x: 20, y: 270, size: 14 });
      for (const [index, name] of names.entries())
        document
          .getForm()
          .createTextField(name)
          .addToPage(page, { x: 20, y: 200 - 60 * index });
      return document.save();
    }
    const slides = await openSlides(await createForm(['name', 'fax']));
    const readFields = async () => (await slides.session.pdfSession!.pdf.readForm()).fields;
    for (const { name, widgets } of await readFields()) {
      const base = buildItemBase(slides.pages[0].id);
      slides.addItems({ kind: 'formValue', ...base, rect: widgets[0].rect, value: `my ${name}` });
    }
    const { itemsByPage } = await slides.updateToVersion(await createForm(['email', 'name']));
    expect(itemsByPage[0]).toMatchObject([
      { value: 'my name', rect: (await readFields())[1].widgets[0].rect },
      { type: 'detachedMark', quotedText: expect.stringContaining('my fax') },
    ]);
  });

  it.each([
    ['old', undefined],
    [undefined, 'new'],
    ['old', 'new'],
  ])(
    'stores no text with the passwords %s and %s, and keeps a lost mark on its page',
    async (oldPassword, newPassword) => {
      const passwords = [oldPassword, newPassword].filter((password) => password !== undefined);
      const slides = await openSlides(await createSlides([CELLS, ENERGY], oldPassword), passwords);
      await slides.addHighlight(0, 'membrane');
      await slides.addHighlight(1, 'most of the');
      const { document, pages, itemsByPage } = await slides.updateToVersion(
        await createSlides([CELLS, [ENERGY[0], 'Mitochondria make fuel', ENERGY[2]]], newPassword),
      );
      const types = itemsByPage.map((items) => items.map(getItemType));
      expect(types).toEqual([['highlight'], [], ['highlight', 'textBox']]);
      expect(JSON.stringify(itemsByPage)).not.toMatch(/membrane|most of/);
      expect(await slides.storage.pageTexts.hasText(document.id)).toBe(false);
      expect([document.encrypted, pages[0].geometry]).toEqual([true, null]);
      expect(slides.session.state.status).toBe('ready');
      expect(slides.session.pdfSession!.source.password).toBe(newPassword ?? oldPassword);
    },
  );

  it('rejects with DOCUMENT_CHANGED after an edit that the plan lacks', async () => {
    const slides = await openSlides(await createSlides([CELLS]));
    const document = await slides.importBytes(await createSlides([VIRUSES, CELLS]));
    const newVersion = { document, isImported: false };
    const update = await prepareUpdate(slides, slides.document.id, newVersion, TASK_OPTIONS);
    await slides.addHighlight(0, 'genes');
    await expect(applyUpdate(slides, update)).rejects.toMatchObject({ code: 'DOCUMENT_CHANGED' });
  });
});

it('finds the annotated PDF that shares most of the pages of an imported one', async () => {
  const slides = await openSlides(await createSlides([CELLS, ENERGY, DIVISION]));
  const findName = async (pages: string[][]) =>
    (await findPreviousVersion(slides, await slides.importBytes(await createSlides(pages))))?.name;
  expect(await findName([CELLS, VIRUSES, ENERGY])).toBeUndefined();
  await slides.addHighlight(0, 'genes');
  await slides.model.saveQueue.flush();
  expect(await findName([CELLS, VIRUSES, ENERGY])).toBe('Slides.pdf');
  expect(await findName([CELLS, VIRUSES, ['Fungi', 'They digest outside']])).toBeUndefined();
});
