import { when } from 'mobx';
import { expect, it, vi } from 'vitest';
import { DocumentRegistry } from '../../../src/documents/DocumentRegistry';
import { BookmarkStore } from '../../../src/features/navigator/BookmarkStore';
import type { CommitSource, CommittedChange } from '../../../src/storage/api/commits';
import type { Storage } from '../../../src/storage/api/Storage';
import { openDatabase } from '../../../src/storage/database/openDatabase';
import { sql } from '../../../src/storage/database/sql';
import { MemoryFileSystem } from '../../fakes/MemoryFileSystem';
import { NodeSqlDriver } from '../../fakes/NodeSqlDriver';
import { buildPaperPages, buildStroke } from '../../fixtures/sampleLibrary';
import { restoreBackupBytes, writeBackupBytes } from '../../support/backup';
import { buildPagePlan, getEntryRef, SAMPLE_SETTING } from '../../support/libraryState';
import { openSampleLibrary } from '../../support/sampleStorage';
import { createTestStorage } from '../../support/testStorage';

async function captureEvent(source: CommitSource, runOperation: () => Promise<unknown>) {
  const events: (readonly CommittedChange[])[] = [];
  const unsubscribe = source.subscribe(({ changes }) => events.push(changes));
  await runOperation();
  unsubscribe();
  expect(events).toHaveLength(1);
  return events[0];
}

function openSession(storage: Storage, documentId: string) {
  const documents = new DocumentRegistry({ storage, pdfSessions: { openSession: vi.fn() } });
  return documents.openSession(documentId, new AbortController().signal);
}

function buildEntriesChange(action: string, ...entryIds: unknown[]) {
  return { type: 'entries', action, entryIds };
}

it('publishes one event that describes each write of user data', async () => {
  const { storage, notebook, notebookPages, clip, oldFolder, draftPdf } = await openSampleLibrary();
  const { library, trash, items, pages, bookmarks, clips, signatures, settings } = storage;
  const expectChanges = async (runOperation: () => Promise<unknown>, ...expected: object[]) =>
    expect(await captureEvent(storage, runOperation)).toEqual(expected);
  const documentId = notebook.id;
  const pageId = notebookPages[0].id;
  const changeSet = { added: [buildStroke(pageId)], removed: [] };
  const [{ id: signatureId }] = await signatures.listSignatures();
  const reversedIndexes = [...notebookPages.keys()].reverse();
  const [notebookRef, folderRef] = [notebook, oldFolder].map(getEntryRef);

  await expectChanges(() => items.commitChange(documentId, changeSet), {
    type: 'content',
    documentId,
    changeSet,
  });
  await expectChanges(() => bookmarks.saveBookmark({ pageId, label: 'A' }), {
    type: 'bookmark',
    documentId,
    pageId,
    label: 'A',
  });
  await expectChanges(() => clips.deleteClip(clip), {
    type: 'clip',
    documentId: clip.documentId,
    clipId: clip.id,
  });
  await expectChanges(
    () => pages.applyPagePlan(buildPagePlan([notebook], [reversedIndexes]), null),
    { type: 'pages', documentId },
  );
  await expectChanges(() => library.saveReadingPosition(documentId, null), {
    type: 'readingPosition',
    documentId,
  });
  await expectChanges(() => signatures.deleteSignature(signatureId), {
    type: 'signature',
    signatureId,
  });
  await expectChanges(() => settings.saveSetting(SAMPLE_SETTING, null), {
    type: 'setting',
    key: SAMPLE_SETTING.key,
    value: null,
  });
  await expectChanges(
    () => library.renameEntry(notebookRef, 'B'),
    buildEntriesChange('updated', documentId),
  );
  await expectChanges(
    () => library.moveEntries([notebookRef], null),
    buildEntriesChange('updated', documentId),
  );
  await expectChanges(
    () => library.copyEntries([notebookRef], null),
    buildEntriesChange('created', expect.any(String)),
  );
  const entryIds = [oldFolder.id, draftPdf.id];
  await expectChanges(
    () => trash.restoreEntries([folderRef]),
    buildEntriesChange('updated', oldFolder.id),
    buildEntriesChange('restored', ...entryIds),
  );
  await expectChanges(
    () => trash.trashEntries([folderRef]),
    buildEntriesChange('trashed', ...entryIds),
  );
  await expectChanges(
    () => trash.purgeEntries([folderRef]),
    buildEntriesChange('purged', ...entryIds),
  );
});

