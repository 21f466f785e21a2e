import { describe, expect, it, vi } from 'vitest';
import { captureExcerpt } from '../../src/documents/excerpts/captureExcerpt';
import { insertExcerpt, revertInsertion } from '../../src/documents/excerpts/insertExcerpt';
import { readRedactedPassage } from '../../src/documents/excerpts/readPassage';
import { startSourceTracking } from '../../src/documents/excerpts/trackSources';
import { exportDocument } from '../../src/documents/export/exportDocument';
import { DEFAULT_EXPORT_OPTIONS } from '../../src/documents/export/exportOptions';
import { createNotebook } from '../../src/documents/notebooks/createNotebook';
import { hasMarkedExcerpts } from '../../src/documents/redaction/redactExcerpts';
import { findFreeRect } from '../../src/domain/excerpts/freeSpace';
import { getRectUnion, intersectsRect } from '../../src/domain/geometry/geometry';
import { getWritableRect } from '../../src/domain/geometry/pageGeometry';
import { mapSourceRect } from '../../src/domain/geometry/sourceMapping';
import { getItemBounds } from '../../src/domain/items/itemOperations';
import { listFlowRanges } from '../../src/domain/structure/readingOrder';
import { getRangeRects } from '../../src/domain/text/textGeometry';
import { getQuotedText } from '../../src/domain/text/textSelection';
import { createPolylineStroke } from '../fixtures/marks';
import { createPaperPdf } from '../fixtures/paperPdf';
import { createPdf } from '../fixtures/pdf';
import { Random } from '../fixtures/Random';
import { buildItemBase } from '../fixtures/sampleLibrary';
import { buildPagePlan, getEntryRef, SORT_BY_NAME } from '../support/libraryState';
import { readPdfPages } from '../support/pdfReader';
import { createUpdateServices, TASK_OPTIONS } from '../support/versionUpdate';

const CELLS = ['Every cell has a thin outer mem-', 'brane that is well-', 'known to biologists.'];
const ENERGY = ['Mitochondria make most of the fuel', 'and plants capture light instead'];
const VIRUSES = ['Viruses need a host to multiply', 'because they have no ribosomes'];

function createSlides(...pages: string[][]) {
  return createPdf({ pages: pages.map((lines) => ({ lines })) });
}

async function openSource(bytes: Uint8Array, passwords?: string[]) {
  const services = await createUpdateServices(passwords);
  const { storage } = services;
  startSourceTracking(storage, (error) => expect.fail(String(error)));
  const pdf = await services.importBytes(bytes, 'Cells.pdf');
  const notebook = await createNotebook(storage, 'Notes', null);
  const session = await services.documents.openSession(pdf.id, TASK_OPTIONS.signal);
  await session.loadContent();

  async function locateText(pageIndex: number, firstWord: string, lastWord: string) {
    const layout = await session.pdfPages!.textSource.loadLayout(pageIndex);
    const start = layout.text.indexOf(firstWord);
    const end = layout.text.indexOf(lastWord, start) + lastWord.length;
    return getRangeRects(layout, { start, end });
  }

  async function captureText(pageIndex: number, firstWord: string, lastWord: string) {
    const parts = [{ pageIndex, rects: await locateText(pageIndex, firstWord, lastWord) }];
    return captureExcerpt(
      session,
      session.pdfPages!.structureSource,
      { type: 'text', parts },
      null,
    );
  }

  const sendText = async (...range: Parameters<typeof captureText>) =>
    insertExcerpt(services, await captureText(...range), { notebookId: notebook.id });
  const listExcerpts = (id = notebook.id) => storage.items.listDocumentItems(id, ['excerpt']);
  const findAnchor = async () => storage.excerpts.findAnchor((await listExcerpts())[0].source);

  async function readAnchoredText() {
    const location = (await findAnchor())!;
    const layout = await session.pdfPages!.textSource.loadLayout(location.pageIndex);
    return getQuotedText(
      layout,
      location.anchor.rects.map((rect) => mapSourceRect(location, rect)),
    );
  }

  const functions = {
    locateText,
    captureText,
    sendText,
    listExcerpts,
    findAnchor,
    readAnchoredText,
  };
  return { ...services, ...functions, pdf, notebook, session };
}

