import { makeObservable, observable, runInAction } from 'mobx';
import { z } from 'zod';
import { CloudError, hasErrorCode } from '../CloudError';
import { defineSetting, type Setting } from '../../domain/settings';
import type { CloudProvider } from '../../platform/CloudPlatform';
import type { SettingsRepository } from '../../storage/api/records';
import { PROVIDER_NAMES } from '../providerNames';
import type { DriveClient } from './createCloudDrive';

/** `unconfigured` means that the build has no client ID for the provider. */
const statusSchema = z.enum(['unconfigured', 'disconnected', 'connected', 'expired']);
export type AccountStatus = z.infer<typeof statusSchema>;

/** The status is a setting, not derived from the token: the iOS keychain outlives an uninstall. */
export class CloudAccount {
  readonly displayName: string;
  status: AccountStatus = 'unconfigured';
  /** True while connecting or disconnecting. */
  isBusy = false;
  private readonly statusSetting: Setting<AccountStatus>;

  constructor(
    readonly provider: CloudProvider,
    private readonly drive: DriveClient | null,
    private readonly settings: SettingsRepository,
  ) {
    this.displayName = PROVIDER_NAMES[provider];
    this.statusSetting = defineSetting(`cloud.${provider}.status`, statusSchema, 'disconnected');
    if (drive) this.status = settings.getSetting(this.statusSetting);
    makeObservable(this, { status: observable, isBusy: observable });
  }

  getDrive(): DriveClient {
    if (this.drive) return this.drive;
    throw new CloudError('SIGN_IN_FAILED', `provider ${this.provider} has no client ID`);
  }

  /** False when the user cancels. */
  connectDrive(): Promise<boolean> {
    return this.runWhileBusy(async (drive) => {
      const isSignedIn = await drive.signIn();
      if (isSignedIn) await this.saveStatus('connected');
      return isSignedIn;
    });
  }

  /** Resolves to false when the revocation request for the deleted tokens failed. */
  disconnectDrive(): Promise<boolean> {
    return this.runWhileBusy(async (drive) => {
      const isRevoked = await drive.signOut();
      await this.saveStatus('disconnected');
      return isRevoked;
    });
  }

  /** Marks the account as expired when `operation` rejects with `SIGN_IN_EXPIRED`. */
  async runOnDrive<Result>(operation: (drive: DriveClient) => Promise<Result>): Promise<Result> {
    try {
      return await operation(this.getDrive());
    } catch (error) {
      if (hasErrorCode(error, 'SIGN_IN_EXPIRED') && this.status === 'connected')
        await this.saveStatus('expired');
      throw error;
    }
  }

  private async runWhileBusy(
    operation: (drive: DriveClient) => Promise<boolean>,
  ): Promise<boolean> {
    runInAction(() => (this.isBusy = true));
    return this.runOnDrive(operation).finally(() => runInAction(() => (this.isBusy = false)));
  }

  /** Publishes `status` only after the write settles, so that it matches the value after a restart. */
  private saveStatus(status: AccountStatus): Promise<void> {
    return this.settings
      .saveSetting(this.statusSetting, status)
      .finally(() => runInAction(() => (this.status = status)));
  }
}
