import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { DocumentRegistry } from '../../src/documents/DocumentRegistry';
import { PdfSessions } from '../../src/documents/PdfSessions';
import { MAX_TAB_COUNT, TabStore } from '../../src/documents/TabStore';
import type { PasswordPrompt } from '../../src/documents/unlockPdf';
import { createPdf } from '../fixtures/pdf';
import { buildPaperPages, buildStroke } from '../fixtures/sampleLibrary';
import { createNodeEngine } from '../support/nodeEngine';
import { createTestStorage, restartTestStorage, type TestStorage } from '../support/testStorage';

const PASSWORD = 'secret';

function createTabs(testStorage: TestStorage) {
  const { storage, fileSystem } = testStorage;
  const showPrompt: PasswordPrompt = (_, verifyPassword) => verifyPassword(PASSWORD);
  const pdfSessions = new PdfSessions(storage, createNodeEngine(fileSystem), showPrompt);
  const registry = new DocumentRegistry({ storage, pdfSessions });
  const tabs = new TabStore(storage, registry);
  async function openSession(documentId: string) {
    const controller = new AbortController();
    const session = await registry.openSession(documentId, controller.signal);
    await session.loadContent();
    return { session, releaseSession: () => controller.abort() };
  }
  return {
    ...testStorage,
    tabs,
    pdfSessions,
    openSession,
    listShownIds: () => tabs.panes.map(({ documentId }) => documentId),
    expectNames: (names: string[]) =>
      vi.waitFor(() => expect(tabs.documents.map(({ name }) => name)).toEqual(names)),
  };
}

async function openNotebooks(names: string[]) {
  const fixture = createTabs(await createTestStorage());
  const ids: string[] = [];
  for (const name of names) {
    const { id } = await fixture.storage.library.createNotebook(name, null, buildPaperPages(1));
    fixture.tabs.selectTab(id);
    ids.push(id);
  }
  return { ...fixture, ids };
}

it('keeps one tab per document, and shows the last used one when the active one closes', async () => {
  const { tabs, ids, expectNames, listShownIds } = await openNotebooks(['A', 'B', 'C']);
  tabs.selectTab(ids[0]);
  tabs.selectTab(ids[1]);
  await expectNames(['A', 'B', 'C']);
  tabs.closeTabs([ids[1]]);
  expect(listShownIds()).toEqual([ids[0]]);
  tabs.closeTabs([ids[0], ids[2]]);
  expect(listShownIds()).toEqual([]);
});

it('keeps a reflow target across hidePanes, and only while the tab is open', async () => {
  const { tabs, ids } = await openNotebooks(['A', 'B']);
  const target = { pageIndex: 0, point: { x: 300, y: 200 } };
  for (const id of ids) tabs.setReflowTarget(id, target);
  tabs.hidePanes();
  tabs.closeTabs([ids[1]]);
  expect(ids.map((id) => tabs.getReflowTarget(id))).toEqual([target, null]);
  // A pane releases its editor after the tab has closed.
  tabs.setReflowTarget(ids[1], target);
  expect(tabs.getReflowTarget(ids[1])).toBeNull();
});

it('closes the least recently used tab beyond MAX_TAB_COUNT', async () => {
  const names = Array.from({ length: MAX_TAB_COUNT + 1 }, (_, index) => `N${index}`);
  await (await openNotebooks(names)).expectNames(names.slice(1));
});

it('restores the tabs, the pair and the divider after a restart', async () => {
  const fixture = await openNotebooks(['A', 'B', 'C']);
  const [first, second, third] = fixture.ids;
  fixture.tabs.showBeside(first);
  fixture.tabs.setSplitFraction(0.4);

  const { tabs, expectNames, listShownIds } = createTabs(await restartTestStorage(fixture));
  tabs.selectTab(second);
  expect(listShownIds()).toEqual([second]);
  await expectNames(['A', 'B', 'C']);
  tabs.selectTab(first);
  expect([listShownIds(), tabs.activeDocumentId]).toEqual([[third, first], first]);
  expect(tabs.splitFraction).toBe(0.4);

  tabs.closePane(tabs.activePaneKey);
  tabs.selectTab(first);
  expect(listShownIds()).toEqual([first]);
});

it('replaces the active side of a split view, and closes both sides of a document shown twice', async () => {
  const { tabs, ids, listShownIds } = await openNotebooks(['A', 'B']);
  tabs.showBeside(ids[1]);
  expect(listShownIds()).toEqual([ids[1], ids[1]]);
  tabs.selectTab(ids[0]);
  tabs.swapPanes();
  expect([listShownIds(), tabs.activeDocumentId]).toEqual([[ids[0], ids[1]], ids[0]]);
  tabs.showBeside(ids[0]);
  tabs.closeTabs([ids[0]]);
  expect(listShownIds()).toEqual([ids[1]]);
});

it('follows a rename, and closes the tab of a document that is trashed with its folder', async () => {
  const { storage, tabs, ids, expectNames, listShownIds } = await openNotebooks(['A', 'B']);
  tabs.showBeside(ids[0]);
  await storage.library.renameEntry({ type: 'document', id: ids[1] }, 'Biology');
  await expectNames(['A', 'Biology']);
  const folder = await storage.library.createFolder('Work', null);
  await storage.library.moveEntries([{ type: 'document', id: ids[0] }], folder.id);
  await storage.trash.trashEntries([{ type: 'folder', id: folder.id }]);
  await expectNames(['Biology']);
  expect(listShownIds()).toEqual([ids[1]]);
});

it('drops a stored tab whose document was trashed while no TabStore existed', async () => {
  const fixture = await openNotebooks(['A', 'B']);
  fixture.tabs.showBeside(fixture.ids[0]);
  const testStorage = await restartTestStorage(fixture);
  await testStorage.storage.trash.trashEntries([{ type: 'document', id: fixture.ids[0] }]);
  const { tabs, listShownIds } = createTabs(testStorage);
  tabs.selectTab(fixture.ids[1]);
  await vi.waitFor(() => expect(tabs.recentIds).toEqual([fixture.ids[1]]));
  expect(listShownIds()).toEqual([fixture.ids[1]]);
});

it('keeps the undo history of a tab without references, until the tab closes', async () => {
  const { tabs, ids, openSession } = await openNotebooks(['A']);
  async function readCanUndo() {
    await flushPromises();
    const { session, releaseSession } = await openSession(ids[0]);
    releaseSession();
    return session.model.canUndo;
  }
  const { session, releaseSession } = await openSession(ids[0]);
  session.model.applyChange({ added: [buildStroke(session.model.pages[0].id)], removed: [] });
  await session.model.saveQueue.flush();
  releaseSession();
  expect(await readCanUndo()).toBe(true);
  tabs.closeTabs(ids);
  expect(await readCanUndo()).toBe(false);
});

it('locks a protected PDF with its last reference, and with its tab despite a reference', async () => {
  const { tabs, pdfSessions, addPdf, openSession } = await openNotebooks([]);
  const pdf = await addPdf(await createPdf({ pages: 1, password: PASSWORD }), { encrypted: true });
  const expectLocked = () => vi.waitFor(() => expect(pdfSessions.isLocked(pdf)).toBe(true));
  tabs.selectTab(pdf.id);
  (await openSession(pdf.id)).releaseSession();
  await expectLocked();
  await openSession(pdf.id);
  expect(pdfSessions.isLocked(pdf)).toBe(false);
  tabs.closeTabs([pdf.id]);
  await expectLocked();
});
