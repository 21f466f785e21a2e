import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DocumentSession } from '../../src/documents/DocumentSession';
import { HandwritingIndexer } from '../../src/documents/handwriting/HandwritingIndexer';
import type { Document } from '../../src/domain/entities';
import { reportStrokeStart, reportUserActivity } from '../../src/domain/userActivity';
import { createHandwritingHitSource } from '../../src/features/search/handwritingHits';
import { SearchResults } from '../../src/features/search/SearchResults';
import { searchLibrary } from '../../src/screens/library/searchLibrary';
import { NodeSqlDriver } from '../fakes/NodeSqlDriver';
import { writeText } from '../fixtures/handwriting';
import { buildPaperPages } from '../fixtures/sampleLibrary';
import { restoreBackupBytes, writeBackupBytes } from '../support/backup';
import { buildInkStrokes, handwritingEngine } from '../support/handwriting';
import { getEntryRef } from '../support/libraryState';
import { createTestStorage } from '../support/testStorage';
import { createTemporaryDirectory } from './storage/createTemporaryDirectory';

const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };

async function createDevice(options?: Parameters<typeof createTestStorage>[0]) {
  const testStorage = await createTestStorage(options);
  const { storage } = testStorage;
  const callService = vi.fn(handwritingEngine.callService);
  const indexer = new HandwritingIndexer(storage, { callService } as typeof handwritingEngine, 0);
  let nextZIndex = 0;
  return {
    ...testStorage,
    callService,
    indexer,
    countRecognisedLines: () =>
      callService.mock.calls.filter(([, method]) => method === 'recogniseLine').length,
    createNotebook: (name = 'Notes', pageCount = 1) =>
      storage.library.createNotebook(name, null, buildPaperPages(pageCount)),
    async addText({ id }: Document, text: string, { pageIndex = 0, y = 100, fields = {} } = {}) {
      const pageId = (await storage.pages.listPages(id))[pageIndex].id;
      const added = buildInkStrokes(pageId, writeText(text, { x: 50, y }), (nextZIndex += 100)).map(
        (stroke) => ({ ...stroke, ...fields }),
      );
      await storage.items.commitChange(id, { added, removed: [] });
      return added;
    },
    async indexLibrary(runningIndexer = indexer, coverage = 'complete') {
      const stopIndexing = runningIndexer.startIndexing({ subscribe: () => () => {} });
      await vi
        .waitFor(
          async () => expect(await runningIndexer.getStatus()).toMatchObject({ coverage }),
          WAIT_OPTIONS,
        )
        .finally(stopIndexing);
    },
    async listLibraryHits(query: string, limits = {}) {
      const { rows } = await searchLibrary(storage, query, limits);
      return rows.flatMap((row) =>
        row.type === 'hit'
          ? `${row.entry.name} ${row.target?.pageIndex}`
          : row.type === 'more'
            ? row.label
            : [],
      );
    },
    async searchDocument(document: Document, foldedQuery: string, playItem = vi.fn()) {
      const pdfSessions = { openSession: async () => null };
      const session = new DocumentSession(
        { storage, pdfSessions },
        document,
        await storage.pages.listPages(document.id),
      );
      const source = createHandwritingHitSource({
        session,
        storage,
        handwritingIndexer: indexer,
        playItem,
      });
      const results = new SearchResults([source], foldedQuery);
      await results.runSearch(new AbortController().signal);
      expect(results.error).toBeNull();
      return results;
    },
  };
}

