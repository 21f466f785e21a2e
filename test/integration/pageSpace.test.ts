import { expect, it, vi } from 'vitest';
import {
  createPageLayout,
  findPageIndex,
  getPageToScreenMatrix,
} from '../../src/canvas/viewport/pageLayout';
import type { DocumentModel } from '../../src/documents/DocumentModel';
import { DocumentRegistry } from '../../src/documents/DocumentRegistry';
import { exportDocument } from '../../src/documents/export/exportDocument';
import { DEFAULT_EXPORT_OPTIONS } from '../../src/documents/export/exportOptions';
import { deletePage, insertPage, updatePage } from '../../src/documents/notebooks/notebookPages';
import { enlargeMargins, removeMargins } from '../../src/documents/pageMargins';
import { executePagePlan } from '../../src/documents/pagePlans/executePagePlan';
import { mergeDocuments } from '../../src/documents/pagePlans/mergeDocuments';
import { PdfSessions } from '../../src/documents/PdfSessions';
import { invertMatrix, transformPoint } from '../../src/domain/geometry/matrix';
import type { PageSpace } from '../../src/domain/geometry/pageGeometry';
import { confineToPage } from '../../src/domain/items/confineToPage';
import { buildExtractPlan, buildReplacePlan } from '../../src/domain/pages/buildPlans';
import { getPageGeometry } from '../../src/domain/pages/page';
import { isFileChanged } from '../../src/domain/pages/pagePlan';
import { createPaperPage, DEFAULT_PAPER_FORMAT } from '../../src/domain/paper';
import { snapGap } from '../../src/domain/space/snapGap';
import { findMatchRects } from '../../src/domain/text/pageText';
import { FormValues } from '../../src/features/forms/FormValues';
import { createPageBreakHitSource } from '../../src/features/search/pageBreakHits';
import { loadPdfObstacles } from '../../src/features/space/loadPdfObstacles';
import { createFormPdf } from '../fixtures/formPdf';
import { createPdf } from '../fixtures/pdf';
import { buildAnnotation, buildStroke } from '../fixtures/sampleLibrary';
import { createScannedPdf, SCANNED_TEXT_ORIGIN } from '../fixtures/scannedPdf';
import { buildSourcePages } from '../support/pagePlanJobs';
import { readPdfPages } from '../support/pdfReader';
import { createNodeEngine } from '../support/nodeEngine';
import { createTestStorage } from '../support/testStorage';

const GAP_SIZE_PT = 80;
/** The gap lies between the first two lines of a fixture page. */
const SPACE: PageSpace = {
  marginsPt: { left: 188, top: 0, right: 0, bottom: 0 },
  gaps: [{ axis: 'y', offsetPt: 106, sizePt: GAP_SIZE_PT }],
};
const LINK_RECT = { x: 72, y: 110, width: 50, height: 16 };
const { signal } = new AbortController();

function createSlides(password?: string) {
  return createPdf({
    pages: [
      {},
      { lines: ['above', 'below'], links: [{ rect: LINK_RECT, target: { pageIndex: 2 } }] },
      { widthPt: 300 },
    ],
    outline: [{ title: 'Below', pageIndex: 1, topPt: 110 }],
    pageLabels: [{ startIndex: 0, style: 'r' }],
    password,
  });
}

async function openPdf(bytes: Uint8Array, properties = { pageCount: 3, encrypted: false }) {
  const { storage, fileSystem, addPdf } = await createTestStorage();
  const pdfEngine = createNodeEngine(fileSystem);
  const pdfSessions = new PdfSessions(storage, pdfEngine, (_, verifyPassword) =>
    verifyPassword('secret'),
  );
  const services = { storage, fileSystem, pdfEngine, pdfSessions };
  const document = await addPdf(bytes, properties);
  const session = await new DocumentRegistry(services).openSession(document.id, signal);
  await session.loadContent();
  return { services, storage, document, session, model: session.model };
}

function addPaper(model: DocumentModel, pageIndex: number) {
  insertPage(model, pageIndex, createPaperPage(DEFAULT_PAPER_FORMAT));
}

function addSpace(model: DocumentModel, pageIndex: number) {
  updatePage(model, model.pages[pageIndex], { ...model.pages[pageIndex], space: SPACE });
}

/** Returns slide 1, paper, slide 2 with `SPACE`, and slide 3. */
async function openEditedSlides() {
  const opened = await openPdf(await createSlides());
  addSpace(opened.model, 1);
  addPaper(opened.model, 1);
  await opened.model.saveQueue.flush();
  return opened;
}