it('publishes one event for a restore', async () => {
  const source = await openSampleLibrary();
  const zipBytes = await writeBackupBytes(source);
  const target = await createTestStorage();
  const changes = await captureEvent(target.storage, () => restoreBackupBytes(target, zipBytes));
  expect(changes.flatMap((change) => (change.type === 'entries' ? change.entryIds : []))).toEqual(
    expect.arrayContaining([source.work.id, source.notebook.id, source.pdf.id]),
  );
  expect(target.storage.settings.getSetting(SAMPLE_SETTING)).toEqual({ isEnabled: true });
});

it('rejects a write of user data that no event would describe', async () => {
  const services = { sqlDriver: new NodeSqlDriver(), fileSystem: new MemoryFileSystem() };
  const database = await openDatabase(services, 'library.db');
  const listener = vi.fn();
  database.subscribe(listener);
  const query = sql`INSERT INTO settings (id, data) VALUES ('a', '1')`;
  await expect(database.writeCache((session) => session.runStatement(query))).rejects.toThrow(
    'outside commitOperation',
  );
  await expect(database.selectRows(sql`${query} RETURNING data`)).rejects.toThrow('syntax error');
  await expect(
    database.commitOperation((transaction) => transaction.runStatement(query)),
  ).rejects.toThrow('recorded no change');
  expect(await database.selectNumber(sql`SELECT count(*) FROM settings`)).toBe(0);
  expect(listener).not.toHaveBeenCalled();
});

it('does not reread the document of a session after its own stroke or scroll', async () => {
  const { storage, notebook, notebookPages } = await openSampleLibrary();
  const session = await openSession(storage, notebook.id);
  const getDocument = vi.spyOn(storage.library, 'getDocument');
  const listener = vi.fn();
  session.model.subscribe(listener);
  const pageId = notebookPages[0].id;
  session.model.applyChange({ added: [buildStroke(pageId)], removed: [] });
  session.saveReadingPosition({ pageId, xFraction: 0, yFraction: 0.5, zoom: 1 });
  await when(() => storage.saveStatus.isSaved);
  await session.loadContent();
  expect(getDocument).not.toHaveBeenCalled();
  expect(listener).toHaveBeenCalledOnce();
});

it('shows the items and pages of another writer in a session, without an undo step', async () => {
  const { storage, notebook, notebookPages } = await openSampleLibrary();
  const { model } = await openSession(storage, notebook.id);
  const content = await model.contents.loadContent(notebookPages[0].id);
  const stroke = buildStroke(notebookPages[0].id);
  const [page] = buildPaperPages(1);
  await storage.items.commitChange(notebook.id, {
    added: [stroke],
    removed: [],
    insertedPages: [{ page, pageIndex: 0 }],
  });
  expect(content.strokeIndex.listStrokes()).toContainEqual(stroke);
  await when(() => model.getPageIndex(page.id) === 0);
  expect(model.canUndo).toBe(false);
});

it('removes a handwritten insert from an open PDF when its notebook is purged', async () => {
  const { storage, notebook, pdf } = await openSampleLibrary();
  const { model } = await openSession(storage, pdf.id);
  const listener = vi.fn();
  model.subscribe(listener);
  await storage.trash.trashEntries([getEntryRef(notebook)]);
  await storage.trash.purgeEntries([getEntryRef(notebook)]);
  expect(listener.mock.calls).toMatchObject([
    [{ added: [], removed: [{ linkedNotebookId: notebook.id }] }],
  ]);
});

it('keeps two bookmark stores of one document equal', async () => {
  const { storage, pdf, pdfPages } = await openSampleLibrary();
  const [first, second] = [new BookmarkStore(storage), new BookmarkStore(storage)];
  for (const store of [first, second]) store.observeBookmarks(pdf.id, vi.fn());
  await first.saveBookmark(pdfPages[0].id, 'Start');
  expect(second.labelsByPageId.get(pdfPages[0].id)).toBe('Start');
  await second.deleteBookmark(pdfPages[0].id);
  expect(first.labelsByPageId.has(pdfPages[0].id)).toBe(false);
});
