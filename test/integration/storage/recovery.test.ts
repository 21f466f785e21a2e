import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { openStorage } from '../../../src/storage/startup/openStorage';
import { recoverLibrary } from '../../../src/storage/recovery/recoverLibrary';
import { readSnapshot } from '../../../src/storage/recovery/snapshots';
import { MemoryFileSystem } from '../../fakes/MemoryFileSystem';
import { NodeSqlDriver } from '../../fakes/NodeSqlDriver';
import { buildStroke, sampleFileInspector } from '../../fixtures/sampleLibrary';
import { addSampleLibrary } from '../../support/sampleStorage';
import { describeLibrary, getEntryRef, getRawDatabase } from '../../support/libraryState';
import { createTestStorage } from '../../support/testStorage';
import { createTemporaryDirectory } from './createTemporaryDirectory';

const DATABASE_PAGE_SIZE_BYTES = 4096;

async function createLibraryOnDisk() {
  const directory = createTemporaryDirectory();
  const device = await createTestStorage({ sqlDriver: new NodeSqlDriver(directory) });
  const sample = await addSampleLibrary(device);
  return { ...device, sample, directory, databasePath: join(directory, 'library-0.db') };
}

async function recoverAndOpen(device: Awaited<ReturnType<typeof createLibraryOnDisk>>) {
  await expect(openStorage(device)).rejects.toMatchObject({ code: 'DATABASE_DAMAGED' });
  const paths = await device.fileSystem.listFiles('files');
  const summary = await recoverLibrary(device, sampleFileInspector);
  const recovered = await createTestStorage(device);
  expect(await recovered.storage.checkIntegrity()).toEqual([]);
  expect(await device.fileSystem.listFiles('files')).toEqual(paths);
  return { summary, state: await describeLibrary(recovered) };
}

describe('a damaged database', () => {
  it('is left unchanged, and the library is restored from the snapshot with newer files in Recovered', async () => {
    const device = await createLibraryOnDisk();
    await device.storage.updateSnapshot();
    const expectedState = await describeLibrary(device);
    await device.addPdf(Buffer.from('%PDF later'));
    await device.storage.close();
    const damagedBytes = readFileSync(device.databasePath).fill('x', 0, 100);
    writeFileSync(device.databasePath, damagedBytes);

    const { state } = await recoverAndOpen(device);
    expect(state).toMatchObject(expectedState);
    expect(state.documents['/Recovered/Document 1.pdf']).toMatchObject({
      file: '%PDF later',
      pageCount: 1,
    });
    expect(readFileSync(device.databasePath).equals(damagedBytes)).toBe(true);
  });

  it('is detected at the next start after a query has read a damaged page', async () => {
    const device = await createLibraryOnDisk();
    await device.storage.updateSnapshot();
    const expectedState = await describeLibrary(device);
    const { rootpage } = getRawDatabase(device)
      .prepare("SELECT rootpage FROM sqlite_schema WHERE name = 'strokes'")
      .get()!;
    await device.storage.close();
    const endOffset = Number(rootpage) * DATABASE_PAGE_SIZE_BYTES;
    const bytes = readFileSync(device.databasePath).fill(
      'x',
      endOffset - DATABASE_PAGE_SIZE_BYTES,
      endOffset,
    );
    writeFileSync(device.databasePath, bytes);

    const storage = await openStorage(device);
    const items = storage.items.listPageItems(device.sample.notebookPages[0].id);
    await expect(items).rejects.toMatchObject({ code: 'DATABASE_DAMAGED' });
    await vi.waitUntil(() => device.fileSystem.files.has('database/check-required'));
    await storage.close();
    expect((await recoverAndOpen(device)).state).toEqual(expectedState);
  });

  it('loses no file when it is missing and there is no snapshot', async () => {
    const device = await createLibraryOnDisk();
    await device.storage.close();
    rmSync(device.databasePath);

    const { summary, state } = await recoverAndOpen(device);
    expect(summary.snapshotTime).toBeNull();
    expect(state.documents).toMatchObject({
      '/Recovered/Recording 1': { clips: [{ fileId: 'audio bytes' }] },
      '/Recovered/Image 2': {
        pages: [{ items: [{ fileId: 'image bytes', rect: { width: 500, height: 250 } }] }],
      },
      '/Recovered/Document 3.pdf': { file: '%PDF paper' },
    });
  });

  it('names the documents whose snapshot is damaged too, and recovers the others', async () => {
    const device = await createLibraryOnDisk();
    await device.storage.updateSnapshot();
    await device.storage.close();
    rmSync(device.databasePath);
    const paths = await device.fileSystem.listFiles('snapshot');
    device.fileSystem.files.set(
      paths.find((path) => path.includes(device.sample.pdf.id))!,
      Buffer.from('{"pa'),
    );

    const { summary, state } = await recoverAndOpen(device);
    expect(summary.incompleteNames).toEqual(['Paper.pdf']);
    expect(state.documents['/Work/Paper.pdf'].file).toBe('%PDF paper');
    expect(state.documents['/Work/Biology/Lecture'].pages[1].items).toHaveLength(6);
  });
});

