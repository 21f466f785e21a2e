import { when } from 'mobx';
import { expect, it, onTestFinished, vi } from 'vitest';
import { transformItem } from '../../../src/domain/items/itemOperations';
import type { PageItem } from '../../../src/domain/items/pageItems';
import {
  INPUT_PAUSE_MS,
  reportStrokeStart,
  reportUserActivity,
} from '../../../src/domain/userActivity';
import { startSync } from '../../../src/sync/startSync';
import { buildPaperPages, buildStroke } from '../../fixtures/sampleLibrary';
import { getEntryRef, listDocumentNames } from '../../support/libraryState';
import { createDevices, syncDevices } from '../../support/sync/devices';

/** The phone has the notebook open. */
async function openSharedNotebook() {
  const { drive, devices } = await createDevices(2);
  const [phone, tablet] = devices;
  const [page, nextPage] = buildPaperPages(2);
  const document = await phone.storage.library.createNotebook('Notes', null, [page]);
  await syncDevices(drive, devices);
  const controller = new AbortController();
  const session = await phone.documents.openSession(document.id, controller.signal);
  const { model } = session;
  async function syncBoth() {
    await model.saveQueue.flush();
    await syncDevices(drive, devices);
  }
  async function listShownIds(pageId: string) {
    const { strokeIndex } = await model.contents.loadContent(pageId);
    const strokes = strokeIndex.findStrokesInRect({ x: 0, y: 0, width: 600, height: 800 });
    return strokes.sort((first, second) => first.zIndex - second.zIndex).map(({ id }) => id);
  }
  return {
    drive,
    phone,
    tablet,
    document,
    page,
    nextPage,
    session,
    model,
    controller,
    syncBoth,
    listShownIds,
  };
}

it("shows another device's stroke, and undoes only the user's own", async () => {
  const { tablet, document, page, model, syncBoth, listShownIds } = await openSharedNotebook();
  const [ownStroke, otherStroke] = [0, 1].map((zIndex) => buildStroke(page.id, { zIndex }));
  await model.contents.loadContent(page.id);
  model.applyChange({ added: [ownStroke], removed: [] });
  await tablet.editItems(document.id, [otherStroke]);
  await syncBoth();
  expect(await listShownIds(page.id)).toEqual([ownStroke.id, otherStroke.id]);
  model.undo();
  await syncBoth();
  expect(await listShownIds(page.id)).toEqual([otherStroke.id]);
  expect(await tablet.storage.items.listPageItems(page.id)).toEqual([otherStroke]);
  expect(model.canUndo).toBe(false);
});

it('redraws where another device adds a stroke, and where it moves one from and to', async () => {
  const { tablet, document, page, model, syncBoth } = await openSharedNotebook();
  const redrawnStrokes: PageItem[] = [];
  (await model.contents.loadContent(page.id)).subscribeToInk((updates) =>
    redrawnStrokes.push(...updates.map(({ stroke }) => stroke)),
  );
  const stroke = buildStroke(page.id);
  const movedStroke = transformItem(stroke, [1, 0, 0, 1, 90, 0]);
  await tablet.editItems(document.id, [stroke]);
  await syncBoth();
  await tablet.editItems(document.id, [movedStroke], [stroke]);
  await syncBoth();
  expect(redrawnStrokes).toEqual([stroke, movedStroke, stroke]);
});

it('keeps a page that the other device has written on when its creation is undone', async () => {
  const { phone, tablet, document, nextPage, model, syncBoth } = await openSharedNotebook();
  const [ownStroke, otherStroke] = [0, 1].map((zIndex) => buildStroke(nextPage.id, { zIndex }));
  model.offerPage(nextPage);
  model.applyChange({ added: [ownStroke], removed: [] });
  await syncBoth();
  await tablet.editItems(document.id, [otherStroke]);
  await syncBoth();
  model.undo();
  await syncBoth();
  expect(model.storedPages).toHaveLength(2);
  expect(await phone.storage.items.listPageItems(nextPage.id)).toEqual([otherStroke]);
  expect(await phone.storage.checkIntegrity()).toEqual([]);
});

it('does not duplicate a stroke by undoing an erasure that a move has overridden', async () => {
  const { phone, tablet, document, page, model, syncBoth } = await openSharedNotebook();
  const stroke = buildStroke(page.id);
  await tablet.editItems(document.id, [stroke]);
  await syncBoth();
  model.applyChange({ added: [], removed: [stroke] });
  await tablet.editItems(document.id, [{ ...stroke, color: '#ff0000' }], [stroke]);
  await syncBoth();
  model.undo();
  await syncBoth();
  expect(await phone.storage.items.listPageItems(page.id)).toMatchObject([{ color: '#ff0000' }]);
});

