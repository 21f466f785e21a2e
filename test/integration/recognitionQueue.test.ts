/** The engine is real except for Tesseract, which "finds" the number of each page of the file. */
import { when } from 'mobx';
import { expect, it, onTestFinished, vi } from 'vitest';
import { exportDocument } from '../../src/documents/export/exportDocument';
import { DEFAULT_EXPORT_OPTIONS } from '../../src/documents/export/exportOptions';
import { DocumentRegistry } from '../../src/documents/DocumentRegistry';
import { PdfSessions } from '../../src/documents/PdfSessions';
import { TextRecogniser } from '../../src/documents/recognition/TextRecogniser';
import type { Document } from '../../src/domain/entities';
import { SETTINGS } from '../../src/domain/settings';
import { reportStrokeStart, reportUserActivity } from '../../src/domain/userActivity';
import type { PdfEngine } from '../../src/engine/PdfEngine';
import { PdfError } from '../../src/engine/rpc/types';
import { createPdf } from '../fixtures/pdf';
import { SAMPLE_RECOGNISED_LINE } from '../fixtures/sampleLibrary';
import { restoreBackupBytes, writeBackupBytes } from '../support/backup';
import { buildPagePlan, getEntryRef, getRawDatabase } from '../support/libraryState';
import { createNodeEngine } from '../support/nodeEngine';
import { readPdfPages } from '../support/pdfReader';
import { createTestStorage, restartTestStorage, type TestStorage } from '../support/testStorage';

const PASSWORD = 'secret';
const PICTURE_PAGE = { lines: [], filledRects: [{ x: 20, y: 20, width: 90, height: 90 }] };
const { signal } = new AbortController();

function startApp(testStorage: TestStorage) {
  const { storage, fileSystem } = testStorage;
  const nodeEngine = createNodeEngine(fileSystem);
  const onRecognise = vi.fn<(pageIndex: number) => unknown>();
  const pdfEngine: Pick<PdfEngine, 'openDocument'> = {
    openDocument: async (source) => ({
      ...(await nodeEngine.openDocument(source)),
      async recognisePage({ pageIndex }) {
        await onRecognise(pageIndex);
        return {
          language: 'eng',
          lines: [{ ...SAMPLE_RECOGNISED_LINE, text: `sheet${pageIndex}` }],
        };
      },
    }),
  };
  const pdfSessions = new PdfSessions(storage, pdfEngine, (_, verify) => verify(PASSWORD));
  const documents = new DocumentRegistry({ storage, pdfSessions });
  const recogniser = new TextRecogniser({ storage, pdfSessions, documents });
  const stopRecognising = recogniser.startRecognising();
  onTestFinished(stopRecognising);
  return {
    ...testStorage,
    pdfEngine: nodeEngine,
    pdfSessions,
    documents,
    recogniser,
    stopRecognising,
    onRecognise,
    listRecognisedIndexes: () => onRecognise.mock.calls.flat(),
    waitUntilFinished: () => when(() => !recogniser.isRunning),
    addScan: async (pageCount: number, password?: string) =>
      testStorage.addPdf(
        await createPdf({ pages: Array(pageCount).fill(PICTURE_PAGE), password }),
        {
          pageCount: password ? 0 : pageCount,
          encrypted: password !== undefined,
        },
      ),
    async readTexts(document: Document) {
      const { pdf, textSource, release } = (await pdfSessions.openSession(document))!;
      await textSource.indexMissingPages(signal);
      const texts: string[] = [];
      for (let pageIndex = 0; pageIndex < pdf.pageCount; pageIndex++) {
        texts.push((await textSource.loadPageText(pageIndex)).text);
        expect((await textSource.loadLayout(pageIndex)).text).toBe(texts[pageIndex]);
      }
      release();
      return texts;
    },
  };
}

