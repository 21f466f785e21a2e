/** Three devices on the real storage and sync code, in a history that depends only on its seed. */
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import type { SqlConnection } from '../../../src/platform/SqlDriver';
import { getStorageErrorCode } from '../../../src/storage/StorageError';
import { disableSync } from '../../../src/sync/disableSync';
import { MemoryFileSystem } from '../../fakes/MemoryFileSystem';
import { MemoryRemote } from '../../fakes/MemoryRemote';
import { NodeSqlDriver } from '../../fakes/NodeSqlDriver';
import { Random } from '../../fixtures/Random';
import { buildAnnotation, buildPaperPages, buildStroke } from '../../fixtures/sampleLibrary';
import { restoreBackupBytes, writeBackupBytes } from '../backup';
import { getRawDatabase, SORT_BY_NAME } from '../libraryState';
import { createTestStorage } from '../testStorage';
import {
  createDevice,
  describeSharedState,
  sendEditableCopy,
  syncDevices,
  type Device,
} from './devices';
import { LIBRARY_OPERATIONS } from './libraryOperations';
import { PAGE_OPERATIONS } from './pageOperations';
import { readWork, WorkLedger } from './WorkLedger';

const OPERATIONS = { ...LIBRARY_OPERATIONS, ...PAGE_OPERATIONS };
const STEP_COUNT = 60;
const DAY_MS = 86_400_000;
const CLOCK_OFFSETS_MS = [0, 0, 0, 90_000, -400 * DAY_MS, 400 * DAY_MS];
const DATABASE_NAME = 'library-0.db';
const SYNC_TABLES = [
  'library',
  'outbox',
  'scopes',
  'registers',
  'remote_files',
  'blobs',
  'trash_times',
];

/** Spares each device the migrations, which took a tenth of a history's time. */
let emptyDatabaseBytes: Uint8Array | undefined;

/** After `remainingCallCount` calls, every statement fails, as if the process had ended. */
class KillableDriver extends NodeSqlDriver {
  remainingCallCount = Infinity;

  constructor(databaseBytes: Uint8Array) {
    super();
    this.loadDatabase(DATABASE_NAME, databaseBytes);
  }

  override async openConnection(databaseName: string): Promise<SqlConnection> {
    const connection = await super.openConnection(databaseName);
    const runCall = async <Result>(call: () => Promise<Result>) => {
      if (this.remainingCallCount-- <= 0) throw new Error('killed: the process has ended');
      return call();
    };
    return {
      executeScript: (script) => runCall(() => connection.executeScript(script)),
      runStatement: (...query) => runCall(() => connection.runStatement(...query)),
      selectValue: (...query) => runCall(() => connection.selectValue(...query)),
      close: () => connection.close(),
    };
  }
}

class Simulation {
  readonly log: string[] = [];
  clockOffsetMs = 0;
  readonly drive = new MemoryRemote();
  private readonly random: Random;
  private readonly devices: Device[] = [];
  private readonly clockOffsetsMs = [0, 0, 0];
  private readonly ledger = new WorkLedger();
  private backupBytes: Uint8Array | null = null;
  private tokenCount = 0;

  constructor(seed: string) {
    this.random = new Random(seed);
  }