it.each([false, true])(
  'stores paper and space without changing the file or the ink (encrypted: %s)',
  async (encrypted) => {
    const { storage, document, session, model } = await openPdf(
      await createSlides(encrypted ? 'secret' : undefined),
      { pageCount: encrypted ? 0 : 3, encrypted },
    );
    await session.pageMeasurer!.measureRemainingPages(signal);
    const stroke = buildStroke(model.pages[1].id);
    model.applyChange({ added: [stroke], removed: [] });
    addSpace(model, 1);
    addPaper(model, 1);
    await model.saveQueue.flush();
    const pages = await storage.pages.listPages(document.id);
    expect(pages.map((page) => page.paperStyle ?? page.pdfPageIndex)).toEqual([0, 'lined', 1, 2]);
    expect(pages[2].space).toEqual(SPACE);
    expect(pages[2].geometry === null).toBe(encrypted);
    expect(await storage.library.getDocument(document.id)).toMatchObject({
      fileId: document.fileId,
      pageCount: 4,
    });
    expect(await storage.items.listPageItems(stroke.pageId)).toEqual([stroke]);
    expect(await storage.checkIntegrity()).toEqual([]);
  },
);

it('translates links, destinations and labels', async () => {
  const { pdf } = (await openEditedSlides()).session.pdfPages!;
  expect(pdf.pageCount).toBe(4);
  expect(await pdf.getPageLabels()).toEqual(['i', '', 'ii', 'iii']);
  expect(await pdf.getLinks(1)).toEqual([]);
  expect(await pdf.getLinks(2)).toMatchObject([
    { rect: { ...LINK_RECT, y: 110 + GAP_SIZE_PT }, target: { destination: { pageIndex: 3 } } },
  ]);
  expect(await pdf.getOutline()).toMatchObject([
    { destination: { pageIndex: 2, point: { y: 110 + GAP_SIZE_PT } } },
  ]);
});

it.each([
  ['above', 0],
  ['below', GAP_SIZE_PT],
])('finds "%s" on its document page, moved by %i points', async (query, offsetPt) => {
  const { pdfSession, pdfPages } = (await openEditedSlides()).session;
  const pageIndexes: number[] = [];
  await pdfPages!.textSource.searchPages(query, signal, ({ pages }) =>
    pageIndexes.push(...pages.map((page) => page.pageIndex)),
  );
  expect(pageIndexes).toEqual([2]);
  const [[sourceRect]] = findMatchRects(await pdfSession!.textSource.loadLayout(1), [], query);
  const [[rect]] = findMatchRects(await pdfPages!.textSource.loadLayout(2), [], query);
  expect(rect).toMatchObject({ x: sourceRect.x, y: expect.closeTo(sourceRect.y + offsetPt) });
  expect(await pdfPages!.textSource.getCoverage()).toEqual({
    hasText: true,
    failedPageCount: 0,
    unrecognisedPageCount: 0,
  });
});

it('moves form fields with a gap and keeps their values', async () => {
  const { storage, session, model } = await openPdf(await createFormPdf(), {
    pageCount: 2,
    encrypted: false,
  });
  const readField = async () =>
    (await session.pdfPages!.pdf.readForm()).fields.find(({ name }) => name === 'person.code')!;
  const values = new FormValues(model);
  await values.loadValues(storage.items);
  const field = await readField();
  values.setValue(field, 'AB12');
  addSpace(model, 0);
  addPaper(model, 0);
  const movedField = await readField();
  expect(movedField.widgets).toMatchObject([
    { pageIndex: 1, rect: { y: field.widgets[0].rect.y + GAP_SIZE_PT } },
  ]);
  expect(values.getValue(movedField)).toBe('AB12');
});

it('measures, lays out, hit-tests and confines to the writable rectangle', async () => {
  const { session, model } = await openEditedSlides();
  await session.pageMeasurer!.measureRemainingPages(signal);
  expect(model.pages.map((page) => page.geometry?.widthPt)).toEqual([612, 595.28, 612, 300]);
  // The page with `SPACE` is 800 points wide, so it has one dp per point.
  const layout = createPageLayout(model.pages, { width: 832, height: 600 });
  const camera = { x: 0, y: 0, zoom: 1 };
  const pageToScreen = getPageToScreenMatrix(layout, camera, 2);
  const { y } = transformPoint(pageToScreen, { x: 0, y: 792 + GAP_SIZE_PT });
  expect(transformPoint(invertMatrix(pageToScreen), { x: 16, y }).x).toBe(-188);
  expect([y, y + 16].map((screenY) => findPageIndex(layout, camera, { x: 0, y: screenY }))).toEqual(
    [2, 3],
  );
  const bounds = { x: 0, y: 0, width: 10, height: 10 };
  const matrix = confineToPage([1, 0, 0, 1, -999, 999], bounds, getPageGeometry(model.pages[2])!);
  expect(transformPoint(matrix, bounds)).toEqual({ x: -188, y: 782 + GAP_SIZE_PT });
});