async function startWithRecognisedScan(pageCount: number) {
  const app = startApp(await createTestStorage());
  const scan = await app.addScan(pageCount);
  await app.recogniser.queueDocument(scan.id);
  await app.waitUntilFinished();
  return { ...app, scan };
}

it('recognises only scanned pages, from the current one, and updates an open document', async () => {
  const app = startApp(await createTestStorage());
  const pages = [PICTURE_PAGE, { lines: ['Typed'] }, PICTURE_PAGE, PICTURE_PAGE];
  const scan = await app.addPdf(await createPdf({ pages }), { pageCount: 4 });
  const { textSource } = (await app.pdfSessions.openSession(scan))!;
  expect(await app.readTexts(scan)).toEqual(['', 'Typed', '', '']);
  expect(await textSource.getCoverage()).toMatchObject({ unrecognisedPageCount: 3 });
  const listener = vi.fn();
  textSource.subscribe(listener);

  app.recogniser.prioritiseDocument(scan.id, (await app.storage.pages.listPages(scan.id))[2].id);
  await app.waitUntilFinished();
  expect(app.listRecognisedIndexes()).toEqual([2, 3, 0]);
  expect(listener).toHaveBeenCalledTimes(3);
  expect(await app.readTexts(scan)).toEqual(['sheet0', 'Typed', 'sheet2', 'sheet3']);
  expect(await app.storage.search.searchPageTexts('sheet3', 5, 5)).toMatchObject([
    { pageIndex: 3 },
  ]);
  expect(await textSource.getCoverage()).toMatchObject({ unrecognisedPageCount: 0 });
  expect(await app.storage.library.getDocument(scan.id)).toMatchObject({
    modifiedAt: scan.modifiedAt,
  });
});

it.each([
  ['resumes after a restart', false, [1, 2]],
  ['stays cancelled after a restart', true, []],
])('%s', async (_, isCancelled, expectedIndexes) => {
  const app = startApp(await createTestStorage());
  const scan = await app.addScan(3);
  app.onRecognise.mockImplementation((pageIndex) => pageIndex > 0 && new Promise(() => {}));
  await app.recogniser.queueDocument(scan.id);
  await when(() => app.recogniser.getJob(scan.id)?.finishedPageCount === 1);
  if (isCancelled) app.recogniser.cancelJob(scan.id);
  app.stopRecognising();

  const restarted = startApp(await restartTestStorage(app));
  await restarted.storage.recognition.listQueuedDocumentIds();
  await restarted.waitUntilFinished();
  expect(restarted.listRecognisedIndexes()).toEqual(expectedIndexes);
  expect((await restarted.readTexts(scan))[0]).toBe('sheet0');
});

it('skips a page that fails, and tries only that page again', async () => {
  const app = startApp(await createTestStorage());
  const scan = await app.addScan(2);
  app.onRecognise.mockRejectedValueOnce(new PdfError('ENGINE_FAILED', 'timeout'));
  for (const expectedFailure of [{ failedPageCount: 1 }, undefined]) {
    await app.recogniser.queueDocument(scan.id);
    await app.waitUntilFinished();
    expect(app.recogniser.getFailure(scan.id)).toEqual(expectedFailure);
  }
  expect(app.listRecognisedIndexes()).toEqual([0, 1, 0]);
});

it('queues an import only if the setting is on', async () => {
  const app = startApp(await createTestStorage());
  const skippedScan = await app.addScan(1);
  await app.storage.settings.saveSetting(SETTINGS.recognisesImports, true);
  const scan = await app.addScan(1);
  await vi.waitFor(async () => expect(await app.readTexts(scan)).toEqual(['sheet0']), 20_000);
  expect(await app.readTexts(skippedScan)).toEqual(['']);
});

