import { afterEach, expect, it, vi } from 'vitest';
import { BATCH_ROW_COUNT } from '../../../src/storage/database/batches';
import { Session } from '../../../src/storage/database/Session';
import { Transaction } from '../../../src/storage/database/Transaction';
import { buildPaperPages, buildStroke } from '../../fixtures/sampleLibrary';
import { BACKUP_OPTIONS } from '../../support/backup';
import { describeLibrary, getEntryRef, listDocumentNames } from '../../support/libraryState';
import { createTestStorage } from '../../support/testStorage';

const NOTEBOOK_COUNT = 120;

/** Many notebooks share a batch, and one spans several. */
async function createLargeFolder() {
  const library = await createTestStorage();
  const { storage } = library;
  const folder = await storage.library.createFolder('Term', null);
  for (let index = 0; index < NOTEBOOK_COUNT; index++) {
    const pages = buildPaperPages(index === 60 ? BATCH_ROW_COUNT : 1 + (index % 3));
    const { id } = await storage.library.createNotebook(`Week ${index}`, folder.id, pages);
    const added = pages.map((page) => buildStroke(page.id));
    added.push(buildStroke(pages[0].id, { color: '#ff0000', zIndex: 1 }));
    await storage.items.commitChange(id, { added, removed: [] });
  }
  return { ...library, folder };
}

async function countStatements(runOperation: () => Promise<unknown>) {
  const spies = [
    vi.spyOn(Transaction.prototype, 'runStatement'),
    vi.spyOn(Session.prototype, 'selectJoinedText'),
  ];
  await runOperation();
  return spies.reduce((sum, spy) => sum + spy.mock.calls.length, 0);
}

afterEach(() => vi.restoreAllMocks());

it('backs up and restores with fewer statements than documents', async () => {
  const source = await createLargeFolder();
  const target = await createTestStorage();
  const statementCount = await countStatements(async () => {
    await source.storage.backups.writeBackup('backup.zip', BACKUP_OPTIONS);
    target.fileSystem.files.set('backup.zip', source.fileSystem.readFile('backup.zip'));
    await target.storage.backups.restoreBackup('backup.zip', BACKUP_OPTIONS);
  });
  expect(statementCount).toBeLessThan(NOTEBOOK_COUNT / 2);
  expect(await describeLibrary(target)).toEqual(await describeLibrary(source));
  expect(await target.storage.checkIntegrity()).toEqual([]);
});

it('copies a folder with fewer statements than documents', async () => {
  const library = await createLargeFolder();
  const statementCount = await countStatements(() =>
    library.storage.library.copyEntries([getEntryRef(library.folder)], null),
  );
  expect(statementCount).toBeLessThan(NOTEBOOK_COUNT / 2);
  const { documents } = await describeLibrary(library);
  for (let index = 0; index < NOTEBOOK_COUNT; index++) {
    expect(documents[`/Term (2)/Week ${index}`].pages).toEqual(
      documents[`/Term/Week ${index}`].pages,
    );
  }
  expect(await library.storage.checkIntegrity()).toEqual([]);
});

it('resolves name conflicts between the documents of one batch', async () => {
  const { storage } = await createTestStorage();
  const folder = await storage.library.createFolder('Target', null);
  const createNotebook = (name: string, folderId: string | null) =>
    storage.library.createNotebook(name, folderId, buildPaperPages(1));
  await createNotebook('a', folder.id);
  const sources = [await createNotebook('A', null), await createNotebook('A (2)', null)];
  await storage.library.copyEntries(sources.map(getEntryRef), folder.id);
  expect(await listDocumentNames(storage, folder.id)).toEqual(['a', 'A (2)', 'A (2) (2)']);
});

it('hashes each of many PDFs of equal size at most twice', async () => {
  const { storage, fileSystem, addPdf, writeTemporaryFile } = await createTestStorage();
  const digestSpy = vi.spyOn(fileSystem, 'computeDigest');
  const findDuplicate = async (bytes: Buffer) =>
    storage.library.findDuplicatePdf(await writeTemporaryFile('pdf', bytes));
  const contents = Array.from({ length: 10 }, (_, index) => Buffer.from(`%PDF ${index}`));
  for (const [index, bytes] of contents.entries()) {
    expect(await findDuplicate(bytes)).toBeNull();
    await addPdf(bytes, { name: `Invoice ${index}` });
  }
  expect(await findDuplicate(contents[3])).toMatchObject({ name: 'Invoice 3.pdf' });
  expect(digestSpy).toHaveBeenCalledTimes(2 * contents.length);
});

it('notifies once after a deferring task, also when it fails', async () => {
  const { library } = (await createTestStorage()).storage;
  const listener = vi.fn();
  library.subscribe(listener);
  const task = library.deferNotifications(async () => {
    for (const name of ['A', 'B', '']) await library.createFolder(name, null);
  });
  await expect(task).rejects.toThrow('NAME_EMPTY');
  expect(listener).toHaveBeenCalledTimes(1);
  await library.createFolder('C', null);
  expect(listener).toHaveBeenCalledTimes(2);
});