it('keeps the adapter when pages are measured, and replaces it on undo', async () => {
  const { session, model } = await openEditedSlides();
  const { pdfPages } = session;
  await session.pageMeasurer!.measureRemainingPages(signal);
  expect(session.pdfPages).toBe(pdfPages);
  model.undo();
  model.undo();
  expect(await session.pdfPages!.pdf.getLinks(1)).toEqual(
    await session.pdfSession!.pdf.getLinks(1),
  );
});

type OpenedPdf = Awaited<ReturnType<typeof openPdf>>;

async function readExport(
  { services, document }: Pick<OpenedPdf, 'services' | 'document'>,
  content: 'notes' | 'flattened' | 'original',
) {
  const file = await exportDocument(services, document, { ...DEFAULT_EXPORT_OPTIONS, content });
  return readPdfPages(services.fileSystem.readFile(file.path));
}

async function listSources({ storage }: OpenedPdf, documentId: string) {
  const pages = await storage.pages.listPages(documentId);
  return pages.map((page) => `${page.paperStyle ?? page.pdfPageIndex}${page.space ? '+' : ''}`);
}

it('opens the file with its own page count', async () => {
  const { services, storage, document, session } = await openEditedSlides();
  await session.closePdf();
  const reopened = await services.pdfSessions.openSession(
    (await storage.library.getDocument(document.id))!,
  );
  expect(reopened!.pdf.pageCount).toBe(3);
});

it('exports paper and space with notes, and neither without', async () => {
  const opened = await openEditedSlides();
  const { model } = opened;
  addPaper(model, 0);
  const rects = [{ x: -100, y: 50, width: 20, height: 20, rotation: 0 as const }];
  const added = [0, 3].map((pageIndex) =>
    buildAnnotation(model.pages[pageIndex].id, { type: 'sticky', noteText: 'Note', rects }),
  );
  model.applyChange({ added, removed: [] });
  await model.saveQueue.flush();
  for (const content of ['notes', 'flattened'] as const) {
    const pages = await readExport(opened, content);
    expect(pages.map(({ widthPt }) => widthPt)).toEqual([595.28, 612, 595.28, 800, 300]);
    expect(pages[3]).toMatchObject({ heightPt: 792 + GAP_SIZE_PT, text: 'above\nbelow' });
  }
  const pages = await readExport(opened, 'notes');
  expect(pages[0].annotations).toMatchObject([{ contents: 'Note' }]);
  expect(pages[3].annotations.at(-1)?.rect).toEqual([-100, 722, -80, 742]);
  expect(await readExport(opened, 'original')).toHaveLength(3);
});

it('keeps paper and space through a reorder, and undoes them afterwards', async () => {
  const opened = await openEditedSlides();
  const { services, document, session, model } = opened;
  const plan = buildReplacePlan(document, buildSourcePages([2, 3, 1, 0]));
  await session.runPageEdit(() => executePagePlan(services, plan, [session.pdfSession!.source]));
  expect(await listSources(opened, document.id)).toEqual(['0+', '1', 'lined', '2']);
  expect((await readExport(opened, 'notes')).map(({ text }) => text)).toEqual([
    'above\nbelow',
    'Page 3',
    '',
    'Page 1',
  ]);
  model.undo();
  model.undo();
  await model.saveQueue.flush();
  expect(await listSources(opened, document.id)).toEqual(['0', '1', '2']);
});

it('deletes paper without a new file', async () => {
  const opened = await openEditedSlides();
  const plan = buildReplacePlan(opened.document, buildSourcePages([0, 2, 3]));
  expect(isFileChanged(plan.pages, [opened.model.pages])).toBe(false);
  const { fileId } = await executePagePlan(opened.services, plan, []);
  expect(fileId).toBe(opened.document.fileId);
  expect(await listSources(opened, opened.document.id)).toEqual(['0', '1+', '2']);
});

it.each([
  [
    [1, 2],
    ['lined', '0+'],
  ],
  [[1], ['0']],
])('extracts the pages %j', async (indexes, expected) => {
  const opened = await openEditedSlides();
  const { services, document, session } = opened;
  const plan = buildExtractPlan(document, buildSourcePages([0, 1, 2, 3]), indexes);
  const extract = await executePagePlan(services, plan, [session.pdfSession!.source]);
  expect(await listSources(opened, extract.id)).toEqual(expected);
  expect(await readExport({ services, document: extract }, 'notes')).toHaveLength(indexes.length);
});

