import { afterEach, describe, expect, it, vi } from 'vitest';
import { openSampleLibrary } from '../../support/sampleStorage';
import { describeLibrary, getEntryRef, listDocumentNames } from '../../support/libraryState';
import { restartTestStorage } from '../../support/testStorage';

const DAY_MS = 24 * 60 * 60 * 1000;

afterEach(() => void vi.useRealTimers());

describe('a copy', () => {
  it('is complete, links to its own notebook and outlives its source', async () => {
    const library = await openSampleLibrary();
    const { storage, work } = library;
    const { documents } = await describeLibrary(library);
    await storage.library.copyEntries([getEntryRef(work)], null);
    await storage.trash.trashEntries([getEntryRef(work)]);
    await storage.trash.purgeEntries([getEntryRef(work)]);
    const [copy] = await storage.library.listFolders(null);
    expect(copy.name).toBe('Work (2)');
    await storage.library.renameEntry(getEntryRef(copy), 'Work');

    const state = await describeLibrary(await restartTestStorage(library));
    for (const [path, { file, clips, pages, sizeBytes }] of Object.entries(documents)) {
      expect(state.documents[path]).toMatchObject({ file, clips, pages, sizeBytes });
    }
  });

  it('of a PDF alone gets a copy of the linked notebook beside it', async () => {
    const library = await openSampleLibrary();
    await library.storage.library.copyEntries([getEntryRef(library.pdf)], null);
    const { documents } = await describeLibrary(library);
    expect(documents['/Paper.pdf'].pages[2].items[0]).toMatchObject({
      linkedNotebookId: '/Lecture',
    });
    const [firstPage, secondPage] = documents['/Work/Biology/Lecture'].pages;
    const items = secondPage.items.map((item) =>
      item.kind === 'excerpt'
        ? { ...item, source: { ...item.source, documentId: '/Paper.pdf' } }
        : item,
    );
    expect(documents['/Lecture'].pages).toEqual([firstPage, { ...secondPage, items }]);
  });
});

describe('the trash', () => {
  it('names the PDFs that link to a notebook, and a purge leaves no dangling link, even after an undo', async () => {
    const { storage, biology, pdf, pdfPages } = await openSampleLibrary();
    const [insert, ...otherItems] = await storage.items.listPageItems(pdfPages[2].id);
    const entries = [getEntryRef(biology)];
    expect(await storage.trash.listLinkingDocuments(entries)).toMatchObject([{ id: pdf.id }]);
    await storage.trash.trashEntries(entries);
    expect(await storage.trash.listLinkingDocuments(entries)).toMatchObject([{ id: pdf.id }]);
    await storage.trash.purgeEntries(entries);
    await storage.items.commitChange(pdf.id, { added: [insert], removed: [] });
    expect(await storage.items.listPageItems(pdfPages[2].id)).toEqual(otherItems);
  });

  it('keeps the notebook when the linking PDF is purged', async () => {
    const { storage, pdf, biology } = await openSampleLibrary();
    await storage.trash.trashEntries([getEntryRef(pdf)]);
    await storage.trash.purgeEntries([getEntryRef(pdf)]);
    expect(await listDocumentNames(storage, biology.id)).toEqual(['Lecture']);
  });

  it('expires entries after 30 days, except a notebook that a PDF still links to', async () => {
    const library = await openSampleLibrary();
    await library.storage.trash.trashEntries([getEntryRef(library.biology)]);
    const restartAfterDays = async (dayCount: number) => {
      vi.setSystemTime(Date.now() + dayCount * DAY_MS);
      const { storage } = await restartTestStorage(library);
      expect(await storage.checkIntegrity()).toEqual([]);
      return (await storage.trash.listEntries()).map(({ name }) => name);
    };
    expect(await restartAfterDays(29)).toEqual(['Biology', 'Old']);
    expect(await restartAfterDays(2)).toEqual(['Lecture']);
    expect(await restartAfterDays(31)).toEqual(['Lecture']);
  });
});

it('copies, counts and purges folders nested 1,200 deep', async () => {
  const { storage, work, biology, pdf } = await openSampleLibrary();
  let folder = biology;
  for (let depth = 2; depth < 1200; depth++)
    folder = await storage.library.createFolder('A', folder.id);
  await storage.library.moveEntries([getEntryRef(pdf)], folder.id);
  expect(await storage.library.getFolderPath(folder.id)).toHaveLength(1200);
  await storage.library.copyEntries([getEntryRef(work)], null);
  await storage.trash.trashEntries([getEntryRef(work)]);
  await storage.trash.purgeEntries([getEntryRef(work)]);
  const [copy] = await storage.library.listFolders(null);
  expect([copy.fileCount, await storage.library.countDescendantFiles(copy.id)]).toEqual([0, 2]);
});

it('puts a new PDF in the root when its folder has been deleted meanwhile', async () => {
  const { addPdf, oldFolder } = await openSampleLibrary();
  expect(await addPdf(Buffer.from('late'), { folderId: oldFolder.id })).toMatchObject({
    folderId: null,
  });
});

it('finds a duplicate PDF by content, outside the trash', async () => {
  const { storage, writeTemporaryFile, pdf } = await openSampleLibrary();
  const findDuplicate = async (content: string) =>
    storage.library.findDuplicatePdf(await writeTemporaryFile('pdf', Buffer.from(content)));
  expect(await findDuplicate('%PDF paper')).toMatchObject({ id: pdf.id });
  expect(await findDuplicate('%PDF pager')).toBeNull();
  expect(await findDuplicate('%PDF draft')).toBeNull();
});

it('counts a shared file once in the storage used', async () => {
  const { storage, work } = await openSampleLibrary();
  await storage.library.copyEntries([getEntryRef(work)], null);
  expect(await storage.getUsage()).toMatchObject({ pdfBytes: 21, audioBytes: 11, trashBytes: 10 });
});

it('searches names, notes, quotes, text boxes and PDF text, ignoring case and accents', async () => {
  const { search } = (await openSampleLibrary()).storage;
  expect(await search.searchNames('LO', 9)).toMatchObject({
    folders: [{ name: 'Biology' }],
    documents: [{ name: 'Locked.pdf' }],
  });
  expect(await search.searchNames('draft', 9)).toEqual({ folders: [], documents: [] });
  expect(await search.searchItems('RESUME', 9)).toMatchObject([
    { pageIndex: 1, text: 'Check the Résumé' },
  ]);
  expect(await search.searchItems('squiggly', 9)).toMatchObject([{ text: 'Quoted squiggly' }]);
  expect(await search.searchItems('zazo', 9)).toMatchObject([{ document: { name: 'Lecture' } }]);
  expect(await search.searchItems('%_', 9)).toEqual([]);
  expect(await search.searchPageTexts('Mitochondria', 9, 9)).toMatchObject([
    { pageIndex: 0 },
    { pageIndex: 2 },
  ]);
  expect(await search.searchPageTexts('Mitochondria', 9, 1)).toHaveLength(1);
});