describe('the text of an excerpt', () => {
  it('has no line-end hyphen, except in a compound', async () => {
    const source = await openSource(await createSlides(CELLS));
    expect((await source.captureText(0, 'Every', 'biologists.')).text).toBe(
      'Every cell has a thin outer membrane that is well-known to biologists.',
    );
  });

  it('joins a paragraph across columns and pages, and starts a line for each other one', async () => {
    const { session } = await openSource(await createPaperPdf());
    const { structureSource } = session.pdfPages!;
    const parts = [0, 1].map(async (pageIndex) => {
      const structure = await structureSource.loadStructure(pageIndex);
      const ranges = listFlowRanges(structure, null, null);
      return { pageIndex, ranges, rects: getRangeRects(structure.layout, ranges[0]) };
    });
    const region = { type: 'text', parts: await Promise.all(parts) } as const;
    const { text, origins } = await captureExcerpt(session, structureSource, region, ['iv', '2']);
    expect(text).toContain('runs from the left column into the right one.');
    expect(text).toContain('starts here and finishes on the second page.');
    expect(text).toContain('their place.\n1.1 Scope\nReaders of');
    expect(text.slice(origins[1].textOffset)).toMatch(/^ finishes on/);
    expect(origins.map(({ source }) => source.pageLabel)).toEqual(['iv', null]);
  });

  it('omits what an unapplied redaction mark covers', async () => {
    const source = await openSource(await createSlides(ENERGY));
    const { model } = source.session;
    const rects = await source.locateText(0, 'most', 'plants');
    const fields = { kind: 'redaction', origin: 'selection', rects, quotedText: null } as const;
    model.applyChange({ added: [{ ...buildItemBase(model.pages[0].id), ...fields }], removed: [] });
    expect((await source.captureText(0, 'Mito', 'instead')).text).toBe(
      'Mitochondria make [redacted] capture light instead',
    );
    const readForClipboard = (end: number) =>
      readRedactedPassage(model, source.session.pdfPages!.structureSource, [
        { pageIndex: 0, ranges: [{ start: 0, end }] },
      ]);
    expect(await readForClipboard(25)).toBe('Mitochondria make [redacted]');
    expect(await readForClipboard(12)).toBeNull();
  });
});

describe('an excerpt that is older than a redaction mark', () => {
  async function exportMarkedExcerpt(markedWords: [string, string], password?: string) {
    const bytes = await createPdf({ pages: [{ lines: ENERGY }], password });
    const source = await openSource(bytes, password ? [password] : []);
    const { model } = source.session;
    await source.sendText(0, 'Mito', 'capture');
    const rects = await source.locateText(0, ...markedWords);
    const fields = { kind: 'redaction', origin: 'selection', rects, quotedText: null } as const;
    model.applyChange({ added: [{ ...buildItemBase(model.pages[0].id), ...fields }], removed: [] });
    await model.saveQueue.flush();
    const { path } = await exportDocument(source, source.notebook, DEFAULT_EXPORT_OPTIONS);
    expect((await source.listExcerpts())[0].text).not.toContain('[redacted]');
    const [{ text }] = await readPdfPages(source.fileSystem.readFile(path));
    expect(await hasMarkedExcerpts(source, source.notebook.id)).toBe(text.includes('[redacted]'));
    return text.replace(/\s+/g, ' ').replace(/ ?Cells, page 1$/, '');
  }

  it.each([
    ['most', 'and', 'Mitochondria make [redacted] plants capture'],
    ['of', 'of', 'Mitochondria make most [redacted] the fuel and plants capture'],
    ['chond', 'chond', '[redacted] make most of the fuel and plants capture'],
    ['plants', 'light', 'Mitochondria make most of the fuel and [redacted]'],
    ['instead', 'instead', 'Mitochondria make most of the fuel and plants capture'],
  ])('is exported without the text from "%s" to "%s"', async (first, last, expected) => {
    expect(await exportMarkedExcerpt([first, last])).toBe(expected);
  });

  it.each([
    [undefined, 'of', 'The membrane [redacted] the cell'],
    [undefined, 'brane', 'The [redacted] of the cell'],
    ['key', 'of', '[redacted]'],
  ])('with password %s loses "%s" on its second page', async (password, word, expected) => {
    const pages = [{ lines: ['The mem-'] }, { lines: ['brane of the cell'] }];
    const source = await openSource(
      await createPdf({ pages, password }),
      password ? [password] : [],
    );
    const { session, locateText } = source;
    const parts = [
      { pageIndex: 0, rects: await locateText(0, 'The', '-') },
      { pageIndex: 1, rects: await locateText(1, 'brane', 'cell') },
    ];
    const { structureSource } = session.pdfPages!;
    const captured = await captureExcerpt(session, structureSource, { type: 'text', parts }, null);
    await insertExcerpt(source, captured, { notebookId: source.notebook.id });
    const rects = await locateText(1, word, word);
    const fields = { kind: 'redaction', origin: 'selection', rects, quotedText: null } as const;
    const added = [{ ...buildItemBase(session.model.pages[1].id), ...fields }];
    await source.storage.items.commitChange(source.pdf.id, { added, removed: [] });
    const { path } = await exportDocument(source, source.notebook, DEFAULT_EXPORT_OPTIONS);
    const [{ text }] = await readPdfPages(source.fileSystem.readFile(path));
    expect(text.replace(/\s+/g, ' ').replace(/ ?Cells, page 1$/, '')).toBe(expected);
  });

  it('is exported without any text if its PDF is protected', async () => {
    expect(await exportMarkedExcerpt(['most', 'most'], 'key')).toBe('[redacted]');
  });
});

