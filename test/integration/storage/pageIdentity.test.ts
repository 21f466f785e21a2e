import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Page } from '../../../src/domain/entities';
import { recoverLibrary } from '../../../src/storage/recovery/recoverLibrary';
import { NodeSqlDriver } from '../../fakes/NodeSqlDriver';
import { buildPaperPages, buildStroke, sampleFileInspector } from '../../fixtures/sampleLibrary';
import { restoreBackupBytes, writeBackupBytes } from '../../support/backup';
import {
  buildPagePlan,
  SORT_BY_NAME,
  getEntryRef,
  getRawDatabase,
} from '../../support/libraryState';
import { addSampleLibrary } from '../../support/sampleStorage';
import { createTestStorage, type TestStorage } from '../../support/testStorage';
import { createTemporaryDirectory } from './createTemporaryDirectory';

const SPACE = {
  marginsPt: { left: 0, top: 0, right: 120, bottom: 0 },
  gaps: [
    { axis: 'y', offsetPt: 300, sizePt: 80, detours: [{ startPt: 300, endPt: 500, shiftPt: -4 }] },
  ],
} as const;

function insertPage({ storage }: TestStorage, documentId: string, page: Page, pageIndex: number) {
  const pages = [{ page, pageIndex }];
  return storage.items.commitChange(documentId, {
    added: [],
    removed: [],
    removedPages: pages,
    insertedPages: pages,
  });
}

function listAllPages(device: TestStorage) {
  const rows = getRawDatabase(device).prepare('SELECT id FROM documents ORDER BY id').all();
  return Promise.all(rows.map(({ id }) => device.storage.pages.listPages(String(id))));
}

/** Its sample PDF has a paper page and a page with space. Another PDF is unedited. */
async function createEditedLibrary() {
  const device = await createTestStorage({
    sqlDriver: new NodeSqlDriver(createTemporaryDirectory()),
  });
  const sample = await addSampleLibrary(device);
  await device.addPdf(Buffer.from('%PDF unedited'), { pageCount: 20 });
  await insertPage(device, sample.pdf.id, { ...sample.pdfPages[0], space: SPACE }, 0);
  await insertPage(device, sample.pdf.id, buildPaperPages(1)[0], 1);
  return { ...device, ...sample, expectedPages: await listAllPages(device) };
}

it('changes no other page row when it inserts or moves a page', async () => {
  const device = await createTestStorage();
  const pages = buildPaperPages(100);
  const { id } = await device.storage.library.createNotebook('Notes', null, pages);
  const readOtherRows = (page: Page) =>
    getRawDatabase(device).prepare('SELECT * FROM pages WHERE id != ?').all(page.id);
  for (const [page, pageIndex] of [
    [buildPaperPages(1)[0], 0],
    [buildPaperPages(1)[0], 63],
    [pages[0], 90],
  ] as const) {
    const expectedRows = readOtherRows(page);
    await insertPage(device, id, page, pageIndex);
    expect(readOtherRows(page)).toEqual(expectedRows);
    expect((await device.storage.pages.listPages(id))[pageIndex].id).toBe(page.id);
  }
});

it('keeps the page order and indexes through insertions, deletions and permutations', async () => {
  const device = await createTestStorage();
  const { library, pages } = device.storage;
  const edit = fc.tuple(fc.nat(), fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7], { minLength: 7 }));
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { maxLength: 6 }), async (edits) => {
      let expectedPages = buildPaperPages(8);
      const notebook = await library.createNotebook('Notes', null, expectedPages);
      for (const [position, keptIndexes] of edits) {
        await pages.applyPagePlan(buildPagePlan([notebook], [keptIndexes]), null);
        expectedPages = keptIndexes.map((index) => expectedPages[index]);
        const [page] = buildPaperPages(1);
        const pageIndex = position % (expectedPages.length + 1);
        await insertPage(device, notebook.id, page, pageIndex);
        expectedPages.splice(pageIndex, 0, page);
      }
      expect(await pages.listPages(notebook.id)).toMatchObject(expectedPages);
    }),
    { seed: 1, numRuns: 25 },
  );
  expect(await device.storage.checkIntegrity()).toEqual([]);
});

it('keeps the ID, source and space of every page through a backup', async () => {
  const source = await createEditedLibrary();
  const target = await createTestStorage();
  await restoreBackupBytes(target, await writeBackupBytes(source));
  expect(await listAllPages(target)).toEqual(source.expectedPages);
});

it.each(['snapshot', 'database'])(
  'keeps every page through a recovery from the %s',
  async (sourceName) => {
    const device = await createEditedLibrary();
    if (sourceName === 'snapshot') await device.storage.updateSnapshot();
    await device.storage.close();
    const services =
      sourceName === 'snapshot' ? { ...device, sqlDriver: new NodeSqlDriver() } : device;
    await recoverLibrary(services, sampleFileInspector);
    expect(await listAllPages(await createTestStorage(services))).toEqual(device.expectedPages);
  },
);

it('gives new page IDs to a copy, and to a restored version of a document that still exists', async () => {
  const device = await createEditedLibrary();
  const { storage, pdf } = device;
  const pages = await storage.pages.listPages(pdf.id);
  const zipBytes = await writeBackupBytes(device);
  await storage.items.commitChange(pdf.id, { added: [buildStroke(pages[0].id)], removed: [] });
  await restoreBackupBytes(device, zipBytes);
  await storage.library.copyEntries([getEntryRef(pdf)], pdf.folderId);
  const documents = await storage.library.listDocuments(pdf.folderId, SORT_BY_NAME);
  const pageLists = await Promise.all(
    documents.filter(({ kind }) => kind === 'pdf').map(({ id }) => storage.pages.listPages(id)),
  );
  expect(pageLists).toEqual(
    Array(3).fill(pages.map((page) => ({ ...page, id: expect.any(String) }))),
  );
  expect(new Set(pageLists.flat().map(({ id }) => id)).size).toBe(3 * pages.length);
  expect(await storage.pages.listPages(pdf.id)).toEqual(pages);
  expect(await storage.checkIntegrity()).toEqual([]);
});