it('merges documents with paper and space', async () => {
  const opened = await openEditedSlides();
  const document = (await opened.storage.library.getDocument(opened.document.id))!;
  const plan = buildExtractPlan(document, buildSourcePages([0, 1, 2, 3]), [1, 2]);
  const extract = await executePagePlan(opened.services, plan, [opened.session.pdfSession!.source]);
  const merged = await mergeDocuments(opened.services, [extract, document]);
  expect((await listSources(opened, merged.id)).join()).toBe('lined,0+,1,lined,2+,3');
});

it('restores paper and space with the previous version after a failed verification', async () => {
  const opened = await openEditedSlides();
  const { services, storage, document, session } = opened;
  vi.spyOn(services.pdfEngine, 'verifyAllPages').mockReturnValue(new Promise(() => {}));
  const plan = buildReplacePlan(document, buildSourcePages([3, 2, 0]));
  const { fileId } = await executePagePlan(services, plan, [session.pdfSession!.source]);
  await storage.verifications.failVerification(fileId!);
  const [{ restored }] = await storage.verifications.listFailures();
  expect(await listSources(opened, restored!.id)).toEqual(['0', 'lined', '1+', '2']);
  expect(await storage.checkIntegrity()).toEqual([]);
});

it('changes the margins of all pages in one step, and keeps the part that holds unsaved ink', async () => {
  const { storage, session, model } = await openPdf(await createSlides());
  await session.pageMeasurer!.measureRemainingPages(signal);
  const { pdfPages } = session;
  const target = { side: 'left', pageId: null } as const;
  const listMargins = () => model.pages.map(({ space }) => space?.marginsPt.left ?? 0);
  enlargeMargins(model, target, 200);
  const rects = [{ x: -100, y: 50, width: 20, height: 20, rotation: 0 as const }];
  const note = buildAnnotation(model.pages[1].id, { type: 'sticky', noteText: 'Note', rects });
  model.applyChange({ added: [note], removed: [] });
  expect(await removeMargins(model, storage.items, target)).toBe(1);
  expect(listMargins()).toEqual([0, 104, 0]);
  model.undo();
  expect(listMargins()).toEqual([200, 200, 200]);
  expect(session.pdfPages).toBe(pdfPages);
});

it('restores deleted paper from the trash into its PDF', async () => {
  const opened = await openEditedSlides();
  const { storage, document, model } = opened;
  model.applyChange({ added: [buildStroke(model.pages[1].id)], removed: [] });
  await deletePage(model, model.pages[1]);
  await model.saveQueue.flush();
  const [{ id }] = await storage.trash.listEntries();
  await storage.trash.restoreEntries([{ type: 'document', id }]);
  expect(await listSources(opened, document.id)).toEqual(['0', 'lined', '1+', '2']);
  expect(await storage.checkIntegrity()).toEqual([]);
});

it('snaps a gap between the lines of a scan that has no text', async () => {
  const lines = ['Harbour traffic fell all winter', 'and the harbour froze at last'];
  const { session, model } = await openPdf(await createScannedPdf([{ lines }]), {
    pageCount: 1,
    encrypted: false,
  });
  await session.pageMeasurer!.measurePage(0);
  const geometry = getPageGeometry(model.pages[0])!;
  const pdfRects = await loadPdfObstacles(session.pdfPages!, 0, geometry);
  const { x, y: baselinePt } = SCANNED_TEXT_ORIGIN;
  const { positionPt } = snapGap(geometry, { pdfRects, noteRects: [] }, { x, y: baselinePt - 2 });
  // The next line's ascenders begin 8 pt below the baseline.
  expect(positionPt - baselinePt).toBeGreaterThan(1);
  expect(positionPt - baselinePt).toBeLessThan(8);
});

it('marks both halves of a match that an added page divides', async () => {
  const pages = [{ lines: ['It starts here and'] }, { lines: ['ends there'] }, {}];
  const { session, model } = await openPdf(await createPdf({ pages }));
  addPaper(model, 1);
  const search = createPageBreakHitSource(session.pdfPages!.textSource).createSearch(
    'here and ends',
  );
  await search.searchPages(signal, () => undefined);
  expect(await search.loadHitRects(0)).toMatchObject([[{}]]);
  expect(await search.loadContinuedRects!(1)).toEqual([]);
  expect(await search.loadContinuedRects!(2)).toMatchObject([{ x: expect.closeTo(72, 0) }]);
});
