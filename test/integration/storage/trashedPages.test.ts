import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { invertChangeSet } from '../../../src/domain/changes/changeSet';
import { recoverLibrary } from '../../../src/storage/recovery/recoverLibrary';
import type { Storage } from '../../../src/storage/api/Storage';
import { NodeSqlDriver } from '../../fakes/NodeSqlDriver';
import { buildPaperPages, buildStroke, sampleFileInspector } from '../../fixtures/sampleLibrary';
import { openSampleLibrary } from '../../support/sampleStorage';
import { restoreBackupBytes, writeBackupBytes } from '../../support/backup';
import { describeLibrary, getEntryRef, listDocumentNames } from '../../support/libraryState';
import { createTestStorage, restartTestStorage, type TestStorage } from '../../support/testStorage';

async function deletePage(storage: Storage, notebookId: string, pageId: string) {
  const pages = await storage.pages.listPages(notebookId);
  const pageIndex = pages.findIndex(({ id }) => id === pageId);
  const removed = await storage.items.listPageItems(pageId);
  const change = { removedPages: [{ page: pages[pageIndex], pageIndex }], removed, added: [] };
  await storage.items.commitChange(notebookId, change);
  return change;
}

async function listTrashedPages({ trash }: Storage) {
  return (await trash.listEntries()).filter(({ kind }) => kind === 'page');
}

async function describeLecture(library: TestStorage) {
  const { pages, clips, sizeBytes } = (await describeLibrary(library)).documents[
    '/Work/Biology/Lecture'
  ];
  return { pages, clips, sizeBytes };
}

it('lists a deleted page in the trash until the deletion is undone', async () => {
  const library = await openSampleLibrary();
  const { storage, notebook, notebookPages } = library;
  const expected = await describeLecture(library);
  const change = await deletePage(storage, notebook.id, notebookPages[1].id);
  expect(await listTrashedPages(storage)).toMatchObject([
    { name: 'Page 2 of Lecture', folderName: 'Biology', childCount: 1 },
  ]);
  await storage.items.commitChange(notebook.id, invertChangeSet(change));
  expect(await listTrashedPages(storage)).toEqual([]);
  expect(await describeLecture(library)).toEqual(expected);
  expect(await storage.checkIntegrity()).toEqual([]);
});

it('trashes nothing for an empty page, a change of paper or an undone duplicate', async () => {
  const { storage, notebook, notebookPages } = await openSampleLibrary();
  const [page] = buildPaperPages(1);
  const duplication = {
    insertedPages: [{ page, pageIndex: 1, isCreated: true }],
    added: [buildStroke(page.id)],
    removed: [],
  };
  const updatedPages = [{ page: notebookPages[0], pageIndex: 0 }];
  await storage.items.commitChange(notebook.id, duplication, invertChangeSet(duplication), {
    insertedPages: updatedPages,
    removedPages: updatedPages,
    added: [],
    removed: [],
  });
  expect(await listTrashedPages(storage)).toEqual([]);
  await storage.items.commitChange(notebook.id, { ...duplication, added: [] });
  await deletePage(storage, notebook.id, page.id);
  expect(await listTrashedPages(storage)).toEqual([]);
});

it.each(
  Object.entries({
    'a restart': restartTestStorage,
    async 'a backup'(library: TestStorage) {
      const target = await createTestStorage();
      await restoreBackupBytes(target, await writeBackupBytes(library));
      return target;
    },
    async 'a recovery'({ storage, fileSystem }: TestStorage) {
      await storage.updateSnapshot();
      const device = { sqlDriver: new NodeSqlDriver(), fileSystem };
      await recoverLibrary(device, sampleFileInspector);
      return createTestStorage(device);
    },
  }),
)('restores a page with its image or its audio links after %s', async (_, reopenLibrary) => {
  for (const pageIndex of [0, 1]) {
    const library = await openSampleLibrary();
    const expected = await describeLecture(library);
    await deletePage(library.storage, library.notebook.id, library.notebookPages[pageIndex].id);
    if (pageIndex === 0) await library.storage.clips.deleteClip(library.clip);
    const reopened = await reopenLibrary(library);
    const { storage } = reopened;
    expect(await storage.trash.restoreEntries(await listTrashedPages(storage))).toEqual([
      { name: 'Lecture', folderName: 'Biology', pageIndex },
    ]);
    expect(await describeLecture(reopened)).toEqual(expected);
    expect(await listTrashedPages(storage)).toEqual([]);
    expect(await storage.checkIntegrity()).toEqual([]);
  }
});

it('restores the page order after any order of deletions and restores', async () => {
  const indexes = [0, 1, 2, 3, 4, 5];
  const property = fc.asyncProperty(
    fc.shuffledSubarray(indexes, { maxLength: 5 }),
    fc.array(fc.nat(), { minLength: indexes.length }),
    async (deletedIndexes, choices) => {
      const { storage } = await createTestStorage();
      const pages = buildPaperPages(indexes.length);
      const { id } = await storage.library.createNotebook('Notes', null, pages);
      const added = pages.map((page, zIndex) => buildStroke(page.id, { zIndex }));
      await storage.items.commitChange(id, { added, removed: [] });
      for (const index of deletedIndexes) await deletePage(storage, id, pages[index].id);
      const entries = await listTrashedPages(storage);
      while (entries.length > 0) {
        await storage.trash.restoreEntries(
          entries.splice(choices[entries.length] % entries.length, 1),
        );
      }
      expect((await storage.items.listDocumentItems(id)).map(({ zIndex }) => zIndex)).toEqual(
        indexes,
      );
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

it.each([
  ['restores a trashed notebook with its page', false, 'Lecture'],
  ['restores the page of a purged notebook as a notebook', true, 'Page 1 of Lecture'],
])('%s', async (_, isPurged, expectedName) => {
  const { storage, notebook, notebookPages, biology } = await openSampleLibrary();
  await deletePage(storage, notebook.id, notebookPages[0].id);
  await storage.trash.trashEntries([getEntryRef(notebook)]);
  if (isPurged) await storage.trash.purgeEntries([getEntryRef(notebook)]);
  await storage.trash.restoreEntries(await listTrashedPages(storage));
  expect(await listDocumentNames(storage, biology.id)).toEqual([expectedName]);
  expect(await storage.checkIntegrity()).toEqual([]);
});
