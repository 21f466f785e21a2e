import { action, makeObservable, observable, observableRef, reaction, runInAction } from 'mobx';
import type { CloudAccount } from '../../cloud/client/CloudAccount';
import { getCloudAccounts } from '../../cloud/client/getCloudAccounts';
import type { CloudProvider } from '../../platform/CloudPlatform';
import type { SyncEngine, SyncStatus } from '../api/SyncEngine';
import { SyncConnector, type ConnectorServices } from './SyncConnector';
import { MAX_CELLULAR_SIZE_BYTES, SYNC_SETTINGS } from './syncSettings';

export type DriveSyncStatus = SyncStatus | { readonly type: 'offline' };

const STARTING_STATUS: SyncStatus = { type: 'syncing', completedCount: 0, totalCount: 0 };

/** Gives the screens one status, and resumes sync when the network or the sign-in returns. */
export class SyncController {
  readonly accounts: Record<CloudProvider, CloudAccount>;
  readonly connector: SyncConnector;
  /** Null until the monitor's first report. */
  private network: { readonly isOnline: boolean; readonly isCellular: boolean } | null = null;
  private manualSyncCount = 0;
  /** The outcome of the latest round, if it failed. */
  private failure: SyncStatus | null = null;

  constructor(private readonly services: ConnectorServices) {
    this.accounts = getCloudAccounts(services);
    this.connector = new SyncConnector(
      services,
      (sizeBytes) => sizeBytes <= MAX_CELLULAR_SIZE_BYTES || this.allowsLargeFiles,
    );
    makeObservable<this, 'network' | 'manualSyncCount' | 'failure'>(this, {
      network: observableRef,
      manualSyncCount: observable,
      failure: observableRef,
    });
    this.trackFailure();
    this.resumeOnChanges();
    services.cloudPlatform.networkMonitor.subscribe(
      action((isOnline: boolean, isCellular: boolean) => (this.network = { isOnline, isCellular })),
    );
  }

  get engine(): SyncEngine | null {
    const { state } = this.connector;
    return state.type === 'running' ? state.engine : null;
  }

  get isOnline(): boolean {
    return this.network?.isOnline ?? true;
  }

  /** Meaningful only while sync is on. */
  get status(): DriveSyncStatus {
    const { state } = this.connector;
    if (!this.isOnline) return { type: 'offline' };
    if (state.type !== 'running') return state.type === 'failed' ? state : STARTING_STATUS;
    const { status } = state.engine;
    if (status.type === 'syncing' && status.completedCount > 0) return status;
    // An automatic retry leaves the message in place until it makes progress.
    return this.manualSyncCount > 0 ? STARTING_STATUS : (this.failure ?? status);
  }

  private get allowsLargeFiles(): boolean {
    const waitsForWifi = this.services.storage.settings.getSetting(SYNC_SETTINGS.waitsForWifi);
    return !waitsForWifi || !this.network?.isCellular;
  }

  /** Never rejects: see `status`. */
  async syncNow(): Promise<void> {
    runInAction(() => this.manualSyncCount++);
    await this.resumeSync();
    runInAction(() => this.manualSyncCount--);
  }

  private async resumeSync(): Promise<void> {
    if (!this.engine) await this.connector.restartEngine();
    await this.engine?.syncNow();
  }

  private trackFailure(): void {
    reaction(
      () => this.engine?.status,
      (status) => {
        if (status?.type === 'syncing' || status?.type === 'pending') return;
        this.failure = status?.type === 'failed' ? status : null;
      },
    );
  }

  private resumeOnChanges(): void {
    const { connector, accounts } = this;
    // A restart also aborts a large transfer that has moved from Wi-Fi to mobile data.
    reaction(
      () => this.network && `${this.isOnline} ${this.allowsLargeFiles}`,
      () => {
        if (this.isOnline || connector.state.type === 'stopped') void connector.restartEngine();
      },
    );
    reaction(
      () => connector.connection !== null && accounts[connector.connection.provider].isBusy,
      (isSigningInOrOut) => {
        if (isSigningInOrOut || connector.state.type !== 'running') return;
        connector.state.remote.invalidateCursor();
        void this.syncNow();
      },
    );
  }
}
