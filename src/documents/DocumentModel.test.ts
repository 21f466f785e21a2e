import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildPaperPages, buildStroke } from '../../test/fixtures/sampleLibrary';
import { buildPagePlan } from '../../test/support/libraryState';
import { createTestStorage } from '../../test/support/testStorage';
import { DocumentModel } from './DocumentModel';

async function openNotebook(pageCount = 1) {
  const { storage } = await createTestStorage();
  const pages = buildPaperPages(pageCount);
  const { id } = await storage.library.createNotebook('Notes', null, pages);
  const model = new DocumentModel(id, pages, storage.items);
  return { storage, pages, pageId: pages[0].id, model };
}

const listIds = (items: { id: string }[]) => items.map(({ id }) => id).sort();

it('shows and stores what a list of snapshots expects after random edits, undo and redo', async () => {
  const step = fc.tuple(fc.constantFrom('add', 'add', 'erase', 'undo', 'redo'), fc.nat(7));
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 40 }),
    async (steps) => {
      const { storage, pages, model } = await openNotebook(8);
      const snapshots: ReturnType<typeof buildStroke>[][] = [[]];
      let snapshotIndex = 0;
      for (const [operation, pageIndex] of steps) {
        const strokes = snapshots[snapshotIndex];
        // Not awaited, so that changes race with the load.
        void model.contents.loadContent(pages[pageIndex].id);
        if (operation === 'undo') snapshotIndex -= Number(model.undo() !== null);
        else if (operation === 'redo') snapshotIndex += Number(model.redo() !== null);
        else {
          const added = [buildStroke(pages[pageIndex].id)];
          const removed = strokes.slice(0, operation === 'erase' ? 2 : 0);
          model.applyChange({ added, removed });
          snapshots.splice(++snapshotIndex, Infinity, [...strokes.slice(removed.length), ...added]);
        }
        if (pageIndex % 3 === 0) await model.saveQueue.flush();
      }
      for (const { id } of pages) {
        const expectedIds = listIds(snapshots[snapshotIndex].filter(({ pageId }) => pageId === id));
        expect(listIds((await model.contents.loadContent(id)).strokeIndex.listStrokes())).toEqual(
          expectedIds,
        );
        await model.saveQueue.flush();
        expect(listIds(await storage.items.listPageItems(id))).toEqual(expectedIds);
      }
      await storage.close();
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 15 });
});

it('stores the strokes that follow a change to a deleted page', async () => {
  const { storage, pages, model } = await openNotebook(2);
  await storage.pages.applyPagePlan(buildPagePlan([{ id: model.documentId }], [[1]]), null);
  for (const { id } of pages) model.applyChange({ added: [buildStroke(id)], removed: [] });
  await model.saveQueue.flush();
  expect(await storage.items.listPageItems(pages[1].id)).toHaveLength(1);
  expect(model.saveQueue.discardError).toMatchObject({ code: 'NOT_FOUND' });
});

it('stores a change to a trashed document, and discards one to a purged document', async () => {
  const { storage, pageId, model } = await openNotebook();
  const entries = [{ type: 'document', id: model.documentId }] as const;
  await storage.trash.trashEntries(entries);
  model.applyChange({ added: [buildStroke(pageId)], removed: [] });
  await model.saveQueue.flush();
  expect(await storage.items.listPageItems(pageId)).toHaveLength(1);

  await storage.trash.purgeEntries(entries);
  model.applyChange({ added: [buildStroke(pageId)], removed: [] });
  await model.saveQueue.flush();
  expect(model.saveQueue.isSaved).toBe(true);
});

it('stores a pending edit as one undo step, and nothing of a cancelled one', async () => {
  const { pageId, model } = await openNotebook();
  const content = await model.contents.loadContent(pageId);
  for (const outcome of ['commit', 'cancel'] as const) {
    const edit = model.beginEdit();
    edit.applyChange({ added: [buildStroke(pageId)], removed: [] });
    edit.applyChange({ added: [buildStroke(pageId)], removed: [] });
    edit[outcome]();
    expect(content.strokeCount).toBe(2);
  }
  model.undo();
  expect([content.strokeCount, model.canUndo]).toEqual([0, false]);
});

it('loads a page that has an undecodable stroke', async () => {
  const { storage, pageId, model } = await openNotebook();
  const stroke = buildStroke(pageId);
  const added = [buildStroke(pageId, { encodedPoints: 'FFFFFF' }), stroke];
  await storage.items.commitChange(model.documentId, { added, removed: [] });
  const { strokeIndex } = await model.contents.loadContent(pageId);
  expect(strokeIndex.findStrokesInRect({ x: 1, y: 1, width: 600, height: 800 })).toEqual([stroke]);
});