it('keeps recognised text through re-extraction, a copy and a page edit', async () => {
  const { storage, scan, ...app } = await startWithRecognisedScan(2);
  getRawDatabase(app).exec(
    'UPDATE page_texts SET version = 0; UPDATE documents SET is_indexed = 0',
  );
  expect(await app.readTexts(scan)).toEqual(['sheet0', 'sheet1']);
  await storage.library.copyEntries([getEntryRef(scan)], null);
  const file = await app.writeTemporaryFile('pdf', await createPdf({ pages: [PICTURE_PAGE] }));
  const edited = await storage.pages.applyPagePlan(buildPagePlan([scan], [[1]]), file);
  expect(await app.readTexts(edited)).toEqual(['sheet1']);
  expect(await storage.search.searchPageTexts('sheet', 5, 5)).toHaveLength(3);
  expect(app.onRecognise).toHaveBeenCalledTimes(2);
});

it('treats a recognised document as the same version as in an earlier or later backup', async () => {
  const app = startApp(await createTestStorage());
  const scan = await app.addScan(1);
  const earlierBackup = await writeBackupBytes(app);
  await app.recogniser.queueDocument(scan.id);
  await app.waitUntilFinished();
  expect(await restoreBackupBytes(app, earlierBackup)).toMatchObject({ addedCount: 0 });

  const otherDevice = startApp(await createTestStorage());
  await restoreBackupBytes(otherDevice, earlierBackup);
  const restoredScan = (await otherDevice.storage.library.getDocument(scan.id))!;
  expect(await otherDevice.readTexts(restoredScan)).toEqual(['']);
  const summary = await restoreBackupBytes(otherDevice, await writeBackupBytes(app));
  expect(summary).toMatchObject({ addedCount: 0 });
  expect(await otherDevice.readTexts(restoredScan)).toEqual(['sheet0']);
});

it('keeps the text of a protected PDF in memory, and exports it while it is open', async () => {
  const app = startApp(await createTestStorage());
  const scan = await app.addScan(1, PASSWORD);
  const view = new AbortController();
  const session = await app.documents.openSession(scan.id, view.signal);
  await session.loadContent();
  app.recogniser.prioritiseDocument(scan.id, session.model.pages[0].id);
  await app.waitUntilFinished();
  expect(await app.readTexts(session.document)).toEqual(['sheet0']);
  expect(await app.storage.recognition.listDocumentLines(scan.id)).toEqual([]);
  const { path } = await exportDocument(app, scan, DEFAULT_EXPORT_OPTIONS);
  expect(await readPdfPages(app.fileSystem.readFile(path), PASSWORD)).toMatchObject([
    { text: 'sheet0' },
  ]);

  view.abort();
  await when(() => app.pdfSessions.sessionCount === 0);
  expect(await app.readTexts(session.document)).toEqual(['']);
});

it('ends the job of a protected PDF that is locked, and discards its password', async () => {
  const app = startApp(await createTestStorage());
  const scan = await app.addScan(1, PASSWORD);
  const session = await app.documents.openSession(scan.id, signal);
  await session.loadContent();
  app.onRecognise.mockImplementation(() => session.closePdf());
  app.recogniser.prioritiseDocument(scan.id, session.model.pages[0].id);
  await when(() => app.pdfSessions.sessionCount === 0);
  expect(app.pdfSessions.isLocked(scan)).toBe(true);
  expect(app.recogniser.getJob(scan.id)).toBeUndefined();
  expect(app.recogniser.getFailure(scan.id)).toBeUndefined();
});

it('starts no page during a stroke', async () => {
  const app = startApp(await createTestStorage());
  const scan = await app.addScan(1);
  // The job's own extraction would wait for the stroke too.
  await app.readTexts(scan);
  reportStrokeStart();
  await app.recogniser.queueDocument(scan.id);
  await when(() => app.recogniser.getJob(scan.id)?.pageCount === 1);
  await app.readTexts(scan);
  expect(app.onRecognise).not.toHaveBeenCalled();
  reportUserActivity();
  await app.waitUntilFinished();
  expect(app.onRecognise).toHaveBeenCalledOnce();
});
