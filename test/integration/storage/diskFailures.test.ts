import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { openStorage } from '../../../src/storage/startup/openStorage';
import { MemoryFileSystem } from '../../fakes/MemoryFileSystem';
import { NodeSqlDriver } from '../../fakes/NodeSqlDriver';
import { buildPaperPages, buildStroke } from '../../fixtures/sampleLibrary';
import { getEntryRef, getRawDatabase } from '../../support/libraryState';
import { writeTemporaryFile } from '../../support/testStorage';
import { createTemporaryDirectory } from './createTemporaryDirectory';

const MEGABYTE = 1 << 20;
const LOG_BYTES_PER_ROW = 16_000;
const REFILL_TIMEOUT_MS = 5000;
const MAINTENANCE_TIMEOUT_MS = 120_000;

/** Files and commits share one capacity. A commit consumes space for each row that it changes. */
class LimitedDisk extends MemoryFileSystem {
  capacityBytes = Infinity;
  logBytes = 0;

  get freeBytes() {
    return [...this.files.values()].reduce(
      (free, { length }) => free - length,
      this.capacityBytes - this.logBytes,
    );
  }

  fillDisk() {
    this.capacityBytes = 0;
    this.capacityBytes = -this.freeBytes;
  }

  override async openWriter(path: string) {
    const writer = await super.openWriter(path);
    const appendBytes = async (bytes: Uint8Array) => {
      if (bytes.length > this.freeBytes) throw new Error('ENOSPC');
      await writer.appendBytes(bytes);
    };
    return { ...writer, appendBytes };
  }
}

class FailingSqlDriver extends NodeSqlDriver {
  readonly temporaryDirectory = createTemporaryDirectory();
  /** A script that matches fails with an I/O error, as does a commit that exceeds `freeBytes`. */
  failurePattern: RegExp | null = null;

  constructor(private readonly disk: LimitedDisk) {
    super();
  }

  override async openConnection(databaseName: string) {
    const connection = await super.openConnection(databaseName);
    let initialChangeCount = 0;
    const executeScript = async (script: string) => {
      const changeCount = Number(await connection.selectValue('SELECT total_changes()', []));
      if (script.startsWith('BEGIN')) initialChangeCount = changeCount;
      const logBytes =
        script === 'COMMIT' ? (changeCount - initialChangeCount) * LOG_BYTES_PER_ROW : 0;
      if (logBytes > this.disk.freeBytes || this.failurePattern?.test(script)) {
        throw new Error('disk I/O error');
      }
      await connection.executeScript(script);
      this.disk.logBytes = script.includes('TRUNCATE') ? 0 : this.disk.logBytes + logBytes;
    };
    return { ...connection, executeScript };
  }
}

async function startApp() {
  const disk = new LimitedDisk();
  const sqlDriver = new FailingSqlDriver(disk);
  const services = { sqlDriver, fileSystem: disk, lifecycle: { subscribe: () => () => {} } };
  const storage = await openStorage(services);
  const [page] = buildPaperPages(1);
  const notebook = await storage.library.createNotebook('Notes', null, [page]);
  await vi.advanceTimersByTimeAsync(REFILL_TIMEOUT_MS);
  const addStroke = () =>
    storage.items.commitChange(notebook.id, { added: [buildStroke(page.id)], removed: [] });
  async function purgeEntry(entry: { id: string }) {
    await storage.trash.trashEntries([getEntryRef(entry)]);
    await storage.trash.purgeEntries([getEntryRef(entry)]);
  }
  return { ...services, disk, storage, notebook, addStroke, purgeEntry };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('on a full disk', () => {
  it('stores a pending stroke, and rejects ink until space is available', async () => {
    const { disk, storage, notebook, addStroke } = await startApp();
    disk.fillDisk();
    await addStroke();
    await vi.advanceTimersByTimeAsync(0);
    expect(await storage.items.listDocumentItems(notebook.id)).toHaveLength(1);
    expect(storage.saveStatus).toMatchObject({ isSaved: true, canStoreInk: false });

    disk.capacityBytes = Infinity;
    await vi.advanceTimersByTimeAsync(REFILL_TIMEOUT_MS);
    expect(storage.saveStatus.canStoreInk).toBe(true);
  });

  it.each([1, 3000])(
    'deletes a PDF of %i pages after another app took the space released for saves',
    async (pageCount) => {
      const app = await startApp();
      const { disk, storage } = app;
      const file = await writeTemporaryFile(app, 'pdf', new Uint8Array(5 * MEGABYTE));
      const fields = { name: 'Paper', folderId: null, file, pageCount, encrypted: false };
      const pdf = await storage.library.createPdf(fields);
      disk.files.delete('reserve/6');
      disk.files.delete('reserve/7');
      disk.fillDisk();
      await expect(app.addStroke()).rejects.toMatchObject({ code: 'DISK_FULL' });

      await app.purgeEntry(pdf);
      await vi.advanceTimersByTimeAsync(0);
      expect(disk.files.has(file.path)).toBe(false);
      expect(await storage.checkIntegrity()).toEqual([]);
      expect(storage.saveStatus.canStoreInk).toBe(true);
    },
  );
});

it('rejects with IO_ERROR, not DISK_FULL, for an I/O error on a disk that has space', async () => {
  const { sqlDriver, addStroke } = await startApp();
  sqlDriver.failurePattern = /COMMIT/;
  await expect(addStroke()).rejects.toMatchObject({ code: 'IO_ERROR' });
});

it('reports a failed snapshot until its retry succeeds', async () => {
  const { disk, storage } = await startApp();
  disk.fillDisk();
  await vi.advanceTimersByTimeAsync(MAINTENANCE_TIMEOUT_MS);
  expect([...storage.saveStatus.maintenanceErrors.keys()]).toEqual(['snapshot']);

  disk.capacityBytes = Infinity;
  await vi.advanceTimersByTimeAsync(MAINTENANCE_TIMEOUT_MS);
  expect(storage.saveStatus.maintenanceErrors.size).toBe(0);
  expect(await disk.listFiles('snapshot')).toHaveLength(2);
});

it('reports a failed vacuum, and repeats it in the temporary directory after a restart', async () => {
  const app = await startApp();
  app.sqlDriver.failurePattern = /VACUUM/;
  await app.purgeEntry(app.notebook);
  expect([...app.storage.saveStatus.maintenanceErrors.keys()]).toEqual(['erasure']);
  await app.storage.close();

  app.sqlDriver.failurePattern = null;
  await openStorage(app);
  await vi.advanceTimersByTimeAsync(MAINTENANCE_TIMEOUT_MS);
  expect(await app.disk.listFiles('database')).toEqual([]);
  expect(getRawDatabase(app).prepare('PRAGMA temp_store_directory').get()).toEqual({
    temp_store_directory: app.sqlDriver.temporaryDirectory,
  });
});