it('inserts a page only once the pen is up, and keeps the other pages and the position', async () => {
  const { phone, tablet, document, page, nextPage, session, model } = await openSharedNotebook();
  const [provisionalPage] = buildPaperPages(1);
  model.offerPage(provisionalPage);
  const [shownPage] = model.pages;
  const insertedPages = [{ page: nextPage, pageIndex: 0 }];
  await tablet.storage.items.commitChange(document.id, { added: [], removed: [], insertedPages });
  await tablet.storage.library.saveReadingPosition(document.id, {
    pageId: page.id,
    xFraction: 0,
    yFraction: 0.5,
    zoom: 2,
  });
  await tablet.runRound();
  reportStrokeStart();
  expect(await phone.runRound()).toEqual({ type: 'pending' });
  expect(await phone.storage.pages.listPages(document.id)).toHaveLength(1);
  reportUserActivity();
  await phone.runRound();
  await when(() => model.storedPages.length === 2);
  expect(model.pages).toEqual([nextPage, page, provisionalPage]);
  expect(model.pages[1]).toBe(shownPage);
  expect(session).toMatchObject({ pageEditCount: 0, readingPosition: null });
});

it('changes nothing during a drag, or while a hold lasts', async () => {
  const { phone, tablet, document, page, model } = await openSharedNotebook();
  await tablet.editItems(document.id, [buildStroke(page.id)]);
  await tablet.runRound();
  const edit = model.beginEdit();
  await phone.runRound();
  edit.cancel();
  const releaseHold = phone.documents.holdRemoteChanges(document.id);
  await phone.runRound();
  expect(await phone.storage.items.listPageItems(page.id)).toEqual([]);
  releaseHold();
  expect(await phone.runRound()).toEqual({ type: 'upToDate' });
  expect(await phone.storage.items.listPageItems(page.id)).toHaveLength(1);
});

it('moves a document to the trash only after it is closed', async () => {
  const { phone, tablet, document, controller, syncBoth } = await openSharedNotebook();
  await tablet.storage.trash.trashEntries([getEntryRef(document)]);
  await syncBoth();
  expect(await listDocumentNames(phone.storage)).toEqual(['Notes']);
  controller.abort();
  await syncBoth();
  expect(await listDocumentNames(phone.storage)).toEqual([]);
});

it('syncs by itself after a change, reports a failure, and recovers', async () => {
  const { phone, tablet, document, page } = await openSharedNotebook();
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  // An earlier test's input would otherwise pause the round.
  await vi.advanceTimersByTimeAsync(INPUT_PAUSE_MS);
  const engine = startSync({ ...phone, lifecycle: { subscribe: () => () => {} } });
  await engine.syncNow();
  expect(engine.status).toEqual({ type: 'upToDate' });
  const error = new Error('the drive is full');
  vi.spyOn(phone.remote, 'writeText').mockRejectedValueOnce(error);
  await phone.editItems(document.id, [buildStroke(page.id)]);
  expect(engine.status).toEqual({ type: 'pending' });
  await vi.advanceTimersByTimeAsync(15_000);
  await vi.waitFor(() => expect(engine.status).toEqual({ type: 'failed', error }));
  await vi.advanceTimersByTimeAsync(5000);
  await vi.waitFor(() => expect(engine.status).toEqual({ type: 'upToDate' }));
  await engine.stop();
  await tablet.runRound();
  expect(await tablet.storage.items.listPageItems(page.id)).toHaveLength(1);
});

it('starts no step of a round during a stroke, unless the app goes to the background', async () => {
  const { phone, document, page } = await openSharedNotebook();
  vi.useFakeTimers();
  const listeners = new Map<string, () => void>();
  const subscribe = (event: string, listener: () => void) => {
    listeners.set(event, listener);
    return () => {};
  };
  const engine = startSync({ ...phone, lifecycle: { subscribe } });
  onTestFinished(async () => {
    vi.useRealTimers();
    reportUserActivity();
    await engine.stop();
  });
  const writeText = vi.spyOn(phone.remote, 'writeText');
  for (const endPause of [reportUserActivity, listeners.get('background')!]) {
    reportStrokeStart();
    await phone.editItems(document.id, [buildStroke(page.id)]);
    writeText.mockClear();
    void engine.syncNow();
    await vi.advanceTimersByTimeAsync(20_000);
    expect(writeText).not.toHaveBeenCalled();
    endPause();
    await vi.advanceTimersByTimeAsync(1000);
    await vi.waitFor(() => expect(engine.status).toEqual({ type: 'upToDate' }));
    expect(writeText).toHaveBeenCalled();
  }
});
