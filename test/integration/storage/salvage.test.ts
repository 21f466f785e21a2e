import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { recoverLibrary } from '../../../src/storage/recovery/recoverLibrary';
import { MemoryFileSystem } from '../../fakes/MemoryFileSystem';
import { NodeSqlDriver } from '../../fakes/NodeSqlDriver';
import {
  buildAnnotation,
  buildPaperPages,
  buildStroke,
  sampleFileInspector,
} from '../../fixtures/sampleLibrary';
import { addSampleLibrary } from '../../support/sampleStorage';
import { describeLibrary, getEntryRef, getRawDatabase } from '../../support/libraryState';
import { createTestStorage } from '../../support/testStorage';
import { createTemporaryDirectory } from './createTemporaryDirectory';

const PAGE_SIZE_BYTES = 4096;
const STROKES_PER_PAGE = 300;

/** A library with changes of every kind after its snapshot, among them a notebook named "Later". */
async function createClosedLibrary(strokesPerPage = 1) {
  const directory = createTemporaryDirectory();
  const device = await createTestStorage({ sqlDriver: new NodeSqlDriver(directory) });
  const { library, items, clips } = device.storage;
  const { notebook, notebookPages, pdf, pdfPages, work, clip } = await addSampleLibrary(device);
  const erasedStroke = buildStroke(notebookPages[0].id);
  await items.commitChange(notebook.id, { added: [erasedStroke], removed: [] });
  await device.storage.updateSnapshot();

  const [insertedPage, ...pages] = buildPaperPages(4);
  const insertedPages = [{ page: insertedPage, pageIndex: 0 }];
  await items.commitChange(notebook.id, { added: [], removed: [erasedStroke], insertedPages });
  const note = buildAnnotation(pdfPages[0].id, { type: 'sticky', noteText: 'Later', zIndex: 9 });
  await items.commitChange(pdf.id, { added: [note], removed: [] });
  await library.renameEntry(getEntryRef(work), 'Renamed');
  const later = await library.createNotebook('Later', null, pages);
  const added = pages.flatMap(({ id }) =>
    Array.from({ length: strokesPerPage }, (_, zIndex) => buildStroke(id, { zIndex })),
  );
  await items.commitChange(later.id, { added, removed: [] });
  const { id: fileId } = await device.writeTemporaryFile('aac', Buffer.from('unfinished'));
  await clips.saveClip({ ...clip, documentId: later.id, fileId, durationMs: null });
  await device.addPdf(Buffer.from('%PDF later'), { name: 'later.pdf' });

  const expectedState = await describeLibrary(device);
  const btreePages = getRawDatabase(device)
    .prepare('SELECT name, pageno, pagetype, ncell FROM dbstat')
    .all() as { name: string; pageno: number; pagetype: string; ncell: number }[];
  await device.storage.close();
  const databaseBytes = readFileSync(join(directory, 'library-0.db'));

  async function recoverCopy(damageFile: (databasePath: string) => void) {
    const copyDirectory = createTemporaryDirectory();
    const databasePath = join(copyDirectory, 'library-0.db');
    writeFileSync(databasePath, databaseBytes);
    damageFile(databasePath);
    const damagedBytes = readFileSync(databasePath);
    const fileSystem = new MemoryFileSystem(device.fileSystem.files);
    const services = { sqlDriver: new NodeSqlDriver(copyDirectory), fileSystem };
    const summary = await recoverLibrary(services, sampleFileInspector);
    const recovered = await createTestStorage(services);
    expect(await recovered.storage.checkIntegrity()).toEqual([]);
    expect(await fileSystem.listFiles('files')).toEqual(await device.fileSystem.listFiles('files'));
    expect(readFileSync(databasePath).equals(damagedBytes)).toBe(true);
    const state = await describeLibrary(recovered);
    await recovered.storage.close();
    return { summary, state };
  }

  const recoverWithDamagedPages = (damagedPages: { pageno: number }[]) =>
    recoverCopy((databasePath) => {
      const bytes = Buffer.from(databaseBytes);
      for (const { pageno } of damagedPages) {
        bytes.fill('x', (pageno - 1) * PAGE_SIZE_BYTES, pageno * PAGE_SIZE_BYTES);
      }
      writeFileSync(databasePath, bytes);
    });
  const listLeaves = (...names: string[]) =>
    btreePages.filter(({ name, pagetype }) => names.includes(name) && pagetype === 'leaf');
  return {
    expectedState,
    btreePages,
    databaseBytes,
    listLeaves,
    recoverCopy,
    recoverWithDamagedPages,
  };
}

