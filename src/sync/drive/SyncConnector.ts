import { makeObservable, observableRef, runInAction } from 'mobx';
import PQueue from 'p-queue';
import { getCloudAccounts, type AccountServices } from '../../cloud/client/getCloudAccounts';
import type { DirectoryClient } from '../../cloud/directory/DirectoryClient';
import type { CloudProvider } from '../../platform/CloudPlatform';
import { RemoteError } from '../api/RemoteStore';
import type { SyncEngine, SyncServices } from '../api/SyncEngine';
import { disableSync } from '../disableSync';
import { startSync } from '../startSync';
import { DRIVE_FORMAT } from './driveFileNames';
import { createLibrary, eraseLibrary, findLibraries, type DriveLibrary } from './driveLibraries';
import { DriveRemoteStore } from './DriveRemoteStore';
import { LibraryError } from './LibraryError';
import {
  createRecoveryKey,
  deriveLibraryKeys,
  parseRecoveryKey,
  type LibraryKeys,
} from './recoveryKey';
import { SYNC_SETTINGS, type SyncConnection } from './syncSettings';

export type ConnectorServices = Omit<SyncServices, 'remote' | 'canTransfer'> & AccountServices;

/** What the user must do to finish turning sync on. */
export type SetupStep = { readonly provider: CloudProvider } & (
  | { readonly type: 'saveKey'; readonly recoveryKey: string }
  | { readonly type: 'enterKey'; readonly libraries: readonly DriveLibrary[] }
);

type EngineState =
  | { readonly type: 'stopped' }
  | { readonly type: 'failed'; readonly error: unknown }
  | { readonly type: 'running'; readonly engine: SyncEngine; readonly remote: DriveRemoteStore };

function getKeyName(provider: CloudProvider): string {
  return `cloud.sync.key.${provider}`;
}

