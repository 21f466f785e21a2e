import { describe, expect, it, vi } from 'vitest';
import { buildPaperPages } from '../../../test/fixtures/sampleLibrary';
import { createTestStorage } from '../../../test/support/testStorage';
import { DOCUMENT_BATCH_SIZE, LibraryStore } from './LibraryStore';

async function createStore(documentCount: number) {
  const { storage } = await createTestStorage();
  const names = Array.from({ length: documentCount }, (_, index) => `Week ${index + 1}`);
  for (const name of names) await storage.library.createNotebook(name, null, buildPaperPages(1));
  const store = new LibraryStore(storage.library, null);
  const stopWatching = store.watchLibrary({ sortKey: 'name', isDescending: false });
  await store.refreshListing();
  const listNames = () => store.listing!.entries.map(({ name }) => name);
  return { storage, store, names, listNames, stopWatching };
}

describe('LibraryStore', () => {
  it('loads one batch, and more on request', async () => {
    const { store, names, listNames } = await createStore(DOCUMENT_BATCH_SIZE + 5);
    expect(listNames()).toEqual(names.slice(0, DOCUMENT_BATCH_SIZE));
    await store.loadMoreDocuments();
    expect(listNames()).toEqual(names);
  });

  it('selects documents that were not loaded', async () => {
    const { store, names } = await createStore(2 * DOCUMENT_BATCH_SIZE + 5);
    store.startSelection();
    await store.selectAllEntries();
    expect(store.selectedEntries).toHaveLength(names.length);
  });

  it('keeps the selection order, and omits an entry that was removed from the folder', async () => {
    const { storage, store } = await createStore(3);
    const [first, second, third] = store.listing!.entries;
    for (const { id } of [third, second, first]) store.toggleSelection(id);
    await storage.trash.trashEntries([second]);
    await vi.waitFor(() => expect(store.selectedEntries).toEqual([third, first]));
  });

  it('runs no query after unsubscribing', async () => {
    const { storage, stopWatching } = await createStore(1);
    const listSpy = vi.spyOn(storage.library, 'listDocuments');
    stopWatching();
    await storage.library.createFolder('Work', null);
    expect(listSpy).not.toHaveBeenCalled();
  });

  it('reports a failed load and recovers on retry', async () => {
    const { storage, store } = await createStore(1);
    const error = new Error('disk I/O error');
    vi.spyOn(storage.library, 'listDocuments').mockRejectedValueOnce(error);
    await store.refreshListing();
    expect(store.loadError).toBe(error);
    await store.refreshListing();
    expect(store.loadError).toBeNull();
  });

  it('reports an unknown folder, and one whose parent is in the trash, as missing', async () => {
    const { storage } = await createTestStorage();
    const parent = await storage.library.createFolder('Work', null);
    const child = await storage.library.createFolder('A', parent.id);
    await storage.trash.trashEntries([{ type: 'folder', id: parent.id }]);
    for (const folderId of [child.id, 'unknown']) {
      const store = new LibraryStore(storage.library, folderId);
      await store.refreshListing();
      expect(store.isFolderMissing).toBe(true);
    }
  });
});