type LibraryState = Awaited<ReturnType<typeof describeLibrary>>;

const listPageItems = ({ documents }: LibraryState, path: string) =>
  documents[path].pages.map(({ items }) => items);

it('recovers every change after the snapshot when only indexes and caches are damaged', async () => {
  const { expectedState, btreePages, recoverWithDamagedPages } = await createClosedLibrary();
  const { state, summary } = await recoverWithDamagedPages(
    btreePages.filter(({ name }) => /_by_|autoindex|thumbnails|^files$/.test(name)),
  );
  expect(summary).toMatchObject({ isSalvaged: true, incompleteNames: [] });
  expect(state).toEqual(expectedState);
});

it('loses only the new strokes that were in the damaged leaves', async () => {
  const { expectedState, listLeaves, recoverWithDamagedPages } =
    await createClosedLibrary(STROKES_PER_PAGE);
  const leaves = listLeaves('strokes').filter((_, index) => index % 2 === 1);
  expect(leaves.length).toBeGreaterThan(3);
  const { state, summary } = await recoverWithDamagedPages(leaves);
  const lostCount = leaves.reduce((count, { ncell }) => count + ncell, 0);
  expect(listPageItems(state, '/Later').flat()).toHaveLength(3 * STROKES_PER_PAGE - lostCount);
  expect(summary.incompleteNames).toEqual(['Later']);
  expect({ ...state.documents, '/Later': null }).toEqual({
    ...expectedState.documents,
    '/Later': null,
  });
});

it('salvages a truncated file', async () => {
  const library = await createClosedLibrary(STROKES_PER_PAGE);
  const { state, summary } = await library.recoverCopy((databasePath) =>
    truncateSync(databasePath, library.databaseBytes.length - PAGE_SIZE_BYTES),
  );
  const lostCount = library.listLeaves('strokes').at(-1)!.ncell;
  expect(listPageItems(state, '/Later').flat()).toHaveLength(3 * STROKES_PER_PAGE - lostCount);
  expect(summary.incompleteNames).toContain('Later');
});

it.each(['strokes', 'items', 'stroke_styles', 'pages'])(
  'fills lost rows of %s from the snapshot, on a page that has moved since',
  async (tableName) => {
    const { expectedState, listLeaves, recoverWithDamagedPages } = await createClosedLibrary();
    const { state, summary } = await recoverWithDamagedPages(listLeaves(tableName));
    const path = '/Renamed/Biology/Lecture';
    expect(listPageItems(state, path)[2]).toEqual(listPageItems(expectedState, path)[2]);
    expect(state.documents[path].pages[2].paper).toEqual(
      expectedState.documents[path].pages[2].paper,
    );
    expect(summary.incompleteNames).toContain('Lecture');
  },
);

it('keeps the content of documents whose own rows are lost', async () => {
  const { expectedState, listLeaves, recoverWithDamagedPages } = await createClosedLibrary();
  const { state } = await recoverWithDamagedPages(listLeaves('documents', 'folders'));
  expect(listPageItems(state, '/later')).toEqual(listPageItems(expectedState, '/Later'));
  expect(listPageItems(state, '/Work/Biology/Lecture')).toEqual(
    // The path of an excerpt's source has the folder's old name too.
    JSON.parse(
      JSON.stringify(listPageItems(expectedState, '/Renamed/Biology/Lecture')).replace(
        '/Renamed/',
        '/Work/',
      ),
    ),
  );
  expect(state.documents['/later'].clips).toMatchObject([
    { fileId: 'unfinished', durationMs: null },
  ]);
  expect(state.documents['/later.pdf'].file).toBe('%PDF later');
});

it('collects the content of pages whose document is unknown in a notebook', async () => {
  const { expectedState, listLeaves, recoverWithDamagedPages } = await createClosedLibrary();
  const { state } = await recoverWithDamagedPages(listLeaves('pages', 'pages_by_document'));
  expect(listPageItems(state, '/Recovered notes').slice(-3)).toEqual(
    listPageItems(expectedState, '/Later'),
  );
});

it('builds a consistent library whichever table is damaged', async () => {
  const { btreePages, recoverWithDamagedPages } = await createClosedLibrary();
  for (const page of btreePages.filter(({ name, ncell }) => ncell && !/_by_|sqlite_/.test(name))) {
    const { state, summary } = await recoverWithDamagedPages([page]);
    expect(summary.isSalvaged, page.name).toBe(true);
    expect(state.documents['/later.pdf'].file, page.name).toBe('%PDF later');
  }
});
