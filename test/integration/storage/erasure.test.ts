import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { Database } from '../../../src/storage/database/Database';
import { PurgeEraser } from '../../../src/storage/recovery/PurgeEraser';
import { recoverLibrary } from '../../../src/storage/recovery/recoverLibrary';
import { openStorage } from '../../../src/storage/startup/openStorage';
import { NodeSqlDriver } from '../../fakes/NodeSqlDriver';
import { sampleFileInspector } from '../../fixtures/sampleLibrary';
import { getEntryRef } from '../../support/libraryState';
import { createTestStorage, type TestStorage } from '../../support/testStorage';
import { createTemporaryDirectory } from './createTemporaryDirectory';

const SECRET_NAME = 'Confidential';
const MAINTENANCE_TIMEOUT_MS = 120_000;

async function createRecoveredLibrary() {
  const directory = createTemporaryDirectory();
  const device = await createTestStorage({ sqlDriver: new NodeSqlDriver(directory) });
  const entries = [getEntryRef(await device.addPdf(Buffer.from('%PDF'), { name: SECRET_NAME }))];
  await device.storage.trash.trashEntries(entries);
  await device.storage.close();
  await recoverLibrary(device, sampleFileInspector);
  await recoverLibrary(device, sampleFileInspector);
  writeFileSync(join(directory, 'library-0.db-wal'), SECRET_NAME);
  const listFilesWithSecret = () =>
    readdirSync(directory).filter((name) =>
      readFileSync(join(directory, name)).includes(SECRET_NAME),
    );
  return { device, entries, listFilesWithSecret };
}

async function runStartupMaintenance(device: TestStorage) {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const storage = await openStorage({ ...device, lifecycle: { subscribe: () => () => {} } });
  await vi.advanceTimersByTimeAsync(MAINTENANCE_TIMEOUT_MS);
  expect(storage.saveStatus.maintenanceErrors.size).toBe(0);
  await storage.close();
}

it('keeps earlier generations after a recovery, and deletes them with their logs at the first purge', async () => {
  const { device, entries, listFilesWithSecret } = await createRecoveredLibrary();
  await runStartupMaintenance(device);
  expect(listFilesWithSecret()).toEqual([
    'library-0.db',
    'library-0.db-wal',
    'library-1.db',
    'library-2.db',
  ]);

  const storage = await openStorage(device);
  await storage.trash.purgeEntries(entries);
  expect(listFilesWithSecret()).toEqual([]);
  await storage.close();
});

it('erases once after a restart when the process ends directly after the commit of a purge', async () => {
  const { device, entries, listFilesWithSecret } = await createRecoveredLibrary();
  const storage = await openStorage(device);
  // This is the first call after the commit.
  vi.spyOn(PurgeEraser.prototype, 'erasePurgedContent').mockRejectedValueOnce(new Error('killed'));
  await expect(storage.trash.purgeEntries(entries)).rejects.toThrow('killed');
  await storage.close();
  expect(listFilesWithSecret()).not.toEqual([]);

  const eraseDeletedContent = vi.spyOn(Database.prototype, 'eraseDeletedContent');
  onTestFinished(() => void vi.restoreAllMocks());
  await runStartupMaintenance(device);
  expect(listFilesWithSecret()).toEqual([]);
  await runStartupMaintenance(device);
  expect(eraseDeletedContent).toHaveBeenCalledOnce();
});
