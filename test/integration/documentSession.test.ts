import * as fc from 'fast-check';
import { when } from 'mobx';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { afterEach, expect, it, vi } from 'vitest';
import type { DocumentModel } from '../../src/documents/DocumentModel';
import { DocumentRegistry } from '../../src/documents/DocumentRegistry';
import type { Page } from '../../src/domain/entities';
import { PdfSessions } from '../../src/documents/PdfSessions';
import type { PasswordPrompt } from '../../src/documents/unlockPdf';
import { StorageError } from '../../src/storage/StorageError';
import { createPdf } from '../fixtures/pdf';
import { buildPaperPages, buildStroke } from '../fixtures/sampleLibrary';
import { buildPagePlan } from '../support/libraryState';
import { createNodeEngine } from '../support/nodeEngine';
import { createTestStorage } from '../support/testStorage';

const PASSWORD = 'secret';

afterEach(() => vi.useRealTimers());

async function createRegistry() {
  const testStorage = await createTestStorage();
  const { storage, fileSystem } = testStorage;
  const showPrompt = vi.fn<PasswordPrompt>((_, verifyPassword) => verifyPassword(PASSWORD));
  const pdfSessions = new PdfSessions(storage, createNodeEngine(fileSystem), showPrompt);
  const documents = new DocumentRegistry({ storage, pdfSessions });
  async function openView(documentId: string) {
    const controller = new AbortController();
    const session = await documents.openSession(documentId, controller.signal);
    await session.loadContent();
    return { session, model: session.model, closeView: () => controller.abort() };
  }
  return { ...testStorage, showPrompt, pdfSessions, documents, openView };
}

async function openNotebook(pageCount = 1) {
  const registry = await createRegistry();
  const { storage, documents, openView } = registry;
  const pages = buildPaperPages(pageCount);
  const { id } = await storage.library.createNotebook('Notes', null, pages);
  const keepPages = (pageIndexes: number[], addedRotation: 0 | 90 = 0) => {
    const plan = buildPagePlan([{ id }], [pageIndexes]);
    const rotatedPlan = { ...plan, pages: plan.pages.map((page) => ({ ...page, addedRotation })) };
    return documents.runPageEdit(id, () => storage.pages.applyPagePlan(rotatedPlan, null));
  };
  return { ...registry, ...(await openView(id)), id, pages, keepPages };
}

function addStroke(model: DocumentModel, pageIndex = 0) {
  const stroke = buildStroke(model.pages[pageIndex].id);
  model.applyChange({ added: [stroke], removed: [] });
  return stroke;
}

function changePages(model: DocumentModel, pageIndex: number, removed?: Page, inserted?: Page) {
  model.applyChange({
    added: [],
    removed: inserted ? [] : model.contents.getContent(removed!.id)!.strokeIndex.listStrokes(),
    removedPages: removed && [{ page: removed, pageIndex }],
    insertedPages: inserted && [{ page: inserted, pageIndex }],
  });
}

const listIds = (items: readonly { id: string }[]) => items.map(({ id }) => id).sort();

it('shares one session among concurrent views, and drops it after the last closes', async () => {
  const { storage, documents, openView } = await createRegistry();
  const { id } = await storage.library.createNotebook('Notes', null, buildPaperPages(1));
  const [first, second] = await Promise.all([openView(id), openView(id)]);
  expect(second.session).toBe(first.session);
  first.closeView();
  expect(documents.isOpen(id)).toBe(true);
  second.closeView();
  expect(documents.isOpen(id)).toBe(false);
  await flushPromises();
  expect((await openView(id)).session).not.toBe(first.session);
});

it('keeps the undo history through a rename', async () => {
  const { storage, id, session, model } = await openNotebook();
  const stroke = addStroke(model);
  await storage.library.renameEntry({ type: 'document', id }, 'Physics');
  await when(() => session.document.name === 'Physics');
  expect(model.undo()?.removed).toEqual([stroke]);
});

it('stays ready when a refresh cannot read the document, and fails once it is purged', async () => {
  const { storage, id, session } = await openNotebook();
  vi.spyOn(storage.library, 'getDocument').mockRejectedValueOnce(new Error('disk I/O error'));
  await storage.library.renameEntry({ type: 'document', id }, 'Physics');
  await storage.library.createFolder('Unrelated', null);
  await when(() => session.document.name === 'Physics');
  expect(session.state.status).toBe('ready');
  await storage.trash.trashEntries([{ type: 'document', id }]);
  await when(() => session.document.deletedAt !== null);
  await storage.trash.purgeEntries([{ type: 'document', id }]);
  await when(() => session.state.status === 'failed');
});

it('keeps an unsaved page and stroke across reopening, and stores them when writes succeed', async () => {
  const { storage, id, pages, model, closeView, openView } = await openNotebook();
  vi.useFakeTimers({ toFake: ['setTimeout'], shouldAdvanceTime: true });
  const commitSpy = vi
    .spyOn(storage.items, 'commitChange')
    .mockRejectedValue(new StorageError('DISK_FULL', 'disk is full'));
  const [page] = buildPaperPages(1);
  changePages(model, 1, undefined, page);
  addStroke(model, 1);
  await expect(model.saveQueue.flush()).rejects.toThrow('disk is full');
  closeView();
  await flushPromises();
  const reopened = await openView(id);
  expect(reopened.model.pages).toEqual([...pages, page]);
  expect((await reopened.model.contents.loadContent(page.id)).strokeCount).toBe(1);

  commitSpy.mockRestore();
  await vi.runOnlyPendingTimersAsync();
  await when(() => reopened.model.saveQueue.isSaved);
  expect(await storage.items.listPageItems(page.id)).toHaveLength(1);
});

