/** Faults at the writes of the connection setting, the recovery key and the drive's directory. */
import { expect, it } from 'vitest';
import { FakeCloudServer } from '../../../dev/cloud/server/FakeCloudServer';
import { openStorage } from '../../../src/storage/startup/openStorage';
import { SyncConnector } from '../../../src/sync/drive/SyncConnector';
import { SyncController } from '../../../src/sync/drive/SyncController';
import { FaultInjector, type FaultMode } from '../../fakes/FaultInjector';
import { endProcess } from '../../support/faultScenarios';
import { describeSharedState } from '../../support/sync/devices';
import { createConnectorServices, createSyncDevice } from '../../support/syncDevice';
import { createTestStorage } from '../../support/testStorage';

const PROVIDER = 'dropbox';

type Device = Awaited<ReturnType<typeof createSyncDevice>>;

interface Transition {
  /** The device whose library is on the drive at first. */
  readonly initialAuthor: 'device' | 'peer' | null;
  /** What the user does, and repeats after a restart. `recoveryKey` is that of `initialAuthor`. */
  runTransition(connector: SyncConnector, recoveryKey: string): Promise<unknown>;
  /** The device whose library is on the drive afterwards. */
  readonly finalAuthor: 'device' | 'peer' | null;
  readonly isSyncOn: boolean;
}

/** Without `typedKey`, it erases a library that the device cannot open. */
async function turnOnSync(connector: SyncConnector, typedKey?: string) {
  let step = await connector.beginSetup(PROVIDER);
  if (step?.type === 'enterKey' && typedKey)
    return connector.joinLibrary(PROVIDER, step.libraries, typedKey);
  if (step?.type === 'enterKey') step = await connector.restartSetup(PROVIDER, step.libraries);
  if (step?.type === 'saveKey') await connector.createLibrary(PROVIDER, step.recoveryKey);
}

const TRANSITIONS: Record<string, Transition> = {
  'creating a library': {
    initialAuthor: null,
    async runTransition(connector) {
      const step = await connector.beginSetup(PROVIDER);
      // A library that an interrupted attempt has created must open with the saved key.
      if (step?.type === 'enterKey') throw new Error('the saved key does not open the library');
      if (step) await connector.createLibrary(PROVIDER, step.recoveryKey);
    },
    finalAuthor: 'device',
    isSyncOn: true,
  },
  'joining with a recovery key': {
    initialAuthor: 'peer',
    runTransition: turnOnSync,
    finalAuthor: 'peer',
    isSyncOn: true,
  },
  'starting again with a new key': {
    initialAuthor: 'peer',
    runTransition: (connector) => turnOnSync(connector),
    finalAuthor: 'device',
    isSyncOn: true,
  },
  'turning sync off and erasing the drive': {
    initialAuthor: 'device',
    runTransition: (connector) => connector.turnOff({ erasesDrive: true }),
    finalAuthor: null,
    isSyncOn: false,
  },
};

async function stopEngine({ state }: SyncConnector) {
  if (state.type === 'running') await state.engine.stop();
}

async function restartDevice(device: Device) {
  const testStorage = await createTestStorage(device);
  // A new platform object has no session in memory.
  const services = createConnectorServices(testStorage, { ...device.cloudPlatform });
  const controller = new SyncController(services);
  await controller.connector.restartEngine();
  await controller.syncNow();
  return { ...testStorage, controller, connector: controller.connector };
}

/** Resolves to the number of writes that `transition` has attempted. */
async function checkTransition(
  server: FakeCloudServer,
  { initialAuthor, runTransition, finalAuthor, isSyncOn }: Transition,
  mode: FaultMode,
  writeIndex: number,
) {
  const description = `${mode} at writeIndex ${writeIndex}`;
  const drive = server.drives[PROVIDER];
  const countDriveEntries = () => drive.listChildren(drive.rootId).length;
  const device = await createSyncDevice(server, PROVIDER);
  const author = initialAuthor === 'peer' ? await createSyncDevice(server, PROVIDER) : device;
  await (finalAuthor === 'peer' ? author : device).addPdf(Buffer.from('%PDF paper'));
  const expectedLibrary = await describeSharedState(finalAuthor === 'peer' ? author : device);
  const initialKey = initialAuthor ? await author.turnOnSync() : '';
  await stopEngine(author.connector);
  await device.storage.close();

  const injector = new FaultInjector();
  const storageServices = injector.wrapServices(device);
  const services = createConnectorServices(
    { ...storageServices, storage: await openStorage(storageServices) },
    injector.wrapCloudPlatform(device.cloudPlatform),
  );
  const connector = new SyncConnector(services, () => true);
  injector.armFault(mode, writeIndex);
  const [{ status }] = await Promise.allSettled([runTransition(connector, initialKey)]);
  const { writeCount } = injector;
  await stopEngine(connector);
  endProcess(injector, device.sqlDriver, mode, description);

  const wasDriveEmpty = countDriveEntries() === 0;
  const restarted = await restartDevice(device);
  expect(await restarted.storage.checkIntegrity(), description).toEqual([]);
  if (wasDriveEmpty) expect(countDriveEntries(), description).toBe(0);
  if (restarted.connector.connection)
    expect(await restarted.connector.readRecoveryKey(PROVIDER), description).not.toBeNull();
  if (status === 'rejected') await runTransition(restarted.connector, initialKey);
  await restarted.controller.syncNow();
  await stopEngine(restarted.connector);

  expect(restarted.connector.connection !== null, description).toBe(isSyncOn);
  expect(await describeSharedState(restarted), description).toEqual(expectedLibrary);
  expect(countDriveEntries(), description).toBe(finalAuthor ? 1 : 0);
  const savedKey = await restarted.connector.readRecoveryKey(PROVIDER);
  if (finalAuthor) {
    expect(savedKey === initialKey, description).toBe(finalAuthor === initialAuthor);
    expect(restarted.controller.status, description).toEqual({ type: 'upToDate' });
  } else if (status === 'fulfilled') expect(savedKey, description).toBeNull();
  if (finalAuthor === 'device') {
    const newDevice = await createSyncDevice(server, PROVIDER);
    await newDevice.turnOnSync(savedKey!);
    await stopEngine(newDevice.connector);
    expect(await describeSharedState(newDevice), description).toEqual(expectedLibrary);
  }
  return writeCount;
}

it.each(Object.entries(TRANSITIONS))(
  'completes %s after a fault at any write',
  async (_, transition) => {
    const runWithFault = async (mode: FaultMode, writeIndex: number) => {
      const server = await FakeCloudServer.start();
      return checkTransition(server, transition, mode, writeIndex).finally(() => server.close());
    };
    const writeCount = await runWithFault('fail', Infinity);
    expect(writeCount).toBeGreaterThan(0);
    // No file is written, so a power cut is identical to a kill.
    for (let writeIndex = 0; writeIndex < writeCount; writeIndex++)
      for (const mode of ['fail', 'kill'] as const) await runWithFault(mode, writeIndex);
  },
);
