import * as fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { buildPaperPages, buildStroke } from '../../test/fixtures/sampleLibrary';
import { createTestStorage } from '../../test/support/testStorage';
import { invertChangeSet, type ChangeSet } from '../domain/changes/changeSet';
import type { PageItem } from '../domain/items/pageItems';
import { createSaveQueue } from './SaveQueue';

async function openQueue() {
  const { storage } = await createTestStorage();
  const [page] = buildPaperPages(1);
  const notebook = await storage.library.createNotebook('Notes', null, [page]);
  /** A transaction fails if it adds one of these. */
  const rejectedItems = new Set<PageItem>();
  const commitChange = vi.fn(async (documentId: string, ...changes: readonly ChangeSet[]) => {
    if (changes.some(({ added }) => added.some((item) => rejectedItems.has(item)))) {
      throw new Error('constraint failed');
    }
    await storage.items.commitChange(documentId, ...changes);
  });
  const queue = createSaveQueue({ ...storage.items, commitChange }, notebook.id);
  const listStoredIds = async () =>
    new Set((await storage.items.listDocumentItems(notebook.id)).map(({ id }) => id));
  return { storage, notebook, pageId: page.id, queue, commitChange, rejectedItems, listStoredIds };
}

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout'] }));
afterEach(() => vi.useRealTimers());

it('stores all waiting changes in one transaction, without the undone ones', async () => {
  const { storage, pageId, queue, commitChange, listStoredIds } = await openQueue();
  const [page] = buildPaperPages(1);
  const strokes = [pageId, pageId, page.id].map((id) => buildStroke(id));
  const insertion = { added: [], removed: [], insertedPages: [{ page, pageIndex: 1 }] };
  const changes: ChangeSet[] = strokes.map((stroke) => ({ added: [stroke], removed: [] }));
  for (const change of changes.toSpliced(2, 0, insertion)) {
    queue.enqueueChange(change);
    for (let index = 0; index < 100; index++) {
      queue.enqueueChange(invertChangeSet(change));
      queue.enqueueChange(change);
    }
  }
  expect(storage.saveStatus.isSaved).toBe(false);
  await queue.flush();
  expect(commitChange.mock.calls.map((call) => call.length - 1)).toEqual([1, 3]);
  expect(await listStoredIds()).toEqual(new Set(strokes.map(({ id }) => id)));
  expect(storage.saveStatus.isSaved).toBe(true);
});

it('stores changes and bookmarks before waiting cache writes, which do not count as unsaved', async () => {
  const { storage, notebook, pageId, queue } = await openQueue();
  let cacheWriteCount = 0;
  const cacheWrites = Array.from({ length: 50 }, (_, sizePx) =>
    storage.thumbnails
      .saveThumbnail({ document: notebook, pageId, sizePx }, 'image')
      .then(() => cacheWriteCount++),
  );
  expect(storage.saveStatus.isSaved).toBe(true);
  queue.enqueueChange({ added: [buildStroke(pageId)], removed: [] });
  await Promise.all([queue.flush(), storage.bookmarks.saveBookmark({ pageId, label: 'Start' })]);
  expect(cacheWriteCount).toBe(1);
  await Promise.all(cacheWrites);
});

it('stores later changes while one always fails, and is saved once that one is undone', async () => {
  const { storage, pageId, queue, rejectedItems, listStoredIds } = await openQueue();
  const strokes = Array.from({ length: 9 }, () => buildStroke(pageId));
  rejectedItems.add(strokes[4]);
  for (const stroke of strokes) queue.enqueueChange({ added: [stroke], removed: [] });
  await expect(queue.flush()).rejects.toThrow('constraint failed');
  expect(await listStoredIds()).toEqual(new Set(strokes.toSpliced(4, 1).map(({ id }) => id)));
  expect(storage.saveStatus).toMatchObject({ isSaved: false, canStoreInk: true });

  queue.enqueueChange({ added: [], removed: [strokes[4]] });
  await vi.runOnlyPendingTimersAsync();
  await queue.flush();
  expect(storage.saveStatus.isSaved).toBe(true);
});

it('stores the result of the changes in order, whichever of them fail on the first attempt', async () => {
  const step = fc.record({ removedIndex: fc.nat(9), addsPage: fc.boolean(), fails: fc.boolean() });
  const property = fc.asyncProperty(fc.array(step, { minLength: 8 }), async (steps) => {
    const { storage, notebook, pageId, queue, rejectedItems, listStoredIds } = await openQueue();
    const pageIds = [pageId];
    const strokes: PageItem[] = [];
    for (const { removedIndex, addsPage, fails } of steps) {
      const insertedPages = buildPaperPages(Number(addsPage)).map((page) => ({
        page,
        pageIndex: 0,
      }));
      pageIds.unshift(...insertedPages.map(({ page }) => page.id));
      const stroke = buildStroke(pageIds[0]);
      if (fails) rejectedItems.add(stroke);
      queue.enqueueChange({
        added: [stroke],
        removed: strokes.splice(removedIndex, 1),
        insertedPages,
      });
      strokes.push(stroke);
    }
    await Promise.allSettled([queue.flush()]);
    rejectedItems.clear();
    await vi.runOnlyPendingTimersAsync();
    await queue.flush();
    expect(await listStoredIds()).toEqual(new Set(strokes.map(({ id }) => id)));
    expect((await storage.pages.listPages(notebook.id)).map(({ id }) => id)).toEqual(pageIds);
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});
