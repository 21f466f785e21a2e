/** Runs an operation once per write and fault mode, and checks what a restart then finds. */
import { createHash, type UUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { v4 } from 'uuid';
import { expect, vi } from 'vitest';
import type { StorageServices } from '../../src/storage/api/Storage';
import { FaultInjector, type FaultMode } from '../fakes/FaultInjector';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { MemoryRemote } from '../fakes/MemoryRemote';
import { NodeSqlDriver } from '../fakes/NodeSqlDriver';
import { describeLibrary, getRawDatabase } from './libraryState';
import type { TestStorage } from './testStorage';

/** Everything that outlasts the app's process. */
export interface Device {
  readonly sqlDriver: NodeSqlDriver;
  readonly fileSystem: MemoryFileSystem;
  readonly drive: MemoryRemote;
}

export interface Scenario<State = object> {
  /** Each run gets a clone of it. */
  readonly template: Partial<Device>;
  /** Calls `armFault` before the first write under test. */
  runOperation(
    services: StorageServices,
    armFault: () => void,
    drive: MemoryRemote,
  ): Promise<unknown>;
  /** Restarts the app. The result must depend on `device` alone. */
  readState(device: Device): Promise<State>;
  /** The operation changes nothing that `readState` returns, or `readState` completes it. */
  readonly isStateConstant?: boolean;
  /** For an operation of several steps, the states that a rejection may leave between them. */
  listPartialStates?(oldState: State, newState: State): State[];
}

function cloneDevice({ sqlDriver, fileSystem, drive }: Partial<Device>): Device {
  const clone = {
    sqlDriver: new NodeSqlDriver(),
    fileSystem: new MemoryFileSystem(fileSystem?.files),
    drive: new MemoryRemote(),
  };
  for (const [name, database] of sqlDriver?.databases ?? [])
    clone.sqlDriver.loadDatabase(name, database.serialize());
  for (const [name, bytes] of drive?.files ?? []) clone.drive.addFile(name, bytes);
  return clone;
}

function hashDevice({ sqlDriver, fileSystem, drive }: Device) {
  const hash = createHash('sha1');
  const databases = [...sqlDriver.databases].map(
    ([name, database]) => [name, database.serialize()] as const,
  );
  for (const [name, bytes] of [...databases, ...fileSystem.files, ...drive.files])
    hash.update(`${name}:${bytes.length}:`).update(bytes);
  return hash.digest('hex');
}

/** Returns a function that restarts the sequences of random IDs and bytes, so that runs compare equal. */
function seedCrypto() {
  let [idCount, arrayCount] = [0, 0];
  const deriveBytes = (seed: string, outputLength: number) =>
    createHash('shake128', { outputLength }).update(seed).digest();
  vi.spyOn(crypto, 'randomUUID').mockImplementation(
    () => v4({ random: deriveBytes(`id ${idCount++}`, 16) }) as UUID,
  );
  vi.spyOn(crypto, 'getRandomValues').mockImplementation((array) => {
    new Uint8Array(array.buffer, array.byteOffset).set(
      deriveBytes(`array ${arrayCount++}`, array.byteLength),
    );
    return array;
  });
  return () => void ([idCount, arrayCount] = [0, 0]);
}

/** Rejects every later call, and rolls back the transaction that a kill has left open. */
export function endProcess(
  injector: FaultInjector,
  { databases }: NodeSqlDriver,
  mode: FaultMode,
  description: string,
) {
  injector.armFault('kill', -1);
  const openTransactions = [...databases.values()].filter((database) => database.isTransaction);
  if (mode === 'fail') expect(openTransactions, description).toEqual([]);
  for (const database of openTransactions) database.exec('ROLLBACK');
}

/** Returns a function that runs the scenario with one fault, and then restarts the app. */
export function createFaultRunner<State>(scenario: Scenario<State>) {
  const resetCrypto = seedCrypto();
  // The faults within one transaction all leave the same bytes.
  const statesByHash = new Map<string, State>();
  return async (mode: FaultMode, writeIndex: number) => {
    const description = `${mode} at writeIndex ${writeIndex}`;
    const device = cloneDevice(scenario.template);
    const injector = new FaultInjector();
    const armFault = () => injector.armFault(mode, writeIndex);
    resetCrypto();
    const [result] = await Promise.allSettled([
      scenario.runOperation(injector.wrapServices(device), armFault, device.drive),
    ]);
    // The storage's background work consists of microtasks.
    await new Promise(setImmediate);
    const { writeCount, hasUnsyncedWrites } = injector;
    endProcess(injector, device.sqlDriver, mode, description);
    if (mode === 'powerCut') injector.dropUnsyncedWrites(device.fileSystem);
    const hash = hashDevice(device);
    const state =
      statesByHash.get(hash) ??
      (await scenario.readState(device).catch((cause: unknown) => {
        throw new Error(`readState failed after ${description}`, { cause });
      }));
    statesByHash.set(hash, state);
    return { description, result, writeCount, hasUnsyncedWrites, state };
  };
}

/** After a fault at any write, the state is the new one, or the operation has rejected. Resolves to the new state. */
export async function expectOldOrNewState<State>(scenario: Scenario<State>) {
  const oldState = await scenario.readState(cloneDevice(scenario.template));
  const runWithFault = createFaultRunner(scenario);
  const { state: newState, writeCount, result } = await runWithFault('fail', Infinity);
  if (result.status === 'rejected') throw result.reason;
  expect(writeCount).toBeGreaterThan(0);
  if (!scenario.isStateConstant) expect(newState).not.toEqual(oldState);
  const rejectedStates = [oldState, ...(scenario.listPartialStates?.(oldState, newState) ?? [])];
  const matchedStates = new Set([newState]);
  // The last index is a fault just after the operation has finished.
  for (let writeIndex = 0; writeIndex <= writeCount; writeIndex++) {
    for (const mode of ['fail', 'kill', 'powerCut'] as const) {
      const { description, result, state, hasUnsyncedWrites } = await runWithFault(
        mode,
        writeIndex,
      );
      const isAllowed =
        matchedStates.has(state) ||
        (result.status === 'rejected' &&
          rejectedStates.some((rejectedState) => isDeepStrictEqual(state, rejectedState)));
      if (!isAllowed) {
        expect(state, `${description}, ${result.status}`).toEqual(newState);
        matchedStates.add(state);
      }
      // Without unsynced writes, a power cut is identical to a kill.
      if (mode === 'kill' && !hasUnsyncedWrites) break;
    }
  }
  return newState;
}

/** Checks the library's integrity, and returns its content with the device's own records. */
export async function describeDevice(testStorage: TestStorage) {
  const { storage, fileSystem } = testStorage;
  expect(await storage.checkIntegrity()).toEqual([]);
  return {
    ...(await describeLibrary(testStorage)),
    pdfPageIndexes: getRawDatabase(testStorage)
      .prepare(
        `SELECT json_group_array(pdf_page_index ORDER BY order_key) AS page_indexes
        FROM pages GROUP BY document_id ORDER BY 1`,
      )
      .all(),
    fileCount: (await fileSystem.listFiles('files')).length,
    outgoingPaths: await fileSystem.listFiles('outgoing'),
    queuedCount: (await storage.recognition.listQueuedDocumentIds()).length,
    verificationCount: (await storage.verifications.listVerifications()).length,
    failureCount: (await storage.verifications.listFailures()).length,
  };
}