  async run() {
    const { random, drive, devices } = this;
    while (devices.length < 3) await this.addDevice();
    await this.runUserAction(0, async ({ storage, addPdf }) => {
      const notebook = await storage.library.createNotebook('Notes', null, buildPaperPages(2));
      for (const { id } of [notebook, await addPdf(Buffer.from('pdf'), { pageCount: 3 })]) {
        const { id: pageId } = (await storage.pages.getFirstPage(id))!;
        const note = buildAnnotation(pageId, {
          type: 'sticky',
          noteText: `w${++this.tokenCount}w`,
        });
        const stroke = buildStroke(pageId, { createdAt: ++this.tokenCount });
        await storage.items.commitChange(id, { added: [note, stroke], removed: [] });
      }
    });
    if (random.drawNumber() < 0.8) for (const device of devices) await device.runRound();
    drive.faultRandom = random;
    const actions = Object.entries(this.listActions());
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      const deviceIndex = random.pickItem([0, 1, 2]);
      const [name, [, runAction]] = random.pickItem(actions, ([, [weight]]) => weight);
      this.log.push(`${deviceIndex}:${name}`);
      drive.serverTimeMs += random.pickItem([1000, 1000, 60_000, 3_600_000]);
      this.clockOffsetMs = this.clockOffsetsMs[deviceIndex];
      await runAction(deviceIndex);
    }
    await this.assertConverged();
  }

  async close() {
    for (const device of this.devices) await device.storage.close();
  }

  private listActions(): Record<
    string,
    readonly [weight: number, run: (deviceIndex: number) => unknown]
  > {
    const { random, drive, devices } = this;
    const createToken = () => ++this.tokenCount;
    const pickRemoteName = () => random.pickItem(['', ...drive.listNames()]);
    return {
      ...Object.fromEntries(
        Object.entries(OPERATIONS).map(([name, [weight, run]]) => [
          name,
          [
            weight,
            (index: number) =>
              this.runUserAction(index, (device) => run({ device, random, createToken })),
          ],
        ]),
      ),
      sync: [30, (index) => this.runRound(index)],
      editDuringSync: [2, (index) => this.editDuringRound(index)],
      killDuringSync: [4, (index) => this.killDuringRound(index)],
      setClock: [1.5, (index) => (this.clockOffsetsMs[index] = random.pickItem(CLOCK_OFFSETS_MS))],
      toggleWifi: [
        1,
        (index) => (devices[index].network.maxFileSizeBytes = random.pickItem([0, Infinity])),
      ],
      turnSyncOff: [0.5, (index) => disableSync(devices[index].storage)],
      cloneDevice: [0.5, (index) => this.cloneDevice(index)],
      discardReplica: [0.5, (index) => this.discardReplica(index)],
      writeBackup: [
        0.6,
        async (index) => (this.backupBytes = await writeBackupBytes(devices[index])),
      ],
      restoreBackup: [
        0.8,
        (index) =>
          this.runUserAction(
            index,
            async (device) => this.backupBytes && restoreBackupBytes(device, this.backupBytes),
          ),
      ],
      sendEditableCopy: [1, (index) => this.sendCopy(index)],
      loseRemoteFile: [1, () => drive.removeFile(pickRemoteName())],
      emptyDrive: [0.2, () => drive.listNames().forEach((name) => drive.removeFile(name))],
      damageRemoteFile: [
        0.7,
        () => {
          const name = pickRemoteName();
          if (name) drive.files.set(name, drive.files.get(name)!.subarray(1));
        },
      ],
    };
  }

  private async startDevice(sqlDriver: NodeSqlDriver, fileSystem: MemoryFileSystem) {
    return createDevice(this.drive, await createTestStorage({ sqlDriver, fileSystem }));
  }

  private async addDevice() {
    const sqlDriver = new KillableDriver(emptyDatabaseBytes!);
    this.devices.push(await this.startDevice(sqlDriver, new MemoryFileSystem()));
  }

  private async runUserAction(deviceIndex: number, act: (device: Device) => Promise<unknown>) {
    const listIds = () =>
      getRawDatabase(this.devices[deviceIndex])
        .prepare('SELECT id FROM documents')
        .all()
        .map(({ id }) => String(id));
    const [before, oldIds] = [readWork(this.devices[deviceIndex]), listIds()];
    await act(this.devices[deviceIndex]).catch((error: unknown) => {
      if (getStorageErrorCode(error) !== 'FOLDER_CYCLE') throw error;
    });
    const newIds = listIds().filter((id) => !oldIds.includes(id));
    this.ledger.recordOperation(before, readWork(this.devices[deviceIndex]), newIds);
  }

  private async runRound(deviceIndex: number) {
    await this.devices[deviceIndex].runRound().catch((error: unknown) => {
      if (!/^Error: (network|killed)/.test(String(error))) throw error;
    });
  }

  /** The user acts while the round waits for its listing, or for a later request. */
  private async editDuringRound(deviceIndex: number) {
    const { random } = this;
    const { remote } = this.devices[deviceIndex];
    const methodName = random.pickItem(['listChanges', 'writeText', 'deleteFile'] as const);
    const method = remote[methodName] as (...parameters: unknown[]) => Promise<never>;
    const [name, [, run]] = random.pickItem(Object.entries(OPERATIONS), ([, [weight]]) => weight);
    this.log.push(`(${name} in ${methodName})`);
    let action: Promise<void> | undefined;
    remote[methodName] = async (...parameters: unknown[]) => {
      const context = { random, createToken: () => ++this.tokenCount };
      await (action ??= this.runUserAction(deviceIndex, (device) => run({ ...context, device })));
      return method(...parameters);
    };
    await this.runRound(deviceIndex);
    remote[methodName] = method;
  }

  private async killDuringRound(deviceIndex: number) {
    const sqlDriver = this.devices[deviceIndex].sqlDriver as KillableDriver;
    sqlDriver.remainingCallCount = Math.floor(this.random.drawNumber(0, 20) ** 2);
    await this.runRound(deviceIndex);
    await this.restartDevice(deviceIndex, this.devices[deviceIndex]);
  }

  /** With sync off, a wrong clock expires the trash at the start, which counts as that user's doing. */
  private async restartDevice(
    deviceIndex: number,
    { sqlDriver, fileSystem }: Pick<Device, 'sqlDriver' | 'fileSystem'>,
  ) {
    await this.devices[deviceIndex].storage.close();
    (sqlDriver as KillableDriver).remainingCallCount = Infinity;
    this.devices[deviceIndex] = { ...this.devices[deviceIndex], sqlDriver };
    const isSyncOn = !!getRawDatabase({ sqlDriver }).prepare('SELECT 1 FROM sync_library').get();
    const start = async () =>
      (this.devices[deviceIndex] = await this.startDevice(sqlDriver, fileSystem));
    await (isSyncOn ? start() : this.runUserAction(deviceIndex, start));
  }

  /** The device that the clone replaces has handed over its work first. */
  private async cloneDevice(deviceIndex: number) {
    const source = this.devices[(deviceIndex + 1) % 3];
    const sqlDriver = new KillableDriver(getRawDatabase(source).serialize());
    const fileSystem = new MemoryFileSystem(source.fileSystem.files);
    await this.syncUntilConverged([this.devices[deviceIndex], this.devices[(deviceIndex + 2) % 3]]);
    this.drive.faultRandom = this.random;
    await this.restartDevice(deviceIndex, { sqlDriver, fileSystem });
  }

  private async sendCopy(deviceIndex: number) {
    const [sender, recipient] = [0, 1].map((offset) => this.devices[(deviceIndex + offset) % 3]);
    const documents = await sender.storage.library.listDocuments(null, SORT_BY_NAME);
    if (documents.length === 0) return;
    await sendEditableCopy(sender, recipient, this.random.pickItem(documents).id).catch(
      (error: unknown) => {
        if (getStorageErrorCode(error) !== 'DOCUMENT_CHANGED') throw error;
      },
    );
  }

  /** As after a recovery, which rebuilds the library's tables and none of sync's. */
  private async discardReplica(deviceIndex: number) {
    const device = this.devices[deviceIndex];
    for (const table of SYNC_TABLES) getRawDatabase(device).exec(`DELETE FROM sync_${table}`);
    await this.restartDevice(deviceIndex, device);
  }

  private async syncUntilConverged(devices: readonly Device[]) {
    this.drive.faultRandom = null;
    for (const device of devices) device.network.maxFileSizeBytes = Infinity;
    await syncDevices(this.drive, devices);
    // Whatever the listing had shown wrongly has expired by then.
    this.drive.serverTimeMs += 2 * 3_600_000;
    return syncDevices(this.drive, devices);
  }

  private async assertConverged() {
    const { devices } = this;
    await this.syncUntilConverged(devices);
    // A new device sees only what the drive has.
    await this.addDevice();
    await syncDevices(this.drive, [devices[3], ...devices.slice(0, 3)]);
    for (const device of devices) {
      const losses = this.ledger.listLosses(readWork(device));
      assert.ok(losses.length === 0, `work is lost: ${losses.join()}`);
    }
    const expectedState = await describeSharedState(devices[0]);
    for (const [index, device] of devices.entries()) {
      this.log.push(`${index}:check`);
      assert.deepEqual(await device.storage.checkIntegrity(), []);
      assert.deepEqual(await describeSharedState(device), expectedState);
    }
  }
}

/** Rejects if the devices differ at the end, or have lost work. It replaces the clock and the IDs meanwhile. */
export async function simulateHistory(seed: string) {
  emptyDatabaseBytes ??= getRawDatabase(await createTestStorage()).serialize();
  const simulation = new Simulation(seed);
  const { now } = Date;
  let idCount = 0;
  Date.now = () => simulation.drive.serverTimeMs + simulation.clockOffsetMs;
  crypto.randomUUID = () => createHash('md5').update(`${seed} ${idCount++}`).digest('hex') as never;
  try {
    await simulation.run();
  } catch (error) {
    throw new Error(`seed ${seed} failed after ${simulation.log.join(' ')}`, { cause: error });
  } finally {
    Date.now = now;
    Reflect.deleteProperty(crypto, 'randomUUID');
    await simulation.close();
  }
}
