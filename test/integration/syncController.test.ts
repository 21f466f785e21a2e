import { when } from 'mobx';
import { expect, it, onTestFinished } from 'vitest';
import { FakeCloudServer } from '../../dev/cloud/server/FakeCloudServer';
import { describeSyncStatus } from '../../src/features/sync/syncMessages';
import type { CloudProvider } from '../../src/platform/CloudPlatform';
import { DIRECTORY_NAME } from '../../src/sync/drive/driveFileNames';
import { createRecoveryKey } from '../../src/sync/drive/recoveryKey';
import { MAX_CELLULAR_SIZE_BYTES, SYNC_SETTINGS } from '../../src/sync/drive/syncSettings';
import { createSyncDevice } from '../support/syncDevice';

const QUERY = { sortKey: 'name', isDescending: false, limit: 100, offset: 0 } as const;

/** A device that syncs "First.pdf". */
async function startLibrary(provider: CloudProvider = 'dropbox') {
  const server = await FakeCloudServer.start();
  onTestFinished(() => server.close());

  async function addDevice(documentName?: string) {
    const device = await createSyncDevice(server, provider);
    onTestFinished(() => device.controller.engine?.stop());
    if (documentName) await device.addPdf(Buffer.from(documentName), { name: documentName });
    const getStatusMessage = () => describeSyncStatus(device.controller.status, provider);
    return {
      ...device,
      getStatusMessage,
      waitForStatus: (pattern: RegExp) => when(() => pattern.test(getStatusMessage().text)),
      listNames: async () =>
        (await device.storage.library.listDocuments(null, QUERY)).map(({ name }) => name),
    };
  }

  const device = await addDevice('First.pdf');
  const recoveryKey = await device.turnOnSync();
  return { server, drive: server.drives[provider], device, recoveryKey, addDevice };
}

it.each(['dropbox', 'gdrive', 'onedrive', 'box'] as const)(
  'unites two libraries through %s, and then needs one request per round',
  async (provider) => {
    const { server, device, recoveryKey, addDevice } = await startLibrary(provider);
    const otherDevice = await addDevice('Second.pdf');
    await otherDevice.turnOnSync(recoveryKey.toLowerCase());
    await device.controller.syncNow();
    for (const { listNames, getStatusMessage } of [device, otherDevice]) {
      expect(await listNames()).toEqual(['First.pdf', 'Second.pdf']);
      expect(getStatusMessage().text).toBe('Up to date');
    }
    await device.controller.syncNow();
    server.faults.requestLines.length = 0;
    await device.controller.syncNow();
    expect(server.faults.requestLines).toHaveLength(1);
  },
);

it.each(['together', 'in turn'])(
  'asks one of two devices for the key if both continue %s',
  async (timing) => {
    const { device, addDevice } = await startLibrary();
    await device.connector.turnOff({ erasesDrive: true });
    const devices = [device, await addDevice('Second.pdf')];
    const keys = await Promise.all(
      devices.map(({ cloudPlatform }) => createRecoveryKey(cloudPlatform)),
    );
    const continueSetup = (index: number) =>
      devices[index].connector.createLibrary('dropbox', keys[index]);
    const steps =
      timing === 'together'
        ? await Promise.all([0, 1].map(continueSetup))
        : [await continueSetup(0), await continueSetup(1)];
    const firstIndex = steps.indexOf(null);
    expect(steps[1 - firstIndex]).toMatchObject({ type: 'enterKey' });
    await devices[firstIndex].controller.syncNow();
    await devices[1 - firstIndex].turnOnSync(keys[firstIndex]);
    expect(await devices[1 - firstIndex].listNames()).toEqual(['First.pdf', 'Second.pdf']);
  },
);

it('changes nothing on the device or the drive for a wrong key', async () => {
  const { drive, addDevice } = await startLibrary();
  const otherDevice = await addDevice('Second.pdf');
  const getState = () => [[...otherDevice.secrets], drive.changeLog.latestPosition];
  const initialState = getState();
  await expect(
    otherDevice.turnOnSync(await createRecoveryKey(otherDevice.cloudPlatform)),
  ).rejects.toMatchObject({ code: 'WRONG_KEY' });
  expect(getState()).toEqual(initialState);
  expect(otherDevice.connector.connection).toBeNull();
});

