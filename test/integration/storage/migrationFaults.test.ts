import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { MIGRATIONS } from '../../../src/storage/database/schema';
import { openStorage } from '../../../src/storage/startup/openStorage';
import { FaultInjector, splitScript, type FaultMode } from '../../fakes/FaultInjector';
import { MemoryFileSystem } from '../../fakes/MemoryFileSystem';
import { NodeSqlDriver } from '../../fakes/NodeSqlDriver';
import { describeLibrary } from '../../support/libraryState';
import { createTestStorage } from '../../support/testStorage';

const EARLIER_VERSIONS = MIGRATIONS.slice(1).map((_, index) => index + 1);

it.each(EARLIER_VERSIONS)(
  'loads every row of a format-%i library after a fault at any statement of its migration',
  async (version) => {
    const {
      'library-0.db': databaseBytes,
      'expected.json': expectedBytes,
      ...files
    } = unzipSync(
      readFileSync(join(__dirname, `../../fixtures/storedLibraries/format-${version}.zip`)),
    );
    const expectedState = JSON.parse(strFromU8(expectedBytes));

    async function migrateWithFault(mode: FaultMode, writeIndex: number) {
      const sqlDriver = new NodeSqlDriver();
      sqlDriver.loadDatabase('library-0.db', databaseBytes);
      const device = { sqlDriver, fileSystem: new MemoryFileSystem(Object.entries(files)) };
      const injector = new FaultInjector();
      injector.armFault(mode, writeIndex);
      await Promise.allSettled([openStorage(injector.wrapServices(device))]);
      const restarted = await createTestStorage(device);
      const description = `${mode} at writeIndex ${writeIndex}`;
      expect(await describeLibrary(restarted), description).toEqual(expectedState);
      expect(await restarted.storage.checkIntegrity(), description).toEqual([]);
      return injector.writeCount;
    }

    const writeCount = await migrateWithFault('fail', Infinity);
    expect(writeCount).toBeGreaterThan(MIGRATIONS.slice(version).flatMap(splitScript).length);
    for (let writeIndex = 0; writeIndex < writeCount; writeIndex++) {
      for (const mode of ['fail', 'kill'] as const) await migrateWithFault(mode, writeIndex);
    }
  },
);
