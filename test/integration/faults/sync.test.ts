/** These take many transactions, so each is repeated after the restart, and must then be complete. */
import { expect, it, vi } from 'vitest';
import { zipService } from '../../../src/engine/workers/zip/zipService';
import { openStorage } from '../../../src/storage/startup/openStorage';
import { getSyncContext } from '../../../src/storage/startup/syncContext';
import { openEditableCopy, writeEditableCopy } from '../../../src/sync/copies/editableCopy';
import { disableSync } from '../../../src/sync/disableSync';
import { buildAnnotation, buildPaperPages, buildStroke } from '../../fixtures/sampleLibrary';
import { BACKUP_OPTIONS } from '../../support/backup';
import {
  describeDevice,
  expectOldOrNewState,
  type Device,
  type Scenario,
} from '../../support/faultScenarios';
import {
  COPY_PATH,
  createDevice,
  createDevices,
  describeSharedState,
  openCopyBytes,
  syncDevices,
  writeCopyBytes,
  type Device as SyncDevice,
} from '../../support/sync/devices';
import { createTestStorage, type TestStorage } from '../../support/testStorage';

vi.useFakeTimers({ toFake: ['Date'] });

/** One device has a PDF with a stroke, and the other is empty. */
async function createPair() {
  const { drive, devices } = await createDevices(2);
  const [author, peer] = devices;
  const pdf = await author.addPdf(Buffer.from('%PDF paper'));
  const [{ id: pageId }] = await author.storage.pages.listPages(pdf.id);
  await author.editItems(pdf.id, [buildStroke(pageId)]);
  return { drive, author, peer, pdf, pageId };
}

async function restartDevice(device: Device) {
  const restarted = createDevice(device.drive, await createTestStorage(device));
  expect(await restarted.storage.checkIntegrity()).toEqual([]);
  return restarted;
}

function runOnDevice(
  operation: (device: SyncDevice) => Promise<unknown>,
): Scenario['runOperation'] {
  return async (services, armFault, drive) => {
    const storage = await openStorage(services);
    armFault();
    await operation(createDevice(drive, { ...services, storage } as TestStorage));
  };
}

/** Completes the sync, and returns the library, which a new device must receive too. */
async function finishSync(device: Device) {
  const restarted = await restartDevice(device);
  await restarted.runRound();
  const newDevice = createDevice(device.drive, await createTestStorage());
  expect(await newDevice.runRound()).toEqual({ type: 'upToDate' });
  const state = await describeSharedState(restarted);
  expect(await describeSharedState(newDevice)).toEqual(state);
  return state;
}

it('publishes the whole library after a fault at any write of turning sync on', async () => {
  const { author } = await createPair();
  const expectedState = await describeSharedState(author);
  const state = await expectOldOrNewState({
    template: author,
    runOperation: runOnDevice((device) => device.runRound()),
    readState: finishSync,
    isStateConstant: true,
  });
  expect(state).toEqual(expectedState);
});

it('receives the whole library after a fault at any write of joining it', async () => {
  const { drive, author, peer } = await createPair();
  await author.runRound();
  const state = await expectOldOrNewState({
    template: { ...peer, drive },
    runOperation: runOnDevice((device) => device.runRound()),
    readState: finishSync,
    isStateConstant: true,
  });
  expect(state).toEqual(await describeSharedState(author));
});

it('publishes exactly the stored edits after a fault at any write of an edit', async () => {
  const { drive, author, pdf, pageId } = await createPair();
  await author.runRound();
  await expectOldOrNewState({
    template: { ...author, drive },
    runOperation: runOnDevice((device) => device.editItems(pdf.id, [buildStroke(pageId)])),
    readState: finishSync,
  });
});

it('keeps an unsent edit after a fault at any write of turning sync off', async () => {
  const { drive, author, pdf, pageId } = await createPair();
  await syncDevices(drive, [author]);
  await author.editItems(pdf.id, [buildStroke(pageId)]);
  const { library } = await expectOldOrNewState({
    template: { ...author, drive },
    runOperation: runOnDevice(({ storage }) => disableSync(storage)),
    readState: async (device) => ({
      isSyncEnabled: getSyncContext((await restartDevice(device)).storage).database.isSyncEnabled,
      library: await finishSync(device),
    }),
  });
  expect(library).toEqual(await describeSharedState(author));
});

it('writes a complete editable copy after a fault at any write of the first attempt', async () => {
  const { author, pdf } = await createPair();
  const { received } = await expectOldOrNewState({
    template: author,
    runOperation: runOnDevice(({ storage }) =>
      writeEditableCopy(storage, pdf.id, COPY_PATH, { zipCodec: zipService, password: null }),
    ),
    async readState(device) {
      const restarted = await restartDevice(device);
      const recipient = createDevice(device.drive, await createTestStorage());
      const library = await describeDevice(restarted);
      await openCopyBytes(recipient, await writeCopyBytes(restarted, pdf.id));
      return { library, received: await describeSharedState(recipient) };
    },
    isStateConstant: true,
  });
  expect(received).toEqual(await describeSharedState(author));
});

it.each(['a new document', 'an update'])(
  'opens an editable copy of %s after a fault at any write of the first attempt',
  async (kind) => {
    const { author, peer, pdf, pageId } = await createPair();
    if (kind === 'an update') {
      await openCopyBytes(peer, await writeCopyBytes(author, pdf.id));
      await peer.editItems(pdf.id, [buildStroke(pageId, { zIndex: 1 })]);
      const notebook = await author.storage.library.createNotebook(
        'Notes',
        null,
        buildPaperPages(1),
      );
      const link = { linkedNotebookId: notebook.id, hasCreatedNotebook: true };
      await author.editItems(pdf.id, [
        buildAnnotation(pageId, { type: 'handwrittenInsert', zIndex: 2, ...link }),
      ]);
    }
    peer.fileSystem.files.set(COPY_PATH, await writeCopyBytes(author, pdf.id));
    const openCopy = (device: SyncDevice) =>
      openEditableCopy(device, COPY_PATH, { ...BACKUP_OPTIONS, folderId: null });
    const { documents } = await expectOldOrNewState({
      template: peer,
      runOperation: runOnDevice(openCopy),
      async readState(device) {
        const restarted = await restartDevice(device);
        await openCopy(restarted);
        expect(await restarted.storage.checkIntegrity()).toEqual([]);
        return describeSharedState(restarted);
      },
      isStateConstant: true,
    });
    expect(documents).toHaveLength(kind === 'an update' ? 2 : 1);
  },
);