it('defers a large file on mobile data, until Wi-Fi returns or the user allows it', async () => {
  const { device } = await startLibrary();
  const resumeActions = [
    () => device.setOnline(true),
    () => device.storage.settings.saveSetting(SYNC_SETTINGS.waitsForWifi, false),
  ];
  for (const [index, resume] of resumeActions.entries()) {
    device.setOnline(true, { isCellular: true });
    await device.addPdf(Buffer.alloc(MAX_CELLULAR_SIZE_BYTES + 1, index));
    await device.controller.syncNow();
    expect(device.getStatusMessage().text).toBe('1 large file waiting for Wi-Fi');
    await resume();
    await device.waitForStatus(/^Up to date$/);
  }
});

it('reports each blocking error, and resumes once it is resolved', async () => {
  const { server, drive, device } = await startLibrary();
  const { controller, getStatusMessage, waitForStatus } = device;
  device.setOnline(false);
  expect(getStatusMessage().text).toMatch(/^Offline/);
  drive.freeBytes = 0;
  await device.storage.library.createFolder('Folder', null);
  device.setOnline(true);
  await waitForStatus(/^Your Dropbox is full/);

  drive.freeBytes = Infinity;
  server.oauth.dropbox.revokeAllGrants();
  await controller.syncNow();
  expect(getStatusMessage().recoveryAction).toBe('signIn');
  await controller.accounts.dropbox.connectDrive();
  await waitForStatus(/^Up to date$/);
});

it.each(['trashed', 'emptied'])(
  'pauses for a %s directory, and uploads it again on request',
  async (damage) => {
    const { drive, device, recoveryKey, addDevice } = await startLibrary();
    const directory = drive.getChild('', DIRECTORY_NAME);
    for (const { id } of damage === 'trashed' ? [directory] : drive.listChildren(directory.id))
      drive.removeItem(id, 'trash');
    await device.controller.syncNow();
    expect(device.getStatusMessage().recoveryAction).toBe('setUp');
    expect(await device.turnOnSync()).toBe(recoveryKey);
    const newDevice = await addDevice();
    await newDevice.turnOnSync(recoveryKey);
    expect(await newDevice.listNames()).toEqual(['First.pdf']);
  },
);

it('asks for the key again on a device whose secure storage lost it', async () => {
  const { device, recoveryKey } = await startLibrary();
  device.secrets.delete('cloud.sync.key.dropbox');
  await device.connector.restartEngine();
  expect(device.getStatusMessage().recoveryAction).toBe('setUp');
  await device.turnOnSync(recoveryKey);
  expect(device.getStatusMessage().text).toBe('Up to date');
});

it('keeps everything when turned off, and stays on if the erasure fails', async () => {
  const { drive, device, recoveryKey } = await startLibrary();
  const { connector } = device;
  await connector.turnOff({ erasesDrive: false });
  expect([connector.connection, device.controller.engine]).toEqual([null, null]);
  expect(await device.turnOnSync()).toBe(recoveryKey);

  device.setOnline(false);
  await expect(connector.turnOff({ erasesDrive: true })).rejects.toMatchObject({ code: 'NETWORK' });
  expect(device.controller.engine).not.toBeNull();
  device.setOnline(true);
  await connector.turnOff({ erasesDrive: true });
  expect(drive.listChildren('')).toEqual([]);
  expect(await connector.readRecoveryKey('dropbox')).toBeNull();
  expect(await device.listNames()).toEqual(['First.pdf']);
});

it('starts again under a new key, which pauses the old key’s devices', async () => {
  const { device, recoveryKey, addDevice } = await startLibrary();
  const newDevice = await addDevice('Second.pdf');
  const step = await newDevice.connector.beginSetup('dropbox');
  if (step?.type !== 'enterKey') return expect.unreachable(`step is ${step?.type}`);
  await newDevice.connector.restartSetup('dropbox', step.libraries);
  const newKey = await newDevice.turnOnSync();
  expect(newKey).not.toBe(recoveryKey);
  await device.controller.syncNow();
  expect(device.getStatusMessage().recoveryAction).toBe('setUp');
  await device.turnOnSync(newKey);
  expect(await device.listNames()).toEqual(['First.pdf', 'Second.pdf']);
});