/** Turns sync on and off: owns the connection setting, the recovery key and the engine's lifetime. */
export class SyncConnector {
  state: EngineState = { type: 'stopped' };
  private readonly transitionQueue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly services: ConnectorServices,
    private readonly canTransfer: SyncServices['canTransfer'],
  ) {
    makeObservable(this, { state: observableRef });
  }

  /** Observable. Null while sync is off. */
  get connection(): SyncConnection | null {
    return this.services.storage.settings.getSetting(SYNC_SETTINGS.connection);
  }

  readRecoveryKey(provider: CloudProvider): Promise<string | null> {
    return this.services.cloudPlatform.secureStorage.getSecret(getKeyName(provider));
  }

  /** Call it after signing in. Resolves to null if a key on this device has turned sync on. */
  async beginSetup(provider: CloudProvider, signal?: AbortSignal): Promise<SetupStep | null> {
    const libraries = await findLibraries(this.getClient(provider), signal);
    if (libraries.length > 0) return this.joinWithSavedKey(provider, libraries);
    // A paused library returns under its own key, which its other devices have.
    const pausedKey =
      this.connection?.provider === provider ? await this.readRecoveryKey(provider) : null;
    const recoveryKey = pausedKey ?? (await createRecoveryKey(this.services.cloudPlatform));
    return { type: 'saveKey', provider, recoveryKey };
  }

  /** Resolves to null once sync is on. If another device was first, its key is needed instead. */
  async createLibrary(
    provider: CloudProvider,
    recoveryKey: string,
    signal?: AbortSignal,
  ): Promise<SetupStep | null> {
    const { cloudPlatform } = this.services;
    const client = this.getClient(provider);
    const libraries = await findLibraries(client, signal);
    if (libraries.length > 0) return this.joinWithSavedKey(provider, libraries);
    // Saved first, so that an interruption cannot leave a library that no device can open.
    await cloudPlatform.secureStorage.saveSecret(getKeyName(provider), recoveryKey);
    const { libraryId } = await deriveLibraryKeys(cloudPlatform, recoveryKey);
    try {
      const directoryId = await createLibrary(client, libraryId, signal);
      await this.saveConnection({ provider, directoryId });
      return null;
    } catch (error) {
      if (!(error instanceof LibraryError && error.code === 'CREATED_CONCURRENTLY')) throw error;
      const others = (await findLibraries(client, signal)).filter(
        (library) => library.libraryId !== libraryId,
      );
      if (others.length === 0) throw error;
      return { type: 'enterKey', provider, libraries: others };
    }
  }

  /** Rejects with `RecoveryKeyError` or `WRONG_KEY`, and then has changed nothing. */
  async joinLibrary(
    provider: CloudProvider,
    libraries: readonly DriveLibrary[],
    typedKey: string,
  ): Promise<void> {
    const { cloudPlatform } = this.services;
    const recoveryKey = await parseRecoveryKey(cloudPlatform, typedKey);
    const directoryId = await this.findDirectoryId(libraries, recoveryKey);
    if (!directoryId)
      throw new LibraryError('WRONG_KEY', `the key opens none of ${libraries.length} libraries`);
    await cloudPlatform.secureStorage.saveSecret(getKeyName(provider), recoveryKey);
    await this.saveConnection({ provider, directoryId });
  }

  /** Erases `libraries`, for a user who has lost their key. */
  async restartSetup(
    provider: CloudProvider,
    libraries: readonly DriveLibrary[],
    signal?: AbortSignal,
  ): Promise<SetupStep> {
    for (const library of libraries) await eraseLibrary(this.getClient(provider), library, signal);
    const recoveryKey = await createRecoveryKey(this.services.cloudPlatform);
    return { type: 'saveKey', provider, recoveryKey };
  }

  /** Keeps the local library. The key stays for as long as the drive's copy does. */
  turnOff({ erasesDrive }: { readonly erasesDrive: boolean }, signal?: AbortSignal): Promise<void> {
    const { storage, cloudPlatform } = this.services;
    return this.runWhileStopped(async () => {
      if (!this.connection) return;
      const { provider, directoryId } = this.connection;
      if (erasesDrive) {
        const { libraryId } = await this.loadKeys(provider);
        await eraseLibrary(this.getClient(provider), { directoryId, libraryId }, signal);
      }
      // In this order, an interruption leaves sync on, and the next engine joins again.
      await disableSync(storage);
      await storage.settings.saveSetting(SYNC_SETTINGS.connection, null);
      if (erasesDrive) await cloudPlatform.secureStorage.deleteSecret(getKeyName(provider));
    });
  }

  /** Aborts any round. Does nothing while sync is off. */
  restartEngine(): Promise<void> {
    return this.runWhileStopped(async () => {});
  }

  private getClient(provider: CloudProvider): DirectoryClient {
    return getCloudAccounts(this.services)[provider].getDrive().directoryClient;
  }

  private async loadKeys(provider: CloudProvider): Promise<LibraryKeys> {
    const recoveryKey = await this.readRecoveryKey(provider);
    if (!recoveryKey) throw new LibraryError('KEY_MISSING', `no key is saved for ${provider}`);
    return deriveLibraryKeys(this.services.cloudPlatform, recoveryKey);
  }

  private async joinWithSavedKey(
    provider: CloudProvider,
    libraries: readonly DriveLibrary[],
  ): Promise<SetupStep | null> {
    const savedKey = await this.readRecoveryKey(provider);
    const directoryId = savedKey && (await this.findDirectoryId(libraries, savedKey));
    if (!directoryId) return { type: 'enterKey', provider, libraries };
    await this.saveConnection({ provider, directoryId });
    return null;
  }

  private async findDirectoryId(
    libraries: readonly DriveLibrary[],
    recoveryKey: string,
  ): Promise<string | undefined> {
    const { libraryId } = await deriveLibraryKeys(this.services.cloudPlatform, recoveryKey);
    const matches = libraries.filter((library) => library.libraryId === libraryId);
    if (matches.some(({ format }) => format > DRIVE_FORMAT))
      throw new RemoteError(
        'NEWER_FORMAT',
        `library ${libraryId} has a format above ${DRIVE_FORMAT}`,
      );
    return matches.at(0)?.directoryId;
  }

  private saveConnection(connection: SyncConnection): Promise<void> {
    return this.runWhileStopped(() =>
      this.services.storage.settings.saveSetting(SYNC_SETTINGS.connection, connection),
    );
  }

  /** Afterwards an engine runs exactly if sync is on, whether or not `operation` succeeded. */
  private runWhileStopped(operation: () => Promise<void>): Promise<void> {
    return this.transitionQueue.add(async () => {
      const previousState = this.state;
      runInAction(() => (this.state = { type: 'stopped' }));
      if (previousState.type === 'running') await previousState.engine.stop();
      try {
        await operation();
      } finally {
        const state = await this.startEngine().catch((error: unknown): EngineState => ({
          type: 'failed',
          error,
        }));
        runInAction(() => (this.state = state));
      }
    });
  }

  private async startEngine(): Promise<EngineState> {
    const { services, connection, canTransfer } = this;
    if (!connection) return { type: 'stopped' };
    const { provider, directoryId } = connection;
    const remote = new DriveRemoteStore({
      client: this.getClient(provider),
      directoryId,
      keys: await this.loadKeys(provider),
      fileSystem: services.fileSystem,
    });
    return { type: 'running', remote, engine: startSync({ ...services, remote, canTransfer }) };
  }
}