it('reports a change that is saved between a query and the delivery of its result', async () => {
  const { storage, id, model } = await openNotebook();
  const erasedStroke = addStroke(model);
  await model.saveQueue.flush();
  const addedStroke = buildStroke(erasedStroke.pageId);
  const observedIds: string[] = [];
  await model.observeItems(
    async () => {
      const items = await storage.items.listDocumentItems(id);
      model.applyChange({ added: [addedStroke], removed: [erasedStroke] });
      await model.saveQueue.flush();
      await model.contents.loadContent(erasedStroke.pageId);
      return items;
    },
    ({ added }) => observedIds.push(...listIds(added)),
  );
  expect(observedIds).toEqual([addedStroke.id]);
});

it('shows a page that is restored from the trash', async () => {
  const { storage, pages, model } = await openNotebook(2);
  await model.contents.loadContent(pages[0].id);
  addStroke(model);
  changePages(model, 0, pages[0]);
  await model.saveQueue.flush();
  await storage.trash.restoreEntries(await storage.trash.listEntries());
  await when(() => model.pages.length === 2);
  expect((await model.contents.loadContent(model.pages[0].id)).strokeCount).toBe(1);
});

it('drops only the undo steps of a deleted page', async () => {
  const { model, keepPages } = await openNotebook(2);
  const keptStroke = addStroke(model, 0);
  addStroke(model, 1);
  await keepPages([0]);
  expect(model.undo()?.removed).toEqual([keptStroke]);
  expect(model.canUndo).toBe(false);
});

it('undoes a paper change and a page deletion without reverting a later reorder or rotation', async () => {
  const { pages, model, keepPages } = await openNotebook(3);
  await model.contents.loadContent(pages[1].id);
  changePages(model, 1, model.pages[1]);
  changePages(model, 0, model.pages[0], {
    ...model.pages[0],
    paperStyle: 'grid',
    pdfPageIndex: null,
  });
  await keepPages([1, 0], 90);
  model.undo();
  model.undo();
  expect(model.pages).toMatchObject([
    { id: pages[2].id, geometry: { rotation: 90 } },
    { id: pages[0].id, geometry: { rotation: 90 }, paperStyle: pages[0].paperStyle },
    pages[1],
  ]);
});

it('stores what it shows after random edits, page edits, undo and redo', async () => {
  const operations = ['add', 'insert', 'delete', 'paper', 'plan', 'undo', 'undo', 'redo'] as const;
  const step = fc.tuple(fc.constantFrom(...operations), fc.nat(20));
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 30, maxLength: 50 }),
    async (steps) => {
      const { storage, id, model, keepPages } = await openNotebook(3);
      for (const [operation, value] of steps) {
        const pageIndex = value % model.pages.length;
        const page = model.pages[pageIndex];
        await model.contents.loadContent(page.id);
        if (operation === 'undo' || operation === 'redo') model[operation]();
        else if (operation === 'add') addStroke(model, pageIndex);
        else if (operation === 'insert')
          changePages(model, pageIndex, undefined, buildPaperPages(1)[0]);
        else if (operation === 'paper')
          changePages(model, pageIndex, page, { ...page, paperStyle: 'grid', pdfPageIndex: null });
        else if (model.pages.length === 1) continue;
        else if (operation === 'delete') changePages(model, pageIndex, page);
        else await keepPages([...model.pages.keys()].toSpliced(pageIndex, value % 2).reverse());
      }
      while (model.undo()) expect(model.pages.length).toBeGreaterThan(0);
      await model.saveQueue.flush();
      expect(model.saveQueue.discardError).toBeNull();
      expect(await storage.pages.listPages(id)).toEqual(model.pages);
      for (const { id: pageId } of model.pages) {
        const { strokeIndex } = await model.contents.loadContent(pageId);
        expect(listIds(strokeIndex.listStrokes())).toEqual(
          listIds(await storage.items.listPageItems(pageId)),
        );
      }
      expect(await storage.checkIntegrity()).toEqual([]);
      await storage.close();
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

it('keeps the password and undo history when a page edit replaces the PDF, until the last view closes', async () => {
  const { storage, addPdf, writeTemporaryFile, showPrompt, pdfSessions, documents, openView } =
    await createRegistry();
  const document = await addPdf(await createPdf({ pages: 2, password: PASSWORD }), {
    pageCount: 0,
    encrypted: true,
  });
  const { session, model, closeView } = await openView(document.id);
  const stroke = addStroke(model, 1);
  const file = await writeTemporaryFile('pdf', await createPdf({ pages: 1, password: PASSWORD }));
  await documents.runPageEdit(document.id, () =>
    storage.pages.applyPagePlan(buildPagePlan([document], [[1]]), file),
  );
  expect(session.state.status).toBe('ready');
  expect([session.pdfSession?.pdf.pageCount, listIds(model.pages)]).toEqual([1, [stroke.pageId]]);
  expect(model.undo()?.removed).toEqual([stroke]);
  expect(showPrompt).toHaveBeenCalledOnce();

  closeView();
  await flushPromises();
  expect(pdfSessions.isLocked(document)).toBe(true);
});