describe('placement', () => {
  it('finds a rectangle on the page that touches no note, at any rotation', () => {
    const random = new Random('placement');
    const getNumber = (max: number) => random.drawNumber(0, max);
    let placedCount = 0;
    for (let run = 0; run < 400; run++) {
      const rotation = ([0, 90, 180, 270] as const)[run % 4];
      const geometry = { widthPt: 595, heightPt: 842, rotation };
      const createRect = (side: number) => ({
        x: getNumber(595),
        y: getNumber(842),
        width: getNumber(side),
        height: getNumber(side),
      });
      const notes = Array.from({ length: run % 7 }, () => createRect(80));
      const rect = findFreeRect(geometry, notes, createRect(300), run % 3 ? createRect(0) : null);
      if (!rect) continue;
      placedCount++;
      expect(notes.filter((note) => intersectsRect(note, rect))).toEqual([]);
      expect(getRectUnion([getWritableRect(geometry), rect])).toEqual(getWritableRect(geometry));
    }
    expect(placedCount).toBeGreaterThan(250);
  });

  it('follows the notes of a closed notebook, on a new page if necessary, and can be reverted', async () => {
    const source = await openSource(await createSlides(ENERGY));
    const { storage, notebook } = source;
    const [{ id: pageId }] = await storage.pages.listPages(notebook.id);
    const stroke = createPolylineStroke([{ x: 500, y: 720 }], { pageId });
    await storage.items.commitChange(notebook.id, { added: [stroke], removed: [] });
    const insertions = await Promise.all([1, 2].map(() => source.sendText(0, 'Mito', 'fuel')));
    const [first, second] = await source.listExcerpts();
    const pageIds = (await storage.pages.listPages(notebook.id)).map(({ id }) => id);
    expect([first.pageId, second.pageId]).toEqual(pageIds);
    expect(first.rect.y).toBeGreaterThan(getItemBounds(stroke).y);
    expect(await storage.search.searchItems('most of the', 9)).toHaveLength(2);
    expect(await storage.library.getDocument(source.pdf.id)).toMatchObject({ hasNotes: false });
    expect(source.session.model.canUndo).toBe(false);

    for (const insertion of insertions) await revertInsertion(source, insertion);
    expect(await storage.items.listDocumentItems(notebook.id)).toEqual([stroke]);
    expect(await storage.pages.listPages(notebook.id)).toHaveLength(1);
    expect(await storage.checkIntegrity()).toEqual([]);
  });

  it('continues a long text on further pages without losing a word', async () => {
    const source = await openSource(await createSlides(ENERGY));
    const text = Array.from({ length: 1500 }, (_, index) => `word${index}`).join(' ');
    const captured = { ...(await source.captureText(0, 'Mito', 'fuel')), text };
    await insertExcerpt(source, captured, { notebookId: source.notebook.id });
    const excerpts = await source.listExcerpts();
    expect(excerpts.map((excerpt) => excerpt.text).join(' ')).toBe(text);
    expect(new Set(excerpts.map(({ pageId }) => pageId)).size).toBe(excerpts.length);
    expect(excerpts.length).toBeGreaterThan(2);
  });
});

