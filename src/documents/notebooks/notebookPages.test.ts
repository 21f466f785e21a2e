import { expect, it } from 'vitest';
import { createPolylineStroke } from '../../../test/fixtures/marks';
import { buildPaperPages, buildStroke } from '../../../test/fixtures/sampleLibrary';
import { createTestStorage } from '../../../test/support/testStorage';
import { DocumentModel } from '../DocumentModel';
import { appendPage, deletePage, isNearDocumentEnd, offerNextPage } from './notebookPages';

async function openNotebookWithOffer() {
  const { storage } = await createTestStorage();
  const pages = buildPaperPages(1);
  const { id } = await storage.library.createNotebook('Notes', null, pages);
  const model = new DocumentModel(id, pages, storage.items);
  offerNextPage(model);
  const addStroke = (mergeKey?: string) =>
    model.applyChange({ added: [buildStroke(model.pages.at(-1)!.id)], removed: [] }, mergeKey);
  async function expectCounts(expected: { shown: number; stored: number; items: number }) {
    await model.saveQueue.flush();
    const storedIds = (await storage.pages.listPages(id)).map((page) => page.id);
    expect(model.storedPages.map((page) => page.id)).toEqual(storedIds);
    expect({
      shown: model.pages.length,
      stored: storedIds.length,
      items: (await storage.items.listDocumentItems(id)).length,
    }).toEqual(expected);
    expect(await storage.checkIntegrity()).toEqual([]);
  }
  return { model, addStroke, expectCounts };
}

it('stores the offered page with its first item, in one undo step', async () => {
  const { model, addStroke, expectCounts } = await openNotebookWithOffer();
  offerNextPage(model);
  await expectCounts({ shown: 2, stored: 1, items: 0 });
  expect(model.canUndo).toBe(false);
  addStroke();
  await expectCounts({ shown: 2, stored: 2, items: 1 });
  offerNextPage(model);
  model.undo();
  await expectCounts({ shown: 2, stored: 1, items: 0 });
  model.redo();
  await expectCounts({ shown: 2, stored: 2, items: 1 });
  model.undo();
  addStroke();
  await expectCounts({ shown: 2, stored: 2, items: 1 });
});

it('removes the page when merged changes on it are undone', async () => {
  const { model, addStroke, expectCounts } = await openNotebookWithOffer();
  addStroke('typing');
  addStroke('typing');
  model.undo();
  await expectCounts({ shown: 2, stored: 1, items: 0 });
});

it('applies page commands to the stored pages, and withdraws the offer', async () => {
  const { model, expectCounts } = await openNotebookWithOffer();
  expect(await deletePage(model, model.pages[0])).toBeNull();
  appendPage(model);
  await expectCounts({ shown: 2, stored: 2, items: 0 });
  offerNextPage(model);
  model.replacePages(model.storedPages);
  model.undo();
  await expectCounts({ shown: 1, stored: 1, items: 0 });
});

it('finds an item near the end only in the lowest quarter of the last page', async () => {
  const { model } = await openNotebookWithOffer();
  const isNearEnd = (pageIndex: number, y: number) =>
    isNearDocumentEnd(
      model,
      createPolylineStroke([{ x: 50, y }], { pageId: model.pages[pageIndex].id }),
    );
  expect([isNearEnd(0, 800), isNearEnd(1, 600), isNearEnd(1, 660)]).toEqual([false, false, true]);
});