describe('the handwriting index', () => {
  it('recognises only changed lines, also after a restart, and never finds erased ink', async () => {
    const device = await createDevice();
    const notebook = await device.createNotebook();
    const removed = await device.addText(notebook, 'ocean');
    await device.addText(notebook, 'river', { y: 140 });
    await device.indexLibrary();
    expect(await device.listLibraryHits('Océan')).toEqual(['Notes 0']);
    expect(device.countRecognisedLines()).toBe(2);

    await device.storage.items.commitChange(notebook.id, { added: [], removed });
    expect(await device.listLibraryHits('ocean')).toEqual([]);
    await device.addText(notebook, 'lake', { y: 180 });
    await device.indexLibrary(
      new HandwritingIndexer(device.storage, device as typeof handwritingEngine, 0),
    );
    expect(device.countRecognisedLines()).toBe(3);
    expect(await device.listLibraryHits('ocean')).toEqual([]);
    expect(await device.listLibraryHits('river')).toEqual(['Notes 0']);
    expect(await device.listLibraryHits('lake')).toEqual(['Notes 0']);
  });

  it('does not store the lines of ink that changed during recognition', async () => {
    const device = await createDevice();
    const notebook = await device.createNotebook();
    const removed = await device.addText(notebook, 'ocean');
    device.callService.mockImplementationOnce(async (...args) => {
      await device.storage.items.commitChange(notebook.id, { added: [], removed });
      return handwritingEngine.callService(...args);
    });
    await device.searchDocument(notebook, 'ocean');
    expect(await device.listLibraryHits('ocean')).toEqual([]);
    expect((await device.searchDocument(notebook, 'ocean')).hitCount).toBe(0);
  });

  it('does not call the engine while the pen is down, nor for a highlighter', async () => {
    const device = await createDevice();
    const notebook = await device.createNotebook('Notes', 2);
    await device.addText(notebook, 'ocean', { fields: { tool: 'marker' } });
    await device.indexLibrary();
    await device.addText(notebook, 'ocean', { pageIndex: 1 });
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    reportStrokeStart();
    onTestFinished(device.indexer.startIndexing({ subscribe: () => () => {} }));
    await vi.advanceTimersByTimeAsync(10_000);
    expect(device.callService).not.toHaveBeenCalled();
    vi.setSystemTime(vi.getRealSystemTime());
    reportUserActivity();
    await vi.waitFor(
      async () => expect(await device.listLibraryHits('ocean')).toEqual(['Notes 1']),
      WAIT_OPTIONS,
    );
  });

  it('finishes pending pages in a search, and plays a hit from its first stroke', async () => {
    const device = await createDevice();
    const notebook = await device.createNotebook('Notes', 2);
    await device.addText(notebook, 'ocean');
    const file = await device.writeTemporaryFile('m4a', Buffer.from('audio'));
    const clip = {
      id: 'clip',
      documentId: notebook.id,
      fileId: file.id,
      durationMs: 900,
      startedAt: 1,
    };
    await device.storage.clips.saveClip(clip);
    const [{ pageId }] = await device.addText(notebook, 'ocean', {
      pageIndex: 1,
      fields: { audioClipId: clip.id, audioOffsetMs: 700 },
    });
    const playItem = vi.fn();
    const results = await device.searchDocument(notebook, 'ocean', playItem);
    expect(results).toMatchObject({ status: 'complete', hitCount: 2, hasJoinedWriting: false });
    expect(await results.loadPlayAction(results.getHit(0))).toBeNull();
    (await results.loadPlayAction(results.getHit(1)))?.();
    expect(playItem.mock.calls).toEqual([[{ clipId: clip.id, offsetMs: 700 }, pageId]]);
    expect(await device.listLibraryHits('ocean')).toEqual(['Notes 0', 'Notes 1']);
  });

  it('reports joined-up writing', async () => {
    const device = await createDevice();
    const notebook = await device.createNotebook();
    const [{ id: pageId }] = await device.storage.pages.listPages(notebook.id);
    const added = buildInkStrokes(pageId, [writeText('banana', { x: 50, y: 100 }).flat()]);
    await device.storage.items.commitChange(notebook.id, { added, removed: [] });
    expect(await device.searchDocument(notebook, 'ocean')).toMatchObject({
      hitCount: 0,
      hasJoinedWriting: true,
    });
    expect(await device.indexer.getStatus()).toEqual({
      coverage: 'complete',
      hasJoinedLines: true,
    });
  });

  it('reports an engine failure, and recovers on a retry', async () => {
    const device = await createDevice();
    const notebook = await device.createNotebook();
    await device.addText(notebook, 'ocean');
    device.callService.mockRejectedValue(new Error('engine failed'));
    expect(await device.searchDocument(notebook, 'ocean')).toMatchObject({ failedPageCount: 1 });
    await device.indexLibrary(device.indexer, 'failed');
    device.callService.mockImplementation(handwritingEngine.callService);
    device.indexer.retryFailures();
    await device.indexLibrary();
    expect(await device.listLibraryHits('ocean')).toEqual(['Notes 0']);
  });

  it('limits the pages of a library hit, and indexes copies and restored backups', async () => {
    const device = await createDevice();
    const notebook = await device.createNotebook('Notes', 6);
    for (let pageIndex = 0; pageIndex < 6; pageIndex++)
      await device.addText(notebook, 'ocean', { pageIndex });
    await device.storage.library.copyEntries([getEntryRef(notebook)], null);
    await device.storage.trash.trashEntries([getEntryRef(notebook)]);
    await device.indexLibrary();
    const hits = await device.listLibraryHits('ocean');
    expect(hits).toEqual([
      ...[0, 1, 2, 3, 4].map((index) => `Notes (2) ${index}`),
      'Show more pages',
    ]);

    const otherDevice = await createDevice();
    await restoreBackupBytes(otherDevice, await writeBackupBytes(device));
    expect(await otherDevice.listLibraryHits('ocean')).toEqual([]);
    await otherDevice.indexLibrary();
    expect(await otherDevice.listLibraryHits('ocean')).toEqual(hits);
  });

  it('stores nothing for a protected PDF, and leaves nothing after Delete forever', async () => {
    const directory = createTemporaryDirectory();
    const sqlDriver = new NodeSqlDriver(directory);
    const device = await createDevice({ sqlDriver });
    const isOnDisk = (text: string) =>
      readdirSync(directory).some((name) => readFileSync(join(directory, name)).includes(text));
    const pdf = await device.addPdf(Buffer.from('%PDF'), { encrypted: true });
    await device.addText(pdf, 'number');
    expect((await device.searchDocument(pdf, 'number')).hitCount).toBe(1);
    const notebook = await device.createNotebook();
    await device.addText(notebook, 'ocean');
    await device.indexLibrary();
    expect(await device.listLibraryHits('number')).toEqual([]);
    expect([isOnDisk('"number"'), isOnDisk('"ocean"')]).toEqual([false, true]);

    await device.storage.trash.trashEntries([getEntryRef(notebook)]);
    await device.storage.trash.purgeEntries([getEntryRef(notebook)]);
    expect(isOnDisk('"ocean"')).toBe(false);
    await device.storage.close();
    const connection = await sqlDriver.openConnection('library-0.db');
    // FTS5 keeps its two header records.
    expect(await connection.selectValue('SELECT count(*) FROM handwriting_index_data', [])).toBe(2);
    await connection.close();
  });
});
