import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { MIGRATIONS } from '../../../src/storage/database/schema';
import { openStorage } from '../../../src/storage/startup/openStorage';
import { splitScript } from '../../fakes/FaultInjector';
import { MemoryFileSystem } from '../../fakes/MemoryFileSystem';
import { NodeSqlDriver } from '../../fakes/NodeSqlDriver';
import { createFaultRunner } from '../../support/faultScenarios';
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
    const sqlDriver = new NodeSqlDriver();
    sqlDriver.loadDatabase('library-0.db', databaseBytes);
    const runWithFault = createFaultRunner({
      template: { sqlDriver, fileSystem: new MemoryFileSystem(Object.entries(files)) },
      runOperation(services, armFault) {
        armFault();
        return openStorage(services);
      },
      async readState(device) {
        const restarted = await createTestStorage(device);
        expect(await describeLibrary(restarted)).toEqual(expectedState);
        expect(await restarted.storage.checkIntegrity()).toEqual([]);
        return {};
      },
    });

    const { writeCount } = await runWithFault('fail', Infinity);
    expect(writeCount).toBeGreaterThan(MIGRATIONS.slice(version).flatMap(splitScript).length);
    for (let writeIndex = 0; writeIndex < writeCount; writeIndex++) {
      for (const mode of ['fail', 'kill'] as const) await runWithFault(mode, writeIndex);
    }
  },
);