describe('the source of an excerpt', () => {
  it('follows inserted space, an inserted page, a rename and a new version', async () => {
    const source = await openSource(await createSlides(CELLS, ENERGY));
    const { storage, pdf } = source;
    const { model } = source.session;
    const expectCaption = (fields: object) =>
      vi.waitFor(async () => expect((await source.listExcerpts())[0].source).toMatchObject(fields));
    await source.sendText(1, 'plants', 'light');
    const page = model.pages[1];
    const marginsPt = { left: 50, top: 0, right: 0, bottom: 0 };
    const space = { marginsPt, gaps: [{ axis: 'y', offsetPt: 108, sizePt: 90 } as const] };
    const [paper] = await storage.pages.listPages(source.notebook.id);
    model.applyChange({
      added: [],
      removed: [],
      removedPages: [{ page, pageIndex: 1 }],
      insertedPages: [
        { page: { ...paper, id: 'paper' }, pageIndex: 0 },
        { page: { ...page, space }, pageIndex: 2 },
      ],
    });
    await expectCaption({ pageIndex: 2 });
    expect(await source.readAnchoredText()).toBe('plants capture light');
    await storage.library.renameEntry(getEntryRef(pdf), 'Biology');
    await expectCaption({ name: 'Biology' });

    await source.updateDocument(pdf, await createSlides(CELLS, VIRUSES, ['Energy', ...ENERGY]));
    await expectCaption({ pageIndex: 3 });
    expect(await source.readAnchoredText()).toBe('plants capture light');
    await source.updateDocument(pdf, await createSlides(CELLS, VIRUSES, ['Energy', ENERGY[0]]));
    expect(await source.findAnchor()).toMatchObject({
      document: { id: pdf.id },
      anchor: { target: 'removedText' },
    });
  });

  it('is found in the trash after its page is deleted, and nowhere once that is emptied', async () => {
    const source = await openSource(await createSlides(CELLS, ENERGY));
    const { storage, pdf } = source;
    await source.sendText(1, 'plants', 'light');
    await storage.pages.applyPagePlan(buildPagePlan([pdf], [[0]]), null);
    const { document } = (await source.findAnchor())!;
    expect([document.id === pdf.id, document.deletedAt]).toEqual([false, expect.any(Number)]);
    await storage.trash.purgeEntries([getEntryRef(document)]);
    expect(await source.findAnchor()).toBeNull();
    expect(await source.listExcerpts()).toHaveLength(1);
  });

  it('is the copy of the PDF only if the notebook was copied together with it', async () => {
    const source = await openSource(await createSlides(ENERGY));
    const { storage, pdf, notebook } = source;
    await source.sendText(0, 'plants', 'light');
    async function copyToFolder(name: string, entries: { id: string }[]) {
      const folder = await storage.library.createFolder(name, null);
      await storage.library.copyEntries(entries.map(getEntryRef), folder.id);
      const copies = await storage.library.listDocuments(folder.id, SORT_BY_NAME);
      const [excerpt] = await source.listExcerpts(copies.at(-1)!.id);
      return { copies, location: await storage.excerpts.findAnchor(excerpt.source) };
    }
    const { copies, location } = await copyToFolder('Both', [pdf, notebook]);
    expect(location?.document.id).toBe(copies[0].id);
    expect((await copyToFolder('Alone', [notebook])).location?.document.id).toBe(pdf.id);
    expect((await source.findAnchor())?.document.id).toBe(pdf.id);
  });
});
