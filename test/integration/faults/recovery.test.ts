import { expect, it, vi } from 'vitest';
import { recoverLibrary } from '../../../src/storage/recovery/recoverLibrary';
import { openStorage } from '../../../src/storage/startup/openStorage';
import { getStorageErrorCode } from '../../../src/storage/StorageError';
import { NodeSqlDriver } from '../../fakes/NodeSqlDriver';
import { buildStroke, sampleFileInspector } from '../../fixtures/sampleLibrary';
import {
  describeDevice,
  expectOldOrNewState,
  type Device,
  type Scenario,
} from '../../support/faultScenarios';
import { openSampleLibrary } from '../../support/sampleStorage';
import { createTestStorage } from '../../support/testStorage';

vi.useFakeTimers({ toFake: ['Date'] });

const sample = await openSampleLibrary();
const { storage, notebook, notebookPages, pdfPages } = sample;
await storage.updateSnapshot();
// Both documents now differ from the snapshot.
const added = [buildStroke(notebookPages[0].id, { zIndex: 5 })];
await storage.items.commitChange(notebook.id, { added, removed: [] });
await storage.bookmarks.saveBookmark({ pageId: pdfPages[0].id, label: 'Start' });
vi.advanceTimersByTime(1000);

async function restartAndDescribe(device: Device) {
  return describeDevice(await createTestStorage(device));
}

function recoverAndDescribe(device: Device) {
  return restartAndDescribe(device).catch(async (error: unknown) => {
    expect(getStorageErrorCode(error)).toBe('DATABASE_DAMAGED');
    await recoverLibrary(device, sampleFileInspector);
    return restartAndDescribe(device);
  });
}

const SALVAGE_SCENARIO: Scenario = {
  template: sample,
  runOperation(services, armFault) {
    armFault();
    return recoverLibrary(services, sampleFileInspector);
  },
  readState: recoverAndDescribe,
  isStateConstant: true,
};

const SCENARIOS: Record<string, Scenario> = {
  'first start': {
    template: {},
    runOperation(services, armFault) {
      armFault();
      return openStorage(services);
    },
    readState: restartAndDescribe,
    isStateConstant: true,
  },
  snapshot: {
    template: sample,
    async runOperation(services, armFault) {
      const openedStorage = await openStorage(services);
      armFault();
      await openedStorage.updateSnapshot();
    },
    readState: (device) => recoverAndDescribe({ ...device, sqlDriver: new NodeSqlDriver() }),
  },
  'recovery without a database': {
    ...SALVAGE_SCENARIO,
    template: { fileSystem: sample.fileSystem },
  },
  salvage: SALVAGE_SCENARIO,
};

it.each(Object.entries(SCENARIOS))(
  'leaves the old or the new state after a fault at any write: %s',
  async (_, scenario) => void (await expectOldOrNewState(scenario)),
);