describe('openStorage', () => {
  it('rejects a database from a newer version and leaves it untouched', async () => {
    const device = await createLibraryOnDisk();
    await device.writeTemporaryFile('pdf', Buffer.from('temporary'));
    getRawDatabase(device).exec('PRAGMA user_version = 1000');
    await device.storage.close();
    const [bytes, files] = [readFileSync(device.databasePath), new Map(device.fileSystem.files)];
    await expect(openStorage(device)).rejects.toMatchObject({ code: 'DATABASE_TOO_NEW' });
    expect(readFileSync(device.databasePath).equals(bytes)).toBe(true);
    expect(device.fileSystem.files).toEqual(files);
  });

  it('rejects a database that is open elsewhere', async () => {
    const { directory, fileSystem } = await createLibraryOnDisk();
    const storage = openStorage({ sqlDriver: new NodeSqlDriver(directory), fileSystem });
    await expect(storage).rejects.toMatchObject({ code: 'DATABASE_LOCKED' });
  });
});

describe('snapshots', () => {
  it('rewrite only the documents that changed', async () => {
    const device = await createTestStorage();
    const { notebook, notebookPages } = await addSampleLibrary(device);
    await device.storage.updateSnapshot();
    await device.storage.items.commitChange(notebook.id, {
      added: [buildStroke(notebookPages[0].id)],
      removed: [],
    });
    const openWriter = vi.spyOn(device.fileSystem, 'openWriter');
    await device.storage.updateSnapshot();
    expect(openWriter.mock.calls).toEqual([
      [expect.stringContaining(notebook.id)],
      [expect.stringContaining('manifest')],
    ]);
    expect(await device.fileSystem.listFiles('snapshot')).toHaveLength(3);
  });

  it('follow a change within two minutes, and immediately when the app enters the background', async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const fileSystem = new MemoryFileSystem();
    const subscribe = vi.fn((_event: string, _listener: () => void) => () => {});
    const storage = await openStorage({
      sqlDriver: new NodeSqlDriver(),
      fileSystem,
      lifecycle: { subscribe },
    });
    const countFolders = async () => (await readSnapshot(fileSystem))?.manifest.folders.length;

    await storage.library.createFolder('A', null);
    subscribe.mock.calls[0][1]();
    await vi.advanceTimersByTimeAsync(0);
    expect(await countFolders()).toBe(1);
    await storage.library.createFolder('B', null);
    await vi.advanceTimersByTimeAsync(120_000);
    expect(await countFolders()).toBe(2);
  });
});

describe('purged content', () => {
  it('is in neither the database, its log, the snapshot nor any file', async () => {
    const device = await createLibraryOnDisk();
    const { storage, fileSystem, directory, sample } = device;
    // Forces the stale copies that b-tree rebalancing leaves only occasionally.
    getRawDatabase(device).exec('PRAGMA secure_delete = OFF');
    await storage.updateSnapshot();
    const readAllText = () =>
      Buffer.concat([
        ...readdirSync(directory).map((name) => readFileSync(join(directory, name))),
        ...fileSystem.files.values(),
      ]).toString('latin1');
    const findMarkers = () => new Set(readAllText().match(/Biology|Quoted|audio bytes|Ribosome/g));
    expect(findMarkers().size).toBe(4);

    const entries = [getEntryRef(sample.work)];
    await storage.trash.trashEntries(entries);
    await storage.trash.purgeEntries(entries);
    expect(findMarkers()).toEqual(new Set());
  });
});
