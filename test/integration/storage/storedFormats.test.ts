import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { MIGRATIONS } from '../../../src/storage/database/schema';
import { recoverLibrary } from '../../../src/storage/recovery/recoverLibrary';
import { MemoryFileSystem } from '../../fakes/MemoryFileSystem';
import { NodeSqlDriver } from '../../fakes/NodeSqlDriver';
import { sampleFileInspector } from '../../fixtures/sampleLibrary';
import { BACKUP_OPTIONS } from '../../support/backup';
import { describeLibrary } from '../../support/libraryState';
import { createTestStorage, type TestStorage } from '../../support/testStorage';
import { createTemporaryDirectory } from './createTemporaryDirectory';

describe.each(MIGRATIONS.map((_, index) => index + 1))(
  'the stored library of format %i',
  (version) => {
    const readFixture = (baseName: string) =>
      readFileSync(join(__dirname, `../../fixtures/storedLibraries/${baseName}-${version}.zip`));
    const {
      'library-0.db': databaseBytes,
      'expected.json': expectedBytes,
      ...files
    } = unzipSync(readFixture('format'));

    function createDevice() {
      const directory = createTemporaryDirectory();
      const databasePath = join(directory, 'library-0.db');
      writeFileSync(databasePath, databaseBytes);
      const fileSystem = new MemoryFileSystem(Object.entries(files));
      return { sqlDriver: new NodeSqlDriver(directory), fileSystem, databasePath };
    }

    async function expectCompleteLibrary(testStorage: TestStorage) {
      expect(await describeLibrary(testStorage)).toEqual(JSON.parse(strFromU8(expectedBytes)));
      expect(await testStorage.storage.checkIntegrity()).toEqual([]);
    }

    it('loads every fixture row', async () => {
      await expectCompleteLibrary(await createTestStorage(createDevice()));
    });

    it('recovers every fixture row from its snapshot', async () => {
      const device = createDevice();
      rmSync(device.databasePath);
      await recoverLibrary(device, sampleFileInspector);
      await expectCompleteLibrary(await createTestStorage(device));
    });

    it('recovers every fixture row from the snapshot taken after a recovery', async () => {
      const device = createDevice();
      await recoverLibrary(device, sampleFileInspector);
      const { storage } = await createTestStorage(device);
      await storage.updateSnapshot();
      await storage.close();
      await recoverLibrary(device, sampleFileInspector);
      await expectCompleteLibrary(await createTestStorage(device));
    });

    it('restores every fixture row from its backup', async () => {
      const target = await createTestStorage({
        fileSystem: new MemoryFileSystem([['backup.zip', readFixture('backup')]]),
      });
      const summary = await target.storage.backups.restoreBackup('backup.zip', BACKUP_OPTIONS);
      expect(summary).toMatchObject({ unchangedCount: 0, incompleteNames: [] });
      await expectCompleteLibrary(target);
    });
  },
);
